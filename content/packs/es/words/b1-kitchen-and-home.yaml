level: B1
words:
  hervir:
    verb: hervir = to boil
    forms: { I: hiervo, he or she (preterite): hirvió, present subjunctive: hierva }
    example: <Cuando|when|connector> <hierva|boils|verb> <el agua|the water|subject>, <echa|put in|verb> <la pasta|the pasta|object>. = When the water boils, put in the pasta.
    lesson: subjunctive-time
  mezclar:
    verb: mezclar = to mix
    forms: { I: mezclo, he or she (preterite): mezcló, present subjunctive: mezcle }
    example: <Primero|first|time> <se mezcla|is mixed|verb> <la harina|the flour|subject> <con la mantequilla|with the butter|detail>. = First you mix the flour with the butter.
    lesson: impersonal-se
  agregar:
    verb: agregar = to add
    forms: { I: agrego, he or she (preterite): agregó, present subjunctive: agregue }
    example: <No|not|negation> <le|to it|recipient> <agregues|add|verb> <más chile|more chilli|object>. = Don't add any more chilli to it.
    lesson: negative-commands
  calentar:
    verb: calentar = to heat up
    forms: { I: caliento, he or she (preterite): calentó, present subjunctive: caliente }
    example: ¿<Quieres|do you want|verb> <que|that|connector> <caliente|I heat|verb> <las tortillas|the tortillas|object>? = Do you want me to heat up the tortillas?
    lesson: subjunctive-wishes
  oler:
    verb: oler = to smell
    forms: { I: huelo, he or she (preterite): olió, present subjunctive: huela }
    note: Forms with *ue* gain an *h*, and "to smell of" is *oler a*.
    example: <La cocina|the kitchen|subject> <huele|smells|verb> <a canela|to cinnamon|detail>. = The kitchen smells of cinnamon.
    lesson: verbs-with-prepositions
  colgar:
    verb: colgar = to hang, to hang up
    forms: { I: cuelgo, he or she (preterite): colgó, present subjunctive: cuelgue }
    example: <Tu abrigo|your coat|subject> <está|is|verb> <colgado|hung|complement> <detrás de la puerta|behind of the door|place>. = Your coat is hanging behind the door.
    lesson: estar-with-participles
  regar:
    verb: regar = to water
    forms: { I: riego, he or she (preterite): regó, present subjunctive: riegue }
    example: <Se|itself|particle> <nos|on us|recipient> <olvidó|got forgotten|verb> <regar las plantas|to water the plants|subject>. = We forgot to water the plants.
    lesson: accidental-se
  barrer:
    verb: barrer = to sweep
    forms: { I: barro, he or she (preterite): barrió, present subjunctive: barra }
    example: <Si|if|connector> <tú|you|subject> <barres|sweep|verb>, <yo|I|subject> <lavo|wash|verb> <los platos|the dishes|object>. = If you sweep, I'll wash the dishes.
    lesson: real-conditions
  encender:
    verb: encender = to turn on, to light
    forms: { I: enciendo, he or she (preterite): encendió, present subjunctive: encienda }
    example: <Alguien|someone|subject> <había encendido|had lit|verb> <las velas|the candles|object>. = Someone had lit the candles.
    lesson: pluperfect
  medir:
    verb: medir = to measure
    forms: { I: mido, he or she (preterite): midió, present subjunctive: mida }
    example: <Esta pared|this wall|subject> <medirá|must measure|verb> <unos tres metros|some three metres|detail>. = This wall must be about three metres long.
    lesson: future-of-probability
  horno:
    noun: horno = oven
    gender: m
    article: el
    forms: { plural: hornos }
    example: <No|not|negation> <abras|open|verb> <el horno|the oven|object> <hasta que|until|connector> <suene|sounds|verb> <la alarma|the alarm|subject>. = Don't open the oven until the timer goes off.
    lesson: subjunctive-time
  olla:
    noun: olla = cooking pot
    gender: f
    article: la
    forms: { plural: ollas }
    example: <Los tamales|the tamales|subject> <se cocinan|are cooked|verb> <en una olla grande|in a pot big|place>. = Tamales are cooked in a big pot.
    lesson: impersonal-se
  mueble:
    noun: mueble = piece of furniture
    gender: m
    article: el
    forms: { plural: muebles }
    example: <Estos muebles|these pieces of furniture|subject> <están|are|verb> <hechos a mano|made by hand|complement>. = This furniture is handmade.
    lesson: estar-with-participles
  cajon:
    noun: cajón = drawer
    gender: m
    article: el
    forms: { plural: cajones }
    example: <Las tijeras|the scissors|subject> <estarán|must be|verb> <en algún cajón|in some drawer|place>. = The scissors must be in one of the drawers.
    lesson: future-of-probability
  techo:
    noun: techo = ceiling, roof
    gender: m
    article: el
    forms: { plural: techos }
    example: <Tendremos que reparar|we will have to repair|verb> <el techo|the roof|object> <antes de las lluvias|before the rains|time>. = We'll have to repair the roof before the rainy season.
    lesson: future-irregular-stems
  almohada:
    noun: almohada = pillow
    gender: f
    article: la
    forms: { plural: almohadas }
    example: <Esa almohada|that pillow|subject> <es|is|verb> <la mía|mine|complement>. = That pillow is mine.
    lesson: stressed-possessives
  enchufe:
    noun: enchufe = plug, socket
    gender: m
    article: el
    forms: { plural: enchufes }
    example: <El problema|the problem|subject> <no|not|negation> <es|is|verb> <la lámpara|the lamp|complement>, <sino|but rather|connector> <el enchufe|the socket|complement>. = The problem isn't the lamp but the socket.
    lesson: pero-vs-sino
  herramienta:
    noun: herramienta = tool
    gender: f
    article: la
    forms: { plural: herramientas }
    example: <El vecino y yo|the neighbour and I|subject> <nos prestamos|lend each other|verb> <herramientas|tools|object>. = My neighbour and I lend each other tools.
    lesson: reciprocal-verbs
  mancha:
    noun: mancha = stain
    gender: f
    article: la
    forms: { plural: manchas }
    example: <Ojalá|I hope|expression> <salga|comes out|verb> <esta mancha de vino|this stain of wine|subject>. = I hope this wine stain comes out.
    lesson: present-subjunctive
  hogar:
    noun: hogar = home, household
    gender: m
    article: el
    forms: { plural: hogares }
    example: <El perrito|the little dog|subject> <que|that|connector> <rescatamos|we rescued|verb> <ya|now|time> <tiene|has|verb> <un hogar|a home|object>. = The little dog we rescued now has a home.
    lesson: relative-clauses
