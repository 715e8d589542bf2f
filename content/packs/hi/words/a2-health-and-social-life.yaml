level: A2
words:
  tabiyat:
    noun: तबीयत = state of health = tabīyat
    gender: f
    example: <कल|yesterday|time> <मेरी तबीयत|my health|subject> <ठीक|fine|complement> <नहीं|not|negation> <थी|was|verb>। = I was not well yesterday. = kal merī tabīyat ṭhīk nahī̃ thī.
    lesson: was-and-used-to
  bukhar:
    noun: बुख़ार = fever = buk͟hār
    gender: m
    example: <बच्चे को|to the child|recipient> <तेज़ बुख़ार|high fever|subject> <है|is|verb>। = The child has a high fever. = bacce ko tez buk͟hār hai.
    lesson: feelings-and-skills
  dard:
    noun: दर्द = pain = dard
    gender: m
    forms: { plural: दर्द }
    example: <आपको|to you|recipient> <दर्द|pain|subject> <कहाँ|where|question> <हो रहा है|is happening|verb>? = Where does it hurt? = āpko dard kahā̃ ho rahā hai?
    lesson: feelings-and-skills
  dava:
    noun: दवा = medicine = davā
    gender: f
    forms: { plural: दवाएँ }
    example: <क्या|question marker|question> <तुमने|you|subject> <दवा|medicine|object> <ली|took|verb>? = Did you take your medicine? = kyā tumne davā lī?
    lesson: ergative-ne
  aspatal:
    noun: अस्पताल = hospital = aspatāl
    gender: m
    forms: { plural: अस्पताल }
    example: <उसे|to him|recipient> <अस्पताल|hospital|place> <जाना पड़ा|had to go|verb>। = He had to go to hospital. = use aspatāl jānā paṛā.
    lesson: obligation
  bhukh:
    noun: भूख = hunger = bhūkh
    gender: f
    example: <मुझे|to me|recipient> <सुबह|in the morning|time> <भूख|hunger|subject> <नहीं|not|negation> <लगती|strikes|verb>। = I don't get hungry in the morning. = mujhe subah bhūkh nahī̃ lagtī.
    lesson: feelings-and-skills
  pyas:
    noun: प्यास = thirst = pyās
    gender: f
    example: <गर्मी में|in the heat|time> <बहुत प्यास|much thirst|subject> <लगती है|strikes|verb>। = You get very thirsty in summer. = garmī mẽ bahut pyās lagtī hai.
    lesson: feelings-and-skills
  nind:
    noun: नींद = sleep = nī̃d
    gender: f
    example: <मुझे|to me|recipient> <रात भर|all night|time> <नींद|sleep|subject> <नहीं|not|negation> <आई|came|verb>। = I could not sleep all night. = mujhe rāt bhar nī̃d nahī̃ āī.
    lesson: simple-past
  dar:
    noun: डर = fear = ḍar
    gender: m
    note: The thing that you fear takes *से*.
    example: <मुझे|to me|recipient> <कुत्तों से|from dogs|detail> <डर|fear|subject> <लगता है|strikes|verb>। = I am afraid of dogs. = mujhe kuttõ se ḍar lagtā hai.
    lesson: feelings-and-skills
  shadi:
    noun: शादी = wedding, marriage = śādī
    gender: f
    forms: { plural: शादियाँ }
    example: <उनकी शादी|their wedding|subject> <पिछले साल|last year|time> <हुई|happened|verb>। = They got married last year. = unkī śādī pichle sāl huī.
    lesson: simple-past
  mehman:
    noun: मेहमान = guest = mehmān
    gender: m
    forms: { plural: मेहमान }
    example: <मेहमानों को|the guests|object> <अंदर|inside|place> <बुलाइए|please call|verb>। = Please ask the guests in. = mehmānõ ko andar bulāie.
    lesson: ko-with-objects
  tyohar:
    noun: त्योहार = festival = tyohār
    gender: m
    forms: { plural: त्योहार }
    example: <दिवाली|Diwali|subject> <हमारा सबसे बड़ा त्योहार|our biggest festival|complement> <है|is|verb>। = Diwali is our biggest festival. = divālī hamārā sabse baṛā tyohār hai.
    lesson: comparisons
  tohfa:
    noun: तोहफ़ा = gift = tohfā
    gender: m
    forms: { plural: तोहफ़े }
    example: <उसने|she|subject> <मुझे|me|recipient> <यह तोहफ़ा|this gift|object> <दिया|gave|verb>। = She gave me this present. = usne mujhe yah tohfā diyā.
    lesson: ergative-ne
  saval:
    noun: सवाल = question = savāl
    gender: m
    forms: { plural: सवाल }
    example: <क्या|question marker|question> <मैं|I|subject> <एक सवाल|a question|object> <पूछ सकता हूँ|can ask|verb>? = May I ask a question? = kyā maĩ ek savāl pūch saktā hū̃?
    lesson: ability
  javab:
    noun: जवाब = answer = javāb
    gender: m
    forms: { plural: जवाब }
    example: <उन्होंने|they|subject> <जवाब|answer|object> <नहीं|not|negation> <दिया|gave|verb>। = They did not reply. = unhõne javāb nahī̃ diyā.
    lesson: ergative-ne
  bat:
    noun: बात = thing said, matter = bāt
    gender: f
    forms: { plural: बातें }
    note: It is an abstract thing. A thing that you can touch is *चीज़*.
    example: <मुझे|to me|recipient> <आपसे|with you|detail> <बात|talk|object> <करनी है|have to do|verb>। = I need to talk to you. = mujhe āpse bāt karnī hai.
    lesson: obligation
  madad:
    noun: मदद = help = madad
    gender: f
    example: <क्या|question marker|question> <आप|you|subject> <मेरी मदद|my help|object> <कर सकते हैं|can do|verb>? = Can you help me? = kyā āp merī madad kar sakte haĩ?
    lesson: ability
  parosi:
    noun: पड़ोसी = neighbour = paṛosī
    gender: m
    forms: { plural: पड़ोसी }
    example: <हम|we|subject> <अपने पड़ोसियों को|our neighbours|object> <जानते हैं|know|verb>। = We know our neighbours. = ham apne paṛosiyõ ko jānte haĩ.
    lesson: apna
  kahani:
    noun: कहानी = story = kahānī
    gender: f
    forms: { plural: कहानियाँ }
    example: <नानी|grandmother|subject> <हमें|to us|recipient> <कहानियाँ|stories|object> <सुनाती थीं|used to tell|verb>। = Grandmother used to tell us stories. = nānī hamẽ kahāniyā̃ sunātī thī̃.
    lesson: was-and-used-to
  bimar:
    adjective: बीमार = ill = bīmār
    example: <वह|she|subject> <पूरे हफ़्ते|all week|time> <बीमार|ill|complement> <थी|was|verb>। = She was ill all week. = vah pūre hafte bīmār thī.
    lesson: was-and-used-to
  mushkil:
    adjective: मुश्किल = difficult = muśkil
    example: <लिखना|writing|subject> <बोलने से|than speaking|detail> <मुश्किल|difficult|complement> <है|is|verb>। = Writing is harder than speaking. = likhnā bolne se muśkil hai.
    lesson: infinitives
  zaruri:
    adjective: ज़रूरी = necessary, urgent = zarūrī
    example: <टिकट लेना|getting a ticket|subject> <ज़रूरी|necessary|complement> <है|is|verb>। = You need to get a ticket. = ṭikaṭ lenā zarūrī hai.
    lesson: infinitives
  kharab:
    adjective: ख़राब = bad, out of order = k͟harāb
    example: <लिफ़्ट|lift|subject> <कल|yesterday|time> <ख़राब|out of order|complement> <थी|was|verb>। = The lift was out of order yesterday. = lifṭ kal k͟harāb thī.
    lesson: was-and-used-to
  khali:
    adjective: ख़ाली = empty, free = k͟hālī
    note: The -ī is part of the word, so it is the same with masculine nouns.
    example: <मैं|I|subject> <चार बजे|at four|time> <ख़ाली|free|complement> <हूँ|am|verb>। = I am free at four. = maĩ cār baje k͟hālī hū̃.
    lesson: telling-time
  tez:
    adjective: तेज़ = fast, strong, sharp = tez
    example: <मेट्रो|metro|subject> <ऑटो से|than an auto|detail> <तेज़|fast|complement> <है|is|verb>। = The metro is faster than an auto. = meṭro ôṭo se tez hai.
    lesson: comparisons
  lamba:
    adjective: लंबा = long, tall = lambā
    forms: { feminine: लंबी, masculine plural: लंबे }
    example: <वह|she|subject> <अपनी माँ से|than her mother|detail> <लंबी|tall|complement> <है|is|verb>। = She is taller than her mother. = vah apnī mā̃ se lambī hai.
    lesson: comparisons
  agla:
    adjective: अगला = next = aglā
    forms: { feminine: अगली, masculine plural: अगले }
    example: <अगली बस|the next bus|subject> <कितने बजे|at what time|question> <है|is|verb>? = What time is the next bus? = aglī bas kitne baje hai?
    lesson: telling-time
  pichhla:
    adjective: पिछला = previous, last = pichlā
    forms: { feminine: पिछली, masculine plural: पिछले }
    example: <पिछली बार|last time|time> <हम|we|subject> <यहीं|right here|place> <रुके थे|had stayed|verb>। = Last time we stayed right here. = pichlī bār ham yahī̃ ruke the.
    lesson: perfect-tenses
  zyada:
    adverb: ज़्यादा = more, too much = zyādā
    example: <यह कमरा|this room|subject> <ज़्यादा शांत|quieter|complement> <है|is|verb>। = This room is quieter. = yah kamrā zyādā śānt hai.
    lesson: comparisons
  koi:
    pronoun: कोई = someone, any = koī
    forms: { oblique: किसी }
    note: Before a postposition it becomes *किसी*.
    example: <किसी से|from someone|recipient> <रास्ता|the way|object> <पूछिए|please ask|verb>। = Ask someone the way. = kisī se rāstā pūchie.
    lesson: ko-with-objects
