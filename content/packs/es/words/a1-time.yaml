level: A1
words:
  dia:
    noun: día = day
    gender: m
    article: el
    forms: { plural: días }
    note: Masculine although it ends in a, which is why you say *buenos días*.
    example: <Es|it is|verb> <un día especial|a day special|complement>. = It's a special day.
    lesson: noun-gender
  noche:
    noun: noche = night, evening
    gender: f
    article: la
    forms: { plural: noches }
    example: <Son|they are|verb> <las once de la noche|the eleven of the night|complement>. = It's eleven at night.
    lesson: telling-time
  manana:
    adverb: mañana = tomorrow
    note: As a noun, *la mañana* is "the morning".
    example: <Mañana|tomorrow|time> <vamos|we go|verb> <a Puebla|to Puebla|place>. = Tomorrow we're going to Puebla.
    lesson: ir-and-near-future
  tarde:
    noun: tarde = afternoon
    gender: f
    article: la
    forms: { plural: tardes }
    note: As an adverb it means "late", as in *llego tarde*.
    example: <La clase|the class|subject> <es|is|verb> <a las cuatro de la tarde|at the four of the afternoon|time>. = The class is at four in the afternoon.
    lesson: telling-time
  semana:
    noun: semana = week
    gender: f
    article: la
    forms: { plural: semanas }
    example: <Esta semana|this week|time> <no|not|negation> <hay|there are|verb> <clases|classes|object>. = There are no classes this week.
    lesson: demonstratives
  mes:
    noun: mes = month
    gender: m
    article: el
    forms: { plural: meses }
    example: <El bebé|the baby|subject> <tiene|has|verb> <ocho meses|eight months|object>. = The baby is eight months old.
    lesson: tener
  hora:
    noun: hora = hour, time of day
    gender: f
    article: la
    forms: { plural: horas }
    example: ¿<A qué hora|at what hour|question> <abre|opens|verb> <la panadería|the bakery|subject>? = What time does the bakery open?
    lesson: telling-time
  minuto:
    noun: minuto = minute
    gender: m
    article: el
    forms: { plural: minutos }
    example: ¿<Tienes|do you have|verb> <un minuto|a minute|object>? = Have you got a minute?
    lesson: tener
  tiempo:
    noun: tiempo = time, weather
    gender: m
    article: el
    forms: { plural: tiempos }
    note: Clock time is *hora*, and one time or occasion is *una vez*.
    example: <No|not|negation> <tenemos|we have|verb> <mucho tiempo|much time|object>. = We don't have much time.
    lesson: tener
  hoy:
    adverb: hoy = today
    example: <Hoy|today|time> <no|not|negation> <trabajo|I work|verb>. = I'm not working today.
    lesson: present-ar
  ahora:
    adverb: ahora = now
    note: In Mexico, *ahorita* can mean "right now" or "in a while".
    example: <Ahora|now|time> <vivo|I live|verb> <en Guadalajara|in Guadalajara|place>. = I live in Guadalajara now.
    lesson: present-er-ir
  siempre:
    adverb: siempre = always
    example: <Mi hermano|my brother|subject> <siempre|always|time> <pierde|loses|verb> <sus llaves|his keys|object>. = My brother is always losing his keys.
    lesson: stem-changing-verbs
  nunca:
    adverb: nunca = never
    example: <Nunca|never|negation> <bebo|I drink|verb> <refresco|soft drink|object>. = I never have soft drinks.
    lesson: present-er-ir
  temprano:
    adverb: temprano = early
    example: <Vamos a cenar|we are going to have dinner|verb> <temprano|early|time>. = We're going to have dinner early.
    lesson: ir-and-near-future
  lunes:
    noun: lunes = Monday
    gender: m
    article: el
    forms: { plural: lunes }
    note: Days take no capital letter, and "on Monday" is *el lunes*, with no *en*.
    example: <El museo|the museum|subject> <cierra|closes|verb> <los lunes|the Mondays|time>. = The museum closes on Mondays.
    lesson: stem-changing-verbs
  martes:
    noun: martes = Tuesday
    gender: m
    article: el
    forms: { plural: martes }
    example: <El martes|the Tuesday|time> <voy|I go|verb> <al dentista|to the dentist|place>. = I'm going to the dentist on Tuesday.
    lesson: ir-and-near-future
  miercoles:
    noun: miércoles = Wednesday
    gender: m
    article: el
    forms: { plural: miércoles }
    example: ¿<Hoy|today|time> <es|is it|verb> <miércoles|Wednesday|complement>? = Is it Wednesday today?
    lesson: negation-and-questions
  jueves:
    noun: jueves = Thursday
    gender: m
    article: el
    forms: { plural: jueves }
    example: <Los jueves|the Thursdays|time> <hay|there is|verb> <pozole|pozole|object>. = There's pozole on Thursdays.
    lesson: hay-and-numbers
  viernes:
    noun: viernes = Friday
    gender: m
    article: el
    forms: { plural: viernes }
    example: ¿<Estás|are you|verb> <libre|free|complement> <el viernes|the Friday|time>? = Are you free on Friday?
    lesson: estar
  sabado:
    noun: sábado = Saturday
    gender: m
    article: el
    forms: { plural: sábados }
    example: <La fiesta|the party|subject> <es|is|verb> <el sábado a las ocho|the Saturday at the eight|time>. = The party is on Saturday at eight.
    lesson: telling-time
  domingo:
    noun: domingo = Sunday
    gender: m
    article: el
    forms: { plural: domingos }
    example: <Los domingos|the Sundays|time> <visito|I visit|verb> <a mis tíos|my uncle and aunt|object>. = On Sundays I visit my aunt and uncle.
    lesson: personal-a
  cumpleanos:
    noun: cumpleaños = birthday
    gender: m
    article: el
    forms: { plural: cumpleaños }
    example: ¿<Cuándo|when|question> <es|is|verb> <tu cumpleaños|your birthday|subject>? = When is your birthday?
    lesson: question-words
  fin-de-semana:
    noun: fin de semana = weekend
    gender: m
    article: el
    forms: { plural: fines de semana }
    example: ¿<Qué|what|question> <vas a hacer|are you going to do|verb> <el fin de semana|the end of week|time>? = What are you going to do at the weekend?
    lesson: ir-and-near-future
  reloj:
    noun: reloj = clock, watch
    gender: m
    article: el
    forms: { plural: relojes }
    example: <Es|it is|verb> <el reloj de mi abuelo|the watch of my grandfather|complement>. = It's my grandfather's watch.
    lesson: possessives
  despues:
    adverb: después = afterwards, later
    example: <Primero|first|time> <comemos|we eat|verb> <y|and|connector> <después|afterwards|time> <vamos|we go|verb> <al cine|to the cinema|place>. = First we'll eat and afterwards we'll go to the cinema.
    lesson: ir-and-near-future
