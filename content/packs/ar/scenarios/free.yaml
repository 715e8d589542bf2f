level: A1
title: Free chat
setting: A rooftop café in Jabal al-Weibdeh, Amman, with time to talk about anything.
partner: { name: Salma, role: friendly local }
phrases:
  - <أنا|I|subject> <بخير|in wellness|complement>، <شكرًا|thanks|expression>. = I'm fine, thanks. = anā bi-khayr, shukran.
  - <لا|not|negation> <أفهم|I understand|verb>. = I don't understand. = lā afham.
  - <ما|what|question> <معنى هذه الكلمة|the meaning of this word|subject>؟ = What does this word mean? = mā maʿnā hādhihi l-kalima?
  - <مرة أخرى|another time|time>، <من فضلكِ|please|expression>. = Once more, please. (to a woman) = marra ukhrā, min faḍlik.
  - <أحب|I love|verb> <الموسيقى|the music|object>. = I love music. = uḥibb al-mūsīqā.
dialogue:
  - partner: <مرحبًا|hello|expression>! <أنا|I|subject> <سلمى|Salma|complement>. <كيف|how|question> <الحال|the condition|subject>؟ = Hello! I'm Salma. How are you? = marḥaban! anā Salmā. kayfa l-ḥāl?
  - learner: <بخير|in wellness|complement>، <شكرًا|thanks|expression>. <وأنتِ|and you|subject>؟ = Fine, thanks. And you? = bi-khayr, shukran. wa-anti?
  - partner: <بخير|in wellness|complement>، <الحمد لله|praise to God|expression>. <كيف|how|question> <يومك|your day|subject>؟ = Fine, thank God. How is your day? = bi-khayr, al-ḥamdu li-llāh. kayfa yawmuk?
  - learner: <جميل|beautiful|complement>. <عندي|I have|place> <عطلة|a holiday|subject> <اليوم|today|time>. = Lovely. I have the day off today. = jamīl. ʿindī ʿuṭla al-yawm.
  - partner: <ممتاز|excellent|expression>! <ما|what|question> <هوايتك|your hobby|subject>؟ = Excellent! What's your hobby? = mumtāz! mā hiwāyatuk?
  - learner: <أحب|I love|verb> <الموسيقى|the music|object>. = I love music. = uḥibb al-mūsīqā.
  - partner: <وأنا|and I|subject> <أيضًا|also|detail>. <أسمع|I hear|verb> <فيروز|Fairuz|object> <كل صباح|every morning|time>. = Me too. I listen to Fairuz every morning. = wa-anā ayḍan. asmaʿ Fayrūz kull ṣabāḥ.
  - learner: <مَن|who|question> <فيروز|Fairuz|subject>؟ = Who is Fairuz? = man Fayrūz?
  - partner: <هي|she|subject> <مغنية مشهورة|a famous singer|complement> <من لبنان|from Lebanon|place>. = She's a famous singer from Lebanon. = hiya mughanniya mashhūra min Lubnān.
  - learner: <هل|yes or no|question> <صوتها|her voice|subject> <جميل|beautiful|complement>؟ = Is her voice beautiful? = hal ṣawtuhā jamīl?
  - partner: <جميل جدًا|very beautiful|complement>! <ما|what|question> <أغنيتك المفضلة|your favourite song|subject>؟ = Very beautiful! What's your favourite song? = jamīl jiddan! mā ughniyatuk al-mufaḍḍala?
