level: A2
words:
  saber:
    verb: saber = to know (a fact), to know how to
    forms: { I (present): sei, he or she (present): sabe, I (past): soube }
    example: <Você|you|subject> <sabe|know|verb> <que horas são|what hours they are|object>? = Do you know what time it is?
    lesson: saber-vs-conhecer
  conhecer:
    verb: conhecer = to know (a person or place), to meet
    forms: { I (present): conheço, he or she (present): conhece, I (past): conheci }
    note: Use it for people and places, and *saber* for facts and skills.
    example: <Quero conhecer|I want to get to know|verb> <o Pantanal|the Pantanal|object>. = I want to visit the Pantanal.
    lesson: saber-vs-conhecer
  ficar:
    verb: ficar = to stay, to be located, to become
    forms: { I (present): fico, he or she (present): fica, I (past): fiquei }
    example: <Ela|she|subject> <ficou|became|verb> <vermelha|red|complement>. = She went red.
    lesson: ficar
  ver:
    verb: ver = to see
    forms: { I (present): vejo, he or she (present): vê, I (past): vi }
    example: <Você|you|subject> <viu|saw|verb> <os meus óculos|my glasses|object>? = Have you seen my glasses?
    lesson: preterite-irregular
  vir:
    verb: vir = to come
    forms: { I (present): venho, he or she (present): vem, I (past): vim }
    note: It means movement towards where the speaker is now. "I'm coming!" is *Já vou!*
    example: <Eu|I|subject> <venho|come|verb> <de bicicleta|by bicycle|detail>. = I come by bike.
    lesson: stem-changing-verbs
  dar:
    verb: dar = to give
    forms: { I (present): dou, he or she (present): dá, I (past): dei }
    example: <Você|you|subject> <me|to me|recipient> <dá|give|verb> <uma carona|a lift|object>? = Will you give me a lift?
    lesson: object-pronouns
  dizer:
    verb: dizer = to say
    forms: { I (present): digo, he or she (present): diz, I (past): disse }
    example: <O que|what|question> <o médico|the doctor|subject> <disse|said|verb>? = What did the doctor say?
    lesson: preterite-irregular
  sair:
    verb: sair = to go out, to leave
    forms: { I (present): saio, he or she (present): sai, I (past): saí }
    example: <Saio|I leave|verb> <do trabalho|from work|place> <às seis|at six|time>. = I leave work at six.
    lesson: stem-changing-verbs
  pedir:
    verb: pedir = to ask for, to order
    forms: { I (present): peço, he or she (present): pede, I (past): pedi }
    note: To ask a question is *perguntar*.
    example: <Ontem|yesterday|time> <a gente|we|subject> <pediu|ordered|verb> <uma pizza|a pizza|object>. = We ordered a pizza yesterday.
    lesson: preterite-regular
  ouvir:
    verb: ouvir = to hear, to listen to
    forms: { I (present): ouço, he or she (present): ouve, I (past): ouvi }
    example: <Meu avô|my grandfather|subject> <ouvia|used to listen to|verb> <rádio|radio|object> <o dia todo|the whole day|time>. = My grandfather used to listen to the radio all day.
    lesson: imperfect
  perder:
    verb: perder = to lose, to miss
    forms: { I (present): perco, he or she (present): perde, I (past): perdi }
    example: <Eles|they|subject> <perderam|missed|verb> <o último trem|the last train|object>. = They missed the last train.
    lesson: preterite-regular
  achar:
    verb: achar = to find, to think
    forms: { I (present): acho, he or she (present): acha, I (past): achei }
    example: <Achei|I found|verb> <a sua carteira|your wallet|object>! = I've found your wallet!
    lesson: preterite-regular
  procurar:
    verb: procurar = to look for
    forms: { I (present): procuro, he or she (present): procura, I (past): procurei }
    example: <Ele|he|subject> <procura|looks for|verb> <emprego|job|object> <há dois meses|for two months|time>. = He has been looking for a job for two months.
    lesson: ha-faz-desde
  levar:
    verb: levar = to take, to carry
    forms: { I (present): levo, he or she (present): leva, I (past): levei }
    example: <Leve|take|verb> <um guarda-chuva|an umbrella|object>. = Take an umbrella.
    lesson: imperative
  trazer:
    verb: trazer = to bring
    forms: { I (present): trago, he or she (present): traz, I (past): trouxe }
    example: <Eu|I|subject> <trouxe|brought|verb> <um doce|a sweet|object> <para você|for you|recipient>. = I've brought you something sweet.
    lesson: por-vs-para
  pegar:
    verb: pegar = to catch, to pick up
    forms: { I (present): pego, he or she (present): pega, I (past): peguei }
    example: <Peguei|I caught|verb> <o ônibus errado|the wrong bus|object>. = I got on the wrong bus.
    lesson: preterite-regular
  esquecer:
    verb: esquecer = to forget
    forms: { I (present): esqueço, he or she (present): esquece, I (past): esqueci }
    example: <Ela|she|subject> <nunca|never|negation> <esquece|forgets|verb> <nada|nothing|object>. = She never forgets anything.
    lesson: negative-words
  lembrar:
    verb: lembrar = to remember, to remind
    forms: { I (present): lembro, he or she (present): lembra, I (past): lembrei }
    example: <Você|you|subject> <se lembra|remember|verb> <de mim|of me|object>? = Do you remember me?
    lesson: reflexive-verbs
  sentir:
    verb: sentir = to feel
    forms: { I (present): sinto, he or she (present): sente, I (past): senti }
    example: <Hoje|today|time> <eu|I|subject> <me sinto|feel myself|verb> <melhor|better|complement>. = I feel better today.
    lesson: reflexive-verbs
  preferir:
    verb: preferir = to prefer
    forms: { I (present): prefiro, he or she (present): prefere, I (past): preferi }
    example: <Prefiro viajar|I prefer to travel|verb> <de dia|by day|time>. = I prefer to travel by day.
    lesson: stem-changing-verbs
  acordar:
    verb: acordar = to wake up
    forms: { I (present): acordo, he or she (present): acorda, I (past): acordei }
    example: <Quando acordei|when I woke|time>, <ainda|still|time> <estava|it was|verb> <escuro|dark|complement>. = When I woke up, it was still dark.
    lesson: preterite-vs-imperfect
  ligar:
    verb: ligar = to phone, to switch on
    forms: { I (present): ligo, he or she (present): liga, I (past): liguei }
    example: <Sua mãe|your mother|subject> <me|to me|recipient> <ligou|phoned|verb> <ontem|yesterday|time>. = Your mother called me yesterday.
    lesson: object-pronouns
  assistir:
    verb: assistir = to watch
    forms: { I (present): assisto, he or she (present): assiste, I (past): assisti }
    note: The everyday word for "assist" is *ajudar*. Careful Portuguese puts *a* before what is watched.
    example: <Nós|we|subject> <assistíamos|used to watch|verb> <à novela|the soap opera|object> <juntos|together|detail>. = We used to watch the soap together.
    lesson: imperfect
  puxar:
    verb: puxar = to pull
    forms: { I (present): puxo, he or she (present): puxa, I (past): puxei }
    note: It sounds like "push" but means the opposite. To push is *empurrar*.
    example: <Puxe|pull|verb> <uma cadeira|a chair|object>! = Pull up a chair!
    lesson: imperative
  conseguir:
    verb: conseguir = to manage to, to get
    forms: { I (present): consigo, he or she (present): consegue, I (past): consegui }
    example: <Não|not|negation> <consigo abrir|I manage to open|verb> <essa garrafa|this bottle|object>. = I can't open this bottle.
    lesson: stem-changing-verbs
  divertir-se:
    verb: divertir-se = to have fun
    forms: { I (present): me divirto, he or she (present): se diverte, I (past): me diverti }
    example: <A gente|we|subject> <se divertiu|had fun|verb> <muito|a lot|detail>. = We had a great time.
    lesson: reflexive-verbs
  nascer:
    verb: nascer = to be born
    forms: { I (past): nasci, he or she (past): nasceu }
    example: <Eu|I|subject> <nasci|was born|verb> <em março|in March|time>. = I was born in March.
    lesson: preterite-regular
  ganhar:
    verb: ganhar = to win, to earn, to be given
    forms: { I (present): ganho, he or she (present): ganha, I (past): ganhei }
    example: <Quem|who|question> <ganhou|won|verb> <o jogo|the match|object>? = Who won the match?
    lesson: preterite-regular
