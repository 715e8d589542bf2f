level: A2
title: Checking in at a hotel
setting: The reception desk of a small courtyard hotel in San Cristóbal de las Casas.
partner: { name: Mariana, role: receptionist }
goals:
  give-reservation: Say that you have a reservation
  request-room: Ask for a quiet room
  ask-breakfast: Ask about breakfast
phrases:
  - <Tengo|I have|verb> <una reservación|a reservation|object> <para tres noches|for three nights|time>. = I have a reservation for three nights.
  - ¿<Tiene|do you have|verb> <una habitación más tranquila|a quieter room|object>? = Do you have a quieter room?
  - ¿<El desayuno|the breakfast|subject> <está|is|verb> <incluido|included|complement>? = Is breakfast included?
  - ¿<Cuál|which|question> <es|is|verb> <la contraseña del wifi|the password of the wifi|subject>? = What is the wifi password?
dialogue:
  - partner: <Buenas noches|good nights|expression>. ¿<En qué|in what|question> <le|to you|recipient> <puedo ayudar|can I help|verb>? = Good evening. How can I help you?
  - learner: <Hice|I made|verb> <una reservación|a reservation|object> <para tres noches|for three nights|time>. = I made a reservation for three nights.
    goal: give-reservation
  - partner: <Muy bien|very well|expression>. ¿<Me|to me|recipient> <permite|do you allow|verb> <su pasaporte|your passport|object>? = Very good. May I see your passport?
  - learner: <Claro|of course|expression>, <aquí|here|place> <lo|it|object> <tiene|you have|verb>. = Of course, here it is.
  - partner: <Gracias|thanks|expression>. <Su habitación|your room|subject> <da|gives|verb> <a la calle|onto the street|place>. = Thank you. Your room faces the street.
  - learner: ¿<Tiene|do you have|verb> <una más tranquila|a quieter one|object>? <Me despierto|I wake up|verb> <fácilmente|easily|detail>. = Do you have a quieter one? I wake up easily.
    goal: request-room
  - partner: <Sí|yes|expression>, <le|to you|recipient> <doy|I give|verb> <la ocho|the eight|object>, <junto al jardín|next to the garden|place>. = Yes, I'll give you number eight, next to the garden.
  - learner: <Perfecto|perfect|expression>. ¿<A qué hora|at what hour|question> <sirven|do you serve|verb> <el desayuno|the breakfast|object>? = Perfect. What time do you serve breakfast?
    goal: ask-breakfast
  - partner: <Lo|it|object> <servimos|we serve|verb> <de siete a diez|from seven to ten|time> <en el patio|in the courtyard|place>. = We serve it from seven to ten in the courtyard.
  - learner: <Gracias|thanks|expression>. <Voy a bajar|I am going to come down|verb> <temprano|early|time>. = Thanks. I'll come down early.
  - partner: <Aquí|here|place> <tiene|you have|verb> <su llave|your key|object>. ¡<Que descanse|may you rest|expression>! = Here is your key. Sleep well!
