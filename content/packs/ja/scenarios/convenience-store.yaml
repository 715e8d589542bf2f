level: A1
title: At the convenience store
setting: The till of a convenience store near Sapporo Station at lunchtime.
partner: { name: Mei, role: cashier }
goals:
  heat-lunch: Have your boxed lunch heated
  ask-chopsticks: Ask for chopsticks
  choose-payment: Say how you will pay
phrases:
  - <これを|this|object><お願いします|I request|verb>。 = I'll take this, please. = これ を おねがいします。
  - <温めてください|please heat|verb>。 = Please heat it up. = あたためて ください。
  - <お箸を|chopsticks|object><ください|please give|verb>。 = Chopsticks, please. = おはし を ください。
  - <袋は|as for a bag|topic><いりません|don't need|verb>。 = I don't need a bag. = ふくろ は いりません。
  - <現金で|in cash|detail><払います|will pay|verb>。 = I'll pay in cash. = げんきん で はらいます。
dialogue:
  - partner: <いらっしゃいませ|welcome|expression>。<お弁当は|as for the boxed lunch|topic><温めますか|shall I heat?|verb>。 = Welcome. Would you like your lunch heated? = いらっしゃいませ。 おべんとう は あたためます か。
  - learner: <はい|yes|expression>、<温めてください|please heat|verb>。 = Yes, please heat it up. = はい、 あたためて ください。
    goal: heat-lunch
  - partner: <袋は|as for a bag|topic><いりますか|do you need?|verb>。 = Do you need a bag? = ふくろ は いります か。
  - learner: <袋は|as for a bag|topic><いくら|how much|question><ですか|is it?|verb>。 = How much is a bag? = ふくろ は いくら です か。
  - partner: <一枚|one|detail><五円|five yen|complement><です|it is|verb>。 = They are five yen each. = いちまい ご えん です。
  - learner: <袋は|as for a bag|topic><いりません|don't need|verb>。<お箸を|chopsticks|object><ください|please give|verb>。 = I don't need a bag. Chopsticks, please. = ふくろ は いりません。 おはし を ください。
    goal: ask-chopsticks
  - partner: <はい、どうぞ|here you are|expression>。<五百円|500 yen|complement><です|it is|verb>。 = Here you are. That's 500 yen. = はい、 どうぞ。 ごひゃく えん です。
  - learner: <現金で|in cash|detail><払います|will pay|verb>。 = I'll pay in cash. = げんきん で はらいます。
    goal: choose-payment
  - partner: <レシートは|as for the receipt|topic><いりますか|do you need?|verb>。 = Do you need the receipt? = レシート は いります か。
  - learner: <いいえ|no|expression>、<大丈夫|all right|complement><です|it is|verb>。 = No, thank you. = いいえ、 だいじょうぶ です。
  - partner: <お弁当|your boxed lunch|complement><です|it is|verb>。<ありがとうございました|thank you|expression>。 = Here is your lunch. Thank you very much. = おべんとう です。 ありがとう ございました。
