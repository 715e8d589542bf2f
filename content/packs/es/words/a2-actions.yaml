level: A2
words:
  saber:
    verb: saber = to know (a fact), to know how
    forms: { I: sé, I (preterite): supe, he or she (preterite): supo }
    note: For people and places, use *conocer*.
    example: <No|not|negation> <sé|I know|verb> <dónde vive Elena|where Elena lives|object>. = I don't know where Elena lives.
    lesson: saber-vs-conocer
  decir:
    verb: decir = to say, to tell
    forms: { I: digo, I (preterite): dije, past participle: dicho }
    example: ¿<Qué|what|question> <te|to you|recipient> <dijo|said|verb> <la doctora|the doctor|subject>? = What did the doctor tell you?
    lesson: preterite-irregular-stems
  dar:
    verb: dar = to give
    forms: { I: doy, I (preterite): di, he or she (preterite): dio }
    example: <Te|to you|recipient> <lo|it|object> <doy|I give|verb> <mañana|tomorrow|time>. = I'll give it to you tomorrow.
    lesson: double-object-pronouns
  venir:
    verb: venir = to come
    forms: { I: vengo, I (preterite): vine, he or she (preterite): vino }
    note: When someone calls you over, "I'm coming" is *ya voy*, with *ir*.
    example: ¿<Vienes|do you come|verb> <conmigo|with me|detail>? = Are you coming with me?
    lesson: prepositional-pronouns
  traer:
    verb: traer = to bring
    forms: { I: traigo, I (preterite): traje, he or she (preterite): trajo }
    example: <Yo|I|subject> <traigo|bring|verb> <las bebidas|the drinks|object>. = I'll bring the drinks.
    lesson: irregular-yo-forms
  llevar:
    verb: llevar = to take, to carry, to wear
    forms: { I: llevo, I (preterite): llevé, he or she (preterite): llevó }
    note: Use *llevar* for taking something there and *traer* for bringing it here.
    example: ¿<Te|you|object> <llevo|do I take|verb> <a tu casa|to your house|place>? = Shall I take you home?
    lesson: direct-object-pronouns
  oir:
    verb: oír = to hear
    forms: { I: oigo, I (preterite): oí, he or she (preterite): oyó }
    example: <No|not|negation> <oigo|I hear|verb> <nada|nothing|object>. = I can't hear anything.
    lesson: negative-words
  pensar:
    verb: pensar = to think
    forms: { I: pienso, I (preterite): pensé, he or she (preterite): pensó }
    note: To think about someone is *pensar en*.
    example: <Pienso|I think|verb> <mucho|a lot|detail> <en ti|in you|object>. = I think about you a lot.
    lesson: prepositional-pronouns
  empezar:
    verb: empezar = to begin
    forms: { I: empiezo, I (preterite): empecé, he or she (preterite): empezó }
    example: <Empecé|I began|verb> <el curso|the course|object> <hace dos meses|two months ago|time>. = I started the course two months ago.
    lesson: hace-and-desde
  terminar:
    verb: terminar = to finish
    forms: { I: termino, I (preterite): terminé, he or she (preterite): terminó }
    example: ¿<Ya|already|time> <terminaste|did you finish|verb> <la tarea|the homework|object>? = Have you finished your homework yet?
    lesson: preterite-ar
  encontrar:
    verb: encontrar = to find
    forms: { I: encuentro, I (preterite): encontré, he or she (preterite): encontró }
    example: ¿<Y mis lentes|and my glasses|object>? <No|not|negation> <los|them|object> <encuentro|I find|verb>. = Where are my glasses? I can't find them.
    lesson: direct-object-pronouns
  olvidar:
    verb: olvidar = to forget
    forms: { I: olvido, I (preterite): olvidé, he or she (preterite): olvidó }
    example: <Olvidé|I forgot|verb> <el cargador|the charger|object> <en el hotel|in the hotel|place>. = I left my charger at the hotel.
    lesson: preterite-ar
  recordar:
    verb: recordar = to remember, to remind
    forms: { I: recuerdo, I (preterite): recordé, he or she (preterite): recordó }
    note: It does not mean "to record", which is *grabar*.
    example: <Recuerdo|I remember|verb> <perfectamente|perfectly|detail> <ese día|that day|object>. = I remember that day perfectly.
    lesson: adverbs
  preguntar:
    verb: preguntar = to ask (a question)
    forms: { I: pregunto, I (preterite): pregunté, he or she (preterite): preguntó }
    example: <Pregúntale|ask him|verb> <al chofer|to the driver|recipient>. = Ask the driver.
    lesson: tu-commands
  contestar:
    verb: contestar = to answer
    forms: { I: contesto, I (preterite): contesté, he or she (preterite): contestó }
    example: <Nadie|nobody|subject> <contesta|answers|verb> <el teléfono|the telephone|object>. = Nobody is answering the phone.
    lesson: negative-words
  enviar:
    verb: enviar = to send
    forms: { I: envío, I (preterite): envié, he or she (preterite): envió }
    example: <Ya|already|time> <se|to her|recipient> <lo|it|object> <envié|I sent|verb>. = I've already sent it to her.
    lesson: double-object-pronouns
  prestar:
    verb: prestar = to lend
    forms: { I: presto, I (preterite): presté, he or she (preterite): prestó }
    note: To borrow is *pedir prestado*.
    example: ¿<Me|to me|recipient> <prestas|do you lend|verb> <tu pluma|your pen|object>? = Can you lend me your pen?
    lesson: indirect-object-pronouns
  explicar:
    verb: explicar = to explain
    forms: { I: explico, I (preterite): expliqué, he or she (preterite): explicó }
    example: ¿<Me|to me|recipient> <lo|it|object> <explicas|do you explain|verb> <otra vez|another time|time>? = Can you explain it to me again?
    lesson: double-object-pronouns
  ensenar:
    verb: enseñar = to teach, to show
    forms: { I: enseño, I (preterite): enseñé, he or she (preterite): enseñó }
    example: <Les|to them|recipient> <enseñé|I showed|verb> <las fotos del viaje|the photos of the trip|object>. = I showed them the photos from the trip.
    lesson: indirect-object-pronouns
  dejar:
    verb: dejar = to leave (something), to let
    forms: { I: dejo, I (preterite): dejé, he or she (preterite): dejó }
    note: To leave a building is *salir de*, and to go away is *irse*.
    example: <Deje|leave|verb> <la llave|the key|object> <en la recepción|at the reception|place>. = Leave the key at reception.
    lesson: usted-commands
  probar:
    verb: probar = to try, to taste
    forms: { I: pruebo, I (preterite): probé, he or she (preterite): probó }
    example: ¿<Has probado|have you tasted|verb> <el mole|the mole sauce|object>? = Have you tried mole?
    lesson: present-perfect
  servir:
    verb: servir = to serve, to be useful
    forms: { I: sirvo, I (preterite): serví, he or she (preterite): sirvió }
    example: <Nos|to us|recipient> <sirvieron|they served|verb> <la cena|the dinner|object> <en la terraza|on the terrace|place>. = They served us dinner on the terrace.
    lesson: preterite-vowel-changes
  encantar:
    verb: encantar = to delight, to love (something)
    forms: { one thing: encanta, several things: encantan }
    note: It is already strong, so it takes no *mucho*.
    example: <Me|to me|recipient> <encantan|delight|verb> <los churros|the churros|subject>. = I love churros.
    lesson: verbs-like-gustar
  faltar:
    verb: faltar = to be missing, to be lacking
    forms: { one thing: falta, several things: faltan }
    example: <Nos|to us|recipient> <falta|is lacking|verb> <un tenedor|a fork|subject>. = We're missing a fork.
    lesson: verbs-like-gustar
  usar:
    verb: usar = to use, to wear
    forms: { I: uso, I (preterite): usé, he or she (preterite): usó }
    example: ¿<Estás usando|are you using|verb> <la computadora|the computer|object>? = Are you using the computer?
    lesson: present-progressive
  entrar:
    verb: entrar = to go in, to come in
    forms: { I: entro, I (preterite): entré, he or she (preterite): entró }
    example: <El gato|the cat|subject> <entró|came in|verb> <por la ventana|through the window|place>. = The cat came in through the window.
    lesson: por-vs-para
  pasar:
    verb: pasar = to happen, to pass, to spend (time)
    forms: { I: paso, I (preterite): pasé, he or she (preterite): pasó }
    example: ¿<Qué|what|question> <pasó|happened|verb> <aquí|here|place>? = What happened here?
    lesson: preterite-ar
  recibir:
    verb: recibir = to receive
    forms: { I: recibo, I (preterite): recibí, he or she (preterite): recibió }
    example: ¿<Recibiste|did you receive|verb> <mi correo|my email|object>? = Did you get my email?
    lesson: preterite-er-ir
  romper:
    verb: romper = to break
    forms: { I: rompo, I (preterite): rompí, past participle: roto }
    example: <El perro|the dog|subject> <ya|already|time> <ha roto|has broken|verb> <dos macetas|two flowerpots|object>. = The dog has already broken two flowerpots.
    lesson: irregular-participles
  correr:
    verb: correr = to run
    forms: { I: corro, I (preterite): corrí, he or she (preterite): corrió }
    example: <Mi hija|my daughter|subject> <corre|runs|verb> <más rápido que yo|more fast than I|detail>. = My daughter runs faster than I do.
    lesson: comparatives
