title: The passive
note: |
  The passive tells an event from the side of the person it happened to. The one who did it takes *に*.

  | Group | Change | Example |
  |---|---|---|
  | u-verbs | the ない of the negative becomes れる | *呼ばれる* (よばれる), *言われる* (いわれる) |
  | ru-verbs | る becomes られる | *褒められる* (ほめられる) |
  | irregular | learn these two | *される*, *来られる* (こられる) |

  As in English, it also states facts where the doer does not matter, such as when a temple was built.

  **Unlike English**, the Japanese passive often means that you suffered from the event, and then even verbs with no object can use it. *雨に降られました* (あめにふられました) is "I got rained on".

  **Watch out:** when something happens to your belongings, you remain the subject and the thing keeps *を*. The natural way to say "My wallet was stolen" is *財布を盗まれました* (さいふをぬすまれました).
vocabulary:
  - 叱る = to scold = しかる
  - 建てられました = was built = たてられました
  - 建てました = built = たてました
  - 建てます = build = たてます
  - 足 = foot, leg = あし
  - 結婚式 = wedding = けっこんしき
  - 招待 = invitation = しょうたい
  - 知らない = unknown = しらない
  - 聞かれました = was asked = きかれました
  - 聞きました = asked = ききました
  - 世界中 = all over the world = せかいじゅう
  - 読まれて = be read (te-form) = よまれて
  - 褒められました = was praised = ほめられました
  - 褒めました = praised = ほめました
  - 盗まれました = was stolen = ぬすまれました
  - 盗みました = stole = ぬすみました
  - 笑われました = was laughed at = わらわれました
  - 笑いました = laughed = わらいました
readings:
  叱られました: しかられました
  叱りました: しかりました
  叱れました: しかれました
  言われる: いわれる
  言あれる: いあれる
  言える: いえる
  降られました: ふられました
  降りました: ふりました
  降っていました: ふって いました
examples:
  - <私は|as for me|topic><先生に|by the teacher|detail><褒められました|was praised|verb>。 = I was praised by my teacher. = わたし は せんせい に ほめられました。
  - <電車で|on the train|place><足を|foot|object><踏まれました|had it stepped on|verb>。 = Someone stepped on my foot on the train. = でんしゃ で あし を ふまれました。
exercises:
  scolded:
    choice: 弟は母に___。 = My brother was scolded by my mother. = おとうと は はは に ___。
    answer: 叱られました
    wrong: 叱りました | 叱れました
    why: The negative *叱らない* gives the passive *叱られる*.
  by-dog:
    choice: 犬___かまれました。 = I was bitten by a dog. = いぬ ___ かまれました。
    answer: に
    wrong: を | で
    why: The doer in a passive sentence is marked by *に*.
  say-passive:
    choice: What is the passive of 言う, "say"?
    answer: 言われる
    wrong: 言あれる | 言える
    why: As in the negative, the final *う* becomes *わ*.
  rained-on:
    choice: 帰りに雨に___。 = I got rained on going home. = かえり に あめ に ___。
    answer: 降られました
    wrong: 降りました | 降っていました
    why: The rain caused you trouble, which the passive *降られる* expresses.
  temple-built:
    gap: このお寺は江戸時代に___。 = This temple was built in the Edo period. (tateru, polite) = この おてら は えど じだい に ___。
    answer: 建てられました | たてられました
    wrong: 建てました | 建てます
    why: The temple is the subject, and the ru-verb takes *られる*.
  foot-particle:
    gap: 私は隣の人に足___踏まれました。 = I had my foot stepped on by the person next to me. = わたし は となり の ひと に あし ___ ふまれました。
    answer: を
    wrong: が | に
    why: You are the subject, so your foot keeps *を*.
  was-invited:
    gap: 結婚式に招待___。 = I was invited to a wedding. (polite) = けっこんしき に しょうたい ___。
    answer: されました
    wrong: しました | できました
    why: The passive of *する* is *される*.
  asked-way:
    order: I was asked the way by a stranger.
    answer: 知らない 人 に 道 を 聞かれました。 | 道 を 知らない 人 に 聞かれました。
    wrong: 聞きました
    why: The asker takes *に*, and the thing asked keeps *を*.
  read-worldwide:
    order: This book is read all over the world.
    answer: この 本 は 世界中 で 読まれて います。 | 世界中 で この 本 は 読まれて います。
    wrong: 読んで
    why: A continuing fact combines the passive with *いる*.
  praised:
    translate: I was praised by the teacher. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (先生/せんせい) (に/から) (褒められました/ほめられました)。
    wrong: 褒めました | を
    why: The ru-verb *褒める* becomes *褒められる*.
  wallet-stolen:
    translate: I had my wallet stolen. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (財布/さいふ) を (盗まれました/ぬすまれました/取られました/とられました/盗られました/すられました/盗まれて しまいました/ぬすまれて しまいました)。
    wrong: 盗みました | に
    why: You are the unspoken victim, and the wallet stays the object.
  laughed-at:
    translate: I was laughed at by my friends. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (友達/ともだち/友だち) (/たち) に (笑われました/わらわれました)。
    wrong: 笑いました | を
    why: The *う* of *笑う* becomes *わ* before *れる*.
