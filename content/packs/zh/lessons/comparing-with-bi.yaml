title: Comparing with 比
note: |
  Mandarin adjectives have no "-er" form. To compare, put *比* (bǐ) and the second thing **before** the plain adjective: *他比我高*, literally "he, compared with me, tall".

  The size of the difference comes **after** the adjective.

  | Mandarin | English |
  |---|---|
  | *他比我大* | He is older than me |
  | *他比我大一点儿* | He is a little older than me |
  | *他比我大多了* | He is much older than me |
  | *他比我大两岁* | He is two years older than me |

  For "much" you can also say *得多* (de duō) or *很多* in the same position. Only *更* (gèng) and *还* (hái), both meaning "even more", commonly go before the adjective: *他比我更忙*.

  For "the most", use *最* (zuì) with no *比*: *他最高*, "He is the tallest".

  **Watch out:** *很*, *非常* and *太* cannot stand before the adjective in a comparison. Say *他比我高*, never *他比我很高*.
tip: Mandarin's everyday words for brothers and sisters always say who is older. New friends often compare ages too, and the younger may then call the older *哥* (gē) or *姐* (jiě).
vocabulary:
  - 比 = than, compared with = bǐ
  - 高 = tall, high = gāo
  - 小 = small, young = xiǎo
  - 便宜 = cheap = piányi
  - 更 = even more = gèng
  - 最 = most = zuì
  - 多 = many, much = duō
  - 一点儿 = a little = yīdiǎnr
  - 妹妹 = younger sister = mèimei
examples:
  - <今天|today|subject><比昨天|than yesterday|detail><冷|cold|complement>。 = Today is colder than yesterday. = Jīntiān bǐ zuótiān lěng.
  - <妹妹|younger sister|subject><比我|than me|detail><小|young|complement><三岁|three years|detail>。 = My sister is three years younger than me. = Mèimei bǐ wǒ xiǎo sān suì.
exercises:
  taller:
    choice: 他比我___。 = He is taller than me. = Tā bǐ wǒ ___.
    answer: 高
    wrong: 很高 | 非常高
    why: After *比*, the adjective stands without *很* or *非常*.
  tea-cheaper:
    choice: Which sentence means "Tea is cheaper than coffee"?
    answer: 茶比咖啡便宜。
    wrong: 茶便宜比咖啡。 | 咖啡比茶便宜。
    why: The cheaper thing comes first, and *比咖啡* precedes the adjective.
  much-faster:
    choice: 飞机比火车___。 = The plane is much faster than the train. = Fēijī bǐ huǒchē ___.
    answer: 快多了
    wrong: 很快 | 太快了
    why: A big difference is shown by *多了* after the adjective.
  two-years-older:
    choice: 姐姐比我___。 = My sister is two years older than me. = Jiějie bǐ wǒ ___.
    answer: 大两岁
    wrong: 两岁大 | 很大两岁
    why: The amount *两岁* follows the adjective, the reverse of English.
  hotter:
    gap: 上海___北京热。 = Shanghai is hotter than Beijing. = Shànghǎi ___ Běijīng rè.
    answer: 比
    wrong: 和 | 更
    why: The word *比* introduces the city that Shanghai is measured against.
  even-busier:
    gap: 我很忙，她比我___忙。 = I'm busy, and she is even busier. = Wǒ hěn máng, tā bǐ wǒ ___ máng.
    answer: 更 | 还 | 还要
    wrong: 很 | 最
    why: Both are busy, so *更* adds "even more".
  cheapest:
    gap: 这个___便宜。 = This one is the cheapest. = Zhège ___ piányi.
    answer: 最
    wrong: 比 | 多
    why: The ending "-est" is *最* before the adjective.
  little-taller:
    order: I am a little taller than Mum.
    answer: 我 比 妈妈 高 一点儿。
    wrong: 很
    why: The small difference *一点儿* comes last.
  phone-dearer:
    order: Your phone is more expensive than mine.
    answer: 你 的 手机 比 我 的 贵。 | 你 的 比 我 的 手机 贵。 | 你 手机 比 我 的 贵。
    wrong: 很
    why: The second phone shrinks to *我的*, and *贵* needs no word for "more".
  busier:
    translate: She is busier than me.
    answer: 她 比 我 忙。 | 她 比 我 (更/还) 忙。
    wrong: 很 | 是
    why: The phrase *比我* goes before a bare *忙*.
  hotter-today:
    translate: Today is hotter than yesterday.
    answer: 今天 比 昨天 热。 | 今天 比 昨天 (更/还) 热。
    wrong: 很
    why: Days are compared like any nouns, on either side of *比*.
  year-younger:
    translate: He is one year younger than me.
    answer: 他 比 我 (小/年轻) 一 岁。 | 他 小 我 一 岁。
    wrong: 很 | 个
    why: Younger is *小*, and the difference *一岁* follows it.
