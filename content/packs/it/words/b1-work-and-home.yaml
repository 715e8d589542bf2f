level: B1
words:
  azienda:
    noun: azienda = company, business
    gender: f
    article: l'
    forms: { plural: aziende }
    example: <È|it is|verb> <l'azienda|the company|complement> <per cui|for which|connector> <lavoro|I work|verb>. = It's the company I work for.
    lesson: relative-pronouns
  stipendio:
    noun: stipendio = salary
    gender: m
    article: lo
    forms: { plural: stipendi }
    example: <Spero|I hope|verb> <che|that|connector> <lo stipendio|the salary|subject> <sia|is|verb> <buono|good|complement>. = I hope the salary is good.
    lesson: present-subjunctive
  colloquio:
    noun: colloquio = job interview
    gender: m
    article: il
    forms: { plural: colloqui }
    note: An interview with a journalist is *un'intervista*.
    example: <Potremmo spostare|could we move|verb> <il colloquio|the interview|object> <a giovedì|to Thursday|time>? = Could we move the interview to Thursday?
    lesson: conditional
  riunione:
    noun: riunione = meeting
    gender: f
    article: la
    forms: { plural: riunioni }
    example: <La riunione|the meeting|subject> <era appena finita|had just ended|verb>. = The meeting had just ended.
    lesson: trapassato-prossimo
  esperienza:
    noun: esperienza = experience
    gender: f
    article: l'
    forms: { plural: esperienze }
    example: <È|it is|verb> <un'esperienza|an experience|complement> <che|that|connector> <consiglio|I recommend|verb> <a tutti|to everyone|recipient>. = It's an experience I recommend to everyone.
    lesson: relative-pronouns
  sciopero:
    noun: sciopero = strike
    gender: m
    article: lo
    forms: { plural: scioperi }
    example: <Sembra|it seems|verb> <che|that|connector> <domani|tomorrow|time> <ci sia|there is|verb> <uno sciopero|a strike|subject>. = It seems there's a strike tomorrow.
    lesson: present-subjunctive
  fabbrica:
    noun: fabbrica = factory
    gender: f
    article: la
    forms: { plural: fabbriche }
    note: Fabric is *tessuto*, and *una fattoria* is a farm.
    example: <In questa fabbrica|in this factory|place> <si producono|are produced|verb> <scarpe|shoes|subject>. = Shoes are made in this factory.
    lesson: impersonal-si
  affitto:
    noun: affitto = rent
    gender: m
    article: l'
    forms: { plural: affitti }
    example: <L'affitto|the rent|subject> <si paga|is paid|verb> <il primo del mese|the first of the month|time>. = The rent is paid on the first of the month.
    lesson: impersonal-si
  bolletta:
    noun: bolletta = utility bill
    gender: f
    article: la
    forms: { plural: bollette }
    example: <Le bollette|the bills|topic> <le|them|object> <ho pagate|I paid|verb> <ieri|yesterday|time>. = I paid the bills yesterday.
    lesson: participle-agreement
  quartiere:
    noun: quartiere = neighbourhood
    gender: m
    article: il
    forms: { plural: quartieri }
    example: <Questo|this|subject> <è|is|verb> <il quartiere|the neighbourhood|complement> <in cui|in which|connector> <sono cresciuta|I grew up|verb>. = This is the neighbourhood where I grew up.
    lesson: relative-pronouns
  consiglio:
    noun: consiglio = piece of advice
    gender: m
    article: il
    forms: { plural: consigli }
    example: <Mi|to me|recipient> <daresti|would you give|verb> <un consiglio|a piece of advice|object>? = Could you give me some advice?
    lesson: conditional
  notizia:
    noun: notizia = piece of news
    gender: f
    article: la
    forms: { plural: notizie }
    note: Unlike English "news", it can be counted.
    example: <Non|not|negation> <avevo sentito|I had heard|verb> <la notizia|the news|object>. = I hadn't heard the news.
    lesson: trapassato-prossimo
  appuntamento:
    noun: appuntamento = appointment, date
    gender: m
    article: l'
    forms: { plural: appuntamenti }
    example: <Prenda|take|verb> <un appuntamento|an appointment|object> <per lunedì|for Monday|time>. = Make an appointment for Monday.
    lesson: formal-imperative
  scelta:
    noun: scelta = choice
    gender: f
    article: la
    forms: { plural: scelte }
    example: <Credo|I believe|verb> <che|that|connector> <sia|it is|verb> <la scelta giusta|the choice right|complement>. = I think it's the right choice.
    lesson: present-subjunctive
  abitudine:
    noun: abitudine = habit
    gender: f
    article: l'
    forms: { plural: abitudini }
    example: <Dovrei cambiare|I should change|verb> <le mie abitudini|my habits|object>. = I should change my habits.
    lesson: conditional
  argomento:
    noun: argomento = topic, subject
    gender: m
    article: l'
    forms: { plural: argomenti }
    note: A quarrel is *un litigio* or *una discussione*.
    example: <È|it is|verb> <un argomento|a topic|complement> <di cui|of which|connector> <si parla|one speaks|verb> <poco|little|detail>. = It's a topic people rarely talk about.
    lesson: relative-pronouns
  salute:
    noun: salute = health
    gender: f
    article: la
    example: <Dovresti pensare|you should think|verb> <alla salute|to the health|detail>. = You should think about your health.
    lesson: conditional
  rumore:
    noun: rumore = noise
    gender: m
    article: il
    forms: { plural: rumori }
    example: <Entra|enter|verb> <senza fare rumore|without making noise|detail>. = Come in without making a noise.
    lesson: subjunctive-conjunctions
