level: A1
words:
  eau:
    noun: eau = water
    gender: f
    article: l'
    forms: { plural: eaux }
    note: Feminine, although most nouns in *-eau* are masculine.
    example: <Tu|you|subject> <veux|want|verb> <de l'eau|some water|object> ? = Do you want some water?
    lesson: partitive-articles
  pain:
    noun: pain = bread
    gender: m
    article: le
    forms: { plural: pains }
    example: <Nous|we|subject> <devons acheter|must buy|verb> <du pain|some bread|object>. = We need to buy some bread.
    lesson: partitive-articles
  lait:
    noun: lait = milk
    gender: m
    article: le
    forms: { plural: laits }
    example: <Vous|you|subject> <voulez|want|verb> <du lait|some milk|object> <dans votre thé|in your tea|place> ? = Would you like milk in your tea?
    lesson: partitive-articles
  cafe:
    noun: café = coffee, café
    gender: m
    article: le
    forms: { plural: cafés }
    note: If you order *un café* in France, you get an espresso.
    example: <Deux cafés|two coffees|object>, <s'il vous plaît|please|expression>. = Two coffees, please.
    lesson: numbers
  the:
    noun: thé = tea
    gender: m
    article: le
    forms: { plural: thés }
    example: <Le thé|the tea|subject> <est|is|verb> <très chaud|very hot|complement>. = The tea is very hot.
    lesson: written-accents
  vin:
    noun: vin = wine
    gender: m
    article: le
    forms: { plural: vins }
    example: <C'|it|subject><est|is|verb> <un bon vin rouge|a good wine red|complement>. = It's a good red wine.
    lesson: adjective-position
  biere:
    noun: bière = beer
    gender: f
    article: la
    forms: { plural: bières }
    example: <Je|I|subject> <voudrais|would like|verb> <une bière|a beer|object> <sans alcool|without alcohol|detail>. = I'd like an alcohol-free beer.
    lesson: vouloir-pouvoir-devoir
  fromage:
    noun: fromage = cheese
    gender: m
    article: le
    forms: { plural: fromages }
    example: <Elle|she|subject> <ne|not|negation> <mange|eats|verb> <pas|not|negation> <de fromage|any cheese|object>. = She doesn't eat cheese.
    lesson: de-after-negation
  beurre:
    noun: beurre = butter
    gender: m
    article: le
    forms: { plural: beurres }
    example: <Le beurre|the butter|subject> <est|is|verb> <dans le frigo|in the fridge|place>. = The butter is in the fridge.
    lesson: noun-gender
  oeuf:
    noun: œuf = egg
    gender: m
    article: l'
    forms: { plural: œufs }
    note: The f is pronounced in *un œuf* but silent in *des œufs*.
    example: <Je|I|subject> <voudrais|would like|verb> <six œufs|six eggs|object>. = I'd like six eggs.
    lesson: numbers
  viande:
    noun: viande = meat
    gender: f
    article: la
    forms: { plural: viandes }
    example: <Est-ce qu'|is it that|question><il y a|there is|verb> <de la viande|some meat|object> <dans la sauce|in the sauce|place> ? = Is there any meat in the sauce?
    lesson: partitive-articles
  poisson:
    noun: poisson = fish
    gender: m
    article: le
    forms: { plural: poissons }
    note: Say the ss like the s of "sit". With a z sound it becomes *poison*.
    example: <Le poisson|the fish|subject> <est|is|verb> <délicieux|delicious|complement>. = The fish is delicious.
    lesson: noun-gender
  poulet:
    noun: poulet = chicken
    gender: m
    article: le
    forms: { plural: poulets }
    example: <Je|I|subject> <vais préparer|am going to prepare|verb> <un poulet rôti|a chicken roasted|object>. = I'm going to make a roast chicken.
    lesson: near-future
  legume:
    noun: légume = vegetable
    gender: m
    article: le
    forms: { plural: légumes }
    example: <Les légumes|the vegetables|subject> <sont|are|verb> <dans le panier|in the basket|place>. = The vegetables are in the basket.
    lesson: plurals
  fruit:
    noun: fruit = fruit, piece of fruit
    gender: m
    article: le
    forms: { plural: fruits }
    note: Countable in French, so "some fruit" is *des fruits*.
    example: <Il y a|there are|verb> <des fruits|some fruits|object> <pour le dessert|for the dessert|detail>. = There's fruit for dessert.
    lesson: plurals
  pomme:
    noun: pomme = apple
    gender: f
    article: la
    forms: { plural: pommes }
    example: <J'|I|subject><aime|like|verb> <les pommes vertes|the apples green|object>. = I like green apples.
    lesson: adjective-agreement
  tomate:
    noun: tomate = tomato
    gender: f
    article: la
    forms: { plural: tomates }
    example: <Les tomates|the tomatoes|subject> <ne|not|negation> <sont|are|verb> <pas|not|negation> <mûres|ripe|complement>. = The tomatoes aren't ripe.
    lesson: negation
  salade:
    noun: salade = salad, lettuce
    gender: f
    article: la
    forms: { plural: salades }
    example: <Qui|who|question> <veut|wants|verb> <de la salade|some salad|object> ? = Who wants some salad?
    lesson: partitive-articles
  soupe:
    noun: soupe = soup
    gender: f
    article: la
    forms: { plural: soupes }
    example: <Ta soupe|your soup|subject> <est|is|verb> <excellente|excellent|complement>. = Your soup is excellent.
    lesson: adjective-agreement
  riz:
    noun: riz = rice
    gender: m
    article: le
    forms: { plural: riz }
    example: <Nous|we|subject> <mangeons|eat|verb> <souvent|often|time> <du riz|some rice|object>. = We often eat rice.
    lesson: partitive-articles
  sucre:
    noun: sucre = sugar
    gender: m
    article: le
    forms: { plural: sucres }
    example: <Je|I|subject> <ne|not|negation> <veux|want|verb> <pas|not|negation> <de sucre|any sugar|object>, <merci|thanks|expression>. = I don't want any sugar, thanks.
    lesson: de-after-negation
  sel:
    noun: sel = salt
    gender: m
    article: le
    forms: { plural: sels }
    example: <Où|where|question> <est|is|verb> <le sel|the salt|subject> ? = Where is the salt?
    lesson: question-words
  gateau:
    noun: gâteau = cake
    gender: m
    article: le
    forms: { plural: gâteaux }
    example: <Les gâteaux|the cakes|subject> <sont|are|verb> <pour les enfants|for the children|recipient>. = The cakes are for the children.
    lesson: plurals
  chocolat:
    noun: chocolat = chocolate
    gender: m
    article: le
    forms: { plural: chocolats }
    example: <Elle|she|subject> <commande|orders|verb> <un chocolat chaud|a chocolate hot|object>. = She's ordering a hot chocolate.
    lesson: adjective-position
  petit-dejeuner:
    noun: petit-déjeuner = breakfast
    gender: m
    article: le
    forms: { plural: petits-déjeuners }
    example: <Est-ce que|is it that|question> <le petit-déjeuner|the breakfast|subject> <est|is|verb> <compris|included|complement> ? = Is breakfast included?
    lesson: yes-no-questions
  dejeuner:
    noun: déjeuner = lunch
    gender: m
    article: le
    forms: { plural: déjeuners }
    note: It is lunch in France, but usually breakfast in Belgium, Switzerland and Quebec.
    example: <Le déjeuner|the lunch|subject> <est|is|verb> <prêt|ready|complement> ! = Lunch is ready!
    lesson: written-accents
  diner:
    noun: dîner = dinner
    gender: m
    article: le
    forms: { plural: dîners }
    example: <Vous|you|subject> <restez|stay|verb> <pour le dîner|for the dinner|detail> ? = Are you staying for dinner?
    lesson: yes-no-questions
  verre:
    noun: verre = glass
    gender: m
    article: le
    forms: { plural: verres }
    example: <Les verres|the glasses|subject> <sont|are|verb> <sur la table|on the table|place>. = The glasses are on the table.
    lesson: plurals
  bouteille:
    noun: bouteille = bottle
    gender: f
    article: la
    forms: { plural: bouteilles }
    example: <La bouteille|the bottle|subject> <coûte|costs|verb> <quinze euros|fifteen euros|object>. = The bottle costs fifteen euros.
    lesson: numbers
  addition:
    noun: addition = bill (in a restaurant)
    gender: f
    article: l'
    forms: { plural: additions }
    example: <Je|I|subject> <vais demander|am going to ask for|verb> <l'addition|the bill|object>. = I'm going to ask for the bill.
    lesson: near-future
  faim:
    noun: faim = hunger
    gender: f
    article: la
    note: To be hungry is *avoir faim*, never with *être*.
    example: <Les enfants|the children|subject> <ont|have|verb> <faim|hunger|object>. = The children are hungry.
    lesson: avoir
  soif:
    noun: soif = thirst
    gender: f
    article: la
    example: <Tu|you|subject> <as|have|verb> <soif|thirst|object> ? = Are you thirsty?
    lesson: avoir
  jambon:
    noun: jambon = ham
    gender: m
    article: le
    forms: { plural: jambons }
    example: <Je|I|subject> <voudrais|would like|verb> <quatre tranches de jambon|four slices of ham|object>. = I'd like four slices of ham.
    lesson: vouloir-pouvoir-devoir
  confiture:
    noun: confiture = jam
    gender: f
    article: la
    forms: { plural: confitures }
    example: <Il y a|there is|verb> <du pain|some bread|object> <et|and|connector> <de la confiture|some jam|object>. = There's bread and jam.
    lesson: partitive-articles
