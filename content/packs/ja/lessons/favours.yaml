title: Doing and receiving favours
note: |
  The verbs of giving and receiving also follow a te-form. What is given is then an action, and the directions are the same as for gifts.

  | Form | Meaning |
  |---|---|
  | *手伝ってあげる* (てつだってあげる) | I help someone, as a favour. |
  | *手伝ってくれる* (てつだってくれる) | Someone kindly helps me. |
  | *手伝ってもらう* (てつだってもらう) | I get someone to help me. |

  With *くれる* the helper is the subject and takes *が*. With *もらう* you are the subject, and the helper takes *に*.

  **Unlike English**, Japanese nearly always marks a kindness. Without *くれる*, "my friend helped" sounds as though it had nothing to do with you.

  These verbs also make requests. From least to most polite, they are *くれませんか*, *もらえませんか* and *いただけませんか*.

  **Watch out:** offering help with *あげます* can sound condescending. Say *手伝いましょうか* (てつだいましょうか) instead.
vocabulary:
  - 髪 = hair = かみ
  - 貸して = lend (te-form) = かして
  - 貸す = to lend = かす
  - 借りて = borrow (te-form) = かりて
  - お弁当 = boxed lunch = おべんとう
  - 作って = make (te-form) = つくって
  - 買って = buy (te-form) = かって
examples:
  - <友達が|a friend|subject><駅まで|as far as the station|place><送ってくれました|kindly took me|verb>。 = A friend took me to the station. = ともだち が えき まで おくって くれました。
  - <兄に|from my older brother|detail><自転車を|bicycle|object><直してもらいました|received the fixing|verb>。 = I had my brother fix my bicycle. = あに に じてんしゃ を なおして もらいました。
exercises:
  friend-helped:
    choice: 友達が手伝って___。 = My friend helped me. = ともだち が てつだって ___。
    answer: くれました
    wrong: あげました | もらいました
    why: The friend is the subject and the favour comes to you, so use *くれる*.
  had-cut:
    choice: 姉に髪を切って___。 = I had my sister cut my hair. = あね に かみ を きって ___。
    answer: もらいました
    wrong: くれました | あげました
    why: You are the subject, and the helper has *に*, so use *もらう*.
  read-to-child:
    choice: 私は子供に本を読んで___。 = I read my child a book. = わたし は こども に ほん を よんで ___。
    answer: あげました
    wrong: くれました | もらいました
    why: The favour goes from you to the child, so use *あげる*.
  polite-request:
    choice: もう一度言って___か。 = Could you possibly say that again? = もう いちど いって ___ か。
    answer: いただけません
    wrong: いただきません | あげません
    why: The request asks whether you can receive, so it needs the potential *いただける*.
  helper-particle:
    gap: 田中さん___日本語を教えてもらいました。 = I had Ms Tanaka teach me Japanese. = たなか さん ___ にほんご を おしえて もらいました。
    answer: に | から
    wrong: が | を
    why: With *もらう*, the person who does the favour takes *に*.
  thanks-coming:
    gap: 来て___ありがとう。 = Thanks for coming. (to a friend) = きて ___ ありがとう。
    answer: くれて
    wrong: あげて | ください
    why: Thanks for an action uses the te-form of *くれる*.
  lent-umbrella:
    gap: ケンさんが傘を___くれました。 = Ken lent me an umbrella. (kasu) = ケン さん が かさ を ___ くれました。
    answer: 貸して | かして
    wrong: 貸す | 借りて
    why: The favour itself is in the te-form, *貸して*.
  mother-made:
    order: My mother made me a boxed lunch.
    answer: 母 が お弁当 を 作って くれました。 | お弁当 を 母 が 作って くれました。
    wrong: あげました
    why: The word *くれました* shows that she made it for you.
  take-photo:
    order: Could you take a photo for me?
    answer: 写真 を 撮って もらえません か。
    wrong: あげません
    why: The potential *もらえませんか* asks whether you could receive the favour.
  ken-waited:
    translate: Ken kindly waited for me. (polite)
    answer: (ケンさん/ケン) (が/は) (/私 を/わたし を) (待って/まって/待って いて/まって いて) (くれました/くださいました)。
    wrong: あげました | に
    why: Both "kindly" and "for me" are carried by *くれました*.
  had-friend-come:
    translate: I had a friend come. (polite, as a favour)
    answer: (/私 は/わたし は/僕 は/ぼく は) (友達/ともだち/友だち) に (来て/きて) もらいました。
    wrong: が | くれました
    why: You arranged the favour, so the friend takes *に* with *もらう*.
  bought-sister:
    translate: I bought my younger sister a book. (polite, as a favour)
    answer: (/私 は/わたし は/僕 は/ぼく は) (妹/いもうと) (に/の ため に) (本/ほん) を (買って/かって) (あげました/やりました)。 | (/私 は/わたし は/僕 は/ぼく は) (本/ほん) を (妹/いもうと) (に/の ため に) (買って/かって) (あげました/やりました)。
    wrong: くれました
    why: The kindness moves away from you, so add *あげました*.
