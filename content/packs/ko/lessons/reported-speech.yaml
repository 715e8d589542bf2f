title: Reporting what people say
note: |
  To report speech, put the original into a plain form, add *고*, and finish with *하다* or another verb of saying. The ending shows what kind of sentence it was.

  | Original | Ending | Example |
  |---|---|---|
  | statement, verb | *-ㄴ다고/는다고* | *간다고 했어요* |
  | statement, adjective or past | *-다고* | *바쁘다고*, *갔다고* |
  | statement, noun | *(이)라고* | *학생이라고* |
  | question | *-냐고* | *가냐고 물었어요* |
  | command | *-(으)라고* | *가라고*, *가지 말라고* |
  | suggestion | *-자고* | *가자고* |

  A request with *주세요* becomes *달라고* when the speaker wanted something for themselves.

  In conversation, *-다고 해요* shrinks to *-대요*, *-라고 해요* to *-래요* and *-자고 해요* to *-재요*. So *비가 온대요* is "They say it's going to rain".

  **Watch out:** English shifts the tense back, as in "She said she was busy". Korean keeps the tense that the speaker used: *바쁘다고 했어요*. Saying *바빴다고* would report that she had been busy earlier.
vocabulary:
  - 결혼하다 = to marry = gyeolhonhada
  - 물어보다 = to ask = mureoboda
  - 회의 = meeting = hoeui
  - 취소되다 = to be cancelled = chwisodoeda
  - 달라고 = asking to be given = dallago
  - 말라고 = telling not to = mallago
  - 푹 = deeply, thoroughly = puk
  - 정말 = really = jeongmal
examples:
  - <유나 씨가|Yuna|subject> <내년에 결혼한다고|that she marries next year|object> <했어요|said|verb>. = Yuna said that she was getting married next year. = yuna ssiga naenyeone gyeolhonhandago haesseoyo.
  - <의사가|the doctor|subject> <푹 쉬라고|to rest well|object> <했어요|said|verb>. = The doctor told me to get plenty of rest. = uisaga puk swirago haesseoyo.
exercises:
  coming:
    choice: 민수 씨가 내일 ___ 했어요. = Minsu said that he was coming tomorrow. = minsu ssiga naeil ___ haesseoyo.
    answer: 온다고
    wrong: 오다고 | 오라고
    why: A verb in a reported statement takes its plain form, *온다*.
  student:
    choice: 그 사람은 ___ 했어요. = That person said that he was a student. = geu sarameun ___ haesseoyo.
    answer: 학생이라고
    wrong: 학생이다고 | 학생인다고
    why: After a noun, *이다* changes to *이라고*.
  suggested:
    choice: 친구가 같이 점심을 ___ 했어요. = My friend suggested having lunch together. = chinguga gachi jeomsimeul ___ haesseoyo.
    answer: 먹자고
    wrong: 먹으라고 | 먹냐고
    why: A suggestion keeps the "let's" ending *-자*.
  help-me:
    choice: 동생이 저한테 도와 ___ 했어요. = My younger sister asked me to help her. = dongsaengi jeohante dowa ___ haesseoyo.
    answer: 달라고
    wrong: 준다고 | 주자고
    why: She wanted the favour for herself, so *주세요* becomes *달라고*.
  asked:
    gap: 선생님이 어디에 ___ 물어보셨어요. = The teacher asked where I was going. (가다) = seonsaengnimi eodie ___ mureobosyeosseoyo.
    answer: 가냐고 | 가느냐고 | 가는지
    wrong: 간다고 | 가자고
    why: A reported question ends in *-냐고*.
  not-drink:
    gap: 의사가 술을 마시지 ___ 했어요. = The doctor told me not to drink. = uisaga sureul masiji ___ haesseoyo.
    answer: 말라고
    wrong: 않다고 | 마세요고
    why: A negative command is reported with *-지 말라고*.
  contraction:
    gap: 그 식당이 정말 ___. = They say that restaurant is really good. (맛있다, short reported form) = geu sikdangi jeongmal ___.
    answer: 맛있대요
    wrong: 맛있데요 | 맛있래요
    why: The phrase *맛있다고 해요* contracts to *맛있대요*, spelled with *ㅐ*.
  cancelled:
    order: I heard that the meeting had been cancelled.
    answer: 회의가 취소됐다고 들었어요.
    wrong: 취소되라고
    why: The report comes first, and *듣다* can replace the verb of saying.
  wait:
    order: The teacher told us to wait here.
    answer: 선생님이 여기에서 기다리라고 하셨어요. | 여기에서 기다리라고 선생님이 하셨어요. | 여기에서 선생님이 기다리라고 하셨어요.
    wrong: 기다리자고
    why: An instruction is reported with *-라고*.
  busy:
    translate: Yuna (유나 씨) said that she was busy.
    answer: 유나 씨(가/는) (바쁘다고 했어요/바쁘다고 말했어요/바쁘다고 그랬어요/바쁘대요/바쁘댔어요). | 유나 씨(가/는) (바쁘다고/바쁘시다고) 하셨어요.
    wrong: 바쁜다고 | 바쁘라고
    why: She said "I am busy", so the adjective stays in the present with *-다고*.
  come-early:
    translate: Mum told me to come early.
    answer: (엄마가/엄마는/어머니가) (/저한테/저에게/저보고) 일찍 (오라고 했어요/오라고 말했어요/오라고 그랬어요/오래요/오랬어요). | (엄마가/엄마는/어머니가/어머니께서) (/저한테/저에게/저보고) 일찍 오라고 (하셨어요/말씀하셨어요).
    wrong: 온다고 | 와라고
    why: The command ending goes on the bare stem, giving *오라고*.
  film:
    translate: My friend suggested watching a film.
    answer: (/제) 친구(가/는) (/같이) 영화(를) (보자고 했어요/보자고 제안했어요/보자고 그랬어요/보재요).
    wrong: 본다고 | 보라고
    why: The friend's words were "let's watch", so the ending is *-자고*.
