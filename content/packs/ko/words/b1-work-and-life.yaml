level: B1
words:
  gyeongheom:
    noun: 경험 = experience = gyeongheom
    example: <힘들었는데|was hard, but|verb> <좋은 경험이었어요|was a good experience|complement>. = It was hard, but it was a good experience. = himdeureonneunde joeun gyeongheomieosseoyo.
    lesson: background
  gyehoek:
    noun: 계획 = plan = gyehoek
    note: You "stand up" a plan, with *세우다*.
    example: <여행하기 전에|before travelling|time> <계획을|a plan|object> <세워요|set up|verb>. = I make a plan before I travel. = yeohaenghagi jeone gyehoegeul sewoyo.
    lesson: time-clauses
  gihoe:
    noun: 기회 = opportunity = gihoe
    example: <한국어로 말할 기회가|chances to speak Korean|subject> <많아졌어요|have become many|verb>. = I get more chances to speak Korean now. = hangugeoro malhal gihoega manajyeosseoyo.
    lesson: change
  seupgwan:
    noun: 습관 = habit = seupgwan
    example: <습관을 바꾸는 건|changing a habit|topic> <어려워요|is difficult|verb>. = Changing a habit is difficult. = seupgwaneul bakkuneun geon eoryeowoyo.
    lesson: verbs-as-nouns
  seonggyeok:
    noun: 성격 = personality = seonggyeok
    example: <성격이 밝은 사람이|people with bright personalities|subject> <좋아요|are good|verb>. = I like cheerful people. = seonggyeogi balgeun sarami joayo.
    lesson: noun-modifiers
  gwansim:
    noun: 관심 = interest = gwansim
    note: What interests you takes *에*.
    example: <역사에|in history|detail> <관심을|interest|object> <갖게 됐어요|came to have|verb>. = I've become interested in history. = yeoksae gwansimeul gatge dwaesseoyo.
    lesson: change
  iyu:
    noun: 이유 = reason = iyu
    example: <한국어를 배우는 이유가|the reason you learn Korean|subject> <뭐예요|what is|question>? = What is your reason for learning Korean? = hangugeoreul baeuneun iyuga mwoyeyo?
    lesson: noun-modifiers
  bangbeop:
    noun: 방법 = method, way = bangbeop
    example: <이 방법이|this method|subject> <제일|most|detail> <간단해요|is simple|verb>. = This way is the simplest. = i bangbeobi jeil gandanhaeyo.
    lesson: comparisons
  munhwa:
    noun: 문화 = culture = munhwa
    example: <한국 문화를|Korean culture|object> <배우러|to learn|detail> <왔어요|came|verb>. = I came to learn about Korean culture. = hanguk munhwareul baeureo wasseoyo.
    lesson: purpose
  geongang:
    noun: 건강 = health = geongang
    example: <건강을 위해|for my health|detail> <담배를|cigarettes|object> <끊었어요|quit|verb>. = I quit smoking for my health. = geongangeul wihae dambaereul kkeuneosseoyo.
    lesson: purpose
  silsu:
    noun: 실수 = mistake = silsu
    example: <저도|I too|topic> <같은 실수를|the same mistake|object> <한 적이 있어요|have made before|verb>. = I've made the same mistake myself. = jeodo gateun silsureul han jeogi isseoyo.
    lesson: experience
  dongnyo:
    noun: 동료 = colleague = dongnyo
    forms: { counter: 명 }
    example: <동료가|my colleague|subject> <친구가|a friend|complement> <됐어요|became|verb>. = My colleague has become a friend. = dongnyoga chinguga dwaesseoyo.
    lesson: change
  seonbae:
    noun: 선배 = senior (at school or work) = seonbae
    forms: { opposite: 후배 }
    note: Someone who joined before you, whatever their age.
    example: <선배한테|to a senior|recipient> <물어보려고 해요|intend to ask|verb>. = I'm planning to ask a senior colleague. = seonbaehante mureoboryeogo haeyo.
    lesson: purpose
  wolgeup:
    noun: 월급 = monthly pay = wolgeup
    example: <월급을 받은 후에|after getting paid|time> <살 거예요|will buy|verb>. = I'll buy it after I get paid. = wolgeubeul badeun hue sal geoyeyo.
    lesson: time-clauses
  bunwigi:
    noun: 분위기 = atmosphere = bunwigi
    example: <여기|here|place> <분위기|atmosphere|subject> <진짜|really|detail> <좋아|is good|verb>. = The atmosphere here is really nice. = yeogi bunwigi jinjja joa.
    lesson: casual-speech
  kkum:
    noun: 꿈 = dream = kkum
    example: <제 꿈은|my dream|topic> <카페를 여는 거예요|is opening a café|complement>. = My dream is to open a café. = je kkumeun kapereul yeoneun geoyeyo.
    lesson: verbs-as-nouns
  gomin:
    noun: 고민 = worry, dilemma = gomin
    example: <동생이|my sibling|subject> <고민이|a worry|subject> <있는 것 같아요|seems to have|verb>. = My younger sister seems to have something on her mind. = dongsaengi gomini inneun geot gatayo.
    lesson: guessing
  taekbae:
    noun: 택배 = parcel delivery = taekbae
    example: <택배가|a delivery|subject> <온 것 같아요|seems to have come|verb>. = I think a parcel has arrived. = taekbaega on geot gatayo.
    lesson: guessing
