level: B2
words:
  antimetopizo:
    verb: αντιμετωπίζω = to face, to deal with = antimetopízo
    forms: { simple past: αντιμετώπισα, simple future: θα αντιμετωπίσω }
    example: <Το πρόβλημα|the problem|topic> <θα|will|particle> <το|it|object> <αντιμετωπίσουμε|we face|verb> <μαζί|together|detail>. = We'll face the problem together. = To próvlima tha to antimetopísoume mazí.
    lesson: topic-and-doubling
  apofevgo:
    verb: αποφεύγω = to avoid = apofévgo
    forms: { simple past: απέφυγα, simple future: θα αποφύγω }
    note: The extra *έ* of the past goes after the prefix.
    example: <Με το μετρό|with the metro|detail> <θα είχαμε αποφύγει|we would have avoided|verb> <την κίνηση|the traffic|object>. = By metro we would have avoided the traffic. = Me to metró tha eíchame apofýgei tin kínisi.
    lesson: past-conditionals
  epireazo:
    verb: επηρεάζω = to influence, to affect = epireázo
    forms: { simple past: επηρέασα, simple future: θα επηρεάσω }
    example: <Η μουσική του|the music his|subject> <είναι|is|verb> <επηρεασμένη|influenced|complement> <από το ρεμπέτικο|by the rebetiko|detail>. = His music is influenced by rebetiko. = I mousikí tou eínai epireasméni apó to rempétiko.
    lesson: passive-participles
  ypostirizo:
    verb: υποστηρίζω = to support, to maintain = ypostirízo
    forms: { simple past: υποστήριξα, simple future: θα υποστηρίξω }
    example: <Θα|will|particle> <σε|you|object> <υποστηρίξω|I support|verb>, <ακόμα κι αν|even if|connector> <διαφωνώ|I disagree|verb>. = I'll support you even if I disagree. = Tha se ypostiríxo, akóma ki an diafonó.
    lesson: concession
  peitho:
    verb: πείθω = to persuade = peítho
    forms: { simple past: έπεισα, simple future: θα πείσω }
    example: <Αν|if|connector> <είχες επιμείνει|you had insisted|verb>, <θα|would|particle> <με|me|object> <είχες πείσει|you had persuaded|verb>. = If you had insisted, you would have persuaded me. = An eíches epimeínei, tha me eíches peísei.
    lesson: past-conditionals
  paradechomai:
    verb: παραδέχομαι = to admit = paradéchomai
    forms: { simple past: παραδέχτηκα, simple future: θα παραδεχτώ }
    example: <Το λάθος του|the mistake his|topic> <δεν|not|negation> <το|it|object> <παραδέχτηκε|he admitted|verb> <ποτέ|never|time>. = He never admitted his mistake. = To láthos tou den to paradéchtike poté.
    lesson: topic-and-doubling
  arnoumai:
    verb: αρνούμαι = to refuse, to deny = arnoúmai
    forms: { simple past: αρνήθηκα, simple future: θα αρνηθώ }
    example: <Στη θέση σου|in the place your|detail> <θα είχα αρνηθεί|I would have refused|verb>. = In your place I would have refused. = Sti thési sou tha eícha arnitheí.
    lesson: past-conditionals
  syneiditopoio:
    verb: συνειδητοποιώ = to realise = syneiditopoió
    forms: { simple past: συνειδητοποίησα, simple future: θα συνειδητοποιήσω }
    example: <Φεύγοντας|leaving|time>, <συνειδητοποίησα|I realised|verb> <ότι|that|connector> <δεν|not|negation> <είχα|I had|verb> <κλειδιά|keys|object>. = As I left, I realised I had no keys. = Févgontas, syneiditopoíisa óti den eícha kleidiá.
    lesson: gerund
  veltiono:
    verb: βελτιώνω = to improve = veltióno
    forms: { simple past: βελτίωσα, simple future: θα βελτιώσω }
    example: <Βελτίωσα|I improved|verb> <την προφορά μου|the accent my|object> <ακούγοντας ραδιόφωνο|listening to radio|detail>. = I improved my accent by listening to the radio. = Veltíosa tin proforá mou akoúgontas radiófono.
    lesson: gerund
  meiono:
    verb: μειώνω = to reduce = meióno
    forms: { simple past: μείωσα, simple future: θα μειώσω }
    example: <Οι φοιτητές|the students|subject> <πληρώνουν|pay|verb> <μειωμένο εισιτήριο|reduced ticket|object>. = Students pay a reduced fare. = Oi foitités plirónoun meioméno eisitírio.
    lesson: passive-participles
  kataferno:
    verb: καταφέρνω = to manage, to succeed = kataférno
    forms: { simple past: κατάφερα, simple future: θα καταφέρω }
    note: With no other object it needs *τα*, as in *τα κατάφερα*.
    example: <Παρά τις δυσκολίες|despite the difficulties|detail>, <τα καταφέραμε|we managed them|verb>. = Despite the difficulties, we made it. = Pará tis dyskolíes, ta kataférame.
    lesson: concession
  theoro:
    verb: θεωρώ = to consider, to regard as = theoró
    forms: { simple past: θεώρησα, simple future: θα θεωρήσω }
    example: <Τον Πέτρο|the Petros|topic> <τον|him|object> <θεωρώ|I consider|verb> <φίλο|friend|complement>. = I regard Petros as a friend. = Ton Pétro ton theoró fílo.
    lesson: topic-and-doubling
  diethnis:
    adjective: διεθνής = international = diethnís
    forms: { feminine: διεθνής, neuter: διεθνές }
    note: The masculine and feminine forms are the same.
    example: <Είναι|it is|verb> <ένα διεθνές συνέδριο|an international conference|complement> <στο οποίο|in the which|connector> <συμμετέχω|I take part|verb> <κάθε χρόνο|every year|time>. = It's an international conference that I attend every year. = Eínai éna diethnés synédrio sto opoío symmetécho káthe chróno.
    lesson: formal-relatives
  safis:
    adjective: σαφής = clear, explicit = safís
    forms: { feminine: σαφής, neuter: σαφές }
    example: <Με σαφείς οδηγίες|with clear instructions|detail> <δεν|not|negation> <θα είχαμε χαθεί|we would have got lost|verb>. = With clear directions we wouldn't have got lost. = Me safeís odigíes den tha eíchame chatheí.
    lesson: past-conditionals
  endiaferon:
    adjective: ενδιαφέρων = interesting = endiaféron
    forms: { feminine: ενδιαφέρουσα, neuter: ενδιαφέρον }
    example: <Την πρότασή σας|the proposal your|topic> <τη|it|object> <βρίσκω|I find|verb> <ενδιαφέρουσα|interesting|complement>. = I find your proposal interesting. = Tin prótasí sas ti vrísko endiaférousa.
    lesson: topic-and-doubling
  axiopistos:
    adjective: αξιόπιστος = reliable = axiópistos
    forms: { feminine: αξιόπιστη, neuter: αξιόπιστο }
    example: <Η πηγή|the source|subject> <από την οποία|from the which|connector> <το|it|object> <έμαθα|I learned|verb> <είναι|is|verb> <αξιόπιστη|reliable|complement>. = The source I heard it from is reliable. = I pigí apó tin opoía to ématha eínai axiópisti.
    lesson: formal-relatives
  apotelesmatikos:
    adjective: αποτελεσματικός = effective = apotelesmatikós
    forms: { feminine: αποτελεσματική, neuter: αποτελεσματικό }
    example: <Αν και|although|connector> <απλή|simple|complement>, <η μέθοδος|the method|subject> <είναι|is|verb> <αποτελεσματική|effective|complement>. = Although simple, the method is effective. = An kai aplí, i méthodos eínai apotelesmatikí.
    lesson: concession
  anapofefktos:
    adjective: αναπόφευκτος = inevitable = anapófefktos
    forms: { feminine: αναπόφευκτη, neuter: αναπόφευκτο }
    example: <Όσο κι αν|however much|connector> <προσέχεις|you take care|verb>, <τα λάθη|the mistakes|subject> <είναι|are|verb> <αναπόφευκτα|inevitable|complement>. = However careful you are, mistakes are inevitable. = Óso ki an prosécheis, ta láthi eínai anapófefkta.
    lesson: concession
  ostoso:
    conjunction: ωστόσο = however = ostóso
    example: <Είναι|it is|verb> <ακριβό|expensive|complement>. <Ωστόσο|however|connector>, <αξίζει|it is worth|verb>. = It's expensive. However, it's worth it. = Eínai akrivó. Ostóso, axízei.
    lesson: concession
  epomenos-therefore:
    conjunction: επομένως = therefore = epoménos
    example: <Όλα|all|subject> <είναι|are|verb> <πληρωμένα|paid|complement>, <επομένως|therefore|connector> <δεν|not|negation> <χρωστάτε|you owe|verb> <τίποτα|nothing|object>. = Everything is paid, so you owe nothing. = Óla eínai pliroména, epoménos den chrostáte típota.
    lesson: passive-participles
  alloste:
    adverb: άλλωστε = besides, after all = álloste
    example: <Άλλωστε|besides|connector>, <δεν|not|negation> <θα είχε αλλάξει|would have changed|verb> <τίποτα|nothing|subject>. = Besides, nothing would have changed. = Álloste, den tha eíche alláxei típota.
    lesson: past-conditionals
  toulachiston:
    adverb: τουλάχιστον = at least = touláchiston
    example: <Έπρεπε|it was necessary|verb> <τουλάχιστον|at least|detail> <να είχες τηλεφωνήσει|that you had phoned|verb>. = You should at least have phoned. = Éprepe touláchiston na eíches tilefonísei.
    lesson: past-conditionals
