level: B2
words:
  plazo:
    noun: plazo = time limit, instalment
    gender: m
    article: el
    forms: { plural: plazos }
    example: <Les|to them|recipient> <pedí|I asked|verb> <que|that|connector> <ampliaran|they extended|verb> <el plazo|the time limit|object>. = I asked them to extend the deadline.
    lesson: reported-requests
  presupuesto:
    noun: presupuesto = budget, estimate
    gender: m
    article: el
    forms: { plural: presupuestos }
    example: <Con más presupuesto|with more budget|detail> <habríamos contratado|we would have hired|verb> <a un diseñador|a designer|object>. = With a bigger budget we would have hired a designer.
    lesson: conditional-perfect
  impuesto:
    noun: impuesto = tax
    gender: m
    article: el
    forms: { plural: impuestos }
    example: <Gane quien gane|wins whoever wins|detail>, <subirán|will rise|verb> <los impuestos|the taxes|subject>. = Whoever wins, taxes will go up.
    lesson: whatever-and-whoever
  prestamo:
    noun: préstamo = loan
    gender: m
    article: el
    forms: { plural: préstamos }
    example: <Sin el préstamo|without the loan|detail> <no|not|negation> <habría podido abrir|I would have been able to open|verb> <el taller|the workshop|object>. = Without the loan I couldn't have opened the workshop.
    lesson: conditional-perfect
  ganancia:
    noun: ganancia = profit, gain
    gender: f
    article: la
    forms: { plural: ganancias }
    example: <Dudo|I doubt|verb> <que|that|connector> <hayan tenido|they have had|verb> <ganancias|profits|object> <este año|this year|time>. = I doubt they've made a profit this year.
    lesson: present-perfect-subjunctive
  perdida:
    noun: pérdida = loss, waste
    gender: f
    article: la
    forms: { plural: pérdidas }
    note: Stress the first syllable. Without the accent, *perdida* means "lost".
    example: <Lo que más me molesta|that which most bothers me|subject> <es|is|verb> <la pérdida de tiempo|the loss of time|complement>. = What bothers me most is the waste of time.
    lesson: emphasis-and-word-order
  riesgo:
    noun: riesgo = risk
    gender: m
    article: el
    forms: { plural: riesgos }
    example: <Si|if|connector> <hubiera conocido|I had known|verb> <los riesgos|the risks|object>, <no|not|negation> <habría firmado|I would have signed|verb>. = If I had known the risks, I wouldn't have signed.
    lesson: past-unreal-conditions
  acuerdo:
    noun: acuerdo = agreement
    gender: m
    article: el
    forms: { plural: acuerdos }
    example: <Me|to me|recipient> <alegra|it gladdens|verb> <que|that|connector> <hayan llegado|you have arrived|verb> <a un acuerdo|to an agreement|object>. = I'm glad you've reached an agreement.
    lesson: present-perfect-subjunctive
  tramite:
    noun: trámite = official procedure, paperwork
    gender: m
    article: el
    forms: { plural: trámites }
    example: <Para el viernes|by the Friday|time> <habré terminado|I will have finished|verb> <todos los trámites|all the procedures|object>. = By Friday I'll have finished all the paperwork.
    lesson: future-perfect
  requisito:
    noun: requisito = requirement
    gender: m
    article: el
    forms: { plural: requisitos }
    example: <Buscamos|we look for|verb> <a alguien|someone|object> <que|who|connector> <cumpla|meets|verb> <todos los requisitos|all the requirements|object>. = We're looking for someone who meets all the requirements.
    lesson: subjunctive-relative-clauses
  compromiso:
    noun: compromiso = commitment, engagement
    gender: m
    article: el
    forms: { plural: compromisos }
    note: For a compromise, people usually say *un acuerdo* or *un punto medio*.
    example: <Iría|I would go|verb> <con gusto|with pleasure|detail> <si|if|connector> <no|not|negation> <tuviera|I had|verb> <otro compromiso|another commitment|object>. = I'd gladly go if I didn't have another commitment.
    lesson: unreal-conditions
  reto:
    noun: reto = challenge
    gender: m
    article: el
    forms: { plural: retos }
    example: <Lo que necesito|that which I need|subject> <es|is|verb> <un nuevo reto|a new challenge|complement>. = What I need is a new challenge.
    lesson: emphasis-and-word-order
  proveedor:
    noun: proveedor = supplier
    gender: m
    article: el
    forms: { plural: proveedores, feminine: proveedora }
    example: <Necesitamos|we need|verb> <un proveedor|a supplier|object> <que|that|connector> <entregue|delivers|verb> <a tiempo|on time|time>. = We need a supplier that delivers on time.
    lesson: subjunctive-relative-clauses
  invertir:
    verb: invertir = to invest
    forms: { I: invierto, he or she (preterite): invirtió, present subjunctive: invierta }
    example: <Si|if|connector> <tuvieras|you had|verb> <un millón de pesos|a million of pesos|object>, ¿<en qué|in what|question> <lo|it|object> <invertirías|would you invest|verb>? = If you had a million pesos, what would you invest it in?
    lesson: unreal-conditions
  renunciar:
    verb: renunciar = to resign, to give up
    forms: { I: renuncio, he or she (preterite): renunció, present subjunctive: renuncie }
    example: <Yo|I|subject> <en tu lugar|in your place|detail> <habría renunciado|would have resigned|verb> <hace meses|months ago|time>. = In your place I would have resigned months ago.
    lesson: conditional-perfect
  solicitar:
    verb: solicitar = to apply for, to request
    forms: { I: solicito, he or she (preterite): solicitó, present subjunctive: solicite }
    example: <Ojalá|if only|expression> <hubiera solicitado|I had applied for|verb> <la visa|the visa|object> <antes|earlier|time>. = I wish I had applied for the visa earlier.
    lesson: wishes-and-regrets
  rechazar:
    verb: rechazar = to reject, to turn down
    forms: { I: rechazo, he or she (preterite): rechazó, present subjunctive: rechace }
    example: <La propuesta|the proposal|subject> <fue rechazada|was rejected|verb> <por el comité|by the committee|detail>. = The proposal was rejected by the committee.
    lesson: passive-voice
  posponer:
    verb: posponer = to postpone
    forms: { I: pospongo, he or she (preterite): pospuso, past participle: pospuesto }
    example: <Sugirió|she suggested|verb> <que|that|connector> <pospusiéramos|we postponed|verb> <la junta|the meeting|object>. = She suggested that we postpone the meeting.
    lesson: reported-requests
  encargarse:
    verb: encargarse = to take charge, to see to
    forms: { I: me encargo, he or she (preterite): se encargó, present subjunctive: me encargue }
    example: <De las invitaciones|of the invitations|object> <me encargo|take charge|verb> <yo|I|subject>. = I'll see to the invitations myself.
    lesson: emphasis-and-word-order
  fracasar:
    verb: fracasar = to fail
    forms: { I: fracaso, he or she (preterite): fracasó, present subjunctive: fracase }
    note: To fail an exam is *reprobar* in Mexico.
    example: <El plan|the plan|subject> <habría fracasado|would have failed|verb> <si|if|connector> <no|not|negation> <nos|us|object> <hubieras ayudado|you had helped|verb>. = The plan would have failed if you hadn't helped us.
    lesson: past-unreal-conditions
