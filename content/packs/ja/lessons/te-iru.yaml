title: Actions and states with ています
note: |
  The te-form plus *います* describes something that continues. What continues depends on the verb.

  | Use | Example | Meaning |
  |---|---|---|
  | in progress | *読んでいます* (よんでいます) | is reading |
  | habit or job | *働いています* (はたらいています) | works |
  | resulting state | *結婚しています* (けっこんしています) | is married |

  With a verb that takes time, it matches the English "-ing". With a verb for a change that happens in a moment, it means that the change has happened and still holds. So, **unlike English**, the last example never means "is getting married".

  Three everyday states need this form where English has a simple present: *住んでいます* (すんでいます) "live", *持っています* (もっています) "own" and *知っています* (しっています) "know". The place where you live takes *に*.

  **Watch out:** "I don't know" breaks the pattern. It is simply *知りません* (しりません), with no te-form at all.
vocabulary:
  - 姉 = my older sister = あね
  - 結婚 = marriage = けっこん
  - して = do (te-form) = して
  - その = that (before a noun) = その
  - 知りません = don't know = しりません
  - 大阪 = Osaka = おおさか
  - 住んで = live (te-form) = すんで
  - 降って = fall, of rain or snow (te-form) = ふって
  - 降り = fall, of rain or snow (stem) = ふり
  - 降ります = fall, of rain or snow = ふります
  - 兄 = my older brother = あに
  - 銀行 = bank = ぎんこう
  - 働いて = work (te-form) = はたらいて
  - 働き = work (stem) = はたらき
  - 働きたい = want to work = はたらきたい
  - もう = already = もう
  - 寝て = sleep (te-form) = ねて
  - 知って = know (te-form) = しって
examples:
  - <今|now|time>、<雨が|rain|subject><降っています|is falling|verb>。 = It is raining now. = いま、 あめ が ふって います。
  - <姉は|as for my older sister|topic><大阪に|in Osaka|place><住んでいます|is living|verb>。 = My older sister lives in Osaka. = あね は おおさか に すんで います。
exercises:
  reading-now:
    choice: 今、本を___。 = I am reading a book right now. = いま、 ほん を ___。
    answer: よんでいます
    wrong: よみいます | よんでです
    why: An action in progress is the te-form plus *います*.
  is-married:
    choice: 姉は結婚___。 = My older sister is married. = あね は けっこん ___。
    answer: しています
    wrong: します | したいです
    why: Being married is the state after a change. With *します* the wedding would still be ahead.
  do-not-know:
    choice: その人は___。 = I don't know that person. = その ひと は ___。
    answer: しりません
    wrong: しっていません | しってありません
    why: The negative of *知っています* is *知りません*.
  live-particle:
    choice: 大阪___住んでいます。 = I live in Osaka. = おおさか ___ すんで います。
    answer: に
    wrong: で | を
    why: Living somewhere counts as being there, so the place takes *に*.
  raining:
    gap: 雨が___います。 = It is raining. (furimasu) = あめ が ___ います。
    answer: 降って | ふって
    wrong: 降り | 降ります
    why: The *り* of *降ります* becomes *って* before *います*.
  works-bank:
    gap: 兄は銀行で___います。 = My older brother works at a bank. (hatarakimasu) = あに は ぎんこう で ___ います。
    answer: 働いて | はたらいて
    wrong: 働き | 働きたい
    why: A job is a continuing activity, so use *働いています*.
  was-sleeping:
    gap: 十時にはもう寝て___。 = At ten I was already asleep. (polite) = じゅうじ に は もう ねて ___。
    answer: いました | ました
    wrong: います | でした
    why: For a state in the past, *います* becomes *いました*.
  waiting-friend:
    order: I am waiting for a friend at the station.
    answer: 駅 で 友達 を 待って います。 | 友達 を 駅 で 待って います。
    wrong: あります
    why: The person you wait for takes *を*, and the waiting is in progress.
  what-doing:
    order: What are you doing now?
    answer: 今 何 を して います か。 | 何 を 今 して います か。
    wrong: です
    why: The form *しています* asks about an action under way.
  live-tokyo:
    translate: I live in Tokyo. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (東京/とうきょう) に (住んで/すんで) (います/ます)。
    wrong: で
    why: Where you live is a lasting state, so it is *住んでいます*.
  know-tanaka:
    translate: Do you know Ms Tanaka? (polite)
    answer: (/あなた は) (田中さん/たなかさん) (を/の こと を) (知って います/しって います/知って ます/しって ます/ご存じ です/ごぞんじ です) か。
    wrong: 知りません
    why: Knowing is the state after finding out, so it needs *知っています*.
  ken-watching:
    translate: Ken is watching television. (polite)
    answer: (ケンさん/ケン) (は/が) テレビ を (見て/みて) (います/ます)。
    wrong: 見ます
    why: The watching is going on now, so use *見ています*.
