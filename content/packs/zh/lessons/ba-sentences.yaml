title: "Doing something to it: 把"
note: |
  When you move, change or finish off a particular thing, Mandarin brings it in front of the verb with *把* (bǎ). That leaves the end of the sentence free to say **what became of it**.

  The order is subject, *把*, object, verb, outcome.

  | Outcome | Example | English |
  |---|---|---|
  | result | *我把作业做完了* | I finished the homework |
  | place | *把书放在桌子上* | Put the book on the table |
  | receiver | *把照片发给我* | Send me the photo |
  | new form | *把美元换成人民币* | Change the dollars into renminbi |

  The object is something that the listener can identify, like English "the". Negatives and words such as *能* and *想* go **before** *把*: *别把钥匙忘了*.

  Verbs that do nothing to their object, such as *喜欢*, *知道* and *有*, cannot take *把*.

  **Watch out:** the verb cannot stand bare. *请把门关* is unfinished; say *请把门关上*.
tip: Hand over a business card or a present with both hands, and take one the same way. Read a card for a moment before you put it away.
vocabulary:
  - 把 = brings the object before the verb = bǎ
  - 换 = to change = huàn
  - 成 = into, to become = chéng
  - 美元 = US dollar = měiyuán
  - 人民币 = renminbi = rénmínbì
  - 打开 = to open = dǎkāi
  - 行李 = luggage = xíngli
  - 干净 = clean = gānjìng
examples:
  - <请|please|expression><把行李|the luggage|object><放在|put at|verb><这儿|here|place>。 = Please put the luggage here. = Qǐng bǎ xíngli fàng zài zhèr.
  - <他|he|subject><把我的咖啡|my coffee|object><喝完|drink up|verb><了|done|particle>。 = He drank all my coffee. = Tā bǎ wǒ de kāfēi hēwán le.
exercises:
  close-door:
    choice: 请把门___。 = Please close the door. = Qǐng bǎ mén ___.
    answer: 关上
    wrong: 关 | 上关
    why: After *把* the verb needs an outcome, here *上* for "shut".
  not-finished:
    choice: 我___做完。 = I didn't finish the homework. = Wǒ ___ zuòwán.
    answer: 没把作业
    wrong: 把作业没 | 把没作业
    why: The negative stands before *把*, not next to the verb.
  no-effect:
    choice: Which sentence is correct?
    answer: 我把车卖了。
    wrong: 我把车喜欢了。 | 我把车有了。
    why: Selling does something to the car. Liking and having do not.
  put-keys:
    choice: 他把钥匙___。 = He put the keys on the table. = Tā bǎ yàoshi ___.
    answer: 放在桌子上了
    wrong: 在桌子上放 | 放了在桌子上
    why: The table is where the keys end up, so it follows *放在*.
  change-money:
    gap: 我想把美元换___人民币。 = I'd like to change dollars into renminbi. = Wǒ xiǎng bǎ měiyuán huàn___ rénmínbì.
    answer: 成 | 为
    wrong: 在 | 给
    why: Turning one thing into another takes *成*.
  send-photo:
    gap: 请把照片发___我。 = Please send me the photo. = Qǐng bǎ zhàopiàn fā ___ wǒ.
    answer: 给
    wrong: 对 | 成
    why: The photo ends up with a receiver, introduced by *给*.
  washed-clean:
    gap: 她___衣服洗干净了。 = She washed the clothes clean. = Tā ___ yīfu xǐ gānjìng le.
    answer: 把 | 将
    wrong: 在 | 对
    why: The clothes are changed by the washing, so *把* brings them forward.
  passport-out:
    order: Please take out your passport.
    answer: 请 把 护照 拿 出来。
    wrong: 成
    why: The object follows *把*, and the direction *出来* is the outcome.
  not-here:
    order: Don't put the luggage here.
    answer: 别 把 行李 放 在 这儿。 | 别 把 行李 放 这儿。 | 行李 别 放 (在) 这儿。
    wrong: 不
    why: The prohibition *别* comes before *把*.
  open-window:
    translate: Please open the window. (use bǎ)
    answer: 请 把 (窗户/窗) (打开/开开/开一下/打开一下)。 | 请 (你/您) 把 (窗户/窗) 打开。 | 请 (你/您/) 把 窗子 打开。
    wrong: 关
    why: The verb *打开* already contains its result, so it can end the sentence.
  finished-dumplings:
    translate: He ate up the dumplings. (use bǎ)
    answer: 他 把 饺子 吃 (完/光/掉/) 了。 | 他 把 饺子 都 吃 (完/光/掉/) 了。
    wrong: 在
    why: The dumplings follow *把*, and *吃完了* says what became of them.
  give-key:
    translate: Give me the key. (use bǎ)
    answer: 把 钥匙 给 我。 | (请/你/) 把 钥匙 (给/交给/递给/拿给) 我 (吧)。
    wrong: 对
    why: The key comes first, and *给我* says where it goes.
