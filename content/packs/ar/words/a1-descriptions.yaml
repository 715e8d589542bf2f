level: A1
words:
  kabir:
    adjective: كَبِير = big = kabīr
    forms: { feminine: كَبِيرَة, plural: كِبَار, comparative: أَكْبَر }
    example: <أريد|I want|verb> <الحقيبة الكبيرة|the big bag|object>. = I want the big bag. = urīd al-ḥaqība al-kabīra.
    lesson: adjectives
  saghir:
    adjective: صَغِير = small, young = ṣaghīr
    forms: { feminine: صَغِيرَة, plural: صِغَار, comparative: أَصْغَر }
    example: <أختي الصغيرة|my little sister|subject> <في المدرسة|at school|place>. = My little sister is at school. = ukhtī ṣ-ṣaghīra fī l-madrasa.
    lesson: possessives
  jadid:
    adjective: جَدِيد = new = jadīd
    forms: { feminine: جَدِيدَة, plural: جُدُد }
    example: <أنا|I|subject> <جديد|new|complement> <هنا|here|place>. = I'm new here. = anā jadīd hunā.
    lesson: pronouns
  qadim:
    adjective: قَدِيم = old, ancient = qadīm
    forms: { feminine: قَدِيمَة, comparative: أَقْدَم }
    note: Not for a person's age. An old man is *كبير في السن* (kabīr fī s-sinn).
    example: <هاتفي|my phone|subject> <قديم|old|complement>. = My phone is old. = hātifī qadīm.
    lesson: possessives
  jamil:
    adjective: جَمِيل = beautiful = jamīl
    forms: { feminine: جَمِيلَة, comparative: أَجْمَل }
    example: <هذه الصور|these photos|subject> <جميلة|beautiful|complement>. = These photos are beautiful. = hādhihi ṣ-ṣuwar jamīla.
    lesson: non-human-plurals
  jayyid:
    adjective: جَيِّد = good = jayyid
    forms: { feminine: جَيِّدَة }
    example: <هذا|this|subject> <سؤال جيد|a good question|complement>. = That's a good question. = hādhā suʾāl jayyid.
    lesson: gender
  tawil:
    adjective: طَوِيل = long, tall = ṭawīl
    forms: { feminine: طَوِيلَة, plural: طِوَال }
    example: <الرجل الطويل|the tall man|subject> <أبي|my father|complement>. = The tall man is my father. = ar-rajul aṭ-ṭawīl abī.
    lesson: adjectives
  qasir:
    adjective: قَصِير = short = qaṣīr
    forms: { feminine: قَصِيرَة, plural: قِصَار }
    example: <الدروس|the lessons|subject> <قصيرة|short|complement>. = The lessons are short. = ad-durūs qaṣīra.
    lesson: non-human-plurals
  qarib:
    adjective: قَرِيب = near = qarīb
    forms: { feminine: قَرِيبَة, comparative: أَقْرَب }
    note: Arabic says "near from", with *من* (min).
    example: <بيتنا|our house|subject> <قريب|near|complement> <من الجامعة|from the university|place>. = Our house is near the university. = baytunā qarīb min al-jāmiʿa.
    lesson: possessives
  baid:
    adjective: بَعِيد = far = baʿīd
    forms: { feminine: بَعِيدَة, comparative: أَبْعَد }
    example: <هل|yes or no|question> <المطار|the airport|subject> <بعيد|far|complement>؟ = Is the airport far? = hal al-maṭār baʿīd?
    lesson: questions
  harr:
    adjective: حَارّ = hot, spicy = ḥārr
    forms: { feminine: حَارَّة }
    note: Of food it usually means "spicy". A hot drink is *ساخن* (sākhin).
    example: <الطقس|the weather|subject> <حار|hot|complement>. = The weather is hot. = aṭ-ṭaqs ḥārr.
    lesson: definite-article
  barid:
    adjective: بَارِد = cold = bārid
    forms: { feminine: بَارِدَة }
    example: <أريد|I want|verb> <عصيرًا باردًا|a cold juice|object>. = I'd like a cold juice. = urīd ʿaṣīran bāridan.
    lesson: objects
  ladhidh:
    adjective: لَذِيذ = delicious = ladhīdh
    forms: { feminine: لَذِيذَة }
    example: <هذه السلطة|this salad|subject> <لذيذة|delicious|complement>. = This salad is delicious. = hādhihi s-salaṭa ladhīdha.
    lesson: this-and-that
  said:
    adjective: سَعِيد = happy = saʿīd
    forms: { feminine: سَعِيدَة, plural: سُعَدَاء }
    example: <هي|she|subject> <سعيدة|happy|complement> <اليوم|today|time>. = She is happy today. = hiya saʿīda al-yawm.
    lesson: gender
  marid:
    adjective: مَرِيض = ill = marīḍ
    forms: { feminine: مَرِيضَة, plural: مَرْضَى }
    example: <ابنها|her son|subject> <مريض|ill|complement>. = Her son is ill. = ibnuhā marīḍ.
    lesson: possessives
  mashghul:
    adjective: مَشْغُول = busy = mashghūl
    forms: { feminine: مَشْغُولَة, plural: مَشْغُولُون }
    example: <نحن|we|subject> <مشغولون|busy|complement> <الآن|now|time>. = We're busy now. = naḥnu mashghūlūn al-ān.
    lesson: plurals
  sahl:
    adjective: سَهْل = easy = sahl
    forms: { feminine: سَهْلَة, comparative: أَسْهَل }
    example: <الأسئلة|the questions|subject> <سهلة|easy|complement>. = The questions are easy. = al-asʾila sahla.
    lesson: non-human-plurals
  sab:
    adjective: صَعْب = difficult = ṣaʿb
    forms: { feminine: صَعْبَة, comparative: أَصْعَب }
    example: <هذه|this|subject> <كلمة صعبة|a difficult word|complement>. = This is a difficult word. = hādhihi kalima ṣaʿba.
    lesson: gender
  kathir:
    adjective: كَثِير = many, much = kathīr
    forms: { feminine: كَثِيرَة, plural: كَثِيرُون, comparative: أَكْثَر }
    example: <عندي|at me|place> <أسئلة كثيرة|many questions|subject>. = I have a lot of questions. = ʿindī asʾila kathīra.
    lesson: non-human-plurals
  jai:
    adjective: جَائِع = hungry = jāʾiʿ
    forms: { feminine: جَائِعَة, plural: جَائِعُون }
    example: <الأطفال|the children|subject> <جائعون|hungry|complement>. = The children are hungry. = al-aṭfāl jāʾiʿūn.
    lesson: plurals
  abyad:
    adjective: أَبْيَض = white = abyaḍ
    forms: { feminine: بَيْضَاء }
    note: The basic colours have a feminine pattern of their own, with no *ة*.
    example: <أين|where|question> <القميص الأبيض|the white shirt|subject>؟ = Where is the white shirt? = ayna l-qamīṣ al-abyaḍ?
    lesson: adjectives
  aswad:
    adjective: أَسْوَد = black = aswad
    forms: { feminine: سَوْدَاء }
    example: <حقيبتي|my bag|subject> <سوداء|black|complement>. = My bag is black. = ḥaqībatī sawdāʾ.
    lesson: gender
  ahmar:
    adjective: أَحْمَر = red = aḥmar
    forms: { feminine: حَمْرَاء }
    example: <البحر الأحمر|the Red Sea|subject> <دافئ|warm|complement>. = The Red Sea is warm. = al-baḥr al-aḥmar dāfiʾ.
    lesson: adjectives
  akhdar:
    adjective: أَخْضَر = green = akhḍar
    forms: { feminine: خَضْرَاء }
    example: <أشرب|I drink|verb> <الشاي الأخضر|the green tea|object>. = I drink green tea. = ashrab ash-shāy al-akhḍar.
    lesson: adjectives
