level: A1
words:
  zhongguo:
    noun: 中国 = China = Zhōngguó
    example: <我|I|subject><很|very|detail><想去|want to go|verb><中国|China|place>。 = I'd love to go to China. = Wǒ hěn xiǎng qù Zhōngguó.
    lesson: xiang-and-yao
  xuexiao:
    noun: 学校 = school = xuéxiào
    forms: { measure word: 所 (suǒ) }
    example: <我们学校|our school|subject><不|not|negation><大|big|complement>。 = Our school isn't big. = Wǒmen xuéxiào bú dà.
    lesson: adjectives-with-hen
  yiyuan:
    noun: 医院 = hospital = yīyuàn
    forms: { measure word: 家 (jiā) }
    example: <请问|may I ask|expression>，<医院|hospital|subject><在|is at|verb><哪儿|where|question>？ = Excuse me, where is the hospital? = Qǐngwèn, yīyuàn zài nǎr?
    lesson: place-with-zai
  shangdian:
    noun: 商店 = shop = shāngdiàn
    forms: { measure word: 家 (jiā) }
    example: <商店|shop|subject><几点|what time|question><开门|opens its door|verb>？ = What time does the shop open? = Shāngdiàn jǐ diǎn kāimén?
    lesson: time-before-verb
  fandian:
    noun: 饭店 = restaurant, hotel = fàndiàn
    forms: { measure word: 家 (jiā) }
    note: In the name of a large building, it usually means a hotel.
    example: <这家饭店|this restaurant|subject><很有名|very famous|complement>。 = This restaurant is famous. = Zhè jiā fàndiàn hěn yǒumíng.
    lesson: measure-words
  fangjian:
    noun: 房间 = room = fángjiān
    forms: { measure word: 个 (gè) }
    example: <我的房间|my room|subject><在|is at|verb><二楼|floor two|place>。 = My room is on floor two. = Wǒ de fángjiān zài èr lóu.
    lesson: er-and-liang
  xishoujian:
    noun: 洗手间 = toilet, washroom = xǐshǒujiān
    forms: { measure word: 个 (gè) }
    example: <这儿|here|place><有|has|verb><洗手间|washroom|object><吗|yes or no|particle>？ = Is there a toilet here? = Zhèr yǒu xǐshǒujiān ma?
    lesson: you-and-meiyou
  jichang:
    noun: 机场 = airport = jīchǎng
    forms: { measure word: 个 (gè) }
    example: <我|I|subject><要去|need to go|verb><机场|airport|place>。 = I need to go to the airport. = Wǒ yào qù jīchǎng.
    lesson: xiang-and-yao
  chezhan:
    noun: 车站 = station, stop = chēzhàn
    forms: { measure word: 个 (gè) }
    example: <我|I|subject><到|arrive at|verb><车站|station|place><了|done|particle>。 = I've got to the station. = Wǒ dào chēzhàn le.
    lesson: completed-le
  che:
    noun: 车 = car, vehicle = chē
    forms: { measure word: 辆 (liàng) }
    example: <我们|we|subject><没有|do not have|verb><车|car|object>。 = We don't have a car. = Wǒmen méiyǒu chē.
    lesson: you-and-meiyou
  huoche:
    noun: 火车 = train = huǒchē
    forms: { measure word: 列 (liè) }
    example: <火车|train|subject><十点|ten o'clock|time><开|departs|verb>。 = The train leaves at ten. = Huǒchē shí diǎn kāi.
    lesson: time-before-verb
  feiji:
    noun: 飞机 = plane = fēijī
    forms: { measure word: 架 (jià) }
    example: <她|she|subject><不|not|negation><喜欢|likes|verb><坐飞机|sit on planes|object>。 = She doesn't like flying. = Tā bù xǐhuan zuò fēijī.
    lesson: verbs-and-bu
  lu:
    noun: 路 = road = lù
    forms: { measure word: 条 (tiáo) }
    example: <这条路|this road|subject><叫|is called|verb><什么|what|question>？ = What's this road called? = Zhè tiáo lù jiào shénme?
    lesson: measure-words
  zuobian:
    noun: 左边 = left side = zuǒbian
    forms: { opposite: 右边 (yòubian) }
    example: <洗手间|washroom|subject><在|is at|verb><左边|left side|place>。 = The toilet is on the left. = Xǐshǒujiān zài zuǒbian.
    lesson: place-with-zai
  youbian:
    noun: 右边 = right side = yòubian
    forms: { opposite: 左边 (zuǒbian) }
    example: <右边|right side|place><有|has|verb><一家商店|a shop|object>。 = There's a shop on the right. = Yòubian yǒu yì jiā shāngdiàn.
    lesson: you-and-meiyou
  pangbian:
    noun: 旁边 = side, next to = pángbiān
    note: It follows the landmark, the reverse of "next to the school".
    example: <我家|my home|subject><在|is at|verb><学校旁边|school's side|place>。 = I live next to the school. = Wǒ jiā zài xuéxiào pángbiān.
    lesson: place-with-zai
  zher:
    pronoun: 这儿 = here = zhèr
    note: Say it as one syllable. In the south, people prefer *这里* (zhèlǐ).
    example: <这儿|here|subject><太热了|too hot|complement>。 = It's too hot here. = Zhèr tài rè le.
    lesson: adjectives-with-hen
  nar-where:
    pronoun: 哪儿 = where = nǎr
    note: In speech, only the tone separates it from *那儿* (nàr), "there".
    example: <你们|you all|subject><去|go|verb><哪儿|where|question>？ = Where are you going? = Nǐmen qù nǎr?
    lesson: question-words
