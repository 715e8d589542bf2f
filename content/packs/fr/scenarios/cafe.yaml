level: A1
title: At the café
setting: A corner café on the Rue des Abbesses in Montmartre, Paris, at breakfast time.
partner: { name: Manon, role: waitress }
goals:
  order-drink: Order a drink
  order-food: Ask for something to eat
  ask-price: Ask how much it is
phrases:
  - <Je|I|subject> <voudrais|would like|verb> <un café|a coffee|object>, <s'il vous plaît|please|expression>. = I'd like a coffee, please.
  - <Vous|you|subject> <avez|have|verb> <des croissants|some croissants|object> ? = Do you have any croissants?
  - <Un verre d'eau|a glass of water|object>, <s'il vous plaît|please|expression>. = A glass of water, please.
  - <Ça|that|subject> <fait|makes|verb> <combien|how much|question> ? = How much does that come to?
  - <Je|I|subject> <peux payer|can pay|verb> <par carte|by card|detail> ? = Can I pay by card?
dialogue:
  - partner: <Bonjour|hello|expression> ! <Qu'est-ce que|what|question> <vous|you|subject> <voulez boire|want to drink|verb> ? = Hello! What would you like to drink?
  - learner: <Bonjour|hello|expression> ! <Je|I|subject> <voudrais|would like|verb> <un café crème|a cream coffee|object>, <s'il vous plaît|please|expression>. = Hello! I'd like a coffee with milk, please.
    goal: order-drink
  - partner: <Très bien|very well|expression>. <Vous|you|subject> <voulez manger|want to eat|verb> <quelque chose|something|object> ? = Certainly. Would you like something to eat?
  - learner: <Oui|yes|expression>, <un croissant|a croissant|object>, <s'il vous plaît|please|expression>. = Yes, a croissant, please.
    goal: order-food
  - partner: <Voilà|there is|expression> <votre café et votre croissant|your coffee and your croissant|object>. = Here's your coffee and your croissant.
  - learner: <Merci|thanks|expression>. <Ça|that|subject> <fait|makes|verb> <combien|how much|question> ? = Thank you. How much does that come to?
    goal: ask-price
  - partner: <Ça|that|subject> <fait|makes|verb> <six euros cinquante|six euros fifty|object>. = That comes to six euros fifty.
  - learner: <Je|I|subject> <peux payer|can pay|verb> <par carte|by card|detail> ? = Can I pay by card?
  - partner: <Bien sûr|of course|expression>. <Vous|you|subject> <voulez|want|verb> <le ticket|the receipt|object> ? = Of course. Do you want the receipt?
  - learner: <Non|no|expression>, <merci|thanks|expression>. = No, thank you.
  - partner: <Bon appétit|good appetite|expression> <et|and|connector> <bonne journée|good day|expression> ! = Enjoy your breakfast and have a nice day!
