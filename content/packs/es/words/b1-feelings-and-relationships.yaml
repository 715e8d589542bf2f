level: B1
words:
  amistad:
    noun: amistad = friendship
    gender: f
    article: la
    forms: { plural: amistades }
    example: <Lo mejor del viaje|the best of the trip|subject> <fue|was|verb> <nuestra amistad|our friendship|complement>. = The best thing about the trip was our friendship.
    lesson: neuter-lo
  pareja:
    noun: pareja = partner, couple
    gender: f
    article: la
    forms: { plural: parejas }
    note: Always feminine, whether the partner is a man or a woman.
    example: <Conocí|I met|verb> <a mi pareja|my partner|object> <en un concierto|at a concert|place>. = I met my partner at a concert.
    lesson: preterite-meaning-changes
  confianza:
    noun: confianza = trust, confidence
    gender: f
    article: la
    forms: { plural: confianzas }
    example: <Con más práctica|with more practice|detail> <tendrás|you will have|verb> <más confianza|more confidence|object>. = With more practice you'll have more confidence.
    lesson: future-irregular-stems
  carino:
    noun: cariño = affection
    gender: m
    article: el
    forms: { plural: cariños }
    example: <Las dos hermanas|the two sisters|subject> <se tienen|have for each other|verb> <mucho cariño|much affection|object>. = The two sisters are very fond of each other.
    lesson: reciprocal-verbs
  miedo:
    noun: miedo = fear
    gender: m
    article: el
    forms: { plural: miedos }
    example: <Me|to me|recipient> <da|it gives|verb> <miedo|fear|object> <que|that|connector> <manejes|you drive|verb> <de noche|by night|time>. = It scares me that you drive at night.
    lesson: subjunctive-emotions
  verguenza:
    noun: vergüenza = shame, embarrassment
    gender: f
    article: la
    forms: { plural: vergüenzas }
    note: The two dots show that the u is pronounced.
    example: <Me|to me|recipient> <daría|it would give|verb> <vergüenza|embarrassment|object> <cantar en público|to sing in public|subject>. = I'd be embarrassed to sing in public.
    lesson: conditional
  consejo:
    noun: consejo = piece of advice
    gender: m
    article: el
    forms: { plural: consejos }
    example: <El consejo|the advice|subject> <que|that|connector> <me|to me|recipient> <diste|you gave|verb> <funcionó|worked|verb>. = The advice you gave me worked.
    lesson: relative-clauses
  mentira:
    noun: mentira = lie
    gender: f
    article: la
    forms: { plural: mentiras }
    example: <No|not|negation> <fue|it was|verb> <una mentira|a lie|complement>, <sino|but rather|connector> <un error|a mistake|complement>. = It wasn't a lie but a mistake.
    lesson: pero-vs-sino
  culpa:
    noun: culpa = fault, blame
    gender: f
    article: la
    forms: { plural: culpas }
    example: <La culpa|the blame|subject> <no|not|negation> <es|is|verb> <tuya|yours|complement>. = It's not your fault.
    lesson: stressed-possessives
  broma:
    noun: broma = joke, prank
    gender: f
    article: la
    forms: { plural: bromas }
    note: A joke that you tell, with a punchline, is *un chiste*.
    example: <No|not|negation> <te enojes|get angry|verb>, <era|it was|verb> <una broma|a joke|complement>. = Don't get angry, it was a joke.
    lesson: negative-commands
  extranar:
    verb: extrañar = to miss (someone or something)
    forms: { I: extraño, he or she (preterite): extrañó, present subjunctive: extrañe }
    example: <Lo que más extraño|that which I most miss|subject> <es|is|verb> <la comida de mi mamá|the food of my mum|complement>. = What I miss most is my mum's cooking.
    lesson: neuter-lo
  confiar:
    verb: confiar = to trust
    forms: { I: confío, he or she (preterite): confió, present subjunctive: confíe }
    example: <Puedes confiar|you can trust|verb> <en mí|in me|object>. = You can trust me.
    lesson: verbs-with-prepositions
  enamorarse:
    verb: enamorarse = to fall in love
    forms: { I: me enamoro, he or she (preterite): se enamoró, present subjunctive: me enamore }
    note: It takes *de* where English has "with".
    example: <Me enamoré|I fell in love|verb> <de Oaxaca|of Oaxaca|object> <el primer día|the first day|time>. = I fell in love with Oaxaca on the first day.
    lesson: verbs-with-prepositions
  abrazar:
    verb: abrazar = to hug
    forms: { I: abrazo, he or she (preterite): abrazó, present subjunctive: abrace }
    example: <Nos abrazamos|we hugged each other|verb> <en la puerta del aeropuerto|at the door of the airport|place>. = We hugged at the airport entrance.
    lesson: reciprocal-verbs
  discutir:
    verb: discutir = to argue, to discuss
    forms: { I: discuto, he or she (preterite): discutió, present subjunctive: discuta }
    note: It often suggests a quarrel. For a friendly discussion, use *hablar de*.
    example: <No|not|negation> <discutamos|let us argue|verb> <por dinero|because of money|detail>. = Let's not argue about money.
    lesson: nosotros-commands
  perdonar:
    verb: perdonar = to forgive
    forms: { I: perdono, he or she (preterite): perdonó, present subjunctive: perdone }
    example: <Espero|I hope|verb> <que|that|connector> <me|me|object> <perdones|you forgive|verb>. = I hope you'll forgive me.
    lesson: subjunctive-wishes
  preocuparse:
    verb: preocuparse = to worry
    forms: { I: me preocupo, he or she (preterite): se preocupó, present subjunctive: me preocupe }
    example: <Llama|call|verb> <a tu mamá|your mum|object> <para que|so that|connector> <no|not|negation> <se preocupe|she worries|verb>. = Call your mum so that she doesn't worry.
    lesson: subjunctive-purpose
  alegrarse:
    verb: alegrarse = to be glad
    forms: { I: me alegro, he or she (preterite): se alegró, present subjunctive: me alegre }
    example: <Me alegro|I am glad|verb> <de que|that|connector> <estés|you are|verb> <mejor|better|complement>. = I'm glad you're better.
    lesson: subjunctive-emotions
  molestar:
    verb: molestar = to bother, to annoy
    forms: { I: molesto, he or she (preterite): molestó, present subjunctive: moleste }
    note: An everyday word, without the sexual sense of English "molest".
    example: ¿<Le|to you|recipient> <molesta|is it a bother|verb> <que|that|connector> <abra|I open|verb> <la ventana|the window|object>? = Do you mind if I open the window?
    lesson: subjunctive-emotions
  apoyar:
    verb: apoyar = to support
    forms: { I: apoyo, he or she (preterite): apoyó, present subjunctive: apoye }
    example: <En mi familia|in my family|place> <siempre|always|time> <nos apoyamos|we support each other|verb>. = In my family we always support each other.
    lesson: reciprocal-verbs
  llorar:
    verb: llorar = to cry
    forms: { I: lloro, he or she (preterite): lloró, present subjunctive: llore }
    example: <El bebé|the baby|subject> <por fin|at last|time> <dejó de llorar|stopped crying|verb>. = The baby has finally stopped crying.
    lesson: infinitive-phrases
  reirse:
    verb: reírse = to laugh
    forms: { I: me río, gerund: riéndose, present subjunctive: me ría }
    example: <No|not|negation> <te rías|laugh|verb> <de mi acento|of my accent|object>. = Don't laugh at my accent.
    lesson: negative-commands
  orgulloso:
    adjective: orgulloso = proud
    forms: { feminine: orgullosa, plural: orgullosos }
    example: <Tus papás|your parents|subject> <estarán|must be|verb> <muy orgullosos de ti|very proud of you|complement>. = Your parents must be very proud of you.
    lesson: future-of-probability
  celoso:
    adjective: celoso = jealous
    forms: { feminine: celosa, plural: celosos }
    example: <Es|it is|verb> <normal|normal|complement> <que|that|connector> <el niño|the boy|subject> <esté|is|verb> <celoso del bebé|jealous of the baby|complement>. = It's normal for the boy to be jealous of the baby.
    lesson: impersonal-expressions
  emocionado:
    adjective: emocionado = excited, moved
    forms: { feminine: emocionada, plural: emocionados }
    note: Use this for "excited", since *excitado* often has a sexual sense.
    example: <Las niñas|the girls|subject> <están|are|verb> <emocionadas|excited|complement> <por el viaje|because of the trip|detail>. = The girls are excited about the trip.
    lesson: estar-with-participles
