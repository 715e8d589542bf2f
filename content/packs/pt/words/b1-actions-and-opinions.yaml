level: B1
words:
  acontecer:
    verb: acontecer = to happen
    forms: { it (present): acontece, it (past): aconteceu }
    example: <Isso|that|subject> <nunca|never|negation> <tinha acontecido|had happened|verb>. = That had never happened before.
    lesson: pluperfect
  acreditar:
    verb: acreditar = to believe
    forms: { I (present): acredito, he or she (present): acredita, I (past): acreditei }
    note: To believe someone takes *em*, as in *acredito em você*.
    example: <Se|if|connector> <eu|I|subject> <contasse|told|verb>, <você|you|subject> <não|not|negation> <acreditaria|would believe|verb>. = If I told you, you wouldn't believe it.
    lesson: unreal-conditions
  pretender:
    verb: pretender = to intend
    forms: { I (present): pretendo, he or she (present): pretende, I (past): pretendi }
    note: To pretend is *fingir*.
    example: <Pretendo voltar|I intend to return|verb> <assim que|as soon as|connector> <puder|I can|verb>. = I intend to come back as soon as I can.
    lesson: future-subjunctive
  perceber:
    verb: perceber = to notice, to realise
    forms: { I (present): percebo, he or she (present): percebe, I (past): percebi }
    example: <Percebi|I realised|verb> <que|that|connector> <tinha esquecido|I had forgotten|verb> <a chave|the key|object>. = I realised I had forgotten the key.
    lesson: pluperfect
  resolver:
    verb: resolver = to solve, to decide
    forms: { I (present): resolvo, he or she (present): resolve, I (past): resolvi }
    example: <O problema|the problem|subject> <já|already|time> <foi resolvido|was solved|verb>. = The problem has already been solved.
    lesson: passive-voice
  escolher:
    verb: escolher = to choose
    forms: { I (present): escolho, he or she (present): escolhe, I (past): escolhi }
    example: <Adorei|I loved|verb> <o vinho|the wine|object> <que você escolheu|that you chose|detail>. = I loved the wine you chose.
    lesson: relative-pronouns
  combinar:
    verb: combinar = to arrange, to match
    forms: { I (present): combino, he or she (present): combina, I (past): combinei }
    example: <A gente|we|subject> <tinha combinado|had arranged|verb> <outro horário|another time|object>. = We had agreed on a different time.
    lesson: pluperfect
  aproveitar:
    verb: aproveitar = to make the most of, to enjoy
    forms: { I (present): aproveito, he or she (present): aproveita, I (past): aproveitei }
    example: <Espero|I hope|verb> <que|that|connector> <vocês|you all|subject> <aproveitem|enjoy|verb> <as férias|the holidays|object>. = I hope you enjoy your holiday.
    lesson: present-subjunctive
  reclamar:
    verb: reclamar = to complain
    forms: { I (present): reclamo, he or she (present): reclama, I (past): reclamei }
    example: <Os vizinhos|the neighbours|subject> <têm reclamado|have been complaining|verb> <do barulho|of the noise|object>. = The neighbours have been complaining about the noise.
    lesson: compound-perfect
  desistir:
    verb: desistir = to give up
    forms: { I (present): desisto, he or she (present): desiste, I (past): desisti }
    example: <Ela|she|subject> <pediu|asked|verb> <que|that|connector> <eu|I|subject> <não|not|negation> <desistisse|gave up|verb>. = She asked me not to give up.
    lesson: imperfect-subjunctive
  concordar:
    verb: concordar = to agree
    forms: { I (present): concordo, he or she (present): concorda, I (past): concordei }
    example: <Talvez|perhaps|detail> <você|you|subject> <não|not|negation> <concorde|agree|verb> <comigo|with me|detail>. = You may not agree with me.
    lesson: subjunctive-doubt
  emprestar:
    verb: emprestar = to lend
    forms: { I (present): empresto, he or she (present): empresta, I (past): emprestei }
    note: To borrow is *pegar emprestado*.
    example: <Você|you|subject> <me|to me|recipient> <emprestaria|would lend|verb> <o seu carregador|your charger|object>? = Would you lend me your charger?
    lesson: conditional
  gastar:
    verb: gastar = to spend (money), to use up
    forms: { I (present): gasto, he or she (present): gasta, I (past): gastei }
    note: To spend time somewhere is *passar*.
    example: <Temos gastado|we have been spending|verb> <muito|a lot|object> <com comida|with food|detail>. = We've been spending a lot on food.
    lesson: compound-perfect
  economizar:
    verb: economizar = to save (money or resources)
    forms: { I (present): economizo, he or she (present): economiza, I (past): economizei }
    example: <Se|if|connector> <economizarmos|we save|verb>, <podemos viajar|we can travel|verb> <em julho|in July|time>. = If we save, we can travel in July.
    lesson: future-subjunctive
  melhorar:
    verb: melhorar = to improve
    forms: { I (present): melhoro, he or she (present): melhora, I (past): melhorei }
    example: <Seu português|your Portuguese|subject> <tem melhorado|has been improving|verb> <muito|a lot|detail>. = Your Portuguese has been improving a lot.
    lesson: compound-perfect
  evitar:
    verb: evitar = to avoid
    forms: { I (present): evito, he or she (present): evita, I (past): evitei }
    example: <Eu|I|subject> <evitaria|would avoid|verb> <o centro|the centre|object> <a essa hora|at this hour|time>. = I would avoid the centre at this time of day.
    lesson: conditional
  sugerir:
    verb: sugerir = to suggest
    forms: { I (present): sugiro, he or she (present): sugere, I (past): sugeri }
    example: <Sugiro|I suggest|verb> <que|that|connector> <você|you|subject> <chegue|arrive|verb> <cedo|early|time>. = I suggest you arrive early.
    lesson: present-subjunctive
  costumar:
    verb: costumar = to usually do
    forms: { I (present): costumo, he or she (present): costuma, imperfect (eu): costumava }
    example: <Esse|this|subject> <é|is|verb> <o parque|the park|complement> <onde costumo correr|where I usually run|place>. = This is the park where I usually run.
    lesson: relative-pronouns
  por:
    verb: pôr = to put
    forms: { I (present): ponho, he or she (present): põe, I (past): pus }
    note: The accent separates it from the preposition *por*.
    example: <Eu|I|subject> <tinha posto|had put|verb> <o passaporte|the passport|object> <na gaveta|in the drawer|place>. = I had put the passport in the drawer.
    lesson: pluperfect
  consertar:
    verb: consertar = to repair
    forms: { I (present): conserto, he or she (present): conserta, I (past): consertei }
    example: <O elevador|the lift|subject> <vai ser consertado|is going to be repaired|verb> <amanhã|tomorrow|time>. = The lift will be repaired tomorrow.
    lesson: passive-voice
  talvez:
    adverb: talvez = perhaps
    note: A verb that follows it takes the subjunctive.
    example: <Talvez|perhaps|detail> <eu|I|subject> <fique|may stay|verb> <mais um dia|one more day|time>. = I might stay another day.
    lesson: subjunctive-doubt
  ultimamente:
    adverb: ultimamente = lately
    example: <Ultimamente|lately|time> <tenho lido|I have been reading|verb> <pouco|little|detail>. = I haven't been reading much lately.
    lesson: compound-perfect
  atualmente:
    adverb: atualmente = currently, nowadays
    note: For "actually", say *na verdade*.
    example: <Atualmente|currently|time> <o prédio|the building|subject> <é usado|is used|verb> <como escola|as school|detail>. = The building is currently used as a school.
    lesson: passive-voice
  infelizmente:
    adverb: infelizmente = unfortunately
    example: <Infelizmente|unfortunately|detail>, <o jogo|the match|subject> <foi adiado|was postponed|verb>. = Unfortunately, the match was postponed.
    lesson: passive-voice
  demais:
    adverb: demais = too much, too
    example: <Você|you|subject> <tem trabalhado|have been working|verb> <demais|too much|detail>. = You've been working too much.
    lesson: compound-perfect
  bastante:
    adverb: bastante = quite, a good deal
    example: <Isso|that|subject> <ajudaria|would help|verb> <bastante|a good deal|detail>. = That would help a good deal.
    lesson: conditional
  tomara:
    expression: tomara = let's hope so
    example: <Tomara|let's hope|expression> <que|that|connector> <faça sol|it makes sun|verb> <amanhã|tomorrow|time>. = I hope it's sunny tomorrow.
    lesson: present-subjunctive
  valer-a-pena:
    expression: valer a pena = to be worth it
    example: <Não|not|negation> <acho|I think|verb> <que|that|connector> <valha a pena|it is worth the trouble|verb>. = I don't think it's worth it.
    lesson: subjunctive-doubt
  dar-certo:
    expression: dar certo = to work out
    forms: { opposite: dar errado }
    example: <Se|if|connector> <tudo|everything|subject> <der certo|works out|verb>, <chego|I arrive|verb> <na sexta|on Friday|time>. = If all goes well, I'll arrive on Friday.
    lesson: future-subjunctive
  por-isso:
    expression: por isso = that is why, so
    example: <Eu|I|subject> <tinha dormido|had slept|verb> <mal|badly|detail>, <por isso|for that|connector> <fiquei|I stayed|verb> <em casa|at home|place>. = I had slept badly, so I stayed at home.
    lesson: pluperfect
