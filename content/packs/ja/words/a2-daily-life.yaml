level: A2
words:
  kusuri:
    noun: 薬 = medicine = くすり
    example: <寝る前に|before sleeping|time><この薬を|this medicine|object><飲んでください|please take|verb>。 = Take this medicine before bed. = ねる まえ に この くすり を のんで ください。
    lesson: dictionary-form
  kaze:
    noun: 風邪 = a cold = かぜ
    note: The verb for catching one is *ひく*.
    example: <風邪を|a cold|object><ひいた|caught|verb><ので|so|connector>、<休みます|will rest|verb>。 = I've caught a cold, so I'm taking the day off. = かぜ を ひいた ので、 やすみます。
    lesson: reasons
  netsu:
    noun: 熱 = fever, heat = ねつ
    example: <昨日から|since yesterday|time><熱が|a fever|subject><ある|there is|verb>。 = I've had a fever since yesterday. = きのう から ねつ が ある。
    lesson: plain-vs-polite
  shumi:
    noun: 趣味 = hobby = しゅみ
    example: <趣味は|as for my hobby|topic><山に登ること|climbing mountains|complement><です|is|verb>。 = My hobby is climbing mountains. = しゅみ は やま に のぼる こと です。
    lesson: dictionary-form
  yakusoku:
    noun: 約束 = promise, arrangement = やくそく
    note: It is for plans with people. A booking at a restaurant or clinic is *予約* (よやく).
    example: <明日の約束を|tomorrow's arrangement|object><忘れないでください|please don't forget|verb>。 = Don't forget our plans for tomorrow. = あした の やくそく を わすれないで ください。
    lesson: nai-form
  kaigi:
    noun: 会議 = meeting = かいぎ
    example: <今|now|time>、<会議を|a meeting|object><しています|are doing|verb>。 = We're in a meeting now. = いま、 かいぎ を して います。
    lesson: te-iru
  shukudai:
    noun: 宿題 = homework = しゅくだい
    example: <宿題を|homework|object><してから|after doing|time>、<遊びます|will play|verb>。 = I'll play after doing my homework. = しゅくだい を して から、 あそびます。
    lesson: linking-with-te
  tanjoubi:
    noun: 誕生日 = birthday = たんじょうび
    example: <誕生日に|on my birthday|time><父が|my father|subject><ギターを|a guitar|object><くれました|gave me|verb>。 = My father gave me a guitar for my birthday. = たんじょうび に ちち が ギター を くれました。
    lesson: giving-and-receiving
  kisetsu:
    noun: 季節 = season = きせつ
    example: <どの季節が|which season|question><一番|most|detail><好き|liked|complement><ですか|is?|verb>。 = Which season do you like best? = どの きせつ が いちばん すき です か。
    lesson: comparisons
  imi:
    noun: 意味 = meaning = いみ
    example: <それ|that|topic>、<どういう意味|what kind of meaning|question>？ = What does that mean? = それ、 どういう いみ？
    lesson: plain-vs-polite
  kotoba:
    noun: 言葉 = word, language = ことば
    example: <知らない言葉が|words I don't know|subject><たくさん|many|detail><あります|there are|verb>。 = There are lots of words I don't know. = しらない ことば が たくさん あります。
    lesson: relative-clauses
  souji:
    noun: 掃除 = cleaning = そうじ
    example: <掃除をした後で|after cleaning|time>、<出かけます|will go out|verb>。 = I'll go out after doing the cleaning. = そうじ を した あと で、 でかけます。
    lesson: ta-form
  sentaku:
    noun: 洗濯 = laundry = せんたく
    example: <今日は|today|time><洗濯を|laundry|object><しなくてもいいです|need not do|verb>。 = I don't have to do the laundry today. = きょう は せんたく を しなくて も いい です。
    lesson: obligation
  kaimono:
    noun: 買い物 = shopping = かいもの
    example: <銀座で|in Ginza|place><買い物を|shopping|object><したいです|want to do|verb>。 = I want to go shopping in Ginza. = ぎんざ で かいもの を したい です。
    lesson: wanting
  sanpo:
    noun: 散歩 = a walk, a stroll = さんぽ
    example: <毎朝|every morning|time>、<犬の散歩を|the dog's walk|object><しています|do|verb>。 = I walk the dog every morning. = まいあさ、 いぬ の さんぽ を して います。
    lesson: te-iru
  gomi:
    noun: ごみ = rubbish = ごみ
    example: <夜|at night|time>、<ごみを|rubbish|object><出してはいけません|must not put out|verb>。 = You must not put the rubbish out at night. = よる、 ごみ を だして は いけません。
    lesson: permission
  ofuro:
    noun: お風呂 = bath = おふろ
    example: <お風呂に|into the bath|place><入って|enter and|verb>、<寝ます|sleep|verb>。 = I'll have a bath and go to bed. = おふろ に はいって、 ねます。
    lesson: linking-with-te
  youji:
    noun: 用事 = errand, something to do = ようじ
    example: <用事が|an errand|subject><ある|there is|verb><ので|so|connector>、<先に|ahead|time><帰ります|go home|verb>。 = I have something to do, so I'm leaving early. = ようじ が ある ので、 さき に かえります。
    lesson: reasons
