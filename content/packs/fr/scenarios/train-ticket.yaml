level: A1
title: Buying a train ticket
setting: The ticket office at Saint-Charles station in Marseille. You want to spend a day in Avignon.
partner: { name: Sandrine, role: ticket clerk }
goals:
  ask-ticket: Ask for a ticket to your destination
  ask-time: Ask when the train leaves
  ask-platform: Ask which platform it leaves from
phrases:
  - <Je|I|subject> <voudrais|would like|verb> <un billet pour Avignon|a ticket for Avignon|object>. = I'd like a ticket to Avignon.
  - <Un aller simple|a simple going|object>, <s'il vous plaît|please|expression>. = A single, please.
  - <Un aller-retour|a going-return|object>, <s'il vous plaît|please|expression>. = A return, please.
  - <Le train|the train|subject> <part|leaves|verb> <à quelle heure|at what hour|question> ? = What time does the train leave?
  - <C'|it|subject><est|is|verb> <quelle voie|which track|question> ? = Which platform is it?
dialogue:
  - partner: <Bonjour|hello|expression> ! <Vous|you|subject> <allez|go|verb> <où|where|question> ? = Hello! Where are you going?
  - learner: <Bonjour|hello|expression>. <Je|I|subject> <voudrais|would like|verb> <un billet pour Avignon|a ticket for Avignon|object>. = Hello. I'd like a ticket to Avignon.
    goal: ask-ticket
  - partner: <Un aller simple|a simple going|object> <ou|or|connector> <un aller-retour|a going-return|object> ? = A single or a return?
  - learner: <Un aller-retour|a going-return|object>, <pour aujourd'hui|for today|time>. = A return, for today.
  - partner: <Ça|that|subject> <fait|makes|verb> <quarante-six euros|forty-six euros|object>. = That comes to forty-six euros.
  - learner: <Voilà|there it is|expression>. <Le prochain train|the next train|subject> <part|leaves|verb> <à quelle heure|at what hour|question> ? = Here you are. What time does the next train leave?
    goal: ask-time
  - partner: <Il|it|subject> <part|leaves|verb> <à neuf heures vingt|at nine hours twenty|time>. = It leaves at twenty past nine.
  - learner: <C'|it|subject><est|is|verb> <quelle voie|which track|question> ? = Which platform is it?
    goal: ask-platform
  - partner: <C'|it|subject><est|is|verb> <la voie E|the track E|complement>. <Le train|the train|subject> <est|is|verb> <direct|direct|complement>. = It's platform E. The train is direct.
  - learner: <Merci beaucoup|thanks a lot|expression>. <Au revoir|goodbye|expression> ! = Thank you very much. Goodbye!
  - partner: <Au revoir|goodbye|expression> <et|and|connector> <bon voyage|good journey|expression> ! = Goodbye, and have a good trip!
