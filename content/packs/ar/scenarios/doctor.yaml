level: B1
title: At the doctor's
setting: A consulting room at a health centre in Doha.
partner: { name: Maryam, role: family doctor }
goals:
  describe-symptoms: Describe your symptoms
  give-duration: Say when they began
  ask-dosage: Ask how to take the medicine
phrases:
  - <أشعر|I feel|verb> <بألم|a pain|object> <في حلقي|in my throat|place>. = I have a sore throat. = ashʿur bi-alam fī ḥalqī.
  - <عندي|I have|place> <صداع|a headache|subject> <منذ يومين|since two days|time>. = I've had a headache for two days. = ʿindī ṣudāʿ mundhu yawmayn.
  - <عندي|I have|place> <حساسية|an allergy|subject> <من البنسلين|from penicillin|detail>. = I'm allergic to penicillin. = ʿindī ḥassāsiyya min al-binisilīn.
  - <كم مرة|how many times|question> <آخذ|I take|verb> <الدواء|the medicine|object>؟ = How often do I take the medicine? = kam marra ākhudh ad-dawāʾ?
  - <هل|yes or no|question> <يجب|is necessary|verb> <أن أبقى|that I stay|subject> <في البيت|at home|place>؟ = Do I have to stay at home? = hal yajib an abqā fī l-bayt?
dialogue:
  - partner: <أهلًا|hello|expression>، <أنا|I|subject> <الدكتورة مريم|Doctor Maryam|complement>. <ما|what|question> <سبب الزيارة|the reason for the visit|subject>؟ = Hello, I'm Dr Maryam. What brings you in? = ahlan, anā d-duktūra Maryam. mā sabab az-ziyāra?
  - learner: <أشعر|I feel|verb> <بألم|a pain|object> <في حلقي|in my throat|place>، <وعندي|and I have|place> <صداع|a headache|subject>. = I have a sore throat and a headache. = ashʿur bi-alam fī ḥalqī, wa-ʿindī ṣudāʿ.
    goal: describe-symptoms
  - partner: <متى|when|question> <بدأت|began|verb> <هذه الأعراض|these symptoms|subject>؟ = When did these symptoms begin? = matā badaʾat hādhihi l-aʿrāḍ?
  - learner: <بدأت|they began|verb> <قبل يومين|two days ago|time>، <ولم|and did not|negation> <أنم|I sleep|verb> <جيدًا|well|detail>. = They began two days ago, and I haven't slept well. = badaʾat qabla yawmayn, wa-lam anam jayyidan.
    goal: give-duration
  - partner: <أظن|I think|verb> <أنه|that it|connector> <التهاب بسيط|a mild inflammation|complement>. <هل|yes or no|question> <هناك|there is|place> <حساسية من أي دواء|an allergy to any medicine|subject>؟ = I think it's a mild inflammation. Any allergies to medicines? = aẓunn annahu ltihāb basīṭ. hal hunāka ḥassāsiyya min ayy dawāʾ?
  - learner: <لا|no|expression>، <ليست|is not|negation> <عندي|with me|place> <حساسية|an allergy|subject>. = No, I don't have any allergies. = lā, laysat ʿindī ḥassāsiyya.
  - partner: <سأكتب|I will write|verb> <وصفة|a prescription|object> <لدواء يخفف الألم|for a medicine that eases the pain|detail>. = I'll write a prescription for something to ease the pain. = sa-aktub waṣfa li-dawāʾ yukhaffif al-alam.
  - learner: <كم مرة|how many times|question> <آخذه|I take it|verb> <في اليوم|in the day|time>؟ = How many times a day do I take it? = kam marra ākhudhuhu fī l-yawm?
    goal: ask-dosage
  - partner: <ثلاث مرات|three times|time> <بعد الأكل|after eating|time>، <مع الراحة وشرب الماء|with rest and drinking water|detail>. = Three times, after meals, along with rest and water. = thalāth marrāt baʿda l-akl, maʿa r-rāḥa wa-shurb al-māʾ.
  - learner: <وماذا|and what|question> <أفعل|I do|verb> <إذا|if|connector> <استمر|continued|verb> <الألم|the pain|subject>؟ = And what do I do if the pain continues? = wa-mādhā afʿal idhā stamarra l-alam?
  - partner: <إذا|if|connector> <استمر|it continued|verb> <ثلاثة أيام|three days|time> <فسنجري|then we will run|verb> <فحصًا آخر|another examination|object>. <بالشفاء|with healing|expression>! = If it lasts three days, we'll do another examination. Get well soon! = idhā stamarra thalāthat ayyām fa-sa-nujrī faḥṣan ākhar. bi-sh-shifāʾ!
