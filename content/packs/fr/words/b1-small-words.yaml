level: B1
words:
  actuellement:
    adverb: actuellement = currently
    note: For "actually", use *en fait*.
    example: <Le musée|the museum|subject> <est|is|verb> <actuellement|currently|time> <en travaux|in works|complement>. = The museum is currently being renovated.
    lesson: adverbs
  en-fait:
    adverb: en fait = actually, in fact
    example: <En fait|in fact|connector>, <ce manteau|this coat|subject> <n'|not|negation><est|is|verb> <pas|not|negation> <le mien|mine|complement>. = Actually, this coat isn't mine.
    lesson: possessive-pronouns
  malheureusement:
    adverb: malheureusement = unfortunately
    example: <Malheureusement|unfortunately|detail>, <toutes les chambres|all the rooms|subject> <sont|are|verb> <prises|taken|complement>. = Unfortunately, all the rooms are taken.
    lesson: tout
  recemment:
    adverb: récemment = recently
    note: The ending *-emment* is pronounced like *-amment*.
    example: <Tu|you|subject> <as vu|have seen|verb> <Karim|Karim|object> <récemment|recently|time> ? = Have you seen Karim recently?
    lesson: adverbs
  couramment:
    adverb: couramment = fluently, commonly
    example: <Elle|she|subject> <parle|speaks|verb> <couramment|fluently|detail> <l'arabe|the Arabic|object>. = She speaks Arabic fluently.
    lesson: adverbs
  doucement:
    adverb: doucement = gently, quietly, slowly
    example: <Ferme|close|verb> <la porte|the door|object> <doucement|gently|detail> <pour ne pas réveiller le bébé|so as not to wake the baby|detail>. = Close the door gently so as not to wake the baby.
    lesson: expressing-purpose
  surtout:
    adverb: surtout = above all, especially
    example: <Ce qui|that which|subject> <m'|me|object><intéresse|interests|verb> <surtout|above all|detail>, <c'|it|subject><est|is|verb> <l'histoire|the history|complement>. = What interests me most is history.
    lesson: ce-qui-ce-que
  plutot:
    adverb: plutôt = rather, instead
    note: Written as two words, *plus tôt* means "earlier".
    example: <Prends|take|verb> <plutôt|rather|detail> <celle-ci|this one|object>. = Take this one instead.
    lesson: demonstrative-pronouns
  pourtant:
    adverb: pourtant = yet, and yet
    example: <Il|he|subject> <n'|not|negation><est|is|verb> <pas|not|negation> <venu|come|verb>. <Pourtant|yet|connector>, <il|he|subject> <avait promis|had promised|verb>. = He didn't come. And yet he had promised.
    lesson: pluperfect
  quand-meme:
    adverb: quand même = all the same, anyway
    example: <S'|if|connector><il|it|subject> <pleut|rains|verb>, <nous|we|subject> <irons|will go|verb> <quand même|all the same|detail>. = If it rains, we'll go anyway.
    lesson: si-with-present
  ailleurs:
    adverb: ailleurs = elsewhere
    example: <Si|if|connector> <c'|it|subject><est|is|verb> <complet|full|complement>, <on|we|subject> <mangera|will eat|verb> <ailleurs|elsewhere|place>. = If it's full, we'll eat somewhere else.
    lesson: si-with-present
  environ:
    adverb: environ = about, approximately
    example: <Il|it|subject> <m'|to me|recipient><en|of them|object> <faut|is necessary|verb> <environ vingt|about twenty|object>. = I need about twenty of them.
    lesson: pronoun-en
  tellement:
    adverb: tellement = so, so much
    example: <Tu|you|subject> <me|to me|recipient> <manques|are missing|verb> <tellement|so much|detail> ! = I miss you so much!
    lesson: manquer-and-plaire
  autrefois:
    adverb: autrefois = in the past, formerly
    example: <Autrefois|formerly|time>, <le courrier|the post|subject> <était distribué|was delivered|verb> <deux fois par jour|two times per day|time>. = In the past, the post was delivered twice a day.
    lesson: passive-voice
  expres:
    adverb: exprès = on purpose
    example: <Il|he|subject> <dit|says|verb> <qu'|that|connector><il|he|subject> <ne|not|negation> <l'|it|object><a|has|verb> <pas|not|negation> <fait|done|verb> <exprès|on purpose|detail>. = He says that he didn't do it on purpose.
    lesson: reported-speech
  au-moins:
    adverb: au moins = at least
    example: <Il faut|it is necessary|verb> <que|that|connector> <je|I|subject> <dorme|sleep|verb> <au moins sept heures|at least seven hours|time>. = I need to sleep for at least seven hours.
    lesson: subjunctive-forms
  par-hasard:
    adverb: par hasard = by chance
    example: <J'|I|subject><ai retrouvé|found again|verb> <cette lettre|this letter|object> <par hasard|by chance|detail> <en rangeant|while tidying|time>. = I came across this letter by chance while tidying up.
    lesson: gerund
  par-contre:
    adverb: par contre = on the other hand
    example: <Ma chambre|my room|subject> <est|is|verb> <sombre|dark|complement>. <Par contre|on the other hand|connector>, <la tienne|yours|subject> <est|is|verb> <très claire|very bright|complement>. = My room is dark. Yours, on the other hand, is very bright.
    lesson: possessive-pronouns
  donc:
    conjunction: donc = so, therefore
    example: <J'|I|subject><avais raté|had missed|verb> <le bus|the bus|object>, <donc|so|connector> <je|I|subject> <suis venu|came|verb> <à pied|on foot|detail>. = I had missed the bus, so I walked.
    lesson: pluperfect
  puisque:
    conjunction: puisque = since, seeing that
    note: It gives a reason that both speakers know. For "since" in time, use *depuis*.
    example: <Puisque|since|connector> <tu|you|subject> <es|are|verb> <là|here|place>, <aide|help|verb>-<moi|me|object>. = Since you're here, help me.
    lesson: expressing-cause
  car:
    conjunction: car = because, for
    example: <La route|the road|subject> <est|is|verb> <fermée|closed|complement>, <car|for|connector> <il|it|subject> <a neigé|has snowed|verb> <toute la nuit|all the night|time>. = The road is closed because it snowed all night.
    lesson: expressing-cause
  sinon:
    conjunction: sinon = otherwise, or else
    example: <Dépêche|hurry|verb>-<toi|yourself|object>, <sinon|otherwise|connector> <on|we|subject> <va rater|are going to miss|verb> <le début|the beginning|object>. = Hurry up, or we'll miss the beginning.
    lesson: imperative-with-pronouns
  pour-que:
    conjunction: pour que = so that
    note: Always followed by the subjunctive.
    example: <Parle|speak|verb> <plus fort|more loudly|detail> <pour que|so that|connector> <tout le monde|everyone|subject> <t'|you|object><entende|hears|verb>. = Speak up so that everyone can hear you.
    lesson: expressing-purpose
  grace-a:
    preposition: grâce à = thanks to
    note: Used for a welcome result. For blame, use *à cause de*.
    example: <Grâce à toi|thanks to you|detail>, <j'|I|subject><ai fini|have finished|verb> <à temps|in time|time>. = Thanks to you, I finished in time.
    lesson: expressing-cause
  sauf:
    preposition: sauf = except
    example: <C'|it|subject><est|is|verb> <ouvert|open|complement> <tous les jours|all the days|time> <sauf le lundi|except the Monday|time>. = It's open every day except Monday.
    lesson: tout
  au-lieu-de:
    preposition: au lieu de = instead of
    example: <Tu|you|subject> <pourrais|could|verb> <m'|me|object><aider|help|verb> <au lieu de rire|instead of laughing|detail> ! = You could help me instead of laughing!
    lesson: conditional
  contre:
    preposition: contre = against
    example: <Je|I|subject> <ne|not|negation> <suis|am|verb> <ni|neither|negation> <pour|for|complement> <ni|nor|negation> <contre ce projet|against this plan|complement>. = I'm neither for nor against this plan.
    lesson: ne-que-ni-aucun
  tant-pis:
    expression: tant pis = never mind, too bad
    example: <S'|if|connector><il|he|subject> <refuse|refuses|verb>, <tant pis|too bad|expression>, <j'|I|subject><irai|will go|verb> <sans lui|without him|detail>. = If he refuses, too bad, I'll go without him.
    lesson: si-with-present
