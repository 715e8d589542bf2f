title: Describing nouns with a clause
note: |
  In English, a describing clause follows its noun: "the book that I bought". In Japanese it goes **before** the noun, just like an adjective. There is no word for "that", "who" or "where".

  | Japanese | English |
  |---|---|
  | *昨日買った本* (きのうかったほん) | the book I bought yesterday |
  | *あそこにいる人* (あそこにいるひと) | the person who is over there |
  | *母が作ったケーキ* (ははがつくったケーキ) | the cake my mother made |
  | *肉を食べない人* (にくをたべないひと) | people who don't eat meat |

  The verb in the clause is plain and shows its own tense. The whole phrase then works as one noun and can take any particle. When you hear a plain verb running straight into a noun, you have found such a clause.

  **Watch out:** the subject inside the clause takes *が*, not *は*. And do not put *の* between the verb and the noun.
vocabulary:
  - 食べない = don't eat = たべない
  - 生まれた = was born = うまれた
  - 生まれる = to be born = うまれる
  - 生まれました = was born (polite) = うまれました
  - 新聞 = newspaper = しんぶん
  - ある = to exist, to have (things) = ある
  - 作った = made = つくった
  - 書いた = wrote = かいた
  - よく = often, well = よく
examples:
  - <これは|as for this|topic><母が作ったケーキ|the cake my mother made|complement><です|is|verb>。 = This is a cake that my mother made. = これ は はは が つくった ケーキ です。
  - <昨日買った本を|the book I bought yesterday|object><読んでいます|am reading|verb>。 = I'm reading the book I bought yesterday. = きのう かった ほん を よんで います。
exercises:
  book-bought:
    choice: これは昨日___本です。 = This is the book I bought yesterday. = これ は きのう ___ ほん です。
    answer: かった
    wrong: かったの | かって
    why: The plain past goes directly before the noun, with no *の*.
  inner-subject:
    choice: これは父___撮った写真です。 = This is a photo that my father took. = これ は ちち ___ とった しゃしん です。
    answer: が
    wrong: は | を
    why: The subject inside a describing clause takes *が*.
  person-lives:
    choice: Which phrase means "a friend who lives in Tokyo"?
    answer: とうきょう に すんで いる ともだち
    wrong: ともだち は とうきょう に すんで いる | とうきょう に すんで いる の ともだち
    why: The description comes first and runs straight into *友達*.
  non-meat:
    choice: 肉を___人もいます。 = There are also people who don't eat meat. = にく を ___ ひと も います。
    answer: たべない
    wrong: たべません | たべないで
    why: A negative clause uses the plain *ない* form.
  train-goes:
    gap: 京都に___電車はどれですか。 = Which is the train that goes to Kyoto? (iku) = きょうと に ___ でんしゃ は どれ です か。
    answer: 行く | いく
    wrong: 行きます | 行って
    why: The verb describing *電車* is in the dictionary form.
  born-town:
    gap: ここは私が___町です。 = This is the town where I was born. (umareru) = ここ は わたし が ___ まち です。
    answer: 生まれた | うまれた
    wrong: 生まれる | 生まれました
    why: The plain past describes *町*, and no word for "where" is needed.
  person-reading:
    gap: 新聞を読んで___人は田中さんです。 = The person reading a newspaper is Ms Tanaka. = しんぶん を よんで ___ ひと は たなか さん です。
    answer: いる | る
    wrong: います | ある
    why: Before a noun, *読んでいます* becomes the plain *読んでいる*.
  ate-cake:
    order: I ate the cake that my mother made.
    answer: 母 が 作った ケーキ を 食べました。 | 母 が 作った ケーキ は 食べました。
    wrong: は
    why: The clause *母が作った* stands before the cake that it describes.
  no-time-read:
    order: I have no time to read books.
    answer: 本 を 読む 時間 が ありません。
    wrong: 読みます
    why: The phrase *本を読む* says what kind of time you lack.
  film-yesterday:
    translate: The film I saw yesterday was interesting. (polite)
    answer: (/私 が/わたし が) (昨日/きのう)(/、) (見た/みた/観た) (映画/えいが) は (おもしろかった/面白かった) です。 | (昨日/きのう)(/、) (/私 が/わたし が) (見た/みた/観た) (映画/えいが) は (おもしろかった/面白かった) です。
    wrong: 見ました | の
    why: The whole phrase *昨日見た映画* is the topic.
  ken-wrote:
    translate: This is a letter that Ken wrote. (polite)
    answer: これ は (ケンさん/ケン) (が/の) (書いた/かいた) (手紙/てがみ) です。
    wrong: 書きます | を
    why: Ken is the subject inside the clause, so he takes *が*.
  shop-often:
    translate: It is a shop that I often go to. (polite)
    answer: (/それ は/これ は/そこ は/ここ は) (/私 が/わたし が) よく (行く/いく) (店/みせ/お店/おみせ) です。
    wrong: 行きます | の
    why: The English "to" disappears, leaving *よく行く* before the noun.
