level: A2
title: At the doctor's
setting: A neighbourhood clinic in Dehradun during the monsoon.
partner: { name: Dr Joshi, role: family doctor }
goals:
  describe-symptoms: Describe your symptoms
  say-duration: Say how long you have had them
  ask-medicine: Ask when to take the medicine
phrases:
  - <मुझे|to me|recipient> <बुख़ार|fever|subject> <है|is|verb>। = I have a fever. = mujhe buk͟hār hai.
  - <मेरे पेट में|in my stomach|place> <दर्द|pain|subject> <है|is|verb>। = I have a stomach ache. = mere peṭ mẽ dard hai.
  - <दो दिन से|for two days|time> <तबीयत|health|subject> <ख़राब|bad|complement> <है|is|verb>। = I have been unwell for two days. = do din se tabīyat k͟harāb hai.
  - <दवा|medicine|object> <कब|when|question> <लेनी है|is to be taken|verb>? = When do I take the medicine? = davā kab lenī hai?
dialogue:
  - partner: <आइए|please come|verb>, <बैठिए|please sit|verb>। <आपको|to you|recipient> <क्या तकलीफ़|what trouble|question> <है|is|verb>? = Come in and sit down. What is the trouble? = āie, baiṭhie. āpko kyā taklīf hai?
  - learner: <मुझे|to me|recipient> <बुख़ार|fever|subject> <है|is|verb> <और|and|connector> <पेट में|in the stomach|place> <दर्द|pain|subject> <है|is|verb>। = I have a fever and a stomach ache. = mujhe buk͟hār hai aur peṭ mẽ dard hai.
    goal: describe-symptoms
  - partner: <यह|this|subject> <कब से|since when|question> <हो रहा है|is happening|verb>? = How long has this been going on? = yah kab se ho rahā hai?
  - learner: <दो दिन से|for two days|time> <तबीयत|health|subject> <ख़राब|bad|complement> <है|is|verb>। = I have been unwell for two days. = do din se tabīyat k͟harāb hai.
    goal: say-duration
  - partner: <क्या|question marker|question> <आपने|you|subject> <बाहर का खाना|outside food|object> <खाया था|had eaten|verb>? = Did you eat out? = kyā āpne bāhar kā khānā khāyā thā?
  - learner: <जी हाँ|yes|expression>, <मैंने|I|subject> <बाज़ार में|in the market|place> <चाट|chaat|object> <खाई थी|had eaten|verb>। = Yes, I had chaat in the market. = jī hā̃, maĩne bāzār mẽ cāṭ khāī thī.
  - partner: <चिंता|worry|object> <मत|don't|negation> <कीजिए|do|verb>। <मैं|I|subject> <एक दवा|a medicine|object> <लिख रही हूँ|am writing|verb>। = Don't worry. I am prescribing a medicine. = cintā mat kījie. maĩ ek davā likh rahī hū̃.
  - learner: <दवा|medicine|object> <कब|when|question> <लेनी है|is to be taken|verb>? = When do I take the medicine? = davā kab lenī hai?
    goal: ask-medicine
  - partner: <सुबह और शाम|morning and evening|time>, <खाने के बाद|after eating|time>। <ख़ूब पानी|plenty of water|object> <पीजिए|please drink|verb>। = Morning and evening, after meals. Drink plenty of water. = subah aur śām, khāne ke bād. k͟hūb pānī pījie.
  - learner: <क्या|question marker|question> <मुझे|to me|recipient> <फिर|again|time> <आना पड़ेगा|will have to come|verb>? = Will I have to come again? = kyā mujhe phir ānā paṛegā?
  - partner: <हाँ|yes|expression>, <तीन दिन बाद|after three days|time> <आइए|please come|verb>। <तब तक|until then|time> <आराम कीजिए|please rest|verb>। = Yes, come back in three days. Rest until then. = hā̃, tīn din bād āie. tab tak ārām kījie.
