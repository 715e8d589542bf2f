title: "Looks like and I hear: そう"
note: |
  The ending *そうです* has two meanings, and only the form before it tells them apart. After a **stem**, it gives your impression: "looks" or "is about to". After a complete **plain form**, it passes on what you have heard. Compare the two with *降る* (ふる), *おいしい* and *元気だ* (げんきだ).

  | It looks that way | I hear that |
  |---|---|
  | *降りそうです* (ふりそうです) | *降るそうです* (ふるそうです) |
  | *おいしそうです* | *おいしいそうです* |
  | *元気そうです* (げんきそうです) | *元気だそうです* (げんきだそうです) |

  For impressions, *いい* becomes *よさそう* and *ない* becomes *なさそう*. The result is a na-adjective, so it can describe a noun: *おいしそうなケーキ*. For hearsay, name your source with *によると*, "according to".

  **Watch out:** unlike English "looks", this ending is only for guesses. Do not use it for what is plain to see, such as being pretty. In particular, *かわいそう* means "poor thing", not "looks cute".
vocabulary:
  - 降りそう = looks about to fall = ふりそう
  - 降った = fell, of rain or snow = ふった
  - 事故 = accident = じこ
  - 高そうな = expensive-looking = たかそう な
  - 高そう = looks expensive = たかそう
  - 重そう = looks heavy = おもそう
  - 重い = heavy = おもい
  - 忙しそう = looks busy = いそがしそう
  - 難しそう = looks difficult = むずかしそう
  - 難しい = difficult = むずかしい
examples:
  - <このケーキは|as for this cake|topic><おいしそう|tasty-looking|complement><ですね|is, isn't it|verb>。 = This cake looks delicious. = この ケーキ は おいしそう です ね。
  - <天気予報によると|according to the forecast|detail>、<明日は|tomorrow|time><晴れる|will be sunny|verb><そうです|I hear|expression>。 = According to the forecast, it will be sunny tomorrow. = てんき よほう に よる と、 あした は はれる そう です。
exercises:
  looks-tasty:
    choice: そのパン、___ですね。 = That bread looks tasty. = その パン、 ___ です ね。
    answer: おいしそう
    wrong: おいしいそう | おいしくそう
    why: For an impression, drop the last *い* of the adjective.
  hear-marry:
    choice: ケンさんは来月結婚___です。 = I hear Ken is getting married next month. = ケン さん は らいげつ けっこん ___ です。
    answer: するそう
    wrong: しそう | しますそう
    why: Hearsay follows the complete plain form *する*.
  looks-good:
    choice: このホテルが___です。 = This hotel looks good. = この ホテル が ___ です。
    answer: よさそう
    wrong: いそう | いいそう
    why: The impression form of *いい* is the irregular *よさそう*.
  hear-doctor:
    choice: 田中さんのお父さんは医者___そうです。 = I hear Ms Tanaka's father is a doctor. = たなか さん の おとうさん は いしゃ ___ そう です。
    answer: だ
    wrong: な | の
    why: A noun needs *だ* before the *そう* of hearsay.
  about-to-rain:
    gap: 今にも雨が___です。 = It looks as if it will rain any minute. (furu) = いま に も あめ が ___ です。
    answer: 降りそう | ふりそう | 降り出しそう | ふりだしそう
    wrong: 降る | 降った
    why: You are judging from the sky, so *そう* joins the stem *降り*.
  according-to:
    gap: ニュースに___と、事故があったそうです。 = According to the news, there was an accident. = ニュース に ___ と、 じこ が あった そう です。
    answer: よる | よります
    wrong: する | なる
    why: The source of hearsay is marked by *によると*.
  expensive-looking:
    gap: ___時計ですね。 = That's an expensive-looking watch. (takai) = ___ とけい です ね。
    answer: 高そうな | たかそうな
    wrong: 高そう | 高い
    why: Before a noun, *高そう* takes *な*.
  bag-heavy:
    order: That bag of yours looks heavy.
    answer: その かばん は 重そう です。 | その かばん 重そう です。
    wrong: 重い
    why: You have not lifted it, so you guess with *重そう*.
  hear-famous:
    order: I hear that this shop is famous.
    answer: この 店 は 有名 だ そう です。
    wrong: な
    why: The complete statement ending in *だ* comes before *そうです*.
  looks-busy:
    translate: Ms Tanaka looks busy. (polite)
    answer: (田中さん/たなかさん) は (忙しそう/いそがしそう) です (/ね)。
    wrong: 忙しい | だ
    why: This is your own impression, so use the stem with *そう*.
  hear-not-come:
    translate: I hear Ken isn't coming. (polite)
    answer: (ケンさん/ケン) (は/が) (来ない/こない) (そう/らしい) です。
    wrong: 来ません | だ
    why: The negative belongs inside the report, before *そうです*.
  looks-difficult:
    translate: This book looks difficult. (polite)
    answer: この (本/ほん) は (難しそう/むずかしそう) です (/ね)。
    wrong: 難しい | だ
    why: Keeping the *い* would change the meaning to "I hear it is difficult".
