level: A2
title: Making weekend plans
setting: Your friend Hugo rings you on a Thursday evening in Rennes. You call each other tu.
partner: { name: Hugo, role: friend }
goals:
  say-availability: Say when you are free
  suggest-activity: Suggest something to do
  arrange-meeting: Agree on a time and place to meet
phrases:
  - <Tu|you|subject> <es|are|verb> <libre|free|complement> <dimanche|Sunday|time> ? = Are you free on Sunday?
  - <On|we|subject> <peut aller|can go|verb> <à la mer|to the sea|place>. = We can go to the seaside.
  - <Samedi|Saturday|time>, <je|I|subject> <ne|not|negation> <peux|can|verb> <pas|not|negation>. = I can't on Saturday.
  - <On|we|subject> <se retrouve|meet each other|verb> <à quelle heure|at what hour|question> ? = What time shall we meet?
  - <Ça|that|subject> <marche|works|verb> ! = That works!
dialogue:
  - partner: <Salut|hi|expression> ! <Tu|you|subject> <es|are|verb> <libre|free|complement> <ce week-end|this weekend|time> ? = Hi! Are you free this weekend?
  - learner: <Samedi|Saturday|time>, <je|I|subject> <travaille|work|verb>, <mais|but|connector> <je|I|subject> <suis|am|verb> <libre|free|complement> <dimanche|Sunday|time>. = I'm working on Saturday, but I'm free on Sunday.
    goal: say-availability
  - partner: <Super|great|expression> ! <Qu'est-ce que|what|question> <tu|you|subject> <veux faire|want to do|verb> ? = Great! What do you want to do?
  - learner: <On|we|subject> <peut aller|can go|verb> <à Saint-Malo|to Saint-Malo|place>. <Il|it|subject> <va faire|is going to make|verb> <beau|fine|complement>. = We can go to Saint-Malo. The weather is going to be nice.
    goal: suggest-activity
  - partner: <Bonne idée|good idea|expression> ! <Tu|you|subject> <préfères|prefer|verb> <le train ou la voiture|the train or the car|object> ? = Good idea! Would you rather go by train or by car?
  - learner: <Le train|the train|object>. <C'|it|subject><est|is|verb> <plus pratique|more practical|complement>. = By train. It's more convenient.
  - partner: <D'accord|agreed|expression>. <On|we|subject> <se retrouve|meet each other|verb> <où|where|question> ? = OK. Where shall we meet?
  - learner: <Devant la gare|in front of the station|place>, <à neuf heures et demie|at nine hours and half|time> ? = In front of the station at half past nine?
    goal: arrange-meeting
  - partner: <Ça|that|subject> <marche|works|verb>. <J'|I|subject><apporte|bring|verb> <des sandwichs|some sandwiches|object> ? = That works. Shall I bring sandwiches?
  - learner: <Non|no|expression>, <on|we|subject> <va manger|are going to eat|verb> <des crêpes|some pancakes|object> ! = No, we're going to eat crêpes!
  - partner: <Encore mieux|even better|expression>. <À dimanche|until Sunday|expression> ! = Even better. See you on Sunday!
