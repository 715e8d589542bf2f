level: A2
words:
  cabeza:
    noun: cabeza = head
    gender: f
    article: la
    forms: { plural: cabezas }
    note: Parts of the body usually take the article where English says "my" or "your".
    example: <Me|to me|recipient> <duele|hurts|verb> <la cabeza|the head|subject>. = I have a headache.
    lesson: verbs-like-gustar
  mano:
    noun: mano = hand
    gender: f
    article: la
    forms: { plural: manos }
    note: Feminine although it ends in o.
    example: <Dame|give me|verb> <la mano|the hand|object> <para cruzar|in order to cross|detail>. = Give me your hand to cross the road.
    lesson: tu-commands
  pie:
    noun: pie = foot
    gender: m
    article: el
    forms: { plural: pies }
    example: <Fuimos|we went|verb> <al centro|to the centre|place> <a pie|on foot|detail>. = We went to the centre on foot.
    lesson: preterite-ser-ir
  ojo:
    noun: ojo = eye
    gender: m
    article: el
    forms: { plural: ojos }
    example: <Cierre|close|verb> <los ojos|the eyes|object> <un momento|a moment|time>. = Close your eyes for a moment.
    lesson: usted-commands
  boca:
    noun: boca = mouth
    gender: f
    article: la
    forms: { plural: bocas }
    example: <Abra|open|verb> <la boca|the mouth|object>, <por favor|please|expression>. = Open your mouth, please.
    lesson: usted-commands
  diente:
    noun: diente = tooth
    gender: m
    article: el
    forms: { plural: dientes }
    example: <Me lavo|I wash myself|verb> <los dientes|the teeth|object> <después de comer|after eating|time>. = I brush my teeth after eating.
    lesson: reflexive-verbs
  brazo:
    noun: brazo = arm
    gender: m
    article: el
    forms: { plural: brazos }
    example: <Mi hijo|my son|subject> <se rompió|broke himself|verb> <el brazo|the arm|object>. = My son broke his arm.
    lesson: preterite-er-ir
  pierna:
    noun: pierna = leg
    gender: f
    article: la
    forms: { plural: piernas }
    example: ¿<Te|to you|recipient> <duelen|hurt|verb> <las piernas|the legs|subject>? = Do your legs hurt?
    lesson: verbs-like-gustar
  espalda:
    noun: espalda = back
    gender: f
    article: la
    forms: { plural: espaldas }
    example: <Tengo|I have|verb> <dolor de espalda|pain of back|object> <desde el lunes|since the Monday|time>. = I've had backache since Monday.
    lesson: hace-and-desde
  estomago:
    noun: estómago = stomach
    gender: m
    article: el
    forms: { plural: estómagos }
    example: <Este té|this tea|subject> <es|is|verb> <bueno|good|complement> <para el estómago|for the stomach|detail>. = This tea is good for the stomach.
    lesson: por-vs-para
  pelo:
    noun: pelo = hair
    gender: m
    article: el
    forms: { plural: pelos }
    example: <De niña|as a girl|time> <tenía|I had|verb> <el pelo rubio|the hair blond|object>. = As a girl I had blond hair.
    lesson: imperfect
  cara:
    noun: cara = face
    gender: f
    article: la
    forms: { plural: caras }
    example: <Me lavo|I wash myself|verb> <la cara|the face|object> <con agua fría|with water cold|detail>. = I wash my face with cold water.
    lesson: reflexive-verbs
  fiebre:
    noun: fiebre = fever
    gender: f
    article: la
    forms: { plural: fiebres }
    example: ¿<Ha tenido|have you had|verb> <fiebre|fever|object> <esta semana|this week|time>? = Have you had a fever this week?
    lesson: present-perfect
  pastilla:
    noun: pastilla = pill, tablet
    gender: f
    article: la
    forms: { plural: pastillas }
    example: <Tome|take|verb> <una pastilla|a pill|object> <cada ocho horas|every eight hours|time>. = Take one pill every eight hours.
    lesson: usted-commands
  salud:
    noun: salud = health
    gender: f
    article: la
    note: Say *¡salud!* both for a toast and when someone sneezes.
    example: <Caminar|to walk|subject> <es|is|verb> <bueno|good|complement> <para la salud|for the health|detail>. = Walking is good for your health.
    lesson: por-vs-para
  cita:
    noun: cita = appointment, date
    gender: f
    article: la
    forms: { plural: citas }
    example: <Hice|I made|verb> <una cita|an appointment|object> <con la dentista|with the dentist|detail>. = I made an appointment with the dentist.
    lesson: preterite-irregular-stems
  doler:
    verb: doler = to hurt, to ache
    forms: { one thing: duele, several things: duelen }
    note: It works like *gustar*, so the part that hurts is the subject.
    example: <A Pedro|to Pedro|recipient> <le|to him|recipient> <duele|hurts|verb> <la garganta|the throat|subject>. = Pedro has a sore throat.
    lesson: verbs-like-gustar
  sentirse:
    verb: sentirse = to feel
    forms: { I: me siento, I (preterite): me sentí, he or she (preterite): se sintió }
    note: The form *me siento* also belongs to *sentarse*, "to sit down".
    example: <Hoy|today|time> <me siento|I feel|verb> <mejor que ayer|better than yesterday|complement>. = I feel better today than yesterday.
    lesson: comparatives
  caerse:
    verb: caerse = to fall over
    forms: { I: me caigo, I (preterite): me caí, he or she (preterite): se cayó }
    example: <Mi abuelo|my grandfather|subject> <se cayó|fell|verb> <en la escalera|on the staircase|place>. = My grandfather fell on the stairs.
    lesson: preterite-vowel-changes
  embarazada:
    adjective: embarazada = pregnant
    forms: { plural: embarazadas }
    note: It does not mean "embarrassed", which is *avergonzado* or, in Mexico, *apenado*.
    example: <Mi hermana|my sister|subject> <estaba|was|verb> <embarazada|pregnant|complement> <cuando|when|connector> <terminó|she finished|verb> <la universidad|the university|object>. = My sister was pregnant when she finished university.
    lesson: preterite-vs-imperfect
