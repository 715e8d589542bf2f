level: A1
words:
  agua:
    noun: água = water
    gender: f
    article: a
    forms: { plural: águas }
    example: <Uma água sem gás|a water without gas|object>, <por favor|please|expression>. = A still water, please.
    lesson: noun-gender
  cafe:
    noun: café = coffee
    gender: m
    article: o
    forms: { plural: cafés }
    note: Breakfast is *café da manhã*, whatever you drink with it.
    example: <O café|the coffee|subject> <está|is|verb> <pronto|ready|complement>. = The coffee is ready.
    lesson: ser-vs-estar
  leite:
    noun: leite = milk
    gender: m
    article: o
    forms: { plural: leites }
    example: <Ela|she|subject> <não|not|negation> <bebe|drinks|verb> <leite|milk|object>. = She doesn't drink milk.
    lesson: present-er-ir
  suco:
    noun: suco = juice
    gender: m
    article: o
    forms: { plural: sucos }
    example: <Tem|is there|verb> <suco de caju|juice of cashew fruit|object>? = Do you have cashew juice?
    lesson: ter-and-numbers
  cerveja:
    noun: cerveja = beer
    gender: f
    article: a
    forms: { plural: cervejas }
    example: <A cerveja|the beer|subject> <está|is|verb> <gelada|ice-cold|complement>. = The beer is ice-cold.
    lesson: estar
  pao:
    noun: pão = bread, bread roll
    gender: m
    article: o
    forms: { plural: pães }
    example: <Quatro pães|four rolls|object>, <por favor|please|expression>. = Four rolls, please.
    lesson: plurals
  queijo:
    noun: queijo = cheese
    gender: m
    article: o
    forms: { plural: queijos }
    example: <Esse queijo|this cheese|subject> <é|is|verb> <de Minas|from Minas|place>. = This cheese is from Minas.
    lesson: demonstratives
  arroz:
    noun: arroz = rice
    gender: m
    article: o
    forms: { plural: arrozes }
    example: <Eu|I|subject> <faço|make|verb> <arroz|rice|object> <com alho|with garlic|detail>. = I make rice with garlic.
    lesson: querer-poder-fazer
  feijao:
    noun: feijão = beans
    gender: m
    article: o
    forms: { plural: feijões }
    note: As a food it is singular, like English "rice".
    example: <A gente|we|subject> <come|eats|verb> <feijão|beans|object> <todo dia|every day|time>. = We eat beans every day.
    lesson: a-gente
  carne:
    noun: carne = meat
    gender: f
    article: a
    forms: { plural: carnes }
    note: On menus it often means beef, so a dish *sem carne* may still have chicken or ham.
    example: <O pastel|the pastry|subject> <é|is|verb> <de carne|of meat|complement>? = Is it a meat pastry?
    lesson: negation-and-questions
  frango:
    noun: frango = chicken (as food)
    gender: m
    article: o
    forms: { plural: frangos }
    example: <Quero|I want|verb> <frango com salada|chicken with salad|object>. = I'd like chicken with salad.
    lesson: querer-poder-fazer
  peixe:
    noun: peixe = fish
    gender: m
    article: o
    forms: { plural: peixes }
    example: <O peixe|the fish|subject> <está|is|verb> <fresco|fresh|complement>? = Is the fish fresh?
    lesson: ser-vs-estar
  ovo:
    noun: ovo = egg
    gender: m
    article: o
    forms: { plural: ovos }
    example: <Precisamos|we need|verb> <de três ovos|of three eggs|object>. = We need three eggs.
    lesson: gostar-de
  fruta:
    noun: fruta = fruit
    gender: f
    article: a
    forms: { plural: frutas }
    example: <As frutas|the fruits|subject> <são|are|verb> <baratas|cheap|complement> <aqui|here|place>. = Fruit is cheap here.
    lesson: adjective-agreement
  laranja:
    noun: laranja = orange
    gender: f
    article: a
    forms: { plural: laranjas }
    example: <Essas laranjas|these oranges|subject> <estão|are|verb> <doces|sweet|complement>. = These oranges are sweet.
    lesson: demonstratives
  acucar:
    noun: açúcar = sugar
    gender: m
    article: o
    forms: { plural: açúcares }
    example: <O açúcar|the sugar|subject> <está|is|verb> <no armário|in the cupboard|place>. = The sugar is in the cupboard.
    lesson: contractions
  bolo:
    noun: bolo = cake
    gender: m
    article: o
    forms: { plural: bolos }
    example: <Estou fazendo|I am making|verb> <um bolo de cenoura|a cake of carrot|object>. = I'm making a carrot cake.
    lesson: present-continuous
  comida:
    noun: comida = food
    gender: f
    article: a
    forms: { plural: comidas }
    example: <Você|you|subject> <gosta|like|verb> <de comida japonesa|of Japanese food|object>? = Do you like Japanese food?
    lesson: gostar-de
  almoco:
    noun: almoço = lunch
    gender: m
    article: o
    forms: { plural: almoços }
    example: <O almoço|the lunch|subject> <é|is|verb> <ao meio-dia|at noon|time>. = Lunch is at noon.
    lesson: time-and-days
  conta:
    noun: conta = bill, account
    gender: f
    article: a
    forms: { plural: contas }
    example: <A conta|the bill|object>, <por favor|please|expression>. = The bill, please.
    lesson: noun-gender
