title: Adjectives in the negative and past
note: |
  **Unlike English** adjectives, i-adjectives change their own ending for the negative and the past, much as verbs do. Drop the final *い* (i) and add a new ending. The polite *です* (desu) stays as it is.

  | Meaning | Form |
  |---|---|
  | is expensive | *高いです* (takai desu) |
  | is not expensive | *高くないです* (takakunai desu) |
  | was expensive | *高かったです* (takakatta desu) |
  | was not expensive | *高くなかったです* (takakunakatta desu) |

  The adjective *いい* (ii), "good", builds its forms on *よ* (yo): *よくないです* (yokunai desu) and *よかったです* (yokatta desu).

  Na-adjectives do not change at all. They behave like nouns and leave the work to the word after them: *静かでした* (shizuka deshita) is "was quiet", and *静かじゃありません* (shizuka ja arimasen) is "is not quiet".

  **Watch out:** never put *でした* (deshita) after an i-adjective. This is one of the most common mistakes that learners make. The past belongs inside the adjective, so "it was expensive" is *高かったです*.
tip: Remarks on the weather work as greetings. In summer neighbours say *暑いですね* (atsui desu ne), "Hot, isn't it?", and the expected reply is simply to agree.
vocabulary:
  - 今日 = today = きょう
  - 寒い = cold (weather) = さむい
  - 天気 = weather = てんき
  - 旅行 = trip, travel = りょこう
  - 楽しかった = was fun = たのしかった
  - 楽しい = fun, enjoyable = たのしい
  - 楽しくない = is not fun = たのしくない
  - おいしくなかった = was not tasty = おいしくなかった
  - おいしくない = is not tasty = おいしくない
  - おいしかった = was tasty = おいしかった
  - 暑かった = was hot = あつかった
  - 高くない = is not expensive = たかくない
  - よくない = is not good = よくない
  - いい = good = いい
examples:
  - <旅行は|as for the trip|topic><楽しかった|was fun|complement><です|polite ending|verb>。 = The trip was fun. = りょこう は たのしかった です。
  - <今日は|as for today|topic><寒くない|is not cold|complement><です|polite ending|verb>。 = It isn't cold today. = きょう は さむくない です。
exercises:
  was-expensive:
    choice: ホテルは___。 = The hotel was expensive. = ホテル は ___。
    answer: たかかったです
    wrong: たかいでした | たかかったでした
    why: The past goes inside the adjective, and *です* (desu) does not change.
  not-cold:
    choice: 今日は___です。 = It isn't cold today. = きょう は ___ です。
    answer: さむくない
    wrong: さむいくない | さむかった
    why: Drop the last sign of *寒い* (samui) before adding *くない* (kunai).
  was-good:
    choice: 天気は___です。 = The weather was good. = てんき は ___ です。
    answer: よかった
    wrong: いかった | いいかった
    why: The adjective *いい* (ii) switches to *よ* (yo) in its changed forms.
  was-quiet:
    choice: 公園は___。 = The park was quiet. = こうえん は ___。
    answer: しずかでした
    wrong: しずかかったです | しずかなでした
    why: A na-adjective takes *でした* (deshita), like a noun.
  trip-fun:
    gap: 旅行は___です。 = The trip was fun. (tanoshii) = りょこう は ___ です。
    answer: 楽しかった | たのしかった
    wrong: 楽しい | 楽しくない
    why: The trip is over, so *楽しい* (tanoshii) takes the ending *かった* (katta).
  was-not-tasty:
    gap: 肉は___です。 = The meat wasn't tasty. (oishii) = にく は ___ です。
    answer: おいしくなかった | 美味しくなかった
    wrong: おいしくない | おいしかった
    why: The negative ending *くない* (kunai) has its own past, *くなかった* (kunakatta).
  not-clean:
    gap: 部屋はきれい___ありません。 = The room isn't clean. = へや は きれい ___ ありません。
    answer: じゃ | では
    wrong: く | な
    why: The word *きれい* (kirei) is a na-adjective, so it is negated like a noun.
  yesterday-hot:
    order: It was hot yesterday.
    answer: 昨日 は 暑かった です。 | 昨日 暑かった です。
    wrong: でした
    why: The form *暑かった* (atsukatta) is already past, so *です* (desu) stays as it is.
  not-expensive:
    order: This book is not expensive.
    answer: この 本 は 高くない です。
    wrong: じゃ
    why: An i-adjective carries its own negative and needs no *じゃ* (ja).
  bread-was-tasty:
    translate: The bread was tasty.
    answer: (/その/この/あの) パン (は/が) (おいしかった/美味しかった) です。
    wrong: おいしい | でした
    why: Replace the last sign of *おいしい* (oishii) with *かった* (katta).
  weather-not-good:
    translate: The weather is not good.
    answer: (天気/てんき) (は/が) (よくない です/良くない です/よく ありません/良く ありません)。
    wrong: いい | じゃ
    why: The negative of *いい* (ii) is *よくない* (yokunai).
  hotel-was-clean:
    translate: The hotel was clean.
    answer: (/その/この/あの) ホテル (は/が) (きれい/綺麗) でした。
    wrong: きれいな | です
    why: As a na-adjective, *きれい* (kirei) stays the same and takes *でした* (deshita).
