level: A1
title: At the café
setting: A small café in Yeonnam-dong, Seoul, just after lunch.
partner: { name: Seoyeon, role: barista }
goals:
  order-drink: Order a drink
  order-food: Ask for something to eat
  ask-price: Ask how much it is
phrases:
  - <아메리카노 한 잔|one cup of americano|object> <주세요|please give|verb>. = One americano, please. = amerikano han jan juseyo.
  - <케이크|cake|subject> <있어요|is there|verb>? = Do you have cake? = keikeu isseoyo?
  - <얼마예요|how much is it|question>? = How much is it? = eolmayeyo?
  - <포장해 주세요|please pack it|verb>. = To take away, please. = pojanghae juseyo.
  - <카드|a card|subject> <돼요|is possible|verb>? = Can I pay by card? = kadeu dwaeyo?
dialogue:
  - partner: <어서 오세요|welcome|expression>! <뭐|what|question> <드릴까요|shall I give you|verb>? = Welcome! What can I get you? = eoseo oseyo! mwo deurilkkayo?
  - learner: <아메리카노 한 잔|one cup of americano|object> <주세요|please give|verb>. = One americano, please. = amerikano han jan juseyo.
    goal: order-drink
  - partner: <따뜻한 거|a warm one|object> <드릴까요|shall I give you|verb>? = Would you like it hot? = ttatteutan geo deurilkkayo?
  - learner: <아니요|no|expression>, <아이스로|as iced|detail> <주세요|please give|verb>. = No, iced, please. = aniyo, aiseuro juseyo.
  - partner: <네|yes|expression>. <케이크하고 샌드위치도|cake and sandwiches too|subject> <있어요|there are|verb>. = Sure. We also have cake and sandwiches. = ne. keikeuhago saendeuwichido isseoyo.
  - learner: <그럼|then|connector> <샌드위치도|a sandwich too|object> <하나|one|detail> <주세요|please give|verb>. = Then I'll have a sandwich too, please. = geureom saendeuwichido hana juseyo.
    goal: order-food
  - partner: <여기에서|here|place> <드세요|are you eating|verb>? = Are you eating in? = yeogieseo deuseyo?
  - learner: <네|yes|expression>. <모두|altogether|detail> <얼마예요|how much is it|question>? = Yes. How much is it altogether? = ne. modu eolmayeyo?
    goal: ask-price
  - partner: <만 원이에요|is ten thousand won|complement>. = It's 10,000 won. = man wonieyo.
  - learner: <카드|card|subject> <여기|here|place> <있어요|is|verb>. = Here's my card. = kadeu yeogi isseoyo.
  - partner: <감사합니다|thank you|expression>. <잠시만|just a moment|time> <기다려 주세요|please wait|verb>. = Thank you. It'll just be a moment. = gamsahamnida. jamsiman gidaryeo juseyo.
