level: A1
title: Checking in at a hotel
setting: The front desk of a small hotel in the Petite France quarter of Strasbourg, early in the evening.
partner: { name: Antoine, role: receptionist }
goals:
  give-reservation: Say that you have a reservation
  ask-breakfast: Ask what time breakfast is
  ask-wifi: Ask for the wifi password
phrases:
  - <J'|I|subject><ai|have|verb> <une réservation|a reservation|object>. = I have a reservation.
  - <C'|it|subject><est|is|verb> <pour deux nuits|for two nights|time>. = It's for two nights.
  - <Le petit déjeuner|the breakfast|subject> <est|is|verb> <à quelle heure|at what hour|question> ? = What time is breakfast?
  - <Quel|what|question> <est|is|verb> <le code du wifi|the code of the wifi|subject> ? = What's the wifi password?
  - <Il y a|there is|verb> <un ascenseur|a lift|object> ? = Is there a lift?
dialogue:
  - partner: <Bonsoir|good evening|expression> <et|and|connector> <bienvenue|welcome|expression> ! <Je|I|subject> <peux|can|verb> <vous|you|object> <aider|help|verb> ? = Good evening and welcome! Can I help you?
  - learner: <Bonsoir|good evening|expression>. <J'|I|subject><ai|have|verb> <une réservation|a reservation|object> <pour deux nuits|for two nights|time>. = Good evening. I have a reservation for two nights.
    goal: give-reservation
  - partner: <Très bien|very well|expression>. <C'|it|subject><est|is|verb> <à quel nom|at what name|question> ? = Certainly. What name is it under?
  - learner: <Au nom de Taylor|at the name of Taylor|detail>. = Under the name Taylor.
  - partner: <Voici|here is|expression> <votre clé|your key|object>. <Vous|you|subject> <avez|have|verb> <la chambre douze|the room twelve|object>. = Here's your key. You're in room twelve.
  - learner: <Merci|thanks|expression>. <Le petit déjeuner|the breakfast|subject> <est|is|verb> <à quelle heure|at what hour|question> ? = Thank you. What time is breakfast?
    goal: ask-breakfast
  - partner: <De sept heures|from seven hours|time> <à dix heures|to ten hours|time>. = From seven to ten.
  - learner: <Et|and|connector> <quel|what|question> <est|is|verb> <le code du wifi|the code of the wifi|subject> ? = And what's the wifi password?
    goal: ask-wifi
  - partner: <Il|it|subject> <est|is|verb> <sur la table|on the table|place>, <dans votre chambre|in your room|place>. = It's on the table in your room.
  - learner: <Parfait|perfect|expression>. <Où|where|question> <est|is|verb> <l'ascenseur|the lift|subject> ? = Perfect. Where is the lift?
  - partner: <Juste derrière vous|just behind you|place>. <Bon séjour|good stay|expression> ! = Just behind you. Enjoy your stay!
