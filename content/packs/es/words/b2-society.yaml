level: B2
words:
  desarrollo:
    noun: desarrollo = development
    gender: m
    article: el
    forms: { plural: desarrollos }
    example: <El desarrollo de la vacuna|the development of the vaccine|subject> <fue financiado|was financed|verb> <por varios países|by several countries|detail>. = The development of the vaccine was funded by several countries.
    lesson: passive-voice
  desigualdad:
    noun: desigualdad = inequality
    gender: f
    article: la
    forms: { plural: desigualdades }
    example: <Aunque|even if|connector> <crezca|grows|verb> <la economía|the economy|subject>, <seguirá habiendo|there will still be|verb> <desigualdad|inequality|object>. = Even if the economy grows, there will still be inequality.
    lesson: concession
  pobreza:
    noun: pobreza = poverty
    gender: f
    article: la
    example: <Muchas familias|many families|subject> <emigraron|emigrated|verb> <debido a la pobreza|due to the poverty|detail>. = Many families emigrated because of poverty.
    lesson: cause-and-consequence
  derecho:
    noun: derecho = right, law (as a subject)
    gender: m
    article: el
    forms: { plural: derechos }
    example: <Es|it is|verb> <un derecho|a right|complement> <por el cual|for which|connector> <lucharon|fought|verb> <nuestras abuelas|our grandmothers|subject>. = It's a right for which our grandmothers fought.
    lesson: formal-relatives
  ciudadano:
    noun: ciudadano = citizen
    gender: m
    article: el
    forms: { plural: ciudadanos, feminine: ciudadana }
    example: <Mi padre|my father|subject> <se hizo|became|verb> <ciudadano mexicano|citizen Mexican|complement> <a los cuarenta|at the forty|time>. = My father became a Mexican citizen at forty.
    lesson: verbs-of-becoming
  huelga:
    noun: huelga = strike
    gender: f
    article: la
    forms: { plural: huelgas }
    example: <Habrá|there will be|verb> <huelga|strike|object> <a menos que|unless|connector> <suban|they raise|verb> <los sueldos|the salaries|object>. = There will be a strike unless they raise wages.
    lesson: conditional-conjunctions
  manifestacion:
    noun: manifestación = demonstration, protest
    gender: f
    article: la
    forms: { plural: manifestaciones }
    example: <Como|since|connector> <había|there was|verb> <una manifestación|a demonstration|object>, <cerraron|they closed|verb> <la avenida|the avenue|object>. = Since there was a demonstration, they closed the avenue.
    lesson: cause-and-consequence
  encuesta:
    noun: encuesta = survey, poll
    gender: f
    article: la
    forms: { plural: encuestas }
    example: <Nos|to us|recipient> <pidieron|they asked|verb> <que|that|connector> <contestáramos|we answered|verb> <una encuesta|a survey|object>. = They asked us to answer a survey.
    lesson: reported-requests
  alcalde:
    noun: alcalde = mayor
    gender: m
    article: el
    forms: { plural: alcaldes, feminine: alcaldesa }
    example: <El alcalde|the mayor|subject> <fue elegido|was elected|verb> <por muy pocos votos|by very few votes|detail>. = The mayor was elected by a very narrow margin.
    lesson: passive-voice
  juicio:
    noun: juicio = trial, judgement
    gender: m
    article: el
    forms: { plural: juicios }
    example: <Para junio|by June|time> <ya|already|time> <habrá terminado|will have finished|verb> <el juicio|the trial|subject>. = The trial will have ended by June.
    lesson: future-perfect
  testigo:
    noun: testigo = witness
    gender: m
    article: el
    forms: { plural: testigos }
    note: Only the article changes for a woman, *la testigo*.
    example: <No|not|negation> <hay|there is|verb> <ningún testigo|no witness|object> <que|who|connector> <quiera declarar|wants to testify|verb>. = There is no witness who is willing to testify.
    lesson: subjunctive-relative-clauses
  delito:
    noun: delito = crime, offence
    gender: m
    article: el
    forms: { plural: delitos }
    note: The word *crimen* is kept for very serious crimes such as murder.
    example: <Me|me|object> <miraron|they looked at|verb> <como si|as if|connector> <hubiera cometido|I had committed|verb> <un delito|a crime|object>. = They looked at me as if I had committed a crime.
    lesson: como-si
  sequia:
    noun: sequía = drought
    gender: f
    article: la
    forms: { plural: sequías }
    example: <La sequía|the drought|subject> <fue|was|verb> <tan larga|so long|complement> <que|that|connector> <se perdió|was lost|verb> <la cosecha|the harvest|subject>. = The drought was so long that the harvest was lost.
    lesson: cause-and-consequence
  recurso:
    noun: recurso = resource
    gender: m
    article: el
    forms: { plural: recursos }
    example: <Si|if|connector> <la escuela|the school|subject> <tuviera|had|verb> <más recursos|more resources|object>, <abriría|it would open|verb> <un laboratorio|a laboratory|object>. = If the school had more resources, it would open a lab.
    lesson: unreal-conditions
  vivienda:
    noun: vivienda = housing, dwelling
    gender: f
    article: la
    forms: { plural: viviendas }
    example: <La vivienda|the housing|subject> <se ha vuelto|has become|verb> <carísima|extremely expensive|complement> <en el centro|in the centre|place>. = Housing has become extremely expensive in the centre.
    lesson: verbs-of-becoming
  medida:
    noun: medida = measure, measurement
    gender: f
    article: la
    forms: { plural: medidas }
    example: <Los vecinos|the neighbours|subject> <pidieron|asked|verb> <que|that|connector> <se tomaran|were taken|verb> <medidas|measures|subject>. = The residents asked for measures to be taken.
    lesson: sequence-of-tenses
  amenaza:
    noun: amenaza = threat
    gender: f
    article: la
    forms: { plural: amenazas }
    example: <El plástico|the plastic|subject> <se ha convertido|has turned|verb> <en una amenaza para las tortugas|into a threat for the turtles|complement>. = Plastic has become a threat to turtles.
    lesson: verbs-of-becoming
  prejuicio:
    noun: prejuicio = prejudice
    gender: m
    article: el
    forms: { plural: prejuicios }
    note: Do not confuse it with *perjuicio*, which means "harm".
    example: <Ojalá|if only|expression> <hubiera|there were|verb> <menos prejuicios|fewer prejudices|object>. = I wish there were less prejudice.
    lesson: wishes-and-regrets
  investigacion:
    noun: investigación = research, investigation
    gender: f
    article: la
    forms: { plural: investigaciones }
    example: <Es|it is|verb> <una investigación|a study|complement> <cuyos resultados|whose results|subject> <sorprendieron|surprised|verb> <a todos|everyone|object>. = It's a study whose results surprised everyone.
    lesson: formal-relatives
  patrimonio:
    noun: patrimonio = heritage, assets
    gender: m
    article: el
    forms: { plural: patrimonios }
    example: <El centro de Puebla|the centre of Puebla|subject> <fue declarado|was declared|verb> <patrimonio de la humanidad|heritage of the humanity|complement> <en 1987|in 1987|time>. = The centre of Puebla was declared a World Heritage Site in 1987.
    lesson: passive-voice
