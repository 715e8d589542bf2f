level: B1
title: Lost luggage
setting: The baggage desk at King Abdulaziz International Airport, Jeddah.
partner: { name: Faisal, role: baggage agent }
goals:
  report-loss: Explain that your suitcase has not arrived
  describe-suitcase: Describe the suitcase
  request-delivery: Ask for it to be sent to your hotel
phrases:
  - <لم|did not|negation> <تصل|arrive|verb> <حقيبتي|my suitcase|subject>. = My suitcase hasn't arrived. = lam taṣil ḥaqībatī.
  - <جئت|I came|verb> <من لندن|from London|place> <عن طريق القاهرة|by way of Cairo|detail>. = I came from London via Cairo. = jiʾtu min Landan ʿan ṭarīq al-Qāhira.
  - <اسمي|my name|subject> <مكتوب|written|complement> <عليها|on it|place>. = My name is written on it. = ismī maktūb ʿalayhā.
  - <هل|yes or no|question> <يمكن|is possible|verb> <إرسالها|sending it|subject> <إلى الفندق|to the hotel|place>؟ = Can it be sent to the hotel? = hal yumkin irsāluhā ilā l-funduq?
dialogue:
  - partner: <الحمد لله على السلامة|praise God for your safety|expression>. <هل|yes or no|question> <هناك|there is|place> <مشكلة في الأمتعة|a problem with the luggage|subject>؟ = Glad you've arrived safely. Is there a problem with your luggage? = al-ḥamdu li-llāh ʿalā s-salāma. hal hunāka mushkila fī l-amtiʿa?
  - learner: <انتظرت|I waited|verb> <ساعة|an hour|time>، <لكن|but|connector> <حقيبتي|my suitcase|subject> <لم|did not|negation> <تصل|arrive|verb>. = I waited an hour, but my suitcase didn't arrive. = intaẓartu sāʿa, lākinna ḥaqībatī lam taṣil.
    goal: report-loss
  - partner: <نعتذر|we apologise|verb> <عن ذلك|for that|detail>. <من أين|from where|question> <جاءت|came|verb> <الرحلة|the flight|subject>؟ = We apologise for that. Where did the flight come from? = naʿtadhir ʿan dhālika. min ayna jāʾat ar-riḥla?
  - learner: <جئت|I came|verb> <من لندن|from London|place> <عن طريق القاهرة|by way of Cairo|detail>. = I came from London via Cairo. = jiʾtu min Landan ʿan ṭarīq al-Qāhira.
  - partner: <سأبحث|I will search|verb> <في النظام|in the system|place>. <ما|what|question> <لون الحقيبة وحجمها|the suitcase's colour and its size|subject>؟ = I'll search the system. What colour and size is the suitcase? = sa-abḥath fī n-niẓām. mā lawn al-ḥaqība wa-ḥajmuhā?
  - learner: <هي|it|subject> <كبيرة وزرقاء|big and blue|complement>، <واسمي|and my name|subject> <مكتوب|written|complement> <عليها|on it|place>. = It's big and blue, and my name is written on it. = hiya kabīra wa-zarqāʾ, wa-smī maktūb ʿalayhā.
    goal: describe-suitcase
  - partner: <يبدو|it seems|verb> <أنها|that it|connector> <بقيت|stayed|verb> <في القاهرة|in Cairo|place>، <وستصل|and it will arrive|verb> <الليلة|tonight|time>. = It seems that it stayed in Cairo, and it will arrive tonight. = yabdū annahā baqiyat fī l-Qāhira, wa-sa-taṣil al-layla.
  - learner: <هل|yes or no|question> <يمكن|is possible|verb> <إرسالها|sending it|subject> <إلى الفندق الذي أقيم فيه|to the hotel that I stay in|place>؟ = Can it be sent to the hotel where I'm staying? = hal yumkin irsāluhā ilā l-funduq alladhī uqīm fīhi?
    goal: request-delivery
  - partner: <نعم|yes|expression>، <التوصيل|the delivery|subject> <مجاني|free|complement>. <أحتاج|I need|verb> <إلى العنوان ورقم الهاتف|the address and the phone number|object>. = Yes, delivery is free. I need the address and a phone number. = naʿam, at-tawṣīl majjānī. aḥtāj ilā l-ʿunwān wa-raqm al-hātif.
  - learner: <تفضل|here you are|expression>. <أرجو|I request|verb> <أن تتصلوا بي|that you call me|object> <إذا تأخرت|if it is delayed|detail>. = Here you are. Please call me if it's delayed. = tafaḍḍal. arjū an tattaṣilū bī idhā taʾakhkharat.
  - partner: <بالتأكيد|certainly|expression>. <هذا|this|subject> <رقم البلاغ|the number of the report|complement> <للمتابعة|for following up|detail>. = Certainly. Here is the reference number for following it up. = bi-t-taʾkīd. hādhā raqm al-balāgh li-l-mutābaʿa.
