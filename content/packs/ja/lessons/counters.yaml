title: Counting things and people
note: |
  English says "two sheets of paper" but simply "two apples". **Unlike English**, Japanese needs a counter for everything, chosen by what kind of thing it is.

  | Number | Things in general | People |
  |---|---|---|
  | 1 | *一つ* (hitotsu) | *一人* (hitori) |
  | 2 | *二つ* (futatsu) | *二人* (futari) |
  | 3 | *三つ* (mittsu) | *三人* (sannin) |
  | 4 | *四つ* (yottsu) | *四人* (yonin) |
  | how many | *いくつ* (ikutsu) | *何人* (nannin) |

  Flat things such as tickets take *枚* (mai): *一枚* (ichimai), *二枚* (nimai). Long things such as bottles and umbrellas take *本* (hon), whose sound shifts: *一本* (ippon), *二本* (nihon), *三本* (sanbon).

  The amount usually follows the noun and its particle, and takes no particle of its own. To order something, finish with *ください* (kudasai), "please give me": *りんごを二つください* (ringo o futatsu kudasai).

  **Watch out:** the general series will get you by for most objects, but never use it for people. Two students are *二人*, not *二つ*.
tip: Restaurant staff greet you with *何名様ですか* (nanmeisama desu ka), "How many people?" Answer *二人です* (futari desu) for two, and hold up your fingers as the locals do.
vocabulary:
  - 二人 = two people = ふたり
  - 切符 = ticket = きっぷ
  - 二枚 = two flat things = にまい
  - 三本 = three long things = さんぼん
  - りんご = apple = りんご
  - ください = please, please give me = ください
  - 三つ = three things = みっつ
  - 三人 = three people = さんにん
  - 三枚 = three flat things = さんまい
  - 子供 = child = こども
  - 何人 = how many people = なんにん
  - いくつ = how many things = いくつ
  - 家族 = family = かぞく
  - 四人 = four people = よにん
  - 四つ = four things = よっつ
  - ビール = beer = ビール
  - 一本 = one long thing = いっぽん
  - 一枚 = one flat thing = いちまい
  - 二つ = two things = ふたつ
  - 一人 = one person = ひとり
  - 一つ = one thing = ひとつ
examples:
  - <りんごを|apples|object><三つ|three things|detail><ください|please give|verb>。 = Three apples, please. = りんご を みっつ ください。
  - <学生が|students|subject><二人|two people|detail><います|there are|verb>。 = There are two students. = がくせい が ふたり います。
exercises:
  two-students:
    choice: 学生が___います。 = There are two students. = がくせい が ___ います。
    answer: 二人
    wrong: 二つ | 二枚
    why: Students are people, so they are counted with *二人* (futari).
  two-tickets:
    choice: 切符を___買いました。 = I bought two tickets. = きっぷ を ___ かいました。
    answer: にまい
    wrong: にほん | ふたり
    why: Tickets are flat, so their counter is *枚* (mai).
  one-person:
    choice: How is 一人, one person, read?
    answer: ひとり
    wrong: いちじん | ひとつ
    why: The words for one and two people are irregular, *ひとり* (hitori) and *ふたり* (futari).
  three-umbrellas:
    choice: 傘が___あります。 = There are three umbrellas. = かさ が ___ あります。
    answer: 三本
    wrong: 三枚 | 三人
    why: Umbrellas are long and thin, so three of them are *三本* (sanbon).
  three-apples:
    gap: りんごを___ください。 = Three apples, please. = りんご を ___ ください。
    answer: 三つ | みっつ | 3つ | 三個 | さんこ | 3個
    wrong: 三人 | 三枚
    why: Apples are neither flat nor long, so the general *三つ* (mittsu) fits.
  how-many-children:
    gap: 子供が___いますか。 = How many children are there? = こども が ___ います か。
    answer: 何人 | なんにん
    wrong: いくつ | 何時
    why: To ask about a number of people, use *何人* (nannin).
  family-four:
    gap: 私の家族は___です。 = There are four people in my family. = わたし の かぞく は ___ です。
    answer: 四人 | よにん | 4人
    wrong: 四つ | 四時
    why: Four people are *四人* (yonin), with the same short sound as in four o'clock.
  one-beer:
    order: One bottle of beer, please.
    answer: ビール を 一本 ください。 | ビール 一本 ください。 | 一本 ビール を ください。 | ビール 一本 を ください。
    wrong: 一枚
    why: A bottle is long, and *一本* (ippon) follows the particle.
  three-friends:
    order: Three friends came.
    answer: 友達 が 三人 来ました。 | 三人 友達 が 来ました。 | 友達 三人 が 来ました。
    wrong: 三つ
    why: Friends are people, and *三人* (sannin) needs no particle.
  two-coffees:
    translate: Two coffees, please.
    answer: コーヒー (を/) (二つ/ふたつ/2つ/二杯/にはい/2杯) (ください/お願いします/おねがいします/下さい)。
    wrong: 二人
    why: The general counter *二つ* (futatsu) is normal when ordering.
  one-child:
    translate: I have one child.
    answer: (/私 は/わたし は/僕 は/ぼく は/私 に は/わたし に は) (子供/こども/子ども) が (一人/ひとり/1人) います。
    wrong: 一つ | あります
    why: A child is counted with *一人* (hitori) and takes *います* (imasu).
  one-ticket:
    translate: One ticket, please.
    answer: (切符/きっぷ/チケット) (を/) (一枚/いちまい/1枚) (ください/お願いします/おねがいします/下さい)。
    wrong: 一本
    why: A ticket is flat, so ask for *一枚* (ichimai).
