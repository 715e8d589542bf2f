level: A2
words:
  sumu:
    verb: 住む = to live, to reside = すむ
    forms: { polite: 住みます, te-form: 住んで, plain negative: 住まない }
    example: <海の近くに|near the sea|place><住みたいです|want to live|verb>。 = I want to live near the sea. = うみ の ちかく に すみたい です。
    lesson: wanting
  shiru:
    verb: 知る = to know, to find out = しる
    forms: { polite: 知ります, te-form: 知って, plain negative: 知らない }
    note: Say *知っています* (しっています) for "I know" but *知りません* (しりません) for "I don't know".
    example: <この歌を|this song|object><知っていますか|do you know?|verb>。 = Do you know this song? = この うた を しって います か。
    lesson: te-iru
  motsu:
    verb: 持つ = to hold, to have = もつ
    forms: { polite: 持ちます, te-form: 持って, plain negative: 持たない }
    example: <ペンを|a pen|object><持っていますか|do you have?|verb>。 = Do you have a pen? = ペン を もって います か。
    lesson: te-iru
  omou:
    verb: 思う = to think = おもう
    forms: { polite: 思います, te-form: 思って, plain negative: 思わない }
    example: <いい考えだと|that it is a good idea|object><思います|I think|verb>。 = I think it's a good idea. = いい かんがえ だ と おもいます。
    lesson: quoting
  iu:
    verb: 言う = to say = いう
    forms: { polite: 言います, te-form: 言って, plain negative: 言わない }
    example: <これは|as for this|topic><日本語で|in Japanese|detail><何と|as what|question><言いますか|do you say?|verb>。 = What do you call this in Japanese? = これ は にほんご で なん と いいます か。
    lesson: quoting
  wasureru:
    verb: 忘れる = to forget, to leave behind = わすれる
    forms: { polite: 忘れます, te-form: 忘れて, plain negative: 忘れない }
    example: <ごめん|sorry|expression>、<パスワードを|the password|object><忘れた|forgot|verb>。 = Sorry, I forgot the password. = ごめん、 パスワード を わすれた。
    lesson: plain-vs-polite
  oboeru:
    verb: 覚える = to memorise, to learn = おぼえる
    forms: { polite: 覚えます, te-form: 覚えて, plain negative: 覚えない }
    note: For "I remember", use the state *覚えています* (おぼえています).
    example: <漢字を覚えるのは|as for learning kanji|topic><楽しい|fun|complement><です|is|verb>。 = Learning kanji is fun. = かんじ を おぼえる の は たのしい です。
    lesson: dictionary-form
  kasu:
    verb: 貸す = to lend = かす
    forms: { polite: 貸します, te-form: 貸して, plain negative: 貸さない }
    example: <友達に|to a friend|recipient><車を|my car|object><貸しています|have lent|verb>。 = I've lent my car to a friend. = ともだち に くるま を かして います。
    lesson: te-iru
  kariru:
    verb: 借りる = to borrow, to rent = かりる
    forms: { polite: 借ります, te-form: 借りて, plain negative: 借りない }
    example: <充電器を|a charger|object><借りてもいいですか|may I borrow?|verb>。 = May I borrow your charger? = じゅうでんき を かりて も いい です か。
    lesson: permission
  ageru:
    verb: あげる = to give (to someone else) = あげる
    forms: { polite: あげます, te-form: あげて, plain negative: あげない }
    example: <母の日に|on Mother's Day|time><何を|what|question><あげますか|will you give?|verb>。 = What are you giving for Mother's Day? = はは の ひ に なに を あげます か。
    lesson: giving-and-receiving
  kureru:
    verb: くれる = to give (to me) = くれる
    forms: { polite: くれます, te-form: くれて, plain negative: くれない }
    note: The receiver is always you or someone on your side.
    example: <隣の人が|my neighbour|subject><みかんを|mandarins|object><くれました|gave me|verb>。 = My neighbour gave me some mandarins. = となり の ひと が みかん を くれました。
    lesson: giving-and-receiving
  morau:
    verb: もらう = to receive = もらう
    forms: { polite: もらいます, te-form: もらって, plain negative: もらわない }
    example: <これは|as for this|topic><祖母にもらった指輪|a ring I got from my grandmother|complement><です|is|verb>。 = This is a ring I got from my grandmother. = これ は そぼ に もらった ゆびわ です。
    lesson: relative-clauses
  tetsudau:
    verb: 手伝う = to help = てつだう
    forms: { polite: 手伝います, te-form: 手伝って, plain negative: 手伝わない }
    example: <週末は|at weekends|time><父の店を|my father's shop|object><手伝っています|help with|verb>。 = I help out in my father's shop at weekends. = しゅうまつ は ちち の みせ を てつだって います。
    lesson: te-iru
  kiru:
    verb: 着る = to wear, to put on = きる
    forms: { polite: 着ます, te-form: 着て, plain negative: 着ない }
    note: It is for clothes that hang from the shoulders. Shoes and trousers take *はく*, and hats take *かぶる*.
    example: <着物を|a kimono|object><着たことが|having worn|subject><ありません|there isn't|verb>。 = I've never worn a kimono. = きもの を きた こと が ありません。
    lesson: ta-form
  arau:
    verb: 洗う = to wash = あらう
    forms: { polite: 洗います, te-form: 洗って, plain negative: 洗わない }
    example: <お皿は|as for the plates|topic><洗わなくてもいいです|need not wash|verb>。 = You don't have to wash the dishes. = おさら は あらわなくて も いい です。
    lesson: obligation
  oyogu:
    verb: 泳ぐ = to swim = およぐ
    forms: { polite: 泳ぎます, te-form: 泳いで, plain negative: 泳がない }
    example: <この川で|in this river|place><泳ぐことが|swimming|subject><できます|is possible|verb>。 = You can swim in this river. = この かわ で およぐ こと が できます。
    lesson: dictionary-form
  asobu:
    verb: 遊ぶ = to play, to spend time with friends = あそぶ
    forms: { polite: 遊びます, te-form: 遊んで, plain negative: 遊ばない }
    note: Adults use it for socialising. It is not used for playing sports or instruments.
    example: <土曜日|Saturday|time>、<一緒に|together|detail><遊ばない|won't you hang out?|verb>？ = Want to hang out on Saturday? = どようび、 いっしょ に あそばない？
    lesson: plain-vs-polite
  sagasu:
    verb: 探す = to look for = さがす
    forms: { polite: 探します, te-form: 探して, plain negative: 探さない }
    example: <アルバイトを|a part-time job|object><探しています|am looking for|verb>。 = I'm looking for a part-time job. = アルバイト を さがして います。
    lesson: te-iru
  tsukareru:
    verb: 疲れる = to get tired = つかれる
    forms: { polite: 疲れます, te-form: 疲れて, plain negative: 疲れない }
    note: For "I'm tired", use the past *疲れました* (つかれました).
    example: <今日は|today|time><本当に|really|detail><疲れた|got tired|verb>。 = I'm really tired today. = きょう は ほんとう に つかれた。
    lesson: plain-vs-polite
  okureru:
    verb: 遅れる = to be late = おくれる
    forms: { polite: 遅れます, te-form: 遅れて, plain negative: 遅れない }
    example: <授業に|for class|detail><遅れないでください|please don't be late|verb>。 = Please don't be late for class. = じゅぎょう に おくれないで ください。
    lesson: nai-form
  owaru:
    verb: 終わる = to end = おわる
    forms: { polite: 終わります, te-form: 終わって, plain negative: 終わらない }
    example: <仕事が|work|subject><終わってから|after it ends|time>、<電話します|will phone|verb>。 = I'll call after work. = しごと が おわって から、 でんわ します。
    lesson: linking-with-te
  naru:
    verb: なる = to become = なる
    forms: { polite: なります, te-form: なって, plain negative: ならない }
    example: <看護師に|a nurse|complement><なりたいです|want to become|verb>。 = I want to become a nurse. = かんごし に なりたい です。
    lesson: wanting
  narau:
    verb: 習う = to learn, to take lessons in = ならう
    forms: { polite: 習います, te-form: 習って, plain negative: 習わない }
    example: <去年から|since last year|time><空手を|karate|object><習っています|am learning|verb>。 = I've been taking karate lessons since last year. = きょねん から からて を ならって います。
    lesson: te-iru
  dekakeru:
    verb: 出かける = to go out = でかける
    forms: { polite: 出かけます, te-form: 出かけて, plain negative: 出かけない }
    example: <台風の日は|on typhoon days|time><出かけないほうがいいです|had better not go out|verb>。 = You'd better not go out during a typhoon. = たいふう の ひ は でかけない ほう が いい です。
    lesson: obligation
