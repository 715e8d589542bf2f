level: A1
words:
  spiti:
    noun: σπίτι = house, home = spíti
    gender: n
    article: το
    forms: { plural: σπίτια }
    example: <Είσαι|you are|verb> <στο σπίτι|at the house|place>; = Are you at home? = Eísai sto spíti?
    lesson: se-and-apo
  domatio:
    noun: δωμάτιο = room = domátio
    gender: n
    article: το
    forms: { plural: δωμάτια }
    example: <Το δωμάτιό σας|the room your|subject> <είναι|is|verb> <έτοιμο|ready|complement>. = Your room is ready. = To domátió sas eínai étoimo.
    lesson: possessives
  kouzina:
    noun: κουζίνα = kitchen, cooker = kouzína
    gender: f
    article: η
    forms: { plural: κουζίνες }
    example: <Η Άννα|the Anna|subject> <είναι|is|verb> <στην κουζίνα|in the kitchen|place>. = Anna is in the kitchen. = I Ánna eínai stin kouzína.
    lesson: article-with-names
  toualeta:
    noun: τουαλέτα = toilet = toualéta
    gender: f
    article: η
    forms: { plural: τουαλέτες }
    example: <Πού|where|question> <είναι|is|verb> <η τουαλέτα|the toilet|subject>; = Where is the toilet? = Poú eínai i toualéta?
    lesson: question-words
  porta:
    noun: πόρτα = door = pórta
    gender: f
    article: η
    forms: { plural: πόρτες }
    example: <Η πόρτα|the door|subject> <δεν|not|negation> <ανοίγει|opens|verb>. = The door won't open. = I pórta den anoígei.
    lesson: negation-and-questions
  parathyro:
    noun: παράθυρο = window = paráthyro
    gender: n
    article: το
    forms: { plural: παράθυρα }
    example: <Τα παράθυρα|the windows|subject> <είναι|are|verb> <ανοιχτά|open|complement>. = The windows are open. = Ta paráthyra eínai anoichtá.
    lesson: plurals
  trapezi:
    noun: τραπέζι = table = trapézi
    gender: n
    article: το
    forms: { plural: τραπέζια }
    example: <Ένα τραπέζι|a table|object> <για τρεις|for three|detail>. = A table for three. = Éna trapézi gia treis.
    lesson: numbers
  karekla:
    noun: καρέκλα = chair = karékla
    gender: f
    article: η
    forms: { plural: καρέκλες }
    example: <Θέλουμε|we want|verb> <τέσσερις καρέκλες|four chairs|object>. = We need four chairs. = Théloume tésseris karékles.
    lesson: numbers
  krevati:
    noun: κρεβάτι = bed = kreváti
    gender: n
    article: το
    forms: { plural: κρεβάτια }
    example: <Η γάτα|the cat|subject> <είναι|is|verb> <στο κρεβάτι|on the bed|place>. = The cat is on the bed. = I gáta eínai sto kreváti.
    lesson: se-and-apo
  kleidi:
    noun: κλειδί = key = kleidí
    gender: n
    article: το
    forms: { plural: κλειδιά }
    example: <Αυτό|this|subject> <είναι|is|verb> <το κλειδί σας|the key your|complement>. = This is your key. = Aftó eínai to kleidí sas.
    lesson: possessives
  vivlio:
    noun: βιβλίο = book = vivlío
    gender: n
    article: το
    forms: { plural: βιβλία }
    example: <Τι βιβλίο|what book|question> <διαβάζεις|you read|verb>; = What book are you reading? = Ti vivlío diavázeis?
    lesson: question-words
  tsanta:
    noun: τσάντα = bag = tsánta
    gender: f
    article: η
    forms: { plural: τσάντες }
    example: <Η τσάντα μου|the bag my|subject> <είναι|is|verb> <μαύρη|black|complement>. = My bag is black. = I tsánta mou eínai mávri.
    lesson: adjective-agreement
  tilefono:
    noun: τηλέφωνο = telephone, phone number = tiléfono
    gender: n
    article: το
    forms: { plural: τηλέφωνα }
    example: <Έχεις|you have|verb> <το τηλέφωνό μου|the telephone my|object>; = Do you have my number? = Écheis to tiléfonó mou?
    lesson: possessives
  poli:
    noun: πόλη = city, town = póli
    gender: f
    article: η
    forms: { plural: πόλεις }
    note: The plural ends in *-εις* (-eis), not the usual *-ες* (-es).
    example: <Η Πάτρα|the Patras|subject> <είναι|is|verb> <ωραία πόλη|lovely city|complement>. = Patras is a lovely city. = I Pátra eínai oraía póli.
    lesson: article-with-names
  chorio:
    noun: χωριό = village = chorió
    gender: n
    article: το
    forms: { plural: χωριά }
    example: <Πάμε|we go|verb> <στο χωριό|to the village|place> <το Πάσχα|the Easter|time>. = We go to the village at Easter. = Páme sto chorió to Páscha.
    lesson: short-verbs
  dromos:
    noun: δρόμος = road, street, way = drómos
    gender: m
    article: ο
    forms: { plural: δρόμοι }
    example: <Ξέρεις|you know|verb> <τον δρόμο|the road|object>; = Do you know the way? = Xéreis ton drómo?
    lesson: accusative
  plateia:
    noun: πλατεία = town square = plateía
    gender: f
    article: η
    forms: { plural: πλατείες }
    example: <Είμαστε|we are|verb> <στην πλατεία|in the square|place>. = We're in the square. = Eímaste stin plateía.
    lesson: se-and-apo
  scholeio:
    noun: σχολείο = school = scholeío
    gender: n
    article: το
    forms: { plural: σχολεία }
    example: <Το σχολείο|the school|subject> <είναι|is|verb> <κοντά|near|place>. = The school is nearby. = To scholeío eínai kontá.
    lesson: noun-gender
  magazi:
    noun: μαγαζί = shop = magazí
    gender: n
    article: το
    forms: { plural: μαγαζιά }
    example: <Πότε|when|question> <ανοίγουν|open|verb> <τα μαγαζιά|the shops|subject>; = When do the shops open? = Póte anoígoun ta magaziá?
    lesson: plurals
  trapeza:
    noun: τράπεζα = bank = trápeza
    gender: f
    article: η
    forms: { plural: τράπεζες }
    note: Easy to confuse with *τραπέζι* (trapézi), "table".
    example: <Η τράπεζα|the bank|subject> <κλείνει|closes|verb> <στις δύο|at the two|time>. = The bank closes at two. = I trápeza kleínei stis dýo.
    lesson: numbers
  xenodocheio:
    noun: ξενοδοχείο = hotel = xenodocheío
    gender: n
    article: το
    forms: { plural: ξενοδοχεία }
    example: <Σε ποιο ξενοδοχείο|in which hotel|question> <μένετε|you stay|verb>; = Which hotel are you staying at? = Se poio xenodocheío ménete?
    lesson: question-words
  thalassa:
    noun: θάλασσα = sea = thálassa
    gender: f
    article: η
    forms: { plural: θάλασσες }
    example: <Η θάλασσα|the sea|subject> <είναι|is|verb> <ζεστή|warm|complement>. = The sea is warm. = I thálassa eínai zestí.
    lesson: adjective-agreement
  paralia:
    noun: παραλία = beach = paralía
    gender: f
    article: η
    forms: { plural: παραλίες }
    example: <Θέλω|I want|verb> <να πάω|that I go|verb> <στην παραλία|to the beach|place>. = I want to go to the beach. = Thélo na páo stin paralía.
    lesson: na-after-verbs
  nisi:
    noun: νησί = island = nisí
    gender: n
    article: το
    forms: { plural: νησιά }
    example: <Η Κρήτη|the Crete|subject> <είναι|is|verb> <μεγάλο νησί|big island|complement>. = Crete is a big island. = I Kríti eínai megálo nisí.
    lesson: article-with-names
  aftokinito:
    noun: αυτοκίνητο = car = aftokínito
    gender: n
    article: το
    forms: { plural: αυτοκίνητα }
    example: <Δεν|not|negation> <έχω|I have|verb> <αυτοκίνητο|car|object>. = I don't have a car. = Den écho aftokínito.
    lesson: negation-and-questions
  leoforeio:
    noun: λεωφορείο = bus = leoforeío
    gender: n
    article: το
    forms: { plural: λεωφορεία }
    example: <Πού|where|question> <πάει|goes|verb> <αυτό το λεωφορείο|this the bus|subject>; = Where does this bus go? = Poú páei aftó to leoforeío?
    lesson: short-verbs
  stathmos:
    noun: σταθμός = station = stathmós
    gender: m
    article: ο
    forms: { plural: σταθμοί }
    example: <Ψάχνω|I look for|verb> <τον σταθμό|the station|object>. = I'm looking for the station. = Psáchno ton stathmó.
    lesson: accusative
  eisitirio:
    noun: εισιτήριο = ticket = eisitírio
    gender: n
    article: το
    forms: { plural: εισιτήρια }
    example: <Τρία εισιτήρια|three tickets|object>, <παρακαλώ|please|expression>. = Three tickets, please. = Tría eisitíria, parakaló.
    lesson: numbers
  douleia:
    noun: δουλειά = work, job = douleiá
    gender: f
    article: η
    forms: { plural: δουλειές }
    note: Mind the stress, since *δουλεία* (douleía) means "slavery".
    example: <Σου|to you|recipient> <αρέσει|is pleasing|verb> <η δουλειά σου|the job your|subject>; = Do you like your job? = Sou arései i douleiá sou?
    lesson: liking
  lefta:
    noun: λεφτά = money = leftá
    gender: n
    article: τα
    note: Always plural in Greek.
    example: <Τα λεφτά|the money|subject> <είναι|are|verb> <στην τσάντα|in the bag|place>. = The money is in the bag. = Ta leftá eínai stin tsánta.
    lesson: plurals
