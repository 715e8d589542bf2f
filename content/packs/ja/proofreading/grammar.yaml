# A quotation or a question about usage may cite a wrong form on purpose.
unless:
  - '" ... "'
  - 「 ... 」
  - ^ ... (正しいですか/合っていますか/間違いですか)

sets:
  i-adjective:
    words: '@pack.adjective.past 面白い 美味しい 長い 短い 低い 暖かい 涼しい 悲しい 嬉しい かわいい 良い たかい やすい たのしい さむい あつい いそがしい むずかしい おおきい ちいさい'
    matching: い$
  animate: 猫 犬 ねこ いぬ 学生 先生 友達 男の人 女の人
  # Places where に with these verbs can only be meant as "at".
  place: 店 レストラン 学校 図書館 公園 家 うち 部屋 カフェ 食堂 教室 喫茶店
  # Verbs whose masu stem plus て is not also a form of another verb.
  sound-changing-stem: 飲み 読み 書き 聞き 行き 買い 会い 待ち 作り 使い 働き 歩き 帰り 休み 泳ぎ 遊び 急ぎ 座り 乗り 走り

tables:
  adjective-past: ['いい>よかった', { words: '@i-adjective', rewrite: い$>かった }]
  adjective-stem: ['いい>よく', { words: '@i-adjective', rewrite: い$>く }]
  te-form:
    words: '@sound-changing-stem'
    rewrite: 行き$>行って [みび]$>んで き$>いて ぎ$>いで [いちり]$>って
  polite: { pairs: '@pack.verb.polite', matching: '^\p{Script=Han}' }
  iru: あります>います ありません>いません ありました>いました
  people: 一つ>一人 二つ>二人 三つ>三人 四つ>四人 五つ>五人 ひとつ>ひとり ふたつ>ふたり 2つ>2人 3つ>3人

patterns:
  phrase-start: ^/、/は/に/も/で

rules:
  adjective-past:
    pattern: '[{adjective: adjective-past}でした]'
    unless: (かわ/っこ/て/で/も)いいでした
    replacement: '{adjective-past(adjective)}です'
    reason: '*{adjective}* is an い-adjective, so it makes its own past: *{new}*.'
    lesson: adjective-tenses
    wrong: 高いでした。 → 高かったです。 | 映画は楽しいでした。 → 映画は楽しかったです。
    right: きれいでした。 | 嫌いでした。 | 「高いでした」は正しいですか。

  adjective-negative:
    pattern: '[{adjective: adjective-stem}(じゃ/では)] (ありません/ないです) (でした) $'
    unless: ['(ありません/ないです) (?/!)', かわいい]
    replacement: '{adjective-stem(adjective)}'
    reason: '*{adjective}* is an い-adjective, so its negative is built on *{new}*.'
    lesson: adjective-tenses
    wrong: 高いじゃありません。 → 高くありません。
    right: 高いじゃないですか。 | きれいじゃありません。

  no-da-after-adjective:
    pattern: '[{adjective: i-adjective}だ] ($/と思)'
    replacement: '{adjective}'
    reason: '*{adjective}* is an い-adjective, so it takes no *だ*.'
    lesson: plain-vs-polite
    wrong: 高いだと思います。 → 高いと思います。
    right: 高いだろう。 | きれいだと思います。

  i-adjective-before-noun:
    pattern: '[{adjective: i-adjective}の] {noun = 本/車/家/店/映画/部屋/料理/町/服/かばん/猫/犬} (です/を/が/は/に)'
    unless:
      # の can mean "the one", with its particle left out.
      - の(家/店/部屋/車/かばん)に(あ/置/入/積)
    replacement: '{adjective}'
    reason: '*{adjective}* goes straight before *{noun}*, with no *の*.'
    lesson: adjectives
    wrong: 新しいの車を買いました。 → 新しい車を買いました。
    right: 新しいのを買いました。 | 新しいの家にあるよ。

  na-adjective-before-noun:
    pattern: '[{adjective = きれい/静か/親切/好き/にぎやか}(の)] {noun = 人/町/部屋/花/店/食べ物/ところ/公園} (です/を/が/は/に)'
    unless: 好きの
    replacement: '{adjective}な'
    reason: '*{adjective}* is a な-adjective, so it takes *な* before *{noun}*.'
    lesson: adjectives
    wrong: 静か部屋です。 → 静かな部屋です。
    right: 猫好きの人です。 | 有名人です。

  question-word-subject:
    pattern: '@phrase-start {question = だれ/誰/どれ/どなた}[は]'
    unless:
      - '{word}は(さて/ともかく/ず/ばか)'
      - (だれ/誰/どれ)は ... (だれ/誰/どれ)は
      - は ... (漢字/意味/英語で)
    replacement: が
    reason: A question word such as *{question}* takes *が*, not *は*.
    lesson: wa-vs-ga
    wrong: だれは来ますか。 → だれが来ますか。
    right: あの人はだれですか。 | だれは漢字でどう書きますか。

  place-of-action:
    pattern: '@phrase-start {place}[に] ({pack.noun}を) {verb = 食べ/飲み/勉強し/読み/遊び}(ます/ました/ましょう/ません)'
    unless: うちに
    replacement: で
    reason: '*{place}* is where the action happens, so it takes *で*, not *に*.'
    lesson: ni-vs-de
    wrong: 店に食べます。 → 店で食べます。
    right: 店に食べに行きます。 | 熱いうちに食べます。

  animate-existence:
    pattern: '@phrase-start {animate}が [{iru}]'
    unless:
      - (干支/十二支/選択肢/リスト/メニュー)に ... が
      - には友達が
    replacement: '{iru(old)}'
    reason: '*{animate}* is alive, so it takes *{new}*, not *{old}*.'
    lesson: aru-and-iru
    wrong: 猫があります。 → 猫がいます。
    right: 猫の写真があります。 | 干支には犬があります。 | 私には友達があります。

  liking-with-ga:
    pattern: '{word}[を] {adjective = 大好き/好き/すき/嫌い/上手}(です/じゃありません/ではありません)'
    unless: (こと/あなた/君/彼/彼女/人/子/私/僕/自分/誰/だれ/さん/くん/ちゃん)を
    replacement: が
    reason: '*{adjective}* is an adjective, so the thing takes *が*, not *を*.'
    lesson: likes-with-ga
    wrong: 猫を好きです。 → 猫が好きです。
    right: 猫を好きになりました。 | 誰を好きですか。 | 私を嫌いですか。

  te-form:
    pattern: '[{stem: te-form}て] (ください/下さい/います/いました/も/から/、/$)'
    replacement: '{te-form(stem)}'
    reason: 'This verb changes its sound in the て-form: *{new}*, not *{old}*.'
    lesson: te-form
    wrong: 水を飲みてください。 → 水を飲んでください。
    right: 見てください。 | 起きてください。

  masu-after-dictionary-form:
    pattern: '[{verb: polite}ます] (か/ね/よ/) $'
    replacement: '{polite(verb)}'
    reason: '*ます* joins the stem of *{verb}*, not its dictionary form: *{new}*.'
    lesson: masu-and-o
    wrong: パンを食べるます。 → パンを食べます。
    right: パンを食べます。

  counting-people:
    pattern: '@phrase-start {noun = 学生/先生/友達/子供/子ども/人/兄/姉/弟/妹/兄弟}が [{people}] (います/いました/あります/$)'
    unless: つ、 ... {people}
    replacement: '{people(old)}'
    reason: '*{noun}* means people, who are counted with *{new}*, not *{old}*.'
    lesson: counters
    wrong: 学生が二ついます。 → 学生が二人います。
    right: 学生が二つ買いました。 | 兄が二つ、弟が三つ。 | りんごは兄が二ついる。
