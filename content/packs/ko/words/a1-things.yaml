level: A1
words:
  chaek:
    noun: 책 = book = chaek
    forms: { counter: 권 }
    example: <책을|books|object> <세 권|three volumes|detail> <샀어요|bought|verb>. = I bought three books. = chaegeul se gwon sasseoyo.
    lesson: native-numbers
  gabang:
    noun: 가방 = bag = gabang
    forms: { counter: 개 }
    example: <이거|this|topic> <누구|whose|question> <가방이에요|bag is it|complement>? = Whose bag is this? = igeo nugu gabangieyo?
    lesson: question-words
  ot:
    noun: 옷 = clothes = ot
    forms: { counter: 벌 }
    note: The final letter is t on its own but s before a particle that starts with a vowel.
    example: <이 옷은|these clothes|topic> <삼만 원이에요|are 30,000 won|complement>. = These clothes are 30,000 won. = i oseun samman wonieyo.
    lesson: sino-korean-numbers
  sinbal:
    noun: 신발 = shoes = sinbal
    forms: { counter: 켤레 }
    example: <신발을|your shoes|object> <벗으세요|please take off|verb>. = Please take off your shoes. = sinbareul beoseuseyo.
    lesson: polite-requests
  don:
    noun: 돈 = money = don
    example: <지금|now|time> <돈이|money|subject> <없어요|doesn't exist|verb>. = I have no money right now. = jigeum doni eopseoyo.
    lesson: existence
  usan:
    noun: 우산 = umbrella = usan
    forms: { counter: 개 }
    example: <그거는|that|topic> <제 우산이에요|is my umbrella|complement>. = That's my umbrella. = geugeoneun je usanieyo.
    lesson: topic-particle
  hyudaepon:
    noun: 휴대폰 = mobile phone = hyudaepon
    forms: { counter: 대 }
    example: <제 휴대폰|my phone|object> <봤어요|saw|verb>? = Have you seen my phone? = je hyudaepon bwasseoyo?
    lesson: past-tense
  sajin:
    noun: 사진 = photo = sajin
    forms: { counter: 장 }
    note: The verb for taking one is *찍다* (jjikda).
    example: <가족 사진이에요|is a family photo|complement>. = It's a family photo. = gajok sajinieyo.
    lesson: copula
  mun:
    noun: 문 = door = mun
    forms: { counter: 개 }
    example: <문을|the door|object> <닫지|close|verb> <마세요|please don't|negation>. = Please don't close the door. = muneul datji maseyo.
    lesson: polite-requests
  uija:
    noun: 의자 = chair = uija
    forms: { counter: 개 }
    example: <의자가|the chair|subject> <편해요|is comfortable|verb>. = The chair is comfortable. = uijaga pyeonhaeyo.
    lesson: polite-present
  jadongcha:
    noun: 자동차 = car = jadongcha
    forms: { counter: 대, short form: 차 }
    example: <아이가|the child|subject> <자동차를|cars|object> <좋아해요|likes|verb>. = My child likes cars. = aiga jadongchareul joahaeyo.
    lesson: liking
  yeonghwa:
    noun: 영화 = film = yeonghwa
    forms: { counter: 편 }
    example: <영화는|the film|topic> <몇 시에|at what time|question> <시작해요|starts|verb>? = What time does the film start? = yeonghwaneun myeot sie sijakaeyo?
    lesson: telling-time
  eumak:
    noun: 음악 = music = eumak
    example: <저는|I|topic> <이 음악이|this music|subject> <좋아요|is good|verb>. = I like this music. = jeoneun i eumagi joayo.
    lesson: liking
  norae:
    noun: 노래 = song = norae
    forms: { counter: 곡 }
    example: <이 노래 제목이|this song's title|subject> <뭐예요|what is|question>? = What's this song called? = i norae jemogi mwoyeyo?
    lesson: question-words
  seonmul:
    noun: 선물 = present, gift = seonmul
    forms: { counter: 개 }
    example: <생일 선물이에요|is a birthday present|complement>. = It's a birthday present. = saengil seonmurieyo.
    lesson: copula
  bi:
    noun: 비 = rain = bi
    note: There is no verb "to rain". Rain and snow "come".
    example: <비가|rain|subject> <많이|a lot|detail> <와요|comes|verb>. = It's raining hard. = biga mani wayo.
    lesson: polite-present
  nun:
    noun: 눈 = eye, snow = nun
    note: Two unrelated words share this spelling, and context tells them apart.
    example: <어제|yesterday|time> <눈이|snow|subject> <왔어요|came|verb>. = It snowed yesterday. = eoje nuni wasseoyo.
    lesson: past-tense
  nalssi:
    noun: 날씨 = weather = nalssi
    example: <날씨가|the weather|subject> <안|not|negation> <좋아요|is good|verb>. = The weather isn't good. = nalssiga an joayo.
    lesson: negation
  kkot:
    noun: 꽃 = flower = kkot
    forms: { counter: 송이 }
    example: <꽃을|flowers|object> <받았어요|received|verb>. = I was given flowers. = kkocheul badasseoyo.
    lesson: past-tense
  son:
    noun: 손 = hand = son
    example: <먼저|first|time> <손을|your hands|object> <씻으세요|please wash|verb>. = Please wash your hands first. = meonjeo soneul ssiseuseyo.
    lesson: polite-requests
