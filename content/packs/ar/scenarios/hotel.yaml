level: A2
title: Checking in
setting: The front desk of a small hotel in the medina of Tunis.
partner: { name: Amel, role: receptionist }
goals:
  ask-room: Ask for a room
  give-nights: Say how many nights you will stay
  ask-breakfast: Ask when breakfast is
phrases:
  - <أريد|I want|verb> <أن أحجز|that I book|verb> <غرفة|a room|object>. = I'd like to book a room. = urīd an aḥjiz ghurfa.
  - <سأبقى|I will stay|verb> <ليلتين|two nights|time>. = I'll stay two nights. = sa-abqā laylatayn.
  - <كم|how much|question> <سعر الليلة|the price of the night|subject>؟ = How much is it per night? = kam siʿr al-layla?
  - <متى|when|question> <يبدأ|begins|verb> <الفطور|the breakfast|subject>؟ = When does breakfast start? = matā yabdaʾ al-faṭūr?
  - <هل|yes or no|question> <عندكم|you all have|place> <غرفة أكبر|a bigger room|subject>؟ = Do you have a bigger room? = hal ʿindakum ghurfa akbar?
dialogue:
  - partner: <مساء الخير|evening of goodness|expression>! <كيف|how|question> <أستطيع|I can|verb> <أن أساعدك|that I help you|object>؟ = Good evening! How can I help you? = masāʾ al-khayr! kayfa astaṭīʿ an usāʿidak?
  - learner: <مساء النور|evening of light|expression>. <أريد|I want|verb> <غرفة|a room|object> <لشخص واحد|for one person|detail>. = Good evening. I'd like a room for one. = masāʾ an-nūr. urīd ghurfa li-shakhṣ wāḥid.
    goal: ask-room
  - partner: <بكل سرور|with all pleasure|expression>. <كم ليلة|how many nights|question>؟ = With pleasure. How many nights? = bi-kull surūr. kam layla?
  - learner: <سأبقى|I will stay|verb> <ليلتين|two nights|time>. = I'll stay two nights. = sa-abqā laylatayn.
    goal: give-nights
  - partner: <عندنا|we have|place> <غرفة هادئة|a quiet room|subject> <في الطابق الثاني|on the second floor|place>. = We have a quiet room on the second floor. = ʿindanā ghurfa hādiʾa fī ṭ-ṭābiq ath-thānī.
  - learner: <كم|how much|question> <سعر الليلة|the price of the night|subject>؟ = How much is it per night? = kam siʿr al-layla?
  - partner: <مئتا دينار|two hundred dinars|complement> <مع الفطور|with the breakfast|detail>. = Two hundred dinars with breakfast. = miʾatā dīnār maʿa l-faṭūr.
  - learner: <جيد|good|expression>. <متى|when|question> <يبدأ|begins|verb> <الفطور|the breakfast|subject>؟ = Good. When does breakfast start? = jayyid. matā yabdaʾ al-faṭūr?
    goal: ask-breakfast
  - partner: <في الساعة السابعة|at the seventh hour|time>. <أحتاج|I need|verb> <إلى جواز السفر|the passport|object> <فقط|only|detail>. = At seven o'clock. I just need your passport. = fī s-sāʿa as-sābiʿa. aḥtāj ilā jawāz as-safar faqaṭ.
  - learner: <تفضلي|here you are|expression>، <هذا|this|subject> <جوازي|my passport|complement>. = Here you are, this is my passport. = tafaḍḍalī, hādhā jawāzī.
  - partner: <شكرًا|thanks|expression>، <وهذا|and this|subject> <مفتاح الغرفة|the key of the room|complement>. <إقامة سعيدة|a happy stay|expression>! = Thank you, and this is the room key. Enjoy your stay! = shukran, wa-hādhā miftāḥ al-ghurfa. iqāma saʿīda!
