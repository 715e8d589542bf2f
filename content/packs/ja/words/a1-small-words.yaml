level: A1
words:
  kore:
    pronoun: これ = this one = これ
    example: <これは|as for this|topic><いくら|how much|question><ですか|is it?|verb>。 = How much is this? = これ は いくら です か。
    lesson: kore-sore-are
  sore:
    pronoun: それ = that one (near you) = それ
    example: <それは|as for that|topic><塩|salt|complement><です|is|verb>。 = That's salt. = それ は しお です。
    lesson: kore-sore-are
  koko:
    pronoun: ここ = here = ここ
    example: <ここは|as for here|topic><どこ|where|question><ですか|is it?|verb>。 = Where am I? = ここ は どこ です か。
    lesson: kore-sore-are
  doko:
    pronoun: どこ = where = どこ
    example: <レジは|as for the till|topic><どこ|where|question><ですか|is it?|verb>。 = Where is the till? = レジ は どこ です か。
    lesson: kore-sore-are
  dare:
    pronoun: だれ = who = だれ
    example: <だれが|who|question><運転しますか|will drive?|verb>。 = Who is going to drive? = だれ が うんてん します か。
    lesson: wa-vs-ga
  nani:
    pronoun: 何 = what = なに
    note: It is read *なん* (nan) before *です* (desu), *の* (no) and counters.
    example: <何を|what|question><買いますか|will you buy?|verb>。 = What are you going to buy? = なに を かいます か。
    lesson: masu-and-o
  itsu:
    pronoun: いつ = when = いつ
    example: <誕生日は|as for your birthday|topic><いつ|when|question><ですか|is it?|verb>。 = When is your birthday? = たんじょうび は いつ です か。
    lesson: questions-and-negatives
  totemo:
    adverb: とても = very = とても
    example: <このアプリは|as for this app|topic><とても|very|detail><便利|handy|complement><です|is|verb>。 = This app is very handy. = この アプリ は とても べんり です。
    lesson: adjectives
  sukoshi:
    adverb: 少し = a little = すこし
    example: <少し|a little|detail><休みましょう|let's rest|verb>。 = Let's rest a little. = すこし やすみましょう。
    lesson: invitations
  takusan:
    adverb: たくさん = a lot, many = たくさん
    example: <写真を|photos|object><たくさん|a lot|detail><撮りました|took|verb>。 = I took lots of photos. = しゃしん を たくさん とりました。
    lesson: polite-past
  itsumo:
    adverb: いつも = always = いつも
    example: <いつも|always|time><この店で|at this shop|place><食べます|eat|verb>。 = I always eat here. = いつも この みせ で たべます。
    lesson: ni-vs-de
  tokidoki:
    adverb: 時々 = sometimes = ときどき
    example: <時々|sometimes|time><ゲームを|games|object><します|do|verb>。 = I sometimes play video games. = ときどき ゲーム を します。
    lesson: masu-and-o
  amari:
    adverb: あまり = not much, not often = あまり
    note: In this meaning it needs a negative verb or adjective.
    example: <テレビは|as for television|topic><あまり|not much|detail><見ません|don't watch|verb>。 = I don't watch much television. = テレビ は あまり みません。
    lesson: masu-and-o
  mou:
    adverb: もう = already = もう
    example: <もう|already|time><昼ご飯を|lunch|object><食べました|ate|verb>。 = I've already had lunch. = もう ひるごはん を たべました。
    lesson: polite-past
  yukkuri:
    adverb: ゆっくり = slowly, at leisure = ゆっくり
    example: <ゆっくり|slowly|detail><歩いてください|please walk|verb>。 = Please walk slowly. = ゆっくり あるいて ください。
    lesson: te-form
  demo:
    conjunction: でも = but, however = でも
    example: <高いです|it is expensive|complement>。<でも|but|connector>、<おいしいです|it is tasty|complement>。 = It's expensive. But it tastes good. = たかい です。 でも、 おいしい です。
    lesson: adjectives
  kara:
    particle: から = from = から
    example: <会議は|as for the meeting|topic><二時|two o'clock|time><から|from|particle><です|is|verb>。 = The meeting starts at two. = かいぎ は にじ から です。
    lesson: telling-time
  made:
    particle: まで = until, as far as = まで
    example: <空港|the airport|place><まで|as far as|particle><行ってください|please go|verb>。 = To the airport, please. = くうこう まで いって ください。
    lesson: te-form
  arigatou:
    expression: ありがとう = thank you = ありがとう
    note: On its own it is casual. Add *ございます* (gozaimasu) for anyone but friends and family.
    example: <旅行の写真|the photos of the trip|object>、<ありがとう|thanks|expression>。 = Thanks for the photos of the trip. = りょこう の しゃしん、 ありがとう。
    lesson: linking-nouns-with-no
  sumimasen:
    expression: すみません = excuse me, sorry = すみません
    example: <すみません|excuse me|expression>、<出口は|as for the exit|topic><どこ|where|question><ですか|is it?|verb>。 = Excuse me, where is the exit? = すみません、 でぐち は どこ です か。
    lesson: kore-sore-are
  douzo:
    expression: どうぞ = please, go ahead = どうぞ
    note: It offers something. To ask for something, use *ください* (kudasai) or *お願いします* (onegaishimasu).
    example: <どうぞ|go ahead|expression>、<座ってください|please sit|verb>。 = Please have a seat. = どうぞ、 すわって ください。
    lesson: te-form
