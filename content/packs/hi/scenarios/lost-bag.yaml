level: B1
title: Reporting a lost bag
setting: The customer care desk at Rajiv Chowk metro station, Delhi.
partner: { name: Farah, role: station assistant }
goals:
  explain-loss: Explain what happened
  describe-bag: Describe the bag and its contents
  request-call: Ask to be called if it is found
phrases:
  - <मेरा बैग|my bag|subject> <मेट्रो में|in the metro|place> <छूट गया|got left|verb>। = I left my bag on the metro. = merā baig meṭro mẽ chūṭ gayā.
  - <वह|it|subject> <नीले रंग का|of blue colour|complement> <है|is|verb>। = It is blue. = vah nīle raṅg kā hai.
  - <उसमें|in it|place> <मेरा पासपोर्ट|my passport|subject> <है|is|verb>। = My passport is in it. = usmẽ merā pāsporṭ hai.
  - <अगर|if|connector> <मिल जाए|it is found|verb>, <तो|then|connector> <मुझे|me|recipient> <फ़ोन कर दीजिए|please phone|verb>। = If it turns up, please call me. = agar mil jāe, to mujhe fon kar dījie.
dialogue:
  - partner: <नमस्ते|hello|expression>। <बताइए|please tell|verb>, <मैं|I|subject> <आपकी क्या मदद|what help of yours|question> <करूँ|shall do|verb>? = Hello. Tell me, how can I help you? = namaste. batāie, maĩ āpkī kyā madad karū̃?
  - learner: <मेरा बैग|my bag|subject> <मेट्रो में|in the metro|place> <छूट गया|got left|verb>। = I left my bag on the metro. = merā baig meṭro mẽ chūṭ gayā.
    goal: explain-loss
  - partner: <घबराइए|panic|verb> <मत|don't|negation>। <वह ट्रेन|that train|subject> <किस तरफ़|which way|question> <जा रही थी|was going|verb>? = Don't panic. Which way was the train going? = ghabrāie mat. vah ṭren kis taraf jā rahī thī?
  - learner: <वह|it|subject> <नोएडा जाने वाली ट्रेन|the Noida-bound train|complement> <थी|was|verb>। = It was the train to Noida. = vah noeḍā jāne vālī ṭren thī.
  - partner: <बैग|bag|subject> <देखने में|in appearance|detail> <कैसा|how|question> <है|is|verb>, <और|and|connector> <उसमें|in it|place> <क्या|what|question> <है|is|verb>? = What does the bag look like, and what is in it? = baig dekhne mẽ kaisā hai, aur usmẽ kyā hai?
  - learner: <वह|it|subject> <नीले रंग का|of blue colour|complement> <है|is|verb>। <उसमें|in it|place> <मेरा पासपोर्ट|my passport|subject> <है|is|verb>। = It is blue. My passport is in it. = vah nīle raṅg kā hai. usmẽ merā pāsporṭ hai.
    goal: describe-bag
  - partner: <मैंने|I|subject> <अगले स्टेशन को|the next station|recipient> <बता दिया है|have told|verb> <कि|that|connector> <वे|they|subject> <ट्रेन में|in the train|place> <देख लें|should look|verb>। = I have told the next station to check the train. = maĩne agle sṭeśan ko batā diyā hai ki ve ṭren mẽ dekh lẽ.
  - learner: <अगर|if|connector> <मिल जाए|it is found|verb>, <तो|then|connector> <मुझे|me|recipient> <फ़ोन कर दीजिए|please phone|verb>। = If it turns up, please call me. = agar mil jāe, to mujhe fon kar dījie.
    goal: request-call
  - partner: <ज़रूर|certainly|expression>। <यह फ़ॉर्म भरकर|having filled in this form|time> <अपना नंबर|your number|object> <लिख दीजिए|please write down|verb>। = Certainly. Fill in this form and write down your number. = zarūr. yah fôrm bharkar apnā nambar likh dījie.
  - learner: <लीजिए|please take|verb>। <क्या|question marker|question> <मैं|I|subject> <यहीं|right here|place> <इंतज़ार करूँ|shall wait|verb>? = Here you are. Shall I wait here? = lījie. kyā maĩ yahī̃ intazār karū̃?
  - partner: <जी|yes|expression>, <बैठ जाइए|please sit down|verb>। <शायद|perhaps|detail> <दस मिनट में|in ten minutes|time> <ख़बर|news|subject> <आ जाए|may come|verb>। = Yes, take a seat. We may hear in ten minutes. = jī, baiṭh jāie. śāyad das minaṭ mẽ k͟habar ā jāe.
