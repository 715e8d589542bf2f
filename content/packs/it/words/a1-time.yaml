level: A1
words:
  giorno:
    noun: giorno = day
    gender: m
    article: il
    forms: { plural: giorni }
    example: <Che giorno|what day|question> <è|is|verb> <oggi|today|time>? = What day is it today?
    lesson: question-words
  mattina:
    noun: mattina = morning
    gender: f
    article: la
    forms: { plural: mattine }
    example: <Parto|I leave|verb> <sabato mattina|Saturday morning|time>. = I'm leaving on Saturday morning.
    lesson: telling-time
  sera:
    noun: sera = evening
    gender: f
    article: la
    forms: { plural: sere }
    example: <La sera|the evening|time> <guardiamo|we watch|verb> <un film|a film|object>. = In the evening we watch a film.
    lesson: present-are
  notte:
    noun: notte = night
    gender: f
    article: la
    forms: { plural: notti }
    example: <Vorrei|I would like|verb> <una camera|a room|object> <per due notti|for two nights|time>. = I'd like a room for two nights.
    lesson: modal-verbs
  settimana:
    noun: settimana = week
    gender: f
    article: la
    forms: { plural: settimane }
    example: <Questa settimana|this week|time> <sono|I am|verb> <in vacanza|in holiday|complement>. = I'm on holiday this week.
    lesson: demonstratives
  mese:
    noun: mese = month
    gender: m
    article: il
    forms: { plural: mesi }
    example: <La bambina|the little girl|subject> <ha|has|verb> <otto mesi|eight months|object>. = The baby is eight months old.
    lesson: avere
  anno:
    noun: anno = year
    gender: m
    article: l'
    forms: { plural: anni }
    note: Hold the double n, because with a single n the word means "anus".
    example: <Quanti anni|how many years|question> <ha|has|verb> <tuo figlio|your son|subject>? = How old is your son?
    lesson: question-words
  ora:
    noun: ora = hour, time of day
    gender: f
    article: l'
    forms: { plural: ore }
    example: <A che ora|at what hour|question> <apre|opens|verb> <la banca|the bank|subject>? = What time does the bank open?
    lesson: telling-time
  tempo:
    noun: tempo = time, weather
    gender: m
    article: il
    forms: { plural: tempi }
    note: Clock time is *ora*, and an occasion is *volta*.
    example: <Che tempo|what weather|question> <fa|does it make|verb>? = What's the weather like?
    lesson: question-words
  oggi:
    adverb: oggi = today
    example: <Oggi|today|time> <non|not|negation> <lavoro|I work|verb>. = I'm not working today.
    lesson: present-are
  domani:
    adverb: domani = tomorrow
    example: <Domani|tomorrow|time> <vengono|come|verb> <i miei genitori|the my parents|subject>. = My parents are coming tomorrow.
    lesson: irregular-verbs
  adesso:
    adverb: adesso = now
    example: <Adesso|now|time> <devo andare|I must go|verb>. = I have to go now.
    lesson: modal-verbs
  sempre:
    adverb: sempre = always
    example: <Luca|Luca|subject> <ha|has|verb> <sempre|always|time> <fame|hunger|object>. = Luca is always hungry.
    lesson: avere
  spesso:
    adverb: spesso = often
    example: <Andiamo|we go|verb> <spesso|often|time> <in Sicilia|in Sicily|place>. = We often go to Sicily.
    lesson: a-vs-in
  presto:
    adverb: presto = early, soon
    example: <Oggi|today|time> <finisco|I finish|verb> <presto|early|time>. = I finish early today.
    lesson: present-ere-ire
  tardi:
    adverb: tardi = late
    note: A person or train that is late is *in ritardo*.
    example: <È|it is|verb> <troppo tardi|too late|time>. = It's too late.
    lesson: quantities
