title: Thoughts and speech with と
note: |
  To report a thought or a remark, put it first, close it with the particle *と*, and add the verb: *と思います* (とおもいます) for "I think", or *と言いました* (といいました) for "said". To pass on someone's message, *と言っていました* (といっていました) is more usual.

  The reported part is in the plain style, however polite the whole sentence is.

  | Word type | Example |
  |---|---|
  | verb | *来ると思います* (くるとおもいます) |
  | i-adjective | *高いと思います* (たかいとおもいます) |
  | noun or na-adjective | *便利だと思います* (べんりだとおもいます) |

  **Unlike English**, Japanese keeps the tense of the original words. "He said he would come" uses the present *来る* (くる), because he said "I will come". And "I don't think he'll come" is normally "I think he won't come".

  **Watch out:** English can drop "that", but you need *と*. Remember *だ* after nouns and na-adjectives, too.
vocabulary:
  - 思います = think = おもいます
  - アプリ = app = アプリ
  - 忙しい = busy = いそがしい
  - 降らない = doesn't fall, of rain or snow = ふらない
  - 降る = to fall, of rain or snow = ふる
  - 降りません = doesn't fall (polite) = ふりません
  - 帰った = went home = かえった
  - 帰りました = went home (polite) = かえりました
  - 帰る = to go home, to return = かえる
  - 言いました = said = いいました
  - 来ない = don't come = こない
examples:
  - <明日は|as for tomorrow|topic><雨だ|it is rain|complement><と|that|particle><思います|I think|verb>。 = I think it will rain tomorrow. = あした は あめ だ と おもいます。
  - <ケンさんは|as for Ken|topic><少し遅れる|will be a bit late|object><と|that|particle><言っていました|was saying|verb>。 = Ken said he would be a little late. = ケン さん は すこし おくれる と いって いました。
exercises:
  think-come:
    choice: ケンさんは___と思います。 = I think Ken will come. = ケン さん は ___ と おもいます。
    answer: 来る
    wrong: 来ます | 来て
    why: A thought is reported in the plain form.
  think-handy:
    choice: このアプリは___と思います。 = I think this app is handy. = この アプリ は ___ と おもいます。
    answer: べんりだ
    wrong: べんりな | べんりです
    why: A na-adjective takes *だ* before *と*.
  think-expensive:
    choice: ちょっと___と思います。 = I think it's a bit expensive. = ちょっと ___ と おもいます。
    answer: たかい
    wrong: たかいだ | たかくて
    why: An i-adjective goes straight before *と*, without *だ*.
  said-busy:
    choice: 田中さんは忙しい___言っていました。 = Ms Tanaka said she was busy. = たなか さん は いそがしい ___ いって いました。
    answer: と
    wrong: を | が
    why: The particle *と* marks the end of the reported words.
  think-not-rain:
    gap: 雨は___と思います。 = I don't think it will rain. (furu) = あめ は ___ と おもいます。
    answer: 降らない | ふらない
    wrong: 降る | 降りません
    why: The negative goes inside the thought, in its plain form.
  think-student:
    gap: あの人は学生___と思います。 = I think that person is a student. = あの ひと は がくせい ___ と おもいます。
    answer: だ
    wrong: です | な
    why: A noun needs the plain *だ* before *と思います*.
  think-left:
    gap: 先生はもう___と思います。 = I think the teacher has already gone home. (kaeru) = せんせい は もう ___ と おもいます。
    answer: 帰った | かえった | 帰られた | かえられた | 帰っている | かえっている
    wrong: 帰りました | 帰る
    why: The leaving is past, so the reported verb is the plain past *帰った*.
  film-interesting:
    order: I think this film is interesting.
    answer: この 映画 は おもしろい と 思います。
    wrong: だ
    why: The whole opinion comes first, followed by *と思います*.
  said-go:
    order: Ken said he would go.
    answer: ケンさん は 行く と 言いました。 | 行く と ケンさん は 言いました。
    wrong: 行った
    why: His own words were "I will go", so *行く* stays in the present.
  think-tasty:
    translate: I think it's tasty. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (/それ は/これ は) (おいしい/美味しい) と (思います/おもいます)。
    wrong: だ | です
    why: Nothing comes between the i-adjective and *と*.
  think-famous:
    translate: I think it's famous. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (/それ は/これ は) (有名/ゆうめい) だ と (思います/おもいます)。
    wrong: です | 有名な
    why: The na-adjective *有名* needs *だ* here.
  think-not-come:
    translate: I think Ken won't come. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (ケンさん/ケン) (は/が) (来ない/こない) と (思います/おもいます)。
    wrong: 来ません
    why: The plain negative *来ない* goes before *と*.
