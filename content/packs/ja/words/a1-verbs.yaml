level: A1
words:
  taberu:
    verb: 食べる = to eat = たべる
    forms: { polite: 食べます, te-form: 食べて, plain negative: 食べない }
    example: <ラーメンを|ramen|object><食べませんか|won't you eat?|verb>。 = How about some ramen? = ラーメン を たべません か。
    lesson: invitations
  nomu:
    verb: 飲む = to drink = のむ
    forms: { polite: 飲みます, te-form: 飲んで, plain negative: 飲まない }
    note: It is also the verb for taking medicine, even tablets.
    example: <毎朝|every morning|time><紅茶を|black tea|object><飲みます|drink|verb>。 = I drink tea every morning. = まいあさ こうちゃ を のみます。
    lesson: masu-and-o
  iku:
    verb: 行く = to go = いく
    forms: { polite: 行きます, te-form: 行って, plain negative: 行かない }
    note: Its te-form is the irregular *行って* (itte).
    example: <来週|next week|time>、<大阪に|to Osaka|place><行きます|will go|verb>。 = I'm going to Osaka next week. = らいしゅう、 おおさか に いきます。
    lesson: ni-vs-de
  kuru:
    verb: 来る = to come = くる
    forms: { polite: 来ます（きます）, te-form: 来て（きて）, plain negative: 来ない（こない） }
    note: It means movement towards where the speaker is. For "I'm coming!", say *今行きます* (ima ikimasu).
    example: <また|again|time><来てください|please come|verb>。 = Please come again. = また きて ください。
    lesson: te-form
  kaeru:
    verb: 帰る = to go home, to return = かえる
    forms: { polite: 帰ります, te-form: 帰って, plain negative: 帰らない }
    note: It looks like a ru-verb but is a u-verb.
    example: <五時に|at five|time><帰ります|go home|verb>。 = I go home at five. = ごじ に かえります。
    lesson: telling-time
  miru:
    verb: 見る = to see, to watch = みる
    forms: { polite: 見ます, te-form: 見て, plain negative: 見ない }
    example: <サッカーの試合を|a football match|object><見ました|watched|verb>。 = I watched a football match. = サッカー の しあい を みました。
    lesson: polite-past
  kiku:
    verb: 聞く = to listen, to ask = きく
    forms: { polite: 聞きます, te-form: 聞いて, plain negative: 聞かない }
    note: What you listen to takes *を* (o), and the person you ask takes *に* (ni).
    example: <よく|often|detail><ラジオを|the radio|object><聞きます|listen to|verb>。 = I often listen to the radio. = よく ラジオ を ききます。
    lesson: masu-and-o
  hanasu:
    verb: 話す = to speak = はなす
    forms: { polite: 話します, te-form: 話して, plain negative: 話さない }
    example: <電話で|by phone|detail><母と|with my mother|detail><話しました|spoke|verb>。 = I spoke to my mother on the phone. = でんわ で はは と はなしました。
    lesson: polite-past
  yomu:
    verb: 読む = to read = よむ
    forms: { polite: 読みます, te-form: 読んで, plain negative: 読まない }
    example: <漫画を|manga|object><読みますか|do you read?|verb>。 = Do you read manga? = まんが を よみます か。
    lesson: masu-and-o
  kaku:
    verb: 書く = to write = かく
    forms: { polite: 書きます, te-form: 書いて, plain negative: 書かない }
    example: <ひらがなで|in hiragana|detail><書いてください|please write|verb>。 = Please write it in hiragana. = ひらがな で かいて ください。
    lesson: te-form
  kau:
    verb: 買う = to buy = かう
    forms: { polite: 買います, te-form: 買って, plain negative: 買わない }
    example: <新しいパソコンを|a new computer|object><買いました|bought|verb>。 = I bought a new computer. = あたらしい パソコン を かいました。
    lesson: polite-past
  suru:
    verb: する = to do = する
    forms: { polite: します, te-form: して, plain negative: しない }
    example: <今晩|tonight|time>、<宿題を|homework|object><します|will do|verb>。 = I'll do my homework tonight. = こんばん、 しゅくだい を します。
    lesson: masu-and-o
  aru:
    verb: ある = to exist, to have (things) = ある
    forms: { polite: あります, te-form: あって, plain negative: ない }
    example: <英語のメニューは|as for an English menu|topic><ありますか|is there?|verb>。 = Do you have an English menu? = えいご の メニュー は あります か。
    lesson: aru-and-iru
  iru:
    verb: いる = to exist, to be (people and animals) = いる
    forms: { polite: います, te-form: いて, plain negative: いない }
    example: <今|now|time>、<どこに|where|question><いますか|are you?|verb>。 = Where are you now? = いま、 どこ に います か。
    lesson: aru-and-iru
  wakaru:
    verb: わかる = to understand = わかる
    forms: { polite: わかります, te-form: わかって, plain negative: わからない }
    note: What you understand takes *が* (ga), not *を* (o).
    example: <この言葉の意味が|this word's meaning|subject><わかりません|is not understood|verb>。 = I don't understand this word. = この ことば の いみ が わかりません。
    lesson: likes-with-ga
  okiru:
    verb: 起きる = to get up = おきる
    forms: { polite: 起きます, te-form: 起きて, plain negative: 起きない }
    example: <毎朝|every morning|time><五時半に|at half past five|time><起きます|get up|verb>。 = I get up at half past five every morning. = まいあさ ごじ はん に おきます。
    lesson: telling-time
  neru:
    verb: 寝る = to sleep, to go to bed = ねる
    forms: { polite: 寝ます, te-form: 寝て, plain negative: 寝ない }
    example: <昨日は|yesterday|time><よく|well|detail><寝ました|slept|verb>。 = I slept well last night. = きのう は よく ねました。
    lesson: polite-past
  au:
    verb: 会う = to meet = あう
    forms: { polite: 会います, te-form: 会って, plain negative: 会わない }
    note: The person you meet takes *に* (ni) or *と* (to), never *を* (o).
    example: <駅で|at the station|place><先生に|my teacher|recipient><会いました|met|verb>。 = I met my teacher at the station. = えき で せんせい に あいました。
    lesson: polite-past
  matsu:
    verb: 待つ = to wait = まつ
    forms: { polite: 待ちます, te-form: 待って, plain negative: 待たない }
    example: <次のバスを|the next bus|object><待ちましょう|let's wait for|verb>。 = Let's wait for the next bus. = つぎ の バス を まちましょう。
    lesson: invitations
  tsukuru:
    verb: 作る = to make = つくる
    forms: { polite: 作ります, te-form: 作って, plain negative: 作らない }
    example: <だれが|who|question><このケーキを|this cake|object><作りましたか|made?|verb>。 = Who made this cake? = だれ が この ケーキ を つくりました か。
    lesson: wa-vs-ga
  tsukau:
    verb: 使う = to use = つかう
    forms: { polite: 使います, te-form: 使って, plain negative: 使わない }
    example: <このタオルを|this towel|object><使ってください|please use|verb>。 = Please use this towel. = この タオル を つかって ください。
    lesson: te-form
  hataraku:
    verb: 働く = to work = はたらく
    forms: { polite: 働きます, te-form: 働いて, plain negative: 働かない }
    example: <九時から|from nine|time><五時まで|until five|time><働きます|work|verb>。 = I work from nine to five. = くじ から ごじ まで はたらきます。
    lesson: telling-time
  aruku:
    verb: 歩く = to walk = あるく
    forms: { polite: 歩きます, te-form: 歩いて, plain negative: 歩かない }
    example: <駅まで|as far as the station|place><歩きましょう|let's walk|verb>。 = Let's walk to the station. = えき まで あるきましょう。
    lesson: invitations
  noru:
    verb: 乗る = to ride, to get on = のる
    forms: { polite: 乗ります, te-form: 乗って, plain negative: 乗らない }
    note: The vehicle takes *に* (ni).
    example: <新宿で|at Shinjuku|place><バスに|onto the bus|place><乗ります|get on|verb>。 = I get on the bus at Shinjuku. = しんじゅく で バス に のります。
    lesson: ni-vs-de
  hairu:
    verb: 入る = to enter = はいる
    forms: { polite: 入ります, te-form: 入って, plain negative: 入らない }
    example: <どうぞ|go ahead|expression>、<入ってください|please enter|verb>。 = Please come in. = どうぞ、 はいって ください。
    lesson: te-form
  suwaru:
    verb: 座る = to sit down = すわる
    forms: { polite: 座ります, te-form: 座って, plain negative: 座らない }
    example: <あのベンチに|on that bench|place><座りましょう|let's sit|verb>。 = Let's sit on that bench. = あの ベンチ に すわりましょう。
    lesson: invitations
  akeru:
    verb: 開ける = to open (something) = あける
    forms: { polite: 開けます, te-form: 開けて, plain negative: 開けない }
    example: <窓を|the window|object><開けましょうか|shall I open?|verb>。 = Shall I open the window? = まど を あけましょう か。
    lesson: invitations
  oshieru:
    verb: 教える = to teach, to tell = おしえる
    forms: { polite: 教えます, te-form: 教えて, plain negative: 教えない }
    example: <電話番号を|phone number|object><教えてください|please tell|verb>。 = Please tell me your phone number. = でんわ ばんごう を おしえて ください。
    lesson: te-form
