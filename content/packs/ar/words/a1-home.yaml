level: A1
words:
  bayt:
    noun: بَيْت = house, home = bayt
    gender: m
    forms: { plural: بُيُوت }
    example: <بيتي|my house|subject> <بيتكَ|your house|complement>. = My home is your home. = baytī baytuka.
    lesson: possessives
  bab:
    noun: بَاب = door = bāb
    gender: m
    forms: { plural: أَبْوَاب }
    example: <باب السيارة|the door of the car|subject> <مفتوح|open|complement>. = The car door is open. = bāb as-sayyāra maftūḥ.
    lesson: idafa
  ghurfa:
    noun: غُرْفَة = room = ghurfa
    gender: f
    forms: { plural: غُرَف }
    example: <الغرف|the rooms|subject> <نظيفة|clean|complement>. = The rooms are clean. = al-ghuraf naẓīfa.
    lesson: non-human-plurals
  matbakh:
    noun: مَطْبَخ = kitchen = maṭbakh
    gender: m
    forms: { plural: مَطَابِخ }
    example: <أخي|my brother|subject> <في المطبخ|in the kitchen|place>. = My brother is in the kitchen. = akhī fī l-maṭbakh.
    lesson: prepositions
  hammam:
    noun: حَمَّام = bathroom = ḥammām
    gender: m
    forms: { plural: حَمَّامَات }
    note: Hold the double m. With a single one, *حَمَام* (ḥamām) means "pigeons".
    example: <أين|where|question> <الحمام|the bathroom|subject>؟ = Where is the bathroom? = ayna l-ḥammām?
    lesson: questions
  nafidha:
    noun: نَافِذَة = window = nāfidha
    gender: f
    forms: { plural: نَوَافِذ }
    example: <في غرفتي|in my room|place> <نافذة كبيرة|a big window|subject>. = There is a big window in my room. = fī ghurfatī nāfidha kabīra.
    lesson: prepositions
  kursi:
    noun: كُرْسِيّ = chair = kursī
    gender: m
    forms: { plural: كَرَاسِيّ }
    example: <هذا الكرسي|this chair|subject> <مريح|comfortable|complement>. = This chair is comfortable. = hādhā l-kursī murīḥ.
    lesson: this-and-that
  tawila:
    noun: طَاوِلَة = table = ṭāwila
    gender: f
    forms: { plural: طَاوِلَات }
    example: <الطعام|the food|subject> <على الطاولة|on the table|place>. = The food is on the table. = aṭ-ṭaʿām ʿalā ṭ-ṭāwila.
    lesson: prepositions
  sarir:
    noun: سَرِير = bed = sarīr
    gender: m
    forms: { plural: أَسِرَّة }
    example: <القطة|the cat|subject> <تحت السرير|under the bed|place>. = The cat is under the bed. = al-qiṭṭa taḥta s-sarīr.
    lesson: prepositions
  miftah:
    noun: مِفْتَاح = key = miftāḥ
    gender: m
    forms: { plural: مَفَاتِيح }
    example: <هل|yes or no|question> <معكِ|with you|place> <مفتاح|a key|subject>؟ = Do you have a key with you? = hal maʿaki miftāḥ?
    lesson: having
  kitab:
    noun: كِتَاب = book = kitāb
    gender: m
    forms: { plural: كُتُب }
    example: <هذه الكتب|these books|subject> <مفيدة|useful|complement>. = These books are useful. = hādhihi l-kutub mufīda.
    lesson: non-human-plurals
  qalam:
    noun: قَلَم = pen = qalam
    gender: m
    forms: { plural: أَقْلَام }
    example: <عندي|at me|place> <أربعة أقلام|four pens|subject>. = I have four pens. = ʿindī arbaʿat aqlām.
    lesson: numbers-to-ten
  hatif:
    noun: هَاتِف = phone = hātif
    gender: m
    forms: { plural: هَوَاتِف }
    example: <ما|what|question> <رقم هاتفكَ|the number of your phone|subject>؟ = What's your phone number? = mā raqm hātifika?
    lesson: idafa
  haqiba:
    noun: حَقِيبَة = bag, suitcase = ḥaqība
    gender: f
    forms: { plural: حَقَائِب }
    example: <تلك|that|subject> <حقيبتي|my bag|complement>. = That is my bag. = tilka ḥaqībatī.
    lesson: this-and-that
  qamis:
    noun: قَمِيص = shirt = qamīṣ
    gender: m
    forms: { plural: قُمْصَان }
    example: <أريد|I want|verb> <قميصًا جديدًا|a new shirt|object>. = I want a new shirt. = urīd qamīṣan jadīdan.
    lesson: objects
  hidha:
    noun: حِذَاء = shoe, pair of shoes = ḥidhāʾ
    gender: m
    forms: { plural: أَحْذِيَة }
    example: <حذائي|my shoes|subject> <بجانب الباب|next to the door|place>. = My shoes are by the door. = ḥidhāʾī bi-jānib al-bāb.
    lesson: prepositions
  sura:
    noun: صُورَة = picture, photo = ṣūra
    gender: f
    forms: { plural: صُوَر }
    example: <هذه|this|subject> <صورة أسرتي|the photo of my family|complement>. = This is my family's photo. = hādhihi ṣūrat usratī.
    lesson: idafa
  qitta:
    noun: قِطَّة = cat = qiṭṭa
    gender: f
    forms: { plural: قِطَط }
    example: <عندنا|at us|place> <قطة صغيرة|a small cat|subject>. = We have a little cat. = ʿindanā qiṭṭa ṣaghīra.
    lesson: having
  kalb:
    noun: كَلْب = dog = kalb
    gender: m
    forms: { plural: كِلَاب }
    example: <كلب الجيران|the dog of the neighbours|subject> <كبير|big|complement>. = The neighbours' dog is big. = kalb al-jīrān kabīr.
    lesson: idafa
