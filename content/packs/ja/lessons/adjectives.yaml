title: "Two kinds of adjective: い and な"
note: |
  Japanese adjectives come in two families, named after how they end before a noun. **I-adjectives** end in *い* (i) and attach directly. **Na-adjectives** need *な* (na) as a link, and lose it before *です* (desu).

  | Meaning | Before a noun | At the end |
  |---|---|---|
  | expensive | *高い店* (takai mise) | *高いです* (takai desu) |
  | new | *新しい店* (atarashii mise) | *新しいです* (atarashii desu) |
  | quiet | *静かな店* (shizuka na mise) | *静かです* (shizuka desu) |
  | famous | *有名な店* (yūmei na mise) | *有名です* (yūmei desu) |

  As in English, the adjective goes before its noun, and *とても* (totemo), "very", goes before the adjective. **Unlike English**, an i-adjective already contains the meaning "is". The *です* after it only adds politeness.

  **Watch out:** a few na-adjectives happen to end in an i sound. The common ones are *きれい* (kirei) "beautiful, clean", *有名* (yūmei) "famous" and *嫌い* (kirai) "disliked". And never put *の* (no) between one of these adjectives and its noun.
vocabulary:
  - 静かな = quiet (before a noun) = しずか な
  - 新しい = new = あたらしい
  - きれいな = beautiful, clean (before a noun) = きれい な
  - 有名 = famous = ゆうめい
  - 高い = expensive, high = たかい
  - 安い = cheap = やすい
  - な = links a na-adjective to a noun = な
  - おいしい = tasty, delicious = おいしい
  - とても = very = とても
  - きれい = beautiful, clean = きれい
  - 奈良 = Nara = なら
  - 町 = town = まち
  - 静か = quiet = しずか
  - 有名な = famous (before a noun) = ゆうめい な
examples:
  - <これは|as for this|topic><新しいかばん|a new bag|complement><です|is|verb>。 = This is a new bag. = これ は あたらしい かばん です。
  - <この町は|as for this town|topic><とても|very|detail><静か|quiet|complement><です|is|verb>。 = This town is very quiet. = この まち は とても しずか です。
exercises:
  quiet-room:
    choice: ___部屋です。 = It is a quiet room. = ___ へや です。
    answer: しずかな
    wrong: しずか | しずかの
    why: A na-adjective needs *な* (na) before a noun.
  new-car:
    choice: ___車を買いました。 = I bought a new car. = ___ くるま を かいました。
    answer: あたらしい
    wrong: あたらしいな | あたらしいの
    why: An i-adjective attaches to its noun with nothing in between.
  beautiful-park:
    choice: ___公園です。 = It is a beautiful park. = ___ こうえん です。
    answer: きれいな
    wrong: きれい | きれいの
    why: Despite its last sound, *きれい* (kirei) is a na-adjective.
  shop-famous:
    choice: この店は___です。 = This shop is famous. = この みせ は ___ です。
    answer: ゆうめい
    wrong: ゆうめいな | ゆうめいの
    why: No noun follows, so the link *な* (na) is dropped.
  bag-expensive:
    gap: このかばんは___です。 = This bag is expensive. = この かばん は ___ です。
    answer: 高い | たかい
    wrong: 安い | 新しい
    why: The i-adjective *高い* (takai) keeps its ending before *です* (desu).
  famous-person:
    gap: 有名___人です。 = She is a famous person. = ゆうめい___ ひと です。
    answer: な
    wrong: の | い
    why: The word *有名* (yūmei) is a na-adjective, and a noun follows it.
  very-tasty:
    gap: このパンは___おいしいです。 = This bread is very tasty. = この パン は ___ おいしい です。
    answer: とても | すごく | とっても | 本当に | ほんとうに | 大変 | たいへん
    wrong: きれい | 高い
    why: The word *とても* (totemo) stands right before the adjective that it strengthens.
  quiet-town:
    order: Nara is a quiet town.
    answer: 奈良 は 静かな 町 です。
    wrong: 静か
    why: Before the noun *町* (machi), the form is *静かな* (shizuka na).
  cheap-umbrella:
    order: I bought a cheap umbrella.
    answer: 安い 傘 を 買いました。
    wrong: の
    why: The adjective *安い* (yasui) goes directly before its noun.
  tea-tasty:
    translate: This tea is tasty.
    answer: この (お茶/おちゃ) は (おいしい/美味しい) です。
    wrong: これ | な
    why: The adjective ends the sentence, and *です* (desu) makes it polite.
  famous-film:
    translate: It is a famous film.
    answer: (/それ は/これ は/あれ は) (有名な/ゆうめいな) (映画/えいが) です。
    wrong: 有名 | の
    why: The link *な* (na) joins *有名* (yūmei) to the noun.
  room-clean:
    translate: My room is clean.
    answer: (私/わたし/僕/ぼく) の (部屋/へや) は (きれい/綺麗) です。
    wrong: きれいな
    why: Before *です* (desu), a na-adjective stands bare.
