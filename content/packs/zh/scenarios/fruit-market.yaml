level: A1
title: Buying fruit
setting: A stall in Zhuanxin Market, Kunming, where you can buy by the jin, half a kilo.
partner: { name: Auntie Liu, role: fruit seller }
goals:
  ask-price: Ask the price of some fruit
  bargain: Ask for a lower price
  give-amount: Say how much you want
phrases:
  - <苹果|apples|topic><多少钱|how much money|question><一斤|one jin|detail>？ = How much is a jin of apples? = Píngguǒ duōshao qián yì jīn?
  - <太贵|too expensive|complement><了|exclamation|particle>！ = That's too expensive! = Tài guì le!
  - <便宜一点儿|a little cheaper|complement>，<可以|may|verb><吗|yes or no|particle>？ = Could you make it a little cheaper? = Piányi yìdiǎnr, kěyǐ ma?
  - <我|I|subject><要|want|verb><两斤|two jin|object>。 = I'll take two jin. = Wǒ yào liǎng jīn.
dialogue:
  - partner: <您好|hello|expression>！<想买|want to buy|verb><什么水果|what fruit|question>？ = Hello! What fruit would you like? = Nín hǎo! Xiǎng mǎi shénme shuǐguǒ?
  - learner: <苹果|apples|topic><多少钱|how much money|question><一斤|one jin|detail>？ = How much is a jin of apples? = Píngguǒ duōshao qián yì jīn?
    goal: ask-price
  - partner: <八块|eight yuan|complement>。<我的苹果|my apples|subject><很甜|very sweet|complement>！ = Eight yuan. My apples are very sweet! = Bā kuài. Wǒ de píngguǒ hěn tián!
  - learner: <便宜一点儿|a little cheaper|complement>，<可以|may|verb><吗|yes or no|particle>？ = Could you make it a little cheaper? = Piányi yìdiǎnr, kěyǐ ma?
    goal: bargain
  - partner: <好吧|all right|expression>，<七块|seven yuan|complement>。<您|you|subject><要|want|verb><几斤|how many jin|question>？ = All right, seven. How many jin would you like? = Hǎo ba, qī kuài. Nín yào jǐ jīn?
  - learner: <我|I|subject><要|want|verb><两斤|two jin|object>。 = I'll take two jin. = Wǒ yào liǎng jīn.
    goal: give-amount
  - partner: <还|also|detail><要|want|verb><别的|other things|object><吗|yes or no|particle>？ = Anything else? = Hái yào bié de ma?
  - learner: <不|not|negation><要|want|verb><了|any more|particle>，<谢谢|thanks|expression>。 = That's all, thanks. = Bú yào le, xièxie.
  - partner: <一共|altogether|detail><十四块|fourteen yuan|complement>。 = That's fourteen yuan. = Yígòng shísì kuài.
  - learner: <给|give|verb><您|you|recipient><二十|twenty|object>。 = Here's twenty. = Gěi nín èrshí.
  - partner: <找|give change|verb><您|you|recipient><六块|six yuan|object>。<慢走|walk slowly|expression>！ = Six yuan change. Take care! = Zhǎo nín liù kuài. Màn zǒu!
