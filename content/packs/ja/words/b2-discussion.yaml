level: B2
words:
  eikyou:
    noun: 影響 = influence, effect = えいきょう
    example: <台風の影響にもかかわらず|despite the typhoon's effects|detail>、<店は|the shop|topic><営業していた|was open|verb>。 = The shop stayed open despite the typhoon. = たいふう の えいきょう に も かかわらず、 みせ は えいぎょう して いた。
    lesson: concession
  kankyou:
    noun: 環境 = environment = かんきょう
    example: <企業は|as for companies|topic><環境を|the environment|object><守るべきだ|ought to protect|verb>。 = Companies ought to protect the environment. = きぎょう は かんきょう を まもる べき だ。
    lesson: hazu-and-beki
  joukyou:
    noun: 状況 = situation = じょうきょう
    example: <現在の状況を|the current situation|object><ご説明いたします|will humbly explain|verb>。 = Allow me to explain the current situation. = げんざい の じょうきょう を ごせつめい いたします。
    lesson: humble-speech
  gen-in:
    noun: 原因 = cause = げんいん
    note: It is the cause of an event, usually a bad one. A person's reason is *理由* (りゆう).
    example: <いくら調べても|however much we investigate|detail>、<原因が|the cause|subject><わからない|is not known|verb>。 = However much we investigate, we can't find the cause. = いくら しらべて も、 げんいん が わからない。
    lesson: concession
  kekka:
    noun: 結果 = result = けっか
    example: <検査の結果は|as for the test results|topic><明日|tomorrow|time><出るはずです|should come out|verb>。 = The test results should be out tomorrow. = けんさ の けっか は あした でる はず です。
    lesson: hazu-and-beki
  kaiketsu:
    noun: 解決 = solution, settlement = かいけつ
    example: <お金で|with money|detail><すべて|everything|subject><解決できる|can be solved|verb><わけではない|it is not that|negation>。 = Money can't solve everything. = おかね で すべて かいけつ できる わけ で は ない。
    lesson: wake
  keikou:
    noun: 傾向 = tendency = けいこう
    example: <物価は|as for prices|topic><上がる傾向にある|tend to rise|verb><のに|and yet|connector>、<給料は|as for pay|topic><変わらない|doesn't change|verb>。 = Prices are trending upwards, and yet pay stays the same. = ぶっか は あがる けいこう に ある のに、 きゅうりょう は かわらない。
    lesson: concession
  kachi:
    noun: 価値 = value, worth = かち
    example: <遠くても|even if it is far|detail>、<行く価値が|the worth of going|subject><あります|there is|verb>。 = It's worth going even if it's a long way. = とおくて も、 いく かち が あります。
    lesson: concession
  gokai:
    noun: 誤解 = misunderstanding = ごかい
    example: <それで|because of that|connector><誤解が|a misunderstanding|subject><生じた|arose|verb><わけですね|so that is how|expression>。 = So that's how the misunderstanding arose. = それ で ごかい が しょうじた わけ です ね。
    lesson: wake
  gaman:
    noun: 我慢 = endurance, putting up with = がまん
    example: <子供に|a child|recipient><我慢ばかり|nothing but endurance|object><させたくない|don't want to make do|verb>。 = I don't want to make my child go without all the time. = こども に がまん ばかり させたくない。
    lesson: causative
  mitomeru:
    verb: 認める = to admit, to recognise = みとめる
    forms: { polite: 認めます, te-form: 認めて, plain negative: 認めない }
    example: <自分の間違いは|as for your own mistakes|topic><認めるべきだ|ought to admit|verb>。 = You ought to admit your own mistakes. = じぶん の まちがい は みとめる べき だ。
    lesson: hazu-and-beki
  sakeru:
    verb: 避ける = to avoid = さける
    forms: { polite: 避けます, te-form: 避けて, plain negative: 避けない }
    example: <彼を|him|object><避けている|am avoiding|verb><わけではありません|it is not that|negation>。 = It's not that I'm avoiding him. = かれ を さけて いる わけ で は ありません。
    lesson: wake
  fusegu:
    verb: 防ぐ = to prevent = ふせぐ
    forms: { polite: 防ぎます, te-form: 防いで, plain negative: 防がない }
    example: <この事故は|as for this accident|topic><防げたはずだ|should have been preventable|verb>。 = This accident could surely have been prevented. = この じこ は ふせげた はず だ。
    lesson: hazu-and-beki
  utagau:
    verb: 疑う = to doubt, to suspect = うたがう
    forms: { polite: 疑います, te-form: 疑って, plain negative: 疑わない }
    example: <何もしていないのに|though I did nothing|detail>、<疑われた|was suspected|verb>。 = I was suspected even though I'd done nothing. = なに も して いない のに、 うたがわれた。
    lesson: concession
  sasaeru:
    verb: 支える = to support = ささえる
    forms: { polite: 支えます, te-form: 支えて, plain negative: 支えない }
    example: <多くの方が|many people|subject><支えてくださいました|kindly supported|verb>。 = Many people have been kind enough to support me. = おおく の かた が ささえて くださいました。
    lesson: honorific-speech
  aimai:
    adjective: 曖昧 = vague, ambiguous = あいまい
    forms: { before a noun: 曖昧な }
    example: <曖昧な返事で|with a vague reply|detail><相手を|the other person|object><困らせてしまった|ended up troubling|verb>。 = My vague reply put them in an awkward position. = あいまい な へんじ で あいて を こまらせて しまった。
    lesson: causative
  shinchou:
    adjective: 慎重 = cautious, careful = しんちょう
    forms: { before a noun: 慎重な }
    example: <もっと慎重に|more carefully|detail><判断するべきだった|ought to have judged|verb>。 = I should have decided more carefully. = もっと しんちょう に はんだん する べき だった。
    lesson: hazu-and-beki
  gutaiteki:
    adjective: 具体的 = concrete, specific = ぐたいてき
    forms: { before a noun: 具体的な }
    example: <具体的な例を|a concrete example|object><ご紹介します|will humbly present|verb>。 = Let me give you a concrete example. = ぐたいてき な れい を ごしょうかい します。
    lesson: humble-speech
  mottainai:
    adjective: もったいない = wasteful, too good to waste = もったいない
    forms: { past: もったいなかった }
    example: <まだ使えるのに|though it is still usable|detail>、<捨てるのは|throwing it away|topic><もったいない|is a waste|complement>。 = It's a waste to throw it away when it still works. = まだ つかえる のに、 すてる の は もったいない。
    lesson: concession
  sekkaku:
    adverb: せっかく = with much trouble, specially = せっかく
    note: It marks an effort or a rare chance that should not go to waste.
    example: <せっかく|specially|detail><来た|came|verb><のに|and yet|connector>、<休館日|closing day|complement><だった|it was|verb>。 = We came all this way, and it was closed. = せっかく きた のに、 きゅうかんび だった。
    lesson: concession
  kanarazushimo:
    adverb: 必ずしも = not necessarily = かならずしも
    note: It always needs a negative ending.
    example: <高いものが|expensive things|subject><必ずしも|necessarily|detail><いい|good|complement><わけではない|it is not that|negation>。 = Expensive things aren't necessarily good. = たかい もの が かならずしも いい わけ で は ない。
    lesson: wake
  mushiro:
    adverb: むしろ = rather, if anything = むしろ
    example: <嫌なわけではなく|it is not that I mind|detail>、<むしろ|rather|connector><楽しみ|something to look forward to|complement><です|is|verb>。 = It's not that I mind. If anything, I'm looking forward to it. = いや な わけ で は なく、 むしろ たのしみ です。
    lesson: wake
  tsumari:
    conjunction: つまり = in other words = つまり
    example: <つまり|in other words|connector>、<予算が|the budget|subject><足りない|is not enough|verb><わけですね|so that means|expression>。 = In other words, the budget falls short. = つまり、 よさん が たりない わけ です ね。
    lesson: wake
