level: A2
words:
  fatur:
    noun: فَطُور = breakfast = faṭūr
    gender: m
    example: <الفطور|the breakfast|subject> <في السابعة والنصف|at seven and the half|time>. = Breakfast is at half past seven. = al-faṭūr fī s-sābiʿa wa-n-niṣf.
    lesson: telling-time
  ghada:
    noun: غَدَاء = lunch = ghadāʾ
    gender: m
    note: One more dot gives *غِذَاء* (ghidhāʾ), "nourishment".
    example: <الغداء|the lunch|subject> <ليس|is not|negation> <جاهزًا|ready|complement>. = Lunch isn't ready. = al-ghadāʾ laysa jāhizan.
    lesson: laysa
  asha:
    noun: عَشَاء = dinner = ʿashāʾ
    gender: m
    example: <سأطبخ|I will cook|verb> <العشاء|the dinner|object> <الليلة|tonight|time>. = I'll cook dinner tonight. = sa-aṭbukh al-ʿashāʾ al-layla.
    lesson: future
  sir:
    noun: سِعْر = price = siʿr
    gender: m
    forms: { plural: أَسْعَار }
    example: <السعر|the price|subject> <هنا|here|place> <أفضل|better|complement>. = The price is better here. = as-siʿr hunā afḍal.
    lesson: comparatives
  mal:
    noun: مَال = money = māl
    gender: m
    forms: { plural: أَمْوَال }
    example: <الصحة|the health|subject> <أهم|more important|complement> <من المال|than the money|detail>. = Health matters more than money. = aṣ-ṣiḥḥa ahamm min al-māl.
    lesson: comparatives
  hisab:
    noun: حِسَاب = bill, account = ḥisāb
    gender: m
    forms: { plural: حِسَابَات }
    example: <هل|yes or no|question> <دفعتم|you all paid|verb> <الحساب|the bill|object>؟ = Have you paid the bill? = hal dafaʿtum al-ḥisāb?
    lesson: past-plural
  hadiyya:
    noun: هَدِيَّة = gift = hadiyya
    gender: f
    forms: { plural: هَدَايَا }
    example: <افتح|open|verb> <هديتكَ|your gift|object>! = Open your present! = iftaḥ hadiyyataka!
    lesson: imperative
  shaqqa:
    noun: شَقَّة = flat, apartment = shaqqa
    gender: f
    forms: { plural: شُقَق }
    example: <في هذا الطابق|on this floor|place> <شقتان|two flats|subject>. = There are two flats on this floor. = fī hādhā ṭ-ṭābiq shaqqatān.
    lesson: dual
  mustashfa:
    noun: مُسْتَشْفَى = hospital = mustashfā
    gender: m
    forms: { plural: مُسْتَشْفَيَات }
    note: Masculine, although it ends in -ā and its plural ends in -āt.
    example: <أين|where|question> <أقرب مستشفى|the nearest hospital|subject>؟ = Where is the nearest hospital? = ayna aqrab mustashfā?
    lesson: comparatives
  dawa:
    noun: دَوَاء = medicine = dawāʾ
    gender: m
    forms: { plural: أَدْوِيَة }
    example: <خذ|take|verb> <الدواء|the medicine|object> <قبل النوم|before sleep|time>. = Take the medicine before bed. = khudh ad-dawāʾ qabla n-nawm.
    lesson: imperative
  mawid:
    noun: مَوْعِد = appointment = mawʿid
    gender: m
    forms: { plural: مَوَاعِيد }
    example: <عندي|at me|place> <موعد|an appointment|subject> <في الرابعة|at the fourth|time>. = I have an appointment at four. = ʿindī mawʿid fī r-rābiʿa.
    lesson: telling-time
  daqiqa:
    noun: دَقِيقَة = minute = daqīqa
    gender: f
    forms: { plural: دَقَائِق }
    example: <سأرجع|I will return|verb> <بعد دقيقتين|after two minutes|time>. = I'll be back in two minutes. = sa-arjiʿ baʿda daqīqatayn.
    lesson: dual
  mushkila:
    noun: مُشْكِلَة = problem = mushkila
    gender: f
    forms: { plural: مَشَاكِل }
    example: <هذه|this|subject> <ليست|is not|negation> <مشكلة|a problem|complement>. = That's not a problem. = hādhihi laysat mushkila.
    lesson: laysa
  risala:
    noun: رِسَالَة = message, letter = risāla
    gender: f
    forms: { plural: رَسَائِل }
    example: <لم|did not|negation> <أقرأ|I read|verb> <رسالتكِ|your message|object>. = I didn't read your message. = lam aqraʾ risālataki.
    lesson: negation-with-lam
  dayf:
    noun: ضَيْف = guest = ḍayf
    gender: m
    forms: { plural: ضُيُوف }
    example: <متى|when|question> <يصل|arrives|verb> <الضيوف|the guests|subject>؟ = When do the guests arrive? = matā yaṣil aḍ-ḍuyūf?
    lesson: verb-first
  id:
    noun: عِيد = festival, feast day = ʿīd
    gender: m
    forms: { plural: أَعْيَاد }
    example: <سنزوركم|we will visit you|verb> <في العيد|in the festival|time>. = We'll visit you at Eid. = sa-nazūrukum fī l-ʿīd.
    lesson: object-pronouns
  marra:
    noun: مَرَّة = time, occasion = marra
    gender: f
    forms: { plural: مَرَّات }
    note: For times that you count. The time that passes is *وقت*.
    example: <شاهدتُ|I watched|verb> <الفيلم|the film|object> <مرتين|two times|time>. = I watched the film twice. = shāhadtu l-fīlm marratayn.
    lesson: dual
  kalima:
    noun: كَلِمَة = word = kalima
    gender: f
    forms: { plural: كَلِمَات }
    example: <لم|did not|negation> <نفهم|we understand|verb> <كلمة واحدة|one word|object>. = We didn't understand a single word. = lam nafham kalima wāḥida.
    lesson: negation-with-lam
  sual:
    noun: سُؤَال = question = suʾāl
    gender: m
    forms: { plural: أَسْئِلَة }
    example: <كان|was|verb> <السؤال الأخير|the last question|subject> <صعبًا|difficult|complement>. = The last question was hard. = kāna s-suʾāl al-akhīr ṣaʿban.
    lesson: kana
  shay-thing:
    noun: شَيْء = thing, something = shayʾ
    gender: m
    forms: { plural: أَشْيَاء }
    note: With -an, the hamza moves onto a seat and is written *شيئًا*.
    example: <أريد|I want|verb> <أن آكل|that I eat|verb> <شيئًا|a thing|object>. = I want to eat something. = urīd an ākul shayʾan.
    lesson: subjunctive
