level: A1
words:
  ana:
    pronoun: أَنَا = I = anā
    example: <أنا|I|subject> <من أستراليا|from Australia|place>. = I'm from Australia. = anā min Usturāliyā.
    lesson: pronouns
  anta:
    pronoun: أَنْتَ = you = anta
    forms: { feminine: أَنْتِ, plural: أَنْتُمْ }
    example: <أنتَ|you|subject> <لطيف|kind|complement>. = You are kind. = anta laṭīf.
    lesson: pronouns
  huwa:
    pronoun: هُوَ = he, it = huwa
    forms: { feminine: هِيَ, plural: هُمْ }
    example: <هو|he|subject> <مهندس|an engineer|complement>. = He is an engineer. = huwa muhandis.
    lesson: pronouns
  nahnu:
    pronoun: نَحْنُ = we = naḥnu
    example: <نحن|we|subject> <في الطريق|in the way|place>. = We're on the way. = naḥnu fī ṭ-ṭarīq.
    lesson: pronouns
  hadha:
    pronoun: هَذَا = this = hādhā
    forms: { feminine: هَذِهِ, plural: هَؤُلَاءِ }
    note: The first ā is long but is not written.
    example: <هذا|this|subject> <صديقي|my friend|complement>. = This is my friend. = hādhā ṣadīqī.
    lesson: this-and-that
  madha:
    pronoun: مَاذَا = what = mādhā
    note: Used before verbs. For "what is", use *ما* (mā).
    example: <ماذا|what|question> <تقرأ|you read|verb>؟ = What are you reading? = mādhā taqraʾ?
    lesson: objects
  ayna:
    adverb: أَيْنَ = where = ayna
    example: <أين|where|question> <هاتفي|my phone|subject>؟ = Where is my phone? = ayna hātifī?
    lesson: questions
  mata:
    adverb: مَتَى = when = matā
    example: <متى|when|question> <الغداء|the lunch|subject>؟ = When is lunch? = matā l-ghadāʾ?
    lesson: questions
  kayfa:
    adverb: كَيْفَ = how = kayfa
    example: <كيف|how|question> <الأسرة|the family|subject>؟ = How is the family? = kayfa l-usra?
    lesson: questions
  li-madha:
    adverb: لِمَاذَا = why = li-mādhā
    example: <لماذا|why|question> <تدرس|you study|verb> <العربية|Arabic|object>؟ = Why are you studying Arabic? = li-mādhā tadrus al-ʿarabiyya?
    lesson: present-singular
  hal:
    particle: هَلْ = opens a yes-or-no question = hal
    example: <هل|yes or no|question> <أنتِ|you|subject> <بخير|in wellness|complement>؟ = Are you all right? = hal anti bi-khayr?
    lesson: questions
  fi:
    preposition: فِي = in, at = fī
    example: <الحليب|the milk|subject> <في الثلاجة|in the fridge|place>. = The milk is in the fridge. = al-ḥalīb fī th-thallāja.
    lesson: prepositions
  min:
    preposition: مِنْ = from = min
    note: Without vowel marks it looks like *مَنْ* (man), "who".
    example: <هم|they|subject> <من اليمن|from Yemen|place>. = They are from Yemen. = hum min al-Yaman.
    lesson: pronouns
  ila:
    preposition: إِلَى = to = ilā
    example: <أذهب|I go|verb> <إلى المكتب|to the office|place> <كل يوم|every day|time>. = I go to the office every day. = adhhab ilā l-maktab kull yawm.
    lesson: present-singular
  ala:
    preposition: عَلَى = on = ʿalā
    example: <البنك|the bank|subject> <على اليمين|on the right|place>. = The bank is on the right. = al-bank ʿalā l-yamīn.
    lesson: prepositions
  maa:
    preposition: مَعَ = with = maʿa
    note: For company. "With" a tool is *بـ* (bi-), as in *بالقلم* (bi-l-qalam).
    example: <أنا|I|subject> <مع صديق|with a friend|detail>. = I'm with a friend. = anā maʿa ṣadīq.
    lesson: prepositions
  tahta:
    preposition: تَحْتَ = under = taḥta
    example: <الكرة|the ball|subject> <تحت الطاولة|under the table|place>. = The ball is under the table. = al-kura taḥta ṭ-ṭāwila.
    lesson: prepositions
  amama:
    preposition: أَمَامَ = in front of = amāma
    example: <أنا|I|subject> <أمام المحطة|in front of the station|place>. = I'm in front of the station. = anā amāma l-maḥaṭṭa.
    lesson: prepositions
  wa:
    conjunction: وَ = and = wa
    note: Written with the next word, with no space.
    example: <لي|to me|recipient> <أخ وأخت|a brother and a sister|subject>. = I have a brother and a sister. = lī akh wa-ukht.
    lesson: having
  aw:
    conjunction: أَوْ = or = aw
    example: <أريد|I want|verb> <شايًا|a tea|object> <أو|or|connector> <عصيرًا|a juice|object>. = I'd like tea or juice. = urīd shāyan aw ʿaṣīran.
    lesson: objects
  huna:
    adverb: هُنَا = here = hunā
    example: <الضيوف|the guests|subject> <هنا|here|place>. = The guests are here. = aḍ-ḍuyūf hunā.
    lesson: plurals
  hunaka:
    adverb: هُنَاكَ = there, there is = hunāka
    example: <هناك|there is|place> <صيدلية|a pharmacy|subject> <بجانب الفندق|next to the hotel|place>. = There is a pharmacy next to the hotel. = hunāka ṣaydaliyya bi-jānib al-funduq.
    lesson: prepositions
  al-an:
    adverb: الْآن = now = al-ān
    example: <أين|where|question> <أنتَ|you|subject> <الآن|now|time>؟ = Where are you now? = ayna anta l-ān?
    lesson: questions
  jiddan:
    adverb: جِدًّا = very = jiddan
    example: <الشاي|the tea|subject> <ساخن جدًا|very hot|complement>. = The tea is very hot. = ash-shāy sākhin jiddan.
    lesson: adjectives
  aydan:
    adverb: أَيْضًا = also = ayḍan
    example: <هي|she|subject> <طالبة|a student|complement> <أيضًا|also|detail>. = She is a student too. = hiya ṭāliba ayḍan.
    lesson: gender
  faqat:
    adverb: فَقَطْ = only = faqaṭ
    example: <عندي|at me|place> <حقيبة واحدة|one bag|subject> <فقط|only|detail>. = I only have one bag. = ʿindī ḥaqība wāḥida faqaṭ.
    lesson: having
  qalilan:
    adverb: قَلِيلًا = a little = qalīlan
    example: <أتكلم|I speak|verb> <العربية|Arabic|object> <قليلًا|a little|detail>. = I speak a little Arabic. = atakallam al-ʿarabiyya qalīlan.
    lesson: present-singular
