level: B1
title: Renting a flat
setting: Viewing a one-bedroom flat in Nanshan, Shenzhen.
partner: { name: Huang Wei, role: letting agent }
goals:
  ask-rent: Ask about the rent and what it includes
  request-repair: Point out a problem and ask for it to be fixed
  agree-date: Settle when you can move in
phrases:
  - <房租|rent|subject><包括|includes|verb><水电费|water and electricity|object><吗|yes or no|particle>？ = Does the rent include utilities? = Fángzū bāokuò shuǐdiànfèi ma?
  - <押金|deposit|subject><是|is|verb><多少|how much|question>？ = How much is the deposit? = Yājīn shì duōshao?
  - <能|can|verb><把空调|the air conditioner|object><修好|fix|verb><吗|yes or no|particle>？ = Can you fix the air conditioner? = Néng bǎ kōngtiáo xiūhǎo ma?
  - <我|I|subject><什么时候|when|question><能搬进来|can move in|verb>？ = When can I move in? = Wǒ shénme shíhou néng bān jìnlai?
dialogue:
  - partner: <这|this|subject><就是|is|verb><我说的那套房子|the flat I mentioned|complement>。<您|you|subject><觉得|feel|verb><怎么样|how|question>？ = This is the flat I told you about. What do you think? = Zhè jiù shì wǒ shuō de nà tào fángzi. Nín juéde zěnmeyàng?
  - learner: <挺好的|quite good|complement>。<房租|rent|subject><多少|how much|question>？<包括|includes|verb><水电费|water and electricity|object><吗|yes or no|particle>？ = It's nice. How much is the rent? Does it include utilities? = Tǐng hǎo de. Fángzū duōshao? Bāokuò shuǐdiànfèi ma?
    goal: ask-rent
  - partner: <一个月|one month|time><五千|five thousand|complement>，<水电费|utilities|topic><另外|separately|detail><算|count|verb>。 = Five thousand a month, and utilities are extra. = Yí ge yuè wǔqiān, shuǐdiànfèi lìngwài suàn.
  - learner: <空调|air conditioner|subject><打不开|won't turn on|verb>，<能|can|verb><把它|it|object><修好|fix|verb><吗|yes or no|particle>？ = The air conditioner won't turn on. Can you get it fixed? = Kōngtiáo dǎ bu kāi, néng bǎ tā xiūhǎo ma?
    goal: request-repair
  - partner: <当然|of course|expression>。<要是|if|connector><修不好|cannot be fixed|verb>，<房东|landlord|subject><就|then|connector><换|changes|verb><新的|a new one|object>。 = Of course. If it can't be fixed, the landlord will replace it. = Dāngrán. Yàoshi xiū bu hǎo, fángdōng jiù huàn xīn de.
  - learner: <那|then|connector><我|I|subject><下周六|next Saturday|time><能搬进来|can move in|verb><吗|yes or no|particle>？ = Then can I move in next Saturday? = Nà wǒ xià zhōuliù néng bān jìnlai ma?
    goal: agree-date
  - partner: <可以|may|verb>，<签完|finish signing|verb><合同|contract|object><就|then|connector><给|give|verb><您|you|recipient><钥匙|keys|object>。 = Yes, you'll get the keys as soon as the contract is signed. = Kěyǐ, qiānwán hétong jiù gěi nín yàoshi.
  - learner: <押金|deposit|subject><是|is|verb><多少|how much|question>？ = How much is the deposit? = Yājīn shì duōshao?
  - partner: <两个月的房租|two months' rent|complement>，<搬走的时候|when moving out|time><退给|return to|verb><您|you|recipient>。 = Two months' rent, returned when you move out. = Liǎng ge yuè de fángzū, bānzǒu de shíhou tuì gěi nín.
  - learner: <好|good|expression>，<请|please|expression><把合同|the contract|object><发给|send to|verb><我|me|recipient>。 = Fine, please send me the contract. = Hǎo, qǐng bǎ hétong fā gěi wǒ.
  - partner: <没问题|no problem|expression>，<我|I|subject><现在就|right now|time><发|send|verb>。 = No problem, I'll send it right now. = Méi wèntí, wǒ xiànzài jiù fā.
