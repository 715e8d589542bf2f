level: A1
title: Free chat
setting: A coconut stand on Ipanema beach, Rio de Janeiro. Talk about anything you like.
partner: { name: Camila, role: friendly local }
phrases:
  - <Tudo bem|all well|expression>, <e|and|connector> <você|you|subject>? = I'm fine, and you?
  - <Eu|I|subject> <gosto|like|verb> <de música|of music|object>. = I like music.
  - <Não|not|negation> <entendi|I understood|verb>. = I didn't understand.
  - <Mais devagar|more slowly|detail>, <por favor|please|expression>. = More slowly, please.
  - <O que|what|question> <significa|means|verb> <essa palavra|that word|subject>? = What does that word mean?
dialogue:
  - partner: <Oi|hi|expression>! <Eu|I|subject> <sou|am|verb> <a Camila|Camila|complement>. <Tudo bem|all well|expression>? = Hi! I'm Camila. How are you?
  - learner: <Tudo bem|all well|expression>, <e|and|connector> <você|you|subject>? = I'm fine, and you?
  - partner: <Tudo ótimo|all great|expression>! <Você|you|subject> <gosta|like|verb> <de praia|of beach|object>? = Great! Do you like the beach?
  - learner: <Gosto|I like|verb>, <mas|but|connector> <a água|the water|subject> <está|is|verb> <fria|cold|complement>. = I do, but the water is cold.
  - partner: <É|it is|verb> <verdade|truth|complement>! <O que mais|what more|question> <você|you|subject> <gosta de fazer|like to do|verb>? = That's true! What else do you like doing?
  - learner: <Eu|I|subject> <gosto|like|verb> <de cozinhar|of cooking|object>. = I like cooking.
  - partner: <Que legal|how cool|expression>! <Qual|which|question> <é|is|verb> <a sua comida favorita|your favourite food|subject>? = Cool! What's your favourite food?
  - learner: <Peixe com arroz|fish with rice|complement>. <E|and|connector> <a sua|yours|subject>? = Fish with rice. And yours?
  - partner: <A feijoada da minha mãe|the feijoada of my mother|complement>. <Você|you|subject> <come|eat|verb> <feijão|beans|object>? = My mother's feijoada. Do you eat beans?
  - learner: <Aqui no Brasil|here in Brazil|place>, <todo dia|every day|time>! = Here in Brazil, every day!
  - partner: <Eu|I|subject> <também|also|detail>! <Arroz com feijão|rice with beans|subject> <é|is|verb> <muito bom|very good|complement>. = Me too! Rice and beans is so good.
