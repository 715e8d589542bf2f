level: A2
words:
  yeohaeng:
    noun: 여행 = trip, travel = yeohaeng
    example: <혼자|alone|detail> <여행을|a trip|object> <가고 싶어요|want to go|verb>. = I want to go on a trip alone. = honja yeohaengeul gago sipeoyo.
    lesson: wanting
  gonghang:
    noun: 공항 = airport = gonghang
    example: <공항에|at the airport|place> <도착하면|when you arrive|time> <연락하세요|please get in touch|verb>. = Get in touch when you arrive at the airport. = gonghange dochakamyeon yeollakaseyo.
    lesson: conditionals
  bihaenggi:
    noun: 비행기 = aeroplane = bihaenggi
    forms: { counter: 대 }
    example: <비행기에서|on the plane|place> <못|cannot|negation> <잤어요|slept|verb>. = I couldn't sleep on the plane. = bihaenggieseo mot jasseoyo.
    lesson: ability
  gicha:
    noun: 기차 = train = gicha
    forms: { counter: 대 }
    example: <경주까지|as far as Gyeongju|place> <기차를|the train|object> <탈까요|shall we take|verb>? = Shall we take the train to Gyeongju? = gyeongjukkaji gichareul talkkayo?
    lesson: suggestions
  pyo:
    noun: 표 = ticket = pyo
    forms: { counter: 장 }
    example: <여기에서|here|place> <표를|a ticket|object> <살 수 있어요|can buy|verb>? = Can I buy a ticket here? = yeogieseo pyoreul sal su isseoyo?
    lesson: ability
  yeogwon:
    noun: 여권 = passport = yeogwon
    example: <여권을|your passport|object> <보여 주세요|please show me|verb>. = Please show me your passport. = yeogwoneul boyeo juseyo.
    lesson: favours
  jim:
    noun: 짐 = luggage = jim
    example: <짐을|your luggage|object> <들어 드릴까요|shall I carry for you|verb>? = Shall I carry your luggage for you? = jimeul deureo deurilkkayo?
    lesson: favours
  jigap:
    noun: 지갑 = wallet = jigap
    forms: { counter: 개 }
    example: <지금|now|time> <지갑을|my wallet|object> <찾고 있어요|am looking for|verb>. = I'm looking for my wallet. = jigeum jigabeul chatgo isseoyo.
    lesson: progressive
  yakguk:
    noun: 약국 = pharmacy = yakguk
    example: <약국에|to the pharmacy|place> <가야 돼요|must go|verb>. = I have to go to the pharmacy. = yakguge gaya dwaeyo.
    lesson: must-and-may
  doseogwan:
    noun: 도서관 = library = doseogwan
    example: <도서관에서|in the library|place> <전화하면|if you phone|verb> <안 돼요|it is not all right|negation>. = You mustn't make calls in the library. = doseogwaneseo jeonhwahamyeon an dwaeyo.
    lesson: must-and-may
  geuncheo:
    noun: 근처 = vicinity, nearby = geuncheo
    example: <회사 근처에서|near the office|place> <만날까요|shall we meet|verb>? = Shall we meet near the office? = hoesa geuncheoeseo mannalkkayo?
    lesson: suggestions
  oreunjjok:
    noun: 오른쪽 = right side = oreunjjok
    example: <오른쪽으로|to the right|place> <가면|if you go|verb> <은행이|a bank|subject> <있어요|exists|verb>. = If you go right, there's a bank. = oreunjjogeuro gamyeon eunhaengi isseoyo.
    lesson: conditionals
  oenjjok:
    noun: 왼쪽 = left side = oenjjok
    example: <왼쪽 다리가|left leg|subject> <아파요|hurts|verb>. = My left leg hurts. = oenjjok dariga apayo.
    lesson: eu-and-reu-stems
  jari:
    noun: 자리 = seat, spot = jari
    note: Asked about an empty chair, *자리 있어요?* means "Is this seat taken?"
    example: <자리가|seats|subject> <없어서|there weren't, so|verb> <기다렸어요|waited|verb>. = There were no seats, so we waited. = jariga eopseoseo gidaryeosseoyo.
    lesson: reasons
  juso:
    noun: 주소 = address = juso
    example: <주소를|the address|object> <문자로|by text|detail> <보내 주세요|please send me|verb>. = Please text me the address. = jusoreul munjaro bonae juseyo.
    lesson: favours
  dochakada:
    verb: 도착하다 = to arrive = dochakada
    forms: { polite present: 도착해요, polite past: 도착했어요 }
    example: <곧|soon|time> <도착할 거예요|will arrive|verb>. = We'll arrive soon. = got dochakal geoyeyo.
    lesson: future-tense
  chulbalhada:
    verb: 출발하다 = to set off = chulbalhada
    forms: { polite present: 출발해요, polite past: 출발했어요 }
    example: <이제|now|time> <출발할까요|shall we set off|verb>? = Shall we set off now? = ije chulbalhalkkayo?
    lesson: suggestions
  naerida:
    verb: 내리다 = to get off, to come down = naerida
    forms: { polite present: 내려요, polite past: 내렸어요 }
    example: <다음 역에서|at the next station|place> <내려야 돼요|must get off|verb>. = We have to get off at the next station. = daeum yeogeseo naeryeoya dwaeyo.
    lesson: must-and-may
  garatada:
    verb: 갈아타다 = to change (trains or buses) = garatada
    forms: { polite present: 갈아타요, polite past: 갈아탔어요 }
    example: <어디에서|where|question> <갈아타야 돼요|must I change|verb>? = Where do I have to change? = eodieseo garataya dwaeyo?
    lesson: must-and-may
  geotda:
    verb: 걷다 = to walk = geotda
    forms: { polite present: 걸어요, polite past: 걸었어요 }
    note: Walking to a destination is *걸어가다* or *걸어서 가다*.
    example: <강 옆에서|beside the river|place> <한 시간|one hour|time> <걸었어요|walked|verb>. = I walked by the river for an hour. = gang yeopeseo han sigan georeosseoyo.
    lesson: d-and-l-stems
  geollida:
    verb: 걸리다 = to take (time) = geollida
    forms: { polite present: 걸려요, polite past: 걸렸어요 }
    example: <버스는|the bus|topic> <싸지만|is cheap but|verb> <오래|long|time> <걸려요|takes|verb>. = The bus is cheap but takes a long time. = beoseuneun ssajiman orae geollyeoyo.
    lesson: and-but
  yeyakada:
    verb: 예약하다 = to book = yeyakada
    forms: { polite present: 예약해요, polite past: 예약했어요 }
    example: <호텔은|the hotel|topic> <제가|I|subject> <예약할게요|will book|verb>. = I'll book the hotel. = hotereun jega yeyakalgeyo.
    lesson: future-tense
  bakkuda:
    verb: 바꾸다 = to change, to exchange = bakkuda
    forms: { polite present: 바꿔요, polite past: 바꿨어요 }
    example: <자리를|seats|object> <바꿔도 돼요|may I change|verb>? = May I change seats? = jarireul bakkwodo dwaeyo?
    lesson: must-and-may
  palda:
    verb: 팔다 = to sell = palda
    forms: { polite present: 팔아요, polite past: 팔았어요 }
    example: <우표도|stamps too|object> <파세요|do you sell|verb>? = Do you sell stamps too? = upyodo paseyo?
    lesson: d-and-l-stems
  jumunhada:
    verb: 주문하다 = to order = jumunhada
    forms: { polite present: 주문해요, polite past: 주문했어요 }
    example: <지금|now|time> <주문할 수 있어요|can order|verb>? = Can we order now? = jigeum jumunhal su isseoyo?
    lesson: ability
