level: A2
words:
  melhor:
    adjective: melhor = better, best
    forms: { feminine: melhor, plural: melhores }
    example: <Ela|she|subject> <é|is|verb> <a minha melhor amiga|my best friend|complement>. = She is my best friend.
    lesson: comparisons
  pior:
    adjective: pior = worse, worst
    forms: { feminine: pior, plural: piores }
    example: <Foi|it was|verb> <o pior filme do ano|the worst film of the year|complement>. = It was the worst film of the year.
    lesson: comparisons
  maior:
    adjective: maior = bigger, biggest
    forms: { feminine: maior, plural: maiores }
    example: <Sua cozinha|your kitchen|subject> <é|is|verb> <maior que a minha|bigger than mine|complement>. = Your kitchen is bigger than mine.
    lesson: comparisons
  atrasado:
    adjective: atrasado = late, behind schedule
    forms: { feminine: atrasada, plural: atrasados }
    note: A person is *atrasado*; *tarde* describes the hour.
    example: <Corri|I ran|verb> <porque|because|connector> <estava|I was|verb> <atrasada|late|complement>. = I ran because I was late.
    lesson: preterite-vs-imperfect
  cheio:
    adjective: cheio = full
    forms: { feminine: cheia, plural: cheios }
    example: <O metrô|the metro|subject> <estava|was|verb> <sempre|always|time> <cheio|full|complement>. = The metro was always full.
    lesson: imperfect
  vazio:
    adjective: vazio = empty
    forms: { feminine: vazia, plural: vazios }
    example: <A cidade|the city|subject> <fica|becomes|verb> <vazia|empty|complement> <em janeiro|in January|time>. = The city empties in January.
    lesson: ficar
  sujo:
    adjective: sujo = dirty
    forms: { feminine: suja, plural: sujos }
    example: <Meus sapatos|my shoes|subject> <ficaram|became|verb> <sujos|dirty|complement>. = My shoes got dirty.
    lesson: ficar
  simpatico:
    adjective: simpático = friendly, likeable
    forms: { feminine: simpática, plural: simpáticos }
    note: It does not mean "sympathetic", which is *compreensivo*.
    example: <O garçom|the waiter|subject> <foi|was|verb> <muito simpático|very friendly|complement>. = The waiter was very friendly.
    lesson: preterite-irregular
  engracado:
    adjective: engraçado = funny
    forms: { feminine: engraçada, plural: engraçados }
    example: <Ele|he|subject> <é|is|verb> <tão engraçado quanto o pai|as funny as the father|complement>. = He is as funny as his father.
    lesson: comparisons
  chato:
    adjective: chato = boring, annoying
    forms: { feminine: chata, plural: chatos }
    example: <As aulas|the classes|subject> <eram|used to be|verb> <chatas|boring|complement>. = The classes used to be boring.
    lesson: imperfect
  preocupado:
    adjective: preocupado = worried
    forms: { feminine: preocupada, plural: preocupados }
    example: <Fiquei|I became|verb> <preocupado|worried|complement> <com você|with you|detail>. = I got worried about you.
    lesson: ficar
  esquisito:
    adjective: esquisito = strange, odd
    forms: { feminine: esquisita, plural: esquisitos }
    note: It never means "exquisite", so do not use it to praise a meal.
    example: <Ouvi|I heard|verb> <um barulho esquisito|a noise strange|object>. = I heard a strange noise.
    lesson: preterite-regular
  proximo:
    adjective: próximo = next, near
    forms: { feminine: próxima, plural: próximos }
    example: <Desça|get down|verb> <no próximo ponto|at the next stop|place>. = Get off at the next stop.
    lesson: imperative
  perigoso:
    adjective: perigoso = dangerous
    forms: { feminine: perigosa, plural: perigosos }
    example: <Você|you|subject> <sabe|know|verb> <se|whether|connector> <é|it is|verb> <perigoso|dangerous|complement> <nadar aqui|to swim here|subject>? = Do you know if it's dangerous to swim here?
    lesson: saber-vs-conhecer
  ontem:
    adverb: ontem = yesterday
    example: <Ontem|yesterday|time> <fez|it made|verb> <muito calor|much heat|object>. = It was very hot yesterday.
    lesson: preterite-irregular
  ja:
    adverb: já = already, ever, right away
    example: <Você|you|subject> <já|already|time> <provou|tasted|verb> <açaí|açaí|object>? = Have you ever tried açaí?
    lesson: preterite-regular
  ainda:
    adverb: ainda = still, yet
    example: <Eu|I|subject> <ainda|still|time> <não|not|negation> <almocei|had lunch|verb>. = I haven't had lunch yet.
    lesson: preterite-regular
  nunca:
    adverb: nunca = never
    example: <Eu|I|subject> <nunca|never|negation> <vi|saw|verb> <neve|snow|object>. = I have never seen snow.
    lesson: negative-words
  antes:
    adverb: antes = before, formerly
    example: <Antes|before|time> <eu|I|subject> <fumava|used to smoke|verb>. = I used to smoke.
    lesson: imperfect
  quase:
    adverb: quase = almost
    example: <Moro|I live|verb> <aqui|here|place> <há quase um ano|for almost a year|time>. = I've lived here for almost a year.
    lesson: ha-faz-desde
  devagar:
    adverb: devagar = slowly
    example: <Dirija|drive|verb> <devagar|slowly|detail>. = Drive slowly.
    lesson: imperative
  as-vezes:
    expression: às vezes = sometimes
    example: <Às vezes|at times|time> <eu|I|subject> <durmo|sleep|verb> <na rede|in the hammock|place>. = Sometimes I sleep in the hammock.
    lesson: stem-changing-verbs
  de-repente:
    expression: de repente = suddenly
    example: <De repente|suddenly|time>, <a luz|the light|subject> <acabou|ran out|verb>. = Suddenly the power went out.
    lesson: preterite-vs-imperfect
  nada:
    pronoun: nada = nothing
    note: After the verb, it needs another negative in front, usually *não*.
    example: <Não|not|negation> <comi|I ate|verb> <nada|nothing|object> <hoje|today|time>. = I haven't eaten anything today.
    lesson: negative-words
  ninguem:
    pronoun: ninguém = nobody
    example: <Não|not|negation> <tinha|there was|verb> <ninguém|nobody|object> <em casa|at home|place>. = There was nobody at home.
    lesson: negative-words
  alguem:
    pronoun: alguém = someone, anyone
    example: <Alguém|someone|subject> <tem|has|verb> <uma caneta|a pen|object>? = Does anyone have a pen?
    lesson: negative-words
  comigo:
    pronoun: comigo = with me
    example: <Pode contar|you can count|verb> <comigo|with me|detail>. = You can count on me.
    lesson: object-pronouns
  desde:
    preposition: desde = since
    example: <Ela|she|subject> <toca|plays|verb> <violão|guitar|object> <desde criança|since child|time>. = She has played the guitar since she was a child.
    lesson: ha-faz-desde
  enquanto:
    conjunction: enquanto = while
    example: <Ele|he|subject> <chegou|arrived|verb> <enquanto|while|connector> <a gente|we|subject> <jantava|was dining|verb>. = He arrived while we were having dinner.
    lesson: preterite-vs-imperfect
