level: B1
title: Renting a studio
setting: An estate agent's office in Sinchon, Seoul, a month before term starts.
partner: { name: Sangmin, role: estate agent }
goals:
  describe-room: Describe the room you are looking for
  ask-costs: Ask about the deposit and the rent
  arrange-viewing: Arrange to see the room
phrases:
  - <역에서 가까운 원룸을|a studio close to the station|object> <찾고 있어요|am looking for|verb>. = I'm looking for a studio near the station. = yeogeseo gakkaun wollumeul chatgo isseoyo.
  - <보증금이|the deposit|subject> <얼마예요|how much is|question>? = How much is the deposit? = bojeunggeumi eolmayeyo?
  - <관리비도|the maintenance fee too|subject> <포함돼요|is included|verb>? = Is the maintenance fee included? = gwallibido pohamdwaeyo?
  - <더 싼 방은|a cheaper room|topic> <없어요|isn't there|verb>? = Isn't there a cheaper room? = deo ssan bangeun eopseoyo?
  - <오늘|today|time> <보러|to see it|detail> <갈 수 있어요|can go|verb>? = Can we go and see it today? = oneul boreo gal su isseoyo?
dialogue:
  - partner: <어서 오세요|welcome|expression>. <어떤|what kind of|question> <방을|room|object> <찾으세요|are you looking for|verb>? = Come in. What kind of room are you looking for? = eoseo oseyo. eotteon bangeul chajeuseyo?
  - learner: <역에서 가깝고 조용한 원룸을|a quiet studio close to the station|object> <찾고 있어요|am looking for|verb>. = I'm looking for a quiet studio near the station. = yeogeseo gakkapgo joyonghan wollumeul chatgo isseoyo.
    goal: describe-room
  - partner: <어제 나온 방이|a room listed yesterday|subject> <있는데|there is, and|verb> <역까지|to the station|place> <오 분|five minutes|time> <걸려요|takes|verb>. = There's a room that came up yesterday, five minutes from the station. = eoje naon bangi inneunde yeokkkaji o bun geollyeoyo.
  - learner: <보증금하고 월세는|the deposit and monthly rent|topic> <얼마예요|how much are|question>? = How much are the deposit and the rent? = bojeunggeumhago wolseneun eolmayeyo?
    goal: ask-costs
  - partner: <보증금은|the deposit|topic> <천만 원이고|is ten million won and|complement> <월세는|the rent|topic> <칠십만 원이에요|is 700,000 won|complement>. = The deposit is ten million won and the rent is 700,000 a month. = bojeunggeumeun cheonman wonigo wolseneun chilsimman wonieyo.
  - learner: <생각보다|than I thought|detail> <비싼데|is expensive, so|verb> <관리비도|the maintenance fee too|subject> <포함돼요|is included|verb>? = That's more than I expected. Is the maintenance fee included? = saenggakboda bissande gwallibido pohamdwaeyo?
  - partner: <네|yes|expression>. <냉장고하고 세탁기도|a fridge and washing machine too|subject> <있어서|there are, so|verb> <살기|living|subject> <편해요|is convenient|verb>. = Yes. It has a fridge and a washing machine too, so it's easy to live in. = ne. naengjanggohago setakgido isseoseo salgi pyeonhaeyo.
  - learner: <결정하기 전에|before deciding|time> <보고 싶은데|want to see it, so|verb> <오늘|today|time> <갈 수 있어요|can go|verb>? = I'd like to see it before deciding. Can we go today? = gyeoljeonghagi jeone bogo sipeunde oneul gal su isseoyo?
    goal: arrange-viewing
  - partner: <그럼요|of course|expression>. <세 시쯤|around three|time> <괜찮으세요|are you all right|verb>? = Of course. Would around three suit you? = geureomyo. se sijjeum gwaenchaneuseyo?
  - learner: <네|yes|expression>, <점심을 먹은 후에|after eating lunch|time> <다시|again|detail> <올게요|will come|verb>. = Yes, I'll come back after lunch. = ne, jeomsimeul meogeun hue dasi olgeyo.
  - partner: <그럼|then|connector> <집주인한테|to the landlord|recipient> <미리|in advance|time> <연락할게요|will get in touch|verb>. = Then I'll let the landlord know. = geureom jipjuinhante miri yeollakalgeyo.
