level: B1
words:
  sharika:
    noun: شَرِكَة = company = sharika
    gender: f
    forms: { plural: شَرِكَات }
    example: <الشركة|the company|subject> <التي|which|connector> <أعمل فيها|I work in it|verb> <صغيرة|small|complement>. = The company I work for is small. = ash-sharika allatī aʿmal fīhā ṣaghīra.
    lesson: relative-clauses
  wazifa:
    noun: وَظِيفَة = job, post = waẓīfa
    gender: f
    forms: { plural: وَظَائِف }
    example: <أبحث|I search|verb> <عن وظيفة|for a job|object> <تناسبني|it suits me|detail>. = I'm looking for a job that suits me. = abḥath ʿan waẓīfa tunāsibunī.
    lesson: relative-clauses
  muwazzaf:
    noun: مُوَظَّف = employee = muwaẓẓaf
    gender: m
    forms: { plural: مُوَظَّفُون, feminine: مُوَظَّفَة }
    example: <في قسمنا|in our department|place> <أربعون موظفًا|forty employee|subject>. = There are forty employees in our department. = fī qisminā arbaʿūn muwaẓẓafan.
    lesson: numbers-above-ten
  ijtima:
    noun: اِجْتِمَاع = meeting = ijtimāʿ
    gender: m
    forms: { plural: اِجْتِمَاعَات }
    example: <أظن|I think|verb> <أن|that|connector> <الاجتماع|the meeting|subject> <انتهى|ended|verb>. = I think the meeting is over. = aẓunn anna l-ijtimāʿ intahā.
    lesson: inna-and-anna
  mashru:
    noun: مَشْرُوع = project = mashrūʿ
    gender: m
    forms: { plural: مَشَارِيع }
    example: <إذا|if|connector> <نجح|succeeded|verb> <المشروع|the project|subject> <فسنحتفل|then we will celebrate|verb>. = If the project succeeds, we'll celebrate. = idhā najaḥa l-mashrūʿ fa-sa-naḥtafil.
    lesson: real-conditions
  ratib:
    noun: رَاتِب = salary = rātib
    gender: m
    forms: { plural: رَوَاتِب }
    example: <العمل|the work|subject> <ممتع|enjoyable|complement> <لكن|but|connector> <الراتب|the salary|subject> <قليل|little|complement>. = The work is enjoyable, but the salary is low. = al-ʿamal mumtiʿ lākinna r-rātib qalīl.
    lesson: inna-and-anna
  khibra:
    noun: خِبْرَة = experience, expertise = khibra
    gender: f
    forms: { plural: خِبْرَات }
    note: For skill built up over time. Something you live through is *تجربة*.
    example: <عندها|at her|place> <خبرة|experience|subject> <في التدريس|in teaching|detail>. = She has experience in teaching. = ʿindahā khibra fī t-tadrīs.
    lesson: verbal-nouns
  fursa:
    noun: فُرْصَة = opportunity = furṣa
    gender: f
    forms: { plural: فُرَص }
    example: <هذه|this|subject> <فرصةٌ ممتازةٌ|an excellent opportunity|complement>. = This is an excellent opportunity. = hādhihi furṣatun mumtāzatun.
    lesson: cases
  ray:
    noun: رَأْي = opinion = raʾy
    gender: m
    forms: { plural: آرَاء }
    example: <قلتُ|I said|verb> <رأيي|my opinion|object> <بصراحة|with frankness|detail>. = I gave my opinion frankly. = qultu raʾyī bi-ṣarāḥa.
    lesson: hollow-verbs
  fikra:
    noun: فِكْرَة = idea = fikra
    gender: f
    forms: { plural: أَفْكَار }
    example: <أعجبتني|pleased me|verb> <الفكرة|the idea|subject> <التي|which|connector> <اقترحتَها|you suggested it|verb>. = I liked the idea you suggested. = aʿjabatnī l-fikra allatī qtaraḥtahā.
    lesson: relative-clauses
  sabab:
    noun: سَبَب = reason, cause = sabab
    gender: m
    forms: { plural: أَسْبَاب }
    example: <ما|what|question> <سبب التأخير|the reason of the delaying|subject>؟ = What is the reason for the delay? = mā sabab at-taʾkhīr?
    lesson: verbal-nouns
  natija:
    noun: نَتِيجَة = result = natīja
    gender: f
    forms: { plural: نَتَائِج }
    example: <قال|said|verb> <الطبيب|the doctor|subject> <إن|that|connector> <النتيجة|the result|subject> <جيدة|good|complement>. = The doctor said the result is good. = qāla ṭ-ṭabīb inna n-natīja jayyida.
    lesson: inna-and-anna
  khabar:
    noun: خَبَر = piece of news = khabar
    gender: m
    forms: { plural: أَخْبَار }
    note: Countable, unlike English "news". The news on television is the plural *الأخبار*.
    example: <سمعتُ|I heard|verb> <خبرًا سعيدًا|a happy piece of news|object>. = I heard some happy news. = samiʿtu khabaran saʿīdan.
    lesson: cases
  hukuma:
    noun: حُكُومَة = government = ḥukūma
    gender: f
    forms: { plural: حُكُومَات }
    example: <بنت|built|verb> <الحكومة|the government|subject> <جسرًا جديدًا|a new bridge|object>. = The government built a new bridge. = banat al-ḥukūma jisran jadīdan.
    lesson: defective-verbs
  mujtama:
    noun: مُجْتَمَع = society = mujtamaʿ
    gender: m
    forms: { plural: مُجْتَمَعَات }
    example: <المجتمع|the society|subject> <يتغير|changes|verb> <بسرعة|with speed|detail>. = Society is changing fast. = al-mujtamaʿ yataghayyar bi-surʿa.
    lesson: verb-forms
  thaqafa:
    noun: ثَقَافَة = culture = thaqāfa
    gender: f
    forms: { plural: ثَقَافَات }
    example: <أنا|I|subject> <مهتم|interested|complement> <بالثقافة العربية|in Arab culture|detail>. = I'm interested in Arab culture. = anā muhtamm bi-th-thaqāfa al-ʿarabiyya.
    lesson: participles
  tarikh:
    noun: تَارِيخ = history, date = tārīkh
    gender: m
    forms: { plural: تَوَارِيخ }
    example: <التاريخ|the date|subject> <مكتوب|written|complement> <على العلبة|on the box|place>. = The date is written on the box. = at-tārīkh maktūb ʿalā l-ʿulba.
    lesson: participles
  sihha:
    noun: صِحَّة = health = ṣiḥḥa
    gender: f
    example: <المشي|walking|subject> <مفيد|useful|complement> <للصحة|for the health|detail>. = Walking is good for your health. = al-mashy mufīd li-ṣ-ṣiḥḥa.
    lesson: verbal-nouns
  hayah:
    noun: حَيَاة = life = ḥayāh
    gender: f
    example: <عشنا|we lived|verb> <حياة بسيطة|a simple life|object>. = We lived a simple life. = ʿishnā ḥayāh basīṭa.
    lesson: hollow-verbs
  alam:
    noun: عَالَم = world = ʿālam
    gender: m
    forms: { plural: عَوَالِم }
    note: With i, *عَالِم* (ʿālim) is a scholar or scientist.
    example: <أحلم|I dream|verb> <بالسفر|of travelling|object> <حول العالم|around the world|place>. = I dream of travelling round the world. = aḥlum bi-s-safar ḥawla l-ʿālam.
    lesson: verbal-nouns
  qissa:
    noun: قِصَّة = story = qiṣṣa
    gender: f
    forms: { plural: قِصَص }
    example: <في الكتاب|in the book|place> <ثلاث عشرة قصة|thirteen story|subject>. = There are thirteen stories in the book. = fī l-kitāb thalātha ʿashrata qiṣṣa.
    lesson: numbers-above-ten
  ada:
    noun: عَادَة = habit, custom = ʿāda
    gender: f
    forms: { plural: عَادَات }
    example: <التدخين|smoking|subject> <عادة سيئة|a bad habit|complement>. = Smoking is a bad habit. = at-tadkhīn ʿāda sayyiʾa.
    lesson: verbal-nouns
