level: A1
words:
  casa:
    noun: casa = house, home
    gender: f
    article: a
    forms: { plural: casas }
    note: Your own home takes no article in *em casa* and *para casa*.
    example: <Hoje|today|time> <estamos|we are|verb> <em casa|at home|place>. = We're at home today.
    lesson: estar
  quarto:
    noun: quarto = bedroom, hotel room
    gender: m
    article: o
    forms: { plural: quartos }
    example: <O quarto|the room|subject> <está|is|verb> <limpo|clean|complement>. = The room is clean.
    lesson: ser-vs-estar
  cozinha:
    noun: cozinha = kitchen
    gender: f
    article: a
    forms: { plural: cozinhas }
    example: <Ele|he|subject> <está|is|verb> <na cozinha|in the kitchen|place>. = He is in the kitchen.
    lesson: contractions
  banheiro:
    noun: banheiro = bathroom, toilet
    gender: m
    article: o
    forms: { plural: banheiros }
    example: <Posso usar|can I use|verb> <o banheiro|the bathroom|object>? = May I use the toilet?
    lesson: querer-poder-fazer
  porta:
    noun: porta = door
    gender: f
    article: a
    forms: { plural: portas }
    example: <A porta|the door|subject> <está|is|verb> <aberta|open|complement>. = The door is open.
    lesson: estar
  janela:
    noun: janela = window
    gender: f
    article: a
    forms: { plural: janelas }
    example: <Você|you|subject> <pode fechar|can close|verb> <a janela|the window|object>? = Can you close the window?
    lesson: querer-poder-fazer
  mesa:
    noun: mesa = table
    gender: f
    article: a
    forms: { plural: mesas }
    example: <O jantar|the dinner|subject> <está|is|verb> <na mesa|on the table|place>. = Dinner is on the table.
    lesson: contractions
  cama:
    noun: cama = bed
    gender: f
    article: a
    forms: { plural: camas }
    example: <O quarto|the room|subject> <tem|has|verb> <duas camas|two beds|object>. = The room has two beds.
    lesson: ter-and-numbers
  chave:
    noun: chave = key
    gender: f
    article: a
    forms: { plural: chaves }
    example: <Onde|where|question> <estão|are|verb> <as minhas chaves|my keys|subject>? = Where are my keys?
    lesson: question-words
  livro:
    noun: livro = book
    gender: m
    article: o
    forms: { plural: livros }
    example: <Estou lendo|I am reading|verb> <um livro ótimo|a great book|object>. = I'm reading a great book.
    lesson: present-continuous
  celular:
    noun: celular = mobile phone
    gender: m
    article: o
    forms: { plural: celulares }
    example: <Meu celular|my mobile|subject> <está|is|verb> <sem bateria|without battery|complement>. = My phone is out of battery.
    lesson: possessives
  dinheiro:
    noun: dinheiro = money, cash
    gender: m
    article: o
    example: <Posso pagar|can I pay|verb> <em dinheiro|in money|detail>? = Can I pay in cash?
    lesson: querer-poder-fazer
  roupa:
    noun: roupa = clothes
    gender: f
    article: a
    forms: { plural: roupas }
    example: <Eu|I|subject> <lavo|wash|verb> <roupa|clothing|object> <no sábado|on Saturday|time>. = I do the laundry on Saturday.
    lesson: present-ar
  carro:
    noun: carro = car
    gender: m
    article: o
    forms: { plural: carros }
    example: <Eles|they|subject> <vão|go|verb> <de carro|by car|detail>. = They're going by car.
    lesson: ir-and-future
  onibus:
    noun: ônibus = bus
    gender: m
    article: o
    forms: { plural: ônibus }
    note: The plural is the same, so only the article changes in *os ônibus*.
    example: <Esse ônibus|this bus|subject> <vai|goes|verb> <para o centro|to the centre|place>? = Does this bus go to the centre?
    lesson: ir-and-future
  rua:
    noun: rua = street
    gender: f
    article: a
    forms: { plural: ruas }
    example: <Eu|I|subject> <moro|live|verb> <nessa rua|in this street|place>. = I live in this street.
    lesson: demonstratives
  cidade:
    noun: cidade = city, town
    gender: f
    article: a
    forms: { plural: cidades }
    example: <De que cidade|from what city|question> <você|you|subject> <é|are|verb>? = What city are you from?
    lesson: question-words
  praia:
    noun: praia = beach
    gender: f
    article: a
    forms: { plural: praias }
    example: <A praia|the beach|subject> <está|is|verb> <cheia|full|complement> <hoje|today|time>. = The beach is crowded today.
    lesson: ser-vs-estar
  escola:
    noun: escola = school
    gender: f
    article: a
    forms: { plural: escolas }
    example: <Ela|she|subject> <vai|goes|verb> <para a escola|to the school|place> <a pé|on foot|detail>. = She walks to school.
    lesson: ir-and-future
  trabalho:
    noun: trabalho = work, job
    gender: m
    article: o
    forms: { plural: trabalhos }
    example: <Gosto|I like|verb> <do meu trabalho|of my work|object>. = I like my job.
    lesson: gostar-de
  loja:
    noun: loja = shop
    gender: f
    article: a
    forms: { plural: lojas }
    example: <A loja|the shop|subject> <fecha|closes|verb> <às seis|at six|time>. = The shop closes at six.
    lesson: time-and-days
  padaria:
    noun: padaria = bakery
    gender: f
    article: a
    forms: { plural: padarias }
    example: <A gente|we|subject> <toma|takes|verb> <café|coffee|object> <na padaria|at the bakery|place>. = We have coffee at the bakery.
    lesson: a-gente
  mercado:
    noun: mercado = market, supermarket
    gender: m
    article: o
    forms: { plural: mercados }
    example: <Vou|I go|verb> <ao mercado|to the market|place> <agora|now|time>. = I'm going to the supermarket now.
    lesson: ir-and-future
  restaurante:
    noun: restaurante = restaurant
    gender: m
    article: o
    forms: { plural: restaurantes }
    example: <O restaurante|the restaurant|subject> <não|not|negation> <é|is|verb> <caro|expensive|complement>. = The restaurant isn't expensive.
    lesson: negation-and-questions
  pais:
    noun: país = country
    gender: m
    article: o
    forms: { plural: países }
    note: It has two syllables and is stressed on the *i*. Without the accent, *pais* means "parents".
    example: <O Brasil|Brazil|subject> <é|is|verb> <um país enorme|a country enormous|complement>. = Brazil is a huge country.
    lesson: adjective-agreement
