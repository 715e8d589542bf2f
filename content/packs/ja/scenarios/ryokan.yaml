level: A2
title: Checking in at a ryokan
setting: The entrance of a family-run hot spring inn in Hakone, late in the afternoon.
partner: { name: Kobayashi, role: innkeeper }
goals:
  check-in: Say that you have a reservation
  choose-dinner-time: Choose a time for dinner
  ask-bath: Ask about the hot spring bath
phrases:
  - <予約を|a reservation|object><しています|have made|verb>。 = I have a reservation. = よやく を して います。
  - <七時に|at seven|time><食べたいです|want to eat|verb>。 = I'd like to eat at seven. = しちじ に たべたい です。
  - <温泉は|as for the hot spring|topic><何時まで|until what time|question><ですか|is it?|verb>。 = How late is the hot spring open? = おんせん は なんじ まで です か。
  - <浴衣を|a yukata|object><着ても|even if I wear|verb><いいですか|is it all right?|expression>。 = May I wear a yukata? = ゆかた を きて も いい です か。
  - <お世話になります|I will be in your care|expression>。 = Thank you for having me. = おせわ に なります。
dialogue:
  - partner: <ようこそ|welcome|expression>。<ご予約は|as for a reservation|topic><ありますか|is there?|verb>。 = Welcome. Do you have a reservation? = ようこそ。 ごよやく は あります か。
  - learner: <はい|yes|expression>、<予約したスミス|Smith who reserved|complement><です|am|verb>。 = Yes, I have a reservation under Smith. = はい、 よやく した スミス です。
    goal: check-in
  - partner: <一泊|one night|complement><ですね|it is, right?|verb>。<夕食は|as for dinner|topic><何時が|what time|question><いい|good|complement><ですか|is?|verb>。 = One night, isn't it? What time would you like dinner? = いっぱく です ね。 ゆうしょく は なんじ が いい です か。
  - learner: <七時に|at seven|time><食べたいです|want to eat|verb>。 = I'd like to eat at seven. = しちじ に たべたい です。
    goal: choose-dinner-time
  - partner: <苦手な食べ物は|as for food you dislike|topic><ありますか|is there?|verb>。 = Is there anything you would rather not eat? = にがて な たべもの は あります か。
  - learner: <いいえ|no|expression>、<ありません|there isn't|verb>。<温泉は|as for the hot spring|topic><何時まで|until what time|question><ですか|is it?|verb>。 = No, nothing. How late is the hot spring open? = いいえ、 ありません。 おんせん は なんじ まで です か。
    goal: ask-bath
  - partner: <十一時まで|until eleven|time><です|it is|verb>。<体を|your body|object><洗ってから|after washing|time><入ってください|please enter|verb>。 = Until eleven. Please wash before you get in. = じゅういちじ まで です。 からだ を あらって から はいって ください。
  - learner: <浴衣で|in a yukata|detail><外に|outside|place><出ても|even if I go out|verb><いいですか|is it all right?|expression>。 = May I go outside in the yukata? = ゆかた で そと に でて も いい です か。
  - partner: <もちろんです|of course|expression>。<お部屋は|as for your room|topic><この上|above here|place><です|is|verb>。 = Of course. Your room is just upstairs. = もちろん です。 おへや は この うえ です。
  - learner: <ありがとうございます|thank you|expression>。<お世話になります|I will be in your care|expression>。 = Thank you. I'm looking forward to my stay. = ありがとう ございます。 おせわ に なります。
  - partner: <どうぞ|please|expression><ゆっくり|at leisure|detail><休んでください|please rest|verb>。 = Please relax and enjoy yourself. = どうぞ ゆっくり やすんで ください。
