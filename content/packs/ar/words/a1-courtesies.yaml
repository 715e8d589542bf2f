level: A1
words:
  marhaban:
    expression: مَرْحَبًا = hello = marḥaban
    example: <مرحبًا|hello|expression>، <أنا|I|subject> <كريم|Karim|complement>. = Hello, I'm Karim. = marḥaban, anā Karīm.
    lesson: pronouns
  as-salamu-alaykum:
    expression: السَّلَامُ عَلَيْكُمْ = hello, peace be upon you = as-salāmu ʿalaykum
    note: The reply is *وعليكم السلام* (wa-ʿalaykumu s-salām).
    example: <السلام عليكم|peace be upon you|expression>، <هل|yes or no|question> <أحمد|Ahmad|subject> <هنا|here|place>؟ = Hello, is Ahmad here? = as-salāmu ʿalaykum, hal Aḥmad hunā?
    lesson: questions
  ahlan-wa-sahlan:
    expression: أَهْلًا وَسَهْلًا = welcome = ahlan wa-sahlan
    example: <أهلًا وسهلًا|welcome|expression>، <هذه|this|subject> <غرفتكم|your room|complement>. = Welcome, this is your room. = ahlan wa-sahlan, hādhihi ghurfatukum.
    lesson: possessives
  maa-s-salama:
    expression: مَعَ السَّلَامَة = goodbye = maʿa s-salāma
    example: <مع السلامة|with safety|expression> <يا صديقي|O my friend|expression>! = Goodbye, my friend! = maʿa s-salāma yā ṣadīqī!
    lesson: possessives
  shukran:
    expression: شُكْرًا = thank you = shukran
    example: <شكرًا|thanks|expression> <على الهدية الجميلة|for the beautiful gift|detail>. = Thank you for the lovely gift. = shukran ʿalā l-hadiyya al-jamīla.
    lesson: adjectives
  afwan:
    expression: عَفْوًا = you're welcome, excuse me = ʿafwan
    example: <عفوًا|excuse me|expression>، <أين|where|question> <المحطة|the station|subject>؟ = Excuse me, where is the station? = ʿafwan, ayna l-maḥaṭṭa?
    lesson: questions
  min-fadlak:
    expression: مِنْ فَضْلك = please = min faḍlak
    note: Say min faḍlik to a woman. The fully formal forms are min faḍlika and min faḍliki.
    example: <فنجان قهوة|a cup of coffee|object>، <من فضلك|please|expression>. = A cup of coffee, please. = finjān qahwa, min faḍlak.
    lesson: idafa
  asif:
    adjective: آسِف = sorry = āsif
    forms: { feminine: آسِفَة, plural: آسِفُون }
    example: <أنا|I|subject> <آسفة جدًا|very sorry|complement>. = I'm very sorry. (a woman speaking) = anā āsifa jiddan.
    lesson: gender
  naam:
    particle: نَعَمْ = yes = naʿam
    example: <نعم|yes|expression>، <عندي|at me|place> <تذكرة|a ticket|subject>. = Yes, I have a ticket. = naʿam, ʿindī tadhkira.
    lesson: having
  la:
    particle: لَا = no, not = lā
    example: <لا|not|negation> <أعرف|I know|verb>. = I don't know. = lā aʿrif.
    lesson: present-singular
  ya:
    particle: يَا = said before a name when calling someone = yā
    example: <يا مريم|O Maryam|expression>، <أين|where|question> <أنتِ|you|subject>؟ = Maryam, where are you? = yā Maryam, ayna anti?
    lesson: questions
  tafaddal:
    expression: تَفَضَّلْ = here you are, go ahead = tafaḍḍal
    forms: { feminine: تَفَضَّلِي, plural: تَفَضَّلُوا }
    example: <تفضل|here you are|expression>، <هذه|this|subject> <قهوتكَ|your coffee|complement>. = Here you are, this is your coffee. = tafaḍḍal, hādhihi qahwatuka.
    lesson: possessives
  al-hamdu-li-llah:
    expression: الْحَمْدُ لِلَّه = thank God = al-ḥamdu li-llāh
    example: <نحن|we|subject> <بخير|in wellness|complement>، <الحمد لله|praise to God|expression>. = We're fine, thank God. = naḥnu bi-khayr, al-ḥamdu li-llāh.
    lesson: pronouns
  in-shaa-llah:
    expression: إِنْ شَاءَ اللَّه = God willing, hopefully = in shāʾa llāh
    example: <رحلتنا|our trip|subject> <غدًا|tomorrow|time> <إن شاء الله|if God wills|expression>. = Our trip is tomorrow, God willing. = riḥlatunā ghadan in shāʾa llāh.
    lesson: possessives
  taban:
    expression: طَبْعًا = of course = ṭabʿan
    example: <طبعًا|of course|expression>، <أنتَ|you|subject> <ضيفنا|our guest|complement>! = Of course, you're our guest! = ṭabʿan, anta ḍayfunā!
    lesson: possessives
