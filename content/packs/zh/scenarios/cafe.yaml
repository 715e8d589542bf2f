level: A1
title: At the café
setting: A small café on Anfu Road, Shanghai, on a weekday morning.
partner: { name: Wang Fang, role: barista }
goals:
  order-drink: Order a drink
  order-food: Ask for something to eat
  ask-price: Ask how much it is
phrases:
  - <我|I|subject><要|want|verb><一杯咖啡|one cup coffee|object>。 = I'd like a coffee. = Wǒ yào yì bēi kāfēi.
  - <你们|you all|subject><有|have|verb><蛋糕|cake|object><吗|yes or no|particle>？ = Do you have cake? = Nǐmen yǒu dàngāo ma?
  - <一共|altogether|detail><多少钱|how much money|question>？ = How much is it altogether? = Yígòng duōshao qián?
  - <可以用|may use|verb><微信|WeChat|object><吗|yes or no|particle>？ = Can I pay with WeChat? = Kěyǐ yòng Wēixìn ma?
dialogue:
  - partner: <您好|hello|expression>！<您|you|subject><想喝|want to drink|verb><什么|what|question>？ = Hello! What would you like to drink? = Nín hǎo! Nín xiǎng hē shénme?
  - learner: <我|I|subject><要|want|verb><一杯咖啡|one cup coffee|object>。 = I'd like a coffee. = Wǒ yào yì bēi kāfēi.
    goal: order-drink
  - partner: <要|want|verb><热的|a hot one|object><还是|or|connector><冰的|an iced one|object>？ = Hot or iced? = Yào rè de háishi bīng de?
  - learner: <热的|a hot one|object>，<谢谢|thanks|expression>。 = Hot, thanks. = Rè de, xièxie.
  - partner: <我们|we|subject><还|also|detail><有|have|verb><面包和蛋糕|bread and cake|object>，<您|you|subject><要|want|verb><吗|yes or no|particle>？ = We also have bread and cake. Would you like any? = Wǒmen hái yǒu miànbāo hé dàngāo, nín yào ma?
  - learner: <我|I|subject><要|want|verb><一块蛋糕|one piece cake|object>。 = I'll have a piece of cake. = Wǒ yào yí kuài dàngāo.
    goal: order-food
  - partner: <好的|all right|expression>。<您|you|subject><在这儿|at here|place><吃|eat|verb><吗|yes or no|particle>？ = All right. Are you eating in? = Hǎo de. Nín zài zhèr chī ma?
  - learner: <对|right|expression>。<一共|altogether|detail><多少钱|how much money|question>？ = Yes. How much is it altogether? = Duì. Yígòng duōshao qián?
    goal: ask-price
  - partner: <一共|altogether|detail><五十八块|fifty-eight yuan|complement>。 = Fifty-eight yuan altogether. = Yígòng wǔshíbā kuài.
  - learner: <可以用|may use|verb><微信|WeChat|object><吗|yes or no|particle>？ = Can I pay with WeChat? = Kěyǐ yòng Wēixìn ma?
  - partner: <可以|may|verb>，<请|please|expression><扫|scan|verb><这里|here|place>。 = Yes, please scan here. = Kěyǐ, qǐng sǎo zhèlǐ.
