title: Must, need not and had better
note: |
  **Unlike English**, Japanese has no single everyday word for "must". It uses a double negative instead: "if you don't do it, it won't do". That sounds roundabout, but it is the ordinary way to state a duty. Start from the plain negative and change its *ない*.

  | Form | Meaning |
  |---|---|
  | *行かなければなりません* (いかなければなりません) | I have to go. |
  | *行かなくてもいいです* (いかなくてもいいです) | I don't have to go. |
  | *行かないほうがいいです* (いかないほうがいいです) | You had better not go. |

  You will also hear *いけません* in place of *なりません*, and friends shorten the whole thing to *行かなきゃ* (いかなきゃ).

  For positive advice, use the ta-form, even though you mean the future: *行ったほうがいいです* (いったほうがいいです), "You had better go".

  **Watch out:** although *なければなりません* ends in a negative, it tells you to do the thing. "Must not" is the pattern you already know, *行ってはいけません* (いってはいけません).
tip: Shoes come off at the *玄関* (げんかん), the sunken entrance of a home, and also in many temples, inns and clinics. Slippers come off too before you step on tatami.
vocabulary:
  - 少し = a little = すこし
  - 休んだ = rested = やすんだ
  - 飲まなければ = if you don't drink = のまなければ
  - 予約 = reservation = よやく
  - 行かなかった = didn't go = いかなかった
  - 靴 = shoes = くつ
  - 脱がなければ = if you don't take off = ぬがなければ
  - 病院 = hospital, clinic = びょういん
  - 帰らなければ = if you don't go home = かえらなければ
  - 待たなくて = not waiting = またなくて
examples:
  - <ここで|here|place><靴を|shoes|object><脱がなければなりません|must take off|verb>。 = You have to take your shoes off here. = ここ で くつ を ぬがなければ なりません。
  - <明日は|as for tomorrow|time><来なくても|even if you don't come|verb><いい|fine|complement><です|is|verb>。 = You don't have to come tomorrow. = あした は こなくて も いい です。
exercises:
  must-work:
    choice: 明日も___なりません。 = I have to work tomorrow too. = あした も ___ なりません。
    answer: はたらかなければ
    wrong: はたらきなければ | はたらいては
    why: The pattern starts from the negative *働かない*.
  need-not-hurry:
    choice: ___もいいです。 = You don't have to hurry. = ___ も いい です。
    answer: いそがなくて
    wrong: いそいで | いそがなければ
    why: The phrase says that it is fine even if you do not hurry.
  better-rest:
    choice: 少し___ほうがいいですよ。 = You had better rest a little. = すこし ___ ほう が いい です よ。
    answer: やすんだ
    wrong: やすんで | やすみます
    why: Positive advice uses the ta-form before *ほうがいい*.
  must-pay:
    choice: Which sentence means "You have to pay"?
    answer: はらわなければ なりません。
    wrong: はらって は いけません。 | はらわなくて も いい です。
    why: The two negatives in *払わなければなりません* add up to "must".
  must-medicine:
    gap: 薬を___なりません。 = I have to take medicine. (nomu) = くすり を ___ なりません。
    answer: 飲まなければ | のまなければ | 飲まなくては | のまなくては
    wrong: 飲まないで | 飲んで
    why: Change the *ない* of *飲まない* to *なければ*.
  no-booking:
    gap: 予約___もいいです。 = You don't have to book. (suru) = よやく ___ も いい です。
    answer: しなくて | をしなくて | はしなくて
    wrong: して | しなければ
    why: The negative *しない* becomes *しなくて* before *もいい*.
  better-not-go:
    gap: 今日は___ほうがいいです。 = You had better not go today. = きょう は ___ ほう が いい です。
    answer: 行かない | いかない
    wrong: 行った | 行かなかった
    why: Negative advice keeps the present form *行かない*.
  shoes-off:
    order: You have to take off your shoes.
    answer: 靴 を 脱がなければ なりません。
    wrong: いい
    why: The form *脱がなければ* is completed by *なりません*.
  see-doctor:
    order: You had better go to the hospital.
    answer: 病院 に 行った ほう が いい です。
    wrong: 行って
    why: The ta-form *行った* gives advice here and does not refer to the past.
  must-go-home:
    translate: I have to go home. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (/家 に/いえ に/うち に/家 へ/いえ へ/うち へ) (帰らなければ/かえらなければ/帰らなくて は/かえらなくて は/帰らなきゃ/かえらなきゃ) (なりません/いけません)。 | (/私 は/わたし は/僕 は/ぼく は) (/家 に/いえ に/うち に/家 へ/いえ へ/うち へ) (帰らない/かえらない) と いけません。
    wrong: 帰って | いい
    why: Build on *帰らない*, since this is a u-verb.
  need-not-wait:
    translate: You don't have to wait. (polite)
    answer: (/あなた は) (待たなくて/またなくて) (も/) (いい/大丈夫/だいじょうぶ) です (/よ)。
    wrong: 待って | なりません
    why: The form *待たなくても* means "even if you don't wait".
  must-study:
    translate: I have to study. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (勉強/べんきょう) (/を) (しなければ/しなくて は/しなきゃ) (なりません/いけません)。 | (/私 は/わたし は/僕 は/ぼく は) (勉強/べんきょう) (/を) しない と いけません。
    wrong: して | も
    why: The irregular negative *しない* gives *しなければ*.
