level: A2
title: At the pharmacy
setting: A pharmacy in Barra, Salvador, the morning after a long day on the beach.
partner: { name: Patrícia, role: pharmacist }
goals:
  describe-symptom: Say what is wrong
  give-duration: Say when it started
  ask-instructions: Ask how to use what she offers
phrases:
  - <Estou|I am|verb> <com dor de cabeça|with pain of head|complement>. = I have a headache.
  - <Começou|it began|verb> <ontem à noite|yesterday at night|time>. = It started last night.
  - <Não|not|negation> <tenho|I have|verb> <nenhuma alergia|no allergy|object>. = I don't have any allergies.
  - <Quantas vezes|how many times|question> <por dia|per day|time>? = How many times a day?
  - <Preciso|do I need|verb> <de receita|of prescription|object>? = Do I need a prescription?
dialogue:
  - partner: <Bom dia|good day|expression>! <Em que|in what|question> <posso ajudar|can I help|verb>? = Good morning! How can I help?
  - learner: <Tomei|I took|verb> <muito sol|much sun|object> <e|and|connector> <minha pele|my skin|subject> <está ardendo|is stinging|verb>. = I got too much sun and my skin is stinging.
    goal: describe-symptom
  - partner: <Quando|when|question> <isso|that|subject> <começou|began|verb>? = When did that start?
  - learner: <Começou|it began|verb> <ontem à noite|yesterday at night|time>. = It started last night.
    goal: give-duration
  - partner: <Você|you|subject> <teve|had|verb> <febre|fever|object>? <Tem|do you have|verb> <alguma alergia|any allergy|object>? = Have you had a fever? Do you have any allergies?
  - learner: <Não|not|negation> <tive|I had|verb> <febre|fever|object> <e|and|connector> <não|not|negation> <tenho|I have|verb> <nenhuma alergia|no allergy|object>. = I haven't had a fever and I don't have any allergies.
  - partner: <Então|then|connector> <passe|apply|verb> <este creme|this cream|object> <e|and|connector> <beba|drink|verb> <bastante água|plenty of water|object>. = Then put this cream on and drink plenty of water.
  - learner: <Quantas vezes por dia|how many times per day|question> <eu|I|subject> <passo|apply|verb> <o creme|the cream|object>? = How many times a day do I put the cream on?
    goal: ask-instructions
  - partner: <Três vezes|three times|time>. <E|and|connector> <fique|stay|verb> <na sombra|in the shade|place> <por uns dias|for some days|time>. = Three times. And stay in the shade for a few days.
  - learner: <Está bem|it is well|expression>. <Vou levar|I am going to take|verb> <um protetor solar|a sunscreen|object> <também|also|detail>. = All right. I'll take some sunscreen too.
  - partner: <Boa ideia|good idea|expression>. <Em caso de febre|in case of fever|detail>, <procure|seek|verb> <um médico|a doctor|object>. <Melhoras|improvements|expression>! = Good idea. If you get a fever, see a doctor. Get well soon!
