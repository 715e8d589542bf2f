level: A1
title: At the café
setting: The counter of a busy bar in Trastevere, Rome, at breakfast time.
partner: { name: Francesca, role: barista }
goals:
  order-drink: Order a drink
  order-food: Ask for something to eat
  ask-price: Ask how much it is
phrases:
  - <Un caffè|a coffee|object>, <per favore|please|expression>. = An espresso, please.
  - <Vorrei|I would like|verb> <un cornetto|a croissant|object>. = I'd like a croissant.
  - <Posso avere|can I have|verb> <un bicchiere d'acqua|a glass of water|object>? = Can I have a glass of water?
  - <Quanto|how much|question> <costa|does it cost|verb>? = How much is it?
  - <Posso pagare|can I pay|verb> <con la carta|with the card|detail>? = Can I pay by card?
dialogue:
  - partner: <Buongiorno|good day|expression>! <Che cosa|what|question> <prende|do you take|verb>? = Good morning! What will you have?
  - learner: <Un cappuccino|a cappuccino|object>, <per favore|please|expression>. = A cappuccino, please.
    goal: order-drink
  - partner: <Subito|at once|time>. <Vuole|do you want|verb> <qualcosa da mangiare|something to eat|object>? = Right away. Would you like something to eat?
  - learner: <Sì|yes|expression>, <vorrei|I would like|verb> <un cornetto|a croissant|object>. = Yes, I'd like a croissant.
    goal: order-food
  - partner: <Alla crema|with custard|detail> <o|or|connector> <alla marmellata|with jam|detail>? = With custard or jam?
  - learner: <Alla crema|with custard|detail>, <grazie|thanks|expression>. = With custard, thanks.
  - partner: <Ecco|here is|expression> <a Lei|to you|recipient>. <Desidera|do you wish|verb> <altro|anything else|object>? = Here you are. Would you like anything else?
  - learner: <No, grazie|no, thanks|expression>. <Quant'è|how much is it|question>? = No, thanks. How much is that?
    goal: ask-price
  - partner: <Sono|they are|verb> <tre euro|three euros|complement>. = That's three euros.
  - learner: <Posso pagare|can I pay|verb> <con la carta|with the card|detail>? = Can I pay by card?
  - partner: <Certo|certainly|expression>. <Ecco|here is|expression> <lo scontrino|the receipt|object>. <Buona giornata|good day|expression>! = Of course. Here's your receipt. Have a good day!
