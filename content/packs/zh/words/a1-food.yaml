level: A1
words:
  shui-water:
    noun: 水 = water = shuǐ
    forms: { measure word: 杯 (bēi) }
    example: <有|there is|verb><热水|hot water|object><吗|yes or no|particle>？ = Is there any hot water? = Yǒu rè shuǐ ma?
    lesson: you-and-meiyou
  cha:
    noun: 茶 = tea = chá
    forms: { measure word: 杯 (bēi) }
    example: <这|this|subject><是|is|verb><什么茶|what tea|question>？ = What tea is this? = Zhè shì shénme chá?
    lesson: question-words
  kafei:
    noun: 咖啡 = coffee = kāfēi
    forms: { measure word: 杯 (bēi) }
    example: <我|I|subject><晚上|evening|time><不|not|negation><喝|drink|verb><咖啡|coffee|object>。 = I don't drink coffee in the evening. = Wǒ wǎnshang bù hē kāfēi.
    lesson: time-before-verb
  niunai:
    noun: 牛奶 = milk = niúnǎi
    forms: { measure word: 杯 (bēi) }
    example: <家里|at home|place><没有|there is no|verb><牛奶|milk|object>。 = There's no milk at home. = Jiā li méiyǒu niúnǎi.
    lesson: you-and-meiyou
  mifan:
    noun: 米饭 = cooked rice = mǐfàn
    forms: { measure word: 碗 (wǎn) }
    note: Uncooked rice in a shop is *大米* (dàmǐ).
    example: <我们|we|subject><要|want|verb><两碗米饭|two bowls rice|object>。 = We'll have two bowls of rice. = Wǒmen yào liǎng wǎn mǐfàn.
    lesson: er-and-liang
  miantiao:
    noun: 面条 = noodles = miàntiáo
    forms: { measure word: 碗 (wǎn) }
    example: <我|I|subject><也|also|detail><想吃|want to eat|verb><面条|noodles|object>。 = I'd like noodles too. = Wǒ yě xiǎng chī miàntiáo.
    lesson: ye-and-dou
  mianbao:
    noun: 面包 = bread = miànbāo
    forms: { measure word: 个 (gè) }
    example: <你|you|subject><买|buy|verb><面包|bread|object><了|done|particle><吗|yes or no|particle>？ = Did you buy bread? = Nǐ mǎi miànbāo le ma?
    lesson: completed-le
  jiaozi:
    noun: 饺子 = dumpling = jiǎozi
    forms: { measure word: 个 (gè) }
    example: <你|you|subject><会包|can wrap|verb><饺子|dumplings|object><吗|yes or no|particle>？ = Can you make dumplings? = Nǐ huì bāo jiǎozi ma?
    lesson: hui-neng-keyi
  baozi:
    noun: 包子 = steamed bun with a filling = bāozi
    forms: { measure word: 个 (gè) }
    example: <我|I|subject><要|want|verb><三个肉包子|three meat buns|object>。 = Three meat buns, please. = Wǒ yào sān ge ròu bāozi.
    lesson: measure-words
  jidan:
    noun: 鸡蛋 = egg = jīdàn
    forms: { measure word: 个 (gè) }
    example: <他|he|subject><不|not|negation><能吃|can eat|verb><鸡蛋|eggs|object>。 = He can't eat eggs. = Tā bù néng chī jīdàn.
    lesson: hui-neng-keyi
  rou:
    noun: 肉 = meat = ròu
    forms: { measure word: 块 (kuài) }
    note: On a menu, *肉* with no animal named usually means pork.
    example: <我们|we|subject><都|all|detail><不|not|negation><吃|eat|verb><肉|meat|object>。 = None of us eats meat. = Wǒmen dōu bù chī ròu.
    lesson: ye-and-dou
  yu-fish:
    noun: 鱼 = fish = yú
    forms: { measure word: 条 (tiáo) }
    example: <这条鱼|this fish|subject><很大|very big|complement>。 = This fish is big. = Zhè tiáo yú hěn dà.
    lesson: measure-words
  cai:
    noun: 菜 = dish, vegetable = cài
    forms: { measure word: 道 (dào) }
    note: It means both vegetables and any cooked dish, so a *菜* may well contain meat.
    example: <你|you|subject><喜欢|like|verb><中国菜|Chinese dishes|object><吗|yes or no|particle>？ = Do you like Chinese food? = Nǐ xǐhuan Zhōngguó cài ma?
    lesson: questions-with-ma
  shuiguo:
    noun: 水果 = fruit = shuǐguǒ
    forms: { measure word: 种 (zhǒng) }
    example: <这儿的水果|the fruit here|subject><不|not|negation><贵|expensive|complement>。 = The fruit here isn't expensive. = Zhèr de shuǐguǒ bú guì.
    lesson: adjectives-with-hen
  pingguo:
    noun: 苹果 = apple = píngguǒ
    forms: { measure word: 个 (gè) }
    example: <我|I|subject><吃了|ate|verb><一个苹果|one apple|object>。 = I ate an apple. = Wǒ chī le yí ge píngguǒ.
    lesson: completed-le
  zaofan:
    noun: 早饭 = breakfast = zǎofàn
    forms: { measure word: 顿 (dùn) }
    example: <我们|we|subject><七点|seven o'clock|time><吃|eat|verb><早饭|breakfast|object>。 = We have breakfast at seven. = Wǒmen qī diǎn chī zǎofàn.
    lesson: time-before-verb
  wufan:
    noun: 午饭 = lunch = wǔfàn
    forms: { measure word: 顿 (dùn) }
    example: <你|you|subject><在哪儿|at where|question><吃|eat|verb><午饭|lunch|object>？ = Where do you have lunch? = Nǐ zài nǎr chī wǔfàn?
    lesson: place-with-zai
  wanfan:
    noun: 晚饭 = dinner = wǎnfàn
    forms: { measure word: 顿 (dùn) }
    example: <今天|today|time><谁|who|question><做|makes|verb><晚饭|dinner|object>？ = Who's making dinner today? = Jīntiān shéi zuò wǎnfàn?
    lesson: question-words
  chi:
    verb: 吃 = to eat = chī
    note: When no food is named, "to eat" is usually *吃饭* (chīfàn).
    example: <你|you|subject><想吃|want to eat|verb><什么|what|question>？ = What would you like to eat? = Nǐ xiǎng chī shénme?
    lesson: xiang-and-yao
  he-drink:
    verb: 喝 = to drink = hē
    example: <我|I|subject><喝|drink|verb><水|water|object>，<你|you|topic><呢|what about|particle>？ = I'll have water. What about you? = Wǒ hē shuǐ, nǐ ne?
    lesson: questions-with-ma
  haochi:
    adjective: 好吃 = tasty = hǎochī
    forms: { opposite: 难吃 (nánchī) }
    note: For drinks and soup, say *好喝* (hǎohē).
    example: <这个|this one|subject><非常好吃|extremely tasty|complement>。 = This is delicious. = Zhège fēicháng hǎochī.
    lesson: adjectives-with-hen
  e-hungry:
    adjective: 饿 = hungry = è
    forms: { opposite: 饱 (bǎo) }
    example: <你|you|subject><饿|hungry|complement><吗|yes or no|particle>？ = Are you hungry? = Nǐ è ma?
    lesson: questions-with-ma
