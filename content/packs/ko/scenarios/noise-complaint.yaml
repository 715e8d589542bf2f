level: B2
title: Noise from upstairs
setting: The doorway of the flat above yours in an apartment block in Suwon. The noise has kept you awake all week.
partner: { name: Jaeseok, role: upstairs neighbour }
goals:
  explain-noise: Explain the problem tactfully
  describe-effect: Say how it affects you
  propose-compromise: Propose a compromise
phrases:
  - <밤마다|every night|time> <뛰는 소리가|the sound of running|subject> <들리더라고요|is heard, I noticed|verb>. = I've been hearing running every night. = bammada ttwineun soriga deullideoragoyo.
  - <소리 때문에|because of the noise|detail> <자꾸|repeatedly|time> <깨요|wake up|verb>. = The noise keeps waking me up. = sori ttaemune jakku kkaeyo.
  - <조금만|just a little|detail> <조심해 주시면|if you took care|verb> <좋겠어요|would be good|verb>. = I'd appreciate it if you could be a little careful. = jogeumman josimhae jusimyeon jokesseoyo.
  - <이해해 주셔서|for understanding|detail> <감사합니다|thank you|expression>. = Thank you for understanding. = ihaehae jusyeoseo gamsahamnida.
dialogue:
  - partner: <아래층에서|from downstairs|place> <오셨다고요|you say you came|verb>? <무슨 일이세요|what is the matter|question>? = You say you're from downstairs? What's the matter? = araecheungeseo osyeotdagoyo? museun iriseyo?
  - learner: <죄송하지만|sorry, but|expression> <요즘 밤마다|every night lately|time> <뛰는 소리가|the sound of running|subject> <들리더라고요|is heard, I noticed|verb>. = Sorry to bother you, but lately I've been hearing running every night. = joesonghajiman yojeum bammada ttwineun soriga deullideoragoyo.
    goal: explain-noise
  - partner: <아이들한테|to the children|recipient> <뛰지 말라고|not to run|object> <했는데|said, but|verb> <그렇게 크게|that loudly|detail> <들리나요|is it heard|verb>? = I did tell the children not to run. Is it really that loud? = aideulhante ttwiji mallago haenneunde geureoke keuge deullinayo?
  - learner: <네|yes|expression>, <새벽에|at dawn|time> <출근하는데|go to work, and|verb> <소리 때문에|because of the noise|detail> <자꾸|repeatedly|time> <깨요|wake up|verb>. = Yes. I leave for work at dawn, and the noise keeps waking me up. = ne, saebyeoge chulgeunhaneunde sori ttaemune jakku kkaeyo.
    goal: describe-effect
  - partner: <알았더라면|had I known|detail> <더|more|detail> <조심했을 텐데|would have been careful|verb> <죄송해요|sorry|expression>. <그런데|but|connector> <하루 종일|all day|time> <못 놀게 하기는|stopping them playing|topic> <어려워요|is hard|verb>. = I'm sorry, I'd have been more careful had I known. But I can hardly stop them playing all day. = aratdeoramyeon deo josimhaesseul tende joesonghaeyo. geureonde haru jongil mot nolge hagineun eoryeowoyo.
  - learner: <낮에는|in the daytime|time> <괜찮아요|is fine|verb>. <아홉 시 이후에만|only after nine|time> <조용히|quietly|detail> <놀게 해 주시겠어요|would you have them play|verb>? = Daytime is fine. Could you just have them play quietly after nine? = najeneun gwaenchanayo. ahop si ihueman joyonghi nolge hae jusigesseoyo?
    goal: propose-compromise
  - partner: <그렇게|like that|detail> <할게요|will do|verb>. <거실에|in the living room|place> <매트도|a mat too|object> <깔아야겠네요|I had better lay|verb>. = I'll do that. I'd better put a mat down in the living room too. = geureoke halgeyo. geosire maeteudo kkarayagenneyo.
  - learner: <친구도|my friend too|subject> <매트가 효과가 있다고|that mats are effective|object> <하더라고요|said, I recall|verb>. = A friend told me that mats really help. = chingudo maeteuga hyogwaga itdago hadeoragoyo.
  - partner: <진작|long ago|time> <살 걸 그랬어요|should have bought|verb>. <또|again|time> <시끄러우면|if it is noisy|verb> <말씀해 주세요|please tell me|verb>. = I should have bought one long ago. Tell me if it gets noisy again. = jinjak sal geol geuraesseoyo. tto sikkeureoumyeon malsseumhae juseyo.
  - learner: <이해해 주셔서|for understanding|detail> <감사합니다|thank you|expression>. = Thank you for understanding. = ihaehae jusyeoseo gamsahamnida.
  - partner: <좋게 말씀해 주셔서|for saying it kindly|detail> <제가|I|subject> <더|more|detail> <감사하죠|am grateful|verb>. = No, thank you for being so nice about it. = joke malsseumhae jusyeoseo jega deo gamsahajyo.
