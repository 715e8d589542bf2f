level: A1
words:
  ab:
    noun: أَب = father = ab
    gender: m
    forms: { plural: آبَاء }
    note: Before an owner other than "my", it gains a long vowel, as in *أبوك* (abūka), "your father".
    example: <أبي|my father|subject> <في البيت|in the house|place>. = My father is at home. = abī fī l-bayt.
    lesson: possessives
  umm:
    noun: أُمّ = mother = umm
    gender: f
    forms: { plural: أُمَّهَات }
    example: <هذه|this|subject> <أمي|my mother|complement>. = This is my mother. = hādhihi ummī.
    lesson: this-and-that
  akh:
    noun: أَخ = brother = akh
    gender: m
    forms: { plural: إِخْوَة }
    note: "\"My brother\" is *أخي* (akhī), but other owners add a long vowel, as in *أخوها* (akhūhā)."
    example: <لي|to me|recipient> <أخ صغير|a small brother|subject>. = I have a little brother. = lī akh ṣaghīr.
    lesson: having
  ukht:
    noun: أُخْت = sister = ukht
    gender: f
    forms: { plural: أَخَوَات }
    example: <أختي|my sister|subject> <تدرس|studies|verb> <في دبي|in Dubai|place>. = My sister studies in Dubai. = ukhtī tadrus fī Dubayy.
    lesson: present-singular
  ibn:
    noun: اِبْن = son = ibn
    gender: m
    forms: { plural: أَبْنَاء }
    example: <سامي|Sami|subject> <ابن المدير|the son of the manager|complement>. = Sami is the manager's son. = Sāmī ibn al-mudīr.
    lesson: idafa
  bint:
    noun: بِنْت = girl, daughter = bint
    gender: f
    forms: { plural: بَنَات }
    example: <عندهم|at them|place> <ثلاث بنات|three daughters|subject>. = They have three daughters. = ʿindahum thalāth banāt.
    lesson: numbers-to-ten
  walad:
    noun: وَلَد = boy = walad
    gender: m
    forms: { plural: أَوْلَاد }
    note: The plural also means someone's children, girls included.
    example: <أين|where|question> <الأولاد|the children|subject>؟ = Where are the children? = ayna l-awlād?
    lesson: plurals
  rajul:
    noun: رَجُل = man = rajul
    gender: m
    forms: { plural: رِجَال }
    note: The same letters also spell *رِجْل* (rijl), "leg".
    example: <مَن|who|question> <ذلك الرجل|that man|subject>؟ = Who is that man? = man dhālika r-rajul?
    lesson: questions
  imraa:
    noun: اِمْرَأَة = woman = imraʾa
    gender: f
    forms: { plural: نِسَاء }
    note: With the article it becomes *المرأة* (al-marʾa).
    example: <هي|she|subject> <امرأة قوية|a strong woman|complement>. = She is a strong woman. = hiya mraʾa qawiyya.
    lesson: gender
  tifl:
    noun: طِفْل = child = ṭifl
    gender: m
    forms: { plural: أَطْفَال }
    example: <الطفل|the child|subject> <نائم|asleep|complement>. = The child is asleep. = aṭ-ṭifl nāʾim.
    lesson: definite-article
  usra:
    noun: أُسْرَة = family = usra
    gender: f
    forms: { plural: أُسَر }
    example: <أسرتي|my family|subject> <كبيرة|big|complement>. = My family is big. = usratī kabīra.
    lesson: possessives
  sadiq:
    noun: صَدِيق = friend = ṣadīq
    gender: m
    forms: { plural: أَصْدِقَاء, feminine: صَدِيقَة }
    example: <نحن|we|subject> <أصدقاء|friends|complement>. = We are friends. = naḥnu aṣdiqāʾ.
    lesson: plurals
  zawj:
    noun: زَوْج = husband = zawj
    gender: m
    forms: { plural: أَزْوَاج }
    example: <زوجها|her husband|subject> <من العراق|from Iraq|place>. = Her husband is from Iraq. = zawjuhā min al-ʿIrāq.
    lesson: possessives
  zawja:
    noun: زَوْجَة = wife = zawja
    gender: f
    forms: { plural: زَوْجَات }
    example: <زوجتي|my wife|subject> <مهندسة|an engineer|complement>. = My wife is an engineer. = zawjatī muhandisa.
    lesson: possessives
  jadd:
    noun: جَدّ = grandfather = jadd
    gender: m
    forms: { plural: أَجْدَاد, feminine: جَدَّة }
    example: <هذا|this|subject> <بيت جدي|the house of my grandfather|complement>. = This is my grandfather's house. = hādhā bayt jaddī.
    lesson: idafa
  ism:
    noun: اِسْم = name = ism
    gender: m
    forms: { plural: أَسْمَاء }
    example: <ما|what|question> <اسم هذا الشارع|the name of this street|subject>؟ = What is this street called? = mā smu hādhā sh-shāriʿ?
    lesson: idafa
  talib:
    noun: طَالِب = student = ṭālib
    gender: m
    forms: { plural: طُلَّاب, feminine: طَالِبَة }
    example: <أنا|I|subject> <طالب|a student|complement> <هنا|here|place>. = I'm a student here. = anā ṭālib hunā.
    lesson: pronouns
  muallim:
    noun: مُعَلِّم = teacher = muʿallim
    gender: m
    forms: { plural: مُعَلِّمُون, feminine: مُعَلِّمَة }
    example: <المعلم الجديد|the new teacher|subject> <لطيف|kind|complement>. = The new teacher is kind. = al-muʿallim al-jadīd laṭīf.
    lesson: adjectives
  tabib:
    noun: طَبِيب = doctor = ṭabīb
    gender: m
    forms: { plural: أَطِبَّاء, feminine: طَبِيبَة }
    note: This names the job. To address a doctor, say *يا دكتور* (yā duktūr).
    example: <هل|yes or no|question> <الطبيب|the doctor|subject> <هنا|here|place>؟ = Is the doctor here? = hal aṭ-ṭabīb hunā?
    lesson: questions
  jar:
    noun: جَار = neighbour = jār
    gender: m
    forms: { plural: جِيرَان, feminine: جَارَة }
    example: <جارنا|our neighbour|subject> <من السودان|from Sudan|place>. = Our neighbour is from Sudan. = jārunā min as-Sūdān.
    lesson: possessives
  yad:
    noun: يَد = hand = yad
    gender: f
    forms: { plural: أَيْدٍ }
    note: Most body parts that come in pairs are feminine.
    example: <المفتاح|the key|subject> <في يدكَ|in your hand|place>! = The key is in your hand! = al-miftāḥ fī yadika!
    lesson: prepositions
  ayn:
    noun: عَيْن = eye = ʿayn
    gender: f
    forms: { plural: عُيُون }
    example: <عيني|my eye|subject> <حمراء|red|complement>. = My eye is red. = ʿaynī ḥamrāʾ.
    lesson: gender
  ras:
    noun: رَأْس = head = raʾs
    gender: m
    forms: { plural: رُؤُوس }
    example: <نظارتكَ|your glasses|subject> <على رأسكَ|on your head|place>. = Your glasses are on your head. = naẓẓāratuka ʿalā raʾsika.
    lesson: prepositions
  qalb:
    noun: قَلْب = heart = qalb
    gender: m
    forms: { plural: قُلُوب }
    example: <قلبها|her heart|subject> <طيب|good|complement>. = She has a kind heart. = qalbuhā ṭayyib.
    lesson: possessives
