title: "The plain negative: ない"
note: |
  The plain partner of *ません* is *ない*. Build it from the dictionary form.

  | Group | Change | Example |
  |---|---|---|
  | ru-verbs | る becomes ない | *食べない* (たべない) |
  | u-verbs | the last u sound becomes a, plus ない | *飲まない* (のまない) |
  | u-verbs in う | う becomes わない | *買わない* (かわない) |
  | irregular | learn these two | *しない*, *来ない* (こない) |

  The negative of *ある* is simply *ない*.

  Add *でください* to ask someone not to do something: *忘れないでください* (わすれないでください), "Please don't forget". In the middle of a sentence, *ないで* means "without doing". **Unlike English**, where "don't" comes first, the negative is always at the end of the verb.

  **Watch out:** some verbs look like ru-verbs but are u-verbs. The commonest are *帰る* (かえる), *入る* (はいる) and *知る* (しる), whose negatives are *帰らない* (かえらない), *入らない* (はいらない) and *知らない* (しらない). Learn the group along with the verb.
vocabulary:
  - まだ = still, not yet = まだ
  - 忘れないで = without forgetting = わすれないで
  - 忘れて = forget (te-form) = わすれて
  - 忘れない = don't forget = わすれない
  - 撮らないで = without taking a photo = とらないで
  - 砂糖 = sugar = さとう
  - 入れないで = without putting in = いれないで
  - 入れて = put in (te-form) = いれて
  - 入らないで = without entering = はいらないで
  - 開けないで = without opening = あけないで
  - 使わないで = without using = つかわないで
  - 使わない = don't use = つかわない
  - 行かないで = without going = いかないで
  - 心配 = worry = しんぱい
  - する = to do = する
  - 飲まないで = without drinking = のまないで
examples:
  - <傘を|umbrella|object><忘れないで|not forgetting|verb><ください|please|expression>。 = Please don't forget your umbrella. = かさ を わすれないで ください。
  - <朝ご飯を|breakfast|object><食べないで|without eating|detail>、<学校に|to school|place><行きました|went|verb>。 = I went to school without having breakfast. = あさごはん を たべないで、 がっこう に いきました。
exercises:
  buy-negative:
    choice: What is the plain negative of 買う, "buy"?
    answer: かわない
    wrong: かあない | かいない
    why: A final *う* becomes *わ*, not *あ*.
  come-negative:
    choice: How is the plain negative of 来る, "come", read?
    answer: こない
    wrong: きない | くない
    why: This irregular verb changes its vowel to o in *こない*.
  do-not-leave:
    choice: まだ___ください。 = Please don't go home yet. = まだ ___ ください。
    answer: かえらないで
    wrong: かえないで | かえりないで
    why: Despite its ending, *帰る* is a u-verb, so *る* becomes *ら*.
  aru-negative:
    choice: What is the plain negative of ある, "there is"?
    answer: ない
    wrong: あらない | ありない
    why: The verb *ある* vanishes in the negative, leaving just *ない*.
  do-not-forget:
    gap: 切符を___ください。 = Please don't forget your ticket. (wasureru) = きっぷ を ___ ください。
    answer: 忘れないで | わすれないで
    wrong: 忘れて | 忘れない
    why: A ru-verb drops *る*, and the request needs *ないで*.
  no-photos:
    gap: ここで写真を___ください。 = Please don't take photos here. (toru) = ここ で しゃしん を ___ ください。
    answer: 撮らないで | とらないで
    wrong: 撮って | 撮る
    why: The u-verb *撮る* becomes *撮ら* before *ないで*.
  without-sugar:
    gap: 砂糖を___コーヒーを飲みます。 = I drink coffee without adding sugar. (ireru) = さとう を ___ コーヒー を のみます。
    answer: 入れないで | いれないで | 入れずに | いれずに
    wrong: 入れて | 入らないで
    why: In mid-sentence, *入れないで* means "without putting in".
  not-open:
    order: Please don't open the window.
    answer: 窓 を 開けないで ください。
    wrong: 開けて
    why: The negative *開けないで* stands where the te-form would.
  not-use:
    order: Please don't use this room.
    answer: この 部屋 を 使わないで ください。
    wrong: 使わない
    why: The link *で* is needed between *使わない* and *ください*.
  not-go:
    translate: Please don't go.
    answer: (行かないで/いかないで) (ください/下さい)。
    wrong: 行って | 行きません
    why: The *く* of *行く* becomes *か* before *ないで*.
  not-worry:
    translate: Please don't worry. (shinpai suru)
    answer: (心配/しんぱい) しないで (ください/下さい)。
    wrong: して | する
    why: The negative of *する* is the irregular *しない*.
  not-drink:
    translate: Please don't drink this water.
    answer: この (水/みず/お水/おみず) (を/は) (飲まないで/のまないで) (ください/下さい)。
    wrong: 飲んで | これ
    why: The *む* of *飲む* becomes *ま* in the negative.
