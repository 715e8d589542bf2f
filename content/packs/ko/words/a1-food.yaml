level: A1
words:
  bap:
    noun: 밥 = cooked rice, meal = bap
    forms: { counter: 그릇 }
    note: Any meal can be called this. Uncooked rice is *쌀* (ssal).
    example: <아직|yet|time> <밥을|a meal|object> <안|not|negation> <먹었어요|ate|verb>. = I haven't eaten yet. = ajik babeul an meogeosseoyo.
    lesson: past-tense
  mul:
    noun: 물 = water = mul
    forms: { counter: 잔 }
    example: <물|water|object> <한 병|one bottle|detail> <주세요|please give|verb>. = A bottle of water, please. = mul han byeong juseyo.
    lesson: polite-requests
  keopi:
    noun: 커피 = coffee = keopi
    forms: { counter: 잔 }
    example: <밤에는|at night|time> <커피를|coffee|object> <안|not|negation> <마셔요|drink|verb>. = I don't drink coffee at night. = bameneun keopireul an masyeoyo.
    lesson: negation
  uyu:
    noun: 우유 = milk = uyu
    forms: { counter: 잔 }
    example: <냉장고에|in the fridge|place> <우유가|milk|subject> <없어요|there isn't|verb>. = There's no milk in the fridge. = naengjanggoe uyuga eopseoyo.
    lesson: existence
  ppang:
    noun: 빵 = bread = ppang
    forms: { counter: 개 }
    note: Keep the first sound tense, or it will be heard as *방* (bang), "room".
    example: <아침에|in the morning|time> <빵을|bread|object> <먹어요|eat|verb>. = I eat bread in the morning. = achime ppangeul meogeoyo.
    lesson: object-particle
  gogi:
    noun: 고기 = meat = gogi
    example: <이거는|this|topic> <고기가|meat|complement> <아니에요|is not|negation>. = This isn't meat. = igeoneun gogiga anieyo.
    lesson: negative-copula
  saengseon:
    noun: 생선 = fish (as food) = saengseon
    forms: { counter: 마리 }
    note: A fish swimming in the water is *물고기* (mulgogi).
    example: <시장에서|at the market|place> <생선을|fish|object> <샀어요|bought|verb>. = I bought fish at the market. = sijangeseo saengseoneul sasseoyo.
    lesson: past-tense
  gwail:
    noun: 과일 = fruit = gwail
    example: <무슨|what|question> <과일을|fruit|object> <좋아해요|like|verb>? = What fruit do you like? = museun gwaireul joahaeyo?
    lesson: liking
  sagwa:
    noun: 사과 = apple = sagwa
    forms: { counter: 개 }
    example: <사과가|apples|subject> <네 개|four items|detail> <있어요|exist|verb>. = There are four apples. = sagwaga ne gae isseoyo.
    lesson: native-numbers
  gyeran:
    noun: 계란 = egg = gyeran
    forms: { counter: 개 }
    example: <계란도|eggs too|subject> <있어요|exist|verb>? = Do you have eggs too? = gyerando isseoyo?
    lesson: existence
  gimchi:
    noun: 김치 = kimchi = gimchi
    example: <김치|kimchi|object> <더|more|detail> <주세요|please give|verb>. = More kimchi, please. = gimchi deo juseyo.
    lesson: polite-requests
  eumsik:
    noun: 음식 = food = eumsik
    example: <음식이|the food|subject> <나왔어요|came out|verb>. = The food is here. = eumsigi nawasseoyo.
    lesson: past-tense
  sul:
    noun: 술 = alcoholic drink = sul
    forms: { counter: 병 }
    example: <이거|this|topic> <술이에요|is it alcohol|complement>? = Is this alcoholic? = igeo surieyo?
    lesson: copula
  maekju:
    noun: 맥주 = beer = maekju
    forms: { counter: 병 }
    example: <맥주|beer|object> <두 잔|two glasses|detail> <주세요|please give|verb>. = Two beers, please. = maekju du jan juseyo.
    lesson: native-numbers
  jeotgarak:
    noun: 젓가락 = chopsticks = jeotgarak
    example: <젓가락은|the chopsticks|topic> <어디에|where|question> <있어요|are|verb>? = Where are the chopsticks? = jeotgarageun eodie isseoyo?
    lesson: place-particles
  jeomsim:
    noun: 점심 = lunch = jeomsim
    example: <열두 시에|at twelve|time> <점심을|lunch|object> <먹어요|eat|verb>. = I have lunch at twelve. = yeoldu sie jeomsimeul meogeoyo.
    lesson: telling-time
  meokda:
    verb: 먹다 = to eat = meokda
    forms: { polite present: 먹어요, polite past: 먹었어요 }
    example: <오늘|today|time> <뭐|what|question> <먹어요|eat|verb>? = What are we eating today? = oneul mwo meogeoyo?
    lesson: polite-present
  masida:
    verb: 마시다 = to drink = masida
    forms: { polite present: 마셔요, polite past: 마셨어요 }
    example: <저는|I|topic> <녹차를|green tea|object> <마셔요|drink|verb>. = I drink green tea. = jeoneun nokchareul masyeoyo.
    lesson: object-particle
  masitda:
    adjective: 맛있다 = to be tasty = masitda
    forms: { polite present: 맛있어요, before a noun: 맛있는 }
    example: <불고기가|the bulgogi|subject> <정말|really|detail> <맛있었어요|was tasty|verb>. = The bulgogi was really good. = bulgogiga jeongmal masisseosseoyo.
    lesson: past-tense
