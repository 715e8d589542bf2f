level: A1
title: At the café
setting: A café by the market square in Leipzig, at coffee-and-cake time on a Sunday afternoon.
partner: { name: Katrin, role: waitress }
goals:
  order-drink: Order a drink
  order-food: Order something to eat
  ask-to-pay: Ask to pay
phrases:
  - <Ich|I|subject> <möchte|would like|verb> <einen Kaffee|a coffee|object>, <bitte|please|expression>. = I'd like a coffee, please.
  - <Haben|have|verb> <Sie|you|subject> <Kuchen|cake|object>? = Do you have cake?
  - <Ich|I|subject> <nehme|take|verb> <ein Stück Apfelkuchen|a piece of apple cake|object>. = I'll have a piece of apple cake.
  - <Die Rechnung|the bill|object>, <bitte|please|expression>. = The bill, please.
  - <Stimmt so|is right so|expression>. = Keep the change.
dialogue:
  - partner: <Guten Tag|good day|expression>! <Was|what|question> <möchten|would like|verb> <Sie|you|subject> <trinken|to drink|verb>? = Hello! What would you like to drink?
  - learner: <Ich|I|subject> <möchte|would like|verb> <einen Kaffee|a coffee|object>, <bitte|please|expression>. = I'd like a coffee, please.
    goal: order-drink
  - partner: <Gern|gladly|expression>. <Mit Milch und Zucker|with milk and sugar|detail>? = Certainly. With milk and sugar?
  - learner: <Nur mit Milch|only with milk|detail>. <Haben|have|verb> <Sie|you|subject> <Kuchen|cake|object>? = Just with milk. Do you have cake?
  - partner: <Heute|today|time> <haben|have|verb> <wir|we|subject> <Apfelkuchen und Käsekuchen|apple cake and cheesecake|object>. = Today we have apple cake and cheesecake.
  - learner: <Ich|I|subject> <nehme|take|verb> <ein Stück Käsekuchen|a piece of cheesecake|object>. = I'll have a piece of cheesecake.
    goal: order-food
  - partner: <Bitte schön|here you are|expression>. <Möchten|would like|verb> <Sie|you|subject> <noch etwas|something more|object>? = Here you are. Would you like anything else?
  - learner: <Nein, danke|no, thanks|expression>. <Ich|I|subject> <möchte|would like|verb> <gleich|right away|time> <bezahlen|to pay|verb>. = No, thank you. I'd like to pay right away.
    goal: ask-to-pay
  - partner: <Das|that|subject> <macht|makes|verb> <acht Euro zwanzig|eight euros twenty|object>. = That comes to eight euros twenty.
  - learner: <Hier|here|place> <sind|are|verb> <neun Euro|nine euros|subject>. <Stimmt so|is right so|expression>. = Here's nine euros. Keep the change.
  - partner: <Vielen Dank|many thanks|expression> <und|and|connector> <guten Appetit|good appetite|expression>! = Thank you very much, and enjoy!
