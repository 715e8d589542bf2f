level: B2
title: A job interview
setting: The meeting room of a travel company in Gurugram.
partner: { name: Nandini, role: hiring manager }
goals:
  describe-experience: Describe your work experience
  explain-challenge: Explain how you handled a problem
  ask-about-role: Ask a question about the job
phrases:
  - <मुझे|to me|recipient> <इस क्षेत्र में|in this field|place> <पाँच साल का अनुभव|five years' experience|subject> <है|is|verb>। = I have five years' experience in this field. = mujhe is kṣetra mẽ pā̃c sāl kā anubhav hai.
  - <मुझे|to me|recipient> <पूरी टीम की ज़िम्मेदारी|responsibility for the whole team|subject> <दी गई|was given|verb>। = I was put in charge of the whole team. = mujhe pūrī ṭīm kī zimmedārī dī gaī.
  - <काम करते हुए|while working|time> <मैंने|I|subject> <बहुत कुछ|a great deal|object> <सीखा|learned|verb>। = I learned a great deal on the job. = kām karte hue maĩne bahut kuch sīkhā.
  - <क्या|question marker|question> <नए कर्मचारियों को|to new employees|recipient> <प्रशिक्षण|training|subject> <दिया जाता है|is given|verb>? = Are new employees given training? = kyā nae karmacāriyõ ko praśikṣaṇ diyā jātā hai?
dialogue:
  - partner: <आपका स्वागत है|welcome|expression>। <सबसे पहले|first of all|time> <अपने अनुभव के बारे में|about your experience|detail> <बताइए|please tell|verb>। = Welcome. First of all, tell me about your experience. = āpkā svāgat hai. sabse pahle apne anubhav ke bāre mẽ batāie.
  - learner: <मुझे|to me|recipient> <पर्यटन में|in tourism|place> <काम करते हुए|working|detail> <पाँच साल|five years|subject> <हो गए हैं|have passed|verb>। = I have been working in tourism for five years. = mujhe paryaṭan mẽ kām karte hue pā̃c sāl ho gae haĩ.
    goal: describe-experience
  - partner: <इस दौरान|during this time|time> <मुश्किलें भी|difficulties too|subject> <आई होंगी|must have come|verb>। <कोई उदाहरण|some example|object> <दीजिए|please give|verb>। = There must have been difficulties along the way. Give me an example. = is daurān muśkilẽ bhī āī hõgī. koī udāhraṇ dījie.
  - learner: <एक बार|once|time> <उड़ान|flight|subject> <रद्द कर दी गई|was cancelled|verb>, <तो|so|connector> <मैंने|I|subject> <यात्रियों के लिए|for the travellers|recipient> <बस|bus|object> <मँगवाई|sent for|verb>। = Once a flight was cancelled, so I had a bus brought for the passengers. = ek bār uṛān radd kar dī gaī, to maĩne yātriyõ ke lie bas mãgvāī.
    goal: explain-challenge
  - partner: <अगर|if|connector> <यह उपाय|this solution|subject> <काम न आता|had not worked|verb>, <तो|then|connector> <आपका अगला क़दम|your next step|subject> <क्या|what|question> <होता|would have been|verb>? = If that had not worked, what would your next step have been? = agar yah upāy kām na ātā, to āpkā aglā qadam kyā hotā?
  - learner: <तब|then|connector> <सबको|everyone|object> <होटल में|in a hotel|place> <ठहराया जाता|would have been put up|verb>। = Then everyone would have been put up in a hotel. = tab sabko hoṭal mẽ ṭhahrāyā jātā.
  - partner: <सोच|thinking|subject> <तो|certainly|particle> <अच्छी|good|complement> <है|is|verb>। <आपका कोई सवाल|any question of yours|subject> <हो|be|verb> <तो|then|connector> <पूछिए|please ask|verb>। = That is good thinking. If you have any questions, do ask. = soc to acchī hai. āpkā koī savāl ho to pūchie.
  - learner: <क्या|question marker|question> <नए कर्मचारियों को|to new employees|recipient> <प्रशिक्षण|training|subject> <दिया जाता है|is given|verb>? = Are new employees given training? = kyā nae karmacāriyõ ko praśikṣaṇ diyā jātā hai?
    goal: ask-about-role
  - partner: <पहले ही महीने में|in the very first month|time> <सारा काम|all the work|subject> <विस्तार से|in detail|detail> <समझाया जाता है|is explained|verb>। = The whole job is explained in detail in the very first month. = pahle hī mahīne mẽ sārā kām vistār se samjhāyā jātā hai.
  - learner: <फ़ैसला|decision|subject> <कब तक|by when|question> <लिया जाएगा|will be taken|verb>? = When will the decision be made? = faislā kab tak liyā jāegā?
  - partner: <शुक्रवार तक|by Friday|time> <आपको|you|recipient> <सूचित कर दिया जाएगा|will be informed|verb>। <आने के लिए|for coming|detail> <धन्यवाद|thank you|expression>। = You will be informed by Friday. Thank you for coming. = śukravār tak āpko sūcit kar diyā jāegā. āne ke lie dhanyavād.
