title: "Places: 에 and 에서"
note: |
  Where English puts "to", "at" or "in" before a place, Korean puts a particle after it. The verb decides which one you need.

  | Meaning | Particle | Example |
  |---|---|---|
  | going or coming to | *에* (e) | *학교에 가요* (hakgyoe gayo) |
  | being in or at | *에* | *집에 있어요* (jibe isseoyo) |
  | doing something at | *에서* (eseo) | *집에서 공부해요* (jibeseo gongbuhaeyo) |

  Neither particle changes shape after a consonant or a vowel. With "go" or "come", *에서* means "from": *학교에서 와요* (hakgyoeseo wayo), "I am coming from school".

  To be more exact, add a position word after the noun: *앞* (ap) for "in front", *옆* (yeop) for "beside" or *안* (an) for "inside". So *가방 안에* (gabang ane) is "inside the bag".

  **Watch out:** English says "at home" both in "I am at home" and in "I study at home". In Korean, ask whether anything is happening there. Eating, working and meeting are all actions, so they need *에서*.
vocabulary:
  - 에 = to, at, in = e
  - 에서 = at (an action), from = eseo
  - 학교 = school = hakgyo
  - 식당 = restaurant = sikdang
  - 카페 = café = kape
  - 시장 = market = sijang
  - 앞 = front = ap
  - 옆 = side = yeop
  - 학교에 = to school = hakgyoe
  - 집에 = at home, to home = jibe
  - 집에서 = at home (an action) = jibeseo
  - 카페에 = to the café = kapee
  - 카페에서 = at the café = kapeeseo
  - 안에 = inside = ane
  - 어디에 = to where = eodie
  - 어디에서 = where (an action) = eodieseo
  - 식당에서 = at the restaurant = sikdangeseo
  - 커피를 = coffee (object) = keopireul
  - 부산 = Busan = busan
examples:
  - <저는|as for me|topic> <회사|company|place><에|to|particle> <가요|go|verb>. = I am going to the office. = jeoneun hoesae gayo.
  - <식당|restaurant|place><에서|at|particle> <밥을|a meal|object> <먹어요|eat|verb>. = I eat at a restaurant. = sikdangeseo babeul meogeoyo.
exercises:
  go-korea:
    choice: 내일 한국___ 가요. = I am going to Korea tomorrow. = naeil hanguk___ gayo.
    answer: 에
    wrong: 에서 | 이
    why: A destination takes *에* (e).
  study-home:
    choice: 집___ 공부해요. = I study at home. = jip___ gongbuhaeyo.
    answer: 에서
    wrong: 에 | 이
    why: Studying is an action, so its place takes *에서* (eseo).
  is-in-room:
    choice: 동생은 방___ 있어요. = My younger brother is in his room. = dongsaengeun bang___ isseoyo.
    answer: 에
    wrong: 에서 | 을
    why: He is simply there, so *있어요* (isseoyo) goes with *에* (e).
  from-busan:
    choice: 친구가 부산___ 와요. = My friend is coming from Busan. = chinguga busan___ wayo.
    answer: 에서
    wrong: 에 | 하고
    why: With "go" or "come", *에서* (eseo) marks the starting point.
  market:
    gap: 시장___ 사과를 사요. = I buy apples at the market. = sijang___ sagwareul sayo.
    answer: 에서 | 서
    wrong: 에 | 을
    why: Buying is something that you do at the market.
  beside-school:
    gap: 식당은 학교 옆___ 있어요. = The restaurant is beside the school. = sikdangeun hakgyo yeop___ isseoyo.
    answer: 에
    wrong: 에서 | 이
    why: A position with *있어요* (isseoyo) takes *에* (e) after the position word.
  meet-in-front:
    gap: 학교 앞___ 만나요. = We are meeting in front of the school. = hakgyo ap___ mannayo.
    answer: 에서
    wrong: 에 | 이
    why: Meeting is an action, so even a position word takes *에서* (eseo).
  cafe-coffee:
    order: I drink coffee at the café.
    answer: 카페에서 커피를 마셔요. | 커피를 카페에서 마셔요.
    wrong: 카페에
    why: Drinking is an action, and both place and object come before the verb.
  book-in-bag:
    order: The book is inside the bag.
    answer: 책이 가방 안에 있어요. | 가방 안에 책이 있어요.
    wrong: 안에서
    why: The position word follows its noun, the reverse of English.
  go-school:
    translate: I am going to school.
    answer: (저는/전/저/제가/나는/) 학교(에/로/) (가요/갑니다).
    wrong: 학교에서 | 있어요
    why: The school is where you are heading, so it takes *에* (e).
  at-home:
    translate: I am at home.
    answer: (저는/전/저/제가/나는/) 집에 (있어요/있습니다). | (저는/전/저/제가/나는/) 집이에요.
    wrong: 집에서 | 가요
    why: No action is taking place, so the particle is *에* (e).
  where-work:
    translate: Where do you work?
    answer: (어디에서/어디서) (일해요/일하세요/일을 해요)?
    wrong: 어디에 | 언제
    why: Working is an action, so the question word takes *에서* (eseo) too.
