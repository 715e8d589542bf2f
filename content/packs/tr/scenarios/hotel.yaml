level: A2
title: Checking in
setting: The front desk of a cave hotel in Göreme, Cappadocia, in the evening.
partner: { name: Selin, role: receptionist }
goals:
  check-in: Say that you have a reservation
  ask-breakfast: Ask what time breakfast is
  request-taxi: Ask for a taxi for tomorrow
phrases:
  - <İnternet şifresi|the internet password|subject> <ne|what|question>? = What is the Wi-Fi password?
  - <Bavulumu|my suitcase|object> <burada|here|place> <bırakabilir|can leave|verb> <miyim|I, yes or no|question>? = Can I leave my suitcase here?
  - <Üç gece için|for three nights|time> <rezervasyonum|my reservation|subject> <var|exists|verb>. = I have a reservation for three nights.
  - <Buyurun|here you are|expression>. <Kahvaltı|breakfast|subject> <saat kaçta|at what time|question>? = Here you are. What time is breakfast?
  - <Yarın sabah için|for tomorrow morning|time> <bir taksi|a taxi|object> <ayarlar|arrange|verb> <mısınız|would you|question>? = Would you arrange a taxi for tomorrow morning?
dialogue:
  - partner: <İyi akşamlar|good evenings|expression>! <Size|to you|recipient> <nasıl|how|question> <yardımcı olabilirim|can I be of help|verb>? = Good evening! How can I help you?
  - learner: <Üç gece için|for three nights|time> <rezervasyonum|my reservation|subject> <var|exists|verb>. = I have a reservation for three nights.
    goal: check-in
  - partner: <Hoş geldiniz|welcome|expression>. <Pasaportunuzu|your passport|object> <alabilir|can take|verb> <miyim|I, yes or no|question>? = Welcome. May I have your passport?
  - learner: <Buyurun|here you are|expression>. <Kahvaltı|breakfast|subject> <saat kaçta|at what time|question>? = Here you are. What time is breakfast?
    goal: ask-breakfast
  - partner: <Yedi buçuktan ona kadar|from half past seven until ten|time>, <terasta|on the terrace|place>. = From half past seven until ten, on the terrace.
  - learner: <Terastan|from the terrace|place> <balonları|the balloons|object> <görebilir|can see|verb> <miyim|I, yes or no|question>? = Can I see the balloons from the terrace?
  - partner: <Evet|yes|expression> <ama|but|connector> <çok erken|very early|time> <kalkmanız|your getting up|subject> <lazım|is necessary|complement>. = Yes, but you need to get up very early.
  - learner: <Yarın sabah için|for tomorrow morning|time> <bir taksi|a taxi|object> <ayarlar|arrange|verb> <mısınız|would you|question>? = Would you arrange a taxi for tomorrow morning?
    goal: request-taxi
  - partner: <Elbette|certainly|expression>. <Saat kaçta|at what time|question> <gelsin|should it come|verb>? = Certainly. What time should it come?
  - learner: <Kahvaltıdan sonra|after breakfast|time>, <saat dokuzda|at nine o'clock|time>. = After breakfast, at nine o'clock.
  - partner: <Tamam|all right|expression>. <Odanız|your room|subject> <ikinci katta|on the second floor|place>. <İyi tatiller|good holidays|expression>! = All right. Your room is on the second floor. Enjoy your holiday!
