level: B2
words:
  sarkar:
    noun: सरकार = government = sarkār
    gender: f
    forms: { plural: सरकारें }
    example: <यह पुल|this bridge|object> <सरकार ने|the government|subject> <बनवाया है|has had built|verb>। = The government had this bridge built. = yah pul sarkār ne banvāyā hai.
    lesson: causatives
  chunav:
    noun: चुनाव = election, choice = cunāv
    gender: m
    forms: { plural: चुनाव }
    example: <चुनाव|elections|subject> <अप्रैल में|in April|time> <कराए जाएँगे|will be held|verb>। = The elections will be held in April. = cunāv aprail mẽ karāe jāẽge.
    lesson: passive
  qanun:
    noun: क़ानून = law = qānūn
    gender: m
    forms: { plural: क़ानून }
    example: <यह क़ानून|this law|subject> <पिछले साल|last year|time> <बदला गया|was changed|verb>। = This law was changed last year. = yah qānūn pichle sāl badlā gayā.
    lesson: passive
  adhikar:
    noun: अधिकार = right, authority = adhikār
    gender: m
    forms: { plural: अधिकार }
    example: <सबको|to everyone|recipient> <बराबर अधिकार|equal rights|subject> <दिए गए हैं|have been given|verb>। = Everyone has been given equal rights. = sabko barābar adhikār die gae haĩ.
    lesson: passive
  samaj:
    noun: समाज = society = samāj
    gender: m
    forms: { plural: समाज }
    example: <बदलते हुए समाज में|in a changing society|place> <परिवार भी|families too|subject> <बदलते हैं|change|verb>। = In a changing society, families change too. = badalte hue samāj mẽ parivār bhī badalte haĩ.
    lesson: participles
  sanskriti:
    noun: संस्कृति = culture = saṁskr̥ti
    gender: f
    forms: { plural: संस्कृतियाँ }
    note: Abstract nouns in -ti are feminine.
    example: <भाषा भी|language too|subject> <संस्कृति का हिस्सा|part of culture|complement> <है|is|verb>। = Language is part of culture too. = bhāṣā bhī saṁskr̥ti kā hissā hai.
    lesson: emphatic-particles
  shiksha:
    noun: शिक्षा = education = śikṣā
    gender: f
    note: Feminine, like many Sanskrit nouns in -ā.
    example: <यहाँ|here|place> <मुफ़्त शिक्षा|free education|subject> <दी जाती है|is given|verb>। = Free education is provided here. = yahā̃ muft śikṣā dī jātī hai.
    lesson: passive
  vikas:
    noun: विकास = development = vikās
    gender: m
    example: <सड़क|road|subject> <होती|were|verb> <तो|then|connector> <गाँव का विकास|the village's development|subject> <जल्दी|quickly|detail> <होता|would happen|verb>। = With a road, the village would develop faster. = saṛak hotī to gā̃v kā vikās jaldī hotā.
    lesson: counterfactuals
  pradushan:
    noun: प्रदूषण = pollution = pradūṣaṇ
    gender: m
    example: <सर्दी आते ही|as soon as winter comes|time> <प्रदूषण|pollution|subject> <बढ़ जाता है|rises|verb>। = Pollution rises as soon as winter comes. = sardī āte hī pradūṣaṇ baṛh jātā hai.
    lesson: participles
  paryavaran:
    noun: पर्यावरण = environment = paryāvaraṇ
    gender: m
    example: <बच्चों को|to children|recipient> <पर्यावरण के बारे में|about the environment|detail> <पढ़ाया जाता है|it is taught|verb>। = Children are taught about the environment. = baccõ ko paryāvaraṇ ke bāre mẽ paṛhāyā jātā hai.
    lesson: passive
  mahangai:
    noun: महँगाई = high prices, inflation = mahãgāī
    gender: f
    example: <इतनी महँगाई|such high prices|subject> <न|not|negation> <होती|were|verb> <तो|then|connector> <हम|we|subject> <कुछ|something|object> <बचा पाते|could save|verb>। = If prices were not so high, we could save something. = itnī mahãgāī na hotī to ham kuch bacā pāte.
    lesson: counterfactuals
  berozgari:
    noun: बेरोज़गारी = unemployment = berozgārī
    gender: f
    example: <बेरोज़गारी|unemployment|subject> <ही|precisely|particle> <सबसे बड़ा मुद्दा|the biggest issue|complement> <है|is|verb>। = It is unemployment that is the biggest issue. = berozgārī hī sabse baṛā muddā hai.
    lesson: emphatic-particles
  abadi:
    noun: आबादी = population = ābādī
    gender: f
    example: <इस शहर की आबादी|this city's population|subject> <दस लाख|ten lakh|complement> <तो|at least|particle> <होगी|must be|verb>। = This city must have at least a million people. = is śahar kī ābādī das lākh to hogī.
    lesson: presumptive
  yojna:
    noun: योजना = plan, scheme = yojnā
    gender: f
    forms: { plural: योजनाएँ }
    example: <नई योजना|a new plan|subject> <बनाई जा रही है|is being made|verb>। = A new plan is being drawn up. = naī yojnā banāī jā rahī hai.
    lesson: passive
  samasya:
    noun: समस्या = problem = samasyā
    gender: f
    forms: { plural: समस्याएँ }
    example: <रास्ते में|on the way|place> <कोई समस्या|some problem|subject> <आई होगी|must have come|verb>। = There must have been a problem on the way. = rāste mẽ koī samasyā āī hogī.
    lesson: presumptive
  samadhan:
    noun: समाधान = solution = samādhān
    gender: m
    forms: { plural: समाधान }
    example: <बिना बात किए|without talking|detail> <समाधान|solution|subject> <नहीं|not|negation> <निकलेगा|will emerge|verb>। = There will be no solution without talking. = binā bāt kie samādhān nahī̃ niklegā.
    lesson: participles
  zimmedari:
    noun: ज़िम्मेदारी = responsibility = zimmedārī
    gender: f
    forms: { plural: ज़िम्मेदारियाँ }
    example: <यह|this|subject> <आपकी भी|yours too|detail> <ज़िम्मेदारी|responsibility|complement> <है|is|verb>। = This is your responsibility too. = yah āpkī bhī zimmedārī hai.
    lesson: emphatic-particles
  suvidha:
    noun: सुविधा = facility, convenience = suvidhā
    gender: f
    forms: { plural: सुविधाएँ }
    example: <काश|if only|expression> <गाँव में|in the village|place> <ये सुविधाएँ|these facilities|subject> <होतीं|were|verb>! = If only the village had these facilities! = kāś gā̃v mẽ ye suvidhāẽ hotī̃!
    lesson: counterfactuals
