title: Questions that offer a choice
note: |
  Besides using *吗*, you can ask a yes-or-no question by offering both answers. Say the verb or adjective, then its negative.

  | Mandarin | English |
  |---|---|
  | *你去不去？* | Are you going? |
  | *他是不是老师？* | Is he a teacher? |
  | *你有没有时间？* | Do you have time? |
  | *贵不贵？* | Is it expensive? |

  This is neutral, with none of the impatience of the English "or not".

  To offer two different things, join them with *还是* (háishi): *你喝茶还是咖啡？*, "Tea or coffee?"

  **Unlike English**, Mandarin has a second word for "or". In a statement, where either option will do, use *或者* (huòzhě): *茶或者咖啡都可以*, "Tea or coffee is fine". The test is whether you are asking which one.

  **Watch out:** both kinds of question are complete as they stand, so never add *吗*. And drop *很* when you double an adjective.
vocabulary:
  - 还是 = or (in questions) = háishi
  - 或者 = or (in statements) = huòzhě
  - 面条 = noodles = miàntiáo
  - 远 = far = yuǎn
  - 打车 = to take a taxi = dǎchē
examples:
  - <你|you|subject><明天|tomorrow|time><有没有|have or not have|verb><时间|time|object>？ = Are you free tomorrow? = Nǐ míngtiān yǒu méiyǒu shíjiān?
  - <你|you|subject><吃|eat|verb><米饭|rice|object><还是|or|connector><面条|noodles|object>？ = Will you have rice or noodles? = Nǐ chī mǐfàn háishi miàntiáo?
exercises:
  going-or-not:
    choice: 你___？ = Are you going? = Nǐ ___?
    answer: 去不去
    wrong: 去不去吗 | 不去去
    why: The pair *去不去* is already a question, so it takes no *吗*.
  which-drink:
    choice: 你要茶___咖啡？ = Which do you want, tea or coffee? = Nǐ yào chá ___ kāfēi?
    answer: 还是
    wrong: 或者 | 和
    why: The listener must pick one, so "or" is *还是*.
  have-car:
    choice: 他___车？ = Does he have a car? = Tā ___ chē?
    answer: 有没有
    wrong: 有不有 | 是不是
    why: The negative of *有* is *没有*, in this question too.
  either-way:
    choice: 我们可以坐地铁___打车。 = We can take the metro or a taxi. = Wǒmen kěyǐ zuò dìtiě ___ dǎchē.
    answer: 或者
    wrong: 还是 | 不是
    why: This statement lists possibilities, so it uses *或者*.
  far:
    gap: 学校远___远？ = Is the school far? = Xuéxiào yuǎn ___ yuǎn?
    answer: 不
    wrong: 没 | 吗
    why: An adjective is doubled around *不*.
  want-to:
    gap: 你想不___看电影？ = Would you like to see a film? = Nǐ xiǎng bu ___ kàn diànyǐng?
    answer: 想
    wrong: 看 | 是
    why: With two verbs, only the first, *想*, is doubled.
  today-or-tomorrow:
    gap: 你今天走___明天走？ = Are you leaving today or tomorrow? = Nǐ jīntiān zǒu ___ míngtiān zǒu?
    answer: 还是
    wrong: 或者 | 吗
    why: The question asks which of two days, so it takes *还是*.
  is-yours:
    order: Is this yours? (ask without the particle ma)
    answer: 这 是 不 是 你 的？ | 这 是 你 的 不 是？
    wrong: 没
    why: The verb becomes *是不是*, and the rest stays where it was.
  teacher-or-student:
    order: Is she a teacher or a student?
    answer: 她 是 老师 还是 学生？ | 她 是 学生 还是 老师？
    wrong: 或者
    why: The two possible answers stand on either side of *还是*.
  spicy:
    translate: Is this one spicy? (ask without the particle ma)
    answer: 这个 辣 不 辣？ | 这个 菜 辣 不 辣？
    wrong: 很 | 吗
    why: Double the adjective as *辣不辣*, with no *很*.
  cats-or-dogs:
    translate: Do you like cats or dogs? (which one)
    answer: (你/您) 喜欢 猫 还是 狗？ | (你/您) (是) 喜欢 猫 还是 喜欢 狗？ | (你/您) 是 喜欢 猫 还是 狗？
    wrong: 或者 | 吗
    why: A choice between two is asked with *还是* and no *吗*.
  noodles-or-dumplings:
    translate: I'd like to eat noodles or dumplings.
    answer: 我 (想/想要) 吃 (面条/面) (或者/或) 饺子。 | 我 要 吃 (面条/面) (或者/或) 饺子。
    wrong: 还是
    why: Either would do and nothing is being asked, so use *或者*.
