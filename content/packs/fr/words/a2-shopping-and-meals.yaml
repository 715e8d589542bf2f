level: A2
words:
  repas:
    noun: repas = meal
    gender: m
    article: le
    forms: { plural: repas }
    example: <C'|it|subject><est|is|verb> <le meilleur repas|the best meal|complement> <du voyage|of the trip|detail> ! = This is the best meal of the trip!
    lesson: superlatives
  plat:
    noun: plat = dish, course
    gender: m
    article: le
    forms: { plural: plats }
    note: The plate that you eat from is *une assiette*.
    example: <Je|I|subject> <prends|take|verb> <le plat du jour|the dish of the day|object>. = I'll have the dish of the day.
    lesson: prendre-and-mettre
  entree:
    noun: entrée = starter, entrance
    gender: f
    article: l'
    forms: { plural: entrées }
    note: On a French menu it is the first course, never the main one.
    example: <Prenez|take|verb>-<vous|you|subject> <une entrée|a starter|object> ? = Are you having a starter?
    lesson: inversion-questions
  boisson:
    noun: boisson = drink
    gender: f
    article: la
    forms: { plural: boissons }
    example: <Les boissons|the drinks|subject> <sont|are|verb> <à côté du buffet|at side of the buffet|place>. = The drinks are next to the buffet.
    lesson: prepositions-of-place
  assiette:
    noun: assiette = plate
    gender: f
    article: l'
    forms: { plural: assiettes }
    example: <Mets|put|verb> <les assiettes|the plates|object> <sur la table|on the table|place>. = Put the plates on the table.
    lesson: imperative
  couteau:
    noun: couteau = knife
    gender: m
    article: le
    forms: { plural: couteaux }
    example: <Ce couteau|this knife|subject> <ne|not|negation> <coupe|cuts|verb> <plus|no longer|negation>. = This knife doesn't cut any more.
    lesson: negative-words
  fourchette:
    noun: fourchette = fork
    gender: f
    article: la
    forms: { plural: fourchettes }
    example: <Ma fourchette|my fork|subject> <est tombée|is fallen|verb> <par terre|on the ground|place>. = My fork fell on the floor.
    lesson: passe-compose-etre
  cuillere:
    noun: cuillère = spoon
    gender: f
    article: la
    forms: { plural: cuillères }
    example: <Ajoutez|add|verb> <une cuillère de miel|a spoon of honey|object>. = Add a spoonful of honey.
    lesson: imperative
  pomme-de-terre:
    noun: pomme de terre = potato
    gender: f
    article: la
    forms: { plural: pommes de terre }
    example: <Tu|you|subject> <as épluché|have peeled|verb> <les pommes de terre|the potatoes|object> ? = Have you peeled the potatoes?
    lesson: passe-compose-avoir
  fraise:
    noun: fraise = strawberry
    gender: f
    article: la
    forms: { plural: fraises }
    example: <Ces fraises|these strawberries|subject> <sont|are|verb> <très sucrées|very sweet|complement>. = These strawberries are very sweet.
    lesson: demonstrative-adjectives
  glace:
    noun: glace = ice cream, ice
    gender: f
    article: la
    forms: { plural: glaces }
    note: An ice cube for a drink is *un glaçon*.
    example: <Je|I|subject> <leur|for them|recipient> <achète|buy|verb> <une glace|an ice cream|object>. = I'm buying them an ice cream.
    lesson: indirect-object-pronouns
  recette:
    noun: recette = recipe
    gender: f
    article: la
    forms: { plural: recettes }
    note: A receipt is *un reçu* or *un ticket de caisse*.
    example: <C'|it|subject><est|is|verb> <une recette|a recipe|complement> <qui|which|connector> <vient|comes|verb> <de ma grand-mère|from my grandmother|detail>. = It's a recipe that comes from my grandmother.
    lesson: qui-and-que
  gouter:
    verb: goûter = to taste
    forms: { I: goûte, we: goûtons, past participle: goûté }
    example: <Goûte|taste|verb> <cette sauce|this sauce|object> ! = Taste this sauce!
    lesson: imperative
  commander:
    verb: commander = to order
    forms: { I: commande, we: commandons, past participle: commandé }
    example: <Nous|we|subject> <venons de|come from|verb> <commander|to order|verb>, <merci|thanks|expression>. = We've just ordered, thank you.
    lesson: recent-past
  choisir:
    verb: choisir = to choose
    forms: { I: choisis, we: choisissons, past participle: choisi }
    example: <Tu|you|subject> <choisis|choose|verb> <le vin|the wine|object> ? = Will you choose the wine?
    lesson: ir-verbs
  vendre:
    verb: vendre = to sell
    forms: { I: vends, we: vendons, past participle: vendu }
    example: <Vous|you|subject> <vendez|sell|verb> <des timbres|some stamps|object> ? = Do you sell stamps?
    lesson: re-verbs
  essayer:
    verb: essayer = to try, to try on
    forms: { I: essaie, we: essayons, past participle: essayé }
    example: <J'|I|subject><aime bien|like|verb> <cette veste|this jacket|object>. <Je|I|subject> <peux|can|verb> <l'|it|object><essayer|try|verb> ? = I like this jacket. Can I try it on?
    lesson: direct-object-pronouns
  preferer:
    verb: préférer = to prefer
    forms: { I: préfère, we: préférons, past participle: préféré }
    example: <Je|I|subject> <préfère|prefer|verb> <le marché|the market|object> <au supermarché|to the supermarket|detail>. = I prefer the market to the supermarket.
    lesson: stem-changing-verbs
  depenser:
    verb: dépenser = to spend (money)
    forms: { I: dépense, we: dépensons, past participle: dépensé }
    note: For spending time, use *passer*.
    example: <Il|he|subject> <dépense|spends|verb> <plus|more|detail> <que moi|than me|detail>. = He spends more than I do.
    lesson: comparatives
  cadeau:
    noun: cadeau = present, gift
    gender: m
    article: le
    forms: { plural: cadeaux }
    example: <Nous|we|subject> <lui|to her|recipient> <apportons|bring|verb> <un petit cadeau|a small present|object>. = We're bringing her a small present.
    lesson: indirect-object-pronouns
  taille:
    noun: taille = size, waist
    gender: f
    article: la
    forms: { plural: tailles }
    note: Shoe size is *la pointure*.
    example: <Vous|you|subject> <faites|make|verb> <quelle taille|what size|question> ? = What size are you?
    lesson: faire
  caisse:
    noun: caisse = till, checkout
    gender: f
    article: la
    forms: { plural: caisses }
    example: <La caisse|the till|subject> <est|is|verb> <en face de l'entrée|opposite the entrance|place>. = The till is opposite the entrance.
    lesson: prepositions-of-place
  monnaie:
    noun: monnaie = change, currency
    gender: f
    article: la
    forms: { plural: monnaies }
    note: Money in general is *l'argent*.
    example: <Gardez|keep|verb> <la monnaie|the change|object>. = Keep the change.
    lesson: imperative
  vetement:
    noun: vêtement = item of clothing
    gender: m
    article: le
    forms: { plural: vêtements }
    example: <Prends|take|verb> <des vêtements chauds|some clothes warm|object>. = Take some warm clothes.
    lesson: imperative
  librairie:
    noun: librairie = bookshop
    gender: f
    article: la
    forms: { plural: librairies }
    note: A library is *une bibliothèque*.
    example: <Je|I|subject> <connais|know|verb> <une bonne librairie|a good bookshop|object> <près d'ici|near here|place>. = I know a good bookshop near here.
    lesson: savoir-vs-connaitre
  gratuit:
    adjective: gratuit = free of charge
    forms: { feminine: gratuite }
    example: <Le parking|the car park|subject> <est|is|verb> <gratuit|free|complement> <le dimanche|the Sunday|time>. = The car park is free on Sundays.
    lesson: days-and-dates
  lourd:
    adjective: lourd = heavy
    forms: { feminine: lourde }
    example: <Ton sac|your bag|subject> <est|is|verb> <plus lourd|more heavy|complement> <que ma valise|than my suitcase|detail>. = Your bag is heavier than my suitcase.
    lesson: comparatives
  leger:
    adjective: léger = light (in weight)
    forms: { feminine: légère }
    example: <Je|I|subject> <cherche|look for|verb> <une veste plus légère|a jacket more light|object>. = I'm looking for a lighter jacket.
    lesson: comparatives
  frais:
    adjective: frais = fresh, cool
    forms: { feminine: fraîche }
    example: <Ces huîtres|these oysters|subject> <sont|are|verb> <très fraîches|very fresh|complement>. = These oysters are very fresh.
    lesson: demonstrative-adjectives
  meilleur:
    adjective: meilleur = better, best
    forms: { feminine: meilleure }
    note: It is the comparative of *bon*. For doing something better, use *mieux*.
    example: <Le pain|the bread|subject> <est|is|verb> <meilleur|better|complement> <ici|here|place>. = The bread is better here.
    lesson: comparatives
