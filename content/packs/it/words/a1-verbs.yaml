level: A1
words:
  essere:
    verb: essere = to be
    forms: { I (present): sono, he or she (present): è, he (past): è stato }
    example: <Siete|are you|verb> <di qui|of here|place>? = Are you from around here?
    lesson: essere-and-pronouns
  avere:
    verb: avere = to have
    forms: { I (present): ho, he or she (present): ha, he (past): ha avuto }
    example: <Hai|do you have|verb> <una penna|a pen|object>? = Do you have a pen?
    lesson: avere
  fare:
    verb: fare = to do, to make
    forms: { I (present): faccio, he or she (present): fa, he (past): ha fatto }
    example: <Faccio|I make|verb> <una torta|a cake|object>. = I'm making a cake.
    lesson: irregular-verbs
  andare:
    verb: andare = to go
    forms: { I (present): vado, he or she (present): va, he (past): è andato }
    example: <Dove|where|question> <vai|do you go|verb>? = Where are you going?
    lesson: question-words
  venire:
    verb: venire = to come
    forms: { I (present): vengo, he or she (present): viene, he (past): è venuto }
    example: <Vengo|I come|verb> <con voi|with you|detail>. = I'm coming with you.
    lesson: irregular-verbs
  stare:
    verb: stare = to stay, to be (well or unwell)
    forms: { I (present): sto, he or she (present): sta, he (past): è stato }
    example: <I nonni|the grandparents|subject> <stanno|are|verb> <bene|well|detail>. = Grandma and Grandpa are well.
    lesson: irregular-verbs
  parlare:
    verb: parlare = to speak
    forms: { I (present): parlo, he or she (present): parla, he (past): ha parlato }
    example: <Scusi|excuse me|expression>, <parla|do you speak|verb> <inglese|English|object>? = Excuse me, do you speak English?
    lesson: present-are
  mangiare:
    verb: mangiare = to eat
    forms: { I (present): mangio, he or she (present): mangia, he (past): ha mangiato }
    example: <Stasera|this evening|time> <mangiamo|we eat|verb> <fuori|outside|place>. = We're eating out tonight.
    lesson: present-are
  bere:
    verb: bere = to drink
    forms: { I (present): bevo, he or she (present): beve, he (past): ha bevuto }
    note: Most forms are built on the longer stem *bev-*.
    example: <Che cosa|what|question> <vuoi bere|do you want to drink|verb>? = What do you want to drink?
    lesson: modal-verbs
  abitare:
    verb: abitare = to live (somewhere)
    forms: { I (present): abito, he or she (present): abita, he (past): ha abitato }
    example: <Abitiamo|we live|verb> <a Genova|at Genoa|place>. = We live in Genoa.
    lesson: a-vs-in
  lavorare:
    verb: lavorare = to work
    forms: { I (present): lavoro, he or she (present): lavora, he (past): ha lavorato }
    example: <Elena|Elena|subject> <lavora|works|verb> <con mio fratello|with my brother|detail>. = Elena works with my brother.
    lesson: present-are
  studiare:
    verb: studiare = to study
    forms: { I (present): studio, he or she (present): studia, he (past): ha studiato }
    example: <Studiano|they study|verb> <medicina|medicine|object>. = They study medicine.
    lesson: present-are
  comprare:
    verb: comprare = to buy
    forms: { I (present): compro, he or she (present): compra, he (past): ha comprato }
    example: <Devo comprare|I must buy|verb> <del latte|some milk|object>. = I need to buy some milk.
    lesson: quantities
  pagare:
    verb: pagare = to pay, to pay for
    forms: { I (present): pago, he or she (present): paga, he (past): ha pagato }
    example: <Stasera|this evening|time> <paghiamo|pay|verb> <noi|we|subject>. = Tonight it's on us.
    lesson: present-are
  aspettare:
    verb: aspettare = to wait for
    forms: { I (present): aspetto, he or she (present): aspetta, he (past): ha aspettato }
    note: The person or thing you wait for follows with no preposition.
    example: <Aspetto|I wait for|verb> <un'amica|a friend|object>. = I'm waiting for a friend.
    lesson: present-are
  guardare:
    verb: guardare = to watch, to look at
    forms: { I (present): guardo, he or she (present): guarda, he (past): ha guardato }
    example: <Guardi|do you watch|verb> <la partita|the match|object>? = Are you watching the match?
    lesson: present-are
  arrivare:
    verb: arrivare = to arrive
    forms: { I (present): arrivo, he or she (present): arriva, he (past): è arrivato }
    example: <Quando|when|question> <arrivate|do you arrive|verb>? = When do you arrive?
    lesson: question-words
  prendere:
    verb: prendere = to take, to have (food or drink)
    forms: { I (present): prendo, he or she (present): prende, he (past): ha preso }
    example: <Prendiamo|we take|verb> <un taxi|a taxi|object>. = We'll take a taxi.
    lesson: present-ere-ire
  leggere:
    verb: leggere = to read
    forms: { I (present): leggo, he or she (present): legge, he (past): ha letto }
    example: <Il nonno|the grandfather|subject> <legge|reads|verb> <il giornale|the newspaper|object>. = Grandpa is reading the paper.
    lesson: present-ere-ire
  scrivere:
    verb: scrivere = to write
    forms: { I (present): scrivo, he or she (present): scrive, he (past): ha scritto }
    example: <Può scrivere|can you write|verb> <l'indirizzo|the address|object>? = Can you write down the address?
    lesson: modal-verbs
  vedere:
    verb: vedere = to see
    forms: { I (present): vedo, he or she (present): vede, he (past): ha visto }
    example: <Vedi|do you see|verb> <quella chiesa|that church|object>? = Do you see that church?
    lesson: present-ere-ire
  dormire:
    verb: dormire = to sleep
    forms: { I (present): dormo, he or she (present): dorme, he (past): ha dormito }
    example: <Dormo|I sleep|verb> <poco|little|detail>. = I don't sleep much.
    lesson: quantities
  capire:
    verb: capire = to understand
    forms: { I (present): capisco, he or she (present): capisce, he (past): ha capito }
    example: <Non|not|negation> <capisco|I understand|verb> <la domanda|the question|object>. = I don't understand the question.
    lesson: present-ere-ire
  aprire:
    verb: aprire = to open
    forms: { I (present): apro, he or she (present): apre, he (past): ha aperto }
    example: <La farmacia|the pharmacy|subject> <apre|opens|verb> <alle quattro|at the four|time>. = The pharmacy opens at four.
    lesson: telling-time
  partire:
    verb: partire = to leave, to set off
    forms: { I (present): parto, he or she (present): parte, he (past): è partito }
    note: Use it for journeys. To leave something behind is *lasciare*.
    example: <Partono|they leave|verb> <per Venezia|for Venice|place>. = They're leaving for Venice.
    lesson: present-ere-ire
  volere:
    verb: volere = to want
    forms: { I (present): voglio, he or she (present): vuole, he (past): ha voluto }
    example: <Volete|do you want|verb> <un tè|a tea|object>? = Would you like some tea?
    lesson: modal-verbs
  potere:
    verb: potere = can, to be able to
    forms: { I (present): posso, he or she (present): può, he (past): ha potuto }
    example: <Posso entrare|can I enter|verb>? = Can I come in?
    lesson: modal-verbs
  dovere:
    verb: dovere = must, to have to
    forms: { I (present): devo, he or she (present): deve, he (past): ha dovuto }
    example: <Dobbiamo cambiare|we must change|verb> <treno|train|object>. = We have to change trains.
    lesson: modal-verbs
  sapere:
    verb: sapere = to know, to know how to
    forms: { I (present): so, he or she (present): sa, he (past): ha saputo }
    note: Use it for facts and skills, and *conoscere* for people and places.
    example: <Sai guidare|do you know how to drive|verb>? = Can you drive?
    lesson: modal-verbs
  piacere:
    verb: piacere = to be pleasing, to be liked
    forms: { one thing: piace, several things: piacciono, one thing (past): è piaciuto }
    note: The thing that you like is the subject of the verb.
    example: <Ci|to us|recipient> <piace|is pleasing|verb> <questa città|this city|subject>. = We like this city.
    lesson: piacere
