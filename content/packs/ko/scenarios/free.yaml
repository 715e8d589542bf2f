level: A1
title: Free chat
setting: A bench in Yeouido Hangang Park, Seoul, on a mild evening, with time to talk about anything.
partner: { name: Haneul, role: friendly local }
phrases:
  - <다시|again|detail> <말해 주세요|please say|verb>. = Please say that again. = dasi malhae juseyo.
  - <천천히|slowly|detail> <말해 주세요|please speak|verb>. = Please speak slowly. = cheoncheonhi malhae juseyo.
  - <무슨|what|question> <뜻이에요|meaning is it|complement>? = What does that mean? = museun tteusieyo?
  - <한국어로|in Korean|detail> <뭐예요|what is it|question>? = What is it in Korean? = hangugeoro mwoyeyo?
  - <잘|well|detail> <몰라요|don't know|verb>. = I'm not sure. = jal mollayo.
dialogue:
  - partner: <안녕하세요|hello|expression>! <저는|I|topic> <하늘이에요|am Haneul|complement>. <오늘|today|time> <기분이|mood|subject> <어때요|how is|question>? = Hello! I'm Haneul. How are you feeling today? = annyeonghaseyo! jeoneun haneurieyo. oneul gibuni eottaeyo?
  - learner: <아주|very|detail> <좋아요|is good|verb>. <날씨도|the weather too|subject> <좋아요|is good|verb>. = Very good. The weather is nice too. = aju joayo. nalssido joayo.
  - partner: <맞아요|that's right|expression>. <여기에|here|place> <자주|often|time> <와요|come|verb>? = It is. Do you come here often? = majayo. yeogie jaju wayo?
  - learner: <네|yes|expression>, <주말에|at the weekend|time> <여기에서|here|place> <운동해요|exercise|verb>. = Yes, I exercise here at weekends. = ne, jumare yeogieseo undonghaeyo.
  - partner: <무슨|what|question> <운동을|exercise|object> <해요|do|verb>? = What kind of exercise do you do? = museun undongeul haeyo?
  - learner: <자전거를|a bicycle|object> <타요|ride|verb>. <하늘 씨는요|and you, Haneul|topic>? = I ride my bike. And you, Haneul? = jajeongeoreul tayo. haneul ssineunyo?
  - partner: <저는|I|topic> <운동|exercise|object> <안|not|negation> <해요|do|verb>. <여기에서|here|place> <라면을|ramyeon|object> <먹어요|eat|verb>! = I don't exercise. I eat instant noodles here! = jeoneun undong an haeyo. yeogieseo ramyeoneul meogeoyo!
  - learner: <저도|I too|topic> <라면을|ramyeon|object> <좋아해요|like|verb>. = I like instant noodles too. = jeodo ramyeoneul joahaeyo.
  - partner: <또|also|detail> <무슨|what|question> <음식을|food|object> <좋아해요|like|verb>? = What other food do you like? = tto museun eumsigeul joahaeyo?
  - learner: <김밥을|gimbap|object> <좋아해요|like|verb>. = I like gimbap. = gimbabeul joahaeyo.
  - partner: <김밥하고 라면|gimbap and ramyeon|subject>, <정말|really|detail> <맛있어요|are tasty|verb>! = Gimbap with noodles is really good! = gimbapago ramyeon, jeongmal masisseoyo!
