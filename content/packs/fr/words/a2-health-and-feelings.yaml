level: A2
words:
  tete:
    noun: tête = head
    gender: f
    article: la
    forms: { plural: têtes }
    example: <J'|I|subject><ai|have|verb> <mal|pain|object> <à la tête|at the head|place> <depuis hier|since yesterday|time>. = I've had a headache since yesterday.
    lesson: depuis-pendant-il-y-a
  main:
    noun: main = hand
    gender: f
    article: la
    forms: { plural: mains }
    example: <Je|I|subject> <me lave|wash myself|verb> <les mains|the hands|object>. = I'm washing my hands.
    lesson: reflexive-verbs
  pied:
    noun: pied = foot
    gender: m
    article: le
    forms: { plural: pieds }
    example: <Nous|we|subject> <sommes venus|are come|verb> <à pied|on foot|detail>. = We came on foot.
    lesson: passe-compose-etre
  oeil:
    noun: œil = eye
    gender: m
    article: l'
    forms: { plural: yeux }
    note: The plural, *les yeux*, looks and sounds quite different.
    example: <Ferme|close|verb> <les yeux|the eyes|object>, <j'|I|subject><ai|have|verb> <une surprise|a surprise|object> ! = Close your eyes, I have a surprise!
    lesson: imperative
  dos:
    noun: dos = back
    gender: m
    article: le
    forms: { plural: dos }
    example: <Mon père|my father|subject> <avait|used to have|verb> <souvent|often|time> <mal|pain|object> <au dos|at the back|place>. = My father often had backache.
    lesson: imparfait
  bras:
    noun: bras = arm
    gender: m
    article: le
    forms: { plural: bras }
    example: <Le bébé|the baby|subject> <dormait|was sleeping|verb> <dans mes bras|in my arms|place>. = The baby was sleeping in my arms.
    lesson: imparfait
  jambe:
    noun: jambe = leg
    gender: f
    article: la
    forms: { plural: jambes }
    example: <Il|he|subject> <s'est cassé|broke himself|verb> <la jambe|the leg|object> <au ski|at the skiing|detail>. = He broke his leg skiing.
    lesson: reflexive-past
  dent:
    noun: dent = tooth
    gender: f
    article: la
    forms: { plural: dents }
    example: <Les enfants|the children|subject> <se brossent|brush themselves|verb> <les dents|the teeth|object>. = The children are brushing their teeth.
    lesson: reflexive-verbs
  ventre:
    noun: ventre = stomach, belly
    gender: m
    article: le
    forms: { plural: ventres }
    example: <Je|I|subject> <n'|not|negation><ai|have|verb> <plus|no longer|negation> <mal|pain|object> <au ventre|at the belly|place>. = My stomach doesn't hurt any more.
    lesson: negative-words
  coeur:
    noun: cœur = heart
    gender: m
    article: le
    forms: { plural: cœurs }
    note: The phrase *avoir mal au cœur* means "to feel sick".
    example: <Mon cœur|my heart|subject> <battait|was beating|verb> <très vite|very fast|detail>. = My heart was beating very fast.
    lesson: imparfait
  sante:
    noun: santé = health
    gender: f
    article: la
    example: <Elle|she|subject> <est|is|verb> <en meilleure santé|in better health|complement> <qu'avant|than before|detail>. = She's in better health than before.
    lesson: comparatives
  fievre:
    noun: fièvre = fever
    gender: f
    article: la
    forms: { plural: fièvres }
    example: <Avez|have|verb>-<vous|you|subject> <de la fièvre|some fever|object> ? = Do you have a temperature?
    lesson: inversion-questions
  rhume:
    noun: rhume = cold (illness)
    gender: m
    article: le
    forms: { plural: rhumes }
    example: <J'|I|subject><ai attrapé|have caught|verb> <un rhume|a cold|object>. = I've caught a cold.
    lesson: passe-compose-avoir
  medicament:
    noun: médicament = medicine, medication
    gender: m
    article: le
    forms: { plural: médicaments }
    example: <Prenez|take|verb> <ce médicament|this medicine|object> <avant les repas|before the meals|time>. = Take this medicine before meals.
    lesson: imperative
  hopital:
    noun: hôpital = hospital
    gender: m
    article: l'
    forms: { plural: hôpitaux }
    example: <Elle|she|subject> <vient de|comes from|verb> <sortir|to go out|verb> <de l'hôpital|of the hospital|place>. = She has just come out of hospital.
    lesson: recent-past
  rendez-vous:
    noun: rendez-vous = appointment, date
    gender: m
    article: le
    forms: { plural: rendez-vous }
    example: <J'|I|subject><ai|have|verb> <rendez-vous|appointment|object> <chez le dentiste|at the dentist's|place> <à dix heures et quart|at ten hours and quarter|time>. = I have a dentist's appointment at quarter past ten.
    lesson: telling-time
  peur:
    noun: peur = fear
    gender: f
    article: la
    forms: { plural: peurs }
    note: To be afraid of something is *avoir peur de*.
    example: <J'|I|subject><avais|used to have|verb> <peur|fear|object> <des chiens|of the dogs|detail>. = I used to be afraid of dogs.
    lesson: imparfait
  se-sentir:
    verb: se sentir = to feel
    forms: { I: me sens, we: nous sentons, past participle: senti }
    note: Keep the pronoun. Without it, *je sens bon* means "I smell nice".
    example: <Je|I|subject> <ne|not|negation> <me sens|feel myself|verb> <pas|not|negation> <très bien|very well|complement>. = I don't feel very well.
    lesson: reflexive-verbs
  tomber:
    verb: tomber = to fall
    forms: { I: tombe, we: tombons, past participle: tombé }
    example: <Ma grand-mère|my grandmother|subject> <est tombée|is fallen|verb> <dans l'escalier|in the staircase|place>. = My grandmother fell on the stairs.
    lesson: passe-compose-etre
  rire:
    verb: rire = to laugh
    forms: { I: ris, we: rions, past participle: ri }
    example: <Nous|we|subject> <avons ri|have laughed|verb> <pendant des heures|for hours|time>. = We laughed for hours.
    lesson: depuis-pendant-il-y-a
  pleurer:
    verb: pleurer = to cry
    forms: { I: pleure, we: pleurons, past participle: pleuré }
    example: <J'|I|subject><ai pleuré|have cried|verb> <à la fin du film|at the end of the film|time>. = I cried at the end of the film.
    lesson: passe-compose-avoir
  esperer:
    verb: espérer = to hope
    forms: { I: espère, we: espérons, past participle: espéré }
    example: <J'|I|subject><espère|hope|verb> <que|that|connector> <tu|you|subject> <vas|go|verb> <bien|well|detail>. = I hope you're well.
    lesson: stem-changing-verbs
  s-amuser:
    verb: s'amuser = to have fun
    forms: { I: m'amuse, we: nous amusons, past participle: amusé }
    example: <Les enfants|the children|subject> <s'amusent|amuse themselves|verb> <dans la piscine|in the pool|place>. = The children are having fun in the pool.
    lesson: reflexive-verbs
  s-ennuyer:
    verb: s'ennuyer = to be bored
    forms: { I: m'ennuie, we: nous ennuyons, past participle: ennuyé }
    example: <Je|I|subject> <ne|not|negation> <m'ennuie|bore myself|verb> <jamais|never|negation> <avec toi|with you|detail>. = I'm never bored with you.
    lesson: stressed-pronouns
  heureux:
    adjective: heureux = happy
    forms: { feminine: heureuse }
    example: <Elle|she|subject> <est|is|verb> <plus heureuse|more happy|complement> <à Toulouse|in Toulouse|place>. = She's happier in Toulouse.
    lesson: comparatives
  inquiet:
    adjective: inquiet = worried
    forms: { feminine: inquiète }
    example: <Ma mère|my mother|subject> <était|was|verb> <inquiète|worried|complement> <pour moi|for me|detail>. = My mother was worried about me.
    lesson: stressed-pronouns
  seul:
    adjective: seul = alone, only
    forms: { feminine: seule }
    note: Before the noun it means "only", as in *le seul problème*.
    example: <Il|he|subject> <habite|lives|verb> <seul|alone|detail> <depuis un an|since one year|time>. = He has been living alone for a year.
    lesson: depuis-pendant-il-y-a
  drole:
    adjective: drôle = funny
    forms: { feminine: drôle }
    example: <C'|this|subject><est|is|verb> <mon cousin|my cousin|complement>. <Il|he|subject> <est|is|verb> <très drôle|very funny|complement>. = That's my cousin. He's very funny.
    lesson: cest-vs-il-est
  desole:
    adjective: désolé = sorry
    forms: { feminine: désolée }
    example: <Je|I|subject> <suis|am|verb> <désolé|sorry|complement>, <je|I|subject> <ne|not|negation> <pourrai|will be able|verb> <pas|not|negation> <venir|to come|verb>. = I'm sorry, I won't be able to come.
    lesson: simple-future
  sur-sure:
    adjective: sûr = sure, safe
    forms: { feminine: sûre }
    note: The circumflex sets it apart from *sur*, "on".
    example: <Êtes|are|verb>-<vous|you|subject> <sûr|sure|complement> <de l'adresse|of the address|detail> ? = Are you sure about the address?
    lesson: inversion-questions
