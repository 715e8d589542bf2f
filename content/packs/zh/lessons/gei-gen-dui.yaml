title: "To, for and with: 给, 跟 and 对"
note: |
  In English, "with my friend" and "for you" come after the verb. In Mandarin they come **before** it, just as *在* and a place do.

  | Word | Meaning | Example |
  |---|---|---|
  | *给* (gěi) | to or for a receiver | *我给你打电话*, I'll phone you |
  | *跟* (gēn) | with a companion | *我跟他一起去*, I'll go with him |
  | *对* (duì) | towards, in attitude or effect | *她对我很好*, She is good to me |

  Learn the common pairings whole, since they do not always match English. You phone and send messages *给* someone, chat *跟* someone, and are interested *对* something: *我对音乐感兴趣*.

  Words such as *想*, *能* and *没* usually go before the whole phrase: *我没给他打电话*. On its own, *给* is also the verb "give": *请给我一杯水*.

  **Watch out:** *我去跟朋友* copies the English order and is wrong. Say *我跟朋友去*.
tip: New acquaintances in China swap WeChat contacts more often than phone numbers. Say *加个微信吧* (jiā ge Wēixìn ba), and one of you scans the other's QR code.
vocabulary:
  - 给 = to give, to, for = gěi
  - 对 = towards, correct = duì
  - 感兴趣 = to be interested = gǎn xìngqù
  - 聊天 = to chat = liáotiān
  - 身体 = body, health = shēntǐ
  - 礼物 = present = lǐwù
  - 发 = to send = fā
  - 照片 = photo = zhàopiàn
examples:
  - <我|I|subject><晚上|evening|time><给你|to you|recipient><打电话|make a call|verb>。 = I'll call you this evening. = Wǒ wǎnshang gěi nǐ dǎ diànhuà.
  - <游泳|swimming|subject><对身体|towards the body|detail><很好|very good|complement>。 = Swimming is good for you. = Yóuyǒng duì shēntǐ hěn hǎo.
exercises:
  present-for-mum:
    choice: 我___妈妈买了一个礼物。 = I bought a present for Mum. = Wǒ ___ māma mǎi le yí ge lǐwù.
    answer: 给
    wrong: 对 | 在
    why: Mum receives the present, so she is introduced by *给*.
  with-friends:
    choice: Which sentence means "I eat with friends"?
    answer: 我跟朋友吃饭。
    wrong: 我吃饭跟朋友。 | 我朋友跟吃饭。
    why: The companion phrase *跟朋友* comes before the verb.
  kind-to-us:
    choice: 老师___我们很好。 = The teacher is kind to us. = Lǎoshī ___ wǒmen hěn hǎo.
    answer: 对
    wrong: 给 | 到
    why: An attitude towards someone takes *对*.
  did-not-call:
    choice: 他___打电话。 = He didn't call me. = Tā ___ dǎ diànhuà.
    answer: 没给我
    wrong: 没我给 | 没对我
    why: A call is made *给* someone, and *没* precedes the whole phrase.
  interested:
    gap: 她___中国电影感兴趣。 = She is interested in Chinese films. = Tā ___ Zhōngguó diànyǐng gǎn xìngqù.
    answer: 对
    wrong: 在 | 给
    why: Interest is directed *对* its object, although English says "in".
  chatting:
    gap: 我喜欢___你聊天。 = I like chatting with you. = Wǒ xǐhuan ___ nǐ liáotiān.
    answer: 跟 | 和 | 与 | 同
    wrong: 对 | 比
    why: A chat is shared, so the other person takes *跟*.
  give-me:
    gap: 请___我两张票。 = Please give me two tickets. = Qǐng ___ wǒ liǎng zhāng piào.
    answer: 给
    wrong: 跟 | 对
    why: Here *给* is the main verb, followed by the receiver and then the thing.
  go-with-you:
    order: I'd like to go with you.
    answer: 我 想 跟 你 一起 去。 | 我 想 跟 你 去。
    wrong: 对
    why: The wish *想* comes first, then *跟你一起*, then the verb.
  send-photos:
    order: I'll send you the photos.
    answer: 我 给 你 发 照片。 | 我 发 照片 给 你。 | 照片 我 发 给 你。 | 我 发 给 你 照片。
    wrong: 对
    why: You receive the photos, so the phrase is *给你*.
  cook-for-you:
    translate: I'll cook for you.
    answer: 我 (给/为) (你/您/你们) (做饭/做菜)。 | 我 (来/会) (给/为) (你/您/你们) (做饭/做菜)。 | 我 (来/会/) (做饭/做菜) 给 (你/您/你们) 吃。
    wrong: 对
    why: The person who benefits follows *给*, before the verb.
  interested-music:
    translate: I am interested in music.
    answer: 我 对 音乐 (感兴趣/有兴趣)。 | 我 对 音乐 很 (感兴趣/有兴趣)。
    wrong: 在
    why: The subject of interest sits between *对* and *感兴趣*.
  call-me:
    translate: Please call me.
    answer: 请 给 我 打电话。 | 请 (你/您) 给 我 打电话。 | 请 (打电话/打) 给 我。 | 请 给 我 打 个 电话。 | 请 (你/您) 给 我 打 个 电话。
    wrong: 对
    why: The verb *打电话* already has its object, so the person needs *给*.
