level: A2
title: Taking an auto-rickshaw
setting: The auto stand outside Agra Cantt railway station, early in the morning.
partner: { name: Raju, role: auto-rickshaw driver }
goals:
  give-destination: Say where you need to go
  agree-fare: Bargain over the fare
  ask-to-stop: Tell the driver where to stop
phrases:
  - <मुझे|to me|recipient> <ताज महल|Taj Mahal|place> <जाना है|is to go|verb>। = I need to go to the Taj Mahal. = mujhe tāj mahal jānā hai.
  - <कितना|how much|question> <लेंगे|will you take|verb>? = How much will you charge? = kitnā lẽge?
  - <डेढ़ सौ में|for a hundred and fifty|detail> <चलिए|please go|verb>। = Take me for a hundred and fifty. = ḍeṛh sau mẽ calie.
  - <यहीं|right here|place> <रोकिए|please stop|verb>। = Please stop right here. = yahī̃ rokie.
  - <कितना समय|how much time|question> <लगेगा|will it take|verb>? = How long will it take? = kitnā samay lagegā?
dialogue:
  - partner: <ऑटो|auto|subject> <चाहिए|is wanted|verb>? <बताइए|please tell|verb>, <कहाँ|where|question> <जाना है|is to go|verb>? = Need an auto? Tell me, where to? = ôṭo cāhie? batāie, kahā̃ jānā hai?
  - learner: <मुझे|to me|recipient> <ताज महल|Taj Mahal|place> <जाना है|is to go|verb>। <कितना|how much|question> <लेंगे|will you take|verb>? = I need to go to the Taj Mahal. How much will you charge? = mujhe tāj mahal jānā hai. kitnā lẽge?
    goal: give-destination
  - partner: <दो सौ रुपये|two hundred rupees|subject> <लगेंगे|will be needed|verb>। = It will be two hundred rupees. = do sau rupaye lagẽge.
  - learner: <यह|this|subject> <ज़्यादा|too much|complement> <है|is|verb>, <भैया|brother|expression>। <डेढ़ सौ में|for a hundred and fifty|detail> <चलिए|please go|verb>। = That's too much. Take me for a hundred and fifty. = yah zyādā hai, bhaiyā. ḍeṛh sau mẽ calie.
    goal: agree-fare
  - partner: <ठीक है|all right|expression>, <बैठिए|please sit|verb>। <आप|you|subject> <आज की पहली सवारी|today's first passenger|complement> <हैं|are|verb>। = All right, get in. You are my first passenger today. = ṭhīk hai, baiṭhie. āp āj kī pahlī savārī haĩ.
  - learner: <कितना समय|how much time|question> <लगेगा|will it take|verb>? = How long will it take? = kitnā samay lagegā?
  - partner: <सड़क|road|subject> <ख़ाली|empty|complement> <है|is|verb>, <जल्दी|soon|time> <पहुँचेंगे|we will arrive|verb>। <आपको|to you|recipient> <कहाँ|where|question> <उतरना है|is to get off|verb>? = The road is clear, so we'll be there soon. Where do you want to get off? = saṛak k͟hālī hai, jaldī pahũcẽge. āpko kahā̃ utarnā hai?
  - learner: <टिकट घर के पास|near the ticket office|place> <रोकिए|please stop|verb>। = Please stop near the ticket office. = ṭikaṭ ghar ke pās rokie.
    goal: ask-to-stop
  - partner: <लीजिए|here you are|expression>, <पहुँच गए|we have arrived|verb>। <खुले पैसे|loose money|subject> <हैं|are|verb>? = Here we are. Do you have change? = lījie, pahũc gae. khule paise haĩ?
  - learner: <जी हाँ|yes|expression>, <ये|these|object> <लीजिए|please take|verb>। = Yes, here you are. = jī hā̃, ye lījie.
  - partner: <शुक्रिया|thanks|expression>। <अपना सामान|your luggage|object> <मत|don't|negation> <भूलिए|forget|verb>! = Thanks. Don't forget your things! = śukriyā. apnā sāmān mat bhūlie!
