level: A2
title: Buying a train ticket
setting: The ticket office at Frankfurt's main station, the day before a trip to Freiburg.
partner: { name: Herr Becker, role: ticket clerk }
goals:
  request-ticket: Say where and when you want to travel
  ask-changes: Find out whether you have to change trains
  reserve-seat: Reserve a seat
phrases:
  - <Ich|I|subject> <hätte gern|would like to have|verb> <eine Fahrkarte nach Freiburg|a ticket to Freiburg|object>. = I'd like a ticket to Freiburg.
  - <Hin und zurück|there and back|detail>, <bitte|please|expression>. = A return, please.
  - <Muss|must|verb> <ich|I|subject> <umsteigen|change|verb>? = Do I have to change trains?
  - <Ich|I|subject> <möchte|would like|verb> <einen Platz|a seat|object> <reservieren|to reserve|verb>. = I'd like to reserve a seat.
  - <Von welchem Gleis|from which track|question> <fährt|goes|verb> <der Zug|the train|subject> <ab|off|verb>? = Which platform does the train leave from?
dialogue:
  - partner: <Guten Tag|good day|expression>! <Wohin|where to|question> <möchten|would like|verb> <Sie|you|subject> <fahren|to travel|verb>? = Hello! Where would you like to go?
  - learner: <Ich|I|subject> <möchte|would like|verb> <morgen früh|tomorrow morning|time> <nach Freiburg|to Freiburg|place> <fahren|to travel|verb>. = I'd like to go to Freiburg tomorrow morning.
    goal: request-ticket
  - partner: <Es gibt|there is|verb> <einen Zug|a train|object> <um zehn vor neun|at ten to nine|time>. <Passt|suits|verb> <Ihnen|to you|recipient> <das|that|subject>? = There's a train at ten to nine. Does that suit you?
  - learner: <Ja|yes|expression>. <Muss|must|verb> <ich|I|subject> <umsteigen|change|verb>? = Yes. Do I have to change trains?
    goal: ask-changes
  - partner: <Einmal|once|detail>, <in Mannheim|in Mannheim|place>. <Einfach|single|detail> <oder|or|connector> <hin und zurück|there and back|detail>? = Once, in Mannheim. Single or return?
  - learner: <Einfach|single|detail>. <Könnten|could|verb> <Sie|you|subject> <mir|for me|recipient> <einen Platz|a seat|object> <reservieren|reserve|verb>? = Single. Could you reserve me a seat?
    goal: reserve-seat
  - partner: <Gern|gladly|expression>. <Sitzen|sit|verb> <Sie|you|subject> <lieber|rather|detail> <am Fenster|at the window|place> <oder|or|connector> <am Gang|at the aisle|place>? = Certainly. Do you prefer to sit by the window or on the aisle?
  - learner: <Am Fenster|at the window|place>, <bitte|please|expression>. <Wie viel|how much|question> <kostet|costs|verb> <das|that|subject>? = By the window, please. How much is that?
  - partner: <Mit der Reservierung|with the reservation|detail> <kostet|costs|verb> <es|it|subject> <sechzig Euro|sixty euros|object>. = With the reservation it costs sixty euros.
  - learner: <Gut|good|expression>. <Wissen|know|verb> <Sie|you|subject>, <wo|where|question> <der Zug|the train|subject> <abfährt|departs|verb>? = Good. Do you know where the train leaves from?
  - partner: <Auf Gleis sieben|on track seven|place>. <Ich|I|subject> <wünsche|wish|verb> <Ihnen|to you|recipient> <eine gute Fahrt|a good ride|object>! = Platform seven. Have a good journey!
