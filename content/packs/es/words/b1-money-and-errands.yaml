level: B1
words:
  ahorrar:
    verb: ahorrar = to save (money or time)
    forms: { I: ahorro, he or she (preterite): ahorró, present subjunctive: ahorre }
    note: To save a file is *guardar*, and to save a life is *salvar*.
    example: <Si|if|connector> <ahorramos|we save|verb> <este año|this year|time>, <iremos|we will go|verb> <a Perú|to Peru|place>. = If we save this year, we'll go to Peru.
    lesson: real-conditions
  gastar:
    verb: gastar = to spend (money)
    forms: { I: gasto, he or she (preterite): gastó, present subjunctive: gaste }
    note: To spend time is *pasar tiempo*.
    example: <Yo|I|subject> <no|not|negation> <gastaría|would spend|verb> <tanto|so much|object> <en un teléfono|on a telephone|detail>. = I wouldn't spend that much on a phone.
    lesson: conditional
  cobrar:
    verb: cobrar = to charge, to get paid
    forms: { I: cobro, he or she (preterite): cobró, present subjunctive: cobre }
    example: ¿<Cuánto|how much|question> <me|to me|recipient> <cobraría|would you charge|verb> <por pintar la sala|for painting the living room|detail>? = How much would you charge me to paint the living room?
    lesson: conditional
  devolver:
    verb: devolver = to give back
    forms: { I: devuelvo, he or she (preterite): devolvió, past participle: devuelto }
    example: <Quiero|I want|verb> <que|that|connector> <me|to me|recipient> <devuelvan|you give back|verb> <mi dinero|my money|object>. = I want you to give me my money back.
    lesson: subjunctive-wishes
  rentar:
    verb: rentar = to rent
    forms: { I: rento, he or she (preterite): rentó, present subjunctive: rente }
    note: This is the usual verb in Mexico. Many other countries say *alquilar*.
    example: <Aquí|here|place> <se rentan|are rented|verb> <bicicletas|bicycles|subject> <por hora|by hour|detail>. = Bicycles are for rent here by the hour.
    lesson: impersonal-se
  mudarse:
    verb: mudarse = to move house
    forms: { I: me mudo, he or she (preterite): se mudó, present subjunctive: me mude }
    example: <Nos mudaremos|we will move|verb> <a Querétaro|to Querétaro|place> <en mayo|in May|time>. = We'll move to Querétaro in May.
    lesson: future-tense
  arreglar:
    verb: arreglar = to fix, to tidy
    forms: { I: arreglo, he or she (preterite): arregló, present subjunctive: arregle }
    example: <Voy a llamar|I am going to call|verb> <al plomero|the plumber|object> <para que|so that|connector> <arregle|he fixes|verb> <la regadera|the shower|object>. = I'm going to call the plumber to fix the shower.
    lesson: subjunctive-purpose
  funcionar:
    verb: funcionar = to work, to function
    forms: { present: funciona, preterite: funcionó, present subjunctive: funcione }
    note: Use *funcionar* for machines and plans, and *trabajar* for people.
    example: <El elevador|the lift|subject> <dejó de funcionar|stopped working|verb> <anoche|last night|time>. = The lift stopped working last night.
    lesson: infinitive-phrases
  guardar:
    verb: guardar = to keep, to put away, to save (a file)
    forms: { I: guardo, he or she (preterite): guardó, present subjunctive: guarde }
    example: <Es|it is|verb> <importante|important|complement> <que|that|connector> <guarde|you keep|verb> <su boleto|your ticket|object>. = It's important that you keep your ticket.
    lesson: impersonal-expressions
  recoger:
    verb: recoger = to pick up, to collect
    forms: { I: recojo, he or she (preterite): recogió, present subjunctive: recoja }
    example: <Necesito|I need|verb> <que|that|connector> <recojas|you pick up|verb> <a los niños|the children|object>. = I need you to pick up the children.
    lesson: subjunctive-wishes
  conseguir:
    verb: conseguir = to get, to obtain
    forms: { I: consigo, he or she (preterite): consiguió, present subjunctive: consiga }
    example: <Ojalá|I hope|expression> <consigamos|we get|verb> <boletos|tickets|object>. = I hope we get tickets.
    lesson: subjunctive-wishes
  acabarse:
    verb: acabarse = to run out, to be over
    forms: { present: se acaba, preterite: se acabó, present subjunctive: se acabe }
    example: <Se|itself|particle> <nos|on us|recipient> <acabó|finished|verb> <el gas|the gas|subject>. = We've run out of gas.
    lesson: accidental-se
  quemar:
    verb: quemar = to burn
    forms: { I: quemo, he or she (preterite): quemó, present subjunctive: queme }
    example: <Se|itself|particle> <me|on me|recipient> <quemó|burned|verb> <el arroz|the rice|subject>. = I accidentally burned the rice.
    lesson: accidental-se
  quejarse:
    verb: quejarse = to complain
    forms: { I: me quejo, he or she (preterite): se quejó, present subjunctive: me queje }
    example: <Los vecinos|the neighbours|subject> <se quejaron|complained|verb> <del ruido|of the noise|object>. = The neighbours complained about the noise.
    lesson: verbs-with-prepositions
  avisar:
    verb: avisar = to let know, to warn
    forms: { I: aviso, he or she (preterite): avisó, present subjunctive: avise }
    note: To give advice is *aconsejar*.
    example: <Avísame|let me know|verb> <cuando|when|connector> <llegues|you arrive|verb>. = Let me know when you arrive.
    lesson: subjunctive-time
  efectivo:
    noun: efectivo = cash
    gender: m
    article: el
    example: <Solo|only|detail> <se acepta|is accepted|verb> <efectivo|cash|subject>. = Only cash is accepted.
    lesson: impersonal-se
  descuento:
    noun: descuento = discount
    gender: m
    article: el
    forms: { plural: descuentos }
    example: ¿<Podría hacerme|could you make me|verb> <un descuento|a discount|object>? = Could you give me a discount?
    lesson: conditional
  recibo:
    noun: recibo = receipt, utility bill
    gender: m
    article: el
    forms: { plural: recibos }
    example: <Se|itself|particle> <me|on me|recipient> <olvidó|got forgotten|verb> <pagar el recibo de la luz|to pay the bill of the light|subject>. = I forgot to pay the electricity bill.
    lesson: accidental-se
  deuda:
    noun: deuda = debt
    gender: f
    article: la
    forms: { plural: deudas }
    example: <La deuda|the debt|subject> <ya|already|time> <está|is|verb> <pagada|paid|complement>. = The debt is already paid off.
    lesson: estar-with-participles
  dueno:
    noun: dueño = owner
    gender: m
    article: el
    forms: { plural: dueños, feminine: dueña }
    example: <El dueño|the owner|subject> <dijo|said|verb> <que|that|connector> <subiría|he would raise|verb> <la renta|the rent|object>. = The owner said he would raise the rent.
    lesson: reported-speech
  cartera:
    noun: cartera = wallet
    gender: f
    article: la
    forms: { plural: carteras }
    example: <Señor|sir|expression>, <se|itself|particle> <le|on you|recipient> <cayó|fell|verb> <la cartera|the wallet|subject>. = Sir, you dropped your wallet.
    lesson: accidental-se
  pantalla:
    noun: pantalla = screen
    gender: f
    article: la
    forms: { plural: pantallas }
    example: <La pantalla de mi celular|the screen of my mobile|subject> <está|is|verb> <rota|broken|complement>. = My phone screen is broken.
    lesson: estar-with-participles
  contrasena:
    noun: contraseña = password
    gender: f
    article: la
    forms: { plural: contraseñas }
    example: <No|not|negation> <le|to them|recipient> <des|give|verb> <tu contraseña|your password|object> <a nadie|to nobody|recipient>. = Don't give your password to anyone.
    lesson: negative-commands
  archivo:
    noun: archivo = file, archive
    gender: m
    article: el
    forms: { plural: archivos }
    example: <No|not|negation> <puedo abrir|I can open|verb> <el archivo|the file|object> <que|that|connector> <mandaste|you sent|verb>. = I can't open the file you sent.
    lesson: relative-clauses
  fila:
    noun: fila = queue, row
    gender: f
    article: la
    forms: { plural: filas }
    example: <Llevo|I have spent|verb> <media hora|half hour|time> <haciendo|making|verb> <fila|queue|object>. = I've been queuing for half an hour.
    lesson: gerund-phrases
