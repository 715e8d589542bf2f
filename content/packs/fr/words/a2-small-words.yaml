level: A2
words:
  hier:
    adverb: hier = yesterday
    example: <J'|I|subject><ai vu|have seen|verb> <ton frère|your brother|object> <hier|yesterday|time>. = I saw your brother yesterday.
    lesson: irregular-participles
  deja:
    adverb: déjà = already, ever
    example: <Il|it|subject> <est|is|verb> <déjà|already|time> <onze heures|eleven hours|complement> ! = It's eleven o'clock already!
    lesson: telling-time
  encore:
    adverb: encore = still, again, more
    note: In the negative, *pas encore* means "not yet".
    example: <À midi|at noon|time>, <il|he|subject> <dormait|was sleeping|verb> <encore|still|time>. = At noon he was still asleep.
    lesson: imparfait
  bientot:
    adverb: bientôt = soon
    example: <Le dîner|the dinner|subject> <sera|will be|verb> <bientôt|soon|time> <prêt|ready|complement>. = Dinner will be ready soon.
    lesson: simple-future
  tot:
    adverb: tôt = early
    example: <Le boulanger|the baker|subject> <se lève|raises himself|verb> <très tôt|very early|time>. = The baker gets up very early.
    lesson: reflexive-verbs
  tard:
    adverb: tard = late
    note: It means late in the day. Late for an appointment is *en retard*.
    example: <Je|I|subject> <te|you|object> <rappellerai|will call back|verb> <plus tard|more late|time>. = I'll call you back later.
    lesson: simple-future
  jamais:
    adverb: jamais = never
    example: <Il|he|subject> <ne|not|negation> <met|puts on|verb> <jamais|never|negation> <de cravate|any tie|object>. = He never wears a tie.
    lesson: negative-words
  parfois:
    adverb: parfois = sometimes
    example: <Nous|we|subject> <prenons|take|verb> <parfois|sometimes|time> <le tram|the tram|object>. = We sometimes take the tram.
    lesson: prendre-and-mettre
  longtemps:
    adverb: longtemps = for a long time
    example: <Vous|you|subject> <attendez|wait|verb> <depuis longtemps|since a long time|time> ? = Have you been waiting long?
    lesson: depuis-pendant-il-y-a
  d-abord:
    adverb: d'abord = first, at first
    example: <Finis|finish|verb> <d'abord|first|time> <tes devoirs|your homework|object>. = Finish your homework first.
    lesson: imperative
  ensuite:
    adverb: ensuite = then, next
    example: <Ensuite|next|time>, <nous|we|subject> <sommes allés|are gone|verb> <à la plage|to the beach|place>. = Then we went to the beach.
    lesson: passe-compose-etre
  enfin:
    adverb: enfin = at last, finally
    example: <Il|it|subject> <fait|makes|verb> <enfin|at last|time> <beau|fine|complement> ! = The weather is nice at last!
    lesson: faire
  tout-de-suite:
    adverb: tout de suite = right away
    example: <Venez|come|verb> <tout de suite|right away|time> ! = Come right away!
    lesson: imperative
  presque:
    adverb: presque = almost
    example: <Il|it|subject> <est|is|verb> <presque minuit|almost midnight|complement>. = It's almost midnight.
    lesson: telling-time
  assez:
    adverb: assez = enough, quite
    example: <Nous|we|subject> <n'|not|negation><aurons|will have|verb> <pas|not|negation> <assez de chaises|enough of chairs|object>. = We won't have enough chairs.
    lesson: simple-future
  vraiment:
    adverb: vraiment = really
    example: <Ce concert|this concert|subject> <était|was|verb> <vraiment génial|really great|complement>. = That concert was really great.
    lesson: demonstrative-adjectives
  peut-etre:
    adverb: peut-être = maybe, perhaps
    example: <Elle|she|subject> <viendra|will come|verb> <peut-être|perhaps|detail> <avec nous|with us|detail>. = She might come with us.
    lesson: simple-future
  mieux:
    adverb: mieux = better
    example: <Tu|you|subject> <cuisines|cook|verb> <mieux|better|detail> <que moi|than me|detail>. = You cook better than I do.
    lesson: comparatives
  seulement:
    adverb: seulement = only
    example: <Il|he|subject> <travaille|works|verb> <ici|here|place> <depuis seulement un mois|since only a month|time>. = He has only been working here for a month.
    lesson: depuis-pendant-il-y-a
  dehors:
    adverb: dehors = outside
    example: <Mangeons|let's eat|verb> <dehors|outside|place> ! = Let's eat outside!
    lesson: imperative
  partout:
    adverb: partout = everywhere
    example: <Je|I|subject> <te|you|object> <cherche|look for|verb> <partout|everywhere|place> ! = I've been looking for you everywhere!
    lesson: direct-object-pronouns
  rien:
    pronoun: rien = nothing
    example: <Je|I|subject> <ne|not|negation> <vois|see|verb> <rien|nothing|negation> <sans mes lunettes|without my glasses|detail>. = I can't see anything without my glasses.
    lesson: negative-words
  quelque-chose:
    pronoun: quelque chose = something
    note: An adjective follows with *de* and stays masculine, as in *quelque chose de bon*.
    example: <Tu|you|subject> <as perdu|have lost|verb> <quelque chose|something|object> ? = Have you lost something?
    lesson: passe-compose-avoir
  quelqu-un:
    pronoun: quelqu'un = someone
    example: <Quelqu'un|someone|subject> <a pris|has taken|verb> <ma place|my seat|object>. = Someone has taken my seat.
    lesson: irregular-participles
  tout-le-monde:
    pronoun: tout le monde = everyone
    note: It takes a singular verb.
    example: <Tout le monde|everyone|subject> <la|her|object> <connaît|knows|verb> <ici|here|place>. = Everyone knows her here.
    lesson: direct-object-pronouns
  depuis:
    preposition: depuis = since, for
    note: Use the present tense for something that is still going on.
    example: <Nous|we|subject> <sommes|are|verb> <mariés|married|complement> <depuis huit ans|since eight years|time>. = We've been married for eight years.
    lesson: depuis-pendant-il-y-a
  pendant:
    preposition: pendant = during, for
    example: <J'|I|subject><ai dormi|have slept|verb> <pendant le vol|during the flight|time>. = I slept during the flight.
    lesson: depuis-pendant-il-y-a
  avant:
    preposition: avant = before
    example: <Rentre|come home|verb> <avant minuit|before midnight|time>. = Be home before midnight.
    lesson: imperative
  apres:
    preposition: après = after
    example: <Qu'est-ce que|what is it that|question> <tu|you|subject> <fais|do|verb> <après le travail|after the work|time> ? = What are you doing after work?
    lesson: faire
  devant:
    preposition: devant = in front of
    example: <Le taxi|the taxi|subject> <attend|waits|verb> <devant l'hôtel|in front of the hotel|place>. = The taxi is waiting in front of the hotel.
    lesson: prepositions-of-place
  derriere:
    preposition: derrière = behind
    example: <Il y a|there is|verb> <un parking|a car park|object> <derrière l'église|behind the church|place>. = There's a car park behind the church.
    lesson: prepositions-of-place
  entre:
    preposition: entre = between
    example: <La pharmacie|the pharmacy|subject> <est|is|verb> <entre la banque et la poste|between the bank and the post office|place>. = The chemist's is between the bank and the post office.
    lesson: prepositions-of-place
  vers:
    preposition: vers = towards, at about
    example: <J'|I|subject><arrive|arrive|verb> <vers huit heures|towards eight hours|time>. = I'll be there at about eight.
    lesson: telling-time
