level: B1
title: Returning a faulty purchase
setting: The service desk of an electronics shop in Nuremberg. Your new headphones have stopped working.
partner: { name: Herr Aydin, role: customer service assistant }
goals:
  describe-fault: Say what you bought and what is wrong with it
  decline-repair: Explain why a repair does not suit you
  request-remedy: Ask for a replacement or a refund
phrases:
  - <Ich|I|subject> <möchte|would like|verb> <diese Kopfhörer|these headphones|object> <reklamieren|to complain about|verb>. = I'd like to return these headphones as faulty.
  - <Die linke Seite|the left side|subject> <funktioniert|works|verb> <nicht mehr|no longer|negation>. = The left side has stopped working.
  - <Damit|with that|detail> <bin|am|verb> <ich|I|subject> <nicht|not|negation> <einverstanden|in agreement|complement>. = I don't agree to that.
  - <Könnten|could|verb> <Sie|you|subject> <das Gerät|the device|object> <umtauschen|exchange|verb>? = Could you exchange the device?
  - <Ich|I|subject> <hätte gern|would like to have|verb> <mein Geld|my money|object> <zurück|back|detail>. = I'd like my money back.
dialogue:
  - partner: <Grüß Gott|may God greet you|expression>! <Wie|how|question> <kann|can|verb> <ich|I|subject> <Ihnen|to you|recipient> <helfen|help|verb>? = Hello! How can I help you?
  - learner: <Die Kopfhörer|the headphones|subject>, <die|which|object> <ich|I|subject> <letzte Woche|last week|time> <gekauft habe|have bought|verb>, <funktionieren|work|verb> <nicht mehr|no longer|negation>. = The headphones that I bought last week have stopped working.
    goal: describe-fault
  - partner: <Das tut mir leid|I am sorry|expression>. <Haben|have|verb> <Sie|you|subject> <versucht|tried|verb>, <sie|them|object> <aufzuladen|to charge|verb>? = I'm sorry. Have you tried charging them?
  - learner: <Ja|yes|expression>. <Obwohl|although|connector> <der Akku|the battery|subject> <voll|full|complement> <ist|is|verb>, <höre|hear|verb> <ich|I|subject> <nichts|nothing|object>. = Yes. Although the battery is full, I can't hear anything.
  - partner: <Wir|we|subject> <könnten|could|verb> <sie|them|object> <zur Reparatur|for repair|detail> <schicken|send|verb>. <Das|that|subject> <dauert|lasts|verb> <drei Wochen|three weeks|time>. = We could send them off for repair. That takes three weeks.
  - learner: <So lange|so long|time> <kann|can|verb> <ich|I|subject> <nicht|not|negation> <warten|wait|verb>, <weil|because|connector> <ich|I|subject> <täglich|daily|time> <damit|with them|detail> <arbeite|work|verb>. = I can't wait that long, because I work with them every day.
    goal: decline-repair
  - partner: <Das|that|object> <verstehe|understand|verb> <ich|I|subject>. <Was|what|question> <wäre|would be|verb> <Ihnen|to you|recipient> <lieber|preferable|complement>? = I understand. What would you prefer?
  - learner: <Ich|I|subject> <würde|would|verb> <sie|them|object> <gern|gladly|detail> <gegen neue|for new ones|detail> <umtauschen|exchange|verb>. = I'd like to exchange them for new ones.
    goal: request-remedy
  - partner: <In Ordnung|in order|expression>. <Haben|have|verb> <Sie|you|subject> <den Kassenbon|the receipt|object> <dabei|with you|detail>? = All right. Do you have the receipt with you?
  - learner: <Ja|yes|expression>, <zum Glück|luckily|detail> <habe|have|verb> <ich|I|subject> <ihn|it|object> <aufgehoben|kept|verb>. = Yes, luckily I kept it.
  - partner: <Prima|great|expression>, <dann|then|connector> <kümmere|take care|verb> <ich|I|subject> <mich|myself|object> <sofort|at once|time> <darum|of it|object>. = Great, then I'll see to it at once.
