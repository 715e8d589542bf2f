level: B1
title: Looking for a flat
setting: A small estate agency on the shopping street in Koenji, Tokyo.
partner: { name: Watanabe, role: estate agent }
goals:
  describe-needs: Describe the flat you want
  state-budget: Give your budget
  arrange-viewing: Ask to see a flat
phrases:
  - <駅に近い部屋を|a flat near the station|object><探しているんですが|it is that I'm looking for|verb>。 = I'm looking for a flat near the station. = えき に ちかい へや を さがして いる ん です が。
  - <八万円までなら|if up to 80,000 yen|detail><払えます|can pay|verb>。 = I can pay up to 80,000 yen. = はちまん えん まで なら はらえます。
  - <敷金と礼金は|as for deposit and key money|topic><かかりますか|are they charged?|verb>。 = Is there a deposit or key money? = しききん と れいきん は かかります か。
  - <エアコンは|as for air conditioning|topic><ついていますか|is it fitted?|verb>。 = Does it have air conditioning? = エアコン は ついて います か。
  - <部屋を|the flat|object><見せてもらえますか|can I have you show?|verb>。 = Could you show me the flat? = へや を みせて もらえます か。
dialogue:
  - partner: <いらっしゃいませ|welcome|expression>。<どんなお部屋を|what kind of flat|question><お探しですか|are you looking for?|verb>。 = Welcome. What kind of flat are you looking for? = いらっしゃいませ。 どんな おへや を おさがし です か。
  - learner: <駅に近くて静かな部屋を|a quiet flat near the station|object><探しているんですが|it is that I'm looking for|verb>。 = I'm looking for a quiet flat near the station. = えき に ちかくて しずか な へや を さがして いる ん です が。
    goal: describe-needs
  - partner: <ご予算は|as for your budget|topic><どのくらい|about how much|question><でしょうか|might it be?|verb>。 = Roughly what is your budget? = ごよさん は どの くらい でしょう か。
  - learner: <八万円までなら|if up to 80,000 yen|detail><払えます|can pay|verb>。 = I can pay up to 80,000 yen. = はちまん えん まで なら はらえます。
    goal: state-budget
  - partner: <少し古くてもよければ|if a little old is fine|detail>、<七万円の部屋が|a 70,000 yen flat|subject><あります|there is|verb>。 = If you don't mind somewhere a little old, there is one at 70,000 yen. = すこし ふるくて も よければ、 ななまん えん の へや が あります。
  - learner: <よさそう|looks good|complement><ですね|it is|verb>。<礼金は|as for key money|topic><かかりますか|is it charged?|verb>。 = That sounds good. Is there any key money? = よさそう です ね。 れいきん は かかります か。
  - partner: <いいえ|no|expression>、<敷金が|the deposit|subject><一か月分だけ|only one month's worth|complement><です|is|verb>。 = No, just one month's deposit. = いいえ、 しききん が いっかげつぶん だけ です。
  - learner: <今日|today|time>、<部屋を|the flat|object><見せてもらえますか|can I have you show?|verb>。 = Could you show me the flat today? = きょう、 へや を みせて もらえます か。
    goal: arrange-viewing
  - partner: <はい|yes|expression>。<お引っ越しは|as for your move|topic><いつの予定|planned for when|question><ですか|is it?|verb>。 = Yes. When are you planning to move? = はい。 おひっこし は いつ の よてい です か。
  - learner: <来月|next month|time><引っ越そうと|to move|verb><思っています|am thinking|verb>。 = I'm thinking of moving next month. = らいげつ ひっこそう と おもって います。
  - partner: <それなら|in that case|connector><間に合います|it will be in time|verb>。<鍵を|the key|object><取ってきますね|I'll go and get|verb>。 = Then there's enough time. I'll just fetch the key. = それ なら まにあいます。 かぎ を とって きます ね。
