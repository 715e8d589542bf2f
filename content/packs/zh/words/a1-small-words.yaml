level: A1
words:
  wo:
    pronoun: 我 = I, me = wǒ
    example: <是|it is|verb><我|me|complement>！ = It's me! = Shì wǒ!
    lesson: shi-and-pronouns
  ni:
    pronoun: 你 = you = nǐ
    example: <你|you|subject><是|are|verb><李明|Li Ming|complement><吗|yes or no|particle>？ = Are you Li Ming? = Nǐ shì Lǐ Míng ma?
    lesson: questions-with-ma
  nin:
    pronoun: 您 = you (polite) = nín
    note: Use it for one elder or customer. A group is *你们* (nǐmen).
    example: <您|you|subject><喝|drink|verb><茶|tea|object><吗|yes or no|particle>？ = Would you like some tea? = Nín hē chá ma?
    lesson: questions-with-ma
  ta-she:
    pronoun: 她 = she, her = tā
    note: It sounds exactly like *他* (tā), "he".
    example: <她|she|subject><是|is|verb><王老师|Teacher Wang|complement>。 = She is Ms Wang, the teacher. = Tā shì Wáng lǎoshī.
    lesson: shi-and-pronouns
  women:
    pronoun: 我们 = we, us = wǒmen
    example: <那|that|subject><是|is|verb><我们的桌子|our table|complement>。 = That's our table. = Nà shì wǒmen de zhuōzi.
    lesson: possession-with-de
  zhe-this:
    pronoun: 这 = this = zhè
    example: <这|this|subject><是|is|verb><我朋友|my friend|complement>。 = This is my friend. = Zhè shì wǒ péngyou.
    lesson: possession-with-de
  na-that:
    pronoun: 那 = that = nà
    example: <那|that|subject><是|is|verb><什么|what|question>？ = What's that? = Nà shì shénme?
    lesson: question-words
  shenme:
    pronoun: 什么 = what = shénme
    example: <你|you|subject><做|do|verb><什么工作|what work|question>？ = What do you do for a living? = Nǐ zuò shénme gōngzuò?
    lesson: question-words
  shei:
    pronoun: 谁 = who = shéi
    note: You will also hear it read shuí, especially in songs and formal speech.
    example: <谁|who|question><会开车|can drive|verb>？ = Who can drive? = Shéi huì kāichē?
    lesson: question-words
  duoshao:
    pronoun: 多少 = how much, how many = duōshao
    example: <这个|this one|subject><多少钱|how much money|question>？ = How much is this? = Zhège duōshao qián?
    lesson: question-words
  ji-how-many:
    pronoun: 几 = how many = jǐ
    note: It expects a small number and needs a measure word. For larger amounts, use *多少* (duōshao).
    example: <你|you|subject><有|have|verb><几只猫|how many cats|question>？ = How many cats do you have? = Nǐ yǒu jǐ zhī māo?
    lesson: measure-words
  zenme:
    pronoun: 怎么 = how = zěnme
    example: <这个字|this character|topic><怎么|how|question><读|read|verb>？ = How do you pronounce this character? = Zhège zì zěnme dú?
    lesson: question-words
  bu:
    adverb: 不 = not = bù
    note: Before a fourth tone it is said bú.
    example: <我|I|subject><不|not|negation><去|go|verb>。 = I'm not going. = Wǒ bú qù.
    lesson: tone-changes
  hen:
    adverb: 很 = very = hěn
    example: <我|I|subject><很好|very good|complement>，<谢谢|thanks|expression>。 = I'm fine, thanks. = Wǒ hěn hǎo, xièxie.
    lesson: adjectives-with-hen
  tai:
    adverb: 太 = too, so = tài
    example: <这张床|this bed|subject><太小了|too small|complement>。 = This bed is too small. = Zhè zhāng chuáng tài xiǎo le.
    lesson: adjectives-with-hen
  ye:
    adverb: 也 = also = yě
    example: <我|I|subject><也|also|detail><爱|love|verb><你|you|object>。 = I love you too. = Wǒ yě ài nǐ.
    lesson: ye-and-dou
  dou:
    adverb: 都 = all, both = dōu
    example: <两个|the two|topic><我|I|subject><都|both|detail><要|want|verb>。 = I'll take both. = Liǎng ge wǒ dōu yào.
    lesson: ye-and-dou
  yiqi:
    adverb: 一起 = together = yīqǐ
    example: <我们|we|subject><一起|together|detail><去|go|verb>。 = We'll go together. = Wǒmen yìqǐ qù.
    lesson: tone-changes
  zhen:
    adverb: 真 = really = zhēn
    example: <今天|today|time><天气|weather|subject><真好|really good|complement>！ = What lovely weather today! = Jīntiān tiānqì zhēn hǎo!
    lesson: adjectives-with-hen
  he-and:
    conjunction: 和 = and = hé
    note: It joins nouns. Between two sentences, use just a comma.
    example: <我和姐姐|I and older sister|subject><都|both|detail><是|are|verb><医生|doctors|complement>。 = My sister and I are both doctors. = Wǒ hé jiějie dōu shì yīshēng.
    lesson: ye-and-dou
  zai-at:
    preposition: 在 = at, in = zài
    example: <我|I|subject><在家|at home|place><工作|work|verb>。 = I work from home. = Wǒ zài jiā gōngzuò.
    lesson: place-with-zai
  ma-question:
    particle: 吗 = marks a yes-or-no question = ma
    example: <好吃|tasty|complement><吗|yes or no|particle>？ = Does it taste good? = Hǎochī ma?
    lesson: questions-with-ma
  ne:
    particle: 呢 = and what about = ne
    note: With no earlier question to refer to, a noun plus *呢* asks where it is.
    example: <我的手机|my phone|topic><呢|what about|particle>？ = Where's my phone? = Wǒ de shǒujī ne?
    lesson: questions-with-ma
  de-possessive:
    particle: 的 = 's, of = de
    example: <这杯茶|this cup of tea|subject><是|is|verb><你的|yours|complement>。 = This tea is yours. = Zhè bēi chá shì nǐ de.
    lesson: possession-with-de
  ge:
    counter: 个 = general measure word = gè
    example: <我|I|subject><有|have|verb><三个中国朋友|three Chinese friends|object>。 = I have three Chinese friends. = Wǒ yǒu sān ge Zhōngguó péngyou.
    lesson: measure-words
  ben:
    counter: 本 = measure word for books = běn
    example: <我|I|subject><想买|want to buy|verb><一本词典|a dictionary|object>。 = I'd like to buy a dictionary. = Wǒ xiǎng mǎi yì běn cídiǎn.
    lesson: measure-words
  kuai-yuan:
    counter: 块 = yuan, piece = kuài
    example: <一个包子|one bun|subject><两块|two yuan|complement>。 = The buns are two yuan each. = Yí ge bāozi liǎng kuài.
    lesson: er-and-liang
  liang:
    numeral: 两 = two (of something) = liǎng
    note: Use it before measure words. In counting and in numbers such as 12 and 20, two is *二* (èr).
    example: <我们|we|subject><两点|two o'clock|time><见|meet|verb>。 = See you at two. = Wǒmen liǎng diǎn jiàn.
    lesson: er-and-liang
  bai:
    numeral: 百 = hundred = bǎi
    example: <这件衣服|this garment|subject><三百块|three hundred yuan|complement>。 = This top costs three hundred yuan. = Zhè jiàn yīfu sānbǎi kuài.
    lesson: numbers
  xiexie:
    expression: 谢谢 = thank you = xièxie
    example: <谢谢|thank|verb><你的咖啡|your coffee|object>。 = Thanks for the coffee. = Xièxie nǐ de kāfēi.
    lesson: possession-with-de
  duibuqi:
    expression: 对不起 = sorry = duìbuqǐ
    note: It admits fault, so do not use it to express sympathy.
    example: <对不起|sorry|expression>，<我|I|subject><不|not|negation><能去|can go|verb>。 = Sorry, I can't go. = Duìbuqǐ, wǒ bù néng qù.
    lesson: hui-neng-keyi
  meiguanxi:
    expression: 没关系 = it doesn't matter = méi guānxi
    example: <没关系|no matter|expression>，<我|I|subject><有|have|verb><时间|time|object>。 = It's all right, I have time. = Méi guānxi, wǒ yǒu shíjiān.
    lesson: you-and-meiyou
  zaijian:
    expression: 再见 = goodbye = zàijiàn
    example: <谢谢您|thank you|expression>，<再见|again see|expression>！ = Thank you, goodbye! = Xièxie nín, zàijiàn!
    lesson: tone-changes
  qingwen:
    expression: 请问 = excuse me, may I ask = qǐngwèn
    example: <请问|may I ask|expression>，<这儿|here|place><有|has|verb><人|person|object><吗|yes or no|particle>？ = Excuse me, is this seat taken? = Qǐngwèn, zhèr yǒu rén ma?
    lesson: you-and-meiyou
