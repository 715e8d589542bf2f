title: This, that and that over there
note: |
  **Unlike English**, which has only "this" and "that", Japanese divides space three ways: near me, near you, and away from us both. The first sound of the word tells you which, and words beginning with do- ask the question.

  | Where | On its own | Before a noun |
  |---|---|---|
  | near me | *これ* (kore) | *この* (kono) |
  | near you | *それ* (sore) | *その* (sono) |
  | over there | *あれ* (are) | *あの* (ano) |
  | which? | *どれ* (dore) | *どの* (dono) |

  Places follow the same pattern: *ここ* (koko) is "here", *そこ* (soko) is "there, by you", *あそこ* (asoko) is "over there" and *どこ* (doko) is "where". To find anything, name it and ask: *トイレはどこですか* (toire wa doko desu ka).

  **Watch out:** English uses "this" both alone and before a noun, but Japanese keeps them apart. "This is a book" is *これは本です* (kore wa hon desu), while "this book" is *この本* (kono hon). The words in the last column can never stand alone.
vocabulary:
  - これ = this one = これ
  - この = this (before a noun) = この
  - それ = that one (near you) = それ
  - 駅 = station = えき
  - あそこ = over there = あそこ
  - どこ = where = どこ
  - どの = which (before a noun) = どの
  - 人 = person = ひと
  - あの = that over there (before a noun) = あの
  - あれ = that one over there = あれ
  - かばん = bag = かばん
  - どれ = which one = どれ
  - ここ = here = ここ
examples:
  - <これは|as for this|topic><私の傘|my umbrella|complement><です|is|verb>。 = This is my umbrella. = これ は わたし の かさ です。
  - <トイレは|as for the toilet|topic><どこ|where|question><です|is|verb><か|question marker|particle>。 = Where is the toilet? = トイレ は どこ です か。
exercises:
  this-is:
    choice: ___は私の本です。 = This is my book. = ___ は わたし の ほん です。
    answer: これ
    wrong: この | どれ
    why: No noun follows, so use the free-standing *これ* (kore).
  this-umbrella:
    choice: ___傘はケンさんのです。 = This umbrella is Ken's. = ___ かさ は ケン さん の です。
    answer: この
    wrong: これ | ここ
    why: Directly before a noun, "this" is *この* (kono).
  near-listener:
    choice: ___は何ですか。 = What is that in your hand? = ___ は なん です か。
    answer: それ
    wrong: あれ | その
    why: Something near the listener is *それ* (sore).
  station-over-there:
    choice: 駅は___です。 = The station is over there. = えき は ___ です。
    answer: あそこ
    wrong: あの | ここ
    why: A place away from both of you is *あそこ* (asoko).
  where-toilet:
    gap: トイレは___ですか。 = Where is the toilet? = トイレ は ___ です か。
    answer: どこ | どちら
    wrong: どの | だれ
    why: The question word for a place is *どこ* (doko).
  that-person:
    gap: ___人はだれですか。 = Who is that person over there? = ___ ひと は だれ です か。
    answer: あの | あそこの | あちらの
    wrong: あれ | この
    why: The person is far from you both, and a noun follows, so use *あの* (ano).
  which-one:
    gap: 田中さんのかばんは___ですか。 = Which one is Ms Tanaka's bag? = たなか さん の かばん は ___ です か。
    answer: どれ | どちら | どっち
    wrong: どの | だれ
    why: With no noun after it, "which one" is *どれ* (dore).
  this-bag-mine:
    order: This bag is mine.
    answer: この かばん は 私 の です。
    wrong: ここ
    why: The word *この* (kono) must be followed by its noun, *かばん* (kaban).
  where-station:
    order: Where is the station?
    answer: 駅 は どこ です か。
    wrong: どの
    why: Name the topic first, then put *どこ* (doko) where the answer will go.
  what-this:
    translate: What is this?
    answer: これ は (何/なん) です か。
    wrong: この
    why: The thing is near you and has no noun, so it is *これ* (kore).
  toilet-here:
    translate: The toilet is here.
    answer: (トイレ/お手洗い/おてあらい) は (ここ/こちら) (です/に あります)。 | ここ が トイレ です。
    wrong: この | どこ
    why: The place where you stand is *ここ* (koko).
  that-my-car:
    translate: That over there is my car.
    answer: あれ (は/が) (私/わたし/僕/ぼく) の (車/くるま) です。
    wrong: あの
    why: A thing far from you both is *あれ* (are) when no noun follows directly.
