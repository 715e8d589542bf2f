level: B2
words:
  gesellschaft:
    noun: Gesellschaft = society, company
    gender: f
    article: die
    forms: { plural: Gesellschaften }
    example: <Wir|we|subject> <leben|live|verb> <in einer alternden Gesellschaft|in an ageing society|place>. = We live in an ageing society.
    lesson: participle-adjectives
  wirtschaft:
    noun: Wirtschaft = economy
    gender: f
    article: die
    forms: { plural: Wirtschaften }
    note: Especially in the south, it also means a pub or inn.
    example: <Experten|experts|subject> <sagen|say|verb>, <die Wirtschaft|the economy|subject> <wachse|grows reportedly|verb> <wieder|again|time>. = Experts say the economy is growing again.
    lesson: reported-speech
  massnahme:
    noun: Maßnahme = measure, step
    gender: f
    article: die
    forms: { plural: Maßnahmen }
    example: <Die gestern beschlossenen Maßnahmen|the yesterday decided measures|subject> <gelten|apply|verb> <ab Mai|from May|time>. = The measures agreed yesterday apply from May.
    lesson: participle-adjectives
  herausforderung:
    noun: Herausforderung = challenge
    gender: f
    article: die
    forms: { plural: Herausforderungen }
    example: <Die Stelle|the job|subject> <ist|is|verb> <sowohl|both|connector> <eine Chance|an opportunity|complement> <als auch|and|connector> <eine Herausforderung|a challenge|complement>. = The job is both an opportunity and a challenge.
    lesson: two-part-connectors
  voraussetzung:
    noun: Voraussetzung = requirement, precondition
    gender: f
    article: die
    forms: { plural: Voraussetzungen }
    example: <Folgende Voraussetzungen|following requirements|subject> <sind|are|verb> <zu erfüllen|to fulfil|verb>. = The following requirements must be met.
    lesson: passive-alternatives
  verantwortung:
    noun: Verantwortung = responsibility
    gender: f
    article: die
    example: <Jemand|someone|subject> <hätte|would have|verb> <die Verantwortung|the responsibility|object> <übernehmen müssen|had to take on|verb>. = Someone should have taken responsibility.
    lesson: past-conditions
  nachfrage:
    noun: Nachfrage = demand, enquiry
    gender: f
    article: die
    forms: { plural: Nachfragen }
    example: <Je größer|the greater|connector> <die Nachfrage|the demand|subject> <ist|is|verb>, <desto höher|the higher|connector> <sind|are|verb> <die Preise|the prices|subject>. = The greater the demand, the higher the prices.
    lesson: two-part-connectors
  aufwand:
    noun: Aufwand = effort, expense
    gender: m
    article: der
    example: <Lohnt sich|is worthwhile|verb> <denn|then|particle> <der ganze Aufwand|the whole effort|subject>? = Is it really worth all the effort?
    lesson: modal-particles
  antrag:
    noun: Antrag = application, formal request
    gender: m
    article: der
    forms: { plural: Anträge }
    note: This is what you send to an authority. A job application is a *Bewerbung*.
    example: <Der Antrag|the application|subject> <ist|is|verb> <schriftlich|in writing|detail> <einzureichen|to submit|verb>. = The application must be submitted in writing.
    lesson: passive-alternatives
  frist:
    noun: Frist = deadline, time limit
    gender: f
    article: die
    forms: { plural: Fristen }
    example: <Ich|I|subject> <hätte|would have|verb> <fast|almost|detail> <die Frist|the deadline|object> <versäumt|missed|verb>. = I almost missed the deadline.
    lesson: past-conditions
  verfahren:
    noun: Verfahren = procedure, proceedings
    gender: n
    article: das
    forms: { plural: Verfahren }
    example: <Zu laufenden Verfahren|on running proceedings|detail> <sagen|say|verb> <wir|we|subject> <nichts|nothing|object>. = We do not comment on ongoing proceedings.
    lesson: participle-adjectives
  foerdern:
    verb: fördern = to promote, to support
    forms: { past: förderte, perfect: hat gefördert }
    note: Without the umlaut, *fordern* means "to demand".
    example: <Die Stadt|the city|subject> <fördert|supports|verb> <nicht nur|not only|connector> <Sport|sport|object>, <sondern auch|but also|connector> <Kultur|culture|object>. = The city supports not only sport but also culture.
    lesson: two-part-connectors
  beruecksichtigen:
    verb: berücksichtigen = to take into account
    forms: { past: berücksichtigte, perfect: hat berücksichtigt }
    example: <Auch die Kosten|also the costs|subject> <sind|are|verb> <zu berücksichtigen|to take into account|verb>. = The costs must be taken into account too.
    lesson: passive-alternatives
  verzichten:
    verb: verzichten = to do without
    forms: { past: verzichtete, perfect: hat verzichtet }
    example: <Sie|she|subject> <sagt|says|verb>, <sie|she|subject> <könne|can reportedly|verb> <nicht|not|negation> <auf das Auto|on the car|object> <verzichten|do without|verb>. = She says she can't do without the car.
    lesson: reported-speech
  scheitern:
    verb: scheitern = to fail
    forms: { past: scheiterte, perfect: ist gescheitert }
    example: <Ohne dich|without you|detail> <wäre|would be|verb> <das Projekt|the project|subject> <gescheitert|failed|verb>. = Without you the project would have failed.
    lesson: past-conditions
  verhandeln:
    verb: verhandeln = to negotiate
    forms: { past: verhandelte, perfect: hat verhandelt }
    example: <Die Gewerkschaft|the union|subject> <erklärte|stated|verb>, <sie|it|subject> <wolle|wants reportedly|verb> <verhandeln|to negotiate|verb>. = The union stated that it wanted to negotiate.
    lesson: reported-speech
  vermeiden:
    verb: vermeiden = to avoid
    forms: { past: vermied, perfect: hat vermieden }
    example: <Wartezeiten|waiting times|subject> <lassen|let|verb> <sich|themselves|object> <nicht immer|not always|negation> <vermeiden|avoid|verb>. = Waiting cannot always be avoided.
    lesson: passive-alternatives
  nachhaltig:
    adjective: nachhaltig = sustainable, lasting
    forms: { comparative: nachhaltiger }
    example: <Wir|we|subject> <verkaufen|sell|verb> <nachhaltig produzierte Kleidung|sustainably produced clothing|object>. = We sell sustainably produced clothing.
    lesson: participle-adjectives
  zustaendig:
    adjective: zuständig = responsible, in charge
    example: <Wer|who|question> <ist|is|verb> <denn|then|particle> <dafür|for that|detail> <zuständig|in charge|complement>? = So who is in charge of that?
    lesson: modal-particles
  erheblich:
    adjective: erheblich = considerable
    example: <Die Polizei|the police|subject> <teilte mit|announced|verb>, <der Schaden|the damage|subject> <sei|is reportedly|verb> <erheblich|considerable|complement>. = The police announced that the damage was considerable.
    lesson: reported-speech
  angesichts:
    preposition: angesichts = in view of
    example: <Angesichts der sinkenden Einnahmen|in view of the falling revenue|detail> <müssen|must|verb> <wir|we|subject> <sparen|save|verb>. = In view of falling revenue, we have to economise.
    lesson: participle-adjectives
