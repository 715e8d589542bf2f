level: A1
title: Asking the way
setting: A street corner in Insa-dong, Seoul. You are looking for Gyeongbokgung Palace.
partner: { name: Junho, role: tourist information volunteer }
goals:
  ask-location: Ask where the palace is
  ask-duration: Ask how long it takes
  say-thanks: Thank Junho
phrases:
  - <경복궁이|Gyeongbokgung|subject> <어디에|where|question> <있어요|is|verb>? = Where is Gyeongbokgung? = gyeongbokgungi eodie isseoyo?
  - <여기에서|from here|place> <멀어요|is far|verb>? = Is it far from here? = yeogieseo meoreoyo?
  - <얼마나|how long|question> <걸려요|does it take|verb>? = How long does it take? = eolmana geollyeoyo?
  - <오른쪽에|on the right|place> <있어요|is|verb>? = Is it on the right? = oreunjjoge isseoyo?
  - <정말|really|detail> <감사합니다|thank you|expression>. = Thank you very much. = jeongmal gamsahamnida.
dialogue:
  - partner: <안녕하세요|hello|expression>! <어디를|what place|question> <찾으세요|are you looking for|verb>? = Hello! What are you looking for? = annyeonghaseyo! eodireul chajeuseyo?
  - learner: <경복궁이|Gyeongbokgung|subject> <어디에|where|question> <있어요|is|verb>? = Where is Gyeongbokgung? = gyeongbokgungi eodie isseoyo?
    goal: ask-location
  - partner: <쭉|straight on|detail> <가세요|please go|verb>. <그리고|and|connector> <사거리에서|at the crossroads|place> <왼쪽으로|to the left|place> <가세요|please go|verb>. = Go straight on. Then go left at the crossroads. = jjuk gaseyo. geurigo sageorieseo oenjjogeuro gaseyo.
  - learner: <여기에서|from here|place> <멀어요|is far|verb>? = Is it far from here? = yeogieseo meoreoyo?
  - partner: <아니요|no|expression>, <안|not|negation> <멀어요|is far|verb>. = No, it isn't far. = aniyo, an meoreoyo.
  - learner: <얼마나|how long|question> <걸려요|does it take|verb>? = How long does it take? = eolmana geollyeoyo?
    goal: ask-duration
  - partner: <걸어서|on foot|detail> <십 분쯤|about ten minutes|time> <걸려요|takes|verb>. = It takes about ten minutes on foot. = georeoseo sip bunjjeum geollyeoyo.
  - learner: <입구는|the entrance|topic> <어디예요|where is|question>? = Where is the entrance? = ipguneun eodiyeyo?
  - partner: <길 오른쪽에|on the right of the road|place> <있어요|is|verb>. <문이|the gate|subject> <아주|very|detail> <커요|is big|verb>. = It's on the right of the road. The gate is very big. = gil oreunjjoge isseoyo. muni aju keoyo.
  - learner: <정말|really|detail> <감사합니다|thank you|expression>. = Thank you very much. = jeongmal gamsahamnida.
    goal: say-thanks
  - partner: <아니에요|not at all|expression>. <안녕히 가세요|go in peace|expression>! = You're welcome. Goodbye! = anieyo. annyeonghi gaseyo!
