level: A1
words:
  dia:
    noun: dia = day
    gender: m
    article: o
    forms: { plural: dias }
    note: Masculine, despite its final *-a*.
    example: <O dia|the day|subject> <está|is|verb> <lindo|beautiful|complement>. = It's a beautiful day.
    lesson: ser-vs-estar
  noite:
    noun: noite = night, evening
    gender: f
    article: a
    forms: { plural: noites }
    example: <Ela|she|subject> <estuda|studies|verb> <à noite|at night|time>. = She studies in the evening.
    lesson: present-ar
  manha:
    noun: manhã = morning
    gender: f
    article: a
    forms: { plural: manhãs }
    example: <Eu|I|subject> <corro|run|verb> <de manhã|in the morning|time>. = I run in the morning.
    lesson: present-er-ir
  tarde:
    noun: tarde = afternoon
    gender: f
    article: a
    forms: { plural: tardes }
    note: As an adverb, *tarde* means "late".
    example: <Vai chover|it is going to rain|verb> <à tarde|in the afternoon|time>. = It's going to rain in the afternoon.
    lesson: ir-and-future
  semana:
    noun: semana = week
    gender: f
    article: a
    forms: { plural: semanas }
    example: <Tenho|I have|verb> <duas semanas de férias|two weeks of holidays|object>. = I have two weeks off.
    lesson: ter-and-numbers
  mes:
    noun: mês = month
    gender: m
    article: o
    forms: { plural: meses }
    example: <Vamos passar|we are going to spend|verb> <um mês|a month|object> <no Brasil|in Brazil|place>. = We're going to spend a month in Brazil.
    lesson: ir-and-future
  ano:
    noun: ano = year
    gender: m
    article: o
    forms: { plural: anos }
    example: <Meu pai|my father|subject> <tem|has|verb> <cinquenta anos|fifty years|object>. = My father is fifty.
    lesson: ter-and-numbers
  hora:
    noun: hora = hour, time of day
    gender: f
    article: a
    forms: { plural: horas }
    example: <A que horas|at what hours|question> <você|you|subject> <chega|arrive|verb>? = What time do you arrive?
    lesson: time-and-days
  tempo:
    noun: tempo = time, weather
    gender: m
    article: o
    forms: { plural: tempos }
    note: Clock time is *hora*, and "one time" is *uma vez*.
    example: <Você|you|subject> <tem|have|verb> <tempo|time|object> <para um café|for a coffee|detail>? = Do you have time for a coffee?
    lesson: ter-and-numbers
  sabado:
    noun: sábado = Saturday
    gender: m
    article: o
    forms: { plural: sábados }
    example: <O churrasco|the barbecue|subject> <é|is|verb> <no sábado|on the Saturday|time>. = The barbecue is on Saturday.
    lesson: time-and-days
  domingo:
    noun: domingo = Sunday
    gender: m
    article: o
    forms: { plural: domingos }
    example: <A padaria|the bakery|subject> <abre|opens|verb> <no domingo|on the Sunday|time>? = Is the bakery open on Sunday?
    lesson: time-and-days
  hoje:
    adverb: hoje = today
    example: <Hoje|today|time> <é|is|verb> <quarta-feira|Wednesday|complement>. = Today is Wednesday.
    lesson: time-and-days
  amanha:
    adverb: amanhã = tomorrow
    note: As two words, *a manhã* is "the morning".
    example: <O que|what|question> <você|you|subject> <vai fazer|are going to do|verb> <amanhã|tomorrow|time>? = What are you doing tomorrow?
    lesson: ir-and-future
  agora:
    adverb: agora = now
    example: <Estou saindo|I am leaving|verb> <agora|now|time>. = I'm leaving now.
    lesson: present-continuous
  sempre:
    adverb: sempre = always
    example: <A gente|we|subject> <sempre|always|time> <almoça|has lunch|verb> <aqui|here|place>. = We always have lunch here.
    lesson: a-gente
  cedo:
    adverb: cedo = early
    example: <Meu filho|my son|subject> <acorda|wakes|verb> <cedo|early|time>. = My son wakes up early.
    lesson: present-ar
  depois:
    adverb: depois = afterwards, later
    example: <Podemos conversar|can we talk|verb> <depois|afterwards|time>? = Can we talk later?
    lesson: querer-poder-fazer
  dois:
    numeral: dois = two
    forms: { feminine: duas }
    note: Use *duas* with feminine nouns, including hours.
    example: <São|they are|verb> <duas e dez|two and ten|complement>. = It's ten past two.
    lesson: time-and-days
  tres:
    numeral: três = three
    example: <Ela|she|subject> <tem|has|verb> <três gatos|three cats|object>. = She has three cats.
    lesson: ter-and-numbers
  dez:
    numeral: dez = ten
    example: <O suco|the juice|subject> <custa|costs|verb> <dez reais|ten reais|object>. = The juice costs ten reais.
    lesson: present-ar
  cem:
    numeral: cem = a hundred
    note: From 101 to 199 it becomes *cento*, as in *cento e dez*.
    example: <Só|only|detail> <tenho|I have|verb> <cem reais|a hundred reais|object>. = I only have a hundred reais.
    lesson: ter-and-numbers
