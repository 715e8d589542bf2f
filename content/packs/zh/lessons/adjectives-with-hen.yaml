title: Describing with 很, not 是
note: |
  A Mandarin adjective works like a verb: *忙* (máng) already means "to be busy". It therefore needs no *是* (shì). In a plain statement, put *很* (hěn) before it.

  | Pattern | Example | English |
  |---|---|---|
  | *很* + adjective | *我很忙* (wǒ hěn máng) | I am busy |
  | *不* + adjective | *我不忙* (wǒ bù máng) | I am not busy |
  | *非常* + adjective | *我非常忙* (wǒ fēicháng máng) | I am extremely busy |
  | *太* + adjective + *了* | *我太忙了* (wǒ tài máng le) | I am too busy |

  Dictionaries translate *很* as "very", but unless you stress it, it means almost nothing. Without it the sentence suggests a contrast: *我忙* (wǒ máng) sounds like "I'm busy, but someone else isn't". The other words in the table take its place.

  **Watch out:** English "am" tempts you to say *我是忙*. Keep *是* for nouns, and use *很* for adjectives.
vocabulary:
  - 很 = very; links a subject to an adjective = hěn
  - 忙 = busy = máng
  - 累 = tired = lèi
  - 大 = big = dà
  - 热 = hot = rè
  - 贵 = expensive = guì
  - 高兴 = happy = gāoxìng
  - 非常 = extremely = fēicháng
  - 太 = too = tài
  - 了 = particle of completion, change or exclamation = le
examples:
  - <我|I|subject><很累|very tired|complement>。 = I am tired. = Wǒ hěn lèi.
  - <茶|tea|subject><不|not|negation><贵|expensive|complement>。 = The tea is not expensive. = Chá bú guì.
exercises:
  i-busy:
    choice: 我___忙。 = I am busy. = Wǒ ___ máng.
    answer: 很
    wrong: 是 | 叫
    why: The word *忙* (máng) is an adjective, so it takes *很* (hěn).
  he-teacher:
    choice: 他___老师。 = He is a teacher. = Tā ___ lǎoshī.
    answer: 是
    wrong: 很 | 太
    why: A teacher is a noun, so this sentence does need *是* (shì).
  not-tired:
    choice: 她___累。 = She is not tired. = Tā ___ lèi.
    answer: 不
    wrong: 是不 | 很
    why: The negative *不* (bù) goes straight before the adjective and replaces *很* (hěn).
  too-expensive:
    choice: ___贵了！ = It's too expensive! = ___ guì le!
    answer: 太
    wrong: 很 | 是
    why: The closing *了* (le) pairs with *太* (tài).
  china-big:
    gap: 中国___大。 = China is big. = Zhōngguó ___ dà.
    answer: 很
    wrong: 是 | 了
    why: A plain description takes *很* (hěn) even when the English has no "very".
  extremely-happy:
    gap: 妈妈___高兴。 = Mum is extremely happy. = Māma ___ gāoxìng.
    answer: 非常 | 特别 | 十分
    wrong: 是 | 不
    why: For real emphasis, *非常* (fēicháng) takes the place of *很* (hěn).
  too-hot:
    gap: 太热___！ = It's too hot! = Tài rè ___!
    answer: 了 | 啦
    wrong: 很 | 是
    why: An exclamation with *太* (tài) ends in *了* (le), and needs no word for "it".
  doctor-busy:
    order: The doctor is busy.
    answer: 医生 很 忙。
    wrong: 是
    why: The adjective includes "is", so only *很* (hěn) comes before it.
  water-not-hot:
    order: The water is not hot.
    answer: 水 不 热。
    wrong: 了
    why: The negative *不* (bù) alone links the subject to *热* (rè).
  we-happy:
    translate: We are happy.
    answer: 我们 很 (高兴/开心/快乐/幸福)。
    wrong: 是
    why: A feeling such as *高兴* (gāoxìng) is an adjective and takes *很* (hěn).
  not-busy:
    translate: I am not busy.
    answer: 我 不 忙。
    wrong: 是 | 很
    why: With *不* (bù) there is no need for *很* (hěn) or *是* (shì).
  too-tired:
    translate: He is too tired.
    answer: 他 太 累 (了)。
    wrong: 是
    why: The adjective sits between *太* (tài) and *了* (le).
