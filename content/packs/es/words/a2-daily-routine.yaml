level: A2
words:
  levantarse:
    verb: levantarse = to get up
    forms: { I: me levanto, I (preterite): me levanté, he or she (preterite): se levantó }
    example: <Me levanto|I get up|verb> <a las seis|at the six|time> <entre semana|between week|time>. = I get up at six on weekdays.
    lesson: reflexive-verbs
  despertarse:
    verb: despertarse = to wake up
    forms: { I: me despierto, I (preterite): me desperté, he or she (preterite): se despertó }
    example: <El bebé|the baby|subject> <se despertó|woke up|verb> <tres veces|three times|time>. = The baby woke up three times.
    lesson: preterite-ar
  acostarse:
    verb: acostarse = to go to bed, to lie down
    forms: { I: me acuesto, I (preterite): me acosté, he or she (preterite): se acostó }
    example: ¿<A qué hora|at what hour|question> <te acuestas|do you go to bed|verb>? = What time do you go to bed?
    lesson: reflexive-verbs
  banarse:
    verb: bañarse = to shower, to have a bath
    forms: { I: me baño, I (preterite): me bañé, he or she (preterite): se bañó }
    note: In Mexico this is the usual verb for showering too.
    example: <Javier|Javier|subject> <se está bañando|is bathing himself|verb>. = Javier is having a shower.
    lesson: present-progressive
  vestirse:
    verb: vestirse = to get dressed
    forms: { I: me visto, I (preterite): me vestí, he or she (preterite): se vistió }
    example: <La niña|the girl|subject> <se vistió|dressed herself|verb> <sola|alone|detail>. = The girl got dressed by herself.
    lesson: preterite-vowel-changes
  sentarse:
    verb: sentarse = to sit down
    forms: { I: me siento, I (preterite): me senté, he or she (preterite): se sentó }
    example: <Siéntese|seat yourself|verb> <aquí|here|place>, <por favor|please|expression>. = Sit here, please.
    lesson: usted-commands
  quedarse:
    verb: quedarse = to stay
    forms: { I: me quedo, I (preterite): me quedé, he or she (preterite): se quedó }
    example: <Nos quedamos|we stayed|verb> <en casa|at home|place> <porque|because|connector> <llovía|it was raining|verb>. = We stayed at home because it was raining.
    lesson: preterite-vs-imperfect
  lavar:
    verb: lavar = to wash
    forms: { I: lavo, I (preterite): lavé, he or she (preterite): lavó }
    example: <Tengo que lavar|I have to wash|verb> <las sábanas|the sheets|object>. = I have to wash the sheets.
    lesson: obligation
  limpiar:
    verb: limpiar = to clean
    forms: { I: limpio, I (preterite): limpié, he or she (preterite): limpió }
    example: <Estamos limpiando|we are cleaning|verb> <el patio|the patio|object>. = We're cleaning the patio.
    lesson: present-progressive
  desayunar:
    verb: desayunar = to have breakfast
    forms: { I: desayuno, I (preterite): desayuné, he or she (preterite): desayunó }
    example: ¿<Qué|what|question> <desayunaste|did you have for breakfast|verb> <hoy|today|time>? = What did you have for breakfast today?
    lesson: preterite-ar
  salir:
    verb: salir = to go out, to leave
    forms: { I: salgo, I (preterite): salí, he or she (preterite): salió }
    example: <Salgo|I leave|verb> <del trabajo|from the work|place> <a las cinco|at the five|time>. = I leave work at five.
    lesson: irregular-yo-forms
  volver:
    verb: volver = to come back, to go back
    forms: { I: vuelvo, I (preterite): volví, past participle: vuelto }
    example: <Rosa|Rosa|subject> <todavía|still|time> <no|not|negation> <ha vuelto|has returned|verb>. = Rosa hasn't come back yet.
    lesson: irregular-participles
  poner:
    verb: poner = to put
    forms: { I: pongo, I (preterite): puse, past participle: puesto }
    example: ¿<Dónde|where|question> <pongo|do I put|verb> <estas cajas|these boxes|object>? = Where shall I put these boxes?
    lesson: irregular-yo-forms
  apagar:
    verb: apagar = to turn off
    forms: { I: apago, I (preterite): apagué, he or she (preterite): apagó }
    example: <Apaga|turn off|verb> <la luz|the light|object> <antes de salir|before leaving|time>. = Turn off the light before you leave.
    lesson: tu-commands
  descansar:
    verb: descansar = to rest
    forms: { I: descanso, I (preterite): descansé, he or she (preterite): descansó }
    example: <Debes descansar|you should rest|verb> <unos días|some days|time>. = You should rest for a few days.
    lesson: obligation
  departamento:
    noun: departamento = apartment, department
    gender: m
    article: el
    forms: { plural: departamentos }
    example: <Antes|before|time> <vivíamos|we used to live|verb> <en un departamento|in an apartment|place>. = We used to live in an apartment.
    lesson: imperfect
  recamara:
    noun: recámara = bedroom
    gender: f
    article: la
    forms: { plural: recámaras }
    note: This is the Mexican word. Elsewhere you will hear *dormitorio* or *habitación*.
    example: <Tu recámara|your bedroom|subject> <es|is|verb> <más grande que la sala|more big than the living room|complement>. = Your bedroom is bigger than the living room.
    lesson: comparatives
  jardin:
    noun: jardín = garden
    gender: m
    article: el
    forms: { plural: jardines }
    example: <La casa de mis abuelos|the house of my grandparents|subject> <tenía|had|verb> <un jardín enorme|a garden enormous|object>. = My grandparents' house had a huge garden.
    lesson: imperfect
  piso:
    noun: piso = floor, storey
    gender: m
    article: el
    forms: { plural: pisos }
    example: <Vivo|I live|verb> <en el tercer piso|on the third floor|place>. = I live on the third floor.
    lesson: shortened-adjectives
  toalla:
    noun: toalla = towel
    gender: f
    article: la
    forms: { plural: toallas }
    example: ¿<Me|to me|recipient> <trae|do you bring|verb> <otra toalla|another towel|object>, <por favor|please|expression>? = Could you bring me another towel, please?
    lesson: indirect-object-pronouns
  jabon:
    noun: jabón = soap
    gender: m
    article: el
    forms: { plural: jabones }
    example: <Lávate|wash yourself|verb> <las manos|the hands|object> <con jabón|with soap|detail>. = Wash your hands with soap.
    lesson: tu-commands
  espejo:
    noun: espejo = mirror
    gender: m
    article: el
    forms: { plural: espejos }
    example: <El gato|the cat|subject> <se mira|looks at itself|verb> <en el espejo|in the mirror|place>. = The cat looks at itself in the mirror.
    lesson: reflexive-verbs
  basura:
    noun: basura = rubbish
    gender: f
    article: la
    forms: { plural: basuras }
    example: <Hay que sacar|it is necessary to take out|verb> <la basura|the rubbish|object>. = The rubbish needs taking out.
    lesson: obligation
  vecino:
    noun: vecino = neighbour
    gender: m
    article: el
    forms: { plural: vecinos, feminine: vecina }
    example: <Le|to him|recipient> <dejé|I left|verb> <las llaves|the keys|object> <al vecino|to the neighbour|recipient>. = I left the keys with the neighbour.
    lesson: indirect-object-pronouns
  ruido:
    noun: ruido = noise
    gender: m
    article: el
    forms: { plural: ruidos }
    example: <No|not|negation> <pude dormir|I could sleep|verb> <por el ruido|because of the noise|detail>. = I couldn't sleep because of the noise.
    lesson: por-vs-para
