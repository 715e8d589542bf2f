level: A1
words:
  ren:
    noun: 人 = person = rén
    forms: { measure word: 个 (gè) }
    example: <今天|today|time><人|people|subject><太多了|too many|complement>。 = It's too crowded today. = Jīntiān rén tài duō le.
    lesson: adjectives-with-hen
  mama:
    noun: 妈妈 = mum = māma
    example: <这|this|subject><是|is|verb><我妈妈的车|my mum's car|complement>。 = This is my mum's car. = Zhè shì wǒ māma de chē.
    lesson: possession-with-de
  baba:
    noun: 爸爸 = dad = bàba
    example: <我爸爸|my dad|subject><不|not|negation><喝|drinks|verb><酒|alcohol|object>。 = My dad doesn't drink. = Wǒ bàba bù hē jiǔ.
    lesson: verbs-and-bu
  gege:
    noun: 哥哥 = older brother = gēge
    forms: { measure word: 个 (gè) }
    note: In everyday speech you must say whether a brother is older or younger.
    example: <我哥哥|my older brother|subject><在上海|in Shanghai|place><工作|works|verb>。 = My older brother works in Shanghai. = Wǒ gēge zài Shànghǎi gōngzuò.
    lesson: place-with-zai
  jiejie:
    noun: 姐姐 = older sister = jiějie
    forms: { measure word: 个 (gè) }
    example: <你|you|subject><有|have|verb><姐姐|older sister|object><吗|yes or no|particle>？ = Do you have an older sister? = Nǐ yǒu jiějie ma?
    lesson: you-and-meiyou
  didi:
    noun: 弟弟 = younger brother = dìdi
    forms: { measure word: 个 (gè) }
    example: <我弟弟|my younger brother|subject><十五岁|fifteen years|complement>。 = My younger brother is fifteen. = Wǒ dìdi shíwǔ suì.
    lesson: numbers
  meimei:
    noun: 妹妹 = younger sister = mèimei
    forms: { measure word: 个 (gè) }
    example: <她|she|subject><有|has|verb><两个妹妹|two younger sisters|object>。 = She has two younger sisters. = Tā yǒu liǎng ge mèimei.
    lesson: er-and-liang
  erzi:
    noun: 儿子 = son = érzi
    forms: { measure word: 个 (gè) }
    example: <您儿子|your son|subject><多大|how big|question>？ = How old is your son? = Nín érzi duō dà?
    lesson: numbers
  nver:
    noun: 女儿 = daughter = nǚ'ér
    forms: { measure word: 个 (gè) }
    note: On a pinyin keyboard, type v for ü.
    example: <我女儿|my daughter|subject><会游泳|can swim|verb>。 = My daughter can swim. = Wǒ nǚ'ér huì yóuyǒng.
    lesson: hui-neng-keyi
  haizi:
    noun: 孩子 = child = háizi
    forms: { measure word: 个 (gè) }
    example: <孩子们|the children|subject><都|all|detail><在|are at|verb><学校|school|place>。 = The children are all at school. = Háizimen dōu zài xuéxiào.
    lesson: ye-and-dou
  pengyou:
    noun: 朋友 = friend = péngyou
    forms: { measure word: 个 (gè) }
    example: <我们|we|subject><是|are|verb><好朋友|good friends|complement>。 = We're good friends. = Wǒmen shì hǎo péngyou.
    lesson: shi-and-pronouns
  laoshi:
    noun: 老师 = teacher = lǎoshī
    forms: { measure word: 位 (wèi) }
    example: <你们的老师|your teacher|subject><是|is|verb><谁|who|question>？ = Who is your teacher? = Nǐmen de lǎoshī shì shéi?
    lesson: question-words
  xuesheng:
    noun: 学生 = student = xuésheng
    forms: { measure word: 个 (gè) }
    example: <我|I|subject><不|not|negation><是|am|verb><学生|student|complement>。 = I'm not a student. = Wǒ bú shì xuésheng.
    lesson: shi-and-pronouns
  yisheng:
    noun: 医生 = doctor = yīshēng
    forms: { measure word: 位 (wèi) }
    example: <我|I|subject><要看|need to see|verb><医生|doctor|object>。 = I need to see a doctor. = Wǒ yào kàn yīshēng.
    lesson: xiang-and-yao
  tongxue:
    noun: 同学 = classmate = tóngxué
    forms: { measure word: 个 (gè) }
    example: <你们|you two|subject><是|are|verb><同学|classmates|complement><吗|yes or no|particle>？ = Are you classmates? = Nǐmen shì tóngxué ma?
    lesson: questions-with-ma
  xiansheng:
    noun: 先生 = Mr, gentleman = xiānsheng
    forms: { measure word: 位 (wèi) }
    note: The title follows the surname. After a pronoun, as in *我先生*, it means "husband".
    example: <王先生|Mr Wang|subject><不|not|negation><在|is present|verb>。 = Mr Wang isn't in. = Wáng xiānsheng bú zài.
    lesson: place-with-zai
  mingzi:
    noun: 名字 = name = míngzi
    forms: { measure word: 个 (gè) }
    example: <你的名字|your name|subject><很好听|very nice to hear|complement>。 = You have a lovely name. = Nǐ de míngzi hěn hǎotīng.
    lesson: possession-with-de
  jia:
    noun: 家 = home, family = jiā
    forms: { measure word: 个 (gè) }
    example: <你家|your family|subject><有|has|verb><几个人|how many people|question>？ = How many people are there in your family? = Nǐ jiā yǒu jǐ ge rén?
    lesson: measure-words
  nainai:
    noun: 奶奶 = grandma (father's mother) = nǎinai
    note: Your mother's mother is *外婆* (wàipó) or, in the north, *姥姥* (lǎolao).
    example: <奶奶|grandma|subject><八十岁|eighty years|complement>。 = Grandma is eighty. = Nǎinai bāshí suì.
    lesson: numbers
  yeye:
    noun: 爷爷 = grandpa (father's father) = yéye
    example: <爷爷|grandpa|subject><去|go|verb><公园|park|place><了|done|particle>。 = Grandpa has gone to the park. = Yéye qù gōngyuán le.
    lesson: completed-le
