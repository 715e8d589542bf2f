level: B1
words:
  avis:
    noun: avis = opinion, notice
    gender: m
    article: l'
    forms: { plural: avis }
    note: A piece of advice is *un conseil*.
    example: <J'|I|subject><aimerais avoir|would like to have|verb> <ton avis|your opinion|object>. = I'd like to have your opinion.
    lesson: conditional
  raison:
    noun: raison = reason
    gender: f
    article: la
    forms: { plural: raisons }
    note: To be right is *avoir raison*.
    example: <Je|I|subject> <ne|not|negation> <vois|see|verb> <aucune|no|negation> <raison de refuser|reason to refuse|object>. = I see no reason to refuse.
    lesson: ne-que-ni-aucun
  tort:
    noun: tort = wrong, fault
    gender: m
    article: le
    forms: { plural: torts }
    example: <Il|it|subject> <est|is|verb> <possible|possible|complement> <que|that|connector> <j'|I|subject><aie|have|verb> <tort|wrong|object>. = I may be wrong.
    lesson: subjunctive-doubt
  verite:
    noun: vérité = truth
    gender: f
    article: la
    forms: { plural: vérités }
    example: <Il faut|it is necessary|verb> <qu'|that|connector><elle|she|subject> <sache|know|verb> <la vérité|the truth|object>. = She has to know the truth.
    lesson: irregular-subjunctive
  choix:
    noun: choix = choice
    gender: m
    article: le
    forms: { plural: choix }
    example: <Si|if|connector> <tu|you|subject> <avais|had|verb> <le choix|the choice|object>, <où|where|question> <vivrais|would live|verb>-<tu|you|subject> ? = If you had the choice, where would you live?
    lesson: si-with-imparfait
  but:
    noun: but = aim, goal
    gender: m
    article: le
    forms: { plural: buts }
    example: <Nous|we|subject> <avons|have|verb> <tous|all|detail> <le même but|the same aim|object>. = We all have the same aim.
    lesson: tout
  besoin:
    noun: besoin = need
    gender: m
    article: le
    forms: { plural: besoins }
    example: <Garde|keep|verb> <le parapluie|the umbrella|object>, <tu|you|subject> <en|of it|detail> <auras|will have|verb> <besoin|need|object>. = Keep the umbrella, you'll need it.
    lesson: pronoun-en
  habitude:
    noun: habitude = habit
    gender: f
    article: l'
    forms: { plural: habitudes }
    example: <Ce|these|subject> <sont|are|verb> <des habitudes|some habits|complement> <que|that|connector> <j'|I|subject><ai prises|have taken|verb> <en France|in France|place>. = They are habits that I picked up in France.
    lesson: participle-agreement
  avantage:
    noun: avantage = advantage
    gender: m
    article: l'
    forms: { plural: avantages }
    example: <Ce poste|this job|subject> <a|has|verb> <évidemment|obviously|detail> <des avantages|some advantages|object>. = This job obviously has its advantages.
    lesson: adverbs
  inconvenient:
    noun: inconvénient = drawback
    gender: m
    article: l'
    forms: { plural: inconvénients }
    example: <Ce studio|this studio flat|subject> <n'|only|negation><a|has|verb> <qu'|only|negation><un inconvénient|one drawback|object>, <le bruit|the noise|detail>. = This studio flat has only one drawback, the noise.
    lesson: ne-que-ni-aucun
  chance:
    noun: chance = luck, chance
    gender: f
    article: la
    forms: { plural: chances }
    example: <Ceux|those|subject> <qui|who|connector> <habitent|live|verb> <ici|here|place> <ont|have|verb> <de la chance|some luck|object>. = The people who live here are lucky.
    lesson: demonstrative-pronouns
  occasion:
    noun: occasion = opportunity, occasion
    gender: f
    article: l'
    forms: { plural: occasions }
    note: After a noun, *d'occasion* means "second-hand".
    example: <Si|if|connector> <tu|you|subject> <en|of it|detail> <as|have|verb> <l'occasion|the opportunity|object>, <visite|visit|verb> <Annecy|Annecy|object>. = If you get the chance, visit Annecy.
    lesson: si-with-present
  facon:
    noun: façon = way, manner
    gender: f
    article: la
    forms: { plural: façons }
    example: <Sa façon de parler|his way of speaking|subject> <me|to me|recipient> <plaît|pleases|verb>. = I like the way he talks.
    lesson: manquer-and-plaire
  sujet:
    noun: sujet = subject, topic
    gender: m
    article: le
    forms: { plural: sujets }
    example: <C'|it|subject><est|is|verb> <un sujet|a subject|complement> <dont|of which|connector> <on|one|subject> <parle|speaks|verb> <peu|little|detail>. = It's a subject that people don't talk about much.
    lesson: relative-dont
  avenir:
    noun: avenir = future
    gender: m
    article: l'
    example: <Il faut|it is necessary|verb> <que|that|connector> <vous|you|subject> <pensiez|think|verb> <à votre avenir|to your future|object>. = You need to think about your future.
    lesson: subjunctive-forms
  epoque:
    noun: époque = time, era
    gender: f
    article: l'
    forms: { plural: époques }
    example: <C'|it|subject><était|was|verb> <l'époque|the time|complement> <où|when|connector> <nous|we|subject> <vivions|were living|verb> <à Brest|in Brest|place>. = That was when we lived in Brest.
    lesson: relative-ou
  resultat:
    noun: résultat = result
    gender: m
    article: le
    forms: { plural: résultats }
    example: <Le médecin|the doctor|subject> <demande|asks|verb> <si|if|connector> <vous|you|subject> <avez|have|verb> <vos résultats|your results|object>. = The doctor is asking if you have your results.
    lesson: reported-speech
  progres:
    noun: progrès = progress
    gender: m
    article: le
    forms: { plural: progrès }
    example: <Je|I|subject> <suis|am|verb> <ravie|delighted|complement> <que|that|connector> <tu|you|subject> <fasses|make|verb> <des progrès|some progress|object>. = I'm delighted that you're making progress.
    lesson: subjunctive-emotions
  utile:
    adjective: utile = useful
    forms: { feminine: utile }
    example: <Ce guide|this guide|subject> <est|is|verb> <plus utile|more useful|complement> <que celui de l'hôtel|than that of the hotel|detail>. = This guidebook is more useful than the hotel's.
    lesson: demonstrative-pronouns
  grave:
    adjective: grave = serious
    forms: { feminine: grave }
    example: <Heureusement|fortunately|detail>, <ce|it|subject> <n'|not|negation><est|is|verb> <pas|not|negation> <grave|serious|complement>. = Fortunately, it isn't serious.
    lesson: adverbs
  faux:
    adjective: faux = false, wrong
    forms: { feminine: fausse }
    example: <Tout ce qu'|all that which|connector><il|he|subject> <raconte|tells|verb> <est|is|verb> <faux|false|complement>. = Everything he says is untrue.
    lesson: ce-qui-ce-que
  juste:
    adjective: juste = fair, correct
    forms: { feminine: juste }
    example: <Je|I|subject> <ne|not|negation> <trouve|find|verb> <pas|not|negation> <que|that|connector> <ce|it|subject> <soit|is|verb> <juste|fair|complement>. = I don't think that's fair.
    lesson: subjunctive-doubt
  etonnant:
    adjective: étonnant = surprising
    forms: { feminine: étonnante }
    example: <C'|it|subject><est|is|verb> <étonnant|surprising|complement> <qu'|that|connector><il|it|subject> <fasse|makes|verb> <si chaud|so hot|complement> <en mars|in March|time>. = It's surprising that it's so hot in March.
    lesson: subjunctive-emotions
  pareil:
    adjective: pareil = the same, alike
    forms: { feminine: pareille }
    example: <Sans toi|without you|detail>, <ce|it|subject> <ne|not|negation> <serait|would be|verb> <pas|not|negation> <pareil|the same|complement>. = It wouldn't be the same without you.
    lesson: conditional
  ancien:
    adjective: ancien = former, old
    forms: { feminine: ancienne }
    note: Before the noun it usually means "former", and after it "old".
    example: <Mes anciens collègues|my former colleagues|subject> <me|to me|recipient> <manquent|are missing|verb>. = I miss my former colleagues.
    lesson: manquer-and-plaire
  ennuyeux:
    adjective: ennuyeux = boring, annoying
    forms: { feminine: ennuyeuse }
    example: <Le discours|the speech|subject> <était|was|verb> <franchement|frankly|detail> <ennuyeux|boring|complement>. = The speech was downright boring.
    lesson: adverbs
  interdit:
    adjective: interdit = forbidden
    forms: { feminine: interdite }
    example: <Puisque|since|connector> <la baignade|the swimming|subject> <est|is|verb> <interdite|forbidden|complement>, <allons|let's go|verb> <à la piscine|to the pool|place>. = Since swimming isn't allowed, let's go to the pool.
    lesson: expressing-cause
  prudent:
    adjective: prudent = careful, cautious
    forms: { feminine: prudente }
    example: <Il faut|it is necessary|verb> <que|that|connector> <vous|you|subject> <soyez|be|verb> <prudents|careful|complement> <sur la route|on the road|place>. = You must be careful on the road.
    lesson: irregular-subjunctive
  dommage:
    expression: dommage = what a pity, too bad
    example: <Dommage|pity|expression> <que|that|connector> <tu|you|subject> <ne|not|negation> <puisses|can|verb> <pas|not|negation> <rester|stay|verb> ! = What a pity you can't stay!
    lesson: subjunctive-emotions
