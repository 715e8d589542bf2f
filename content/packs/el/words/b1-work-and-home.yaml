level: B1
words:
  etaireia:
    noun: εταιρεία = company, firm = etaireía
    gender: f
    article: η
    forms: { plural: εταιρείες }
    example: <Η εταιρεία|the company|subject> <ιδρύθηκε|was founded|verb> <πέρυσι|last year|time>. = The company was founded last year. = I etaireía idrýthike pérysi.
    lesson: passive-past
  synadelfos:
    noun: συνάδελφος = colleague = synádelfos
    gender: m
    article: ο
    forms: { plural: συνάδελφοι }
    note: A woman is *η συνάδελφος*.
    example: <Μου|to me|recipient> <το|it|object> <είπε|said|verb> <ένας συνάδελφος|a colleague|subject>. = A colleague told me. = Mou to eípe énas synádelfos.
    lesson: double-pronouns
  misthos:
    noun: μισθός = salary = misthós
    gender: m
    article: ο
    forms: { plural: μισθοί }
    example: <Θα έμενα|I would stay|verb> <αν|if|connector> <ο μισθός|the salary|subject> <ήταν|were|verb> <καλύτερος|better|complement>. = I would stay if the salary were better. = Tha émena an o misthós ítan kalýteros.
    lesson: unreal-conditions
  pelatis:
    noun: πελάτης = customer = pelátis
    gender: m
    article: ο
    forms: { plural: πελάτες, feminine: πελάτισσα }
    example: <Ο πελάτης|the customer|subject> <ρώτησε|asked|verb> <αν|if|connector> <δεχόμαστε|we accept|verb> <κάρτες|cards|object>. = The customer asked if we took cards. = O pelátis rótise an dechómaste kártes.
    lesson: reported-speech
  rantevou:
    noun: ραντεβού = appointment, date = rantevoú
    gender: n
    article: το
    forms: { plural: ραντεβού }
    note: Never changes, and covers the dentist as well as romance.
    example: <Έχετε κλείσει|have you booked|verb> <ραντεβού|appointment|object>; = Have you made an appointment? = Échete kleísei rantevoú?
    lesson: present-perfect
  adeia:
    noun: άδεια = permission, leave, licence = ádeia
    gender: f
    article: η
    forms: { plural: άδειες }
    example: <Αν|if|connector> <πάρω|I get|verb> <άδεια|leave|object>, <θα έρθω|I will come|verb>. = If I get time off, I'll come. = An páro ádeia, tha értho.
    lesson: real-conditions
  aitisi:
    noun: αίτηση = application = aítisi
    gender: f
    article: η
    forms: { plural: αιτήσεις }
    example: <Η αίτησή σας|the application your|subject> <εγκρίθηκε|was approved|verb>. = Your application was approved. = I aítisí sas egkríthike.
    lesson: passive-past
  empeiria:
    noun: εμπειρία = experience = empeiría
    gender: f
    article: η
    forms: { plural: εμπειρίες }
    example: <Είναι|it is|verb> <μια εμπειρία|an experience|complement> <που|that|connector> <δεν|not|negation> <θα ξεχάσω|I will forget|verb>. = It's an experience I won't forget. = Eínai mia empeiría pou den tha xecháso.
    lesson: relative-clauses
  panepistimio:
    noun: πανεπιστήμιο = university = panepistímio
    gender: n
    article: το
    forms: { plural: πανεπιστήμια }
    example: <Γνωριστήκαμε|we met|verb> <στο πανεπιστήμιο|at the university|place>. = We met at university. = Gnoristíkame sto panepistímio.
    lesson: passive-past
  ptychio:
    noun: πτυχίο = university degree = ptychío
    gender: n
    article: το
    forms: { plural: πτυχία }
    example: <Θα ταξιδέψω|I will travel|verb> <μόλις|as soon as|connector> <πάρω|I get|verb> <πτυχίο|degree|object>. = I'll travel as soon as I graduate. = Tha taxidépso mólis páro ptychío.
    lesson: time-clauses
  apergia:
    noun: απεργία = strike = apergía
    gender: f
    article: η
    forms: { plural: απεργίες }
    example: <Είπαν|they said|verb> <ότι|that|connector> <θα γίνει|will happen|verb> <απεργία|strike|subject>. = They said there would be a strike. = Eípan óti tha gínei apergía.
    lesson: reported-speech
  diamerisma:
    noun: διαμέρισμα = flat, apartment = diamérisma
    gender: n
    article: το
    forms: { plural: διαμερίσματα }
    example: <Το διαμέρισμα|the flat|subject> <που|that|connector> <είδαμε|we saw|verb> <ήταν|was|verb> <σκοτεινό|dark|complement>. = The flat we saw was dark. = To diamérisma pou eídame ítan skoteinó.
    lesson: relative-clauses
  enoikio:
    noun: ενοίκιο = rent = enoíkio
    gender: n
    article: το
    forms: { plural: ενοίκια }
    example: <Το ενοίκιο|the rent|subject> <θα αυξηθεί|will be raised|verb> <τον Μάιο|the May|time>. = The rent will go up in May. = To enoíkio tha afxitheí ton Máio.
    lesson: passive-future
  geitonia:
    noun: γειτονιά = neighbourhood = geitoniá
    gender: f
    article: η
    forms: { plural: γειτονιές }
    example: <Η γειτονιά|the neighbourhood|subject> <έχει αλλάξει|has changed|verb> <πολύ|a lot|detail>. = The neighbourhood has changed a lot. = I geitoniá échei alláxei polý.
    lesson: present-perfect
  thoryvos:
    noun: θόρυβος = noise = thóryvos
    gender: m
    article: ο
    forms: { plural: θόρυβοι }
    example: <Δεν|not|negation> <μπορώ|I can|verb> <να κοιμηθώ|that I sleep|verb> <από τον θόρυβο|from the noise|detail>. = I can't sleep because of the noise. = Den boró na koimithó apó ton thóryvo.
    lesson: passive-future
  revma:
    noun: ρεύμα = electricity, current = révma
    gender: n
    article: το
    forms: { plural: ρεύματα }
    example: <Κόπηκε|was cut|verb> <το ρεύμα|the current|subject>. = The power went off. = Kópike to révma.
    lesson: passive-past
  apofasi:
    noun: απόφαση = decision = apófasi
    gender: f
    article: η
    forms: { plural: αποφάσεις }
    note: In Greek you "take" a decision, with *παίρνω*.
    example: <Είχε πάρει|she had taken|verb> <ήδη|already|time> <την απόφασή της|the decision her|object>. = She had already made her decision. = Eíche párei ídi tin apófasí tis.
    lesson: past-perfect
  efkairia:
    noun: ευκαιρία = opportunity, bargain = efkairía
    gender: f
    article: η
    forms: { plural: ευκαιρίες }
    example: <Αν|if|connector> <είχα|I had|verb> <την ευκαιρία|the chance|object>, <θα πήγαινα|I would go|verb>. = If I had the chance, I would go. = An eícha tin efkairía, tha pígaina.
    lesson: unreal-conditions
  gnomi:
    noun: γνώμη = opinion = gnómi
    gender: f
    article: η
    forms: { plural: γνώμες }
    example: <Αν|if|connector> <αλλάξεις|you change|verb> <γνώμη|opinion|object>, <πες|tell|verb> <μου|to me|recipient>. = If you change your mind, tell me. = An alláxeis gnómi, pes mou.
    lesson: real-conditions
  lysi:
    noun: λύση = solution = lýsi
    gender: f
    article: η
    forms: { plural: λύσεις }
    example: <Θα βρεθεί|will be found|verb> <μια λύση|a solution|subject>. = A solution will be found. = Tha vretheí mia lýsi.
    lesson: passive-future
  ygeia:
    noun: υγεία = health = ygeía
    gender: f
    article: η
    example: <Η υγεία του|the health his|subject> <έχει βελτιωθεί|has improved|verb>. = His health has improved. = I ygeía tou échei veltiotheí.
    lesson: present-perfect
  schesi:
    noun: σχέση = relationship = schési
    gender: f
    article: η
    forms: { plural: σχέσεις }
    example: <Θα ήθελα|I would like|verb> <μια καλύτερη σχέση|a better relationship|object> <με τους γείτονες|with the neighbours|detail>. = I'd like a better relationship with the neighbours. = Tha íthela mia kalýteri schési me tous geítones.
    lesson: unreal-conditions
