level: B1
title: Dinner with a family
setting: A friend's family home in Indore, the evening before Diwali.
partner: { name: Kamla, role: your friend's mother }
goals:
  praise-food: Praise the food
  decline-more: Politely turn down another helping
  ask-festival: Ask how the family celebrates Diwali
phrases:
  - <आपने|you|subject> <बहुत स्वादिष्ट खाना|very tasty food|object> <बनाया है|have made|verb>। = You have made a delicious meal. = āpne bahut svādiṣṭ khānā banāyā hai.
  - <बस|enough|expression>, <मेरा पेट|my stomach|subject> <भर गया|has filled up|verb>। = No more, I am full. = bas, merā peṭ bhar gayā.
  - <आप लोग|you people|subject> <दिवाली|Diwali|object> <कैसे|how|question> <मनाते हैं|celebrate|verb>? = How do you all celebrate Diwali? = āp log divālī kaise manāte haĩ?
  - <मैं|I|subject> <कुछ मदद|some help|object> <करूँ|shall do|verb>? = Shall I help? = maĩ kuch madad karū̃?
dialogue:
  - partner: <इसे|this|object> <अपना ही घर|your very own home|complement> <समझिए|please consider|verb>। <बताइए|please tell|verb>, <खाना|food|subject> <कैसा|how|question> <लगा|seemed|verb>? = Make yourself at home. Tell me, how did you like the food? = ise apnā hī ghar samjhie. batāie, khānā kaisā lagā?
  - learner: <आपने|you|subject> <बहुत स्वादिष्ट खाना|very tasty food|object> <बनाया है|have made|verb>, <आंटी|auntie|expression>। = You have made a delicious meal, Auntie. = āpne bahut svādiṣṭ khānā banāyā hai, āṇṭī.
    goal: praise-food
  - partner: <तो|then|connector> <दो पूरियाँ और|two more puris|object> <लीजिए|please take|verb>। <आपने|you|subject> <कुछ|anything|object> <खाया ही|ate at all|verb> <नहीं|not|negation>! = Then have two more puris. You have hardly eaten a thing! = to do pūriyā̃ aur lījie. āpne kuch khāyā hī nahī̃!
  - learner: <बस|enough|expression>, <शुक्रिया|thanks|expression>। <सच में|truly|detail> <मेरा पेट|my stomach|subject> <भर गया|has filled up|verb>। = No more, thank you. I really am full. = bas, śukriyā. sac mẽ merā peṭ bhar gayā.
    goal: decline-more
  - partner: <अच्छा|all right|expression>, <लेकिन|but|connector> <मिठाई|sweets|object> <चखनी पड़ेगी|will have to taste|verb>। <दिवाली के लिए|for Diwali|detail> <बनाई है|have made|verb>। = All right, but you must taste the sweets. I made them for Diwali. = acchā, lekin miṭhāī cakhnī paṛegī. divālī ke lie banāī hai.
  - learner: <ज़रूर|certainly|expression>। <आप लोग|you people|subject> <दिवाली|Diwali|object> <कैसे|how|question> <मनाते हैं|celebrate|verb>? = Of course. How do you all celebrate Diwali? = zarūr. āp log divālī kaise manāte haĩ?
    goal: ask-festival
  - partner: <हम|we|subject> <लक्ष्मी पूजा करके|having worshipped Lakshmi|time> <पूरे घर में|in the whole house|place> <दीये|oil lamps|object> <जलाते हैं|light|verb>। = We pray to Lakshmi and then light lamps all over the house. = ham lakṣmī pūjā karke pūre ghar mẽ dīye jalāte haĩ.
  - learner: <अगर|if|connector> <आप|you|subject> <चाहें|wish|verb>, <तो|then|connector> <मैं|I|subject> <कल आकर|coming tomorrow|time> <मदद करूँ|shall help|verb>? = If you like, shall I come and help tomorrow? = agar āp cāhẽ, to maĩ kal ākar madad karū̃?
  - partner: <क्यों नहीं|why not|expression>! <हम|we|subject> <मिलकर|together|detail> <रंगोली|rangoli|object> <बनाएँगे|will make|verb>। = Why not! We'll make a rangoli together. = kyõ nahī̃! ham milkar raṅgolī banāẽge.
  - learner: <मैं|I|subject> <कितने बजे|at what time|question> <आऊँ|shall come|verb>? = What time shall I come? = maĩ kitne baje āū̃?
  - partner: <चार बजे तक|by four|time> <आ जाइए|please come|verb>, <और|and|connector> <खाना खाकर|having eaten|detail> <मत|don't|negation> <आइए|come|verb>! = Be here by four, and don't eat before you come! = cār baje tak ā jāie, aur khānā khākar mat āie!
