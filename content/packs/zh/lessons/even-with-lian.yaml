title: "Even: 连……都"
note: |
  To make a point with an extreme case, put it between *连* (lián) and *都* or *也*. If even this is true, the listener can work out the rest.

  | Extreme case | Example | English |
  |---|---|---|
  | subject | *连孩子都知道* | Even children know |
  | object | *他连饭都没吃* | He didn't even eat |
  | smallest amount | *我连一个字也不认识* | I can't read a single character |
  | verb | *她连看都没看* | She didn't even look |

  Whatever follows *连* must stand **before the verb**, even when it is the object. The last two patterns are used with a negative. *都* and *也* are both possible, with *也* leaning towards negative sentences.

  To spell out the conclusion, continue with *更不用说* (gèng búyòng shuō), "let alone".

  **Watch out:** English has only "even", so learners keep *连* and forget *都*. It is the other way round: *连* can often be dropped, but *都* or *也* cannot.
vocabulary:
  - 连 = even = lián
  - 字 = written character = zì
  - 句 = measure word for sentences = jù
  - 周末 = weekend = zhōumò
  - 加班 = to work overtime = jiābān
  - 更不用说 = let alone = gèng bùyòng shuō
  - 自己 = oneself = zìjǐ
  - 生日 = birthday = shēngrì
  - 相信 = to believe = xiāngxìn
  - 答应 = to agree, to promise = dāying
examples:
  - <他|he|subject><连|even|particle><自己的生日|his own birthday|object><都|all|detail><忘了|forgot|verb>。 = He even forgot his own birthday. = Tā lián zìjǐ de shēngrì dōu wàng le.
  - <她|she|subject><连|even|particle><一句话|one sentence|object><也|also|detail><没|did not|negation><说|say|verb>。 = She didn't say a single word. = Tā lián yí jù huà yě méi shuō.
exercises:
  even-teacher:
    choice: 这个字连老师___不认识。 = Even the teacher doesn't know this character. = Zhège zì lián lǎoshī ___ bú rènshi.
    answer: 都
    wrong: 就 | 才
    why: The case raised by *连* must be picked up by *都* or *也*.
  object-first:
    choice: 他___。 = He didn't even drink any water. = Tā ___.
    answer: 连水都没喝
    wrong: 都没喝连水 | 连没喝水都
    why: The object *水* moves before the verb, between *连* and *都*.
  not-one-yuan:
    choice: 我连一块钱也___。 = I don't have even one yuan. = Wǒ lián yí kuài qián yě ___.
    answer: 没有
    wrong: 有 | 不有
    why: The smallest amount is followed by a negative, since *连* itself denies nothing.
  let-alone:
    choice: 他连面条都不会做，___烤鸭了。 = He can't even cook noodles, let alone roast duck. = Tā lián miàntiáo dōu bú huì zuò, ___ kǎoyā le.
    answer: 更不用说
    wrong: 不然 | 还是
    why: The harder case follows *更不用说*.
  even-weekends:
    gap: 她___周末都要加班。 = She has to work even at weekends. = Tā ___ zhōumò dōu yào jiābān.
    answer: 连 | 甚至 | 就连 | 甚至连
    wrong: 把 | 被
    why: A time can be the extreme case too, introduced by *连*.
  without-thinking:
    gap: 他连想都没___就答应了。 = He agreed without even thinking. = Tā lián xiǎng dōu méi ___ jiù dāying le.
    answer: 想
    wrong: 有 | 做
    why: When the verb is the extreme case, it is said again after the negative.
  not-one-person:
    gap: 这儿连一个人___没有。 = There isn't a single person here. = Zhèr lián yí ge rén ___ méiyǒu.
    answer: 也 | 都
    wrong: 就 | 不
    why: The word *也* completes the frame just before the negative.
  even-mum:
    order: Even Mum doesn't believe me.
    answer: 连 妈妈 都 不 相信 我。 | 妈妈 都 不 相信 我。
    wrong: 就
    why: The surprising one is the subject, so *连* opens the sentence.
  her-name:
    order: I don't even know her name.
    answer: 我 连 她 的 名字 都 不 知道。 | 连 她 的 名字 我 都 不 知道。 | 我 连 她 名字 都 不 知道。 | 她 的 名字 我 都 不 知道。
    wrong: 没
    why: The whole object *她的名字* moves forward with *连*.
  children-know:
    translate: Even children know.
    answer: (连/就连/甚至/甚至连) (孩子/小孩/小孩子/孩子们) (都/也) 知道。
    wrong: 才
    why: Children are the least likely to know, so they stand between *连* and *都*.
  no-breakfast:
    translate: I didn't even eat breakfast.
    answer: 我 (连/甚至连/) (早饭/早餐) (都/也) (没/没有) 吃。 | 连 (早饭/早餐) 我 (都/也) (没/没有) 吃。
    wrong: 不 | 了
    why: The meal moves before the verb, and *没* follows *都*.
  never-beijing:
    translate: He hasn't even been to Beijing.
    answer: 他 (连/甚至连/) 北京 (都/也) (没/没有) 去 过。 | 连 北京 他 (都/也) (没/没有) 去 过。 | 他 连 北京 (都/也) 还 (没/没有) 去 过。
    wrong: 了
    why: The obvious destination follows *连*, leaving *没去过* at the end.
