level: A2
title: Buying a train ticket
setting: The ticket office at Casa Voyageurs station, Casablanca.
partner: { name: Youssef, role: ticket clerk }
goals:
  ask-ticket: Ask for a ticket to Marrakesh
  ask-departure: Find out when the train leaves
  ask-platform: Ask which platform it leaves from
phrases:
  - <أريد|I want|verb> <تذكرة|a ticket|object> <إلى مراكش|to Marrakesh|place>. = I'd like a ticket to Marrakesh. = urīd tadhkira ilā Marrākush.
  - <ذهاب وعودة|going and return|detail>. = A return ticket. = dhahāb wa-ʿawda.
  - <متى|when|question> <يغادر|leaves|verb> <القطار|the train|subject>؟ = When does the train leave? = matā yughādir al-qiṭār?
  - <من أي رصيف|from which platform|question>؟ = From which platform? = min ayy raṣīf?
  - <سأدفع|I will pay|verb> <بالبطاقة|by the card|detail>. = I'll pay by card. = sa-adfaʿ bi-l-biṭāqa.
dialogue:
  - partner: <صباح الخير|morning of goodness|expression>. <إلى أين|to where|question> <السفر|the travel|subject> <اليوم|today|time>؟ = Good morning. Where are you travelling today? = ṣabāḥ al-khayr. ilā ayna s-safar al-yawm?
  - learner: <أريد|I want|verb> <تذكرة|a ticket|object> <إلى مراكش|to Marrakesh|place>، <من فضلك|please|expression>. = I'd like a ticket to Marrakesh, please. = urīd tadhkira ilā Marrākush, min faḍlak.
    goal: ask-ticket
  - partner: <ذهاب فقط|going only|detail> <أم|or|connector> <ذهاب وعودة|going and return|detail>؟ = One way or return? = dhahāb faqaṭ am dhahāb wa-ʿawda?
  - learner: <ذهاب فقط|going only|detail>. <متى|when|question> <يغادر|leaves|verb> <القطار القادم|the coming train|subject>؟ = One way. When does the next train leave? = dhahāb faqaṭ. matā yughādir al-qiṭār al-qādim?
    goal: ask-departure
  - partner: <في العاشرة والنصف|at ten and the half|time>. <الدرجة الأولى|the first class|object> <أم|or|connector> <الثانية|the second|object>؟ = At half past ten. First or second class? = fī l-ʿāshira wa-n-niṣf. ad-daraja al-ūlā am ath-thāniya?
  - learner: <الثانية|the second|object>. <كم|how much|question> <سعر التذكرة|the price of the ticket|subject>؟ = Second. How much is the ticket? = ath-thāniya. kam siʿr at-tadhkira?
  - partner: <سعرها|its price|subject> <مئة وخمسون درهمًا|a hundred and fifty dirhams|complement>. = It costs a hundred and fifty dirhams. = siʿruhā miʾa wa-khamsūn dirhaman.
  - learner: <تفضل|here you are|expression>. <من أي رصيف|from which platform|question> <يغادر|it leaves|verb>؟ = Here you are. Which platform does it leave from? = tafaḍḍal. min ayy raṣīf yughādir?
    goal: ask-platform
  - partner: <من الرصيف الثالث|from the third platform|place>. <رقم المقعد|the number of the seat|subject> <على التذكرة|on the ticket|place>. = From platform three. The seat number is on the ticket. = min ar-raṣīf ath-thālith. raqm al-maqʿad ʿalā t-tadhkira.
  - learner: <شكرًا|thanks|expression>، <سأذهب|I will go|verb> <الآن|now|time>. = Thanks, I'll go now. = shukran, sa-adhhab al-ān.
  - partner: <رحلة سعيدة|a happy journey|expression>! = Have a good trip! = riḥla saʿīda!
