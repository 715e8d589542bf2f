level: A1
title: Asking the way
setting: A shopping street in the centre of Cologne. You have a train to catch and your phone is dead.
partner: { name: Herr Schmitz, role: passer-by }
goals:
  ask-location: Ask where the station is
  ask-repeat: Ask him to repeat it or to speak slowly
  ask-distance: Ask whether it is far
phrases:
  - <Entschuldigung|excuse me|expression>, <wo|where|question> <ist|is|verb> <der Bahnhof|the station|subject>? = Excuse me, where is the station?
  - <Wie|how|question> <komme|come|verb> <ich|I|subject> <zum Dom|to the cathedral|place>? = How do I get to the cathedral?
  - <Noch einmal|once more|detail>, <bitte|please|expression>. = Once more, please.
  - <Ist|is|verb> <das|that|subject> <weit|far|complement>? = Is it far?
  - <Nach links|to the left|place> <oder|or|connector> <nach rechts|to the right|place>? = Left or right?
dialogue:
  - partner: <Guten Tag|good day|expression>! <Suchen|look for|verb> <Sie|you|subject> <etwas|something|object>? = Hello! Are you looking for something?
  - learner: <Ja|yes|expression>, <wo|where|question> <ist|is|verb> <der Bahnhof|the station|subject>, <bitte|please|expression>? = Yes, where is the station, please?
    goal: ask-location
  - partner: <Gehen|go|verb> <Sie|you|subject> <geradeaus|straight on|place> <bis zum Dom|as far as the cathedral|place> <und|and|connector> <dann|then|time> <nach rechts|to the right|place>. = Go straight on as far as the cathedral and then right.
  - learner: <Noch einmal|once more|detail> <langsam|slowly|detail>, <bitte|please|expression>. = Once more slowly, please.
    goal: ask-repeat
  - partner: <Natürlich|of course|expression>. <Zuerst|first|time> <geradeaus|straight on|place>. <Am Dom|at the cathedral|place> <nach rechts|to the right|place>. = Of course. First straight on. Right at the cathedral.
  - learner: <Danke|thanks|expression>. <Ist|is|verb> <das|that|subject> <weit|far|complement>? = Thank you. Is it far?
    goal: ask-distance
  - partner: <Nein|no|expression>, <nur fünf Minuten|only five minutes|time> <zu Fuß|on foot|detail>. = No, only five minutes on foot.
  - learner: <Gut|good|expression>, <mein Zug|my train|subject> <fährt|goes|verb> <um drei Uhr|at three o'clock|time>. = Good, my train leaves at three o'clock.
  - partner: <Dann|then|connector> <haben|have|verb> <Sie|you|subject> <noch|still|time> <Zeit|time|object>. = Then you still have time.
  - learner: <Vielen Dank|many thanks|expression> <für Ihre Hilfe|for your help|detail>! = Thank you very much for your help!
  - partner: <Gern geschehen|gladly happened|expression>. <Gute Reise|good journey|expression>! = You're welcome. Have a good trip!
