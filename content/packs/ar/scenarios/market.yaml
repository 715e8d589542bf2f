level: A1
title: At the market
setting: A stall selling dates and spices in Mutrah Souq, Muscat.
partner: { name: Salim, role: stallholder }
goals:
  ask-price: Ask the price of the dates
  bargain: Say that it is expensive
  buy-amount: Say how much you want to buy
phrases:
  - <بكم|for how much|question> <هذا التمر|these dates|subject>؟ = How much are these dates? = bi-kam hādhā t-tamr?
  - <هذا|this|subject> <غالٍ|expensive|complement> <قليلًا|a little|detail>. = That's a little expensive. = hādhā ghālin qalīlan.
  - <أريد|I want|verb> <نصف كيلو|half a kilo|object>. = I'd like half a kilo. = urīd niṣf kīlū.
  - <هل|yes or no|question> <عندكَ|you have|place> <عسل|honey|subject>؟ = Do you have honey? = hal ʿindaka ʿasal?
  - <هذا|this|subject> <كل شيء|everything|complement>. = That's everything. = hādhā kull shayʾ.
dialogue:
  - partner: <السلام عليكم|peace be upon you|expression>! <عندي|I have|place> <تمر ممتاز|excellent dates|subject> <اليوم|today|time>. = Hello! I have excellent dates today. = as-salāmu ʿalaykum! ʿindī tamr mumtāz al-yawm.
  - learner: <وعليكم السلام|and upon you peace|expression>. <من أين|from where|question> <هذا التمر|these dates|subject>؟ = Hello. Where are these dates from? = wa-ʿalaykumu s-salām. min ayna hādhā t-tamr?
  - partner: <من نزوى|from Nizwa|place>. <هو|it|subject> <حلو جدًا|very sweet|complement>. = From Nizwa. They're very sweet. = min Nizwā. huwa ḥulw jiddan.
  - learner: <بكم|for how much|question> <الكيلو|the kilo|subject>؟ = How much is a kilo? = bi-kam al-kīlū?
    goal: ask-price
  - partner: <الكيلو|the kilo|subject> <بأربعة ريالات|for four rials|complement>. = It's four rials a kilo. = al-kīlū bi-arbaʿat riyālāt.
  - learner: <هذا|this|subject> <غالٍ|expensive|complement> <قليلًا|a little|detail>. = That's a little expensive. = hādhā ghālin qalīlan.
    goal: bargain
  - partner: <حسنًا|all right|expression>، <بثلاثة ريالات|for three rials|detail>. <هذا|this|subject> <سعر خاص|a special price|complement>! = All right, three rials. That's a special price! = ḥasanan, bi-thalāthat riyālāt. hādhā siʿr khāṣṣ!
  - learner: <شكرًا|thanks|expression>. <أريد|I want|verb> <نصف كيلو|half a kilo|object>. = Thanks. I'd like half a kilo. = shukran. urīd niṣf kīlū.
    goal: buy-amount
  - partner: <أي شيء آخر|any other thing|question>؟ <عندي|I have|place> <عسل|honey|subject> <أيضًا|also|detail>. = Anything else? I have honey too. = ayy shayʾ ākhar? ʿindī ʿasal ayḍan.
  - learner: <لا|no|expression>، <هذا|this|subject> <كل شيء|everything|complement>. = No, that's everything. = lā, hādhā kull shayʾ.
  - partner: <الحساب|the bill|subject> <ريال ونصف|a rial and a half|complement>. <شكرًا|thanks|expression>! = That's one and a half rials. Thank you! = al-ḥisāb riyāl wa-niṣf. shukran!
