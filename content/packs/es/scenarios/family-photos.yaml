level: A1
title: Talking about your family
setting: Your host's kitchen in Mérida. She is showing you the photos on the fridge.
partner: { name: Teresa, role: your host }
goals:
  ask-about-photo: Ask who someone in a photo is
  mention-siblings: Say whether you have brothers or sisters
  describe-relative: Describe someone in your family
phrases:
  - ¿<Quién|who|question> <es|is|verb> <este niño|this boy|subject>? = Who is this boy?
  - ¿<Cuántos años|how many years|question> <tiene|does he have|verb>? = How old is he?
  - <Tengo|I have|verb> <una hermana|a sister|object>. = I have a sister.
  - <No|not|negation> <tengo|I have|verb> <hermanos|siblings|object>. = I have no brothers or sisters.
  - <Mi papá|my dad|subject> <es|is|verb> <alto y simpático|tall and friendly|complement>. = My dad is tall and friendly.
dialogue:
  - partner: <Mira|look|expression>, <esta|this|subject> <es|is|verb> <mi familia|my family|complement>. ¿<Te|to you|recipient> <gusta|is pleasing|verb> <la foto|the photo|subject>? = Look, this is my family. Do you like the photo?
  - learner: <Sí|yes|expression>, <mucho|a lot|detail>. ¿<Quién|who|question> <es|is|verb> <este niño|this boy|subject>? = Yes, a lot. Who is this boy?
    goal: ask-about-photo
  - partner: <Es|he is|verb> <mi nieto Mateo|my grandson Mateo|complement>. = That's my grandson Mateo.
  - learner: ¿<Cuántos años|how many years|question> <tiene|does he have|verb>? = How old is he?
  - partner: <Seis|six|object>. <Y|and|connector> <tú|you|subject>, ¿<tienes|do you have|verb> <hermanos|siblings|object>? = Six. And you, do you have brothers or sisters?
  - learner: <Tengo|I have|verb> <una hermana|a sister|object>. = I have one sister.
    goal: mention-siblings
  - partner: ¿<Y|and|connector> <cómo|how|question> <es|is she|verb>? = And what is she like?
  - learner: <Es|she is|verb> <alta y muy divertida|tall and very fun|complement>. = She's tall and a lot of fun.
    goal: describe-relative
  - partner: ¿<Hablas|do you speak|verb> <mucho|a lot|detail> <con tu familia|with your family|detail>? = Do you talk to your family a lot?
  - learner: <Sí|yes|expression>, <hablamos|we speak|verb> <los domingos|the Sundays|time>. = Yes, we talk on Sundays.
  - partner: <Qué bonito|how pretty|expression>. <Aquí|here|place> <también|also|detail> <tienes|you have|verb> <una familia|a family|object>. = How lovely. You have a family here too.
