title: Comparing with 보다, 더 and 제일
note: |
  **Unlike English**, Korean adjectives have no forms like "bigger" and "biggest". Particles and adverbs do all the work.

  | Word | Meaning | Example |
  |---|---|---|
  | *보다* | than | *버스보다 빨라요* |
  | *더* | more | *더 비싸요* |
  | *덜* | less | *덜 매워요* |
  | *제일*, *가장* | most | *제일 좋아요* |
  | *만큼* | as much as | *형만큼 커요* |

  *보다* and *만큼* attach to the noun that you measure against. Once *보다* is there, *더* is optional, and the two nouns can come in either order.

  To name the group for a superlative, use *중에서*, "among", or just *에서* for a place: *과일 중에서 딸기가 제일 좋아요*. To offer a choice, ask *뭐가 더 좋아요?*

  **Watch out:** "than" comes before its noun in English, but *보다* comes after. In *서울보다 부산이 따뜻해요*, the warmer city is Busan. Look for the subject particle to find the winner.
vocabulary:
  - 더 = more = deo
  - 덜 = less = deol
  - 제일 = most = jeil
  - 가장 = most = gajang
  - 만큼 = as much as = mankeum
  - 중에서 = among = jungeseo
  - 여름 = summer = yeoreum
  - 겨울 = winter = gyeoul
  - 과일 = fruit = gwail
  - 딸기 = strawberry = ttalgi
  - 높다 = to be high = nopda
  - 비행기 = aeroplane = bihaenggi
  - 키 = height = ki
  - 생각 = thought = saenggak
  - 이게 = this (subject) = ige
examples:
  - <지하철이|the subway|subject> <버스보다|than the bus|detail> <더|more|detail> <빨라요|is fast|verb>. = The subway is faster than the bus. = jihacheori beoseuboda deo ppallayo.
  - <과일 중에서|among fruit|detail> <딸기를|strawberries|object> <제일|most|detail> <좋아해요|like|verb>. = Of all fruit, I like strawberries best. = gwail jungeseo ttalgireul jeil joahaeyo.
exercises:
  plane:
    choice: 비행기가 기차___ 비싸요. = The plane is more expensive than the train. = bihaenggiga gicha___ bissayo.
    answer: 보다
    wrong: 만큼 | 더
    why: The train is the yardstick, so it takes *보다*.
  less-spicy:
    choice: 이 김치가 ___ 매워요. = This kimchi is less spicy. = i gimchiga ___ maewoyo.
    answer: 덜
    wrong: 더 | 제일
    why: One final consonant turns *더*, "more", into *덜*, "less".
  who-taller:
    choice: How do you say "My younger brother is taller than me"?
    answer: 동생이 저보다 키가 커요
    wrong: 제가 동생보다 키가 커요 | 동생이 보다 저 키가 커요
    why: The taller one is the subject, and *보다* follows the other person.
  as-cold:
    choice: 오늘도 어제___ 추워요. = Today is as cold as yesterday. = oneuldo eoje___ chuwoyo.
    answer: 만큼
    wrong: 보다 | 중에서
    why: An equal degree is marked with *만큼*.
  highest:
    gap: 제주도에서 한라산이 ___ 높아요. = Hallasan is the highest on Jeju Island. = jejudoeseo hallasani ___ nopayo.
    answer: 제일 | 가장
    wrong: 보다 | 덜
    why: A superlative is an adverb placed before the unchanged adjective.
  among:
    gap: 한국 음식 ___ 뭐가 제일 맛있어요? = Among Korean dishes, which is the tastiest? = hanguk eumsik ___ mwoga jeil masisseoyo?
    answer: 중에서 | 중에 | 중 | 가운데
    wrong: 보다 | 만큼
    why: The group that you choose from is followed by *중에서*.
  than-thought:
    gap: 시험이 생각___ 쉬웠어요. = The exam was easier than I thought. = siheomi saenggak___ swiwosseoyo.
    answer: 보다
    wrong: 만큼 | 에서
    why: Korean says "than thought" with the noun *생각* and *보다*.
  summer:
    order: I like summer more than winter.
    answer: 겨울보다 여름을 더 좋아해요. | 여름을 겨울보다 더 좋아해요.
    wrong: 여름보다
    why: The season that loses the comparison takes *보다*.
  this-room:
    order: This room is the quietest.
    answer: 이 방이 가장 조용해요.
    wrong: 덜
    why: The adverb *가장* stands directly before the adjective.
  cheaper:
    translate: This is cheaper.
    answer: (이게/이것이/이거/이거는/이건/이것은) 더 (싸요/저렴해요/쌉니다). | 이거가 더 싸요.
    wrong: 보다 | 제일
    why: With no second noun there is no *보다*, and *더* makes the comparison. The subject form of *이거* is *이게*.
  seoul:
    translate: Seoul is bigger than Busan.
    answer: 서울(이/은) 부산보다 (더) (커요/큽니다). | 부산보다 서울(이/은) (더) (커요/큽니다).
    wrong: 서울보다 | 부산이
    why: Seoul is the subject and Busan is the yardstick.
  best:
    translate: Bibimbap is the tastiest.
    answer: 비빔밥(이/은) (제일/가장) (맛있어요/맛있습니다).
    wrong: 더 | 만큼
    why: The winner takes the subject particle, followed by *제일*.
