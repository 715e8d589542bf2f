level: A2
title: Checking in at a guesthouse
setting: The front desk of a small pousada in the historic centre of Paraty.
partner: { name: Tiago, role: receptionist }
goals:
  confirm-booking: Say that you have a booking and for how long
  ask-breakfast: Ask what time breakfast is
  ask-recommendation: Ask for a place to have dinner
phrases:
  - <Fiz|I made|verb> <uma reserva|a booking|object> <para três noites|for three nights|time>. = I booked for three nights.
  - <A que horas|at what hours|question> <é|is|verb> <o café da manhã|the coffee of the morning|subject>? = What time is breakfast?
  - <O quarto|the room|subject> <tem|has|verb> <ar-condicionado|air conditioning|object>? = Does the room have air conditioning?
  - <Você|you|subject> <conhece|know|verb> <um bom restaurante|a good restaurant|object> <por aqui|around here|place>? = Do you know a good restaurant around here?
  - <Qual|which|question> <é|is|verb> <a senha da internet|the password of the internet|subject>? = What's the internet password?
dialogue:
  - partner: <Boa tarde|good afternoon|expression>! <Como|how|question> <posso ajudar|can I help|verb>? = Good afternoon! How can I help?
  - learner: <Fiz|I made|verb> <uma reserva|a booking|object> <para três noites|for three nights|time>. = I booked for three nights.
    goal: confirm-booking
  - partner: <Ótimo|great|expression>. <Posso ver|can I see|verb> <um documento|a document|object>? = Great. May I see some ID?
  - learner: <Aqui|here|place> <está|is|verb> <o meu passaporte|my passport|subject>. = Here is my passport.
  - partner: <Obrigado|thank you|expression>. <Seu quarto|your room|subject> <fica|is located|verb> <no primeiro andar|on the first floor|place>. = Thank you. Your room is on the first floor.
  - learner: <A que horas|at what hours|question> <é|is|verb> <o café da manhã|the coffee of the morning|subject>? = What time is breakfast?
    goal: ask-breakfast
  - partner: <Das sete às dez|from seven to ten|time>, <no jardim|in the garden|place>. = From seven to ten, in the garden.
  - learner: <Você|you|subject> <conhece|know|verb> <um bom lugar para jantar|a good place to dine|object>? = Do you know a good place for dinner?
    goal: ask-recommendation
  - partner: <O restaurante ao lado da igreja|the restaurant beside the church|subject> <tem|has|verb> <o melhor peixe da cidade|the best fish of the town|object>. = The restaurant next to the church has the best fish in town.
  - learner: <Preciso reservar|do I need to book|verb> <uma mesa|a table|object>? = Do I need to book a table?
  - partner: <Não|no|expression>, <mas|but|connector> <chegue|arrive|verb> <cedo|early|time>. <Aqui|here|place> <está|is|verb> <a sua chave|your key|subject>. = No, but get there early. Here is your key.
