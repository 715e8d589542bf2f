title: Giving reasons with 아서 and 어서
note: |
  To say "so" or "because", take the polite present and replace *요* with *서*. All the stem changes that you know come along.

  | Present | Reason | Meaning |
  |---|---|---|
  | *와요* | *와서* | comes, so |
  | *없어요* | *없어서* | there isn't, so |
  | *더워요* | *더워서* | is hot, so |
  | *피곤해요* | *피곤해서* | is tired, so |

  After a noun, use *(이)라서*: *주말이라서*, "because it's the weekend".

  **Unlike English**, the reason always comes first. The same form gives the cause of thanks and apologies: *늦어서 미안해요*, "Sorry I'm late".

  When the second half is a request or a suggestion, use *-(으)니까* on the stem instead: *비가 오니까 택시를 타세요*, "It's raining, so take a taxi".

  **Watch out:** careful Korean puts no past marker before *서*, though you may hear one in casual speech. The last verb sets the time for the whole sentence, so "I was ill, so I rested" is *아파서 쉬었어요*, not *아팠어서*.
vocabulary:
  - 늦다 = to be late = neutda
  - 많다 = to be many = manta
  - 피곤하다 = to be tired = pigonhada
  - 배 = stomach = bae
  - 병원 = hospital, clinic = byeongwon
  - 일찍 = early = iljjik
  - 반갑다 = to be glad = bangapda
  - 죄송해요 = I'm sorry (respectful) = joesonghaeyo
  - 그래서 = so, therefore = geuraeseo
examples:
  - <비가|rain|subject> <와서|comes, so|verb> <집에|at home|place> <있었어요|stayed|verb>. = It was raining, so I stayed at home. = biga waseo jibe isseosseoyo.
  - <시간이|time|subject> <없으니까|since there isn't|verb> <택시를|a taxi|object> <탈까요|shall we take|verb>? = We have no time, so shall we take a taxi? = sigani eopseunikka taeksireul talkkayo?
exercises:
  no-money:
    choice: 돈이 ___ 못 사요. = I have no money, so I can't buy it. = doni ___ mot sayo.
    answer: 없어서
    wrong: 없아서 | 없서
    why: The present is *없어요*, so the reason is *없어서*.
  was-ill:
    choice: 어제 배가 ___ 병원에 갔어요. = My stomach hurt yesterday, so I went to the doctor. = eoje baega ___ byeongwone gasseoyo.
    answer: 아파서
    wrong: 아프어서 | 아팠서
    why: Build on *아파요* and leave the past to the last verb.
  request:
    choice: ___ 창문을 닫으세요. = It's cold, so please close the window. = ___ changmuneul dadeuseyo.
    answer: 추우니까
    wrong: 추워서 | 춥어서
    why: The reason for a request takes *-(으)니까*.
  weekend:
    choice: ___ 사람이 많아요. = It's the weekend, so there are a lot of people. = ___ sarami manayo.
    answer: 주말이라서
    wrong: 주말라서 | 주말아서
    why: A noun that ends in a consonant takes *이라서*.
  spicy:
    gap: 너무 ___ 물을 마셨어요. = It was so spicy that I drank some water. (맵다, with 서) = neomu ___ mureul masyeosseoyo.
    answer: 매워서
    wrong: 맵어서 | 매웠어서
    why: The *ㅂ* changes just as it does in *매워요*.
  like:
    gap: 한국 영화를 ___ 한국어를 배워요. = I like Korean films, so I'm learning Korean. (좋아하다, with 서) = hanguk yeonghwareul ___ hangugeoreul baewoyo.
    answer: 좋아해서
    wrong: 좋아하서 | 좋아서
    why: Verbs in *하다* make their reason with *해서*.
  glad:
    gap: ___ 반가워요. = I'm glad to meet you. (만나다) = ___ bangawoyo.
    answer: 만나서
    wrong: 만났어서 | 만나고
    why: Meeting is the cause of your gladness, so it takes *서*.
  tired:
    order: I was tired, so I went to bed early.
    answer: 피곤해서 일찍 잤어요.
    wrong: 피곤했어서
    why: The reason comes first and carries no past marker.
  weather:
    order: The weather was good, so I went to the park.
    answer: 날씨가 좋아서 공원에 갔어요.
    wrong: 좋어서
    why: The whole reason, with its subject, comes before the result.
  late:
    translate: I'm sorry for being late.
    answer: 늦어서 (미안해요/죄송해요/죄송합니다/미안합니다).
    wrong: 늦으니까 | 늦었어서
    why: Apologies give their cause with *-어서*, never with *-니까*.
  busy:
    translate: I'm busy, so I can't go.
    answer: (저는/전/저/제가/나는/) (바빠서/바쁘니까) (못 가요/갈 수 없어요/가지 못해요). | (저는/전/저/제가/나는/) (바빠서/바쁘니까), (못 가요/갈 수 없어요/가지 못해요).
    wrong: 바쁘어서 | 안
    why: The reason is built on *바빠요*, and being prevented is *못*.
  tasty:
    translate: It was tasty, so I ate a lot.
    answer: 맛있어서 (/저는) 많이 (먹었어요/먹었습니다). | 맛있어서, (/저는) 많이 (먹었어요/먹었습니다).
    wrong: 맛있었어서 | 먹어요
    why: Only *먹었어요* is past, and it covers both halves.
