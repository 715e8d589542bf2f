level: A1
title: Buying fruit
setting: A fruit cart near Assi Ghat, Varanasi, in the mango season.
partner: { name: Ramesh, role: fruit seller }
goals:
  ask-stock: Ask whether he has the fruit you want
  ask-price: Ask the price
  give-quantity: Say how much you want
phrases:
  - <आपके पास|with you|place> <आम|mangoes|subject> <हैं|are|verb>? = Do you have mangoes? = āpke pās ām haĩ?
  - <इनका दाम|their price|subject> <क्या|what|question> <है|is|verb>? = What is the price of these? = inkā dām kyā hai?
  - <दो किलो|two kilos|object> <दीजिए|please give|verb>। = Two kilos, please. = do kilo dījie.
  - <थोड़ा|a little|detail> <कम कीजिए|please reduce|verb>। = Please bring the price down a little. = thoṛā kam kījie.
dialogue:
  - partner: <आइए|please come|verb>! <सब फल|all the fruits|subject> <ताज़े|fresh|complement> <हैं|are|verb>। <क्या|what|question> <चाहिए|is wanted|verb>? = Come and see! All the fruit is fresh. What would you like? = āie! sab phal tāze haĩ. kyā cāhie?
  - learner: <आपके पास|with you|place> <आम|mangoes|subject> <हैं|are|verb>? = Do you have mangoes? = āpke pās ām haĩ?
    goal: ask-stock
  - partner: <जी हाँ|yes|expression>, <ये|these|object> <देखिए|please look at|verb>। <बहुत मीठे|very sweet|complement> <हैं|are|verb>। = Yes, look at these. They are very sweet. = jī hā̃, ye dekhie. bahut mīṭhe haĩ.
  - learner: <इनका दाम|their price|subject> <क्या|what|question> <है|is|verb>? = What is the price of these? = inkā dām kyā hai?
    goal: ask-price
  - partner: <सौ रुपये|a hundred rupees|complement> <किलो|per kilo|detail>। = A hundred rupees a kilo. = sau rupaye kilo.
  - learner: <बहुत महँगे|very expensive|complement> <हैं|are|verb>। <थोड़ा|a little|detail> <कम कीजिए|please reduce|verb>। = They are very expensive. Please come down a little. = bahut mahãge haĩ. thoṛā kam kījie.
  - partner: <अच्छा|well|expression>, <आपके लिए|for you|recipient> <नब्बे|ninety|complement>। <कितने|how many|question> <चाहिए|are wanted|verb>? = Well, ninety for you. How many do you want? = acchā, āpke lie nabbe. kitne cāhie?
  - learner: <दो किलो|two kilos|object> <दीजिए|please give|verb>। = Two kilos, please. = do kilo dījie.
    goal: give-quantity
  - partner: <लीजिए|please take|verb>। <आपके पास|with you|place> <थैला|bag|subject> <है|is|verb>? = Here you are. Do you have a bag? = lījie. āpke pās thailā hai?
  - learner: <जी हाँ|yes|expression>। <पैसे|money|object> <लीजिए|please take|verb>। = Yes. Here is the money. = jī hā̃. paise lījie.
  - partner: <धन्यवाद|thank you|expression>! <कल|tomorrow|time> <फिर|again|time> <आइए|please come|verb>। = Thank you! Come again tomorrow. = dhanyavād! kal phir āie.
