title: Linking nouns with の
note: |
  The particle *の* (no) joins two nouns. The first describes the second, and the second is the thing you are really talking about. Often it works just like the English apostrophe and s.

  | Japanese | English |
  |---|---|
  | *ケンさんの本* (ken san no hon) | Ken's book |
  | *私の友達* (watashi no tomodachi) | my friend |
  | *日本の車* (nihon no kuruma) | a Japanese car |
  | *英語の先生* (eigo no sensei) | a teacher of English |

  **Unlike English**, Japanese has no special words for "my" or "her". Add *の* to the person and you have them. The same particle also covers origin and subject matter, where English uses "from", "of" or nothing at all.

  When the second noun is obvious, drop it: *私のです* (watashi no desu) means "It's mine".

  **Watch out:** English "of" runs in the opposite direction. In "a friend of the teacher" the main noun comes first, but in Japanese it is always last: *先生の友達* (sensei no tomodachi).
vocabulary:
  - 本 = book = ほん
  - の = of, 's = の
  - 友達 = friend = ともだち
  - 傘 = umbrella = かさ
  - 日本 = Japan = にほん
  - 車 = car = くるま
  - 英語 = English language = えいご
examples:
  - <ケンさんは|as for Ken|topic><私の友達|my friend|complement><です|is|verb>。 = Ken is my friend. = ケン さん は わたし の ともだち です。
  - <私の車は|as for my car|topic><日本の車|a car of Japan|complement><です|is|verb>。 = My car is a Japanese car. = わたし の くるま は にほん の くるま です。
exercises:
  my-book:
    choice: 私___本です。 = It is my book. = わたし ___ ほん です。
    answer: の
    wrong: は | も
    why: The particle *の* (no) turns "I" into "my".
  teachers-friend:
    choice: Which phrase means "a friend of the teacher"?
    answer: せんせい の ともだち
    wrong: ともだち の せんせい | せんせい は ともだち
    why: The person meant is the friend, so *友達* (tomodachi) comes last.
  mine:
    choice: 傘は___です。 = The umbrella is mine. = かさ は ___ です。
    answer: わたしの
    wrong: のわたし | わたしも
    why: With the second noun dropped, *私の* (watashi no) means "mine".
  japanese-car:
    choice: Which phrase means "a Japanese car"?
    answer: にほん の くるま
    wrong: くるま の にほん | にほん は くるま
    why: The place of origin comes first and is linked by *の* (no).
  english-teacher:
    gap: 田中さんは英語___先生です。 = Ms Tanaka is an English teacher. = たなか さん は えいご ___ せんせい です。
    answer: の
    wrong: は | か
    why: The subject that she teaches is linked to *先生* (sensei) by *の* (no).
  whose:
    gap: ___の傘ですか。 = Whose umbrella is it? = ___ の かさ です か。
    answer: だれ | 誰 | どなた
    wrong: 何 | 私
    why: To ask "whose", put *だれ* (dare) before *の* (no).
  kens:
    gap: 車はケンさん___です。 = The car is Ken's. = くるま は ケン さん ___ です。
    answer: の | のもの | の物
    wrong: も | は
    why: The particle *の* (no) stays even when the word for "car" is not repeated.
  my-umbrella:
    order: It is my umbrella.
    answer: 私 の 傘 です。
    wrong: も
    why: The owner comes first, then *の* (no), then the thing owned.
  tanakas-book:
    order: Is it Ms Tanaka's book?
    answer: 田中さん の 本 です か。
    wrong: も
    why: The whole phrase *田中さんの本* (tanaka san no hon) stands before *ですか* (desu ka).
  ken-my-friend:
    translate: Ken is my friend.
    answer: (ケンさん/ケン) は (私 の/わたし の/僕 の/ぼく の/) (友達/ともだち/友だち) です。
    wrong: も
    why: The phrase *私の友達* (watashi no tomodachi) acts as a single noun.
  not-my-car:
    translate: It is not my car.
    answer: (/それ は/これ は/あれ は) (私/わたし/僕/ぼく) の (車/くるま) (じゃ/で は) (ありません/ない です)。
    wrong: か
    why: The negative follows the whole phrase *私の車* (watashi no kuruma).
  whose-book:
    translate: Whose book is it?
    answer: (/それ は/これ は/あれ は) (だれ/誰/どなた) の (本/ほん) です か。
    wrong: は
    why: The question word *だれ* (dare) takes the owner's position before *の* (no).
