level: A1
words:
  ser:
    verb: ser = to be (identity, traits)
    forms: { I: soy, he or she: es, we: somos }
    example: <Ella|she|subject> <es|is|verb> <enfermera|nurse|complement>. = She's a nurse.
    lesson: ser-and-pronouns
  estar:
    verb: estar = to be (location, state)
    forms: { I: estoy, he or she: está, we: estamos }
    example: <Soy|I am|verb> <de Lima|from Lima|place>, <pero|but|connector> <estoy|I am|verb> <en México|in Mexico|place>. = I'm from Lima, but I'm in Mexico.
    lesson: ser-vs-estar
  ir:
    verb: ir = to go
    forms: { I: voy, he or she: va, we: vamos }
    example: ¿<Adónde|to where|question> <van|go|verb> <ustedes|you all|subject>? = Where are you all going?
    lesson: ir-and-near-future
  hacer:
    verb: hacer = to do, to make
    forms: { I: hago, he or she: hace, we: hacemos }
    example: <Mi abuela|my grandmother|subject> <hace|makes|verb> <tortillas|tortillas|object> <a mano|by hand|detail>. = My grandmother makes tortillas by hand.
    lesson: present-er-ir
  hablar:
    verb: hablar = to speak, to talk
    forms: { I: hablo, he or she: habla, we: hablamos }
    example: ¿<Habla|speak|verb> <usted|you|subject> <inglés|English|object>? = Do you speak English?
    lesson: present-ar
  trabajar:
    verb: trabajar = to work
    forms: { I: trabajo, he or she: trabaja, we: trabajamos }
    example: ¿<Con quién|with whom|question> <trabajas|do you work|verb>? = Who do you work with?
    lesson: question-words
  estudiar:
    verb: estudiar = to study
    forms: { I: estudio, he or she: estudia, we: estudiamos }
    example: <Mi prima|my cousin|subject> <estudia|studies|verb> <medicina|medicine|object>. = My cousin is studying medicine.
    lesson: present-ar
  comprar:
    verb: comprar = to buy
    forms: { I: compro, he or she: compra, we: compramos }
    example: <Compramos|we buy|verb> <el pan|the bread|object> <en la esquina|on the corner|place>. = We buy our bread on the corner.
    lesson: present-ar
  pagar:
    verb: pagar = to pay, to pay for
    forms: { I: pago, he or she: paga, we: pagamos }
    example: ¿<Puedo pagar|can I pay|verb> <con tarjeta|with card|detail>? = Can I pay by card?
    lesson: stem-changing-verbs
  necesitar:
    verb: necesitar = to need
    forms: { I: necesito, he or she: necesita, we: necesitamos }
    example: ¿<Necesitas|do you need|verb> <ayuda|help|object>? = Do you need help?
    lesson: present-ar
  buscar:
    verb: buscar = to look for
    forms: { I: busco, he or she: busca, we: buscamos }
    note: The "for" is part of the verb, so add no *por* or *para*.
    example: <Busco|I look for|verb> <a la señora Ortiz|the Mrs Ortiz|object>. = I'm looking for Mrs Ortiz.
    lesson: personal-a
  llegar:
    verb: llegar = to arrive
    forms: { I: llego, he or she: llega, we: llegamos }
    example: <Llego|I arrive|verb> <a casa|to home|place> <a las seis y media|at the six and half|time>. = I get home at half past six.
    lesson: telling-time
  tomar:
    verb: tomar = to take, to drink
    forms: { I: tomo, he or she: toma, we: tomamos }
    example: ¿<Tomamos|do we take|verb> <un taxi|a taxi|object>? = Shall we take a taxi?
    lesson: present-ar
  escuchar:
    verb: escuchar = to listen to
    forms: { I: escucho, he or she: escucha, we: escuchamos }
    example: <Escucho|I listen to|verb> <las noticias|the news|object> <en el carro|in the car|place>. = I listen to the news in the car.
    lesson: present-ar
  caminar:
    verb: caminar = to walk
    forms: { I: camino, he or she: camina, we: caminamos }
    example: <Mis papás|my parents|subject> <caminan|walk|verb> <todas las mañanas|all the mornings|time>. = My parents go for a walk every morning.
    lesson: present-ar
  bailar:
    verb: bailar = to dance
    forms: { I: bailo, he or she: baila, we: bailamos }
    example: ¿<Te|to you|recipient> <gusta|is pleasing|verb> <bailar|to dance|subject>? = Do you like dancing?
    lesson: gustar
  cocinar:
    verb: cocinar = to cook
    forms: { I: cocino, he or she: cocina, we: cocinamos }
    example: ¿<Quién|who|question> <cocina|cooks|verb> <hoy|today|time>? = Who's cooking today?
    lesson: question-words
  ayudar:
    verb: ayudar = to help
    forms: { I: ayudo, he or she: ayuda, we: ayudamos }
    example: <Ayudo|I help|verb> <a mi hijo|my son|object> <con la tarea|with the homework|detail>. = I help my son with his homework.
    lesson: personal-a
  esperar:
    verb: esperar = to wait for, to hope
    forms: { I: espero, he or she: espera, we: esperamos }
    example: ¿<A quién|whom|question> <esperas|do you wait for|verb>? = Who are you waiting for?
    lesson: personal-a
  llamar:
    verb: llamar = to call
    forms: { I: llamo, he or she: llama, we: llamamos }
    example: <Voy a llamar|I am going to call|verb> <al doctor|the doctor|object>. = I'm going to call the doctor.
    lesson: personal-a
  leer:
    verb: leer = to read
    forms: { I: leo, he or she: lee, we: leemos }
    example: <Leo|I read|verb> <un poco|a little|detail> <antes de dormir|before sleeping|time>. = I read a little before going to sleep.
    lesson: present-er-ir
  escribir:
    verb: escribir = to write
    forms: { I: escribo, we: escribimos, past participle: escrito }
    example: <Escribes|you write|verb> <muy bien|very well|detail> <en español|in Spanish|detail>. = You write very well in Spanish.
    lesson: present-er-ir
  aprender:
    verb: aprender = to learn
    forms: { I: aprendo, he or she: aprende, we: aprendemos }
    example: <Los niños|the children|subject> <aprenden|learn|verb> <rápido|fast|detail>. = Children learn fast.
    lesson: present-er-ir
  ver:
    verb: ver = to see, to watch
    forms: { I: veo, he or she: ve, past participle: visto }
    example: <No|not|negation> <veo|I see|verb> <a Marta|Marta|object>. = I can't see Marta.
    lesson: personal-a
  querer:
    verb: querer = to want, to love
    forms: { I: quiero, he or she: quiere, we: queremos }
    note: With a person it means "to love", as in *te quiero*.
    example: <Queremos|we want|verb> <una mesa para cuatro|a table for four|object>. = We'd like a table for four.
    lesson: stem-changing-verbs
  poder:
    verb: poder = to be able to, can
    forms: { I: puedo, he or she: puede, we: podemos }
    example: <Hoy|today|time> <no|not|negation> <puedo ir|I can go|verb>. = I can't go today.
    lesson: stem-changing-verbs
  dormir:
    verb: dormir = to sleep
    forms: { I: duermo, he or she: duerme, we: dormimos }
    example: ¿<Cuántas horas|how many hours|question> <duermes|do you sleep|verb>? = How many hours do you sleep?
    lesson: stem-changing-verbs
  entender:
    verb: entender = to understand
    forms: { I: entiendo, he or she: entiende, we: entendemos }
    example: <No|not|negation> <entiendo|I understand|verb> <este mapa|this map|object>. = I don't understand this map.
    lesson: stem-changing-verbs
  jugar:
    verb: jugar = to play (a game or sport)
    forms: { I: juego, he or she: juega, we: jugamos }
    note: To play an instrument is *tocar*.
    example: <Mi abuelo|my grandfather|subject> <juega|plays|verb> <dominó|dominoes|object> <con sus amigos|with his friends|detail>. = My grandfather plays dominoes with his friends.
    lesson: stem-changing-verbs
  gustar:
    verb: gustar = to be pleasing, to like
    forms: { one thing: gusta, several things: gustan }
    note: The verb agrees with the thing that is liked, not with the person who likes it.
    example: <No|not|negation> <me|to me|recipient> <gustan|are pleasing|verb> <las aceitunas|the olives|subject>. = I don't like olives.
    lesson: gustar
