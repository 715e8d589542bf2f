level: A1
words:
  uno:
    numeral: uno = one
    forms: { feminine: una, before a masculine noun: un }
    note: It shortens to *un* before a masculine noun, as in *un peso*.
    example: <Solo|only|detail> <necesito|I need|verb> <uno|one|object>. = I only need one.
    lesson: present-ar
  dos:
    numeral: dos = two
    example: <Queremos|we want|verb> <dos cafés|two coffees|object>, <por favor|please|expression>. = We'd like two coffees, please.
    lesson: stem-changing-verbs
  tres:
    numeral: tres = three
    example: <Son|they are|verb> <las tres y media|the three and half|complement>. = It's half past three.
    lesson: telling-time
  cuatro:
    numeral: cuatro = four
    note: Do not confuse it with *cuarto*, which means "quarter", "fourth" or "room".
    example: <Hay|there are|verb> <cuatro personas|four people|object> <en la fila|in the queue|place>. = There are four people in the queue.
    lesson: hay-and-numbers
  cinco:
    numeral: cinco = five
    example: <Voy a llegar|I am going to arrive|verb> <en cinco minutos|in five minutes|time>. = I'll be there in five minutes.
    lesson: ir-and-near-future
  seis:
    numeral: seis = six
    example: <La tienda|the shop|subject> <cierra|closes|verb> <a las seis|at the six|time>. = The shop closes at six.
    lesson: stem-changing-verbs
  siete:
    numeral: siete = seven
    example: <Mi sobrina|my niece|subject> <tiene|has|verb> <siete años|seven years|object>. = My niece is seven.
    lesson: tener
  ocho:
    numeral: ocho = eight
    example: <Trabajo|I work|verb> <ocho horas al día|eight hours to the day|time>. = I work eight hours a day.
    lesson: present-ar
  nueve:
    numeral: nueve = nine
    example: <Estamos|we are|verb> <en la habitación nueve|in the room nine|place>. = We're in room nine.
    lesson: estar
  diez:
    numeral: diez = ten
    example: <Estas postales|these postcards|subject> <cuestan|cost|verb> <diez pesos|ten pesos|object>. = These postcards cost ten pesos.
    lesson: demonstratives
  veinte:
    numeral: veinte = twenty
    example: <Hay|there are|verb> <veinte estudiantes|twenty students|object> <en mi clase|in my class|place>. = There are twenty students in my class.
    lesson: hay-and-numbers
  cien:
    numeral: cien = one hundred
    note: It takes no *un* in front. From 101 it becomes *ciento*, as in *ciento diez*.
    example: ¿<Tienes|do you have|verb> <cien pesos|hundred pesos|object>? = Do you have a hundred pesos?
    lesson: tener
  mil:
    numeral: mil = one thousand
    example: <En mi pueblo|in my village|place> <viven|live|verb> <mil personas|thousand people|subject>. = A thousand people live in my village.
    lesson: present-er-ir
  numero:
    noun: número = number
    gender: m
    article: el
    forms: { plural: números }
    example: ¿<Cuál|which|question> <es|is|verb> <tu número de teléfono|your number of telephone|subject>? = What's your phone number?
    lesson: question-words
  ano:
    noun: año = year
    gender: m
    article: el
    forms: { plural: años }
    note: Keep the *ñ*. With a plain *n*, the word means "anus".
    example: <Tengo|I have|verb> <veinte años|twenty years|object>. = I am twenty years old.
    lesson: tener
