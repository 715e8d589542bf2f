level: A1
words:
  dinero:
    noun: dinero = money
    gender: m
    article: el
    example: <No|not|negation> <tengo|I have|verb> <dinero|money|object> <para el taxi|for the taxi|detail>. = I don't have any money for the taxi.
    lesson: tener
  precio:
    noun: precio = price
    gender: m
    article: el
    forms: { plural: precios }
    example: ¿<Cuál|which|question> <es|is|verb> <el precio por noche|the price per night|subject>? = What's the price per night?
    lesson: question-words
  tarjeta:
    noun: tarjeta = card
    gender: f
    article: la
    forms: { plural: tarjetas }
    example: ¿<Aceptan|do you accept|verb> <tarjetas|cards|object>? = Do you take cards?
    lesson: present-ar
  bolsa:
    noun: bolsa = bag
    gender: f
    article: la
    forms: { plural: bolsas }
    example: <No|not|negation> <necesito|I need|verb> <bolsa|bag|object>, <gracias|thanks|expression>. = I don't need a bag, thanks.
    lesson: negation-and-questions
  ropa:
    noun: ropa = clothes
    gender: f
    article: la
    note: It is singular, unlike "clothes". A rope is *una cuerda*.
    example: <Tu ropa|your clothing|subject> <está|is|verb> <en la cama|on the bed|place>. = Your clothes are on the bed.
    lesson: possessives
  camisa:
    noun: camisa = shirt
    gender: f
    article: la
    forms: { plural: camisas }
    example: <Me|to me|recipient> <gusta|is pleasing|verb> <esa camisa|that shirt|subject>. = I like that shirt.
    lesson: demonstratives
  pantalon:
    noun: pantalón = trousers
    gender: m
    article: el
    forms: { plural: pantalones }
    example: <Este pantalón|this pair of trousers|subject> <es|is|verb> <de algodón|of cotton|complement>. = These trousers are cotton.
    lesson: demonstratives
  zapato:
    noun: zapato = shoe
    gender: m
    article: el
    forms: { plural: zapatos }
    example: <Necesito|I need|verb> <unos zapatos negros|some shoes black|object>. = I need some black shoes.
    lesson: plurals
  vestido:
    noun: vestido = dress
    gender: m
    article: el
    forms: { plural: vestidos }
    example: <Vamos a buscar|we are going to look for|verb> <un vestido|a dress|object> <para la boda|for the wedding|detail>. = We're going to look for a dress for the wedding.
    lesson: ir-and-near-future
  color:
    noun: color = colour
    gender: m
    article: el
    forms: { plural: colores }
    example: ¿<Hay|are there|verb> <otros colores|other colours|object>? = Are there any other colours?
    lesson: hay-and-numbers
  regalo:
    noun: regalo = present, gift
    gender: m
    article: el
    forms: { plural: regalos }
    example: <Tenemos|we have|verb> <un regalo|a present|object> <para la abuela|for the grandmother|recipient>. = We have a present for Grandma.
    lesson: tener
  flor:
    noun: flor = flower
    gender: f
    article: la
    forms: { plural: flores }
    example: <A mi mamá|to my mum|recipient> <le|to her|recipient> <gustan|are pleasing|verb> <las flores|the flowers|subject>. = My mum likes flowers.
    lesson: gustar
  costar:
    verb: costar = to cost
    forms: { one thing: cuesta, several things: cuestan }
    example: ¿<Cuánto|how much|question> <cuestan|cost|verb> <los mangos|the mangoes|subject>? = How much are the mangoes?
    lesson: stem-changing-verbs
  vender:
    verb: vender = to sell
    forms: { I: vendo, he or she: vende, we: vendemos }
    example: ¿<Venden|do you sell|verb> <hielo|ice|object> <aquí|here|place>? = Do you sell ice here?
    lesson: present-er-ir
  para:
    preposition: para = for, in order to
    example: <Estos dulces|these sweets|subject> <son|are|verb> <para mis sobrinos|for my nephews|complement>. = These sweets are for my nephews.
    lesson: demonstratives
