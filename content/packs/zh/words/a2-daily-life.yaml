level: A2
words:
  caidan:
    noun: 菜单 = menu = càidān
    forms: { measure word: 份 (fèn) }
    example: <你们|you all|subject><有没有|have or not|verb><英文菜单|English menu|object>？ = Do you have an English menu? = Nǐmen yǒu méiyǒu Yīngwén càidān?
    lesson: choice-questions
  kuaizi:
    noun: 筷子 = chopsticks = kuàizi
    forms: { measure word: 双 (shuāng) }
    example: <你|you|subject><筷子|chopsticks|topic><用得|use in a way that is|verb><真好|really good|complement>！ = You use chopsticks really well! = Nǐ kuàizi yòng de zhēn hǎo!
    lesson: manner-with-de
  pijiu:
    noun: 啤酒 = beer = píjiǔ
    forms: { measure word: 瓶 (píng) }
    example: <你|you|subject><喝|drink|verb><啤酒还是果汁|beer or juice|object>？ = Will you have beer or juice? = Nǐ hē píjiǔ háishi guǒzhī?
    lesson: choice-questions
  fuwuyuan:
    noun: 服务员 = waiter, attendant = fúwùyuán
    forms: { measure word: 位 (wèi) }
    example: <服务员|waiter|subject><对我们|towards us|detail><很热情|very warm|complement>。 = The waiter was very friendly to us. = Fúwùyuán duì wǒmen hěn rèqíng.
    lesson: gei-gen-dui
  xie-shoe:
    noun: 鞋 = shoe = xié
    forms: { measure word: 双 (shuāng) }
    example: <这双鞋|this pair of shoes|subject><有点儿|a bit|detail><大|big|complement>。 = These shoes are a bit big. = Zhè shuāng xié yǒudiǎnr dà.
    lesson: yidianr-and-youdianr
  kuzi:
    noun: 裤子 = trousers = kùzi
    forms: { measure word: 条 (tiáo) }
    note: Trousers are one long thing and not a pair, so never count them with *双*.
    example: <我|I|subject><想试试|want to try|verb><这条裤子|these trousers|object>。 = I'd like to try these trousers on. = Wǒ xiǎng shìshi zhè tiáo kùzi.
    lesson: requests-and-suggestions
  yanse:
    noun: 颜色 = colour = yánsè
    forms: { measure word: 种 (zhǒng) }
    example: <颜色|colour|subject><跟照片上的|with that in the photo|detail><不一样|not the same|complement>。 = The colour is different from the photo. = Yánsè gēn zhàopiàn shang de bù yíyàng.
    lesson: same-and-not-as
  liwu:
    noun: 礼物 = present = lǐwù
    forms: { measure word: 个 (gè) }
    example: <我|I|subject><给你|for you|recipient><带了|brought|verb><一个小礼物|a small present|object>。 = I've brought you a little present. = Wǒ gěi nǐ dài le yí ge xiǎo lǐwù.
    lesson: gei-gen-dui
  zhaopian:
    noun: 照片 = photo = zhàopiàn
    forms: { measure word: 张 (zhāng) }
    example: <这张照片|this photo|subject><是|it was|verb><在哪儿|at where|question><拍|take|verb><的|that|particle>？ = Where was this photo taken? = Zhè zhāng zhàopiàn shì zài nǎr pāi de?
    lesson: shi-de
  yinyue:
    noun: 音乐 = music = yīnyuè
    note: The second character is yuè here, but lè in *快乐*, "happy".
    example: <他|he|subject><在听|is listening to|verb><音乐|music|object><呢|ongoing|particle>。 = He's listening to music. = Tā zài tīng yīnyuè ne.
    lesson: progressive-zai
  tongshi:
    noun: 同事 = colleague = tóngshì
    forms: { measure word: 位 (wèi) }
    example: <我|I|subject><中午|midday|time><跟同事|with colleagues|detail><吃饭|eat|verb>。 = I have lunch with my colleagues. = Wǒ zhōngwǔ gēn tóngshì chīfàn.
    lesson: gei-gen-dui
  wenti:
    noun: 问题 = question, problem = wèntí
    forms: { measure word: 个 (gè) }
    example: <现在|now|time><没有|there is no|verb><问题|problem|object><了|any more|particle>。 = There's no problem now. = Xiànzài méiyǒu wèntí le.
    lesson: change-of-state-le
  zhoumo:
    noun: 周末 = weekend = zhōumò
    forms: { measure word: 个 (gè) }
    example: <我们|we|subject><周末|weekend|time><去爬山|go climb hills|verb><吧|let's|particle>。 = Let's go hiking at the weekend. = Wǒmen zhōumò qù páshān ba.
    lesson: requests-and-suggestions
  shenti:
    noun: 身体 = body, health = shēntǐ
    example: <爷爷的身体|grandpa's health|subject><比去年|than last year|detail><好多了|much better|complement>。 = Grandpa's health is much better than last year. = Yéye de shēntǐ bǐ qùnián hǎo duō le.
    lesson: comparing-with-bi
  yanjing:
    noun: 眼睛 = eye = yǎnjing
    forms: { measure word: 只 (zhī) }
    note: Keep the second syllable light, since *眼镜* (yǎnjìng) means glasses.
    example: <看手机|looking at phones|subject><对眼睛|towards the eyes|detail><不好|not good|complement>。 = Looking at your phone is bad for your eyes. = Kàn shǒujī duì yǎnjing bù hǎo.
    lesson: gei-gen-dui
  yao-medicine:
    noun: 药 = medicine = yào
    forms: { measure word: 片 (piàn) }
    note: Medicine is "eaten", so "take" is *吃*.
    example: <我|I|subject><还没|not yet|negation><吃|eat|verb><药|medicine|object>。 = I haven't taken my medicine yet. = Wǒ hái méi chī yào.
    lesson: past-negation-with-mei
  xiatian:
    noun: 夏天 = summer = xiàtiān
    forms: { measure word: 个 (gè) }
    example: <夏天|summer|subject><快|soon|time><到|arrives|verb><了|change|particle>。 = Summer is nearly here. = Xiàtiān kuài dào le.
    lesson: change-of-state-le
  dongtian:
    noun: 冬天 = winter = dōngtiān
    forms: { measure word: 个 (gè) }
    example: <这儿的冬天|winter here|subject><没有|falls short of|negation><北京|Beijing|object><那么冷|so cold|complement>。 = Winters here aren't as cold as in Beijing. = Zhèr de dōngtiān méiyǒu Běijīng nàme lěng.
    lesson: same-and-not-as
  xue-snow:
    noun: 雪 = snow = xuě
    forms: { measure word: 场 (cháng) }
    example: <她|she|subject><从来没|never|negation><见过|has seen|verb><雪|snow|object>。 = She has never seen snow. = Tā cónglái méi jiànguo xuě.
    lesson: experience-with-guo
