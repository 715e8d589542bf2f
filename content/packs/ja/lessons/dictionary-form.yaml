title: The dictionary form
note: |
  Dictionaries list verbs in their plain present form, which always ends in a u sound. Many patterns are built on it.

  | Group | Change | Example |
  |---|---|---|
  | ru-verbs | ます becomes る | *食べる* (たべる), *見る* (みる) |
  | u-verbs | the i sound before ます becomes u | *飲む* (のむ), *書く* (かく), *待つ* (まつ) |
  | irregular | learn these two | *する*, *来る* (くる) |

  Add *の* or *こと* to turn the verb into a noun, like the English "-ing": *読むのが好きです* (よむのがすきです), "I like reading". Add *ことができます* to say that you can do something. Only *こと* works in that pattern, and before *です* when you name a hobby.

  Add *前に* (まえに) for "before doing": *寝る前に* (ねるまえに).

  **Watch out:** unlike in English, the verb before *前に* never goes into the past. Even "before I went to bed" keeps the dictionary form.
vocabulary:
  - 待つ = to wait = まつ
  - 前 = front, before = まえ
  - 勉強 = study = べんきょう
  - 来る = to come = くる
  - 泳ぐ = to swim = およぐ
  - カード = card = カード
  - 払う = to pay = はらう
  - できます = can do = できます
  - こと = thing, the act of = こと
  - 寝る = to sleep, to go to bed = ねる
  - 漢字 = kanji = かんじ
  - 書く = to write = かく
  - 趣味 = hobby = しゅみ
  - 撮る = to take a photo = とる
  - 撮ります = take a photo = とります
  - 聞く = to listen, to ask = きく
  - 聞きます = listen = ききます
  - 食べる = to eat = たべる
  - 洗います = wash = あらいます
  - 見る = to see, to watch = みる
  - 話す = to speak = はなす
  - 行く = to go = いく
  - 電話 = telephone, phone call = でんわ
  - します = do = します
examples:
  - <私は|as for me|topic><本を読むのが|reading books|subject><好き|liked|complement><です|is|verb>。 = I like reading books. = わたし は ほん を よむ の が すき です。
  - <寝る前に|before sleeping|time>、<シャワーを|a shower|object><浴びます|bathe in|verb>。 = I take a shower before bed. = ねる まえ に、 シャワー を あびます。
exercises:
  wait-form:
    choice: What is the dictionary form of 待ちます, "wait"?
    answer: まつ
    wrong: まちる | まる
    why: The u sound in the row of *ち* is *つ*.
  before-coming:
    choice: 日本に___前に、日本語を勉強しました。 = I studied Japanese before I came to Japan. = にほん に ___ まえ に、 にほんご を べんきょう しました。
    answer: 来る
    wrong: 来ました | 来て
    why: The verb before *前に* stays in the dictionary form, even about the past.
  like-swimming:
    choice: ___が好きです。 = I like swimming. = ___ が すき です。
    answer: およぐの
    wrong: およぐ | およぎます
    why: A verb needs *の* to become a noun that can take *が*.
  can-pay:
    choice: カードで払う___ができます。 = You can pay by card. = カード で はらう ___ が できます。
    answer: こと
    wrong: の | 前
    why: The fixed pattern for "can" is *ことができます*.
  before-bed:
    gap: ___前に、本を読みます。 = I read before going to bed. (nemasu) = ___ まえ に、 ほん を よみます。
    answer: 寝る | ねる
    wrong: 寝て | 寝ます
    why: This is a ru-verb, so *ます* becomes *る*.
  can-write:
    gap: 漢字を___ことができます。 = I can write kanji. = かんじ を ___ こと が できます。
    answer: 書く | かく
    wrong: 書いて | 書きます
    why: The *き* of *書きます* becomes *く* before *こと*.
  hobby-photos:
    gap: 趣味は写真を___ことです。 = My hobby is taking photos. (torimasu) = しゅみ は しゃしん を ___ こと です。
    answer: 撮る | とる
    wrong: 撮って | 撮ります
    why: The dictionary form plus *こと* names the activity.
  like-music:
    order: I like listening to music.
    answer: 音楽 を 聞く の が 好き です。
    wrong: 聞きます
    why: The word *の* turns the whole phrase *音楽を聞く* into a noun.
  wash-before:
    order: I wash my hands before eating.
    answer: 食べる 前 に 手 を 洗います。 | 手 を 食べる 前 に 洗います。
    wrong: 食べて
    why: The verb comes first and *前に* follows it.
  like-films:
    translate: I like watching films. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (映画/えいが) を (見る/みる/観る) (の/こと) が (好き/すき) です。
    wrong: 見ます
    why: The dictionary form *見る* takes *の* before *が好き*.
  can-speak:
    translate: I can speak Japanese. (polite, using koto)
    answer: (/私 は/わたし は/僕 は/ぼく は) (日本語/にほんご) を (話す/はなす) こと が (できます/出来ます)。
    wrong: 話します | の
    why: The verb before *こと* is plain, and *できます* supplies the politeness.
  before-going:
    translate: I will phone before I go. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (行く/いく) (前/まえ) に(/、) (電話/でんわ) (/を) (します/かけます)。
    wrong: 行って | から
    why: The going has not happened yet when you phone, so *前に* follows the dictionary form.
