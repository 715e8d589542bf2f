level: A1
title: Asking the way
setting: The Place de la Bourse in Bordeaux. You want to see the cathedral, and your phone is flat.
partner: { name: Françoise, role: passer-by }
goals:
  ask-place: Ask where the cathedral is
  ask-distance: Ask whether it is far
  say-thanks: Thank her for her help
phrases:
  - <Excusez-moi|excuse me|expression>, <où|where|question> <est|is|verb> <la cathédrale|the cathedral|subject> ? = Excuse me, where is the cathedral?
  - <Je|I|subject> <cherche|look for|verb> <la gare|the station|object>. = I'm looking for the station.
  - <C'|it|subject><est|is|verb> <loin|far|place> ? = Is it far?
  - <C'|it|subject><est|is|verb> <à gauche|to left|place> <ou|or|connector> <à droite|to right|place> ? = Is it on the left or on the right?
  - <Merci|thanks|expression> <pour votre aide|for your help|detail>. = Thank you for your help.
dialogue:
  - partner: <Bonjour|hello|expression> ! <Vous|you|subject> <cherchez|look for|verb> <quelque chose|something|object> ? = Hello! Are you looking for something?
  - learner: <Bonjour, madame|hello, madam|expression>. <Où|where|question> <est|is|verb> <la cathédrale|the cathedral|subject>, <s'il vous plaît|please|expression> ? = Hello. Where is the cathedral, please?
    goal: ask-place
  - partner: <Vous|you|subject> <allez|go|verb> <tout droit|all straight|place>, <puis|then|connector> <vous|you|subject> <tournez|turn|verb> <à droite|to right|place>. = You go straight on, then you turn right.
  - learner: <C'|it|subject><est|is|verb> <loin|far|place> ? = Is it far?
    goal: ask-distance
  - partner: <Non|no|expression>, <c'|it|subject><est|is|verb> <à quinze minutes|at fifteen minutes|place> <à pied|on foot|detail>. = No, it's a fifteen-minute walk.
  - learner: <Il y a|there is|verb> <un tram|a tram|object> ? = Is there a tram?
  - partner: <Oui|yes|expression>, <mais|but|connector> <c'|it|subject><est|is|verb> <une jolie promenade|a pretty walk|complement>. = Yes, but it's a lovely walk.
  - learner: <Alors|so|connector>, <tout droit|all straight|place>, <puis|then|connector> <à droite|to right|place> ? = So, straight on, then right?
  - partner: <Oui|yes|expression>. <La cathédrale|the cathedral|subject> <est|is|verb> <sur une grande place|on a big square|place>. = Yes. The cathedral is in a big square.
  - learner: <Merci beaucoup|thanks a lot|expression> <pour votre aide|for your help|detail> ! = Thank you very much for your help!
    goal: say-thanks
  - partner: <Je vous en prie|I beg you of it|expression>. <Bonne visite|good visit|expression> ! = You're welcome. Enjoy your visit!
