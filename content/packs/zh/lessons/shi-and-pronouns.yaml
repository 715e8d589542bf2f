title: Saying who you are with 是
note: |
  To say who or what someone is, put *是* (shì) between two nouns: *我是学生* (wǒ shì xuésheng), "I am a student". It has one form for "am", "is" and "are".

  Pronouns become plural with *们* (men).

  | One | Several | English |
  |---|---|---|
  | *我* (wǒ) | *我们* (wǒmen) | I, we |
  | *你* (nǐ) | *你们* (nǐmen) | you |
  | *他* (tā) | *他们* (tāmen) | he, they |
  | *她* (tā) | *她们* (tāmen) | she, they (all female) |

  For "is not", say *不是* (bú shì). For a nationality, add *人* (rén), person, to the country: *中国人* (Zhōngguórén).

  **Unlike English**, there is no word for "a" or "the", and the noun stays the same in the plural: *我们是学生* (wǒmen shì xuésheng).

  **Watch out:** to give your name, use *叫* (jiào), "to be called", with no *是* before it: *我叫安娜* (wǒ jiào Ānnà).
tip: The family name comes first, so *李明* (Lǐ Míng) is Mr Li. Titles follow it, and a teacher named Wang is *王老师* (Wáng lǎoshī) even outside school.
vocabulary:
  - 是 = to be = shì
  - 不是 = to not be = bù shì
  - 中国人 = Chinese person = Zhōngguórén
  - 英国人 = British person = Yīngguórén
  - 叫 = to be called = jiào
  - 们 = plural ending for people = men
  - 我们 = we = wǒmen
  - 你们 = you all = nǐmen
  - 他们 = they = tāmen
  - 学生 = student = xuésheng
  - 老师 = teacher = lǎoshī
  - 医生 = doctor = yīshēng
  - 朋友 = friend = péngyou
  - 英国 = Britain = Yīngguó
  - 安娜 = Anna = Ānnà
  - 李明 = Li Ming = Lǐ Míng
examples:
  - <我|I|subject><是|am|verb><学生|student|complement>。 = I am a student. = Wǒ shì xuésheng.
  - <他们|they|subject><不|not|negation><是|are|verb><英国人|Britain people|complement>。 = They are not British. = Tāmen bú shì Yīngguórén.
exercises:
  she-teacher:
    choice: 她___老师。 = She is a teacher. = Tā ___ lǎoshī.
    answer: 是
    wrong: 叫 | 不
    why: A job is a noun, so *是* (shì) links it to the person.
  we-friends:
    choice: ___是朋友。 = We are friends. = ___ shì péngyou.
    answer: 我们
    wrong: 我 | 你们
    why: Adding *们* (men) to *我* (wǒ) turns "I" into "we".
  not-doctor:
    choice: 他___医生。 = He is not a doctor. = Tā ___ yīshēng.
    answer: 不是
    wrong: 是不 | 不
    why: The negative comes first in *不是* (bú shì), the reverse of "is not".
  chinese:
    choice: 李明是___。 = Li Ming is Chinese. = Lǐ Míng shì ___.
    answer: 中国人
    wrong: 中国 | 英国人
    why: Without *人* (rén) after the country, you would be saying that he is China.
  called:
    gap: 我___安娜。 = I am called Anna. = Wǒ ___ Ānnà.
    answer: 叫
    wrong: 们 | 人
    why: The verb *叫* (jiào) means "am called" all by itself.
  you-all:
    gap: 你___是学生。 = You (plural) are students. = Nǐ___ shì xuésheng.
    answer: 们
    wrong: 人 | 不
    why: The pronoun takes *们* (men), while the noun stays unchanged.
  they-are:
    gap: 他们___医生。 = They are doctors. = Tāmen ___ yīshēng.
    answer: 是 | 都是
    wrong: 叫 | 们
    why: The verb *是* (shì) does not change for a plural subject.
  anna-british:
    order: Anna is British.
    answer: 安娜 是 英国 人。
    wrong: 叫
    why: A nationality is the country followed by *人* (rén).
  not-teacher:
    order: I am not a teacher.
    answer: 我 不 是 老师。
    wrong: 们
    why: The negative *不* (bù) stands before *是* (shì), and there is no word for "a".
  she-doctor:
    translate: She is a doctor.
    answer: 她 是 (医生/大夫)。 | 她 是 (一个/个/一名/一位) 医生。
    wrong: 他 | 叫
    why: Three words are enough, since the job after *是* (shì) needs no article.
  we-students:
    translate: We are students.
    answer: (我们/咱们) (是/都是) 学生。
    wrong: 你们
    why: The pronoun *我们* (wǒmen) already shows the plural.
  he-called:
    translate: He is called Li Ming.
    answer: 他 叫 李明。 | 他 的 名字 (叫/是) 李明。
    wrong: 是
    why: English has "is called", but *叫* (jiào) takes no *是* (shì).
