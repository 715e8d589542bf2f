title: "There is: あります and います"
note: |
  Japanese has two verbs for "there is". Use *います* (imasu) for people and animals, and *あります* (arimasu) for everything else, including plants. The thing that exists takes the subject particle *が* (ga), and its location takes *に* (ni).

  | Japanese | English |
  |---|---|
  | *部屋に猫がいます* (heya ni neko ga imasu) | There is a cat in the room. |
  | *部屋に机があります* (heya ni tsukue ga arimasu) | There is a desk in the room. |

  The negatives are *いません* (imasen) and *ありません* (arimasen). Both verbs also mean "have": *時間があります* (jikan ga arimasu), "I have time". To say where a known thing is, make it the topic: *猫は部屋にいます* (neko wa heya ni imasu).

  **Unlike English** "on" and "under", position words are nouns linked with *の* (no). They include *上* (ue) "top", *下* (shita) "underneath" and *中* (naka) "inside", so "on the desk" is *机の上に* (tsukue no ue ni).

  **Watch out:** a cat never takes *あります*. And simply being somewhere is not an action, so the place takes *に*, not *で* (de).
vocabulary:
  - 猫 = cat = ねこ
  - が = subject particle = が
  - います = there is (a person or animal) = います
  - 公園 = park = こうえん
  - 木 = tree = き
  - あります = there is (a thing) = あります
  - 部屋 = room = へや
  - 机 = desk = つくえ
  - 上 = top, above = うえ
  - 時間 = time, hours = じかん
  - いません = there is not (a person or animal) = いません
  - 中 = inside = なか
  - 下 = underneath, below = した
  - 犬 = dog = いぬ
  - コンビニ = convenience store = コンビニ
examples:
  - <机の下に|under the desk|place><猫が|a cat|subject><います|there is|verb>。 = There is a cat under the desk. = つくえ の した に ねこ が います。
  - <駅に|at the station|place><コンビニが|a convenience store|subject><あります|there is|verb>。 = There is a convenience store at the station. = えき に コンビニ が あります。
exercises:
  cat-exists:
    choice: 猫が___。 = There is a cat. = ねこ が ___。
    answer: います
    wrong: あります | です
    why: A cat is an animal, so the verb is *います* (imasu).
  tree-exists:
    choice: 公園に木が___。 = There are trees in the park. = こうえん に き が ___。
    answer: あります
    wrong: います | いません
    why: Trees are alive but do not move about, so they take *あります* (arimasu).
  location-particle:
    choice: ケンさんは部屋___います。 = Ken is in his room. = ケン さん は へや ___ います。
    answer: に
    wrong: で | を
    why: The place where someone simply is takes *に* (ni).
  on-desk:
    choice: Which phrase means "on the desk"?
    answer: つくえ の うえ に
    wrong: うえ の つくえ に | つくえ の した に
    why: Japanese says "at the desk's top", so *上* (ue) comes second.
  no-time:
    gap: 時間が___。 = I don't have time. (polite) = じかん が ___。
    answer: ありません | ないです
    wrong: いません | あります
    why: Time is not a creature, so use the negative of *あります* (arimasu).
  teacher-absent:
    gap: 先生は今学校に___。 = The teacher is not at school now. (polite) = せんせい は いま がっこう に ___。
    answer: いません | いないです | いらっしゃいません
    wrong: ありません | います
    why: A teacher is a person, so the negative is *いません* (imasen).
  inside-bag:
    gap: 本はかばんの___にあります。 = The book is inside the bag. = ほん は かばん の ___ に あります。
    answer: 中 | なか
    wrong: 上 | 下
    why: The noun *中* (naka) means "the inside" and is linked by *の* (no).
  dog-park:
    order: There is a dog in the park.
    answer: 公園 に 犬 が います。 | 犬 が 公園 に います。
    wrong: あります
    why: The place takes *に* (ni), and a dog needs *います* (imasu).
  umbrella-under:
    order: The umbrella is under the desk.
    answer: 傘 は 机 の 下 に あります。 | 机 の 下 に 傘 は あります。
    wrong: います
    why: The known umbrella is the topic, and *机の下に* (tsukue no shita ni) says where it is.
  there-is-store:
    translate: There is a convenience store.
    answer: コンビニ が あります。
    wrong: います | を
    why: A shop is a thing, so it takes *があります* (ga arimasu).
  where-cat:
    translate: Where is the cat?
    answer: (猫/ねこ/ネコ) は どこ (に います/です) か。
    wrong: あります | で
    why: The cat is the topic and, as an animal, takes *います* (imasu).
  friend-tokyo:
    translate: I have a friend in Tokyo.
    answer: (/私 は/わたし は/僕 は/ぼく は/私 に は/わたし に は) (東京/とうきょう) に (友達/ともだち/友だち) が います。 | (/私 は/わたし は/僕 は/ぼく は) (友達/ともだち/友だち) が (東京/とうきょう) に います。
    wrong: あります | で
    why: Having a friend is expressed as a person existing, with *います* (imasu).
