level: A1
words:
  bueno:
    adjective: bueno = good
    forms: { feminine: buena, plural: buenos, before a masculine noun: buen }
    example: <Es|it is|verb> <una buena idea|a good idea|complement>. = That's a good idea.
    lesson: adjective-agreement
  malo:
    adjective: malo = bad
    forms: { feminine: mala, plural: malos, before a masculine noun: mal }
    example: <La señal|the signal|subject> <es|is|verb> <mala|bad|complement> <aquí|here|place>. = The signal is bad here.
    lesson: adjective-agreement
  pequeno:
    adjective: pequeño = small
    forms: { feminine: pequeña, plural: pequeños }
    example: <Quiero|I want|verb> <una pizza pequeña|a pizza small|object>. = I'd like a small pizza.
    lesson: adjective-agreement
  nuevo:
    adjective: nuevo = new
    forms: { feminine: nueva, plural: nuevos }
    example: <Tenemos|we have|verb> <vecinos nuevos|neighbours new|object>. = We have new neighbours.
    lesson: adjective-agreement
  viejo:
    adjective: viejo = old
    forms: { feminine: vieja, plural: viejos }
    note: For people, *mayor* is more polite.
    example: <Aquella casa|that house over there|subject> <es|is|verb> <muy vieja|very old|complement>. = That house over there is very old.
    lesson: demonstratives
  bonito:
    adjective: bonito = pretty, nice
    forms: { feminine: bonita, plural: bonitos }
    example: <Estas flores|these flowers|subject> <son|are|verb> <muy bonitas|very pretty|complement>. = These flowers are very pretty.
    lesson: demonstratives
  alto:
    adjective: alto = tall, high
    forms: { feminine: alta, plural: altos }
    note: On a Mexican road sign, *alto* means "stop".
    example: <Sus hijas|her daughters|subject> <son|are|verb> <altas|tall|complement>. = Her daughters are tall.
    lesson: possessives
  bajo:
    adjective: bajo = short, low
    forms: { feminine: baja, plural: bajos }
    example: <Los precios|the prices|subject> <son|are|verb> <bajos|low|complement> <en este mercado|in this market|place>. = Prices are low at this market.
    lesson: adjective-agreement
  largo:
    adjective: largo = long
    forms: { feminine: larga, plural: largos }
    note: It does not mean "large", which is *grande*.
    example: <Sofía|Sofía|subject> <tiene|has|verb> <el pelo largo|the hair long|object>. = Sofía has long hair.
    lesson: tener
  caro:
    adjective: caro = expensive
    forms: { feminine: cara, plural: caros }
    example: <Esos zapatos|those shoes|subject> <son|are|verb> <muy caros|very expensive|complement>. = Those shoes are very expensive.
    lesson: demonstratives
  barato:
    adjective: barato = cheap
    forms: { feminine: barata, plural: baratos }
    example: <Buscamos|we look for|verb> <una habitación barata|a room cheap|object>. = We're looking for a cheap room.
    lesson: adjective-agreement
  facil:
    adjective: fácil = easy
    forms: { plural: fáciles }
    example: <Los ejercicios|the exercises|subject> <son|are|verb> <fáciles|easy|complement>. = The exercises are easy.
    lesson: plurals
  dificil:
    adjective: difícil = difficult
    forms: { plural: difíciles }
    example: ¿<Es|is|verb> <difícil|difficult|complement> <el examen|the exam|subject>? = Is the exam difficult?
    lesson: negation-and-questions
  cansado:
    adjective: cansado = tired
    forms: { feminine: cansada, plural: cansados }
    note: Use it with *estar*. With *ser* it means "tiring".
    example: <Estamos|we are|verb> <un poco cansados|a little tired|complement>. = We're a bit tired.
    lesson: ser-vs-estar
  feliz:
    adjective: feliz = happy
    forms: { plural: felices }
    example: <Somos|we are|verb> <muy felices|very happy|complement> <aquí|here|place>. = We're very happy here.
    lesson: plurals
  triste:
    adjective: triste = sad
    forms: { plural: tristes }
    example: ¿<Por qué|why|question> <estás|are you|verb> <triste|sad|complement>? = Why are you sad?
    lesson: estar
  enfermo:
    adjective: enfermo = ill, sick
    forms: { feminine: enferma, plural: enfermos }
    example: <La maestra|the teacher|subject> <está|is|verb> <enferma|ill|complement>. = The teacher is ill.
    lesson: ser-vs-estar
  ocupado:
    adjective: ocupado = busy, occupied
    forms: { feminine: ocupada, plural: ocupados }
    example: <El baño|the bathroom|subject> <está|is|verb> <ocupado|occupied|complement>. = The bathroom is occupied.
    lesson: estar
  caliente:
    adjective: caliente = hot
    forms: { plural: calientes }
    note: For "I'm hot", say *tengo calor*. *Estoy caliente* has a sexual meaning.
    example: <Cuidado|care|expression>, <el plato|the plate|subject> <está|is|verb> <caliente|hot|complement>. = Careful, the plate is hot.
    lesson: ser-vs-estar
  frio:
    adjective: frío = cold
    forms: { feminine: fría, plural: fríos }
    note: A person who feels cold says *tengo frío*.
    example: <Mi café|my coffee|subject> <está|is|verb> <frío|cold|complement>. = My coffee is cold.
    lesson: ser-vs-estar
  rojo:
    adjective: rojo = red
    forms: { feminine: roja, plural: rojos }
    example: <La salsa roja|the sauce red|subject> <es|is|verb> <picante|spicy|complement>. = The red salsa is spicy.
    lesson: adjective-agreement
  azul:
    adjective: azul = blue
    forms: { plural: azules }
    example: <Mis maletas|my suitcases|subject> <son|are|verb> <azules|blue|complement>. = My suitcases are blue.
    lesson: possessives
  verde:
    adjective: verde = green
    forms: { plural: verdes }
    example: <Me|to me|recipient> <gustan|are pleasing|verb> <las enchiladas verdes|the enchiladas green|subject>. = I like green enchiladas.
    lesson: gustar
  blanco:
    adjective: blanco = white
    forms: { feminine: blanca, plural: blancos }
    example: <Vivo|I live|verb> <en ese edificio blanco|in that building white|place>. = I live in that white building.
    lesson: demonstratives
  negro:
    adjective: negro = black
    forms: { feminine: negra, plural: negros }
    example: <Tenemos|we have|verb> <una gata negra|a cat black|object>. = We have a black cat.
    lesson: adjective-agreement
  amarillo:
    adjective: amarillo = yellow
    forms: { feminine: amarilla, plural: amarillos }
    example: <La línea amarilla|the line yellow|subject> <va|goes|verb> <al aeropuerto|to the airport|place>. = The yellow line goes to the airport.
    lesson: ir-and-near-future
  amable:
    adjective: amable = kind
    forms: { plural: amables }
    example: <Los meseros|the waiters|subject> <son|are|verb> <amables|kind|complement>. = The waiters are kind.
    lesson: plurals
  simpatico:
    adjective: simpático = nice, likeable
    forms: { feminine: simpática, plural: simpáticos }
    note: It does not mean "sympathetic", which is *comprensivo*.
    example: <Tu novia|your girlfriend|subject> <es|is|verb> <muy simpática|very nice|complement>. = Your girlfriend is really nice.
    lesson: adjective-agreement
  cerrado:
    adjective: cerrado = closed
    forms: { feminine: cerrada, plural: cerrados }
    example: <La oficina|the office|subject> <está|is|verb> <cerrada|closed|complement> <hoy|today|time>. = The office is closed today.
    lesson: estar
  todo:
    adjective: todo = all, every
    forms: { feminine: toda, plural: todos }
    example: <Corro|I run|verb> <todos los días|all the days|time>. = I run every day.
    lesson: present-er-ir
