level: B2
words:
  alana:
    verb: أَعْلَنَ = to announce = aʿlana
    forms: { present: يُعْلِن, verbal noun: إِعْلَان, root: ع ل ن }
    example: <ستُعلن|will be announced|verb> <النتائج|the results|subject> <غدًا|tomorrow|time>. = The results will be announced tomorrow. = sa-tuʿlan an-natāʾij ghadan.
    lesson: passive
  akkada:
    verb: أَكَّدَ = to confirm, to stress = akkada
    forms: { present: يُؤَكِّد, verbal noun: تَأْكِيد, root: أ ك د }
    example: <لم|did not|negation> <يؤكد|confirm|verb> <الحضور|the attendance|object> <إلا ضيفان|except two guests|subject>. = Only two guests have confirmed they are coming. = lam yuʾakkid al-ḥuḍūr illā ḍayfān.
    lesson: exceptions
  itabara:
    verb: اِعْتَبَرَ = to consider, to regard as = iʿtabara
    forms: { present: يَعْتَبِر, verbal noun: اِعْتِبَار, root: ع ب ر }
    note: It needs no word for "as". The description is simply accusative.
    example: <تُعتبر|is considered|verb> <القهوة|coffee|subject> <رمزًا للكرم|a symbol of generosity|complement>. = Coffee is regarded as a symbol of generosity. = tuʿtabar al-qahwa ramzan li-l-karam.
    lesson: passive
  aththara:
    verb: أَثَّرَ = to affect = aththara
    forms: { present: يُؤَثِّر, verbal noun: تَأْثِير, root: أ ث ر }
    note: What is affected is introduced by *في* or *على*.
    example: <أثّر|affected|verb> <الجفاف|the drought|subject> <في الزراعة|on farming|object> <تأثيرًا شديدًا|a severe affecting|detail>. = The drought severely affected farming. = aththara l-jafāf fī z-zirāʿa taʾthīran shadīdan.
    lesson: absolute-object
  itamada:
    verb: اِعْتَمَدَ = to depend, to rely = iʿtamada
    forms: { present: يَعْتَمِد, verbal noun: اِعْتِمَاد, root: ع م د }
    example: <تعتمد|depends|verb> <الجزيرة|the island|subject> <على السياحة|on tourism|object> <اعتمادًا كاملًا|a complete depending|detail>. = The island depends entirely on tourism. = taʿtamid al-jazīra ʿalā s-siyāḥa iʿtimādan kāmilan.
    lesson: absolute-object
  rafada:
    verb: رَفَضَ = to refuse, to reject = rafaḍa
    forms: { present: يَرْفُض, verbal noun: رَفْض, root: ر ف ض }
    example: <رُفض|was rejected|verb> <طلبي|my application|subject> <مرتين|twice|time>. = My application was rejected twice. = rufiḍa ṭalabī marratayn.
    lesson: passive
  iqtaraha:
    verb: اِقْتَرَحَ = to suggest = iqtaraḥa
    forms: { present: يَقْتَرِح, verbal noun: اِقْتِرَاح, root: ق ر ح }
    example: <اقترحت|suggested|verb> <زميلتي|my colleague|subject> <حلًا أبسط|a simpler solution|object>. = My colleague suggested a simpler solution. = iqtaraḥat zamīlatī ḥallan absaṭ.
    lesson: diptotes
  haqqaqa:
    verb: حَقَّقَ = to achieve = ḥaqqaqa
    forms: { present: يُحَقِّق, verbal noun: تَحْقِيق, root: ح ق ق }
    note: With *في* it means "investigate".
    example: <عادت|she returned|verb> <إلى بلدها|to her country|place> <وقد حققت حلمها|having achieved her dream|detail>. = She went home having achieved her dream. = ʿādat ilā baladihā wa-qad ḥaqqaqat ḥulmahā.
    lesson: circumstantial-hal
  wajaha:
    verb: وَاجَهَ = to face = wājaha
    forms: { present: يُوَاجِه, verbal noun: مُوَاجَهَة, root: و ج ه }
    example: <واجهنا|we faced|verb> <مشاكل كثيرة|many problems|object> <في البداية|in the beginning|time>. = We faced many problems at first. = wājahnā mashākil kathīra fī l-bidāya.
    lesson: diptotes
  tawaqqaa:
    verb: تَوَقَّعَ = to expect = tawaqqaʿa
    forms: { present: يَتَوَقَّع, verbal noun: تَوَقُّع, root: و ق ع }
    example: <يُتوقع|it is expected|verb> <أن ترتفع الحرارة|that the heat rises|subject> <غدًا|tomorrow|time>. = Temperatures are expected to rise tomorrow. = yutawaqqaʿ an tartafiʿ al-ḥarāra ghadan.
    lesson: passive
  naqasha:
    verb: نَاقَشَ = to discuss = nāqasha
    forms: { present: يُنَاقِش, verbal noun: مُنَاقَشَة, root: ن ق ش }
    example: <ناقشنا|we discussed|verb> <الخطة|the plan|object> <ونحن نشرب الشاي|while we drink tea|detail>. = We discussed the plan over tea. = nāqashnā l-khuṭṭa wa-naḥnu nashrab ash-shāy.
    lesson: circumstantial-hal
  tajannaba:
    verb: تَجَنَّبَ = to avoid = tajannaba
    forms: { present: يَتَجَنَّب, verbal noun: تَجَنُّب, root: ج ن ب }
    example: <لو|if|connector> <خرجنا|we left|verb> <مبكرًا|early|time> <لتجنبنا|we would have avoided|verb> <الزحام|the crowding|object>. = If we had left early, we would have avoided the traffic. = law kharajnā mubakkiran la-tajannabnā z-ziḥām.
    lesson: unreal-conditions
  rasmi:
    adjective: رَسْمِيّ = official, formal = rasmī
    forms: { feminine: رَسْمِيَّة }
    example: <كان|was|verb> <اللقاء|the meeting|subject> <غير رسمي|not formal|complement>. = The meeting was informal. = kāna l-liqāʾ ghayr rasmī.
    lesson: exceptions
  dawli:
    adjective: دَوْلِيّ = international = dawlī
    forms: { feminine: دَوْلِيَّة }
    example: <عُقد|was held|verb> <مؤتمر دولي|an international conference|subject> <في الدوحة|in Doha|place>. = An international conference was held in Doha. = ʿuqida muʾtamar dawlī fī d-Dawḥa.
    lesson: passive
  mahalli:
    adjective: مَحَلِّيّ = local = maḥallī
    forms: { feminine: مَحَلِّيَّة }
    example: <لا|not|negation> <نبيع|we sell|verb> <إلا المنتجات المحلية|except local products|object>. = We only sell local produce. = lā nabīʿ illā l-muntajāt al-maḥalliyya.
    lesson: exceptions
  muaqqad:
    adjective: مُعَقَّد = complicated = muʿaqqad
    forms: { feminine: مُعَقَّدَة }
    example: <لولا|but for|connector> <الإجراءات المعقدة|the complicated procedures|subject> <لانتهينا|we would have finished|verb> <أمس|yesterday|time>. = But for the complicated paperwork, we would have finished yesterday. = lawlā l-ijrāʾāt al-muʿaqqada la-ntahaynā ams.
    lesson: unreal-conditions
  mutafail:
    adjective: مُتَفَائِل = optimistic = mutafāʾil
    forms: { feminine: مُتَفَائِلَة, plural: مُتَفَائِلُون }
    example: <خرجتُ|I came out|verb> <من المقابلة|from the interview|place> <متفائلًا|optimistic|detail>. = I left the interview feeling optimistic. = kharajtu min al-muqābala mutafāʾilan.
    lesson: circumstantial-hal
  raghma:
    preposition: رَغْمَ = despite = raghma
    note: Before a clause, use *رغم أنّ*, "although".
    example: <أقيمت|was held|verb> <المباراة|the match|subject> <رغم المطر|despite the rain|detail>. = The match was held despite the rain. = uqīmat al-mubārāh raghma l-maṭar.
    lesson: passive
  khilala:
    preposition: خِلَالَ = during, within = khilāla
    example: <سيتم|will be completed|verb> <الرد|the replying|subject> <خلال يومين|within two days|time>. = You will get a reply within two days. = sa-yatimm ar-radd khilāla yawmayn.
    lesson: passive
  baynama:
    conjunction: بَيْنَمَا = while, whereas = baynamā
    example: <جاء|came|verb> <أخي|my brother|subject> <ماشيًا|walking|detail> <بينما|whereas|connector> <جئتُ|I came|verb> <بالسيارة|by car|detail>. = My brother came on foot, whereas I came by car. = jāʾa akhī māshiyan baynamā jiʾtu bi-s-sayyāra.
    lesson: circumstantial-hal
  law:
    conjunction: لَوْ = if (unreal) = law
    example: <لو|if|connector> <سألتَني|you asked me|verb> <لأخبرتُكَ|I would have told you|verb>. = If you had asked me, I would have told you. = law saʾaltanī la-akhbartuka.
    lesson: unreal-conditions
