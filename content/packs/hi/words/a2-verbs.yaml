level: A2
words:
  milna:
    verb: मिलना = to meet, to be available = milnā
    forms: { habitual: मिलता, past: मिला, polite request: मिलिए }
    note: With *मुझे* it means "get" or "find", as in *मुझे टिकट मिला*.
    example: <मेरी पत्नी से|with my wife|object> <मिलिए|please meet|verb>। = Meet my wife. = merī patnī se milie.
    lesson: ko-with-objects
  puchhna:
    verb: पूछना = to ask = pūchnā
    forms: { habitual: पूछता, past: पूछा, polite request: पूछिए }
    example: <उसने|he|subject> <मेरा नाम|my name|object> <पूछा|asked|verb>। = He asked my name. = usne merā nām pūchā.
    lesson: ergative-ne
  mangna:
    verb: माँगना = to ask for = mā̃gnā
    forms: { habitual: माँगता, past: माँगा, polite request: माँगिए }
    note: Use it to ask for things. To ask a question, use *पूछना*.
    example: <ड्राइवर ने|the driver|subject> <दो सौ रुपये|two hundred rupees|object> <माँगे|asked for|verb>। = The driver asked for two hundred rupees. = ḍrāivar ne do sau rupaye mā̃ge.
    lesson: ergative-ne
  kahna:
    verb: कहना = to say = kahnā
    forms: { habitual: कहता, past: कहा, polite request: कहिए }
    example: <मैं|I|subject> <कुछ|something|object> <कहना चाहती हूँ|want to say|verb>। = I want to say something. = maĩ kuch kahnā cāhtī hū̃.
    lesson: infinitives
  sochna:
    verb: सोचना = to think = socnā
    forms: { habitual: सोचता, past: सोचा, polite request: सोचिए }
    example: <मैं|I|subject> <इसके बारे में|about this|detail> <सोचूँगा|will think|verb>। = I will think about it. = maĩ iske bāre mẽ socū̃gā.
    lesson: future
  chahna:
    verb: चाहना = to want = cāhnā
    forms: { habitual: चाहता, past: चाहा }
    example: <हम|we|subject> <क़िला|fort|object> <देखना चाहते हैं|want to see|verb>। = We want to see the fort. = ham qilā dekhnā cāhte haĩ.
    lesson: infinitives
  pahunchna:
    verb: पहुँचना = to arrive = pahũcnā
    forms: { habitual: पहुँचता, past: पहुँचा, polite request: पहुँचिए }
    example: <आप|you|subject> <घर|home|place> <कब|when|question> <पहुँचे|arrived|verb>? = When did you get home? = āp ghar kab pahũce?
    lesson: simple-past
  rukna:
    verb: रुकना = to stop, to stay = ruknā
    forms: { habitual: रुकता, past: रुका, polite request: रुकिए }
    example: <हम|we|subject> <यहाँ|here|place> <तीन दिन|three days|time> <रुकेंगे|will stay|verb>। = We will stay here for three days. = ham yahā̃ tīn din rukẽge.
    lesson: future
  lautna:
    verb: लौटना = to come back = lauṭnā
    forms: { habitual: लौटता, past: लौटा, polite request: लौटिए }
    example: <पिता जी|father|subject> <देर से|late|time> <लौटे|returned|verb>। = Father came back late. = pitā jī der se lauṭe.
    lesson: simple-past
  nikalna:
    verb: निकलना = to leave, to come out = nikalnā
    forms: { habitual: निकलता, past: निकला, polite request: निकलिए }
    example: <मैं|I|subject> <सवा आठ बजे|at a quarter past eight|time> <घर से|from home|place> <निकलती हूँ|leave|verb>। = I leave home at a quarter past eight. = maĩ savā āṭh baje ghar se nikaltī hū̃.
    lesson: telling-time
  utarna:
    verb: उतरना = to get off, to go down = utarnā
    forms: { habitual: उतरता, past: उतरा, polite request: उतरिए }
    example: <मुझे|to me|recipient> <अगले स्टेशन पर|at the next station|place> <उतरना है|have to get off|verb>। = I have to get off at the next station. = mujhe agle sṭeśan par utarnā hai.
    lesson: obligation
  ghumna:
    verb: घूमना = to stroll, to go sightseeing = ghūmnā
    forms: { habitual: घूमता, past: घूमा, polite request: घूमिए }
    example: <वे|they|subject> <जयपुर घूमने|to tour Jaipur|detail> <गए हैं|have gone|verb>। = They have gone to see Jaipur. = ve jaypur ghūmne gae haĩ.
    lesson: infinitives
  bhejna:
    verb: भेजना = to send = bhejnā
    forms: { habitual: भेजता, past: भेजा, polite request: भेजिए }
    example: <मैंने|I|subject> <आपको|to you|recipient> <पता|address|object> <भेजा है|have sent|verb>। = I have sent you the address. = maĩne āpko patā bhejā hai.
    lesson: perfect-tenses
  bechna:
    verb: बेचना = to sell = becnā
    forms: { habitual: बेचता, past: बेचा, polite request: बेचिए }
    example: <वह|he|subject> <अपनी साइकिल|his bicycle|object> <बेच रहा है|is selling|verb>। = He is selling his bicycle. = vah apnī sāikil bec rahā hai.
    lesson: apna
  bulana:
    verb: बुलाना = to call over, to invite = bulānā
    forms: { habitual: बुलाता, past: बुलाया, polite request: बुलाइए }
    example: <उन्होंने|they|subject> <हमें|us|object> <खाने पर|to a meal|detail> <बुलाया है|have invited|verb>। = They have invited us to dinner. = unhõne hamẽ khāne par bulāyā hai.
    lesson: perfect-tenses
  dhona:
    verb: धोना = to wash = dhonā
    forms: { habitual: धोता, past: धोया, polite request: धोइए }
    example: <आज|today|time> <मैंने|I|subject> <बर्तन|dishes|object> <धोए|washed|verb>। = I washed the dishes today. = āj maĩne bartan dhoe.
    lesson: ergative-ne
  nahana:
    verb: नहाना = to bathe, to shower = nahānā
    forms: { habitual: नहाता, past: नहाया, polite request: नहाइए }
    example: <नहाने के लिए|for bathing|detail> <गरम पानी|hot water|subject> <है|is|verb>? = Is there hot water for a shower? = nahāne ke lie garam pānī hai?
    lesson: infinitives
  pahanna:
    verb: पहनना = to put on, to wear = pahannā
    forms: { habitual: पहनता, past: पहना, polite request: पहनिए }
    example: <तुम|you|subject> <शादी में|at the wedding|place> <क्या|what|question> <पहनोगी|will wear|verb>? = What will you wear to the wedding? = tum śādī mẽ kyā pahnogī?
    lesson: future
  chalana:
    verb: चलाना = to drive, to operate = calānā
    forms: { habitual: चलाता, past: चलाया, polite request: चलाइए }
    example: <क्या|question marker|question> <तुम|you|subject> <स्कूटर|scooter|object> <चला सकते हो|can drive|verb>? = Can you ride a scooter? = kyā tum skūṭar calā sakte ho?
    lesson: ability
  gana:
    verb: गाना = to sing = gānā
    forms: { habitual: गाता, past: गाया, polite request: गाइए }
    note: It is also a masculine noun meaning "song".
    example: <उसने|she|subject> <बहुत अच्छा|very well|detail> <गाया|sang|verb>। = She sang very well. = usne bahut acchā gāyā.
    lesson: ergative-ne
  nachna:
    verb: नाचना = to dance = nācnā
    forms: { habitual: नाचता, past: नाचा, polite request: नाचिए }
    example: <सब लोग|everyone|subject> <रात भर|all night|time> <नाचे|danced|verb>। = Everyone danced all night. = sab log rāt bhar nāce.
    lesson: simple-past
  tairna:
    verb: तैरना = to swim = tairnā
    forms: { habitual: तैरता, past: तैरा, polite request: तैरिए }
    example: <मुझे|to me|recipient> <तैरना|swimming|subject> <नहीं|not|negation> <आता|comes|verb>। = I don't know how to swim. = mujhe tairnā nahī̃ ātā.
    lesson: feelings-and-skills
  hansna:
    verb: हँसना = to laugh = hãsnā
    forms: { habitual: हँसता, past: हँसा, polite request: हँसिए }
    example: <कल|yesterday|time> <हम|we|subject> <बहुत|a lot|detail> <हँसे|laughed|verb>। = We laughed a lot yesterday. = kal ham bahut hãse.
    lesson: simple-past
  rona:
    verb: रोना = to cry = ronā
    forms: { habitual: रोता, past: रोया }
    example: <बच्ची|the little girl|subject> <क्यों|why|question> <रो रही थी|was crying|verb>? = Why was the little girl crying? = baccī kyõ ro rahī thī?
    lesson: was-and-used-to
  girna:
    verb: गिरना = to fall = girnā
    forms: { habitual: गिरता, past: गिरा }
    example: <वह|he|subject> <सीढ़ियों से|from the stairs|place> <गिरा|fell|verb>। = He fell down the stairs. = vah sīṛhiyõ se girā.
    lesson: simple-past
  dhundhna:
    verb: ढूँढना = to look for = ḍhū̃ḍhnā
    forms: { habitual: ढूँढता, past: ढूँढा, polite request: ढूँढिए }
    example: <मैं|I|subject> <अपना चश्मा|my glasses|object> <ढूँढ रहा हूँ|am looking for|verb>। = I am looking for my glasses. = maĩ apnā caśmā ḍhū̃ḍh rahā hū̃.
    lesson: apna
  badalna:
    verb: बदलना = to change = badalnā
    forms: { habitual: बदलता, past: बदला, polite request: बदलिए }
    example: <आपको|to you|recipient> <ट्रेन|train|object> <बदलनी पड़ेगी|will have to change|verb>। = You will have to change trains. = āpko ṭren badalnī paṛegī.
    lesson: obligation
  dikhana:
    verb: दिखाना = to show = dikhānā
    forms: { habitual: दिखाता, past: दिखाया, polite request: दिखाइए }
    example: <अपना टिकट|your ticket|object> <दिखाइए|please show|verb>। = Please show your ticket. = apnā ṭikaṭ dikhāie.
    lesson: apna
  lagna:
    verb: लगना = to seem, to be felt, to take (time) = lagnā
    forms: { habitual: लगता, past: लगा }
    example: <आपको|to you|recipient> <भारत|India|subject> <कैसा|how|question> <लगता है|seems|verb>? = How do you like India? = āpko bhārat kaisā lagtā hai?
    lesson: feelings-and-skills
  bhulna:
    verb: भूलना = to forget = bhūlnā
    forms: { habitual: भूलता, past: भूला, polite request: भूलिए }
    note: Its usual past is *भूल गया*, with no *ने*.
    example: <मैं|I|subject> <यह दिन|this day|object> <कभी नहीं|never|negation> <भूलूँगी|will forget|verb>। = I will never forget this day. = maĩ yah din kabhī nahī̃ bhūlū̃gī.
    lesson: future
