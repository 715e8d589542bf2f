level: A1
title: At the street market
setting: A fruit stall at the Sunday market in Glória, Rio de Janeiro.
partner: { name: Sandra, role: fruit seller }
goals:
  ask-fruit: Ask what a fruit is
  ask-price: Ask what something costs
  buy-quantity: Say how many or how much you want
phrases:
  - <Que fruta|what fruit|question> <é|is|verb> <essa|this one|subject>? = What fruit is this?
  - <Posso provar|can I taste|verb>? = Can I try some?
  - <Quanto|how much|question> <custa|costs|verb> <o quilo|the kilo|subject>? = How much is it a kilo?
  - <Vou levar|I am going to take|verb> <duas mangas|two mangoes|object>. = I'll take two mangoes.
  - <Tem|do you have|verb> <uma sacola|a bag|object>? = Do you have a bag?
dialogue:
  - partner: <Bom dia|good day|expression>! <O que|what|question> <você|you|subject> <vai levar|are going to take|verb> <hoje|today|time>? = Good morning! What can I get you today?
  - learner: <Bom dia|good day|expression>! <Que fruta|what fruit|question> <é|is|verb> <essa|this one|subject>? = Good morning! What fruit is this?
    goal: ask-fruit
  - partner: <É|it is|verb> <goiaba|guava|complement>. <Quer provar|do you want to taste|verb>? = It's guava. Would you like to try some?
  - learner: <Quero|I want|verb>. <Que delícia|what a delight|expression>! <Quanto|how much|question> <custa|does it cost|verb>? = Yes. Delicious! How much is it?
    goal: ask-price
  - partner: <Dez reais|ten reais|complement> <o quilo|the kilo|detail>. <A manga|the mango|subject> <também|also|detail> <está|is|verb> <muito doce|very sweet|complement>. = Ten reais a kilo. The mangoes are very sweet too.
  - learner: <Vou levar|I am going to take|verb> <um quilo de goiaba|a kilo of guava|object> <e|and|connector> <duas mangas|two mangoes|object>. = I'll take a kilo of guavas and two mangoes.
    goal: buy-quantity
  - partner: <São|they are|verb> <dezesseis reais|sixteen reais|complement>. <Dinheiro|money|detail> <ou|or|connector> <cartão|card|detail>? = That's sixteen reais. Cash or card?
  - learner: <Dinheiro|money|detail>. <Tem|do you have|verb> <uma sacola|a bag|object>? = Cash. Do you have a bag?
  - partner: <Tenho|I have|verb>. <E|and|connector> <essa banana|this banana|subject> <é|is|verb> <um presente|a gift|complement>. = I do. And this banana is on me.
  - learner: <Muito obrigado|thank you very much|expression>! = Thank you very much!
  - partner: <De nada|of nothing|expression>! <Até domingo|until Sunday|expression>! = You're welcome! See you next Sunday!
