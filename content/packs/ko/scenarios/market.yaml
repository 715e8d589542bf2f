level: A1
title: Buying fruit at the market
setting: A fruit stall in Mangwon Market, Seoul, on a winter afternoon.
partner: { name: Sunja, role: fruit seller }
goals:
  ask-price: Ask the price of some fruit
  give-quantity: Say how many you want
  ask-card: Ask whether you can pay by card
phrases:
  - <이거|this|topic> <뭐예요|what is|question>? = What is this? = igeo mwoyeyo?
  - <사과|apples|topic> <얼마예요|how much are|question>? = How much are the apples? = sagwa eolmayeyo?
  - <세 개|three items|object> <주세요|please give|verb>. = Three, please. = se gae juseyo.
  - <조금|a little|detail> <비싸요|is expensive|verb>. = It's a little expensive. = jogeum bissayo.
  - <카드|a card|subject> <돼요|is possible|verb>? = Can I pay by card? = kadeu dwaeyo?
dialogue:
  - partner: <어서 오세요|welcome|expression>! <오늘|today|time> <과일이|the fruit|subject> <좋아요|is good|verb>. <뭐|what|question> <찾으세요|are you looking for|verb>? = Welcome! The fruit is good today. What are you after? = eoseo oseyo! oneul gwairi joayo. mwo chajeuseyo?
  - learner: <사과|apples|topic> <얼마예요|how much are|question>? = How much are the apples? = sagwa eolmayeyo?
    goal: ask-price
  - partner: <한 개에|for one|detail> <이천 원이에요|is two thousand won|complement>. = They're 2,000 won each. = han gaee icheon wonieyo.
  - learner: <이거는|this|topic> <뭐예요|what is|question>? = And what are these? = igeoneun mwoyeyo?
  - partner: <제주 귤이에요|are Jeju tangerines|complement>. <아주|very|detail> <달아요|are sweet|verb>. = Jeju tangerines. They're very sweet. = jeju gyurieyo. aju darayo.
  - learner: <그럼|then|connector> <사과 두 개하고 귤 열 개|two apples and ten tangerines|object> <주세요|please give|verb>. = Then two apples and ten tangerines, please. = geureom sagwa du gaehago gyul yeol gae juseyo.
    goal: give-quantity
  - partner: <네|yes|expression>, <모두|altogether|detail> <구천 원이에요|is nine thousand won|complement>. = Right, that's 9,000 won altogether. = ne, modu gucheon wonieyo.
  - learner: <카드|a card|subject> <돼요|is possible|verb>? = Can I pay by card? = kadeu dwaeyo?
    goal: ask-card
  - partner: <그럼요|of course|expression>. <이 귤 하나는|this one tangerine|topic> <서비스예요|is a free extra|complement>. = Of course. And this tangerine is on the house. = geureomyo. i gyul hananeun seobiseuyeyo.
  - learner: <감사합니다|thank you|expression>. <안녕히 계세요|stay in peace|expression>. = Thank you. Goodbye. = gamsahamnida. annyeonghi gyeseyo.
  - partner: <네|yes|expression>, <또|again|time> <오세요|please come|verb>! = Come again! = ne, tto oseyo!
