level: A2
words:
  hava:
    noun: hava = weather, air
    forms: { accusative: havayı, plural: havalar }
    example: <Yarın|tomorrow|time> <hava|the weather|subject> <nasıl|how|question> <olacak|will be|verb>? = What will the weather be like tomorrow?
    lesson: future
  yagmur:
    noun: yağmur = rain
    forms: { accusative: yağmuru, plural: yağmurlar }
    example: <Akşam|in the evening|time> <yağmur|rain|subject> <yağacak|will fall|verb>. = It's going to rain this evening.
    lesson: future
  kar:
    noun: kar = snow
    forms: { accusative: karı, plural: karlar }
    note: With a circumflex, *kâr* means "profit".
    example: <Erzurum'da|in Erzurum|place> <çok kar|much snow|subject> <yağar|falls|verb>. = It snows a lot in Erzurum.
    lesson: aorist
  gunes:
    noun: güneş = sun
    forms: { accusative: güneşi, plural: güneşler }
    example: <Dün|yesterday|time> <güneş|sun|subject> <yoktu|there was not|verb>. = There was no sun yesterday.
    lesson: was-and-were
  yaz:
    noun: yaz = summer
    forms: { accusative: yazı, plural: yazlar }
    note: '"In summer" is *yazın*, and "in winter" is *kışın*.'
    example: <Yaz tatili|the summer holiday|subject> <haziranda|in June|time> <başlıyor|starts|verb>. = The summer holiday starts in June.
    lesson: noun-compounds
  kis:
    noun: kış = winter
    forms: { accusative: kışı, plural: kışlar }
    example: <Geçen kış|last winter|subject> <çok soğuktu|was very cold|complement>. = Last winter was very cold.
    lesson: was-and-were
  ilac:
    noun: ilaç = medicine
    forms: { accusative: ilacı, plural: ilaçlar }
    example: <Bu ilacı|this medicine|object> <yatmadan önce|before going to bed|time> <alın|take|verb>. = Take this medicine before going to bed.
    lesson: before-and-after
  eczane:
    noun: eczane = pharmacy
    forms: { accusative: eczaneyi, plural: eczaneler }
    example: <Eczane|the pharmacy|subject> <hastanenin karşısında|opposite the hospital|place>. = The pharmacy is opposite the hospital.
    lesson: place-words
  dis:
    noun: diş = tooth
    forms: { accusative: dişi, plural: dişler }
    note: Keep the dot, since *dış* means "outside".
    example: <Diş fırçası almam|my buying a toothbrush|subject> <lazım|is necessary|complement>. = I need to buy a toothbrush.
    lesson: necessity
  ates:
    noun: ateş = fever, fire
    forms: { accusative: ateşi, plural: ateşler }
    example: <Dün gece|last night|time> <ateşim|my fever|subject> <vardı|existed|verb>. = I had a fever last night.
    lesson: was-and-were
  toplanti:
    noun: toplantı = meeting
    forms: { accusative: toplantıyı, plural: toplantılar }
    example: <Toplantı|the meeting|subject> <ikiyi çeyrek geçe|at a quarter past two|time> <bitti|ended|verb>. = The meeting ended at a quarter past two.
    lesson: telling-time
  ders:
    noun: ders = lesson
    forms: { accusative: dersi, plural: dersler }
    example: <Bugün|today|time> <Türkçe dersi|Turkish lesson|subject> <var|there is|verb>. = There is a Turkish lesson today.
    lesson: noun-compounds
  sinav:
    noun: sınav = exam
    forms: { accusative: sınavı, plural: sınavlar }
    example: <Sınavdan sonra|after the exam|time> <seni|you|object> <ararım|I will phone|verb>. = I'll call you after the exam.
    lesson: before-and-after
  dugun:
    noun: düğün = wedding
    forms: { accusative: düğünü, plural: düğünler }
    example: <Düğüne|to the wedding|place> <biz de|we too|subject> <geliyoruz|are coming|verb>. = We're coming to the wedding too.
    lesson: de-and-ki
  dakika:
    noun: dakika = minute
    forms: { accusative: dakikayı, plural: dakikalar }
    example: <Tren|the train|subject> <beş dakika önce|five minutes ago|time> <kalktı|departed|verb>. = The train left five minutes ago.
    lesson: before-and-after
  cevap:
    noun: cevap = answer
    forms: { accusative: cevabı, plural: cevaplar }
    example: <Yarın|tomorrow|time> <size|to you|recipient> <cevap|answer|object> <vereceğim|I will give|verb>. = I'll give you an answer tomorrow.
    lesson: future
