level: A1
words:
  itda:
    adjective: 있다 = to be there, to have = itda
    forms: { polite present: 있어요, before a noun: 있는 }
    example: <와이파이가|Wi-Fi|subject> <있어요|exists|verb>? = Is there Wi-Fi? = waipaiga isseoyo?
    lesson: existence
  eopda:
    adjective: 없다 = to not be there, to not have = eopda
    forms: { polite present: 없어요, before a noun: 없는 }
    example: <자리가|seats|subject> <없어요|don't exist|verb>. = There are no seats. = jariga eopseoyo.
    lesson: existence
  jota:
    adjective: 좋다 = to be good = jota
    forms: { polite present: 좋아요, before a noun: 좋은 }
    note: The final *ㅎ* is silent before a vowel.
    example: <오늘|today|time> <기분이|mood|subject> <좋아요|is good|verb>. = I'm in a good mood today. = oneul gibuni joayo.
    lesson: polite-present
  silta:
    adjective: 싫다 = to be unwelcome, to be disliked = silta
    forms: { polite present: 싫어요, before a noun: 싫은 }
    example: <월요일이|Monday|subject> <싫어요|is unwelcome|verb>. = I hate Mondays. = woryoiri sireoyo.
    lesson: liking
  manta:
    adjective: 많다 = to be many, to be much = manta
    forms: { polite present: 많아요, before a noun: 많은 }
    example: <오늘은|today|topic> <일이|work|subject> <많아요|is much|verb>. = I have a lot of work today. = oneureun iri manayo.
    lesson: polite-present
  jakda:
    adjective: 작다 = to be small = jakda
    forms: { polite present: 작아요, before a noun: 작은 }
    note: This is about size. A small amount is *적다* (jeokda).
    example: <신발이|the shoes|subject> <조금|a little|detail> <작아요|are small|verb>. = The shoes are a little small. = sinbari jogeum jagayo.
    lesson: polite-present
  ssada:
    adjective: 싸다 = to be cheap = ssada
    forms: { polite present: 싸요, before a noun: 싼 }
    example: <표가|the ticket|subject> <아주|very|detail> <쌌어요|was cheap|verb>. = The ticket was very cheap. = pyoga aju ssasseoyo.
    lesson: past-tense
  bissada:
    adjective: 비싸다 = to be expensive = bissada
    forms: { polite present: 비싸요, before a noun: 비싼 }
    example: <택시는|taxis|topic> <안|not|negation> <비싸요|are expensive|verb>. = Taxis aren't expensive. = taeksineun an bissayo.
    lesson: negation
  jaemiitda:
    adjective: 재미있다 = to be fun, to be interesting = jaemiitda
    forms: { polite present: 재미있어요, before a noun: 재미있는 }
    example: <여행이|the trip|subject> <재미있었어요|was fun|verb>? = Was your trip fun? = yeohaengi jaemiisseosseoyo?
    lesson: past-tense
  gwaenchanta:
    adjective: 괜찮다 = to be all right = gwaenchanta
    forms: { polite present: 괜찮아요, before a noun: 괜찮은 }
    note: In reply to an offer it usually means "No, thanks".
    example: <두 시는|two o'clock|topic> <괜찮아요|is all right|verb>. = Two o'clock is fine. = du sineun gwaenchanayo.
    lesson: telling-time
  pigonhada:
    adjective: 피곤하다 = to be tired = pigonhada
    forms: { polite present: 피곤해요, before a noun: 피곤한 }
    example: <어제는|yesterday|topic> <정말|really|detail> <피곤했어요|was tired|verb>. = I was really tired yesterday. = eojeneun jeongmal pigonhaesseoyo.
    lesson: past-tense
  meolda:
    adjective: 멀다 = to be far = meolda
    forms: { polite present: 멀어요, before a noun: 먼 }
    example: <공항은|the airport|topic> <여기에서|from here|place> <멀어요|is far|verb>. = The airport is far from here. = gonghangeun yeogieseo meoreoyo.
    lesson: place-particles
  gilda:
    adjective: 길다 = to be long = gilda
    forms: { polite present: 길어요, before a noun: 긴 }
    example: <줄이|the queue|subject> <너무|too|detail> <길어요|is long|verb>. = The queue is too long. = juri neomu gireoyo.
    lesson: polite-present
  ttatteutada:
    adjective: 따뜻하다 = to be warm = ttatteutada
    forms: { polite present: 따뜻해요, before a noun: 따뜻한 }
    example: <바닥이|the floor|subject> <따뜻해요|is warm|verb>. = The floor is warm. = badagi ttatteutaeyo.
    lesson: polite-present
  joyonghada:
    adjective: 조용하다 = to be quiet = joyonghada
    forms: { polite present: 조용해요, before a noun: 조용한 }
    example: <이 카페는|this café|topic> <아침에|in the morning|time> <조용해요|is quiet|verb>. = This café is quiet in the morning. = i kapeneun achime joyonghaeyo.
    lesson: telling-time
  kkaekkeutada:
    adjective: 깨끗하다 = to be clean = kkaekkeutada
    forms: { polite present: 깨끗해요, before a noun: 깨끗한 }
    example: <호텔이|the hotel|subject> <깨끗했어요|was clean|verb>. = The hotel was clean. = hoteri kkaekkeutaesseoyo.
    lesson: past-tense
  gatda:
    adjective: 같다 = to be the same = gatda
    forms: { polite present: 같아요, before a noun: 같은 }
    example: <우리는|we|topic> <나이가|age|subject> <같아요|is the same|verb>. = We are the same age. = urineun naiga gatayo.
    lesson: polite-present
