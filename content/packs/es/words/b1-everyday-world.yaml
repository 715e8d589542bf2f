level: B1
words:
  costumbre:
    noun: costumbre = custom, habit
    gender: f
    article: la
    forms: { plural: costumbres }
    example: <Sus costumbres|their customs|subject> <son|are|verb> <parecidas a las nuestras|similar to ours|complement>. = Their customs are similar to ours.
    lesson: stressed-possessives
  noticia:
    noun: noticia = piece of news
    gender: f
    article: la
    forms: { plural: noticias }
    note: A notice on a wall is *un aviso*.
    example: <Supe|I found out|verb> <la noticia|the news|object> <por mi hermana|through my sister|detail>. = I heard the news from my sister.
    lesson: preterite-meaning-changes
  gobierno:
    noun: gobierno = government
    gender: m
    article: el
    forms: { plural: gobiernos }
    example: <El gobierno|the government|subject> <anunció|announced|verb> <que|that|connector> <construiría|it would build|verb> <más escuelas|more schools|object>. = The government announced that it would build more schools.
    lesson: reported-speech
  ley:
    noun: ley = law
    gender: f
    article: la
    forms: { plural: leyes }
    example: <No|not|negation> <creo|I believe|verb> <que|that|connector> <cambien|they change|verb> <la ley|the law|object>. = I don't think they'll change the law.
    lesson: subjunctive-doubt
  barrio:
    noun: barrio = neighbourhood
    gender: m
    article: el
    forms: { plural: barrios }
    example: <Este|this|subject> <es|is|verb> <el barrio|the neighbourhood|complement> <donde|where|connector> <crecí|I grew up|verb>. = This is the neighbourhood where I grew up.
    lesson: relative-clauses
  frontera:
    noun: frontera = border
    gender: f
    article: la
    forms: { plural: fronteras }
    example: <Nunca|never|negation> <había cruzado|I had crossed|verb> <una frontera|a border|object> <a pie|on foot|detail>. = I had never crossed a border on foot.
    lesson: pluperfect
  carretera:
    noun: carretera = main road, highway
    gender: f
    article: la
    forms: { plural: carreteras }
    example: <La carretera|the highway|subject> <está|is|verb> <cerrada|closed|complement> <por obras|because of works|detail>. = The highway is closed for roadworks.
    lesson: estar-with-participles
  paisaje:
    noun: paisaje = landscape, scenery
    gender: m
    article: el
    forms: { plural: paisajes }
    example: <Lo más bonito de la ruta|the most pretty of the route|subject> <es|is|verb> <el paisaje|the landscape|complement>. = The loveliest thing about the route is the scenery.
    lesson: neuter-lo
  bosque:
    noun: bosque = forest
    gender: m
    article: el
    forms: { plural: bosques }
    example: <No|not|negation> <se puede acampar|one can camp|verb> <en este bosque|in this forest|place>. = You can't camp in this forest.
    lesson: impersonal-se
  tormenta:
    noun: tormenta = storm
    gender: f
    article: la
    forms: { plural: tormentas }
    example: <Vámonos|let us leave|verb> <antes de que|before|connector> <empiece|begins|verb> <la tormenta|the storm|subject>. = Let's go before the storm starts.
    lesson: subjunctive-time
  contaminacion:
    noun: contaminación = pollution
    gender: f
    article: la
    example: <Con menos carros|with fewer cars|detail> <habría|there would be|verb> <menos contaminación|less pollution|object>. = With fewer cars there would be less pollution.
    lesson: conditional
  ambiente:
    noun: ambiente = atmosphere, environment
    gender: m
    article: el
    forms: { plural: ambientes }
    note: The natural environment is *el medio ambiente*.
    example: <El bar|the bar|subject> <es|is|verb> <pequeño|small|complement>, <pero|but|connector> <tiene|it has|verb> <buen ambiente|good atmosphere|object>. = The bar is small, but it has a good atmosphere.
    lesson: pero-vs-sino
  incendio:
    noun: incendio = fire, blaze
    gender: m
    article: el
    forms: { plural: incendios }
    note: This is a fire out of control. Fire in general is *fuego*.
    example: <Los bomberos|the firefighters|subject> <ya|already|time> <habían apagado|had put out|verb> <el incendio|the fire|object>. = The firefighters had already put out the fire.
    lesson: pluperfect
  equipaje:
    noun: equipaje = luggage
    gender: m
    article: el
    forms: { plural: equipajes }
    example: ¿<Este equipaje|this luggage|subject> <es|is|verb> <suyo|yours|complement>? = Is this luggage yours?
    lesson: stressed-possessives
  retraso:
    noun: retraso = delay
    gender: m
    article: el
    forms: { plural: retrasos }
    example: <El vuelo|the flight|subject> <saldrá|will leave|verb> <con una hora de retraso|with an hour of delay|time>. = The flight will leave an hour late.
    lesson: future-irregular-stems
  receta:
    noun: receta = recipe, prescription
    gender: f
    article: la
    forms: { plural: recetas }
    example: <Esta medicina|this medicine|subject> <no|not|negation> <se vende|is sold|verb> <sin receta|without prescription|detail>. = This medicine isn't sold without a prescription.
    lesson: impersonal-se
  sabor:
    noun: sabor = flavour, taste
    gender: m
    article: el
    forms: { plural: sabores }
    example: <Probemos|let us try|verb> <un sabor diferente|a flavour different|object>. = Let's try a different flavour.
    lesson: nosotros-commands
  suerte:
    noun: suerte = luck
    gender: f
    article: la
    example: <Ojalá|I hope|expression> <tengas|you have|verb> <suerte|luck|object> <mañana|tomorrow|time>. = I hope you're lucky tomorrow.
    lesson: present-subjunctive
  verdad:
    noun: verdad = truth
    gender: f
    article: la
    forms: { plural: verdades }
    example: <Nadie|nobody|subject> <quiso decirme|was willing to tell me|verb> <la verdad|the truth|object>. = Nobody would tell me the truth.
    lesson: preterite-meaning-changes
  razon:
    noun: razón = reason
    gender: f
    article: la
    forms: { plural: razones }
    note: To be right is *tener razón*, usually with no article.
    example: <Es|it is|verb> <posible|possible|complement> <que|that|connector> <tengas|you have|verb> <razón|reason|object>. = You may be right.
    lesson: impersonal-expressions
  duda:
    noun: duda = doubt, query
    gender: f
    article: la
    forms: { plural: dudas }
    example: <Si|if|connector> <tienes|you have|verb> <alguna duda|any doubt|object>, <escríbeme|write to me|verb>. = If you have any questions, write to me.
    lesson: real-conditions
  tema:
    noun: tema = topic, subject
    gender: m
    article: el
    forms: { plural: temas }
    note: Masculine although it ends in a.
    example: <Cambiemos|let us change|verb> <de tema|of topic|object>. = Let's change the subject.
    lesson: nosotros-commands
  edad:
    noun: edad = age
    gender: f
    article: la
    forms: { plural: edades }
    example: ¿<Qué edad|what age|question> <tendrá|might have|verb> <el nuevo profesor|the new teacher|subject>? = I wonder how old the new teacher is.
    lesson: future-of-probability
  recuerdo:
    noun: recuerdo = memory, souvenir
    gender: m
    article: el
    forms: { plural: recuerdos }
    note: The ability to remember is *la memoria*.
    example: <Es|it is|verb> <una canción|a song|complement> <que|that|connector> <me|to me|recipient> <trae|brings|verb> <buenos recuerdos|good memories|object>. = It's a song that brings back good memories.
    lesson: relative-clauses
  ventaja:
    noun: ventaja = advantage
    gender: f
    article: la
    forms: { plural: ventajas }
    example: <Vivir en el centro|to live in the centre|subject> <tendría|would have|verb> <muchas ventajas|many advantages|object>. = Living in the centre would have many advantages.
    lesson: conditional
