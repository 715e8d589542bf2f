title: Giving and receiving
note: |
  **Unlike English**, Japanese has two verbs for "give", and the direction decides between them. Use *あげる* when the gift moves away from you, or between other people. Use *くれる* when it comes to you, or from an outsider to your family.

  | Japanese | English |
  |---|---|
  | *私は友達に花をあげました* (わたし は ともだち に はな を あげました) | I gave my friend flowers. |
  | *友達が私に花をくれました* (ともだち が わたし に はな を くれました) | My friend gave me flowers. |
  | *私は友達に花をもらいました* (わたし は ともだち に はな を もらいました) | I got flowers from my friend. |

  With both verbs of giving, the receiver takes *に*. With *もらう*, "receive", the receiver is the subject, and the giver takes *に* or *から*. A company or a school normally takes *から*. Because *くれる* already points at you, "to me" is usually left out.

  **Watch out:** nobody can *あげる* something to you. If you end up holding the gift, the verb is *くれる* or *もらう*.
tip: After a trip, people bring back *お土産* (おみやげ) for their colleagues, usually a box of individually wrapped local sweets that can be handed round the office.
vocabulary:
  - くれました = gave (to me) = くれました
  - 母 = my mother = はは
  - 花 = flower = はな
  - あげました = gave (to someone else) = あげました
  - 父 = my father = ちち
  - 時計 = clock, watch = とけい
  - もらいました = received = もらいました
  - 妹 = younger sister = いもうと
  - お菓子 = sweets = おかし
  - プレゼント = present = プレゼント
  - 会社 = company, office = かいしゃ
  - 手紙 = letter = てがみ
examples:
  - <母に|to my mother|recipient><花を|flowers|object><あげました|gave|verb>。 = I gave my mother flowers. = はは に はな を あげました。
  - <友達が|a friend|subject><お土産を|a souvenir|object><くれました|gave me|verb>。 = A friend gave me a souvenir. = ともだち が おみやげ を くれました。
exercises:
  gave-me:
    choice: ケンさんが私に本を___。 = Ken gave me a book. = ケン さん が わたし に ほん を ___。
    answer: くれました
    wrong: あげました | もらいました
    why: The book came towards you, so the verb is *くれる*.
  i-gave:
    choice: 私は母に花を___。 = I gave my mother flowers. = わたし は はは に はな を ___。
    answer: あげました
    wrong: くれました | もらいました
    why: The flowers moved away from you, so the verb is *あげる*.
  i-received:
    choice: 私は父に時計を___。 = I got a watch from my father. = わたし は ちち に とけい を ___。
    answer: もらいました
    wrong: くれました | あげました
    why: You are the subject and the receiver, which calls for *もらう*.
  gave-sister:
    choice: 田中さんが私の妹にお菓子を___。 = Ms Tanaka kindly gave my little sister some sweets. = たなか さん が わたし の いもうと に おかし を ___。
    answer: くれました
    wrong: もらいました | ありました
    why: Your family counts as your side, so a gift to her takes *くれる*.
  to-friend:
    gap: 友達___プレゼントをあげます。 = I will give my friend a present. = ともだち ___ プレゼント を あげます。
    answer: に | へ
    wrong: を | から
    why: The receiver of *あげる* is marked by *に*.
  who-gave:
    gap: だれ___くれましたか。 = Who gave it to you? = だれ ___ くれました か。
    answer: が
    wrong: に | は
    why: With *くれる*, the giver is the subject.
  from-company:
    gap: 会社から手紙を___。 = I received a letter from the company. (polite) = かいしゃ から てがみ を ___。
    answer: もらいました | いただきました | 受け取りました | うけとりました | 貰いました | 頂きました
    wrong: くれました | あげました
    why: The source has *から* and you are the subject, so use *もらう*.
  sister-gave:
    order: My older sister gave me a bag.
    answer: 姉 が かばん を くれました。 | かばん を 姉 が くれました。
    wrong: あげました
    why: The verb *くれました* already includes "to me".
  got-ticket:
    order: I got a ticket from Ken.
    answer: ケンさん に 切符 を もらいました。 | 切符 を ケンさん に もらいました。
    wrong: くれました
    why: With *もらう*, the particle *に* marks the giver.
  gave-ken:
    translate: I gave Ken a book. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (ケンさん/ケン) に (本/ほん) を あげました。 | (/私 は/わたし は/僕 は/ぼく は) (本/ほん) を (ケンさん/ケン) に あげました。
    wrong: くれました
    why: You are the giver, so use *あげました*.
  friend-gave:
    translate: A friend gave me flowers. (polite, with the friend as subject)
    answer: (友達/ともだち/友だち) (が/は) (/私 に/わたし に) (花/はな/お花/おはな) を くれました。 | (友達/ともだち/友だち) (が/は) (花/はな/お花/おはな) を (/私 に/わたし に) くれました。
    wrong: あげました
    why: The gift comes to you, so it must be *くれました*.
  what-received:
    translate: What did you receive? (polite)
    answer: (/あなた は) (何/なに) を (もらいました/受け取りました/うけとりました) か。
    wrong: あげました | に
    why: The listener is the receiver and the subject, so use *もらう*.
