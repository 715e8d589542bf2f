level: A2
title: At a barbecue restaurant
setting: A smoky pork barbecue restaurant in Mapo, Seoul. You arrive with a friend on Friday night.
partner: { name: Taeho, role: server }
goals:
  give-party-size: Say how many of you there are
  order-meat: Order portions of meat
  ask-spice: Ask whether a dish is spicy
phrases:
  - <두 명이에요|we are two people|complement>. = There are two of us. = du myeongieyo.
  - <삼겹살 이 인분|two portions of pork belly|object> <주세요|please give|verb>. = Two portions of pork belly, please. = samgyeopsal i inbun juseyo.
  - <많이|very|detail> <매워요|is spicy|verb>? = Is it very spicy? = mani maewoyo?
  - <반찬|side dishes|object> <좀 더|a little more|detail> <주세요|please give|verb>. = Some more side dishes, please. = banchan jom deo juseyo.
  - <계산해 주세요|please ring it up|verb>. = The bill, please. = gyesanhae juseyo.
dialogue:
  - partner: <어서 오세요|welcome|expression>! <몇 분이세요|how many people are you|question>? = Welcome! How many of you are there? = eoseo oseyo! myeot buniseyo?
  - learner: <두 명이에요|we are two people|complement>. = There are two of us. = du myeongieyo.
    goal: give-party-size
  - partner: <이쪽에|over here|place> <앉으세요|please sit|verb>. <뭐|what|question> <드릴까요|shall I give you|verb>? = Sit over here, please. What can I get you? = ijjoge anjeuseyo. mwo deurilkkayo?
  - learner: <여기는|here|topic> <뭐가|what|question> <맛있어요|is tasty|verb>? = What's good here? = yeogineun mwoga masisseoyo?
  - partner: <갈비도|the ribs too|subject> <맛있지만|are tasty but|verb> <삼겹살이|the pork belly|subject> <유명해요|is famous|verb>. = The ribs are good too, but we're known for our pork belly. = galbido masitjiman samgyeopsari yumyeonghaeyo.
  - learner: <그럼|then|connector> <삼겹살 이 인분|two portions of pork belly|object> <주세요|please give|verb>. = Then two portions of pork belly, please. = geureom samgyeopsal i inbun juseyo.
    goal: order-meat
  - partner: <네|yes|expression>. <찌개도|a stew too|object> <하나|one|detail> <드릴까요|shall I give you|verb>? = Sure. Would you like a stew as well? = ne. jjigaedo hana deurilkkayo?
  - learner: <김치찌개는|the kimchi stew|topic> <많이|very|detail> <매워요|is spicy|verb>? = Is the kimchi stew very spicy? = gimchijjigaeneun mani maewoyo?
    goal: ask-spice
  - partner: <좀|rather|detail> <매워요|is spicy|verb>. <된장찌개는|the soybean paste stew|topic> <안|not|negation> <매워요|is spicy|verb>. = It's rather spicy. The soybean paste stew isn't. = jom maewoyo. doenjangjjigaeneun an maewoyo.
  - learner: <된장찌개로|with the soybean paste stew|detail> <할게요|I'll go|verb>. = I'll go with the soybean paste stew. = doenjangjjigaero halgeyo.
  - partner: <알겠습니다|understood|expression>. <고기는|the meat|topic> <제가|I|subject> <구워 드릴게요|will grill for you|verb>. = Certainly. I'll grill the meat for you. = algetseumnida. gogineun jega guwo deurilgeyo.
