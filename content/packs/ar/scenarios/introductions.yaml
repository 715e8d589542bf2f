level: A1
title: Meeting someone
setting: A language exchange evening in a bookshop on Rainbow Street, Amman.
partner: { name: Omar, role: university student }
goals:
  give-name: Say your name
  say-origin: Say where you are from
  say-occupation: Say what you do
phrases:
  - <اسمي|my name|subject> <سارة|Sara|complement>. = My name is Sara. = ismī Sāra.
  - <أنا|I|subject> <من كندا|from Canada|place>. = I'm from Canada. = anā min Kanadā.
  - <أنا|I|subject> <طالب|a student|complement>. = I'm a student. (a man speaking) = anā ṭālib.
  - <أعمل|I work|verb> <في مدرسة|in a school|place>. = I work in a school. = aʿmal fī madrasa.
  - <تشرفنا|we are honoured|expression>. = Pleased to meet you. = tasharrafnā.
dialogue:
  - partner: <مرحبًا|hello|expression>! <اسمي|my name|subject> <عمر|Omar|complement>. <ما|what|question> <اسمك|your name|subject>؟ = Hello! My name is Omar. What's your name? = marḥaban! ismī ʿUmar. mā smuk?
  - learner: <أهلًا|hello|expression>! <اسمي|my name|subject> <سارة|Sara|complement>. = Hi! My name is Sara. = ahlan! ismī Sāra.
    goal: give-name
  - partner: <تشرفنا|we are honoured|expression>. <من أين|from where|question> <حضرتك|your presence (polite you)|subject>؟ = Pleased to meet you. Where are you from? = tasharrafnā. min ayna ḥaḍratuk?
  - learner: <أنا|I|subject> <من كندا|from Canada|place>. <وأنتَ|and you|subject>؟ = I'm from Canada. And you? = anā min Kanadā. wa-anta?
    goal: say-origin
  - partner: <أنا|I|subject> <من هنا|from here|place>، <من عمّان|from Amman|place>. <ما|what|question> <عملك|your work|subject>؟ = I'm from here, from Amman. What's your job? = anā min hunā, min ʿAmmān. mā ʿamaluk?
  - learner: <أنا|I|subject> <معلمة|a teacher|complement>. <هل|yes or no|question> <أنتَ|you|subject> <طالب|a student|complement>؟ = I'm a teacher. Are you a student? = anā muʿallima. hal anta ṭālib?
    goal: say-occupation
  - partner: <نعم|yes|expression>، <أدرس|I study|verb> <في الجامعة الأردنية|at the Jordanian University|place>. = Yes, I study at the University of Jordan. = naʿam, adrus fī l-jāmiʿa al-urduniyya.
  - learner: <ماذا|what|question> <تدرس|you study|verb>؟ = What do you study? = mādhā tadrus?
  - partner: <أدرس|I study|verb> <اللغة الإنجليزية|the English language|object>. = I study English. = adrus al-lugha al-injilīziyya.
  - learner: <وأنا|and I|subject> <أدرس|study|verb> <العربية|Arabic|object>! = And I'm studying Arabic! = wa-anā adrus al-ʿarabiyya!
  - partner: <ممتاز|excellent|expression>! <أهلًا وسهلًا|welcome|expression> <في الأردن|in Jordan|place>. = Excellent! Welcome to Jordan. = mumtāz! ahlan wa-sahlan fī l-Urdunn.
