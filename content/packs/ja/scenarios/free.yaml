level: A1
title: Free chat
setting: A bench by the pond in Inokashira Park, Tokyo, with time to chat about anything.
partner: { name: Aoi, role: a friendly neighbour }
phrases:
  - <元気|well|complement><です|am|verb>。 = I'm fine. = げんき です。
  - <ゆっくり|slowly|detail><話してください|please speak|verb>。 = Please speak slowly. = ゆっくり はなして ください。
  - <すみません|sorry|expression>、<わかりません|don't understand|verb>。 = Sorry, I don't understand. = すみません、 わかりません。
  - <それは|as for that|topic><英語で|in English|detail><何|what|question><ですか|is it?|verb>。 = What is that in English? = それ は えいご で なん です か。
  - <あおいさんは|as for Aoi|topic><どう|how|question><ですか|is it?|verb>。 = How about you, Aoi? = あおい さん は どう です か。
dialogue:
  - partner: <こんにちは|hello|expression>！<あおい|Aoi|complement><です|am|verb>。<お元気|well|complement><ですか|are you?|verb>。 = Hello! I'm Aoi. How are you? = こんにちは！ あおい です。 おげんき です か。
  - learner: <はい|yes|expression>、<元気|well|complement><です|am|verb>。<いい天気|good weather|complement><です|it is|verb><ね|isn't it?|particle>。 = I'm fine. Lovely weather, isn't it? = はい、 げんき です。 いい てんき です ね。
  - partner: <そうですね|it is, isn't it|expression>。<今日は|as for today|time><何を|what|question><しますか|will you do?|verb>。 = It is. What are you doing today? = そう です ね。 きょう は なに を します か。
  - learner: <友達と|with a friend|detail><映画を|a film|object><見ます|will watch|verb>。 = I'm seeing a film with a friend. = ともだち と えいが を みます。
  - partner: <いいですね|how nice|expression>。<どんな映画が|what kind of film|question><好き|liked|complement><ですか|is?|verb>。 = How nice. What kind of films do you like? = いい です ね。 どんな えいが が すき です か。
  - learner: <アニメが|anime|subject><好き|liked|complement><です|is|verb>。<あおいさんは|as for Aoi|topic>？ = I like anime. And you, Aoi? = アニメ が すき です。 あおい さん は？
  - partner: <私も|I too|topic><よく|often|detail><見ます|watch|verb>。<食べ物は|as for food|topic><何が|what|question><好き|liked|complement><ですか|is?|verb>。 = I often watch it too. What food do you like? = わたし も よく みます。 たべもの は なに が すき です か。
  - learner: <ラーメンが|ramen|subject><大好き|much loved|complement><です|is|verb>。 = I love ramen. = ラーメン が だいすき です。
  - partner: <駅の前に|in front of the station|place><おいしい店が|a tasty shop|subject><あります|there is|verb><よ|you know|particle>。 = There's a good place in front of the station. = えき の まえ に おいしい みせ が あります よ。
  - learner: <じゃあ|well then|connector>、<今晩|tonight|time><行きます|will go|verb>。 = Then I'll go tonight. = じゃあ、 こんばん いきます。
  - partner: <ぜひ|by all means|detail><行ってください|please go|verb>！ = Please do! = ぜひ いって ください！
