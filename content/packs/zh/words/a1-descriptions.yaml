level: A1
words:
  hao:
    adjective: 好 = good = hǎo
    forms: { opposite: 坏 (huài) }
    example: <太好了|too good|complement>！ = That's great! = Tài hǎo le!
    lesson: adjectives-with-hen
  da-big:
    adjective: 大 = big = dà
    forms: { opposite: 小 (xiǎo) }
    example: <北京|Beijing|subject><非常大|extremely big|complement>。 = Beijing is huge. = Běijīng fēicháng dà.
    lesson: adjectives-with-hen
  xiao-small:
    adjective: 小 = small = xiǎo
    forms: { opposite: 大 (dà) }
    example: <我的房间|my room|subject><很小|very small|complement>。 = My room is small. = Wǒ de fángjiān hěn xiǎo.
    lesson: possession-with-de
  duo:
    adjective: 多 = many, much = duō
    forms: { opposite: 少 (shǎo) }
    note: Before a noun it needs a word such as *很*, as in *很多人* (hěn duō rén).
    example: <她|she|subject><有|has|verb><很多朋友|very many friends|object>。 = She has lots of friends. = Tā yǒu hěn duō péngyou.
    lesson: you-and-meiyou
  shao:
    adjective: 少 = few, little = shǎo
    forms: { opposite: 多 (duō) }
    example: <早上|morning|time><人|people|subject><很少|very few|complement>。 = There are few people in the morning. = Zǎoshang rén hěn shǎo.
    lesson: adjectives-with-hen
  leng:
    adjective: 冷 = cold = lěng
    forms: { opposite: 热 (rè) }
    example: <外面|outside|subject><冷|cold|complement><吗|yes or no|particle>？ = Is it cold outside? = Wàimiàn lěng ma?
    lesson: questions-with-ma
  re:
    adjective: 热 = hot = rè
    forms: { opposite: 冷 (lěng) }
    note: It is only for temperature. Spicy food is *辣* (là).
    example: <我|I|subject><要|want|verb><一杯热牛奶|a cup of hot milk|object>。 = I'll have a hot milk. = Wǒ yào yì bēi rè niúnǎi.
    lesson: xiang-and-yao
  mang:
    adjective: 忙 = busy = máng
    example: <我|I|subject><明天|tomorrow|time><不|not|negation><忙|busy|complement>。 = I'm not busy tomorrow. = Wǒ míngtiān bù máng.
    lesson: time-before-verb
  lei:
    adjective: 累 = tired = lèi
    example: <大家|everyone|subject><都|all|detail><很累|very tired|complement>。 = Everyone is tired. = Dàjiā dōu hěn lèi.
    lesson: ye-and-dou
  gui:
    adjective: 贵 = expensive = guì
    forms: { opposite: 便宜 (piányi) }
    example: <飞机票|plane tickets|subject><太贵了|too expensive|complement>。 = The plane tickets are too expensive. = Fēijī piào tài guì le.
    lesson: adjectives-with-hen
  pianyi:
    adjective: 便宜 = cheap = piányi
    forms: { opposite: 贵 (guì) }
    note: The first character is read pián here, but biàn in *方便* (fāngbiàn).
    example: <这个|this one|subject><也|also|detail><不|not|negation><便宜|cheap|complement>。 = This one isn't cheap either. = Zhège yě bù piányi.
    lesson: ye-and-dou
  gaoxing:
    adjective: 高兴 = happy, glad = gāoxìng
    example: <认识你|meeting you|topic><很高兴|very glad|complement>。 = Nice to meet you. = Rènshi nǐ hěn gāoxìng.
    lesson: adjectives-with-hen
  piaoliang:
    adjective: 漂亮 = beautiful = piàoliang
    example: <你的衣服|your clothes|subject><很漂亮|very beautiful|complement>。 = Your outfit is lovely. = Nǐ de yīfu hěn piàoliang.
    lesson: possession-with-de
  xin:
    adjective: 新 = new = xīn
    forms: { opposite: 旧 (jiù) }
    example: <他|he|subject><是|is|verb><新同学|new classmate|complement>。 = He's a new classmate. = Tā shì xīn tóngxué.
    lesson: shi-and-pronouns
  gao:
    adjective: 高 = tall, high = gāo
    forms: { opposite: 矮 (ǎi) }
    example: <他的两个儿子|his two sons|subject><都|both|detail><很高|very tall|complement>。 = Both his sons are tall. = Tā de liǎng ge érzi dōu hěn gāo.
    lesson: ye-and-dou
  kuai-fast:
    adjective: 快 = fast = kuài
    forms: { opposite: 慢 (màn) }
    example: <中国的火车|China's trains|subject><很快|very fast|complement>。 = China's trains are fast. = Zhōngguó de huǒchē hěn kuài.
    lesson: possession-with-de
  man:
    adjective: 慢 = slow = màn
    forms: { opposite: 快 (kuài) }
    example: <我的电脑|my computer|subject><太慢了|too slow|complement>。 = My computer is too slow. = Wǒ de diànnǎo tài màn le.
    lesson: adjectives-with-hen
  yuan-far:
    adjective: 远 = far = yuǎn
    forms: { opposite: 近 (jìn) }
    example: <车站|station|subject><远|far|complement><吗|yes or no|particle>？ = Is the station far? = Chēzhàn yuǎn ma?
    lesson: questions-with-ma
  nan:
    adjective: 难 = difficult = nán
    forms: { opposite: 容易 (róngyì) }
    example: <这本书|this book|subject><不|not|negation><难|difficult|complement>。 = This book isn't hard. = Zhè běn shū bù nán.
    lesson: measure-words
  dui:
    adjective: 对 = right, correct = duì
    forms: { opposite: 错 (cuò) }
    example: <对|right|expression>，<我|I|subject><是|am|verb><英国人|Britain person|complement>。 = That's right, I'm British. = Duì, wǒ shì Yīngguórén.
    lesson: shi-and-pronouns
