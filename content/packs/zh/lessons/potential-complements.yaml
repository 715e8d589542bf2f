title: Can you manage it? 得 and 不 inside
note: |
  To say whether a result **can** be reached, put *得* (de) or *不* (bu) between the verb and its result or direction.

  | Can | Cannot | Meaning |
  |---|---|---|
  | *听得懂* | *听不懂* | understand by ear |
  | *看得见* | *看不见* | see |
  | *回得来* | *回不来* | get back |
  | *睡得着* | *睡不着* | fall asleep |
  | *买得起* | *买不起* | afford |
  | *去得了* | *去不了* | make it |

  Here *着* is read zháo and *了* is read liǎo. The last pattern is the all-purpose one, for when there is no particular result to name.

  The negative forms are far more common than the positive. Ask with *吗*, or offer both: *你听得懂听不懂？*

  Compare *我没找到*, "I didn't find it", a fact about the past, with *我找不到*, "I can't find it", however hard I try.

  **Watch out:** English "can't" suggests *不能*, but that often sounds like a ban. *不能进去* is "you mustn't go in"; *进不去* is "there's no way in".
vocabulary:
  - 清楚 = clear = qīngchu
  - 起 = to rise; to afford (after 得 or 不) = qǐ
  - 睡不着 = cannot fall asleep = shuì bu zháo
  - 来不了 = cannot come = lái bu liǎo
  - 房子 = house, flat = fángzi
  - 这么 = so, this much = zhème
examples:
  - <菜|dishes|subject><太多了|too many|complement>，<我们|we|subject><吃不完|cannot finish eating|verb>。 = There's too much food. We can't finish it. = Cài tài duō le, wǒmen chī bu wán.
  - <你|you|subject><看得懂|can read and understand|verb><中文菜单|Chinese menu|object><吗|yes or no|particle>？ = Can you read a Chinese menu? = Nǐ kàn de dǒng Zhōngwén càidān ma?
exercises:
  cannot-follow:
    choice: 他说得太快，我___。 = He speaks too fast and I can't understand. = Tā shuō de tài kuài, wǒ ___.
    answer: 听不懂
    wrong: 不听懂 | 听懂不
    why: The *不* goes between the listening and the understanding.
  locked-out:
    choice: 我没带钥匙，___。 = I haven't brought my key and can't get in. = Wǒ méi dài yàoshi, ___.
    answer: 进不去
    wrong: 不进去 | 别进去
    why: You want to enter but cannot, so it is *进不去*. The form *不进去* is a refusal.
  afford:
    choice: 房子太贵了，我们___。 = The flat is too expensive and we can't afford it. = Fángzi tài guì le, wǒmen ___.
    answer: 买不起
    wrong: 买不到 | 买不完
    why: Lacking the money is *买不起*, while *买不到* means that none is available.
  cannot-make-it:
    choice: 她生病了，明天___。 = She's ill and can't come tomorrow. = Tā shēngbìng le, míngtiān ___.
    answer: 来不了
    wrong: 没来 | 来没了
    why: When circumstances prevent the whole action, add *不了*, read bu liǎo.
  can-see:
    gap: 你看___清楚吗？ = Can you see clearly? = Nǐ kàn ___ qīngchu ma?
    answer: 得
    wrong: 的 | 能
    why: Between a verb and its result, *得* means "can".
  cannot-finish:
    gap: 这么多工作，我今天做不___。 = I can't finish this much work today. = Zhème duō gōngzuò, wǒ jīntiān zuò bu ___.
    answer: 完 | 了
    wrong: 见 | 起
    why: The result out of reach is finishing, *完*.
  cannot-return:
    gap: 我八点以前回___来。 = I can't get back before eight. = Wǒ bā diǎn yǐqián huí ___ lái.
    answer: 不
    wrong: 没 | 得
    why: The pair *回来* is split by *不*, never by *没*.
  cannot-find:
    order: I can't find my passport.
    answer: 我 找 不 到 我 的 护照。 | 我 的 护照 我 找 不 到。 | 我 找 不 到 (我) 护照。 | 我 的 护照 找 不 到。
    wrong: 没
    why: The object follows the whole unit *找不到*.
  can-hear:
    order: Can you hear?
    answer: 你 听 得 见 吗？ | 听 得 见 吗？
    wrong: 的
    why: The positive form puts *得* inside *听见*.
  cannot-sleep:
    translate: I can't fall asleep at night.
    answer: 我 (晚上/夜里) (睡不着/睡不着觉)。 | (晚上/夜里) 我 (睡不着/睡不着觉)。
    wrong: 不 | 会
    why: You try, but sleep does not come, which is *睡不着*.
  cannot-read:
    translate: I can't understand this book.
    answer: 我 (看/读) 不 (懂/明白) 这 本 书。 | 这 本 书 我 (看/读) 不 (懂/明白)。
    wrong: 听 | 没
    why: A book is understood by reading, so the verb is *看不懂*.
  cannot-afford-car:
    translate: He can't afford a car.
    answer: 他 买 不 起 (车/汽车/一辆车)。 | 他 买 不 起 一 辆 汽车。
    wrong: 到 | 能
    why: Affording is expressed by *起* after *买不*.
