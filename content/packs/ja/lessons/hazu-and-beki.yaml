title: "Two kinds of should: はず and べき"
note: |
  English "should" does two jobs. "The parcel should arrive today" is an expectation, while "You should apologise" is a duty. Japanese keeps them apart: *はず* is what the facts lead you to expect, and *べき* is what is right.

  | Form | Meaning |
  |---|---|
  | *来るはずだ* (くるはずだ) | is expected to come |
  | *来るはずがない* (くるはずがない) | cannot possibly come |
  | *来るはずだった* (くるはずだった) | was supposed to come |
  | *言うべきだ* (いうべきだ) | ought to say |
  | *言うべきではない* (いうべきではない) | ought not to say |
  | *言うべきだった* (いうべきだった) | ought to have said |

  The word *はず* is a noun, so it follows plain forms, with *な* after a na-adjective and *の* after a noun. The word *べき* follows the dictionary form, and *するべき* is often shortened to *すべき*.

  **Watch out:** the verb before *べき* is never negative. Put the negative after it. It also sounds like a moral judgement, so give friendly advice with *ほうがいい*.
vocabulary:
  - 届く = to be delivered, to reach = とどく
  - はず = is expected to = はず
  - 約束 = promise, arrangement = やくそく
  - べき = ought to = べき
  - 悪口 = speaking ill of someone = わるくち
  - 言う = to say = いう
  - うそ = lie = うそ
  - もっと = more = もっと
  - 謝る = to apologise = あやまる
  - 鍵 = key, lock = かぎ
  - 終わる = to end = おわる
  - 政府 = government = せいふ
  - 理由 = reason = りゆう
readings:
  言うべきではない: いう べき では ない
  言わないべきだ: いわない べき だ
  言うはずがない: いう はず が ない
examples:
  - <荷物は|as for the parcel|topic><今日|today|time><届く|arrive|verb><はずです|it is expected|expression>。 = The parcel should arrive today. = にもつ は きょう とどく はず です。
  - <もっと早く|earlier|time><相談する|consult|verb><べきでした|ought to have|expression>。 = I should have asked for advice sooner. = もっと はやく そうだん する べき でした。
exercises:
  should-arrive:
    choice: 昨日送ったので、明日届く___です。 = I sent it yesterday, so it should arrive tomorrow. = きのう おくった ので、 あした とどく ___ です。
    answer: はず
    wrong: べき | つもり
    why: This is an expectation drawn from a fact, so use *はず*.
  keep-promises:
    choice: 約束は守る___だ。 = One ought to keep one's promises. = やくそく は まもる ___ だ。
    answer: べき
    wrong: はず | そう
    why: Keeping promises is a duty, so use *べき*.
  ought-not:
    choice: 人の悪口を___。 = You ought not to speak ill of others. = ひと の わるくち を ___。
    answer: 言うべきではない
    wrong: 言わないべきだ | 言うはずがない
    why: The negative follows *べき*, and the verb stays in the dictionary form.
  noun-link:
    choice: 今日は銀行は休み___はずです。 = The bank should be closed today. = きょう は ぎんこう は やすみ ___ はず です。
    answer: の
    wrong: だ | に
    why: A noun is linked to *はず* by *の*.
  impossible:
    gap: 彼がうそをつくはずが___。 = There is no way he would lie. (plain) = かれ が うそ を つく はず が ___。
    answer: ない | 無い
    wrong: ある | だ
    why: The phrase *はずがない* says that there are no grounds to expect it.
  should-have:
    gap: もっと早く謝るべき___。 = I ought to have apologised sooner. (plain) = もっと はやく あやまる べき ___。
    answer: だった | であった
    wrong: だ | かった
    why: The regret is shown by the past *だった* after *べき*.
  sure-locked:
    gap: 鍵は___はずです。 = I'm sure I locked it. (kakeru) = かぎ は ___ はず です。
    answer: かけた | 掛けた | かけてある
    wrong: かける | かけて
    why: You expect now that something happened earlier, so the verb is past.
  supposed-to-end:
    order: The meeting was supposed to end at three.
    answer: 会議 は 三時 に 終わる はず でした。 | 三時 に 会議 は 終わる はず でした。
    wrong: の
    why: The past *はずでした* implies that things turned out otherwise.
  government-explain:
    order: The government ought to explain the reason.
    answer: 政府 は 理由 を 説明 する べき だ。
    wrong: はず
    why: This is an opinion about what is right, so *べき* follows the verb.
  tanaka-knows:
    translate: Ms Tanaka should know. (polite, an expectation)
    answer: (田中さん/たなかさん) (は/なら/が)(/、) (知って いる/しって いる/知ってる/しってる/ご存じ の/ごぞんじ の) はず です。
    wrong: べき
    why: You are inferring what she knows, so add *はず* to *知っている*.
  ought-to-go:
    translate: I ought to have gone. (polite, a duty)
    answer: (/私 は/わたし は/僕 は/ぼく は) (行く/いく) べき でした。
    wrong: 行った | はず
    why: The verb stays as *行く*, and the past comes after *べき*.
  cannot-forget:
    translate: Ken can't possibly forget. (polite)
    answer: (ケンさん/ケン) (が/は) (忘れる/わすれる) (はず/わけ) (が/は) (ありません/ない です)。
    wrong: べき
    why: A firm denial of the possibility is *はずがありません*.
