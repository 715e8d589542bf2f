level: A1
title: At the café
setting: An old-fashioned coffee shop among the bookshops of Jimbocho, Tokyo.
partner: { name: Haruto, role: waiter }
goals:
  order-drink: Order a drink
  order-food: Ask for something to eat
  ask-price: Ask how much it is
phrases:
  - <コーヒーを|coffee|object><ください|please give|verb>。 = A coffee, please. = コーヒー を ください。
  - <ホットで|as hot|detail><お願いします|I request|verb>。 = Hot, please. = ホット で おねがいします。
  - <ケーキは|as for cake|topic><ありますか|is there?|verb>。 = Do you have cake? = ケーキ は あります か。
  - <おすすめは|as for the recommendation|topic><何|what|question><ですか|is it?|verb>。 = What do you recommend? = おすすめ は なん です か。
  - <いくら|how much|question><ですか|is it?|verb>。 = How much is it? = いくら です か。
dialogue:
  - partner: <いらっしゃいませ|welcome|expression>。<お飲み物は|as for your drink|topic><何に|on what|question><しますか|do you decide?|verb>。 = Welcome. What would you like to drink? = いらっしゃいませ。 おのみもの は なに に します か。
  - learner: <コーヒーを|coffee|object><ください|please give|verb>。 = A coffee, please. = コーヒー を ください。
    goal: order-drink
  - partner: <ホット|hot|complement><ですか|is it?|verb>、<アイス|iced|complement><ですか|is it?|verb>。 = Hot or iced? = ホット です か、 アイス です か。
  - learner: <ホットで|as hot|detail><お願いします|I request|verb>。 = Hot, please. = ホット で おねがいします。
  - partner: <ケーキも|cake too|topic><いかが|how about|question><ですか|is it?|verb>。 = Would you like some cake as well? = ケーキ も いかが です か。
  - learner: <チーズケーキを|cheesecake|object><一つ|one|detail><ください|please give|verb>。 = One cheesecake, please. = チーズケーキ を ひとつ ください。
    goal: order-food
  - partner: <はい|yes|expression>、<コーヒーとチーズケーキ|coffee and cheesecake|complement><です|it is|verb><ね|right?|particle>。 = Certainly, a coffee and a cheesecake. = はい、 コーヒー と チーズケーキ です ね。
  - learner: <全部で|in total|detail><いくら|how much|question><ですか|is it?|verb>。 = How much is it altogether? = ぜんぶ で いくら です か。
    goal: ask-price
  - partner: <九百円|900 yen|complement><です|it is|verb>。 = That's 900 yen. = きゅうひゃく えん です。
  - learner: <カードで|by card|detail><お願いします|I request|verb>。 = By card, please. = カード で おねがいします。
  - partner: <ありがとうございます|thank you|expression>。<少々|a moment|time><お待ちください|please wait|verb>。 = Thank you. One moment, please. = ありがとう ございます。 しょうしょう おまち ください。
