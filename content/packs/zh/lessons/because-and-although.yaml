title: Because and although come in pairs
note: |
  English joins two clauses with one linking word. Mandarin likes to mark both halves.

  | First half | Second half | Meaning |
  |---|---|---|
  | *因为* (yīnwèi) | *所以* (suǒyǐ) | because, so |
  | *虽然* (suīrán) | *但是* (dànshì) | although, but |

  *因为下雨了，所以我没去* is literally "Because it rained, so I didn't go". The reason normally comes first. You can drop either *因为* or *所以* when the link is clear, and a subject shared by both halves need only be said once.

  Ask for a reason with *为什么* (wèishénme), usually after the subject: *你为什么学中文？* The answer begins with *因为*.

  In conversation, *可是* (kěshì) often replaces *但是*. Either can be used without *虽然*.

  **Watch out:** "Although it's expensive, but it's good" is bad English and good Mandarin. After *虽然*, the listener is waiting for the "but": *虽然很贵，但是很好*.
vocabulary:
  - 因为 = because = yīnwèi
  - 所以 = so = suǒyǐ
  - 虽然 = although = suīrán
  - 但是 = but = dànshì
  - 可是 = but = kěshì
  - 为什么 = why = wèishénme
  - 生病 = to fall ill = shēngbìng
  - 有意思 = interesting = yǒu yìsi
examples:
  - <因为|because|connector><生病了|fell ill|verb>，<所以|so|connector><他|he|subject><没|did not|negation><来|come|verb>。 = He didn't come because he was ill. = Yīnwèi shēngbìng le, suǒyǐ tā méi lái.
  - <中文|Chinese|subject><虽然|although|connector><难|hard|complement>，<但是|but|connector><很有意思|very interesting|complement>。 = Although Chinese is hard, it's interesting. = Zhōngwén suīrán nán, dànshì hěn yǒu yìsi.
exercises:
  too-expensive:
    choice: 因为太贵了，___我没买。 = I didn't buy it because it was too expensive. = Yīnwèi tài guì le, ___ wǒ méi mǎi.
    answer: 所以
    wrong: 但是 | 虽然
    why: The reason with *因为* is answered by a result with *所以*.
  tired-but-happy:
    choice: 虽然很累，___我很高兴。 = Although I'm tired, I'm happy. = Suīrán hěn lèi, ___ wǒ hěn gāoxìng.
    answer: 但是
    wrong: 所以 | 和
    why: The word *虽然* calls for *但是* in the second half.
  why:
    choice: 你___不吃肉？ = Why don't you eat meat? = Nǐ ___ bù chī ròu?
    answer: 为什么
    wrong: 因为 | 什么
    why: The question is *为什么*, and *因为* begins the answer.
  small-but-dear:
    choice: 这个手机___小，可是很贵。 = Although this phone is small, it's expensive. = Zhège shǒujī ___ xiǎo, kěshì hěn guì.
    answer: 虽然
    wrong: 因为 | 或者
    why: The later *可是* shows a contrast, so the first half takes *虽然*.
  because-like:
    gap: 我学中文，___我喜欢中国。 = I study Chinese because I like China. = Wǒ xué Zhōngwén, ___ wǒ xǐhuan Zhōngguó.
    answer: 因为 | 是因为
    wrong: 所以 | 为什么
    why: A reason added afterwards takes *因为* alone.
  so-taxi:
    gap: 下雨了，___我们打车吧。 = It's started raining, so let's take a taxi. = Xiàyǔ le, ___ wǒmen dǎchē ba.
    answer: 所以 | 那 | 那么
    wrong: 因为 | 可是
    why: The result takes *所以*, even when *因为* is left out.
  but-no-time:
    gap: 我想去，___没有时间。 = I'd like to go, but I have no time. = Wǒ xiǎng qù, ___ méiyǒu shíjiān.
    answer: 但是 | 可是 | 不过 | 但 | 可
    wrong: 虽然 | 所以
    why: The obstacle is introduced by *但是*, which works without *虽然*.
  why-not-come:
    order: Why didn't he come?
    answer: 他 为什么 没 来？ | 为什么 他 没 来？
    wrong: 吗
    why: The question word *为什么* precedes the negative and needs no *吗*.
  spicy-but-tasty:
    order: Although it's spicy, it's tasty.
    answer: 虽然 (很) 辣， 但是 (很) 好吃。
    wrong: 所以
    why: Each half has its own linking word, *虽然* and then *但是*.
  why-study:
    translate: Why do you study Chinese?
    answer: (你/您/你们) 为什么 (学/学习/要学) (中文/汉语)？ | 为什么 (你/您/你们) (学/学习/要学) (中文/汉语)？ | (你/您/你们) 为什么 要 学习 (中文/汉语)？
    wrong: 因为 | 吗
    why: The usual place for *为什么* is between the subject and the verb.
  busy-not-going:
    translate: Because I'm busy, I'm not going.
    answer: 因为 我 (很) 忙， (所以) (我) 不 去 (了)。 | 我 (因为) (很) 忙， 所以 (我) 不 去 (了)。 | 我 不 去 (了)， 因为 我 (很) 忙。
    wrong: 但是
    why: The reason comes first with *因为*, and the result follows with *所以*.
  small-but-good:
    translate: The school is small, but it's good.
    answer: 学校 (很) 小， (但是/可是/不过/但) 很 好。 | (虽然学校/学校虽然) (很) 小， (但是/可是/不过/但) 很 好。
    wrong: 所以
    why: The subject is shared, so nothing stands for "it" after *但是*.
