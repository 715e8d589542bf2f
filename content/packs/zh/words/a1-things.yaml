level: A1
words:
  shu-book:
    noun: 书 = book = shū
    forms: { measure word: 本 (běn) }
    example: <那本书|that book|subject><是|is|verb><我的|mine|complement>。 = That book is mine. = Nà běn shū shì wǒ de.
    lesson: measure-words
  shouji:
    noun: 手机 = mobile phone = shǒujī
    forms: { measure word: 部 (bù) }
    example: <这|this|subject><是|is|verb><谁的手机|whose phone|question>？ = Whose phone is this? = Zhè shì shéi de shǒujī?
    lesson: possession-with-de
  diannao:
    noun: 电脑 = computer = diànnǎo
    forms: { measure word: 台 (tái) }
    example: <我|I|subject><可以用|may use|verb><你的电脑|your computer|object><吗|yes or no|particle>？ = May I use your computer? = Wǒ kěyǐ yòng nǐ de diànnǎo ma?
    lesson: hui-neng-keyi
  dianshi:
    noun: 电视 = television = diànshì
    forms: { measure word: 台 (tái) }
    example: <我|I|subject><不|not|negation><看|watch|verb><电视|television|object>。 = I don't watch TV. = Wǒ bú kàn diànshì.
    lesson: verbs-and-bu
  dianying:
    noun: 电影 = film = diànyǐng
    forms: { measure word: 部 (bù) }
    example: <那部电影|that film|subject><怎么样|how is it|question>？ = What's that film like? = Nà bù diànyǐng zěnmeyàng?
    lesson: question-words
  zhuozi:
    noun: 桌子 = table = zhuōzi
    forms: { measure word: 张 (zhāng) }
    example: <茶|tea|subject><在|is at|verb><桌子上|table top|place>。 = The tea is on the table. = Chá zài zhuōzi shang.
    lesson: place-with-zai
  yizi:
    noun: 椅子 = chair = yǐzi
    forms: { measure word: 把 (bǎ) }
    example: <这儿|here|place><有|has|verb><四把椅子|four chairs|object>。 = There are four chairs here. = Zhèr yǒu sì bǎ yǐzi.
    lesson: measure-words
  chuang:
    noun: 床 = bed = chuáng
    forms: { measure word: 张 (zhāng) }
    example: <房间里|in the room|place><有|has|verb><两张床|two beds|object>。 = There are two beds in the room. = Fángjiān li yǒu liǎng zhāng chuáng.
    lesson: er-and-liang
  men-door:
    noun: 门 = door = mén
    forms: { measure word: 扇 (shàn) }
    example: <你|you|subject><关|close|verb><门|door|object><了|done|particle><吗|yes or no|particle>？ = Did you close the door? = Nǐ guān mén le ma?
    lesson: completed-le
  beizi:
    noun: 杯子 = cup, glass = bēizi
    forms: { measure word: 个 (gè) }
    note: This is the object. For a cupful, use *杯* alone, as in *一杯茶* (yì bēi chá).
    example: <这|this|subject><不|not|negation><是|is|verb><我的杯子|my cup|complement>。 = This isn't my cup. = Zhè bú shì wǒ de bēizi.
    lesson: possession-with-de
  yifu:
    noun: 衣服 = clothes = yīfu
    forms: { measure word: 件 (jiàn) }
    example: <她|she|subject><买了|bought|verb><三件衣服|three items of clothing|object>。 = She bought three things to wear. = Tā mǎi le sān jiàn yīfu.
    lesson: completed-le
  qian-money:
    noun: 钱 = money = qián
    forms: { measure word: 块 (kuài) }
    example: <我|I|subject><有|have|verb><五十块钱|fifty yuan money|object>。 = I have fifty yuan. = Wǒ yǒu wǔshí kuài qián.
    lesson: numbers
  piao:
    noun: 票 = ticket = piào
    forms: { measure word: 张 (zhāng) }
    example: <您|you|subject><要|want|verb><几张票|how many tickets|question>？ = How many tickets would you like? = Nín yào jǐ zhāng piào?
    lesson: measure-words
  dongxi:
    noun: 东西 = thing = dōngxi
    forms: { measure word: 个 (gè) }
    note: Keep the second syllable light. With a full tone, dōngxī means "east and west".
    example: <你的东西|your things|subject><都|all|detail><在|are at|verb><这儿|here|place>。 = Your things are all here. = Nǐ de dōngxi dōu zài zhèr.
    lesson: ye-and-dou
  mao:
    noun: 猫 = cat = māo
    forms: { measure word: 只 (zhī) }
    example: <猫|cat|subject><在床上|on the bed|place><睡觉|sleeps|verb>。 = The cat is sleeping on the bed. = Māo zài chuáng shang shuìjiào.
    lesson: place-with-zai
  gou-dog:
    noun: 狗 = dog = gǒu
    forms: { measure word: 只 (zhī) }
    example: <你的狗|your dog|subject><叫|is called|verb><什么|what|question>？ = What's your dog called? = Nǐ de gǒu jiào shénme?
    lesson: question-words
  zhongwen:
    noun: 中文 = Chinese language = Zhōngwén
    example: <你的中文|your Chinese|subject><很好|very good|complement>。 = Your Chinese is good. = Nǐ de Zhōngwén hěn hǎo.
    lesson: possession-with-de
  hanzi:
    noun: 汉字 = Chinese character = Hànzì
    forms: { measure word: 个 (gè) }
    example: <我|I|subject><不|not|negation><会写|can write|verb><这个汉字|this character|object>。 = I can't write this character. = Wǒ bú huì xiě zhège Hànzì.
    lesson: hui-neng-keyi
