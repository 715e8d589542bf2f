title: Conditions with ば and なら
note: |
  The **ba-form** names the condition needed for a result: "as long as you do this, that will follow".

  | Word type | Change | Example |
  |---|---|---|
  | any verb | the last u sound becomes e, plus ば | *行けば* (いけば), *見れば* (みれば) |
  | i-adjective | い becomes ければ | *安ければ* (やすければ) |
  | negative | ない becomes なければ | *行かなければ* (いかなければ) |

  The adjective *いい* becomes *よければ*. Two set patterns are worth learning: *どうすればいいですか* asks what you should do, and *すればよかった* regrets what you did not do.

  The word *なら* picks up something just mentioned, like "if that's the case", and leads into advice or an opinion. It follows a plain form, but a noun or na-adjective drops its *だ*.

  **Watch out:** English "if" hides the order of events. With *なら*, the advice can apply **before** the condition. "If you're going to Kyoto, book before you leave" needs *行くなら* (いくなら), because *行ったら* (いったら) would mean after you get there.
tip: A well-known road safety slogan turns on two conditionals. *飲んだら乗るな、乗るなら飲むな* (のんだらのるな、のるならのむな) means "If you have drunk, don't drive. If you are going to drive, don't drink."
vocabulary:
  - なら = if that is the case = なら
  - 飲めば = if you drink = のめば
  - 治ります = get better = なおります
  - 行けば = if you go = いけば
  - 安ければ = if it is cheap = やすければ
  - 行けます = can go = いけます
readings:
  急げば: いそげば
  急ぐば: いそぐば
  急ぎば: いそぎば
examples:
  - <急げば|if you hurry|detail>、<間に合います|will be in time|verb>。 = If you hurry, you'll make it. = いそげば、 まにあいます。
  - <ラーメンなら|if it's ramen|topic>、<あの店が|that shop|subject><おすすめ|recommendation|complement><です|is|verb>。 = If it's ramen you want, I recommend that place. = ラーメン なら、 あの みせ が おすすめ です。
exercises:
  if-hurry:
    choice: ___、間に合います。 = If you hurry, you'll make it. = ___、 まにあいます。
    answer: 急げば
    wrong: 急ぐば | 急ぎば
    why: The last sound of *急ぐ* moves to the e row before *ば*.
  weather-good:
    choice: 天気が___、富士山が見えます。 = If the weather is good, you can see Mount Fuji. = てんき が ___、 ふじさん が みえます。
    answer: よければ
    wrong: いければ | いいば
    why: As always, *いい* changes its forms on *よ*.
  if-driving:
    choice: これから運転___、お酒は飲まないでください。 = If you are about to drive, please don't drink. = これ から うんてん ___、 おさけ は のまないで ください。
    answer: するなら
    wrong: すれば | すると
    why: The advice applies before the driving, which only *なら* allows.
  if-sushi:
    choice: すし___、駅の前の店がいいですよ。 = If it's sushi you want, the place by the station is good. = すし ___、 えき の まえ の みせ が いい です よ。
    answer: なら
    wrong: ければ | だなら
    why: A noun takes *なら* directly, without *だ*.
  what-do:
    gap: どう___いいですか。 = What should I do? = どう ___ いい です か。
    answer: すれば | したら
    wrong: する | なら
    why: The ba-form of *する* is *すれば*.
  regret:
    gap: 傘を持ってくれば___。 = I should have brought an umbrella. (plain) = かさ を もって くれば ___。
    answer: よかった | 良かった | (よかった/良かった)(な/のに)
    wrong: いい | よければ
    why: Regret is the ba-form plus the past, "it would have been good".
  unless-book:
    gap: 予約___、入れません。 = Unless you book, you can't get in. (ba-form) = よやく ___、 はいれません。
    answer: しなければ | をしなければ | がなければ | (を)していなければ
    wrong: すれば | しないで
    why: The negative *しない* becomes *しなければ*, "unless".
  medicine:
    order: If you take this medicine, you will get better.
    answer: この 薬 を 飲めば 治ります。
    wrong: なら
    why: Taking the medicine is the condition for recovery, so it comes first.
  kyoto-advice:
    order: If you are going to Kyoto, the bullet train is convenient.
    answer: 京都 に 行く なら 新幹線 が 便利 です。
    wrong: 行けば
    why: You are advising on their plan, so use *行くなら*.
  if-cheap:
    translate: If it is cheap, I will buy it. (polite, ba-form)
    answer: (/もし) (安ければ/やすければ)(/、) (/私 は/わたし は/僕 は/ぼく は) (/それ を) (買います/かいます)。
    wrong: 安い | ば
    why: Replace the last *い* of *安い* with *ければ*.
  if-tomorrow:
    translate: If it's tomorrow, I can go. (polite)
    answer: (明日/あした) (なら/だったら/ならば/で あれば)(/、) (/私 は/わたし は/僕 は/ぼく は) (行けます/いけます)。
    wrong: ければ | だ
    why: The word *なら* singles out the day on which it would work.
  should-have-studied:
    translate: I should have studied. (plain)
    answer: (/私 は/わたし は/僕 は/ぼく は) (勉強/べんきょう) (/を) (すれば/して おけば/して いれば/したら) (よかった/良かった)。 | (/私 は/わたし は/僕 は/ぼく は) (勉強/べんきょう) (/を) (する/す/して おく) べき だった。
    wrong: なら | いい
    why: The pattern *すればよかった* regrets something left undone.
