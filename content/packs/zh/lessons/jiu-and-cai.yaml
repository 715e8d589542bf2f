title: "Sooner or later: 就 and 才"
note: |
  These two adverbs show how the speaker feels about a time or an amount. *就* (jiù) says **sooner or more easily** than expected. *才* (cái) says **later or with more effort**. Both stand after the time and directly before the verb.

  | Mandarin | English |
  |---|---|
  | *他八点就来了* | He was here as early as eight |
  | *他八点才来* | He didn't come until eight |
  | *十分钟就到了* | It took only ten minutes to get there |
  | *两个小时才到* | It took two whole hours to get there |

  **Unlike English** "not until", a sentence with *才* has no negative.

  The frame *一……就……* means "as soon as": *我一到家就给你打电话*. And before a number, *才* means "only": *现在才六点*, "It's only six".

  **Watch out:** a past event with *就* normally ends in *了*, but one with *才* does not. Say *他十点才起床*, not *他十点才起床了*.
tip: All of China officially keeps Beijing time. In Kashgar, in the far west, the midwinter sun does not rise until about ten, and offices open correspondingly late.
vocabulary:
  - 就 = as early as, then = jiù
  - 才 = not until, only = cái
  - 马上 = at once = mǎshàng
  - 下班 = to finish work = xiàbān
  - 结婚 = to marry = jiéhūn
  - 告诉 = to tell = gàosu
examples:
  - <她|she|subject><五岁|at five|time><就|as early as|detail><会游泳|could swim|verb><了|change|particle>。 = She could already swim at five. = Tā wǔ suì jiù huì yóuyǒng le.
  - <我|I|subject><昨天十二点|yesterday at twelve|time><才|only then|detail><睡觉|sleep|verb>。 = I didn't go to bed until twelve last night. = Wǒ zuótiān shí'èr diǎn cái shuìjiào.
exercises:
  up-early:
    choice: 他五点___起床了。 = He was up as early as five. = Tā wǔ diǎn ___ qǐchuáng le.
    answer: 就
    wrong: 才 | 还
    why: Five is earlier than expected, so it takes *就* with *了*.
  arrived-late:
    choice: 飞机晚上十一点___。 = The plane didn't arrive until 11 p.m. = Fēijī wǎnshang shíyī diǎn ___.
    answer: 才到
    wrong: 才没到 | 就到了
    why: The word *才* covers all of "not until", with no negative.
  only-ten:
    choice: 孩子___十岁，不能开车。 = The child is only ten and can't drive. = Háizi ___ shí suì, bù néng kāichē.
    answer: 才
    wrong: 已经 | 更
    why: Before a number, *才* says that it is small.
  complaint:
    choice: Which sentence complains that he came late?
    answer: 他九点才来。
    wrong: 他九点就来了。 | 他九点来了。
    why: The hour is the same in all three, and only *才* calls it late.
  as-soon-as:
    gap: 我一下班___回家。 = I go home as soon as I finish work. = Wǒ yí xiàbān ___ huí jiā.
    answer: 就 | 便
    wrong: 才 | 都
    why: The first action takes *一* and the next takes *就*.
  married-late:
    gap: 他四十岁___结婚。 = He didn't marry until he was forty. = Tā sìshí suì ___ jiéhūn.
    answer: 才
    wrong: 就 | 没
    why: He did marry, later than the speaker expected, so the word is *才*.
  right-there:
    gap: 我马上___来。 = I'll be right there. = Wǒ mǎshàng ___ lái.
    answer: 就 | 过
    wrong: 才 | 了
    why: The word *马上* promises speed, which goes with *就*.
  only-today:
    order: I didn't find out until today.
    answer: 我 今天 才 知道。 | 今天 我 才 知道。
    wrong: 不
    why: The time comes first, then *才*, and the verb stays positive.
  tell-on-arrival:
    order: I'll tell you as soon as I arrive.
    answer: 我 一 到 就 告诉 你。 | 一 到 我 就 告诉 你。
    wrong: 才
    why: The events are named in the order they happen, after *一* and *就*.
  left-yesterday:
    translate: She left as early as yesterday.
    answer: 她 昨天 就 (走/离开) 了。 | 昨天 她 就 (走/离开) 了。 | 她 昨天 就 已经 (走/离开) 了。
    wrong: 才
    why: An early past event takes *就* before the verb and *了* after it.
  finish-at-nine:
    translate: I didn't finish work until nine.
    answer: 我 (九/9) (点/点钟) 才 下班。 | 我 (到/直到/晚上) 九 点 才 下班。 | (直到) 九 点 我 才 下班。 | 我 (到/直到/晚上) 9 点 才 下班。
    wrong: 没 | 了
    why: With *才* there is neither a negative nor *了*.
  only-seven:
    translate: It's only seven o'clock now.
    answer: (现在) 才 (七/7) (点/点钟)。
    wrong: 就 | 了
    why: Placed before the hour, *才* means that it is still early.
