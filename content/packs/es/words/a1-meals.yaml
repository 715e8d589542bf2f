level: A1
words:
  desayuno:
    noun: desayuno = breakfast
    gender: m
    article: el
    forms: { plural: desayunos }
    example: <El desayuno|the breakfast|subject> <es|is|verb> <a las siete y media|at the seven and half|time>. = Breakfast is at half past seven.
    lesson: telling-time
  cena:
    noun: cena = dinner, evening meal
    gender: f
    article: la
    forms: { plural: cenas }
    example: <La cena|the dinner|subject> <está|is|verb> <lista|ready|complement>. = Dinner is ready.
    lesson: estar
  carne:
    noun: carne = meat
    gender: f
    article: la
    forms: { plural: carnes }
    example: ¿<Este plato|this dish|subject> <tiene|has|verb> <carne|meat|object>? = Does this dish have meat in it?
    lesson: demonstratives
  pescado:
    noun: pescado = fish (as food)
    gender: m
    article: el
    forms: { plural: pescados }
    note: A live fish in the water is *un pez*.
    example: <El pescado|the fish|subject> <está|is|verb> <muy fresco|very fresh|complement>. = The fish is very fresh.
    lesson: ser-vs-estar
  sopa:
    noun: sopa = soup
    gender: f
    article: la
    forms: { plural: sopas }
    note: It does not mean "soap", which is *jabón*.
    example: <Hoy|today|time> <hay|there is|verb> <sopa de tortilla|soup of tortilla|object>. = There's tortilla soup today.
    lesson: hay-and-numbers
  verdura:
    noun: verdura = vegetable
    gender: f
    article: la
    forms: { plural: verduras }
    example: <Comemos|we eat|verb> <muchas verduras|many vegetables|object>. = We eat a lot of vegetables.
    lesson: present-er-ir
  frijol:
    noun: frijol = bean
    gender: m
    article: el
    forms: { plural: frijoles }
    example: <Prefiero|I prefer|verb> <los frijoles negros|the beans black|object>. = I prefer black beans.
    lesson: stem-changing-verbs
  naranja:
    noun: naranja = orange
    gender: f
    article: la
    forms: { plural: naranjas }
    example: <Estas naranjas|these oranges|subject> <están|are|verb> <muy dulces|very sweet|complement>. = These oranges taste very sweet.
    lesson: ser-vs-estar
  jugo:
    noun: jugo = juice
    gender: m
    article: el
    forms: { plural: jugos }
    example: ¿<Tienen|do you have|verb> <jugo de piña|juice of pineapple|object>? = Do you have pineapple juice?
    lesson: tener
  cerveza:
    noun: cerveza = beer
    gender: f
    article: la
    forms: { plural: cervezas }
    example: <Hay|there are|verb> <dos cervezas|two beers|object> <en el refrigerador|in the fridge|place>. = There are two beers in the fridge.
    lesson: hay-and-numbers
  sal:
    noun: sal = salt
    gender: f
    article: la
    forms: { plural: sales }
    example: <El guacamole|the guacamole|subject> <necesita|needs|verb> <más sal|more salt|object>. = The guacamole needs more salt.
    lesson: present-ar
  vaso:
    noun: vaso = glass (for drinking)
    gender: m
    article: el
    forms: { plural: vasos }
    note: A wine glass is *una copa*, and a vase is *un florero*.
    example: ¿<Quieres|do you want|verb> <un vaso de agua|a glass of water|object>? = Would you like a glass of water?
    lesson: stem-changing-verbs
  plato:
    noun: plato = plate, dish
    gender: m
    article: el
    forms: { plural: platos }
    example: <Los platos|the plates|subject> <están|are|verb> <sucios|dirty|complement>. = The dishes are dirty.
    lesson: ser-vs-estar
  taza:
    noun: taza = cup, mug
    gender: f
    article: la
    forms: { plural: tazas }
    example: <Es|it is|verb> <mi taza favorita|my cup favourite|complement>. = It's my favourite mug.
    lesson: possessives
  cuenta:
    noun: cuenta = bill, account
    gender: f
    article: la
    forms: { plural: cuentas }
    example: <Voy a pedir|I am going to ask for|verb> <la cuenta|the bill|object>. = I'm going to ask for the bill.
    lesson: ir-and-near-future
  hambre:
    noun: hambre = hunger
    gender: f
    article: el
    note: Feminine, but it takes *el* because it starts with a stressed a sound.
    example: <Tengo|I have|verb> <mucha hambre|much hunger|object>. = I'm very hungry.
    lesson: tener
  pedir:
    verb: pedir = to ask for, to order
    forms: { I: pido, he or she: pide, we: pedimos }
    note: To ask for information is *preguntar*.
    example: <Siempre|always|time> <pido|I order|verb> <tacos al pastor|tacos al pastor|object>. = I always order tacos al pastor.
    lesson: stem-changing-verbs
  preferir:
    verb: preferir = to prefer
    forms: { I: prefiero, he or she: prefiere, we: preferimos }
    example: ¿<Prefieres|do you prefer|verb> <té o café|tea or coffee|object>? = Do you prefer tea or coffee?
    lesson: stem-changing-verbs
  picante:
    adjective: picante = spicy, hot
    forms: { plural: picantes }
    example: <Nos|to us|recipient> <gusta|is pleasing|verb> <la comida picante|the food spicy|subject>. = We like spicy food.
    lesson: gustar
  dulce:
    adjective: dulce = sweet
    forms: { plural: dulces }
    example: <El pastel|the cake|subject> <no|not|negation> <está|is|verb> <muy dulce|very sweet|complement>. = The cake isn't very sweet.
    lesson: ser-vs-estar
