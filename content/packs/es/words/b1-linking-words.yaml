level: B1
words:
  aunque:
    conjunction: aunque = although, even if
    example: <Aunque|although|connector> <tiene|she has|verb> <ochenta años|eighty years|object>, <sigue trabajando|she keeps working|verb>. = Although she's eighty, she is still working.
    lesson: gerund-phrases
  sino:
    conjunction: sino = but rather
    note: As two words, *si no* means "if not".
    example: <La cita|the appointment|subject> <no|not|negation> <es|is|verb> <hoy|today|time>, <sino|but rather|connector> <mañana|tomorrow|time>. = The appointment isn't today but tomorrow.
    lesson: pero-vs-sino
  para-que:
    conjunction: para que = so that
    note: The verb after it is always in the subjunctive.
    example: <Habla|speak|verb> <más fuerte|more loudly|detail> <para que|so that|connector> <todos|all|subject> <te|you|object> <oigan|hear|verb>. = Speak up so that everyone can hear you.
    lesson: subjunctive-purpose
  en-cuanto:
    conjunction: en cuanto = as soon as
    example: <Te|you|object> <llamo|I call|verb> <en cuanto|as soon as|connector> <sepa|I know|verb> <algo|something|object>. = I'll call you as soon as I know anything.
    lesson: subjunctive-time
  asi-que:
    conjunction: así que = so, therefore
    example: <El metro|the metro|subject> <ya|already|time> <había cerrado|had closed|verb>, <así que|so|connector> <tomé|I took|verb> <un taxi|a taxi|object>. = The metro had already closed, so I took a taxi.
    lesson: pluperfect
  ojala:
    expression: ojalá = I hope, if only
    example: <Ojalá|I hope|expression> <te|to you|recipient> <guste|is pleasing|verb> <el regalo|the present|subject>. = I hope you like the present.
    lesson: present-subjunctive
  sin-embargo:
    expression: sin embargo = however
    example: <Había estudiado|I had studied|verb> <poco|little|detail> <y|and|connector>, <sin embargo|however|connector>, <aprobé|I passed|verb>. = I hadn't studied much, and yet I passed.
    lesson: pluperfect
  de-repente:
    expression: de repente = suddenly
    example: <De repente|suddenly|time> <empezó a llover|it began to rain|verb>. = Suddenly it started to rain.
    lesson: infinitive-phrases
  por-fin:
    expression: por fin = at last
    example: ¡<Por fin|at last|time> <conocí|I met|verb> <a tu familia|your family|object>! = I've met your family at last!
    lesson: preterite-meaning-changes
  por-lo-menos:
    expression: por lo menos = at least
    example: <Esa iglesia|that church|subject> <tendrá|must have|verb> <por lo menos|at least|detail> <trescientos años|three hundred years|object>. = That church must be at least three hundred years old.
    lesson: future-of-probability
  por-supuesto:
    expression: por supuesto = of course
    example: <Por supuesto|of course|expression> <que|that|connector> <iremos|we will go|verb> <a tu boda|to your wedding|place>. = Of course we'll come to your wedding.
    lesson: future-tense
  a-menudo:
    expression: a menudo = often
    example: <Mis primos y yo|my cousins and I|subject> <nos vemos|see each other|verb> <a menudo|often|time>. = My cousins and I see each other often.
    lesson: reciprocal-verbs
  en-vez-de:
    preposition: en vez de = instead of
    example: <Caminemos|let us walk|verb> <en vez de esperar el autobús|instead of waiting for the bus|detail>. = Let's walk instead of waiting for the bus.
    lesson: nosotros-commands
  ademas:
    adverb: además = besides, as well
    example: <El cuarto|the room|subject> <es|is|verb> <barato|cheap|complement> <y|and|connector> <además|besides|connector> <está|it is|verb> <amueblado|furnished|complement>. = The room is cheap, and it's furnished as well.
    lesson: estar-with-participles
  quizas:
    adverb: quizás = perhaps
    example: <Quizás|perhaps|detail> <vaya|I go|verb> <a Colombia|to Colombia|place> <en diciembre|in December|time>. = Perhaps I'll go to Colombia in December.
    lesson: subjunctive-doubt
  apenas:
    adverb: apenas = hardly, only just
    example: <Desde aquí|from here|place> <apenas|hardly|detail> <se oye|is heard|verb> <el tráfico|the traffic|subject>. = You can hardly hear the traffic from here.
    lesson: impersonal-se
  incluso:
    adverb: incluso = even
    example: <En este hotel|in this hotel|place> <se trabaja|one works|verb> <incluso en Navidad|even at Christmas|time>. = At this hotel people work even at Christmas.
    lesson: impersonal-se
  enseguida:
    adverb: enseguida = right away
    example: <Enseguida|right away|time> <le|to you|recipient> <traeré|I will bring|verb> <la cuenta|the bill|object>. = I'll bring you the bill right away.
    lesson: future-tense
  ultimamente:
    adverb: últimamente = lately
    note: It does not mean "ultimately", which is *a fin de cuentas*.
    example: <Últimamente|lately|time> <se|itself|particle> <me|on me|recipient> <olvida|gets forgotten|verb> <todo|everything|subject>. = Lately I keep forgetting everything.
    lesson: accidental-se
  segun:
    preposition: según = according to
    example: <Según el pronóstico|according to the forecast|detail>, <mañana|tomorrow|time> <hará|it will make|verb> <frío|cold|object>. = According to the forecast, it will be cold tomorrow.
    lesson: future-irregular-stems
  hacia:
    preposition: hacia = towards
    note: With an accent, *hacía* is a past form of *hacer*.
    example: <No|not|negation> <mires|look|verb> <hacia abajo|towards below|place>. = Don't look down.
    lesson: negative-commands
  contra:
    preposition: contra = against
    example: <México|Mexico|subject> <jugará|will play|verb> <contra Argentina|against Argentina|detail> <el domingo|the Sunday|time>. = Mexico will play Argentina on Sunday.
    lesson: future-tense
  sobre:
    preposition: sobre = about, on top of
    example: <Me|to me|recipient> <gustaría|would be pleasing|verb> <saber más sobre los mayas|to know more about the Maya|subject>. = I'd like to know more about the Maya.
    lesson: conditional
  cualquiera:
    pronoun: cualquiera = anyone, any one
    forms: { before a noun: cualquier }
    example: <Cualquiera|anyone|subject> <haría|would do|verb> <lo mismo|the same|object> <en tu lugar|in your place|detail>. = Anyone would do the same in your place.
    lesson: conditional
  ambos:
    pronoun: ambos = both
    forms: { feminine: ambas }
    example: <Ambos|both|subject> <son|are|verb> <amigos míos|friends of mine|complement>. = They're both friends of mine.
    lesson: stressed-possessives
