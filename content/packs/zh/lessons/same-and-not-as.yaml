title: The same as, and not as
note: |
  To say that two things are alike, join them with *跟* (gēn) or *和*, and follow them with *一样* (yíyàng), "the same". Add an adjective to say in what way.

  To say that one falls short of the other, use *没有*: the first "doesn't have" the second's height or price.

  | Mandarin | English |
  |---|---|
  | *这个跟那个一样* | This is the same as that |
  | *这个跟那个不一样* | This is different from that |
  | *我跟他一样高* | I am as tall as him |
  | *我没有他高* | I am not as tall as him |

  In the last pattern you may add *那么* (nàme), "so", before the adjective: *我没有他那么高*. As with *比*, leave out *很*.

  **Unlike English**, both things are named before you say that they are the same.

  **Watch out:** "not as tall as" is *没有*, not *不比*. *我不比他高* contradicts someone: "I'm no taller than he is".
vocabulary:
  - 跟 = with = gēn
  - 一样 = the same = yīyàng
  - 那么 = so, that much = nàme
  - 那个 = that one = nàge
  - 难 = difficult = nán
  - 地铁 = metro = dìtiě
  - 方便 = convenient = fāngbiàn
  - 弟弟 = younger brother = dìdi
examples:
  - <弟弟|younger brother|subject><跟我|with me|detail><一样高|equally tall|complement>。 = My younger brother is as tall as me. = Dìdi gēn wǒ yíyàng gāo.
  - <开车|driving|subject><没有|falls short of|negation><坐地铁|taking the metro|object><方便|convenient|complement>。 = Driving isn't as convenient as taking the metro. = Kāichē méiyǒu zuò dìtiě fāngbiàn.
exercises:
  same-phone:
    choice: 我的手机___你的一样。 = My phone is the same as yours. = Wǒ de shǒujī ___ nǐ de yíyàng.
    answer: 跟
    wrong: 比 | 也
    why: The word *一样* pairs with *跟*, while *比* is for differences.
  not-as-fast:
    choice: 火车___飞机快。 = The train isn't as fast as the plane. = Huǒchē ___ fēijī kuài.
    answer: 没有
    wrong: 不是 | 不一样
    why: The train falls short, which is expressed with *没有*.
  as-expensive:
    choice: 茶跟咖啡___。 = Tea is as expensive as coffee. = Chá gēn kāfēi ___.
    answer: 一样贵
    wrong: 贵一样 | 一样很贵
    why: The bare adjective follows *一样*.
  anna-taller:
    choice: Which sentence says that Anna is the taller one?
    answer: 李明没有安娜高。
    wrong: 安娜没有李明高。 | 安娜跟李明一样高。
    why: The person after *没有* sets the standard that the other does not reach.
  different:
    gap: 中文跟英语___一样。 = Chinese is different from English. = Zhōngwén gēn Yīngyǔ ___ yíyàng.
    answer: 不
    wrong: 没 | 没有
    why: The word *一样* is an adjective, so its negative is *不一样*.
  not-so-cold:
    gap: 今天没有昨天___冷。 = Today isn't so cold as yesterday. = Jīntiān méiyǒu zuótiān ___ lěng.
    answer: 那么 | 那样 | 这么
    wrong: 很 | 更
    why: In this pattern "so" is *那么*, and *很* is not allowed.
  same-age:
    gap: 我和她___大。 = She and I are the same age. = Wǒ hé tā ___ dà.
    answer: 一样 | 一般 | 同样
    wrong: 一起 | 比
    why: Being the same age is being equally big, *一样大*.
  as-busy:
    order: I am as busy as you.
    answer: 我 跟 你 一样 忙。
    wrong: 很
    why: Name both people first, then say *一样忙*.
  not-as-hard:
    order: English is not as hard as Chinese.
    answer: 英语 没有 中文 那么 难。 | 英语 没有 中文 难。
    wrong: 很
    why: The standard follows *没有*, and *那么难* closes the sentence.
  same-as-that:
    translate: This one is the same as that one.
    answer: 这个 (跟/和) 那个 一样。 | 这个 (跟/和) 那个 是 一样 的。
    wrong: 比
    why: The two things are joined by *跟*, and *一样* comes last.
  not-as-tall:
    translate: I am not as tall as her.
    answer: 我 (没有/没/不如) 她 高。 | 我 (没有/没) 她 (那么/这么) 高。
    wrong: 不 | 很
    why: Falling short is *没有*, then the other person, then the adjective.
  not-as-cold:
    translate: Shanghai is not as cold as Beijing.
    answer: 上海 (没有/没/不如) 北京 (那么/这么/) 冷。
    wrong: 很
    why: The milder city is the subject, and the colder one follows *没有*.
