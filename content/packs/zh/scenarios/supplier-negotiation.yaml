level: B2
title: Negotiating with a supplier
setting: A lamp maker's showroom in Yiwu International Trade City. You have seen the samples and the quote.
partner: { name: Mr Xu, role: factory sales manager }
goals:
  negotiate-price: Argue for a lower price
  set-deadline: Insist on a delivery date
  agree-guarantee: Settle what happens if goods are faulty
phrases:
  - <你们的报价|your quote|subject><超出了|exceeds|verb><我们的预算|our budget|object>。 = Your quote is over our budget. = Nǐmen de bàojià chāochū le wǒmen de yùsuàn.
  - <价格|price|topic><能否|can or not|question><再|further|detail><优惠一些|a bit more favourable|complement>？ = Could you improve on the price? = Jiàgé néngfǒu zài yōuhuì yìxiē?
  - <无论如何|no matter what|connector>，<月底之前|before the month's end|time><都|in any case|detail><必须交货|must deliver|verb>。 = Whatever happens, delivery must be by the end of the month. = Wúlùn rúhé, yuèdǐ zhīqián dōu bìxū jiāohuò.
  - <请|please|expression><把这一条|this clause|object><写进|write into|verb><合同|contract|place>。 = Please put that in the contract. = Qǐng bǎ zhè yì tiáo xiějìn hétong.
dialogue:
  - partner: <样品和报价|samples and quote|topic><您|you|subject><都|both|detail><看过了|have seen|verb>，<觉得|feel|verb><怎么样|how|question>？ = You've seen the samples and the quote. What do you think? = Yàngpǐn hé bàojià nín dōu kànguo le, juéde zěnmeyàng?
  - learner: <质量|quality|subject><确实|indeed|detail><不错|good|complement>，<不过|but|connector><报价|quote|subject><超出了|exceeds|verb><我们的预算|our budget|object>。 = The quality is certainly good, but the quote is over our budget. = Zhìliàng quèshí búcuò, búguò bàojià chāochū le wǒmen de yùsuàn.
  - partner: <再降价的话|if we cut further|detail>，<我们|we|subject><连成本都|even the costs|object><收不回来|cannot recover|verb>。 = If we go any lower, we won't even cover our costs. = Zài jiàngjià dehuà, wǒmen lián chéngběn dōu shōu bu huílai.
  - learner: <只要|as long as|connector><你们|you|subject><打九折|charge ninety per cent|verb>，<我们|we|subject><就|then|connector><多订|order more|verb><两千个|two thousand|object>。 = Give us ten per cent off and we'll order two thousand more. = Zhǐyào nǐmen dǎ jiǔ zhé, wǒmen jiù duō dìng liǎngqiān ge.
    goal: negotiate-price
  - partner: <这|this|topic><可以考虑|can consider|verb>，<但|but|connector><交货|delivery|subject><恐怕|I'm afraid|detail><要推迟|must be delayed|verb>。 = We could consider that, but I'm afraid delivery would be later. = Zhè kěyǐ kǎolǜ, dàn jiāohuò kǒngpà yào tuīchí.
  - learner: <即使|even if|connector><分两批|in two batches|detail>，<也|still|detail><必须|must|verb><在月底之前|before the month's end|time><交货|deliver|verb>。 = Even if it's in two batches, it must be delivered by the end of the month. = Jíshǐ fēn liǎng pī, yě bìxū zài yuèdǐ zhīqián jiāohuò.
    goal: set-deadline
  - partner: <既然|since|connector><您|you|subject><这么急|so pressed|complement>，<我们|we|subject><就|then|connector><安排|arrange|verb><加班|overtime|object>。 = Since it's so urgent, we'll arrange overtime. = Jìrán nín zhème jí, wǒmen jiù ānpái jiābān.
  - learner: <万一|in case|connector><出现|arise|verb><质量问题|quality problems|object>，<你们|you|subject><如何|how|question><处理|handle|verb>？ = If there should be quality problems, how will you handle them? = Wànyī chūxiàn zhìliàng wèntí, nǐmen rúhé chǔlǐ?
    goal: agree-guarantee
  - partner: <一年之内|within a year|time><免费|free|detail><更换|replace|verb>，<运费|shipping|subject><由我们|by us|detail><承担|is borne|verb>。 = Free replacement within a year, and we pay the shipping. = Yì nián zhī nèi miǎnfèi gēnghuàn, yùnfèi yóu wǒmen chéngdān.
  - learner: <好|good|expression>，<请|please|expression><把这一条|this clause|object><写进|write into|verb><合同|contract|place>。 = Good. Please put that in the contract. = Hǎo, qǐng bǎ zhè yì tiáo xiějìn hétong.
  - partner: <一言为定|one word settles it|expression>，<合作愉快|happy cooperation|expression>！ = It's a deal. Here's to working together! = Yì yán wéi dìng, hézuò yúkuài!
