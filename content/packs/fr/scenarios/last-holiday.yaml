level: A2
title: Back from holiday
setting: The office coffee machine in Montpellier on the first Monday of September. You and your colleague say tu.
partner: { name: Aminata, role: colleague }
goals:
  say-destination: Say where you went
  describe-activity: Tell her something that you did
  ask-back: Ask about her holiday
phrases:
  - <J'|I|subject><ai passé|have spent|verb> <une semaine|a week|object> <en Corse|in Corsica|place>. = I spent a week in Corsica.
  - <Nous|we|subject> <avons visité|have visited|verb> <des villages|some villages|object>. = We visited some villages.
  - <Il|it|subject> <faisait|was making|verb> <très chaud|very hot|complement>. = It was very hot.
  - <C'|it|subject><était|was|verb> <magnifique|magnificent|complement>. = It was wonderful.
  - <Et|and|connector> <toi|you|topic>, <qu'est-ce que|what|question> <tu|you|subject> <as fait|have done|verb> ? = And what did you do?
dialogue:
  - partner: <Salut|hi|expression> ! <Tu|you|subject> <as passé|have spent|verb> <de bonnes vacances|some good holidays|object> ? = Hi! Did you have a good holiday?
  - learner: <Oui|yes|expression>, <j'|I|subject><ai passé|have spent|verb> <deux semaines|two weeks|object> <en Corse|in Corsica|place>. = Yes, I spent two weeks in Corsica.
    goal: say-destination
  - partner: <Quelle chance|what luck|expression> ! <Qu'est-ce que|what|question> <tu|you|subject> <as fait|have done|verb> <là-bas|over there|place> ? = Lucky you! What did you do there?
  - learner: <J'|I|subject><ai fait|have done|verb> <de la randonnée|some hiking|object> <et|and|connector> <j'|I|subject><ai visité|have visited|verb> <Bonifacio|Bonifacio|object>. = I went hiking and I visited Bonifacio.
    goal: describe-activity
  - partner: <Il|it|subject> <faisait|was making|verb> <beau|fine|complement> ? = Was the weather good?
  - learner: <Oui|yes|expression>, <et|and|connector> <la mer|the sea|subject> <était|was|verb> <chaude|warm|complement>. = Yes, and the sea was warm.
  - partner: <Ça|that|subject> <donne|gives|verb> <envie|desire|object> ! = That makes me want to go!
  - learner: <Et|and|connector> <toi|you|topic>, <tu|you|subject> <es allée|have gone|verb> <où|where|question> ? = And where did you go?
    goal: ask-back
  - partner: <Je|I|subject> <suis allée|have gone|verb> <à Dakar|to Dakar|place> <pour le mariage de ma cousine|for the wedding of my cousin|detail>. = I went to Dakar for my cousin's wedding.
  - learner: <Génial|brilliant|expression> ! <Tu|you|subject> <as pris|have taken|verb> <des photos|some photos|object> ? = Brilliant! Did you take any photos?
  - partner: <Des centaines|some hundreds|object> ! <On|we|subject> <les|them|object> <regarde|look at|verb> <à midi|at noon|time> ? = Hundreds! Shall we look at them at lunchtime?
