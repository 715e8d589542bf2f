level: B1
title: Renting a flat
setting: An estate agent's office near Raml Station, Alexandria.
partner: { name: Hany, role: estate agent }
goals:
  describe-flat: Describe the flat you are looking for
  ask-rent: Ask about the rent and what it includes
  arrange-viewing: Arrange a viewing
phrases:
  - <أبحث|I search|verb> <عن شقة مفروشة|for a furnished flat|object>. = I'm looking for a furnished flat. = abḥath ʿan shaqqa mafrūsha.
  - <كم|how much|question> <الإيجار الشهري|the monthly rent|subject>؟ = How much is the monthly rent? = kam al-ījār ash-shahrī?
  - <هل|yes or no|question> <يشمل|it includes|verb> <الكهرباء|the electricity|object>؟ = Does it include electricity? = hal yashmal al-kahrabāʾ?
  - <متى|when|question> <يمكنني|is possible for me|verb> <أن أراها|that I see it|subject>؟ = When can I see it? = matā yumkinunī an arāhā?
  - <أريد|I want|verb> <قراءة العقد|reading the contract|object> <أولًا|first|time>. = I want to read the contract first. = urīd qirāʾat al-ʿaqd awwalan.
dialogue:
  - partner: <أهلًا وسهلًا|welcome|expression>. <ما|what|question> <نوع الشقة المطلوبة|the kind of flat requested|subject>؟ = Welcome. What kind of flat are you after? = ahlan wa-sahlan. mā nawʿ ash-shaqqa al-maṭlūba?
  - learner: <أبحث|I search|verb> <عن شقة مفروشة|for a furnished flat|object> <فيها غرفتان|in it two rooms|detail>. = I'm looking for a furnished flat with two rooms. = abḥath ʿan shaqqa mafrūsha fīhā ghurfatān.
    goal: describe-flat
  - partner: <عندي|I have|place> <شقة تطل على البحر|a flat that overlooks the sea|subject>، <لكنها|but it|connector> <في الطابق السادس|on the sixth floor|place>. = I have a flat overlooking the sea, but it's on the sixth floor. = ʿindī shaqqa tuṭill ʿalā l-baḥr, lākinnahā fī ṭ-ṭābiq as-sādis.
  - learner: <هل|yes or no|question> <في المبنى|in the building|place> <مصعد|a lift|subject>؟ = Is there a lift in the building? = hal fī l-mabnā miṣʿad?
  - partner: <نعم|yes|expression>، <كما أن|and also|connector> <الشارع|the street|subject> <هادئ|quiet|complement> <ليلًا|at night|time>. = Yes, and the street is quiet at night too. = naʿam, kamā anna sh-shāriʿ hādiʾ laylan.
  - learner: <كم|how much|question> <الإيجار|the rent|subject>؟ <وهل|and yes or no|question> <يشمل|it includes|verb> <الكهرباء|the electricity|object>؟ = How much is the rent? And does it include electricity? = kam al-ījār? wa-hal yashmal al-kahrabāʾ?
    goal: ask-rent
  - partner: <خمسة عشر ألف جنيه|fifteen thousand pounds|complement> <شهريًا|monthly|time>، <ويشمل|and it includes|verb> <الماء|the water|object> <فقط|only|detail>. = Fifteen thousand pounds a month, and it only includes water. = khamsata ʿashara alf junayh shahriyyan, wa-yashmal al-māʾ faqaṭ.
  - learner: <هل|yes or no|question> <يمكنني|is possible for me|verb> <أن أراها|that I see it|subject> <غدًا|tomorrow|time>؟ = Can I see it tomorrow? = hal yumkinunī an arāhā ghadan?
    goal: arrange-viewing
  - partner: <طبعًا|of course|expression>. <سيكون|will be|verb> <المالك|the owner|subject> <موجودًا|present|complement> <في الخامسة|at five|time>. = Of course. The owner will be there at five. = ṭabʿan. sa-yakūn al-mālik mawjūdan fī l-khāmisa.
  - learner: <إذا|if|connector> <أعجبتني|it pleased me|verb> <فسأوقع|then I will sign|verb> <العقد|the contract|object>. = If I like it, I'll sign the contract. = idhā aʿjabatnī fa-sa-uwaqqiʿ al-ʿaqd.
  - partner: <اتفقنا|we have agreed|verb>. <سأرسل|I will send|verb> <العنوان|the address|object> <في رسالة|in a message|detail>. = Agreed. I'll send the address in a message. = ittafaqnā. sa-ursil al-ʿunwān fī risāla.
