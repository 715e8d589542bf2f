level: A2
words:
  ryokou:
    noun: 旅行 = trip, travel = りょこう
    example: <一人で|alone|detail><旅行が|travel|object><したいです|want to do|verb>。 = I want to travel on my own. = ひとり で りょこう が したい です。
    lesson: wanting
  yoyaku:
    noun: 予約 = reservation = よやく
    example: <予約を|a reservation|object><したほうがいいです|had better make|verb>。 = You'd better make a reservation. = よやく を した ほう が いい です。
    lesson: obligation
  kuukou:
    noun: 空港 = airport = くうこう
    example: <七時に|at seven|time><空港に|to the airport|place><行かなければなりません|must go|verb>。 = I have to go to the airport at seven. = しちじ に くうこう に いかなければ なりません。
    lesson: obligation
  nimotsu:
    noun: 荷物 = luggage, parcel = にもつ
    example: <ここに|here|place><荷物を|luggage|object><置いてもいいですか|may I put?|verb>。 = May I leave my luggage here? = ここ に にもつ を おいて も いい です か。
    lesson: permission
  omiyage:
    noun: お土産 = souvenir, gift from a trip = おみやげ
    note: It is usually something that you bring back for others, most often food.
    example: <同僚に|to my colleagues|recipient><お土産を|souvenirs|object><あげました|gave|verb>。 = I gave my colleagues something from my trip. = どうりょう に おみやげ を あげました。
    lesson: giving-and-receiving
  onsen:
    noun: 温泉 = hot spring = おんせん
    example: <温泉に|into a hot spring|place><入ったことが|having entered|subject><ありますか|is there?|verb>。 = Have you ever been in a hot spring? = おんせん に はいった こと が あります か。
    lesson: ta-form
  jinja:
    noun: 神社 = Shinto shrine = じんじゃ
    note: A Buddhist temple is an *お寺* (おてら).
    example: <神社に|to the shrine|place><行って|went and|verb>、<お守りを|a charm|object><買いました|bought|verb>。 = I went to the shrine and bought a charm. = じんじゃ に いって、 おまもり を かいました。
    lesson: linking-with-te
  keshiki:
    noun: 景色 = scenery, view = けしき
    example: <山から見た景色は|the view I saw from the mountain|topic><最高|the best|complement><でした|was|verb>。 = The view from the mountain was wonderful. = やま から みた けしき は さいこう でした。
    lesson: relative-clauses
  chizu:
    noun: 地図 = map = ちず
    example: <地図を|a map|object><見ないで|without looking at|detail><歩きました|walked|verb>。 = I walked without looking at a map. = ちず を みないで あるきました。
    lesson: nai-form
  seki:
    noun: 席 = seat = せき
    example: <この席は|as for this seat|topic><空いていますか|is it vacant?|verb>。 = Is this seat free? = この せき は あいて います か。
    lesson: te-iru
  saifu:
    noun: 財布 = wallet = さいふ
    example: <財布を|wallet|object><忘れた|forgot|verb><ので|so|connector>、<家に|home|place><戻ります|will return|verb>。 = I forgot my wallet, so I'm going back home. = さいふ を わすれた ので、 いえ に もどります。
    lesson: reasons
  kagi:
    noun: 鍵 = key, lock = かぎ
    example: <鍵を|the key|object><なくさないでください|please don't lose|verb>。 = Please don't lose the key. = かぎ を なくさないで ください。
    lesson: nai-form
  toshokan:
    noun: 図書館 = library = としょかん
    example: <図書館で|in the library|place><食べてはいけません|must not eat|verb>。 = You must not eat in the library. = としょかん で たべて は いけません。
    lesson: permission
  basho:
    noun: 場所 = place = ばしょ
    example: <自転車を止める場所は|a place to park a bicycle|topic><ありますか|is there?|verb>。 = Is there somewhere to park a bicycle? = じてんしゃ を とめる ばしょ は あります か。
    lesson: relative-clauses
  tomaru:
    verb: 泊まる = to stay overnight = とまる
    forms: { polite: 泊まります, te-form: 泊まって, plain negative: 泊まらない }
    example: <旅館に|at a traditional inn|place><泊まりたいです|want to stay|verb>。 = I want to stay at a traditional inn. = りょかん に とまりたい です。
    lesson: wanting
  tsuku:
    verb: 着く = to arrive = つく
    forms: { polite: 着きます, te-form: 着いて, plain negative: 着かない }
    example: <六時ごろ|around six|time><着くと|that I will arrive|object><思います|I think|verb>。 = I think I'll arrive at about six. = ろくじ ごろ つく と おもいます。
    lesson: quoting
  oriru:
    verb: 降りる = to get off = おりる
    forms: { polite: 降ります, te-form: 降りて, plain negative: 降りない }
    note: The vehicle that you leave takes *を*.
    example: <次の駅で|at the next station|place><降りて|get off and|verb>、<少し|a little|detail><歩きます|walk|verb>。 = We get off at the next station and walk a bit. = つぎ の えき で おりて、 すこし あるきます。
    lesson: linking-with-te
  norikaeru:
    verb: 乗り換える = to change trains = のりかえる
    forms: { polite: 乗り換えます, te-form: 乗り換えて, plain negative: 乗り換えない }
    example: <上野で|at Ueno|place><乗り換えなければなりません|must change|verb>。 = You have to change at Ueno. = うえの で のりかえなければ なりません。
    lesson: obligation
  harau:
    verb: 払う = to pay = はらう
    forms: { polite: 払います, te-form: 払って, plain negative: 払わない }
    example: <別々に|separately|detail><払ってもいいですか|may we pay?|verb>。 = May we pay separately? = べつべつ に はらって も いい です か。
    lesson: permission
  isogu:
    verb: 急ぐ = to hurry = いそぐ
    forms: { polite: 急ぎます, te-form: 急いで, plain negative: 急がない }
    example: <店が|the shop|subject><閉まる|will close|verb><から|so|connector>、<急ぎましょう|let's hurry|verb>。 = The shop is about to close, so let's hurry. = みせ が しまる から、 いそぎましょう。
    lesson: reasons
