level: A1
title: At the bakery
setting: A neighbourhood bakery in Hanover, early on Saturday, with a queue behind you.
partner: { name: Frau Yildiz, role: bakery assistant }
goals:
  buy-rolls: Ask for a number of bread rolls
  ask-price: Ask what something costs
  ask-card: Ask whether you can pay by card
phrases:
  - <Vier Brötchen|four rolls|object>, <bitte|please|expression>. = Four rolls, please.
  - <Was|what|question> <kostet|costs|verb> <das Brot|the bread|subject>? = How much is the bread?
  - <Das|that|subject> <ist|is|verb> <alles|everything|complement>. = That's all.
  - <Kann|can|verb> <ich|I|subject> <mit Karte|with card|detail> <bezahlen|pay|verb>? = Can I pay by card?
  - <Ich|I|subject> <brauche|need|verb> <keine Tüte|no bag|object>. = I don't need a bag.
dialogue:
  - partner: <Guten Morgen|good morning|expression>! <Was|what|question> <darf|may|verb> <es|it|subject> <sein|be|verb>? = Good morning! What can I get you?
  - learner: <Guten Morgen|good morning|expression>! <Vier Brötchen|four rolls|object>, <bitte|please|expression>. = Good morning! Four rolls, please.
    goal: buy-rolls
  - partner: <Gern|gladly|expression>. <Sonst noch etwas|anything else|object>? <Das Brot|the bread|subject> <ist|is|verb> <noch warm|still warm|complement>. = Certainly. Anything else? The bread is still warm.
  - learner: <Was|what|question> <kostet|costs|verb> <das Brot|the bread|subject>? = How much is the bread?
    goal: ask-price
  - partner: <Es|it|subject> <kostet|costs|verb> <vier Euro fünfzig|four euros fifty|object>. = It costs four euros fifty.
  - learner: <Gut|good|expression>, <ich|I|subject> <nehme|take|verb> <es|it|object>. <Das|that|subject> <ist|is|verb> <alles|everything|complement>. = Good, I'll take it. That's all.
  - partner: <Das|that|subject> <macht|makes|verb> <zusammen|together|detail> <sechs Euro fünfzig|six euros fifty|object>. = That's six euros fifty altogether.
  - learner: <Kann|can|verb> <ich|I|subject> <mit Karte|with card|detail> <bezahlen|pay|verb>? = Can I pay by card?
    goal: ask-card
  - partner: <Ja, natürlich|yes, of course|expression>. <Möchten|would like|verb> <Sie|you|subject> <den Bon|the receipt|object>? = Yes, of course. Would you like the receipt?
  - learner: <Nein, danke|no, thanks|expression>. <Auf Wiedersehen|goodbye|expression>! = No, thank you. Goodbye!
  - partner: <Tschüss|bye|expression> <und|and|connector> <schönes Wochenende|nice weekend|expression>! = Bye, and have a nice weekend!
