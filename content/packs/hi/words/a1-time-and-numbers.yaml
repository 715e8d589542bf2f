level: A1
words:
  din:
    noun: दिन = day = din
    gender: m
    forms: { plural: दिन }
    example: <आज|today|time> <कौन-सा दिन|which day|question> <है|is|verb>? = What day is it today? = āj kaun-sā din hai?
    lesson: questions-and-negation
  rat:
    noun: रात = night = rāt
    gender: f
    forms: { plural: रातें }
    example: <यहाँ|here|place> <रातें|nights|subject> <ठंडी|cold|complement> <होती हैं|tend to be|verb>। = The nights are cold here. = yahā̃ rātẽ ṭhaṇḍī hotī haĩ.
    lesson: habitual-present
  subah:
    noun: सुबह = morning = subah
    gender: f
    forms: { plural: सुबहें }
    example: <मैं|I|subject> <सुबह|in the morning|time> <योग|yoga|object> <करती हूँ|do|verb>। = I do yoga in the morning. = maĩ subah yog kartī hū̃.
    lesson: habitual-present
  sham:
    noun: शाम = evening = śām
    gender: f
    forms: { plural: शामें }
    example: <शाम को|in the evening|time> <हमारे घर|to our house|place> <आइए|please come|verb>। = Come to our place in the evening. = śām ko hamāre ghar āie.
    lesson: requests
  samay:
    noun: समय = time = samay
    gender: m
    example: <क्या|question marker|question> <आपके पास|near you|place> <समय|time|subject> <है|is|verb>? = Do you have time? = kyā āpke pās samay hai?
    lesson: having
  sal:
    noun: साल = year = sāl
    gender: m
    forms: { plural: साल }
    example: <वह|she|subject> <दस साल की|of ten years|complement> <है|is|verb>। = She is ten years old. = vah das sāl kī hai.
    lesson: ka-ki-ke
  aj:
    adverb: आज = today = āj
    example: <आज|today|time> <छुट्टी|holiday|subject> <है|is|verb>। = Today is a holiday. = āj chuṭṭī hai.
    lesson: hona-and-word-order
  kal:
    adverb: कल = tomorrow, yesterday = kal
    note: The tense of the verb shows which of the two days is meant.
    example: <मेरा भाई|my brother|subject> <कल|tomorrow|time> <आ रहा है|is coming|verb>। = My brother is coming tomorrow. = merā bhāī kal ā rahā hai.
    lesson: present-continuous
  abhi:
    adverb: अभी = right now = abhī
    example: <मैं|I|subject> <अभी|right now|time> <आ रहा हूँ|am coming|verb>। = I am coming right now. = maĩ abhī ā rahā hū̃.
    lesson: present-continuous
  roz:
    adverb: रोज़ = every day = roz
    example: <वे|they|subject> <रोज़|daily|time> <अख़बार|newspaper|object> <पढ़ते हैं|read|verb>। = They read the paper every day. = ve roz ak͟hbār paṛhte haĩ.
    lesson: habitual-present
  hamesha:
    adverb: हमेशा = always = hameśā
    example: <तुम|you|subject> <हमेशा|always|time> <देर से|late|detail> <आते हो|come|verb>। = You always come late. = tum hameśā der se āte ho.
    lesson: habitual-present
  ek:
    numeral: एक = one = ek
    example: <एक मिनट|one minute|time> <रुकिए|please wait|verb>। = Please wait a minute. = ek minaṭ rukie.
    lesson: requests
  do:
    numeral: दो = two = do
    note: It is spelt the same as the familiar command "give".
    example: <हम|we|subject> <दो लोग|two people|complement> <हैं|are|verb>। = There are two of us. = ham do log haĩ.
    lesson: numbers-and-prices
  tin:
    numeral: तीन = three = tīn
    example: <घर में|in the house|place> <तीन कमरे|three rooms|subject> <हैं|are|verb>। = The house has three rooms. = ghar mẽ tīn kamre haĩ.
    lesson: having
  char:
    numeral: चार = four = cār
    example: <चार समोसे|four samosas|object> <दीजिए|please give|verb>। = Four samosas, please. = cār samose dījie.
    lesson: requests
  panch:
    numeral: पाँच = five = pā̃c
    example: <इसका दाम|its price|subject> <पाँच सौ रुपये|five hundred rupees|complement> <है|is|verb>। = It costs five hundred rupees. = iskā dām pā̃c sau rupaye hai.
    lesson: numbers-and-prices
  chhah:
    numeral: छह = six = chah
    note: It usually sounds like "chhe", and is also spelt *छः* (chaḥ).
    example: <डिब्बे में|in the box|place> <छह अंडे|six eggs|subject> <हैं|are|verb>। = There are six eggs in the box. = ḍibbe mẽ chah aṇḍe haĩ.
    lesson: oblique-case
  sat:
    numeral: सात = seven = sāt
    example: <मेरा कमरा नंबर|my room number|subject> <सात|seven|complement> <है|is|verb>। = My room number is seven. = merā kamrā nambar sāt hai.
    lesson: numbers-and-prices
  ath:
    numeral: आठ = eight = āṭh
    example: <मैं|I|subject> <आठ घंटे|eight hours|time> <सोता हूँ|sleep|verb>। = I sleep for eight hours. = maĩ āṭh ghaṇṭe sotā hū̃.
    lesson: habitual-present
  nau:
    numeral: नौ = nine = nau
    example: <ट्रेन|train|subject> <प्लेटफ़ॉर्म नौ पर|on platform nine|place> <है|is|verb>। = The train is at platform nine. = ṭren pleṭfôrm nau par hai.
    lesson: postpositions
  das:
    numeral: दस = ten = das
    example: <एक चाय|one tea|subject> <दस रुपये की|of ten rupees|complement> <है|is|verb>। = One tea costs ten rupees. = ek cāy das rupaye kī hai.
    lesson: numbers-and-prices
  sau:
    numeral: सौ = hundred = sau
    example: <मेरे पास|near me|place> <सौ का नोट|a note of a hundred|subject> <है|is|verb>। = I have a hundred-rupee note. = mere pās sau kā noṭ hai.
    lesson: having
  hazar:
    numeral: हज़ार = thousand = hazār
    example: <किराया|rent|subject> <दस हज़ार|ten thousand|complement> <है|is|verb>। = The rent is ten thousand. = kirāyā das hazār hai.
    lesson: numbers-and-prices
