level: A1
title: At the café
setting: An old café in the lanes of Khan el-Khalili, Cairo, in the late afternoon.
partner: { name: Mahmoud, role: waiter }
goals:
  order-drink: Order a drink
  order-food: Ask for something to eat
  ask-price: Ask how much it is
phrases:
  - <أريد|I want|verb> <قهوة|a coffee|object>، <من فضلك|please|expression>. = I'd like a coffee, please. = urīd qahwa, min faḍlak.
  - <بدون سكر|without sugar|detail>. = Without sugar. = bi-dūn sukkar.
  - <هل|yes or no|question> <عندكم|you all have|place> <فلافل|falafel|subject>؟ = Do you have falafel? = hal ʿindakum falāfil?
  - <كم|how much|question> <الحساب|the bill|subject>؟ = How much is the bill? = kam al-ḥisāb?
  - <شكرًا جزيلًا|abundant thanks|expression>. = Thank you very much. = shukran jazīlan.
dialogue:
  - partner: <أهلًا وسهلًا|welcome|expression>! <شاي|tea|object> <أم|or|connector> <قهوة|coffee|object>؟ = Welcome! Tea or coffee? = ahlan wa-sahlan! shāy am qahwa?
  - learner: <أريد|I want|verb> <قهوة|a coffee|object>، <من فضلك|please|expression>. = I'd like a coffee, please. = urīd qahwa, min faḍlak.
    goal: order-drink
  - partner: <بسكر|with sugar|detail> <أم|or|connector> <بدون سكر|without sugar|detail>؟ = With or without sugar? = bi-sukkar am bi-dūn sukkar?
  - learner: <بدون سكر|without sugar|detail>. <هل|yes or no|question> <عندكم|you all have|place> <طعام|food|subject>؟ = Without sugar. Do you have food? = bi-dūn sukkar. hal ʿindakum ṭaʿām?
  - partner: <نعم|yes|expression>، <عندنا|we have|place> <فول وفلافل وبسبوسة|beans, falafel and basbousa|subject>. = Yes, we have beans, falafel and basbousa cake. = naʿam, ʿindanā fūl wa-falāfil wa-basbūsa.
  - learner: <أريد|I want|verb> <قطعة بسبوسة|a piece of basbousa|object>. = I'd like a piece of basbousa. = urīd qiṭʿat basbūsa.
    goal: order-food
  - partner: <هذا|this|subject> <طلبك|your order|complement>. <بالهناء والشفاء|with joy and health|expression>! = Here is your order. Enjoy! = hādhā ṭalabuk. bi-l-hanāʾ wa-sh-shifāʾ!
  - learner: <البسبوسة|the basbousa|subject> <لذيذة|delicious|complement>! <كم|how much|question> <الحساب|the bill|subject>؟ = The basbousa is delicious! How much is the bill? = al-basbūsa ladhīdha! kam al-ḥisāb?
    goal: ask-price
  - partner: <الحساب|the bill|subject> <مئة جنيه|a hundred pounds|complement>. = The bill is a hundred pounds. = al-ḥisāb miʾat junayh.
  - learner: <تفضل|here you are|expression>. <شكرًا جزيلًا|abundant thanks|expression>. = Here you are. Thank you very much. = tafaḍḍal. shukran jazīlan.
  - partner: <عفوًا|you're welcome|expression>. <مع السلامة|with safety|expression>! = You're welcome. Goodbye! = ʿafwan. maʿa s-salāma!
