level: A1
words:
  jintian:
    noun: 今天 = today = jīntiān
    example: <你|you|subject><今天|today|time><做|do|verb><什么|what|question>？ = What are you doing today? = Nǐ jīntiān zuò shénme?
    lesson: time-before-verb
  mingtian:
    noun: 明天 = tomorrow = míngtiān
    example: <我们|we|subject><明天|tomorrow|time><见|meet|verb>！ = See you tomorrow! = Wǒmen míngtiān jiàn!
    lesson: time-before-verb
  zuotian:
    noun: 昨天 = yesterday = zuótiān
    example: <我|I|subject><昨天|yesterday|time><看了|watched|verb><一部电影|a film|object>。 = I saw a film yesterday. = Wǒ zuótiān kàn le yí bù diànyǐng.
    lesson: completed-le
  xianzai:
    noun: 现在 = now = xiànzài
    example: <现在|now|time><几点|what o'clock|question>？ = What time is it? = Xiànzài jǐ diǎn?
    lesson: time-before-verb
  zaoshang:
    noun: 早上 = early morning = zǎoshang
    note: From about nine until noon, use *上午* (shàngwǔ).
    example: <早上|early morning|time><很冷|very cold|complement>。 = It's cold in the morning. = Zǎoshang hěn lěng.
    lesson: adjectives-with-hen
  shangwu:
    noun: 上午 = morning = shàngwǔ
    example: <我|I|subject><上午|morning|time><没有|do not have|verb><课|class|object>。 = I have no classes in the morning. = Wǒ shàngwǔ méiyǒu kè.
    lesson: you-and-meiyou
  zhongwu:
    noun: 中午 = midday = zhōngwǔ
    example: <他|he|subject><中午|midday|time><在学校|at school|place><吃饭|eats|verb>。 = He eats at school at midday. = Tā zhōngwǔ zài xuéxiào chīfàn.
    lesson: place-with-zai
  xiawu:
    noun: 下午 = afternoon = xiàwǔ
    example: <你|you|subject><下午|afternoon|time><能来|can come|verb><吗|yes or no|particle>？ = Can you come in the afternoon? = Nǐ xiàwǔ néng lái ma?
    lesson: hui-neng-keyi
  wanshang:
    noun: 晚上 = evening, night = wǎnshang
    example: <我|I|subject><晚上十一点|evening eleven o'clock|time><睡觉|sleep|verb>。 = I go to bed at eleven at night. = Wǒ wǎnshang shíyī diǎn shuìjiào.
    lesson: time-before-verb
  xingqi:
    noun: 星期 = week = xīngqī
    forms: { measure word: 个 (gè) }
    example: <她|she|subject><下个星期|next week|time><回家|goes home|verb>。 = She's going home next week. = Tā xià ge xīngqī huí jiā.
    lesson: time-before-verb
  yue-month:
    noun: 月 = month = yuè
    forms: { measure word: 个 (gè) }
    note: Without a measure word, *五月* is May. With one, *五个月* is five months.
    example: <我们|we|subject><五月|month five|time><去|go|verb><北京|Beijing|place>。 = We're going to Beijing in May. = Wǒmen wǔyuè qù Běijīng.
    lesson: time-before-verb
  jinnian:
    noun: 今年 = this year = jīnnián
    example: <我|I|subject><今年|this year|time><三十岁|thirty years|complement>。 = I'm thirty this year. = Wǒ jīnnián sānshí suì.
    lesson: numbers
  shijian:
    noun: 时间 = time = shíjiān
    forms: { measure word: 段 (duàn) }
    example: <你|you|subject><有|have|verb><时间|time|object><吗|yes or no|particle>？ = Are you free? = Nǐ yǒu shíjiān ma?
    lesson: you-and-meiyou
  shengri:
    noun: 生日 = birthday = shēngrì
    forms: { measure word: 个 (gè) }
    example: <今天|today|subject><是|is|verb><我的生日|my birthday|complement>。 = Today is my birthday. = Jīntiān shì wǒ de shēngrì.
    lesson: possession-with-de
  tianqi:
    noun: 天气 = weather = tiānqì
    example: <明天|tomorrow|time><天气|weather|subject><怎么样|how is it|question>？ = What will the weather be like tomorrow? = Míngtiān tiānqì zěnmeyàng?
    lesson: question-words
  ban-half:
    numeral: 半 = half = bàn
    example: <我|I|subject><八点半|eight o'clock half|time><上班|start work|verb>。 = I start work at half past eight. = Wǒ bā diǎn bàn shàngbān.
    lesson: time-before-verb
  sui:
    counter: 岁 = years old = suì
    note: Keep *几岁* for small children. Ask about adults with *多大* (duō dà).
    example: <你女儿|your daughter|subject><几岁|how many years|question>？ = How old is your daughter? = Nǐ nǚ'ér jǐ suì?
    lesson: numbers
