title: Saying how it turned out
note: |
  A Mandarin verb often names only the attempt. To say that it worked, attach a second word for the **result**. English uses separate verbs instead: *找* is "look for", and *找到* is "find".

  | Result | Meaning | Example |
  |---|---|---|
  | *完* (wán) | finished | *吃完*, finish eating |
  | *到* (dào) | reached, obtained | *买到*, manage to buy |
  | *见* (jiàn) | perceived | *听见*, hear |
  | *懂* (dǒng) | understood | *看懂*, read and understand |
  | *好* (hǎo) | ready, done properly | *准备好*, be ready |
  | *错* (cuò) | wrongly | *写错*, write wrongly |

  The pair behaves as a single verb. Both *了* and the object come after the result: *我找到了钥匙* or *我找到钥匙了*.

  A result that was not reached takes *没*, with no *了*. That is why you can say *我找了，但是没找到*, "I looked, but didn't find it".

  **Watch out:** "I didn't understand" is *我没听懂*, not *我不听懂*.
vocabulary:
  - 找 = to look for = zhǎo
  - 完 = to finish = wán
  - 懂 = to understand = dǒng
  - 错 = wrong = cuò
  - 准备 = to prepare = zhǔnbèi
  - 钥匙 = key = yàoshi
  - 打 = to hit, to dial, to play = dǎ
  - 话 = words, speech = huà
examples:
  - <我|I|subject><找到|look for and reach|verb><钥匙|keys|object><了|done|particle>。 = I've found the keys. = Wǒ zhǎodào yàoshi le.
  - <这本书|this book|topic><我|I|subject><还没|not yet|negation><看完|read to the end|verb>。 = I haven't finished this book yet. = Zhè běn shū wǒ hái méi kànwán.
exercises:
  found-job:
    choice: 她___工作了。 = She has found a job. = Tā ___ gōngzuò le.
    answer: 找到
    wrong: 找 | 到找
    why: Alone, *找* is only the search. The result *到* says that it succeeded.
  not-understand:
    choice: 我___他的话。 = I didn't understand what he said. = Wǒ ___ tā de huà.
    answer: 没听懂
    wrong: 不听懂 | 没听懂了
    why: A result that was not reached takes *没* and no *了*.
  finished-homework:
    choice: 作业我___。 = I've finished the homework. = Zuòyè wǒ ___.
    answer: 做完了
    wrong: 做了完 | 完做了
    why: The verb and its result stay together, with *了* after both.
  wrong-number:
    choice: 你打___了。 = You've dialled the wrong number. = Nǐ dǎ ___ le.
    answer: 错
    wrong: 完 | 懂
    why: The dialling turned out wrong, so the result is *错*.
  ready:
    gap: 你准备___了吗？ = Are you ready? = Nǐ zhǔnbèi ___ le ma?
    answer: 好
    wrong: 见 | 懂
    why: The result *好* means done properly and ready for what comes next.
  got-tickets:
    gap: 人太多了，我没买___票。 = It was too crowded and I didn't manage to get a ticket. = Rén tài duō le, wǒ méi mǎi___ piào.
    answer: 到 | 着 | 上
    wrong: 完 | 见
    why: You tried but did not obtain one, which is *没买到*.
  heard:
    gap: 你听___了吗？有人在唱歌。 = Did you hear that? Someone is singing. = Nǐ tīng___ le ma? Yǒu rén zài chàng gē.
    answer: 见 | 到
    wrong: 错 | 好
    why: Listening is *听*, and actually hearing is *听见*.
  wrote-wrong:
    order: He wrote my name wrong.
    answer: 他 写 错 了 我 的 名字。 | 他 写 错 我 的 名字 了。 | 我 的 名字 他 写 错 了。
    wrong: 得
    why: The result *错* attaches to the verb, not to the end as in English.
  not-finished-eating:
    order: We haven't finished eating yet.
    answer: 我们 还 没 吃 完。
    wrong: 了
    why: The action comes first and the finishing second, with *还没* before both.
  not-find-phone:
    translate: I didn't find my phone.
    answer: 我 (没/没有) 找 (到/着) 手机。 | 我 (没/没有) 找 (到/着) 我 (的) 手机。
    wrong: 不 | 了
    why: The search failed, so *没* precedes *找到*.
  understood:
    translate: Did you understand? (what you heard)
    answer: (你/您/你们/) 听 (懂/明白) 了 (吗/没有)？
    wrong: 看 | 完
    why: Understanding by ear is *听懂*, and *了吗* asks whether it was achieved.
  finished-reading:
    translate: I have finished reading.
    answer: 我 (看/读) 完 了。 | 我 已经 (看/读) 完 (书) 了。 | 我 (看/读) 完 书 了。
    wrong: 见
    why: Mandarin says "read-finish", with *完* as the result.
