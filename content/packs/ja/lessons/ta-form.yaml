title: The plain past and experiences
note: |
  The plain past is called the **ta-form**. If you know the te-form you already have it: change the final *て* to *た*, or *で* to *だ*. For the negative, change *ない* to *なかった*.

  | Te-form | Plain past | Negative |
  |---|---|---|
  | *食べて* (たべて) | *食べた* (たべた) | *食べなかった* (たべなかった) |
  | *飲んで* (のんで) | *飲んだ* (のんだ) | *飲まなかった* (のまなかった) |
  | *行って* (いって) | *行った* (いった) | *行かなかった* (いかなかった) |

  Add *ことがあります* to say that you have had an experience: *京都に行ったことがあります* (きょうとにいったことがあります), "I have been to Kyoto". With *ありません* it means "never".

  Add *後で* (あとで) for "after doing". To give a few sample activities, add *り* to each ta-form and close with *します*.

  **Watch out:** unlike the English "have done", *ことがあります* is only for life experience. For "I have eaten lunch", use the ordinary past, *食べました* (たべました).
tip: The official climbing season on Mount Fuji runs only from early July to early September. Many people climb through the night to see the sunrise, called *ご来光* (ごらいこう).
vocabulary:
  - 京都 = Kyoto = きょうと
  - 行った = went = いった
  - ご飯 = cooked rice, meal = ごはん
  - 後 = after = あと
  - 薬 = medicine = くすり
  - 食べた = ate = たべた
  - 納豆 = natto, fermented soybeans = なっとう
  - 新幹線 = bullet train = しんかんせん
  - 乗った = rode = のった
  - 乗る = to ride, to get on = のる
  - 乗って = ride (te-form) = のって
  - 聞いたり = listening, among other things = きいたり
  - 聞いて = listen, ask (te-form) = きいて
  - 読んだ = read (past) = よんだ
  - 読む = to read = よむ
  - 泳いだ = swam = およいだ
  - 食べなかった = didn't eat = たべなかった
  - 見た = saw = みた
examples:
  - <富士山に|up Mount Fuji|place><登ったことが|the fact of having climbed|subject><あります|there is|verb>。 = I have climbed Mount Fuji. = ふじさん に のぼった こと が あります。
  - <週末は|at weekends|time><本を読んだり|reading books and|detail>、<散歩したり|taking walks and such|detail><します|do|verb>。 = At weekends I read, go for walks and so on. = しゅうまつ は ほん を よんだり、 さんぽ したり します。
exercises:
  drink-past:
    choice: What is the plain past of 飲む, "drink"?
    answer: のんだ
    wrong: のみた | のった
    why: The te-form is *飲んで*, so the past is *飲んだ*.
  been-kyoto:
    choice: 京都に___ことがあります。 = I have been to Kyoto. = きょうと に ___ こと が あります。
    answer: いった
    wrong: いく | いいた
    why: Experience needs the ta-form. With *行く* it would mean "I sometimes go".
  did-not-see:
    choice: Which plain form means "didn't see"?
    answer: みなかった
    wrong: みないだった | みないでした
    why: The ending *ない* forms its past like an i-adjective.
  after-meal:
    choice: ご飯を___後で、薬を飲みます。 = I take the medicine after eating. = ごはん を ___ あと で、 くすり を のみます。
    answer: 食べた
    wrong: 食べる | 食べて
    why: The meal is finished first, so *後で* follows the ta-form.
  never-natto:
    gap: 納豆を食べたことが___。 = I have never eaten natto. (polite) = なっとう を たべた こと が ___。
    answer: ありません | ないです
    wrong: いません | できません
    why: The experience does not exist, so *あります* goes into the negative.
  ridden-train:
    gap: 新幹線に___ことがありますか。 = Have you ever ridden the bullet train? (noru) = しんかんせん に ___ こと が あります か。
    answer: 乗った | のった
    wrong: 乗る | 乗って
    why: The u-verb *乗る* has the past *乗った*.
  listing:
    gap: 本を読んだり、音楽を___します。 = I do things like reading and listening to music. = ほん を よんだり、 おんがく を ___ します。
    answer: 聞いたり | きいたり | 聴いたり
    wrong: 聞いて | 聞く
    why: Each activity in the list takes the ta-form plus *り*.
  read-this:
    order: I have read this book before.
    answer: この 本 を 読んだ こと が あります。
    wrong: 読む
    why: The ta-form *読んだ* comes before *ことがあります*.
  after-swim:
    order: I had lunch after swimming.
    answer: 泳いだ 後 で 昼ご飯 を 食べました。 | 昼ご飯 を 泳いだ 後 で 食べました。 | 泳いだ 後 昼ご飯 を 食べました。
    wrong: 泳ぐ
    why: The earlier action takes the ta-form before *後で*.
  been-japan:
    translate: I have been to Japan. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (日本/にほん) (に/へ) (行った/いった) こと が あります。
    wrong: 行く | います
    why: Japanese says "have gone", *行った*, where English says "have been".
  never-sushi:
    translate: I have never eaten sushi. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (すし/寿司/お寿司/おすし) (を/は) (食べた/たべた) こと (が/は) (ありません/ない です)。
    wrong: 食べなかった
    why: The verb stays positive, and *ありません* supplies the "never".
  seen-film:
    translate: Have you ever seen this film? (polite)
    answer: (/あなた は) この (映画/えいが) (を/は) (見た/みた/観た) こと (が/は) あります か。
    wrong: 見る
    why: The "ever" is expressed by *見たことがありますか*.
