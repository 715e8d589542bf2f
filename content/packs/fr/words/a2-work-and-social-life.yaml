level: A2
words:
  bureau:
    noun: bureau = office, desk
    gender: m
    article: le
    forms: { plural: bureaux }
    example: <Il|it|subject> <n'|not|negation><y a|there is|verb> <personne|nobody|negation> <au bureau|at the office|place>. = There's nobody in the office.
    lesson: negative-words
  collegue:
    noun: collègue = colleague
    gender: m
    article: le
    forms: { plural: collègues, feminine: collègue }
    example: <C'|this|subject><est|is|verb> <un collègue|a colleague|complement>. <Il|he|subject> <est|is|verb> <belge|Belgian|complement>. = He's a colleague. He's Belgian.
    lesson: cest-vs-il-est
  reunion:
    noun: réunion = meeting
    gender: f
    article: la
    forms: { plural: réunions }
    example: <La réunion|the meeting|subject> <commence|starts|verb> <à neuf heures et demie|at nine hours and half|time>. = The meeting starts at half past nine.
    lesson: telling-time
  metier:
    noun: métier = job, trade
    gender: m
    article: le
    forms: { plural: métiers }
    example: <C'|it|subject><est|is|verb> <un métier|a job|complement> <qui|which|connector> <demande|asks for|verb> <de la patience|some patience|object>. = It's a job that takes patience.
    lesson: qui-and-que
  cours:
    noun: cours = class, course
    gender: m
    article: le
    forms: { plural: cours }
    example: <Mon cours de français|my class of French|subject> <finit|finishes|verb> <à midi|at noon|time>. = My French class finishes at noon.
    lesson: ir-verbs
  examen:
    noun: examen = exam
    gender: m
    article: l'
    forms: { plural: examens }
    note: The phrase *passer un examen* means to take it. To pass it is *réussir*.
    example: <Elle|she|subject> <passera|will sit|verb> <son examen|her exam|object> <en juin|in June|time>. = She will take her exam in June.
    lesson: simple-future
  langue:
    noun: langue = language, tongue
    gender: f
    article: la
    forms: { plural: langues }
    example: <Quelles langues|which languages|question> <parlez|speak|verb>-<vous|you|subject> ? = Which languages do you speak?
    lesson: inversion-questions
  mot:
    noun: mot = word
    gender: m
    article: le
    forms: { plural: mots }
    example: <Je|I|subject> <ne|not|negation> <connais|know|verb> <pas|not|negation> <ce mot|this word|object>. = I don't know this word.
    lesson: savoir-vs-connaitre
  erreur:
    noun: erreur = mistake
    gender: f
    article: l'
    forms: { plural: erreurs }
    example: <J'|I|subject><ai fait|have made|verb> <une erreur|a mistake|object> <dans l'adresse|in the address|place>. = I made a mistake in the address.
    lesson: irregular-participles
  reponse:
    noun: réponse = answer, reply
    gender: f
    article: la
    forms: { plural: réponses }
    example: <Nous|we|subject> <attendons|wait for|verb> <votre réponse|your answer|object>. = We're waiting for your reply.
    lesson: re-verbs
  bibliotheque:
    noun: bibliothèque = library, bookcase
    gender: f
    article: la
    forms: { plural: bibliothèques }
    example: <Je|I|subject> <rends|give back|verb> <mes livres|my books|object> <à la bibliothèque|to the library|place>. = I'm returning my books to the library.
    lesson: re-verbs
  journal:
    noun: journal = newspaper, diary
    gender: m
    article: le
    forms: { plural: journaux }
    example: <Mon grand-père|my grandfather|subject> <lisait|used to read|verb> <le journal|the newspaper|object> <au café|at the café|place>. = My grandfather used to read the paper at the café.
    lesson: imparfait
  histoire:
    noun: histoire = story, history
    gender: f
    article: l'
    forms: { plural: histoires }
    example: <Tu|you|subject> <me|to me|recipient> <racontes|tell|verb> <une histoire|a story|object> ? = Will you tell me a story?
    lesson: indirect-object-pronouns
  fete:
    noun: fête = party, celebration
    gender: f
    article: la
    forms: { plural: fêtes }
    example: <Ils|they|subject> <font|make|verb> <une fête|a party|object> <chez eux|at their place|place>. = They're having a party at their place.
    lesson: stressed-pronouns
  anniversaire:
    noun: anniversaire = birthday, anniversary
    gender: m
    article: l'
    forms: { plural: anniversaires }
    example: <Mon anniversaire|my birthday|subject> <est|is|verb> <le douze mars|the twelve March|time>. = My birthday is on the twelfth of March.
    lesson: days-and-dates
  mariage:
    noun: mariage = wedding, marriage
    gender: m
    article: le
    forms: { plural: mariages }
    example: <Ils|they|subject> <se sont rencontrés|met each other|verb> <à un mariage|at a wedding|place>. = They met at a wedding.
    lesson: reflexive-past
  copain:
    noun: copain = friend, boyfriend
    gender: m
    article: le
    forms: { plural: copains, feminine: copine }
    note: While *un copain* is a friend, *mon copain* often means "my boyfriend".
    example: <C'|this|subject><est|is|verb> <un copain de lycée|a friend of high school|complement>. = He's a friend from school.
    lesson: cest-vs-il-est
  chanson:
    noun: chanson = song
    gender: f
    article: la
    forms: { plural: chansons }
    example: <C'|it|subject><est|is|verb> <la chanson|the song|complement> <que|that|connector> <je|I|subject> <préfère|prefer|verb>. = It's the song I like best.
    lesson: qui-and-que
  jeu:
    noun: jeu = game
    gender: m
    article: le
    forms: { plural: jeux }
    example: <Ce jeu|this game|subject> <est|is|verb> <plus amusant|more fun|complement> <à quatre|at four|detail>. = This game is more fun with four players.
    lesson: comparatives
  vie:
    noun: vie = life
    gender: f
    article: la
    forms: { plural: vies }
    example: <C'|it|subject><était|was|verb> <le plus beau jour|the most beautiful day|complement> <de ma vie|of my life|detail>. = It was the best day of my life.
    lesson: superlatives
  annee:
    noun: année = year
    gender: f
    article: l'
    forms: { plural: années }
    note: After a number, French usually prefers *an*, as in *trois ans*.
    example: <Nous|we|subject> <déménagerons|will move house|verb> <l'année prochaine|the year next|time>. = We'll move house next year.
    lesson: simple-future
  journee:
    noun: journée = day, daytime
    gender: f
    article: la
    forms: { plural: journées }
    note: It is the day seen as a stretch of time. A journey is *un voyage*.
    example: <Tu|you|subject> <as passé|have spent|verb> <une bonne journée|a good day|object> ? = Did you have a good day?
    lesson: passe-compose-avoir
  fois:
    noun: fois = time, occasion
    gender: f
    article: la
    forms: { plural: fois }
    example: <Je|I|subject> <fais|do|verb> <du yoga|some yoga|object> <deux fois par semaine|two times per week|time>. = I do yoga twice a week.
    lesson: faire
  libre:
    adjective: libre = free, available
    forms: { feminine: libre }
    note: For something that costs nothing, use *gratuit*.
    example: <Cette place|this seat|subject> <est|is|verb> <libre|free|complement> ? = Is this seat free?
    lesson: demonstrative-adjectives
  occupe:
    adjective: occupé = busy, taken
    forms: { feminine: occupée }
    example: <Elle|she|subject> <sera|will be|verb> <très occupée|very busy|complement> <cette semaine|this week|time>. = She'll be very busy this week.
    lesson: simple-future
  prochain:
    adjective: prochain = next
    forms: { feminine: prochaine }
    example: <Le prochain train|the next train|subject> <est|is|verb> <à quinze heures dix|at fifteen hours ten|time>. = The next train is at 3.10 p.m.
    lesson: telling-time
  dernier:
    adjective: dernier = last, latest
    forms: { feminine: dernière }
    note: Position matters. Last week is *la semaine dernière*, and the final week is *la dernière semaine*.
    example: <Nous|we|subject> <avons raté|have missed|verb> <le dernier métro|the last metro|object>. = We missed the last metro.
    lesson: passe-compose-avoir
  premier:
    adjective: premier = first
    forms: { feminine: première }
    example: <Je|I|subject> <commence|start|verb> <le premier septembre|the first September|time>. = I start on the first of September.
    lesson: days-and-dates
