level: B1
title: Dinner with a family
setting: Your friend's mother has invited you to dinner at her flat in Bursa.
partner: { name: Nermin, role: your friend's mother }
goals:
  give-present: Offer the present that you brought
  praise-food: Compliment the cooking
  decline-more: Politely turn down another helping
phrases:
  - <Beni davet ettiğiniz için|because you invited me|detail> <teşekkür ederim|thank you|expression>. = Thank you for inviting me.
  - <Hoş bulduk|glad to be here|expression>! <Evet|yes|expression>, <gelirken|while coming|time> <size|for you|recipient> <baklava|baklava|object> <aldım|I bought|verb>. = Glad to be here! Yes, and I bought you some baklava on the way.
  - <Elinize sağlık|health to your hand|expression>, <yaptığınız sarma|the stuffed leaves you made|subject> <harika|wonderful|complement> <olmuş|has turned out|verb>. = My compliments, your stuffed vine leaves are wonderful.
  - <Vaktiniz olursa|if you have time|detail> <bana da|to me too|recipient> <öğretir|teach|verb> <misiniz|would you|question>? = If you have time, would you teach me too?
  - <Çok sağ olun|thank you very much|expression> <ama|but|connector> <gerçekten|really|detail> <doydum|I became full|verb>. = Thank you very much, but I'm really full.
dialogue:
  - partner: <Hoş geldiniz|welcome|expression>! <Buyurun|please|expression>, <içeri|inside|place> <geçin|pass|verb>. <Evi|the house|object> <kolay|easily|detail> <buldunuz|you found|verb> <mu|yes or no|question>? = Welcome! Please come in. Did you find the house easily?
  - learner: <Hoş bulduk|glad to be here|expression>! <Evet|yes|expression>, <gelirken|while coming|time> <size|for you|recipient> <baklava|baklava|object> <aldım|I bought|verb>. = Glad to be here! Yes, and I bought you some baklava on the way.
    goal: give-present
  - partner: <Zahmet etmişsiniz|you have taken trouble|expression>! <Hadi|come on|expression>, <yemekler soğumadan|before the food gets cold|time> <sofraya|to the table|place> <oturalım|let's sit|verb>. = You shouldn't have! Come, let's sit down before the food gets cold.
  - learner: <Elinize sağlık|health to your hand|expression>, <yaptığınız sarma|the stuffed leaves you made|subject> <harika|wonderful|complement> <olmuş|has turned out|verb>. = My compliments, your stuffed vine leaves are wonderful.
    goal: praise-food
  - partner: <Afiyet olsun|may it be health|expression>. <Bu|this|subject> <annemden öğrendiğim bir tarif|a recipe I learned from my mother|complement>. = Enjoy. It's a recipe that I learned from my mother.
  - learner: <Vaktiniz olursa|if you have time|detail> <bana da|to me too|recipient> <öğretir|teach|verb> <misiniz|would you|question>? = If you have time, would you teach me too?
  - partner: <Seve seve|gladly|detail>! <Ama|but|connector> <tabağınız|your plate|subject> <boşalmış|has emptied|verb>. <Biraz daha|a little more|object> <koyayım|let me put|verb> <mı|yes or no|question>? = Gladly! But your plate is empty. Shall I give you some more?
  - learner: <Çok sağ olun|thank you very much|expression> <ama|but|connector> <gerçekten|really|detail> <doydum|I became full|verb>. = Thank you very much, but I'm really full.
    goal: decline-more
  - partner: <Peki|all right|expression>, <ısrar etmiyorum|I do not insist|verb>. <Çay|tea|object> <içersiniz|you will drink|verb>, <değil mi|isn't it|question>? = All right, I won't insist. You'll have tea, won't you?
  - learner: <Çaya|to tea|recipient> <hayır|no|object> <diyemem|I cannot say|verb>. = I can't say no to tea.
  - partner: <Güzel|good|expression>! <Çay demlenince|when the tea has brewed|time> <baklavayı da|the baklava too|object> <getiririm|I will bring|verb>. = Good! When the tea has brewed, I'll bring the baklava too.
