level: B1
words:
  se-souvenir:
    verb: se souvenir = to remember
    forms: { I: me souviens, we: nous souvenons, past participle: souvenu }
    note: It needs *de* before the thing that you remember.
    example: <Oui|yes|expression>, <je|I|subject> <m'|myself|verb><en|of it|object> <souviens|remember|verb> <très bien|very well|detail>. = Yes, I remember it very well.
    lesson: pronoun-en
  se-rendre-compte:
    verb: se rendre compte = to realise
    forms: { I: me rends compte, we: nous rendons compte, past participle: rendu compte }
    note: The participle never agrees, as in *elle s'est rendu compte*.
    example: <Je|I|subject> <me suis rendu compte|realised|verb> <que|that|connector> <j'|I|subject><avais perdu|had lost|verb> <mes clés|my keys|object>. = I realised that I had lost my keys.
    lesson: pluperfect
  se-tromper:
    verb: se tromper = to be wrong, to make a mistake
    forms: { I: me trompe, we: nous trompons, past participle: trompé }
    note: Without the pronoun, *tromper* means "to deceive".
    example: <Je|I|subject> <me suis trompé|made a mistake|verb> <en tapant le code|while typing the code|time>. = I made a mistake typing in the code.
    lesson: gerund
  s-occuper:
    verb: s'occuper = to take care (of), to keep busy
    forms: { I: m'occupe, we: nous occupons, past participle: occupé }
    example: <Laisse|leave|verb> <la vaisselle|the dishes|object>, <je|I|subject> <m'|myself|verb><en|of it|object> <occupe|take care|verb>. = Leave the dishes, I'll take care of them.
    lesson: pronoun-en
  s-habituer:
    verb: s'habituer = to get used (to)
    forms: { I: m'habitue, we: nous habituons, past participle: habitué }
    example: <C'|it|subject><est|is|verb> <bruyant|noisy|complement>, <mais|but|connector> <on|one|subject> <s'|oneself|verb><y|to it|object> <habitue|accustoms|verb>. = It's noisy, but you get used to it.
    lesson: pronoun-y
  se-plaindre:
    verb: se plaindre = to complain
    forms: { I: me plains, we: nous plaignons, past participle: plaint }
    example: <Arrête|stop|verb> <de te plaindre|complaining|object> ! = Stop complaining!
    lesson: verbs-with-a-and-de
  se-passer:
    verb: se passer = to happen, to go (well or badly)
    forms: { present: se passe, passé composé: s'est passé }
    example: <Raconte|tell|verb>-<moi|to me|recipient> <ce qui|that which|subject> <s'est passé|happened|verb>. = Tell me what happened.
    lesson: ce-qui-ce-que
  se-debrouiller:
    verb: se débrouiller = to manage, to get by
    forms: { I: me débrouille, we: nous débrouillons, past participle: débrouillé }
    example: <Je|I|subject> <commence|begin|verb> <à me débrouiller|to get by|object> <en français|in French|detail>. = I'm starting to get by in French.
    lesson: verbs-with-a-and-de
  devenir:
    verb: devenir = to become
    forms: { I: deviens, we: devenons, past participle: devenu }
    example: <Elle|she|subject> <rêve|dreams|verb> <de devenir pilote|of becoming pilot|object>. = She dreams of becoming a pilot.
    lesson: verbs-with-a-and-de
  reflechir:
    verb: réfléchir = to think, to think over
    forms: { I: réfléchis, we: réfléchissons, past participle: réfléchi }
    example: <Merci|thanks|expression> <pour votre offre|for your offer|detail>, <je|I|subject> <vais|am going|verb> <y|about it|object> <réfléchir|to think|verb>. = Thank you for your offer, I'll think about it.
    lesson: pronoun-y
  eviter:
    verb: éviter = to avoid
    forms: { I: évite, we: évitons, past participle: évité }
    example: <J'|I|subject><évite|avoid|verb> <de boire du café|drinking coffee|object> <le soir|the evening|time>. = I avoid drinking coffee in the evening.
    lesson: verbs-with-a-and-de
  empecher:
    verb: empêcher = to prevent, to stop
    forms: { I: empêche, we: empêchons, past participle: empêché }
    example: <La chaleur|the heat|subject> <m'|me|object><empêche|prevents|verb> <de dormir|from sleeping|detail>. = The heat stops me from sleeping.
    lesson: verbs-with-a-and-de
  permettre:
    verb: permettre = to allow
    forms: { I: permets, we: permettons, past participle: permis }
    note: The pattern is *permettre à quelqu'un de faire quelque chose*.
    example: <Une voiture|a car|subject> <nous|to us|recipient> <permettrait|would allow|verb> <de gagner du temps|to gain some time|object>. = A car would allow us to save time.
    lesson: conditional
  prevenir:
    verb: prévenir = to let know, to warn
    forms: { I: préviens, we: prévenons, past participle: prévenu }
    note: To prevent someone from doing something is *empêcher*.
    example: <Préviens|warn|verb>-<moi|me|object> <si|if|connector> <tu|you|subject> <es|are|verb> <en retard|late|complement>. = Let me know if you're running late.
    lesson: imperative-with-pronouns
  proposer:
    verb: proposer = to suggest, to offer
    forms: { I: propose, we: proposons, past participle: proposé }
    example: <Je|I|subject> <propose|suggest|verb> <que|that|connector> <nous|we|subject> <fassions|make|verb> <une pause|a break|object>. = I suggest that we take a break.
    lesson: subjunctive-wishes
  profiter:
    verb: profiter = to make the most (of)
    forms: { I: profite, we: profitons, past participle: profité }
    example: <Il|it|subject> <fait|makes|verb> <beau|fine|complement>, <profitez|make the most|verb>-<en|of it|object> ! = The weather is lovely, make the most of it!
    lesson: imperative-with-pronouns
  ameliorer:
    verb: améliorer = to improve
    forms: { I: améliore, we: améliorons, past participle: amélioré }
    example: <J'|I|subject><ai amélioré|have improved|verb> <mon accent|my accent|object> <en écoutant la radio|by listening to the radio|detail>. = I improved my accent by listening to the radio.
    lesson: gerund
  decouvrir:
    verb: découvrir = to discover
    forms: { I: découvre, we: découvrons, past participle: découvert }
    example: <C'|it|subject><est|is|verb> <une région|a region|complement> <que|that|connector> <j'|I|subject><ai découverte|have discovered|verb> <l'été dernier|the summer last|time>. = It's a region that I discovered last summer.
    lesson: participle-agreement
  suivre:
    verb: suivre = to follow, to take (a course)
    forms: { I: suis, we: suivons, past participle: suivi }
    note: The form *je suis* can mean "I follow" as well as "I am".
    example: <Suivez|follow|verb>-<moi|me|object>, <votre table|your table|subject> <est|is|verb> <par ici|this way|place>. = Follow me, your table is this way.
    lesson: imperative-with-pronouns
  tenir:
    verb: tenir = to hold, to keep
    forms: { I: tiens, we: tenons, past participle: tenu }
    example: <Il faut|it is necessary|verb> <que|that|connector> <tu|you|subject> <tiennes|hold|verb> <ta promesse|your promise|object>. = You have to keep your promise.
    lesson: subjunctive-forms
  deranger:
    verb: déranger = to disturb, to bother
    forms: { I: dérange, we: dérangeons, past participle: dérangé }
    example: <Ce qui|that which|subject> <me|me|object> <dérange|bothers|verb>, <c'|it|subject><est|is|verb> <la fumée|the smoke|complement>. = What bothers me is the smoke.
    lesson: ce-qui-ce-que
  ressembler:
    verb: ressembler = to look like, to resemble
    forms: { I: ressemble, we: ressemblons, past participle: ressemblé }
    example: <Ton écriture|your handwriting|subject> <ressemble|resembles|verb> <à la mienne|to mine|object>. = Your handwriting looks like mine.
    lesson: possessive-pronouns
  quitter:
    verb: quitter = to leave (a place or person)
    forms: { I: quitte, we: quittons, past participle: quitté }
    note: It takes an object. For a plain "I'm leaving", say *je pars*.
    example: <Fermez|close|verb> <les fenêtres|the windows|object> <avant de quitter la salle|before leaving the room|time>. = Close the windows before leaving the room.
    lesson: avant-de-and-apres
  assister:
    verb: assister = to attend
    forms: { I: assiste, we: assistons, past participle: assisté }
    note: With *à* it means "to attend". The everyday verb for helping is *aider*.
    example: <J'|I|subject><ai assisté|have attended|verb> <à toutes les réunions|at all the meetings|object>. = I attended all the meetings.
    lesson: tout
  hesiter:
    verb: hésiter = to hesitate
    forms: { I: hésite, we: hésitons, past participle: hésité }
    example: <J'|I|subject><hésite|hesitate|verb> <entre celui-ci et celui-là|between this one and that one|detail>. = I can't decide between this one and that one.
    lesson: demonstrative-pronouns
  verifier:
    verb: vérifier = to check
    forms: { I: vérifie, we: vérifions, past participle: vérifié }
    example: <Après avoir vérifié l'adresse|after having checked the address|time>, <j'|I|subject><ai sonné|rang|verb>. = After checking the address, I rang the bell.
    lesson: avant-de-and-apres
  traduire:
    verb: traduire = to translate
    forms: { I: traduis, we: traduisons, past participle: traduit }
    example: <Ce roman|this novel|subject> <a été traduit|has been translated|verb> <en vingt langues|into twenty languages|detail>. = This novel has been translated into twenty languages.
    lesson: passive-voice
  telecharger:
    verb: télécharger = to download
    forms: { I: télécharge, we: téléchargeons, past participle: téléchargé }
    example: <Téléchargez|download|verb> <l'application|the app|object> <pour suivre votre commande|to follow your order|detail>. = Download the app to track your order.
    lesson: expressing-purpose
  supporter:
    verb: supporter = to bear, to put up with
    forms: { I: supporte, we: supportons, past participle: supporté }
    note: To support a friend or a cause is *soutenir*.
    example: <Ce que|that which|object> <je|I|subject> <ne|not|negation> <supporte|bear|verb> <pas|not|negation>, <c'|it|subject><est|is|verb> <le froid|the cold|complement>. = What I can't stand is the cold.
    lesson: ce-qui-ce-que
  guerir:
    verb: guérir = to get better, to cure
    forms: { I: guéris, we: guérissons, past participle: guéri }
    example: <Si|if|connector> <vous|you|subject> <vous reposez|rest|verb>, <vous|you|subject> <guérirez|will recover|verb> <plus vite|more fast|detail>. = If you rest, you'll get better sooner.
    lesson: si-with-present
