level: A1
title: At the café
setting: The coffee counter of a neighbourhood bakery in Belo Horizonte, at breakfast time.
partner: { name: Juliana, role: counter assistant }
goals:
  order-drink: Order a drink
  order-food: Ask for something to eat
  ask-price: Ask how much it is
phrases:
  - <Eu|I|subject> <quero|want|verb> <um café com leite|a coffee with milk|object>, <por favor|please|expression>. = I'd like a coffee with milk, please.
  - <Tem|is there|verb> <pão de queijo|bread of cheese|object>? = Do you have cheese bread?
  - <Sem açúcar|without sugar|detail>, <por favor|please|expression>. = No sugar, please.
  - <Quanto|how much|question> <é|is it|verb>? = How much is it?
  - <Posso pagar|can I pay|verb> <com cartão|with card|detail>? = Can I pay by card?
dialogue:
  - partner: <Bom dia|good day|expression>! <O que|what|question> <você|you|subject> <vai querer|are going to want|verb>? = Good morning! What would you like?
  - learner: <Bom dia|good day|expression>! <Um café com leite|a coffee with milk|object>, <por favor|please|expression>. = Good morning! A coffee with milk, please.
    goal: order-drink
  - partner: <Pequeno|small|complement> <ou|or|connector> <grande|large|complement>? = Small or large?
  - learner: <Grande|large|complement>, <sem açúcar|without sugar|detail>. = Large, no sugar.
  - partner: <E|and|connector> <para comer|to eat|detail>? <O pão de queijo|the bread of cheese|subject> <está|is|verb> <quentinho|nice and warm|complement>. = And to eat? The cheese bread is nice and warm.
  - learner: <Quero|I want|verb> <dois pães de queijo|two breads of cheese|object>, <por favor|please|expression>. = I'd like two cheese breads, please.
    goal: order-food
  - partner: <Aqui|here|place> <está|it is|verb>. <Mais alguma coisa|any more thing|object>? = Here you are. Anything else?
  - learner: <Só isso|only that|expression>. <Quanto|how much|question> <é|is it|verb>? = That's all. How much is it?
    goal: ask-price
  - partner: <São|they are|verb> <dezoito reais|eighteen reais|complement>. = That's eighteen reais.
  - learner: <Posso pagar|can I pay|verb> <com cartão|with card|detail>? = Can I pay by card?
  - partner: <Pode|you can|verb>, <sim|yes|expression>. <Obrigada|thank you|expression>! = Yes, you can. Thank you!
