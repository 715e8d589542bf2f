level: B1
words:
  listo:
    adjective: listo = ready, clever
    forms: { feminine: lista, plural: listos }
    note: With *ser* it means "clever", and with *estar*, "ready".
    example: <Mi hijo|my son|subject> <es|is|verb> <muy listo|very clever|complement>, <pero|but|connector> <nunca|never|negation> <está|he is|verb> <listo|ready|complement> <a tiempo|on time|time>. = My son is very clever, but he's never ready on time.
    lesson: adjectives-that-change-meaning
  aburrido:
    adjective: aburrido = boring, bored
    forms: { feminine: aburrida, plural: aburridos }
    example: <Estoy|I am|verb> <aburrida|bored|complement> <porque|because|connector> <el libro|the book|subject> <es|is|verb> <aburrido|boring|complement>. = I'm bored because the book is boring.
    lesson: adjectives-that-change-meaning
  seguro:
    adjective: seguro = safe, sure
    forms: { feminine: segura, plural: seguros }
    example: ¿<Estás|are you|verb> <seguro|sure|complement> <de que|that|connector> <esta zona|this area|subject> <es|is|verb> <segura|safe|complement>? = Are you sure this area is safe?
    lesson: adjectives-that-change-meaning
  maduro:
    adjective: maduro = ripe, mature
    forms: { feminine: madura, plural: maduros }
    example: <Los aguacates|the avocados|subject> <todavía|still|time> <no|not|negation> <están|are|verb> <maduros|ripe|complement>. = The avocados aren't ripe yet.
    lesson: adjectives-that-change-meaning
  actual:
    adjective: actual = current, present-day
    forms: { plural: actuales }
    note: It does not mean "actual", which is *real* or *verdadero*.
    example: <Lo bueno de mi trabajo actual|the good of my job current|subject> <es|is|verb> <el horario|the schedule|complement>. = The good thing about my current job is the hours.
    lesson: neuter-lo
  sensible:
    adjective: sensible = sensitive
    forms: { plural: sensibles }
    note: English "sensible" is *sensato*.
    example: <Es|it is|verb> <una crema para personas|a cream for people|complement> <que|who|connector> <tienen|have|verb> <la piel sensible|the skin sensitive|object>. = It's a cream for people who have sensitive skin.
    lesson: relative-clauses
  disponible:
    adjective: disponible = available
    forms: { plural: disponibles }
    example: <La doctora|the doctor|subject> <estará|will be|verb> <disponible|available|complement> <el lunes|the Monday|time>. = The doctor will be available on Monday.
    lesson: future-tense
  capaz:
    adjective: capaz = capable, able
    forms: { plural: capaces }
    example: <Yo|I|subject> <no|not|negation> <sería|would be|verb> <capaz de vivir sin música|capable of living without music|complement>. = I wouldn't be able to live without music.
    lesson: conditional
  util:
    adjective: útil = useful
    forms: { plural: útiles }
    example: <Espero|I hope|verb> <que|that|connector> <mis apuntes|my notes|subject> <te|to you|recipient> <sean|are|verb> <útiles|useful|complement>. = I hope you find my notes useful.
    lesson: irregular-subjunctive
  sencillo:
    adjective: sencillo = simple
    forms: { feminine: sencilla, plural: sencillos }
    example: <Hagamos|let us make|verb> <una cena sencilla|a dinner simple|object>. = Let's make a simple dinner.
    lesson: nosotros-commands
  raro:
    adjective: raro = strange, rare
    forms: { feminine: rara, plural: raros }
    example: <Es|it is|verb> <raro|strange|complement> <que|that|connector> <Diego|Diego|subject> <no|not|negation> <conteste|answers|verb>. = It's strange that Diego isn't answering.
    lesson: impersonal-expressions
  justo:
    adjective: justo = fair, just
    forms: { feminine: justa, plural: justos }
    example: <No|not|negation> <es|it is|verb> <justo|fair|complement> <que|that|connector> <siempre|always|time> <pagues|pay|verb> <tú|you|subject>. = It's not fair that you always pay.
    lesson: impersonal-expressions
  grave:
    adjective: grave = serious, severe
    forms: { plural: graves }
    example: <No|not|negation> <creo|I believe|verb> <que|that|connector> <sea|it is|verb> <grave|serious|complement>. = I don't think it's serious.
    lesson: subjunctive-doubt
  sano:
    adjective: sano = healthy
    forms: { feminine: sana, plural: sanos }
    example: <Lo importante|the important thing|subject> <es|is|verb> <llevar una vida sana|to lead a life healthy|complement>. = The important thing is to lead a healthy life.
    lesson: neuter-lo
  propio:
    adjective: propio = own
    forms: { feminine: propia, plural: propios }
    example: <Algún día|some day|time> <tendremos|we will have|verb> <nuestra propia casa|our own house|object>. = One day we'll have our own house.
    lesson: future-irregular-stems
  unico:
    adjective: único = only, unique
    forms: { feminine: única, plural: únicos }
    note: Before a noun it means "only". After one it usually means "unique".
    example: <Eres|you are|verb> <la única persona|the only person|complement> <que|who|connector> <me|me|object> <entiende|understands|verb>. = You're the only person who understands me.
    lesson: relative-clauses
  extranjero:
    adjective: extranjero = foreign
    forms: { feminine: extranjera, plural: extranjeros }
    example: <En esta escuela|in this school|place> <se enseñan|are taught|verb> <tres lenguas extranjeras|three languages foreign|subject>. = Three foreign languages are taught at this school.
    lesson: impersonal-se
  prohibido:
    adjective: prohibido = forbidden
    forms: { feminine: prohibida, plural: prohibidos }
    example: <Está|it is|verb> <prohibido|forbidden|complement> <estacionarse aquí|to park here|subject>. = Parking is not allowed here.
    lesson: estar-with-participles
  harto:
    adjective: harto = fed up
    forms: { feminine: harta, plural: hartos }
    example: <Estoy|I am|verb> <harta|fed up|complement> <de que|that|connector> <llegues|you arrive|verb> <tarde|late|time>. = I'm fed up with you arriving late.
    lesson: subjunctive-emotions
  despierto:
    adjective: despierto = awake, alert
    forms: { feminine: despierta, plural: despiertos }
    example: ¿<Estará|might be|verb> <despierta|awake|complement> <la abuela|the grandmother|subject> <a esta hora|at this hour|time>? = I wonder if Grandma is awake at this hour.
    lesson: future-of-probability
  suficiente:
    adjective: suficiente = enough, sufficient
    forms: { plural: suficientes }
    example: <Ojalá|I hope|expression> <haya|there is|verb> <suficiente comida|enough food|object> <para todos|for all|detail>. = I hope there's enough food for everyone.
    lesson: irregular-subjunctive
  parecido:
    adjective: parecido = similar
    forms: { feminine: parecida, plural: parecidos }
    example: <Tu chamarra|your jacket|subject> <es|is|verb> <muy parecida a la mía|very similar to mine|complement>. = Your jacket is very similar to mine.
    lesson: stressed-possessives
  timido:
    adjective: tímido = shy
    forms: { feminine: tímida, plural: tímidos }
    example: <No|not|negation> <es|he is|verb> <antipático|unfriendly|complement>, <sino|but rather|connector> <tímido|shy|complement>. = He's not unfriendly, just shy.
    lesson: pero-vs-sino
  educado:
    adjective: educado = polite, well-mannered
    forms: { feminine: educada, plural: educados }
    note: It usually describes manners. A well-educated person is *culto*.
    example: <El joven|the young man|subject> <que|who|connector> <nos|us|object> <atendió|served|verb> <era|was|verb> <muy educado|very polite|complement>. = The young man who served us was very polite.
    lesson: relative-clauses
  puntual:
    adjective: puntual = punctual
    forms: { plural: puntuales }
    example: <Les|to you all|recipient> <pido|I ask|verb> <que|that|connector> <sean|you be|verb> <puntuales|punctual|complement>. = I'm asking you all to be on time.
    lesson: irregular-subjunctive
