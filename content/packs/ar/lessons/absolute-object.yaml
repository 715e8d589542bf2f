title: Adverbs from the verb's own noun
note: |
  Arabic has no all-purpose ending like "-ly". One elegant way to say how something is done is to follow the verb with **its own verbal noun** in the accusative. This is the **absolute object**.

  | Use | Example | English |
  |---|---|---|
  | emphasis | *رفض رفضًا* | He flatly refused. |
  | manner, with an adjective | *تغيّر تغيّرًا كبيرًا* | It changed greatly. |
  | comparison, in an iḍāfa | *استقبلوه استقبال الملوك* | They welcomed him like a king. |
  | degree, with *كل* | *يختلف كل الاختلاف* | It differs completely. |

  English does this only now and then, as in "she slept a deep sleep". In Arabic the repetition is good style, and it is common in news and essays.

  An ordinary object comes first: *شرح الدرس شرحًا واضحًا*, "He explained the lesson clearly." A plainer alternative is *بشكل واضح*, "in a clear way".

  **Watch out:** the adjective agrees with the verbal noun, not with the person acting: *نامت نومًا عميقًا*.
vocabulary:
  - شَرَحَ = he explained = sharaḥa
  - شَرْح = explaining = sharḥ
  - تَغَيَّرَ = it changed = taghayyara
  - اِرْتَفَعَ = it rose = irtafaʿa
  - يَخْتَلِف = it differs = yakhtalif
  - رَفَضَ = he refused = rafaḍa
  - رَفْض = refusal = rafḍ
  - نَوْم = sleep = nawm
  - حُبّ = love = ḥubb
  - فَهْم = understanding = fahm
  - وَاضِح = clear = wāḍiḥ
  - عَمِيق = deep = ʿamīq
  - تَامّ = complete = tāmm
  - الْأَسْعَار = the prices = al-asʿār
  - اِخْتِلَاف = difference = ikhtilāf
  - تَعَاوُن = cooperation = taʿāwun
examples:
  - <ارتفعت|rose|verb> <الأسعار|the prices|subject> <ارتفاعًا كبيرًا|a big rising|detail>. = Prices rose sharply. = irtafaʿat al-asʿār irtifāʿan kabīran.
  - <أحب|I love|verb> <هذه المدينة|this city|object> <حبًا عميقًا|a deep love|detail>. = I love this city deeply. = uḥibb hādhihi l-madīna ḥubban ʿamīqan.
exercises:
  explained-clearly:
    choice: شرح المعلم الدرس ___ واضحًا. = The teacher explained the lesson clearly. = sharaḥa l-muʿallim ad-dars ___ wāḍiḥan.
    answer: شَرْحًا
    wrong: الشَّرْح | مَشْرُوحًا
    why: The verb is echoed by its verbal noun, indefinite and accusative.
  she-slept-deeply:
    choice: نامت البنت نومًا ___. = The girl slept deeply. = nāmat al-bint nawman ___.
    answer: عَمِيقًا
    wrong: عَمِيقَة | عَمِيق
    why: The adjective agrees with masculine *نومًا*, not with the girl.
  city-changed:
    choice: تغيرت المدينة ___ سريعًا. = The city changed rapidly. = taghayyarat al-madīna ___ sarīʿan.
    answer: تَغَيُّرًا
    wrong: مُتَغَيِّرًا | تَغَيَّرَتْ
    why: The form V verb takes its own verbal noun, taghayyur.
  differs-completely:
    choice: هذا الكتاب يختلف كل ___. = This book is completely different. = hādhā l-kitāb yakhtalif kulla ___.
    answer: الِاخْتِلَاف
    wrong: اِخْتِلَافًا | الْمُخْتَلِف
    why: After *كل*, the verbal noun is definite and genitive.
  refused-completely:
    gap: رفض المدير العقد ___ تامًا. = The manager rejected the contract completely. = rafaḍa l-mudīr al-ʿaqd ___ tāmman.
    answer: رَفْضًا
    wrong: الرَّفْض | مَرْفُوضًا
    why: The verbal noun of *رفض* follows the ordinary object and takes -an.
  helped-greatly:
    gap: ساعدني صديقي مساعدة ___. = My friend helped me greatly. (use kabīr) = sāʿadanī ṣadīqī musāʿada ___.
    answer: كَبِيرَة
    wrong: كَبِيرًا | الْكَبِيرَة
    why: The verbal noun *مساعدة* is feminine, so its adjective is too.
  cooperated-fully:
    gap: تعاون الموظفون ___ تامًا. = The employees cooperated fully. = taʿāwana l-muwaẓẓafūn ___ tāmman.
    answer: تَعَاوُنًا
    wrong: تَعَاوَنُوا | مُتَعَاوِنِين
    why: The verbal noun stays singular however many people act.
  understood-completely:
    order: I understood the question completely.
    answer: فهمتُ السؤال فهمًا تامًا.
    wrong: تام
    why: The order is verb, object, verbal noun, adjective.
  slept-like-children:
    order: He slept like a child. (literally, the sleep of children)
    answer: نام نوم الأطفال.
    wrong: نومًا
    why: As the first noun of an iḍāfa, the absolute object loses its -an.
  i-slept-deeply:
    translate: I slept deeply. (use the verb's own noun)
    answer: (/أنا) نمتُ نومًا عميقًا.
    wrong: النوم | عميق
    why: Arabic says "I slept a deep sleep", with -an on both words.
  weather-changed:
    translate: The weather changed greatly. (use the verb's own noun)
    answer: (تغير الطقس/الطقس تغير/تغير الجو) تغيرًا (كبيرًا/شديدًا/عظيمًا).
    wrong: كبير | التغير
    why: "\"Greatly\" becomes \"a big changing\"."
  loves-her-deeply:
    translate: He loves her deeply. (use the verb's own noun)
    answer: (/هو) يحبها حبًا (عميقًا/شديدًا/جمًا/كبيرًا).
    wrong: عميقة | الحب
    why: The object is attached to the verb, and the adjective matches *حبًا*.
