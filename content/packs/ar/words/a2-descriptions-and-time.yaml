level: A2
words:
  rakhis:
    adjective: رَخِيص = cheap = rakhīṣ
    forms: { feminine: رَخِيصَة, comparative: أَرْخَص }
    example: <كانت|was|verb> <التذاكر|the tickets|subject> <رخيصة|cheap|complement>. = The tickets were cheap. = kānat at-tadhākir rakhīṣa.
    lesson: kana
  ghalin:
    adjective: غَالٍ = expensive = ghālin
    forms: { feminine: غَالِيَة, comparative: أَغْلَى }
    note: A hidden *ي* returns with the article or an ending, as in *الغالي*.
    example: <هذا المطعم|this restaurant|subject> <ليس|is not|negation> <غاليًا|expensive|complement>. = This restaurant isn't expensive. = hādhā l-maṭʿam laysa ghāliyan.
    lesson: laysa
  sari:
    adjective: سَرِيع = fast = sarīʿ
    forms: { feminine: سَرِيعَة, comparative: أَسْرَع }
    example: <سنأخذ|we will take|verb> <القطار السريع|the fast train|object>. = We'll take the fast train. = sa-naʾkhudh al-qiṭār as-sarīʿ.
    lesson: future
  bati:
    adjective: بَطِيء = slow = baṭīʾ
    forms: { feminine: بَطِيئَة, comparative: أَبْطَأ }
    example: <كانت|was|verb> <الخدمة|the service|subject> <بطيئة|slow|complement>. = The service was slow. = kānat al-khidma baṭīʾa.
    lesson: kana
  nazif:
    adjective: نَظِيف = clean = naẓīf
    forms: { feminine: نَظِيفَة, comparative: أَنْظَف }
    example: <هذا الكوب|this glass|subject> <ليس|is not|negation> <نظيفًا|clean|complement>. = This glass isn't clean. = hādhā l-kūb laysa naẓīfan.
    lesson: laysa
  hadi:
    adjective: هَادِئ = quiet, calm = hādiʾ
    forms: { feminine: هَادِئَة, comparative: أَهْدَأ }
    example: <يسكنون|they live|verb> <في شارع هادئ|in a quiet street|place>. = They live in a quiet street. = yaskunūna fī shāriʿ hādiʾ.
    lesson: present-plural
  mutab:
    adjective: مُتْعَب = tired = mutʿab
    forms: { feminine: مُتْعَبَة, plural: مُتْعَبُون }
    note: With i, *مُتْعِب* (mutʿib) means "tiring".
    example: <كنتُ|I was|verb> <متعبًا|tired|complement> <بعد العمل|after work|time>. = I was tired after work. = kuntu mutʿaban baʿda l-ʿamal.
    lesson: kana
  jahiz:
    adjective: جَاهِز = ready = jāhiz
    forms: { feminine: جَاهِزَة, plural: جَاهِزُون }
    example: <ستكون|will be|verb> <الغرفة|the room|subject> <جاهزة|ready|complement> <بعد ساعة|after an hour|time>. = The room will be ready in an hour. = sa-takūn al-ghurfa jāhiza baʿda sāʿa.
    lesson: future
  muhimm:
    adjective: مُهِمّ = important = muhimm
    forms: { feminine: مُهِمَّة, comparative: أَهَمّ }
    example: <عندي|at me|place> <موعدان مهمان|two important appointments|subject>. = I have two important appointments. = ʿindī mawʿidān muhimmān.
    lesson: dual
  thaqil:
    adjective: ثَقِيل = heavy = thaqīl
    forms: { feminine: ثَقِيلَة, comparative: أَثْقَل }
    example: <حقيبتي|my bag|subject> <ليست|is not|negation> <ثقيلة|heavy|complement>. = My bag isn't heavy. = ḥaqībatī laysat thaqīla.
    lesson: laysa
  hazin:
    adjective: حَزِين = sad = ḥazīn
    forms: { feminine: حَزِينَة }
    example: <لماذا|why|question> <كنتِ|you were|verb> <حزينة|sad|complement>؟ = Why were you sad? = li-mādhā kunti ḥazīna?
    lesson: kana
  akhar:
    adjective: آخَر = other, another = ākhar
    forms: { feminine: أُخْرَى, plural: آخَرُون }
    note: With i, *آخِر* (ākhir) means "last".
    example: <سنبحث|we will search|verb> <عن فندق آخر|for another hotel|object>. = We'll look for another hotel. = sa-nabḥath ʿan funduq ākhar.
    lesson: future
  awwal:
    adjective: أَوَّل = first = awwal
    forms: { feminine: أُولَى }
    example: <كان|was|verb> <اليوم الأول|the first day|subject> <طويلًا|long|complement>. = The first day was long. = kāna l-yawm al-awwal ṭawīlan.
    lesson: kana
  afdal:
    adjective: أَفْضَل = better, best = afḍal
    example: <أنا|I|subject> <أفضل|better|complement> <اليوم|today|time>. = I'm better today. = anā afḍal al-yawm.
    lesson: comparatives
  ams:
    adverb: أَمْس = yesterday = ams
    example: <لم|did not|negation> <أخرج|I go out|verb> <أمس|yesterday|time>. = I didn't go out yesterday. = lam akhruj ams.
    lesson: negation-with-lam
  ghadan:
    adverb: غَدًا = tomorrow = ghadan
    example: <سأسأله|I will ask him|verb> <غدًا|tomorrow|time>. = I'll ask him tomorrow. = sa-asʾaluhu ghadan.
    lesson: future
  daiman:
    adverb: دَائِمًا = always = dāʾiman
    example: <أختي|my sister|subject> <تفهمني|understands me|verb> <دائمًا|always|time>. = My sister always understands me. = ukhtī tafhamunī dāʾiman.
    lesson: object-pronouns
  ahyanan:
    adverb: أَحْيَانًا = sometimes = aḥyānan
    example: <نأكل|we eat|verb> <في الحديقة|in the garden|place> <أحيانًا|sometimes|time>. = We sometimes eat in the garden. = naʾkul fī l-ḥadīqa aḥyānan.
    lesson: present-plural
  abadan:
    adverb: أَبَدًا = never, at all = abadan
    note: The verb still needs its own negative.
    example: <لن|will not|negation> <أنسى|I forget|verb> <هذا اليوم|this day|object> <أبدًا|ever|time>. = I will never forget this day. = lan ansā hādhā l-yawm abadan.
    lesson: future
  maan:
    adverb: مَعًا = together = maʿan
    example: <درسنا|we studied|verb> <معًا|together|detail> <في الجامعة|at university|place>. = We studied together at university. = darasnā maʿan fī l-jāmiʿa.
    lesson: past-plural
  mubakkiran:
    adverb: مُبَكِّرًا = early = mubakkiran
    example: <يجب|it is necessary|verb> <أن أنام|that I sleep|verb> <مبكرًا|early|time>. = I must go to bed early. = yajib an anām mubakkiran.
    lesson: subjunctive
  qabla:
    preposition: قَبْلَ = before, ago = qabla
    example: <وصلوا|they arrived|verb> <قبل ساعتين|before two hours|time>. = They arrived two hours ago. = waṣalū qabla sāʿatayn.
    lesson: past-plural
  bada:
    preposition: بَعْدَ = after = baʿda
    example: <تعال|come|verb> <بعد الغداء|after lunch|time>. = Come after lunch. = taʿāla baʿda l-ghadāʾ.
    lesson: imperative
  bayna:
    preposition: بَيْنَ = between = bayna
    example: <المكتب|the office|subject> <مغلق|closed|complement> <بين الواحدة والثالثة|between one and three|time>. = The office is closed between one and three. = al-maktab mughlaq bayna l-wāḥida wa-th-thālitha.
    lesson: telling-time
  bi-dun:
    preposition: بِدُون = without = bi-dūn
    example: <لا|do not|negation> <تخرج|you go out|verb> <بدون معطف|without a coat|detail>. = Don't go out without a coat. = lā takhruj bi-dūn miʿṭaf.
    lesson: imperative
  mundhu:
    preposition: مُنْذُ = since, for = mundhu
    note: Use the present tense for something that is still going on.
    example: <نسكن|we live|verb> <هنا|here|place> <منذ سنتين|since two years|time>. = We have lived here for two years. = naskun hunā mundhu sanatayn.
    lesson: dual
