title: "Making and letting: the causative"
note: |
  **Unlike English**, Japanese uses one form for both "make someone do" and "let someone do".

  | Group | Causative | Be made to |
  |---|---|---|
  | u-verbs | *待たせる* (またせる) | *待たされる* (またされる) |
  | u-verbs in す | *話させる* (はなさせる) | *話させられる* (はなさせられる) |
  | ru-verbs | *食べさせる* (たべさせる) | *食べさせられる* (たべさせられる) |
  | *する* | *させる* | *させられる* |
  | *来る* (くる) | *来させる* (こさせる) | *来させられる* (こさせられる) |

  If the verb has its own object, the person made to act takes *に*. Otherwise that person usually takes *を*.

  Adding a verb of giving makes it clearly "let": *行かせてくれた* (いかせてくれた) is "they let me go". This is the basis of a very common business request, *休ませていただけませんか* (やすませていただけませんか), "Might I take time off?"

  The last column is the causative-passive, which says that you had to do something against your will.

  **Watch out** for who acts. *説明してください* (せつめいしてください) asks the listener to explain, while *説明させてください* (せつめいさせてください) asks them to let you explain.
vocabulary:
  - 作文 = essay = さくぶん
  - 上司 = boss, superior = じょうし
  - 歌う = to sing = うたう
  - 考える = to think over = かんがえる
  - 休ませて = let rest (te-form) = やすませて
  - 休んで = rest (te-form) = やすんで
  - 休まれて = rest (passive te-form) = やすまれて
  - 残業 = overtime = ざんぎょう
  - いつも = always = いつも
  - 笑わせます = make laugh = わらわせます
  - 笑います = laugh = わらいます
  - 笑われます = be laughed at = わらわれます
  - 使わせて = let use (te-form) = つかわせて
  - ピアノ = piano = ピアノ
  - 習わされました = was made to learn = ならわされました
  - 習わせました = made someone learn = ならわせました
  - 説明 = explanation = せつめい
  - 一時間 = one hour = いちじかん
  - 待たされました = was made to wait = またされました
  - 待たせました = made someone wait = またせました
  - 遊ばせました = let someone play = あそばせました
  - 遊びました = played = あそびました
readings:
  食べさせました: たべさせました
  食べられました: たべられました
  食べさせられました: たべさせられました
  歌わされました: うたわされました
  歌わせました: うたわせました
  歌われました: うたわれました
  考えさせて: かんがえさせて
  考えて: かんがえて
  考えられて: かんがえられて
examples:
  - <両親は|as for my parents|topic><私を|me|object><留学させてくれました|kindly let study abroad|verb>。 = My parents let me study abroad. = りょうしん は わたし を りゅうがく させて くれました。
  - <病院で|at the hospital|place><二時間も|as long as two hours|time><待たされました|was made to wait|verb>。 = I was kept waiting for two whole hours at the hospital. = びょういん で にじかん も またされました。
exercises:
  make-eat:
    choice: 母親は子供に野菜を___。 = The mother made her child eat vegetables. = ははおや は こども に やさい を ___。
    answer: 食べさせました
    wrong: 食べられました | 食べさせられました
    why: The mother causes the action, so the ru-verb takes *させる*.
  person-particle:
    choice: 先生は学生___作文を書かせました。 = The teacher had the students write an essay. = せんせい は がくせい ___ さくぶん を かかせました。
    answer: に
    wrong: を | が
    why: The essay already has *を*, so the students take *に*.
  made-to-sing:
    choice: カラオケで上司に___。 = I was made to sing by my boss at karaoke. = カラオケ で じょうし に ___。
    answer: 歌わされました
    wrong: 歌わせました | 歌われました
    why: You sang unwillingly, which calls for the causative-passive.
  let-me-think:
    choice: 少し___ください。 = Please let me think a little. = すこし ___ ください。
    answer: 考えさせて
    wrong: 考えて | 考えられて
    why: You will do the thinking, so ask with the causative.
  day-off:
    gap: 明日___いただけませんか。 = Might I take tomorrow off? (yasumu) = あした ___ いただけません か。
    answer: 休ませて | やすませて
    wrong: 休んで | 休まれて
    why: With *休んで* you would be asking the listener to take the day off.
  made-overtime:
    gap: 昨日も残業___。 = I was made to work overtime again yesterday. (polite) = きのう も ざんぎょう ___。
    answer: させられました | をさせられました
    wrong: させました | されました
    why: The causative-passive of *する* is *させられる*.
  make-laugh:
    gap: 彼はいつもみんなを___。 = He always makes everyone laugh. (warau, polite) = かれ は いつも みんな を ___。
    answer: 笑わせます | わらわせます | 笑わせています | わらわせています | 笑わせてくれます | わらわせてくれます
    wrong: 笑います | 笑われます
    why: Causing a reaction also uses the causative, here *笑わせる*.
  father-let:
    order: My father let me use the car.
    answer: 父 が 車 を 使わせて くれました。 | 車 を 父 が 使わせて くれました。
    wrong: 使って
    why: The causative plus *くれる* means permission that you are grateful for.
  made-piano:
    order: I was made to learn the piano by my mother.
    answer: 母 に ピアノ を 習わされました。 | ピアノ を 母 に 習わされました。
    wrong: 習わせました
    why: The person who forced you takes *に* with the causative-passive.
  let-explain:
    translate: Please let me explain.
    answer: (/私 に/わたし に) (説明/せつめい) (/を) させて (ください/下さい)。
    wrong: して | されて
    why: The form *させてください* asks permission for your own action.
  made-wait:
    translate: I was made to wait for an hour. (polite)
    answer: (/私 は/わたし は/僕 は/ぼく は) (一時間/いちじかん/1時間) (/も) (待たされました/またされました/待たせられました/またせられました)。
    wrong: 待たせました | に
    why: The u-verb *待つ* usually takes the short form *待たされる*.
  let-play:
    translate: I let the children play in the park. (polite, past)
    answer: (/私 は/わたし は/僕 は/ぼく は) (子供/こども/子ども/子供たち/こどもたち/子どもたち/子供達) を (公園/こうえん) で (遊ばせました/あそばせました/遊ばせて あげました/あそばせて あげました)。 | (/私 は/わたし は/僕 は/ぼく は) (公園/こうえん) で (子供/こども/子ども/子供たち/こどもたち/子どもたち/子供達) を (遊ばせました/あそばせました/遊ばせて あげました/あそばせて あげました)。
    wrong: 遊びました
    why: The verb *遊ぶ* has no object of its own, so the children take *を*.
