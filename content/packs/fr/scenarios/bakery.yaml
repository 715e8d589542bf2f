level: A1
title: At the bakery
setting: A neighbourhood bakery in Nantes on a Sunday morning, with a queue out of the door.
partner: { name: Nathalie, role: baker }
goals:
  buy-bread: Ask for some bread
  ask-about-cake: Ask what one of the cakes is
  buy-cake: Say how many cakes or slices you want
phrases:
  - <Une baguette|a baguette|object>, <s'il vous plaît|please|expression>. = A baguette, please.
  - <Qu'est-ce que|what|question> <c'|it|subject><est|is|verb> ? = What is that?
  - <Je|I|subject> <vais prendre|am going to take|verb> <deux éclairs|two éclairs|object>. = I'll have two éclairs.
  - <Il y a|there are|verb> <des noix|some walnuts|object> <dans le gâteau|in the cake|place> ? = Are there walnuts in the cake?
  - <C'|it|subject><est|is|verb> <tout|all|complement>, <merci|thanks|expression>. = That's all, thank you.
dialogue:
  - partner: <Bonjour|hello|expression> ! <Vous|you|subject> <désirez|wish|verb> ? = Hello! What would you like?
  - learner: <Bonjour|hello|expression> ! <Une baguette|a baguette|object>, <s'il vous plaît|please|expression>. = Hello! A baguette, please.
    goal: buy-bread
  - partner: <Voilà|there it is|expression>, <elle|it|subject> <est|is|verb> <encore chaude|still warm|complement>. <Et|and|connector> <avec ceci|with this|detail> ? = Here you are, it's still warm. Anything else?
  - learner: <Le gâteau blanc|the white cake|topic>, <qu'est-ce que|what|question> <c'|it|subject><est|is|verb> ? = What's the white cake?
    goal: ask-about-cake
  - partner: <C'|it|subject><est|is|verb> <un gâteau nantais|a Nantes cake|complement>, <avec des amandes et du rhum|with some almonds and some rum|detail>. = It's a Nantes cake, with almonds and rum.
  - learner: <Je|I|subject> <voudrais|would like|verb> <deux parts|two slices|object>, <s'il vous plaît|please|expression>. = I'd like two slices, please.
    goal: buy-cake
  - partner: <Très bien|very well|expression>. <Autre chose|other thing|object> ? = Certainly. Anything else?
  - learner: <Non|no|expression>, <c'|it|subject><est|is|verb> <tout|all|complement>, <merci|thanks|expression>. = No, that's all, thank you.
  - partner: <Ça|that|subject> <fait|makes|verb> <sept euros|seven euros|object>. = That comes to seven euros.
  - learner: <Voilà|there is|expression> <dix euros|ten euros|object>. = Here's ten euros.
  - partner: <Et|and|connector> <voilà|there is|expression> <votre monnaie|your change|object>. <Bon dimanche|good Sunday|expression> ! = And here's your change. Have a good Sunday!
