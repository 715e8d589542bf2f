level: A1
words:
  famiglia:
    noun: famiglia = family
    gender: f
    article: la
    forms: { plural: famiglie }
    example: <La mia famiglia|the my family|subject> <è|is|verb> <di Torino|of Turin|place>. = My family is from Turin.
    lesson: possessives
  madre:
    noun: madre = mother
    gender: f
    article: la
    forms: { plural: madri }
    example: <Come|how|question> <sta|is|verb> <tua madre|your mother|subject>? = How is your mother?
    lesson: question-words
  padre:
    noun: padre = father
    gender: m
    article: il
    forms: { plural: padri }
    example: <Mio padre|my father|subject> <cucina|cooks|verb> <molto bene|very well|detail>. = My father cooks very well.
    lesson: present-are
  fratello:
    noun: fratello = brother
    gender: m
    article: il
    forms: { plural: fratelli }
    note: The plural *fratelli* also covers brothers and sisters together.
    example: <Hai|do you have|verb> <fratelli|brothers|object>? = Do you have any brothers or sisters?
    lesson: avere
  sorella:
    noun: sorella = sister
    gender: f
    article: la
    forms: { plural: sorelle }
    example: <Mia sorella|my sister|subject> <ha|has|verb> <quindici anni|fifteen years|object>. = My sister is fifteen.
    lesson: avere
  figlio:
    noun: figlio = son
    gender: m
    article: il
    forms: { plural: figli }
    note: Your children of any age are *figli*. A daughter is *una figlia*.
    example: <I nostri figli|the our children|subject> <sono|are|verb> <a scuola|at school|place>. = Our children are at school.
    lesson: possessives
  marito:
    noun: marito = husband
    gender: m
    article: il
    forms: { plural: mariti }
    example: <Questo|this|subject> <è|is|verb> <mio marito|my husband|complement>. = This is my husband.
    lesson: demonstratives
  moglie:
    noun: moglie = wife
    gender: f
    article: la
    forms: { plural: mogli }
    example: <Sua moglie|his wife|subject> <è|is|verb> <francese|French|complement>. = His wife is French.
    lesson: possessives
  nonna:
    noun: nonna = grandmother
    gender: f
    article: la
    forms: { plural: nonne }
    example: <Oggi|today|time> <pranziamo|we have lunch|verb> <dalla nonna|at the grandmother's|place>. = Today we're having lunch at Grandma's.
    lesson: articulated-prepositions
  amico:
    noun: amico = friend
    gender: m
    article: l'
    forms: { plural: amici }
    note: The c is soft in *amici* but hard in the feminine plural *amiche*.
    example: <Paolo|Paolo|subject> <è|is|verb> <un amico|a friend|complement>. = Paolo is a friend.
    lesson: noun-gender
  uomo:
    noun: uomo = man
    gender: m
    article: l'
    forms: { plural: uomini }
    note: The plural is the irregular *gli uomini*.
    example: <Chi|who|question> <è|is|verb> <quell'uomo|that man|subject>? = Who is that man?
    lesson: question-words
  donna:
    noun: donna = woman
    gender: f
    article: la
    forms: { plural: donne }
    example: <Quella donna|that woman|subject> <è|is|verb> <mia zia|my aunt|complement>. = That woman is my aunt.
    lesson: demonstratives
  bambino:
    noun: bambino = child, little boy
    gender: m
    article: il
    forms: { plural: bambini }
    example: <Il bambino|the child|subject> <ha|has|verb> <sonno|sleepiness|object>. = The child is sleepy.
    lesson: avere
  ragazza:
    noun: ragazza = girl, girlfriend
    gender: f
    article: la
    forms: { plural: ragazze }
    example: <Le ragazze|the girls|subject> <sono|are|verb> <pronte|ready|complement>. = The girls are ready.
    lesson: adjective-agreement
  nome:
    noun: nome = name
    gender: m
    article: il
    forms: { plural: nomi }
    example: <È|it is|verb> <un nome italiano|a name Italian|complement>? = Is it an Italian name?
    lesson: negation-and-questions
  studente:
    noun: studente = student
    gender: m
    article: lo
    forms: { plural: studenti }
    example: <C'è|is there|verb> <uno sconto|a discount|subject> <per gli studenti|for the students|detail>? = Is there a student discount?
    lesson: there-is-and-numbers
  gente:
    noun: gente = people
    gender: f
    article: la
    note: It is singular in Italian and takes a singular verb.
    example: <C'è|there is|verb> <troppa gente|too much people|subject> <qui|here|place>. = There are too many people here.
    lesson: quantities
  medico:
    noun: medico = doctor
    gender: m
    article: il
    forms: { plural: medici }
    example: <Devi andare|you must go|verb> <dal medico|to the doctor's|place>. = You need to go to the doctor.
    lesson: modal-verbs
  cane:
    noun: cane = dog
    gender: m
    article: il
    forms: { plural: cani }
    example: <Ti|to you|recipient> <piacciono|are pleasing|verb> <i cani|the dogs|subject>? = Do you like dogs?
    lesson: piacere
  gatto:
    noun: gatto = cat
    gender: m
    article: il
    forms: { plural: gatti }
    example: <Il gatto|the cat|subject> <è|is|verb> <sul divano|on the sofa|place>. = The cat is on the sofa.
    lesson: articulated-prepositions
