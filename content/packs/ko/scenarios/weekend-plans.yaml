level: A2
title: Making weekend plans
setting: The office kitchen in Pangyo on a Thursday. A colleague is free this weekend.
partner: { name: Doyun, role: colleague }
goals:
  suggest-activity: Suggest something to do
  agree-time: Propose a time
  ask-location: Ask where to meet
phrases:
  - <같이|together|detail> <등산할까요|shall we hike|verb>? = Shall we go hiking together? = gachi deungsanhalkkayo?
  - <토요일은|Saturday|topic> <약속이|plans|subject> <있어요|there are|verb>. = I have plans on Saturday. = toyoireun yaksogi isseoyo.
  - <아홉 시는|nine o'clock|topic> <어때요|how is|question>? = How about nine? = ahop sineun eottaeyo?
  - <어디에서|where|question> <만날까요|shall we meet|verb>? = Where shall we meet? = eodieseo mannalkkayo?
dialogue:
  - partner: <벌써|already|time> <목요일이에요|is Thursday|complement>! <이번 주말에|this weekend|time> <시간|time|subject> <있어요|is there|verb>? = It's Thursday already! Are you free this weekend? = beolsseo mogyoirieyo! ibeon jumare sigan isseoyo?
  - learner: <토요일은|Saturday|topic> <바쁘지만|am busy but|verb> <일요일은|Sunday|topic> <괜찮아요|is fine|verb>. = I'm busy on Saturday, but Sunday is fine. = toyoireun bappeujiman iryoireun gwaenchanayo.
  - partner: <잘됐어요|that's great|expression>. <뭐|what|question> <하고 싶어요|want to do|verb>? = Great. What do you want to do? = jaldwaesseoyo. mwo hago sipeoyo?
  - learner: <같이|together|detail> <북한산에|to Bukhansan|place> <갈까요|shall we go|verb>? = Shall we go to Bukhansan together? = gachi bukhansane galkkayo?
    goal: suggest-activity
  - partner: <좋아요|good|expression>! <늦게|late|time> <가면|if we go|verb> <사람이|people|subject> <많을 거예요|will be many|verb>. = Sounds good! It'll be crowded if we go late. = joayo! neutge gamyeon sarami maneul geoyeyo.
  - learner: <그럼|then|connector> <아침 여덟 시는|eight in the morning|topic> <어때요|how is|question>? = Then how about eight in the morning? = geureom achim yeodeol sineun eottaeyo?
    goal: agree-time
  - partner: <좋아요|good|expression>. <김밥은|the gimbap|topic> <제가|I|subject> <준비할게요|will prepare|verb>. = Good. I'll bring the gimbap. = joayo. gimbabeun jega junbihalgeyo.
  - learner: <고마워요|thanks|expression>. <어디에서|where|question> <만날까요|shall we meet|verb>? = Thanks. Where shall we meet? = gomawoyo. eodieseo mannalkkayo?
    goal: ask-location
  - partner: <구파발에서|at Gupabal|place> <만나요|let's meet|verb>. <역 앞에서|in front of the station|place> <버스를|a bus|object> <탈 수 있어요|can take|verb>. = Let's meet at Gupabal. We can take a bus outside the station. = gupabareseo mannayo. yeok apeseo beoseureul tal su isseoyo.
  - learner: <네|yes|expression>, <도착하면|when you arrive|time> <전화해 주세요|please call me|verb>. = OK, call me when you get there. = ne, dochakamyeon jeonhwahae juseyo.
  - partner: <알겠어요|got it|expression>. <일요일에|on Sunday|time> <봐요|see you|verb>! = Will do. See you on Sunday! = algesseoyo. iryoire bwayo!
