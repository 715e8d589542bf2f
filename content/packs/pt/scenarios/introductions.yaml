level: A1
title: Meeting someone
setting: A Sunday barbecue at a friend's house in Campinas, São Paulo state.
partner: { name: Rafael, role: another guest }
goals:
  give-name: Say your name
  give-origin: Say where you are from
  ask-job: Ask what Rafael does
phrases:
  - <Meu nome|my name|subject> <é|is|verb> <Alex|Alex|complement>. = My name is Alex.
  - <Muito prazer|much pleasure|expression>! = Nice to meet you!
  - <Eu|I|subject> <sou|am|verb> <do Canadá|from the Canada|place>. = I'm from Canada.
  - <De onde|from where|question> <você|you|subject> <é|are|verb>? = Where are you from?
  - <O que|what|question> <você|you|subject> <faz|do|verb>? = What do you do?
dialogue:
  - partner: <Oi|hi|expression>! <Eu|I|subject> <sou|am|verb> <o Rafael|Rafael|complement>. <Qual|which|question> <é|is|verb> <o seu nome|your name|subject>? = Hi! I'm Rafael. What's your name?
  - learner: <Meu nome|my name|subject> <é|is|verb> <Alex|Alex|complement>. <Muito prazer|much pleasure|expression>! = My name is Alex. Nice to meet you!
    goal: give-name
  - partner: <Prazer|pleasure|expression>! <De onde|from where|question> <você|you|subject> <é|are|verb>? = Nice to meet you! Where are you from?
  - learner: <Sou|I am|verb> <do Canadá|from the Canada|place>. <E|and|connector> <você|you|subject>? = I'm from Canada. And you?
    goal: give-origin
  - partner: <Sou|I am|verb> <de Fortaleza|from Fortaleza|place>, <mas|but|connector> <moro|I live|verb> <aqui|here|place>. = I'm from Fortaleza, but I live here.
  - learner: <E|and|connector> <o que|what|question> <você|you|subject> <faz|do|verb>? = And what do you do?
    goal: ask-job
  - partner: <Sou|I am|verb> <professor de música|teacher of music|complement>. <Você|you|subject> <trabalha|work|verb> <ou|or|connector> <estuda|study|verb>? = I'm a music teacher. Do you work or study?
  - learner: <Eu|I|subject> <trabalho|work|verb>. <Sou|I am|verb> <dentista|dentist|complement>. = I work. I'm a dentist.
  - partner: <Que legal|how cool|expression>! <Você|you|subject> <está|are|verb> <com fome|with hunger|complement>? = Cool! Are you hungry?
  - learner: <Estou|I am|verb>, <sim|yes|expression>! = Yes, I am!
  - partner: <Então|then|connector> <vamos comer|let's eat|verb>. <O churrasco|the barbecue|subject> <está|is|verb> <pronto|ready|complement>! = Then let's eat. The barbecue is ready!
