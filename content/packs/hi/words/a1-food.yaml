level: A1
words:
  pani:
    noun: पानी = water = pānī
    gender: m
    note: Masculine, although it ends in -ī.
    example: <एक बोतल पानी|one bottle of water|object> <दीजिए|please give|verb>। = A bottle of water, please. = ek botal pānī dījie.
    lesson: requests
  chay:
    noun: चाय = tea = cāy
    gender: f
    example: <आपकी चाय|your tea|subject> <तैयार|ready|complement> <है|is|verb>। = Your tea is ready. = āpkī cāy taiyār hai.
    lesson: possessives
  dudh:
    noun: दूध = milk = dūdh
    gender: m
    example: <क्या|question marker|question> <दूध|milk|subject> <ताज़ा|fresh|complement> <है|is|verb>? = Is the milk fresh? = kyā dūdh tāzā hai?
    lesson: questions-and-negation
  roti:
    noun: रोटी = flatbread, roti = roṭī
    gender: f
    forms: { plural: रोटियाँ }
    example: <दो रोटियाँ और|two more rotis|object> <लाइए|please bring|verb>। = Please bring two more rotis. = do roṭiyā̃ aur lāie.
    lesson: requests
  chaval:
    noun: चावल = rice = cāval
    gender: m
    forms: { plural: चावल }
    example: <हम|we|subject> <रात को|at night|time> <चावल|rice|object> <खाते हैं|eat|verb>। = We eat rice at night. = ham rāt ko cāval khāte haĩ.
    lesson: habitual-present
  dal:
    noun: दाल = lentils, dal = dāl
    gender: f
    forms: { plural: दालें }
    example: <आज की दाल|today's dal|subject> <बहुत अच्छी|very good|complement> <है|is|verb>। = Today's dal is very good. = āj kī dāl bahut acchī hai.
    lesson: ka-ki-ke
  sabzi:
    noun: सब्ज़ी = vegetable, vegetable dish = sabzī
    gender: f
    forms: { plural: सब्ज़ियाँ }
    example: <यहाँ|here|place> <सब्ज़ियाँ|vegetables|subject> <सस्ती|cheap|complement> <हैं|are|verb>। = Vegetables are cheap here. = yahā̃ sabziyā̃ sastī haĩ.
    lesson: adjectives
  phal:
    noun: फल = fruit = phal
    gender: m
    forms: { plural: फल }
    example: <इस फल का नाम|this fruit's name|subject> <क्या|what|question> <है|is|verb>? = What is this fruit called? = is phal kā nām kyā hai?
    lesson: ka-ki-ke
  am:
    noun: आम = mango = ām
    gender: m
    forms: { plural: आम }
    note: As an adjective, the same word means "ordinary".
    example: <बच्चों को|to the children|recipient> <आम|mangoes|subject> <पसंद हैं|are pleasing|verb>। = The children like mangoes. = baccõ ko ām pasand haĩ.
    lesson: likes-and-needs
  kela:
    noun: केला = banana = kelā
    gender: m
    forms: { plural: केले }
    example: <छह केले|six bananas|subject> <कितने के|of how much|question> <हैं|are|verb>? = How much are six bananas? = chah kele kitne ke haĩ?
    lesson: numbers-and-prices
  alu:
    noun: आलू = potato = ālū
    gender: m
    forms: { plural: आलू }
    example: <समोसे में|in the samosa|place> <आलू|potato|subject> <है|is|verb>। = There is potato in the samosa. = samose mẽ ālū hai.
    lesson: oblique-case
  anda:
    noun: अंडा = egg = aṇḍā
    gender: m
    forms: { plural: अंडे }
    example: <वह|she|subject> <अंडे|eggs|object> <नहीं|not|negation> <खाती|eats|verb>। = She does not eat eggs. = vah aṇḍe nahī̃ khātī.
    lesson: habitual-present
  namak:
    noun: नमक = salt = namak
    gender: m
    example: <दाल में|in the dal|place> <नमक|salt|subject> <कम|too little|complement> <है|is|verb>। = The dal needs more salt. = dāl mẽ namak kam hai.
    lesson: postpositions
  chini:
    noun: चीनी = sugar = cīnī
    gender: f
    note: The same word also means "Chinese".
    example: <मुझे|to me|recipient> <चीनी|sugar|subject> <नहीं|not|negation> <चाहिए|is wanted|verb>। = I don't want sugar. = mujhe cīnī nahī̃ cāhie.
    lesson: likes-and-needs
  dahi:
    noun: दही = yoghurt = dahī
    gender: m
    note: Masculine in standard Hindi, despite the final -ī.
    example: <यह दही|this yoghurt|subject> <खट्टा|sour|complement> <है|is|verb>। = This yoghurt is sour. = yah dahī khaṭṭā hai.
    lesson: adjectives
  mithai:
    noun: मिठाई = sweet, dessert = miṭhāī
    gender: f
    forms: { plural: मिठाइयाँ }
    example: <थोड़ी मिठाई|a little dessert|object> <लीजिए|please take|verb>। = Do have some sweets. = thoṛī miṭhāī lījie.
    lesson: requests
  nashta:
    noun: नाश्ता = breakfast, snack = nāśtā
    gender: m
    forms: { plural: नाश्ते }
    example: <नाश्ता|breakfast|subject> <मेज़ पर|on the table|place> <है|is|verb>। = Breakfast is on the table. = nāśtā mez par hai.
    lesson: postpositions
  machhli:
    noun: मछली = fish = machlī
    gender: f
    forms: { plural: मछलियाँ }
    example: <क्या|question marker|question> <आप|you|subject> <मछली|fish|object> <खाते हैं|eat|verb>? = Do you eat fish? = kyā āp machlī khāte haĩ?
    lesson: habitual-present
