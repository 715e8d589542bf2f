level: A2
words:
  viagem:
    noun: viagem = trip, journey
    gender: f
    article: a
    forms: { plural: viagens }
    example: <Como|how|question> <foi|was|verb> <a viagem|the trip|subject>? = How was the trip?
    lesson: preterite-irregular
  passagem:
    noun: passagem = ticket (for travel), fare
    gender: f
    article: a
    forms: { plural: passagens }
    note: A ticket for a show or a match is an *ingresso*.
    example: <Comprei|I bought|verb> <uma passagem para Belém|a ticket to Belém|object>. = I bought a ticket to Belém.
    lesson: por-vs-para
  mala:
    noun: mala = suitcase
    gender: f
    article: a
    forms: { plural: malas }
    example: <Você|you|subject> <já|already|time> <fez|made|verb> <a mala|the suitcase|object>? = Have you packed yet?
    lesson: preterite-irregular
  voo:
    noun: voo = flight
    gender: m
    article: o
    forms: { plural: voos }
    example: <O voo|the flight|subject> <saiu|left|verb> <há meia hora|half an hour ago|time>. = The flight left half an hour ago.
    lesson: ha-faz-desde
  rodoviaria:
    noun: rodoviária = coach station
    gender: f
    article: a
    forms: { plural: rodoviárias }
    example: <A rodoviária|the coach station|subject> <fica|is located|verb> <longe do centro|far from the centre|place>. = The coach station is far from the centre.
    lesson: ficar
  transito:
    noun: trânsito = traffic
    gender: m
    article: o
    example: <Cheguei|I arrived|verb> <tarde|late|time> <porque|because|connector> <tinha|there was|verb> <muito trânsito|much traffic|object>. = I arrived late because there was a lot of traffic.
    lesson: preterite-vs-imperfect
  esquina:
    noun: esquina = street corner
    gender: f
    article: a
    forms: { plural: esquinas }
    example: <Pare|stop|verb> <na próxima esquina|at the next corner|place>, <por favor|please|expression>. = Stop at the next corner, please.
    lesson: imperative
  bairro:
    noun: bairro = neighbourhood
    gender: m
    article: o
    forms: { plural: bairros }
    example: <Esse bairro|this neighbourhood|subject> <era|used to be|verb> <mais tranquilo|more quiet|complement>. = This neighbourhood used to be quieter.
    lesson: imperfect
  caminho:
    noun: caminho = way, path
    gender: m
    article: o
    forms: { plural: caminhos }
    example: <Qual|which|question> <é|is|verb> <o caminho mais curto|the way most short|subject>? = Which is the shortest way?
    lesson: comparisons
  lugar:
    noun: lugar = place, seat
    gender: m
    article: o
    forms: { plural: lugares }
    example: <Conheço|I know|verb> <um lugar ótimo|a great place|object> <para dançar|to dance|detail>. = I know a great place to go dancing.
    lesson: saber-vs-conhecer
  chuva:
    noun: chuva = rain
    gender: f
    article: a
    forms: { plural: chuvas }
    example: <A chuva|the rain|subject> <já|already|time> <parou|stopped|verb>. = The rain has stopped.
    lesson: preterite-regular
  sol:
    noun: sol = sun
    gender: m
    article: o
    forms: { plural: sóis }
    example: <Não|not|negation> <fique|stay|verb> <muito tempo|much time|time> <no sol|in the sun|place>. = Don't stay in the sun for long.
    lesson: imperative
  mar:
    noun: mar = sea
    gender: m
    article: o
    forms: { plural: mares }
    example: <O mar|the sea|subject> <estava|was|verb> <calmo|calm|complement> <quando chegamos|when we arrived|time>. = The sea was calm when we arrived.
    lesson: preterite-vs-imperfect
  feriado:
    noun: feriado = public holiday
    gender: m
    article: o
    forms: { plural: feriados }
    note: Time off from work or school is *as férias*.
    example: <Vou ficar|I am going to stay|verb> <em casa|at home|place> <no feriado|on the holiday|time>. = I'm staying at home over the holiday.
    lesson: ficar
  festa:
    noun: festa = party
    gender: f
    article: a
    forms: { plural: festas }
    example: <Ninguém|nobody|subject> <veio|came|verb> <à festa|to the party|place>. = Nobody came to the party.
    lesson: negative-words
  aniversario:
    noun: aniversário = birthday
    gender: m
    article: o
    forms: { plural: aniversários }
    example: <Esqueci|I forgot|verb> <o aniversário dela|the birthday of her|object>. = I forgot her birthday.
    lesson: preterite-regular
  presente:
    noun: presente = present, gift
    gender: m
    article: o
    forms: { plural: presentes }
    example: <Ele|he|subject> <me|to me|recipient> <deu|gave|verb> <um presente|a present|object>. = He gave me a present.
    lesson: object-pronouns
  vizinho:
    noun: vizinho = neighbour
    gender: m
    article: o
    forms: { plural: vizinhos }
    example: <Ainda não|not yet|negation> <conhecemos|we know|verb> <os vizinhos|the neighbours|object>. = We don't know the neighbours yet.
    lesson: saber-vs-conhecer
  escritorio:
    noun: escritório = office
    gender: m
    article: o
    forms: { plural: escritórios }
    example: <Vou|I go|verb> <para o escritório|to the office|place> <três vezes por semana|three times per week|time>. = I go to the office three times a week.
    lesson: por-vs-para
  reuniao:
    noun: reunião = meeting
    gender: f
    article: a
    forms: { plural: reuniões }
    example: <Tive|I had|verb> <duas reuniões|two meetings|object> <hoje|today|time>. = I had two meetings today.
    lesson: preterite-irregular
  mensagem:
    noun: mensagem = message
    gender: f
    article: a
    forms: { plural: mensagens }
    example: <Não|not|negation> <recebi|I received|verb> <nenhuma mensagem|no message|object>. = I didn't get any messages.
    lesson: negative-words
  senha:
    noun: senha = password, PIN, queue ticket
    gender: f
    article: a
    forms: { plural: senhas }
    example: <Digite|type|verb> <a sua senha|your password|object>. = Enter your PIN.
    lesson: imperative
  geladeira:
    noun: geladeira = fridge
    gender: f
    article: a
    forms: { plural: geladeiras }
    example: <Não|not|negation> <tem|there is|verb> <nada|nothing|object> <na geladeira|in the fridge|place>. = There's nothing in the fridge.
    lesson: negative-words
  copo:
    noun: copo = glass (for drinking)
    gender: m
    article: o
    forms: { plural: copos }
    note: A cup with a handle is a *xícara*.
    example: <Eu|I|subject> <queria|wanted|verb> <um copo de água|a glass of water|object>. = I'd like a glass of water.
    lesson: imperfect
  tamanho:
    noun: tamanho = size
    gender: m
    article: o
    forms: { plural: tamanhos }
    example: <Tem|is there|verb> <um tamanho maior|a size bigger|object>? = Do you have a bigger size?
    lesson: comparisons
  preco:
    noun: preço = price
    gender: m
    article: o
    forms: { plural: preços }
    example: <Aqui|here|place> <o preço|the price|subject> <é|is|verb> <melhor|better|complement>. = The price is better here.
    lesson: comparisons
  cabeca:
    noun: cabeça = head
    gender: f
    article: a
    forms: { plural: cabeças }
    example: <Bati|I hit|verb> <a cabeça|the head|object> <na porta|on the door|place>. = I hit my head on the door.
    lesson: preterite-regular
  mao:
    noun: mão = hand
    gender: f
    article: a
    forms: { plural: mãos }
    note: Feminine, and its plural simply adds *-s*.
    example: <Lavem|wash|verb> <as mãos|the hands|object> <antes do almoço|before lunch|time>. = Wash your hands before lunch.
    lesson: imperative
  dor:
    noun: dor = pain
    gender: f
    article: a
    forms: { plural: dores }
    example: <Estou|I am|verb> <com dor nas costas|with pain in the back|complement> <desde ontem|since yesterday|time>. = I've had backache since yesterday.
    lesson: ha-faz-desde
  remedio:
    noun: remédio = medicine
    gender: m
    article: o
    forms: { plural: remédios }
    example: <Tome|take|verb> <o remédio|the medicine|object> <depois do jantar|after dinner|time>. = Take the medicine after dinner.
    lesson: imperative
  saudade:
    noun: saudade = the feeling of missing someone or something
    gender: f
    article: a
    forms: { plural: saudades }
    note: To miss someone is *sentir saudade de* or *estar com saudade de*; to miss a bus is *perder*.
    example: <Sinto|I feel|verb> <saudade da minha família|longing for my family|object>. = I miss my family.
    lesson: stem-changing-verbs
  vez:
    noun: vez = time, turn
    gender: f
    article: a
    forms: { plural: vezes }
    example: <Fui|I went|verb> <ao Rio|to Rio|place> <uma vez|one time|time>. = I've been to Rio once.
    lesson: preterite-irregular
  coisa:
    noun: coisa = thing
    gender: f
    article: a
    forms: { plural: coisas }
    example: <Posso|I can|verb> <te|to you|recipient> <perguntar|ask|verb> <uma coisa|a thing|object>? = Can I ask you something?
    lesson: object-pronouns
