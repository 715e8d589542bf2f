title: Comparing with より and 一番
note: |
  **Unlike English** adjectives, Japanese ones have no "-er" or "-est" forms. The adjective stays the same, and the words around it do the comparing.

  | Pattern | Meaning |
  |---|---|
  | A は B より 大きいです | A is bigger than B. |
  | A のほうが 大きいです | A is the bigger one. |
  | A は B ほど 大きくないです | A is not as big as B. |
  | A が 一番 大きいです | A is the biggest. |

  To ask about two things, use *どちら*, whether they are people, places or objects: *肉と魚と、どちらが好きですか* (にくとさかなと、どちらがすきですか). Answer with *のほうが*.

  For three or more, use an ordinary question word with *一番* (いちばん), "number one". The group that you are choosing from takes *で*.

  **Watch out:** *より* means "than", but it follows its noun. The word just before it is the one that loses the comparison.
vocabulary:
  - 大きい = big = おおきい
  - より = than = より
  - 魚 = fish = さかな
  - どちら = which of two = どちら
  - ほう = side, alternative = ほう
  - ほど = as much as = ほど
  - 山 = mountain = やま
  - 一番 = most, number one = いちばん
  - 若い = young = わかい
  - 速い = fast = はやい
  - 夏 = summer = なつ
  - 暑い = hot (weather) = あつい
  - 近い = near = ちかい
examples:
  - <電車は|as for the train|topic><バスより|than the bus|detail><速い|fast|complement><です|is|verb>。 = The train is faster than the bus. = でんしゃ は バス より はやい です。
  - <季節の中で|among the seasons|detail><秋が|autumn|subject><一番|most|detail><好き|liked|complement><です|is|verb>。 = Of all the seasons I like autumn best. = きせつ の なか で あき が いちばん すき です。
exercises:
  than-osaka:
    choice: 東京は大阪___大きいです。 = Tokyo is bigger than Osaka. = とうきょう は おおさか ___ おおきい です。
    answer: より
    wrong: ほど | から
    why: Osaka is the smaller one, so *より* follows it.
  which-of-two:
    choice: 肉と魚と、___が好きですか。 = Which do you prefer, meat or fish? = にく と さかな と、 ___ が すき です か。
    answer: どちら
    wrong: どの | だれ
    why: A choice between two uses *どちら*.
  bus-cheaper:
    choice: Which sentence means "The bus is cheaper than the train"?
    answer: でんしゃ より バス の ほう が やすい です。
    wrong: バス より でんしゃ の ほう が やすい です。 | でんしゃ は バス より やすい です。
    why: The winner takes *のほうが* and the loser takes *より*.
  not-as-cold:
    choice: 今日は昨日___寒くないです。 = Today is not as cold as yesterday. = きょう は きのう ___ さむくない です。
    answer: ほど
    wrong: ほう | 一番
    why: With a negative, *ほど* means "not as much as".
  highest:
    gap: 富士山は日本で___高い山です。 = Fuji is the highest mountain in Japan. = ふじさん は にほん で ___ たかい やま です。
    answer: 一番 | いちばん | 最も | もっとも
    wrong: より | ほど
    why: Putting *一番* before the adjective makes it "the most".
  prefer-tea:
    gap: お茶の___が好きです。 = I prefer the tea. = おちゃ の ___ が すき です。
    answer: ほう | 方
    wrong: より | どちら
    why: The word *ほう* means "side" and picks one of two.
  in-class:
    gap: クラス___だれが一番若いですか。 = Who is the youngest in the class? = クラス ___ だれ が いちばん わかい です か。
    answer: で | の中で | のなかで | では
    wrong: に | より
    why: The group being compared is marked by *で*.
  train-faster:
    order: The train is faster than the bus.
    answer: 電車 は バス より 速い です。 | バス より 電車 は 速い です。
    wrong: ほど
    why: The slower bus is followed by *より*.
  which-cheapest:
    order: Which one is the cheapest?
    answer: どれ が 一番 安い です か。
    wrong: は
    why: The question word takes *が*, and *一番* precedes the adjective.
  summer-best:
    translate: I like summer best. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (夏/なつ) が (一番/いちばん) (好き/すき) です。 | (/私 は/わたし は/僕 は/ぼく は) (一番/いちばん) (夏/なつ) が (好き/すき) です。
    wrong: より | を
    why: The phrase *一番好き* means "most liked".
  today-hotter:
    translate: Today is hotter than yesterday. (polite)
    answer: (今日/きょう) (は/の ほう が/の 方 が) (昨日/きのう) (より/より も) (暑い/あつい) です。 | (昨日/きのう) (より/より も) (今日/きょう) (は/の ほう が/の 方 が) (暑い/あつい) です。
    wrong: ほど
    why: The adjective *暑い* does not change, and *昨日より* does the comparing.
  which-nearer:
    translate: Which of the two is nearer? (polite)
    answer: (どちら/どっち) (/の ほう/の 方) が (近い/ちかい) です か。
    wrong: は | 一番
    why: Two things call for *どちら*, followed by *が*.
