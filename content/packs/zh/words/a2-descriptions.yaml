level: A2
words:
  la:
    adjective: 辣 = spicy = là
    example: <四川菜|Sichuan food|subject><比广东菜|than Cantonese food|detail><辣多了|much spicier|complement>。 = Sichuan food is much spicier than Cantonese. = Sìchuān cài bǐ Guǎngdōng cài là duō le.
    lesson: comparing-with-bi
  tian-sweet:
    adjective: 甜 = sweet = tián
    forms: { opposite: 苦 (kǔ) }
    example: <这个西瓜|this watermelon|subject><甜不甜|sweet or not|complement>？ = Is this watermelon sweet? = Zhège xīguā tián bu tián?
    lesson: choice-questions
  bao-full:
    adjective: 饱 = full (after eating) = bǎo
    forms: { opposite: 饿 (è) }
    example: <我|I|subject><已经|already|time><饱|full|complement><了|now|particle>。 = I'm already full. = Wǒ yǐjīng bǎo le.
    lesson: change-of-state-le
  ke-thirsty:
    adjective: 渴 = thirsty = kě
    example: <我|I|subject><一点儿也不|not even a little|negation><渴|thirsty|complement>。 = I'm not at all thirsty. = Wǒ yìdiǎnr yě bù kě.
    lesson: yidianr-and-youdianr
  teng:
    adjective: 疼 = painful = téng
    example: <我|I|topic><头|head|subject><有点儿|a bit|detail><疼|painful|complement>。 = I have a slight headache. = Wǒ tóu yǒudiǎnr téng.
    lesson: yidianr-and-youdianr
  shufu:
    adjective: 舒服 = comfortable = shūfu
    note: Said of a person, *不舒服* usually means "unwell".
    example: <我|I|subject><睡得|slept in a way that is|verb><很舒服|very comfortable|complement>。 = I slept very comfortably. = Wǒ shuì de hěn shūfu.
    lesson: manner-with-de
  rongyi:
    adjective: 容易 = easy = róngyì
    forms: { opposite: 难 (nán) }
    example: <说|speaking|subject><比写|than writing|detail><容易|easy|complement>。 = Speaking is easier than writing. = Shuō bǐ xiě róngyì.
    lesson: comparing-with-bi
  zhongyao:
    adjective: 重要 = important = zhòngyào
    example: <休息|rest|subject><跟工作|with work|detail><一样重要|equally important|complement>。 = Rest is as important as work. = Xiūxi gēn gōngzuò yíyàng zhòngyào.
    lesson: same-and-not-as
  ganjing:
    adjective: 干净 = clean = gānjìng
    forms: { opposite: 脏 (zāng) }
    example: <房间|room|subject><虽然|although|connector><小|small|complement>，<但是|but|connector><很干净|very clean|complement>。 = The room is small but clean. = Fángjiān suīrán xiǎo, dànshì hěn gānjìng.
    lesson: because-and-although
  anjing:
    adjective: 安静 = quiet = ānjìng
    forms: { opposite: 吵 (chǎo) }
    example: <请|please|expression><安静|be quiet|verb><一下|a moment|detail>。 = Quiet for a moment, please. = Qǐng ānjìng yíxià.
    lesson: requests-and-suggestions
  chang-long:
    adjective: 长 = long = cháng
    forms: { opposite: 短 (duǎn) }
    note: Read zhǎng, the same character means "to grow".
    example: <你的头发|your hair|subject><比以前|than before|detail><长|long|complement>。 = Your hair is longer than before. = Nǐ de tóufa bǐ yǐqián cháng.
    lesson: comparing-with-bi
  jiu-old:
    adjective: 旧 = old, worn = jiù
    forms: { opposite: 新 (xīn) }
    note: It describes things. An old person is *老* (lǎo).
    example: <这辆车|this car|subject><有点儿|a bit|detail><旧|old|complement>。 = This car is a bit old. = Zhè liàng chē yǒudiǎnr jiù.
    lesson: yidianr-and-youdianr
  nianqing:
    adjective: 年轻 = young = niánqīng
    forms: { opposite: 老 (lǎo) }
    example: <我|I|subject><已经|already|time><不年轻|not young|complement><了|any more|particle>。 = I'm not young any more. = Wǒ yǐjīng bù niánqīng le.
    lesson: change-of-state-le
  keai:
    adjective: 可爱 = cute = kě'ài
    example: <熊猫|pandas|subject><最可爱|most cute|complement>。 = Pandas are the cutest. = Xióngmāo zuì kě'ài.
    lesson: comparing-with-bi
  qingchu:
    adjective: 清楚 = clear = qīngchu
    example: <老师|teacher|subject><讲得|explains in a way that is|verb><很清楚|very clear|complement>。 = The teacher explains things clearly. = Lǎoshī jiǎng de hěn qīngchu.
    lesson: manner-with-de
  bucuo:
    adjective: 不错 = pretty good = bùcuò
    note: It is real praise, warmer than the English "not bad".
    example: <你|you|subject><做得|did in a way that is|verb><不错|not wrong|complement>。 = You did well. = Nǐ zuò de búcuò.
    lesson: manner-with-de
