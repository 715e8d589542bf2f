level: B1
words:
  ginomai:
    verb: γίνομαι = to become, to happen = gínomai
    forms: { simple past: έγινα, simple future: θα γίνω }
    example: <Τι|what|question> <θα γίνει|will happen|verb> <αν|if|connector> <αργήσουμε|we are late|verb>; = What will happen if we're late? = Ti tha gínei an argísoume?
    lesson: real-conditions
  skeftomai:
    verb: σκέφτομαι = to think, to consider = skéftomai
    forms: { simple past: σκέφτηκα, simple future: θα σκεφτώ }
    note: For giving an opinion, use *νομίζω*.
    example: <Δεν|not|negation> <το|it|object> <είχα σκεφτεί|I had thought|verb>. = I hadn't thought of that. = Den to eícha skefteí.
    lesson: past-perfect
  nomizo:
    verb: νομίζω = to think, to suppose = nomízo
    forms: { imperfect: νόμιζα, he or she: νομίζει }
    example: <Νόμιζα|I thought|verb> <ότι|that|connector> <μένεις|you live|verb> <στην Πάτρα|in the Patras|place>. = I thought you lived in Patras. = Nómiza óti méneis stin Pátra.
    lesson: reported-speech
  apofasizo:
    verb: αποφασίζω = to decide = apofasízo
    forms: { simple past: αποφάσισα, simple future: θα αποφασίσω }
    example: <Έχετε αποφασίσει|have you decided|verb> <τι|what|question> <θα πάρετε|you will take|verb>; = Have you decided what you'll have? = Échete apofasísei ti tha párete?
    lesson: present-perfect
  exigo:
    verb: εξηγώ = to explain = exigó
    forms: { simple past: εξήγησα, simple future: θα εξηγήσω }
    example: <Θα|will|particle> <σου|to you|recipient> <το|it|object> <εξηγήσω|I explain|verb> <αργότερα|later|time>. = I'll explain it to you later. = Tha sou to exigíso argótera.
    lesson: double-pronouns
  symfono:
    verb: συμφωνώ = to agree = symfonó
    forms: { simple past: συμφώνησα, simple future: θα συμφωνήσω }
    example: <Αν|if|connector> <συμφωνείτε|you agree|verb>, <θα ξεκινήσουμε|we will start|verb>. = If you agree, we'll start. = An symfoneíte, tha xekinísoume.
    lesson: real-conditions
  yposchomai:
    verb: υπόσχομαι = to promise = ypóschomai
    forms: { simple past: υποσχέθηκα, simple future: θα υποσχεθώ }
    example: <Μου|to me|recipient> <το|it|object> <υποσχέθηκες|you promised|verb>! = You promised me! = Mou to yposchéthikes!
    lesson: double-pronouns
  prospatho:
    verb: προσπαθώ = to try, to make an effort = prospathó
    forms: { simple past: προσπάθησα, simple future: θα προσπαθήσω }
    note: To try food or clothes is *δοκιμάζω*.
    example: <Προσπαθώ|I try|verb> <να συγκεντρωθώ|that I concentrate|verb>. = I'm trying to concentrate. = Prospathó na sygkentrothó.
    lesson: passive-future
  prolavaino:
    verb: προλαβαίνω = to be in time, to catch = prolavaíno
    forms: { simple past: πρόλαβα, simple future: θα προλάβω }
    example: <Αν|if|connector> <προλάβω|I have time|verb>, <θα περάσω|I will pass|verb> <από το σπίτι σου|by the house your|place>. = If I have time, I'll drop by your place. = An prolávo, tha peráso apó to spíti sou.
    lesson: real-conditions
  pantrevomai:
    verb: παντρεύομαι = to get married = pantrévomai
    forms: { simple past: παντρεύτηκα, simple future: θα παντρευτώ }
    example: <Παντρευτήκαμε|we got married|verb> <στη Σύρο|in the Syros|place>. = We got married on Syros. = Pantreftíkame sti Sýro.
    lesson: passive-past
  metakomizo:
    verb: μετακομίζω = to move house = metakomízo
    forms: { simple past: μετακόμισα, simple future: θα μετακομίσω }
    example: <Θα κάνουμε|we will make|verb> <πάρτι|party|object> <όταν|when|connector> <μετακομίσουμε|we move|verb>. = We'll have a party when we move. = Tha kánoume párti ótan metakomísoume.
    lesson: time-clauses
  daneizo:
    verb: δανείζω = to lend = daneízo
    forms: { simple past: δάνεισα, simple future: θα δανείσω }
    note: Its passive form *δανείζομαι* means "borrow".
    example: <Μου|to me|recipient> <το|it|object> <δανείζεις|you lend|verb>; = Will you lend it to me? = Mou to daneízeis?
    lesson: double-pronouns
  chalao:
    verb: χαλάω = to break down, to spoil = chaláo
    forms: { simple past: χάλασα, simple future: θα χαλάσω }
    example: <Το πλυντήριο|the washing machine|subject> <έχει χαλάσει|has broken|verb>. = The washing machine has broken down. = To plyntírio échei chalásei.
    lesson: present-perfect
  xekourazomai:
    verb: ξεκουράζομαι = to rest = xekourázomai
    forms: { simple past: ξεκουράστηκα, simple future: θα ξεκουραστώ }
    example: <Την Κυριακή|the Sunday|time> <θα ξεκουραστούμε|we will rest|verb>. = We'll rest on Sunday. = Tin Kyriakí tha xekourastoúme.
    lesson: passive-future
  variemai:
    verb: βαριέμαι = to be bored, not to feel like = variémai
    forms: { simple past: βαρέθηκα, simple future: θα βαρεθώ }
    example: <Βαρέθηκα|I got bored|verb> <να περιμένω|that I wait|verb>. = I'm fed up with waiting. = Varéthika na periméno.
    lesson: passive-past
  chairomai:
    verb: χαίρομαι = to be glad = chaíromai
    forms: { simple past: χάρηκα, simple future: θα χαρώ }
    example: <Θα χαρώ|I will be glad|verb> <να|that|particle> <σε|you|object> <δω|I see|verb>. = I'll be glad to see you. = Tha charó na se do.
    lesson: passive-future
  spoudazo:
    verb: σπουδάζω = to study at university = spoudázo
    forms: { simple past: σπούδασα, simple future: θα σπουδάσω }
    note: Studying for tomorrow's test is *διαβάζω*.
    example: <Έχει σπουδάσει|she has studied|verb> <ιατρική|medicine|object>. = She has studied medicine. = Échei spoudásei iatrikí.
    lesson: present-perfect
  niotho:
    verb: νιώθω = to feel = niótho
    forms: { simple past: ένιωσα, simple future: θα νιώσω }
    example: <Πώς|how|question> <θα ένιωθες|would you feel|verb> <στη θέση μου|in the place my|detail>; = How would you feel in my place? = Pós tha éniothes sti thési mou?
    lesson: unreal-conditions
  proteino:
    verb: προτείνω = to suggest = proteíno
    forms: { simple past: πρότεινα, simple future: θα προτείνω }
    example: <Πρότεινε|he suggested|verb> <να φάμε|that we eat|verb> <έξω|out|place>. = He suggested eating out. = Próteine na fáme éxo.
    lesson: reported-speech
  anisycho:
    verb: ανησυχώ = to worry = anisychó
    forms: { simple past: ανησύχησα, simple future: θα ανησυχήσω }
    example: <Μου|to me|recipient> <είπε|she said|verb> <να μην ανησυχώ|that I not worry|verb>. = She told me not to worry. = Mou eípe na min anisychó.
    lesson: reported-speech
