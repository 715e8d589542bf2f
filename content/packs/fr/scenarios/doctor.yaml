level: B1
title: At the doctor's
setting: A doctor's surgery in Annecy, the day after you hurt your ankle on a mountain path.
partner: { name: Docteur Morel, role: family doctor }
goals:
  explain-accident: Explain how you hurt yourself
  describe-pain: Describe the pain
  ask-advice: Ask what you should do to recover
phrases:
  - <Je|I|subject> <me suis tordu|twisted to myself|verb> <la cheville|the ankle|object>. = I twisted my ankle.
  - <Ça|it|subject> <me|to me|recipient> <fait mal|does harm|verb> <quand je marche|when I walk|time>. = It hurts when I walk.
  - <La douleur|the pain|subject> <m'|me|object><empêche|prevents|verb> <de dormir|from sleeping|detail>. = The pain keeps me awake.
  - <Qu'est-ce que|what|question> <je|I|subject> <devrais éviter|should avoid|verb> ? = What should I avoid?
  - <J'|I|subject><ai besoin|have need|verb> <d'une ordonnance|of a prescription|object> ? = Do I need a prescription?
dialogue:
  - partner: <Bonjour|hello|expression>, <asseyez-vous|seat yourself|verb>. <Qu'est-ce qui|what|question> <vous|to you|recipient> <est arrivé|has happened|verb> ? = Hello, take a seat. What happened to you?
  - learner: <Je|I|subject> <me suis tordu|twisted to myself|verb> <la cheville|the ankle|object> <hier|yesterday|time> <en descendant un sentier|while going down a path|detail>. = I twisted my ankle yesterday going down a path.
    goal: explain-accident
  - partner: <Vous|you|subject> <avez pu continuer|were able to continue|verb> <à marcher|to walk|object> ? = Were you able to carry on walking?
  - learner: <Oui|yes|expression>, <mais|but|connector> <depuis ce matin|since this morning|time>, <ça|it|subject> <me|to me|recipient> <fait très mal|does much harm|verb> <quand je pose le pied|when I put down the foot|time>. = Yes, but since this morning it has really hurt when I put my foot down.
    goal: describe-pain
  - partner: <Voyons|let us see|verb> <ça|that|object>. <Ce|it|subject> <n'|not|negation><est|is|verb> <qu'|but|negation><une entorse|a sprain|complement>, <heureusement|fortunately|detail>. = Let's have a look. Luckily it's only a sprain.
  - learner: <Tant mieux|so much the better|expression>. <Qu'est-ce que|what|question> <je|I|subject> <devrais faire|should do|verb> <pour guérir vite|to heal fast|detail> ? = That's a relief. What should I do to get better quickly?
    goal: ask-advice
  - partner: <Il faut|it is necessary|verb> <que|that|connector> <vous|you|subject> <vous reposiez|rest yourself|verb> <et que|and that|connector> <vous|you|subject> <portiez|wear|verb> <une attelle|a splint|object>. = You need to rest and wear a splint.
  - learner: <Quand est-ce que|when is it that|question> <je|I|subject> <pourrai reprendre|will be able to resume|verb> <le sport|the sport|object> ? = When will I be able to do sport again?
  - partner: <Dans un mois|in a month|time>, <si|if|connector> <tout|all|subject> <va|goes|verb> <bien|well|detail>. = In a month, if all goes well.
  - learner: <Et|and|connector> <si|if|connector> <la douleur|the pain|subject> <continue|continues|verb> ? = And if the pain continues?
  - partner: <Dans ce cas|in that case|connector>, <revenez|come back|verb> <me|me|object> <voir|to see|verb>. <Voici|here is|expression> <votre ordonnance|your prescription|object>. = In that case, come back and see me. Here's your prescription.
