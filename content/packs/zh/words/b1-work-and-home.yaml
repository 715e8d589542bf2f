level: B1
words:
  jihui:
    noun: 机会 = opportunity = jīhuì
    forms: { measure word: 个 (gè) }
    example: <如果|if|connector><有|have|verb><机会|chance|object>，<我|I|subject><想去|want to go|verb><西安|Xi'an|place>。 = If I get the chance, I'd like to go to Xi'an. = Rúguǒ yǒu jīhuì, wǒ xiǎng qù Xī'ān.
    lesson: conditions-with-ruguo
  jingyan:
    noun: 经验 = experience, know-how = jīngyàn
    note: This is what you have learnt. Something you lived through is *经历* (jīnglì).
    example: <我们|we|subject><需要|need|verb><有经验的人|people who have experience|object>。 = We need people with experience. = Wǒmen xūyào yǒu jīngyàn de rén.
    lesson: relative-clauses
  banfa:
    noun: 办法 = way, solution = bànfǎ
    forms: { measure word: 个 (gè) }
    example: <我|I|subject><想不出|cannot think up|verb><更好的办法|a better way|object>。 = I can't think of a better way. = Wǒ xiǎng bu chū gèng hǎo de bànfǎ.
    lesson: potential-complements
  jihua:
    noun: 计划 = plan = jìhuà
    forms: { measure word: 个 (gè) }
    example: <我们的计划|our plans|subject><被大雨|by heavy rain|detail><打乱了|were upset|verb>。 = Our plans were upset by the heavy rain. = Wǒmen de jìhuà bèi dàyǔ dǎluàn le.
    lesson: passive-with-bei
  huiyi:
    noun: 会议 = meeting = huìyì
    forms: { measure word: 个 (gè) }
    example: <会议|meeting|subject><开了|was held|verb><三个小时|three hours|time>。 = The meeting lasted three hours. = Huìyì kāi le sān ge xiǎoshí.
    lesson: duration
  gongzi:
    noun: 工资 = wages = gōngzī
    forms: { measure word: 份 (fèn) }
    example: <公司|company|subject><月底|month's end|time><才|only then|detail><发|issues|verb><工资|wages|object>。 = We don't get paid until the end of the month. = Gōngsī yuèdǐ cái fā gōngzī.
    lesson: jiu-and-cai
  yali:
    noun: 压力 = pressure, stress = yālì
    note: A lot of stress is "big", *大*, rather than *多*.
    example: <压力大的时候|when pressure is big|time>，<我|I|subject><就|then|connector><去跑步|go running|verb>。 = When I'm stressed, I go for a run. = Yālì dà de shíhou, wǒ jiù qù pǎobù.
    lesson: relative-clauses
  xiaoxi:
    noun: 消息 = news, message = xiāoxi
    forms: { measure word: 条 (tiáo) }
    example: <一|as soon as|connector><有|there is|verb><消息|news|object><我|I|subject><就|then|connector><告诉|tell|verb><你|you|recipient>。 = I'll tell you as soon as there's news. = Yì yǒu xiāoxi wǒ jiù gàosu nǐ.
    lesson: jiu-and-cai
  dizhi:
    noun: 地址 = address = dìzhǐ
    forms: { measure word: 个 (gè) }
    example: <请|please|expression><把地址|the address|object><发给|send to|verb><我|me|recipient>。 = Please send me the address. = Qǐng bǎ dìzhǐ fā gěi wǒ.
    lesson: ba-sentences
  mima:
    noun: 密码 = password, PIN = mìmǎ
    forms: { measure word: 个 (gè) }
    example: <我|I|subject><记错|remember wrongly|verb><密码|password|object><了|done|particle>。 = I got the password wrong. = Wǒ jìcuò mìmǎ le.
    lesson: result-complements
  yaoshi:
    noun: 钥匙 = key = yàoshi
    forms: { measure word: 把 (bǎ) }
    example: <我|I|subject><把钥匙|the key|object><忘在|forgot at|verb><家里|home|place><了|done|particle>。 = I left my key at home. = Wǒ bǎ yàoshi wàng zài jiā li le.
    lesson: ba-sentences
  bingxiang:
    noun: 冰箱 = fridge = bīngxiāng
    forms: { measure word: 台 (tái) }
    example: <把牛奶|the milk|object><放进|put into|verb><冰箱里|the fridge|place>。 = Put the milk in the fridge. = Bǎ niúnǎi fàngjìn bīngxiāng li.
    lesson: ba-sentences
  kongtiao:
    noun: 空调 = air conditioner = kōngtiáo
    forms: { measure word: 台 (tái) }
    example: <别|don't|negation><开着空调|with the air conditioner on|detail><睡觉|sleep|verb>。 = Don't sleep with the air conditioning on. = Bié kāizhe kōngtiáo shuìjiào.
    lesson: states-with-zhe
  linju:
    noun: 邻居 = neighbour = línjū
    forms: { measure word: 位 (wèi) }
    example: <我|I|subject><被邻居的狗|by the neighbour's dog|detail><吵醒了|was woken by noise|verb>。 = I was woken by the neighbour's dog. = Wǒ bèi línjū de gǒu chǎoxǐng le.
    lesson: passive-with-bei
  fangzu:
    noun: 房租 = rent = fángzū
    example: <我|I|subject><付不起|cannot afford to pay|verb><这么高的房租|such high rent|object>。 = I can't afford such a high rent. = Wǒ fù bu qǐ zhème gāo de fángzū.
    lesson: potential-complements
  laji:
    noun: 垃圾 = rubbish = lājī
    forms: { measure word: 袋 (dài) }
    example: <垃圾|rubbish|topic><我|I|subject><已经|already|time><拿出去了|took out|verb>。 = I've already taken the rubbish out. = Lājī wǒ yǐjīng ná chūqu le.
    lesson: direction-complements
  kuaidi:
    noun: 快递 = courier delivery, parcel = kuàidì
    forms: { measure word: 个 (gè) }
    example: <快递|parcel|subject><第二天|the next day|time><就|as early as|detail><到了|arrived|verb>。 = The parcel arrived the very next day. = Kuàidì dì èr tiān jiù dào le.
    lesson: jiu-and-cai
  huanjing:
    noun: 环境 = environment, surroundings = huánjìng
    example: <你住的地方|the place you live|topic><环境|surroundings|subject><真好|really good|complement>。 = You live in a really pleasant area. = Nǐ zhù de dìfang huánjìng zhēn hǎo.
    lesson: relative-clauses
  wenhua:
    noun: 文化 = culture = wénhuà
    forms: { measure word: 种 (zhǒng) }
    example: <对中国文化感兴趣的人|people interested in Chinese culture|subject><很多|very many|complement>。 = Many people are interested in Chinese culture. = Duì Zhōngguó wénhuà gǎn xìngqù de rén hěn duō.
    lesson: relative-clauses
