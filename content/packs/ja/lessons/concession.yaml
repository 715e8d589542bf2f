title: Although, even if and despite
note: |
  English "although" is neutral. Japanese has several equivalents, and each shows a different attitude.

  | Pattern and nuance | After a noun |
  |---|---|
  | te-form plus *も*: even if, no matter how | *雨でも* (あめでも) |
  | *のに*: surprise or frustration | *雨なのに* (あめなのに) |
  | *くせに*: blame for a person | *子供のくせに* (こどものくせに) |
  | *ものの*: admittedly, but (written) | *雨であるものの* (あめであるものの) |
  | *にもかかわらず*: despite (formal) | *雨にもかかわらず* (あめにもかかわらず) |

  Only the first can describe a mere possibility. It often pairs with *たとえ*, "even supposing", or with *いくら*, "however much". The others follow the plain form of a verb and state facts. Left hanging at the end of a sentence, *のに* expresses regret.

  **Watch out:** *のに* cannot lead into your own intention or an ordinary request. For "It's expensive, but I'll buy it", use *けど* or *が*. And *くせに* is an accusation, so keep it out of polite conversation.
vocabulary:
  - 試合 = match, game = しあい
  - のに = even though = のに
  - 免許 = licence = めんきょ
  - 機会 = opportunity = きかい
  - ものの = admittedly, but = ものの
  - 考えて = think (te-form) = かんがえて
  - 考えた = thought = かんがえた
  - 深夜 = late at night = しんや
  - たとえ = even supposing = たとえ
  - せっかく = with much trouble, specially = せっかく
  - だれも = nobody (with a negative) = だれ も
  - 努力 = effort = どりょく
  - 計画 = plan = けいかく
  - 失敗 = failure = しっぱい
  - 高くて = expensive (te-form) = たかくて
  - 太らない = don't gain weight = ふとらない
readings:
  降っても: ふって も
  降るのに: ふる のに
  降るくせに: ふる くせに
examples:
  - <薬を|medicine|object><飲んだ|took|verb><のに|and yet|connector>、<熱が|the fever|subject><下がらない|doesn't go down|verb>。 = Even though I took the medicine, my fever won't go down. = くすり を のんだ のに、 ねつ が さがらない。
  - <悪天候にもかかわらず|despite bad weather|detail>、<大勢の人が|many people|subject><集まった|gathered|verb>。 = Despite the bad weather, a large crowd gathered. = あくてんこう に も かかわらず、 おおぜい の ひと が あつまった。
exercises:
  even-if-rain:
    choice: 明日雨が___、試合は行います。 = Even if it rains tomorrow, we will hold the match. = あした あめ が ___、 しあい は おこないます。
    answer: 降っても
    wrong: 降るのに | 降るくせに
    why: The rain is only a possibility, so use the te-form with *も*.
  sunday-work:
    choice: 日曜日___のに、働かなければならない。 = Even though it's Sunday, I have to work. = にちようび ___ のに、 はたらかなければ ならない。
    answer: な
    wrong: だ | の
    why: A noun takes *な* before *のに*.
  blame:
    choice: 何も知らない___、偉そうに言わないで。 = Don't talk so big when you know nothing about it. = なに も しらない ___、 えらそう に いわないで。
    answer: くせに
    wrong: ものの | ために
    why: The speaker is blaming someone, which is the job of *くせに*.
  licence:
    choice: 免許は取った___、運転する機会がない。 = I did get my licence, but I have no chance to drive. = めんきょ は とった ___、 うんてん する きかい が ない。
    answer: ものの
    wrong: もので | ので
    why: The word *ものの* admits a fact and then says that little came of it.
  however-much:
    gap: いくら___も、答えがわからない。 = However much I think, I can't find the answer. (kangaeru) = いくら ___ も、 こたえ が わからない。
    answer: 考えて | かんがえて
    wrong: 考える | 考えた
    why: The word *いくら* pairs with the te-form and *も*.
  despite:
    gap: 深夜にも___、店は混んでいた。 = Despite the late hour, the restaurant was crowded. = しんや に も ___、 みせ は こんで いた。
    answer: かかわらず | 関わらず | 拘らず | 拘わらず
    wrong: ものの | のに
    why: The formal "despite" is the fixed phrase *にもかかわらず*.
  even-supposing:
    gap: ___反対されても、留学するつもりだ。 = Even supposing they object, I intend to study abroad. = ___ はんたい されて も、 りゅうがく する つもり だ。
    answer: たとえ | 仮に | かりに | もし | もしも | 例え
    wrong: せっかく | なぜ
    why: The word *たとえ* announces an "even if" in advance.
  nobody-ate:
    order: I went to the trouble of making it, and yet nobody ate it.
    answer: せっかく 作った のに だれ も 食べなかった。
    wrong: な
    why: The pair *せっかく* and *のに* expresses frustration at wasted effort.
  despite-effort:
    order: Despite our efforts, the plan failed.
    answer: 努力 に も かかわらず 計画 は 失敗 した。 | 計画 は 努力 に も かかわらず 失敗 した。
    wrong: くせ
    why: A noun goes directly before *にもかかわらず*.
  even-if-expensive:
    translate: Even if it is expensive, I will buy it. (polite)
    answer: (/たとえ) (高くて/たかくて) も(/、) (/私 は/わたし は/僕 は/ぼく は) (/それ を) (買います/かいます)。
    wrong: 高い | のに
    why: Your intention follows, so use *高くても* and not *のに*.
  promised:
    translate: Even though he promised, he didn't come. (plain, with frustration)
    answer: (/彼 は/かれ は) (約束/やくそく) (した/して いた) (のに/くせ に)(/、) (来なかった/こなかった)。 | (約束/やくそく) (した/して いた) (のに/くせ に)(/、) (/彼 は/かれ は) (来なかった/こなかった)。
    wrong: して | も
    why: The promise is a fact and you are annoyed, so *のに* follows the plain past.
  however-much-eat:
    translate: No matter how much I eat, I don't gain weight. (plain)
    answer: (/私 は/わたし は/僕 は/ぼく は) (いくら/どんなに/どれだけ) (食べて/たべて) も(/、) (太らない/ふとらない/体重 が 増えない/たいじゅう が ふえない)。
    wrong: のに | 食べる
    why: The frame *いくら* plus *食べても* means "no matter how much I eat".
