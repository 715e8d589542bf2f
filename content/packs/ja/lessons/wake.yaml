title: Drawing conclusions with わけ
note: |
  The noun *わけ* means "reason" or "the way things follow". It builds four patterns that look alike but have quite different English equivalents.

  | Pattern | Meaning |
  |---|---|
  | *わけだ* | no wonder; so that means |
  | *わけではない* | it is not that; not necessarily |
  | *わけがない* | there is no way that |
  | *わけにはいかない* | I cannot very well |

  The first accepts a conclusion: on seeing snow, you say *寒いわけだ* (さむいわけだ). The second heads off a conclusion that your listener might draw, which makes it a tactful way to disagree. The third rejects an idea outright. All three follow plain forms, with *な* after a na-adjective.

  The fourth says that duty or common sense stops you, although you are physically able. After a negative verb it means that you have no choice: *行かないわけにはいかない* (いかないわけにはいかない), "I can't very well not go".

  **Watch out:** only the particles separate the mild *わけではない* from the emphatic *わけがない*.
tip: Goods labelled *訳あり* (わけあり), "there is a reason", are discounted for a flaw, such as broken rice crackers or oddly shaped fruit.
vocabulary:
  - わけ = reason, conclusion = わけ
  - 飲む = to drink = のむ
  - 量 = amount = りょう
  - 親友 = best friend = しんゆう
  - あきらめる = to give up = あきらめる
  - 勝てる = can win = かてる
  - 断る = to refuse = ことわる
examples:
  - <肉が|meat|subject><嫌いな|disliked|complement><わけではありません|it is not that|negation>。 = It's not that I dislike meat. = にく が きらい な わけ で は ありません。
  - <大事な会議なので|as it is an important meeting|detail>、<休む|be absent|verb><わけにはいきません|cannot very well|negation>。 = It's an important meeting, so I can't very well miss it. = だいじ な かいぎ な ので、 やすむ わけ に は いきません。
exercises:
  no-wonder:
    choice: 日本に十年いたんですか。日本語が上手な___。 = You were in Japan for ten years? No wonder your Japanese is good. = にほん に じゅうねん いた ん です か。 にほんご が じょうず な ___。
    answer: わけですね
    wrong: わけがありません | わけにはいきません
    why: The new fact explains what you had noticed, which is *わけだ*.
  not-that:
    choice: 行きたくない___が、時間がないんです。 = It's not that I don't want to go, but I have no time. = いきたくない ___ が、 じかん が ない ん です。
    answer: わけではありません
    wrong: わけです | わけにはいきません
    why: You are heading off a wrong conclusion, so use *わけではない*.
  cannot-drink:
    choice: 車で来たので、飲む___。 = I came by car, so I can't very well drink. = くるま で きた ので、 のむ ___。
    answer: わけにはいきません
    wrong: わけではありません | わけです
    why: You could drink, but responsibility forbids it.
  na-link:
    choice: 暇___わけではない。 = It's not that I have nothing to do. = ひま ___ わけ で は ない。
    answer: な
    wrong: だ | で
    why: The word *わけ* is a noun, so the na-adjective *暇* takes *な*.
  no-way:
    gap: こんな量を一人で食べられるわけ___ない。 = There's no way I can eat this much alone. = こんな りょう を ひとり で たべられる わけ ___ ない。
    answer: が | は | も
    wrong: で | に
    why: An outright rejection is *わけがない*.
  must-attend:
    gap: 親友の結婚式だから、___わけにはいかない。 = It's my best friend's wedding, so I can't very well not go. (iku) = しんゆう の けっこんしき だ から、 ___ わけ に は いかない。
    answer: 行かない | いかない
    wrong: 行く | 行った
    why: The thing you cannot do is stay away, so the verb is negative.
  not-everyone:
    gap: 日本人がみんな納豆を食べるわけ___はない。 = It is not the case that all Japanese people eat natto. = にほんじん が みんな なっとう を たべる わけ ___ は ない。
    answer: で
    wrong: に | が
    why: A partial denial of a generalisation uses *わけではない*.
  cannot-give-up:
    order: I can't very well give up now.
    answer: 今 あきらめる わけ に は いかない。
    wrong: が
    why: The dictionary form leads into the fixed phrase *わけにはいかない*.
  not-every-day:
    order: It's not that I cook every day.
    answer: 毎日 料理 する わけ で は ありません。
    wrong: いきません
    why: The phrase denies only the "every day", not the cooking.
  no-way-win:
    translate: There's no way we can win. (plain, using wake)
    answer: (/私たち が/わたしたち が/僕たち が/ぼくたち が/私たち は/わたしたち は/私たち に/わたしたち に) (勝てる/かてる) (わけ/訳) (が/は/) (ない/無い)。
    wrong: で | いかない
    why: The potential *勝てる* is flatly denied by *わけがない*.
  no-wonder-cheap:
    translate: No wonder it's cheap. (plain, using wake)
    answer: (/どうりで/道理 で/どうり で/それ で/だから/どうりで、/道理 で、/どうり で、/それ で、/だから、) (安い/やすい) (わけ/訳) だ。
    wrong: な | ない
    why: An i-adjective goes directly before *わけだ*.
  cannot-refuse:
    translate: I can't very well refuse. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (断る/ことわる) (わけ/訳) に (は/も) (いきません/行きません/いかない です)。
    wrong: ありません | が
    why: Social pressure is what stops you, so use *わけにはいきません*.
