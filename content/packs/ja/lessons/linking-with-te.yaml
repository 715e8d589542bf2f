title: Joining sentences with the te-form
note: |
  The te-form also means "and". It joins actions in the order they happen, and only the last verb shows tense and politeness: *店に行って、パンを買いました* (みせにいって、パンをかいました), "I went to the shop and bought bread".

  Adjectives and nouns have linking forms too.

  | Word type | Change | Example |
  |---|---|---|
  | i-adjective | い becomes くて | *安くて* (やすくて) |
  | na-adjective | add で | *静かで* (しずかで) |
  | noun | add で | *学生で* (がくせいで) |

  As usual, *いい* is irregular and becomes *よくて*.

  To stress that one action is finished before the next starts, add *から* to the te-form: *食べてから* (たべてから), "after eating".

  **Watch out:** English uses one "and" for everything, but the Japanese *と* means "and" only between nouns. You cannot use it for "cheap and tasty" or for "I ate and went to bed".
vocabulary:
  - 暖かい = warm = あたたかい
  - 手 = hand = て
  - 便利 = convenient, handy = べんり
  - 軽くて = light and = かるくて
  - 軽い = light (in weight) = かるい
  - 軽かった = was light = かるかった
  - 寝ました = slept = ねました
  - 親切 = kind, helpful = しんせつ
  - おもしろい = interesting, funny = おもしろい
  - 新しくて = new and = あたらしくて
examples:
  - <手を|hands|object><洗ってから|after washing|time>、<食べます|eat|verb>。 = I eat after washing my hands. = て を あらって から、 たべます。
  - <この店は|as for this shop|topic><安くて|cheap and|complement><おいしい|tasty|complement><です|is|verb>。 = This place is cheap and good. = この みせ は やすくて おいしい です。
exercises:
  cheap-tasty:
    choice: この店は___おいしいです。 = This place is cheap and good. = この みせ は ___ おいしい です。
    answer: やすくて
    wrong: やすいと | やすいで
    why: An i-adjective links with *くて*.
  quiet-clean:
    choice: 部屋は___きれいです。 = The room is quiet and clean. = へや は ___ きれい です。
    answer: しずかで
    wrong: しずかくて | しずかと
    why: A na-adjective links with *で*.
  got-up-and:
    choice: 六時に___、朝ご飯を食べました。 = I got up at six and ate breakfast. = ろくじ に ___、 あさごはん を たべました。
    answer: おきて
    wrong: おきましたと | おきって
    why: The first action takes the te-form, and *起きます* is a ru-verb. The last verb supplies the past.
  weather-good:
    choice: 天気が___、暖かいです。 = The weather is fine and warm. = てんき が ___、 あたたかい です。
    answer: よくて
    wrong: いくて | いいで
    why: The adjective *いい* changes to *よ* before *くて*.
  after-washing:
    gap: 手を洗って___、食べてください。 = Please eat after washing your hands. = て を あらって ___、 たべて ください。
    answer: から
    wrong: まで | と
    why: After a te-form, *から* means "after".
  student-and:
    gap: 兄は学生___、姉は医者です。 = My brother is a student and my sister is a doctor. = あに は がくせい ___、 あね は いしゃ です。
    answer: で
    wrong: と | くて
    why: Two whole statements are being joined, so the noun takes *で*.
  light-handy:
    gap: このかばんは___便利です。 = This bag is light and handy. (karui) = この かばん は ___ べんり です。
    answer: 軽くて | かるくて | 軽く | かるく
    wrong: 軽い | 軽かった
    why: Replace the last *い* of *軽い* with *くて*.
  home-and-slept:
    order: I went home and slept.
    answer: 家 に 帰って 寝ました。
    wrong: と
    why: The actions come in order, with the first in the te-form.
  kind-interesting:
    order: The teacher is kind and funny.
    answer: 先生 は 親切 で おもしろい です。
    wrong: と
    why: The word *親切* is a na-adjective, so it links with *で*.
  shop-and-bought:
    translate: I went to the shop and bought bread. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (店/みせ/お店/おみせ) (に/へ) (行って/いって/行き/いき)(/、) パン を (買いました/かいました)。
    wrong: と | 行きました
    why: Only the final verb is past, and *行って* leads into it.
  new-clean:
    translate: The hotel is new and clean. (polite)
    answer: (/その/この) ホテル は (新しくて/あたらしくて)(/、) (きれい/綺麗/清潔/せいけつ) です。
    wrong: 新しい | と
    why: The first adjective takes its linking form, *新しくて*.
  after-eating:
    translate: Let's go after eating. (polite)
    answer: (/ご飯 を/ごはん を) (食べて から/たべて から/食べた 後 で/たべた あと で/食べた 後/たべた あと/食べた あと で/食べた 後 に/たべた あと に)(/、) (行きましょう/いきましょう)。
    wrong: まで | 食べます
    why: The phrase *食べてから* makes it clear that eating comes first.
