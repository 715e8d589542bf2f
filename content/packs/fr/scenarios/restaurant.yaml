level: A2
title: Dinner at a restaurant
setting: A traditional bouchon in the old town of Lyon, with checked tablecloths and the menu on a blackboard.
partner: { name: Thierry, role: waiter }
goals:
  ask-recommendation: Ask for a recommendation
  order-dish: Order a main course
  ask-bill: Ask for the bill
phrases:
  - <Qu'est-ce que|what|question> <vous|you|subject> <me|to me|recipient> <conseillez|advise|verb> ? = What do you recommend?
  - <Je|I|subject> <vais prendre|am going to take|verb> <le plat du jour|the dish of the day|object>. = I'll have the dish of the day.
  - <Je|I|subject> <ne|not|negation> <mange|eat|verb> <pas|not|negation> <de viande|any meat|object>. = I don't eat meat.
  - <Une carafe d'eau|a jug of water|object>, <s'il vous plaît|please|expression>. = A jug of tap water, please.
  - <L'addition|the bill|object>, <s'il vous plaît|please|expression>. = The bill, please.
dialogue:
  - partner: <Bonsoir|good evening|expression> ! <Vous|you|subject> <avez choisi|have chosen|verb> ? = Good evening! Are you ready to order?
  - learner: <Pas encore|not yet|negation>. <Qu'est-ce que|what|question> <vous|you|subject> <me|to me|recipient> <conseillez|advise|verb> ? = Not yet. What do you recommend?
    goal: ask-recommendation
  - partner: <La quenelle de brochet|the dumpling of pike|object>. <C'|it|subject><est|is|verb> <notre spécialité|our speciality|complement>. = The pike dumpling. It's our speciality.
  - learner: <Alors|then|connector>, <je|I|subject> <vais prendre|am going to take|verb> <la quenelle|the dumpling|object> <avec une salade verte|with a green salad|detail>. = Then I'll have the dumpling with a green salad.
    goal: order-dish
  - partner: <Très bon choix|very good choice|expression>. <Et|and|connector> <comme boisson|as drink|detail> ? = A very good choice. And to drink?
  - learner: <Une carafe d'eau|a jug of water|object>, <s'il vous plaît|please|expression>. = A jug of tap water, please.
  - partner: <Vous|you|subject> <avez terminé|have finished|verb> ? <Ça|it|subject> <vous|to you|recipient> <a plu|has pleased|verb> ? = Have you finished? Did you enjoy it?
  - learner: <Oui|yes|expression>, <c'|it|subject><était|was|verb> <délicieux|delicious|complement>. = Yes, it was delicious.
  - partner: <Vous|you|subject> <voulez|want|verb> <un dessert ou un café|a dessert or a coffee|object> ? = Would you like a dessert or a coffee?
  - learner: <Non merci|no thanks|expression>. <Je|I|subject> <peux avoir|can have|verb> <l'addition|the bill|object> ? = No thanks. Can I have the bill?
    goal: ask-bill
  - partner: <Bien sûr|of course|expression>, <je|I|subject> <l'|it|object><apporte|bring|verb> <tout de suite|right away|time>. = Of course, I'll bring it right away.
