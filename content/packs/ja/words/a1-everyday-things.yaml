level: A1
words:
  hon:
    noun: 本 = book = ほん
    note: The same kanji is the counter for long things. Books themselves are counted with *冊* (satsu).
    example: <図書館で|at the library|place><本を|a book|object><借りました|borrowed|verb>。 = I borrowed a book from the library. = としょかん で ほん を かりました。
    lesson: polite-past
  kasa:
    noun: 傘 = umbrella = かさ
    example: <それは|as for that|topic><母の傘|my mother's umbrella|complement><です|is|verb>。 = That's my mother's umbrella. = それ は はは の かさ です。
    lesson: kore-sore-are
  kaban:
    noun: かばん = bag = かばん
    example: <このかばんは|as for this bag|topic><重い|heavy|complement><です|is|verb>。 = This bag is heavy. = この かばん は おもい です。
    lesson: adjectives
  kutsu:
    noun: 靴 = shoes = くつ
    example: <靴を|shoes|object><脱いでください|please take off|verb>。 = Please take off your shoes. = くつ を ぬいで ください。
    lesson: te-form
  fuku:
    noun: 服 = clothes = ふく
    example: <どこで|where|question><服を|clothes|object><買いますか|do you buy?|verb>。 = Where do you buy your clothes? = どこ で ふく を かいます か。
    lesson: ni-vs-de
  okane:
    noun: お金 = money = おかね
    example: <今|now|time>、<お金が|money|subject><ありません|there isn't|verb>。 = I have no money right now. = いま、 おかね が ありません。
    lesson: aru-and-iru
  denwa:
    noun: 電話 = telephone, phone call = でんわ
    example: <会社の電話|the company's phone|complement><です|it is|verb>。 = It's my work phone. = かいしゃ の でんわ です。
    lesson: linking-nouns-with-no
  tokei:
    noun: 時計 = clock, watch = とけい
    example: <すてきな時計|a lovely watch|complement><ですね|it is, isn't it|verb>。 = That's a lovely watch. = すてき な とけい です ね。
    lesson: adjectives
  shashin:
    noun: 写真 = photograph = しゃしん
    example: <一緒に|together|detail><写真を|a photo|object><撮りましょう|let's take|verb>。 = Let's take a photo together. = いっしょ に しゃしん を とりましょう。
    lesson: invitations
  eiga:
    noun: 映画 = film, movie = えいが
    example: <映画は|as for the film|topic><四時に|at four|time><始まります|begins|verb>。 = The film starts at four. = えいが は よじ に はじまります。
    lesson: telling-time
  ongaku:
    noun: 音楽 = music = おんがく
    example: <電車で|on the train|place><音楽を|music|object><聞きます|listen to|verb>。 = I listen to music on the train. = でんしゃ で おんがく を ききます。
    lesson: ni-vs-de
  kippu:
    noun: 切符 = ticket = きっぷ
    note: It is mainly for trains. A concert or plane ticket is a *チケット* (chiketto).
    example: <切符を|tickets|object><三枚|three flat things|detail><ください|please give|verb>。 = Three tickets, please. = きっぷ を さんまい ください。
    lesson: counters
  neko:
    noun: 猫 = cat = ねこ
    example: <箱の中に|inside the box|place><猫が|a cat|subject><います|there is|verb>。 = There's a cat in the box. = はこ の なか に ねこ が います。
    lesson: aru-and-iru
  inu:
    noun: 犬 = dog = いぬ
    example: <かわいい犬|a cute dog|complement><ですね|it is, isn't it|verb>。 = What a cute dog. = かわいい いぬ です ね。
    lesson: adjectives
  hana:
    noun: 花 = flower = はな
    example: <この花は|as for this flower|topic><桜|cherry blossom|complement><です|is|verb>。 = This flower is a cherry blossom. = この はな は さくら です。
    lesson: kore-sore-are
  shigoto:
    noun: 仕事 = work, job = しごと
    example: <仕事は|as for work|topic><六時に|at six|time><終わります|ends|verb>。 = I finish work at six. = しごと は ろくじ に おわります。
    lesson: telling-time
  nihongo:
    noun: 日本語 = Japanese language = にほんご
    example: <日本語で|in Japanese|detail><話しましょう|let's speak|verb>。 = Let's speak in Japanese. = にほんご で はなしましょう。
    lesson: invitations
