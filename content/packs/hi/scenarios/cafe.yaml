level: A1
title: At the café
setting: A small tea shop in Hazratganj, Lucknow, at four in the afternoon.
partner: { name: Imran, role: waiter }
goals:
  order-drink: Order a drink
  order-food: Ask for something to eat
  ask-price: Ask how much it is
phrases:
  - <एक चाय|one tea|object> <दीजिए|please give|verb>। = One tea, please. = ek cāy dījie.
  - <मुझे|to me|recipient> <दो समोसे|two samosas|subject> <चाहिए|are wanted|verb>। = I would like two samosas. = mujhe do samose cāhie.
  - <चीनी|sugar|object> <कम|less|detail> <डालिए|please put in|verb>। = Not much sugar, please. = cīnī kam ḍālie.
  - <कितने पैसे|how much money|question> <हुए|became|verb>? = How much does it come to? = kitne paise hue?
  - <खाने में|in food|detail> <क्या|what|question> <है|is|verb>? = What is there to eat? = khāne mẽ kyā hai?
dialogue:
  - partner: <आइए|please come|verb>, <बैठिए|please sit|verb>! <आपको|to you|recipient> <क्या|what|question> <चाहिए|is wanted|verb>? = Come in, have a seat! What would you like? = āie, baiṭhie! āpko kyā cāhie?
  - learner: <एक चाय|one tea|object> <दीजिए|please give|verb>। = One tea, please. = ek cāy dījie.
    goal: order-drink
  - partner: <ज़रूर|certainly|expression>। <चीनी|sugar|subject> <कम|less|complement> <या|or|connector> <ज़्यादा|more|complement>? = Certainly. A little sugar or a lot? = zarūr. cīnī kam yā zyādā?
  - learner: <चीनी|sugar|object> <कम|less|detail> <डालिए|please put in|verb>। = Not much sugar, please. = cīnī kam ḍālie.
  - partner: <ठीक है|all right|expression>। <और कुछ|anything else|object>? <समोसे|samosas|subject> <गरम|hot|complement> <हैं|are|verb>। = All right. Anything else? The samosas are hot. = ṭhīk hai. aur kuch? samose garam haĩ.
  - learner: <मुझे|to me|recipient> <दो समोसे|two samosas|subject> <चाहिए|are wanted|verb>। = I would like two samosas. = mujhe do samose cāhie.
    goal: order-food
  - partner: <यह|this|object> <लीजिए|please take|verb>। <हरी चटनी भी|green chutney too|subject> <है|is|verb>। = Here you are. There is green chutney too. = yah lījie. harī caṭnī bhī hai.
  - learner: <शुक्रिया|thanks|expression>। <कितने पैसे|how much money|question> <हुए|became|verb>? = Thanks. How much does it come to? = śukriyā. kitne paise hue?
    goal: ask-price
  - partner: <पचास रुपये|fifty rupees|subject> <हुए|became|verb>। = That comes to fifty rupees. = pacās rupaye hue.
  - learner: <लीजिए|please take|verb>। <चाय|tea|subject> <बहुत अच्छी|very good|complement> <है|is|verb>। = Here you are. The tea is very good. = lījie. cāy bahut acchī hai.
  - partner: <शुक्रिया|thanks|expression>! <फिर|again|time> <आइए|please come|verb>। = Thank you! Come again. = śukriyā! phir āie.
