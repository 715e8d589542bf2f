level: A1
title: At the café
setting: A busy café in Coyoacán, Mexico City, on a Saturday morning.
partner: { name: Lucía, role: barista }
goals:
  order-drink: Order a drink
  order-food: Ask for something to eat
  ask-price: Ask how much it is
phrases:
  - <Quiero|I want|verb> <un café|a coffee|object>, <por favor|please|expression>. = I'd like a coffee, please.
  - ¿<Me|to me|recipient> <da|do you give|verb> <un pan dulce|a sweet bread|object>? = Could I have a pastry?
  - <Sin azúcar|without sugar|detail>, <gracias|thanks|expression>. = No sugar, thanks.
  - <Es|it is|verb> <para llevar|for carrying|complement>. = It's to take away.
  - ¿<Cuánto|how much|question> <es|is it|verb>? = How much is it?
dialogue:
  - partner: ¡<Buenos días|good days|expression>! ¿<Qué|what|question> <desea tomar|do you wish to drink|verb>? = Good morning! What would you like to drink?
  - learner: <Quiero|I want|verb> <un café con leche|a coffee with milk|object>, <por favor|please|expression>. = I'd like a coffee with milk, please.
    goal: order-drink
  - partner: <Claro|of course|expression>. ¿<Chico o grande|small or large|complement>? = Of course. Small or large?
  - learner: <Grande|large|complement> <y|and|connector> <sin azúcar|without sugar|detail>. = Large, with no sugar.
  - partner: ¿<Quiere|do you want|verb> <algo de comer|something to eat|object>? = Would you like something to eat?
  - learner: <Sí|yes|expression>, <un pan dulce|a sweet bread|object>, <por favor|please|expression>. = Yes, a pastry, please.
    goal: order-food
  - partner: ¿<Es|is it|verb> <para aquí|for here|complement> <o|or|connector> <para llevar|for carrying|complement>? = Is that for here or to take away?
  - learner: <Para aquí|for here|complement>. ¿<Cuánto|how much|question> <es|is it|verb>? = For here. How much is it?
    goal: ask-price
  - partner: <Son|they are|verb> <noventa pesos|ninety pesos|complement>. = That's ninety pesos.
  - learner: <Aquí|here|place> <tiene|you have|verb>. <Gracias|thanks|expression>. = Here you are. Thank you.
  - partner: <Gracias a usted|thanks to you|expression>. ¡<Buen provecho|good benefit|expression>! = Thank you. Enjoy!
