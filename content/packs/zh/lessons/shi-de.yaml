title: "When, where and how: 是……的"
note: |
  Once both speakers know that something happened, the talk turns to the details: when, where, how or who. For these, Mandarin drops *了* and uses the frame *是……的* (shì … de). Put *是* just before the detail and *的* at the end.

  | Detail | Mandarin | English |
  |---|---|---|
  | when | *我是昨天到的* | I arrived yesterday |
  | where | *这是在北京买的* | This was bought in Beijing |
  | how | *我是坐火车来的* | I came by train |
  | who | *这是谁做的？* | Who made this? |

  English does the same job with the voice ("I came by TRAIN") or with "It was yesterday that I arrived".

  In speech, *是* is often left out, but *的* never is. The negative is *不是……的*, which denies only the detail: *我不是昨天到的* means that I did arrive, on another day.

  **Watch out:** "When did you come?" is *你是什么时候来的？*, not *你什么时候来了？*
vocabulary:
  - 什么时候 = when = shénme shíhou
  - 怎么 = how = zěnme
  - 火车 = train = huǒchē
  - 去年 = last year = qùnián
  - 认识 = to know, to get to know = rènshi
  - 出生 = to be born = chūshēng
  - 网上 = online = wǎngshàng
examples:
  - <我|I|subject><是|it was|verb><坐火车|by train|detail><来|come|verb><的|that|particle>。 = I came by train. = Wǒ shì zuò huǒchē lái de.
  - <你们|you two|subject><是|it was|verb><怎么|how|question><认识|get to know|verb><的|that|particle>？ = How did you two meet? = Nǐmen shì zěnme rènshi de?
exercises:
  when-arrive:
    choice: 你是什么时候到___？ = When did you arrive? = Nǐ shì shénme shíhou dào ___?
    answer: 的
    wrong: 了 | 过
    why: The arrival is known and only its time is asked, so the sentence ends in *的*.
  news:
    choice: 老师来___！ = The teacher has arrived! = Lǎoshī lái ___!
    answer: 了
    wrong: 的 | 是
    why: This announces the event itself, with no detail, so it takes *了*.
  not-by-plane:
    choice: 他___坐飞机来的。 = It wasn't by plane that he came. = Tā ___ zuò fēijī lái de.
    answer: 不是
    wrong: 没有 | 没是
    why: He did come, and *不是* denies only the means.
  bought-online:
    choice: 这本书是___的。 = This book was bought online. = Zhè běn shū shì ___ de.
    answer: 在网上买
    wrong: 买在网上 | 网上在买
    why: Inside the frame, the place still comes before the verb.
  born:
    gap: 我是在英国出生___。 = I was born in Britain. = Wǒ shì zài Yīngguó chūshēng ___.
    answer: 的
    wrong: 了 | 过
    why: Your birth is no news, so its place is given with *是……的*.
  mum-made:
    gap: 饺子___妈妈做的。 = It was Mum who made the dumplings. = Jiǎozi ___ māma zuò de.
    answer: 是
    wrong: 在 | 有
    why: The word *是* stands just before the detail in focus, here the cook.
  how-came:
    gap: 你是___来的？ = How did you get here? = Nǐ shì ___ lái de?
    answer: 怎么 | 怎样
    wrong: 什么 | 谁
    why: The means is asked with *怎么*, placed before the verb.
  met-last-year:
    order: It was last year that we met.
    answer: 我们 是 去年 认识 的。 | 我们 去年 认识 的。
    wrong: 了
    why: The time follows *是*, and *的* closes the frame.
  drove:
    order: She came by car.
    answer: 她 是 开车 来 的。 | 她 开车 来 的。
    wrong: 过
    why: The means, *开车*, precedes *来* inside the frame.
  arrived-yesterday:
    translate: It was yesterday that he arrived.
    answer: 他 (是) 昨天 (到/来) 的。 | 他 是 昨天 到达 的。
    wrong: 了
    why: The focus is the day, so *是* goes before *昨天* and *的* ends the sentence.
  where-bought:
    translate: Where was this bought?
    answer: (这/这个) 是 (在) (哪儿/哪里/哪) 买 的？ | 这个 (在) (哪儿/哪里/哪) 买 的？ | (这/这个) 是 从 (哪儿/哪里/哪) 买 的？
    wrong: 了 | 吗
    why: The thing is in front of you, so only the place of the purchase is in question.
  when-left:
    translate: When did she leave?
    answer: 她 (是) (什么时候/几点) (走/离开) 的？
    wrong: 了
    why: You know that she has left, so the question ends in *的* and not *了*.
