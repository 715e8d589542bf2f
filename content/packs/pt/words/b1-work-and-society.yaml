level: B1
words:
  emprego:
    noun: emprego = job
    gender: m
    article: o
    forms: { plural: empregos }
    example: <Se|if|connector> <eu|I|subject> <conseguir|get|verb> <o emprego|the job|object>, <vamos comemorar|we are going to celebrate|verb>. = If I get the job, we'll celebrate.
    lesson: future-subjunctive
  empresa:
    noun: empresa = company
    gender: f
    article: a
    forms: { plural: empresas }
    example: <A empresa onde trabalho|the company where I work|subject> <é|is|verb> <pequena|small|complement>. = The company where I work is small.
    lesson: relative-pronouns
  salario:
    noun: salário = salary, wages
    gender: m
    article: o
    forms: { plural: salários }
    example: <O salário|the salary|subject> <é pago|is paid|verb> <no dia cinco|on day five|time>. = Wages are paid on the fifth.
    lesson: passive-voice
  prazo:
    noun: prazo = deadline, time allowed
    gender: m
    article: o
    forms: { plural: prazos }
    example: <Eu|I|subject> <queria|wanted|verb> <que|that|connector> <o prazo|the time allowed|subject> <fosse|were|verb> <maior|bigger|complement>. = I wish we had a longer deadline.
    lesson: imperfect-subjunctive
  vaga:
    noun: vaga = vacancy, parking space
    gender: f
    article: a
    forms: { plural: vagas }
    example: <Duvido|I doubt|verb> <que|that|connector> <tenha|there is|verb> <vaga|space|object> <nessa rua|in this street|place>. = I doubt there's a parking space in this street.
    lesson: subjunctive-doubt
  equipe:
    noun: equipe = team
    gender: f
    article: a
    forms: { plural: equipes }
    example: <A equipe|the team|subject> <tem feito|has been doing|verb> <um ótimo trabalho|a great job|object>. = The team has been doing a great job.
    lesson: compound-perfect
  aluguel:
    noun: aluguel = rent
    gender: m
    article: o
    forms: { plural: aluguéis }
    example: <Se|if|connector> <o aluguel|the rent|subject> <fosse|were|verb> <menor|smaller|complement>, <eu|I|subject> <ficaria|would stay|verb>. = If the rent were lower, I would stay.
    lesson: unreal-conditions
  imposto:
    noun: imposto = tax
    gender: m
    article: o
    forms: { plural: impostos }
    example: <Os impostos|the taxes|subject> <já|already|time> <foram pagos|were paid|verb>. = The taxes have already been paid.
    lesson: passive-voice
  lei:
    noun: lei = law
    gender: f
    article: a
    forms: { plural: leis }
    example: <A lei|the law|subject> <foi aprovada|was approved|verb> <pelo Senado|by the Senate|detail>. = The law was passed by the Senate.
    lesson: passive-voice
  governo:
    noun: governo = government
    gender: m
    article: o
    forms: { plural: governos }
    example: <O governo|the government|subject> <deveria investir|should invest|verb> <em transporte|in transport|object>. = The government should invest in transport.
    lesson: conditional
  saude:
    noun: saúde = health
    gender: f
    article: a
    note: It is also what you say for a toast or after a sneeze.
    example: <Quero|I want|verb> <que|that|connector> <você|you|subject> <cuide|take care|verb> <da sua saúde|of your health|object>. = I want you to look after your health.
    lesson: present-subjunctive
  faculdade:
    noun: faculdade = university, college
    gender: f
    article: a
    forms: { plural: faculdades }
    note: A *colégio* is a school, not a college.
    example: <Quando|when|connector> <terminar|I finish|verb> <a faculdade|the university|object>, <vou viajar|I am going to travel|verb>. = When I finish university, I'm going to travel.
    lesson: future-subjunctive
  noticia:
    noun: notícia = piece of news
    gender: f
    article: a
    forms: { plural: notícias }
    note: A notice is an *aviso*.
    example: <Eu|I|subject> <já|already|time> <tinha lido|had read|verb> <a notícia|the news item|object>. = I had already read the news.
    lesson: pluperfect
  pesquisa:
    noun: pesquisa = research, survey
    gender: f
    article: a
    forms: { plural: pesquisas }
    example: <A pesquisa|the survey|subject> <foi feita|was done|verb> <em dez cidades|in ten cities|place>. = The survey was carried out in ten cities.
    lesson: passive-voice
  assunto:
    noun: assunto = subject, topic
    gender: m
    article: o
    forms: { plural: assuntos }
    example: <É|it is|verb> <um assunto|a subject|complement> <que me interessa|that interests me|detail>. = It's a subject that interests me.
    lesson: relative-pronouns
  conselho:
    noun: conselho = piece of advice
    gender: m
    article: o
    forms: { plural: conselhos }
    example: <Que conselho|what advice|question> <você|you|subject> <me|to me|recipient> <daria|would give|verb>? = What advice would you give me?
    lesson: conditional
  duvida:
    noun: dúvida = doubt, question
    gender: f
    article: a
    forms: { plural: dúvidas }
    example: <Se|if|connector> <tiver|you have|verb> <alguma dúvida|any doubt|object>, <pergunte|ask|verb>. = If you have any questions, ask.
    lesson: future-subjunctive
  sonho:
    noun: sonho = dream
    gender: m
    article: o
    forms: { plural: sonhos }
    example: <Tenho tido|I have been having|verb> <sonhos estranhos|strange dreams|object>. = I've been having strange dreams.
    lesson: compound-perfect
  jeito:
    noun: jeito = way, knack
    gender: m
    article: o
    forms: { plural: jeitos }
    note: The phrase *dar um jeito* means to sort something out, one way or another.
    example: <Talvez|perhaps|detail> <exista|there exists|verb> <um jeito mais fácil|an easier way|subject>. = There may be an easier way.
    lesson: subjunctive-doubt
  mudanca:
    noun: mudança = change, house move
    gender: f
    article: a
    forms: { plural: mudanças }
    example: <Uma mudança|a change|subject> <faria|would do|verb> <bem|good|object> <para você|for you|recipient>. = A change would do you good.
    lesson: conditional
  lixo:
    noun: lixo = rubbish
    gender: m
    article: o
    example: <O lixo|the rubbish|subject> <é recolhido|is collected|verb> <à noite|at night|time>. = The rubbish is collected at night.
    lesson: passive-voice
  greve:
    noun: greve = strike
    gender: f
    article: a
    forms: { plural: greves }
    example: <Tomara que|let's hope that|expression> <a greve|the strike|subject> <acabe|ends|verb> <logo|soon|time>. = I hope the strike ends soon.
    lesson: present-subjunctive
  disponivel:
    adjective: disponível = available
    forms: { feminine: disponível, plural: disponíveis }
    example: <Você|you|subject> <estaria|would be|verb> <disponível|available|complement> <na terça|on Tuesday|time>? = Would you be available on Tuesday?
    lesson: conditional
  seguro:
    adjective: seguro = safe, secure
    forms: { feminine: segura, plural: seguros }
    example: <Não|not|negation> <acho|I think|verb> <que|that|connector> <essa estrada|this road|subject> <seja|is|verb> <segura|safe|complement>. = I don't think this road is safe.
    lesson: subjunctive-doubt
  justo:
    adjective: justo = fair, tight-fitting
    forms: { feminine: justa, plural: justos }
    example: <Isso|that|subject> <não|not|negation> <seria|would be|verb> <justo|fair|complement>. = That wouldn't be fair.
    lesson: conditional
  saudavel:
    adjective: saudável = healthy
    forms: { feminine: saudável, plural: saudáveis }
    example: <Eu|I|subject> <gostaria de ter|would like to have|verb> <uma vida mais saudável|a healthier life|object>. = I'd like to lead a healthier life.
    lesson: conditional
  orgulhoso:
    adjective: orgulhoso = proud
    forms: { feminine: orgulhosa, plural: orgulhosos }
    example: <Sua avó|your grandmother|subject> <ficaria|would become|verb> <orgulhosa|proud|complement> <se|if|connector> <soubesse|she knew|verb>. = Your grandmother would be proud if she knew.
    lesson: unreal-conditions
  educado:
    adjective: educado = polite
    forms: { feminine: educada, plural: educados }
    note: It usually describes manners, not schooling.
    example: <Eu|I|subject> <esperava|expected|verb> <que|that|connector> <ele|he|subject> <fosse|were|verb> <mais educado|more polite|complement>. = I expected him to be more polite.
    lesson: imperfect-subjunctive
