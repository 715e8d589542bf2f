level: A1
title: Buying a bus ticket
setting: A ticket counter at the Central del Norte bus station in Mexico City.
partner: { name: Raúl, role: ticket clerk }
goals:
  ask-for-ticket: Ask for a ticket to Guanajuato
  ask-departure: Ask what time the bus leaves
  choose-seat: Choose a seat
phrases:
  - <Necesito|I need|verb> <un boleto a Guanajuato|a ticket to Guanajuato|object>. = I need a ticket to Guanajuato.
  - <De ida y vuelta|of going and return|detail>, <por favor|please|expression>. = A return, please.
  - ¿<A qué hora|at what hour|question> <sale|leaves|verb> <el autobús|the bus|subject>? = What time does the bus leave?
  - <Prefiero|I prefer|verb> <ventanilla|window|object>. = I prefer a window seat.
  - ¿<Dónde|where|question> <está|is|verb> <la sala de espera|the room of waiting|subject>? = Where is the waiting room?
dialogue:
  - partner: <Buenos días|good days|expression>. ¿<Adónde|to where|question> <viaja|do you travel|verb>? = Good morning. Where are you travelling to?
  - learner: <Necesito|I need|verb> <un boleto a Guanajuato|a ticket to Guanajuato|object>. = I need a ticket to Guanajuato.
    goal: ask-for-ticket
  - partner: ¿<Sencillo|single|complement> <o|or|connector> <de ida y vuelta|of going and return|complement>? = One way or return?
  - learner: <Sencillo|single|complement>. ¿<A qué hora|at what hour|question> <sale|leaves|verb> <el autobús|the bus|subject>? = One way. What time does the bus leave?
    goal: ask-departure
  - partner: <A las diez y media|at the ten and half|time>. ¿<Quiere|do you want|verb> <ventanilla o pasillo|window or aisle|object>? = At half past ten. Would you like window or aisle?
  - learner: <Prefiero|I prefer|verb> <ventanilla|window|object>. = I prefer a window seat.
    goal: choose-seat
  - partner: <Tiene|you have|verb> <el asiento doce|the seat twelve|object>. ¿<Cómo|how|question> <va a pagar|are you going to pay|verb>? = You have seat twelve. How are you going to pay?
  - learner: <Con tarjeta|with card|detail>. ¿<Dónde|where|question> <espero|do I wait|verb>? = By card. Where do I wait?
  - partner: <En la sala dos|in the room two|place>, <a la derecha|to the right|place>. = In waiting room two, on the right.
  - learner: <Muchas gracias|many thanks|expression>. = Thank you very much.
  - partner: <Aquí|here|place> <está|is|verb> <su boleto|your ticket|subject>. ¡<Buen viaje|good trip|expression>! = Here's your ticket. Have a good trip!
