title: Explaining with んです
note: |
  Ending a sentence with *んです* ties it to the situation: it explains something, or asks for an explanation. English does this with tone of voice or with "the thing is". If you arrive late, *電車が止まったんです* (でんしゃがとまったんです) offers the stopped train as your reason.

  | After | Example |
  |---|---|
  | plain verb | *行くんです* (いくんです) |
  | i-adjective | *痛いんです* (いたいんです) |
  | noun or na-adjective | *休みなんです* (やすみなんです) |

  In questions it shows that you have noticed something and want to know more: *どうしたんですか*, "What's the matter?" With *が*, it gives the background to a request, which can then be left unsaid. In writing it becomes *のです*, and among friends just *の* or *んだ*.

  **Watch out:** do not add it to every sentence. With nothing to explain, it can sound insistent or nosy.
vocabulary:
  - 頭 = head = あたま
  - 痛い = painful = いたい
  - 道 = road, way = みち
  - 病気 = illness = びょうき
  - 財布 = wallet = さいふ
  - なくした = lost = なくした
  - 来なかった = didn't come = こなかった
readings:
  痛いな: いたいな
  痛くて: いたくて
  買って: かって
examples:
  - <どうして|why|question><遅れた|were late|verb><んですか|is it that?|expression>。 = How come you were late? = どうして おくれた ん です か。
  - <切符を|a ticket|object><買いたい|want to buy|verb><んですが|it is that, but|expression>。 = I'd like to buy a ticket. Could you help? = きっぷ を かいたい ん です が。
exercises:
  day-off:
    choice: 今日は休み___んです。 = The thing is, I'm off today. = きょう は やすみ ___ ん です。
    answer: な
    wrong: だ | の
    why: A noun is joined to *んです* by *な*.
  headache:
    choice: 頭が___んです。 = It's that I have a headache. = あたま が ___ ん です。
    answer: 痛い
    wrong: 痛いな | 痛くて
    why: An i-adjective needs no link before *んです*.
  where-bought:
    choice: いい靴ですね。どこで___んですか。 = Nice shoes. Where did you get them? = いい くつ です ね。 どこ で ___ ん です か。
    answer: 買った
    wrong: 買いました | 買って
    why: The verb before *んです* is plain, and it carries the tense.
  whats-wrong:
    choice: A colleague looks pale. Which question asks what the matter is?
    answer: どうしたんですか。
    wrong: どうするんですか。 | どうでしたか。
    why: Something has already happened, so ask for the explanation with the past *した*.
  lead-in:
    gap: 駅に行きたいんです___、道を教えてください。 = I'd like to get to the station. Please tell me the way. = えき に いきたい ん です ___、 みち を おしえて ください。
    answer: が | けど | けれど | けれども
    wrong: か | を
    why: The soft *が* presents your wish as background to the request.
  no-time:
    gap: すみません、時間が___んです。 = Sorry, it's just that I have no time. = すみません、 じかん が ___ ん です。
    answer: ない | 無い
    wrong: ありません | なくて
    why: The polite *ありません* must become plain *ない* here.
  was-ill:
    gap: 昨日は病気___んです。 = The thing is, I was ill yesterday. = きのう は びょうき ___ ん です。
    answer: だった
    wrong: でした | な
    why: In the past, a noun takes *だった* and needs no *な*.
  why-not-eat:
    order: How come you aren't eating?
    answer: どうして 食べない ん です か。
    wrong: 食べません
    why: You are asking about something you can see, with a plain verb and *んですか*.
  lost-wallet:
    order: The thing is, I lost my wallet.
    answer: 財布 を なくした ん です。
    wrong: な
    why: A plain past verb joins *んです* directly.
  bus-not-come:
    translate: The thing is, the bus didn't come. (polite)
    answer: (/実 は/じつ は/実 は、/じつ は、) バス が (来なかった/こなかった) (ん/の) です。
    wrong: 来ません | でした
    why: The past negative goes on the verb, and *んです* stays in the present.
  like-cats:
    translate: The thing is, I like cats. (polite)
    answer: (/実 は/じつ は/実 は、/じつ は、) (/私 は/わたし は/僕 は/ぼく は) (猫/ねこ/ネコ) が (好き/すき) な (ん/の) です。
    wrong: だ | を
    why: The na-adjective *好き* takes *な* before *んです*.
  where-off-to:
    translate: So where are you going? (politely, seeing a suitcase)
    answer: (/じゃあ/それ で/で) (どこ/どちら) (に/へ) (行く/いく) (ん/の) です か。
    wrong: 行きます | な
    why: The suitcase prompts the question, so *んですか* fits.
