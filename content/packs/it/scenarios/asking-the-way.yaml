level: A1
title: Asking the way
setting: A street corner near the cathedral in Florence. You have a train to catch.
partner: { name: Paolo, role: passer-by }
goals:
  ask-place: Ask where the station is
  ask-repeat: Ask him to repeat or slow down
  ask-distance: Find out whether it is far
phrases:
  - <Scusi|excuse me|expression>, <dov'è|where is|question> <la stazione|the station|subject>? = Excuse me, where is the station?
  - <Può ripetere|can you repeat|verb>, <per favore|please|expression>? = Can you say that again, please?
  - <È|is it|verb> <lontano|far|place>? = Is it far?
  - <Giro|do I turn|verb> <a destra|to right|place> <o|or|connector> <a sinistra|to left|place>? = Do I turn right or left?
  - <Posso andare|can I go|verb> <a piedi|on foot|detail>? = Can I walk?
dialogue:
  - partner: <Buongiorno|good day|expression>! <Cerca|are you looking for|verb> <qualcosa|something|object>? = Good morning! Are you looking for something?
  - learner: <Sì|yes|expression>, <dov'è|where is|question> <la stazione|the station|subject>, <per favore|please|expression>? = Yes, where is the station, please?
    goal: ask-place
  - partner: <Deve andare|you must go|verb> <sempre dritto|always straight|place> <e poi|and then|connector> <girare|turn|verb> <a destra|to right|place>. = You need to go straight on and then turn right.
  - learner: <Scusi|excuse me|expression>, <può ripetere|can you repeat|verb> <lentamente|slowly|detail>? = Sorry, can you say that again slowly?
    goal: ask-repeat
  - partner: <Certo|certainly|expression>. <Sempre dritto|always straight|place>, <poi|then|connector> <a destra|to right|place>. = Of course. Straight on, then right.
  - learner: <È|is it|verb> <lontana|far|complement> <da qui|from here|place>? = Is it far from here?
    goal: ask-distance
  - partner: <No|no|expression>, <sono|they are|verb> <dieci minuti|ten minutes|complement> <a piedi|on foot|detail>. = No, it's a ten-minute walk.
  - learner: <C'è|is there|verb> <anche un autobus|also a bus|subject>? = Is there a bus too?
  - partner: <Sì|yes|expression>, <ma|but|connector> <oggi|today|time> <c'è|there is|verb> <molto traffico|much traffic|subject>. = Yes, but there's a lot of traffic today.
  - learner: <Allora|then|connector> <vado|I go|verb> <a piedi|on foot|detail>. <Grazie mille|a thousand thanks|expression>! = Then I'll walk. Thanks a lot!
  - partner: <Prego|you're welcome|expression>, <buon viaggio|good journey|expression>! = You're welcome, have a good trip!
