level: A1
words:
  maison:
    noun: maison = house, home
    gender: f
    article: la
    forms: { plural: maisons }
    example: <Ils|they|subject> <ont|have|verb> <une grande maison|a big house|object> <en Bretagne|in Brittany|place>. = They have a big house in Brittany.
    lesson: adjective-position
  appartement:
    noun: appartement = flat, apartment
    gender: m
    article: l'
    forms: { plural: appartements }
    note: Spelled with a double p and an e after the first t.
    example: <L'appartement|the flat|subject> <est|is|verb> <très calme|very quiet|complement>. = The flat is very quiet.
    lesson: elision
  chambre:
    noun: chambre = bedroom, hotel room
    gender: f
    article: la
    forms: { plural: chambres }
    note: A room for sleeping in. A room in general is *une pièce*.
    example: <Vous|you|subject> <avez|have|verb> <la chambre douze|the room twelve|object>. = You're in room twelve.
    lesson: numbers
  cuisine:
    noun: cuisine = kitchen, cooking
    gender: f
    article: la
    forms: { plural: cuisines }
    example: <Papa|Dad|subject> <est|is|verb> <dans la cuisine|in the kitchen|place>. = Dad is in the kitchen.
    lesson: etre-and-pronouns
  salle-de-bains:
    noun: salle de bains = bathroom
    gender: f
    article: la
    forms: { plural: salles de bains }
    note: This is where you wash. For the toilet, ask for *les toilettes*.
    example: <La salle de bains|the bathroom|subject> <est|is|verb> <petite|small|complement>. = The bathroom is small.
    lesson: adjective-agreement
  porte:
    noun: porte = door
    gender: f
    article: la
    forms: { plural: portes }
    example: <Tu|you|subject> <peux fermer|can close|verb> <la porte|the door|object> ? = Can you close the door?
    lesson: vouloir-pouvoir-devoir
  fenetre:
    noun: fenêtre = window
    gender: f
    article: la
    forms: { plural: fenêtres }
    example: <Ma chambre|my room|subject> <n'|not|negation><a|has|verb> <pas|not|negation> <de fenêtre|any window|object>. = My room doesn't have a window.
    lesson: de-after-negation
  table:
    noun: table = table
    gender: f
    article: la
    forms: { plural: tables }
    example: <Votre table|your table|subject> <est|is|verb> <prête|ready|complement>. = Your table is ready.
    lesson: adjective-agreement
  chaise:
    noun: chaise = chair
    gender: f
    article: la
    forms: { plural: chaises }
    example: <Il y a|there are|verb> <des chaises|some chairs|object> <sur la terrasse|on the terrace|place>. = There are chairs on the terrace.
    lesson: plurals
  lit:
    noun: lit = bed
    gender: m
    article: le
    forms: { plural: lits }
    example: <Je|I|subject> <vais|go|verb> <au lit|to the bed|place>. = I'm going to bed.
    lesson: aller-and-contractions
  jardin:
    noun: jardin = garden
    gender: m
    article: le
    forms: { plural: jardins }
    example: <Vous|you|subject> <avez|have|verb> <un beau jardin|a beautiful garden|object>. = You have a beautiful garden.
    lesson: adjective-position
  cle:
    noun: clé = key
    gender: f
    article: la
    forms: { plural: clés }
    example: <Où|where|question> <sont|are|verb> <mes clés|my keys|subject> ? = Where are my keys?
    lesson: possessive-adjectives
  livre:
    noun: livre = book
    gender: m
    article: le
    forms: { plural: livres }
    note: The feminine *une livre* means "a pound".
    example: <C'|it|subject><est|is|verb> <un livre|a book|complement> <sur Paris|on Paris|detail>. = It's a book about Paris.
    lesson: noun-gender
  telephone:
    noun: téléphone = phone
    gender: m
    article: le
    forms: { plural: téléphones }
    example: <Ton téléphone|your phone|subject> <sonne|rings|verb>. = Your phone is ringing.
    lesson: possessive-adjectives
  ordinateur:
    noun: ordinateur = computer
    gender: m
    article: l'
    forms: { plural: ordinateurs }
    example: <L'ordinateur|the computer|subject> <ne|not|negation> <marche|works|verb> <pas|not|negation>. = The computer isn't working.
    lesson: negation
  sac:
    noun: sac = bag
    gender: m
    article: le
    forms: { plural: sacs }
    example: <C'|this|subject><est|is|verb> <votre sac|your bag|complement> ? = Is this your bag?
    lesson: yes-no-questions
  stylo:
    noun: stylo = pen
    gender: m
    article: le
    forms: { plural: stylos }
    example: <Est-ce que|is it that|question> <tu|you|subject> <as|have|verb> <un stylo|a pen|object> ? = Do you have a pen?
    lesson: yes-no-questions
  photo:
    noun: photo = photo
    gender: f
    article: la
    forms: { plural: photos }
    example: <Tes photos|your photos|subject> <sont|are|verb> <magnifiques|magnificent|complement>. = Your photos are wonderful.
    lesson: adjective-agreement
  musique:
    noun: musique = music
    gender: f
    article: la
    forms: { plural: musiques }
    example: <J'|I|subject><écoute|listen to|verb> <de la musique|some music|object> <dans le bus|in the bus|place>. = I listen to music on the bus.
    lesson: partitive-articles
  film:
    noun: film = film
    gender: m
    article: le
    forms: { plural: films }
    example: <Nous|we|subject> <allons regarder|are going to watch|verb> <un film|a film|object>. = We're going to watch a film.
    lesson: near-future
  robe:
    noun: robe = dress
    gender: f
    article: la
    forms: { plural: robes }
    example: <Elle|she|subject> <porte|wears|verb> <une robe bleue|a dress blue|object>. = She's wearing a blue dress.
    lesson: adjective-position
  pantalon:
    noun: pantalon = pair of trousers
    gender: m
    article: le
    forms: { plural: pantalons }
    note: One pair is singular, *un pantalon*.
    example: <Mon pantalon|my trousers|subject> <est|is|verb> <trop long|too long|complement>. = My trousers are too long.
    lesson: possessive-adjectives
  chemise:
    noun: chemise = shirt
    gender: f
    article: la
    forms: { plural: chemises }
    example: <Je|I|subject> <cherche|look for|verb> <une chemise blanche|a shirt white|object>. = I'm looking for a white shirt.
    lesson: adjective-agreement
  chaussure:
    noun: chaussure = shoe
    gender: f
    article: la
    forms: { plural: chaussures }
    example: <J'|I|subject><adore|adore|verb> <tes nouvelles chaussures|your new shoes|object>. = I love your new shoes.
    lesson: adjective-position
  manteau:
    noun: manteau = coat
    gender: m
    article: le
    forms: { plural: manteaux }
    example: <Les manteaux|the coats|subject> <sont|are|verb> <sur le lit|on the bed|place>. = The coats are on the bed.
    lesson: plurals
  chose:
    noun: chose = thing
    gender: f
    article: la
    forms: { plural: choses }
    example: <J'|I|subject><ai|have|verb> <deux choses|two things|object> <à acheter|to buy|detail>. = I have two things to buy.
    lesson: avoir
  couleur:
    noun: couleur = colour
    gender: f
    article: la
    forms: { plural: couleurs }
    example: <Quelle|what|question> <est|is|verb> <ta couleur préférée|your colour preferred|subject> ? = What's your favourite colour?
    lesson: question-words
  fleur:
    noun: fleur = flower
    gender: f
    article: la
    forms: { plural: fleurs }
    example: <Merci|thanks|expression> <pour les fleurs|for the flowers|detail> ! = Thank you for the flowers!
    lesson: plurals
