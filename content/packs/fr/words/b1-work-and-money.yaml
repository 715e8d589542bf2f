level: B1
words:
  entreprise:
    noun: entreprise = company, business
    gender: f
    article: l'
    forms: { plural: entreprises }
    example: <L'entreprise|the company|subject> <où|where|connector> <je|I|subject> <travaille|work|verb> <fabrique|manufactures|verb> <des vélos|some bikes|object>. = The company I work for makes bikes.
    lesson: relative-ou
  emploi:
    noun: emploi = job, employment
    gender: m
    article: l'
    forms: { plural: emplois }
    example: <Il|he|subject> <a trouvé|found|verb> <un emploi|a job|object> <en répondant à une annonce|by answering an advert|detail>. = He found a job by answering an advert.
    lesson: gerund
  salaire:
    noun: salaire = salary, pay
    gender: m
    article: le
    forms: { plural: salaires }
    example: <Si|if|connector> <j'|I|subject><avais|had|verb> <un meilleur salaire|a better salary|object>, <je|I|subject> <voyagerais|would travel|verb> <plus|more|detail>. = If I had a better salary, I'd travel more.
    lesson: si-with-imparfait
  chomage:
    noun: chômage = unemployment
    gender: m
    article: le
    example: <Elle|she|subject> <dit|says|verb> <qu'|that|connector><elle|she|subject> <est|is|verb> <au chômage|at the unemployment|complement> <depuis mars|since March|time>. = She says that she has been unemployed since March.
    lesson: reported-speech
  stage:
    noun: stage = internship, training course
    gender: m
    article: le
    forms: { plural: stages }
    note: The stage of a theatre is *la scène*.
    example: <J'|I|subject><aimerais faire|would like to do|verb> <un stage|an internship|object> <à l'étranger|abroad|place>. = I'd like to do an internship abroad.
    lesson: conditional
  entretien:
    noun: entretien = interview, maintenance
    gender: m
    article: l'
    forms: { plural: entretiens }
    example: <Si|if|connector> <l'entretien|the interview|subject> <se passe|goes|verb> <bien|well|detail>, <je|I|subject> <commencerai|will start|verb> <en mai|in May|time>. = If the interview goes well, I'll start in May.
    lesson: si-with-present
  patron:
    noun: patron = boss, owner
    gender: m
    article: le
    forms: { plural: patrons, feminine: patronne }
    note: It never means a customer, who is *un client*.
    example: <Le patron|the boss|subject> <veut|wants|verb> <que|that|connector> <nous|we|subject> <finissions|finish|verb> <aujourd'hui|today|time>. = The boss wants us to finish today.
    lesson: subjunctive-wishes
  client:
    noun: client = customer, client
    gender: m
    article: le
    forms: { plural: clients, feminine: cliente }
    example: <Tous nos clients|all our customers|subject> <recevront|will receive|verb> <un message|a message|object>. = All our customers will get a message.
    lesson: tout
  contrat:
    noun: contrat = contract
    gender: m
    article: le
    forms: { plural: contrats }
    example: <Lisez|read|verb> <bien|well|detail> <le contrat|the contract|object> <avant de signer|before signing|time>. = Read the contract carefully before signing.
    lesson: avant-de-and-apres
  conge:
    noun: congé = leave, time off
    gender: m
    article: le
    forms: { plural: congés }
    example: <Je|I|subject> <n'|only|negation><ai pris|have taken|verb> <que|only|negation> <trois jours de congé|three days of leave|object>. = I've only taken three days off.
    lesson: ne-que-ni-aucun
  retraite:
    noun: retraite = retirement, pension
    gender: f
    article: la
    forms: { plural: retraites }
    example: <Mon père|my father|subject> <a décidé|has decided|verb> <de prendre sa retraite|to take his retirement|object>. = My father has decided to retire.
    lesson: verbs-with-a-and-de
  formation:
    noun: formation = training, course
    gender: f
    article: la
    forms: { plural: formations }
    example: <La formation|the training|subject> <est payée|is paid|verb> <par mon employeur|by my employer|detail>. = The training is paid for by my employer.
    lesson: passive-voice
  equipe:
    noun: équipe = team
    gender: f
    article: l'
    forms: { plural: équipes }
    example: <Votre équipe|your team|subject> <est|is|verb> <plus grande|more big|complement> <que la nôtre|than ours|detail>. = Your team is bigger than ours.
    lesson: possessive-pronouns
  projet:
    noun: projet = plan, project
    gender: m
    article: le
    forms: { plural: projets }
    example: <C'|it|subject><est|is|verb> <le projet|the project|complement> <dont|of which|connector> <je|I|subject> <t'|to you|recipient><ai parlé|have spoken|verb>. = This is the project I told you about.
    lesson: relative-dont
  dossier:
    noun: dossier = file, application
    gender: m
    article: le
    forms: { plural: dossiers }
    example: <Le dossier|the file|subject> <est|is|verb> <prêt|ready|complement> ? <Envoyez|send|verb>-<le|it|object>-<moi|to me|recipient>. = Is the file ready? Send it to me.
    lesson: imperative-with-pronouns
  compte:
    noun: compte = account
    gender: m
    article: le
    forms: { plural: comptes }
    note: The p is silent.
    example: <Il faut|it is necessary|verb> <que|that|connector> <vous|you|subject> <ouvriez|open|verb> <un compte|an account|object> <en France|in France|place>. = You need to open an account in France.
    lesson: subjunctive-forms
  facture:
    noun: facture = bill, invoice
    gender: f
    article: la
    forms: { plural: factures }
    note: In a restaurant, the bill is *l'addition*.
    example: <Voici|here is|verb> <la facture|the bill|object> <que|that|connector> <j'|I|subject><ai reçue|have received|verb> <hier|yesterday|time>. = Here is the bill I got yesterday.
    lesson: participle-agreement
  impot:
    noun: impôt = tax
    gender: m
    article: l'
    forms: { plural: impôts }
    example: <Je|I|subject> <doute|doubt|verb> <que|that|connector> <les impôts|the taxes|subject> <soient|are|verb> <plus bas|more low|complement> <là-bas|over there|place>. = I doubt that taxes are lower there.
    lesson: subjunctive-doubt
  assurance:
    noun: assurance = insurance, self-confidence
    gender: f
    article: l'
    forms: { plural: assurances }
    example: <Les réparations|the repairs|subject> <sont couvertes|are covered|verb> <par l'assurance|by the insurance|detail>. = The repairs are covered by the insurance.
    lesson: passive-voice
  embaucher:
    verb: embaucher = to hire, to take on
    forms: { I: embauche, we: embauchons, past participle: embauché }
    example: <Elle|she|subject> <a été embauchée|was hired|verb> <après son stage|after her internship|time>. = She was hired after her internship.
    lesson: passive-voice
  economiser:
    verb: économiser = to save (money, energy)
    forms: { I: économise, we: économisons, past participle: économisé }
    note: The verb *sauver* is for saving someone from danger.
    example: <Nous|we|subject> <économisons|save|verb> <afin d'acheter une maison|in order to buy a house|detail>. = We're saving in order to buy a house.
    lesson: expressing-purpose
  emprunter:
    verb: emprunter = to borrow
    forms: { I: emprunte, we: empruntons, past participle: emprunté }
    note: To borrow from someone is *emprunter à quelqu'un*.
    example: <Est-ce que|is it that|question> <je|I|subject> <pourrais emprunter|could borrow|verb> <ta voiture|your car|object> ? = Could I borrow your car?
    lesson: conditional
  rembourser:
    verb: rembourser = to pay back, to refund
    forms: { I: rembourse, we: remboursons, past participle: remboursé }
    example: <Si|if|connector> <le concert|the concert|subject> <est annulé|is cancelled|verb>, <nous|we|subject> <vous|you|object> <rembourserons|will refund|verb>. = If the concert is cancelled, we'll give you a refund.
    lesson: si-with-present
  reussir:
    verb: réussir = to succeed, to pass (an exam)
    forms: { I: réussis, we: réussissons, past participle: réussi }
    example: <J'|I|subject><ai réussi|have succeeded|verb> <à joindre le directeur|in reaching the manager|object>. = I managed to get hold of the manager.
    lesson: verbs-with-a-and-de
  remplir:
    verb: remplir = to fill, to fill in
    forms: { I: remplis, we: remplissons, past participle: rempli }
    example: <Il faut|it is necessary|verb> <que|that|connector> <tu|you|subject> <remplisses|fill in|verb> <ce formulaire|this form|object>. = You have to fill in this form.
    lesson: subjunctive-forms
  augmenter:
    verb: augmenter = to increase, to go up
    forms: { I: augmente, we: augmentons, past participle: augmenté }
    example: <Les prix|the prices|subject> <ont augmenté|have increased|verb> <rapidement|rapidly|detail> <cette année|this year|time>. = Prices have gone up quickly this year.
    lesson: adverbs
  disponible:
    adjective: disponible = available
    forms: { feminine: disponible }
    example: <Seriez|would be|verb>-<vous|you|subject> <disponible|available|complement> <jeudi matin|Thursday morning|time> ? = Would you be available on Thursday morning?
    lesson: conditional
  efficace:
    adjective: efficace = effective, efficient
    forms: { feminine: efficace }
    example: <Je|I|subject> <ne|not|negation> <pense|think|verb> <pas|not|negation> <que|that|connector> <cette méthode|this method|subject> <soit|is|verb> <efficace|effective|complement>. = I don't think this method is effective.
    lesson: subjunctive-doubt
