title: "Also and all: 也 and 都"
note: |
  English can put "too" and "all" almost anywhere. Mandarin gives *也* (yě), also, and *都* (dōu), all or both, a single position: **after the subject and before the verb** or *很* (hěn).

  | Mandarin | English |
  |---|---|
  | *我也去* (wǒ yě qù) | I'm going too |
  | *我也不去* (wǒ yě bú qù) | I'm not going either |
  | *我们都去* (wǒmen dōu qù) | We're all going |
  | *我们都不去* (wǒmen dōu bú qù) | None of us is going |
  | *我们不都去* (wǒmen bù dōu qù) | Not all of us are going |

  *都* sums up people or things that have already been named, so it cannot come before them. When both words appear, *也* is first.

  To join two nouns, use *和* (hé): *我和他都去* (wǒ hé tā dōu qù), "He and I are both going". It does not join sentences.

  **Watch out:** *我也* alone is not "me too". It needs a verb: *我也是* (wǒ yě shì).
vocabulary:
  - 也 = also = yě
  - 都 = all, both = dōu
  - 和 = and (between nouns) = hé
examples:
  - <我|I|subject><也|also|detail><喜欢|like|verb><狗|dogs|object>。 = I like dogs too. = Wǒ yě xǐhuan gǒu.
  - <爸爸和妈妈|dad and mum|subject><都|both|detail><很忙|very busy|complement>。 = Dad and Mum are both busy. = Bàba hé māma dōu hěn máng.
exercises:
  she-too:
    choice: Which sentence means "She is coming too"?
    answer: 她也来。
    wrong: 她来也。 | 也她来。
    why: The only place for *也* (yě) is between the subject and the verb.
  all-students:
    choice: ___是学生。 = All of us are students. = ___ shì xuésheng.
    answer: 我们都
    wrong: 都我们 | 都的我们
    why: The word *都* (dōu) follows the people it sums up.
  me-too:
    choice: A friend says that they are tired. How do you say "Me too"?
    answer: 我也是。
    wrong: 我也。 | 我太。
    why: The word *也* (yě) cannot end a sentence, so *是* (shì) completes it.
  none:
    choice: 他们___吃肉。 = None of them eats meat. = Tāmen ___ chī ròu.
    answer: 都不
    wrong: 不都 | 不也
    why: The order *都不* (dōu bù) is "all don't". Reversed, it means "not all".
  either:
    gap: 我___没有钱。 = I don't have any money either. = Wǒ ___ méiyǒu qián.
    answer: 也
    wrong: 和 | 太
    why: Before a negative, *也* (yě) means "either".
  tea-and-coffee:
    gap: 我们有茶___咖啡。 = We have tea and coffee. = Wǒmen yǒu chá ___ kāfēi.
    answer: 和 | 跟
    wrong: 也 | 都
    why: Two nouns are joined by *和* (hé).
  both-books:
    gap: 两本书___很贵。 = Both books are expensive. = Liǎng běn shū ___ hěn guì.
    answer: 都
    wrong: 和 | 二
    why: With two things, *都* (dōu) means "both", and it stands before *很* (hěn).
  also-beijing:
    order: My older brother is in Beijing too.
    answer: 我 哥哥 也 在 北京。
    wrong: 太
    why: The verb is *在* (zài), so *也* (yě) goes just before it.
  both-doctors:
    order: Anna and Li Ming are both doctors.
    answer: 安娜 和 李明 都 是 医生。 | 李明 和 安娜 都 是 医生。
    wrong: 两
    why: Name both people first, then sum them up with *都* (dōu).
  also-study:
    translate: I study Chinese too.
    answer: 我 也 (学/学习/在学) (中文/汉语)。
    wrong: 太 | 和
    why: This "too" means "also", so it is *也* (yě), placed before the verb.
  all-tired:
    translate: We are all tired.
    answer: (我们/咱们) 都 很 累。 | (我们/咱们) 都 累 了。
    wrong: 是
    why: The order is subject, *都* (dōu), then *很* (hěn) and the adjective.
  not-going-either:
    translate: He is not going either.
    answer: 他 也 不 去。 | 他 也 不 去 了。
    wrong: 都
    why: For "not either", *也* (yě) comes before *不* (bù).
