level: B2
words:
  a-pesar-de:
    preposition: a pesar de = in spite of
    example: <Salimos|we went out|verb> <a caminar|to walk|detail> <a pesar de la lluvia|in spite of the rain|detail>. = We went for a walk in spite of the rain.
    lesson: concession
  debido-a:
    preposition: debido a = due to
    example: <El vuelo|the flight|subject> <fue cancelado|was cancelled|verb> <debido al huracán|due to the hurricane|detail>. = The flight was cancelled due to the hurricane.
    lesson: passive-voice
  mediante:
    preposition: mediante = by means of
    example: <Los ganadores|the winners|subject> <serán elegidos|will be chosen|verb> <mediante un sorteo|by means of a draw|detail>. = The winners will be chosen in a draw.
    lesson: passive-voice
  tras:
    preposition: tras = after, behind
    example: <Tras años de esfuerzo|after years of effort|time>, <llegó a ser|she came to be|verb> <directora|director|complement>. = After years of effort, she became the director.
    lesson: verbs-of-becoming
  a-menos-que:
    conjunction: a menos que = unless
    note: The verb after it is always in the subjunctive.
    example: <Comeremos|we will eat|verb> <en el jardín|in the garden|place> <a menos que|unless|connector> <llueva|it rains|verb>. = We'll eat in the garden unless it rains.
    lesson: conditional-conjunctions
  siempre-que:
    conjunction: siempre que = as long as, whenever
    note: A condition takes the subjunctive. With the indicative it means "whenever".
    example: <Te|to you|recipient> <presto|I lend|verb> <el carro|the car|object> <siempre que|as long as|connector> <le|to it|recipient> <pongas|you put|verb> <gasolina|petrol|object>. = I'll lend you the car as long as you put petrol in it.
    lesson: conditional-conjunctions
  ya-que:
    conjunction: ya que = since, given that
    example: <Ya que|since|connector> <estás|you are|verb> <de pie|on foot|complement>, ¿<me|to me|recipient> <pasas|do you pass|verb> <el control|the remote|object>? = Since you're up, can you pass me the remote?
    lesson: cause-and-consequence
  como-si:
    conjunction: como si = as if
    note: It takes the imperfect or pluperfect subjunctive, never the present subjunctive.
    example: <Lo|it|object> <recuerdo|I remember|verb> <como si|as if|connector> <fuera|it were|verb> <ayer|yesterday|complement>. = I remember it as if it were yesterday.
    lesson: como-si
  cuyo:
    pronoun: cuyo = whose
    forms: { feminine: cuya, plural: cuyos }
    note: It agrees with the thing owned, not with the owner.
    example: <Conocí|I met|verb> <a un escritor|a writer|object> <cuya novela|whose novel|subject> <ganó|won|verb> <un premio|a prize|object>. = I met a writer whose novel won a prize.
    lesson: formal-relatives
  quienquiera:
    pronoun: quienquiera = whoever
    example: <Quienquiera que sea|whoever it may be|detail>, <dile|tell them|verb> <que|that|connector> <no|not|negation> <estoy|I am in|verb>. = Whoever it is, tell them I'm not in.
    lesson: whatever-and-whoever
  dondequiera:
    adverb: dondequiera = wherever
    example: <Hace|she makes|verb> <amigos|friends|object> <dondequiera que vaya|wherever she may go|place>. = She makes friends wherever she goes.
    lesson: whatever-and-whoever
  jamas:
    adverb: jamás = never, ever
    example: <Jamás|never|time> <lo|it|object> <habría imaginado|I would have imagined|verb>. = I would never have imagined it.
    lesson: conditional-perfect
  ni-siquiera:
    expression: ni siquiera = not even
    example: <Se fue|he left|verb> <y|and|connector> <ni siquiera|not even|negation> <se despidió|he said goodbye|verb>. = He left and didn't even say goodbye.
    lesson: pronominal-verbs
  por-lo-tanto:
    expression: por lo tanto = therefore
    example: <El pago|the payment|subject> <no|not|negation> <llegó|arrived|verb> <y|and|connector>, <por lo tanto|therefore|connector>, <cancelamos|we cancelled|verb> <el pedido|the order|object>. = The payment didn't arrive, and we therefore cancelled the order.
    lesson: cause-and-consequence
  en-cambio:
    expression: en cambio = on the other hand, by contrast
    example: <El francés|the French|object> <lo|it|object> <entiendo|I understand|verb>. <El alemán|the German|object>, <en cambio|by contrast|connector>, <no|not|negation>. = French I understand. German, on the other hand, I don't.
    lesson: emphasis-and-word-order
  de-hecho:
    expression: de hecho = in fact
    example: <De hecho|in fact|connector>, <fue|it was|verb> <ella|she|complement> <quien|who|connector> <tuvo|had|verb> <la idea|the idea|object>. = In fact, she was the one who had the idea.
    lesson: emphasis-and-word-order
  de-todos-modos:
    expression: de todos modos = anyway
    example: <Si|if|connector> <hubiéramos corrido|we had run|verb>, <de todos modos|anyway|detail> <habríamos perdido|we would have missed|verb> <el tren|the train|object>. = If we had run, we would have missed the train anyway.
    lesson: past-unreal-conditions
  por-si-acaso:
    expression: por si acaso = just in case
    example: <Me|to me|recipient> <dijo|she said|verb> <que|that|connector> <llevara|I took|verb> <un suéter|a sweater|object>, <por si acaso|just in case|expression>. = She told me to take a sweater, just in case.
    lesson: reported-requests
  a-proposito:
    expression: a propósito = on purpose, by the way
    example: <No|not|negation> <creo|I believe|verb> <que|that|connector> <lo|it|object> <haya hecho|he has done|verb> <a propósito|on purpose|detail>. = I don't think he did it on purpose.
    lesson: present-perfect-subjunctive
  a-la-larga:
    expression: a la larga = in the long run
    example: <Si|if|connector> <compraras|you bought|verb> <una bicicleta|a bicycle|object>, <a la larga|in the long run|time> <ahorrarías|you would save|verb>. = If you bought a bicycle, you'd save money in the long run.
    lesson: unreal-conditions
  valer-la-pena:
    expression: valer la pena = to be worth it
    forms: { present: vale la pena, preterite: valió la pena }
    example: <Cueste lo que cueste|it costs what it costs|detail>, <valdrá la pena|it will be worth the trouble|verb>. = Whatever it costs, it will be worth it.
    lesson: whatever-and-whoever
  llevar-a-cabo:
    expression: llevar a cabo = to carry out
    forms: { I: llevo a cabo, past participle: llevado a cabo }
    example: <El estudio|the study|subject> <fue llevado a cabo|was carried out|verb> <por dos universidades|by two universities|detail>. = The study was carried out by two universities.
    lesson: passive-voice
  tener-en-cuenta:
    expression: tener en cuenta = to bear in mind
    forms: { I: tengo en cuenta, command: ten en cuenta }
    example: <Me|to me|recipient> <gustaría|it would be pleasing|verb> <que|that|connector> <tuvieran en cuenta|you bore in mind|verb> <mi opinión|my opinion|object>. = I'd like you to take my opinion into account.
    lesson: imperfect-subjunctive
  hacer-caso:
    expression: hacer caso = to take notice, to follow advice
    forms: { I: hago caso, command: haz caso }
    example: <Ojalá|if only|expression> <te|to you|recipient> <hubiera hecho caso|I had paid heed|verb>. = I wish I had listened to you.
    lesson: wishes-and-regrets
  echar-a-perder:
    expression: echar a perder = to spoil, to ruin
    forms: { I: echo a perder, past participle: echado a perder }
    example: <Con este calor|with this heat|detail>, <la leche|the milk|subject> <ya|already|time> <se habrá echado a perder|will have spoiled|verb>. = In this heat, the milk will have gone off by now.
    lesson: future-perfect
