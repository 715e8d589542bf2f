level: B1
words:
  kimeru:
    verb: 決める = to decide = きめる
    forms: { polite: 決めます, te-form: 決めて, plain negative: 決めない }
    example: <先に|first|time><日にちを|the date|object><決めよう|let's decide|verb>。 = Let's settle on the date first. = さき に ひにち を きめよう。
    lesson: volitional
  erabu:
    verb: 選ぶ = to choose = えらぶ
    forms: { polite: 選びます, te-form: 選んで, plain negative: 選ばない }
    example: <飲み物が|a drink|subject><一つ|one|detail><選べます|can be chosen|verb>。 = You can choose one drink. = のみもの が ひとつ えらべます。
    lesson: potential
  tsuzukeru:
    verb: 続ける = to continue (something) = つづける
    forms: { polite: 続けます, te-form: 続けて, plain negative: 続けない }
    example: <卒業してからも|even after graduating|time><勉強を|my studies|object><続けるつもりです|intend to continue|verb>。 = I intend to keep studying after I graduate. = そつぎょう して から も べんきょう を つづける つもり です。
    lesson: volitional
  shiraberu:
    verb: 調べる = to look up, to investigate = しらべる
    forms: { polite: 調べます, te-form: 調べて, plain negative: 調べない }
    example: <駅員が|a station attendant|subject><時間を|the time|object><調べてくれました|kindly looked up|verb>。 = A station attendant looked up the time for me. = えきいん が じかん を しらべて くれました。
    lesson: favours
  nareru:
    verb: 慣れる = to get used to = なれる
    forms: { polite: 慣れます, te-form: 慣れて, plain negative: 慣れない }
    note: What you get used to takes *に*.
    example: <仕事に|to the job|detail><慣れれば|if you get used|verb>、<楽になります|it becomes easy|verb>。 = It gets easier once you're used to the job. = しごと に なれれば、 らく に なります。
    lesson: ba-and-nara
  maniau:
    verb: 間に合う = to be in time = まにあう
    forms: { polite: 間に合います, te-form: 間に合って, plain negative: 間に合わない }
    example: <終電に間に合うように|so as to catch the last train|detail>、<走りました|ran|verb>。 = I ran to catch the last train. = しゅうでん に まにあう よう に、 はしりました。
    lesson: purpose
  machigaeru:
    verb: 間違える = to get wrong, to mistake = まちがえる
    forms: { polite: 間違えます, te-form: 間違えて, plain negative: 間違えない }
    example: <電車を|the train|object><間違えたんです|it is that I mistook|verb>。 = The thing is, I took the wrong train. = でんしゃ を まちがえた ん です。
    lesson: explaining-with-n-desu
  kawaru:
    verb: 変わる = to change (by itself) = かわる
    forms: { polite: 変わります, te-form: 変わって, plain negative: 変わらない }
    note: To change something yourself, use *変える* (かえる).
    example: <信号が|the traffic light|subject><青に|to green|complement><変わりました|changed|verb>。 = The light has turned green. = しんごう が あお に かわりました。
    lesson: transitive-and-intransitive
  fueru:
    verb: 増える = to increase = ふえる
    forms: { polite: 増えます, te-form: 増えて, plain negative: 増えない }
    example: <観光客が|tourists|subject><増えているそうです|I hear they are increasing|verb>。 = I hear that tourist numbers are rising. = かんこうきゃく が ふえて いる そう です。
    lesson: appearance-and-hearsay
  heru:
    verb: 減る = to decrease = へる
    forms: { polite: 減ります, te-form: 減って, plain negative: 減らない }
    example: <運動すると|when you exercise|detail>、<ストレスが|stress|subject><減ります|decreases|verb>。 = Exercise reduces stress. = うんどう する と、 ストレス が へります。
    lesson: tara
  mitsukaru:
    verb: 見つかる = to be found = みつかる
    forms: { polite: 見つかります, te-form: 見つかって, plain negative: 見つからない }
    example: <なくした鍵が|the key I lost|subject><見つかりました|was found|verb>。 = The key I lost has turned up. = なくした かぎ が みつかりました。
    lesson: transitive-and-intransitive
  kowareru:
    verb: 壊れる = to break, to stop working = こわれる
    forms: { polite: 壊れます, te-form: 壊れて, plain negative: 壊れない }
    example: <エアコンが|the air conditioner|subject><壊れているんですが|it is that it is broken|verb>。 = I'm afraid the air conditioner is broken. = エアコン が こわれて いる ん です が。
    lesson: explaining-with-n-desu
  naosu:
    verb: 直す = to fix, to correct = なおす
    forms: { polite: 直します, te-form: 直して, plain negative: 直さない }
    example: <先生に|by my teacher|detail><作文を|my essay|object><直してもらいました|had it corrected|verb>。 = I had my teacher correct my essay. = せんせい に さくぶん を なおして もらいました。
    lesson: favours
  tanomu:
    verb: 頼む = to request, to order = たのむ
    forms: { polite: 頼みます, te-form: 頼んで, plain negative: 頼まない }
    example: <母に|by my mother|detail><買い物を|shopping|object><頼まれました|was asked|verb>。 = My mother asked me to do the shopping. = はは に かいもの を たのまれました。
    lesson: passive
  sasou:
    verb: 誘う = to invite along = さそう
    forms: { polite: 誘います, te-form: 誘って, plain negative: 誘わない }
    example: <先輩に|by a senior colleague|detail><食事に|to a meal|detail><誘われました|was invited|verb>。 = A senior colleague invited me for a meal. = せんぱい に しょくじ に さそわれました。
    lesson: passive
  kotowaru:
    verb: 断る = to refuse = ことわる
    forms: { polite: 断ります, te-form: 断って, plain negative: 断らない }
    example: <どうして|why|question><断ったんですか|is it that you refused?|verb>。 = How come you turned it down? = どうして ことわった ん です か。
    lesson: explaining-with-n-desu
  ayamaru:
    verb: 謝る = to apologise = あやまる
    forms: { polite: 謝ります, te-form: 謝って, plain negative: 謝らない }
    example: <明日|tomorrow|time>、<彼女に|to her|recipient><謝ろうと思います|I think I'll apologise|verb>。 = I think I'll apologise to her tomorrow. = あした、 かのじょ に あやまろう と おもいます。
    lesson: volitional
  tsutaeru:
    verb: 伝える = to pass on, to convey = つたえる
    forms: { polite: 伝えます, te-form: 伝えて, plain negative: 伝えない }
    example: <田中さんに|to Ms Tanaka|recipient><伝えていただけませんか|could you pass it on?|verb>。 = Could you pass that on to Ms Tanaka? = たなか さん に つたえて いただけません か。
    lesson: favours
  komaru:
    verb: 困る = to be in difficulty = こまる
    forms: { polite: 困ります, te-form: 困って, plain negative: 困らない }
    example: <困ったら|if you are in trouble|detail>、<いつでも|any time|time><電話してください|please phone|verb>。 = Call me any time if you're in trouble. = こまったら、 いつ でも でんわ して ください。
    lesson: tara
  todoku:
    verb: 届く = to be delivered, to reach = とどく
    forms: { polite: 届きます, te-form: 届いて, plain negative: 届かない }
    example: <実家から|from my parents' home|place><荷物が|a parcel|subject><届きました|arrived|verb>。 = A parcel came from my parents. = じっか から にもつ が とどきました。
    lesson: transitive-and-intransitive
  niau:
    verb: 似合う = to suit, to look good on = にあう
    forms: { polite: 似合います, te-form: 似合って, plain negative: 似合わない }
    example: <この帽子は|as for this hat|topic><母に|on my mother|recipient><似合いそうです|looks as if it would suit|verb>。 = This hat looks as if it would suit my mother. = この ぼうし は はは に にあいそう です。
    lesson: appearance-and-hearsay
