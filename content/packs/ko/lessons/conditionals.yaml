title: "If and when: 으면"
note: |
  To say "if", add *-(으)면* to the stem of the first verb. **Unlike English**, the marker comes at the end of the condition, and the condition comes before the result.

  | Stem ends in | Verb | If |
  |---|---|---|
  | a vowel | *가다* | *가면* |
  | a consonant | *있다* | *있으면* |
  | *ㄹ* | *살다* | *살면* |
  | changing *ㅂ* | *덥다* | *더우면* |
  | changing *ㄷ* | *듣다* | *들으면* |

  The same ending means "when" or "whenever" for things that are expected or habitual: *도착하면 전화하세요*, "Call me when you arrive". After a noun it is *(이)면*.

  Add *좋겠어요*, "it would be good", and you have a hope: *날씨가 좋으면 좋겠어요*, "I hope the weather is good".

  **Watch out:** don't use *-(으)면* for a single event that has already happened, as in "when I went to Busan last year". And build it on the stem, not on the polite form: *하면*, never *해면*.
tip: The first snow of winter, *첫눈*, is a romantic occasion in Korea. Couples promise to meet when it falls, saying *첫눈이 오면 만나요*.
vocabulary:
  - 도착하다 = to arrive = dochakada
  - 끝나다 = to end = kkeunnada
  - 멀다 = to be far = meolda
  - 기분 = mood = gibun
  - 약 = medicine = yak
  - 좋겠어요 = it would be good = jokesseoyo
  - 에어컨 = air conditioner = eeokeon
  - 켜다 = to turn on = kyeoda
examples:
  - <시간이|time|subject> <있|exists|verb><으면|if|connector> <같이|together|detail> <가요|let's go|verb>. = If you have time, let's go together. = sigani isseumyeon gachi gayo.
  - <일이|work|subject> <끝나|ends|verb><면|when|connector> <전화할게요|I'll call|verb>. = I'll call you when work is over. = iri kkeunnamyeon jeonhwahalgeyo.
exercises:
  rain:
    choice: 비가 ___ 집에 있을 거예요. = If it rains, I'll stay at home. = biga ___ jibe isseul geoyeyo.
    answer: 오면
    wrong: 와면 | 오으면
    why: The vowel stem *오* takes *-면* directly.
  much-money:
    choice: 돈이 ___ 여행하고 싶어요. = If I have a lot of money, I want to travel. = doni ___ yeohaenghago sipeoyo.
    answer: 많으면
    wrong: 많면 | 많아면
    why: A consonant stem needs the linking *으*.
  far:
    choice: ___ 버스를 타세요. = If it's far, take the bus. = ___ beoseureul taseyo.
    answer: 멀면
    wrong: 멀으면 | 머면
    why: A stem in *ㄹ* keeps it before *ㅁ* and takes no *으*.
  hot:
    choice: ___ 에어컨을 켜세요. = If it's hot, turn on the air conditioner. = ___ eeokeoneul kyeoseyo.
    answer: 더우면
    wrong: 덥으면 | 더워면
    why: The *ㅂ* becomes *우*, which replaces the *으*.
  listen:
    gap: 이 노래를 ___ 기분이 좋아요. = Whenever I hear this song, I feel good. (듣다, with 면) = i noraereul ___ gibuni joayo.
    answer: 들으면
    wrong: 듣으면 | 들면
    why: The *ㄷ* becomes *ㄹ* before the linking vowel.
  exercise:
    gap: ___ 잘 잘 수 있어요. = If you exercise, you can sleep well. (운동하다) = ___ jal jal su isseoyo.
    answer: 운동하면 | 운동을 하면 | 운동하시면
    wrong: 운동해면 | 운동하으면
    why: The ending goes on the stem *하*, not on *해*.
  hope:
    gap: 시험이 ___ 좋겠어요. = I hope the exam is easy. (쉽다) = siheomi ___ jokesseoyo.
    answer: 쉬우면 | 쉬웠으면
    wrong: 쉽으면 | 쉬워서
    why: A hope is "it would be good if", and *쉽다* changes its *ㅂ*.
  medicine:
    order: If your head hurts, please take this medicine.
    answer: 머리가 아프면 이 약을 드세요.
    wrong: 아파면
    why: The condition comes first, and the stem *아프* keeps its vowel.
  arrive:
    order: Please call when you arrive at the station.
    answer: 역에 도착하면 전화하세요.
    wrong: 도착하지만
    why: An expected future event also takes *-면*.
  tired:
    translate: If you are tired, please rest.
    answer: (피곤하면/피곤하시면) (/좀) (쉬세요/쉬어요). | (만약) (피곤하면/피곤하시면), (/좀) (쉬세요/쉬어요).
    wrong: 피곤해서 | 피곤해면
    why: Being tired is only a possibility here, so it takes *-면*.
  cheap:
    translate: If it is cheap, I'm going to buy it.
    answer: 싸면 (살 거예요/살게요/살 겁니다). | (만약) 싸면, (저는) (그거를/그걸/그거/) (살 거예요/살게요/살 겁니다).
    wrong: 싸서 | 싸으면
    why: The stem *싸* ends in a vowel, and the future goes on the last verb.
  time:
    translate: If you have time, please come.
    answer: 시간(이) (있으면/있으시면/되면/되시면) (오세요/와 주세요). | (만약) 시간(이) (있으면/있으시면/되면/되시면), (오세요/와 주세요/와주세요).
    wrong: 있면 | 있어서
    why: The stem *있* ends in a consonant, so it takes *-으면*.
