level: A1
words:
  accha:
    adjective: अच्छा = good = acchā
    forms: { feminine: अच्छी, masculine plural: अच्छे }
    note: On its own it means "I see" or, with a rising tone, "really?".
    example: <आपकी हिंदी|your Hindi|subject> <अच्छी|good|complement> <है|is|verb>। = Your Hindi is good. = āpkī hindī acchī hai.
    lesson: possessives
  bura:
    adjective: बुरा = bad = burā
    forms: { feminine: बुरी, masculine plural: बुरे }
    example: <यह|this|subject> <बुरी आदत|a bad habit|complement> <है|is|verb>। = This is a bad habit. = yah burī ādat hai.
    lesson: adjectives
  bara:
    adjective: बड़ा = big, elder = baṛā
    forms: { feminine: बड़ी, masculine plural: बड़े }
    example: <ये|this|subject> <मेरे बड़े भाई|my elder brother|complement> <हैं|are|verb>। = This is my elder brother. = ye mere baṛe bhāī haĩ.
    lesson: adjectives
  chhota:
    adjective: छोटा = small, younger = choṭā
    forms: { feminine: छोटी, masculine plural: छोटे }
    example: <ये जूते|these shoes|subject> <छोटे|small|complement> <हैं|are|verb>। = These shoes are too small. = ye jūte choṭe haĩ.
    lesson: adjectives
  naya:
    adjective: नया = new = nayā
    forms: { feminine: नई, masculine plural: नए }
    note: The spellings *नयी* (nayī) and *नये* (naye) are correct too.
    example: <मैं|I|subject> <यहाँ|here|place> <नई|new|complement> <हूँ|am|verb>। = I am new here. = maĩ yahā̃ naī hū̃.
    lesson: adjectives
  purana:
    adjective: पुराना = old (of things) = purānā
    forms: { feminine: पुरानी, masculine plural: पुराने }
    note: It means long-standing, not elderly. An elderly person is *बुज़ुर्ग* (buzurg).
    example: <हम|we|subject> <पुराने दोस्त|old friends|complement> <हैं|are|verb>। = We are old friends. = ham purāne dost haĩ.
    lesson: adjectives
  garam:
    adjective: गरम = hot, warm = garam
    example: <मुझे|to me|recipient> <गरम पानी|hot water|subject> <चाहिए|is needed|verb>। = I need hot water. = mujhe garam pānī cāhie.
    lesson: likes-and-needs
  thanda:
    adjective: ठंडा = cold = ṭhaṇḍā
    forms: { feminine: ठंडी, masculine plural: ठंडे }
    example: <एक ठंडी लस्सी|one cold lassi|object> <दीजिए|please give|verb>। = One cold lassi, please. = ek ṭhaṇḍī lassī dījie.
    lesson: requests
  sundar:
    adjective: सुंदर = beautiful = sundar
    example: <यह साड़ी|this sari|subject> <बहुत सुंदर|very beautiful|complement> <है|is|verb>। = This sari is very beautiful. = yah sāṛī bahut sundar hai.
    lesson: adjectives
  saf:
    adjective: साफ़ = clean, clear = sāf
    example: <यह गिलास|this glass|subject> <साफ़|clean|complement> <नहीं|not|negation> <है|is|verb>। = This glass is not clean. = yah gilās sāf nahī̃ hai.
    lesson: questions-and-negation
  ganda:
    adjective: गंदा = dirty = gandā
    forms: { feminine: गंदी, masculine plural: गंदे }
    example: <तुम्हारे हाथ|your hands|subject> <गंदे|dirty|complement> <हैं|are|verb>। = Your hands are dirty. = tumhāre hāth gande haĩ.
    lesson: possessives
  sasta:
    adjective: सस्ता = cheap = sastā
    forms: { feminine: सस्ती, masculine plural: सस्ते }
    example: <हमें|to us|recipient> <सस्ता होटल|a cheap hotel|subject> <चाहिए|is needed|verb>। = We need a cheap hotel. = hamẽ sastā hoṭal cāhie.
    lesson: likes-and-needs
  mahanga:
    adjective: महँगा = expensive = mahãgā
    forms: { feminine: महँगी, masculine plural: महँगे }
    example: <टैक्सी|taxi|subject> <बहुत महँगी|very expensive|complement> <है|is|verb>। = The taxi is very expensive. = ṭaiksī bahut mahãgī hai.
    lesson: adjectives
  mitha:
    adjective: मीठा = sweet = mīṭhā
    forms: { feminine: मीठी, masculine plural: मीठे }
    example: <क्या|question marker|question> <ये संतरे|these oranges|subject> <मीठे|sweet|complement> <हैं|are|verb>? = Are these oranges sweet? = kyā ye santre mīṭhe haĩ?
    lesson: adjectives
  tikha:
    adjective: तीखा = spicy = tīkhā
    forms: { feminine: तीखी, masculine plural: तीखे }
    note: Use it for chilli heat. The word *गरम* (garam) is about temperature.
    example: <यह चटनी|this chutney|subject> <तीखी|spicy|complement> <है|is|verb>। = This chutney is spicy. = yah caṭnī tīkhī hai.
    lesson: adjectives
  khush:
    adjective: ख़ुश = happy = k͟huś
    example: <आज|today|time> <हम|we|subject> <बहुत ख़ुश|very happy|complement> <हैं|are|verb>। = We are very happy today. = āj ham bahut k͟huś haĩ.
    lesson: hona-and-word-order
  thik:
    adjective: ठीक = fine, correct = ṭhīk
    example: <घर पर|at home|place> <सब|all|subject> <ठीक|fine|complement> <हैं|are|verb>। = Everyone at home is fine. = ghar par sab ṭhīk haĩ.
    lesson: postpositions
  lal:
    adjective: लाल = red = lāl
    example: <लाल क़िला|the Red Fort|subject> <दिल्ली में|in Delhi|place> <है|is|verb>। = The Red Fort is in Delhi. = lāl qilā dillī mẽ hai.
    lesson: postpositions
  kala:
    adjective: काला = black = kālā
    forms: { feminine: काली, masculine plural: काले }
    example: <मुझे|to me|recipient> <काली चाय|black tea|subject> <पसंद है|is pleasing|verb>। = I like black tea. = mujhe kālī cāy pasand hai.
    lesson: likes-and-needs
  safed:
    adjective: सफ़ेद = white = safed
    example: <उनकी गाड़ी|their car|subject> <सफ़ेद|white|complement> <है|is|verb>। = Their car is white. = unkī gāṛī safed hai.
    lesson: possessives
  hara:
    adjective: हरा = green = harā
    forms: { feminine: हरी, masculine plural: हरे }
    example: <हरी मिर्च|green chilli|object> <मत|don't|negation> <डालिए|put in|verb>। = Please don't add green chilli. = harī mirc mat ḍālie.
    lesson: requests
  nila:
    adjective: नीला = blue = nīlā
    forms: { feminine: नीली, masculine plural: नीले }
    example: <नीला बैग|the blue bag|subject> <मेरा|mine|complement> <है|is|verb>। = The blue bag is mine. = nīlā baig merā hai.
    lesson: adjectives
  asan:
    adjective: आसान = easy = āsān
    example: <यह सवाल|this question|subject> <आसान|easy|complement> <है|is|verb>। = This question is easy. = yah savāl āsān hai.
    lesson: adjectives
  thora:
    adjective: थोड़ा = a little = thoṛā
    forms: { feminine: थोड़ी, masculine plural: थोड़े }
    example: <थोड़ा दही|a little yoghurt|object> <लीजिए|please take|verb>। = Have a little yoghurt. = thoṛā dahī lījie.
    lesson: requests
  taiyar:
    adjective: तैयार = ready = taiyār
    example: <क्या|question marker|question> <तुम|you|subject> <तैयार|ready|complement> <हो|are|verb>? = Are you ready? = kyā tum taiyār ho?
    lesson: questions-and-negation
  band:
    adjective: बंद = closed, switched off = band
    example: <उसका फ़ोन|her phone|subject> <बंद|off|complement> <है|is|verb>। = Her phone is switched off. = uskā fon band hai.
    lesson: possessives
