level: A1
title: Buying fruit at the market
setting: A fruit stall in the Benito Juárez market in Oaxaca.
partner: { name: Carmen, role: stallholder }
goals:
  ask-price: Ask what some fruit costs
  buy-quantity: Say how much you want
  ask-payment: Ask if you can pay by card
phrases:
  - ¿<Cuánto|how much|question> <cuestan|cost|verb> <los mangos|the mangoes|subject>? = How much are the mangoes?
  - ¿<Me|to me|recipient> <da|do you give|verb> <medio kilo|half kilo|object>? = Could I have half a kilo?
  - ¿<Tiene|do you have|verb> <aguacates|avocados|object>? = Do you have avocados?
  - <Es|it is|verb> <todo|all|complement>, <gracias|thanks|expression>. = That's all, thanks.
  - ¿<Puedo pagar|can I pay|verb> <con tarjeta|with card|detail>? = Can I pay by card?
dialogue:
  - partner: ¡<Buenos días|good days|expression>! ¿<Qué|what|question> <va a llevar|are you going to take|verb>? = Good morning! What can I get you?
  - learner: ¿<Cuánto|how much|question> <cuestan|cost|verb> <los mangos|the mangoes|subject>? = How much are the mangoes?
    goal: ask-price
  - partner: <Cuarenta pesos|forty pesos|complement> <el kilo|the kilo|detail>. <Están|they are|verb> <muy dulces|very sweet|complement>. = Forty pesos a kilo. They're very sweet.
  - learner: <Quiero|I want|verb> <dos kilos|two kilos|object>, <por favor|please|expression>. = I'd like two kilos, please.
    goal: buy-quantity
  - partner: ¿<Algo más|something more|object>? <Hoy|today|time> <tengo|I have|verb> <aguacates|avocados|object>. = Anything else? I have avocados today.
  - learner: <Un aguacate|one avocado|object> <y|and|connector> <es|it is|verb> <todo|all|complement>. = One avocado, and that's all.
  - partner: <Son|they are|verb> <cien pesos|hundred pesos|complement> <en total|in total|detail>. = That's a hundred pesos altogether.
  - learner: ¿<Puedo pagar|can I pay|verb> <con tarjeta|with card|detail>? = Can I pay by card?
    goal: ask-payment
  - partner: <No|no|expression>, <solo|only|detail> <acepto|I accept|verb> <efectivo|cash|object>. = No, I only take cash.
  - learner: <Está bien|it is well|expression>. <Tengo|I have|verb> <un billete de cien|a note of hundred|object>. = That's fine. I have a hundred-peso note.
  - partner: <Gracias|thanks|expression>. <Esta mandarina|this tangerine|subject> <es|is|verb> <un regalo|a gift|complement>. = Thank you. This tangerine is a gift.
