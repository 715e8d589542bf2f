level: A1
words:
  brot:
    noun: Brot = bread, loaf
    gender: n
    article: das
    forms: { plural: Brote }
    example: <Wir|we|subject> <haben|have|verb> <kein|no|negation> <Brot|bread|object> <mehr|more|detail>. = We have no bread left.
    lesson: nicht-and-kein
  broetchen:
    noun: Brötchen = bread roll
    gender: n
    article: das
    forms: { plural: Brötchen }
    note: In Munich and Austria you will hear *Semmel*, and in Berlin *Schrippe*.
    example: <Die Brötchen|the rolls|subject> <sind|are|verb> <noch warm|still warm|complement>. = The rolls are still warm.
    lesson: plurals
  wasser:
    noun: Wasser = water
    gender: n
    article: das
    note: Restaurant water is often sparkling. For still water, ask for *stilles Wasser*.
    example: <Möchtest|would like|verb> <du|you|subject> <ein Glas Wasser|a glass of water|object>? = Would you like a glass of water?
    lesson: likes-and-wishes
  kaffee:
    noun: Kaffee = coffee
    gender: m
    article: der
    forms: { plural: Kaffees }
    example: <Ich|I|subject> <habe|have|verb> <Kaffee|coffee|object> <gemacht|made|verb>. = I've made coffee.
    lesson: perfect-with-haben
  tee:
    noun: Tee = tea
    gender: m
    article: der
    forms: { plural: Tees }
    example: <Der Tee|the tea|subject> <ist|is|verb> <sehr heiß|very hot|complement>. = The tea is very hot.
    lesson: noun-gender
  milch:
    noun: Milch = milk
    gender: f
    article: die
    example: <Ist|is|verb> <die Milch|the milk|subject> <noch gut|still good|complement>? = Is the milk still all right?
    lesson: questions
  bier:
    noun: Bier = beer
    gender: n
    article: das
    forms: { plural: Biere }
    example: <Ich|I|subject> <trinke|drink|verb> <kein|no|negation> <Bier|beer|object>. = I don't drink beer.
    lesson: nicht-and-kein
  apfel:
    noun: Apfel = apple
    gender: m
    article: der
    forms: { plural: Äpfel }
    example: <Nimm|take|verb> <einen Apfel|an apple|object> <mit|along|verb>! = Take an apple with you!
    lesson: imperative
  kaese:
    noun: Käse = cheese
    gender: m
    article: der
    forms: { plural: Käse }
    note: Masculine, although most nouns in *-e* are feminine.
    example: <Der Käse|the cheese|subject> <kommt|comes|verb> <aus der Schweiz|from Switzerland|place>. = The cheese comes from Switzerland.
    lesson: dative-prepositions
  ei:
    noun: Ei = egg
    gender: n
    article: das
    forms: { plural: Eier }
    example: <Wir|we|subject> <brauchen|need|verb> <sechs Eier|six eggs|object>. = We need six eggs.
    lesson: plurals
  fleisch:
    noun: Fleisch = meat
    gender: n
    article: das
    example: <Isst|eat|verb> <du|you|subject> <Fleisch|meat|object>? = Do you eat meat?
    lesson: stem-changing-verbs
  gemuese:
    noun: Gemüse = vegetables
    gender: n
    article: das
    note: A singular word in German, so its verb is singular too.
    example: <Das Gemüse|the vegetables|subject> <ist|is|verb> <frisch|fresh|complement>. = The vegetables are fresh.
    lesson: noun-gender
  kartoffel:
    noun: Kartoffel = potato
    gender: f
    article: die
    forms: { plural: Kartoffeln }
    example: <Heute|today|time> <essen|eat|verb> <wir|we|subject> <Fisch mit Kartoffeln|fish with potatoes|object>. = Today we're having fish with potatoes.
    lesson: verb-second
  kuchen:
    noun: Kuchen = cake
    gender: m
    article: der
    forms: { plural: Kuchen }
    note: Keep the plain *u* in the plural, because *Küchen* means "kitchens".
    example: <Wer|who|question> <hat|has|verb> <den Kuchen|the cake|object> <gegessen|eaten|verb>? = Who ate the cake?
    lesson: perfect-with-haben
  fruehstueck:
    noun: Frühstück = breakfast
    gender: n
    article: das
    forms: { plural: Frühstücke }
    example: <Das Frühstück|the breakfast|subject> <beginnt|begins|verb> <um halb sieben|at half to seven|time>. = Breakfast starts at half past six.
    lesson: numbers-and-time
  hunger:
    noun: Hunger = hunger
    gender: m
    article: der
    example: <Hast|have|verb> <du|you|subject> <Hunger|hunger|object>? = Are you hungry?
    lesson: haben-and-accusative
  flasche:
    noun: Flasche = bottle
    gender: f
    article: die
    forms: { plural: Flaschen }
    example: <Wir|we|subject> <möchten|would like|verb> <eine Flasche Wein|a bottle of wine|object>. = We'd like a bottle of wine.
    lesson: likes-and-wishes
  essen:
    verb: essen = to eat
    forms: { he/she: isst, perfect: hat gegessen }
    example: <Lisa|Lisa|subject> <isst|eats|verb> <einen Salat|a salad|object>. = Lisa is eating a salad.
    lesson: stem-changing-verbs
  trinken:
    verb: trinken = to drink
    forms: { he/she: trinkt, perfect: hat getrunken }
    example: <Was|what|question> <trinkt|drink|verb> <ihr|you all|subject>? = What are you all drinking?
    lesson: questions
  kochen:
    verb: kochen = to cook, to boil
    forms: { he/she: kocht, perfect: hat gekocht }
    example: <Du|you|subject> <kochst|cook|verb> <wirklich gut|really well|detail>. = You cook really well.
    lesson: present-tense
  moegen:
    verb: mögen = to like
    forms: { he/she: mag, perfect: hat gemocht }
    example: <Magst|like|verb> <du|you|subject> <Schokolade|chocolate|object>? = Do you like chocolate?
    lesson: likes-and-wishes
  lecker:
    adjective: lecker = tasty, delicious
    forms: { comparative: leckerer, superlative: am leckersten }
    example: <Die Suppe|the soup|subject> <ist|is|verb> <lecker|tasty|complement>! = The soup is delicious!
    lesson: noun-gender
  suess:
    adjective: süß = sweet, cute
    forms: { comparative: süßer, superlative: am süßesten }
    example: <Der Saft|the juice|subject> <ist|is|verb> <gut|good|complement>, <aber|but|connector> <sehr süß|very sweet|complement>. = The juice is good but very sweet.
    lesson: joining-sentences
