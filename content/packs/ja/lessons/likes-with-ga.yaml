title: Likes and skills with が
note: |
  **Unlike English** "like", the Japanese word *好き* (suki) is not a verb. It is a na-adjective meaning roughly "pleasing". The person is the topic, with *は* (wa), and the thing liked takes *が* (ga): *私は猫が好きです* (watashi wa neko ga suki desu), "As for me, cats are pleasing".

  Several other words for feelings and abilities use the same pattern.

  | Pattern | Meaning |
  |---|---|
  | *が大好きです* (ga daisuki desu) | love |
  | *が嫌いです* (ga kirai desu) | dislike |
  | *が上手です* (ga jōzu desu) | be good at |
  | *がわかります* (ga wakarimasu) | understand |

  The word *嫌い* (kirai) is strong. A gentler way to turn something down is *あまり好きじゃありません* (amari suki ja arimasen), "I don't like it much". Keep *上手* (jōzu) for praising other people, since it sounds boastful about yourself.

  **Watch out:** English makes the thing you like an object, so it is tempting to use *を* (o). With all of these words, use *が*.
vocabulary:
  - 好き = liked, favourite = すき
  - わかります = understand = わかります
  - 何 = what = なん
  - あまり = not much, not often = あまり
  - 料理 = cooking, dish = りょうり
  - 上手 = skilful, good at = じょうず
  - 嫌い = disliked = きらい
  - 何 = what = なに
  - 音楽 = music = おんがく
  - 日本語 = Japanese language = にほんご
examples:
  - <私は|as for me|topic><猫が|cats|subject><好き|liked|complement><です|are|verb>。 = I like cats. = わたし は ねこ が すき です。
  - <ケンさんは|as for Ken|topic><日本語が|Japanese|subject><わかります|is understood|verb>。 = Ken understands Japanese. = ケン さん は にほんご が わかります。
exercises:
  like-cats:
    choice: 私は猫___好きです。 = I like cats. = わたし は ねこ ___ すき です。
    answer: が
    wrong: を | に
    why: The word *好き* (suki) is an adjective, so the thing liked takes *が* (ga).
  understand-english:
    choice: 田中さんは英語___わかります。 = Ms Tanaka understands English. = たなか さん は えいご ___ わかります。
    answer: が
    wrong: を | の
    why: Although *わかります* (wakarimasu) is a verb, what is understood takes *が* (ga).
  favourite-film:
    choice: ___映画は何ですか。 = What is your favourite film? = ___ えいが は なん です か。
    answer: すきな
    wrong: すき | すきが
    why: Before a noun, *好き* (suki) takes *な* (na) like any na-adjective.
  not-much:
    choice: 肉はあまり___。 = I don't like meat much. = にく は あまり ___。
    answer: すきじゃありません
    wrong: すきです | すきません
    why: The word *あまり* (amari) needs a negative, and a na-adjective forms it with *じゃありません* (ja arimasen).
  good-at-cooking:
    gap: ケンさんは料理___上手です。 = Ken is good at cooking. = ケン さん は りょうり ___ じょうず です。
    answer: が
    wrong: を | で
    why: The skill is marked by *が* (ga) before *上手* (jōzu).
  dislike-rain:
    gap: 私は雨が___です。 = I dislike rain. = わたし は あめ が ___ です。
    answer: 嫌い | きらい | 苦手 | にがて | 嫌 | いや | (好き/すき)(じゃ/では)ない
    wrong: 好き | 上手
    why: The opposite of *好き* (suki) is *嫌い* (kirai), and it uses the same pattern.
  what-like:
    gap: 何___好きですか。 = What do you like? = なに ___ すき です か。
    answer: が
    wrong: を | は
    why: The question word stands for the thing liked, so it takes *が* (ga).
  tanaka-music:
    order: Ms Tanaka likes music.
    answer: 田中さん は 音楽 が 好き です。
    wrong: を
    why: The person takes *は* (wa) and the thing liked takes *が* (ga).
  understand-japanese:
    order: Do you understand Japanese?
    answer: 日本語 が わかります か。
    wrong: です
    why: The language takes *が* (ga), and "you" is left out.
  like-dogs:
    translate: I like dogs.
    answer: (私 は/わたし は/僕 は/ぼく は/) (犬/いぬ) が (好き/すき) です。
    wrong: を
    why: Dogs are what is pleasing, so it is *犬が* (inu ga).
  ken-good-japanese:
    translate: Ken is good at Japanese.
    answer: (ケンさん/ケン) は (日本語/にほんご) が (上手/じょうず/得意/とくい/うまい/上手い) です。
    wrong: で | を
    why: English says "good at", but the skill takes *が* (ga).
  liked-school:
    translate: I liked school.
    answer: (/私 は/わたし は/僕 は/ぼく は) (学校/がっこう) が (好き/すき) でした。
    wrong: を | です
    why: As a na-adjective, *好き* (suki) forms its past with *でした* (deshita).
