level: A1
words:
  yawm:
    noun: يَوْم = day = yawm
    gender: m
    forms: { plural: أَيَّام }
    note: With the article, *اليوم* (al-yawm) also means "today".
    example: <هذا|this|subject> <يوم جميل|a beautiful day|complement>. = This is a lovely day. = hādhā yawm jamīl.
    lesson: gender
  layla:
    noun: لَيْلَة = night = layla
    gender: f
    forms: { plural: لَيَالٍ }
    example: <هذه|this|subject> <ليلة باردة|a cold night|complement>. = This is a cold night. = hādhihi layla bārida.
    lesson: gender
  sabah:
    noun: صَبَاح = morning = ṣabāḥ
    gender: m
    note: The reply to *صباح الخير* (ṣabāḥ al-khayr), "good morning", is *صباح النور* (ṣabāḥ an-nūr), "morning of light".
    example: <صباح الخير|morning of goodness|expression> <يا أمي|O my mother|expression>! = Good morning, Mum! = ṣabāḥ al-khayr yā ummī!
    lesson: idafa
  masa:
    noun: مَسَاء = evening = masāʾ
    gender: m
    example: <أدرس|I study|verb> <في المساء|in the evening|time>. = I study in the evening. = adrus fī l-masāʾ.
    lesson: present-singular
  usbu:
    noun: أُسْبُوع = week = usbūʿ
    gender: m
    forms: { plural: أَسَابِيع }
    example: <أنا|I|subject> <مشغول|busy|complement> <هذا الأسبوع|this week|time>. = I'm busy this week. = anā mashghūl hādhā l-usbūʿ.
    lesson: this-and-that
  shahr:
    noun: شَهْر = month = shahr
    gender: m
    forms: { plural: أَشْهُر }
    example: <متى|when|question> <شهر رمضان|the month of Ramadan|subject>؟ = When is the month of Ramadan? = matā shahr Ramaḍān?
    lesson: questions
  sana:
    noun: سَنَة = year = sana
    gender: f
    forms: { plural: سَنَوَات }
    example: <عمرها|her age|subject> <سبع سنوات|seven years|complement>. = She is seven years old. = ʿumruhā sabʿ sanawāt.
    lesson: numbers-to-ten
  saa:
    noun: سَاعَة = hour, clock, watch = sāʿa
    gender: f
    forms: { plural: سَاعَات }
    example: <ساعتكَ|your watch|subject> <جميلة|beautiful|complement>. = Your watch is lovely. = sāʿatuka jamīla.
    lesson: possessives
  waqt:
    noun: وَقْت = time = waqt
    gender: m
    forms: { plural: أَوْقَات }
    example: <عندنا|at us|place> <وقت|time|subject> <للقهوة|for the coffee|detail>. = We have time for coffee. = ʿindanā waqt li-l-qahwa.
    lesson: having
  shams:
    noun: شَمْس = sun = shams
    gender: f
    forms: { plural: شُمُوس }
    note: Feminine, although it has no *ة*.
    example: <الشمس|the sun|subject> <قوية|strong|complement> <اليوم|today|time>. = The sun is strong today. = ash-shams qawiyya al-yawm.
    lesson: gender
  qamar:
    noun: قَمَر = moon = qamar
    gender: m
    forms: { plural: أَقْمَار }
    example: <القمر|the moon|subject> <كبير|big|complement> <الليلة|tonight|time>. = The moon is big tonight. = al-qamar kabīr al-layla.
    lesson: definite-article
  wahid:
    numeral: وَاحِد = one = wāḥid
    forms: { feminine: وَاحِدَة }
    example: <في الغرفة|in the room|place> <سرير واحد|one bed|subject>. = There is one bed in the room. = fī l-ghurfa sarīr wāḥid.
    lesson: numbers-to-ten
  ithnan:
    numeral: اِثْنَان = two = ithnān
    forms: { feminine: اِثْنَتَان }
    example: <نحن|we|subject> <اثنان|two|complement>. = There are two of us. = naḥnu thnān.
    lesson: numbers-to-ten
  thalatha:
    numeral: ثَلَاثَة = three = thalātha
    forms: { with a feminine noun: ثَلَاث }
    note: From three to ten, the form with *ة* goes with masculine nouns.
    example: <لي|to me|recipient> <ثلاثة إخوة|three brothers|subject>. = I have three brothers. = lī thalāthat ikhwa.
    lesson: numbers-to-ten
  arbaa:
    numeral: أَرْبَعَة = four = arbaʿa
    forms: { with a feminine noun: أَرْبَع }
    example: <في السنة|in the year|time> <أربعة فصول|four seasons|subject>. = There are four seasons in a year. = fī s-sana arbaʿat fuṣūl.
    lesson: numbers-to-ten
  khamsa:
    numeral: خَمْسَة = five = khamsa
    forms: { with a feminine noun: خَمْس }
    example: <الحافلة|the bus|subject> <بعد خمس دقائق|after five minutes|time>. = The bus is in five minutes. = al-ḥāfila baʿda khams daqāʾiq.
    lesson: numbers-to-ten
  sitta:
    numeral: سِتَّة = six = sitta
    forms: { with a feminine noun: سِتّ }
    example: <أريد|I want|verb> <ست بيضات|six eggs|object>. = I want six eggs. = urīd sitt bayḍāt.
    lesson: numbers-to-ten
  saba:
    numeral: سَبْعَة = seven = sabʿa
    forms: { with a feminine noun: سَبْع }
    example: <في أسرتي|in my family|place> <سبعة أشخاص|seven people|subject>. = There are seven people in my family. = fī usratī sabʿat ashkhāṣ.
    lesson: numbers-to-ten
  thamaniya:
    numeral: ثَمَانِيَة = eight = thamāniya
    forms: { with a feminine noun: ثَمَانِي }
    example: <عندنا|at us|place> <ثمانية ضيوف|eight guests|subject>. = We have eight guests. = ʿindanā thamāniyat ḍuyūf.
    lesson: numbers-to-ten
  tisa:
    numeral: تِسْعَة = nine = tisʿa
    forms: { with a feminine noun: تِسْع }
    example: <عمر الطفل|the age of the child|subject> <تسعة أشهر|nine months|complement>. = The baby is nine months old. = ʿumr aṭ-ṭifl tisʿat ashhur.
    lesson: numbers-to-ten
  ashara:
    numeral: عَشَرَة = ten = ʿashara
    forms: { with a feminine noun: عَشْر }
    example: <معي|with me|place> <عشرة دراهم|ten dirhams|subject>. = I have ten dirhams on me. = maʿī ʿasharat darāhim.
    lesson: numbers-to-ten
