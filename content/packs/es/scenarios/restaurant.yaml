level: A2
title: Lunch at a restaurant
setting: A family-run restaurant by the harbour in Veracruz, at three in the afternoon.
partner: { name: Javier, role: waiter }
goals:
  ask-recommendation: Ask for a recommendation
  state-restriction: Mention something you cannot eat
  ask-bill: Ask for the bill
phrases:
  - ¿<Qué|what|question> <me|to me|recipient> <recomienda|do you recommend|verb>? = What do you recommend?
  - ¿<Qué|what|question> <lleva|carries|verb> <la salsa|the sauce|subject>? = What's in the sauce?
  - <No|not|negation> <puedo comer|I can eat|verb> <nueces|nuts|object>. = I can't eat nuts.
  - ¿<Pica|does it sting|verb> <mucho|a lot|detail>? = Is it very spicy?
  - ¿<Me|to me|recipient> <trae|do you bring|verb> <la cuenta|the bill|object>? = Could you bring me the bill?
dialogue:
  - partner: <Buenas tardes|good afternoons|expression>. ¿<Ya|already|time> <sabe|do you know|verb> <qué va a pedir|what you are going to order|object>? = Good afternoon. Do you know what you'd like to order?
  - learner: <Todavía|still|time> <no|not|negation>. ¿<Qué|what|question> <me|to me|recipient> <recomienda|do you recommend|verb>? = Not yet. What do you recommend?
    goal: ask-recommendation
  - partner: <El pescado a la veracruzana|the Veracruz-style fish|subject> <es|is|verb> <nuestro mejor platillo|our best dish|complement>. = The Veracruz-style fish is our best dish.
  - learner: ¿<Qué|what|question> <lleva|does it carry|verb>? <No|not|negation> <puedo comer|I can eat|verb> <nueces|nuts|object>. = What's in it? I can't eat nuts.
    goal: state-restriction
  - partner: <Lleva|it carries|verb> <jitomate, cebolla y aceitunas|tomato, onion and olives|object>. <No|not|negation> <tiene|it has|verb> <nueces|nuts|object>. = It has tomato, onion and olives. There are no nuts in it.
  - learner: <Entonces|then|connector> <lo|it|object> <voy a probar|I am going to try|verb>. = Then I'll try it.
  - partner: <Veo|I see|verb> <que ya terminó|that you already finished|object>. ¿<Le|to you|recipient> <gustó|was it pleasing|verb>? = I see you've finished. Did you like it?
  - learner: <Me|to me|recipient> <encantó|it was delightful|verb>. ¿<Me|to me|recipient> <trae|do you bring|verb> <la cuenta|the bill|object>, <por favor|please|expression>? = I loved it. Could you bring me the bill, please?
    goal: ask-bill
  - partner: <Enseguida|right away|time>. ¿<Quiere agregar|do you want to add|verb> <propina|tip|object>? = Right away. Would you like to add a tip?
  - learner: <Sí|yes|expression>, <el quince por ciento|the fifteen per cent|object>. = Yes, fifteen per cent.
  - partner: <Muy amable|very kind|expression>. ¡<Vuelva|come back|verb> <pronto|soon|time>! = That's very kind. Come back soon!
