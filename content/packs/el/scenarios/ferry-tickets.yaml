level: A2
title: Buying ferry tickets
setting: A ticket agency at the port of Piraeus. You want to travel to Naxos tomorrow.
partner: { name: Despina, role: ticket agent }
goals:
  ask-departure: Ask when the ferry leaves
  compare-options: Find out which ferry is cheaper or faster
  buy-ticket: Buy a ticket
phrases:
  - <Τι ώρα|what hour|question> <φτάνει|arrives|verb> <το πλοίο|the ship|subject>; = What time does the ferry arrive? = Ti óra ftánei to ploío?
  - <Ένα εισιτήριο|a ticket|object> <με επιστροφή|with return|detail>. = A return ticket. = Éna eisitírio me epistrofí.
  - <Πόσες ώρες|how many hours|question> <κάνει|it makes|verb>; = How many hours does it take? = Póses óres kánei?
  - <Ποιο|which|question> <είναι|is|verb> <πιο γρήγορο|more fast|complement>; = Which one is faster? = Poio eínai pio grígoro?
dialogue:
  - partner: <Καλημέρα σας|good day to you|expression>. <Πού|where|question> <θέλετε|you want|verb> <να πάτε|that you go|verb>; = Good morning. Where would you like to go? = Kaliméra sas. Poú thélete na páte?
  - learner: <Στη Νάξο|to the Naxos|place>. <Τι ώρα|what hour|question> <φεύγει|leaves|verb> <το πλοίο|the ship|subject> <αύριο|tomorrow|time>; = To Naxos. What time does the ferry leave tomorrow? = Sti Náxo. Ti óra févgei to ploío ávrio?
    goal: ask-departure
  - partner: <Έχει|there is|verb> <ένα|one|object> <στις εφτά|at the seven|time> <και|and|connector> <ένα πιο γρήγορο|one more fast|object> <στις εννιά|at the nine|time>. = There's one at seven and a faster one at nine. = Échei éna stis eftá kai éna pio grígoro stis enniá.
  - learner: <Ποιο|which|question> <είναι|is|verb> <πιο φτηνό|more cheap|complement>; = Which is cheaper? = Poio eínai pio ftinó?
    goal: compare-options
  - partner: <Το πρώτο|the first|subject>. <Κοστίζει|it costs|verb> <πενήντα ευρώ|fifty euros|object>. = The first. It costs fifty euros. = To próto. Kostízei penínta evró.
  - learner: <Θα πάρω|I will take|verb> <ένα εισιτήριο|a ticket|object> <για το πρώτο|for the first|detail>. = I'll take a ticket for the first one. = Tha páro éna eisitírio gia to próto.
    goal: buy-ticket
  - partner: <Μου|to me|recipient> <δίνετε|you give|verb> <το διαβατήριό σας|the passport your|object>; = May I have your passport? = Mou dínete to diavatírió sas?
  - learner: <Ορίστε|here you are|expression>. <Από ποια πύλη|from which gate|question> <φεύγει|it leaves|verb>; = Here you are. Which gate does it leave from? = Oríste. Apó poia pýli févgei?
  - partner: <Από την πύλη έξι|from the gate six|place>. <Ελάτε|come|verb> <μία ώρα πιο νωρίς|one hour more early|time>. = From gate six. Come an hour early. = Apó tin pýli éxi. Eláte mía óra pio norís.
  - learner: <Εντάξει|all right|expression>, <δεν|not|negation> <θα αργήσω|I will be late|verb>. = All right, I won't be late. = Entáxei, den tha argíso.
  - partner: <Ορίστε|here is|expression> <το εισιτήριό σας|the ticket your|subject>. <Καλό ταξίδι|good journey|expression>! = Here's your ticket. Have a good trip! = Oríste to eisitírió sas. Kaló taxídi!
