title: "Stems in ㅂ: 덥다 becomes 더워요"
note: |
  Many adjectives for weather, taste and difficulty have a stem that ends in *ㅂ*. Before an ending that starts with a vowel, the *ㅂ* softens into *우*, which then merges with *어요* to make *워요*.

  | Dictionary form | Present | Meaning |
  |---|---|---|
  | *덥다* | *더워요* | hot |
  | *춥다* | *추워요* | cold |
  | *맵다* | *매워요* | spicy |
  | *어렵다* | *어려워요* | difficult |

  The past follows the present: *더웠어요*. In endings that begin with *으*, the *우* takes its place: *더울 거예요*. Before a consonant nothing changes, so "it isn't hot" is *덥지 않아요*.

  The verb *돕다*, "to help", has *와* in place of *워*: *도와요*.

  **Watch out:** the regular-looking *덥어요* does not exist. But not every *ㅂ* changes. Most action verbs, such as *입다*, "to wear", and a few adjectives, such as *좁다*, "to be narrow", are regular: *입어요*, *좁아요*.
tip: On the three hottest days of the traditional calendar, called *복날*, Koreans queue for steaming ginseng chicken soup. The idea is to fight heat with heat.
vocabulary:
  - 덥다 = to be hot = deopda
  - 춥다 = to be cold = chupda
  - 맵다 = to be spicy = maepda
  - 어렵다 = to be difficult = eoryeopda
  - 쉽다 = to be easy = swipda
  - 무겁다 = to be heavy = mugeopda
  - 가깝다 = to be near = gakkapda
  - 귀엽다 = to be cute = gwiyeopda
  - 돕다 = to help = dopda
  - 너무 = too, so = neomu
  - 아주 = very = aju
  - 역 = station = yeok
examples:
  - <오늘은|as for today|topic> <너무|too|detail> <더워요|is hot|verb>. = It's too hot today. = oneureun neomu deowoyo.
  - <시험이|the exam|subject> <어려웠어요|was difficult|verb>. = The exam was difficult. = siheomi eoryeowosseoyo.
exercises:
  hot:
    choice: 날씨가 ___. = The weather is hot. = nalssiga ___.
    answer: 더워요
    wrong: 덥어요 | 더어요
    why: The *ㅂ* of *덥다* becomes *우* and merges with *어요*.
  wear:
    choice: 한복을 ___. = I wear hanbok. = hanbogeul ___.
    answer: 입어요
    wrong: 이워요 | 입워요
    why: The verb *입다* is regular and keeps its *ㅂ*.
  not-spicy:
    choice: 이 음식은 ___ 않아요. = This food isn't spicy. = i eumsigeun ___ anayo.
    answer: 맵지
    wrong: 매우지 | 매워지
    why: The ending *-지* starts with a consonant, so the stem does not change.
  help:
    choice: 동생이 아빠를 ___. = My younger sister helps Dad. = dongsaengi appareul ___.
    answer: 도와요
    wrong: 도워요 | 돕아요
    why: The verb *돕다* is the everyday exception that takes *와*.
  heavy:
    gap: 가방이 너무 ___. = The bag is too heavy. (무겁다) = gabangi neomu ___.
    answer: 무거워요
    wrong: 무겁어요 | 무거요
    why: Drop the *ㅂ* and add *워요*.
  will-be-cold:
    gap: 내일은 ___ 거예요. = It will be cold tomorrow. (춥다) = naeireun ___ geoyeyo.
    answer: 추울
    wrong: 춥을 | 추월
    why: The *우* replaces the *으* of the future ending, giving *추울*.
  was-easy:
    gap: 시험이 ___. = The exam was easy. (쉽다) = siheomi ___.
    answer: 쉬웠어요
    wrong: 쉽었어요 | 쉬었어요
    why: The past is built on *쉬워요*. The similar *쉬었어요* means "rested".
  near:
    order: The school is near the station.
    answer: 학교는 역에서 가까워요. | 역에서 학교는 가까워요.
    wrong: 가깝어요
    why: Nearness is measured "from" a place, and *가깝다* changes its *ㅂ*.
  cute:
    order: The cat is very cute.
    answer: 고양이가 아주 귀여워요.
    wrong: 귀엽어요
    why: The adverb comes just before the adjective, and *귀엽다* becomes *귀여워요*.
  spicy:
    translate: The kimchi is spicy.
    answer: 김치(가/는/) (매워요/맵습니다).
    wrong: 맵어요 | 김치를
    why: Before the vowel of the ending, *맵* turns into *매우*.
  difficult:
    translate: Korean is difficult.
    answer: 한국어(는/가/) (어려워요/어렵습니다). | 한국말(은/이) 어려워요.
    wrong: 어렵어요 | 쉬워요
    why: The adjective *어렵다* loses its *ㅂ* and takes *워요*.
  was-cold:
    translate: It was cold yesterday.
    answer: 어제(는) (/날씨가) (추웠어요/추웠습니다).
    wrong: 춥었어요 | 추워요
    why: Make the present *추워요* first, then turn it into the past.
