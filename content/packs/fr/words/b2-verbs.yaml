level: B2
words:
  convaincre:
    verb: convaincre = to convince
    forms: { I: convaincs, we: convainquons, past participle: convaincu }
    example: <C'est|it is|connector> <ton dernier argument|your last argument|subject> <qui|that|connector> <m'|me|object><a convaincu|has convinced|verb>. = It was your last argument that convinced me.
    lesson: cleft-sentences
  soutenir:
    verb: soutenir = to support, to maintain
    forms: { I: soutiens, we: soutenons, past participle: soutenu }
    example: <Les deux sœurs|the two sisters|subject> <se sont soutenues|supported each other|verb> <dans cette épreuve|in this ordeal|detail>. = The two sisters supported each other through the ordeal.
    lesson: reflexive-agreement
  pretendre:
    verb: prétendre = to claim
    forms: { I: prétends, we: prétendons, past participle: prétendu }
    note: To pretend is *faire semblant*.
    example: <Il|he|subject> <a prétendu|claimed|verb> <qu'|that|connector><il|he|subject> <avait payé|had paid|verb> <la veille|the day before|time>. = He claimed that he had paid the day before.
    lesson: sequence-of-tenses
  avouer:
    verb: avouer = to admit, to confess
    forms: { I: avoue, we: avouons, past participle: avoué }
    example: <Elle|she|subject> <m'|to me|recipient><a avoué|admitted|verb> <qu'|that|connector><elle|she|subject> <avait lu|had read|verb> <mon journal|my diary|object>. = She admitted to me that she had read my diary.
    lesson: sequence-of-tenses
  nier:
    verb: nier = to deny
    forms: { I: nie, we: nions, past participle: nié }
    example: <Je|I|subject> <ne|not|negation> <nie|deny|verb> <pas|not|negation> <qu'|that|connector><il|he|subject> <ait fait|has made|verb> <des efforts|some efforts|object>. = I don't deny that he has made an effort.
    lesson: past-subjunctive
  constater:
    verb: constater = to note, to observe
    forms: { I: constate, we: constatons, past participle: constaté }
    example: <L'expert|the surveyor|subject> <a constaté|noted|verb> <que|that|connector> <le toit|the roof|subject> <fuyait|was leaking|verb>. = The surveyor found that the roof was leaking.
    lesson: sequence-of-tenses
  reprocher:
    verb: reprocher = to blame for, to hold against
    forms: { I: reproche, we: reprochons, past participle: reproché }
    note: The fault is the direct object, as in *reprocher quelque chose à quelqu'un*.
    example: <Ce que|that which|object> <je|I|subject> <lui|to him|recipient> <reproche|reproach|verb>, <c'|it|subject><est|is|verb> <son silence|his silence|complement>. = What I hold against him is his silence.
    lesson: cleft-sentences
  envisager:
    verb: envisager = to consider, to contemplate
    forms: { I: envisage, we: envisageons, past participle: envisagé }
    example: <Quelle que soit leur offre|whatever their offer may be|detail>, <je|I|subject> <n'|not|negation><envisage|consider|verb> <pas|not|negation> <de vendre|selling|object>. = Whatever their offer, I'm not considering selling.
    lesson: indefinites
  renoncer:
    verb: renoncer = to give up
    forms: { I: renonce, we: renonçons, past participle: renoncé }
    example: <C'|it|subject><est|is|verb> <un rêve|a dream|complement> <auquel|to which|connector> <j'|I|subject><ai dû renoncer|had to give up|verb>. = It's a dream that I had to give up.
    lesson: lequel
  exiger:
    verb: exiger = to demand, to require
    forms: { I: exige, we: exigeons, past participle: exigé }
    example: <Le client|the client|subject> <exige|demands|verb> <que|that|connector> <nous|we|subject> <ayons fini|have finished|verb> <avant vendredi|before Friday|time>. = The client insists that we be finished before Friday.
    lesson: past-subjunctive
  craindre:
    verb: craindre = to fear
    forms: { I: crains, we: craignons, past participle: craint }
    note: In careful French, the clause after it has a *ne* that is not a negation.
    example: <Je|I|subject> <crains|fear|verb> <qu'|that|connector><ils|they|subject> <ne soient partis|have left|verb> <sans nous|without us|detail>. = I'm afraid they have left without us.
    lesson: past-subjunctive
  resoudre:
    verb: résoudre = to solve
    forms: { I: résous, we: résolvons, past participle: résolu }
    example: <Si|if|connector> <tu|you|subject> <m'|me|object><avais appelé|had called|verb>, <nous|we|subject> <aurions résolu|would have solved|verb> <le problème|the problem|object>. = If you had called me, we would have solved the problem.
    lesson: si-with-pluperfect
  s-apercevoir:
    verb: s'apercevoir = to notice, to realise
    forms: { I: m'aperçois, we: nous apercevons, past participle: aperçu }
    example: <Elle|she|subject> <s'est aperçue|became aware|verb> <de son erreur|of her mistake|object> <trop tard|too late|time>. = She noticed her mistake too late.
    lesson: reflexive-agreement
  se-mefier:
    verb: se méfier = to be wary, to distrust
    forms: { I: me méfie, we: nous méfions, past participle: méfié }
    example: <J'|I|subject><aurais dû|should have|verb> <me méfier|been wary|verb> <de cette annonce|of this advert|object>. = I should have been wary of that advert.
    lesson: past-conditional
  se-douter:
    verb: se douter = to suspect, to guess
    forms: { I: me doute, we: nous doutons, past participle: douté }
    note: Almost the opposite of *douter*, "to doubt".
    example: <Je|I|subject> <me doutais|suspected|verb> <que|that|connector> <tu|you|subject> <dirais|would say|verb> <ça|that|object>. = I thought you would say that.
    lesson: sequence-of-tenses
  se-taire:
    verb: se taire = to keep quiet, to fall silent
    forms: { I: me tais, we: nous taisons, past participle: tu }
    example: <Le juge|the judge|subject> <entra|entered|verb> <et|and|connector> <tout le monde|everyone|subject> <se tut|fell silent|verb>. = The judge came in and everyone fell silent.
    lesson: passe-simple
  s-aggraver:
    verb: s'aggraver = to get worse
    forms: { present: s'aggrave, passé composé: s'est aggravé }
    example: <Consulte|consult|verb> <un médecin|a doctor|object> <avant que|before|connector> <ça|it|subject> <ne s'aggrave|gets worse|verb>. = See a doctor before it gets worse.
    lesson: time-conjunctions
  subir:
    verb: subir = to undergo, to suffer
    forms: { I: subis, we: subissons, past participle: subi }
    example: <Les voyageurs|the passengers|subject> <ayant subi un retard|having suffered a delay|detail> <seront remboursés|will be refunded|verb>. = Passengers who have been delayed will be refunded.
    lesson: present-participle
  oser:
    verb: oser = to dare
    forms: { I: ose, we: osons, past participle: osé }
    example: <Je|I|subject> <n'|not|negation><aurais|would have|verb> <jamais|never|negation> <osé|dared|verb> <lui|to her|recipient> <dire|to say|verb> <ça|that|object>. = I would never have dared say that to her.
    lesson: past-conditional
  remonter:
    verb: remonter = to go back up, to bring back up
    forms: { I: remonte, we: remontons, past participle: remonté }
    note: It takes *avoir* with a direct object, but *être* in *je suis remonté*, "I went back up".
    example: <J'|I|subject><ai remonté|have brought up|verb> <les cartons|the boxes|object> <de la cave|from the cellar|place>. = I brought the boxes back up from the cellar.
    lesson: verbs-with-both-auxiliaries
  valoir:
    verb: valoir = to be worth
    forms: { present: vaut, conditional: vaudrait, past participle: valu }
    example: <Il|it|subject> <aurait mieux valu|would have been worth more|verb> <attendre|to wait|object>. = It would have been better to wait.
    lesson: past-conditional
  convenir:
    verb: convenir = to suit, to agree on
    forms: { I: conviens, we: convenons, past participle: convenu }
    example: <Y a-t-il|is there|verb> <une date|a date|object> <qui|that|connector> <convienne|suits|verb> <à tout le monde|to everyone|recipient> ? = Is there a date that suits everyone?
    lesson: subjunctive-in-relative-clauses
