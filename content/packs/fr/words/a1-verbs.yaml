level: A1
words:
  etre:
    verb: être = to be
    forms: { I: suis, we: sommes, past participle: été }
    example: <Vous|you|subject> <êtes|are|verb> <très aimable|very kind|complement>. = You're very kind.
    lesson: etre-and-pronouns
  avoir:
    verb: avoir = to have
    forms: { I: ai, we: avons, past participle: eu }
    example: <J'|I|subject><ai|have|verb> <une question|a question|object>. = I have a question.
    lesson: avoir
  aller:
    verb: aller = to go
    forms: { I: vais, we: allons, past participle: allé }
    note: Irregular despite its *-er* ending. It takes *être* in the passé composé.
    example: <Où|where|question> <est-ce que|is it that|question> <tu|you|subject> <vas|go|verb> ? = Where are you going?
    lesson: aller-and-contractions
  faire:
    verb: faire = to do, to make
    forms: { I: fais, we: faisons, past participle: fait }
    note: Watch the irregular forms *vous faites* and *ils font*.
    example: <Qu'est-ce que|what is it that|question> <tu|you|subject> <vas faire|are going to do|verb> <demain|tomorrow|time> ? = What are you going to do tomorrow?
    lesson: near-future
  vouloir:
    verb: vouloir = to want
    forms: { I: veux, we: voulons, past participle: voulu }
    note: When ordering, use *je voudrais*, as *je veux* sounds blunt.
    example: <Ils|they|subject> <veulent rester|want to stay|verb> <ici|here|place>. = They want to stay here.
    lesson: vouloir-pouvoir-devoir
  pouvoir:
    verb: pouvoir = to be able to, can
    forms: { I: peux, we: pouvons, past participle: pu }
    example: <Vous|you|subject> <pouvez répéter|can repeat|verb>, <s'il vous plaît|please|expression> ? = Can you say that again, please?
    lesson: vouloir-pouvoir-devoir
  devoir:
    verb: devoir = to have to, must
    forms: { I: dois, we: devons, past participle: dû }
    example: <Je|I|subject> <dois rentrer|must go home|verb> <maintenant|now|time>. = I have to go home now.
    lesson: vouloir-pouvoir-devoir
  parler:
    verb: parler = to speak, to talk
    forms: { I: parle, we: parlons, past participle: parlé }
    example: <Vous|you|subject> <parlez|speak|verb> <trop vite|too fast|detail>. = You're speaking too fast.
    lesson: er-verbs
  habiter:
    verb: habiter = to live (somewhere)
    forms: { I: habite, we: habitons, past participle: habité }
    example: <Mon frère|my brother|subject> <habite|lives|verb> <aux États-Unis|in the United States|place>. = My brother lives in the United States.
    lesson: countries-and-cities
  aimer:
    verb: aimer = to like, to love
    forms: { I: aime, we: aimons, past participle: aimé }
    note: With a person it means "to love". To say that you like someone, use *aimer bien*.
    example: <J'|I|subject><aime|like|verb> <la cuisine indienne|the cooking Indian|object>. = I like Indian food.
    lesson: elision
  manger:
    verb: manger = to eat
    forms: { I: mange, we: mangeons, past participle: mangé }
    note: The e stays in *nous mangeons* to keep the g soft.
    example: <Nous|we|subject> <mangeons|eat|verb> <à la cantine|at the canteen|place>. = We eat in the canteen.
    lesson: er-verbs
  boire:
    verb: boire = to drink
    forms: { I: bois, we: buvons, past participle: bu }
    example: <Je|I|subject> <vais boire|am going to drink|verb> <un verre d'eau|a glass of water|object>. = I'm going to drink a glass of water.
    lesson: near-future
  travailler:
    verb: travailler = to work
    forms: { I: travaille, we: travaillons, past participle: travaillé }
    example: <Ils|they|subject> <travaillent|work|verb> <à l'hôpital|at the hospital|place>. = They work at the hospital.
    lesson: er-verbs
  regarder:
    verb: regarder = to watch, to look at
    forms: { I: regarde, we: regardons, past participle: regardé }
    example: <Les enfants|the children|subject> <regardent|watch|verb> <la télé|the TV|object>. = The children are watching TV.
    lesson: er-verbs
  ecouter:
    verb: écouter = to listen to
    forms: { I: écoute, we: écoutons, past participle: écouté }
    note: The "to" is built in, so no preposition follows.
    example: <Mon père|my father|subject> <écoute|listens to|verb> <la radio|the radio|object>. = My father is listening to the radio.
    lesson: er-verbs
  chercher:
    verb: chercher = to look for
    forms: { I: cherche, we: cherchons, past participle: cherché }
    note: The "for" is built in, so do not add *pour*.
    example: <Tu|you|subject> <cherches|look for|verb> <tes lunettes|your glasses|object> ? = Are you looking for your glasses?
    lesson: er-verbs
  trouver:
    verb: trouver = to find
    forms: { I: trouve, we: trouvons, past participle: trouvé }
    example: <Je|I|subject> <ne|not|negation> <trouve|find|verb> <pas|not|negation> <mon billet|my ticket|object>. = I can't find my ticket.
    lesson: negation
  acheter:
    verb: acheter = to buy
    forms: { I: achète, we: achetons, past participle: acheté }
    example: <Ils|they|subject> <vont acheter|are going to buy|verb> <un appartement|a flat|object>. = They're going to buy a flat.
    lesson: near-future
  payer:
    verb: payer = to pay, to pay for
    forms: { I: paie, we: payons, past participle: payé }
    example: <Est-ce que|is it that|question> <nous|we|subject> <pouvons payer|can pay|verb> <séparément|separately|detail> ? = Can we pay separately?
    lesson: vouloir-pouvoir-devoir
  jouer:
    verb: jouer = to play
    forms: { I: joue, we: jouons, past participle: joué }
    note: Use *jouer à* with a game or sport and *jouer de* with an instrument.
    example: <Elles|they|subject> <jouent|play|verb> <au tennis|at the tennis|object>. = They play tennis.
    lesson: er-verbs
  arriver:
    verb: arriver = to arrive
    forms: { I: arrive, we: arrivons, past participle: arrivé }
    example: <Quand|when|question> <est-ce que|is it that|question> <vous|you|subject> <arrivez|arrive|verb> ? = When do you arrive?
    lesson: question-words
  donner:
    verb: donner = to give
    forms: { I: donne, we: donnons, past participle: donné }
    example: <Elle|she|subject> <donne|gives|verb> <des cours de piano|some lessons of piano|object>. = She gives piano lessons.
    lesson: er-verbs
  aider:
    verb: aider = to help
    forms: { I: aide, we: aidons, past participle: aidé }
    example: <Je|I|subject> <vais aider|am going to help|verb> <ma voisine|my neighbour|object>. = I'm going to help my neighbour.
    lesson: near-future
  marcher:
    verb: marcher = to walk, to work (of a machine)
    forms: { I: marche, we: marchons, past participle: marché }
    example: <Tu|you|subject> <marches|walk|verb> <vite|fast|detail> ! = You walk fast!
    lesson: er-verbs
  dormir:
    verb: dormir = to sleep
    forms: { I: dors, we: dormons, past participle: dormi }
    example: <Le bébé|the baby|subject> <ne|not|negation> <veut|wants|verb> <pas|not|negation> <dormir|to sleep|verb>. = The baby doesn't want to sleep.
    lesson: vouloir-pouvoir-devoir
  lire:
    verb: lire = to read
    forms: { I: lis, we: lisons, past participle: lu }
    example: <J'|I|subject><aime lire|like to read|verb> <dans le train|in the train|place>. = I like reading on the train.
    lesson: elision
  ecrire:
    verb: écrire = to write
    forms: { I: écris, we: écrivons, past participle: écrit }
    example: <Vous|you|subject> <pouvez écrire|can write|verb> <votre nom|your name|object> <ici|here|place> ? = Can you write your name here?
    lesson: vouloir-pouvoir-devoir
  venir:
    verb: venir = to come
    forms: { I: viens, we: venons, past participle: venu }
    example: <Paul|Paul|subject> <ne|not|negation> <peut|can|verb> <pas|not|negation> <venir|come|verb>. = Paul can't come.
    lesson: vouloir-pouvoir-devoir
  voir:
    verb: voir = to see
    forms: { I: vois, we: voyons, past participle: vu }
    example: <Je|I|subject> <peux voir|can see|verb> <la carte|the menu|object> ? = Can I see the menu?
    lesson: vouloir-pouvoir-devoir
  prendre:
    verb: prendre = to take, to have (food or drink)
    forms: { I: prends, we: prenons, past participle: pris }
    example: <Je|I|subject> <vais prendre|am going to take|verb> <le poisson|the fish|object>. = I'll have the fish.
    lesson: near-future
  demander:
    verb: demander = to ask, to ask for
    forms: { I: demande, we: demandons, past participle: demandé }
    note: It simply means "to ask". To demand is *exiger*.
    example: <Tu|you|subject> <peux demander|can ask|verb> <au serveur|to the waiter|recipient>. = You can ask the waiter.
    lesson: aller-and-contractions
  fermer:
    verb: fermer = to close
    forms: { I: ferme, we: fermons, past participle: fermé }
    example: <La banque|the bank|subject> <ferme|closes|verb> <à midi|at noon|time>. = The bank closes at noon.
    lesson: er-verbs
