level: A2
title: Dinner in Sichuan
setting: A family restaurant in Yulin, Chengdu, at dinner time.
partner: { name: Chen Jie, role: waiter }
goals:
  ask-recommendation: Ask what is good here
  order-dishes: Order a dish and some rice
  state-preference: Say what you do not eat, or how spicy you want it
phrases:
  - <你们这儿|your place|place><什么菜|what dish|question><最好吃|most tasty|complement>？ = What's your best dish? = Nǐmen zhèr shénme cài zuì hǎochī?
  - <来|bring|verb><一份麻婆豆腐|one portion mapo tofu|object>。 = One mapo tofu, please. = Lái yí fèn mápó dòufu.
  - <请|please|expression><少|less|detail><放|put in|verb><辣椒|chilli|object>。 = Please go easy on the chilli. = Qǐng shǎo fàng làjiāo.
  - <服务员|waiter|expression>，<买单|pay the bill|verb>！ = The bill, please! = Fúwùyuán, mǎidān!
dialogue:
  - partner: <欢迎光临|welcome|expression>！<请问|may I ask|expression><几位|how many guests|question>？ = Welcome! How many of you are there? = Huānyíng guānglín! Qǐngwèn jǐ wèi?
  - learner: <两个人|two people|complement>。<你们这儿|your place|place><什么菜|what dish|question><最好吃|most tasty|complement>？ = Two. What's your best dish? = Liǎng ge rén. Nǐmen zhèr shénme cài zuì hǎochī?
    goal: ask-recommendation
  - partner: <麻婆豆腐|mapo tofu|subject><很不错|really good|complement>。<您|you|subject><吃过|have eaten|verb><吗|yes or no|particle>？ = The mapo tofu is really good. Have you tried it? = Mápó dòufu hěn búcuò. Nín chīguo ma?
  - learner: <没|not|negation><吃过|have eaten|verb>。<来|bring|verb><一份|one portion|object>，<再|also|detail><来|bring|verb><两碗米饭|two bowls rice|object>。 = No. We'll have one, and two bowls of rice. = Méi chīguo. Lái yí fèn, zài lái liǎng wǎn mǐfàn.
    goal: order-dishes
  - partner: <这个菜|this dish|subject><有点儿辣|a bit spicy|complement>，<可以|is OK|verb><吗|yes or no|particle>？ = It's a bit spicy. Is that OK? = Zhège cài yǒudiǎnr là, kěyǐ ma?
  - learner: <请|please|expression><少|less|detail><放|put in|verb><辣椒|chilli|object>。 = Please go easy on the chilli. = Qǐng shǎo fàng làjiāo.
    goal: state-preference
  - partner: <没问题|no problem|expression>。<你们|you two|subject><喝|drink|verb><茶还是啤酒|tea or beer|object>？ = No problem. Tea or beer? = Méi wèntí. Nǐmen hē chá háishi píjiǔ?
  - learner: <喝|drink|verb><茶|tea|object><吧|let's|particle>。 = We'll have tea. = Hē chá ba.
  - partner: <要不要|want or not|verb><再|also|detail><点|order|verb><一个青菜|one dish of greens|object>？ = Would you like some greens as well? = Yào bu yào zài diǎn yí ge qīngcài?
  - learner: <不用了|no need|expression>，<谢谢|thanks|expression>。 = No, thank you. = Búyòng le, xièxie.
  - partner: <好的|all right|expression>，<菜|the food|subject><马上就|right away|time><来|comes|verb>。 = All right, your food is coming right up. = Hǎo de, cài mǎshàng jiù lái.
