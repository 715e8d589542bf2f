level: A1
words:
  casa:
    noun: casa = house, home
    gender: f
    article: la
    forms: { plural: casas }
    note: No article is needed in *en casa*, "at home", or *a casa*, "homewards".
    example: <Hoy|today|time> <estoy|I am|verb> <en casa|in house|place>. = I'm at home today.
    lesson: estar
  cocina:
    noun: cocina = kitchen
    gender: f
    article: la
    forms: { plural: cocinas }
    example: <La cocina|the kitchen|subject> <es|is|verb> <pequeña pero bonita|small but pretty|complement>. = The kitchen is small but pretty.
    lesson: adjective-agreement
  bano:
    noun: baño = bathroom
    gender: m
    article: el
    forms: { plural: baños }
    example: ¿<Dónde|where|question> <está|is|verb> <el baño|the bathroom|subject>? = Where is the bathroom?
    lesson: question-words
  mesa:
    noun: mesa = table
    gender: f
    article: la
    forms: { plural: mesas }
    example: <Tu teléfono|your telephone|subject> <está|is|verb> <en la mesa|on the table|place>. = Your phone is on the table.
    lesson: estar
  silla:
    noun: silla = chair
    gender: f
    article: la
    forms: { plural: sillas }
    example: ¿<Está|is|verb> <libre|free|complement> <esta silla|this chair|subject>? = Is this chair free?
    lesson: demonstratives
  cama:
    noun: cama = bed
    gender: f
    article: la
    forms: { plural: camas }
    example: <El gato|the cat|subject> <duerme|sleeps|verb> <en mi cama|on my bed|place>. = The cat sleeps on my bed.
    lesson: stem-changing-verbs
  puerta:
    noun: puerta = door
    gender: f
    article: la
    forms: { plural: puertas }
    example: <Es|it is|verb> <la puerta roja|the door red|complement>. = It's the red door.
    lesson: adjective-agreement
  ventana:
    noun: ventana = window
    gender: f
    article: la
    forms: { plural: ventanas }
    example: ¿<Puedo cerrar|can I close|verb> <la ventana|the window|object>? = Can I close the window?
    lesson: stem-changing-verbs
  llave:
    noun: llave = key
    gender: f
    article: la
    forms: { plural: llaves }
    example: ¿<Tienes|do you have|verb> <mis llaves|my keys|object>? = Do you have my keys?
    lesson: possessives
  luz:
    noun: luz = light
    gender: f
    article: la
    forms: { plural: luces }
    example: <Son|they are|verb> <las luces de la ciudad|the lights of the city|complement>. = Those are the city lights.
    lesson: plurals
  vivir:
    verb: vivir = to live
    forms: { I: vivo, he or she: vive, we: vivimos }
    example: <Vivimos|we live|verb> <cerca del centro|near the centre|place>. = We live near the centre.
    lesson: present-er-ir
  abrir:
    verb: abrir = to open
    forms: { I: abro, we: abrimos, past participle: abierto }
    example: <Siempre|always|time> <abro|I open|verb> <las cortinas|the curtains|object> <temprano|early|time>. = I always open the curtains early.
    lesson: present-er-ir
  grande:
    adjective: grande = big
    forms: { plural: grandes }
    example: <El departamento|the apartment|subject> <no|not|negation> <es|is|verb> <muy grande|very big|complement>. = The apartment isn't very big.
    lesson: negation-and-questions
  limpio:
    adjective: limpio = clean
    forms: { feminine: limpia, plural: limpios }
    example: <Las toallas|the towels|subject> <están|are|verb> <limpias|clean|complement>. = The towels are clean.
    lesson: ser-vs-estar
  aqui:
    adverb: aquí = here
    example: <Aquí|here|place> <no|not|negation> <hay|there is|verb> <ruido|noise|object>. = There's no noise here.
    lesson: hay-and-numbers
