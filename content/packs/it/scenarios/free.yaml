level: A1
title: Free chat
setting: A table under the porticoes of Bologna, with time to talk about anything.
partner: { name: Giulia, role: friendly local }
phrases:
  - <Sto|I am|verb> <bene|well|detail>, <grazie|thanks|expression>. = I'm fine, thanks.
  - <Non|not|negation> <capisco|I understand|verb>. = I don't understand.
  - <Puoi ripetere|can you repeat|verb>, <per favore|please|expression>? = Can you say that again, please?
  - <Che cosa|what|question> <significa|means|verb> <questa parola|this word|subject>? = What does this word mean?
  - <Mi|to me|recipient> <piace|is pleasing|verb> <viaggiare|to travel|subject>. = I like travelling.
dialogue:
  - partner: <Ciao|hi|expression>, <sono|I am|verb> <Giulia|Giulia|complement>! <Come|how|question> <stai|are you|verb> <oggi|today|time>? = Hi, I'm Giulia! How are you today?
  - learner: <Bene|well|detail>, <grazie|thanks|expression>. <E|and|connector> <tu|you|subject>? = Fine, thanks. And you?
  - partner: <Molto bene|very well|detail>! <Che cosa|what|question> <fai|do you do|verb> <nel tempo libero|in the free time|time>? = Very well! What do you do in your free time?
  - learner: <Ascolto|I listen to|verb> <musica|music|object> <e|and|connector> <cucino|I cook|verb>. = I listen to music and I cook.
  - partner: <Qual|which|question> <è|is|verb> <il tuo piatto preferito|your favourite dish|subject>? = What's your favourite dish?
  - learner: <Mi|to me|recipient> <piacciono|are pleasing|verb> <molto|a lot|detail> <le lasagne|the lasagne|subject>. = I really like lasagne.
  - partner: <Allora|then|connector> <sei|you are|verb> <nella città giusta|in the right city|place>! <Conosci|do you know|verb> <Bologna|Bologna|object>? = Then you're in the right city! Do you know Bologna?
  - learner: <No|no|expression>, <sono|I am|verb> <qui|here|place> <per la prima volta|for the first time|time>. = No, I'm here for the first time.
  - partner: <Che cosa|what|question> <vuoi vedere|do you want to see|verb>? = What do you want to see?
  - learner: <Vorrei vedere|I would like to see|verb> <le Due Torri|the Two Towers|object>. = I'd like to see the Two Towers.
  - partner: <Sono|they are|verb> <qui vicino|near here|place>. <Andiamo|let's go|verb> <insieme|together|detail>! = They're close by. Let's go together!
