title: Anyone, anything, whatever
note: |
  Question words do not always ask. Followed by *都* or *也*, they cover every possible answer: *谁都* is "everyone", and with a negative "no one". They must then stand **before the verb**.

  | Mandarin | English |
  |---|---|
  | *他什么都吃* | He eats anything |
  | *我哪儿也没去* | I didn't go anywhere |
  | *怎么说他都不听* | However you put it, he won't listen |
  | *你想吃什么就吃什么* | Eat whatever you like |
  | *谁先到谁买票* | Whoever arrives first buys the tickets |

  In the last two rows the same question word appears twice. The first leaves the choice open, and the second points back to it. *就* often links the halves.

  An unstressed question word can also mean a vague "some": *我想喝点儿什么*, "I'd like something to drink". Since it no longer asks anything, it can share a question with *吗*: *你有什么问题吗？*, "Do you have any questions?"

  **Watch out:** "I bought nothing at all" is *我什么都没买*. The English order, *我没买什么*, means "I didn't buy much".
tip: Asked what they would like to eat, Chinese guests often say *随便* (suíbiàn) or *什么都行*, "anything is fine". The host is expected to order for the whole table, after asking whether there is anything they avoid.
vocabulary:
  - 先 = first = xiān
  - 行 = to be all right = xíng
  - 好像 = to seem = hǎoxiàng
  - 哪个 = which one = nǎge
examples:
  - <我|I|subject><周末|weekend|time><哪儿|anywhere|place><都|all|detail><不|not|negation><想去|want to go|verb>。 = I don't want to go anywhere this weekend. = Wǒ zhōumò nǎr dōu bù xiǎng qù.
  - <哪个|whichever|subject><便宜|cheap|complement><就|then|connector><买|buy|verb><哪个|that one|object>。 = Buy whichever is cheaper. = Nǎge piányi jiù mǎi nǎge.
exercises:
  nothing-at-all:
    choice: 我___。 = I said nothing at all. = Wǒ ___.
    answer: 什么都没说
    wrong: 没都说什么 | 什么没都说
    why: The order is question word, *都*, negative, verb.
  everyone:
    choice: ___都喜欢她。 = Everyone likes her. = ___ dōu xǐhuan tā.
    answer: 谁
    wrong: 什么 | 怎么
    why: Followed by *都*, the word *谁* covers every person.
  wherever:
    choice: 你去哪儿，我就去___。 = I'll go wherever you go. = Nǐ qù nǎr, wǒ jiù qù ___.
    answer: 哪儿
    wrong: 这儿 | 什么
    why: The same question word is repeated to point back to the first.
  however-hard:
    choice: 我___都睡不着。 = I can't get to sleep however I try. = Wǒ ___ dōu shuì bu zháo.
    answer: 怎么
    wrong: 什么 | 谁
    why: Every method fails, so the word is *怎么*.
  any-time:
    gap: 你什么时候来___行。 = You can come at any time. = Nǐ shénme shíhou lái ___ xíng.
    answer: 都 | 也
    wrong: 就 | 才
    why: It is *都* that turns "when" into "any time".
  somewhere:
    gap: 我好像在___见过你。 = I think I've seen you somewhere. = Wǒ hǎoxiàng zài ___ jiànguo nǐ.
    answer: 哪儿 | 哪里 | 哪 | 什么地方
    wrong: 那儿 | 谁
    why: In a statement, an unstressed *哪儿* is a vague "somewhere".
  whoever:
    gap: 谁有时间___去。 = Whoever has time goes. = Shéi yǒu shíjiān ___ qù.
    answer: 谁 | 谁就 | 就谁
    wrong: 什么 | 哪儿
    why: The second *谁* stands for the person picked out by the first.
  buy-whatever:
    order: Buy whatever you want to buy.
    answer: (你) 想 买 什么 (就) 买 什么。 | 想 买 什么 你 就 买 什么。
    wrong: 吗
    why: Each half has *买什么*, and *就* links them.
  know-nobody:
    order: I don't know anyone.
    answer: 我 谁 都 不 认识。 | 谁 我 都 不 认识。
    wrong: 没
    why: Although it is the object, *谁* moves before *都不*.
  eats-anything:
    translate: She eats anything.
    answer: 她 什么 都 吃。 | 她 什么 东西 都 吃。 | 什么 她 都 吃。
    wrong: 就
    why: Before *都*, the word *什么* means "anything". After the verb it would ask a question.
  went-nowhere:
    translate: We didn't go anywhere at all.
    answer: 我们 (哪儿/哪里/哪/什么地方) (都/也) (没/没有) 去。
    wrong: 不 | 了
    why: The place word comes forward, followed by *都* and *没*.
  nobody-knows:
    translate: Nobody knows. (use a question word)
    answer: 谁 (都/也) 不 知道。
    wrong: 没
    why: Mandarin says that everyone does not know, *谁都不知道*.
