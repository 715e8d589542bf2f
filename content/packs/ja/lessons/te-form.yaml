title: The te-form and polite requests
note: |
  To ask someone to do something, use the **te-form** of the verb plus *ください* (kudasai). How you make it depends on the verb's group.

  **Ru-verbs** simply swap *ます* (masu) for *て* (te): *食べて* (tabete). They include all verbs with an e sound before *ます*, and a few others, such as *見て* (mite) and *起きて* (okite). The two irregular verbs, "do" and "come", work the same way: *して* (shite), *来て* (kite).

  **U-verbs** change the sound before *ます*.

  | Sound | Becomes | Example |
  |---|---|---|
  | い, ち, り (i, chi, ri) | って (tte) | *待って* (matte), wait |
  | み, び, に (mi, bi, ni) | んで (nde) | *飲んで* (nonde), drink |
  | き (ki) | いて (ite) | *書いて* (kaite), write |
  | ぎ (gi) | いで (ide) | *急いで* (isoide), hurry |
  | し (shi) | して (shite) | *話して* (hanashite), speak |

  **Unlike English** "please", *ください* can only come at the end.

  **Watch out:** do not just add *て* to a u-verb. *飲みます* (nomimasu) becomes *飲んで*. There is one exception to the table: *行きます* (ikimasu) becomes *行って* (itte).
vocabulary:
  - 飲んで = drink (te-form) = のんで
  - 待って = wait (te-form) = まって
  - 行って = go (te-form) = いって
  - どうぞ = please, go ahead = どうぞ
  - 食べて = eat (te-form) = たべて
  - 名前 = name = なまえ
  - 書いて = write (te-form) = かいて
  - 書きます = write = かきます
  - 話して = speak (te-form) = はなして
  - 読んで = read (te-form) = よんで
  - 九時 = nine o'clock = くじ
  - 来て = come (te-form) = きて
  - ゆっくり = slowly, at leisure = ゆっくり
  - 話します = speak = はなします
  - 見て = look (te-form) = みて
  - 急いで = hurry (te-form) = いそいで
  - 急ぎます = hurry = いそぎます
examples:
  - <ちょっと|a little|detail><待って|wait|verb><ください|please|expression>。 = Please wait a moment. = ちょっと まって ください。
  - <ここに|here|place><名前を|name|object><書いて|write|verb><ください|please|expression>。 = Please write your name here. = ここ に なまえ を かいて ください。
exercises:
  drink:
    choice: 水を___ください。 = Please drink some water. = みず を ___ ください。
    answer: のんで
    wrong: のみて | のって
    why: The *み* (mi) of *飲みます* (nomimasu) turns into *んで* (nde).
  wait:
    choice: ちょっと___ください。 = Please wait a moment. = ちょっと ___ ください。
    answer: まって
    wrong: まちて | まんで
    why: The verb *待ちます* (machimasu) has *ち* (chi) before its ending, which gives *待って* (matte).
  go:
    choice: 駅に___ください。 = Please go to the station. = えき に ___ ください。
    answer: いって
    wrong: いいて | いきて
    why: The verb *行きます* (ikimasu) is the one exception and becomes *行って* (itte).
  eat:
    choice: どうぞ___ください。 = Please go ahead and eat. = どうぞ ___ ください。
    answer: たべて
    wrong: たべって | たべんで
    why: A ru-verb just swaps *ます* (masu) for *て* (te).
  write:
    gap: 名前を___ください。 = Please write your name. (kakimasu) = なまえ を ___ ください。
    answer: 書いて | かいて
    wrong: 書きます | 話して
    why: The *き* (ki) of *書きます* (kakimasu) becomes *いて* (ite).
  read:
    gap: この本を___ください。 = Please read this book. (yomimasu) = この ほん を ___ ください。
    answer: 読んで | よんで
    wrong: 読みます | 飲んで
    why: Like "drink", *読みます* (yomimasu) has *み* (mi), which becomes *んで* (nde).
  come:
    gap: 九時に___ください。 = Please come at nine. (kimasu) = くじ に ___ ください。
    answer: 来て | きて
    wrong: 来ます | 行って
    why: The irregular *来ます* (kimasu) simply becomes *来て* (kite).
  speak-slowly:
    order: Please speak slowly.
    answer: ゆっくり 話して ください。
    wrong: 話します
    why: The te-form *話して* (hanashite) goes directly before *ください* (kudasai).
  wait-here:
    order: Please wait here.
    answer: ここ で 待って ください。
    wrong: に
    why: Waiting is an action, so the place takes *で* (de) before *待って* (matte).
  look-at-this:
    translate: Please look at this.
    answer: これ を (見て/みて) (ください/下さい)。
    wrong: 見ます | この
    why: The verb *見ます* (mimasu) is a ru-verb, so its te-form is *見て* (mite).
  hurry:
    translate: Please hurry.
    answer: (急いで/いそいで) (ください/下さい)。
    wrong: 急ぎます | です
    why: The *ぎ* (gi) of *急ぎます* (isogimasu) becomes *いで* (ide), keeping its voiced sound.
  in-english:
    translate: Please speak in English.
    answer: (英語/えいご) で (話して/はなして) (ください/下さい)。 | (英語/えいご) を (話して/はなして) (ください/下さい)。
    wrong: 話します | に
    why: The language is the means, with *で* (de), and the request uses *話して* (hanashite).
