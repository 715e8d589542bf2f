level: A1
words:
  agua:
    noun: agua = water
    gender: f
    article: el
    forms: { plural: aguas }
    note: Feminine, but it takes *el* in the singular because it starts with a stressed a.
    example: <El agua|the water|subject> <está|is|verb> <fría|cold|complement>. = The water is cold.
    lesson: ser-vs-estar
  pan:
    noun: pan = bread
    gender: m
    article: el
    forms: { plural: panes }
    example: <Voy a comprar|I am going to buy|verb> <pan|bread|object>. = I'm going to buy bread.
    lesson: ir-and-near-future
  leche:
    noun: leche = milk
    gender: f
    article: la
    forms: { plural: leches }
    example: ¿<Hay|is there|verb> <leche|milk|object> <en el refrigerador|in the fridge|place>? = Is there any milk in the fridge?
    lesson: hay-and-numbers
  cafe:
    noun: café = coffee
    gender: m
    article: el
    forms: { plural: cafés }
    example: <Aquí|here|place> <está|is|verb> <tu café|your coffee|subject>, <papá|dad|expression>. = Here's your coffee, Dad.
    lesson: written-accents
  huevo:
    noun: huevo = egg
    gender: m
    article: el
    forms: { plural: huevos }
    example: <Necesitamos|we need|verb> <seis huevos|six eggs|object>. = We need six eggs.
    lesson: present-ar
  queso:
    noun: queso = cheese
    gender: m
    article: el
    forms: { plural: quesos }
    example: <Es|it is|verb> <un queso de Oaxaca|a cheese from Oaxaca|complement>. = It's a cheese from Oaxaca.
    lesson: noun-gender
  pollo:
    noun: pollo = chicken
    gender: m
    article: el
    forms: { plural: pollos }
    example: <Quiero|I want|verb> <tres tacos de pollo|three tacos of chicken|object>. = I'd like three chicken tacos.
    lesson: stem-changing-verbs
  arroz:
    noun: arroz = rice
    gender: m
    article: el
    forms: { plural: arroces }
    example: <El arroz|the rice|subject> <está|is|verb> <muy caliente|very hot|complement>. = The rice is very hot.
    lesson: ser-vs-estar
  manzana:
    noun: manzana = apple
    gender: f
    article: la
    forms: { plural: manzanas }
    example: <Me|to me|recipient> <gustan|are pleasing|verb> <las manzanas verdes|the apples green|subject>. = I like green apples.
    lesson: gustar
  fruta:
    noun: fruta = fruit
    gender: f
    article: la
    forms: { plural: frutas }
    example: ¿<Qué fruta|what fruit|question> <es|is|verb> <esa|that|subject>? = What fruit is that?
    lesson: demonstratives
  comida:
    noun: comida = food, meal
    gender: f
    article: la
    forms: { plural: comidas }
    note: In Mexico it also means lunch, the main meal of the day.
    example: <La comida|the meal|subject> <es|is|verb> <a las tres|at the three|time>. = Lunch is at three.
    lesson: telling-time
  comer:
    verb: comer = to eat
    forms: { I: como, he or she: come, we: comemos }
    example: <No|not|negation> <como|I eat|verb> <carne|meat|object>. = I don't eat meat.
    lesson: present-er-ir
  beber:
    verb: beber = to drink
    forms: { I: bebo, he or she: bebe, we: bebemos }
    example: ¿<Qué|what|question> <beben|drink|verb> <los niños|the children|subject>? = What are the children drinking?
    lesson: question-words
  rico:
    adjective: rico = tasty, rich
    forms: { feminine: rica, plural: ricos }
    note: Food that *está rico* tastes good. A person who *es rico* has money.
    example: <La sopa|the soup|subject> <está|is|verb> <muy rica|very tasty|complement>. = The soup is delicious.
    lesson: ser-vs-estar
  sin:
    preposition: sin = without
    example: <Tomo|I take|verb> <el té|the tea|object> <sin azúcar|without sugar|detail>. = I take my tea without sugar.
    lesson: present-ar
