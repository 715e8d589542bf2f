level: A1
words:
  familia:
    noun: familia = family
    gender: f
    article: la
    forms: { plural: familias }
    example: <Mi familia|my family|subject> <es|is|verb> <de Oaxaca|from Oaxaca|place>. = My family is from Oaxaca.
    lesson: ser-and-pronouns
  madre:
    noun: madre = mother
    gender: f
    article: la
    forms: { plural: madres }
    note: In Mexico, *mamá* is the everyday word, even among adults.
    example: <Mi madre|my mother|subject> <trabaja|works|verb> <en un hospital|in a hospital|place>. = My mother works in a hospital.
    lesson: present-ar
  padre:
    noun: padre = father
    gender: m
    article: el
    forms: { plural: padres }
    note: The plural *padres* means "parents". *Parientes* are relatives.
    example: <A mi padre|to my father|recipient> <le|to him|recipient> <gusta|is pleasing|verb> <cocinar|to cook|subject>. = My father likes cooking.
    lesson: gustar
  hermano:
    noun: hermano = brother
    gender: m
    article: el
    forms: { plural: hermanos }
    example: ¿<Dónde|where|question> <vive|lives|verb> <tu hermano|your brother|subject>? = Where does your brother live?
    lesson: question-words
  hermana:
    noun: hermana = sister
    gender: f
    article: la
    forms: { plural: hermanas }
    example: <Espero|I wait for|verb> <a mi hermana|my sister|object>. = I'm waiting for my sister.
    lesson: personal-a
  hijo:
    noun: hijo = son
    gender: m
    article: el
    forms: { plural: hijos }
    example: <Nuestro hijo|our son|subject> <está|is|verb> <en la escuela|in the school|place>. = Our son is at school.
    lesson: possessives
  hija:
    noun: hija = daughter
    gender: f
    article: la
    forms: { plural: hijas }
    example: <Mi hija|my daughter|subject> <tiene|has|verb> <sueño|sleepiness|object>. = My daughter is sleepy.
    lesson: tener
  abuela:
    noun: abuela = grandmother
    gender: f
    article: la
    forms: { plural: abuelas, masculine: abuelo }
    example: <Voy a llamar|I am going to call|verb> <a mi abuela|my grandmother|object>. = I'm going to call my grandmother.
    lesson: personal-a
  tio:
    noun: tío = uncle
    gender: m
    article: el
    forms: { plural: tíos, feminine: tía }
    example: <Mi tío|my uncle|subject> <vende|sells|verb> <fruta|fruit|object> <en el mercado|in the market|place>. = My uncle sells fruit at the market.
    lesson: present-er-ir
  esposo:
    noun: esposo = husband
    gender: m
    article: el
    forms: { plural: esposos, feminine: esposa }
    example: <El esposo de Ana|the husband of Ana|subject> <es|is|verb> <dentista|dentist|complement>. = Ana's husband is a dentist.
    lesson: possessives
  gato:
    noun: gato = cat
    gender: m
    article: el
    forms: { plural: gatos, feminine: gata }
    example: <El gato|the cat|subject> <es|is|verb> <de una amiga|of a friend|complement>. = The cat belongs to a friend.
    lesson: noun-gender
  perro:
    noun: perro = dog
    gender: m
    article: el
    forms: { plural: perros }
    note: Roll the *rr*. With a single tap, *pero* means "but".
    example: <Los perros|the dogs|subject> <son|are|verb> <de los vecinos|of the neighbours|complement>. = The dogs belong to the neighbours.
    lesson: plurals
  tener:
    verb: tener = to have
    forms: { I: tengo, he or she: tiene, we: tenemos }
    example: <Tengo|I have|verb> <dos hermanas|two sisters|object>. = I have two sisters.
    lesson: tener
  joven:
    adjective: joven = young
    forms: { plural: jóvenes }
    example: <Tus papás|your parents|subject> <son|are|verb> <muy jóvenes|very young|complement>. = Your parents are very young.
    lesson: written-accents
  con:
    preposition: con = with
    example: <Los domingos|the Sundays|time> <como|I eat|verb> <con mis abuelos|with my grandparents|detail>. = On Sundays I have lunch with my grandparents.
    lesson: telling-time
