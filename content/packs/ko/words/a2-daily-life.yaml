level: A2
words:
  deutda:
    verb: 듣다 = to listen, to hear = deutda
    forms: { polite present: 들어요, polite past: 들었어요 }
    example: <차에서|in the car|place> <라디오를|the radio|object> <들어요|listen to|verb>. = I listen to the radio in the car. = chaeseo radioreul deureoyo.
    lesson: d-and-l-stems
  sseuda:
    verb: 쓰다 = to write, to use = sseuda
    forms: { polite present: 써요, polite past: 썼어요 }
    note: It is also the verb for wearing a hat or glasses.
    example: <이 펜|this pen|object> <써도 돼요|may I use|verb>? = May I use this pen? = i pen sseodo dwaeyo?
    lesson: must-and-may
  moreuda:
    verb: 모르다 = to not know = moreuda
    forms: { polite present: 몰라요, polite past: 몰랐어요 }
    example: <비밀번호를|the password|object> <몰라요|don't know|verb>. = I don't know the password. = bimilbeonhoreul mollayo.
    lesson: eu-and-reu-stems
  bureuda:
    verb: 부르다 = to call, to sing = bureuda
    forms: { polite present: 불러요, polite past: 불렀어요 }
    example: <택시를|a taxi|object> <불러 주세요|please call for me|verb>. = Please call me a taxi. = taeksireul bulleo juseyo.
    lesson: favours
  dopda:
    verb: 돕다 = to help = dopda
    forms: { polite present: 도와요, polite past: 도왔어요 }
    example: <저도|I too|topic> <돕고 싶어요|want to help|verb>. = I want to help too. = jeodo dopgo sipeoyo.
    lesson: wanting
  bonaeda:
    verb: 보내다 = to send, to spend (time) = bonaeda
    forms: { polite present: 보내요, polite past: 보냈어요 }
    example: <연휴는|the holiday|topic> <가족하고|with family|detail> <보낼 거예요|will spend|verb>. = I'm going to spend the holiday with my family. = yeonhyuneun gajokago bonael geoyeyo.
    lesson: future-tense
  billida:
    verb: 빌리다 = to borrow = billida
    forms: { polite present: 빌려요, polite past: 빌렸어요 }
    note: Add *주다* and it means "lend", *빌려주다*.
    example: <자전거를|a bicycle|object> <빌릴 수 있어요|can borrow|verb>? = Can I hire a bike? = jajeongeoreul billil su isseoyo?
    lesson: ability
  gareuchida:
    verb: 가르치다 = to teach = gareuchida
    forms: { polite present: 가르쳐요, polite past: 가르쳤어요 }
    example: <어머니는|my mother|topic> <수학을|maths|object> <가르치세요|teaches|verb>. = My mother teaches maths. = eomeonineun suhageul gareuchiseyo.
    lesson: honorifics
  nolda:
    verb: 놀다 = to play, to hang out = nolda
    forms: { polite present: 놀아요, polite past: 놀았어요 }
    note: Adults use it for socialising. It is not used for playing sports or instruments.
    example: <아이들이|the children|subject> <밖에서|outside|place> <놀고 있어요|are playing|verb>. = The children are playing outside. = aideuri bakkeseo nolgo isseoyo.
    lesson: progressive
  ssitda:
    verb: 씻다 = to wash = ssitda
    forms: { polite present: 씻어요, polite past: 씻었어요 }
    example: <씻고|wash and|verb> <잘 거예요|will sleep|verb>. = I'm going to wash and go to bed. = ssitgo jal geoyeyo.
    lesson: and-but
  cheongsohada:
    verb: 청소하다 = to clean = cheongsohada
    forms: { polite present: 청소해요, polite past: 청소했어요 }
    example: <오늘은|today|topic> <부엌을|the kitchen|object> <청소해야 돼요|must clean|verb>. = I have to clean the kitchen today. = oneureun bueokeul cheongsohaeya dwaeyo.
    lesson: must-and-may
  yorihada:
    verb: 요리하다 = to cook = yorihada
    forms: { polite present: 요리해요, polite past: 요리했어요 }
    example: <저녁에|in the evening|time> <같이|together|detail> <요리할까요|shall we cook|verb>? = Shall we cook together this evening? = jeonyeoge gachi yorihalkkayo?
    lesson: suggestions
  utda:
    verb: 웃다 = to laugh, to smile = utda
    forms: { polite present: 웃어요, polite past: 웃었어요 }
    example: <왜|why|question> <웃고 있어요|are smiling|verb>? = Why are you smiling? = wae utgo isseoyo?
    lesson: progressive
  neutda:
    verb: 늦다 = to be late = neutda
    forms: { polite present: 늦어요, polite past: 늦었어요 }
    example: <길이|the road|subject> <막혀서|was jammed, so|verb> <늦었어요|was late|verb>. = I was late because of the traffic. = giri makyeoseo neujeosseoyo.
    lesson: reasons
  deurida:
    verb: 드리다 = to give (humble) = deurida
    forms: { polite present: 드려요, polite past: 드렸어요 }
    example: <할머니께|to Grandmother|recipient> <꽃을|flowers|object> <드렸어요|gave|verb>. = I gave my grandmother flowers. = halmeonikke kkocheul deuryeosseoyo.
    lesson: honorifics
  gyesida:
    verb: 계시다 = to be there (honorific) = gyesida
    forms: { polite present: 계세요, polite past: 계셨어요 }
    example: <김 선생님|teacher Kim|subject> <계세요|is there|verb>? = Is Ms Kim in? = gim seonsaengnim gyeseyo?
    lesson: honorifics
  bumonim:
    noun: 부모님 = parents = bumonim
    example: <부모님께서|my parents|subject> <한국에|to Korea|place> <오셨어요|came|verb>. = My parents have come to Korea. = bumonimkkeseo hanguge osyeosseoyo.
    lesson: honorifics
  halmeoni:
    noun: 할머니 = grandmother = halmeoni
    forms: { counter: 분 }
    example: <할머니는|Grandmother|topic> <일찍|early|time> <주무세요|sleeps|verb>. = My grandmother goes to bed early. = halmeonineun iljjik jumuseyo.
    lesson: honorifics
  yaksok:
    noun: 약속 = promise, plans to meet = yaksok
    note: For social plans. A booking with a doctor or restaurant is *예약*.
    example: <약속이|plans|subject> <있어서|exist, so|verb> <먼저|first|time> <갈게요|will go|verb>. = I have plans, so I'll be off. = yaksogi isseoseo meonjeo galgeyo.
    lesson: reasons
  yak:
    noun: 약 = medicine = yak
    note: You "eat" medicine in Korean.
    example: <약을|medicine|object> <먹고|eat and|verb> <쉬세요|please rest|verb>. = Take some medicine and rest. = yageul meokgo swiseyo.
    lesson: and-but
  gamgi:
    noun: 감기 = a cold = gamgi
    example: <감기에|a cold|detail> <걸려서|caught, so|verb> <못|cannot|negation> <갔어요|went|verb>. = I caught a cold, so I couldn't go. = gamgie geollyeoseo mot gasseoyo.
    lesson: reasons
  meori:
    noun: 머리 = head, hair = meori
    example: <머리를|my hair|object> <자르고 싶어요|want to cut|verb>. = I want to get my hair cut. = meorireul jareugo sipeoyo.
    lesson: wanting
  sukje:
    noun: 숙제 = homework = sukje
    example: <숙제를|the homework|object> <다|all|detail> <못|cannot|negation> <했어요|did|verb>. = I couldn't finish the homework. = sukjereul da mot haesseoyo.
    lesson: ability
  hoeui:
    noun: 회의 = meeting = hoeui
    example: <지금|now|time> <회의를|a meeting|object> <하고 있어요|are doing|verb>. = We're in a meeting now. = jigeum hoeuireul hago isseoyo.
    lesson: progressive
  hyuga:
    noun: 휴가 = time off, leave = hyuga
    note: Time off work. School holidays are *방학*.
    example: <팔월에|in August|time> <휴가를|leave|object> <갈 거예요|will go|verb>. = I'm going on holiday in August. = parwore hyugareul gal geoyeyo.
    lesson: future-tense
  gohyang:
    noun: 고향 = home town = gohyang
    example: <설날에|at Lunar New Year|time> <고향에|to your home town|place> <가세요|do you go|verb>? = Are you going to your home town for Lunar New Year? = seollare gohyange gaseyo?
    lesson: honorifics
  banchan:
    noun: 반찬 = side dish = banchan
    example: <반찬이|the side dishes|subject> <많고|are many and|verb> <맛있어요|are tasty|verb>. = There are lots of side dishes, and they're good. = banchani manko masisseoyo.
    lesson: and-but
  maeum:
    noun: 마음 = heart, mind = maeum
    note: The seat of feelings. The organ is *심장*.
    example: <마음에 들면|if it enters your heart|verb> <사세요|please buy|verb>. = Buy it if you like it. = maeume deulmyeon saseyo.
    lesson: conditionals
