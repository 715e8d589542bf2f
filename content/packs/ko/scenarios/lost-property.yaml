level: B1
title: At the lost property office
setting: The subway lost property centre at City Hall Station, Seoul. You left your bag on a train.
partner: { name: Hyejin, role: station employee }
goals:
  explain-loss: Explain what you lost and where
  describe-item: Describe it and what was inside
  ask-collection: Ask how to get it back
phrases:
  - <지하철에|on the subway|place> <가방을|my bag|object> <두고 내렸어요|left and got off|verb>. = I left my bag on the subway. = jihacheore gabangeul dugo naeryeosseoyo.
  - <지갑을|my wallet|object> <잃어버린 것 같아요|seem to have lost|verb>. = I think I've lost my wallet. = jigabeul ireobeorin geot gatayo.
  - <안에|inside|place> <노트북이|a laptop|subject> <들어 있어요|is contained|verb>. = There's a laptop inside. = ane noteubugi deureo isseoyo.
  - <찾으려면|to get it back|detail> <어떻게|how|question> <해야 돼요|must I do|verb>? = What do I have to do to get it back? = chajeuryeomyeon eotteoke haeya dwaeyo?
dialogue:
  - partner: <안녕하세요|hello|expression>, <유실물 센터입니다|this is the lost property centre|complement>. <무엇을|what|question> <도와드릴까요|shall I help you with|verb>? = Hello, this is lost property. How can I help you? = annyeonghaseyo, yusilmul senteoimnida. mueoseul dowadeurilkkayo?
  - learner: <아침에|in the morning|time> <이 호선 열차에|on a Line 2 train|place> <가방을|my bag|object> <두고 내렸어요|left and got off|verb>. = I left my bag on a Line 2 train this morning. = achime i hoseon yeolchae gabangeul dugo naeryeosseoyo.
    goal: explain-loss
  - partner: <몇 시쯤|around what time|question> <내리셨어요|did you get off|verb>? = At about what time did you get off? = myeot sijjeum naerisyeosseoyo?
  - learner: <아홉 시쯤|around nine|time> <내린 것 같아요|seem to have got off|verb>. = I think I got off around nine. = ahop sijjeum naerin geot gatayo.
  - partner: <가방이|the bag|subject> <어떻게|how|question> <생겼어요|does it look|verb>? = What does the bag look like? = gabangi eotteoke saenggyeosseoyo?
  - learner: <작은 검은색 배낭인데|is a small black backpack, and|complement> <안에|inside|place> <노트북이|a laptop|subject> <들어 있어요|is contained|verb>. = It's a small black backpack with a laptop inside. = jageun geomeunsaek baenanginde ane noteubugi deureo isseoyo.
    goal: describe-item
  - partner: <잠시만요|one moment|expression>. <비슷한 가방이|a similar bag|subject> <성수역에|at Seongsu Station|place> <들어왔네요|has come in, I see|verb>. = One moment. A similar bag has been handed in at Seongsu Station. = jamsimanyo. biseutan gabangi seongsuyeoge deureowanneyo.
  - learner: <다행이에요|what a relief|expression>! <찾으려면|to get it back|detail> <어떻게|how|question> <해야 돼요|must I do|verb>? = What a relief! What do I have to do to get it back? = dahaengieyo! chajeuryeomyeon eotteoke haeya dwaeyo?
    goal: ask-collection
  - partner: <신분증을 가지고|with your ID|detail> <역 사무실로|to the station office|place> <가시면 돼요|you need only go|verb>. = Just go to the station office with your ID. = sinbunjeungeul gajigo yeok samusillo gasimyeon dwaeyo.
  - learner: <여권을|my passport|object> <가져가도 돼요|may I take|verb>? = Is it all right to bring my passport? = yeogwoneul gajyeogado dwaeyo?
  - partner: <네|yes|expression>. <가시기 전에|before you go|time> <제가|I|subject> <전화해 드릴게요|will phone for you|verb>. = Yes. I'll phone them for you before you go. = ne. gasigi jeone jega jeonhwahae deurilgeyo.
