level: A1
words:
  kataba:
    verb: كَتَبَ = to write = kataba
    forms: { present: يَكْتُب, verbal noun: كِتَابَة, root: ك ت ب }
    note: Verbs are listed in their past "he" form, so this is literally "he wrote".
    example: <كيف|how|question> <تكتب|you write|verb> <اسمكَ|your name|object>؟ = How do you write your name? = kayfa taktub ismaka?
    lesson: present-singular
  qaraa:
    verb: قَرَأَ = to read = qaraʾa
    forms: { present: يَقْرَأ, verbal noun: قِرَاءَة, root: ق ر أ }
    example: <أبي|my father|subject> <يقرأ|reads|verb> <كتابًا|a book|object>. = My father is reading a book. = abī yaqraʾ kitāban.
    lesson: objects
  darasa:
    verb: دَرَسَ = to study = darasa
    forms: { present: يَدْرُس, verbal noun: دِرَاسَة, root: د ر س }
    example: <ماذا|what|question> <تدرسين|you study (a woman)|verb>؟ = What do you study? = mādhā tadrusīna?
    lesson: present-singular
  amila:
    verb: عَمِلَ = to work = ʿamila
    forms: { present: يَعْمَل, verbal noun: عَمَل, root: ع م ل }
    example: <أخي|my brother|subject> <يعمل|works|verb> <في بنك|in a bank|place>. = My brother works in a bank. = akhī yaʿmal fī bank.
    lesson: present-singular
  sakana:
    verb: سَكَنَ = to live, to reside = sakana
    forms: { present: يَسْكُن, verbal noun: سَكَن, root: س ك ن }
    example: <أسكن|I live|verb> <مع أسرتي|with my family|detail>. = I live with my family. = askun maʿa usratī.
    lesson: present-singular
  dhahaba:
    verb: ذَهَبَ = to go = dhahaba
    forms: { present: يَذْهَب, verbal noun: ذَهَاب, root: ذ ه ب }
    example: <هذه الحافلة|this bus|subject> <تذهب|goes|verb> <إلى المتحف|to the museum|place>. = This bus goes to the museum. = hādhihi l-ḥāfila tadhhab ilā l-matḥaf.
    lesson: present-singular
  akala:
    verb: أَكَلَ = to eat = akala
    forms: { present: يَأْكُل, verbal noun: أَكْل, root: أ ك ل }
    note: In "I eat", two alifs merge into *آكل* (ākul).
    example: <هل|yes or no|question> <تأكل|you eat|verb> <السمك|the fish|object>؟ = Do you eat fish? = hal taʾkul as-samak?
    lesson: objects
  shariba:
    verb: شَرِبَ = to drink = shariba
    forms: { present: يَشْرَب, verbal noun: شُرْب, root: ش ر ب }
    example: <البنت|the girl|subject> <تشرب|drinks|verb> <عصيرًا|a juice|object>. = The girl is drinking juice. = al-bint tashrab ʿaṣīran.
    lesson: objects
  arada:
    verb: أَرَادَ = to want = arāda
    forms: { present: يُرِيد, past (I): أَرَدْتُ, root: ر و د }
    example: <ماذا|what|question> <تريدين|you want (a woman)|verb>؟ = What would you like? = mādhā turīdīna?
    lesson: objects
  ahabba:
    verb: أَحَبَّ = to love, to like = aḥabba
    forms: { present: يُحِبّ, past (I): أَحْبَبْتُ, root: ح ب ب }
    example: <أحب|I love|verb> <البحر|the sea|object>. = I love the sea. = uḥibb al-baḥr.
    lesson: objects
  arafa:
    verb: عَرَفَ = to know = ʿarafa
    forms: { present: يَعْرِف, verbal noun: مَعْرِفَة, root: ع ر ف }
    example: <أعرف|I know|verb> <مطعمًا جيدًا|a good restaurant|object>. = I know a good restaurant. = aʿrif maṭʿaman jayyidan.
    lesson: objects
  fahima:
    verb: فَهِمَ = to understand = fahima
    forms: { present: يَفْهَم, verbal noun: فَهْم, root: ف ه م }
    example: <لا|not|negation> <أفهم|I understand|verb> <السؤال|the question|object>. = I don't understand the question. = lā afham as-suʾāl.
    lesson: present-singular
  takallama:
    verb: تَكَلَّمَ = to speak = takallama
    forms: { present: يَتَكَلَّم, root: ك ل م }
    example: <هي|she|subject> <تتكلم|speaks|verb> <الفرنسية|French|object>. = She speaks French. = hiya tatakallam al-faransiyya.
    lesson: present-singular
  samia:
    verb: سَمِعَ = to hear = samiʿa
    forms: { present: يَسْمَع, verbal noun: سَمَاع, root: س م ع }
    example: <أسمع|I hear|verb> <صوتًا|a sound|object>. = I can hear a noise. = asmaʿ ṣawtan.
    lesson: objects
  fataha:
    verb: فَتَحَ = to open = fataḥa
    forms: { present: يَفْتَح, verbal noun: فَتْح, root: ف ت ح }
    example: <هذا المفتاح|this key|subject> <لا|not|negation> <يفتح|opens|verb> <الباب|the door|object>. = This key doesn't open the door. = hādhā l-miftāḥ lā yaftaḥ al-bāb.
    lesson: present-singular
  jalasa:
    verb: جَلَسَ = to sit = jalasa
    forms: { present: يَجْلِس, verbal noun: جُلُوس, root: ج ل س }
    example: <أين|where|question> <أجلس|I sit|verb>؟ = Where do I sit? = ayna ajlis?
    lesson: present-singular
  laiba:
    verb: لَعِبَ = to play = laʿiba
    forms: { present: يَلْعَب, verbal noun: لَعِب, root: ل ع ب }
    note: Used for games and sports. Playing an instrument is *عزف* (ʿazafa).
    example: <ابني|my son|subject> <يلعب|plays|verb> <كرة القدم|the ball of the foot|object>. = My son plays football. = ibnī yalʿab kurat al-qadam.
    lesson: present-singular
  nama:
    verb: نَامَ = to sleep = nāma
    forms: { present: يَنَام, past (I): نِمْتُ, root: ن و م }
    example: <القطة|the cat|subject> <تنام|sleeps|verb> <على سريري|on my bed|place>. = The cat sleeps on my bed. = al-qiṭṭa tanām ʿalā sarīrī.
    lesson: present-singular
