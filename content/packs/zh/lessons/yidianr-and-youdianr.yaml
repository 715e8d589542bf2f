title: "A little: 一点儿 and 有点儿"
note: |
  English "a little" has two translations, and they stand on opposite sides of the adjective.

  *有点儿* (yǒudiǎnr) comes **before** it and is a mild complaint: more than you would like. *一点儿* (yìdiǎnr) comes **after** it and compares: a little more than now, or than something else.

  | Mandarin | English |
  |---|---|
  | *这个有点儿贵* | This is a bit expensive |
  | *那个便宜一点儿* | That one is a bit cheaper |
  | *我会说一点儿中文* | I speak a little Chinese |
  | *一点儿也不贵* | It isn't expensive at all |

  As the third row shows, *一点儿* is also a small amount of a noun. Followed by *也不* or *都不*, it means "not even a little". Southerners usually leave off the *儿* and say *有点* and *一点*.

  **Watch out:** the English order gives *我一点儿累*, which is wrong. Being tired is a complaint, so say *我有点儿累*.
tip: In Sichuan and Hunan, even *微辣* (wēi là), "mildly spicy", can be fierce. If you want no chilli at all, say *不要辣* (bú yào là).
vocabulary:
  - 有点儿 = a bit too = yǒudiǎnr
  - 辣 = spicy = là
  - 慢 = slow = màn
  - 请 = please, to invite = qǐng
  - 件 = measure word for clothes and matters = jiàn
  - 衣服 = clothes = yīfu
examples:
  - <这个菜|this dish|subject><有点儿|a bit|detail><辣|spicy|complement>。 = This dish is a bit spicy. = Zhège cài yǒudiǎnr là.
  - <有|have|verb><大一点儿的|a slightly bigger one|object><吗|yes or no|particle>？ = Do you have a slightly bigger one? = Yǒu dà yìdiǎnr de ma?
exercises:
  bit-tired:
    choice: 我___累。 = I'm a bit tired. = Wǒ ___ lèi.
    answer: 有点儿
    wrong: 一点儿 | 是一点儿
    why: A complaint before an adjective is *有点儿*.
  cheaper:
    choice: 可以___吗？ = Can you make it a bit cheaper? = Kěyǐ ___ ma?
    answer: 便宜一点儿
    wrong: 有点儿便宜 | 一点儿便宜
    why: You are comparing with the present price, so *一点儿* follows the adjective.
  little-water:
    choice: 我想喝___水。 = I'd like to drink a little water. = Wǒ xiǎng hē ___ shuǐ.
    answer: 一点儿
    wrong: 有点儿 | 小
    why: A small amount of a noun is *一点儿*.
  little-colder:
    choice: 今天比昨天___。 = Today is a bit colder than yesterday. = Jīntiān bǐ zuótiān ___.
    answer: 冷一点儿
    wrong: 有点儿冷 | 一点儿冷
    why: A sentence with *比* puts the difference after the adjective.
  bit-small:
    gap: 这件衣服___小。 = This top is a bit small. = Zhè jiàn yīfu ___ xiǎo.
    answer: 有点儿 | 有点 | 有一点 | 有一点儿 | 有些
    wrong: 一点儿 | 是
    why: It is smaller than you would like, so *有点儿* precedes *小*.
  slower:
    gap: 请慢___。 = A little slower, please. = Qǐng màn ___.
    answer: 一点儿 | 一点 | 点儿 | 点 | 一些
    wrong: 有点儿 | 很
    why: A request for a small change is the adjective plus *一点儿*.
  not-at-all:
    gap: 中文一点儿___不难。 = Chinese isn't hard at all. = Zhōngwén yìdiǎnr ___ bù nán.
    answer: 也 | 都
    wrong: 很 | 有
    why: The fixed frame *一点儿也不* means "not even a little".
  bit-busy:
    order: I'm a bit busy today.
    answer: 我 今天 有点儿 忙。 | 今天 我 有点儿 忙。
    wrong: 一点儿
    why: This soft excuse puts *有点儿* before the adjective.
  not-hungry:
    order: I'm not hungry at all.
    answer: 我 一点儿 也 不 饿。
    wrong: 有点儿
    why: The whole frame *一点儿也不* stands before *饿*.
  little-chinese:
    translate: I can speak a little Chinese.
    answer: 我 (会/能) (说/讲) (一点儿/一点/一点点/一些) (中文/汉语)。 | 我 会 (一点儿/一点) (中文/汉语)。 | 我 会 (说/讲/) (点儿/点/一点点) (中文/汉语)。
    wrong: 有点儿
    why: This is an amount of the language, so *一点儿* goes before the noun.
  bit-expensive:
    translate: The coffee is a bit expensive.
    answer: 咖啡 (有点儿/有点/有一点/有一点儿/有些) 贵。 | 咖啡 贵 了 (一点儿/一点/点儿)。
    wrong: 一点儿 | 很
    why: The price is unwelcome, so *有点儿* takes the place of *很*.
  bit-bigger:
    translate: This one is a little bigger.
    answer: 这个 大 (一点儿/一点/一些/点儿)。 | 这个 (更/稍微) 大 (一点儿/一点/一些)。 | 这个 (更/稍微/) 大 (点儿/点/一点点)。
    wrong: 有点儿
    why: A neutral comparison is *大一点儿*, whereas *有点儿大* would mean too big.
