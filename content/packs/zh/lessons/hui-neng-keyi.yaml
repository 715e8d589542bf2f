title: Three ways to say can
note: |
  English "can" covers skill, circumstances and permission. Mandarin has a word for each, and all three go before the main verb.

  | Word | Kind of "can" | Example |
  |---|---|---|
  | *会* (huì) | have learnt how | *我会游泳* (wǒ huì yóuyǒng), I can swim |
  | *能* (néng) | am in a position to | *我明天能来* (wǒ míngtiān néng lái), I can come tomorrow |
  | *可以* (kěyǐ) | am allowed to | *我可以坐吗？* (wǒ kěyǐ zuò ma), May I sit? |

  Languages, driving and cooking are skills, so they take *会*. In requests, *能* and *可以* overlap, and either is polite.

  All three are negated with *不* (bù). To answer a question, repeat the "can" word rather than the main verb.

  **Watch out:** *我不会开车* (wǒ bú huì kāichē) says that you never learnt to drive. If you are only too tired to drive tonight, say *我不能开车* (wǒ bù néng kāichē).
vocabulary:
  - 会 = to know how to = huì
  - 能 = to be able to = néng
  - 可以 = may = kěyǐ
  - 说 = to speak = shuō
  - 游泳 = to swim = yóuyǒng
  - 开车 = to drive = kāichē
  - 坐 = to sit, to travel by = zuò
  - 写 = to write = xiě
  - 汉字 = Chinese character = Hànzì
  - 英语 = English language = Yīngyǔ
examples:
  - <她|she|subject><会说|can speak|verb><英语|English|object>。 = She can speak English. = Tā huì shuō Yīngyǔ.
  - <我|I|subject><今天|today|time><不|not|negation><能去|can go|verb>。 = I can't go today. = Wǒ jīntiān bù néng qù.
exercises:
  never-learnt:
    choice: 我___游泳。 = I can't swim. (I never learnt) = Wǒ ___ yóuyǒng.
    answer: 不会
    wrong: 不可以 | 没会
    why: Swimming is a learnt skill, so lacking it is *不会* (bú huì).
  too-tired:
    choice: 他太累了，___开车。 = He is too tired and can't drive. = Tā tài lèi le, ___ kāichē.
    answer: 不能
    wrong: 能不 | 不是
    why: He has the skill but is in no state to use it, which is *不能* (bù néng).
  may-i-sit:
    choice: 我___坐这儿吗？ = May I sit here? = Wǒ ___ zuò zhèr ma?
    answer: 可以
    wrong: 会 | 想
    why: Asking permission takes *可以* (kěyǐ).
  short-answer:
    choice: 你会做菜吗？___。 = Can you cook? Yes. = Nǐ huì zuò cài ma? ___.
    answer: 会
    wrong: 做 | 有
    why: The short answer repeats *会* (huì), not the main verb.
  write:
    gap: 安娜___写汉字。 = Anna knows how to write characters. = Ānnà ___ xiě Hànzì.
    answer: 会
    wrong: 想 | 是
    why: The phrase "knows how to" is the single word *会* (huì).
  busy-cannot:
    gap: 我很忙，不___来。 = I'm busy and can't come. = Wǒ hěn máng, bù ___ lái.
    answer: 能
    wrong: 会 | 有
    why: Circumstances are in the way, so the word is *能* (néng).
  allowed:
    gap: 你___看我的书。 = You may read my books. = Nǐ ___ kàn wǒ de shū.
    answer: 可以 | 能
    wrong: 会 | 想
    why: Permission is given with *可以* (kěyǐ).
  come-tomorrow:
    order: Can you come tomorrow?
    answer: 你 明天 能 来 吗？ | 明天 你 能 来 吗？ | 你 能 明天 来 吗？
    wrong: 很
    why: Being free to come is *能* (néng), which stands before *来* (lái).
  dad-not-drive:
    order: My dad doesn't know how to drive.
    answer: 我 爸爸 不 会 开车。
    wrong: 没
    why: The negative *不* (bù) goes before *会* (huì), not before the main verb.
  speak-chinese:
    translate: I can speak Chinese.
    answer: 我 (会/能) (说/讲) (中文/汉语/普通话)。 | 我 会 (中文/汉语)。
    wrong: 是 | 中国
    why: A language is learnt, so the usual word is *会* (huì).
  speak-english:
    translate: Can you speak English?
    answer: (你/您/你们) (会/能/可以) (说/讲) (英语/英文) 吗？ | (你/您) 会 (英语/英文) 吗？ | 你 会 不 会 说 (英语/英文)？
    wrong: 英国
    why: Ask about the skill with *会* (huì) and end with *吗* (ma).
  may-go-home:
    translate: May we go home?
    answer: 我们 (可以/能) 回家 吗？ | 我们 (可以/能) 回家 了 吗？ | 我们 (可不可以/能不能) 回家？
    wrong: 会
    why: This asks for permission, so *会* (huì) will not do.
