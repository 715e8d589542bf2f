level: B2
words:
  tantou:
    noun: 担当 = being in charge, person in charge = たんとう
    example: <担当の者が|the person in charge|subject><すぐに|at once|time><参ります|will humbly come|verb>。 = The person in charge will be right with you. = たんとう の もの が すぐ に まいります。
    lesson: humble-speech
  kentou:
    noun: 検討 = consideration, review = けんとう
    note: In negotiations, a promise to consider something can be a polite no.
    example: <社内で|within the company|place><検討させてください|please let us consider|verb>。 = Please let us consider it internally. = しゃない で けんとう させて ください。
    lesson: causative
  kakunin:
    noun: 確認 = confirmation, check = かくにん
    example: <内容を|the contents|object><ご確認ください|please check|verb>。 = Please check the details. = ないよう を ごかくにん ください。
    lesson: honorific-speech
  teian:
    noun: 提案 = proposal = ていあん
    example: <新しいプランを|a new plan|object><ご提案いたします|humbly propose|verb>。 = We would like to propose a new plan. = あたらしい プラン を ごていあん いたします。
    lesson: humble-speech
  keiyaku:
    noun: 契約 = contract = けいやく
    example: <契約は|as for the contract|topic><三月で|in March|time><切れるはずです|should expire|verb>。 = The contract should run out in March. = けいやく は さんがつ で きれる はず です。
    lesson: hazu-and-beki
  shimekiri:
    noun: 締め切り = deadline = しめきり
    example: <締め切りを|the deadline|object><延ばす|extend|verb><わけにはいきません|cannot very well|negation>。 = We can't very well extend the deadline. = しめきり を のばす わけ に は いきません。
    lesson: wake
  sekinin:
    noun: 責任 = responsibility = せきにん
    example: <会社が|the company|subject><責任を|responsibility|object><取るべきだ|ought to take|verb>。 = The company ought to take responsibility. = かいしゃ が せきにん を とる べき だ。
    lesson: hazu-and-beki
  zangyou:
    noun: 残業 = overtime = ざんぎょう
    example: <新人に|newcomers|recipient><残業を|overtime|object><させないでください|please don't make do|verb>。 = Please don't make the new staff work overtime. = しんじん に ざんぎょう を させないで ください。
    lesson: causative
  joushi:
    noun: 上司 = boss, superior = じょうし
    note: It is not a form of address. Call your boss by a title such as *部長* (ぶちょう).
    example: <上司に|by my boss|detail><報告書を|the report|object><書き直させられた|was made to rewrite|verb>。 = My boss made me rewrite the report. = じょうし に ほうこくしょ を かきなおさせられた。
    lesson: causative
  enryo:
    noun: 遠慮 = holding back, restraint = えんりょ
    note: Gentle as it sounds, *ご遠慮ください* (ごえんりょください) is a firm prohibition.
    example: <撮影は|as for photography|topic><ご遠慮ください|please refrain|verb>。 = Please refrain from taking photographs. = さつえい は ごえんりょ ください。
    lesson: honorific-speech
  kouritsu:
    noun: 効率 = efficiency = こうりつ
    example: <長く働けば|if you work long|detail><効率が|efficiency|subject><上がる|rises|verb><わけではない|it is not that|negation>。 = Working longer doesn't necessarily make you more efficient. = ながく はたらけば こうりつ が あがる わけ で は ない。
    lesson: wake
  ukagau:
    verb: 伺う = to visit, to ask (humble) = うかがう
    forms: { polite: 伺います, te-form: 伺って, plain negative: 伺わない }
    example: <お名前を|your name|object><伺っても|even if I ask|verb><よろしいですか|is it all right?|expression>。 = May I ask your name? = おなまえ を うかがって も よろしい です か。
    lesson: humble-speech
  ossharu:
    verb: おっしゃる = to say (honorific) = おっしゃる
    forms: { polite: おっしゃいます, te-form: おっしゃって, plain negative: おっしゃらない }
    example: <先生は|as for the professor|topic><何と|what|question><おっしゃいましたか|said?|verb>。 = What did the professor say? = せんせい は なん と おっしゃいました か。
    lesson: honorific-speech
  uketamawaru:
    verb: 承る = to take, to accept (humble) = うけたまわる
    forms: { polite: 承ります, te-form: 承って, plain negative: 承らない }
    example: <ご注文を|your order|object><承りました|humbly received|verb>。 = We have received your order. = ごちゅうもん を うけたまわりました。
    lesson: humble-speech
  makaseru:
    verb: 任せる = to entrust = まかせる
    forms: { polite: 任せます, te-form: 任せて, plain negative: 任せない }
    example: <専門家に|to an expert|recipient><任せるべきでした|ought to have entrusted|verb>。 = We should have left it to an expert. = せんもんか に まかせる べき でした。
    lesson: hazu-and-beki
  hikiukeru:
    verb: 引き受ける = to take on = ひきうける
    forms: { polite: 引き受けます, te-form: 引き受けて, plain negative: 引き受けない }
    example: <仕事を|the job|object><引き受けた|took on|verb><ものの|although|connector>、<自信が|confidence|subject><ない|there isn't|verb>。 = I took the job on, but I'm not confident. = しごと を ひきうけた ものの、 じしん が ない。
    lesson: concession
  osoreirimasu:
    expression: 恐れ入ります = I am sorry to trouble you = おそれいります
    note: It softens a request or gives thanks. For a real apology, use *申し訳ございません* (もうしわけございません).
    example: <恐れ入りますが|sorry to trouble you, but|expression>、<こちらで|here|place><お待ちください|please wait|verb>。 = I'm sorry to trouble you, but please wait here. = おそれいります が、 こちら で おまち ください。
    lesson: honorific-speech
