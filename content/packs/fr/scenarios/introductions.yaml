level: A1
title: Meeting a neighbour
setting: The yearly neighbours' party in the courtyard of a block of flats in the Croix-Rousse district of Lyon.
partner: { name: Julien, role: neighbour }
goals:
  give-name: Say your name
  say-origin: Say where you are from
  ask-job: Ask what Julien does for a living
phrases:
  - <Je|I|subject> <m'appelle|call myself|verb> <Alex|Alex|complement>. = My name is Alex.
  - <Je|I|subject> <suis|am|verb> <de Londres|from London|place>. = I'm from London.
  - <Vous|you|subject> <êtes|are|verb> <d'où|from where|question> ? = Where are you from?
  - <Qu'est-ce que|what|question> <vous|you|subject> <faites|do|verb> <dans la vie|in the life|detail> ? = What do you do for a living?
  - <Je|I|subject> <parle|speak|verb> <un peu|a little|detail> <français|French|object>. = I speak a little French.
dialogue:
  - partner: <Bonsoir|good evening|expression> ! <Je|I|subject> <suis|am|verb> <Julien|Julien|complement>. <Comment|how|question> <vous appelez-vous|do you call yourself|verb> ? = Good evening! I'm Julien. What's your name?
  - learner: <Bonsoir|good evening|expression> ! <Je|I|subject> <m'appelle|call myself|verb> <Alex|Alex|complement>. = Good evening! My name is Alex.
    goal: give-name
  - partner: <Enchanté|delighted|expression> ! <Vous|you|subject> <êtes|are|verb> <d'où|from where|question> ? = Nice to meet you! Where are you from?
  - learner: <Je|I|subject> <suis|am|verb> <de Londres|from London|place>. <Et|and|connector> <vous|you|subject> ? = I'm from London. And you?
    goal: say-origin
  - partner: <Je|I|subject> <suis|am|verb> <de Grenoble|from Grenoble|place>, <mais|but|connector> <je|I|subject> <travaille|work|verb> <à Lyon|in Lyon|place>. = I'm from Grenoble, but I work in Lyon.
  - learner: <Qu'est-ce que|what|question> <vous|you|subject> <faites|do|verb> <dans la vie|in the life|detail> ? = What do you do for a living?
    goal: ask-job
  - partner: <Je|I|subject> <suis|am|verb> <cuisinier|cook|complement>. <Et|and|connector> <vous|you|subject> ? = I'm a cook. And you?
  - learner: <Je|I|subject> <suis|am|verb> <journaliste|journalist|complement>. = I'm a journalist.
  - partner: <C'|that|subject><est|is|verb> <intéressant|interesting|complement> ! <Vous|you|subject> <aimez|like|verb> <le quartier|the neighbourhood|object> ? = That's interesting! Do you like the neighbourhood?
  - learner: <Oui|yes|expression>, <il|it|subject> <est|is|verb> <très joli|very pretty|complement>. = Yes, it's very pretty.
  - partner: <Alors|then|connector>, <bienvenue|welcome|expression> <à Lyon|to Lyon|place> ! = Well, welcome to Lyon!
