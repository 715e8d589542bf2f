title: "Two words for two: 二 and 两"
note: |
  Mandarin has two words for "two". Use *两* (liǎng) for **how many**, which means before a measure word. Use *二* (èr) for **the number itself**, in counting, in labels and in the tens and units of bigger numbers.

  | Use | Example | English |
  |---|---|---|
  | amount | *两个人* (liǎng ge rén) | two people |
  | price | *两块* (liǎng kuài) | two yuan |
  | age | *两岁* (liǎng suì) | two years old |
  | position | *第二* (dì èr) | second |
  | label | *二楼* (èr lóu) | floor two |

  Think of *两* as "a pair of". The prefix *第* (dì) turns any number into a position, and it always takes *二*.

  The numbers 12, 20 and 22 keep *二* even before a measure word: *十二个人* (shí'èr ge rén). For 200, both *两百* (liǎngbǎi) and *二百* (èrbǎi) are right.

  **Watch out:** *二个人* is a classic learner's mistake. If exactly two things are being counted, say *两*.
tip: Price tags say *元* (yuán), but people say *块* (kuài), much as the British say "quid". To ask any price, say *多少钱* (duōshao qián).
vocabulary:
  - 两 = two (of something) = liǎng
  - 两个 = two (people or things) = liǎng ge
  - 第二 = second = dì èr
  - 块 = yuan, piece = kuài
  - 第 = prefix for first, second and so on = dì
  - 楼 = floor, building = lóu
  - 哥哥 = older brother = gēge
  - 姐姐 = older sister = jiějie
examples:
  - <我|I|subject><有|have|verb><两个哥哥|two older brothers|object>。 = I have two older brothers. = Wǒ yǒu liǎng ge gēge.
  - <这杯咖啡|this cup of coffee|subject><二十二块|twenty-two yuan|complement>。 = This coffee is twenty-two yuan. = Zhè bēi kāfēi èrshí'èr kuài.
exercises:
  two-people:
    choice: Which phrase means "two people"?
    answer: 两个人
    wrong: 二个人 | 第二人
    why: An amount before a measure word is *两* (liǎng).
  counting:
    choice: 一，___，三！ = One, two, three! = Yī, ___, sān!
    answer: 二
    wrong: 两个 | 第二
    why: Counting aloud uses the bare number *二* (èr).
  twelve-students:
    choice: 这儿有___个学生。 = There are twelve students here. = Zhèr yǒu ___ ge xuésheng.
    answer: 十二
    wrong: 十两 | 二十
    why: Twelve is always *十二* (shí'èr), even before a measure word.
  two-years-old:
    choice: 她的孩子___岁。 = Her child is two. = Tā de háizi ___ suì.
    answer: 两
    wrong: 两个 | 第二
    why: The word *岁* (suì) acts as a measure word itself, so *两* (liǎng) comes straight before it.
  two-tickets:
    gap: 我买___张票。 = I'll buy two tickets. = Wǒ mǎi ___ zhāng piào.
    answer: 两
    wrong: 二 | 第
    why: The tickets are being counted, so *张* (zhāng) takes *两* (liǎng).
  second-cup:
    gap: 这是第___杯。 = This is the second cup. = Zhè shì dì ___ bēi.
    answer: 二
    wrong: 两 | 个
    why: After *第* (dì) the number is a position, so it is *二* (èr).
  floor-two:
    gap: ___楼有咖啡。 = There is coffee on floor two. = ___ lóu yǒu kāfēi.
    answer: 二
    wrong: 两 | 十
    why: The number labels one floor and does not count two of them, so it is *二* (èr).
  two-sisters:
    order: He has two older sisters.
    answer: 他 有 两 个 姐姐。
    wrong: 二
    why: Before *个* (gè), exactly two is *两* (liǎng).
  twenty-yuan:
    order: I have twenty yuan.
    answer: 我 有 二 十 块。
    wrong: 两
    why: Twenty is *二十* (èrshí), whatever follows it.
  two-teas:
    translate: two cups of tea
    answer: 两 杯 茶
    wrong: 二 | 个
    why: The cup is a measure word, so it takes *两* (liǎng).
  two-cats:
    translate: We have two cats.
    answer: 我们 有 两 只 猫。
    wrong: 二
    why: Counting the cats takes *两* (liǎng) and the measure word *只* (zhī).
  second-book:
    translate: the second book
    answer: 第 二 本 书
    wrong: 两
    why: A position takes *第二* (dì èr), and the measure word stays.
