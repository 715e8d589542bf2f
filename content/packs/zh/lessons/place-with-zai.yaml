title: Saying where with 在
note: |
  The word *在* (zài) means "to be at". On its own it is the verb of the sentence, so it needs no *是* (shì): *我在家* (wǒ zài jiā), "I am at home".

  To say where you **do** something, put *在* and the place before the action. Mandarin sets the scene first: who, when, where, then what.

  | Mandarin | English |
  |---|---|
  | *你在哪儿？* (nǐ zài nǎr) | Where are you? |
  | *他不在家* (tā bú zài jiā) | He isn't at home |
  | *我在北京工作* (wǒ zài Běijīng gōngzuò) | I work in Beijing |
  | *我今天在家吃饭* (wǒ jīntiān zài jiā chīfàn) | I'm eating at home today |

  For an exact position, add a word **after** the noun: *上* (shàng), on; *里* (lǐ), in; or *下面* (xiàmiàn), under. "On the table" is *在桌子上* (zài zhuōzi shang).

  **Watch out:** the English order, *我工作在北京*, is wrong in everyday speech. The place goes before the action.
vocabulary:
  - 在 = to be at, at = zài
  - 上 = on, up = shàng
  - 里 = in = lǐ
  - 下面 = under = xiàmiàn
  - 桌子 = table = zhuōzi
  - 学校 = school = xuéxiào
  - 医院 = hospital = yīyuàn
  - 吃饭 = to eat a meal = chīfàn
examples:
  - <你的手机|your phone|subject><在|is at|verb><桌子上|table top|place>。 = Your phone is on the table. = Nǐ de shǒujī zài zhuōzi shang.
  - <我姐姐|my older sister|subject><在医院|at hospital|place><工作|works|verb>。 = My older sister works at a hospital. = Wǒ jiějie zài yīyuàn gōngzuò.
exercises:
  mum-home:
    choice: 妈妈___家。 = Mum is at home. = Māma ___ jiā.
    answer: 在
    wrong: 是 | 有
    why: Being somewhere is *在* (zài), which includes the "is".
  work-beijing:
    choice: 他___。 = He works in Beijing. = Tā ___.
    answer: 在北京工作
    wrong: 工作北京 | 北京在工作
    why: The place, introduced by *在* (zài), comes before the action.
  on-table:
    choice: 书在___。 = The book is on the table. = Shū zài ___.
    answer: 桌子上
    wrong: 上桌子 | 桌子
    why: The position word *上* (shàng) follows the noun, and a table cannot do without one.
  not-school:
    choice: 老师___学校。 = The teacher is not at school. = Lǎoshī ___ xuéxiào.
    answer: 不在
    wrong: 在不 | 不是
    why: Here *在* (zài) is the verb, so *不* (bù) goes before it.
  in-car:
    gap: 狗在车___。 = The dog is inside the car. = Gǒu zài chē ___.
    answer: 里 | 里面 | 里边 | 上
    wrong: 下面 | 在
    why: The word for "inside", *里* (lǐ), comes after the car.
  study-china:
    gap: 安娜___中国学中文。 = Anna studies Chinese in China. = Ānnà ___ Zhōngguó xué Zhōngwén.
    answer: 在
    wrong: 里 | 是
    why: The place of an action takes *在* (zài). A country needs no *里* (lǐ).
  under-table:
    gap: 猫在桌子___。 = The cat is under the table. = Māo zài zhuōzi ___.
    answer: 下面 | 下 | 下边 | 底下
    wrong: 上 | 里
    why: The position *下面* (xiàmiàn) follows the thing it is measured from.
  eat-school:
    order: We eat at school.
    answer: 我们 在 学校 吃饭。
    wrong: 很
    why: The scene *在学校* (zài xuéxiào) is set before the eating.
  home-tomorrow:
    order: I am working at home tomorrow.
    answer: 我 明天 在 家 工作。 | 明天 我 在 家 工作。
    wrong: 上
    why: Time comes before place, and both come before *工作* (gōngzuò).
  where-phone:
    translate: Where is my phone?
    answer: 我 (的) 手机 在 (哪儿/哪里/哪)？ | 我 (的) 手机 呢？
    wrong: 是 | 吗
    why: The phone is the subject, followed by *在哪儿* (zài nǎr), "is at where".
  she-beijing:
    translate: She is in Beijing.
    answer: 她 在 北京。
    wrong: 是 | 里
    why: The verb *在* (zài) covers both "is" and "in".
  where-work:
    translate: Where do you work?
    answer: (你/您/你们) 在 (哪儿/哪里/哪) (工作/上班)？
    wrong: 吗
    why: The question *在哪儿* (zài nǎr) stands before the verb, where the place will go.
