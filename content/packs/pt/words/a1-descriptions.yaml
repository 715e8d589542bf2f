level: A1
words:
  bom:
    adjective: bom = good
    forms: { feminine: boa, plural: bons }
    example: <É|it is|verb> <uma boa ideia|a good idea|complement>. = It's a good idea.
    lesson: adjective-agreement
  ruim:
    adjective: ruim = bad
    forms: { feminine: ruim, plural: ruins }
    example: <A internet|the internet|subject> <está|is|verb> <ruim|bad|complement> <hoje|today|time>. = The internet is bad today.
    lesson: ser-vs-estar
  grande:
    adjective: grande = big
    forms: { feminine: grande, plural: grandes }
    example: <Os quartos|the rooms|subject> <são|are|verb> <grandes|big|complement>. = The rooms are big.
    lesson: adjective-agreement
  pequeno:
    adjective: pequeno = small
    forms: { feminine: pequena, plural: pequenos }
    example: <Sou|I am|verb> <de uma cidade pequena|from a town small|place>. = I'm from a small town.
    lesson: adjective-agreement
  novo:
    adjective: novo = new, young
    forms: { feminine: nova, plural: novos }
    example: <Você|you|subject> <é|are|verb> <nova|new|complement> <aqui|here|place>? = Are you new here?
    lesson: negation-and-questions
  velho:
    adjective: velho = old
    forms: { feminine: velha, plural: velhos }
    note: For an elderly person, *idoso* is more polite.
    example: <Nosso carro|our car|subject> <é|is|verb> <velho|old|complement>. = Our car is old.
    lesson: possessives
  bonito:
    adjective: bonito = beautiful, good-looking
    forms: { feminine: bonita, plural: bonitos }
    example: <Seu nome|your name|subject> <é|is|verb> <muito bonito|very beautiful|complement>. = Your name is very beautiful.
    lesson: possessives
  caro:
    adjective: caro = expensive
    forms: { feminine: cara, plural: caros }
    example: <A gasolina|the petrol|subject> <está|is|verb> <cara|expensive|complement>. = Petrol is expensive at the moment.
    lesson: ser-vs-estar
  barato:
    adjective: barato = cheap
    forms: { feminine: barata, plural: baratos }
    example: <Estou procurando|I am looking for|verb> <um hotel barato|a hotel cheap|object>. = I'm looking for a cheap hotel.
    lesson: present-continuous
  quente:
    adjective: quente = hot
    forms: { feminine: quente, plural: quentes }
    note: To say that you feel hot, use *estou com calor*.
    example: <Cuidado|care|expression>, <o prato|the plate|subject> <está|is|verb> <quente|hot|complement>. = Careful, the plate is hot.
    lesson: estar
  frio:
    adjective: frio = cold
    forms: { feminine: fria, plural: frios }
    example: <A sopa|the soup|subject> <está|is|verb> <fria|cold|complement>. = The soup is cold.
    lesson: ser-vs-estar
  feliz:
    adjective: feliz = happy
    forms: { feminine: feliz, plural: felizes }
    example: <Estamos|we are|verb> <muito felizes|very happy|complement>. = We're very happy.
    lesson: estar
  triste:
    adjective: triste = sad
    forms: { feminine: triste, plural: tristes }
    example: <Por que|why|question> <você|you|subject> <está|are|verb> <triste|sad|complement>? = Why are you sad?
    lesson: question-words
  cansado:
    adjective: cansado = tired
    forms: { feminine: cansada, plural: cansados }
    example: <As crianças|the children|subject> <estão|are|verb> <cansadas|tired|complement>. = The children are tired.
    lesson: estar
  doente:
    adjective: doente = ill
    forms: { feminine: doente, plural: doentes }
    example: <A professora|the teacher|subject> <está|is|verb> <doente|ill|complement>. = The teacher is ill.
    lesson: ser-vs-estar
  facil:
    adjective: fácil = easy
    forms: { feminine: fácil, plural: fáceis }
    example: <Essa receita|this recipe|subject> <é|is|verb> <fácil|easy|complement>. = This recipe is easy.
    lesson: demonstratives
  dificil:
    adjective: difícil = difficult
    forms: { feminine: difícil, plural: difíceis }
    example: <Português|Portuguese|subject> <não|not|negation> <é|is|verb> <difícil|difficult|complement>. = Portuguese isn't difficult.
    lesson: negation-and-questions
  alto:
    adjective: alto = tall, high, loud
    forms: { feminine: alta, plural: altos }
    example: <A música|the music|subject> <está|is|verb> <muito alta|very high|complement>. = The music is very loud.
    lesson: ser-vs-estar
  branco:
    adjective: branco = white
    forms: { feminine: branca, plural: brancos }
    example: <Preciso|I need|verb> <de uma camisa branca|of a shirt white|object>. = I need a white shirt.
    lesson: gostar-de
  preto:
    adjective: preto = black
    forms: { feminine: preta, plural: pretos }
    example: <Minha mala|my suitcase|subject> <é|is|verb> <preta|black|complement>. = My suitcase is black.
    lesson: possessives
  vermelho:
    adjective: vermelho = red
    forms: { feminine: vermelha, plural: vermelhos }
    note: Red wine has its own word, *vinho tinto*.
    example: <O sinal|the signal|subject> <está|is|verb> <vermelho|red|complement>. = The traffic light is red.
    lesson: estar
  azul:
    adjective: azul = blue
    forms: { feminine: azul, plural: azuis }
    example: <Ele|he|subject> <tem|has|verb> <olhos azuis|eyes blue|object>. = He has blue eyes.
    lesson: adjective-agreement
  verde:
    adjective: verde = green, unripe
    forms: { feminine: verde, plural: verdes }
    example: <As bananas|the bananas|subject> <estão|are|verb> <verdes|green|complement>. = The bananas aren't ripe.
    lesson: ser-vs-estar
  brasileiro:
    adjective: brasileiro = Brazilian
    forms: { feminine: brasileira, plural: brasileiros }
    example: <Vocês|you all|subject> <são|are|verb> <brasileiros|Brazilian|complement>? = Are you Brazilian?
    lesson: negation-and-questions
  legal:
    adjective: legal = nice, cool
    forms: { feminine: legal, plural: legais }
    note: It also means "legal", but in conversation it is nearly always praise.
    example: <Seus amigos|your friends|subject> <são|are|verb> <muito legais|very nice|complement>. = Your friends are really nice.
    lesson: adjective-agreement
  gostoso:
    adjective: gostoso = tasty
    forms: { feminine: gostosa, plural: gostosos }
    note: Said of a person it means "sexy" and can offend.
    example: <Esse bolo|this cake|subject> <está|is|verb> <gostoso|tasty|complement>. = This cake is tasty.
    lesson: ser-vs-estar
  pronto:
    adjective: pronto = ready
    forms: { feminine: pronta, plural: prontos }
    example: <Vocês|you all|subject> <estão|are|verb> <prontos|ready|complement>? = Are you ready?
    lesson: estar
  ocupado:
    adjective: ocupado = busy, occupied
    forms: { feminine: ocupada, plural: ocupados }
    example: <Essa cadeira|this chair|subject> <está|is|verb> <ocupada|occupied|complement>? = Is this seat taken?
    lesson: demonstratives
