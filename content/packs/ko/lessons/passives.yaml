title: Passive verbs
note: |
  English can make almost any verb passive with "be". Korean has separate passive verbs, many formed with one of four suffixes, and you learn them pair by pair.

  | Suffix | Active | Passive |
  |---|---|---|
  | *이* | *보다*, *바꾸다* | *보이다*, *바뀌다* |
  | *히* | *닫다*, *잡다* | *닫히다*, *잡히다* |
  | *리* | *열다*, *듣다* | *열리다*, *들리다* |
  | *기* | *끊다*, *잠그다* | *끊기다*, *잠기다* |

  Verbs in *하다* usually swap it for *되다*, as in *취소되다*. Many others use *-아/어지다*: *만들어지다*.

  The thing affected becomes the subject. A person or animal responsible takes *에게* or *한테*: *경찰에게 잡혔어요*. Often nobody is responsible, and English would not use a passive at all. *산이 보여요* is simply "I can see the mountain".

  For the state that results, add *-아/어 있다*: *문이 열려 있어요*, "The door is open".

  **Watch out:** change the particle along with the verb. It is *문을 열었어요* but *문이 열렸어요*.
tip: On the Seoul subway you hear a passive at every stop. *출입문 닫습니다* is the driver saying "I am closing the doors", while *스크린도어가 닫힙니다* announces that the platform doors are closing.
vocabulary:
  - 보이다 = to be visible = boida
  - 들리다 = to be heard = deullida
  - 열리다 = to be opened = yeollida
  - 닫히다 = to be closed = dachida
  - 잡히다 = to be caught = japida
  - 끊기다 = to be cut off = kkeunkida
  - 팔리다 = to be sold = pallida
  - 바뀌다 = to be changed = bakkwida
  - 물리다 = to be bitten = mullida
  - 소리 = sound = sori
  - 도둑 = thief = doduk
  - 경찰 = police = gyeongchal
  - 모기 = mosquito = mogi
  - 갑자기 = suddenly = gapjagi
  - 끊다 = to cut off = kkeunta
examples:
  - <제 방에서|from my room|place> <바다가|the sea|subject> <보여요|is seen|verb>. = You can see the sea from my room. = je bangeseo badaga boyeoyo.
  - <도둑이|the thief|subject> <경찰에게|by the police|detail> <잡혔어요|was caught|verb>. = The thief was caught by the police. = dodugi gyeongcharege japyeosseoyo.
exercises:
  door:
    choice: 갑자기 문이 ___. = The door suddenly closed. = gapjagi muni ___.
    answer: 닫혔어요
    wrong: 닫았어요 | 닫렸어요
    why: The door is the subject, and *닫다* forms its passive with *히*.
  music:
    choice: 음악 소리___ 들려요. = I can hear music. = eumak sori___ deullyeoyo.
    answer: 가
    wrong: 를 | 에게
    why: With passive *들리다*, the sound is the subject.
  mosquito:
    choice: 모기___ 물렸어요. = I was bitten by a mosquito. = mogi___ mullyeosseoyo.
    answer: 한테
    wrong: 를 | 에서
    why: The animal responsible takes *한테*.
  state:
    choice: 창문이 ___ 있어요. = The window is open. = changmuni ___ isseoyo.
    answer: 열려
    wrong: 열어 | 열고
    why: A resulting state is the passive verb with *-어 있다*.
  cut-off:
    gap: 전화가 갑자기 ___. = The call was suddenly cut off. (passive of 끊다) = jeonhwaga gapjagi ___.
    answer: 끊겼어요 | 끊어졌어요
    wrong: 끊었어요 | 끊혔어요
    why: The verb *끊다* takes the suffix *기*.
  sells:
    gap: 이 책은 요즘 잘 ___. = This book is selling well these days. (passive of 팔다) = i chaegeun yojeum jal ___.
    answer: 팔려요 | 팔리고 있어요 | 팔립니다
    wrong: 팔아요 | 팔혀요
    why: A book cannot sell anything, so Korean says that it "is sold".
  created:
    gap: 한글은 1443년에 ___. = Hangul was created in 1443. (passive of 만들다) = hangeureun 1443nyeone ___.
    answer: 만들어졌어요 | 만들어졌다 | 만들어졌습니다
    wrong: 만들렸어요 | 만들됐어요
    why: The verb *만들다* has no suffix passive and uses *-어지다*.
  time-changed:
    order: The meeting time has been changed.
    answer: 회의 시간이 바뀌었어요.
    wrong: 바꿨어요
    why: With the time as subject, *바꾸다* gives way to *바뀌다*.
  shop-closed:
    order: The shop door is closed.
    answer: 가게 문이 닫혀 있어요.
    wrong: 닫고
    why: The door remains in that state, so *닫혀* is followed by *있어요*.
  mountain:
    translate: The mountain is visible.
    answer: 산(이) (보여요/보입니다).
    wrong: 산을 | 봐요
    why: What comes into view is the subject of *보이다*.
  cancelled:
    translate: The meeting was cancelled.
    answer: 회의(가/는) (취소됐어요/취소되었어요/취소됐습니다/취소되었습니다).
    wrong: 취소했어요 | 회의를
    why: A verb in *하다* becomes passive by changing to *되다*.
  cannot-hear:
    translate: I can't hear you well. (the sound isn't coming through)
    answer: (/소리가/목소리가) 잘 (안 들려요/들리지 않아요/안 들립니다).
    wrong: 못 | 들어요
    why: The sound "is not heard", so use *안* with *들리다*.
