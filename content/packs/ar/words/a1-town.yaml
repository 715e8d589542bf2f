level: A1
words:
  madina:
    noun: مَدِينَة = city = madīna
    gender: f
    forms: { plural: مُدُن }
    example: <دمشق|Damascus|subject> <مدينة قديمة|an old city|complement>. = Damascus is an ancient city. = Dimashq madīna qadīma.
    lesson: gender
  shari:
    noun: شَارِع = street = shāriʿ
    gender: m
    forms: { plural: شَوَارِع }
    example: <الشوارع|the streets|subject> <مزدحمة|crowded|complement>. = The streets are crowded. = ash-shawāriʿ muzdaḥima.
    lesson: non-human-plurals
  suq:
    noun: سُوق = market = sūq
    gender: f
    forms: { plural: أَسْوَاق }
    note: Traditionally feminine although it has no *ة*. The masculine is also correct and very common.
    example: <أين|where|question> <سوق الذهب|the market of gold|subject>؟ = Where is the gold market? = ayna sūq adh-dhahab?
    lesson: idafa
  matam:
    noun: مَطْعَم = restaurant = maṭʿam
    gender: m
    forms: { plural: مَطَاعِم }
    example: <هذا|this|subject> <مطعم لبناني|a Lebanese restaurant|complement>. = This is a Lebanese restaurant. = hādhā maṭʿam lubnānī.
    lesson: this-and-that
  funduq:
    noun: فُنْدُق = hotel = funduq
    gender: m
    forms: { plural: فَنَادِق }
    example: <فندقنا|our hotel|subject> <أمام البحر|in front of the sea|place>. = Our hotel faces the sea. = funduqunā amāma l-baḥr.
    lesson: possessives
  madrasa:
    noun: مَدْرَسَة = school = madrasa
    gender: f
    forms: { plural: مَدَارِس }
    note: Without vowel marks it looks like *مُدَرِّسَة* (mudarrisa), a woman teacher.
    example: <مدرسة ابني|the school of my son|subject> <قريبة|near|complement>. = My son's school is nearby. = madrasat ibnī qarība.
    lesson: idafa
  jamia:
    noun: جَامِعَة = university = jāmiʿa
    gender: f
    forms: { plural: جَامِعَات }
    example: <أدرس|I study|verb> <في جامعة القاهرة|at the university of Cairo|place>. = I study at Cairo University. = adrus fī jāmiʿat al-Qāhira.
    lesson: idafa
  masjid:
    noun: مَسْجِد = mosque = masjid
    gender: m
    forms: { plural: مَسَاجِد }
    example: <المسجد الكبير|the big mosque|subject> <وراء السوق|behind the market|place>. = The big mosque is behind the market. = al-masjid al-kabīr warāʾa s-sūq.
    lesson: adjectives
  maktab:
    noun: مَكْتَب = office, desk = maktab
    gender: m
    forms: { plural: مَكَاتِب }
    example: <المديرة|the manager|subject> <في مكتبها|in her office|place>. = The manager is in her office. = al-mudīra fī maktabihā.
    lesson: possessives
  maktaba:
    noun: مَكْتَبَة = library, bookshop = maktaba
    gender: f
    forms: { plural: مَكْتَبَات }
    example: <في المكتبة|in the library|place> <كتب قديمة|old books|subject>. = There are old books in the library. = fī l-maktaba kutub qadīma.
    lesson: non-human-plurals
  sayyara:
    noun: سَيَّارَة = car = sayyāra
    gender: f
    forms: { plural: سَيَّارَات }
    example: <هل|yes or no|question> <هذه|this|subject> <سيارتكِ|your car|complement>؟ = Is this your car? = hal hādhihi sayyāratuki?
    lesson: possessives
  hafila:
    noun: حَافِلَة = bus = ḥāfila
    gender: f
    forms: { plural: حَافِلَات }
    example: <تلك|that|subject> <حافلة المطار|the bus of the airport|complement>. = That is the airport bus. = tilka ḥāfilat al-maṭār.
    lesson: idafa
  balad:
    noun: بَلَد = country = balad
    gender: m
    forms: { plural: بُلْدَان }
    example: <بلدكم|your country|subject> <جميل|beautiful|complement>. = Your country is beautiful. = baladukum jamīl.
    lesson: possessives
  bahr:
    noun: بَحْر = sea = baḥr
    gender: m
    forms: { plural: بِحَار }
    example: <البحر|the sea|subject> <هادئ|calm|complement>. = The sea is calm. = al-baḥr hādiʾ.
    lesson: definite-article
  hadiqa:
    noun: حَدِيقَة = garden, park = ḥadīqa
    gender: f
    forms: { plural: حَدَائِق }
    example: <وراء البيت|behind the house|place> <حديقة|a garden|subject>. = There is a garden behind the house. = warāʾa l-bayt ḥadīqa.
    lesson: prepositions
  lugha:
    noun: لُغَة = language = lugha
    gender: f
    forms: { plural: لُغَات }
    example: <العربية|Arabic|subject> <لغة جميلة|a beautiful language|complement>. = Arabic is a beautiful language. = al-ʿarabiyya lugha jamīla.
    lesson: gender
