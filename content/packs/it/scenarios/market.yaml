level: A1
title: At the market
setting: A fruit and vegetable stall at the Ballarò market in Palermo.
partner: { name: Salvatore, role: stallholder }
goals:
  ask-price: Ask the price of something
  buy-quantity: Ask for a quantity of it
  finish-purchase: Say that you need nothing else
phrases:
  - <Quanto|how much|question> <costano|cost|verb> <le arance|the oranges|subject>? = How much are the oranges?
  - <Vorrei|I would like|verb> <un chilo di mele|a kilo of apples|object>. = I'd like a kilo of apples.
  - <Ha|do you have|verb> <dei limoni|some lemons|object>? = Do you have any lemons?
  - <Posso assaggiare|can I taste|verb>? = Can I have a taste?
  - <Basta così|enough like this|expression>, <grazie|thanks|expression>. = That's all, thanks.
dialogue:
  - partner: <Buongiorno|good day|expression>! <Che cosa|what|question> <desidera|do you wish|verb>? = Good morning! What would you like?
  - learner: <Quanto|how much|question> <costano|cost|verb> <le arance|the oranges|subject>? = How much are the oranges?
    goal: ask-price
  - partner: <Due euro|two euros|complement> <al chilo|to the kilo|detail>. <Sono|they are|verb> <molto dolci|very sweet|complement>! = Two euros a kilo. They're very sweet!
  - learner: <Allora|then|connector> <prendo|I take|verb> <un chilo di arance|a kilo of oranges|object>. = Then I'll take a kilo of oranges.
    goal: buy-quantity
  - partner: <Ecco|here they are|expression>. <Vuole|do you want|verb> <anche dei pomodori|also some tomatoes|object>? = Here you are. Would you like some tomatoes too?
  - learner: <Sì|yes|expression>, <mezzo chilo|half a kilo|object>, <per favore|please|expression>. = Yes, half a kilo, please.
  - partner: <Benissimo|very well|expression>. <Altro|anything else|object>? = Very good. Anything else?
  - learner: <No|no|expression>, <basta così|enough like this|expression>, <grazie|thanks|expression>. = No, that's all, thanks.
    goal: finish-purchase
  - partner: <Sono|they are|verb> <tre euro e cinquanta|three euros and fifty|complement>. = That's three euros fifty.
  - learner: <Ecco|here are|expression> <cinque euro|five euros|object>. = Here's five euros.
  - partner: <Ecco|here is|expression> <il resto|the change|object>. <E|and|connector> <questo limone|this lemon|subject> <è|is|verb> <un regalo|a gift|complement>! = Here's your change. And this lemon is a present!
