title: Must, may and must not
note: |
  Three patterns for rules all end in *되다*, which here means "to be all right".

  | Meaning | Pattern | Example |
  |---|---|---|
  | must | *-아야/어야 돼요* | *가야 돼요* |
  | may | *-아도/어도 돼요* | *가도 돼요* |
  | must not | *-(으)면 안 돼요* | *가면 안 돼요* |

  For the first two, take the polite present and replace *요* with *야* or *도*. The third uses the "if" ending, and literally says "if you go, it's not all right".

  You will also see *-아야/어야 해요* for "must". It means the same and is a little more formal.

  To ask permission, turn the second pattern into a question: *앉아도 돼요?* A short refusal is just *안 돼요*.

  **Watch out:** "don't have to" is permission not to do something, so it is *안 가도 돼요*. Keep it apart from *가면 안 돼요*, which forbids going. Note the spelling too: *돼요*, never *되요*.
tip: Shoes come off at the door of every Korean home, and in restaurants with floor seating. A step up from the entrance is your cue.
vocabulary:
  - 돼요 = is all right = dwaeyo
  - 신발 = shoes = sinbal
  - 벗다 = to take off = beotda
  - 담배 = cigarette = dambae
  - 피우다 = to smoke = piuda
  - 들어가다 = to go in = deureogada
  - 예약하다 = to book = yeyakada
  - 여권 = passport = yeogwon
  - 표 = ticket = pyo
examples:
  - <여기에서는|here|place> <신발을|shoes|object> <벗어야 돼요|must take off|verb>. = You have to take your shoes off here. = yeogieseoneun sinbareul beoseoya dwaeyo.
  - <지금|now|time> <들어가도|even if I go in|verb> <돼요|is it all right|verb>? = May I go in now? = jigeum deureogado dwaeyo?
exercises:
  ticket:
    choice: 표를 ___ 돼요. = You have to buy a ticket. = pyoreul ___ dwaeyo.
    answer: 사야
    wrong: 사도 | 사고
    why: An obligation is marked by *야* before *돼요*.
  window:
    choice: 창문을 ___ 돼요? = May I open the window? = changmuneul ___ dwaeyo?
    answer: 열어도
    wrong: 열어야 | 열도
    why: Permission is the present *열어요* with *도* in place of *요*.
  smoking:
    choice: 여기에서 담배를 ___ 안 돼요. = You must not smoke here. = yeogieseo dambaereul ___ an dwaeyo.
    answer: 피우면
    wrong: 피워야 | 피워면
    why: A ban is the "if" form followed by *안 돼요*.
  no-need:
    choice: 내일은 ___. = You don't have to come tomorrow. = naeireun ___.
    answer: 안 와도 돼요
    wrong: 오면 안 돼요 | 와야 돼요
    why: Not coming is allowed, so it is *안* with the permission pattern.
  book:
    gap: 그 식당은 ___ 돼요. = You have to book at that restaurant. (예약하다) = geu sikdangeun ___ dwaeyo.
    answer: 예약해야 | 예약을 해야
    wrong: 예약하야 | 예약해도
    why: Verbs in *하다* become *해야*.
  passport:
    gap: 여권이 ___ 돼요. = You must have a passport. (있다) = yeogwoni ___ dwaeyo.
    answer: 있어야
    wrong: 있야 | 있어도
    why: Start from *있어요* and replace *요* with *야*.
  late:
    gap: 내일은 ___ 안 돼요. = You must not be late tomorrow. (늦다) = naeireun ___ an dwaeyo.
    answer: 늦으면 | 늦어서는 | 늦으시면
    wrong: 늦면 | 늦어야
    why: The consonant stem *늦* takes *-으면* in a prohibition.
  photo:
    order: May I take a photo here?
    answer: 여기에서 사진을 찍어도 돼요? | 사진을 여기에서 찍어도 돼요?
    wrong: 찍어야
    why: Asking permission uses *-어도* with a questioning *돼요*.
  alcohol:
    order: You must not drink alcohol.
    answer: 술을 마시면 안 돼요.
    wrong: 마셔야
    why: In a ban, *안* goes before *돼요*, not before the main verb.
  go-home:
    translate: I have to go home.
    answer: (저는/전/저/제가/나는/) 집에 가야 (돼요/해요/합니다/됩니다). | (저는/전/저/제가/나는/) 집으로 가야 (돼요/해요).
    wrong: 가도 | 되요
    why: The present *가요* gives *가야*, followed by *돼요*.
  sit:
    translate: May I sit here?
    answer: (/제가) 여기(에) 앉아도 (돼요/될까요/괜찮아요/되나요)?
    wrong: 앉아야 | 앉으면
    why: Permission is built on *앉아요*, with *도*.
  work:
    translate: I have to work tomorrow.
    answer: (저는/전/저/제가/나는/) 내일(은) (일해야/일을 해야) (돼요/해요/합니다/됩니다). | 내일(은) (저는/전/저/제가/나는/) (일해야/일을 해야) (돼요/해요/합니다/됩니다).
    wrong: 일하야 | 일해도
    why: The verb *일하다* becomes *일해야*, and the present covers tomorrow.
