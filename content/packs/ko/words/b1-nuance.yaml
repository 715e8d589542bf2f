level: B1
words:
  iksukada:
    adjective: 익숙하다 = to be familiar, to be used to = iksukada
    forms: { polite present: 익숙해요, before a noun: 익숙한 }
    example: <서울 생활에|to life in Seoul|detail> <익숙해졌어요|have got used|verb>. = I've got used to life in Seoul. = seoul saenghware iksukaejyeosseoyo.
    lesson: change
  pyeonhada:
    adjective: 편하다 = to be comfortable = pyeonhada
    forms: { polite present: 편해요, before a noun: 편한 }
    example: <기차가|the train|subject> <버스보다|than the bus|detail> <편해요|is comfortable|verb>. = The train is more comfortable than the bus. = gichaga beoseuboda pyeonhaeyo.
    lesson: comparisons
  bulpyeonhada:
    adjective: 불편하다 = to be uncomfortable, to be inconvenient = bulpyeonhada
    forms: { polite present: 불편해요, before a noun: 불편한 }
    example: <구두가|the shoes|subject> <예쁜데|are pretty, but|verb> <불편해요|are uncomfortable|verb>. = The shoes are pretty, but uncomfortable. = guduga yeppeunde bulpyeonhaeyo.
    lesson: background
  bokjapada:
    adjective: 복잡하다 = to be complicated, to be crowded = bokjapada
    forms: { polite present: 복잡해요, before a noun: 복잡한 }
    example: <복잡한 곳은|crowded places|topic> <싫어요|are unwelcome|verb>. = I don't like crowded places. = bokjapan goseun sireoyo.
    lesson: noun-modifiers
  jungyohada:
    adjective: 중요하다 = to be important = jungyohada
    forms: { polite present: 중요해요, before a noun: 중요한 }
    example: <매일 연습하는 게|practising every day|subject> <중요해요|is important|verb>. = It's important to practise every day. = maeil yeonseupaneun ge jungyohaeyo.
    lesson: verbs-as-nouns
  biseutada:
    adjective: 비슷하다 = to be similar = biseutada
    forms: { polite present: 비슷해요, before a noun: 비슷한 }
    example: <맛이|the taste|subject> <비슷한 것 같아요|seems similar|verb>. = I think they taste similar. = masi biseutan geot gatayo.
    lesson: guessing
  gunggeumhada:
    adjective: 궁금하다 = to be curious = gunggeumhada
    forms: { polite present: 궁금해요, before a noun: 궁금한 }
    example: <궁금한 게|something I wonder about|subject> <있는데|exists, so|verb> <물어봐도 돼요|may I ask|verb>? = There's something I'm curious about. May I ask? = gunggeumhan ge inneunde mureobwado dwaeyo?
    lesson: background
  bureopda:
    adjective: 부럽다 = to be envious = bureopda
    forms: { polite present: 부러워요, before a noun: 부러운 }
    note: A friendly compliment, with none of the bitterness of "jealous".
    example: <나는|I|topic> <네가|you|subject> <정말|really|detail> <부러워|am envious of|verb>. = I really envy you. = naneun nega jeongmal bureowo.
    lesson: casual-speech
  simsimhada:
    adjective: 심심하다 = to be bored = simsimhada
    forms: { polite present: 심심해요, before a noun: 심심한 }
    note: For having nothing to do. A boring film is *지루하다*.
    example: <심심할 때|when bored|time> <웹툰을|webtoons|object> <봐요|look at|verb>. = I read webtoons when I'm bored. = simsimhal ttae weptuneul bwayo.
    lesson: time-clauses
  oeropda:
    adjective: 외롭다 = to be lonely = oeropda
    forms: { polite present: 외로워요, before a noun: 외로운 }
    example: <처음 왔을 때|when I first came|time> <좀|a bit|detail> <외로웠어요|was lonely|verb>. = I was a bit lonely when I first came. = cheoeum wasseul ttae jom oerowosseoyo.
    lesson: time-clauses
  bujokada:
    adjective: 부족하다 = to be insufficient = bujokada
    forms: { polite present: 부족해요, before a noun: 부족한 }
    example: <시간이|time|subject> <부족할 것 같아요|will probably be short|verb>. = I don't think there will be enough time. = sigani bujokal geot gatayo.
    lesson: guessing
  hwolssin:
    adverb: 훨씬 = much, by far = hwolssin
    example: <어제보다|than yesterday|detail> <훨씬|much|detail> <따뜻해요|is warm|verb>. = It's much warmer than yesterday. = eojeboda hwolssin ttatteutaeyo.
    lesson: comparisons
  gapjagi:
    adverb: 갑자기 = suddenly = gapjagi
    example: <하늘이|the sky|subject> <갑자기|suddenly|detail> <어두워졌어요|got dark|verb>. = The sky suddenly went dark. = haneuri gapjagi eoduwojyeosseoyo.
    lesson: change
  jeomjeom:
    adverb: 점점 = gradually = jeomjeom
    example: <한국어가|Korean|subject> <점점|gradually|detail> <재미있어져요|gets fun|verb>. = Korean is getting more and more fun. = hangugeoga jeomjeom jaemiisseojyeoyo.
    lesson: change
  jikjeop:
    adverb: 직접 = in person, oneself = jikjeop
    example: <직접|yourself|detail> <만들어 보세요|try making|verb>. = Try making it yourself. = jikjeop mandeureo boseyo.
    lesson: experience
  miri:
    adverb: 미리 = in advance = miri
    example: <표를|tickets|object> <미리|in advance|time> <사는 게|buying|subject> <좋아요|is good|verb>. = It's best to buy tickets in advance. = pyoreul miri saneun ge joayo.
    lesson: verbs-as-nouns
  geoui:
    adverb: 거의 = almost = geoui
    example: <나|I|subject> <거의|almost|detail> <다|all the way|detail> <왔어|came|verb>. = I'm almost there. = na geoui da wasseo.
    lesson: casual-speech
  jeonhyeo:
    adverb: 전혀 = not at all = jeonhyeo
    note: It normally needs a negative after it.
    example: <먹어 봤는데|tried it, and|verb> <전혀|at all|detail> <안|not|negation> <매워요|is spicy|verb>. = I've tried it, and it isn't spicy at all. = meogeo bwanneunde jeonhyeo an maewoyo.
    lesson: background
  teuki:
    adverb: 특히 = especially = teuki
    example: <특히|especially|detail> <밤에 걷는 걸|walking at night|object> <좋아해요|like|verb>. = I especially like walking at night. = teuki bame geonneun geol joahaeyo.
    lesson: verbs-as-nouns
  geureonde:
    conjunction: 그런데 = but, by the way = geureonde
    forms: { short form: 근데 }
    example: <그런데|by the way|connector> <부산에|to Busan|place> <가 봤어요|have you been|verb>? = By the way, have you been to Busan? = geureonde busane ga bwasseoyo?
    lesson: experience
