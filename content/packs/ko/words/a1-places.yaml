level: A1
words:
  jip:
    noun: 집 = house, home = jip
    forms: { counter: 채, honorific: 댁 }
    example: <오늘은|today|topic> <집에서|at home|place> <쉬어요|rest|verb>. = I'm resting at home today. = oneureun jibeseo swieoyo.
    lesson: place-particles
  hakgyo:
    noun: 학교 = school = hakgyo
    example: <토요일에는|on Saturday|time> <학교에|to school|place> <안|not|negation> <가요|go|verb>. = I don't go to school on Saturdays. = toyoireneun hakgyoe an gayo.
    lesson: negation
  hoesa:
    noun: 회사 = company, office = hoesa
    example: <회사가|your office|subject> <어디예요|where is|question>? = Where is your office? = hoesaga eodiyeyo?
    lesson: question-words
  sikdang:
    noun: 식당 = restaurant = sikdang
    example: <저는|I|topic> <이 식당이|this restaurant|subject> <좋아요|is good|verb>. = I like this restaurant. = jeoneun i sikdangi joayo.
    lesson: liking
  gage:
    noun: 가게 = shop = gage
    example: <가게는|the shop|topic> <열 시에|at ten|time> <문을|its door|object> <열어요|opens|verb>. = The shop opens at ten. = gageneun yeol sie muneul yeoreoyo.
    lesson: telling-time
  sijang:
    noun: 시장 = market = sijang
    example: <시장에|at the market|place> <사람이|people|subject> <많아요|are many|verb>. = The market is crowded. = sijange sarami manayo.
    lesson: place-particles
  eunhaeng:
    noun: 은행 = bank = eunhaeng
    example: <은행은|the bank|topic> <일 층이에요|is floor one|complement>. = The bank is on floor 1. = eunhaengeun il cheungieyo.
    lesson: sino-korean-numbers
  byeongwon:
    noun: 병원 = hospital, clinic = byeongwon
    note: It includes small local clinics, so going there need not mean anything serious.
    example: <어제|yesterday|time> <병원에|to the clinic|place> <갔어요|went|verb>. = I went to the doctor yesterday. = eoje byeongwone gasseoyo.
    lesson: past-tense
  hwajangsil:
    noun: 화장실 = toilet, bathroom = hwajangsil
    example: <여기|here|place> <화장실이|a toilet|subject> <있어요|exists|verb>? = Is there a toilet here? = yeogi hwajangsiri isseoyo?
    lesson: existence
  gongwon:
    noun: 공원 = park = gongwon
    example: <공원에서|in the park|place> <자전거를|a bicycle|object> <타요|ride|verb>. = I ride my bike in the park. = gongwoneseo jajeongeoreul tayo.
    lesson: place-particles
  pyeonuijeom:
    noun: 편의점 = convenience store = pyeonuijeom
    example: <편의점에서|at the convenience store|place> <물을|water|object> <사요|buy|verb>. = I buy water at the convenience store. = pyeonuijeomeseo mureul sayo.
    lesson: place-particles
  yeok:
    noun: 역 = station = yeok
    example: <다음 역은|the next station|topic> <시청이에요|is City Hall|complement>. = The next station is City Hall. = daeum yeogeun sicheongieyo.
    lesson: topic-particle
  gil:
    noun: 길 = road, way = gil
    example: <이 길이|this road|complement> <아니에요|is not|negation>. = This isn't the way. = i giri anieyo.
    lesson: negative-copula
  bang:
    noun: 방 = room = bang
    forms: { counter: 개 }
    example: <방이|rooms|subject> <몇 개예요|how many are|question>? = How many rooms are there? = bangi myeot gaeyeyo?
    lesson: native-numbers
  nara:
    noun: 나라 = country = nara
    example: <어느 나라에서|from which country|question> <왔어요|came|verb>? = Which country are you from? = eoneu naraeseo wasseoyo?
    lesson: past-tense
  bada:
    noun: 바다 = sea = bada
    example: <여름에|in summer|time> <바다에|to the sea|place> <가요|go|verb>. = We go to the sea in summer. = yeoreume badae gayo.
    lesson: place-particles
  san:
    noun: 산 = mountain = san
    example: <한국은|Korea|topic> <산이|mountains|subject> <많아요|are many|verb>. = Korea has a lot of mountains. = hangugeun sani manayo.
    lesson: polite-present
  beoseu:
    noun: 버스 = bus = beoseu
    forms: { counter: 대 }
    example: <칠 번 버스를|the number seven bus|object> <타세요|please take|verb>. = Take the number 7 bus. = chil beon beoseureul taseyo.
    lesson: polite-requests
  jihacheol:
    noun: 지하철 = subway = jihacheol
    example: <지하철에서|on the subway|place> <책을|a book|object> <읽어요|read|verb>. = I read on the subway. = jihacheoreseo chaegeul ilgeoyo.
    lesson: place-particles
  ap:
    noun: 앞 = front = ap
    example: <호텔 앞에서|in front of the hotel|place> <기다리세요|please wait|verb>. = Please wait in front of the hotel. = hotel apeseo gidariseyo.
    lesson: polite-requests
  dwi:
    noun: 뒤 = back, behind = dwi
    example: <집 뒤에|behind the house|place> <공원이|a park|subject> <있어요|exists|verb>. = There's a park behind the house. = jip dwie gongwoni isseoyo.
    lesson: place-particles
  yeop:
    noun: 옆 = side, next to = yeop
    example: <제 옆에|next to me|place> <앉으세요|please sit|verb>. = Please sit next to me. = je yeope anjeuseyo.
    lesson: polite-requests
  wi:
    noun: 위 = top, above = wi
    note: Position words are nouns and follow the thing that they relate to.
    example: <열쇠는|the key|topic> <책상 위에|on the desk|place> <있어요|is|verb>. = The key is on the desk. = yeolsoeneun chaeksang wie isseoyo.
    lesson: place-particles
  yeogi:
    pronoun: 여기 = here = yeogi
    example: <여기가|this place|subject> <어디예요|where is|question>? = Where are we? = yeogiga eodiyeyo?
    lesson: question-words
  eodi:
    pronoun: 어디 = where = eodi
    example: <그거|that|object> <어디에서|where|question> <샀어요|bought|verb>? = Where did you buy that? = geugeo eodieseo sasseoyo?
    lesson: past-tense
