level: A1
title: At the café
setting: A small café near the ferry pier in Karaköy, Istanbul, in the morning.
partner: { name: Emre, role: waiter }
goals:
  order-drink: Order a drink
  order-food: Ask for something to eat
  ask-price: Ask how much it is
phrases:
  - <Hesap|the bill|object> <lütfen|please|expression>. = The bill, please.
  - <Bir çay|a tea|object> <istiyorum|I want|verb>. = I'd like a tea.
  - <Bir Türk kahvesi|a Turkish coffee|object> <lütfen|please|expression>. = A Turkish coffee, please.
  - <Simit|sesame ring|subject> <var|there is|verb> <mı|yes or no|question>? = Do you have simit?
  - <Teşekkürler|thanks|expression>. <Hepsi|all of it|subject> <ne kadar|how much|question>? = Thanks. How much is it altogether?
dialogue:
  - partner: <Günaydın|good morning|expression>, <hoş geldiniz|welcome|expression>! <Ne|what|question> <içersiniz|would you drink|verb>? = Good morning, welcome! What would you like to drink?
  - learner: <Bir Türk kahvesi|a Turkish coffee|object> <lütfen|please|expression>. = A Turkish coffee, please.
    goal: order-drink
  - partner: <Tabii|of course|expression>. <Sade|plain|complement> <mi|yes or no|question>, <şekerli|with sugar|complement> <mi|yes or no|question>? = Of course. Without sugar or with?
  - learner: <Sade|plain|complement> <lütfen|please|expression>. = Without sugar, please.
  - partner: <Başka bir şey|another thing|object> <ister|want|verb> <misiniz|would you|question>? = Would you like anything else?
  - learner: <Simit|sesame ring|subject> <var|there is|verb> <mı|yes or no|question>? = Do you have simit?
  - partner: <Var|there is|verb>. <Simitler|the sesame rings|subject> <çok taze|very fresh|complement>. = We do. The simits are very fresh.
  - learner: <Bir tane|one piece|object> <istiyorum|I want|verb>. = I'd like one.
    goal: order-food
  - partner: <Buyurun|here you are|expression>, <kahveniz|your coffee|object> <ve|and|connector> <simidiniz|your sesame ring|object>. = Here you are, your coffee and your simit.
  - learner: <Teşekkürler|thanks|expression>. <Hepsi|all of it|subject> <ne kadar|how much|question>? = Thanks. How much is it altogether?
    goal: ask-price
  - partner: <İki yüz lira|two hundred lira|complement>. <Afiyet olsun|may it be health|expression>! = Two hundred lira. Enjoy!
