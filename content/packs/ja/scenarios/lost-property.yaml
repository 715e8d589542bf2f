level: B1
title: Reporting a lost bag
setting: The lost property office at Nagoya Station in the evening rush hour.
partner: { name: Ito, role: station attendant }
goals:
  explain-loss: Explain what you lost and where
  describe-bag: Describe the bag and its contents
  ask-collection: Ask how to get it back
phrases:
  - <電車に|on the train|place><かばんを|my bag|object><忘れてしまいました|unfortunately left|verb>。 = I've left my bag on the train. = でんしゃ に かばん を わすれて しまいました。
  - <中に|inside|place><財布が|a wallet|subject><入っています|is contained|verb>。 = There's a wallet inside. = なか に さいふ が はいって います。
  - <見つかったら|if it is found|verb>、<連絡してもらえますか|can I have you contact me?|verb>。 = Could you contact me if it turns up? = みつかったら、 れんらく して もらえます か。
  - <どこで|where|question><受け取れますか|can I collect?|verb>。 = Where can I collect it? = どこ で うけとれます か。
  - <本当に|really|detail><助かりました|I was saved|verb>。 = You've been a great help. = ほんとう に たすかりました。
dialogue:
  - partner: <こんばんは|good evening|expression>。<お忘れ物|something left behind|complement><ですか|is it?|verb>。 = Good evening. Have you lost something? = こんばんは。 おわすれもの です か。
  - learner: <はい|yes|expression>、<電車に|on the train|place><かばんを|my bag|object><忘れてしまったんです|it is that I left|verb>。 = Yes, I've left my bag on the train. = はい、 でんしゃ に かばん を わすれて しまった ん です。
    goal: explain-loss
  - partner: <何時ごろ着いた電車か|the train arriving about when|object><覚えていますか|do you remember?|verb>。 = Do you remember roughly when the train got in? = なんじ ごろ ついた でんしゃ か おぼえて います か。
  - learner: <六時に着いた快速|the rapid that arrived at six|complement><だったと|that it was|verb><思います|I think|verb>。 = I think it was the rapid service that arrived at six. = ろくじ に ついた かいそく だった と おもいます。
  - partner: <かばんの色と中身を|the bag's colour and contents|object><教えてください|please tell|verb>。 = Please tell me the colour of the bag and what is in it. = かばん の いろ と なかみ を おしえて ください。
  - learner: <黒いリュックで|a black backpack, and|complement>、<財布と鍵が|a wallet and keys|subject><入っています|are inside|verb>。 = It's a black backpack with a wallet and keys inside. = くろい リュック で、 さいふ と かぎ が はいって います。
    goal: describe-bag
  - partner: <よく似たものが|a very similar one|subject><岐阜駅に|at Gifu Station|place><届いている|has been handed in|verb><そうです|I'm told|expression>。 = I'm told that one just like it has been handed in at Gifu Station. = よく にた もの が ぎふ えき に とどいて いる そう です。
  - learner: <よかった|what a relief|expression>！<どうすれば|if I do what|question><受け取れますか|can I collect?|verb>。 = What a relief! How can I get it back? = よかった！ どう すれば うけとれます か。
    goal: ask-collection
  - partner: <身分証明書を|identification|object><持って|carrying|verb>、<八時までに|by eight|time><窓口へ|to the counter|place><行ってください|please go|verb>。 = Take some ID to the counter there by eight. = みぶん しょうめいしょ を もって、 はちじ まで に まどぐち へ いって ください。
  - learner: <調べていただいて|for checking for me|verb>、<ありがとうございます|thank you|expression>。 = Thank you for checking. = しらべて いただいて、 ありがとう ございます。
  - partner: <いいえ|not at all|expression>。<岐阜駅には|to Gifu Station|recipient><こちらから|from our side|detail><連絡しておきます|will call ahead|verb>。 = Not at all. I'll let Gifu Station know you are coming. = いいえ。 ぎふ えき に は こちら から れんらく して おきます。
