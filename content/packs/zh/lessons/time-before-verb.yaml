title: Time comes before the verb
note: |
  **Unlike English**, Mandarin says when something happens before it says what happens. The time goes just after the subject, or at the very start: *我明天去* (wǒ míngtiān qù) or *明天我去*, "I'm going tomorrow". The verb does not change, since the time word does the work of a tense.

  | Time | English |
  |---|---|
  | *今天* (jīntiān) | today |
  | *明天* (míngtiān) | tomorrow |
  | *早上* (zǎoshang) | early morning |
  | *晚上* (wǎnshang) | evening |
  | *星期一* (xīngqīyī) | Monday |
  | *八点* (bā diǎn) | eight o'clock |

  Weekdays are numbered from Monday to *星期六* (xīngqīliù), Saturday. Sunday is *星期天* (xīngqītiān). No word is needed for "at" or "on".

  Bigger units come before smaller ones: *明天早上八点* (míngtiān zǎoshang bā diǎn) is "tomorrow, morning, eight o'clock". The question *几点* (jǐ diǎn), "what time", also goes before the verb.

  **Watch out:** do not leave the time until the end, as English does. *我去明天* is wrong.
vocabulary:
  - 今天 = today = jīntiān
  - 明天 = tomorrow = míngtiān
  - 早上 = early morning = zǎoshang
  - 晚上 = evening = wǎnshang
  - 星期 = week = xīngqī
  - 星期一 = Monday = xīngqīyī
  - 星期六 = Saturday = xīngqīliù
  - 点 = o'clock = diǎn
  - 起床 = to get up = qǐchuáng
  - 工作 = to work, job = gōngzuò
  - 回家 = to go home = huí jiā
  - 北京 = Beijing = Běijīng
examples:
  - <我|I|subject><明天|tomorrow|time><去|go|verb><北京|Beijing|place>。 = I'm going to Beijing tomorrow. = Wǒ míngtiān qù Běijīng.
  - <她|she|subject><早上七点|morning seven o'clock|time><起床|gets up|verb>。 = She gets up at seven in the morning. = Tā zǎoshang qī diǎn qǐchuáng.
exercises:
  going-tomorrow:
    choice: 我___。 = I'm going tomorrow. = Wǒ ___.
    answer: 明天去
    wrong: 去明天 | 是去明天
    why: The time *明天* (míngtiān) must come before the verb.
  big-to-small:
    choice: Which phrase means "at eight tomorrow evening"?
    answer: 明天晚上八点
    wrong: 八点明天晚上 | 晚上八点明天
    why: Time runs from big to small, so the day comes first and the hour last.
  what-time:
    choice: 你___？ = What time do you get up? = Nǐ ___?
    answer: 几点起床
    wrong: 起床几点 | 几点起床吗
    why: The question *几点* (jǐ diǎn) goes before the verb, like any time, and needs no *吗* (ma).
  wednesday:
    choice: 他___来。 = He is coming on Wednesday. = Tā ___ lái.
    answer: 星期三
    wrong: 星期四 | 三星期
    why: Monday is day one, which makes Wednesday *星期三* (xīngqīsān).
  six-oclock:
    gap: 爸爸六___回家。 = Dad goes home at six o'clock. = Bàba liù ___ huí jiā.
    answer: 点 | 点钟
    wrong: 岁 | 个
    why: The hour is a number plus *点* (diǎn), with no word for "at".
  busy-today:
    gap: 我___很忙。 = I am busy today. = Wǒ ___ hěn máng.
    answer: 今天
    wrong: 明天 | 早上
    why: The time *今天* (jīntiān) comes before an adjective too.
  two-oclock:
    gap: 我们___点去。 = We are going at two o'clock. = Wǒmen ___ diǎn qù.
    answer: 两
    wrong: 二 | 几
    why: The word *点* (diǎn) acts as a measure word, so two o'clock takes *两* (liǎng).
  not-saturday:
    order: I don't work on Saturday.
    answer: 我 星期六 不 工作。 | 星期六 我 不 工作。
    wrong: 点
    why: The day comes first, and *不* (bù) stays next to the verb.
  nine-evening:
    order: She goes home at nine in the evening.
    answer: 她 晚上 九 点 回家。 | 晚上 九 点 她 回家。 | 晚上 她 九 点 回家。
    wrong: 早上
    why: The bigger unit *晚上* (wǎnshang) precedes the hour, and both precede the verb.
  coming-today:
    translate: They are coming today.
    answer: (他们/她们) 今天 (来/会来/要来)。 | 今天 (他们/她们) (来/会来/要来)。
    wrong: 明天
    why: The word *今天* (jīntiān) may stand before or after the subject, but not after *来* (lái).
  up-at-seven:
    translate: I get up at seven.
    answer: 我 (七/7) (点/点钟) 起床。 | 七 点 我 起床。
    wrong: 个
    why: The time *七点* (qī diǎn) goes before *起床* (qǐchuáng).
  beijing-monday:
    translate: He is going to Beijing on Monday.
    answer: 他 (星期一/周一) (去/要去) 北京。 | (星期一/周一) 他 (去/要去) 北京。 | 他 礼拜一 (去/要去) 北京。 | 他 (星期一/周一) 会 去 北京。
    wrong: 星期六
    why: The day goes before *去* (qù), while the destination follows it.
