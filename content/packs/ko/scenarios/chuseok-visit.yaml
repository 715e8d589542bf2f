level: B1
title: A Chuseok visit
setting: Your friend's family home in Jeonju during the harvest holiday. Her mother opens the door.
partner: { name: Migyeong, role: your friend's mother }
goals:
  thank-host: Thank your host for the invitation
  ask-custom: Ask about a Chuseok custom
  decline-food: Politely turn down more food
phrases:
  - <초대해 주셔서|for inviting me|detail> <감사합니다|thank you|expression>. = Thank you for inviting me. = chodaehae jusyeoseo gamsahamnida.
  - <추석 때|at Chuseok|time> <보통|usually|detail> <뭘|what|question> <하세요|do you do|verb>? = What do you usually do at Chuseok? = chuseok ttae botong mwol haseyo?
  - <잘|well|detail> <먹겠습니다|I will eat|verb>. = Thank you for the meal. (before eating) = jal meokgetseumnida.
  - <맛있는데|is tasty, but|verb> <배가|stomach|subject> <불러요|is full|verb>. = It's delicious, but I'm full. = masinneunde baega bulleoyo.
dialogue:
  - partner: <어서 와요|come on in|expression>! <오는 길이|the way here|subject> <많이|a lot|detail> <막혔지요|was jammed, wasn't it|verb>? = Come on in! The traffic was bad, wasn't it? = eoseo wayo! oneun giri mani makyeotjiyo?
  - learner: <괜찮았어요|was fine|verb>. <초대해 주셔서|for inviting me|detail> <감사합니다|thank you|expression>. = It was fine. Thank you for inviting me. = gwaenchanasseoyo. chodaehae jusyeoseo gamsahamnida.
    goal: thank-host
  - partner: <편하게|comfortably|detail> <앉아요|sit|verb>. <송편|songpyeon|object> <먹어 본 적 있어요|have you ever tried|verb>? = Make yourself at home. Have you ever had songpyeon rice cakes? = pyeonhage anjayo. songpyeon meogeo bon jeok isseoyo?
  - learner: <처음이에요|is my first time|complement>. <추석 때|at Chuseok|time> <보통|usually|detail> <뭘|what|question> <하세요|do you do|verb>? = It's my first time. What do you usually do at Chuseok? = cheoeumieyo. chuseok ttae botong mwol haseyo?
    goal: ask-custom
  - partner: <아침에|in the morning|time> <차례를 지낸 후에|after holding the ancestral rite|time> <성묘하러|to visit the graves|detail> <가요|go|verb>. = We hold a rite for our ancestors in the morning, then visit their graves. = achime charyereul jinaen hue seongmyohareo gayo.
  - learner: <이 음식을|this food|object> <다|all|detail> <직접|yourself|detail> <만드셨어요|did you make|verb>? = Did you make all this food yourself? = i eumsigeul da jikjeop mandeusyeosseoyo?
  - partner: <온 가족이|the whole family|subject> <같이|together|detail> <만들었어요|made|verb>. <좀 더|a little more|detail> <먹어요|eat|verb>. = The whole family made it together. Have some more. = on gajogi gachi mandeureosseoyo. jom deo meogeoyo.
  - learner: <정말|really|detail> <맛있는데|is tasty, but|verb> <배가|stomach|subject> <너무|too|detail> <불러요|is full|verb>. = It's really delicious, but I'm so full. = jeongmal masinneunde baega neomu bulleoyo.
    goal: decline-food
  - partner: <그럼|then|connector> <갈 때|when you go|time> <좀|some|detail> <싸 줄게요|will wrap for you|verb>. = Then I'll pack some for you when you leave. = geureom gal ttae jom ssa julgeyo.
  - learner: <감사합니다|thank you|expression>. <잘|well|detail> <먹었습니다|I ate|verb>. = Thank you. That was a lovely meal. = gamsahamnida. jal meogeotseumnida.
  - partner: <이따가|later|time> <보름달|the full moon|object> <보러|to see|detail> <같이|together|detail> <나가요|let's go out|verb>. = Let's go out later to see the full moon. = ittaga boreumdal boreo gachi nagayo.
