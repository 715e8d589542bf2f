title: Setting the scene with 는데
note: |
  The ending *-는데* says "here is the situation" and leaves the second clause to make the point. English may translate it as "but", "and" or "so", or just start a new sentence.

  | Word | Ending | Example |
  |---|---|---|
  | verb, *있다*, *없다* | *-는데* | *가는데*, *있는데* |
  | adjective | *-(으)ㄴ데* | *작은데*, *비싼데* |
  | noun | *인데* | *학생인데* |
  | any past | *-았/었는데* | *갔는데*, *작았는데* |

  Use it for a mild contrast, as in *비싼데 맛없어요*, or to lead up to a question, request or suggestion: *비가 오는데 택시를 탈까요?*

  You can also stop there and add *요*. The unfinished sound invites the listener to respond, which makes it a gentle way to disagree or decline: *지금 좀 바쁜데요*.

  **Watch out:** in the present, adjectives and verbs take different forms, so *바쁘는데* is wrong. In the past the difference disappears and everything takes *-는데*.
tip: A flat "no" can feel harsh in Korean. If someone answers your invitation with a trailing *그날은 좀 바쁜데요*, "I'm a bit busy that day", take it as a polite refusal.
vocabulary:
  - 배고프다 = to be hungry = baegopeuda
  - 맛없다 = to taste bad = madeopda
  - 약속 = appointment, plans = yaksok
  - 은행 = bank = eunhaeng
  - 아무도 = nobody (with a negative) = amudo
  - 그런데 = but, by the way = geureonde
examples:
  - <표가|tickets|subject> <두 장|two|detail> <있는데|I have, so|verb> <같이|together|detail> <갈까요|shall we go|verb>? = I have two tickets. Shall we go together? = pyoga du jang inneunde gachi galkkayo?
  - <방은|the room|topic> <좋은데|is good, but|verb> <좀|a bit|detail> <비싸요|is expensive|verb>. = The room is nice, but it's a bit expensive. = bangeun joeunde jom bissayo.
exercises:
  hungry:
    choice: ___ 뭐 좀 먹을까요? = I'm hungry. Shall we eat something? = ___ mwo jom meogeulkkayo?
    answer: 배고픈데
    wrong: 배고프는데 | 배고파는데
    why: The adjective *배고프다* takes *-ㄴ데*.
  looking:
    choice: 은행을 ___ 어디에 있어요? = I'm looking for a bank. Where is there one? = eunhaengeul ___ eodie isseoyo?
    answer: 찾는데
    wrong: 찾은데 | 찾인데
    why: An action verb in the present takes *-는데*.
  was-cold:
    choice: 어제는 ___ 오늘은 따뜻해요. = It was cold yesterday, but it's warm today. = eojeneun ___ oneureun ttatteutaeyo.
    answer: 추웠는데
    wrong: 추웠은데 | 춥는데
    why: After the past marker, even an adjective takes *-는데*.
  friend:
    choice: 이 사람은 제 친구___ 의사예요. = This is my friend, who is a doctor. = i sarameun je chingu___ uisayeyo.
    answer: 인데
    wrong: 는데 | 은데
    why: A noun gives background with *인데*.
  tasty:
    gap: ___ 좀 매워요. = It's tasty, but a bit spicy. (맛있다, with 데) = ___ jom maewoyo.
    answer: 맛있는데
    wrong: 맛있은데 | 맛인데
    why: Words that end in *있다* follow the verb pattern.
  live:
    gap: 서울에 ___ 회사는 인천에 있어요. = I live in Seoul, but my office is in Incheon. (살다, with 데) = seoure ___ hoesaneun incheone isseoyo.
    answer: 사는데
    wrong: 살는데 | 살은데
    why: The stem drops its *ㄹ* before *ㄴ*.
  decline:
    gap: 가고 ___ 약속이 있어요. = I'd like to go, but I have plans. (싶다, with 데) = gago ___ yaksogi isseoyo.
    answer: 싶은데
    wrong: 싶는데 | 싶인데
    why: The word *싶다* behaves as an adjective and takes *-은데*.
  nobody:
    order: I went to the school, but nobody was there.
    answer: 학교에 갔는데 아무도 없었어요.
    wrong: 갔은데
    why: The first clause sets the scene and the second tells what you found.
  birthday:
    order: It's my birthday tomorrow. Can you come?
    answer: 내일이 제 생일인데 올 수 있어요?
    wrong: 생일는데
    why: The noun takes *인데* and leads up to the invitation.
  pretty:
    translate: It's pretty, but it's expensive. (use 데)
    answer: 예쁜데 (비싸요/비쌉니다). | (이거는/그거는/이건/그건/) 예쁜데, (좀) 비싸요.
    wrong: 예쁘는데 | 예뻐는데
    why: The adjective stem *예쁘* takes *-ㄴ데*.
  umbrella:
    translate: It's raining. Do you have an umbrella? (one sentence)
    answer: 비(가) (오는데/내리는데/오고 있는데) 우산(/이/은) (있어요/있으세요)? | 비(가) (오는데/내리는데/오고 있는데), 우산(/이/은) (있어요/있으세요)?
    wrong: 온데 | 와서
    why: The rain is the background to your question, so the verb takes *-는데*.
  busy:
    translate: I'm a bit busy now… (a soft refusal with 데요)
    answer: (/제가/저는/저) 지금(은) (좀/조금) 바쁜데요.
    wrong: 바쁘는데요 | 바빠서
    why: Ending on *-ㄴ데요* leaves the refusal politely unsaid.
