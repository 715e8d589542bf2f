level: A2
words:
  benri:
    adjective: 便利 = convenient, handy = べんり
    forms: { before a noun: 便利な }
    example: <地下鉄のほうが|the subway's side|subject><便利|convenient|complement><です|is|verb>。 = The subway is more convenient. = ちかてつ の ほう が べんり です。
    lesson: comparisons
  kantan:
    adjective: 簡単 = easy, simple = かんたん
    forms: { before a noun: 簡単な }
    example: <この料理は|as for this dish|topic><簡単で|simple and|complement><おいしいです|is tasty|complement>。 = This dish is simple and tasty. = この りょうり は かんたん で おいしい です。
    lesson: linking-with-te
  taisetsu:
    adjective: 大切 = important, precious = たいせつ
    forms: { before a noun: 大切な }
    example: <睡眠は|as for sleep|topic><大切だと|that it is important|object><思います|I think|verb>。 = I think sleep is important. = すいみん は たいせつ だ と おもいます。
    lesson: quoting
  daijoubu:
    adjective: 大丈夫 = all right = だいじょうぶ
    forms: { before a noun: 大丈夫な }
    note: In reply to an offer it usually means "No, thank you".
    example: <うん|yeah|expression>、<もう|already|time><大丈夫|all right|complement><だよ|am|verb>。 = Yeah, I'm all right now. = うん、 もう だいじょうぶ だ よ。
    lesson: plain-vs-polite
  taihen:
    adjective: 大変 = hard, tough = たいへん
    forms: { before a noun: 大変な }
    example: <引っ越しは|as for the move|topic><大変|tough|complement><だった|was|verb>。 = Moving house was hard work. = ひっこし は たいへん だった。
    lesson: plain-vs-polite
  shinsetsu:
    adjective: 親切 = kind, helpful = しんせつ
    forms: { before a noun: 親切な }
    example: <旅行で会った人は|the people I met on the trip|topic><みんな|all|detail><親切|kind|complement><でした|were|verb>。 = Everyone I met on the trip was kind. = りょこう で あった ひと は みんな しんせつ でした。
    lesson: relative-clauses
  yuumei:
    adjective: 有名 = famous = ゆうめい
    forms: { before a noun: 有名な }
    example: <有名な店なので|as it is a famous shop|detail>、<いつも|always|time><混んでいます|is crowded|verb>。 = It's a famous place, so it's always crowded. = ゆうめい な みせ な ので、 いつも こんで います。
    lesson: reasons
  hima:
    adjective: 暇 = free, not busy = ひま
    forms: { before a noun: 暇な }
    example: <今晩|tonight|time>、<暇|free?|complement>？ = Are you free tonight? = こんばん、 ひま？
    lesson: plain-vs-polite
  hayai:
    adjective: 早い = early = はやい
    forms: { negative: 早くない, past: 早かった }
    note: For "fast", the same sound is written *速い* (はやい).
    example: <明日は|as for tomorrow|topic><早い|early|complement><から|so|connector>、<もう|now|time><寝ます|will sleep|verb>。 = I have an early start tomorrow, so I'm off to bed. = あした は はやい から、 もう ねます。
    lesson: reasons
  osoi:
    adjective: 遅い = slow, late = おそい
    forms: { negative: 遅くない, past: 遅かった }
    example: <バスは|as for the bus|topic><地下鉄より|than the subway|detail><遅い|slow|complement><です|is|verb>。 = The bus is slower than the subway. = バス は ちかてつ より おそい です。
    lesson: comparisons
  omoi:
    adjective: 重い = heavy = おもい
    forms: { negative: 重くない, past: 重かった }
    example: <どちらの箱が|which box|question><重い|heavy|complement><ですか|is?|verb>。 = Which box is heavier? = どちら の はこ が おもい です か。
    lesson: comparisons
  karui:
    adjective: 軽い = light (in weight) = かるい
    forms: { negative: 軽くない, past: 軽かった }
    example: <軽いパソコンが|a light computer|subject><ほしい|wanted|complement><です|is|verb>。 = I want a light laptop. = かるい パソコン が ほしい です。
    lesson: wanting
  hiroi:
    adjective: 広い = spacious, wide = ひろい
    forms: { negative: 広くない, past: 広かった }
    example: <台所は|as for the kitchen|topic><広くて|spacious and|complement><明るいです|is bright|complement>。 = The kitchen is spacious and bright. = だいどころ は ひろくて あかるい です。
    lesson: linking-with-te
  ooi:
    adjective: 多い = many, much = おおい
    forms: { negative: 多くない, past: 多かった }
    note: It does not normally stand alone before a noun. For "many people", say *たくさんの人* (たくさんのひと).
    example: <今年は|this year|time><去年より|than last year|detail><雪が|snow|subject><多いです|is plentiful|complement>。 = There's more snow this year than last. = ことし は きょねん より ゆき が おおい です。
    lesson: comparisons
  yasashii:
    adjective: 優しい = gentle, kind = やさしい
    forms: { negative: 優しくない, past: 優しかった }
    example: <優しい人だと|that she is a kind person|object><思います|I think|verb>。 = I think she's a kind person. = やさしい ひと だ と おもいます。
    lesson: quoting
  ureshii:
    adjective: うれしい = glad, happy = うれしい
    forms: { negative: うれしくない, past: うれしかった }
    example: <手紙を|a letter|object><もらって|receiving|verb>、<うれしかったです|was glad|complement>。 = I was happy to get your letter. = てがみ を もらって、 うれしかった です。
    lesson: giving-and-receiving
  kowai:
    adjective: 怖い = scary, afraid = こわい
    forms: { negative: 怖くない, past: 怖かった }
    note: Keep the first vowel clear, or it may be heard as *かわいい*, "cute".
    example: <怖い映画は|as for scary films|topic><見たくないです|don't want to watch|verb>。 = I don't want to watch a scary film. = こわい えいが は みたくない です。
    lesson: wanting
  nemui:
    adjective: 眠い = sleepy = ねむい
    forms: { negative: 眠くない, past: 眠かった }
    example: <眠い|sleepy|complement><ので|so|connector>、<コーヒーを|coffee|object><飲みます|will drink|verb>。 = I'm sleepy, so I'll have a coffee. = ねむい ので、 コーヒー を のみます。
    lesson: reasons
  mada:
    adverb: まだ = still, not yet = まだ
    note: For "not yet", use the te-form with *いません* and not the past tense.
    example: <まだ|yet|time><決めていません|have not decided|verb>。 = I haven't decided yet. = まだ きめて いません。
    lesson: te-iru
  motto:
    adverb: もっと = more = もっと
    example: <もっと|more|detail><日本語を|Japanese|object><話したいです|want to speak|verb>。 = I want to speak more Japanese. = もっと にほんご を はなしたい です。
    lesson: wanting
  tabun:
    adverb: たぶん = probably = たぶん
    example: <たぶん|probably|detail><間に合うと|that we'll be in time|object><思います|I think|verb>。 = I think we'll probably make it. = たぶん まにあう と おもいます。
    lesson: quoting
  zenzen:
    adverb: 全然 = not at all = ぜんぜん
    example: <全然|at all|detail><知らなかった|didn't know|verb>。 = I had no idea. = ぜんぜん しらなかった。
    lesson: plain-vs-polite
  hajimete:
    adverb: 初めて = for the first time = はじめて
    example: <初めて|for the first time|time><雪を|snow|object><見た|saw|verb>。 = I saw snow for the first time. = はじめて ゆき を みた。
    lesson: ta-form
  sugu:
    adverb: すぐ = at once, soon = すぐ
    example: <すぐ|at once|time><行く|will go|verb><ね|okay?|particle>。 = I'll be right there. = すぐ いく ね。
    lesson: plain-vs-polite
  zutto:
    adverb: ずっと = all the time, by far = ずっと
    example: <こちらのほうが|this one|subject><ずっと|by far|detail><安いです|is cheap|complement>。 = This one is far cheaper. = こちら の ほう が ずっと やすい です。
    lesson: comparisons
  ichiban:
    adverb: 一番 = most, number one = いちばん
    example: <一番近い駅は|as for the nearest station|topic><どこ|where|question><ですか|is it?|verb>。 = Where is the nearest station? = いちばん ちかい えき は どこ です か。
    lesson: comparisons
  dakara:
    conjunction: だから = so, that is why = だから
    example: <寝坊した|I overslept|verb>。<だから|so|connector>、<走ってきた|came running|verb>。 = I overslept. So I ran here. = ねぼう した。 だから、 はしって きた。
    lesson: reasons
  sorekara:
    conjunction: それから = and then, and also = それから
    example: <銀行に|to the bank|place><行って|go and|verb>、<それから|then|connector><買い物を|shopping|object><します|will do|verb>。 = I'll go to the bank and then do the shopping. = ぎんこう に いって、 それから かいもの を します。
    lesson: linking-with-te
