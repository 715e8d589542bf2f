level: B2
title: A job interview
setting: An interview for a project manager's post at a publishing house in Sharjah.
partner: { name: Noura, role: hiring manager }
goals:
  present-experience: Present your experience
  describe-challenge: Explain how you handled a difficulty
  ask-conditions: Ask about the working conditions
phrases:
  - <لدي|I have|place> <خبرة واسعة|wide experience|subject> <في إدارة المشاريع|in managing projects|detail>. = I have extensive experience in project management. = ladayya khibra wāsiʿa fī idārat al-mashārīʿ.
  - <كُلِّفت|I was tasked|verb> <بقيادة الفريق|with leading the team|detail>. = I was put in charge of the team. = kulliftu bi-qiyādat al-farīq.
  - <تحسنت|improved|verb> <النتائج|the results|subject> <تحسنًا ملحوظًا|a noticeable improving|detail>. = The results improved noticeably. = taḥassanat an-natāʾij taḥassunan malḥūẓan.
  - <هل|yes or no|question> <يُسمح|it is allowed|verb> <بالعمل عن بعد|to work from afar|detail>؟ = Is remote work allowed? = hal yusmaḥ bi-l-ʿamal ʿan buʿd?
  - <متى|when|question> <سيُتخذ|will be taken|verb> <القرار|the decision|subject>؟ = When will the decision be made? = matā sa-yuttakhadh al-qarār?
dialogue:
  - partner: <شكرًا|thanks|expression> <على الحضور|for attending|detail>. <هل|yes or no|question> <نبدأ|we begin|verb> <بنبذة عن خبرتك المهنية|with a summary of your professional experience|detail>؟ = Thank you for coming. Shall we begin with an outline of your professional experience? = shukran ʿalā l-ḥuḍūr. hal nabdaʾ bi-nubdha ʿan khibratik al-mihaniyya?
  - learner: <عملت|I worked|verb> <خمس سنوات|five years|time> <في النشر|in publishing|place>، <ثم|then|connector> <كُلِّفت|I was tasked|verb> <بإدارة قسم الترجمة|with running the translation department|detail>. = I worked in publishing for five years, then was put in charge of the translation department. = ʿamiltu khams sanawāt fī n-nashr, thumma kulliftu bi-idārat qism at-tarjama.
    goal: present-experience
  - partner: <وما|and what|question> <أصعب موقف|the hardest situation|subject> <خلال تلك الفترة|during that period|time>؟ = And what was the hardest situation in that period? = wa-mā aṣʿab mawqif khilāla tilka l-fatra?
  - learner: <انسحب|withdrew|verb> <مترجم|a translator|subject> <ولم يبق إلا شهر|when only a month remained|time>، <فأعدت|so I redid|verb> <توزيع المهام|the distribution of tasks|object>. = A translator pulled out with only a month left, so I redistributed the tasks. = insaḥaba mutarjim wa-lam yabqa illā shahr, fa-aʿadtu tawzīʿ al-mahāmm.
    goal: describe-challenge
  - partner: <وهل|and yes or no|question> <نُشر|was published|verb> <الكتاب|the book|subject> <في موعده|at its appointed time|time>؟ = And was the book published on time? = wa-hal nushira l-kitāb fī mawʿidihi?
  - learner: <نعم|yes|expression>، <ولولا|and were it not for|connector> <تعاون الفريق|the team's cooperation|subject> <لما|then not|negation> <نجحنا|we succeeded|verb>. = Yes, and without the team's cooperation we wouldn't have succeeded. = naʿam, wa-lawlā taʿāwun al-farīq la-mā najaḥnā.
  - partner: <نقدّر|we value|verb> <هذه الروح|this spirit|object> <تقديرًا كبيرًا|a great valuing|detail>. <هل|yes or no|question> <من أسئلة|any questions|subject> <عن الوظيفة|about the job|detail>؟ = We value that spirit greatly. Any questions about the job? = nuqaddir hādhihi r-rūḥ taqdīran kabīran. hal min asʾila ʿan al-waẓīfa?
  - learner: <ما|what|question> <ساعات الدوام|the working hours|subject>؟ <وهل|and yes or no|question> <يُسمح|it is allowed|verb> <بالعمل عن بعد|to work from afar|detail>؟ = What are the working hours? And is remote work allowed? = mā sāʿāt ad-dawām? wa-hal yusmaḥ bi-l-ʿamal ʿan buʿd?
    goal: ask-conditions
  - partner: <الدوام|the schedule|subject> <مرن|flexible|complement>، <ولا|and not|negation> <يُشترط|is required|verb> <الحضور اليومي|daily attendance|subject> <إلا خلال معرض الكتاب|except during the book fair|time>. = The hours are flexible, and daily attendance is only required during the book fair. = ad-dawām marin, wa-lā yushtaraṭ al-ḥuḍūr al-yawmī illā khilāla maʿriḍ al-kitāb.
  - learner: <هذا|this|subject> <يناسبني|suits me|verb> <تمامًا|completely|detail>. <متى|when|question> <سيُتخذ|will be taken|verb> <القرار|the decision|subject>؟ = That suits me perfectly. When will the decision be made? = hādhā yunāsibunī tamāman. matā sa-yuttakhadh al-qarār?
  - partner: <سيُبلَّغ|will be informed|verb> <جميع المرشحين|all the candidates|subject> <خلال أسبوع|within a week|time>. <سعدت|I was pleased|verb> <بهذا اللقاء|by this meeting|detail>. = All the candidates will be informed within a week. It was a pleasure to meet you. = sa-yuballagh jamīʿ al-murashshaḥīn khilāla usbūʿ. saʿidtu bi-hādhā l-liqāʾ.
