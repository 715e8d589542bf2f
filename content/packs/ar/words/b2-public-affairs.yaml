level: B2
words:
  iqtisad:
    noun: اِقْتِصَاد = economy = iqtiṣād
    gender: m
    forms: { root: ق ص د }
    example: <نما|grew|verb> <الاقتصاد|the economy|subject> <نموًا سريعًا|a fast growing|detail>. = The economy grew rapidly. = namā l-iqtiṣād numuwwan sarīʿan.
    lesson: absolute-object
  siyasa:
    noun: سِيَاسَة = politics, policy = siyāsa
    gender: f
    forms: { plural: سِيَاسَات }
    example: <عمي|my uncle|subject> <لا|not|negation> <يتحدث|talks|verb> <إلا عن السياسة|except about politics|detail>. = My uncle talks about nothing but politics. = ʿammī lā yataḥaddath illā ʿan as-siyāsa.
    lesson: exceptions
  qanun:
    noun: قَانُون = law = qānūn
    gender: m
    forms: { plural: قَوَانِين }
    example: <أصدر|issued|verb> <البرلمان|the parliament|subject> <قوانين جديدة|new laws|object>. = Parliament passed new laws. = aṣdara l-barlamān qawānīn jadīda.
    lesson: diptotes
  qarar:
    noun: قَرَار = decision = qarār
    gender: m
    forms: { plural: قَرَارَات }
    example: <اتُّخذ|was taken|verb> <القرار|the decision|subject> <بالإجماع|by consensus|detail>. = The decision was taken unanimously. = uttukhidha l-qarār bi-l-ijmāʿ.
    lesson: passive
  intikhab:
    noun: اِنْتِخَاب = election = intikhāb
    gender: m
    forms: { plural: اِنْتِخَابَات }
    note: A public election is nearly always plural.
    example: <ستُجرى|will be held|verb> <الانتخابات|the elections|subject> <في الخريف|in the autumn|time>. = The election will be held in the autumn. = sa-tujrā l-intikhābāt fī l-kharīf.
    lesson: passive
  azma:
    noun: أَزْمَة = crisis = azma
    gender: f
    forms: { plural: أَزَمَات }
    example: <لولا|but for|connector> <الأزمة|the crisis|subject> <لما|would not|negation> <أُغلق|was closed|verb> <المصنع|the factory|subject>. = But for the crisis, the factory would not have been closed. = lawlā l-azma la-mā ughliqa l-maṣnaʿ.
    lesson: unreal-conditions
  ittifaq:
    noun: اِتِّفَاق = agreement = ittifāq
    gender: m
    forms: { plural: اِتِّفَاقَات }
    example: <تم|was completed|verb> <التوصل|the reaching|subject> <إلى اتفاق|to an agreement|detail>. = An agreement was reached. = tamma t-tawaṣṣul ilā ttifāq.
    lesson: passive
  bia:
    noun: بِيئَة = environment = bīʾa
    gender: f
    forms: { plural: بِيئَات }
    example: <هذه الأكياس|these bags|subject> <غير صديقة|not friendly|complement> <للبيئة|to the environment|detail>. = These bags are not environmentally friendly. = hādhihi l-akyās ghayr ṣadīqa li-l-bīʾa.
    lesson: exceptions
  taqa:
    noun: طَاقَة = energy = ṭāqa
    gender: f
    forms: { plural: طَاقَات }
    example: <تُستخدم|is used|verb> <الطاقة الشمسية|solar energy|subject> <لتسخين الماء|for heating water|detail>. = Solar energy is used to heat water. = tustakhdam aṭ-ṭāqa ash-shamsiyya li-taskhīn al-māʾ.
    lesson: passive
  batala:
    noun: بَطَالَة = unemployment = baṭāla
    gender: f
    forms: { root: ب ط ل }
    example: <انخفضت|fell|verb> <البطالة|unemployment|subject> <انخفاضًا طفيفًا|a slight falling|detail>. = Unemployment fell slightly. = inkhafaḍat al-baṭāla inkhifāḍan ṭafīfan.
    lesson: absolute-object
  tanmiya:
    noun: تَنْمِيَة = development = tanmiya
    gender: f
    forms: { root: ن م و }
    example: <لا|not|negation> <تتحقق|is achieved|verb> <التنمية|development|subject> <إلا بالتعليم|except by education|detail>. = Development only comes through education. = lā tataḥaqqaq at-tanmiya illā bi-t-taʿlīm.
    lesson: exceptions
  istithmar:
    noun: اِسْتِثْمَار = investment = istithmār
    gender: m
    forms: { plural: اِسْتِثْمَارَات }
    example: <لو|if|connector> <زاد|increased|verb> <الاستثمار|investment|subject> <لتحسنت|would improve|verb> <الخدمات|the services|subject>. = If investment increased, services would improve. = law zāda l-istithmār la-taḥassanat al-khidmāt.
    lesson: unreal-conditions
  haqq:
    noun: حَقّ = right = ḥaqq
    gender: m
    forms: { plural: حُقُوق }
    example: <لا|not|negation> <أطلب|I ask for|verb> <سوى حقي|other than my right|object>. = I'm only asking for what is my right. = lā aṭlub siwā ḥaqqī.
    lesson: exceptions
  hurriyya:
    noun: حُرِّيَّة = freedom = ḥurriyya
    gender: f
    forms: { plural: حُرِّيَّات }
    example: <خرج|went out|verb> <الناس|the people|subject> <مطالبين بالحرية|demanding freedom|detail>. = People came out demanding freedom. = kharaja n-nās muṭālibīn bi-l-ḥurriyya.
    lesson: circumstantial-hal
  turath:
    noun: تُرَاث = heritage = turāth
    gender: m
    forms: { root: و ر ث }
    example: <أُدرجت|was listed|verb> <المدينة|the city|subject> <في قائمة التراث العالمي|in the World Heritage list|place>. = The city was added to the World Heritage List. = udrijat al-madīna fī qāʾimat at-turāth al-ʿālamī.
    lesson: passive
  masdar:
    noun: مَصْدَر = source = maṣdar
    gender: m
    forms: { plural: مَصَادِر }
    example: <سمعتُ|I heard|verb> <الخبرَ|the news|object> <من مصادرَ موثوقةٍ|from trusted sources|detail>. = I heard the news from reliable sources. = samiʿtu l-khabara min maṣādira mawthūqatin.
    lesson: diptotes
  zahira:
    noun: ظَاهِرَة = phenomenon = ẓāhira
    gender: f
    forms: { plural: ظَوَاهِر }
    example: <انتشرت|spread|verb> <هذه الظاهرة|this phenomenon|subject> <انتشارًا واسعًا|a wide spreading|detail>. = This phenomenon has spread widely. = intasharat hādhihi ẓ-ẓāhira intishāran wāsiʿan.
    lesson: absolute-object
  dalil:
    noun: دَلِيل = evidence, guide = dalīl
    gender: m
    forms: { plural: أَدِلَّة }
    example: <لو|if|connector> <كان|was|verb> <عندكَ|at you|place> <دليل|evidence|subject> <لصدقتُكَ|I would believe you|verb>. = If you had evidence, I would believe you. = law kāna ʿindaka dalīl la-ṣaddaqtuka.
    lesson: unreal-conditions
  qadiyya:
    noun: قَضِيَّة = issue, legal case = qaḍiyya
    gender: f
    forms: { plural: قَضَايَا }
    example: <نوقشت|was discussed|verb> <القضية|the issue|subject> <في البرلمان|in parliament|place>. = The issue was debated in parliament. = nūqishat al-qaḍiyya fī l-barlamān.
    lesson: passive
