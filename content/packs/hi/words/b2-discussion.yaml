level: B2
words:
  ray:
    noun: राय = opinion = rāy
    gender: f
    example: <मेरी राय|my opinion|subject> <तक|even|particle> <नहीं|not|negation> <पूछी गई|was asked|verb>। = I was not even asked for my opinion. = merī rāy tak nahī̃ pūchī gaī.
    lesson: emphatic-particles
  asar:
    noun: असर = effect = asar
    gender: m
    note: The thing affected takes *पर*.
    example: <दवा का असर|the medicine's effect|subject> <होने लगा होगा|must have begun|verb>। = The medicine must have begun to work. = davā kā asar hone lagā hogā.
    lesson: presumptive
  natija:
    noun: नतीजा = result = natījā
    gender: m
    forms: { plural: नतीजे }
    example: <नतीजे|results|subject> <कल|tomorrow|time> <घोषित किए जाएँगे|will be announced|verb>। = The results will be announced tomorrow. = natīje kal ghoṣit kie jāẽge.
    lesson: passive
  bahas:
    noun: बहस = debate, argument = bahas
    gender: f
    forms: { plural: बहसें }
    example: <बहस करते-करते|arguing on and on|detail> <रात|night|subject> <हो गई|fell|verb>। = We argued until night fell. = bahas karte-karte rāt ho gaī.
    lesson: participles
  sabut:
    noun: सबूत = proof, evidence = sabūt
    gender: m
    forms: { plural: सबूत }
    example: <सबूत|proof|subject> <होता|were|verb> <तो|then|connector> <पुलिस|police|subject> <उसे|him|object> <पकड़ लेती|would catch|verb>। = If there were proof, the police would arrest him. = sabūt hotā to pulis use pakaṛ letī.
    lesson: counterfactuals
  sambhavna:
    noun: संभावना = possibility, likelihood = sambhāvnā
    gender: f
    forms: { plural: संभावनाएँ }
    example: <आज भी|today too|time> <बारिश की संभावना|a chance of rain|subject> <है|is|verb>। = Rain is likely today as well. = āj bhī bāriś kī sambhāvnā hai.
    lesson: emphatic-particles
  samjhauta:
    noun: समझौता = agreement, compromise = samjhautā
    gender: m
    forms: { plural: समझौते }
    example: <दोनों में|between the two|detail> <समझौता|agreement|subject> <हो गया होगा|must have happened|verb>। = The two must have reached an agreement. = donõ mẽ samjhautā ho gayā hogā.
    lesson: presumptive
  nibhana:
    verb: निभाना = to fulfil (a promise or role) = nibhānā
    forms: { habitual: निभाता, past: निभाया, polite request: निभाइए }
    example: <काश|if only|expression> <उसने|he|subject> <अपना वादा|his promise|object> <निभाया होता|had kept|verb>! = If only he had kept his promise! = kāś usne apnā vādā nibhāyā hotā!
    lesson: counterfactuals
  talna:
    verb: टालना = to put off, to avoid = ṭālnā
    forms: { habitual: टालता, past: टाला, polite request: टालिए }
    example: <बैठक|meeting|subject> <सोमवार तक|until Monday|time> <टाल दी गई|was put off|verb>। = The meeting was put off until Monday. = baiṭhak somvār tak ṭāl dī gaī.
    lesson: passive
  sudharna:
    verb: सुधारना = to improve, to correct = sudhārnā
    forms: { habitual: सुधारता, past: सुधारा, polite request: सुधारिए }
    example: <यह ग़लती|this mistake|subject> <सुधारी जा सकती है|can be corrected|verb>। = This mistake can be corrected. = yah ġaltī sudhārī jā saktī hai.
    lesson: passive
  apnana:
    verb: अपनाना = to adopt, to take up = apnānā
    forms: { habitual: अपनाता, past: अपनाया, polite request: अपनाइए }
    example: <अब|now|time> <नया तरीक़ा|a new method|subject> <अपनाया जाएगा|will be adopted|verb>। = A new method will now be adopted. = ab nayā tarīqā apnāyā jāegā.
    lesson: passive
  sahna:
    verb: सहना = to bear, to endure = sahnā
    forms: { habitual: सहता, past: सहा }
    example: <उससे|by him|detail> <दर्द|pain|subject> <नहीं|not|negation> <सहा गया|was borne|verb>। = He could not bear the pain. = usse dard nahī̃ sahā gayā.
    lesson: passive
  mangvana:
    verb: मँगवाना = to order, to send for = mãgvānā
    forms: { habitual: मँगवाता, past: मँगवाया, polite request: मँगवाइए }
    example: <हमने|we|subject> <बाहर से|from outside|place> <खाना|food|object> <मँगवाया|ordered|verb>। = We ordered food in. = hamne bāhar se khānā mãgvāyā.
    lesson: causatives
  sahmat:
    adjective: सहमत = in agreement = sahmat
    note: The person that you agree with takes *से*.
    example: <मैं|I|subject> <तो|for my part|particle> <आपसे|with you|detail> <सहमत|in agreement|complement> <हूँ|am|verb>। = I, for one, agree with you. = maĩ to āpse sahmat hū̃.
    lesson: emphatic-particles
  uplabdh:
    adjective: उपलब्ध = available = uplabdh
    example: <यह किताब|this book|subject> <हिंदी में भी|in Hindi too|detail> <उपलब्ध|available|complement> <है|is|verb>। = This book is available in Hindi too. = yah kitāb hindī mẽ bhī uplabdh hai.
    lesson: emphatic-particles
  mahatvapurn:
    adjective: महत्वपूर्ण = important = mahatvapūrṇ
    example: <आज|today|time> <एक महत्वपूर्ण फ़ैसला|an important decision|subject> <लिया गया|was taken|verb>। = An important decision was taken today. = āj ek mahatvapūrṇ faislā liyā gayā.
    lesson: passive
  surakshit:
    adjective: सुरक्षित = safe = surakṣit
    example: <चलती बस से उतरना|getting off a moving bus|subject> <सुरक्षित|safe|complement> <नहीं|not|negation> <है|is|verb>। = It is not safe to get off a moving bus. = caltī bas se utarnā surakṣit nahī̃ hai.
    lesson: participles
  majbur:
    adjective: मजबूर = compelled, left with no choice = majbūr
    example: <वह|she|subject> <मजबूर|compelled|complement> <रही होगी|must have been|verb>। = She must have had no choice. = vah majbūr rahī hogī.
    lesson: presumptive
  halanki:
    conjunction: हालाँकि = although = hālā̃ki
    note: The second clause usually opens with *फिर भी* or *लेकिन*.
    example: <हालाँकि|although|connector> <देर|delay|subject> <हो गई थी|had happened|verb>, <फिर भी|even so|connector> <वे|they|subject> <रुके रहे|stayed on|verb>। = Although it was late, they stayed on. = hālā̃ki der ho gaī thī, phir bhī ve ruke rahe.
    lesson: emphatic-particles
  balki:
    conjunction: बल्कि = but rather, but also = balki
    example: <वह|she|subject> <हिंदी ही|only Hindi|object> <नहीं|not|negation>, <बल्कि|but|connector> <तमिल भी|Tamil too|object> <बोलती है|speaks|verb>। = She speaks not only Hindi but also Tamil. = vah hindī hī nahī̃, balki tamil bhī boltī hai.
    lesson: emphatic-particles
  ke-bavjud:
    postposition: के बावजूद = in spite of = ke bāvjūd
    example: <बारिश के बावजूद|in spite of the rain|detail> <मैच|match|subject> <खेला गया|was played|verb>। = The match was played in spite of the rain. = bāriś ke bāvjūd maic khelā gayā.
    lesson: passive
  darasal:
    adverb: दरअसल = actually = darasal
    example: <दरअसल|actually|detail> <मुझे|to me|recipient> <पता ही|known at all|complement> <नहीं|not|negation> <था|was|verb>। = Actually, I had no idea at all. = darasal mujhe patā hī nahī̃ thā.
    lesson: emphatic-particles
