level: A1
words:
  acqua:
    noun: acqua = water
    gender: f
    article: l'
    forms: { plural: acque }
    example: <Una bottiglia d'acqua|a bottle of water|object>, <per favore|please|expression>. = A bottle of water, please.
    lesson: quantities
  pane:
    noun: pane = bread
    gender: m
    article: il
    forms: { plural: pani }
    example: <Il pane|the bread|subject> <è|is|verb> <fresco|fresh|complement>? = Is the bread fresh?
    lesson: negation-and-questions
  caffe:
    noun: caffè = coffee
    gender: m
    article: il
    forms: { plural: caffè }
    note: In a bar, plain *un caffè* is an espresso.
    example: <Prendiamo|shall we take|verb> <un caffè|a coffee|object>? = Shall we have a coffee?
    lesson: present-ere-ire
  latte:
    noun: latte = milk
    gender: m
    article: il
    note: It means only milk. The coffee drink is *caffellatte*.
    example: <Vuoi|do you want|verb> <un po' di latte|a bit of milk|object>? = Do you want some milk?
    lesson: quantities
  vino:
    noun: vino = wine
    gender: m
    article: il
    forms: { plural: vini }
    example: <Preferisco|I prefer|verb> <il vino bianco|the wine white|object>. = I prefer white wine.
    lesson: present-ere-ire
  birra:
    noun: birra = beer
    gender: f
    article: la
    forms: { plural: birre }
    example: <Due birre piccole|two beers small|object>, <grazie|thanks|expression>. = Two small beers, thanks.
    lesson: adjective-agreement
  formaggio:
    noun: formaggio = cheese
    gender: m
    article: il
    forms: { plural: formaggi }
    example: <Questo formaggio|this cheese|subject> <è|is|verb> <ottimo|excellent|complement>. = This cheese is excellent.
    lesson: demonstratives
  carne:
    noun: carne = meat
    gender: f
    article: la
    forms: { plural: carni }
    example: <Sara|Sara|subject> <non|not|negation> <mangia|eats|verb> <carne|meat|object>. = Sara doesn't eat meat.
    lesson: present-are
  pesce:
    noun: pesce = fish
    gender: m
    article: il
    forms: { plural: pesci }
    example: <Il venerdì|the Friday|time> <mangiamo|we eat|verb> <pesce|fish|object>. = On Fridays we eat fish.
    lesson: telling-time
  uovo:
    noun: uovo = egg
    gender: m
    article: l'
    forms: { plural: uova }
    note: It turns feminine in the plural, *le uova*.
    example: <Ci sono|there are|verb> <sei uova|six eggs|subject> <in frigo|in fridge|place>. = There are six eggs in the fridge.
    lesson: there-is-and-numbers
  mela:
    noun: mela = apple
    gender: f
    article: la
    forms: { plural: mele }
    example: <Quanto|how much|question> <costano|cost|verb> <le mele|the apples|subject>? = How much are the apples?
    lesson: question-words
  pomodoro:
    noun: pomodoro = tomato
    gender: m
    article: il
    forms: { plural: pomodori }
    example: <Vorrei|I would like|verb> <dei pomodori|some tomatoes|object>. = I'd like some tomatoes.
    lesson: quantities
  verdura:
    noun: verdura = vegetables
    gender: f
    article: la
    forms: { plural: verdure }
    example: <A Luca|to Luca|recipient> <non|not|negation> <piace|is pleasing|verb> <la verdura|the vegetables|subject>. = Luca doesn't like vegetables.
    lesson: piacere
  zucchero:
    noun: zucchero = sugar
    gender: m
    article: lo
    forms: { plural: zuccheri }
    example: <Ecco|here is|expression> <lo zucchero|the sugar|object>. = Here's the sugar.
    lesson: definite-articles
  gelato:
    noun: gelato = ice cream
    gender: m
    article: il
    forms: { plural: gelati }
    example: <Tre gelati|three ice creams|object>, <per favore|please|expression>. = Three ice creams, please.
    lesson: plurals
  colazione:
    noun: colazione = breakfast
    gender: f
    article: la
    forms: { plural: colazioni }
    note: To have breakfast is *fare colazione*.
    example: <Facciamo|we make|verb> <colazione|breakfast|object> <al bar|at the café|place>. = We have breakfast at the café.
    lesson: articulated-prepositions
  pranzo:
    noun: pranzo = lunch
    gender: m
    article: il
    forms: { plural: pranzi }
    example: <Il pranzo|the lunch|subject> <è|is|verb> <all'una|at the one|time>. = Lunch is at one.
    lesson: telling-time
  cena:
    noun: cena = dinner
    gender: f
    article: la
    forms: { plural: cene }
    example: <La cena|the dinner|subject> <è|is|verb> <pronta|ready|complement>! = Dinner is ready!
    lesson: adjective-agreement
  conto:
    noun: conto = bill, account
    gender: m
    article: il
    forms: { plural: conti }
    example: <Possiamo avere|can we have|verb> <il conto|the bill|object>? = Can we have the bill?
    lesson: modal-verbs
  bicchiere:
    noun: bicchiere = drinking glass
    gender: m
    article: il
    forms: { plural: bicchieri }
    example: <I bicchieri|the glasses|subject> <sono|are|verb> <lì|there|place>. = The glasses are over there.
    lesson: plurals
