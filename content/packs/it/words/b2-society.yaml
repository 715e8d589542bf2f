level: B2
words:
  legge:
    noun: legge = law
    gender: f
    article: la
    forms: { plural: leggi }
    example: <La legge|the law|subject> <è stata approvata|was approved|verb> <ieri|yesterday|time>. = The law was passed yesterday.
    lesson: passive-voice
  governo:
    noun: governo = government
    gender: m
    article: il
    forms: { plural: governi }
    example: <Il governo|the government|subject> <aveva promesso|had promised|verb> <che|that|connector> <avrebbe ridotto|it would reduce|verb> <le tasse|the taxes|object>. = The government had promised it would cut taxes.
    lesson: reported-speech
  sviluppo:
    noun: sviluppo = development
    gender: m
    article: lo
    forms: { plural: sviluppi }
    example: <La ferrovia|the railway|subject> <favorì|favoured|verb> <lo sviluppo della città|the development of the city|object>. = The railway helped the city to develop.
    lesson: passato-remoto
  ricerca:
    noun: ricerca = research, search
    gender: f
    article: la
    forms: { plural: ricerche }
    example: <La ricerca|the research|subject> <viene finanziata|is funded|verb> <dall'università|by the university|detail>. = The research is funded by the university.
    lesson: passive-voice
  disoccupazione:
    noun: disoccupazione = unemployment
    gender: f
    article: la
    example: <Se|if|connector> <ci fosse|there were|verb> <meno disoccupazione|less unemployment|subject>, <i giovani|the young|subject> <resterebbero|would stay|verb>. = If there were less unemployment, young people would stay.
    lesson: unreal-conditions
  ambiente:
    noun: ambiente = environment
    gender: m
    article: l'
    forms: { plural: ambienti }
    example: <L'ambiente|the environment|subject> <va protetto|must be protected|verb>. = The environment must be protected.
    lesson: passive-voice
  crisi:
    noun: crisi = crisis
    gender: f
    article: la
    forms: { plural: crisi }
    example: <Senza la crisi|without the crisis|detail> <non|not|negation> <avremmo chiuso|we would have closed|verb> <il negozio|the shop|object>. = Without the crisis we wouldn't have closed the shop.
    lesson: past-conditions
  scadenza:
    noun: scadenza = deadline, expiry date
    gender: f
    article: la
    forms: { plural: scadenze }
    example: <Pensavo|I thought|verb> <che|that|connector> <la scadenza|the deadline|subject> <fosse|was|verb> <domani|tomorrow|time>. = I thought the deadline was tomorrow.
    lesson: imperfect-subjunctive
  sfida:
    noun: sfida = challenge
    gender: f
    article: la
    forms: { plural: sfide }
    example: <Se|if|connector> <fossi|I were|verb> <più giovane|younger|complement>, <accetterei|I would accept|verb> <la sfida|the challenge|object>. = If I were younger, I'd take up the challenge.
    lesson: unreal-conditions
  comportamento:
    noun: comportamento = behaviour
    gender: m
    article: il
    forms: { plural: comportamenti }
    example: <Il suo comportamento|his behaviour|subject> <è stato criticato|was criticised|verb> <da tutti|by everyone|detail>. = His behaviour was criticised by everyone.
    lesson: passive-voice
  indagine:
    noun: indagine = investigation, survey
    gender: f
    article: l'
    forms: { plural: indagini }
    example: <La polizia|the police|subject> <aprì|opened|verb> <un'indagine|an investigation|object>. = The police opened an investigation.
    lesson: passato-remoto
  vantaggio:
    noun: vantaggio = advantage
    gender: m
    article: il
    forms: { plural: vantaggi }
    example: <Mi|to me|recipient> <ha chiesto|he asked|verb> <quali|which|question> <fossero|were|verb> <i vantaggi|the advantages|subject>. = He asked me what the advantages were.
    lesson: reported-speech
  impegno:
    noun: impegno = commitment, effort
    gender: m
    article: l'
    forms: { plural: impegni }
    example: <Sarei venuto|I would have come|verb>, <ma|but|connector> <avevo|I had|verb> <un impegno|a commitment|object>. = I would have come, but I had another commitment.
    lesson: past-conditions
  diritto:
    noun: diritto = right, law (as a subject)
    gender: m
    article: il
    forms: { plural: diritti }
    example: <I diritti dei lavoratori|the rights of the workers|subject> <vanno rispettati|must be respected|verb>. = Workers' rights must be respected.
    lesson: passive-voice
  attuale:
    adjective: attuale = current, topical
    forms: { plural: attuali }
    note: Actual is *reale* or *effettivo*.
    example: <Vorrei|I would like|verb> <che|that|connector> <la situazione attuale|the situation current|subject> <cambiasse|changed|verb>. = I wish the current situation would change.
    lesson: imperfect-subjunctive
  consapevole:
    adjective: consapevole = aware
    forms: { plural: consapevoli }
    example: <Ha detto|she said|verb> <che|that|connector> <era|she was|verb> <consapevole dei rischi|aware of the risks|complement>. = She said she was aware of the risks.
    lesson: reported-speech
  affidabile:
    adjective: affidabile = reliable
    forms: { plural: affidabili }
    example: <Se|if|connector> <gli autobus|the buses|subject> <fossero|were|verb> <affidabili|reliable|complement>, <venderei|I would sell|verb> <la macchina|the car|object>. = If the buses were reliable, I'd sell my car.
    lesson: unreal-conditions
  efficace:
    adjective: efficace = effective
    forms: { plural: efficaci }
    example: <Una telefonata|a phone call|subject> <sarebbe stata|would have been|verb> <più efficace|more effective|complement>. = A phone call would have been more effective.
    lesson: past-conditions
