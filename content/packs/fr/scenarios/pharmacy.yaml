level: A2
title: At the pharmacy
setting: A pharmacy near the Place du Capitole in Toulouse. You have caught a cold.
partner: { name: Inès, role: pharmacist }
goals:
  describe-symptoms: Describe your symptoms
  say-duration: Say how long you have had them
  ask-dosage: Ask how often to take the medicine
phrases:
  - <J'|I|subject><ai|have|verb> <mal|pain|object> <à la gorge|at the throat|place>. = I have a sore throat.
  - <Je|I|subject> <tousse|cough|verb> <depuis deux jours|since two days|time>. = I've been coughing for two days.
  - <Vous|you|subject> <avez|have|verb> <quelque chose|something|object> <contre le rhume|against the cold|detail> ? = Do you have anything for a cold?
  - <Je|I|subject> <suis|am|verb> <allergique à l'aspirine|allergic to the aspirin|complement>. = I'm allergic to aspirin.
  - <Combien de fois|how many times|question> <par jour|per day|time> ? = How many times a day?
dialogue:
  - partner: <Bonjour|hello|expression> ! <Qu'est-ce que|what|question> <je|I|subject> <peux faire|can do|verb> <pour vous|for you|detail> ? = Hello! What can I do for you?
  - learner: <Bonjour|hello|expression>. <J'|I|subject><ai|have|verb> <mal|pain|object> <à la gorge|at the throat|place> <et|and|connector> <je|I|subject> <tousse|cough|verb>. = Hello. I have a sore throat and a cough.
    goal: describe-symptoms
  - partner: <Depuis quand|since when|question> ? = Since when?
  - learner: <Depuis deux jours|since two days|time>. <Ça|it|subject> <a commencé|has begun|verb> <lundi|Monday|time>. = For two days. It started on Monday.
    goal: say-duration
  - partner: <Vous|you|subject> <avez|have|verb> <de la fièvre|some fever|object> ? = Do you have a temperature?
  - learner: <Non|no|expression>, <mais|but|connector> <je|I|subject> <dors|sleep|verb> <mal|badly|detail>. = No, but I'm sleeping badly.
  - partner: <Alors|then|connector>, <je|I|subject> <vous|to you|recipient> <conseille|advise|verb> <ce sirop au miel|this syrup with honey|object>. = In that case I recommend this honey syrup.
  - learner: <Je|I|subject> <le|it|object> <prends|take|verb> <combien de fois|how many times|question> <par jour|per day|time> ? = How many times a day do I take it?
    goal: ask-dosage
  - partner: <Trois fois par jour|three times per day|time>, <après les repas|after the meals|time>. = Three times a day, after meals.
  - learner: <D'accord|agreed|expression>, <je|I|subject> <vais|am going|verb> <l'|it|object><essayer|to try|verb>. = All right, I'll try it.
  - partner: <Si|if|connector> <ça|it|subject> <continue|continues|verb>, <allez voir|go to see|verb> <un médecin|a doctor|object>. = If it carries on, go and see a doctor.
