level: A2
words:
  mejor:
    adjective: mejor = better, best
    forms: { plural: mejores }
    example: <Aquí|here|place> <venden|they sell|verb> <los mejores tacos de la ciudad|the best tacos of the city|object>. = They sell the best tacos in town here.
    lesson: superlatives
  peor:
    adjective: peor = worse, worst
    forms: { plural: peores }
    example: <Hoy|today|time> <el tráfico|the traffic|subject> <está|is|verb> <peor que ayer|worse than yesterday|complement>. = The traffic is worse today than yesterday.
    lesson: comparatives
  mayor:
    adjective: mayor = older, greater
    forms: { plural: mayores }
    example: <Mi esposa|my wife|subject> <es|is|verb> <dos años mayor que yo|two years older than I|complement>. = My wife is two years older than me.
    lesson: comparatives
  menor:
    adjective: menor = younger, lesser
    forms: { plural: menores }
    example: <Soy|I am|verb> <la menor de cuatro hermanas|the youngest of four sisters|complement>. = I'm the youngest of four sisters.
    lesson: superlatives
  primero:
    adjective: primero = first
    forms: { feminine: primera, plural: primeros, before a masculine noun: primer }
    example: <Hoy|today|time> <es|is|verb> <mi primer día de trabajo|my first day of work|complement>. = Today is my first day at work.
    lesson: shortened-adjectives
  ultimo:
    adjective: último = last, latest
    forms: { feminine: última, plural: últimos }
    note: For "last week" or "last year", use *pasado*, as in *el año pasado*.
    example: ¿<Cuándo|when|question> <fue|was|verb> <su última visita|your last visit|subject>? = When was your last visit?
    lesson: preterite-ser-ir
  proximo:
    adjective: próximo = next
    forms: { feminine: próxima, plural: próximos }
    example: <El informe|the report|subject> <es|is|verb> <para la próxima semana|for the next week|time>. = The report is due next week.
    lesson: por-vs-para
  mismo:
    adjective: mismo = same
    forms: { feminine: misma, plural: mismos }
    example: <Íbamos|we used to go|verb> <a la misma escuela|to the same school|place>. = We used to go to the same school.
    lesson: imperfect
  rapido:
    adjective: rápido = fast, quick
    forms: { feminine: rápida, plural: rápidos }
    example: <El metro|the metro|subject> <es|is|verb> <más rápido que un taxi|more fast than a taxi|complement>. = The metro is faster than a taxi.
    lesson: comparatives
  lento:
    adjective: lento = slow
    forms: { feminine: lenta, plural: lentos }
    example: <El servicio|the service|subject> <fue|was|verb> <muy lento|very slow|complement>. = The service was very slow.
    lesson: preterite-ser-ir
  corto:
    adjective: corto = short (in length)
    forms: { feminine: corta, plural: cortos }
    note: A short person is *bajo*.
    example: ¿<Cuál|which|question> <es|is|verb> <el camino más corto|the way most short|subject>? = Which is the shortest way?
    lesson: superlatives
  fuerte:
    adjective: fuerte = strong, loud
    forms: { plural: fuertes }
    example: <Este café|this coffee|subject> <está|is|verb> <demasiado fuerte|too strong|complement> <para mí|for me|detail>. = This coffee is too strong for me.
    lesson: prepositional-pronouns
  lleno:
    adjective: lleno = full
    forms: { feminine: llena, plural: llenos }
    example: <El restaurante|the restaurant|subject> <estaba|was|verb> <lleno|full|complement> <cuando|when|connector> <llegamos|we arrived|verb>. = The restaurant was full when we arrived.
    lesson: preterite-vs-imperfect
  vacio:
    adjective: vacío = empty
    forms: { feminine: vacía, plural: vacíos }
    example: <Las calles|the streets|subject> <estaban|were|verb> <completamente vacías|completely empty|complement>. = The streets were completely empty.
    lesson: adverbs
  sucio:
    adjective: sucio = dirty
    forms: { feminine: sucia, plural: sucios }
    example: <Pon|put|verb> <la ropa sucia|the clothing dirty|object> <en la lavadora|in the washing machine|place>. = Put the dirty clothes in the washing machine.
    lesson: tu-commands
  comodo:
    adjective: cómodo = comfortable
    forms: { feminine: cómoda, plural: cómodos }
    example: <El sofá|the sofa|subject> <es|is|verb> <tan cómodo como la cama|as comfortable as the bed|complement>. = The sofa is as comfortable as the bed.
    lesson: comparatives
  tranquilo:
    adjective: tranquilo = calm, quiet
    forms: { feminine: tranquila, plural: tranquilos }
    example: <Antes|before|time> <este barrio|this neighbourhood|subject> <era|was|verb> <más tranquilo|more quiet|complement>. = This neighbourhood used to be quieter.
    lesson: imperfect
  peligroso:
    adjective: peligroso = dangerous
    forms: { feminine: peligrosa, plural: peligrosos }
    example: <Esa carretera|that highway|subject> <es|is|verb> <muy peligrosa|very dangerous|complement> <de noche|by night|time>. = That road is very dangerous at night.
    lesson: muy-vs-mucho
  divertido:
    adjective: divertido = fun, funny
    forms: { feminine: divertida, plural: divertidos }
    example: <La clase de salsa|the class of salsa|subject> <fue|was|verb> <divertidísima|extremely fun|complement>. = The salsa class was enormous fun.
    lesson: superlatives
  enojado:
    adjective: enojado = angry
    forms: { feminine: enojada, plural: enojados }
    example: ¿<Estás|are you|verb> <enojada|angry|complement> <conmigo|with me|detail>? = Are you angry with me?
    lesson: prepositional-pronouns
  contento:
    adjective: contento = glad, pleased
    forms: { feminine: contenta, plural: contentos }
    example: <Estamos|we are|verb> <muy contentos|very pleased|complement> <por ti|for you|detail>. = We're very happy for you.
    lesson: prepositional-pronouns
  nervioso:
    adjective: nervioso = nervous
    forms: { feminine: nerviosa, plural: nerviosos }
    example: <Me pongo|I become|verb> <nervioso|nervous|complement> <en los exámenes|in the exams|time>. = I get nervous in exams.
    lesson: irregular-yo-forms
  guapo:
    adjective: guapo = good-looking
    forms: { feminine: guapa, plural: guapos }
    example: <Tu abuelo|your grandfather|subject> <era|was|verb> <muy guapo|very handsome|complement> <de joven|as a young man|time>. = Your grandfather was very handsome as a young man.
    lesson: imperfect
  feo:
    adjective: feo = ugly
    forms: { feminine: fea, plural: feos }
    example: <Es|it is|verb> <el edificio más feo de la avenida|the building most ugly of the avenue|complement>. = It's the ugliest building on the avenue.
    lesson: superlatives
  delgado:
    adjective: delgado = thin, slim
    forms: { feminine: delgada, plural: delgados }
    example: <Corta|cut|verb> <la cebolla|the onion|object> <en rebanadas delgadas|in slices thin|detail>. = Cut the onion into thin slices.
    lesson: tu-commands
  pesado:
    adjective: pesado = heavy, tiresome
    forms: { feminine: pesada, plural: pesados }
    example: <Esta caja|this box|subject> <es|is|verb> <menos pesada que la otra|less heavy than the other|complement>. = This box is less heavy than the other one.
    lesson: comparatives
  libre:
    adjective: libre = free, available
    forms: { plural: libres }
    note: Free of charge is *gratis*.
    example: <No|not|negation> <hay|there is|verb> <ningún asiento libre|no seat free|object>. = There are no free seats.
    lesson: shortened-adjectives
  diferente:
    adjective: diferente = different
    forms: { plural: diferentes }
    example: <Mis dos hijos|my two children|subject> <son|are|verb> <totalmente diferentes|totally different|complement>. = My two children are totally different.
    lesson: adverbs
  importante:
    adjective: importante = important
    forms: { plural: importantes }
    example: <Esto|this|subject> <es|is|verb> <muy importante|very important|complement> <para nosotros|for us|detail>. = This is very important to us.
    lesson: prepositional-pronouns
  mojado:
    adjective: mojado = wet
    forms: { feminine: mojada, plural: mojados }
    example: <Quítate|take off|verb> <los zapatos mojados|the shoes wet|object>. = Take off your wet shoes.
    lesson: tu-commands
