level: B2
title: A job interview
setting: A logistics company on Avenida Paulista, São Paulo. You have applied to be a project manager.
partner: { name: Helena, role: operations director }
goals:
  present-experience: Summarise your experience
  reflect-on-setback: Describe a setback and what you would have done differently
  ask-conditions: Ask about the working conditions
phrases:
  - <Atuo|I work|verb> <nessa área|in this field|place> <há seis anos|for six years|time>. = I've been working in this field for six years.
  - <Embora|although|connector> <o prazo|the deadline|subject> <fosse|was|verb> <curto|short|complement>, <cumprimos|we met|verb> <a meta|the target|object>. = Although the deadline was tight, we met the target.
  - <Eu|I|subject> <teria agido|would have acted|verb> <de outra forma|in another way|detail>. = I would have acted differently.
  - <Seria|would it be|verb> <possível|possible|complement> <conversarmos sobre o salário|for us to talk about the salary|subject>? = Could we talk about the salary?
  - <Fico|I remain|verb> <à disposição|at the disposal|complement>. = Do get in touch if you need anything.
dialogue:
  - partner: <Obrigada|thank you|expression> <por ter vindo|for having come|detail>. <Para começarmos|for us to begin|detail>, <poderia resumir|could you summarise|verb> <a sua trajetória|your career path|object>? = Thank you for coming. To begin, could you sum up your career?
  - learner: <Atuo|I work|verb> <em logística|in logistics|place> <há seis anos|for six years|time> <e|and|connector> <ultimamente|lately|time> <tenho coordenado|I have been coordinating|verb> <equipes internacionais|international teams|object>. = I've worked in logistics for six years, and lately I've been coordinating international teams.
    goal: present-experience
  - partner: <Fale|speak|verb> <de um projeto|of a project|object> <que não tenha saído como previsto|that did not turn out as foreseen|detail>. = Tell me about a project that didn't go to plan.
  - learner: <Perdemos|we lost|verb> <um cliente|a client|object> <por causa de um atraso|because of a delay|detail>. <Se|if|connector> <eu|I|subject> <o|him|object> <tivesse avisado|had warned|verb> <antes|earlier|time>, <ele|he|subject> <teria entendido|would have understood|verb>. = We lost a client because of a delay. If I had warned him earlier, he would have understood.
    goal: reflect-on-setback
  - partner: <E|and|connector> <o que|what|question> <mudou|changed|verb> <na sua forma de trabalhar|in your way of working|detail> <desde então|since then|time>? = And what has changed in the way you work since then?
  - learner: <Aconteça o que acontecer|happen what may happen|detail>, <mantenho|I keep|verb> <o cliente|the client|object> <informado|informed|complement>. = Whatever happens, I keep the client informed.
  - partner: <Valorizamos|we value|verb> <muito|a lot|detail> <isso|that|object>. <Há|is there|verb> <algo que você queira perguntar|something that you want to ask|object>? = We value that highly. Is there anything you'd like to ask?
  - learner: <É|is it|verb> <comum|common|complement> <os gerentes trabalharem de casa|for the managers to work from home|subject>? = Is it common for managers to work from home?
    goal: ask-conditions
  - partner: <É|it is|verb>, <desde que|provided that|connector> <venham|they come|verb> <ao escritório|to the office|place> <duas vezes por semana|twice per week|time>. = It is, provided they come to the office twice a week.
  - learner: <Perfeito|perfect|expression>. <Caso|in case|connector> <precise|you need|verb> <de referências|of references|object>, <posso enviá-las|I can send them|verb> <hoje|today|time>. = Perfect. Should you need references, I can send them today.
  - partner: <Envie|send|verb>, <por favor|please|expression>. <Seja qual for a decisão|whatever the decision is|detail>, <vamos responder|we are going to reply|verb> <até sexta|by Friday|time>. = Please do. Whatever the decision, we'll reply by Friday.
