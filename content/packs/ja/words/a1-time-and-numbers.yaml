level: A1
words:
  kyou:
    noun: 今日 = today = きょう
    example: <今日は|as for today|topic><月曜日|Monday|complement><です|is|verb>。 = Today is Monday. = きょう は げつようび です。
    lesson: wa-and-desu
  ashita:
    noun: 明日 = tomorrow = あした
    note: It takes no *に* (ni). In forecasts and formal speech it is read *あす* (asu).
    example: <明日|tomorrow|time>、<うちに|to my place|place><来ませんか|won't you come?|verb>。 = Would you like to come over tomorrow? = あした、 うち に きません か。
    lesson: invitations
  kinou:
    noun: 昨日 = yesterday = きのう
    example: <昨日は|as for yesterday|topic><私の誕生日|my birthday|complement><でした|was|verb>。 = Yesterday was my birthday. = きのう は わたし の たんじょうび でした。
    lesson: polite-past
  ima:
    noun: 今 = now = いま
    example: <今|now|time>、<十時半|half past ten|complement><です|it is|verb>。 = It's half past ten now. = いま、 じゅうじ はん です。
    lesson: telling-time
  asa:
    noun: 朝 = morning = あさ
    example: <朝|in the morning|time>、<シャワーを|a shower|object><浴びます|bathe in|verb>。 = I take a shower in the morning. = あさ、 シャワー を あびます。
    lesson: masu-and-o
  yoru:
    noun: 夜 = night, evening = よる
    example: <この町の夜は|as for this town's nights|topic><静か|quiet|complement><です|are|verb>。 = Nights are quiet in this town. = この まち の よる は しずか です。
    lesson: adjectives
  mainichi:
    noun: 毎日 = every day = まいにち
    example: <毎日|every day|time><ニュースを|the news|object><見ます|watch|verb>。 = I watch the news every day. = まいにち ニュース を みます。
    lesson: masu-and-o
  jikan:
    noun: 時間 = time, hours = じかん
    note: After a number it counts hours. *三時間* (sanjikan) is three hours, while *三時* (sanji) is three o'clock.
    example: <明日|tomorrow|time>、<時間が|time|subject><ありますか|is there?|verb>。 = Do you have time tomorrow? = あした、 じかん が あります か。
    lesson: aru-and-iru
  shuumatsu:
    noun: 週末 = weekend = しゅうまつ
    example: <週末は|at the weekend|time><何を|what|question><しましたか|did you do?|verb>。 = What did you do at the weekend? = しゅうまつ は なに を しました か。
    lesson: polite-past
  yasumi:
    noun: 休み = day off, break = やすみ
    example: <明日は|as for tomorrow|topic><休み|day off|complement><ですか|is it?|verb>。 = Are you off tomorrow? = あした は やすみ です か。
    lesson: questions-and-negatives
  tenki:
    noun: 天気 = weather = てんき
    example: <先週は|last week|time><天気が|the weather|subject><悪かったです|was bad|complement>。 = The weather was bad last week. = せんしゅう は てんき が わるかった です。
    lesson: adjective-tenses
  ame:
    noun: 雨 = rain = あめ
    example: <夜|at night|time>、<雨が|rain|subject><降りました|fell|verb>。 = It rained in the night. = よる、 あめ が ふりました。
    lesson: polite-past
  hitotsu:
    numeral: 一つ = one thing = ひとつ
    example: <おにぎりを|rice ball|object><一つ|one|detail><ください|please give|verb>。 = One rice ball, please. = おにぎり を ひとつ ください。
    lesson: counters
  futari:
    numeral: 二人 = two people = ふたり
    note: The reading is irregular. From three on, add *にん* (nin) to the number.
    example: <二人で|as two people|detail><行きます|will go|verb>。 = The two of us are going. = ふたり で いきます。
    lesson: counters
  hyaku:
    numeral: 百 = hundred = ひゃく
    note: The sound changes in *三百* (sanbyaku), *六百* (roppyaku) and *八百* (happyaku).
    example: <これは|as for this|topic><百円|100 yen|complement><です|is|verb>。 = This is 100 yen. = これ は ひゃく えん です。
    lesson: telling-time
  sen:
    numeral: 千 = thousand = せん
    example: <ランチは|as for lunch|topic><千円|1,000 yen|complement><です|is|verb>。 = Lunch is 1,000 yen. = ランチ は せん えん です。
    lesson: telling-time
  man:
    numeral: 万 = ten thousand = まん
    note: Large numbers go in units of ten thousand, so 100,000 is *十万* (jūman).
    example: <ホテルは|as for the hotel|topic><一万円|10,000 yen|complement><でした|was|verb>。 = The hotel was 10,000 yen. = ホテル は いちまん えん でした。
    lesson: polite-past
  mai:
    counter: 枚 = counter for flat things = まい
    example: <シャツを|shirts|object><二枚|two flat things|detail><買いました|bought|verb>。 = I bought two shirts. = シャツ を にまい かいました。
    lesson: counters
