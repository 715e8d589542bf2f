level: A1
words:
  shi-be:
    verb: 是 = to be = shì
    forms: { negative: 不是 (bú shì) }
    note: It links two nouns. Before an adjective, use *很* (hěn) instead.
    example: <她|she|subject><是|is|verb><北京人|Beijing person|complement>。 = She's from Beijing. = Tā shì Běijīngrén.
    lesson: shi-and-pronouns
  you-have:
    verb: 有 = to have, there is = yǒu
    forms: { negative: 没有 (méiyǒu) }
    example: <我|I|subject><有|have|verb><一个问题|a question|object>。 = I have a question. = Wǒ yǒu yí ge wèntí.
    lesson: you-and-meiyou
  qu-go:
    verb: 去 = to go = qù
    forms: { opposite: 来 (lái) }
    example: <他们|they|subject><也|also|detail><去|go|verb>。 = They're going too. = Tāmen yě qù.
    lesson: ye-and-dou
  lai:
    verb: 来 = to come = lái
    forms: { opposite: 去 (qù) }
    example: <车|vehicle|subject><来|come|verb><了|done|particle>！ = The bus is here! = Chē lái le!
    lesson: completed-le
  hui-return:
    verb: 回 = to return = huí
    example: <我|I|subject><想回|want to return|verb><家|home|place>。 = I want to go home. = Wǒ xiǎng huí jiā.
    lesson: xiang-and-yao
  kan:
    verb: 看 = to look, to watch, to read = kàn
    example: <他|he|subject><喜欢|likes|verb><看书|read books|object>。 = He likes reading. = Tā xǐhuan kàn shū.
    lesson: verbs-and-bu
  ting:
    verb: 听 = to listen = tīng
    example: <你|you|subject><听|listen to|verb><什么音乐|what music|question>？ = What music do you listen to? = Nǐ tīng shénme yīnyuè?
    lesson: question-words
  shuo:
    verb: 说 = to speak, to say = shuō
    example: <您|you|subject><会说|can speak|verb><英语|English|object><吗|yes or no|particle>？ = Do you speak English? = Nín huì shuō Yīngyǔ ma?
    lesson: hui-neng-keyi
  xie-write:
    verb: 写 = to write = xiě
    example: <请|please|expression><在这儿|at here|place><写|write|verb><您的名字|your name|object>。 = Please write your name here. = Qǐng zài zhèr xiě nín de míngzi.
    lesson: place-with-zai
  mai-buy:
    verb: 买 = to buy = mǎi
    forms: { opposite: 卖 (mài) }
    note: Keep the tone low. With a falling tone it means "sell".
    example: <我|I|subject><想买|want to buy|verb><这个|this one|object>。 = I'd like to buy this. = Wǒ xiǎng mǎi zhège.
    lesson: xiang-and-yao
  mai-sell:
    verb: 卖 = to sell = mài
    forms: { opposite: 买 (mǎi) }
    example: <你们|you all|subject><卖|sell|verb><水|water|object><吗|yes or no|particle>？ = Do you sell water? = Nǐmen mài shuǐ ma?
    lesson: questions-with-ma
  zuo-do:
    verb: 做 = to do, to make = zuò
    example: <爸爸|dad|subject><做了|made|verb><四个菜|four dishes|object>。 = Dad made four dishes. = Bàba zuò le sì ge cài.
    lesson: completed-le
  zuo-sit:
    verb: 坐 = to sit, to travel by = zuò
    note: You "sit" a bus, train or plane, even if you have to stand.
    example: <我们|we|subject><可以坐|may sit|verb><那儿|there|place><吗|yes or no|particle>？ = May we sit there? = Wǒmen kěyǐ zuò nàr ma?
    lesson: hui-neng-keyi
  zhu:
    verb: 住 = to live, to stay = zhù
    note: Unusually, the place can follow this verb, as in *住在北京* (zhù zài Běijīng).
    example: <你|you|subject><住|live|verb><哪儿|where|question>？ = Where do you live? = Nǐ zhù nǎr?
    lesson: question-words
  xuexi:
    verb: 学习 = to study = xuéxí
    example: <我|I|subject><在图书馆|at the library|place><学习|study|verb>。 = I study in the library. = Wǒ zài túshūguǎn xuéxí.
    lesson: place-with-zai
  gongzuo:
    verb: 工作 = to work = gōngzuò
    example: <她|she|subject><星期天|Sunday|time><也|also|detail><工作|works|verb>。 = She works on Sundays too. = Tā xīngqītiān yě gōngzuò.
    lesson: ye-and-dou
  xihuan:
    verb: 喜欢 = to like = xǐhuan
    example: <我们|we|subject><都|all|detail><喜欢|like|verb><你|you|object>。 = We all like you. = Wǒmen dōu xǐhuan nǐ.
    lesson: ye-and-dou
  ai:
    verb: 爱 = to love = ài
    example: <我|I|subject><爱|love|verb><吃饺子|eat dumplings|object>。 = I love dumplings. = Wǒ ài chī jiǎozi.
    lesson: verbs-and-bu
  xiang-want:
    verb: 想 = would like to, to think, to miss = xiǎng
    forms: { negative: 不想 (bù xiǎng) }
    example: <我|I|subject><不|not|negation><想起床|want to get up|verb>。 = I don't want to get up. = Wǒ bù xiǎng qǐchuáng.
    lesson: xiang-and-yao
  yao-want:
    verb: 要 = to want = yào
    forms: { negative: 不要 (bú yào) }
    example: <你|you|subject><要|want|verb><哪个|which one|question>？ = Which one do you want? = Nǐ yào nǎge?
    lesson: xiang-and-yao
  hui-can:
    verb: 会 = to know how to = huì
    forms: { negative: 不会 (bú huì) }
    example: <我|I|subject><不|not|negation><会做饭|can cook|verb>。 = I can't cook. = Wǒ bú huì zuòfàn.
    lesson: hui-neng-keyi
  neng:
    verb: 能 = to be able to = néng
    forms: { negative: 不能 (bù néng) }
    example: <你|you|subject><能帮|can help|verb><我|me|object><吗|yes or no|particle>？ = Can you help me? = Nǐ néng bāng wǒ ma?
    lesson: hui-neng-keyi
  zhidao:
    verb: 知道 = to know (a fact) = zhīdào
    forms: { negative: 不知道 (bù zhīdào) }
    example: <我|I|subject><也|also|detail><不|not|negation><知道|know|verb>。 = I don't know either. = Wǒ yě bù zhīdào.
    lesson: ye-and-dou
  renshi:
    verb: 认识 = to know (a person), to recognise = rènshi
    note: Use it for people you have met. With *知道* (zhīdào), you have only heard of them.
    example: <你|you|subject><认识|know|verb><她|her|object><吗|yes or no|particle>？ = Do you know her? = Nǐ rènshi tā ma?
    lesson: questions-with-ma
  jiao-call:
    verb: 叫 = to be called = jiào
    example: <我|I|subject><叫|am called|verb><王芳|Wang Fang|complement>。 = My name is Wang Fang. = Wǒ jiào Wáng Fāng.
    lesson: shi-and-pronouns
  shuijiao:
    verb: 睡觉 = to sleep = shuìjiào
    note: Both tones fall. With third tones you get *水饺* (shuǐjiǎo), boiled dumplings.
    example: <你|you|subject><几点|what time|question><睡觉|sleep|verb>？ = What time do you go to bed? = Nǐ jǐ diǎn shuìjiào?
    lesson: time-before-verb
  qichuang:
    verb: 起床 = to get up = qǐchuáng
    example: <弟弟|younger brother|subject><起床|get up|verb><了|done|particle><吗|yes or no|particle>？ = Is your little brother up? = Dìdi qǐchuáng le ma?
    lesson: completed-le
  deng:
    verb: 等 = to wait for = děng
    example: <我|I|subject><在门口|at the entrance|place><等|wait for|verb><你|you|object>。 = I'll wait for you at the entrance. = Wǒ zài ménkǒu děng nǐ.
    lesson: place-with-zai
  zhao:
    verb: 找 = to look for = zhǎo
    example: <您|you|subject><找|look for|verb><谁|who|question>？ = Who are you looking for? = Nín zhǎo shéi?
    lesson: question-words
  wen:
    verb: 问 = to ask = wèn
    note: It is only for questions. To ask someone to do something, use *请* (qǐng).
    example: <你|you|subject><可以问|may ask|verb><老师|teacher|object>。 = You can ask the teacher. = Nǐ kěyǐ wèn lǎoshī.
    lesson: hui-neng-keyi
  zou:
    verb: 走 = to walk, to leave = zǒu
    example: <他们|they|subject><都|all|detail><走|leave|verb><了|done|particle>。 = They have all left. = Tāmen dōu zǒu le.
    lesson: completed-le
  kaiche:
    verb: 开车 = to drive = kāichē
    example: <我|I|subject><想学|want to learn|verb><开车|driving|object>。 = I'd like to learn to drive. = Wǒ xiǎng xué kāichē.
    lesson: xiang-and-yao
  gei:
    verb: 给 = to give = gěi
    example: <她|she|subject><给了|gave|verb><我|me|recipient><一本书|a book|object>。 = She gave me a book. = Tā gěi le wǒ yì běn shū.
    lesson: completed-le
  xiuxi:
    verb: 休息 = to rest, to have time off = xiūxi
    example: <我|I|subject><星期一|Monday|time><休息|rest|verb>。 = I have Mondays off. = Wǒ xīngqīyī xiūxi.
    lesson: time-before-verb
  xi-wash:
    verb: 洗 = to wash = xǐ
    example: <你|you|subject><洗|wash|verb><手|hands|object><了|done|particle><吗|yes or no|particle>？ = Have you washed your hands? = Nǐ xǐ shǒu le ma?
    lesson: completed-le
