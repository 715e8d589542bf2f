title: No matter and even if
note: |
  Three frames say that an outcome holds in spite of something. They differ in what that something is.

  | Frame | First clause | Meaning |
  |---|---|---|
  | *无论* or *不管*, then *都* | an open question | no matter |
  | *即使* or *哪怕*, then *也* | one imagined case | even if |
  | *尽管*, then *还是* or *但是* | a known fact | even though |

  After *无论* (wúlùn) or the more conversational *不管* (bùguǎn) there must be a range of possibilities: a question word, *多* with an adjective, a choice with *还是*, or a pair like *去不去*. So *无论多贵，我都要买* is "No matter how expensive it is, I'll buy it".

  After *即使* (jíshǐ) comes a plain statement: *即使很贵，我也要买*, "Even if it's expensive, I'll buy it". With *尽管* (jǐnguǎn) you have already seen the price, and *还是* means "still".

  **Watch out:** *不管下雨，我都去* is wrong, because it offers only one case. Say *不管下不下雨*. And never drop the *都* or *也*, though English has nothing there.
vocabulary:
  - 无论 = no matter = wúlùn
  - 不管 = no matter (spoken) = bùguǎn
  - 即使 = even if = jíshǐ
  - 哪怕 = even if (spoken) = nǎpà
  - 尽管 = even though = jǐnguǎn
  - 支持 = to support = zhīchí
  - 失败 = to fail = shībài
  - 后悔 = to regret = hòuhuǐ
  - 放弃 = to give up = fàngqì
  - 发生 = to happen = fāshēng
  - 锻炼 = to exercise = duànliàn
examples:
  - <无论|no matter|connector><多忙|how busy|complement>，<她|she|subject><都|in all cases|detail><坚持锻炼|keeps exercising|verb>。 = However busy she is, she keeps exercising. = Wúlùn duō máng, tā dōu jiānchí duànliàn.
  - <即使|even if|connector><失败|fail|verb>，<我|I|subject><也|still|detail><不|not|negation><后悔|regret|verb>。 = Even if I fail, I won't regret it. = Jíshǐ shībài, wǒ yě bú hòuhuǐ.
exercises:
  whatever-happens:
    choice: ___发生什么，我都支持你。 = No matter what happens, I'll support you. = ___ fāshēng shénme, wǒ dōu zhīchí nǐ.
    answer: 无论
    wrong: 尽管 | 虽然
    why: The question word *什么* leaves every case open, which calls for *无论*.
  rain-or-not:
    choice: 不管___，我们都去。 = We're going whether or not it rains. = Bùguǎn ___, wǒmen dōu qù.
    answer: 下不下雨
    wrong: 下雨 | 下雨吗
    why: The word *不管* needs alternatives, and *吗* cannot supply them inside a clause.
  known-fact:
    choice: ___生病了，他还是来上班了。 = Even though he was ill, he still came to work. = ___ shēngbìng le, tā háishi lái shàngbān le.
    answer: 尽管
    wrong: 不管 | 无论
    why: His illness is a fact, so it takes *尽管* and not the similar-looking *不管*.
  however-hard:
    choice: 无论___难，我都不放弃。 = However hard it is, I won't give up. = Wúlùn ___ nán, wǒ dōu bú fàngqì.
    answer: 多
    wrong: 很 | 非常
    why: The word *多* leaves the degree open, while *很* would fix it.
  even-if-money:
    gap: 即使有钱，我___不买。 = Even if I had the money, I wouldn't buy it. = Jíshǐ yǒu qián, wǒ ___ bù mǎi.
    answer: 也 | 都
    wrong: 就 | 才
    why: The imagined case with *即使* is answered by *也*.
  whoever-asks:
    gap: 不管谁问，你___别说。 = No matter who asks, don't tell. = Bùguǎn shéi wèn, nǐ ___ bié shuō.
    answer: 都 | 也
    wrong: 才 | 但是
    why: The word *都* gathers up all the people that *谁* leaves open.
  no-sleep:
    gap: ___不睡觉，我也要做完。 = Even if I get no sleep, I'm going to finish. = ___ bú shuìjiào, wǒ yě yào zuòwán.
    answer: 哪怕 | 即使 | 就算 | 就是 | 即便
    wrong: 无论 | 不管
    why: One extreme case is imagined, so the word is *哪怕* or *即使*.
  whatever-you-say:
    order: No matter what you say, I won't believe it.
    answer: 不管 你 说 什么， 我 都 不 相信。
    wrong: 即使
    why: The open question follows *不管*, and *都* comes after the second subject.
  still-bought:
    order: Even though it was expensive, she still bought it.
    answer: 尽管 很 贵， 她 还是 买 了。
    wrong: 无论
    why: The price was known, so the pair is *尽管* and *还是*.
  even-if-rain:
    translate: Even if it rains, I'll go.
    answer: (即使/哪怕/就算/即便) 下雨， 我 也 (要/会/) 去。 | (即使/哪怕/就算/即便) 下雨， 我 (还是/都) (要/会) 去。
    wrong: 不管 | 就
    why: Rain is a single possibility, so it takes *即使*, with *也* before the verb.
  wherever-you-go:
    translate: No matter where you go, I'll support you.
    answer: (无论/不管/不论) (你/您) (去/到) (哪儿/哪里/哪)， 我 (都/也) (会) 支持 (你/您)。
    wrong: 尽管
    why: The question word *哪儿* goes with *无论*, and the outcome takes *都*.
  however-tired:
    translate: No matter how tired he is, he exercises.
    answer: (无论/不管/不论) (多/多么/有多) 累， 他 都 (会/要/坚持/) (锻炼/运动)。 | (无论/不管/不论) 他 (多/多么/有多) 累， (他) 都 (会/要/坚持/) (锻炼/运动)。 | 他 (无论/不管/不论) 多 累， 都 (会/要/坚持/) (锻炼/运动)。 | (无论/不管/不论) (他) 有 多么 累， 他 都 (会/要/坚持/) (锻炼/运动)。
    wrong: 很 | 即使
    why: The "how" of degree is *多* before the adjective.
