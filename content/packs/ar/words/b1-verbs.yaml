level: B1
words:
  qala:
    verb: قَالَ = to say = qāla
    forms: { present: يَقُول, past (I): قُلْتُ, root: ق و ل }
    note: "\"That\" after this verb is *إنّ*, not *أنّ*."
    example: <لماذا|why|question> <لم|did not|negation> <تقل|you say|verb> <لي|to me|recipient>؟ = Why didn't you tell me? = li-mādhā lam taqul lī?
    lesson: hollow-verbs
  asha-to-live:
    verb: عَاشَ = to live = ʿāsha
    forms: { present: يَعِيش, past (I): عِشْتُ, root: ع ي ش }
    example: <كم سنة|how many years|question> <عشتَ|you lived|verb> <في الكويت|in Kuwait|place>؟ = How many years did you live in Kuwait? = kam sana ʿishta fī l-Kuwayt?
    lesson: hollow-verbs
  baa:
    verb: بَاعَ = to sell = bāʿa
    forms: { present: يَبِيع, past (I): بِعْتُ, root: ب ي ع }
    example: <بعتُ|I sold|verb> <دراجتي القديمة|my old bicycle|object>. = I sold my old bike. = biʿtu darrājatī l-qadīma.
    lesson: hollow-verbs
  khafa:
    verb: خَافَ = to be afraid = khāfa
    forms: { present: يَخَاف, past (I): خِفْتُ, root: خ و ف }
    example: <لا|do not|negation> <تخف|you fear|verb> <من الأخطاء|from mistakes|object>. = Don't be afraid of mistakes. = lā takhaf min al-akhṭāʾ.
    lesson: hollow-verbs
  jaa:
    verb: جَاءَ = to come = jāʾa
    forms: { present: يَجِيء, past (I): جِئْتُ, root: ج ي أ }
    note: For the command "come!", use the unrelated *تعال* (taʿāla).
    example: <جئنا|we came|verb> <بالقطار|by the train|detail>. = We came by train. = jiʾnā bi-l-qiṭār.
    lesson: hollow-verbs
  ikhtara:
    verb: اِخْتَارَ = to choose = ikhtāra
    forms: { present: يَخْتَار, past (I): اِخْتَرْتُ, root: خ ي ر }
    example: <لماذا|why|question> <اخترتِ|you chose|verb> <هذه الجامعة|this university|object>؟ = Why did you choose this university? = li-mādhā khtarti hādhihi l-jāmiʿa?
    lesson: hollow-verbs
  ishtara:
    verb: اِشْتَرَى = to buy = ishtarā
    forms: { present: يَشْتَرِي, past (I): اِشْتَرَيْتُ, root: ش ر ي }
    example: <من أين|from where|question> <اشتريتَ|you bought|verb> <هذا المعطف|this coat|object>؟ = Where did you buy this coat? = min ayna shtarayta hādhā l-miʿṭaf?
    lesson: defective-verbs
  nasiya:
    verb: نَسِيَ = to forget = nasiya
    forms: { present: يَنْسَى, past (I): نَسِيتُ, root: ن س ي }
    example: <نسيتُ|I forgot|verb> <كلمة المرور|the word of passing|object>. = I've forgotten the password. = nasītu kalimat al-murūr.
    lesson: defective-verbs
  raa:
    verb: رَأَى = to see = raʾā
    forms: { present: يَرَى, past (I): رَأَيْتُ, root: ر أ ي }
    note: The hamza disappears in the present.
    example: <لم|did not|negation> <أركَ|I see you|verb> <منذ شهر|since a month|time>! = I haven't seen you for a month! = lam araka mundhu shahr!
    lesson: defective-verbs
  masha:
    verb: مَشَى = to walk = mashā
    forms: { present: يَمْشِي, past (I): مَشَيْتُ, root: م ش ي }
    example: <مشينا|we walked|verb> <ساعتين|two hours|time> <على الشاطئ|on the beach|place>. = We walked on the beach for two hours. = mashaynā sāʿatayn ʿalā sh-shāṭiʾ.
    lesson: defective-verbs
  baqiya:
    verb: بَقِيَ = to stay, to remain = baqiya
    forms: { present: يَبْقَى, past (I): بَقِيتُ, root: ب ق ي }
    example: <بقينا|we stayed|verb> <في البيت|at home|place> <بسبب المطر|because of the rain|detail>. = We stayed at home because of the rain. = baqīnā fī l-bayt bi-sabab al-maṭar.
    lesson: defective-verbs
  ata:
    verb: أَعْطَى = to give = aʿṭā
    forms: { present: يُعْطِي, past (I): أَعْطَيْتُ, root: ع ط و }
    example: <أعطيتُ|I gave|verb> <السائق|the driver|recipient> <العنوان|the address|object>. = I gave the driver the address. = aʿṭaytu s-sāʾiq al-ʿunwān.
    lesson: defective-verbs
  taallama:
    verb: تَعَلَّمَ = to learn = taʿallama
    forms: { present: يَتَعَلَّم, verbal noun: تَعَلُّم, root: ع ل م }
    example: <تعلمتُ|I learned|verb> <الطبخ|cooking|object> <من جدتي|from my grandmother|detail>. = I learned to cook from my grandmother. = taʿallamtu ṭ-ṭabkh min jaddatī.
    lesson: verbal-nouns
  istakhdama:
    verb: اِسْتَخْدَمَ = to use = istakhdama
    forms: { present: يَسْتَخْدِم, verbal noun: اِسْتِخْدَام, root: خ د م }
    example: <ما|what|question> <القاموس|the dictionary|subject> <الذي|which|connector> <تستخدمه|you use it|verb>؟ = Which dictionary do you use? = mā l-qāmūs alladhī tastakhdimuhu?
    lesson: relative-clauses
  qarrara:
    verb: قَرَّرَ = to decide = qarrara
    forms: { present: يُقَرِّر, root: ق ر ر }
    example: <قررنا|we decided|verb> <الانتقال|moving|object> <إلى الرياض|to Riyadh|place>. = We decided to move to Riyadh. = qarrarnā l-intiqāl ilā r-Riyāḍ.
    lesson: verbal-nouns
  hawala:
    verb: حَاوَلَ = to try, to attempt = ḥāwala
    forms: { present: يُحَاوِل, verbal noun: مُحَاوَلَة, root: ح و ل }
    note: For making an effort. Trying food or clothes is *جرّب* (jarraba).
    example: <حاولتُ|I tried|verb> <إصلاح الهاتف|repairing the phone|object>. = I tried to fix the phone. = ḥāwaltu iṣlāḥ al-hātif.
    lesson: verbal-nouns
  ittasala:
    verb: اِتَّصَلَ = to phone, to contact = ittaṣala
    forms: { present: يَتَّصِل, verbal noun: اِتِّصَال, root: و ص ل }
    note: The person you call is introduced by *بـ*.
    example: <إذا|if|connector> <زاد|increased|verb> <الألم|the pain|subject> <فاتصل|then call|verb> <بالطبيب|the doctor|object>. = If the pain gets worse, call the doctor. = idhā zāda l-alam fa-ttaṣil bi-ṭ-ṭabīb.
    lesson: real-conditions
  arsala:
    verb: أَرْسَلَ = to send = arsala
    forms: { present: يُرْسِل, verbal noun: إِرْسَال, root: ر س ل }
    example: <سأرسل|I will send|verb> <إليكِ|to you|recipient> <الصور|the photos|object>. = I'll send you the photos. = sa-ursil ilayki ṣ-ṣuwar.
    lesson: verb-forms
  itaqada:
    verb: اِعْتَقَدَ = to believe, to think = iʿtaqada
    forms: { present: يَعْتَقِد, verbal noun: اِعْتِقَاد, root: ع ق د }
    example: <أعتقد|I believe|verb> <أنكَ|that you|connector> <على حق|on right|complement>. = I think you're right. = aʿtaqid annaka ʿalā ḥaqq.
    lesson: inna-and-anna
  tadhakkara:
    verb: تَذَكَّرَ = to remember = tadhakkara
    forms: { present: يَتَذَكَّر, verbal noun: تَذَكُّر, root: ذ ك ر }
    example: <لا|not|negation> <أتذكر|I remember|verb> <اسمها|her name|object>. = I don't remember her name. = lā atadhakkar ismahā.
    lesson: verb-forms
