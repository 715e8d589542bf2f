level: B2
words:
  loi:
    noun: loi = law
    gender: f
    article: la
    forms: { plural: lois }
    example: <La loi|the law|subject> <entrera|will enter|verb> <en vigueur|into force|complement> <quand|when|connector> <elle|it|subject> <aura été publiée|will have been published|verb>. = The law will come into force once it has been published.
    lesson: future-perfect
  droit:
    noun: droit = right, law (as a subject)
    gender: m
    article: le
    forms: { plural: droits }
    note: You study *le droit*, but parliament passes *une loi*.
    example: <Les Françaises|the Frenchwomen|subject> <obtinrent|obtained|verb> <le droit de vote|the right of vote|object> <en 1944|in 1944|time>. = French women won the right to vote in 1944.
    lesson: passe-simple
  citoyen:
    noun: citoyen = citizen
    gender: m
    article: le
    forms: { plural: citoyens, feminine: citoyenne }
    example: <N'importe quel citoyen|any citizen|subject> <peut assister|can attend|verb> <au conseil municipal|at the town council|object>. = Any citizen can attend the town council meeting.
    lesson: indefinites
  gouvernement:
    noun: gouvernement = government
    gender: m
    article: le
    forms: { plural: gouvernements }
    example: <Le gouvernement|the government|subject> <a annoncé|announced|verb> <qu'|that|connector><il|it|subject> <baisserait|would lower|verb> <les impôts|the taxes|object>. = The government announced that it would cut taxes.
    lesson: sequence-of-tenses
  manifestation:
    noun: manifestation = demonstration, protest
    gender: f
    article: la
    forms: { plural: manifestations }
    example: <Il y avait|there were|verb> <tellement de monde|so many people|object> <à la manifestation|at the demonstration|place> <que|that|connector> <je|I|subject> <me suis perdu|got lost|verb>. = There were so many people at the demonstration that I got lost.
    lesson: expressing-consequence
  inegalite:
    noun: inégalité = inequality
    gender: f
    article: l'
    forms: { plural: inégalités }
    example: <Bien que|although|connector> <le pays|the country|subject> <soit|is|verb> <riche|rich|complement>, <les inégalités|the inequalities|subject> <persistent|persist|verb>. = Although the country is rich, inequality persists.
    lesson: concession
  pauvrete:
    noun: pauvreté = poverty
    gender: f
    article: la
    example: <La ville|the city|subject> <soutient|supports|verb> <les associations|the charities|object> <luttant contre la pauvreté|fighting against the poverty|detail>. = The city supports charities fighting poverty.
    lesson: present-participle
  enjeu:
    noun: enjeu = issue, what is at stake
    gender: m
    article: l'
    forms: { plural: enjeux }
    example: <Le climat|the climate|subject> <est|is|verb> <un enjeu|an issue|complement> <auquel|to which|connector> <les jeunes|the young|subject> <sont|are|verb> <très sensibles|very sensitive|complement>. = The climate is an issue that young people care a lot about.
    lesson: lequel
  sondage:
    noun: sondage = opinion poll, survey
    gender: m
    article: le
    forms: { plural: sondages }
    example: <Le sondage|the poll|subject> <a montré|showed|verb> <que|that|connector> <l'opinion|the opinion|subject> <avait changé|had changed|verb>. = The poll showed that public opinion had changed.
    lesson: sequence-of-tenses
  enquete:
    noun: enquête = investigation, survey
    gender: f
    article: l'
    forms: { plural: enquêtes }
    example: <La salle|the hall|subject> <restera|will stay|verb> <fermée|closed|complement> <jusqu'à ce que|until|connector> <l'enquête|the investigation|subject> <soit|is|verb> <terminée|finished|complement>. = The hall will stay closed until the investigation is over.
    lesson: time-conjunctions
  proces:
    noun: procès = trial, lawsuit
    gender: m
    article: le
    forms: { plural: procès }
    note: A process is *un processus*.
    example: <Le procès|the trial|subject> <dura|lasted|verb> <trois semaines|three weeks|time>. = The trial lasted three weeks.
    lesson: passe-simple
  temoin:
    noun: témoin = witness
    gender: m
    article: le
    forms: { plural: témoins }
    example: <C'|it|subject><est|is|verb> <le seul témoin|the only witness|complement> <qui|who|connector> <ait vu|has seen|verb> <le conducteur|the driver|object>. = He's the only witness who saw the driver.
    lesson: subjunctive-in-relative-clauses
  preuve:
    noun: preuve = proof, piece of evidence
    gender: f
    article: la
    forms: { plural: preuves }
    example: <Sans cette preuve|without this proof|detail>, <il|he|subject> <aurait été condamné|would have been convicted|verb>. = Without this evidence, he would have been convicted.
    lesson: conditions-without-si
  actualite:
    noun: actualité = current affairs, news
    gender: f
    article: l'
    forms: { plural: actualités }
    example: <Même si|even if|connector> <je|I|subject> <vis|live|verb> <à l'étranger|abroad|place>, <je|I|subject> <suis|follow|verb> <l'actualité française|the news French|object>. = Even though I live abroad, I follow the French news.
    lesson: concession
  rechauffement:
    noun: réchauffement = warming
    gender: m
    article: le
    example: <C'est|it is|connector> <le réchauffement climatique|the warming climatic|subject> <qui|that|connector> <fait fondre|makes melt|verb> <les glaciers|the glaciers|object>. = It is global warming that is melting the glaciers.
    lesson: causative-faire
  secheresse:
    noun: sécheresse = drought
    gender: f
    article: la
    forms: { plural: sécheresses }
    example: <La sécheresse|the drought|subject> <a été|was|verb> <si longue|so long|complement> <que|that|connector> <la rivière|the river|subject> <est|is|verb> <à sec|dried up|complement>. = The drought has been so long that the river has run dry.
    lesson: expressing-consequence
  gaspillage:
    noun: gaspillage = waste, wastefulness
    gender: m
    article: le
    forms: { plural: gaspillages }
    example: <N'importe qui|anyone|subject> <peut agir|can act|verb> <contre le gaspillage alimentaire|against the food waste|detail>. = Anyone can do something about food waste.
    lesson: indefinites
  mesure:
    noun: mesure = measure
    gender: f
    article: la
    forms: { plural: mesures }
    example: <Ces mesures|these measures|subject> <auraient dû être prises|should have been taken|verb> <plus tôt|more early|time>. = These measures should have been taken sooner.
    lesson: past-conditional
  comportement:
    noun: comportement = behaviour
    gender: m
    article: le
    forms: { plural: comportements }
    example: <Je|I|subject> <regrette|regret|verb> <que|that|connector> <mon comportement|my behaviour|subject> <vous|you|object> <ait choqué|has shocked|verb>. = I'm sorry that my behaviour shocked you.
    lesson: past-subjunctive
  patrimoine:
    noun: patrimoine = heritage, assets
    gender: m
    article: le
    forms: { plural: patrimoines }
    example: <C'|it|subject><est|is|verb> <un patrimoine|a heritage|complement> <auquel|to which|connector> <les habitants|the inhabitants|subject> <sont|are|verb> <très attachés|very attached|complement>. = It's a heritage to which the locals are deeply attached.
    lesson: lequel
  benevole:
    noun: bénévole = volunteer
    gender: m
    article: le
    forms: { plural: bénévoles, feminine: bénévole }
    example: <Nous|we|subject> <cherchons|look for|verb> <un bénévole|a volunteer|object> <qui|who|connector> <sache conduire|knows how to drive|verb>. = We're looking for a volunteer who can drive.
    lesson: subjunctive-in-relative-clauses
  elire:
    verb: élire = to elect
    forms: { I: élis, we: élisons, past participle: élu }
    example: <Si|if|connector> <elle|she|subject> <s'était présentée|had stood|verb>, <elle|she|subject> <aurait été élue|would have been elected|verb>. = If she had stood, she would have been elected.
    lesson: si-with-pluperfect
  lutter:
    verb: lutter = to fight, to struggle
    forms: { I: lutte, we: luttons, past participle: lutté }
    example: <C'|it|subject><est|is|verb> <une cause|a cause|complement> <pour laquelle|for which|connector> <elle|she|subject> <a lutté|has fought|verb> <toute sa vie|all her life|time>. = It's a cause for which she fought all her life.
    lesson: lequel
  menacer:
    verb: menacer = to threaten
    forms: { I: menace, we: menaçons, past participle: menacé }
    example: <L'incendie|the fire|subject> <menaçant|threatening|verb> <le village|the village|object>, <les habitants|the inhabitants|subject> <ont été évacués|were evacuated|verb>. = With the fire threatening the village, the residents were evacuated.
    lesson: present-participle
