level: A1
words:
  casa:
    noun: casa = house, home
    gender: f
    article: la
    forms: { plural: case }
    example: <Stasera|this evening|time> <sto|I stay|verb> <a casa|at home|place>. = I'm staying at home this evening.
    lesson: irregular-verbs
  camera:
    noun: camera = bedroom, hotel room
    gender: f
    article: la
    forms: { plural: camere }
    note: A camera for photos is *una macchina fotografica*.
    example: <Avete|do you have|verb> <una camera libera|a room free|object>? = Do you have a room available?
    lesson: avere
  cucina:
    noun: cucina = kitchen, cooking
    gender: f
    article: la
    forms: { plural: cucine }
    example: <Papà|Dad|subject> <è|is|verb> <in cucina|in kitchen|place>. = Dad is in the kitchen.
    lesson: a-vs-in
  bagno:
    noun: bagno = bathroom, toilet
    gender: m
    article: il
    forms: { plural: bagni }
    example: <Scusi|excuse me|expression>, <dov'è|where is|question> <il bagno|the bathroom|subject>? = Excuse me, where is the toilet?
    lesson: question-words
  porta:
    noun: porta = door
    gender: f
    article: la
    forms: { plural: porte }
    example: <Puoi chiudere|can you close|verb> <la porta|the door|object>? = Can you close the door?
    lesson: modal-verbs
  finestra:
    noun: finestra = window
    gender: f
    article: la
    forms: { plural: finestre }
    example: <Le finestre|the windows|subject> <sono|are|verb> <aperte|open|complement>. = The windows are open.
    lesson: adjective-agreement
  tavolo:
    noun: tavolo = table
    gender: m
    article: il
    forms: { plural: tavoli }
    example: <C'è|is there|verb> <un tavolo per quattro|a table for four|subject>? = Is there a table for four?
    lesson: there-is-and-numbers
  sedia:
    noun: sedia = chair
    gender: f
    article: la
    forms: { plural: sedie }
    example: <Questa sedia|this chair|subject> <è|is|verb> <libera|free|complement>? = Is this chair free?
    lesson: demonstratives
  letto:
    noun: letto = bed
    gender: m
    article: il
    forms: { plural: letti }
    example: <Vado|I go|verb> <a letto|to bed|place> <alle undici|at the eleven|time>. = I go to bed at eleven.
    lesson: telling-time
  chiave:
    noun: chiave = key
    gender: f
    article: la
    forms: { plural: chiavi }
    example: <Non|not|negation> <ho|I have|verb> <la chiave|the key|object>. = I don't have the key.
    lesson: avere
  libro:
    noun: libro = book
    gender: m
    article: il
    forms: { plural: libri }
    example: <Leggo|I read|verb> <molti libri|many books|object>. = I read a lot of books.
    lesson: quantities
  telefono:
    noun: telefono = phone
    gender: m
    article: il
    forms: { plural: telefoni }
    example: <È|is it|verb> <il tuo telefono|the your phone|complement>? = Is that your phone?
    lesson: possessives
  borsa:
    noun: borsa = bag
    gender: f
    article: la
    forms: { plural: borse }
    example: <Quella borsa|that bag|subject> <è|is|verb> <di Anna|of Anna|complement>. = That bag is Anna's.
    lesson: demonstratives
  scarpa:
    noun: scarpa = shoe
    gender: f
    article: la
    forms: { plural: scarpe }
    example: <Posso provare|can I try|verb> <queste scarpe|these shoes|object>? = Can I try these shoes on?
    lesson: modal-verbs
  zaino:
    noun: zaino = backpack
    gender: m
    article: lo
    forms: { plural: zaini }
    example: <L'acqua|the water|subject> <è|is|verb> <nello zaino|in the backpack|place>. = The water is in the backpack.
    lesson: articulated-prepositions
  cosa:
    noun: cosa = thing
    gender: f
    article: la
    forms: { plural: cose }
    example: <Ho|I have|verb> <molte cose da fare|many things to do|object>. = I have a lot of things to do.
    lesson: quantities
