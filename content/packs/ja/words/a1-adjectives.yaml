level: A1
words:
  ookii:
    adjective: 大きい = big = おおきい
    forms: { negative: 大きくない, past: 大きかった }
    example: <このシャツは|as for this shirt|topic><少し|a little|detail><大きい|big|complement><です|is|verb>。 = This shirt is a little big. = この シャツ は すこし おおきい です。
    lesson: adjectives
  chiisai:
    adjective: 小さい = small = ちいさい
    forms: { negative: 小さくない, past: 小さかった }
    example: <小さいサイズは|as for a small size|topic><ありますか|is there?|verb>。 = Do you have a small size? = ちいさい サイズ は あります か。
    lesson: adjectives
  takai:
    adjective: 高い = expensive, high = たかい
    forms: { negative: 高くない, past: 高かった }
    example: <タクシーは|as for the taxi|topic><高かったです|was expensive|complement>。 = The taxi was expensive. = タクシー は たかかった です。
    lesson: adjective-tenses
  yasui:
    adjective: 安い = cheap = やすい
    forms: { negative: 安くない, past: 安かった }
    example: <この店は|as for this shop|topic><野菜が|vegetables|subject><安い|cheap|complement><です|are|verb>。 = Vegetables are cheap at this shop. = この みせ は やさい が やすい です。
    lesson: wa-vs-ga
  atarashii:
    adjective: 新しい = new = あたらしい
    forms: { negative: 新しくない, past: 新しかった }
    example: <新しい先生は|as for the new teacher|topic><だれ|who|question><ですか|is it?|verb>。 = Who is the new teacher? = あたらしい せんせい は だれ です か。
    lesson: adjectives
  furui:
    adjective: 古い = old = ふるい
    forms: { negative: 古くない, past: 古かった }
    note: It describes things, not a person's age.
    example: <京都には|in Kyoto|place><古いお寺が|old temples|subject><あります|there are|verb>。 = Kyoto has old temples. = きょうと に は ふるい おてら が あります。
    lesson: adjectives
  ii:
    adjective: いい = good = いい
    forms: { negative: よくない, past: よかった }
    note: Every changed form begins with *よ* (yo).
    example: <いい名前|a good name|complement><ですね|it is, isn't it|verb>。 = That's a nice name. = いい なまえ です ね。
    lesson: adjectives
  warui:
    adjective: 悪い = bad = わるい
    forms: { negative: 悪くない, past: 悪かった }
    example: <今日は|as for today|topic><気分が|feeling|subject><悪い|bad|complement><です|is|verb>。 = I feel unwell today. = きょう は きぶん が わるい です。
    lesson: wa-vs-ga
  atsui:
    adjective: 暑い = hot (weather) = あつい
    forms: { negative: 暑くない, past: 暑かった }
    note: Hot food and objects are *熱い* (atsui), with the same sound but another kanji.
    example: <東京の夏は|as for Tokyo's summer|topic><暑い|hot|complement><です|is|verb>。 = Summer in Tokyo is hot. = とうきょう の なつ は あつい です。
    lesson: adjectives
  samui:
    adjective: 寒い = cold (weather) = さむい
    forms: { negative: 寒くない, past: 寒かった }
    note: Something that is cold to the touch is *冷たい* (tsumetai).
    example: <北海道は|as for Hokkaido|topic><寒かったです|was cold|complement>。 = Hokkaido was cold. = ほっかいどう は さむかった です。
    lesson: adjective-tenses
  tanoshii:
    adjective: 楽しい = fun, enjoyable = たのしい
    forms: { negative: 楽しくない, past: 楽しかった }
    example: <パーティーは|as for the party|topic><楽しかったですか|was it fun?|complement>。 = Was the party fun? = パーティー は たのしかった です か。
    lesson: adjective-tenses
  omoshiroi:
    adjective: おもしろい = interesting, funny = おもしろい
    forms: { negative: おもしろくない, past: おもしろかった }
    example: <ケンさんは|as for Ken|topic><おもしろい人|a funny person|complement><です|is|verb>。 = Ken is a funny person. = ケン さん は おもしろい ひと です。
    lesson: adjectives
  muzukashii:
    adjective: 難しい = difficult = むずかしい
    forms: { negative: 難しくない, past: 難しかった }
    example: <テストは|as for the test|topic><難しくなかったです|was not difficult|complement>。 = The test wasn't difficult. = テスト は むずかしくなかった です。
    lesson: adjective-tenses
  isogashii:
    adjective: 忙しい = busy = いそがしい
    forms: { negative: 忙しくない, past: 忙しかった }
    example: <今週は|as for this week|topic><忙しくないです|am not busy|complement>。 = I'm not busy this week. = こんしゅう は いそがしくない です。
    lesson: adjective-tenses
  chikai:
    adjective: 近い = near = ちかい
    forms: { negative: 近くない, past: 近かった }
    example: <家は|as for my home|topic><駅から|from the station|place><近い|near|complement><です|is|verb>。 = My home is near the station. = いえ は えき から ちかい です。
    lesson: adjectives
  tooi:
    adjective: 遠い = far = とおい
    forms: { negative: 遠くない, past: 遠かった }
    example: <空港は|as for the airport|topic><遠い|far|complement><ですか|is it?|verb>。 = Is the airport far? = くうこう は とおい です か。
    lesson: adjectives
  itai:
    adjective: 痛い = painful = いたい
    forms: { negative: 痛くない, past: 痛かった }
    example: <おなかが|stomach|subject><痛い|painful|complement><です|is|verb>。 = My stomach hurts. = おなか が いたい です。
    lesson: wa-vs-ga
  shiroi:
    adjective: 白い = white = しろい
    forms: { negative: 白くない, past: 白かった }
    example: <白い靴を|white shoes|object><買いました|bought|verb>。 = I bought some white shoes. = しろい くつ を かいました。
    lesson: adjectives
  akai:
    adjective: 赤い = red = あかい
    forms: { negative: 赤くない, past: 赤かった }
    example: <顔が|face|subject><赤い|red|complement><ですよ|is, you know|verb>。 = Your face is red. = かお が あかい です よ。
    lesson: wa-vs-ga
  suki:
    adjective: 好き = liked, favourite = すき
    forms: { before a noun: 好きな }
    note: It is an adjective, so the thing you like takes *が* (ga).
    example: <好きな色は|as for my favourite colour|topic><緑|green|complement><です|is|verb>。 = My favourite colour is green. = すき な いろ は みどり です。
    lesson: likes-with-ga
  kirai:
    adjective: 嫌い = disliked = きらい
    forms: { before a noun: 嫌いな }
    example: <弟は|as for my brother|topic><にんじんが|carrots|subject><嫌い|disliked|complement><です|are|verb>。 = My little brother hates carrots. = おとうと は にんじん が きらい です。
    lesson: likes-with-ga
  kirei:
    adjective: きれい = beautiful, clean = きれい
    forms: { before a noun: きれいな }
    note: It ends in *い* (i) but is a na-adjective.
    example: <花火は|as for the fireworks|topic><きれい|beautiful|complement><でした|were|verb>。 = The fireworks were beautiful. = はなび は きれい でした。
    lesson: adjective-tenses
  shizuka:
    adjective: 静か = quiet = しずか
    forms: { before a noun: 静かな }
    example: <静かなカフェで|in a quiet café|place><勉強します|study|verb>。 = I study in a quiet café. = しずか な カフェ で べんきょう します。
    lesson: adjectives
  genki:
    adjective: 元気 = well, energetic = げんき
    forms: { before a noun: 元気な }
    example: <祖母は|as for my grandmother|topic><とても|very|detail><元気|well|complement><です|is|verb>。 = My grandmother is very well. = そぼ は とても げんき です。
    lesson: adjectives
  jouzu:
    adjective: 上手 = skilful, good at = じょうず
    forms: { before a noun: 上手な }
    note: Use it to praise others. For your own strengths, say *得意* (tokui).
    example: <絵が|pictures|subject><上手|skilful|complement><ですね|are, aren't they|verb>。 = You're good at drawing. = え が じょうず です ね。
    lesson: likes-with-ga
