level: A1
words:
  ghar:
    noun: घर = house, home = ghar
    gender: m
    forms: { plural: घर }
    example: <हमारा घर|our house|subject> <यहाँ से|from here|place> <दूर|far|complement> <नहीं|not|negation> <है|is|verb>। = Our house is not far from here. = hamārā ghar yahā̃ se dūr nahī̃ hai.
    lesson: postpositions
  kamra:
    noun: कमरा = room = kamrā
    gender: m
    forms: { plural: कमरे }
    example: <कमरे में|in the room|place> <पंखा|fan|subject> <नहीं|not|negation> <है|is|verb>। = There is no fan in the room. = kamre mẽ paṅkhā nahī̃ hai.
    lesson: oblique-case
  darvaza:
    noun: दरवाज़ा = door = darvāzā
    gender: m
    forms: { plural: दरवाज़े }
    example: <दरवाज़े पर|at the door|place> <कौन|who|question> <है|is|verb>? = Who is at the door? = darvāze par kaun hai?
    lesson: oblique-case
  khirki:
    noun: खिड़की = window = khiṛkī
    gender: f
    forms: { plural: खिड़कियाँ }
    example: <खिड़की|window|object> <बंद कीजिए|please close|verb>। = Please close the window. = khiṛkī band kījie.
    lesson: requests
  mez:
    noun: मेज़ = table = mez
    gender: f
    forms: { plural: मेज़ें }
    example: <यह मेज़|this table|subject> <बहुत छोटी|very small|complement> <है|is|verb>। = This table is very small. = yah mez bahut choṭī hai.
    lesson: adjectives
  kursi:
    noun: कुर्सी = chair = kursī
    gender: f
    forms: { plural: कुर्सियाँ }
    example: <हमें|to us|recipient> <चार कुर्सियाँ|four chairs|subject> <चाहिए|are needed|verb>। = We need four chairs. = hamẽ cār kursiyā̃ cāhie.
    lesson: likes-and-needs
  kitab:
    noun: किताब = book = kitāb
    gender: f
    forms: { plural: किताबें }
    example: <ये|these|subject> <हिंदी की किताबें|books of Hindi|complement> <हैं|are|verb>। = These are Hindi books. = ye hindī kī kitābẽ haĩ.
    lesson: ka-ki-ke
  chabi:
    noun: चाबी = key = cābī
    gender: f
    forms: { plural: चाबियाँ }
    example: <गाड़ी की चाबी|the car's key|subject> <मेरे पास|near me|place> <है|is|verb>। = I have the car key. = gāṛī kī cābī mere pās hai.
    lesson: having
  kapra:
    noun: कपड़ा = cloth, garment = kapṛā
    gender: m
    forms: { plural: कपड़े }
    note: The singular usually means fabric. For "clothes", use the plural.
    example: <मेरे कपड़े|my clothes|subject> <गीले|wet|complement> <हैं|are|verb>। = My clothes are wet. = mere kapṛe gīle haĩ.
    lesson: adjectives
  juta:
    noun: जूता = shoe = jūtā
    gender: m
    forms: { plural: जूते }
    example: <जूते|shoes|object> <बाहर|outside|place> <रखिए|please put|verb>। = Please leave your shoes outside. = jūte bāhar rakhie.
    lesson: requests
  shahar:
    noun: शहर = city = śahar
    gender: m
    forms: { plural: शहर }
    example: <आप|you|subject> <किस शहर से|from which city|question> <हैं|are|verb>? = Which city are you from? = āp kis śahar se haĩ?
    lesson: oblique-case
  ganv:
    noun: गाँव = village = gā̃v
    gender: m
    forms: { plural: गाँव }
    example: <उनका गाँव|their village|subject> <छोटा|small|complement> <है|is|verb>। = Their village is small. = unkā gā̃v choṭā hai.
    lesson: possessives
  desh:
    noun: देश = country = deś
    gender: m
    forms: { plural: देश }
    example: <भारत|India|subject> <बड़ा देश|a big country|complement> <है|is|verb>। = India is a big country. = bhārat baṛā deś hai.
    lesson: adjectives
  bazar:
    noun: बाज़ार = market = bāzār
    gender: m
    forms: { plural: बाज़ार }
    example: <आज|today|time> <बाज़ार|market|subject> <बंद|closed|complement> <है|is|verb>। = The market is closed today. = āj bāzār band hai.
    lesson: hona-and-word-order
  dukan:
    noun: दुकान = shop = dukān
    gender: f
    forms: { plural: दुकानें }
    example: <दवा की दुकान|the medicine shop|subject> <कहाँ|where|question> <है|is|verb>? = Where is the chemist's? = davā kī dukān kahā̃ hai?
    lesson: ka-ki-ke
  sarak:
    noun: सड़क = road = saṛak
    gender: f
    forms: { plural: सड़कें }
    example: <यह सड़क|this road|subject> <स्टेशन तक|up to the station|place> <जाती है|goes|verb>। = This road goes to the station. = yah saṛak sṭeśan tak jātī hai.
    lesson: habitual-present
  gari:
    noun: गाड़ी = car, vehicle = gāṛī
    gender: f
    forms: { plural: गाड़ियाँ }
    note: At a railway station, it means "train".
    example: <गाड़ी में|in the car|place> <बैठिए|please sit|verb>। = Please get in the car. = gāṛī mẽ baiṭhie.
    lesson: requests
  mandir:
    noun: मंदिर = temple = mandir
    gender: m
    forms: { plural: मंदिर }
    example: <यह मंदिर|this temple|subject> <बहुत पुराना|very old|complement> <है|is|verb>। = This temple is very old. = yah mandir bahut purānā hai.
    lesson: adjectives
  paisa:
    noun: पैसा = money = paisā
    gender: m
    forms: { plural: पैसे }
    note: For the cash in your pocket, use the plural.
    example: <मेरे पास|near me|place> <खुले पैसे|loose money|subject> <नहीं|not|negation> <हैं|are|verb>। = I don't have any change. = mere pās khule paise nahī̃ haĩ.
    lesson: having
  rupaya:
    noun: रुपया = rupee = rupayā
    gender: m
    forms: { plural: रुपये }
    example: <टिकट|ticket|subject> <बीस रुपये का|of twenty rupees|complement> <है|is|verb>। = The ticket costs twenty rupees. = ṭikaṭ bīs rupaye kā hai.
    lesson: numbers-and-prices
  kam:
    noun: काम = work, task = kām
    gender: m
    forms: { plural: काम }
    example: <आज|today|time> <बहुत काम|a lot of work|subject> <है|is|verb>। = There is a lot of work today. = āj bahut kām hai.
    lesson: hona-and-word-order
  kutta:
    noun: कुत्ता = dog = kuttā
    gender: m
    forms: { plural: कुत्ते }
    example: <यह|this|subject> <किसका कुत्ता|whose dog|question> <है|is|verb>? = Whose dog is this? = yah kiskā kuttā hai?
    lesson: ka-ki-ke
  billi:
    noun: बिल्ली = cat = billī
    gender: f
    forms: { plural: बिल्लियाँ }
    example: <बिल्ली|cat|subject> <छत पर|on the roof|place> <सो रही है|is sleeping|verb>। = The cat is sleeping on the roof. = billī chat par so rahī hai.
    lesson: present-continuous
  gaay:
    noun: गाय = cow = gāy
    gender: f
    forms: { plural: गायें }
    example: <सड़क पर|on the road|place> <एक गाय|a cow|subject> <है|is|verb>। = There is a cow on the road. = saṛak par ek gāy hai.
    lesson: postpositions
  bhasha:
    noun: भाषा = language = bhāṣā
    gender: f
    forms: { plural: भाषाएँ }
    note: Feminine, although it ends in -ā.
    example: <वह|she|subject> <तीन भाषाएँ|three languages|object> <बोलती है|speaks|verb>। = She speaks three languages. = vah tīn bhāṣāẽ boltī hai.
    lesson: habitual-present
  chiz:
    noun: चीज़ = thing = cīz
    gender: f
    forms: { plural: चीज़ें }
    example: <ये चीज़ें|these things|subject> <मेरी|mine|complement> <हैं|are|verb>। = These things are mine. = ye cīzẽ merī haĩ.
    lesson: possessives
