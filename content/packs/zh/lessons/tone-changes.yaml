title: Greetings and tone changes
note: |
  Some tones change when they meet, starting with the word for hello.

  | Rule | Written | Said |
  |---|---|---|
  | A third tone rises before another third | *你好* (nǐ hǎo), hello | ní hǎo |
  | *不* (bù), not, rises before a fourth tone | *不去*, not go | bú qù |
  | *一* (yī), one, rises before a fourth tone | *一半*, half | yíbàn |
  | *一* falls before the other tones | *一起*, together | yìqǐ |

  In counting, dates and phone numbers, and when it means "first", *一* (yī) does not follow these rules.

  Dictionaries give the original tones, and so do the word lists, options and tiles in this course. Example sentences show the changes to *不* and *一*. The third-tone change is never written, so you must make it yourself.

  Now practise on the everyday courtesies: *谢谢* (xièxie), thank you; *不客气* (bú kèqi), you're welcome; and *再见* (zàijiàn), goodbye. To an elder or a customer, say *您好* (nín hǎo).

  **Watch out:** only the sound changes. The character and its meaning stay the same.
tip: Close friends rarely greet each other with *你好* (nǐ hǎo). They use a name, or ask *吃了吗* (chī le ma), "Have you eaten?", which is a greeting and not an invitation.
vocabulary:
  - 你好 = hello = nǐ hǎo
  - 您好 = hello (polite) = nín hǎo
  - 您 = you (polite) = nín
  - 好 = good = hǎo
  - 不 = not = bù
  - 一 = one = yī
  - 一起 = together = yīqǐ
  - 谢谢 = thank you = xièxie
  - 不客气 = you're welcome = bù kèqi
  - 再见 = goodbye = zàijiàn
examples:
  - <妈妈|mum|expression>，<再见|again see|expression>！ = Bye, Mum! = Māma, zàijiàn!
  - <我|I|subject><不|not|negation><去|go|verb>。 = I am not going. = Wǒ bú qù.
exercises:
  two-thirds:
    choice: How is nǐ hǎo really said?
    answer: ní hǎo
    wrong: nǐ háo | nì hǎo
    why: When two third tones meet, the first one rises.
  buy-water:
    choice: How is mǎi shuǐ, "buy water", really said?
    answer: mái shuǐ
    wrong: mài shuǐ | mǎi shuí
    why: The rule works across words too. A falling mài would mean "sell".
  not-sell:
    choice: How are bù and mài, "not sell", said together?
    answer: bú mài
    wrong: bù mái | bū mài
    why: Before a fourth tone, *不* (bù) rises.
  together:
    choice: How is yīqǐ, "together", really said?
    answer: yìqǐ
    wrong: yíqǐ | yǐqǐ
    why: Before a third tone, *一* (yī) falls.
  polite-hello:
    gap: ___好！ = Hello! (to an elder) = ___ hǎo!
    answer: 您
    wrong: 我 | 不
    why: An elder is *您* (nín). It already has a second tone, so nothing changes.
  welcome:
    gap: ___客气。 = You're welcome. = ___ kèqi.
    answer: 不 | 别 | 不用
    wrong: 一 | 好
    why: The phrase means "don't be polite", and *不* (bù) rises to bú before kè.
  not-drink:
    gap: 我___喝茶。 = I don't drink tea. = Wǒ ___ hē chá.
    answer: 不
    wrong: 一 | 您
    why: Here *不* (bù) keeps its falling tone, because *喝* (hē) has a first tone.
  he-not-going:
    order: He is not going.
    answer: 他 不 去。
    wrong: 好
    why: The negative stands right before *去* (qù) and is said bú.
  thank-you-polite:
    order: Thank you. (to an elder)
    answer: 谢谢 您。
    wrong: 再见
    why: The person thanked follows *谢谢* (xièxie), whose second syllable is neutral.
  hello:
    translate: Hello! (to someone your own age)
    answer: 你好！
    wrong: 再见 | 谢谢
    why: A peer gets *你好* (nǐ hǎo), literally "you good", said ní hǎo.
  goodbye:
    translate: Goodbye!
    answer: 再见！ | 拜拜！
    wrong: 不客气 | 您好
    why: Both syllables of *再见* (zàijiàn) fall. An ordinary fourth tone does not rise before another.
  not-selling-tea:
    translate: I don't sell tea.
    answer: 我 不 卖 (茶/茶叶)。
    wrong: 买
    why: Since *卖* (mài) has a fourth tone, you say bú mài.
