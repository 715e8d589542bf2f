level: B2
words:
  delai:
    noun: délai = time limit, time allowed
    gender: m
    article: le
    forms: { plural: délais }
    note: A delay, in the sense of lateness, is *un retard*.
    example: <Nous|we|subject> <respecterons|will respect|verb> <le délai|the time limit|object>, <à condition de commencer lundi|on condition of starting Monday|detail>. = We'll meet the deadline, provided we start on Monday.
    lesson: conditions-without-si
  devis:
    noun: devis = quote, estimate
    gender: m
    article: le
    forms: { plural: devis }
    example: <Tu|you|subject> <aurais dû demander|should have asked for|verb> <un devis|a quote|object>. = You should have asked for a quote.
    lesson: past-conditional
  demarche:
    noun: démarche = step, procedure, approach
    gender: f
    article: la
    forms: { plural: démarches }
    example: <Vous|you|subject> <pouvez faire|can do|verb> <cette démarche|this procedure|object> <dans n'importe quelle mairie|in any town hall|place>. = You can do this paperwork at any town hall.
    lesson: indefinites
  candidature:
    noun: candidature = application (for a job)
    gender: f
    article: la
    forms: { plural: candidatures }
    example: <Je|I|subject> <suis|am|verb> <ravi|delighted|complement> <qu'|that|connector><ils|they|subject> <aient retenu|have selected|verb> <ta candidature|your application|object>. = I'm delighted that they have accepted your application.
    lesson: past-subjunctive
  competence:
    noun: compétence = skill
    gender: f
    article: la
    forms: { plural: compétences }
    example: <Où que tu ailles|wherever you go|place>, <tes compétences|your skills|subject> <seront|will be|verb> <utiles|useful|complement>. = Wherever you go, your skills will be useful.
    lesson: indefinites
  concurrence:
    noun: concurrence = competition (in business)
    gender: f
    article: la
    note: A contest is *un concours* or, in sport, *une compétition*.
    example: <La concurrence|the competition|subject> <étant|being|verb> <rude|tough|complement>, <nous|we|subject> <avons baissé|have lowered|verb> <nos prix|our prices|object>. = As the competition is tough, we have lowered our prices.
    lesson: present-participle
  croissance:
    noun: croissance = growth
    gender: f
    article: la
    example: <Malgré la croissance|despite the growth|detail>, <le chômage|the unemployment|subject> <reste|remains|verb> <élevé|high|complement>. = Despite economic growth, unemployment remains high.
    lesson: concession
  hausse:
    noun: hausse = rise, increase
    gender: f
    article: la
    forms: { plural: hausses }
    note: The h blocks elision, so it is *la hausse*.
    example: <C'est|it is|connector> <la hausse des prix|the rise of the prices|subject> <qui|that|connector> <inquiète|worries|verb> <les ménages|the households|object>. = It's the rise in prices that worries households.
    lesson: cleft-sentences
  bilan:
    noun: bilan = assessment, balance sheet
    gender: m
    article: le
    forms: { plural: bilans }
    example: <Nous|we|subject> <ferons|will make|verb> <le bilan|the assessment|object> <quand|when|connector> <nous|we|subject> <aurons reçu|will have received|verb> <les chiffres|the figures|object>. = We'll take stock when we have received the figures.
    lesson: future-perfect
  dette:
    noun: dette = debt
    gender: f
    article: la
    forms: { plural: dettes }
    example: <Dans deux ans|in two years|time>, <j'|I|subject><aurai remboursé|will have repaid|verb> <toutes mes dettes|all my debts|object>. = In two years I will have paid off all my debts.
    lesson: future-perfect
  syndicat:
    noun: syndicat = trade union
    gender: m
    article: le
    forms: { plural: syndicats }
    example: <La direction et les syndicats|the management and the unions|subject> <se sont parlé|spoke to each other|verb> <hier|yesterday|time>. = Management and the unions spoke to each other yesterday.
    lesson: reflexive-agreement
  echec:
    noun: échec = failure
    gender: m
    article: l'
    forms: { plural: échecs }
    note: The plural *les échecs* also means "chess".
    example: <C'|it|subject><est|is|verb> <le pire échec|the worst failure|complement> <que|that|connector> <l'entreprise|the company|subject> <ait connu|has known|verb>. = It's the worst failure that the company has ever had.
    lesson: subjunctive-in-relative-clauses
  boulot:
    noun: boulot = work, job (informal)
    gender: m
    article: le
    forms: { plural: boulots }
    example: <T'|you|subject><as trouvé|have found|verb> <du boulot|some work|object> ? = Have you found a job?
    lesson: spoken-french
  licencier:
    verb: licencier = to dismiss, to lay off
    forms: { I: licencie, we: licencions, past participle: licencié }
    example: <Il|he|subject> <s'est fait licencier|got himself dismissed|verb> <après dix ans dans l'entreprise|after ten years in the company|time>. = He got laid off after ten years with the company.
    lesson: causative-faire
  demissionner:
    verb: démissionner = to resign
    forms: { I: démissionne, we: démissionnons, past participle: démissionné }
    example: <Je|I|subject> <suis|am|verb> <surprise|surprised|complement> <qu'|that|connector><elle|she|subject> <ait démissionné|has resigned|verb>. = I'm surprised that she has resigned.
    lesson: past-subjunctive
  gerer:
    verb: gérer = to manage, to handle
    forms: { I: gère, we: gérons, past participle: géré }
    example: <Il|it|subject> <nous|to us|recipient> <faut|is necessary|verb> <quelqu'un|someone|object> <qui|who|connector> <puisse gérer|can manage|verb> <le budget|the budget|object>. = We need someone who can manage the budget.
    lesson: subjunctive-in-relative-clauses
  reporter:
    verb: reporter = to postpone
    forms: { I: reporte, we: reportons, past participle: reporté }
    note: To report a problem is *signaler*.
    example: <Si|if|connector> <j'|I|subject><avais su|had known|verb>, <j'|I|subject><aurais reporté|would have postponed|verb> <la réunion|the meeting|object>. = If I had known, I would have postponed the meeting.
    lesson: si-with-pluperfect
  rediger:
    verb: rédiger = to write, to draw up
    forms: { I: rédige, we: rédigeons, past participle: rédigé }
    example: <Nous|we|subject> <avons fait rédiger|had drawn up|verb> <le contrat|the contract|object> <par une avocate|by a lawyer|detail>. = We had the contract drawn up by a lawyer.
    lesson: causative-faire
  fournir:
    verb: fournir = to provide, to supply
    forms: { I: fournis, we: fournissons, past participle: fourni }
    example: <Les personnes|the people|subject> <souhaitant s'inscrire|wishing to register|detail> <doivent fournir|must provide|verb> <une pièce d'identité|an identity document|object>. = People wishing to register must provide proof of identity.
    lesson: present-participle
  atteindre:
    verb: atteindre = to reach, to achieve
    forms: { I: atteins, we: atteignons, past participle: atteint }
    example: <D'ici juin|by June|time>, <nous|we|subject> <aurons atteint|will have reached|verb> <notre objectif|our target|object>. = By June we will have reached our target.
    lesson: future-perfect
  rentable:
    adjective: rentable = profitable
    forms: { feminine: rentable }
    example: <Le magasin|the shop|subject> <n'|not|negation><était|was|verb> <plus|no longer|negation> <rentable|profitable|complement>, <c'est pourquoi|that is why|connector> <il|it|subject> <a fermé|closed|verb>. = The shop was no longer profitable, which is why it closed.
    lesson: expressing-consequence
  deborde:
    adjective: débordé = snowed under, overwhelmed
    forms: { feminine: débordée }
    example: <Elle|she|subject> <est|is|verb> <tellement débordée|so overwhelmed|complement> <qu'|that|connector><elle|she|subject> <oublie|forgets|verb> <de déjeuner|to have lunch|object>. = She's so snowed under that she forgets to have lunch.
    lesson: expressing-consequence
  exigeant:
    adjective: exigeant = demanding
    forms: { feminine: exigeante }
    example: <Elle|she|subject> <a beau être|may well be|verb> <exigeante|demanding|complement>, <ses élèves|her pupils|subject> <l'|her|object><adorent|adore|verb>. = Demanding as she is, her pupils adore her.
    lesson: concession
  fiable:
    adjective: fiable = reliable
    forms: { feminine: fiable }
    example: <C'|it|subject><est|is|verb> <le fournisseur le plus fiable|the supplier the most reliable|complement> <que|that|connector> <je|I|subject> <connaisse|know|verb>. = They're the most reliable supplier I know.
    lesson: subjunctive-in-relative-clauses
