level: B2
words:
  arrepender-se:
    verb: arrepender-se = to regret
    forms: { I (present): me arrependo, he or she (present): se arrepende, I (past): me arrependi }
    example: <Se não tivesse ido|if I had not gone|detail>, <eu|I|subject> <teria me arrependido|would have regretted it|verb>. = If I hadn't gone, I would have regretted it.
    lesson: past-conditions
  atrapalhar:
    verb: atrapalhar = to get in the way, to disturb
    forms: { I (present): atrapalho, he or she (present): atrapalha, I (past): atrapalhei }
    example: <Podem ficar|you can stay|verb>, <contanto que|as long as|connector> <não|not|negation> <atrapalhem|you get in the way|verb>. = You can stay, as long as you don't get in the way.
    lesson: subjunctive-conjunctions
  aguentar:
    verb: aguentar = to bear, to put up with
    forms: { I (present): aguento, he or she (present): aguenta, I (past): aguentei }
    example: <Ele|he|subject> <disse|said|verb> <que|that|connector> <não|not|negation> <aguentava|he could bear|verb> <o calor|the heat|object>. = He said he couldn't stand the heat.
    lesson: reported-speech
  imprescindivel:
    adjective: imprescindível = essential
    forms: { feminine: imprescindível, plural: imprescindíveis }
    example: <É|it is|verb> <imprescindível|essential|complement> <todos usarem capacete|for all to wear a helmet|subject>. = It is essential for everyone to wear a helmet.
    lesson: personal-infinitive
  viavel:
    adjective: viável = feasible
    forms: { feminine: viável, plural: viáveis }
    example: <Perguntaram|they asked|verb> <se|whether|connector> <o projeto|the project|subject> <era|was|verb> <viável|feasible|complement>. = They asked whether the project was feasible.
    lesson: reported-speech
  sensato:
    adjective: sensato = sensible
    forms: { feminine: sensata, plural: sensatos }
    note: The lookalike *sensível* means "sensitive".
    example: <Teria sido|it would have been|verb> <mais sensato|more sensible|complement> <esperar|to wait|subject>. = It would have been more sensible to wait.
    lesson: past-conditions
  eficaz:
    adjective: eficaz = effective
    forms: { feminine: eficaz, plural: eficazes }
    example: <Por mais eficaz que seja|however effective it is|detail>, <o tratamento|the treatment|subject> <leva|takes|verb> <tempo|time|object>. = However effective it is, the treatment takes time.
    lesson: whatever-clauses
  polemico:
    adjective: polêmico = controversial
    forms: { feminine: polêmica, plural: polêmicos }
    example: <Apesar de serem polêmicas|despite their being controversial|detail>, <as regras|the rules|subject> <funcionam|work|verb>. = Despite being controversial, the rules work.
    lesson: personal-infinitive
  constrangido:
    adjective: constrangido = embarrassed
    forms: { feminine: constrangida, plural: constrangidos }
    example: <A pergunta|the question|subject> <o|him|object> <deixou|left|verb> <constrangido|embarrassed|complement>. = The question embarrassed him.
    lesson: formal-pronouns
  embora:
    conjunction: embora = although
    note: It takes the subjunctive. In *ir embora* it simply means "away".
    example: <Embora|although|connector> <eu|I|subject> <discorde|disagree|verb>, <respeito|I respect|verb> <a sua decisão|your decision|object>. = Although I disagree, I respect your decision.
    lesson: subjunctive-conjunctions
  porem:
    conjunction: porém = however
    example: <Nós|we|subject> <a|her|object> <convidamos|invited|verb>, <porém|however|connector> <ela|she|subject> <recusou|declined|verb>. = We invited her, but she declined.
    lesson: formal-pronouns
  portanto:
    conjunction: portanto = therefore
    example: <Vai chover|it is going to rain|verb>, <portanto|therefore|connector> <é|it is|verb> <melhor|better|complement> <sairmos já|for us to leave now|subject>. = It's going to rain, so we had better leave now.
    lesson: personal-infinitive
  a-menos-que:
    conjunction: a menos que = unless
    example: <Não|not|negation> <ligue|call|verb>, <a menos que|unless|connector> <seja|it is|verb> <urgente|urgent|complement>. = Don't call unless it's urgent.
    lesson: subjunctive-conjunctions
  apesar-de:
    preposition: apesar de = despite
    example: <Apesar de|despite|connector> <morarmos|our living|verb> <perto|near|place>, <quase não|almost not|negation> <nos vemos|we see each other|verb>. = Despite living close by, we hardly see each other.
    lesson: personal-infinitive
  alias:
    adverb: aliás = by the way, in fact
    example: <Aliás|by the way|connector>, <ela|she|subject> <perguntou|asked|verb> <se você viria|whether you would come|object>. = By the way, she asked whether you would be coming.
    lesson: reported-speech
  inclusive:
    adverb: inclusive = even, in fact
    example: <Ele|he|subject> <inclusive|even|detail> <prometeu|promised|verb> <que pagaria tudo|that he would pay everything|object>. = He even promised that he would pay for everything.
    lesson: reported-speech
  eventualmente:
    adverb: eventualmente = occasionally, possibly
    note: For "eventually", say *no fim* or *por fim*.
    example: <Embora|although|connector> <trabalhe|I work|verb> <em casa|at home|place>, <eventualmente|occasionally|time> <vou|I go|verb> <ao escritório|to the office|place>. = Although I work from home, I occasionally go to the office.
    lesson: subjunctive-conjunctions
  abrir-mao:
    expression: abrir mão = to give up, to waive
    example: <Digam o que disserem|whatever they say|detail>, <não|not|negation> <abro mão|I give up|verb> <das minhas férias|of my holidays|object>. = Whatever they say, I'm not giving up my holiday.
    lesson: whatever-clauses
  levar-em-conta:
    expression: levar em conta = to take into account
    example: <Deveríamos ter levado em conta|we should have taken into account|verb> <o trânsito|the traffic|object>. = We should have taken the traffic into account.
    lesson: past-conditions
  fazer-questao:
    expression: fazer questão = to insist, to make a point
    note: To ask a question is *fazer uma pergunta*.
    example: <Faço questão|I insist|verb> <de acompanhá-los|on accompanying you all|object> <até a porta|as far as the door|place>. = I insist on seeing you to the door.
    lesson: formal-pronouns
