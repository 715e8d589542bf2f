level: A2
words:
  yatra:
    noun: यात्रा = journey = yātrā
    gender: f
    forms: { plural: यात्राएँ }
    example: <आपकी यात्रा|your journey|subject> <कैसी|how|question> <थी|was|verb>? = How was your journey? = āpkī yātrā kaisī thī?
    lesson: was-and-used-to
  saman:
    noun: सामान = luggage, things = sāmān
    gender: m
    note: It stays singular however many bags there are.
    example: <अपना सामान|your luggage|object> <यहाँ|here|place> <रखिए|please put|verb>। = Please put your luggage here. = apnā sāmān yahā̃ rakhie.
    lesson: apna
  kiraya:
    noun: किराया = fare, rent = kirāyā
    gender: m
    forms: { plural: किराये }
    example: <मैंने|I|subject> <किराया|fare|object> <दिया है|have given|verb>। = I have paid the fare. = maĩne kirāyā diyā hai.
    lesson: perfect-tenses
  rasta:
    noun: रास्ता = way, route = rāstā
    gender: m
    forms: { plural: रास्ते }
    example: <यह रास्ता|this route|subject> <सबसे छोटा|shortest|complement> <है|is|verb>। = This route is the shortest. = yah rāstā sabse choṭā hai.
    lesson: comparisons
  jagah:
    noun: जगह = place, room = jagah
    gender: f
    forms: { plural: जगहें }
    example: <यहाँ|here|place> <बैठने की जगह|room to sit|subject> <नहीं|not|negation> <है|is|verb>। = There is no room to sit here. = yahā̃ baiṭhne kī jagah nahī̃ hai.
    lesson: infinitives
  nadi:
    noun: नदी = river = nadī
    gender: f
    forms: { plural: नदियाँ }
    example: <हमारा होटल|our hotel|subject> <नदी के पास|near the river|place> <था|was|verb>। = Our hotel was near the river. = hamārā hoṭal nadī ke pās thā.
    lesson: was-and-used-to
  pahar:
    noun: पहाड़ = mountain = pahāṛ
    gender: m
    forms: { plural: पहाड़ }
    example: <हम|we|subject> <जून में|in June|time> <पहाड़ों पर|to the mountains|place> <जाएँगे|will go|verb>। = We will go to the mountains in June. = ham jūn mẽ pahāṛõ par jāẽge.
    lesson: future
  per:
    noun: पेड़ = tree = peṛ
    gender: m
    forms: { plural: पेड़ }
    example: <पेड़ के नीचे|under the tree|place> <बैठिए|please sit|verb>। = Please sit under the tree. = peṛ ke nīce baiṭhie.
    lesson: compound-postpositions
  mausam:
    noun: मौसम = weather, season = mausam
    gender: m
    forms: { plural: मौसम }
    example: <कल|tomorrow|time> <मौसम|weather|subject> <साफ़|clear|complement> <रहेगा|will stay|verb>। = The weather will be clear tomorrow. = kal mausam sāf rahegā.
    lesson: future
  barish:
    noun: बारिश = rain = bāriś
    gender: f
    forms: { plural: बारिशें }
    note: "\"To rain\" is *बारिश होना*."
    example: <रात को|at night|time> <बहुत बारिश|much rain|subject> <हुई|happened|verb>। = It rained a lot in the night. = rāt ko bahut bāriś huī.
    lesson: simple-past
  dhup:
    noun: धूप = sunshine = dhūp
    gender: f
    note: This is the light and heat. The sun itself is *सूरज*.
    example: <आज|today|time> <धूप|sunshine|subject> <कल से|than yesterday|detail> <तेज़|strong|complement> <है|is|verb>। = The sun is stronger today than yesterday. = āj dhūp kal se tez hai.
    lesson: comparisons
  hava:
    noun: हवा = air, wind = havā
    gender: f
    forms: { plural: हवाएँ }
    note: Feminine, although it ends in -ā.
    example: <ठंडी हवा|a cold wind|subject> <चल रही थी|was blowing|verb>। = A cold wind was blowing. = ṭhaṇḍī havā cal rahī thī.
    lesson: was-and-used-to
  garmi:
    noun: गर्मी = heat, summer = garmī
    gender: f
    forms: { plural: गर्मियाँ }
    example: <मुझे|to me|recipient> <गर्मी|heat|subject> <लग रही है|is striking|verb>। = I feel hot. = mujhe garmī lag rahī hai.
    lesson: feelings-and-skills
  hafta:
    noun: हफ़्ता = week = haftā
    gender: m
    forms: { plural: हफ़्ते }
    example: <वे|they|subject> <अगले हफ़्ते|next week|time> <लौटेंगे|will return|verb>। = They will be back next week. = ve agle hafte lauṭẽge.
    lesson: future
  mahina:
    noun: महीना = month = mahīnā
    gender: m
    forms: { plural: महीने }
    example: <मैं|I|subject> <पिछले महीने|last month|time> <भारत|India|place> <आई|came|verb>। = I came to India last month. = maĩ pichle mahīne bhārat āī.
    lesson: simple-past
  ghanta:
    noun: घंटा = hour = ghaṇṭā
    gender: m
    forms: { plural: घंटे }
    example: <वहाँ पहुँचने में|in getting there|detail> <दो घंटे|two hours|subject> <लगेंगे|will be needed|verb>। = It will take two hours to get there. = vahā̃ pahũcne mẽ do ghaṇṭe lagẽge.
    lesson: future
  chhutti:
    noun: छुट्टी = holiday, day off = chuṭṭī
    gender: f
    forms: { plural: छुट्टियाँ }
    example: <मुझे|to me|recipient> <कल|tomorrow|time> <छुट्टी|day off|object> <लेनी पड़ेगी|will have to take|verb>। = I will have to take tomorrow off. = mujhe kal chuṭṭī lenī paṛegī.
    lesson: obligation
  dophar:
    noun: दोपहर = midday, early afternoon = dopahar
    gender: f
    example: <दोपहर को|in the afternoon|time> <ढाई बजे|at half past two|time> <आइए|please come|verb>। = Come at half past two in the afternoon. = dopahar ko ḍhāī baje āie.
    lesson: telling-time
  daftar:
    noun: दफ़्तर = office = daftar
    gender: m
    forms: { plural: दफ़्तर }
    example: <दफ़्तर|office|subject> <साढ़े नौ बजे|at half past nine|time> <खुलता है|opens|verb>। = The office opens at half past nine. = daftar sāṛhe nau baje khultā hai.
    lesson: telling-time
  bhir:
    noun: भीड़ = crowd = bhīṛ
    gender: f
    example: <मेट्रो में|in the metro|place> <बहुत भीड़|a big crowd|subject> <थी|was|verb>। = The metro was very crowded. = meṭro mẽ bahut bhīṛ thī.
    lesson: was-and-used-to
  jaldi:
    adverb: जल्दी = early, quickly = jaldī
    example: <हमें|to us|recipient> <जल्दी|early|time> <निकलना चाहिए|should leave|verb>। = We should leave early. = hamẽ jaldī nikalnā cāhie.
    lesson: obligation
  aksar:
    adverb: अक्सर = often = aksar
    example: <हम|we|subject> <अक्सर|often|time> <यहाँ|here|place> <आते थे|used to come|verb>। = We often used to come here. = ham aksar yahā̃ āte the.
    lesson: was-and-used-to
  kabhi:
    adverb: कभी = ever, sometime = kabhī
    note: Doubled, *कभी-कभी* means "sometimes".
    example: <मैंने|I|subject> <कभी|ever|time> <बर्फ़|snow|object> <नहीं|not|negation> <देखी|saw|verb>। = I have never seen snow. = maĩne kabhī barf nahī̃ dekhī.
    lesson: perfect-tenses
  parson:
    adverb: परसों = the day after tomorrow, the day before yesterday = parsõ
    example: <आपके कपड़े|your clothes|subject> <परसों|in two days|time> <मिलेंगे|will be available|verb>। = Your clothes will be ready the day after tomorrow. = āpke kapṛe parsõ milẽge.
    lesson: future
  zarur:
    adverb: ज़रूर = certainly = zarūr
    example: <मैं|I|subject> <ज़रूर|certainly|detail> <आऊँगी|will come|verb>। = I will certainly come. = maĩ zarūr āū̃gī.
    lesson: future
  ke-lie:
    postposition: के लिए = for = ke lie
    example: <ये फूल|these flowers|subject> <माँ के लिए|for mother|recipient> <हैं|are|verb>। = These flowers are for Mother. = ye phūl mā̃ ke lie haĩ.
    lesson: compound-postpositions
  ke-sath:
    postposition: के साथ = together with = ke sāth
    note: It is for company. "With" a tool is *से*.
    example: <वह|he|subject> <अपने दोस्तों के साथ|with his friends|detail> <रहता है|lives|verb>। = He lives with his friends. = vah apne dostõ ke sāth rahtā hai.
    lesson: compound-postpositions
  ke-bad:
    postposition: के बाद = after = ke bād
    example: <फ़िल्म के बाद|after the film|time> <हम|we|subject> <खाना|food|object> <खाएँगे|will eat|verb>। = We will eat after the film. = film ke bād ham khānā khāẽge.
    lesson: future
  kyonki:
    conjunction: क्योंकि = because = kyõki
    example: <मैं|I|subject> <नहीं|not|negation> <आया|came|verb> <क्योंकि|because|connector> <मैं|I|subject> <बीमार|ill|complement> <था|was|verb>। = I did not come because I was ill. = maĩ nahī̃ āyā kyõki maĩ bīmār thā.
    lesson: simple-past
  islie:
    conjunction: इसलिए = so, therefore = islie
    example: <बस|bus|subject> <नहीं|not|negation> <आई|came|verb>, <इसलिए|so|connector> <हमने|we|subject> <ऑटो|auto|object> <लिया|took|verb>। = The bus did not come, so we took an auto. = bas nahī̃ āī, islie hamne ôṭo liyā.
    lesson: ergative-ne
