level: A1
words:
  ma:
    noun: مَاء = water = māʾ
    gender: m
    forms: { plural: مِيَاه }
    example: <الماء|the water|subject> <بارد|cold|complement>. = The water is cold. = al-māʾ bārid.
    lesson: definite-article
  khubz:
    noun: خُبْز = bread = khubz
    gender: m
    example: <هل|yes or no|question> <عندكم|at you all|place> <خبز طازج|fresh bread|subject>؟ = Do you have fresh bread? = hal ʿindakum khubz ṭāzaj?
    lesson: having
  qahwa:
    noun: قَهْوَة = coffee = qahwa
    gender: f
    example: <القهوة العربية|the Arabic coffee|subject> <لذيذة|delicious|complement>. = Arabic coffee is delicious. = al-qahwa al-ʿarabiyya ladhīdha.
    lesson: adjectives
  shay:
    noun: شَاي = tea = shāy
    gender: m
    example: <أريد|I want|verb> <شايًا|a tea|object> <بالنعناع|with mint|detail>. = I'd like a mint tea. = urīd shāyan bi-n-naʿnāʿ.
    lesson: objects
  halib:
    noun: حَلِيب = milk = ḥalīb
    gender: m
    note: Egyptians call milk *لبن* (laban), which means yoghurt in the Levant.
    example: <ابني|my son|subject> <يشرب|drinks|verb> <الحليب|the milk|object>. = My son drinks milk. = ibnī yashrab al-ḥalīb.
    lesson: objects
  asir:
    noun: عَصِير = juice = ʿaṣīr
    gender: m
    forms: { plural: عَصَائِر }
    example: <هذا|this|subject> <عصير ليمون|juice of lemon|complement>. = This is lemon juice. = hādhā ʿaṣīr laymūn.
    lesson: idafa
  sukkar:
    noun: سُكَّر = sugar = sukkar
    gender: m
    example: <السكر|the sugar|subject> <بجانب الشاي|next to the tea|place>. = The sugar is next to the tea. = as-sukkar bi-jānib ash-shāy.
    lesson: definite-article
  milh:
    noun: مِلْح = salt = milḥ
    gender: m
    example: <أين|where|question> <الملح|the salt|subject>؟ = Where is the salt? = ayna l-milḥ?
    lesson: questions
  lahm:
    noun: لَحْم = meat = laḥm
    gender: m
    forms: { plural: لُحُوم }
    example: <لا|not|negation> <آكل|I eat|verb> <اللحم|the meat|object>. = I don't eat meat. = lā ākul al-laḥm.
    lesson: present-singular
  dajaj:
    noun: دَجَاج = chicken = dajāj
    gender: m
    forms: { single item: دَجَاجَة }
    example: <هل|yes or no|question> <تريد|you want|verb> <دجاجًا|some chicken|object>؟ = Do you want some chicken? = hal turīd dajājan?
    lesson: objects
  samak:
    noun: سَمَك = fish = samak
    gender: m
    forms: { plural: أَسْمَاك, single item: سَمَكَة }
    example: <هذا السمك|this fish|subject> <طازج|fresh|complement>. = This fish is fresh. = hādhā s-samak ṭāzaj.
    lesson: this-and-that
  aruzz:
    noun: أَرُزّ = rice = aruzz
    gender: m
    example: <الأرز|the rice|subject> <جاهز|ready|complement>. = The rice is ready. = al-aruzz jāhiz.
    lesson: definite-article
  bayd:
    noun: بَيْض = eggs = bayḍ
    gender: m
    forms: { single item: بَيْضَة }
    note: Many foods have a masculine singular name for the whole kind. Add *ة* for one piece.
    example: <في الثلاجة|in the fridge|place> <بيض|eggs|subject>. = There are eggs in the fridge. = fī th-thallāja bayḍ.
    lesson: prepositions
  jubn:
    noun: جُبْن = cheese = jubn
    gender: m
    forms: { plural: أَجْبَان }
    example: <أحب|I like|verb> <الجبن الأبيض|the white cheese|object>. = I like white cheese. = uḥibb al-jubn al-abyaḍ.
    lesson: adjectives
  tuffah:
    noun: تُفَّاح = apples = tuffāḥ
    gender: m
    forms: { single item: تُفَّاحَة }
    example: <هذا التفاح|these apples|subject> <من لبنان|from Lebanon|place>. = These apples are from Lebanon. = hādhā t-tuffāḥ min Lubnān.
    lesson: this-and-that
  tamr:
    noun: تَمْر = dates (the fruit) = tamr
    gender: m
    forms: { plural: تُمُور, single item: تَمْرَة }
    example: <جدي|my grandfather|subject> <يحب|likes|verb> <التمر|the dates|object>. = My grandfather likes dates. = jaddī yuḥibb at-tamr.
    lesson: objects
  fakiha:
    noun: فَاكِهَة = fruit = fākiha
    gender: f
    forms: { plural: فَوَاكِه }
    example: <الفواكه|the fruits|subject> <رخيصة|cheap|complement> <هنا|here|place>. = Fruit is cheap here. = al-fawākih rakhīṣa hunā.
    lesson: non-human-plurals
  taam:
    noun: طَعَام = food = ṭaʿām
    gender: m
    forms: { plural: أَطْعِمَة }
    example: <كيف|how|question> <الطعام|the food|subject>؟ = How is the food? = kayfa ṭ-ṭaʿām?
    lesson: questions
