title: "Plans and predictions: ㄹ 거예요"
note: |
  For something that you plan to do or expect to happen, add *-(으)ㄹ 거예요* to the stem. The bracketed *으* appears only after a consonant, a pattern that you will see in many endings.

  | Stem ends in | Add | Example |
  |---|---|---|
  | a vowel | *-ㄹ 거예요* | *갈 거예요* |
  | a consonant | *-을 거예요* | *먹을 거예요* |
  | *ㄹ* | *거예요* | *살다 → 살 거예요* |

  About your own actions, it states a plan: *내일 쉴 거예요*, "I'm going to rest tomorrow". About things that you don't control, it is a prediction, often with a sense of "probably": *비가 올 거예요*.

  To make a promise or an offer on the spot, use *-(으)ㄹ게요* instead: *제가 할게요*, "I'll do it". That ending is only for the speaker and never appears in a question.

  **Watch out:** *거예요* is pronounced with a tense kk here, but its spelling does not change, and it has a space before it.
vocabulary:
  - 다음 주 = next week = daeum ju
  - 내년 = next year = naenyeon
  - 저녁 = evening, dinner = jeonyeok
  - 만들다 = to make = mandeulda
  - 전화하다 = to phone = jeonhwahada
  - 입다 = to wear = ipda
  - 한복 = hanbok, traditional dress = hanbok
  - 재미있다 = to be fun = jaemiitda
  - 거예요 = is going to = geoyeyo
examples:
  - <내년에|next year|time> <한국에|to Korea|place> <갈 거예요|am going to go|verb>. = I'm going to go to Korea next year. = naenyeone hanguge gal geoyeyo.
  - <저녁에|in the evening|time> <전화할게요|I promise to call|verb>. = I'll call you in the evening. = jeonyeoge jeonhwahalgeyo.
exercises:
  meet:
    choice: 다음 주에 친구를 ___ 거예요. = I'm going to meet a friend next week. = daeum jue chingureul ___ geoyeyo.
    answer: 만날
    wrong: 만나을 | 만나
    why: The stem *만나* ends in a vowel, so *ㄹ* goes under its last block.
  wear:
    choice: 내일 한복을 ___ 거예요. = I'm going to wear hanbok tomorrow. = naeil hanbogeul ___ geoyeyo.
    answer: 입을
    wrong: 입를 | 입어
    why: A stem that ends in a consonant takes *-을*.
  make:
    choice: 김치를 ___ 거예요. = I'm going to make kimchi. = gimchireul ___ geoyeyo.
    answer: 만들
    wrong: 만들을 | 만드를
    why: The stem *만들* already ends in *ㄹ*, so nothing is added.
  minsu-comes:
    choice: 민수 씨도 ___. = Minsu will probably come too. = minsu ssido ___.
    answer: 올 거예요
    wrong: 올게요 | 왔어요
    why: This is a prediction about someone else. Only the speaker can promise with *-ㄹ게요*.
  read:
    gap: 주말에 책을 ___ 거예요. = I'm going to read a book at the weekend. (읽다) = jumare chaegeul ___ geoyeyo.
    answer: 읽을
    wrong: 읽어 | 읽고
    why: The stem *읽* ends in a consonant cluster, so it takes *-을*.
  fun:
    gap: 그 영화는 ___ 거예요. = That film will be fun. (재미있다) = geu yeonghwaneun ___ geoyeyo.
    answer: 재미있을 | 재밌을
    wrong: 재미있어 | 재미일
    why: With an adjective, the same ending makes a prediction.
  offer:
    gap: 커피는 제가 ___. = I'll buy the coffee. (사다, as an offer) = keopineun jega ___.
    answer: 살게요 | 사 줄게요 | 사 드릴게요 | 사겠습니다
    wrong: 사을게요 | 샀어요
    why: An offer made on the spot takes *-ㄹ게요*.
  rest-home:
    order: I'm going to rest at home.
    answer: 집에서 쉴 거예요.
    wrong: 쉬고
    why: The form in *ㄹ* comes directly before *거예요*.
  not-drink:
    order: I'm not going to drink alcohol.
    answer: 술을 안 마실 거예요.
    wrong: 마셔요
    why: The negative *안* goes before the main verb, not before *거예요*.
  what-tomorrow:
    translate: What are you going to do tomorrow?
    answer: 내일(은) (뭐/뭘/뭐를/무엇을) (할 거예요/하실 거예요/해요)?
    wrong: 할게요 | 하을
    why: Ask about a plan with *할 거예요*. The promise form cannot be a question.
  will-rain:
    translate: It will rain tomorrow.
    answer: 내일(은) 비(가) (올/내릴) 거예요. | 비(가) 내일(은) (올/내릴) 거예요. | 내일(은) 비(가) (와요/올 겁니다/오겠습니다).
    wrong: 올게요 | 와
    why: Rain "comes" in Korean, and a forecast uses *-ㄹ 거예요*.
  will-study:
    translate: I'm going to study Korean.
    answer: (저는/전/저/제가/나는/) 한국어(를) 공부할 (거예요/겁니다). | (저는/전/저/제가/나는/) 한국어 공부(를) 할 거예요. | (저는/전/저/제가/나는/) 한국말(을) 공부할 거예요.
    wrong: 공부해 | 공부하을
    why: The stem *공부하* ends in a vowel and takes *ㄹ*.
