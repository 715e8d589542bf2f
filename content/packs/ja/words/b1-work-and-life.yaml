level: B1
words:
  keiken:
    noun: 経験 = experience = けいけん
    example: <経験が|experience|subject><あれば|if there is|verb>、<応募できます|can apply|verb>。 = You can apply if you have experience. = けいけん が あれば、 おうぼ できます。
    lesson: ba-and-nara
  yotei:
    noun: 予定 = plan, schedule = よてい
    example: <予定が|the schedule|subject><決まったら|when it is decided|time>、<教えてください|please tell|verb>。 = Let me know once your plans are fixed. = よてい が きまったら、 おしえて ください。
    lesson: tara
  junbi:
    noun: 準備 = preparation = じゅんび
    example: <そろそろ|about now|time><旅行の準備を|preparations for the trip|object><始めよう|let's begin|verb>。 = Let's start getting ready for the trip. = そろそろ りょこう の じゅんび を はじめよう。
    lesson: volitional
  renraku:
    noun: 連絡 = contact, getting in touch = れんらく
    example: <後で|later|time><連絡してもらえますか|can I have you get in touch?|verb>。 = Could you get in touch later? = あと で れんらく して もらえます か。
    lesson: favours
  soudan:
    noun: 相談 = consultation, asking for advice = そうだん
    note: The person you consult takes *に*. It means seeking advice, not giving it.
    example: <ちょっと|a little|detail><相談が|something to discuss|subject><あるんですが|it is that there is|verb>。 = There's something I'd like your advice on. = ちょっと そうだん が ある ん です が。
    lesson: explaining-with-n-desu
  setsumei:
    noun: 説明 = explanation = せつめい
    example: <午後|in the afternoon|time>、<詳しい説明が|a detailed explanation|subject><あるそうです|I hear there is|verb>。 = I hear there will be a full explanation this afternoon. = ごご、 くわしい せつめい が ある そう です。
    lesson: appearance-and-hearsay
  riyuu:
    noun: 理由 = reason = りゆう
    example: <遅刻の理由を|the reason for being late|object><聞かれました|was asked|verb>。 = I was asked why I was late. = ちこく の りゆう を きかれました。
    lesson: passive
  iken:
    noun: 意見 = opinion = いけん
    example: <みんなが|everyone|subject><意見を|opinions|object><言ってくれました|kindly said|verb>。 = Everyone gave me their opinion. = みんな が いけん を いって くれました。
    lesson: favours
  shourai:
    noun: 将来 = the future = しょうらい
    note: It is the foreseeable future of a person or society. The distant future is *未来* (みらい).
    example: <将来のために|for the future|detail><貯金しています|am saving|verb>。 = I'm saving for the future. = しょうらい の ため に ちょきん して います。
    lesson: purpose
  shuukan:
    noun: 習慣 = habit, custom = しゅうかん
    example: <地方によって|depending on the region|detail><習慣が|customs|subject><違うそうです|I hear they differ|verb>。 = I hear customs differ from region to region. = ちほう に よって しゅうかん が ちがう そう です。
    lesson: appearance-and-hearsay
  bunka:
    noun: 文化 = culture = ぶんか
    example: <日本の文化を|Japanese culture|object><学びに|to learn|detail><来ました|came|verb>。 = I came to learn about Japanese culture. = にほん の ぶんか を まなび に きました。
    lesson: purpose
  kenkou:
    noun: 健康 = health = けんこう
    example: <健康のために|for my health|detail><たばこを|cigarettes|object><やめました|quit|verb>。 = I gave up smoking for my health. = けんこう の ため に たばこ を やめました。
    lesson: purpose
  yachin:
    noun: 家賃 = rent = やちん
    example: <家賃が|the rent|subject><安ければ|if it is cheap|detail>、<ここに|here|place><住みたいです|want to live|verb>。 = If the rent is low, I'd like to live here. = やちん が やすければ、 ここ に すみたい です。
    lesson: ba-and-nara
  kyuuryou:
    noun: 給料 = salary = きゅうりょう
    example: <給料が|my salary|subject><入ったら|when it comes in|time>、<靴を|shoes|object><買います|will buy|verb>。 = I'll buy some shoes when I get paid. = きゅうりょう が はいったら、 くつ を かいます。
    lesson: tara
  jishin:
    noun: 地震 = earthquake = じしん
    example: <地震が|an earthquake|subject><起きたら|if it happens|detail>、<頭を|your head|object><守ってください|please protect|verb>。 = If there's an earthquake, protect your head. = じしん が おきたら、 あたま を まもって ください。
    lesson: tara
  jiko:
    noun: 事故 = accident = じこ
    example: <事故で|because of an accident|detail><電車が|the trains|subject><止まっています|are stopped|verb>。 = The trains have stopped because of an accident. = じこ で でんしゃ が とまって います。
    lesson: transitive-and-intransitive
  tsugou:
    noun: 都合 = convenience, availability = つごう
    note: A convenient time is *都合がいい* (つごうがいい). The word *便利* (べんり) is for tools and places.
    example: <都合が|your circumstances|subject><よければ|if they are good|detail>、<来てください|please come|verb>。 = Please come if it suits you. = つごう が よければ、 きて ください。
    lesson: ba-and-nara
  kikai:
    noun: 機会 = opportunity = きかい
    example: <機会が|a chance|subject><あれば|if there is|detail>、<また|again|time><会いましょう|let's meet|verb>。 = Let's meet again if we get the chance. = きかい が あれば、 また あいましょう。
    lesson: ba-and-nara
