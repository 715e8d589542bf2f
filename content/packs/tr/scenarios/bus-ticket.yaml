level: A2
title: Buying a coach ticket
setting: A ticket counter at AŞTİ, the intercity coach station in Ankara.
partner: { name: Murat, role: ticket clerk }
goals:
  request-ticket: Ask for a ticket to a city
  ask-duration: Ask how long the journey takes
  choose-seat: Say which seat you want
phrases:
  - <Otobüs|the coach|subject> <saat kaçta|at what time|question> <kalkıyor|leaves|verb>? = What time does the coach leave?
  - <Antalya'ya|to Antalya|place> <bir bilet|a ticket|object> <alabilir|can get|verb> <miyim|I, yes or no|question>? = Can I have a ticket to Antalya?
  - <Yolculuk|the journey|subject> <kaç saat|how many hours|question> <sürüyor|lasts|verb>? = How many hours does the journey take?
  - <Cam kenarı|window side|complement> <olsun|let it be|verb> <lütfen|please|expression>. = A window seat, please.
  - <Otobüs|the coach|subject> <hangi perondan|from which bay|question> <kalkıyor|leaves|verb>? = Which bay does the coach leave from?
dialogue:
  - partner: <Buyurun|go ahead|expression>, <yolculuk|the journey|subject> <nereye|where to|question>? = Hello, where are you travelling to?
  - learner: <Antalya'ya|to Antalya|place> <bir bilet|a ticket|object> <alabilir|can get|verb> <miyim|I, yes or no|question>? = Can I have a ticket to Antalya?
    goal: request-ticket
  - partner: <Tabii|of course|expression>. <İlk otobüs|the first coach|subject> <on buçukta|at half past ten|time> <kalkacak|will leave|verb>. = Of course. The first coach leaves at half past ten.
  - learner: <Yolculuk|the journey|subject> <kaç saat|how many hours|question> <sürüyor|lasts|verb>? = How many hours does the journey take?
    goal: ask-duration
  - partner: <Yaklaşık sekiz saat|about eight hours|time>. <Cam kenarı|window side|complement> <mı|yes or no|question>, <koridor|aisle|complement> <mu|yes or no|question>? = About eight hours. Window or aisle?
  - learner: <Cam kenarı|window side|complement> <olsun|let it be|verb> <lütfen|please|expression>. = A window seat, please.
    goal: choose-seat
  - partner: <On iki numara|number twelve|subject> <boş|vacant|complement>. <Nasıl|how|question> <ödeyeceksiniz|will you pay|verb>? = Number twelve is free. How will you pay?
  - learner: <Kartla|by card|detail> <ödeyeceğim|I will pay|verb>. <Yolda|on the way|place> <mola|break|subject> <var|there is|verb> <mı|yes or no|question>? = I'll pay by card. Is there a break on the way?
  - partner: <Evet|yes|expression>, <Afyon'da|in Afyon|place> <yarım saat|half an hour|time> <duruyoruz|we stop|verb>. = Yes, we stop in Afyon for half an hour.
  - learner: <Otobüs|the coach|subject> <hangi perondan|from which bay|question> <kalkıyor|leaves|verb>? = Which bay does the coach leave from?
  - partner: <Yirmi beşinci perondan|from the twenty-fifth bay|place>. <İyi yolculuklar|good journeys|expression>! = From bay twenty-five. Have a good trip!
