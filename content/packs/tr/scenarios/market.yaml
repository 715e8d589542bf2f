level: A1
title: At the street market
setting: A fruit and vegetable stall at the Saturday market in Beşiktaş, Istanbul.
partner: { name: Fatma, role: stallholder }
goals:
  ask-price: Ask the price of something
  buy-quantity: Say how much you want
  ask-bag: Ask for a bag
phrases:
  - <Bunlar|these|subject> <taze|fresh|complement> <mi|yes or no|question>? = Are these fresh?
  - <Bu kadar|this much|complement>, <teşekkürler|thanks|expression>. = That's all, thanks.
  - <Domates|tomato|subject> <ne kadar|how much|question>? = How much are the tomatoes?
  - <İki kilo domates|two kilo tomato|object> <lütfen|please|expression>. = Two kilos of tomatoes, please.
  - <Poşetiniz|your plastic bag|subject> <var|exists|verb> <mı|yes or no|question>? = Do you have a bag?
dialogue:
  - partner: <Buyurun|step up|expression>, <her şey|everything|subject> <taze|fresh|complement>! <Ne|what|question> <istersiniz|would you like|verb>? = Step up, everything is fresh! What would you like?
  - learner: <Domates|tomato|subject> <ne kadar|how much|question>? = How much are the tomatoes?
    goal: ask-price
  - partner: <Kilosu|its kilo|subject> <altmış lira|sixty lira|complement>. = Sixty lira a kilo.
  - learner: <İki kilo domates|two kilo tomato|object> <lütfen|please|expression>. = Two kilos of tomatoes, please.
    goal: buy-quantity
  - partner: <Hemen|right away|time>. <Başka|anything else|question>? <Çilekler|the strawberries|subject> <çok tatlı|very sweet|complement>. = Right away. Anything else? The strawberries are very sweet.
  - learner: <Tamam|okay|expression>, <yarım kilo çilek|half a kilo strawberry|object> <istiyorum|I want|verb>. = Okay, I'd like half a kilo of strawberries.
  - partner: <Buyurun|here you are|expression>. <Hepsi|all of it|subject> <iki yüz lira|two hundred lira|complement>. = Here you are. That's two hundred lira altogether.
  - learner: <Poşetiniz|your plastic bag|subject> <var|exists|verb> <mı|yes or no|question>? = Do you have a bag?
    goal: ask-bag
  - partner: <Tabii|of course|expression>, <var|there is|verb>. <Buyurun|here you are|expression>. = Of course I do. Here you are.
  - learner: <Sağ olun|thank you|expression>. <Hayırlı işler|good business|expression>! = Thank you. I hope business is good!
  - partner: <Siz de sağ olun|thank you too|expression>. <Yine|again|time> <bekleriz|we expect you|verb>! = Thank you too. Come again!
