level: A1
title: Buying a train ticket
setting: The ticket office at Porta Nuova station in Verona.
partner: { name: Elena, role: ticket clerk }
goals:
  ask-ticket: Ask for a ticket to another city
  ask-time: Ask when the train leaves
  ask-platform: Ask which platform it leaves from
phrases:
  - <Vorrei|I would like|verb> <un biglietto per Venezia|a ticket for Venice|object>. = I'd like a ticket to Venice.
  - <Andata e ritorno|going and return|object>, <per favore|please|expression>. = A return, please.
  - <A che ora|at what hour|question> <parte|leaves|verb> <il treno|the train|subject>? = What time does the train leave?
  - <Da quale binario|from which platform|question> <parte|does it leave|verb>? = Which platform does it leave from?
  - <Devo cambiare|must I change|verb>? = Do I have to change?
dialogue:
  - partner: <Buongiorno|good day|expression>. <Dove|where|question> <deve andare|must you go|verb>? = Good morning. Where do you need to go?
  - learner: <Vorrei|I would like|verb> <un biglietto per Venezia|a ticket for Venice|object>. = I'd like a ticket to Venice.
    goal: ask-ticket
  - partner: <Solo andata|only going|object> <o|or|connector> <andata e ritorno|going and return|object>? = Single or return?
  - learner: <Solo andata|only going|object>. <A che ora|at what hour|question> <parte|leaves|verb> <il prossimo treno|the next train|subject>? = Single. What time does the next train leave?
    goal: ask-time
  - partner: <C'è|there is|verb> <un regionale|a regional train|subject> <alle dieci e venti|at ten and twenty|time>. = There's a regional train at twenty past ten.
  - learner: <Va bene|it goes well|expression>. <Devo cambiare|must I change|verb>? = That's fine. Do I have to change?
  - partner: <No|no|expression>, <è|it is|verb> <diretto|direct|complement>. <Sono|they are|verb> <undici euro|eleven euros|complement>. = No, it's direct. That's eleven euros.
  - learner: <Ecco|here it is|expression>. <Da quale binario|from which platform|question> <parte|does it leave|verb>? = Here you are. Which platform does it leave from?
    goal: ask-platform
  - partner: <Dal binario quattro|from platform four|place>. <Prima|first|time> <deve convalidare|you must validate|verb> <il biglietto|the ticket|object>. = From platform four. You have to validate the ticket first.
  - learner: <Grazie|thanks|expression>, <arrivederci|goodbye|expression>. = Thank you, goodbye.
  - partner: <Arrivederci|goodbye|expression> <e|and|connector> <buon viaggio|good journey|expression>! = Goodbye, and have a good trip!
