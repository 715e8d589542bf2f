level: B1
words:
  mumkin:
    adjective: مُمْكِن = possible = mumkin
    forms: { feminine: مُمْكِنَة }
    example: <هل|yes or no|question> <تغيير الموعد|changing the appointment|subject> <ممكن|possible|complement>؟ = Is it possible to change the appointment? = hal taghyīr al-mawʿid mumkin?
    lesson: verbal-nouns
  mamnu:
    adjective: مَمْنُوع = forbidden = mamnūʿ
    forms: { feminine: مَمْنُوعَة }
    example: <التصوير|photographing|subject> <ممنوع|forbidden|complement> <في المتحف|in the museum|place>. = Photography is not allowed in the museum. = at-taṣwīr mamnūʿ fī l-matḥaf.
    lesson: participles
  munasib:
    adjective: مُنَاسِب = suitable = munāsib
    forms: { feminine: مُنَاسِبَة, comparative: أَنْسَب }
    example: <إذا|if|connector> <كان|was|verb> <السعر|the price|subject> <مناسبًا|suitable|complement> <فسأشتريه|then I will buy it|verb>. = If the price is right, I'll buy it. = idhā kāna s-siʿr munāsiban fa-sa-ashtarīhi.
    lesson: real-conditions
  mukhtalif:
    adjective: مُخْتَلِف = different = mukhtalif
    forms: { feminine: مُخْتَلِفَة, plural: مُخْتَلِفُون }
    note: "\"Different from\" takes *عن*."
    example: <لهجتها|her dialect|subject> <مختلفة|different|complement> <عن لهجتي|from my dialect|detail>. = Her dialect is different from mine. = lahjatuhā mukhtalifa ʿan lahjatī.
    lesson: participles
  mashhur:
    adjective: مَشْهُور = famous = mashhūr
    forms: { feminine: مَشْهُورَة, comparative: أَشْهَر }
    example: <نابلس|Nablus|subject> <مشهورة|famous|complement> <بالكنافة|for kunafa|detail>. = Nablus is famous for its kunafa. = Nābulus mashhūra bi-l-kunāfa.
    lesson: participles
  masul:
    adjective: مَسْؤُول = responsible = masʾūl
    forms: { feminine: مَسْؤُولَة, plural: مَسْؤُولُون }
    example: <هي|she|subject> <مسؤولة|responsible|complement> <عن المبيعات|for the sales|detail>. = She is in charge of sales. = hiya masʾūla ʿan al-mabīʿāt.
    lesson: participles
  wadih:
    adjective: وَاضِح = clear = wāḍiḥ
    forms: { feminine: وَاضِحَة, comparative: أَوْضَح }
    example: <من الواضح|of the clear|complement> <أنه|that he|connector> <متعب|tired|complement>. = It's clear that he's tired. = min al-wāḍiḥ annahu mutʿab.
    lesson: inna-and-anna
  mufid:
    adjective: مُفِيد = useful = mufīd
    forms: { feminine: مُفِيدَة }
    example: <قرأتُ|I read|verb> <مقالًا مفيدًا|a useful article|object>. = I read a useful article. = qaraʾtu maqālan mufīdan.
    lesson: cases
  daruri:
    adjective: ضَرُورِيّ = necessary = ḍarūrī
    forms: { feminine: ضَرُورِيَّة }
    example: <الحجز|booking|subject> <ضروري|necessary|complement> <في الصيف|in the summer|time>. = Booking is essential in summer. = al-ḥajz ḍarūrī fī ṣ-ṣayf.
    lesson: verbal-nouns
  mutaakkid:
    adjective: مُتَأَكِّد = sure = mutaʾakkid
    forms: { feminine: مُتَأَكِّدَة, plural: مُتَأَكِّدُون }
    example: <لستُ|I am not|negation> <متأكدًا|sure|complement> <من الرقم|of the number|detail>. = I'm not sure of the number. = lastu mutaʾakkidan min ar-raqm.
    lesson: participles
  li-anna:
    conjunction: لِأَنَّ = because = li-anna
    note: A noun or a pronoun ending normally follows it, and a verb never does.
    example: <تأخرتُ|I was late|verb> <لأن|because|connector> <الطريق|the road|subject> <مزدحم|crowded|complement>. = I'm late because the road is busy. = taʾakhkhartu li-anna ṭ-ṭarīq muzdaḥim.
    lesson: inna-and-anna
  lakinna:
    conjunction: لَكِنَّ = but = lākinna
    example: <دعوتُه|I invited him|verb> <لكنه|but he|connector> <مشغول|busy|complement>. = I invited him, but he's busy. = daʿawtuhu lākinnahu mashghūl.
    lesson: inna-and-anna
  idha:
    conjunction: إِذَا = if = idhā
    example: <إذا|if|connector> <تعبتَ|you got tired|verb> <فاجلس|then sit|verb>. = If you get tired, sit down. = idhā taʿibta fa-jlis.
    lesson: real-conditions
  indama:
    conjunction: عِنْدَمَا = when = ʿindamā
    note: It links two clauses. The question "when?" is *متى*.
    example: <فرحتُ|I was glad|verb> <عندما|when|connector> <رأيتُها|I saw her|verb>. = I was glad when I saw her. = fariḥtu ʿindamā raʾaytuhā.
    lesson: defective-verbs
  li-dhalika:
    adverb: لِذَلِكَ = so, therefore = li-dhālika
    example: <كنتُ|I was|verb> <متعبة|tired|complement>، <لذلك|therefore|connector> <نمتُ|I slept|verb> <مبكرًا|early|time>. = I was tired, so I went to bed early. = kuntu mutʿaba, li-dhālika nimtu mubakkiran.
    lesson: hollow-verbs
  taqriban:
    adverb: تَقْرِيبًا = approximately, almost = taqrīban
    example: <حضر|attended|verb> <خمسون شخصًا|fifty person|subject> <تقريبًا|approximately|detail>. = About fifty people came. = ḥaḍara khamsūn shakhṣan taqrīban.
    lesson: numbers-above-ten
