level: A1
words:
  oi:
    expression: oi = hi
    example: <Oi|hi|expression>, <eu|I|subject> <sou|am|verb> <a Marina|Marina|complement>. = Hi, I'm Marina.
    lesson: ser-and-pronouns
  tchau:
    expression: tchau = bye
    example: <Tchau|bye|expression>, <até segunda|until Monday|time>! = Bye, see you on Monday!
    lesson: time-and-days
  obrigado:
    expression: obrigado = thank you
    forms: { feminine: obrigada }
    note: It agrees with the speaker, so a woman says *obrigada*.
    example: <Estou|I am|verb> <bem|well|complement>, <obrigado|thank you|expression>. = I'm fine, thank you.
    lesson: estar
  por-favor:
    expression: por favor = please
    example: <Duas coxinhas|two chicken croquettes|object>, <por favor|please|expression>. = Two chicken croquettes, please.
    lesson: ter-and-numbers
  desculpe:
    expression: desculpe = sorry
    forms: { informal: desculpa }
    example: <Desculpe|sorry|expression>, <não|not|negation> <sou|I am|verb> <daqui|from here|place>. = Sorry, I'm not from here.
    lesson: negation-and-questions
  com-licenca:
    expression: com licença = excuse me
    note: Say it before you pass, enter or interrupt. To apologise afterwards, use *desculpe*.
    example: <Com licença|with permission|expression>, <posso passar|can I pass|verb>? = Excuse me, can I get past?
    lesson: querer-poder-fazer
  tudo-bem:
    expression: tudo bem = how are you?, all right
    example: <Tudo bem|all well|expression>? <Como|how|question> <está|is|verb> <a família|the family|subject>? = How are you? How's the family?
    lesson: question-words
  sim:
    adverb: sim = yes
    example: <Sim|yes|expression>, <ela|she|subject> <é|is|verb> <a gerente|the manager|complement>. = Yes, she is the manager.
    lesson: negation-and-questions
  nao:
    adverb: não = no, not
    example: <Não|no|expression>, <nós|we|subject> <não|not|negation> <somos|are|verb> <casados|married|complement>. = No, we aren't married.
    lesson: negation-and-questions
  muito:
    adverb: muito = very, a lot
    note: Before a noun it agrees, as in *muita água*. Meaning "very", it never changes.
    example: <Você|you|subject> <trabalha|work|verb> <muito|a lot|detail>. = You work a lot.
    lesson: present-ar
  pouco:
    adverb: pouco = little, not much
    example: <Ele|he|subject> <come|eats|verb> <pouco|little|detail>. = He doesn't eat much.
    lesson: present-er-ir
  bem:
    adverb: bem = well
    example: <Ela|she|subject> <canta|sings|verb> <bem|well|detail>. = She sings well.
    lesson: present-ar
  tambem:
    adverb: também = also, too
    example: <Eu|I|subject> <também|also|detail> <sou|am|verb> <estudante|student|complement>. = I'm a student too.
    lesson: ser-and-pronouns
  so:
    adverb: só = only, just
    example: <Só|only|detail> <estou olhando|I am looking|verb>. = I'm just looking.
    lesson: present-continuous
  mais:
    adverb: mais = more
    example: <Quer|do you want|verb> <mais arroz|more rice|object>? = Would you like more rice?
    lesson: querer-poder-fazer
  aqui:
    adverb: aqui = here
    example: <O táxi|the taxi|subject> <está|is|verb> <aqui|here|place>. = The taxi is here.
    lesson: estar
  la:
    adverb: lá = there
    example: <Meus avós|my grandparents|subject> <moram|live|verb> <lá|there|place>. = My grandparents live there.
    lesson: present-ar
  perto:
    adverb: perto = near
    example: <Estamos|we are|verb> <perto da praia|near of the beach|place>. = We're near the beach.
    lesson: contractions
  longe:
    adverb: longe = far
    example: <O aeroporto|the airport|subject> <é|is|verb> <longe|far|place>? = Is the airport far?
    lesson: negation-and-questions
  onde:
    adverb: onde = where
    example: <Onde|where|question> <vocês|you all|subject> <estão|are|verb>? = Where are you?
    lesson: question-words
  quando:
    adverb: quando = when
    example: <Quando|when|question> <é|is|verb> <o seu aniversário|your birthday|subject>? = When is your birthday?
    lesson: question-words
  como:
    adverb: como = how
    example: <Como|how|question> <eu|I|subject> <chego|arrive|verb> <ao centro|at the centre|place>? = How do I get to the centre?
    lesson: question-words
  quem:
    pronoun: quem = who
    example: <Quem|who|question> <quer|wants|verb> <sobremesa|dessert|object>? = Who wants dessert?
    lesson: question-words
  voce:
    pronoun: você = you
    forms: { plural: vocês }
    note: It takes the same verb form as *ele* and *ela*.
    example: <Você|you|subject> <é|are|verb> <muito gentil|very kind|complement>. = You are very kind.
    lesson: ser-and-pronouns
  isso:
    pronoun: isso = this, that
    example: <Isso|that|subject> <é|is|verb> <importante|important|complement>. = That is important.
    lesson: demonstratives
  tudo:
    pronoun: tudo = everything
    note: Before a noun, use *todo* or *toda* instead, as in *todo dia*.
    example: <Tudo|everything|subject> <está|is|verb> <pronto|ready|complement>. = Everything is ready.
    lesson: estar
  mas:
    conjunction: mas = but
    note: Many Brazilians pronounce it just like *mais*, "more", but the spellings differ.
    example: <A casa|the house|subject> <é|is|verb> <pequena|small|complement>, <mas|but|connector> <bonita|pretty|complement>. = The house is small but pretty.
    lesson: adjective-agreement
  ou:
    conjunction: ou = or
    example: <Você|you|subject> <quer|want|verb> <chá|tea|object> <ou|or|connector> <café|coffee|object>? = Would you like tea or coffee?
    lesson: querer-poder-fazer
  porque:
    conjunction: porque = because
    example: <Vou|I go|verb> <de táxi|by taxi|detail> <porque|because|connector> <está chovendo|it is raining|verb>. = I'm taking a taxi because it's raining.
    lesson: ir-and-future
  com:
    preposition: com = with
    example: <Estou|I am|verb> <com pressa|with hurry|complement>. = I'm in a hurry.
    lesson: estar
  sem:
    preposition: sem = without
    example: <Um suco|a juice|object> <sem gelo|without ice|detail>, <por favor|please|expression>. = A juice with no ice, please.
    lesson: noun-gender
  para:
    preposition: para = to, for
    forms: { spoken form: pra }
    example: <Nós|we|subject> <vamos|go|verb> <para Salvador|to Salvador|place>. = We're going to Salvador.
    lesson: ir-and-future
  em:
    preposition: em = in, on, at
    forms: { with o: no, with a: na }
    example: <Ela|she|subject> <está|is|verb> <em Olinda|in Olinda|place>, <na casa da mãe|at the house of the mother|place>. = She is in Olinda, at her mother's house.
    lesson: contractions
  ate:
    preposition: até = until, as far as
    example: <Eu|I|subject> <trabalho|work|verb> <até sexta|until Friday|time>. = I'm working until Friday.
    lesson: time-and-days
