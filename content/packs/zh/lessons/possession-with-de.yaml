title: Whose it is, with 的
note: |
  The particle *的* (de) works like the English 's. The owner comes first, then *的*, then the thing. It does the same for pronouns, so there are no separate words for "my", "your" or "whose".

  | Mandarin | English |
  |---|---|
  | *老师的书* (lǎoshī de shū) | the teacher's book |
  | *我的手机* (wǒ de shǒujī) | my phone |
  | *谁的猫* (shéi de māo) | whose cat |
  | *这是我的* (zhè shì wǒ de) | this is mine |

  As the last row shows, you can leave the thing out when it is obvious.

  Between a pronoun and a family member or close friend, *的* is usually dropped: *我妈妈* (wǒ māma), "my mum"; *他朋友* (tā péngyou), "his friend".

  **Watch out:** English can also put the owner last, as in "the name of the cat". Mandarin never does. Turn it into "the cat's name" first: *猫的名字* (māo de míngzi).
vocabulary:
  - 的 = 's, of = de
  - 我的 = my, mine = wǒ de
  - 你的 = your, yours = nǐ de
  - 她的 = her, hers = tā de
  - 谁的 = whose = shéi de
  - 那 = that = nà
  - 手机 = mobile phone = shǒujī
  - 猫 = cat = māo
  - 爸爸 = dad = bàba
  - 车 = car = chē
examples:
  - <那|that|subject><是|is|verb><老师的车|teacher's car|complement>。 = That is the teacher's car. = Nà shì lǎoshī de chē.
  - <我爸爸|my dad|subject><喜欢|likes|verb><你的猫|your cat|object>。 = My dad likes your cat. = Wǒ bàba xǐhuan nǐ de māo.
exercises:
  my-book:
    choice: 这是___书。 = This is my book. = Zhè shì ___ shū.
    answer: 我的
    wrong: 你的 | 我们
    why: The owner *我* (wǒ) comes before *的* (de).
  name-of-cat:
    choice: Which phrase means "the name of the cat"?
    answer: 猫的名字
    wrong: 名字的猫 | 的猫名字
    why: The cat owns the name, so *猫* (māo) comes first.
  whose-phone:
    choice: 这是___手机？ = Whose phone is this? = Zhè shì ___ shǒujī?
    answer: 谁的
    wrong: 什么 | 哪儿
    why: The word for "whose" is simply *谁* (shéi) plus *的* (de).
  hers:
    choice: 咖啡是___。 = The coffee is hers. = Kāfēi shì ___.
    answer: 她的
    wrong: 她 | 你的
    why: With the noun left out, *她的* (tā de) means "hers".
  annas-cat:
    gap: 安娜___猫很大。 = Anna's cat is big. = Ānnà ___ māo hěn dà.
    answer: 的
    wrong: 是 | 们
    why: The particle *的* (de) stands where English has 's.
  our-car:
    gap: 那是___的车。 = That is our car. = Nà shì ___ de chē.
    answer: 我们 | 咱们
    wrong: 我 | 他们
    why: To say "our", put *我们* (wǒmen) before *的* (de).
  his-dad:
    gap: ___爸爸是医生。 = His dad is a doctor. = ___ bàba shì yīshēng.
    answer: 他 | 他的
    wrong: 她 | 的
    why: Before a family member, *他* (tā) alone is enough for "his".
  dads-phone:
    order: Dad's phone is expensive.
    answer: 爸爸 的 手机 很 贵。
    wrong: 吗
    why: The subject is owner, *的* (de), thing, and the adjective takes *很* (hěn).
  friends-book:
    order: This is my friend's book.
    answer: 这 是 我 朋友 的 书。 | 这 书 是 我 朋友 的。
    wrong: 谁
    why: The close tie *我朋友* (wǒ péngyou) needs no *的* (de), but the book does.
  not-mine:
    translate: That is not mine.
    answer: (那/那个) 不 是 我 的。
    wrong: 这
    why: The word "mine" is *我的* (wǒ de). Without *的* you would say "that is not me".
  your-cat:
    translate: Is this your cat?
    answer: 这 是 (你/您/你们) 的 猫 吗？ | 这 是 不 是 你 的 猫？ | 这 只 猫 是 你 的 吗？
    wrong: 谁
    why: Say "this is your cat" with *你的* (nǐ de), then add *吗* (ma).
  my-mum:
    translate: My mum is a teacher.
    answer: 我 妈妈 是 老师。 | (我妈妈/我的妈妈/我妈) 是 (一个/个/一名/一位/) 老师。
    wrong: 很
    why: Family members usually follow the pronoun directly, as in *我妈妈* (wǒ māma).
