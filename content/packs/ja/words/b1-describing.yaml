level: B1
words:
  hitsuyou:
    adjective: 必要 = necessary = ひつよう
    forms: { before a noun: 必要な }
    example: <働くためには|in order to work|detail>、<ビザが|a visa|subject><必要|necessary|complement><です|is|verb>。 = You need a visa in order to work. = はたらく ため に は、 ビザ が ひつよう です。
    lesson: purpose
  fukuzatsu:
    adjective: 複雑 = complicated = ふくざつ
    forms: { before a noun: 複雑な }
    example: <手続きが|the procedure|subject><複雑そう|complicated-looking|complement><ですね|is, isn't it|verb>。 = The procedure looks complicated. = てつづき が ふくざつそう です ね。
    lesson: appearance-and-hearsay
  zannen:
    adjective: 残念 = regrettable, a pity = ざんねん
    forms: { before a noun: 残念な }
    example: <会えなくて|being unable to meet|detail>、<残念|a pity|complement><です|it is|verb>。 = It's a pity we can't meet. = あえなくて、 ざんねん です。
    lesson: potential
  muri:
    adjective: 無理 = impossible, too much = むり
    forms: { before a noun: 無理な }
    example: <今日が|today|subject><無理なら|if impossible|detail>、<明日にしましょう|let's make it tomorrow|verb>。 = If today won't work, let's make it tomorrow. = きょう が むり なら、 あした に しましょう。
    lesson: ba-and-nara
  nigate:
    adjective: 苦手 = bad at, not keen on = にがて
    forms: { before a noun: 苦手な }
    note: It is the tactful way to say that you dislike something.
    example: <辛いものが|spicy things|subject><苦手|hard to cope with|complement><なんです|it is that|verb>。 = I'm afraid I'm not good with spicy food. = からい もの が にがて な ん です。
    lesson: explaining-with-n-desu
  tokui:
    adjective: 得意 = good at = とくい
    forms: { before a noun: 得意な }
    example: <料理なら|if it's cooking|topic>、<得意|my strong point|complement><です|is|verb>。 = If it's cooking, I'm good at that. = りょうり なら、 とくい です。
    lesson: ba-and-nara
  hazukashii:
    adjective: 恥ずかしい = embarrassed, embarrassing = はずかしい
    forms: { negative: 恥ずかしくない, past: 恥ずかしかった }
    example: <みんなに|by everyone|detail><見られて|being looked at|verb>、<恥ずかしかったです|was embarrassed|complement>。 = I was embarrassed with everyone looking at me. = みんな に みられて、 はずかしかった です。
    lesson: passive
  natsukashii:
    adjective: 懐かしい = bringing back fond memories = なつかしい
    forms: { negative: 懐かしくない, past: 懐かしかった }
    note: It describes the thing remembered, and is often exclaimed on its own.
    example: <この曲を|this tune|object><聞くと|whenever I hear|detail>、<懐かしい気持ちに|a nostalgic feeling|complement><なります|I get|verb>。 = This song always takes me back. = この きょく を きく と、 なつかしい きもち に なります。
    lesson: tara
  kibishii:
    adjective: 厳しい = strict, harsh = きびしい
    forms: { negative: 厳しくない, past: 厳しかった }
    example: <新しいコーチは|as for the new coach|topic><厳しい|strict|complement><そうです|I hear|expression>。 = I hear the new coach is strict. = あたらしい コーチ は きびしい そう です。
    lesson: appearance-and-hearsay
  kuwashii:
    adjective: 詳しい = detailed, knowledgeable = くわしい
    forms: { negative: 詳しくない, past: 詳しかった }
    example: <パソコンなら|if it's computers|topic>、<兄が|my brother|subject><詳しいです|is knowledgeable|complement>。 = When it comes to computers, my brother knows a lot. = パソコン なら、 あに が くわしい です。
    lesson: ba-and-nara
  mezurashii:
    adjective: 珍しい = rare, unusual = めずらしい
    forms: { negative: 珍しくない, past: 珍しかった }
    example: <この島では|on this island|place><珍しい鳥が|rare birds|subject><見られます|can be seen|verb>。 = You can see rare birds on this island. = この しま で は めずらしい とり が みられます。
    lesson: potential
  yatto:
    adverb: やっと = at last = やっと
    note: It is only for something that you were hoping for.
    example: <やっと|at last|time><休みが|time off|subject><取れました|could be taken|verb>。 = I finally managed to get some time off. = やっと やすみ が とれました。
    lesson: potential
  nakanaka:
    adverb: なかなか = not easily; quite = なかなか
    note: With a negative it means "not easily". With a positive adjective it means "rather".
    example: <夜|at night|time>、<なかなか|not easily|detail><眠れません|can't sleep|verb>。 = I have trouble getting to sleep at night. = よる、 なかなか ねむれません。
    lesson: potential
  kanarazu:
    adverb: 必ず = without fail = かならず
    example: <出るときは|when leaving|time>、<必ず|without fail|detail><火を|the flame|object><消してください|please put out|verb>。 = Be sure to turn off the stove when you leave. = でる とき は、 かならず ひ を けして ください。
    lesson: transitive-and-intransitive
  zehi:
    adverb: ぜひ = by all means = ぜひ
    example: <東京に|to Tokyo|place><来たら|when you come|time>、<ぜひ|by all means|detail><連絡してください|please get in touch|verb>。 = Do get in touch when you come to Tokyo. = とうきょう に きたら、 ぜひ れんらく して ください。
    lesson: tara
  yappari:
    adverb: やっぱり = as expected, after all = やっぱり
    note: In formal speech and writing, use *やはり*.
    example: <やっぱり|after all|detail><電車で|by train|detail><行こう|let's go|verb>。 = Let's take the train after all. = やっぱり でんしゃ で いこう。
    lesson: volitional
  narubeku:
    adverb: なるべく = as far as possible = なるべく
    example: <なるべく|as far as possible|detail><階段を|the stairs|object><使うようにしています|make a point of using|verb>。 = I try to take the stairs whenever I can. = なるべく かいだん を つかう よう に して います。
    lesson: purpose
  jitsu-wa:
    adverb: 実は = actually, to tell the truth = じつ は
    example: <実は|actually|connector>、<来月|next month|time><引っ越すんです|it is that I move|verb>。 = Actually, I'm moving next month. = じつ は、 らいげつ ひっこす ん です。
    lesson: explaining-with-n-desu
  tokorode:
    conjunction: ところで = by the way = ところで
    example: <ところで|by the way|connector>、<いつ|when|question><出発するんですか|is it that you leave?|verb>。 = By the way, when are you leaving? = ところで、 いつ しゅっぱつ する ん です か。
    lesson: explaining-with-n-desu
