level: A1
words:
  oneul:
    noun: 오늘 = today = oneul
    note: It does not take the time particle *에* (e).
    example: <오늘은|today|topic> <제 생일이에요|is my birthday|complement>. = Today is my birthday. = oneureun je saengirieyo.
    lesson: topic-particle
  naeil:
    noun: 내일 = tomorrow = naeil
    example: <내일|tomorrow|time> <봐요|see|verb>. = See you tomorrow. = naeil bwayo.
    lesson: polite-present
  eoje:
    noun: 어제 = yesterday = eoje
    example: <어제|yesterday|time> <누가|who|question> <왔어요|came|verb>? = Who came yesterday? = eoje nuga wasseoyo?
    lesson: past-tense
  jigeum:
    adverb: 지금 = now = jigeum
    example: <지금|now|time> <어디예요|where are you|question>? = Where are you now? = jigeum eodiyeyo?
    lesson: question-words
  achim:
    noun: 아침 = morning, breakfast = achim
    example: <저는|I|topic> <아침을|breakfast|object> <안|not|negation> <먹어요|eat|verb>. = I don't eat breakfast. = jeoneun achimeul an meogeoyo.
    lesson: negation
  jeonyeok:
    noun: 저녁 = evening, dinner = jeonyeok
    example: <저녁 일곱 시에|at seven in the evening|time> <만나요|meet|verb>. = We're meeting at seven in the evening. = jeonyeok ilgop sie mannayo.
    lesson: telling-time
  bam:
    noun: 밤 = night = bam
    example: <밤에|at night|time> <전화하지|phone|verb> <마세요|please don't|negation>. = Please don't call at night. = bame jeonhwahaji maseyo.
    lesson: polite-requests
  sigan:
    noun: 시간 = time, hour = sigan
    note: This is a length of time. Eight o'clock is *여덟 시* (yeodeol si).
    example: <여덟 시간|eight hours|time> <잤어요|slept|verb>. = I slept for eight hours. = yeodeol sigan jasseoyo.
    lesson: past-tense
  jumal:
    noun: 주말 = weekend = jumal
    example: <주말에|at the weekend|time> <뭐|what|question> <해요|do|verb>? = What do you do at weekends? = jumare mwo haeyo?
    lesson: telling-time
  ohu:
    noun: 오후 = afternoon = ohu
    example: <오후 네 시에|at 4 p.m.|time> <수업이|a class|subject> <있어요|exists|verb>. = I have a class at four in the afternoon. = ohu ne sie sueobi isseoyo.
    lesson: telling-time
  saengil:
    noun: 생일 = birthday = saengil
    forms: { honorific: 생신 }
    example: <제 생일은|my birthday|topic> <삼월 오 일이에요|is March the fifth|complement>. = My birthday is on 5 March. = je saengireun samwol o irieyo.
    lesson: sino-korean-numbers
  yoil:
    noun: 요일 = day of the week = yoil
    example: <오늘|today|time> <무슨|what|question> <요일이에요|day is it|complement>? = What day is it today? = oneul museun yoirieyo?
    lesson: question-words
  yeoreum:
    noun: 여름 = summer = yeoreum
    example: <저는|I|topic> <여름이|summer|subject> <싫어요|is unwelcome|verb>. = I don't like summer. = jeoneun yeoreumi sireoyo.
    lesson: liking
  gyeoul:
    noun: 겨울 = winter = gyeoul
    example: <겨울에|in winter|time> <스키를|skis|object> <타요|ride|verb>. = I ski in winter. = gyeoure seukireul tayo.
    lesson: object-particle
  eonje:
    adverb: 언제 = when = eonje
    example: <언제|when|question> <시간이|time|subject> <있어요|exists|verb>? = When are you free? = eonje sigani isseoyo?
    lesson: question-words
  hana:
    numeral: 하나 = one = hana
    forms: { before a counter: 한 }
    example: <이거|this|object> <하나|one|detail> <주세요|please give|verb>. = One of these, please. = igeo hana juseyo.
    lesson: native-numbers
  dul:
    numeral: 둘 = two = dul
    forms: { before a counter: 두 }
    example: <둘 다|both|subject> <좋아요|are good|verb>. = I like both. = dul da joayo.
    lesson: liking
  set:
    numeral: 셋 = three = set
    forms: { before a counter: 세 }
    example: <아이가|children|subject> <셋이에요|are three|complement>. = I have three children. = aiga sesieyo.
    lesson: native-numbers
  cheon:
    numeral: 천 = thousand = cheon
    example: <물은|water|topic> <천 원이에요|is a thousand won|complement>. = Water is 1,000 won. = mureun cheon wonieyo.
    lesson: sino-korean-numbers
  man:
    numeral: 만 = ten thousand = man
    note: Large numbers are grouped in fours, so a million is *백만* (baengman).
    example: <모두|altogether|detail> <오만 원이에요|is five ten-thousands won|complement>. = It's 50,000 won altogether. = modu oman wonieyo.
    lesson: sino-korean-numbers
  gae:
    counter: 개 = counter for things = gae
    example: <만두|dumplings|object> <여섯 개|six items|detail> <주세요|please give|verb>. = Six dumplings, please. = mandu yeoseot gae juseyo.
    lesson: native-numbers
  myeong:
    counter: 명 = counter for people = myeong
    forms: { honorific: 분 }
    example: <우리 가족은|our family|topic> <네 명이에요|is four people|complement>. = There are four of us in my family. = uri gajogeun ne myeongieyo.
    lesson: native-numbers
  sal:
    counter: 살 = years of age = sal
    note: It takes native numbers, not Sino-Korean ones.
    example: <저는|I|topic> <서른 살이에요|am thirty years|complement>. = I'm thirty years old. = jeoneun seoreun sarieyo.
    lesson: native-numbers
