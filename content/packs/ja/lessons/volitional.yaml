title: Intentions and plans
note: |
  The volitional form is the plain version of *ましょう*. On its own it means "let's" among friends.

  | Group | Change | Example |
  |---|---|---|
  | u-verbs | the last u sound becomes o, plus う | *行こう* (いこう), *飲もう* (のもう) |
  | ru-verbs | る becomes よう | *食べよう* (たべよう) |
  | irregular | learn these two | *しよう*, *来よう* (こよう) |

  Add *と思っています* (とおもっています) to say what you are thinking of doing. Add *とする* for something you try to do or are just about to do.

  English "going to" covers every kind of plan, but Japanese grades them. A firm personal intention is *つもりです*, and a fixed arrangement is *予定です* (よていです). For something you intend not to do, put the plain negative before *つもり*.

  **Watch out:** *つもり* and *予定* (よてい) are nouns, so they follow the dictionary form and never the volitional: *行くつもりです* (いくつもりです).
vocabulary:
  - つもり = intention = つもり
  - 思って = think (te-form) = おもって
  - 辞める = to quit = やめる
  - 飛行機 = aeroplane = ひこうき
  - 着く = to arrive = つく
  - 予定 = plan, schedule = よてい
  - 休もう = let's rest = やすもう
  - 休む = to rest, to take time off = やすむ
  - 運動 = exercise = うんどう
  - 出よう = let's leave = でよう
  - 出る = to leave, to come out = でる
  - 出た = left = でた
  - 行こう = let's go = いこう
  - 飲まない = don't drink = のまない
  - 飲もう = let's drink = のもう
  - 食べよう = let's eat = たべよう
  - 働く = to work = はたらく
  - 働こう = let's work = はたらこう
  - 買おう = let's buy = かおう
readings:
  帰ろう: かえろう
  帰よう: かえよう
  帰りよう: かえりよう
  辞めよう: やめよう
  辞めろう: やめろう
  辞めて: やめて
examples:
  - <来年|next year|time>、<留学しようと|that I will study abroad|object><思っています|am thinking|verb>。 = I'm thinking of studying abroad next year. = らいねん、 りゅうがく しよう と おもって います。
  - <会議は|as for the meeting|topic><三時に|at three|time><終わる|end|verb><予定です|it is the schedule|complement>。 = The meeting is scheduled to end at three. = かいぎ は さんじ に おわる よてい です。
exercises:
  lets-go-home:
    choice: そろそろ___。 = Let's head home. (to a friend) = そろそろ ___。
    answer: 帰ろう
    wrong: 帰よう | 帰りよう
    why: The verb *帰る* is a u-verb, so *る* becomes *ろう*.
  intend-buy:
    choice: 車を___つもりです。 = I intend to buy a car. = くるま を ___ つもり です。
    answer: 買う
    wrong: 買おう | 買います
    why: The noun *つもり* follows the dictionary form.
  thinking-quit:
    choice: 仕事を___と思っています。 = I'm thinking of quitting my job. = しごと を ___ と おもって います。
    answer: 辞めよう
    wrong: 辞めろう | 辞めて
    why: The ru-verb *辞める* takes *よう*.
  flight-schedule:
    choice: 飛行機は六時に着く___です。 = The plane is due to arrive at six. = ひこうき は ろくじ に つく ___ です。
    answer: 予定
    wrong: つもり | こと
    why: A plane has a schedule but no intentions, so use *予定*.
  lets-rest:
    gap: ちょっと___よ。 = Let's rest a bit. (to a friend, yasumu) = ちょっと ___ よ。
    answer: 休もう | やすもう
    wrong: 休む | 休んだ
    why: The *む* of *休む* becomes *もう*.
  thinking-exercise:
    gap: 毎日運動___と思っています。 = I'm thinking of exercising every day. = まいにち うんどう ___ と おもって います。
    answer: しよう | をしよう
    wrong: して | します
    why: The volitional of *する* is *しよう*.
  about-to-leave:
    gap: 家を___としたとき、電話が鳴りました。 = Just as I was about to leave home, the phone rang. (deru) = いえ を ___ と した とき、 でんわ が なりました。
    answer: 出よう | でよう
    wrong: 出る | 出た
    why: The volitional plus *とする* marks the moment just before an action.
  thinking-kyoto:
    order: I'm thinking of going to Kyoto.
    answer: 京都 に 行こう と 思って います。
    wrong: つもり
    why: The volitional *行こう* is quoted with *と*.
  intend-not:
    order: I intend not to drink alcohol.
    answer: お酒 は 飲まない つもり です。
    wrong: 飲もう
    why: The plain negative comes before *つもり*.
  eat-together:
    translate: Let's eat together. (to a friend)
    answer: (一緒に/いっしょに) (/ご飯 を/ごはん を/ご飯/ごはん) (食べよう/たべよう) (/よ)。
    wrong: 食べる | つもり
    why: With a friend, *食べましょう* becomes *食べよう*.
  intend-work:
    translate: I intend to work in Japan. (polite, using tsumori)
    answer: (/私 は/わたし は/僕 は/ぼく は) (日本/にほん) で (働く/はたらく/仕事 を する/しごと を する) つもり です。
    wrong: 働こう | に
    why: A firm intention is the dictionary form plus *つもりです*.
  thinking-bicycle:
    translate: I'm thinking of buying a bicycle. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (自転車/じてんしゃ) を (買おう/かおう) (/か) と (思って います/おもって います/思って ます/おもって ます/思います/おもいます/考えて います/かんがえて います)。
    wrong: 予定
    why: The final *う* of *買う* becomes *おう* before *と思っています*.
