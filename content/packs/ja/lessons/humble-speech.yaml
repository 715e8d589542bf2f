title: "Humble speech: lowering yourself"
note: |
  **Humble** verbs show respect from the other direction, by lowering your own actions.

  | Ordinary | Humble |
  |---|---|
  | *行く* (いく), *来る* (くる) | *参る* (まいる) |
  | *いる* | *おる* |
  | *言う* (いう) | *申す* (もうす) |
  | *する* | *いたす* |
  | *食べる* (たべる), *もらう* | *いただく* |
  | *見る* (みる) | *拝見する* (はいけんする) |
  | *聞く* (きく), *訪ねる* (たずねる) | *伺う* (うかがう) |

  For other actions that affect the person you respect, put the stem between *お* and *する*: *お持ちします* (おもちします), "I'll carry it for you". Nouns of Chinese origin usually take *ご*, as in *ご案内します* (ごあんないします). Using *いたします* makes either one humbler still.

  **Unlike English** formality, this depends on sides. When you speak to an outsider, everyone in your company counts as "I". You use humble verbs even for your own boss, and drop the *さん* from their name.

  **Watch out:** *お待ちします* (おまちします) is humble and *お待ちになります* (おまちになります) is honorific. Mixing them up lowers your customer.
tip: Offer a business card with both hands, turned so that the other person can read it. Take theirs with *頂戴いたします* (ちょうだいいたします) and leave it on the table during the meeting.
vocabulary:
  - 申します = am called (humble) = もうします
  - 外出 = being out = がいしゅつ
  - 拝見 = seeing (humble) = はいけん
  - 会場 = venue = かいじょう
  - いたします = do (humble) = いたします
  - ご連絡 = contact (formal) = ごれんらく
  - お土産 = souvenir, gift from a trip = おみやげ
  - 召し上がりました = ate, drank (honorific) = めしあがりました
  - 後ほど = later (formal) = のちほど
  - 伺いたい = want to ask (humble) = うかがいたい
  - 伺います = visit, ask (humble) = うかがいます
  - お送り = sending (formal) = おおくり
  - カナダ = Canada = カナダ
  - 参りました = came (humble) = まいりました
readings:
  田中は外出しております。: たなか は がいしゅつ して おります。
  田中さんは外出していらっしゃいます。: たなか さん は がいしゅつ して いらっしゃいます。
  田中様は外出なさっています。: たなか さま は がいしゅつ なさって います。
  拝見しました: はいけん しました
  ご覧になりました: ごらん に なりました
  お持ちします: おもち します
  お持ちになります: おもち に なります
  お持ちください: おもち ください
examples:
  - <明日|tomorrow|time><三時に|at three|time><伺います|will humbly visit|verb>。 = I will call on you at three tomorrow. = あした さんじ に うかがいます。
  - <お荷物を|your luggage|object><お持ちします|will humbly carry|verb>。 = Let me carry your luggage. = おにもつ を おもち します。
exercises:
  my-name:
    choice: スミスと___。 = My name is Smith. (formal) = スミス と ___。
    answer: 申します
    wrong: おっしゃいます | いたします
    why: You are naming yourself, so use the humble *申す*.
  boss-out:
    choice: A client phones for your boss, Tanaka, who is out. What do you say?
    answer: 田中は外出しております。
    wrong: 田中さんは外出していらっしゃいます。 | 田中様は外出なさっています。
    why: To an outsider your boss is on your side, so use the bare name and *おる*.
  saw-email:
    choice: メールを___。 = I have read your email. (humble) = メール を ___。
    answer: 拝見しました
    wrong: ご覧になりました | 参りました
    why: Your own looking is *拝見する*.
  carry-bag:
    choice: お荷物を___。 = Let me carry your luggage. = おにもつ を ___。
    answer: お持ちします
    wrong: お持ちになります | お持ちください
    why: You do the carrying for them, so the stem goes between *お* and *する*.
  guide-prefix:
    gap: 会場まで___案内いたします。 = I will show you to the venue. = かいじょう まで ___あんない いたします。
    answer: ご | 御
    wrong: お | を
    why: The noun *案内* is of Chinese origin and takes *ご*.
  waiting:
    gap: ご連絡をお待ちして___。 = I look forward to hearing from you. (humble) = ごれんらく を おまち して ___。
    answer: おります
    wrong: いらっしゃいます | あります
    why: The humble form of *います* is *おります*.
  received-gift:
    gap: 先生からお土産を___。 = I received a souvenir from my teacher. (humble) = せんせい から おみやげ を ___。
    answer: いただきました | 頂きました | 頂戴しました | ちょうだいしました | 頂戴いたしました | ちょうだいいたしました
    wrong: 召し上がりました | くださいました
    why: Receiving from a superior is *いただく*.
  contact-later:
    order: I will contact you later.
    answer: 後ほど ご連絡 いたします。
    wrong: なさいます
    why: The contacting is your own action, so it ends in *いたします*.
  like-to-ask:
    order: There is something I would like to ask you.
    answer: 伺いたい こと が あります。
    wrong: おっしゃりたい
    why: The verb *伺う* is the humble word for asking as well as visiting.
  visit-tomorrow:
    translate: I will visit you tomorrow. (humble)
    answer: (明日/あした/あす)(/、) (/そちら に/そちら へ) (伺います/うかがいます/お伺い します/おうかがい します/お伺い いたします/おうかがい いたします/参ります/まいります/お邪魔 します/おじゃま します)。 | (明日/あした/あす) (お訪ね/おたずね) (します/いたします)。
    wrong: いらっしゃいます | に
    why: Going to see someone you respect is *伺う*.
  send-documents:
    translate: I will send you the documents. (humble)
    answer: (資料/しりょう/書類/しょるい) を (お送り します/おおくり します/お送り いたします/おおくり いたします/送らせて いただきます/おくらせて いただきます/送付 いたします/そうふ いたします)。
    wrong: なります | に
    why: The verb *送る* follows the regular pattern, *お送りする*.
  came-from-canada:
    translate: I have come from Canada. (humble)
    answer: (/私 は/わたし は/わたくし は) カナダ から (参りました/まいりました)。
    wrong: いらっしゃいました | 申します
    why: Your own coming is expressed with *参る*.
