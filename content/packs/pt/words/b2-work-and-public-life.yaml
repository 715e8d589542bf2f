level: B2
words:
  desafio:
    noun: desafio = challenge
    gender: m
    article: o
    forms: { plural: desafios }
    example: <Seja qual for o desafio|whatever the challenge is|detail>, <conte|count|verb> <comigo|with me|detail>. = Whatever the challenge, count on me.
    lesson: whatever-clauses
  desempenho:
    noun: desempenho = performance
    gender: m
    article: o
    forms: { plural: desempenhos }
    example: <A chefe|the boss|subject> <disse|said|verb> <que|that|connector> <meu desempenho|my performance|subject> <tinha melhorado|had improved|verb>. = The boss said my performance had improved.
    lesson: reported-speech
  prejuizo:
    noun: prejuízo = loss, damage
    gender: m
    article: o
    forms: { plural: prejuízos }
    note: Prejudice is *preconceito*.
    example: <Sem o seguro|without the insurance|detail>, <o prejuízo|the loss|subject> <teria sido|would have been|verb> <enorme|enormous|complement>. = Without the insurance, the loss would have been huge.
    lesson: past-conditions
  orcamento:
    noun: orçamento = budget, quote
    gender: m
    article: o
    forms: { plural: orçamentos }
    example: <Envio-lhe|I send you|verb> <o orçamento|the quote|object> <em anexo|as an attachment|detail>. = Please find the quote attached.
    lesson: formal-pronouns
  compromisso:
    noun: compromisso = commitment, appointment
    gender: m
    article: o
    forms: { plural: compromissos }
    note: For a compromise, say *meio-termo* or *acordo*.
    example: <Ele|he|subject> <avisou|let us know|verb> <que|that|connector> <tinha|he had|verb> <outro compromisso|another appointment|object>. = He let us know that he had another appointment.
    lesson: reported-speech
  acordo:
    noun: acordo = agreement
    gender: m
    article: o
    forms: { plural: acordos }
    example: <Está|it is|verb> <na hora|at the hour|time> <de chegarmos a um acordo|of our reaching an agreement|detail>. = It's time we reached an agreement.
    lesson: personal-infinitive
  desigualdade:
    noun: desigualdade = inequality
    gender: f
    article: a
    forms: { plural: desigualdades }
    example: <Embora|although|connector> <tenha diminuído|it has decreased|verb>, <a desigualdade|the inequality|subject> <continua|remains|verb> <alta|high|complement>. = Although it has fallen, inequality remains high.
    lesson: subjunctive-conjunctions
  desmatamento:
    noun: desmatamento = deforestation
    gender: m
    article: o
    forms: { plural: desmatamentos }
    example: <É|it is|verb> <urgente|urgent|complement> <reduzirmos o desmatamento|for us to reduce deforestation|subject>. = We urgently need to reduce deforestation.
    lesson: personal-infinitive
  renda:
    noun: renda = income
    gender: f
    article: a
    forms: { plural: rendas }
    note: In Brazil, rent is *aluguel*.
    example: <Caso|in case|connector> <sua renda|your income|subject> <mude|changes|verb>, <avise|notify|verb> <o banco|the bank|object>. = Should your income change, notify the bank.
    lesson: subjunctive-conjunctions
  medida:
    noun: medida = measure
    gender: f
    article: a
    forms: { plural: medidas }
    example: <Essa medida|that measure|subject> <deveria ter sido tomada|should have been taken|verb> <antes|earlier|time>. = That measure should have been taken earlier.
    lesson: past-conditions
  boato:
    noun: boato = rumour
    gender: m
    article: o
    forms: { plural: boatos }
    example: <Ela|she|subject> <garantiu|assured|verb> <que|that|connector> <era|it was|verb> <só um boato|only a rumour|complement>. = She insisted that it was only a rumour.
    lesson: reported-speech
  exigir:
    verb: exigir = to demand, to require
    forms: { I (present): exijo, he or she (present): exige, I (past): exigi }
    example: <O cliente|the customer|subject> <exigiu|demanded|verb> <que|that|connector> <devolvessem|they return|verb> <o dinheiro|the money|object>. = The customer demanded a refund.
    lesson: reported-speech
  cumprir:
    verb: cumprir = to fulfil, to comply with
    forms: { I (present): cumpro, he or she (present): cumpre, I (past): cumpri }
    example: <Precisamos|we need|verb> <de ajuda|of help|object> <para cumprirmos o prazo|for us to meet the deadline|detail>. = We need help to meet the deadline.
    lesson: personal-infinitive
  lidar:
    verb: lidar = to deal, to cope
    forms: { I (present): lido, he or she (present): lida, I (past): lidei }
    example: <Como|how|question> <você|you|subject> <teria lidado|would have dealt|verb> <com isso|with that|object>? = How would you have dealt with that?
    lesson: past-conditions
  adiar:
    verb: adiar = to postpone
    forms: { I (present): adio, he or she (present): adia, I (past): adiei }
    example: <A reunião|the meeting|subject> <é|is|verb> <hoje|today|time>, <mas|but|connector> <podemos adiá-la|we can postpone it|verb>. = The meeting is today, but we can postpone it.
    lesson: formal-pronouns
  esclarecer:
    verb: esclarecer = to clarify
    forms: { I (present): esclareço, he or she (present): esclarece, I (past): esclareci }
    example: <É|it is|verb> <melhor|better|complement> <esclarecermos isso agora|for us to clarify this now|subject>. = We had better clear this up now.
    lesson: personal-infinitive
  propor:
    verb: propor = to propose
    forms: { I (present): proponho, he or she (present): propõe, I (past): propus }
    note: It is conjugated like *pôr*, but its infinitive has no accent.
    example: <Ela|she|subject> <propôs|proposed|verb> <que|that|connector> <dividíssemos|we split|verb> <os custos|the costs|object>. = She proposed that we split the costs.
    lesson: reported-speech
  manter:
    verb: manter = to keep, to maintain
    forms: { I (present): mantenho, he or she (present): mantém, I (past): mantive }
    example: <Aconteça o que acontecer|whatever happens|detail>, <mantenha|keep|verb> <a calma|the calm|object>. = Whatever happens, keep calm.
    lesson: whatever-clauses
  apoiar:
    verb: apoiar = to support
    forms: { I (present): apoio, he or she (present): apoia, I (past): apoiei }
    note: The similar-looking *suportar* usually means "to put up with".
    example: <Vou apoiar|I am going to support|verb> <o que você decidir|whatever you decide|object>. = I'll support whatever you decide.
    lesson: whatever-clauses
  convencer:
    verb: convencer = to convince
    forms: { I (present): convenço, he or she (present): convence, I (past): convenci }
    example: <Ninguém|nobody|subject> <conseguiu|managed|verb> <convencê-lo|to convince him|object>. = Nobody managed to convince him.
    lesson: formal-pronouns
