level: A2
title: Making weekend plans
setting: A walk with a friend along the Corniche in Beirut.
partner: { name: Rana, role: friend }
goals:
  suggest-activity: Suggest something to do together
  agree-time: Suggest a time to meet
  agree-location: Settle where you will meet
phrases:
  - <ما رأيكِ|what is your opinion|question> <أن نذهب|that we go|verb> <إلى الجبل|to the mountain|place>؟ = How about going to the mountains? (to a woman) = mā raʾyuki an nadhhab ilā l-jabal?
  - <هذه|this|subject> <فكرة جميلة|a beautiful idea|complement>. = That's a lovely idea. = hādhihi fikra jamīla.
  - <لا|not|negation> <أستطيع|I can|verb> <يوم السبت|on Saturday|time>. = I can't on Saturday. = lā astaṭīʿ yawm as-sabt.
  - <أين|where|question> <سنلتقي|we will meet|verb>؟ = Where will we meet? = ayna sa-naltaqī?
  - <في الساعة التاسعة|at the ninth hour|time>. = At nine o'clock. = fī s-sāʿa at-tāsiʿa.
dialogue:
  - partner: <سيكون|will be|verb> <الطقس|the weather|subject> <جميلًا|beautiful|complement> <في نهاية الأسبوع|at the end of the week|time>. <ماذا|what|question> <سنفعل|we will do|verb>؟ = The weather will be lovely at the weekend. What shall we do? = sa-yakūn aṭ-ṭaqs jamīlan fī nihāyat al-usbūʿ. mādhā sa-nafʿal?
  - learner: <ما رأيكِ|what is your opinion|question> <أن نزور|that we visit|verb> <مدينة جبيل|the city of Byblos|object>؟ = How about visiting Byblos? = mā raʾyuki an nazūr madīnat Jubayl?
    goal: suggest-activity
  - partner: <فكرة رائعة|a wonderful idea|expression>! <هل|yes or no|question> <نذهب|we go|verb> <يوم السبت|on Saturday|time>؟ = Great idea! Shall we go on Saturday? = fikra rāʾiʿa! hal nadhhab yawm as-sabt?
  - learner: <عندي|I have|place> <درس|a lesson|subject> <يوم السبت|on Saturday|time>. <الأحد|Sunday|subject> <أفضل|better|complement>. = I have a lesson on Saturday. Sunday is better. = ʿindī dars yawm as-sabt. al-aḥad afḍal.
  - partner: <لا مشكلة|no problem|expression>. <في أي ساعة|at which hour|question>؟ = No problem. At what time? = lā mushkila. fī ayy sāʿa?
  - learner: <في الساعة التاسعة|at the ninth hour|time> <صباحًا|in the morning|time>. = At nine in the morning. = fī s-sāʿa at-tāsiʿa ṣabāḥan.
    goal: agree-time
  - partner: <حسنًا|all right|expression>، <سنذهب|we will go|verb> <بسيارتي|by my car|detail>. <أين|where|question> <نلتقي|we meet|verb>؟ = All right, we'll go in my car. Where shall we meet? = ḥasanan, sa-nadhhab bi-sayyāratī. ayna naltaqī?
  - learner: <سأنتظركِ|I will wait for you|verb> <أمام باب الجامعة|in front of the university gate|place>. = I'll wait for you in front of the university gate. = sa-antaẓiruki amāma bāb al-jāmiʿa.
    goal: agree-location
  - partner: <ممتاز|excellent|expression>. <أعرف|I know|verb> <مطعم سمك|a fish restaurant|object> <قرب القلعة|near the castle|place>. = Excellent. I know a fish restaurant near the castle. = mumtāz. aʿrif maṭʿam samak qurba l-qalʿa.
  - learner: <سنزور|we will visit|verb> <القلعة|the castle|object> <ثم|then|connector> <نأكل|we eat|verb> <هناك|there|place>. = We'll visit the castle and then eat there. = sa-nazūr al-qalʿa thumma naʾkul hunāka.
  - partner: <اتفقنا|we have agreed|verb>! <إلى اللقاء|until the meeting|expression> <يوم الأحد|on Sunday|time>. = Agreed! See you on Sunday. = ittafaqnā! ilā l-liqāʾ yawm al-aḥad.
