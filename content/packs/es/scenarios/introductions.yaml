level: A1
title: Meeting someone new
setting: A language exchange evening in a bookshop in Guadalajara.
partner: { name: Diego, role: architecture student }
goals:
  give-name: Say your name
  say-origin: Say where you are from
  say-occupation: Say what you do
phrases:
  - <Me llamo|I call myself|verb> <Alex|Alex|complement>. = My name is Alex.
  - <Mucho gusto|much pleasure|expression>. = Nice to meet you.
  - <Soy|I am|verb> <de Canadá|from Canada|place>. = I'm from Canada.
  - <Soy|I am|verb> <estudiante|student|complement>. = I'm a student.
  - ¿<De dónde|from where|question> <eres|are you|verb>? = Where are you from?
dialogue:
  - partner: ¡<Hola|hello|expression>! <Soy|I am|verb> <Diego|Diego|complement>. ¿<Cómo|how|question> <te llamas|do you call yourself|verb>? = Hi! I'm Diego. What's your name?
  - learner: <Hola|hello|expression>. <Me llamo|I call myself|verb> <Alex|Alex|complement>. = Hi. My name is Alex.
    goal: give-name
  - partner: <Mucho gusto|much pleasure|expression>. ¿<De dónde|from where|question> <eres|are you|verb>? = Nice to meet you. Where are you from?
  - learner: <Soy|I am|verb> <de Canadá|from Canada|place>. ¿<Y|and|connector> <tú|you|subject>? = I'm from Canada. And you?
    goal: say-origin
  - partner: <Yo|I|subject> <soy|am|verb> <de aquí|from here|place>. ¿<Eres|are you|verb> <estudiante|student|complement>? = I'm from here. Are you a student?
  - learner: <No|no|expression>, <soy|I am|verb> <dentista|dentist|complement>. = No, I'm a dentist.
    goal: say-occupation
  - partner: ¡<Qué interesante|how interesting|expression>! <Yo|I|subject> <estudio|study|verb> <arquitectura|architecture|object>. = How interesting! I study architecture.
  - learner: ¿<Hablas|do you speak|verb> <inglés|English|object>? = Do you speak English?
  - partner: <Un poco|a little|object>. ¿<Practicamos|shall we practise|verb> <el jueves|the Thursday|time>? = A little. Shall we practise on Thursday?
  - learner: <Sí|yes|expression>, <claro|of course|expression>. = Yes, of course.
  - partner: <Perfecto|perfect|expression>. ¡<Hasta el jueves|until the Thursday|expression>! = Perfect. See you on Thursday!
