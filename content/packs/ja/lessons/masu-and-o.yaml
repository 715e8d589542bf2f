title: Polite verbs and the object particle を
note: |
  A Japanese verb comes at the end of its sentence. In polite speech it ends in *ます* (masu), and its negative ends in *ません* (masen).

  | Verb | Positive | Negative |
  |---|---|---|
  | eat | *食べます* (tabemasu) | *食べません* (tabemasen) |
  | drink | *飲みます* (nomimasu) | *飲みません* (nomimasen) |
  | watch | *見ます* (mimasu) | *見ません* (mimasen) |
  | read | *読みます* (yomimasu) | *読みません* (yomimasen) |
  | buy | *買います* (kaimasu) | *買いません* (kaimasen) |

  The thing that you eat, read or buy is the object. It stands before the verb and is followed by the particle *を* (o): *パンを食べます* (pan o tabemasu), "I eat bread". To ask "what", use *何を* (nani o).

  **Unlike English**, the verb never changes for the person, and there is no separate future. The same form means "I eat", "she eats" and "we will eat".

  **Watch out:** a verb in *ます* is already polite, so do not add *です* (desu) to it. The object particle sounds like *お* (o) but has its own sign.
tip: Before a meal people say *いただきます* (itadakimasu), even when eating alone. Afterwards, and to the staff on leaving a restaurant, they say *ごちそうさまでした* (gochisōsama deshita).
vocabulary:
  - 水 = water = みず
  - 飲みます = drink = のみます
  - を = object particle = を
  - 肉 = meat = にく
  - 食べません = don't eat = たべません
  - 明日 = tomorrow = あした
  - 買います = buy = かいます
  - 読みます = read = よみます
  - 毎日 = every day = まいにち
  - 見ます = watch, see = みます
  - 見ません = don't watch = みません
  - 何 = what = なに
  - 食べます = eat = たべます
  - お茶 = tea, green tea = おちゃ
  - 飲みません = don't drink = のみません
examples:
  - <私は|as for me|topic><パン|bread|object><を|object marker|particle><食べます|eat|verb>。 = I eat bread. = わたし は パン を たべます。
  - <ケンさんは|as for Ken|topic><コーヒーを|coffee|object><飲みません|does not drink|verb>。 = Ken doesn't drink coffee. = ケン さん は コーヒー を のみません。
exercises:
  object-particle:
    choice: 水___飲みます。 = I drink water. = みず ___ のみます。
    answer: を
    wrong: お | の
    why: Water is the object, and its particle is written *を* (o).
  no-meat:
    choice: 私は肉を___。 = I don't eat meat. = わたし は にく を ___。
    answer: 食べません
    wrong: 食べます | 飲みません
    why: The ending *ません* (masen) makes "eat" negative.
  will-buy:
    choice: 明日、傘を___。 = I will buy an umbrella tomorrow. = あした、 かさ を ___。
    answer: かいます
    wrong: かいますです | かいません
    why: The *ます* (masu) form covers the future too and needs nothing after it.
  verb-last:
    choice: Which sentence means "I read a book"?
    answer: ほん を よみます。
    wrong: よみます を ほん。 | を ほん よみます。
    why: The object comes first, *を* (o) follows it, and the verb is last.
  watch-tv:
    gap: 毎日テレビを___。 = I watch television every day. (polite) = まいにち テレビ を ___。
    answer: 見ます | みます | 観ます | (見て/みて/観て)います
    wrong: 見ません | 読みます
    why: A habit takes the *ます* (masu) form, here *見ます* (mimasu).
  what-eat:
    gap: 何___食べますか。 = What will you eat? = なに ___ たべます か。
    answer: を
    wrong: は | の
    why: The word "what" is the object of "eat", so it takes *を* (o).
  no-tea:
    gap: 田中さんはお茶を___。 = Ms Tanaka doesn't drink tea. (polite) = たなか さん は おちゃ を ___。
    answer: 飲みません | のみません | 飲まないです | のまないです
    wrong: 飲みます | 食べません
    why: The negative *飲みません* (nomimasen) is the same for every person.
  ken-bread:
    order: Ken eats bread.
    answer: ケンさん は パン を 食べます。 | パン を ケンさん は 食べます。
    wrong: です
    why: The order is topic, object, verb, with no *です* (desu) after the verb.
  drink-coffee:
    order: Do you drink coffee?
    answer: コーヒー を 飲みます か。
    wrong: です
    why: Leave out "you" and add *か* (ka) to the verb.
  buy-water:
    translate: I will buy water.
    answer: (/私 は/わたし は/僕 は/ぼく は) (水/みず/お水/おみず) を (買います/かいます)。
    wrong: お | 飲みます
    why: There is no word for "will", so *買います* (kaimasu) is enough.
  no-tv:
    translate: I don't watch television.
    answer: (/私 は/わたし は/僕 は/ぼく は) テレビ (を/は) (見ません/みません/観ません/見ない です/みない です)。
    wrong: 見ます | の
    why: The "don't" is inside the verb ending of *見ません* (mimasen).
  what-drink:
    translate: What will you drink?
    answer: (/あなた は) (何/なに) を (飲みます/のみます) か。
    wrong: は | です
    why: Ask with *何を* (nani o) in the object's usual position.
