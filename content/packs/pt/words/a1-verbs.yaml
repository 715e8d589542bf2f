level: A1
words:
  ser:
    verb: ser = to be (identity, character)
    forms: { I (present): sou, he or she (present): é, I (past): fui }
    example: <Nós|we|subject> <somos|are|verb> <vizinhos|neighbours|complement>. = We are neighbours.
    lesson: ser-and-pronouns
  estar:
    verb: estar = to be (state, position)
    forms: { I (present): estou, he or she (present): está, I (past): estive }
    example: <Você|you|subject> <está|are|verb> <bem|well|complement>? = Are you all right?
    lesson: estar
  ter:
    verb: ter = to have
    forms: { I (present): tenho, he or she (present): tem, I (past): tive }
    note: With no subject, *tem* means "there is" or "there are".
    example: <Tenho|I have|verb> <uma pergunta|a question|object>. = I have a question.
    lesson: ter-and-numbers
  ir:
    verb: ir = to go
    forms: { I (present): vou, he or she (present): vai, I (past): fui }
    example: <Para onde|to where|question> <vocês|you all|subject> <vão|go|verb>? = Where are you going?
    lesson: ir-and-future
  fazer:
    verb: fazer = to do, to make
    forms: { I (present): faço, he or she (present): faz, I (past): fiz }
    example: <Hoje|today|time> <eu|I|subject> <faço|make|verb> <o jantar|the dinner|object>. = I'll make dinner today.
    lesson: querer-poder-fazer
  querer:
    verb: querer = to want
    forms: { I (present): quero, he or she (present): quer, I (past): quis }
    example: <Você|you|subject> <quer dançar|want to dance|verb>? = Do you want to dance?
    lesson: querer-poder-fazer
  poder:
    verb: poder = can, may
    forms: { I (present): posso, he or she (present): pode, I (past): pude }
    example: <Posso sentar|can I sit|verb> <aqui|here|place>? = May I sit here?
    lesson: querer-poder-fazer
  falar:
    verb: falar = to speak
    forms: { I (present): falo, he or she (present): fala, I (past): falei }
    example: <Vocês|you all|subject> <falam|speak|verb> <muito rápido|very fast|detail>. = You speak very fast.
    lesson: present-ar
  morar:
    verb: morar = to live (somewhere)
    forms: { I (present): moro, he or she (present): mora, I (past): morei }
    example: <Moro|I live|verb> <com os meus pais|with my parents|detail>. = I live with my parents.
    lesson: present-ar
  trabalhar:
    verb: trabalhar = to work
    forms: { I (present): trabalho, he or she (present): trabalha, I (past): trabalhei }
    example: <Ela|she|subject> <trabalha|works|verb> <no aeroporto|at the airport|place>. = She works at the airport.
    lesson: present-ar
  estudar:
    verb: estudar = to study
    forms: { I (present): estudo, he or she (present): estuda, I (past): estudei }
    example: <Minha irmã|my sister|subject> <estuda|studies|verb> <medicina|medicine|object>. = My sister studies medicine.
    lesson: present-ar
  gostar:
    verb: gostar = to like
    forms: { I (present): gosto, he or she (present): gosta, I (past): gostei }
    note: It needs *de* before whatever you like.
    example: <Eu|I|subject> <gosto|like|verb> <muito|a lot|detail> <de você|of you|object>. = I like you a lot.
    lesson: gostar-de
  precisar:
    verb: precisar = to need
    forms: { I (present): preciso, he or she (present): precisa, I (past): precisei }
    note: Add *de* before a noun. Before a verb, Brazilians usually leave it out.
    example: <Você|you|subject> <precisa|need|verb> <de uma sacola|of a bag|object>? = Do you need a bag?
    lesson: gostar-de
  comer:
    verb: comer = to eat
    forms: { I (present): como, he or she (present): come, I (past): comi }
    example: <Eles|they|subject> <comem|eat|verb> <muita fruta|much fruit|object>. = They eat a lot of fruit.
    lesson: present-er-ir
  beber:
    verb: beber = to drink
    forms: { I (present): bebo, he or she (present): bebe, I (past): bebi }
    example: <O que|what|question> <você|you|subject> <quer beber|want to drink|verb>? = What would you like to drink?
    lesson: querer-poder-fazer
  tomar:
    verb: tomar = to take, to have (a drink)
    forms: { I (present): tomo, he or she (present): toma, I (past): tomei }
    note: Used for drinks, soup, ice cream, medicine and showers, where *ter* would be wrong.
    example: <Vamos tomar|let's take|verb> <um sorvete|an ice cream|object>? = Shall we have an ice cream?
    lesson: ir-and-future
  comprar:
    verb: comprar = to buy
    forms: { I (present): compro, he or she (present): compra, I (past): comprei }
    example: <Compramos|we buy|verb> <peixe|fish|object> <na feira|at the street market|place>. = We buy fish at the street market.
    lesson: present-ar
  pagar:
    verb: pagar = to pay, to pay for
    forms: { I (present): pago, he or she (present): paga, I (past): paguei }
    example: <Onde|where|question> <eu|I|subject> <pago|pay|verb>? = Where do I pay?
    lesson: question-words
  abrir:
    verb: abrir = to open
    forms: { I (present): abro, he or she (present): abre, I (past): abri }
    example: <O museu|the museum|subject> <abre|opens|verb> <às dez|at ten|time>. = The museum opens at ten.
    lesson: present-er-ir
  fechar:
    verb: fechar = to close
    forms: { I (present): fecho, he or she (present): fecha, I (past): fechei }
    example: <O mercado|the market|subject> <está fechando|is closing|verb>. = The market is closing.
    lesson: present-continuous
  chegar:
    verb: chegar = to arrive
    forms: { I (present): chego, he or she (present): chega, I (past): cheguei }
    example: <O voo|the flight|subject> <chega|arrives|verb> <às onze|at eleven|time>. = The flight arrives at eleven.
    lesson: time-and-days
  entender:
    verb: entender = to understand
    forms: { I (present): entendo, he or she (present): entende, I (past): entendi }
    example: <Não|not|negation> <entendo|I understand|verb> <essa palavra|this word|object>. = I don't understand this word.
    lesson: present-er-ir
  aprender:
    verb: aprender = to learn
    forms: { I (present): aprendo, he or she (present): aprende, I (past): aprendi }
    example: <As crianças|the children|subject> <aprendem|learn|verb> <rápido|fast|detail>. = Children learn fast.
    lesson: present-er-ir
  escrever:
    verb: escrever = to write
    forms: { I (present): escrevo, he or she (present): escreve, I (past): escrevi }
    example: <Pode escrever|can you write|verb> <o endereço|the address|object>? = Can you write down the address?
    lesson: querer-poder-fazer
  ler:
    verb: ler = to read
    forms: { I (present): leio, he or she (present): lê, I (past): li }
    example: <Gosto|I like|verb> <de ler|of reading|object> <no ônibus|on the bus|place>. = I like reading on the bus.
    lesson: gostar-de
  ajudar:
    verb: ajudar = to help
    forms: { I (present): ajudo, he or she (present): ajuda, I (past): ajudei }
    example: <Meus filhos|my children|subject> <ajudam|help|verb> <em casa|at home|place>. = My children help at home.
    lesson: present-ar
  esperar:
    verb: esperar = to wait, to hope
    forms: { I (present): espero, he or she (present): espera, I (past): esperei }
    note: It needs no word for "for".
    example: <Estamos esperando|we are waiting for|verb> <um táxi|a taxi|object>. = We're waiting for a taxi.
    lesson: present-continuous
  viajar:
    verb: viajar = to travel
    forms: { I (present): viajo, he or she (present): viaja, I (past): viajei }
    example: <A gente|we|subject> <viaja|travels|verb> <em julho|in July|time>. = We travel in July.
    lesson: a-gente
  jogar:
    verb: jogar = to play (a game), to throw
    forms: { I (present): jogo, he or she (present): joga, I (past): joguei }
    note: To play an instrument is *tocar*, and children's play is *brincar*.
    example: <Elas|they|subject> <jogam|play|verb> <vôlei|volleyball|object> <na praia|on the beach|place>. = They play volleyball on the beach.
    lesson: present-ar
  custar:
    verb: custar = to cost
    forms: { it (present): custa, they (present): custam }
    example: <Quanto|how much|question> <custam|cost|verb> <esses chinelos|these flip-flops|subject>? = How much are these flip-flops?
    lesson: question-words
  voltar:
    verb: voltar = to come back, to go back
    forms: { I (present): volto, he or she (present): volta, I (past): voltei }
    example: <Quando|when|question> <você|you|subject> <volta|come back|verb>? = When are you coming back?
    lesson: question-words
  comecar:
    verb: começar = to start
    forms: { I (present): começo, he or she (present): começa, I (past): comecei }
    example: <O jogo|the match|subject> <começa|starts|verb> <às quatro|at four|time>. = The match starts at four.
    lesson: time-and-days
  dormir:
    verb: dormir = to sleep
    forms: { I (present): durmo, he or she (present): dorme, I (past): dormi }
    example: <Hoje|today|time> <vou dormir|I am going to sleep|verb> <cedo|early|time>. = I'm going to bed early tonight.
    lesson: ir-and-future
  vender:
    verb: vender = to sell
    forms: { I (present): vendo, he or she (present): vende, I (past): vendi }
    example: <Ele|he|subject> <vende|sells|verb> <água de coco|water of coconut|object>. = He sells coconut water.
    lesson: present-er-ir
