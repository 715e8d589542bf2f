level: A2
words:
  juede:
    verb: 觉得 = to think, to feel = juéde
    example: <我|I|subject><觉得|feel|verb><这个比那个好|this is better than that|object>。 = I think this one is better than that one. = Wǒ juéde zhège bǐ nàge hǎo.
    lesson: comparing-with-bi
  gaosu:
    verb: 告诉 = to tell = gàosu
    example: <别|don't|negation><告诉|tell|verb><他|him|recipient>！ = Don't tell him! = Bié gàosu tā!
    lesson: requests-and-suggestions
  bangmang:
    verb: 帮忙 = to help, to do a favour = bāngmáng
    note: It already contains an object, so say *帮我* or *帮我的忙*, never *帮忙我*.
    example: <请|please|expression><来|come|verb><帮一下忙|help a moment|verb>。 = Please come and lend a hand. = Qǐng lái bāng yíxià máng.
    lesson: requests-and-suggestions
  jieshao:
    verb: 介绍 = to introduce = jièshào
    example: <我|I|subject><给你|for you|recipient><介绍|introduce|verb><一个朋友|a friend|object>。 = Let me introduce a friend to you. = Wǒ gěi nǐ jièshào yí ge péngyou.
    lesson: gei-gen-dui
  kaishi:
    verb: 开始 = to begin = kāishǐ
    forms: { opposite: 结束 (jiéshù) }
    example: <比赛|match|subject><还没|not yet|negation><开始|begin|verb>。 = The match hasn't started yet. = Bǐsài hái méi kāishǐ.
    lesson: past-negation-with-mei
  zhunbei:
    verb: 准备 = to prepare = zhǔnbèi
    example: <她|she|subject><正在|right now|time><准备|prepares for|verb><考试|exam|object>。 = She's preparing for an exam. = Tā zhèngzài zhǔnbèi kǎoshì.
    lesson: progressive-zai
  dasuan:
    verb: 打算 = to plan to = dǎsuàn
    example: <我|I|subject><打算|plan|verb><五月或者六月|May or June|time><去|to go|verb>。 = I plan to go in May or June. = Wǒ dǎsuàn wǔyuè huòzhě liùyuè qù.
    lesson: choice-questions
  xiwang:
    verb: 希望 = to hope = xīwàng
    example: <希望|hope|verb><明天|tomorrow|time><暖和一点儿|a little warmer|complement>。 = I hope it's a bit warmer tomorrow. = Xīwàng míngtiān nuǎnhuo yìdiǎnr.
    lesson: yidianr-and-youdianr
  jianmian:
    verb: 见面 = to meet up = jiànmiàn
    forms: { completed: 见了面 (jiàn le miàn) }
    note: The person goes before it with *跟*. You cannot say *见面她*.
    example: <我|I|subject><明天|tomorrow|time><跟她|with her|detail><见面|meet|verb>。 = I'm meeting her tomorrow. = Wǒ míngtiān gēn tā jiànmiàn.
    lesson: gei-gen-dui
  paobu:
    verb: 跑步 = to run, to jog = pǎobù
    forms: { completed: 跑了步 (pǎo le bù) }
    example: <因为|because|connector><下雨|rains|verb>，<我|I|subject><没|did not|negation><去跑步|go running|verb>。 = I didn't go running because of the rain. = Yīnwèi xiàyǔ, wǒ méi qù pǎobù.
    lesson: because-and-although
  youyong:
    verb: 游泳 = to swim = yóuyǒng
    forms: { completed: 游了泳 (yóu le yǒng) }
    example: <他|he|subject><游泳|swimming|topic><游得|swims in a way that is|verb><很快|very fast|complement>。 = He swims fast. = Tā yóuyǒng yóu de hěn kuài.
    lesson: manner-with-de
  changge:
    verb: 唱歌 = to sing = chànggē
    forms: { completed: 唱了歌 (chàng le gē) }
    example: <谁|who|question><在唱歌|is singing|verb>？ = Who's singing? = Shéi zài chànggē?
    lesson: progressive-zai
  chuan:
    verb: 穿 = to wear, to put on = chuān
    note: It is for clothes and shoes. Hats, glasses and watches take *戴* (dài).
    example: <你|you|subject><穿得|dress in a way that is|verb><太少了|too little|complement>。 = You aren't dressed warmly enough. = Nǐ chuān de tài shǎo le.
    lesson: manner-with-de
  huan-change:
    verb: 换 = to change, to exchange = huàn
    example: <我|I|subject><想换|want to change to|verb><一个安静一点儿的房间|a slightly quieter room|object>。 = I'd like to change to a quieter room. = Wǒ xiǎng huàn yí ge ānjìng yìdiǎnr de fángjiān.
    lesson: yidianr-and-youdianr
  song:
    verb: 送 = to give as a present, to see off = sòng
    example: <这些花|these flowers|subject><是|it was|verb><谁|who|question><送|give|verb><的|that|particle>？ = Who sent these flowers? = Zhèxiē huā shì shéi sòng de?
    lesson: shi-de
  yong:
    verb: 用 = to use = yòng
    example: <我|I|subject><没|have not|negation><用过|ever used|verb><微信|WeChat|object>。 = I've never used WeChat. = Wǒ méi yòngguo Wēixìn.
    lesson: experience-with-guo
  wang:
    verb: 忘 = to forget = wàng
    example: <我|I|subject><没|did not|negation><忘|forget|verb><你的生日|your birthday|object>。 = I didn't forget your birthday. = Wǒ méi wàng nǐ de shēngrì.
    lesson: past-negation-with-mei
  dong:
    verb: 懂 = to understand = dǒng
    example: <现在|now|time><我|I|subject><懂|understand|verb><了|change|particle>。 = Now I understand. = Xiànzài wǒ dǒng le.
    lesson: change-of-state-le
  ganmao:
    verb: 感冒 = to catch a cold = gǎnmào
    example: <你|you|subject><是不是|is it or not|question><感冒了|caught a cold|verb>？ = Have you caught a cold? = Nǐ shì bu shì gǎnmào le?
    lesson: choice-questions
  xiayu:
    verb: 下雨 = to rain = xiàyǔ
    forms: { completed: 下了雨 (xià le yǔ) }
    example: <外面|outside|place><不|not|negation><下雨|rains|verb><了|any more|particle>。 = It has stopped raining. = Wàimiàn bú xiàyǔ le.
    lesson: change-of-state-le
