level: A2
words:
  safara:
    verb: سَافَرَ = to travel = sāfara
    forms: { present: يُسَافِر, root: س ف ر }
    example: <جيراننا|our neighbours|subject> <سافروا|travelled|verb> <إلى قطر|to Qatar|place>. = Our neighbours have gone to Qatar. = jīrānunā sāfarū ilā Qaṭar.
    lesson: past-plural
  wasala:
    verb: وَصَلَ = to arrive = waṣala
    forms: { present: يَصِل, verbal noun: وُصُول, root: و ص ل }
    note: The first root letter *و* drops out in the present.
    example: <وصلتُ|I arrived|verb> <إلى الفندق|to the hotel|place> <الآن|now|time>. = I've just arrived at the hotel. = waṣaltu ilā l-funduq al-ān.
    lesson: past-singular
  rajaa:
    verb: رَجَعَ = to return = rajaʿa
    forms: { present: يَرْجِع, verbal noun: رُجُوع, root: ر ج ع }
    example: <رجع|returned|verb> <الأولاد|the children|subject> <من المدرسة|from school|place>. = The children are back from school. = rajaʿa l-awlād min al-madrasa.
    lesson: verb-first
  kharaja:
    verb: خَرَجَ = to go out = kharaja
    forms: { present: يَخْرُج, verbal noun: خُرُوج, root: خ ر ج }
    example: <نخرج|we go out|verb> <مع أصدقائنا|with our friends|detail> <كل خميس|every Thursday|time>. = We go out with our friends every Thursday. = nakhruj maʿa aṣdiqāʾinā kull khamīs.
    lesson: present-plural
  dakhala:
    verb: دَخَلَ = to enter = dakhala
    forms: { present: يَدْخُل, verbal noun: دُخُول, root: د خ ل }
    example: <هل|yes or no|question> <أستطيع|I can|verb> <أن أدخل|that I enter|object>؟ = Can I come in? = hal astaṭīʿ an adkhul?
    lesson: subjunctive
  dafaa:
    verb: دَفَعَ = to pay, to push = dafaʿa
    forms: { present: يَدْفَع, verbal noun: دَفْع, root: د ف ع }
    example: <أنا|I|subject> <سأدفع|will pay|verb> <هذه المرة|this time|time>. = I'll pay this time. = anā sa-adfaʿ hādhihi l-marra.
    lesson: future
  akhadha:
    verb: أَخَذَ = to take = akhadha
    forms: { present: يَأْخُذ, verbal noun: أَخْذ, root: أ خ ذ }
    note: The command is the short *خُذْ* (khudh).
    example: <مَن|who|question> <أخذ|took|verb> <قلمي|my pen|object>؟ = Who took my pen? = man akhadha qalamī?
    lesson: past-singular
  saala:
    verb: سَأَلَ = to ask = saʾala
    forms: { present: يَسْأَل, root: س أ ل }
    note: For asking a question. Asking for something is usually *طلب*.
    example: <سألني|he asked me|verb> <عن أسرتي|about my family|detail>. = He asked me about my family. = saʾalanī ʿan usratī.
    lesson: object-pronouns
  talaba:
    verb: طَلَبَ = to request, to order = ṭalaba
    forms: { present: يَطْلُب, verbal noun: طَلَب, root: ط ل ب }
    example: <لم|did not|negation> <نطلب|we order|verb> <هذا|this|object>. = We didn't order this. = lam naṭlub hādhā.
    lesson: negation-with-lam
  saada:
    verb: سَاعَدَ = to help = sāʿada
    forms: { present: يُسَاعِد, verbal noun: مُسَاعَدَة, root: س ع د }
    example: <ساعدني|help me|verb> <من فضلك|please|expression>. = Help me, please. = sāʿidnī min faḍlak.
    lesson: imperative
  intazara:
    verb: اِنْتَظَرَ = to wait for = intaẓara
    forms: { present: يَنْتَظِر, verbal noun: اِنْتِظَار, root: ن ظ ر }
    note: It takes a direct object, with no word for "for".
    example: <السائق|the driver|subject> <ينتظرنا|waits for us|verb>. = The driver is waiting for us. = as-sāʾiq yantaẓirunā.
    lesson: object-pronouns
  wajada:
    verb: وَجَدَ = to find = wajada
    forms: { present: يَجِد, root: و ج د }
    example: <هل|yes or no|question> <وجدتِ|you found|verb> <حقيبتكِ|your bag|object>؟ = Did you find your bag? = hal wajadti ḥaqībataki?
    lesson: past-singular
  bahatha:
    verb: بَحَثَ = to search = baḥatha
    forms: { present: يَبْحَث, verbal noun: بَحْث, root: ب ح ث }
    note: "\"Look for\" needs *عن*. With a direct object it means \"discuss\"."
    example: <نبحث|we search|verb> <عن صيدلية|for a pharmacy|object>. = We're looking for a pharmacy. = nabḥath ʿan ṣaydaliyya.
    lesson: present-plural
  shahada:
    verb: شَاهَدَ = to watch = shāhada
    forms: { present: يُشَاهِد, verbal noun: مُشَاهَدَة, root: ش ه د }
    example: <شاهدنا|we watched|verb> <المباراة|the match|object> <في المقهى|in the café|place>. = We watched the match in the café. = shāhadnā l-mubārāh fī l-maqhā.
    lesson: past-plural
  tabakha:
    verb: طَبَخَ = to cook = ṭabakha
    forms: { present: يَطْبُخ, verbal noun: طَبْخ, root: ط ب خ }
    example: <طبخ|cooked|verb> <أبي|my father|subject> <السمك|the fish|object>. = My father cooked the fish. = ṭabakha abī s-samak.
    lesson: verb-first
  ghasala:
    verb: غَسَلَ = to wash = ghasala
    forms: { present: يَغْسِل, verbal noun: غَسْل, root: غ س ل }
    example: <اغسلوا|wash (to a group)|verb> <أيديكم|your hands|object>. = Wash your hands. = ighsilū aydiyakum.
    lesson: imperative
  labisa:
    verb: لَبِسَ = to wear, to put on = labisa
    forms: { present: يَلْبَس, root: ل ب س }
    example: <ماذا|what|question> <ستلبسين|you will wear|verb> <غدًا|tomorrow|time>؟ = What will you wear tomorrow? = mādhā sa-talbasīna ghadan?
    lesson: future
  badaa:
    verb: بَدَأَ = to begin = badaʾa
    forms: { present: يَبْدَأ, verbal noun: بَدْء, root: ب د أ }
    example: <يبدأ|begins|verb> <الفيلم|the film|subject> <في التاسعة والربع|at nine and the quarter|time>. = The film starts at quarter past nine. = yabdaʾ al-fīlm fī t-tāsiʿa wa-r-rubʿ.
    lesson: telling-time
  aghlaqa:
    verb: أَغْلَقَ = to close = aghlaqa
    forms: { present: يُغْلِق, verbal noun: إِغْلَاق, root: غ ل ق }
    example: <لا|do not|negation> <تغلق|you close|verb> <النافذة|the window|object>. = Don't close the window. = lā tughliq an-nāfidha.
    lesson: imperative
  hajaza:
    verb: حَجَزَ = to book, to reserve = ḥajaza
    forms: { present: يَحْجِز, verbal noun: حَجْز, root: ح ج ز }
    example: <حجزتُ|I booked|verb> <طاولة|a table|object> <لشخصين|for two people|detail>. = I booked a table for two. = ḥajaztu ṭāwila li-shakhṣayn.
    lesson: dual
  istataa:
    verb: اِسْتَطَاعَ = to be able to = istaṭāʿa
    forms: { present: يَسْتَطِيع, past (I): اِسْتَطَعْتُ, root: ط و ع }
    example: <لا|not|negation> <أستطيع|I can|verb> <أن أنام|that I sleep|object>. = I can't sleep. = lā astaṭīʿ an anām.
    lesson: subjunctive
  ihtaja:
    verb: اِحْتَاجَ = to need = iḥtāja
    forms: { present: يَحْتَاج, past (I): اِحْتَجْتُ, root: ح و ج }
    note: What you need is introduced by *إلى*.
    example: <هل|yes or no|question> <تحتاجون|you all need|verb> <إلى مساعدة|to help|object>؟ = Do you need help? = hal taḥtājūna ilā musāʿada?
    lesson: present-plural
  istayqaza:
    verb: اِسْتَيْقَظَ = to wake up = istayqaẓa
    forms: { present: يَسْتَيْقِظ, verbal noun: اِسْتِيقَاظ, root: ي ق ظ }
    example: <أستيقظ|I wake up|verb> <في السادسة|at the sixth|time>. = I wake up at six. = astayqiẓ fī s-sādisa.
    lesson: telling-time
  zara:
    verb: زَارَ = to visit = zāra
    forms: { present: يَزُور, past (I): زُرْتُ, root: ز و ر }
    example: <يجب|it is necessary|verb> <أن تزوروا|that you all visit|verb> <البتراء|Petra|object>. = You must visit Petra. = yajib an tazūrū l-Batrāʾ.
    lesson: subjunctive
