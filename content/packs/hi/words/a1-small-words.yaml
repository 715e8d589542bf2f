level: A1
words:
  namaste:
    expression: नमस्ते = hello, goodbye = namaste
    example: <नमस्ते|hello|expression>, <आप|you|subject> <कैसी|how|question> <हैं|are|verb>? = Hello, how are you? = namaste, āp kaisī haĩ?
    lesson: levels-of-you
  dhanyavad:
    expression: धन्यवाद = thank you = dhanyavād
    note: It is rather formal. In conversation, *शुक्रिया* (śukriyā) is just as common.
    example: <मैं|I|subject> <ठीक|fine|complement> <हूँ|am|verb>, <धन्यवाद|thank you|expression>। = I am fine, thank you. = maĩ ṭhīk hū̃, dhanyavād.
    lesson: hona-and-word-order
  maf-kijie:
    expression: माफ़ कीजिए = excuse me, sorry = māf kījie
    example: <माफ़ कीजिए|excuse me|expression>, <यह|this|subject> <मेरी सीट|my seat|complement> <है|is|verb>। = Excuse me, this is my seat. = māf kījie, yah merī sīṭ hai.
    lesson: noun-gender
  han:
    particle: हाँ = yes = hā̃
    example: <हाँ|yes|expression>, <यह|this|subject> <मेरा बैग|my bag|complement> <है|is|verb>। = Yes, this is my bag. = hā̃, yah merā baig hai.
    lesson: noun-gender
  nahin:
    particle: नहीं = no, not = nahī̃
    example: <वह|he|subject> <यहाँ|here|place> <नहीं|not|negation> <है|is|verb>। = He is not here. = vah yahā̃ nahī̃ hai.
    lesson: questions-and-negation
  bhi:
    particle: भी = also, too = bhī
    note: It comes straight after the word that it adds.
    example: <मैं|I|subject> <भी|too|particle> <छात्र|student|complement> <हूँ|am|verb>। = I am a student too. = maĩ bhī chātra hū̃.
    lesson: hona-and-word-order
  main:
    pronoun: मैं = I = maĩ
    forms: { oblique: मुझ }
    example: <मैं|I|subject> <इंजीनियर|engineer|complement> <हूँ|am|verb>। = I am an engineer. = maĩ iñjīniyar hū̃.
    lesson: hona-and-word-order
  ham:
    pronoun: हम = we = ham
    example: <हम|we|subject> <रास्ते में|on the way|place> <हैं|are|verb>। = We are on our way. = ham rāste mẽ haĩ.
    lesson: oblique-case
  ap:
    pronoun: आप = you (polite) = āp
    example: <आप|you|subject> <बहुत अच्छे|very good|complement> <हैं|are|verb>। = You are very kind. = āp bahut acche haĩ.
    lesson: levels-of-you
  tum:
    pronoun: तुम = you (familiar) = tum
    example: <तुम|you|subject> <कहाँ|where|question> <हो|are|verb>? = Where are you? = tum kahā̃ ho?
    lesson: questions-and-negation
  yah:
    pronoun: यह = this, he, she (near) = yah
    forms: { oblique: इस }
    example: <यह|this|subject> <मेरा पता|my address|complement> <है|is|verb>। = This is my address. = yah merā patā hai.
    lesson: noun-gender
  vah:
    pronoun: वह = that, he, she = vah
    forms: { oblique: उस }
    note: In speech it nearly always sounds like "vo".
    example: <वह|she|subject> <मेरी दोस्त|my friend|complement> <है|is|verb>। = She is my friend. = vah merī dost hai.
    lesson: noun-gender
  kya:
    pronoun: क्या = what = kyā
    forms: { oblique: किस }
    example: <इस डिब्बे में|in this box|place> <क्या|what|question> <है|is|verb>? = What is in this box? = is ḍibbe mẽ kyā hai?
    lesson: oblique-case
  kaun:
    pronoun: कौन = who = kaun
    forms: { oblique: किस }
    example: <कौन|who|question> <बोल रहा है|is speaking|verb>? = Who is speaking? = kaun bol rahā hai?
    lesson: present-continuous
  kuchh:
    pronoun: कुछ = something, some = kuch
    example: <मुझे|to me|recipient> <कुछ|anything|subject> <नहीं|not|negation> <चाहिए|is needed|verb>। = I don't need anything. = mujhe kuch nahī̃ cāhie.
    lesson: likes-and-needs
  sab:
    pronoun: सब = all, everyone = sab
    example: <हम सब|we all|subject> <तैयार|ready|complement> <हैं|are|verb>। = We are all ready. = ham sab taiyār haĩ.
    lesson: hona-and-word-order
  kahan:
    adverb: कहाँ = where = kahā̃
    example: <शौचालय|toilet|subject> <कहाँ|where|question> <है|is|verb>? = Where is the toilet? = śaucālay kahā̃ hai?
    lesson: questions-and-negation
  kab:
    adverb: कब = when = kab
    example: <आपका जन्मदिन|your birthday|subject> <कब|when|question> <है|is|verb>? = When is your birthday? = āpkā janmadin kab hai?
    lesson: possessives
  kyon:
    adverb: क्यों = why = kyõ
    example: <तुम|you|subject> <क्यों|why|question> <हँस रहे हो|are laughing|verb>? = Why are you laughing? = tum kyõ hãs rahe ho?
    lesson: present-continuous
  yahan:
    adverb: यहाँ = here = yahā̃
    example: <यहाँ|here|place> <बहुत भीड़|a big crowd|subject> <है|is|verb>। = It is very crowded here. = yahā̃ bahut bhīṛ hai.
    lesson: hona-and-word-order
  vahan:
    adverb: वहाँ = there = vahā̃
    example: <वहाँ|there|place> <मौसम|weather|subject> <कैसा|how|question> <है|is|verb>? = How is the weather there? = vahā̃ mausam kaisā hai?
    lesson: questions-and-negation
  bahut:
    adverb: बहुत = very, a lot = bahut
    example: <यह बैग|this bag|subject> <बहुत भारी|very heavy|complement> <है|is|verb>। = This bag is very heavy. = yah baig bahut bhārī hai.
    lesson: adjectives
  dhire:
    adverb: धीरे = slowly = dhīre
    example: <भैया|brother|expression>, <धीरे|slowly|detail> <चलाइए|please drive|verb>। = Driver, please go slowly. = bhaiyā, dhīre calāie.
    lesson: requests
  andar:
    adverb: अंदर = inside = andar
    example: <सब लोग|all the people|subject> <अंदर|inside|place> <हैं|are|verb>। = Everyone is inside. = sab log andar haĩ.
    lesson: hona-and-word-order
  bahar:
    adverb: बाहर = outside = bāhar
    example: <आपकी टैक्सी|your taxi|subject> <बाहर|outside|place> <है|is|verb>। = Your taxi is outside. = āpkī ṭaiksī bāhar hai.
    lesson: possessives
  dur:
    adverb: दूर = far = dūr
    example: <स्टेशन|station|subject> <कितनी दूर|how far|question> <है|is|verb>? = How far is the station? = sṭeśan kitnī dūr hai?
    lesson: numbers-and-prices
  aur:
    conjunction: और = and, more = aur
    note: When stressed it means "more", as in *और चाय* (aur cāy), "more tea".
    example: <चाय|tea|subject> <और|and|connector> <समोसे|samosas|subject> <तैयार|ready|complement> <हैं|are|verb>। = The tea and samosas are ready. = cāy aur samose taiyār haĩ.
    lesson: plurals
  ya:
    conjunction: या = or = yā
    example: <यह|this|subject> <चाय|tea|complement> <है|is|verb> <या|or|connector> <कॉफ़ी|coffee|complement>? = Is this tea or coffee? = yah cāy hai yā kôfī?
    lesson: questions-and-negation
  lekin:
    conjunction: लेकिन = but = lekin
    example: <कमरा|room|subject> <छोटा|small|complement> <है|is|verb>, <लेकिन|but|connector> <साफ़|clean|complement> <है|is|verb>। = The room is small, but it is clean. = kamrā choṭā hai, lekin sāf hai.
    lesson: adjectives
  men:
    postposition: में = in = mẽ
    example: <मेरा फ़ोन|my phone|subject> <गाड़ी में|in the car|place> <है|is|verb>। = My phone is in the car. = merā fon gāṛī mẽ hai.
    lesson: postpositions
  par:
    postposition: पर = on, at = par
    note: At the start of a clause, the same word means "but".
    example: <हम|we|subject> <स्टेशन पर|at the station|place> <हैं|are|verb>। = We are at the station. = ham sṭeśan par haĩ.
    lesson: postpositions
  se:
    postposition: से = from, by, with = se
    example: <मैं|I|subject> <बस से|by bus|detail> <दफ़्तर|office|place> <जाता हूँ|go|verb>। = I go to the office by bus. = maĩ bas se daftar jātā hū̃.
    lesson: habitual-present
  tak:
    postposition: तक = until, as far as = tak
    example: <मैं|I|subject> <सोमवार तक|until Monday|time> <यहाँ|here|place> <हूँ|am|verb>। = I am here until Monday. = maĩ somvār tak yahā̃ hū̃.
    lesson: postpositions
  ko:
    postposition: को = to = ko
    example: <यह किताब|this book|object> <राम को|to Ram|recipient> <दो|give|verb>। = Give this book to Ram. = yah kitāb rām ko do.
    lesson: likes-and-needs
  phir:
    adverb: फिर = again, then = phir
    example: <पहले|first|time> <खाओ|eat|verb>, <फिर|then|time> <खेलो|play|verb>। = Eat first, then play. = pahle khāo, phir khelo.
    lesson: requests
  sirf:
    adverb: सिर्फ़ = only = sirf
    example: <मेरे पास|near me|place> <सिर्फ़|only|particle> <पचास रुपये|fifty rupees|subject> <हैं|are|verb>। = I have only fifty rupees. = mere pās sirf pacās rupaye haĩ.
    lesson: having
  ab:
    adverb: अब = now = ab
    example: <अब|now|time> <आप|you|subject> <कैसे|how|question> <हैं|are|verb>? = How are you now? = ab āp kaise haĩ?
    lesson: levels-of-you
