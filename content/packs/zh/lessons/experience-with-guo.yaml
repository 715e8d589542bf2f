title: Have you ever? Experience with 过
note: |
  Put *过* (guo) straight after a verb to say that you have done something at some time in your life. What matters is the experience, not when it happened.

  | Mandarin | English |
  |---|---|
  | *我去过上海* | I have been to Shanghai |
  | *我没去过上海* | I have never been to Shanghai |
  | *你去过上海吗？* | Have you ever been to Shanghai? |
  | *我去过两次* | I have been twice |

  The negative is *没*, and *从来没* (cónglái méi) is a stronger "never". Unlike *了*, the particle *过* **stays** in the negative. The number of times, with *次* (cì), follows the verb.

  Compare *他去过上海*, "he has been to Shanghai", with *他去上海了*, "he has gone to Shanghai". With *过* the trip is over; with *了* he may still be there.

  **Watch out:** *过* sticks to the verb, not to the end of the sentence. Say *吃过烤鸭*, never *吃烤鸭过*.
vocabulary:
  - 过 = particle of past experience = guo
  - 次 = time, occasion = cì
  - 从来 = ever (with a negative) = cónglái
  - 上海 = Shanghai = Shànghǎi
  - 烤鸭 = roast duck = kǎoyā
  - 见 = to see, to meet = jiàn
  - 飞机 = plane = fēijī
  - 熊猫 = panda = xióngmāo
examples:
  - <你|you|subject><吃|eat|verb><过|ever|particle><烤鸭|roast duck|object><吗|yes or no|particle>？ = Have you ever had roast duck? = Nǐ chīguo kǎoyā ma?
  - <我|I|subject><没|have not|negation><见|see|verb><过|ever|particle><熊猫|panda|object>。 = I've never seen a panda. = Wǒ méi jiànguo xióngmāo.
exercises:
  been-beijing:
    choice: 我___。 = I have been to Beijing. = Wǒ ___.
    answer: 去过北京
    wrong: 去北京过 | 是过北京
    why: The English "been to" is *去* with *过* attached directly to it.
  never-flown:
    choice: 她___坐过飞机。 = She has never been on a plane. = Tā ___ zuòguo fēijī.
    answer: 没
    wrong: 不 | 不是
    why: An experience that has not happened is negated with *没*.
  gone-shanghai:
    choice: Which sentence means "He has gone to Shanghai" (and is there now)?
    answer: 他去上海了。
    wrong: 他去过上海。 | 他想去上海。
    why: The particle *过* would mean that the trip is over, so this needs *了*.
  short-no:
    choice: 你学过中文吗？___。 = Have you ever studied Chinese? No, never. = Nǐ xuéguo Zhōngwén ma? ___.
    answer: 没学过
    wrong: 不学过 | 没学了
    why: The negative answer has *没* and keeps *过*.
  met-before:
    gap: 我以前见___他。 = I have met him before. = Wǒ yǐqián jiàn___ tā.
    answer: 过
    wrong: 在 | 次
    why: Meeting someone at some earlier time is an experience, marked by *过*.
  three-times:
    gap: 他来过三___。 = He has been here three times. = Tā láiguo sān ___.
    answer: 次 | 回 | 趟
    wrong: 时间 | 点
    why: Occasions are counted with *次*, while *时间* is time that passes.
  never-ever:
    gap: 我___没喝过酒。 = I have never ever drunk alcohol. = Wǒ ___ méi hēguo jiǔ.
    answer: 从来 | 从 | 从来都
    wrong: 已经 | 不
    why: Before *没*, the word *从来* stretches the denial over a whole life.
  read-book:
    order: I have read this book.
    answer: 我 看 过 这 本 书。 | 这 本 书 我 看 过。
    wrong: 次
    why: The particle *过* follows *看* immediately.
  ever-panda:
    order: Have you ever seen a panda?
    answer: 你 见 过 熊猫 吗？ | 熊猫 你 见 过 吗？
    wrong: 从来
    why: The particle *过* supplies "ever". The word *从来* is not used in such questions.
  never-china:
    translate: I have never been to China.
    answer: 我 (没/没有) (去/到/来) 过 中国。 | 我 (从来/从/还/从来都) (没/没有) (去/到/来) 过 中国。
    wrong: 不 | 了
    why: For "never", put *没* before the verb and *过* after it.
  been-twice:
    translate: She has been twice.
    answer: 她 (去/来) 过 两 次。 | 她 去 过 两 次 了。 | 她 (去/来) 过 两 (回/趟)。
    wrong: 二
    why: The count follows *去过*, and *次* takes *两* like any measure word.
  had-duck:
    translate: We have had roast duck before.
    answer: 我们 (以前) 吃 过 烤鸭。 | (以前/之前) 我们 吃 过 烤鸭。 | 我们 之前 吃 过 烤鸭。 | 我们 曾经 吃 过 烤鸭。
    wrong: 有
    why: Having food is *吃*, and *过* makes it an experience.
