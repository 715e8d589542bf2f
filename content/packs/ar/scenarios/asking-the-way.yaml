level: A1
title: Asking the way
setting: Avenue Mohammed V in Rabat. You are looking for the modern art museum.
partner: { name: Khadija, role: passer-by }
goals:
  ask-location: Ask where the museum is
  ask-distance: Ask whether it is far
  give-thanks: Thank her for her help
phrases:
  - <أين|where|question> <المتحف|the museum|subject>، <من فضلكِ|please|expression>؟ = Where is the museum, please? (to a woman) = ayna l-matḥaf, min faḍlik?
  - <هل|yes or no|question> <هو|it|subject> <بعيد|far|complement>؟ = Is it far? = hal huwa baʿīd?
  - <على اليمين|on the right|place> <أم|or|connector> <على اليسار|on the left|place>؟ = On the right or on the left? = ʿalā l-yamīn am ʿalā l-yasār?
  - <ببطء|with slowness|detail>، <من فضلكِ|please|expression>. = Slowly, please. (to a woman) = bi-buṭʾ, min faḍlik.
  - <شكرًا|thanks|expression> <على المساعدة|for the help|detail>. = Thanks for the help. = shukran ʿalā l-musāʿada.
dialogue:
  - partner: <صباح الخير|morning of goodness|expression>! <هل|yes or no|question> <أساعدك|I help you|verb>؟ = Good morning! Can I help you? = ṣabāḥ al-khayr! hal usāʿiduk?
  - learner: <نعم|yes|expression>، <من فضلكِ|please|expression>. <أين|where|question> <المتحف|the museum|subject>؟ = Yes, please. Where is the museum? = naʿam, min faḍlik. ayna l-matḥaf?
    goal: ask-location
  - partner: <المتحف|the museum|subject> <بعد المسجد الكبير|after the big mosque|place>. = The museum is past the big mosque. = al-matḥaf baʿda l-masjid al-kabīr.
  - learner: <وأين|and where|question> <المسجد|the mosque|subject>؟ = And where is the mosque? = wa-ayna l-masjid?
  - partner: <هناك|there|place>، <في آخر هذا الشارع|at the end of this street|place>. = There, at the end of this street. = hunāka, fī ākhir hādhā sh-shāriʿ.
  - learner: <هل|yes or no|question> <المتحف|the museum|subject> <بعيد|far|complement>؟ = Is the museum far? = hal al-matḥaf baʿīd?
    goal: ask-distance
  - partner: <لا|no|expression>، <هو|it|subject> <قريب|near|complement>. <عشر دقائق|ten minutes|time> <فقط|only|detail>. = No, it's near. Only ten minutes. = lā, huwa qarīb. ʿashr daqāʾiq faqaṭ.
  - learner: <على اليمين|on the right|place> <أم|or|connector> <على اليسار|on the left|place>؟ = On the right or on the left? = ʿalā l-yamīn am ʿalā l-yasār?
  - partner: <على اليسار|on the left|place>. <هو|it|subject> <مبنى أبيض كبير|a big white building|complement>. = On the left. It's a big white building. = ʿalā l-yasār. huwa mabnā abyaḍ kabīr.
  - learner: <شكرًا|thanks|expression> <على المساعدة|for the help|detail>! = Thanks for the help! = shukran ʿalā l-musāʿada!
    goal: give-thanks
  - partner: <عفوًا|you're welcome|expression>. <يومك|your day|subject> <سعيد|happy|complement>! = You're welcome. Have a nice day! = ʿafwan. yawmuk saʿīd!
