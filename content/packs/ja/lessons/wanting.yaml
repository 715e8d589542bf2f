title: Saying what you want
note: |
  To say that you want to **do** something, take the stem of the verb, which is its polite form without *ます*, and add *たい*. The result behaves like an i-adjective.

  | Form | Meaning |
  |---|---|
  | *行きたいです* (いきたいです) | I want to go. |
  | *行きたくないです* (いきたくないです) | I don't want to go. |
  | *行きたかったです* (いきたかったです) | I wanted to go. |

  The object can take either *を* or *が*, and other particles stay as they were.

  To say that you want a **thing**, use the adjective *ほしい* with *が*: *車がほしいです* (くるまがほしいです). **Unlike English** "want", neither form can do the other's job.

  **Watch out:** these forms report your own feelings. Asking a boss or a guest *飲みたいですか* (のみたいですか) is too direct. To offer something, use an invitation such as *飲みませんか* (のみませんか).
vocabulary:
  - 自転車 = bicycle = じてんしゃ
  - ほしい = wanted = ほしい
  - 働きます = work = はたらきます
  - 飲みたい = want to drink = のみたい
  - 会いたかった = wanted to meet = あいたかった
  - 会いたい = want to meet = あいたい
  - 休みたい = want to rest = やすみたい
  - 食べたい = want to eat = たべたい
  - 帰りたくない = don't want to go home = かえりたくない
  - 帰りたい = want to go home = かえりたい
examples:
  - <私は|as for me|topic><京都に|to Kyoto|place><行きたいです|want to go|verb>。 = I want to go to Kyoto. = わたし は きょうと に いきたい です。
  - <新しい靴が|new shoes|subject><ほしい|wanted|complement><です|are|verb>。 = I want new shoes. = あたらしい くつ が ほしい です。
exercises:
  want-go:
    choice: 日本に___です。 = I want to go to Japan. = にほん に ___ です。
    answer: いきたい
    wrong: いきますたい | いってたい
    why: The ending *たい* replaces *ます*.
  want-bicycle:
    choice: 自転車が___です。 = I want a bicycle. = じてんしゃ が ___ です。
    answer: ほしい
    wrong: たい | したい
    why: A bicycle is a thing, so the word is *ほしい*.
  not-want-work:
    choice: 今日は___です。 = I don't want to work today. = きょう は ___ です。
    answer: はたらきたくない
    wrong: はたらきたいない | はたらきたかった
    why: The ending *たい* is negated like an i-adjective, as *たくない*.
  time-particle:
    choice: 時間___ほしいです。 = I want time. = じかん ___ ほしい です。
    answer: が
    wrong: に | で
    why: The word *ほしい* is an adjective, so the thing wanted takes *が*.
  want-drink:
    gap: 水が___です。 = I want to drink water. = みず が ___ です。
    answer: 飲みたい | のみたい
    wrong: 飲んで | ほしい
    why: Drinking is an action, so add *たい* to the stem *飲み*.
  wanted-meet:
    gap: 友達に___です。 = I wanted to meet my friend. (aimasu) = ともだち に ___ です。
    answer: 会いたかった | あいたかった
    wrong: 会いたい | 会いました
    why: A past wish turns *たい* into *たかった*.
  not-want-car:
    gap: 車は___です。 = I don't want a car. (hoshii) = くるま は ___ です。
    answer: ほしくない | 欲しくない
    wrong: ほしい | ほしかった
    why: As an i-adjective, *ほしい* has the negative *ほしくない*.
  rest-home:
    order: I want to rest at home.
    answer: 家 で 休みたい です。
    wrong: ほしい
    why: The place keeps *で*, and the verb takes *たい*.
  new-bag:
    order: I want a new bag.
    answer: 新しい かばん が ほしい です。
    wrong: に
    why: The whole phrase *新しいかばん* is marked by *が*.
  eat-sushi:
    translate: I want to eat sushi. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (すし/寿司/お寿司/おすし) (を/が) (食べたい/たべたい) です。
    wrong: ほしい
    why: The wish is to eat, so *たい* goes on the verb.
  want-dog:
    translate: I want a dog. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (犬/いぬ) が (ほしい/欲しい/飼いたい/かいたい) です。
    wrong: を | たい
    why: With a noun alone, use *がほしい*.
  not-go-home:
    translate: I don't want to go home. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (/家 に/いえ に/うち に/家 へ/いえ へ/うち へ) (帰りたくない です/かえりたくない です/帰りたく ありません/かえりたく ありません)。
    wrong: 帰りたい | でした
    why: The stem *帰り* takes the negative ending *たくない*.
