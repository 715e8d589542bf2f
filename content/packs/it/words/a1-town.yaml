level: A1
words:
  citta:
    noun: città = city, town
    gender: f
    article: la
    forms: { plural: città }
    note: Like all nouns with a final accent, it does not change in the plural.
    example: <Napoli|Naples|subject> <è|is|verb> <una città antica|a city ancient|complement>. = Naples is an ancient city.
    lesson: adjective-agreement
  strada:
    noun: strada = road, street
    gender: f
    article: la
    forms: { plural: strade }
    example: <Questa strada|this road|subject> <va|goes|verb> <in centro|in centre|place>? = Does this road go to the centre?
    lesson: a-vs-in
  piazza:
    noun: piazza = town square
    gender: f
    article: la
    forms: { plural: piazze }
    example: <In piazza|in square|place> <c'è|there is|verb> <una fontana|a fountain|subject>. = There's a fountain in the square.
    lesson: there-is-and-numbers
  stazione:
    noun: stazione = station
    gender: f
    article: la
    forms: { plural: stazioni }
    example: <Siamo|we are|verb> <alla stazione|at the station|place>. = We're at the station.
    lesson: articulated-prepositions
  treno:
    noun: treno = train
    gender: m
    article: il
    forms: { plural: treni }
    example: <Il treno|the train|subject> <arriva|arrives|verb> <alle sei|at the six|time>. = The train arrives at six.
    lesson: telling-time
  autobus:
    noun: autobus = bus
    gender: m
    article: l'
    forms: { plural: autobus }
    example: <Quale autobus|which bus|question> <devo prendere|must I take|verb>? = Which bus should I take?
    lesson: modal-verbs
  macchina:
    noun: macchina = car, machine
    gender: f
    article: la
    forms: { plural: macchine }
    example: <Vieni|do you come|verb> <in macchina|in car|detail>? = Are you coming by car?
    lesson: a-vs-in
  biglietto:
    noun: biglietto = ticket
    gender: m
    article: il
    forms: { plural: biglietti }
    example: <Marco|Marco|subject> <ha|has|verb> <i biglietti|the tickets|object>. = Marco has the tickets.
    lesson: avere
  negozio:
    noun: negozio = shop
    gender: m
    article: il
    forms: { plural: negozi }
    example: <I negozi|the shops|subject> <chiudono|close|verb> <alle otto|at the eight|time>. = The shops close at eight.
    lesson: telling-time
  mercato:
    noun: mercato = market
    gender: m
    article: il
    forms: { plural: mercati }
    example: <Compro|I buy|verb> <la frutta|the fruit|object> <al mercato|at the market|place>. = I buy fruit at the market.
    lesson: articulated-prepositions
  ristorante:
    noun: ristorante = restaurant
    gender: m
    article: il
    forms: { plural: ristoranti }
    example: <Il ristorante|the restaurant|subject> <non|not|negation> <è|is|verb> <lontano|far|complement>. = The restaurant isn't far.
    lesson: negation-and-questions
  albergo:
    noun: albergo = hotel
    gender: m
    article: l'
    forms: { plural: alberghi }
    example: <Il nostro albergo|the our hotel|subject> <è|is|verb> <qui vicino|near here|place>. = Our hotel is near here.
    lesson: possessives
  scuola:
    noun: scuola = school
    gender: f
    article: la
    forms: { plural: scuole }
    example: <Vado|I go|verb> <a scuola|to school|place> <a piedi|on foot|detail>. = I walk to school.
    lesson: a-vs-in
  lavoro:
    noun: lavoro = work, job
    gender: m
    article: il
    forms: { plural: lavori }
    example: <Mi|to me|recipient> <piace|is pleasing|verb> <il mio lavoro|the my job|subject>. = I like my job.
    lesson: piacere
  mare:
    noun: mare = sea
    gender: m
    article: il
    forms: { plural: mari }
    example: <Oggi|today|time> <il mare|the sea|subject> <è|is|verb> <calmo|calm|complement>. = The sea is calm today.
    lesson: adjective-agreement
  paese:
    noun: paese = country, village
    gender: m
    article: il
    forms: { plural: paesi }
    note: Only the context tells you whether it means a nation or a village.
    example: <Abitano|they live|verb> <in un piccolo paese|in a small village|place>. = They live in a small village.
    lesson: present-are
  libreria:
    noun: libreria = bookshop, bookcase
    gender: f
    article: la
    forms: { plural: librerie }
    note: A library is *una biblioteca*.
    example: <Cerco|I seek|verb> <una libreria|a bookshop|object>. = I'm looking for a bookshop.
    lesson: present-are
  problema:
    noun: problema = problem
    gender: m
    article: il
    forms: { plural: problemi }
    note: It is masculine despite its final *-a*.
    example: <Abbiamo|we have|verb> <un piccolo problema|a small problem|object>. = We have a small problem.
    lesson: avere
