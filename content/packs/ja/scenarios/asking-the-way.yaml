level: A1
title: Asking the way
setting: A police box near Kaminarimon gate in Asakusa, Tokyo.
partner: { name: Sato, role: police officer }
goals:
  ask-station: Ask where the station is
  ask-distance: Ask whether it is far
  thank-officer: Thank the officer
phrases:
  - <すみません|excuse me|expression>。 = Excuse me. = すみません。
  - <駅は|as for the station|topic><どこ|where|question><ですか|is it?|verb>。 = Where is the station? = えき は どこ です か。
  - <ここから|from here|place><遠い|far|complement><ですか|is it?|verb>。 = Is it far from here? = ここ から とおい です か。
  - <もう一度|once more|detail><お願いします|I request|verb>。 = Once more, please. = もう いちど おねがいします。
  - <ありがとうございました|thank you|expression>。 = Thank you for your help. = ありがとう ございました。
dialogue:
  - partner: <こんにちは|hello|expression>。<どう|what|question><しましたか|happened?|verb>。 = Hello. How can I help? = こんにちは。 どう しました か。
  - learner: <すみません|excuse me|expression>、<駅は|as for the station|topic><どこ|where|question><ですか|is it?|verb>。 = Excuse me, where is the station? = すみません、 えき は どこ です か。
    goal: ask-station
  - partner: <この道を|along this road|place><まっすぐ|straight|detail><行ってください|please go|verb>。 = Go straight along this road. = この みち を まっすぐ いって ください。
  - learner: <はい|yes|expression>、<まっすぐ|straight|complement><です|it is|verb><ね|right?|particle>。 = OK, straight on. = はい、 まっすぐ です ね。
  - partner: <右に|on the right|place><銀行が|a bank|subject><あります|there is|verb>。<駅は|as for the station|topic><その隣|next to it|place><です|is|verb>。 = There's a bank on the right. The station is next to it. = みぎ に ぎんこう が あります。 えき は その となり です。
  - learner: <ここから|from here|place><遠い|far|complement><ですか|is it?|verb>。 = Is it far from here? = ここ から とおい です か。
    goal: ask-distance
  - partner: <いいえ|no|expression>、<歩いて|on foot|detail><五分ぐらい|about five minutes|complement><です|it is|verb>。 = No, it's about five minutes on foot. = いいえ、 あるいて ごふん ぐらい です。
  - learner: <駅に|in the station|place><トイレは|as for a toilet|topic><ありますか|is there?|verb>。 = Is there a toilet in the station? = えき に トイレ は あります か。
  - partner: <はい|yes|expression>、<あります|there is|verb><よ|I assure you|particle>。 = Yes, there is. = はい、 あります よ。
  - learner: <わかりました|understood|verb>。<ありがとうございました|thank you|expression>。 = I see. Thank you very much. = わかりました。 ありがとう ございました。
    goal: thank-officer
  - partner: <どういたしまして|you're welcome|expression>。<お気をつけて|take care|expression>。 = You're welcome. Take care. = どういたしまして。 おき を つけて。
