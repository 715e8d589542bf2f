level: A1
words:
  haru:
    noun: 春 = spring = はる
    example: <去年の春|last spring|time>、<日本に|to Japan|place><来ました|came|verb>。 = I came to Japan last spring. = きょねん の はる、 にほん に きました。
    lesson: polite-past
  natsu:
    noun: 夏 = summer = なつ
    example: <夏は|in summer|time><プールで|in the pool|place><泳ぎます|swim|verb>。 = In summer I swim in the pool. = なつ は プール で およぎます。
    lesson: ni-vs-de
  aki:
    noun: 秋 = autumn = あき
    example: <秋は|as for autumn|topic><果物が|fruit|subject><おいしい|tasty|complement><です|is|verb>。 = Fruit is delicious in autumn. = あき は くだもの が おいしい です。
    lesson: wa-vs-ga
  fuyu:
    noun: 冬 = winter = ふゆ
    example: <冬は|in winter|time><スキーを|skiing|object><します|do|verb>。 = In winter I go skiing. = ふゆ は スキー を します。
    lesson: masu-and-o
  yuki:
    noun: 雪 = snow = ゆき
    example: <明日も|tomorrow too|topic><雪|snow|complement><です|is|verb>。 = It will snow tomorrow too. = あした も ゆき です。
    lesson: wa-and-desu
  sora:
    noun: 空 = sky = そら
    example: <今日は|as for today|topic><空が|the sky|subject><きれい|beautiful|complement><です|is|verb>。 = The sky is beautiful today. = きょう は そら が きれい です。
    lesson: wa-vs-ga
  kawa:
    noun: 川 = river = かわ
    example: <この川に|in this river|place><魚が|fish|subject><いますか|are there?|verb>。 = Are there fish in this river? = この かわ に さかな が います か。
    lesson: aru-and-iru
  ki:
    noun: 木 = tree = き
    example: <あの木の下で|under that tree|place><食べましょう|let's eat|verb>。 = Let's eat under that tree. = あの き の した で たべましょう。
    lesson: invitations
  machi:
    noun: 町 = town = まち
    example: <この町が|this town|subject><好き|liked|complement><です|is|verb>。 = I like this town. = この まち が すき です。
    lesson: likes-with-ga
  soto:
    noun: 外 = outside = そと
    example: <外は|as for outside|topic><暑くないです|is not hot|complement>。 = It isn't hot outside. = そと は あつくない です。
    lesson: adjective-tenses
  gogo:
    noun: 午後 = afternoon, p.m. = ごご
    note: It comes before the hour, not after it.
    example: <午後二時に|at two p.m.|time><行きます|will go|verb>。 = I'll be there at two in the afternoon. = ごご にじ に いきます。
    lesson: telling-time
  raishuu:
    noun: 来週 = next week = らいしゅう
    example: <来週|next week|time>、<テストが|a test|subject><あります|there is|verb>。 = I have a test next week. = らいしゅう、 テスト が あります。
    lesson: aru-and-iru
  basu:
    noun: バス = bus = バス
    example: <このバスは|as for this bus|topic><空港に|to the airport|place><行きますか|does it go?|verb>。 = Does this bus go to the airport? = この バス は くうこう に いきます か。
    lesson: ni-vs-de
  deguchi:
    noun: 出口 = exit = でぐち
    example: <どの出口|which exit|question><ですか|is it?|verb>。 = Which exit is it? = どの でぐち です か。
    lesson: kore-sore-are
  yasumu:
    verb: 休む = to rest, to take time off = やすむ
    forms: { polite: 休みます, te-form: 休んで, plain negative: 休まない }
    example: <昨日|yesterday|time>、<仕事を|work|object><休みました|took off|verb>。 = I took yesterday off work. = きのう、 しごと を やすみました。
    lesson: polite-past
  hashiru:
    verb: 走る = to run = はしる
    forms: { polite: 走ります, te-form: 走って, plain negative: 走らない }
    example: <兄と|with my brother|detail><駅まで|as far as the station|place><走ります|run|verb>。 = I run to the station with my brother. = あに と えき まで はしります。
    lesson: ni-vs-de
