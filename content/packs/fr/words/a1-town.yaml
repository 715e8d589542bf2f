level: A1
words:
  ville:
    noun: ville = town, city
    gender: f
    article: la
    forms: { plural: villes }
    note: The ll sounds like a plain l here, unlike in *fille*.
    example: <Bordeaux|Bordeaux|subject> <est|is|verb> <une belle ville|a beautiful city|complement>. = Bordeaux is a beautiful city.
    lesson: adjective-position
  rue:
    noun: rue = street
    gender: f
    article: la
    forms: { plural: rues }
    example: <Nous|we|subject> <cherchons|look for|verb> <la rue Pasteur|the street Pasteur|object>. = We're looking for Rue Pasteur.
    lesson: er-verbs
  pays:
    noun: pays = country
    gender: m
    article: le
    forms: { plural: pays }
    note: It has two syllables, like "pay-ee".
    example: <La Belgique|the Belgium|subject> <est|is|verb> <un petit pays|a small country|complement>. = Belgium is a small country.
    lesson: countries-and-cities
  gare:
    noun: gare = railway station
    gender: f
    article: la
    forms: { plural: gares }
    note: A metro station is *une station*.
    example: <Le bus|the bus|subject> <va|goes|verb> <à la gare|to the station|place> ? = Does the bus go to the station?
    lesson: aller-and-contractions
  train:
    noun: train = train
    gender: m
    article: le
    forms: { plural: trains }
    example: <Nous|we|subject> <allons|go|verb> <en Italie|to Italy|place> <en train|by train|detail>. = We're going to Italy by train.
    lesson: countries-and-cities
  voiture:
    noun: voiture = car
    gender: f
    article: la
    forms: { plural: voitures }
    example: <Je|I|subject> <n'|not|negation><ai|have|verb> <pas|not|negation> <de voiture|any car|object>. = I don't have a car.
    lesson: de-after-negation
  velo:
    noun: vélo = bike
    gender: m
    article: le
    forms: { plural: vélos }
    example: <Elle|she|subject> <va|goes|verb> <au bureau|to the office|place> <à vélo|by bike|detail>. = She cycles to the office.
    lesson: aller-and-contractions
  avion:
    noun: avion = plane
    gender: m
    article: l'
    forms: { plural: avions }
    example: <L'avion|the plane|subject> <va décoller|is going to take off|verb>. = The plane is about to take off.
    lesson: near-future
  billet:
    noun: billet = ticket, banknote
    gender: m
    article: le
    forms: { plural: billets }
    note: Used for trains, planes and shows. On the bus or metro it is usually *un ticket*.
    example: <Combien|how much|question> <coûte|costs|verb> <le billet|the ticket|subject> ? = How much is the ticket?
    lesson: question-words
  hotel:
    noun: hôtel = hotel
    gender: m
    article: l'
    forms: { plural: hôtels }
    example: <L'hôtel|the hotel|subject> <est|is|verb> <complet|full|complement>. = The hotel is full.
    lesson: elision
  restaurant:
    noun: restaurant = restaurant
    gender: m
    article: le
    forms: { plural: restaurants }
    example: <Tu|you|subject> <veux aller|want to go|verb> <au restaurant|to the restaurant|place> ? = Do you want to eat out?
    lesson: aller-and-contractions
  magasin:
    noun: magasin = shop
    gender: m
    article: le
    forms: { plural: magasins }
    note: A magazine is *un magazine*.
    example: <Le magasin|the shop|subject> <va fermer|is going to close|verb>. = The shop is about to close.
    lesson: near-future
  marche:
    noun: marché = market
    gender: m
    article: le
    forms: { plural: marchés }
    example: <Ils|they|subject> <vont|go|verb> <au marché|to the market|place> <ensemble|together|detail>. = They go to the market together.
    lesson: aller-and-contractions
  boulangerie:
    noun: boulangerie = bakery
    gender: f
    article: la
    forms: { plural: boulangeries }
    example: <Il y a|there is|verb> <une bonne boulangerie|a good bakery|object> <dans ma rue|in my street|place>. = There's a good bakery in my street.
    lesson: adjective-position
  ecole:
    noun: école = school
    gender: f
    article: l'
    forms: { plural: écoles }
    example: <Mon fils|my son|subject> <va|goes|verb> <à l'école|to the school|place> <en bus|by bus|detail>. = My son goes to school by bus.
    lesson: aller-and-contractions
  banque:
    noun: banque = bank
    gender: f
    article: la
    forms: { plural: banques }
    example: <Elle|she|subject> <travaille|works|verb> <dans une banque|in a bank|place>. = She works in a bank.
    lesson: er-verbs
  musee:
    noun: musée = museum
    gender: m
    article: le
    forms: { plural: musées }
    note: Masculine despite the ending *-ée*.
    example: <Le musée|the museum|subject> <est|is|verb> <fermé|closed|complement> <aujourd'hui|today|time>. = The museum is closed today.
    lesson: noun-gender
  cinema:
    noun: cinéma = cinema
    gender: m
    article: le
    forms: { plural: cinémas }
    example: <Nous|we|subject> <allons|go|verb> <au cinéma|to the cinema|place> <avec Julie|with Julie|detail>. = We're going to the cinema with Julie.
    lesson: aller-and-contractions
  plage:
    noun: plage = beach
    gender: f
    article: la
    forms: { plural: plages }
    example: <La plage|the beach|subject> <n'|not|negation><est|is|verb> <pas|not|negation> <loin|far|place>. = The beach isn't far.
    lesson: negation
  mer:
    noun: mer = sea
    gender: f
    article: la
    forms: { plural: mers }
    example: <La mer|the sea|subject> <est|is|verb> <froide|cold|complement> <en avril|in April|time>. = The sea is cold in April.
    lesson: adjective-agreement
  argent:
    noun: argent = money, silver
    gender: m
    article: l'
    example: <Il|he|subject> <n'|not|negation><a|has|verb> <pas|not|negation> <d'argent|any money|object>. = He doesn't have any money.
    lesson: de-after-negation
  prix:
    noun: prix = price, prize
    gender: m
    article: le
    forms: { plural: prix }
    example: <Quel|what|question> <est|is|verb> <le prix de la chambre|the price of the room|subject> ? = What is the price of the room?
    lesson: question-words
  pharmacie:
    noun: pharmacie = chemist's, pharmacy
    gender: f
    article: la
    forms: { plural: pharmacies }
    example: <Est-ce qu'|is it that|question><il y a|there is|verb> <une pharmacie|a pharmacy|object> <près d'ici|near here|place> ? = Is there a chemist's near here?
    lesson: yes-no-questions
  adresse:
    noun: adresse = address
    gender: f
    article: l'
    forms: { plural: adresses }
    note: Spelled with one d. It is feminine, but takes *mon*, *ton* and *son* because of the vowel.
    example: <Quelle|what|question> <est|is|verb> <ton adresse|your address|subject> ? = What's your address?
    lesson: possessive-adjectives
  probleme:
    noun: problème = problem
    gender: m
    article: le
    forms: { plural: problèmes }
    example: <Nous|we|subject> <avons|have|verb> <un petit problème|a small problem|object>. = We have a small problem.
    lesson: adjective-position
  place:
    noun: place = square, seat, room
    gender: f
    article: la
    forms: { plural: places }
    note: A place in the general sense is *un endroit*.
    example: <Il|it|subject> <n'|not|negation><y a|there is|verb> <pas|not|negation> <de place|any room|object> <dans la voiture|in the car|place>. = There's no room in the car.
    lesson: de-after-negation
  eglise:
    noun: église = church
    gender: f
    article: l'
    forms: { plural: églises }
    example: <L'église|the church|subject> <est|is|verb> <sur la place|on the square|place>. = The church is on the square.
    lesson: elision
  piscine:
    noun: piscine = swimming pool
    gender: f
    article: la
    forms: { plural: piscines }
    example: <Les enfants|the children|subject> <vont|go|verb> <à la piscine|to the pool|place> <demain|tomorrow|time>. = The children are going to the pool tomorrow.
    lesson: aller-and-contractions
  a-gauche:
    adverb: à gauche = on the left, to the left
    example: <Vous|you|subject> <devez tourner|must turn|verb> <à gauche|to left|place>. = You have to turn left.
    lesson: vouloir-pouvoir-devoir
  a-droite:
    adverb: à droite = on the right, to the right
    note: Listen for the t. In *tout droit*, "straight on", it is silent.
    example: <Votre chambre|your room|subject> <est|is|verb> <à droite|on right|place>. = Your room is on the right.
    lesson: possessive-adjectives
