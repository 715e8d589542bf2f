title: "Plain or polite: choosing a style"
note: |
  Every Japanese sentence is either polite or plain, and its ending shows which. Use the polite style with strangers, staff, teachers and anyone senior. Use the plain style with family, close friends and children.

  | Polite | Plain |
  |---|---|
  | *行きます* (いきます) | *行く* (いく) |
  | *行きませんでした* (いきませんでした) | *行かなかった* (いかなかった) |
  | *高いです* (たかいです) | *高い* (たかい) |
  | *雨です* (あめです) | *雨だ* (あめだ) |
  | *雨でした* (あめでした) | *雨だった* (あめだった) |
  | *雨じゃありません* (あめじゃありません) | *雨じゃない* (あめじゃない) |

  Plain questions usually drop *か* and *だ*, and simply rise in pitch: *行く？* (いく？) Friends also drop *を* and *は*, and say *うん* for "yes". An i-adjective never takes *だ*.

  **Watch out:** in English, being casual sounds friendly. In Japanese, plain forms to a stranger sound rude, and so can *あなた*. Stay with *です*, *ます* and the person's name until they suggest relaxing.
tip: Casual speech between equals is called *ため口* (ためぐち). New friends often ask each other's age early on, partly to work out whether they can switch to it.
vocabulary:
  - だった = was (plain) = だった
  - ごめん = sorry (casual) = ごめん
  - わかる = to understand = わかる
  - 買った = bought = かった
  - 買う = to buy = かう
  - だ = is (plain) = だ
  - あなた = you (distant) = あなた
  - いる = to exist, to be (people and animals) = いる
  - 行かない = don't go = いかない
examples:
  - <明日|tomorrow|time>、<映画|a film|object><見る|watch?|verb>？ = Want to see a film tomorrow? = あした、 えいが みる？
  - <昨日は|as for yesterday|topic><雨|rain|complement><だった|was|verb><よ|you know|particle>。 = It rained yesterday, you know. = きのう は あめ だった よ。
exercises:
  stranger-bus:
    choice: You ask a stranger whether this bus goes to the station. Which is appropriate?
    answer: この バス は えき に いきます か。
    wrong: この バス、 えき に いく？ | この バス は えき に いく か。
    why: A stranger gets the polite *行きますか*.
  ask-teacher:
    choice: You ask your teacher whether she is coming too. Which is appropriate?
    answer: せんせい も きます か。
    wrong: あなた も きます か。 | せんせい も くる？
    why: Use her title in place of *あなた*, and keep the verb polite.
  plain-adjective:
    choice: このケーキ、___よ。 = This cake is good. (to a friend) = この ケーキ、 ___ よ。
    answer: おいしい
    wrong: おいしいだ | おいしいだった
    why: An i-adjective is complete by itself and never takes *だ*.
  plain-was:
    choice: 昨日は休み___。 = Yesterday was my day off. (to a friend) = きのう は やすみ ___。
    answer: だった
    wrong: かった | だ
    why: The plain form of *でした* is *だった*.
  plain-not-understand:
    gap: ごめん、___。 = Sorry, I don't understand. (to a friend) = ごめん、 ___。
    answer: わからない | 分からない | わかんない | 分かんない | (わからない/分からない/わかんない/分かんない)よ
    wrong: わかりません | わかる
    why: With a friend, *わかりません* becomes *わからない*.
  polite-bought:
    gap: はい、昨日___。 = Yes, I bought it yesterday. (to a shop assistant) = はい、 きのう ___。
    answer: 買いました | かいました
    wrong: 買った | 買う
    why: You do not know the assistant, so use the polite past.
  plain-is:
    gap: 明日は雨___よ。 = It's going to be rainy tomorrow. (to a friend) = あした は あめ ___ よ。
    answer: だ
    wrong: です | だった
    why: After a noun, the plain form of *です* is *だ*.
  friend-what-ate:
    order: What did you eat yesterday? (to a friend)
    answer: 昨日 何 を 食べた？ | 何 を 昨日 食べた？ | 昨日 何 食べた？
    wrong: です
    why: A plain question ends with the verb and a rising tone.
  tanaka-where-live:
    order: Where do you live? (politely, to Ms Tanaka)
    answer: 田中さん は どこ に 住んで います か。 | どこ に 住んで います か。 | 田中さん どこ に 住んで います か。
    wrong: あなた | いる
    why: Her name stands for "you", and *いますか* keeps the question polite.
  friend-not-going:
    translate: I'm not going tomorrow. (to a friend)
    answer: (/私 は/わたし は/僕 は/ぼく は) (明日/あした) (は/) (行かない/いかない) (/よ)。
    wrong: 行きません
    why: The plain negative *行かない* suits a friend.
  friend-fun:
    translate: It was fun. (to a friend)
    answer: (楽しかった/たのしかった/おもしろかった/面白かった) (/よ/ね)。
    wrong: です | だった
    why: Leaving off *です* is all it takes to make *楽しかった* plain.
  stranger-english:
    translate: Do you understand English? (to a stranger)
    answer: (/すみません/すみません、) (英語/えいご) (が/は) (わかります/分かります) か。
    wrong: わかる | あなた
    why: Leave out "you" and use the polite *わかりますか*.
