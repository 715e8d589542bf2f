level: B1
words:
  chhorna:
    verb: छोड़ना = to leave, to give up, to drop off = choṛnā
    forms: { habitual: छोड़ता, past: छोड़ा, polite request: छोड़िए }
    example: <मैं|I|subject> <आपको|you|object> <स्टेशन|station|place> <छोड़ दूँ|shall drop|verb>? = Shall I drop you at the station? = maĩ āpko sṭeśan choṛ dū̃?
    lesson: subjunctive
  tutna:
    verb: टूटना = to break, to get broken = ṭūṭnā
    forms: { habitual: टूटता, past: टूटा }
    note: The thing breaks by itself. To break something is *तोड़ना*.
    example: <मेरा चश्मा|my glasses|subject> <टूट गया|broke|verb>। = My glasses broke. = merā caśmā ṭūṭ gayā.
    lesson: compound-verbs
  bachana:
    verb: बचाना = to save = bacānā
    forms: { habitual: बचाता, past: बचाया, polite request: बचाइए }
    example: <उसने|she|subject> <पैसे बचाकर|having saved money|detail> <घर|house|object> <ख़रीदा|bought|verb>। = She saved up and bought a house. = usne paise bacākar ghar k͟harīdā.
    lesson: sequence-with-kar
  kamana:
    verb: कमाना = to earn = kamānā
    forms: { habitual: कमाता, past: कमाया, polite request: कमाइए }
    example: <वह|he|subject> <जितना|as much as|connector> <कमाता है|earns|verb>, <उतना|that much|object> <ख़र्च कर देता है|spends|verb>। = He spends as much as he earns. = vah jitnā kamātā hai, utnā k͟harc kar detā hai.
    lesson: relative-clauses
  manna:
    verb: मानना = to accept, to agree, to believe = mānnā
    forms: { habitual: मानता, past: माना, polite request: मानिए }
    example: <आख़िर|finally|time> <पिता जी|father|subject> <मान गए|agreed|verb>। = In the end Father agreed. = āk͟hir pitā jī mān gae.
    lesson: compound-verbs
  manana:
    verb: मनाना = to celebrate, to persuade = manānā
    forms: { habitual: मनाता, past: मनाया, polite request: मनाइए }
    note: The first vowel is short, unlike that of *मानना*, "to accept".
    example: <इस बार|this time|time> <होली|Holi|object> <कहाँ|where|question> <मनाएँ|shall we celebrate|verb>? = Where shall we celebrate Holi this time? = is bār holī kahā̃ manāẽ?
    lesson: subjunctive
  samjhana:
    verb: समझाना = to explain = samjhānā
    forms: { habitual: समझाता, past: समझाया, polite request: समझाइए }
    example: <मुझे|me|recipient> <समझाने दीजिए|please let explain|verb>। = Please let me explain. = mujhe samjhāne dījie.
    lesson: beginning-and-letting
  chunna:
    verb: चुनना = to choose = cunnā
    forms: { habitual: चुनता, past: चुना, polite request: चुनिए }
    example: <जो|which|subject> <पसंद हो|may be pleasing|verb>, <वह|that|object> <चुन लीजिए|please choose|verb>। = Choose whichever you like. = jo pasand ho, vah cun lījie.
    lesson: relative-clauses
  jitna:
    verb: जीतना = to win = jītnā
    forms: { habitual: जीतता, past: जीता }
    example: <जीतने वाली टीम को|to the winning team|recipient> <इनाम|prize|subject> <मिलेगा|will be given|verb>। = The winning team will get a prize. = jītne vālī ṭīm ko inām milegā.
    lesson: vala
  harna:
    verb: हारना = to lose (a game) = hārnā
    forms: { habitual: हारता, past: हारा }
    note: It is for contests. To lose an object is *खोना*.
    example: <हम|we|subject> <दो रन से|by two runs|detail> <हार गए|lost|verb>। = We lost by two runs. = ham do ran se hār gae.
    lesson: compound-verbs
  barhna:
    verb: बढ़ना = to increase, to move forward = baṛhnā
    forms: { habitual: बढ़ता, past: बढ़ा, polite request: बढ़िए }
    example: <सब्ज़ियों के दाम|vegetable prices|subject> <बढ़ने लगे हैं|have begun to rise|verb>। = Vegetable prices have begun to rise. = sabziyõ ke dām baṛhne lage haĩ.
    lesson: beginning-and-letting
  pahchanna:
    verb: पहचानना = to recognise = pahcānnā
    forms: { habitual: पहचानता, past: पहचाना, polite request: पहचानिए }
    example: <मैं|I|subject> <आपको|you|object> <नहीं|not|negation> <पहचान पाया|managed to recognise|verb>। = I didn't recognise you. = maĩ āpko nahī̃ pahcān pāyā.
    lesson: chukna-and-pana
  thakna:
    verb: थकना = to get tired = thaknā
    forms: { habitual: थकता, past: थका }
    example: <थक जाओ|you get tired|verb> <तो|then|connector> <बैठ जाना|sit down|verb>। = Sit down if you get tired. = thak jāo to baiṭh jānā.
    lesson: real-conditions
  rokna:
    verb: रोकना = to stop (something) = roknā
    forms: { habitual: रोकता, past: रोका, polite request: रोकिए }
    example: <गाड़ी|car|object> <गेट के सामने|in front of the gate|place> <रोक दीजिए|please stop|verb>। = Please stop the car in front of the gate. = gāṛī geṭ ke sāmne rok dījie.
    lesson: compound-verbs
  bharna:
    verb: भरना = to fill = bharnā
    forms: { habitual: भरता, past: भरा, polite request: भरिए }
    example: <मैं|I|subject> <फ़ॉर्म|form|object> <भर चुकी हूँ|have already filled|verb>। = I have already filled in the form. = maĩ fôrm bhar cukī hū̃.
    lesson: chukna-and-pana
  bantna:
    verb: बाँटना = to share out = bā̃ṭnā
    forms: { habitual: बाँटता, past: बाँटा, polite request: बाँटिए }
    example: <मिठाई|sweets|object> <बच्चों में|among the children|recipient> <बाँट दो|share out|verb>। = Share the sweets among the children. = miṭhāī baccõ mẽ bā̃ṭ do.
    lesson: compound-verbs
  pareshan:
    adjective: परेशान = worried, bothered = pareśān
    example: <मुझे|me|object> <परेशान|bothered|complement> <मत|don't|negation> <करो|make|verb>। = Don't bother me. = mujhe pareśān mat karo.
    lesson: noun-verb-pairs
  naraz:
    adjective: नाराज़ = annoyed, offended = nārāz
    example: <शायद|perhaps|detail> <वह|she|subject> <मुझसे|with me|detail> <नाराज़|annoyed|complement> <हो|may be|verb>। = She may be annoyed with me. = śāyad vah mujhse nārāz ho.
    lesson: subjunctive
  vyast:
    adjective: व्यस्त = busy = vyast
    example: <उन्होंने|he|subject> <बताया|told|verb> <कि|that|connector> <वे|he|subject> <आज|today|time> <व्यस्त|busy|complement> <हैं|is|verb>। = He said that he was busy today. = unhõne batāyā ki ve āj vyast haĩ.
    lesson: reported-speech
  mashhur:
    adjective: मशहूर = famous = maśhūr
    example: <यह|this|subject> <वही दुकान|the very shop|complement> <है|is|verb> <जिसकी जलेबी|whose jalebi|subject> <मशहूर|famous|complement> <है|is|verb>। = This is the shop whose jalebis are famous. = yah vahī dukān hai jiskī jalebī maśhūr hai.
    lesson: relative-clauses
  imandar:
    adjective: ईमानदार = honest = īmāndār
    example: <हमें|to us|recipient> <ऐसा आदमी|such a man|subject> <चाहिए|is needed|verb> <जो|who|subject> <ईमानदार|honest|complement> <हो|would be|verb>। = We need a man who is honest. = hamẽ aisā ādmī cāhie jo īmāndār ho.
    lesson: relative-clauses
  alag:
    adjective: अलग = different, separate = alag
    example: <यह वाला|this one|subject> <बिल्कुल अलग|completely different|complement> <है|is|verb>। = This one is completely different. = yah vālā bilkul alag hai.
    lesson: vala
  shamil:
    adjective: शामिल = included = śāmil
    example: <क्या|question marker|question> <मैं भी|I too|subject> <शामिल|included|complement> <हो जाऊँ|shall become|verb>? = May I join in too? = kyā maĩ bhī śāmil ho jāū̃?
    lesson: subjunctive
  pura:
    adjective: पूरा = whole, complete = pūrā
    forms: { feminine: पूरी, masculine plural: पूरे }
    example: <मुझे|me|recipient> <अपनी बात|my point|object> <पूरी करने दो|let complete|verb>। = Let me finish what I am saying. = mujhe apnī bāt pūrī karne do.
    lesson: beginning-and-letting
  shayad:
    adverb: शायद = perhaps = śāyad
    example: <शायद|perhaps|detail> <हम|we|subject> <कल|tomorrow|time> <न|not|negation> <आएँ|may come|verb>। = We may not come tomorrow. = śāyad ham kal na āẽ.
    lesson: subjunctive
  achanak:
    adverb: अचानक = suddenly = acānak
    example: <कुत्ता|dog|subject> <अचानक|suddenly|detail> <भौंकने लगा|began to bark|verb>। = The dog suddenly began to bark. = kuttā acānak bhaũkne lagā.
    lesson: beginning-and-letting
  lagbhag:
    adverb: लगभग = almost, approximately = lagbhag
    example: <काम|work|subject> <लगभग|almost|detail> <ख़त्म हो चुका है|has already finished|verb>। = The work is almost finished. = kām lagbhag k͟hatm ho cukā hai.
    lesson: chukna-and-pana
  turant:
    adverb: तुरंत = immediately = turant
    example: <यह चिट्ठी|this letter|object> <तुरंत|immediately|time> <भेज दीजिए|please send off|verb>। = Please send this letter immediately. = yah ciṭṭhī turant bhej dījie.
    lesson: compound-verbs
  bilkul:
    adverb: बिल्कुल = completely, at all = bilkul
    example: <मैं|I|subject> <बिल्कुल|at all|detail> <नहीं|not|negation> <सो पाई|managed to sleep|verb>। = I could not sleep at all. = maĩ bilkul nahī̃ so pāī.
    lesson: chukna-and-pana
  khud:
    pronoun: ख़ुद = oneself = k͟hud
    example: <मैं|I|subject> <ख़ुद|myself|detail> <कर लूँगा|will do|verb>। = I will do it myself. = maĩ k͟hud kar lū̃gā.
    lesson: compound-verbs
  taki:
    conjunction: ताकि = so that = tāki
    example: <जल्दी|early|time> <निकलो|leave|verb> <ताकि|so that|connector> <ट्रेन|train|subject> <न|not|negation> <छूटे|be missed|verb>। = Leave early so that you don't miss the train. = jaldī niklo tāki ṭren na chūṭe.
    lesson: subjunctive
  varna:
    conjunction: वरना = otherwise = varnā
    example: <छाता|umbrella|object> <ले लो|take|verb>, <वरना|otherwise|connector> <भीग जाओगे|you will get wet|verb>। = Take an umbrella, or you will get wet. = chātā le lo, varnā bhīg jāoge.
    lesson: real-conditions
