title: The past with ました and でした
note: |
  To talk politely about the past, change the ending of the verb. The ending *ます* (masu) becomes *ました* (mashita), and the negative *ません* (masen) adds *でした* (deshita).

  | Meaning | Form |
  |---|---|
  | went | *行きました* (ikimashita) |
  | did not go | *行きませんでした* (ikimasen deshita) |
  | was a day off | *休みでした* (yasumi deshita) |
  | was not a day off | *休みじゃありませんでした* (yasumi ja arimasen deshita) |

  The last two rows show a noun, "a day off". After a noun, *です* (desu) becomes *でした*, "was".

  **Unlike English**, with its "went", "ate" and "bought", this pattern has no exceptions at all. One form also covers both "I ate" and "I have eaten". Time words such as *昨日* (kinō) "yesterday" and *先週* (senshū) "last week" usually come early in the sentence and need no particle.

  **Watch out:** *でした* follows a negative verb but never a positive one. "I went" is simply *行きました*.
vocabulary:
  - 先週 = last week = せんしゅう
  - 行きました = went = いきました
  - 昨日 = yesterday = きのう
  - 雨 = rain = あめ
  - でした = was, were = でした
  - 朝ご飯 = breakfast = あさごはん
  - 休み = day off, break = やすみ
  - 買いました = bought = かいました
  - 見ました = watched, saw = みました
  - 来ません = don't come = きません
  - ました = polite past ending = ました
  - 食べました = ate = たべました
  - 映画 = film, movie = えいが
  - 飲みました = drank = のみました
  - 行きません = don't go = いきません
examples:
  - <昨日|yesterday|time><映画を|a film|object><見ました|watched|verb>。 = I watched a film yesterday. = きのう えいが を みました。
  - <先週は|as for last week|topic><休み|time off|complement><でした|was|verb>。 = I was off last week. = せんしゅう は やすみ でした。
exercises:
  went-tokyo:
    choice: 先週東京に___。 = I went to Tokyo last week. = せんしゅう とうきょう に ___。
    answer: いきました
    wrong: いきます | いきますでした
    why: For the past, *ます* (masu) itself changes to *ました* (mashita).
  was-rain:
    choice: 昨日は雨___。 = It was rainy yesterday. = きのう は あめ ___。
    answer: でした
    wrong: ました | です
    why: The word *雨* (ame) is a noun, so "was" is *でした* (deshita).
  did-not-eat:
    choice: 朝ご飯を___。 = I didn't eat breakfast. = あさごはん を ___。
    answer: たべませんでした
    wrong: たべません | たべました
    why: A past negative needs both *ません* (masen) and *でした* (deshita).
  was-not:
    choice: 昨日は休みじゃ___。 = Yesterday was not a day off. = きのう は やすみ じゃ ___。
    answer: ありませんでした
    wrong: でした | ありました
    why: Add *でした* (deshita) to the whole negative *じゃありません* (ja arimasen).
  bought-bag:
    gap: 昨日かばんを___。 = I bought a bag yesterday. (polite) = きのう かばん を ___。
    answer: 買いました | かいました
    wrong: 買います | 見ました
    why: The buying is over, so *買います* (kaimasu) becomes *買いました* (kaimashita).
  did-not-come:
    gap: ケンさんは来ません___。 = Ken didn't come. = ケン さん は きません ___。
    answer: でした
    wrong: ました | です
    why: The word *でした* (deshita) moves the negative verb into the past.
  was-teacher:
    gap: 田中さんは先生___。 = Ms Tanaka was a teacher. (polite) = たなか さん は せんせい ___。
    answer: でした
    wrong: ました | です
    why: After the noun *先生* (sensei), the past of *です* (desu) is needed.
  what-ate:
    order: What did you eat yesterday?
    answer: 昨日 何 を 食べました か。 | 何 を 昨日 食べました か。
    wrong: でした
    why: A past question just adds *か* (ka) to the *ました* (mashita) form.
  no-film:
    order: I didn't watch the film.
    answer: 映画 を 見ません でした。
    wrong: 見ました
    why: The negative verb comes first and *でした* (deshita) follows it.
  drank-tea:
    translate: I drank tea.
    answer: (/私 は/わたし は/僕 は/ぼく は) (お茶/おちゃ/紅茶/こうちゃ) を (飲みました/のみました)。
    wrong: 飲みます | でした
    why: The drinking is over, so the *ます* (masu) of *飲みます* (nomimasu) becomes *ました* (mashita).
  no-school:
    translate: I didn't go to school.
    answer: (/私 は/わたし は/僕 は/ぼく は) (学校/がっこう) (に/へ/に は) (行きません でした/いきません でした/行かなかった です/いかなかった です)。
    wrong: 行きました | で
    why: Start from *行きません* (ikimasen) and add *でした* (deshita).
  was-student:
    translate: I was a student.
    answer: (私 は/わたし は/僕 は/ぼく は/) (学生/がくせい) でした。
    wrong: です | を
    why: With a noun, only *です* (desu) changes, to *でした* (deshita).
