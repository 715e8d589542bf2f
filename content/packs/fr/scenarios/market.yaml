level: A1
title: At the market
setting: A stall at the morning market on the Place Richelme in Aix-en-Provence, in July.
partner: { name: Karim, role: fruit and vegetable seller }
goals:
  ask-quantity: Ask for a quantity of fruit or vegetables
  ask-to-taste: Ask to taste something
  ask-price: Ask the price of something
phrases:
  - <Je|I|subject> <voudrais|would like|verb> <un kilo de tomates|a kilo of tomatoes|object>. = I'd like a kilo of tomatoes.
  - <Combien|how much|question> <coûtent|cost|verb> <les abricots|the apricots|subject> ? = How much are the apricots?
  - <Je|I|subject> <peux goûter|can taste|verb> ? = Can I have a taste?
  - <Un peu plus|a little more|detail>, <s'il vous plaît|please|expression>. = A little more, please.
  - <Vous|you|subject> <avez|have|verb> <un sac|a bag|object> ? = Do you have a bag?
dialogue:
  - partner: <Bonjour|hello|expression> ! <Qu'est-ce que|what|question> <vous|you|subject> <désirez|wish|verb> <aujourd'hui|today|time> ? = Hello! What would you like today?
  - learner: <Bonjour|hello|expression> ! <Je|I|subject> <voudrais|would like|verb> <un kilo de tomates|a kilo of tomatoes|object>. = Hello! I'd like a kilo of tomatoes.
    goal: ask-quantity
  - partner: <Voilà|there it is|expression>. <J'|I|subject><ai|have|verb> <aussi|also|detail> <des abricots de la région|some apricots of the region|object>. = Here you are. I also have local apricots.
  - learner: <Je|I|subject> <peux goûter|can taste|verb> ? = Can I have a taste?
    goal: ask-to-taste
  - partner: <Bien sûr|of course|expression> ! <Ils|they|subject> <sont|are|verb> <très sucrés|very sweet|complement>. = Of course! They're very sweet.
  - learner: <C'|it|subject><est|is|verb> <délicieux|delicious|complement> ! <Ils|they|subject> <coûtent|cost|verb> <combien|how much|question> ? = That's delicious! How much are they?
    goal: ask-price
  - partner: <Quatre euros|four euros|object> <le kilo|the kilo|detail>. = Four euros a kilo.
  - learner: <Alors|then|connector>, <cinq cents grammes|five hundred grams|object>, <s'il vous plaît|please|expression>. = Five hundred grams then, please.
  - partner: <Vous|you|subject> <voulez|want|verb> <un sac|a bag|object> ? = Do you want a bag?
  - learner: <Non merci|no thanks|expression>, <j'|I|subject><ai|have|verb> <un panier|a basket|object>. = No thanks, I have a basket.
  - partner: <Parfait|perfect|expression>. <Ça|that|subject> <fait|makes|verb> <cinq euros|five euros|object> <en tout|in all|detail>. = Perfect. That's five euros altogether.
