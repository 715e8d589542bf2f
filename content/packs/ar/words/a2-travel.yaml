level: A2
words:
  matar:
    noun: مَطَار = airport = maṭār
    gender: m
    forms: { plural: مَطَارَات }
    example: <سأكون|I will be|verb> <في المطار|at the airport|place> <بعد ساعة|after an hour|time>. = I'll be at the airport in an hour. = sa-akūn fī l-maṭār baʿda sāʿa.
    lesson: future
  taira:
    noun: طَائِرَة = aeroplane = ṭāʾira
    gender: f
    forms: { plural: طَائِرَات }
    example: <لم|did not|negation> <تصل|arrive|verb> <الطائرة|the plane|subject> <بعد|yet|time>. = The plane hasn't arrived yet. = lam taṣil aṭ-ṭāʾira baʿdu.
    lesson: negation-with-lam
  qitar:
    noun: قِطَار = train = qiṭār
    gender: m
    forms: { plural: قِطَارَات }
    example: <يغادر|leaves|verb> <القطار|the train|subject> <في الثامنة|at the eighth|time>. = The train leaves at eight. = yughādir al-qiṭār fī th-thāmina.
    lesson: telling-time
  mahatta:
    noun: مَحَطَّة = station, stop = maḥaṭṭa
    gender: f
    forms: { plural: مَحَطَّات }
    example: <انزل|get off|verb> <في المحطة القادمة|at the coming stop|place>. = Get off at the next stop. = inzil fī l-maḥaṭṭa al-qādima.
    lesson: imperative
  tadhkira:
    noun: تَذْكِرَة = ticket = tadhkira
    gender: f
    forms: { plural: تَذَاكِر }
    example: <معي|with me|place> <تذكرتان|two tickets|subject> <للمباراة|for the match|detail>. = I have two tickets for the match. = maʿī tadhkiratān li-l-mubārāh.
    lesson: dual
  rihla:
    noun: رِحْلَة = trip, flight = riḥla
    gender: f
    forms: { plural: رِحْلَات }
    example: <كيف|how|question> <كانت|was|verb> <رحلتكَ|your trip|subject>؟ = How was your trip? = kayfa kānat riḥlatuka?
    lesson: kana
  jawaz-safar:
    noun: جَوَاز سَفَر = passport = jawāz safar
    gender: m
    forms: { plural: جَوَازَات سَفَر }
    note: An iḍāfa, so "my" goes on the second word, as in *جواز سفري*.
    example: <ليس|is not|negation> <عنده|at him|place> <جواز سفر|a passport|subject>. = He doesn't have a passport. = laysa ʿindahu jawāz safar.
    lesson: laysa
  tariq:
    noun: طَرِيق = road, way = ṭarīq
    gender: m
    forms: { plural: طُرُق }
    note: It can also be treated as feminine.
    example: <هذا الطريق|this road|subject> <أقصر|shorter|complement>. = This way is shorter. = hādhā ṭ-ṭarīq aqṣar.
    lesson: comparatives
  unwan:
    noun: عُنْوَان = address, title = ʿunwān
    gender: m
    forms: { plural: عَنَاوِين }
    example: <اكتبي|write (to a woman)|verb> <العنوان|the address|object> <هنا|here|place>. = Write the address here. = uktubī l-ʿunwān hunā.
    lesson: imperative
  mathaf:
    noun: مَتْحَف = museum = matḥaf
    gender: m
    forms: { plural: مَتَاحِف }
    example: <دخل|entered|verb> <السياح|the tourists|subject> <المتحف|the museum|object>. = The tourists went into the museum. = dakhala s-suyyāḥ al-matḥaf.
    lesson: verb-first
  shati:
    noun: شَاطِئ = beach = shāṭiʾ
    gender: m
    forms: { plural: شَوَاطِئ }
    example: <الأطفال|the children|subject> <يلعبون|play|verb> <على الشاطئ|on the beach|place>. = The children are playing on the beach. = al-aṭfāl yalʿabūna ʿalā sh-shāṭiʾ.
    lesson: present-plural
  jabal:
    noun: جَبَل = mountain = jabal
    gender: m
    forms: { plural: جِبَال }
    example: <توبقال|Toubkal|subject> <أعلى جبل|the highest mountain|complement> <في المغرب|in Morocco|place>. = Toubkal is the highest mountain in Morocco. = Tūbqāl aʿlā jabal fī l-Maghrib.
    lesson: comparatives
  sahra:
    noun: صَحْرَاء = desert = ṣaḥrāʾ
    gender: f
    forms: { plural: صَحَارَى }
    example: <نريد|we want|verb> <أن ننام|that we sleep|object> <في الصحراء|in the desert|place>. = We want to sleep in the desert. = nurīd an nanām fī ṣ-ṣaḥrāʾ.
    lesson: subjunctive
  qarya:
    noun: قَرْيَة = village = qarya
    gender: f
    forms: { plural: قُرًى }
    example: <جدتي|my grandmother|subject> <كانت تسكن|used to live|verb> <في قرية|in a village|place>. = My grandmother used to live in a village. = jaddatī kānat taskun fī qarya.
    lesson: kana
  taqs:
    noun: طَقْس = weather = ṭaqs
    gender: m
    example: <كان|was|verb> <الطقس|the weather|subject> <حارًا|hot|complement> <أمس|yesterday|time>. = The weather was hot yesterday. = kāna ṭ-ṭaqs ḥārran ams.
    lesson: kana
  matar-rain:
    noun: مَطَر = rain = maṭar
    gender: m
    forms: { plural: أَمْطَار }
    example: <لن|will not|negation> <أخرج|I go out|verb> <في هذا المطر|in this rain|detail>. = I won't go out in this rain. = lan akhruj fī hādhā l-maṭar.
    lesson: future
  sayf:
    noun: صَيْف = summer = ṣayf
    gender: m
    example: <ماذا|what|question> <ستفعل|you will do|verb> <في الصيف|in the summer|time>؟ = What will you do in the summer? = mādhā sa-tafʿal fī ṣ-ṣayf?
    lesson: future
  shita:
    noun: شِتَاء = winter = shitāʾ
    gender: m
    example: <الشتاء|the winter|subject> <ليس|is not|negation> <طويلًا|long|complement> <هنا|here|place>. = Winter isn't long here. = ash-shitāʾ laysa ṭawīlan hunā.
    lesson: laysa
  utla:
    noun: عُطْلَة = holiday = ʿuṭla
    gender: f
    forms: { plural: عُطَل }
    example: <أين|where|question> <ذهبتم|you all went|verb> <في العطلة|in the holiday|time>؟ = Where did you go in the holidays? = ayna dhahabtum fī l-ʿuṭla?
    lesson: past-plural
  makan:
    noun: مَكَان = place = makān
    gender: m
    forms: { plural: أَمَاكِن }
    example: <هذا|this|subject> <أجمل مكان|the most beautiful place|complement> <في المدينة|in the city|place>. = This is the loveliest place in the city. = hādhā ajmal makān fī l-madīna.
    lesson: comparatives
