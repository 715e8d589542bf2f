level: A2
title: Talking about the weekend
setting: Monday morning at the office coffee machine in Genoa.
partner: { name: Davide, role: colleague and friend }
goals:
  tell-event: Say what you did at the weekend
  describe-scene: Describe what the weather or the place was like
  ask-back: Ask about Davide's weekend
phrases:
  - <Ho fatto|I made|verb> <una gita|a trip|object>. = I went on a day trip.
  - <Siamo andati|we went|verb> <al mare|to the sea|place>. = We went to the seaside.
  - <Faceva|it made|verb> <caldo|heat|object>. = It was hot.
  - <C'era|there was|verb> <molta gente|much people|subject>. = There were a lot of people.
  - <Che cosa|what|question> <hai fatto|did you do|verb>? = What did you do?
dialogue:
  - partner: <Ciao|hi|expression>! <Che cosa|what|question> <hai fatto|did you do|verb> <nel fine settimana|in the weekend|time>? = Hi! What did you do at the weekend?
  - learner: <Ho fatto|I made|verb> <una gita|a trip|object> <alle Cinque Terre|to the Cinque Terre|place> <con due amici|with two friends|detail>. = I took a trip to the Cinque Terre with two friends.
    goal: tell-event
  - partner: <Che bello|how nice|expression>! <Com'era|how was|question> <il tempo|the weather|subject>? = How nice! What was the weather like?
  - learner: <C'era|there was|verb> <il sole|the sun|subject> <e|and|connector> <faceva|it made|verb> <caldo|heat|object>. = It was sunny and hot.
    goal: describe-scene
  - partner: <Avete fatto|did you make|verb> <il bagno|the bath|object>? = Did you go for a swim?
  - learner: <Sì|yes|expression>, <a Monterosso|at Monterosso|place>. <E|and|connector> <tu|you|subject> <che cosa|what|question> <hai fatto|did you do|verb>? = Yes, at Monterosso. And what did you do?
    goal: ask-back
  - partner: <Sono andato|I went|verb> <da mia nonna|to my grandmother's|place>. <Era|it was|verb> <il suo compleanno|her birthday|complement>. = I went to my grandmother's. It was her birthday.
  - learner: <Avete mangiato|did you eat|verb> <bene|well|detail>? = Did you eat well?
  - partner: <Benissimo|very well|detail>! <Ha preparato|she prepared|verb> <le trofie al pesto|the trofie with pesto|object>. = Very well! She made trofie with pesto.
  - learner: <Che fortuna|what luck|expression>! <Adoro|I adore|verb> <il pesto|the pesto|object>. = Lucky you! I love pesto.
  - partner: <Allora|then|connector> <domani|tomorrow|time> <ti|to you|recipient> <porto|I bring|verb> <la ricetta|the recipe|object>. = Then I'll bring you the recipe tomorrow.
