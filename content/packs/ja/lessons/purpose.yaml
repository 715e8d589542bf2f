title: Purpose with ために and ように
note: |
  English "to" and "so that" are often interchangeable. Japanese chooses by asking whether the goal is under your control. Either way, the goal comes first and the action follows it.

  | Pattern | Use | Example |
  |---|---|---|
  | *ために* | your own deliberate action | *家を買うために* (いえをかうために) |
  | *ように* | an outcome you can only encourage | *聞こえるように* (きこえるように) |
  | stem plus *に* | the errand you go or come for | *買いに行く* (かいにいく) |

  Use *ために* after the dictionary form when the same person does both actions. After a noun it needs *の* and means "for the sake of": *家族のために* (かぞくのために).

  Use *ように* after potential verbs, negatives, and verbs such as *わかる* and *間に合う* (まにあう). The related *ようにしています* describes a habit that you make an effort to keep.

  **Watch out:** if the English goal contains "can" or "not", you almost certainly need *ように*.
tip: At shrines, people write wishes on wooden plaques called *絵馬* (えま). Many end in *ように*, as in *合格できますように* (ごうかくできますように), "May I pass my exam".
vocabulary:
  - 貯金 = saving money = ちょきん
  - ため = sake, purpose = ため
  - 健康 = health = けんこう
  - 風邪 = a cold = かぜ
  - 読める = can read = よめる
  - 野菜 = vegetable = やさい
  - 遅れない = am not late = おくれない
  - 起きました = got up = おきました
  - 買い = buy (stem) = かい
  - 忘れる = to forget, to leave behind = わすれる
readings:
  見: み
examples:
  - <家を買うために|in order to buy a house|detail>、<貯金しています|am saving|verb>。 = I'm saving up to buy a house. = いえ を かう ため に、 ちょきん して います。
  - <忘れないように|so as not to forget|detail>、<メモします|make a note|verb>。 = I'll make a note so that I don't forget. = わすれない よう に、 メモ します。
exercises:
  save-to-study:
    choice: 留学する___、貯金しています。 = I'm saving in order to study abroad. = りゅうがく する ___、 ちょきん して います。
    answer: ために
    wrong: ように | のために
    why: Studying abroad is your own deliberate act, so use *ために*.
  so-can-hear:
    choice: みんなに聞こえる___、大きい声で話してください。 = Please speak up so that everyone can hear. = みんな に きこえる ___、 おおきい こえ で はなして ください。
    answer: ように
    wrong: ために | ことに
    why: Being audible is an outcome, not an act, so use *ように*.
  go-to-see:
    choice: 映画を___に行きます。 = I'm going to see a film. = えいが を ___ に いきます。
    answer: 見
    wrong: 見る | 見て
    why: An errand uses the bare stem before *に行く*.
  for-health:
    choice: 健康___ために、毎日歩いています。 = I walk every day for my health. = けんこう ___ ため に、 まいにち あるいて います。
    answer: の
    wrong: な | だ
    why: A noun is linked to *ため* by *の*.
  not-catch-cold:
    gap: 風邪を___ように、気をつけてください。 = Take care not to catch a cold. (hiku) = かぜ を ___ よう に、 き を つけて ください。
    answer: ひかない | 引かない
    wrong: ひく | ひかないで
    why: The outcome to avoid is a plain negative before *ように*.
  so-can-read:
    gap: 新聞が___ように、漢字を勉強しています。 = I'm studying kanji so that I can read newspapers. = しんぶん が ___ よう に、 かんじ を べんきょう して います。
    answer: 読める | よめる | 読めるようになる | よめるようになる
    wrong: 読む | 読んで
    why: The goal is an ability, so the potential comes before *ように*.
  make-a-point:
    gap: 野菜を食べるように___います。 = I make a point of eating vegetables. = やさい を たべる よう に ___ います。
    answer: して | 心がけて | こころがけて
    wrong: なって | あって
    why: A habit kept by effort is *ようにしています*.
  work-for-family:
    order: I work for the sake of my family.
    answer: 家族 の ため に 働いて います。
    wrong: よう
    why: The people who benefit come before *のために*.
  not-late:
    order: I got up early so as not to be late.
    answer: 遅れない よう に 早く 起きました。 | 遅れない よう 早く 起きました。
    wrong: 遅れる
    why: The negative goal comes first, closed by *ように*.
  go-buy-bread:
    translate: I'm going out to buy bread. (polite, as an errand)
    answer: (/私 は/わたし は/僕 は/ぼく は) パン を (買い/かい) に (行きます/いきます/行って きます/いって きます/出かけます/でかけます)。 | (/私 は/わたし は/僕 は/ぼく は) パン を (買って/かって) (きます/来ます)。
    wrong: 買う | よう
    why: The stem *買い* plus *に* names the errand.
  write-not-forget:
    translate: I'll write it down so that I don't forget. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (忘れない/わすれない) よう (に/)(/、) (書きます/かきます/書いて おきます/かいて おきます/メモ します/メモ して おきます/メモ を します)。
    wrong: 忘れる | の
    why: Forgetting is not under your control, so use *忘れないように*.
  came-to-work:
    translate: I came to Japan in order to work. (polite, using tame)
    answer: (/私 は/わたし は/僕 は/ぼく は) (働く/はたらく/仕事 の/しごと の/仕事 を する/しごと を する) ため に(/、) (日本/にほん) (に/へ) (来ました/きました)。 | (/私 は/わたし は/僕 は/ぼく は) (日本/にほん) (に/へ) (働く/はたらく/仕事 の/しごと の/仕事 を する/しごと を する) ため に(/、) (来ました/きました)。
    wrong: よう
    why: Working is your own chosen goal, so the dictionary form takes *ために*.
