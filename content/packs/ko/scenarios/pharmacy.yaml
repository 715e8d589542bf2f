level: A2
title: At the pharmacy
setting: A neighbourhood pharmacy in Haeundae, Busan. You have caught a cold.
partner: { name: Eunjeong, role: pharmacist }
goals:
  describe-symptoms: Describe your symptoms
  say-since-when: Say when they started
  ask-dosage: Ask how to take the medicine
phrases:
  - <목이|throat|subject> <아파요|hurts|verb>. = I have a sore throat. = mogi apayo.
  - <기침이|a cough|subject> <나요|comes out|verb>. = I have a cough. = gichimi nayo.
  - <어제부터|since yesterday|time> <아팠어요|was ill|verb>. = I've been ill since yesterday. = eojebuteo apasseoyo.
  - <하루에|in a day|time> <몇 번|how many times|question> <먹어야 돼요|must I take it|verb>? = How many times a day should I take it? = harue myeot beon meogeoya dwaeyo?
  - <알레르기가|an allergy|subject> <있어요|there is|verb>. = I have an allergy. = allereugiga isseoyo.
dialogue:
  - partner: <안녕하세요|hello|expression>. <어디가|where|question> <아프세요|does it hurt|verb>? = Hello. What's the trouble? = annyeonghaseyo. eodiga apeuseyo?
  - learner: <목이|throat|subject> <아프고|hurts and|verb> <기침이|a cough|subject> <나요|comes out|verb>. = I have a sore throat and a cough. = mogi apeugo gichimi nayo.
    goal: describe-symptoms
  - partner: <언제부터|since when|question> <그러셨어요|have you been so|verb>? = When did it start? = eonjebuteo geureosyeosseoyo?
  - learner: <어제 아침부터|since yesterday morning|time> <아팠어요|was ill|verb>. = I've been ill since yesterday morning. = eoje achimbuteo apasseoyo.
    goal: say-since-when
  - partner: <열도|a fever too|subject> <있으세요|do you have|verb>? = Do you have a fever too? = yeoldo isseuseyo?
  - learner: <아니요|no|expression>, <열은|a fever|topic> <없어요|there isn't|verb>. = No, I don't have a fever. = aniyo, yeoreun eopseoyo.
  - partner: <그럼|then|connector> <이 감기약을|this cold medicine|object> <드세요|please take|verb>. = Then take this cold medicine. = geureom i gamgiyageul deuseyo.
  - learner: <하루에|in a day|time> <몇 번|how many times|question> <먹어야 돼요|must I take it|verb>? = How many times a day should I take it? = harue myeot beon meogeoya dwaeyo?
    goal: ask-dosage
  - partner: <하루에 세 번|three times a day|time>, <식사 후에|after meals|time> <드세요|please take|verb>. = Take it three times a day, after meals. = harue se beon, siksa hue deuseyo.
  - learner: <네|yes|expression>, <알겠습니다|understood|expression>. <감사합니다|thank you|expression>. = I see. Thank you. = ne, algetseumnida. gamsahamnida.
  - partner: <계속|continuously|time> <아프시면|if you are ill|verb> <병원에|to a clinic|place> <가세요|please go|verb>. = If you stay unwell, see a doctor. = gyesok apeusimyeon byeongwone gaseyo.
