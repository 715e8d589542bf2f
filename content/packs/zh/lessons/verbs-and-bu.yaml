title: Verbs and saying no with 不
note: |
  A basic sentence runs subject, verb, object, as in English. The verb has a single form for every person and every time, and pronouns do not change either: *我* (wǒ) is both "I" and "me". Word order alone shows who does what.

  To say that you don't or won't do something, put *不* (bù) directly before the verb.

  | Mandarin | English |
  |---|---|
  | *我吃肉* (wǒ chī ròu) | I eat meat |
  | *他不吃肉* (tā bù chī ròu) | He doesn't eat meat |
  | *我喜欢看书* (wǒ xǐhuan kàn shū) | I like reading |
  | *我不喜欢看书* (wǒ bù xǐhuan kàn shū) | I don't like reading |

  Two verbs simply follow each other, with no "to" or "-ing", and *不* goes before the first.

  **Watch out:** English builds verbs with helpers, as in "do not go" and "am not going". Mandarin has none, so do not add *是* (shì). Both are *我不去* (wǒ bú qù).
vocabulary:
  - 喜欢 = to like = xǐhuan
  - 爱 = to love = ài
  - 看 = to look, to watch, to read = kàn
  - 书 = book = shū
  - 肉 = meat = ròu
  - 咖啡 = coffee = kāfēi
  - 学 = to learn = xué
  - 中文 = Chinese language = Zhōngwén
  - 来 = to come = lái
examples:
  - <她|she|subject><学|learns|verb><中文|Chinese|object>。 = She studies Chinese. = Tā xué Zhōngwén.
  - <我|I|subject><不|not|negation><喝|drink|verb><咖啡|coffee|object>。 = I don't drink coffee. = Wǒ bù hē kāfēi.
exercises:
  no-meat:
    choice: 我___肉。 = I don't eat meat. = Wǒ ___ ròu.
    answer: 不吃
    wrong: 吃不 | 不是
    why: The negative *不* (bù) stands directly before *吃* (chī).
  she-loves-him:
    choice: Which sentence means "She loves him"?
    answer: 她爱他。
    wrong: 他爱她。 | 她他爱。
    why: Pronouns never change, so the one before *爱* (ài) does the loving.
  not-coming:
    choice: 老师___来。 = The teacher is not coming. = Lǎoshī ___ lái.
    answer: 不
    wrong: 是 | 很
    why: The English "is" is only a helper here, so *不* (bù) is all you need.
  like-reading:
    choice: 他___书。 = He likes reading books. = Tā ___ shū.
    answer: 喜欢看
    wrong: 看喜欢 | 喜欢是看
    why: The activity follows *喜欢* (xǐhuan) with nothing in between.
  study:
    gap: 我们___中文。 = We study Chinese. = Wǒmen ___ Zhōngwén.
    answer: 学 | 学习
    wrong: 学生 | 是
    why: The verb *学* (xué) is the same for every subject.
  loves-me:
    gap: 妈妈爱___。 = Mum loves me. = Māma ài ___.
    answer: 我
    wrong: 我们 | 你
    why: After the verb, *我* (wǒ) means "me".
  not-like:
    gap: 她___喜欢咖啡。 = She doesn't like coffee. = Tā ___ xǐhuan kāfēi.
    answer: 不
    wrong: 很 | 是
    why: The one word *不* (bù) does the work of "doesn't".
  not-like-tea:
    order: I don't like drinking tea.
    answer: 我 不 喜欢 喝 茶。
    wrong: 了
    why: With two verbs, *不* (bù) goes before the first, *喜欢* (xǐhuan).
  they-buy-books:
    order: They buy books.
    answer: 他们 买 书。
    wrong: 很
    why: The order is subject, verb, object, and *书* (shū) has no plural ending.
  i-love-you:
    translate: I love you.
    answer: 我 爱 (你/您/你们)。
    wrong: 是
    why: The one who loves comes before *爱* (ài), and the one who is loved comes after.
  he-no-coffee:
    translate: He doesn't drink coffee.
    answer: 他 不 喝 咖啡。
    wrong: 是 | 吃
    why: A habit is denied with *不* (bù) before the verb.
  we-not-going:
    translate: We are not going.
    answer: (我们/咱们) 不 去。 | 我们 不 去 了。
    wrong: 是
    why: The "are" of "are not going" has no counterpart, leaving *不去* (bú qù).
