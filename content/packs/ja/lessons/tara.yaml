title: "If and when: たら and と"
note: |
  The most versatile way to say "if" is the **tara-form**: add *ら* to the plain past.

  | Word | Tara-form |
  |---|---|
  | *降る* (ふる) | *降ったら* (ふったら) |
  | *降らない* (ふらない) | *降らなかったら* (ふらなかったら) |
  | *安い* (やすい) | *安かったら* (やすかったら) |
  | *暇だ* (ひまだ) | *暇だったら* (ひまだったら) |

  It means "once this has happened". **Unlike English**, it does not separate "if" from "when": *駅に着いたら* (えきについたら) is "when I get to the station". Begin with *もし* to make it clearly an "if". When the sentence ends in the past, it usually tells what you then discovered.

  The dictionary form plus *と* is for results that follow automatically, as with machines, nature and directions: *押すと、開きます* (おすと、あきます), "Press it and it opens".

  **Watch out:** *と* cannot lead into a request, an invitation or a wish. Use the tara-form for those. And despite its past shape, it usually refers to the future.
vocabulary:
  - 暇 = free, not busy = ひま
  - 右 = right = みぎ
  - 曲がる = to turn = まがる
  - 来なかったら = if it doesn't come = こなかったら
  - 来たら = if it comes = きたら
  - 来ないで = without coming = こないで
  - 中止 = cancellation = ちゅうし
  - もし = supposing = もし
  - 雪 = snow = ゆき
  - 開けたら = when I opened it = あけたら
  - 開いたら = when it opened = あいたら
  - 開ける = to open (something) = あける
  - 終わったら = when it ends = おわったら
  - 春 = spring = はる
  - なる = to become = なる
  - 桜 = cherry blossom = さくら
  - 咲きます = bloom = さきます
  - 寒かったら = if it is cold = さむかったら
readings:
  着いたら: ついたら
  着くと: つく と
  着きたら: つきたら
  安かったら: やすかったら
  安いたら: やすいたら
  安いだったら: やすいだったら
  曲がった: まがった
  曲がって: まがって
examples:
  - <駅に|at the station|place><着いたら|when you arrive|time>、<電話してください|please phone|verb>。 = Please call me when you get to the station. = えき に ついたら、 でんわ して ください。
  - <このボタンを|this button|object><押す|press|verb><と|whenever|connector>、<水が|water|subject><出ます|comes out|verb>。 = If you press this button, water comes out. = この ボタン を おす と、 みず が でます。
exercises:
  when-arrive:
    choice: 駅に___、電話してください。 = Please call when you get to the station. = えき に ___、 でんわ して ください。
    answer: 着いたら
    wrong: 着くと | 着きたら
    why: A request follows, so *と* is ruled out. The past *着いた* gives *着いたら*.
  if-cheap:
    choice: ___、買います。 = If it's cheap, I'll buy it. = ___、 かいます。
    answer: 安かったら
    wrong: 安いたら | 安いだったら
    why: Add *ら* to the adjective's past, *安かった*.
  if-free:
    choice: 明日暇___、出かけませんか。 = If you're free tomorrow, shall we go out? = あした ひま ___、 でかけません か。
    answer: だったら
    wrong: かったら | だと
    why: A na-adjective takes *だったら*, and an invitation cannot follow *と*.
  turn-right:
    choice: 右に___と、銀行があります。 = Turn right and you'll find a bank. = みぎ に ___ と、 ぎんこう が あります。
    answer: 曲がる
    wrong: 曲がった | 曲がって
    why: The conditional *と* follows the dictionary form.
  if-not-come:
    gap: バスが___、歩きましょう。 = If the bus doesn't come, let's walk. = バス が ___、 あるきましょう。
    answer: 来なかったら | こなかったら | 来なければ | こなければ | 来ないなら | こないなら
    wrong: 来たら | 来ないで
    why: The negative past *来なかった* takes *ら*.
  supposing:
    gap: ___雨が降ったら、中止です。 = If by any chance it rains, it's cancelled. = ___ あめ が ふったら、 ちゅうし です。
    answer: もし | もしも | 万一 | まんいち | 万が一 | まんがいち | 仮に | かりに
    wrong: もう | まだ
    why: The word *もし* signals at the start that this is only a possibility.
  discovery:
    gap: 窓を___、雪が降っていました。 = When I opened the window, I found it was snowing. = まど を ___、 ゆき が ふって いました。
    answer: 開けたら | あけたら | 開けると | あけると | (開けた/あけた)(とき/時)
    wrong: 開いたら | 開ける
    why: With a past ending, *開けたら* introduces a discovery.
  after-work:
    order: Let's go home when work finishes.
    answer: 仕事 が 終わったら 帰りましょう。
    wrong: と
    why: A suggestion follows, so the condition is *終わったら*.
  spring-comes:
    order: When spring comes, the cherry trees bloom.
    answer: 春 に なる と 桜 が 咲きます。 | 桜 が 春 に なる と 咲きます。
    wrong: なった
    why: This happens every year without fail, which suits *と*.
  if-time:
    translate: If I have time, I'll go. (polite)
    answer: (/もし) (時間/じかん) が (あったら/あれば)(/、) (/私 は/わたし は/僕 は/ぼく は) (行きます/いきます)。
    wrong: ある | と
    why: Your own decision follows, so use *あったら*.
  if-cold:
    translate: If you are cold, please close the window.
    answer: (/もし) (寒かったら/さむかったら/寒ければ/さむければ/寒い なら/さむい なら)(/、) (窓/まど) を (閉めて/しめて) (ください/下さい)。
    wrong: 寒い | と
    why: Before a request, *寒い* becomes *寒かったら*.
  if-not-understand:
    translate: If you don't understand, please ask.
    answer: (/もし) (わからなかったら/分からなかったら/わからなければ/分からなければ)(/、) (聞いて/きいて/質問 して/しつもん して) (ください/下さい)。
    wrong: わからない | と
    why: The negative *わからない* changes like an i-adjective, to *わからなかったら*.
