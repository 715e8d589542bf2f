level: A1
title: Meeting someone
setting: A language exchange evening in a bar on the Navigli canals in Milan.
partner: { name: Marco, role: student }
goals:
  say-name: Say your name
  say-origin: Say where you are from
  ask-back: Ask Marco something about himself
phrases:
  - <Mi chiamo|I call myself|verb> <Alex|Alex|complement>. = My name is Alex.
  - <Piacere|pleasure|expression>! = Nice to meet you!
  - <Sono|I am|verb> <di Londra|of London|place>. = I'm from London.
  - <Di dove|of where|question> <sei|are you|verb>? = Where are you from?
  - <Che lavoro|what job|question> <fai|do you do|verb>? = What do you do for a living?
dialogue:
  - partner: <Ciao|hi|expression>, <sono|I am|verb> <Marco|Marco|complement>. <Come|how|question> <ti chiami|do you call yourself|verb>? = Hi, I'm Marco. What's your name?
  - learner: <Mi chiamo|I call myself|verb> <Alex|Alex|complement>. <Piacere|pleasure|expression>! = My name is Alex. Nice to meet you!
    goal: say-name
  - partner: <Piacere|pleasure|expression>! <Di dove|of where|question> <sei|are you|verb>? = Nice to meet you! Where are you from?
  - learner: <Sono|I am|verb> <inglese|English|complement>, <di Londra|of London|place>. = I'm English, from London.
    goal: say-origin
  - partner: <Che bella città|what a beautiful city|expression>! <Adesso|now|time> <abiti|you live|verb> <qui|here|place>? = What a beautiful city! Do you live here now?
  - learner: <Sì|yes|expression>. <E|and|connector> <tu|you|subject> <sei|are|verb> <di Milano|of Milan|place>? = Yes. And are you from Milan?
    goal: ask-back
  - partner: <No|no|expression>, <sono|I am|verb> <di Bari|of Bari|place>, <ma|but|connector> <studio|I study|verb> <qui|here|place>. = No, I'm from Bari, but I study here.
  - learner: <Che cosa|what|question> <studi|do you study|verb>? = What do you study?
  - partner: <Architettura|architecture|object>. <Tu|you|subject> <studi|study|verb> <o|or|connector> <lavori|work|verb>? = Architecture. Do you study or work?
  - learner: <Lavoro|I work|verb> <in una scuola|in a school|place>. = I work in a school.
  - partner: <Che bello|how nice|expression>! <Parli|you speak|verb> <già|already|time> <bene|well|detail> <l'italiano|the Italian|object>. = How nice! You already speak Italian well.
