level: A1
words:
  amigo:
    noun: amigo = friend
    gender: m
    article: el
    forms: { plural: amigos, feminine: amiga }
    example: <Pablo y yo|Pablo and I|subject> <somos|are|verb> <amigos|friends|complement>. = Pablo and I are friends.
    lesson: ser-and-pronouns
  hombre:
    noun: hombre = man
    gender: m
    article: el
    forms: { plural: hombres }
    example: ¿<Quién|who|question> <es|is|verb> <ese hombre|that man|subject>? = Who is that man?
    lesson: demonstratives
  mujer:
    noun: mujer = woman
    gender: f
    article: la
    forms: { plural: mujeres }
    example: <Hay|there are|verb> <doce mujeres|twelve women|object> <en el grupo|in the group|place>. = There are twelve women in the group.
    lesson: hay-and-numbers
  nino:
    noun: niño = child, boy
    gender: m
    article: el
    forms: { plural: niños, feminine: niña }
    example: <El niño|the boy|subject> <tiene|has|verb> <sed|thirst|object>. = The boy is thirsty.
    lesson: tener
  persona:
    noun: persona = person
    gender: f
    article: la
    forms: { plural: personas }
    note: Always feminine, even when it refers to a man.
    example: <Carlos|Carlos|subject> <es|is|verb> <una persona muy generosa|a person very generous|complement>. = Carlos is a very generous person.
    lesson: noun-gender
  gente:
    noun: gente = people
    gender: f
    article: la
    note: It is singular, so it takes a singular verb.
    example: <La gente de aquí|the people of here|subject> <es|is|verb> <muy amable|very kind|complement>. = The people here are very kind.
    lesson: noun-gender
  senor:
    noun: señor = gentleman, Mr, sir
    gender: m
    article: el
    forms: { plural: señores, feminine: señora }
    example: ¿<Es|are|verb> <usted|you|subject> <el señor Ramírez|the Mr Ramírez|complement>? = Are you Mr Ramírez?
    lesson: negation-and-questions
  nombre:
    noun: nombre = name
    gender: m
    article: el
    forms: { plural: nombres }
    example: <Mi nombre|my name|subject> <es|is|verb> <Andrés|Andrés|complement>. = My name is Andrés.
    lesson: possessives
  maestro:
    noun: maestro = teacher
    gender: m
    article: el
    forms: { plural: maestros, feminine: maestra }
    example: <Los alumnos|the pupils|subject> <escuchan|listen to|verb> <al maestro|the teacher|object>. = The pupils listen to the teacher.
    lesson: personal-a
  estudiante:
    noun: estudiante = student
    gender: m
    article: el
    forms: { plural: estudiantes }
    note: Only the article changes for a woman, *la estudiante*.
    example: <No|not|negation> <soy|I am|verb> <estudiante|student|complement>. = I'm not a student.
    lesson: negation-and-questions
  medico:
    noun: médico = doctor
    gender: m
    article: el
    forms: { plural: médicos, feminine: médica }
    example: <Él|he|subject> <es|is|verb> <médico|doctor|complement>. = He's a doctor.
    lesson: ser-and-pronouns
  escuela:
    noun: escuela = school
    gender: f
    article: la
    forms: { plural: escuelas }
    example: <Mis hijas|my daughters|subject> <van|go|verb> <a la escuela|to the school|place> <a pie|on foot|detail>. = My daughters walk to school.
    lesson: ir-and-near-future
  clase:
    noun: clase = class, lesson
    gender: f
    article: la
    forms: { plural: clases }
    example: <La clase|the class|subject> <empieza|begins|verb> <a las diez|at the ten|time>. = The class starts at ten.
    lesson: stem-changing-verbs
  libro:
    noun: libro = book
    gender: m
    article: el
    forms: { plural: libros }
    example: ¿<De quién|of whom|question> <es|is|verb> <este libro|this book|subject>? = Whose book is this?
    lesson: demonstratives
  lapiz:
    noun: lápiz = pencil
    gender: m
    article: el
    forms: { plural: lápices }
    example: <Los lápices|the pencils|subject> <están|are|verb> <en la mochila|in the backpack|place>. = The pencils are in the backpack.
    lesson: plurals
  palabra:
    noun: palabra = word
    gender: f
    article: la
    forms: { plural: palabras }
    example: ¿<Qué|what|question> <significa|means|verb> <esta palabra|this word|subject>? = What does this word mean?
    lesson: question-words
  pregunta:
    noun: pregunta = question
    gender: f
    article: la
    forms: { plural: preguntas }
    note: To ask a question is *hacer una pregunta*.
    example: <Tengo|I have|verb> <una pregunta|a question|object>. = I have a question.
    lesson: tener
  problema:
    noun: problema = problem
    gender: m
    article: el
    forms: { plural: problemas }
    note: Masculine, like many nouns of Greek origin that end in *-ma*.
    example: <Es|it is|verb> <un problema serio|a problem serious|complement>. = It's a serious problem.
    lesson: noun-gender
  idioma:
    noun: idioma = language
    gender: m
    article: el
    forms: { plural: idiomas }
    note: Masculine despite the final a. An idiom is *un modismo*.
    example: ¿<Cuántos idiomas|how many languages|question> <hablas|do you speak|verb>? = How many languages do you speak?
    lesson: question-words
  trabajo:
    noun: trabajo = work, job
    gender: m
    article: el
    forms: { plural: trabajos }
    example: <Me|to me|recipient> <gusta|is pleasing|verb> <mi trabajo|my job|subject>. = I like my job.
    lesson: gustar
  oficina:
    noun: oficina = office
    gender: f
    article: la
    forms: { plural: oficinas }
    example: <Laura|Laura|subject> <no|not|negation> <está|is|verb> <en la oficina|in the office|place>. = Laura isn't in the office.
    lesson: estar
  computadora:
    noun: computadora = computer
    gender: f
    article: la
    forms: { plural: computadoras }
    example: <Mi computadora|my computer|subject> <es|is|verb> <muy lenta|very slow|complement>. = My computer is very slow.
    lesson: possessives
  telefono:
    noun: teléfono = telephone
    gender: m
    article: el
    forms: { plural: teléfonos }
    example: <No|not|negation> <encuentro|I find|verb> <mi teléfono|my telephone|object>. = I can't find my phone.
    lesson: stem-changing-verbs
  foto:
    noun: foto = photo
    gender: f
    article: la
    forms: { plural: fotos }
    note: Feminine, because it is short for *fotografía*.
    example: <Es|it is|verb> <una foto de la familia|a photo of the family|complement>. = It's a photo of the family.
    lesson: noun-gender
  musica:
    noun: música = music
    gender: f
    article: la
    forms: { plural: músicas }
    example: ¿<Qué música|what music|question> <te|to you|recipient> <gusta|is pleasing|verb>? = What music do you like?
    lesson: gustar
