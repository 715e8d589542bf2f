level: B2
words:
  koinonia:
    noun: κοινωνία = society = koinonía
    gender: f
    article: η
    forms: { plural: κοινωνίες }
    example: <Η κοινωνία|the society|subject> <στην οποία|in the which|connector> <ζούμε|we live|verb> <αλλάζει|changes|verb>. = The society we live in is changing. = I koinonía stin opoía zoúme allázei.
    lesson: formal-relatives
  kyvernisi:
    noun: κυβέρνηση = government = kyvérnisi
    gender: f
    article: η
    forms: { plural: κυβερνήσεις }
    example: <Παρά τις αντιδράσεις|despite the reactions|detail>, <η κυβέρνηση|the government|subject> <επιμένει|insists|verb>. = Despite the opposition, the government is standing firm. = Pará tis antidráseis, i kyvérnisi epiménei.
    lesson: concession
  nomos:
    noun: νόμος = law = nómos
    gender: m
    article: ο
    forms: { plural: νόμοι }
    note: With the stress at the end, *νομός* is a prefecture.
    example: <Ο νόμος|the law|subject> <είναι|is|verb> <ξεπερασμένος|outdated|complement>. = The law is outdated. = O nómos eínai xeperasménos.
    lesson: passive-participles
  dikaioma:
    noun: δικαίωμα = right, entitlement = dikaíoma
    gender: n
    article: το
    forms: { plural: δικαιώματα }
    example: <Τα δικαιώματά μου|the rights my|topic> <τα|them|object> <ξέρω|I know|verb>. = I know my rights. = Ta dikaiómatá mou ta xéro.
    lesson: topic-and-doubling
  anergia:
    noun: ανεργία = unemployment = anergía
    gender: f
    article: η
    example: <Αν και|although|connector> <μειώθηκε|it fell|verb>, <η ανεργία|the unemployment|subject> <παραμένει|remains|verb> <υψηλή|high|complement>. = Although it has fallen, unemployment remains high. = An kai meióthike, i anergía paraménei ypsilí.
    lesson: concession
  anaptyxi:
    noun: ανάπτυξη = development, growth = anáptyxi
    gender: f
    article: η
    forms: { genitive: ανάπτυξης }
    example: <Η ανάπτυξη|the growth|subject> <είναι|is|verb> <βασισμένη|based|complement> <στον τουρισμό|on the tourism|detail>. = The growth is based on tourism. = I anáptyxi eínai vasisméni ston tourismó.
    lesson: passive-participles
  perivallon:
    noun: περιβάλλον = environment = perivállon
    gender: n
    article: το
    forms: { plural: περιβάλλοντα, genitive: περιβάλλοντος }
    example: <Ανακυκλώνοντας|recycling|detail>, <προστατεύουμε|we protect|verb> <το περιβάλλον|the environment|object>. = By recycling, we protect the environment. = Anakyklónontas, prostatévoume to perivállon.
    lesson: gerund
  politismos:
    noun: πολιτισμός = culture, civilisation = politismós
    gender: m
    article: ο
    forms: { plural: πολιτισμοί }
    note: It does not mean "politics", which is *πολιτική*.
    example: <Ταξιδεύοντας|travelling|detail> <γνωρίζεις|you get to know|verb> <άλλους πολιτισμούς|other cultures|object>. = By travelling you get to know other cultures. = Taxidévontas gnorízeis állous politismoús.
    lesson: gerund
  erevna:
    noun: έρευνα = research, investigation = érevna
    gender: f
    article: η
    forms: { plural: έρευνες }
    example: <Η έρευνα|the study|subject> <στην οποία|to the which|connector> <αναφέρεστε|you refer|verb> <είναι|is|verb> <παλιά|old|complement>. = The study you are referring to is old. = I érevna stin opoía anaféreste eínai paliá.
    lesson: formal-relatives
  foros:
    noun: φόρος = tax = fóros
    gender: m
    article: ο
    forms: { plural: φόροι }
    example: <Τους φόρους|the taxes|topic> <τους|them|object> <πληρώνουμε|we pay|verb> <όλοι|all|subject>. = Taxes are something we all pay. = Tous fórous tous plirónoume óloi.
    lesson: topic-and-doubling
  efthyni:
    noun: ευθύνη = responsibility = efthýni
    gender: f
    article: η
    forms: { plural: ευθύνες }
    example: <Την ευθύνη|the responsibility|topic> <την|it|object> <αναλαμβάνω|take on|verb> <εγώ|I|subject>. = I take the responsibility myself. = Tin efthýni tin analamváno egó.
    lesson: topic-and-doubling
  synepeia:
    noun: συνέπεια = consequence, consistency = synépeia
    gender: f
    article: η
    forms: { plural: συνέπειες }
    example: <Έπρεπε|it was necessary|verb> <να είχες σκεφτεί|that you had considered|verb> <τις συνέπειες|the consequences|object>. = You should have considered the consequences. = Éprepe na eíches skefteí tis synépeies.
    lesson: past-conditionals
  epicheirima:
    noun: επιχείρημα = argument, line of reasoning = epicheírima
    gender: n
    article: το
    forms: { plural: επιχειρήματα }
    note: Never a quarrel, which is *καβγάς*.
    example: <Το επιχείρημά σου|the argument your|subject> <είναι|is|verb> <καλά τεκμηριωμένο|well documented|complement>. = Your argument is well supported. = To epicheírimá sou eínai kalá tekmirioméno.
    lesson: passive-participles
  gegonos:
    noun: γεγονός = fact, event = gegonós
    gender: n
    article: το
    forms: { plural: γεγονότα }
    note: Neuter, despite its ending.
    example: <Είναι|it is|verb> <ένα γεγονός|an event|complement> <για το οποίο|about the which|connector> <ξέρουμε|we know|verb> <λίγα|few things|object>. = It is an event about which we know little. = Eínai éna gegonós gia to opoío xéroume líga.
    lesson: formal-relatives
  proypothesi:
    noun: προϋπόθεση = precondition, requirement = proÿpóthesi
    gender: f
    article: η
    forms: { plural: προϋποθέσεις }
    example: <Αυτή την προϋπόθεση|this the requirement|topic> <δεν|not|negation> <την|it|object> <ήξερα|I knew|verb>. = I didn't know about that requirement. = Aftí tin proÿpóthesi den tin íxera.
    lesson: topic-and-doubling
  apopsi:
    noun: άποψη = point of view = ápopsi
    gender: f
    article: η
    forms: { plural: απόψεις }
    example: <Σέβομαι|I respect|verb> <την άποψή σου|the view your|object>, <παρόλο που|although|connector> <διαφωνώ|I disagree|verb>. = I respect your view, although I disagree. = Sévomai tin ápopsí sou, parólo pou diafonó.
    lesson: concession
  ependysi:
    noun: επένδυση = investment = epéndysi
    gender: f
    article: η
    forms: { plural: επενδύσεις }
    example: <Χωρίς την επένδυση|without the investment|detail>, <το εργοστάσιο|the factory|subject> <θα είχε κλείσει|would have closed|verb>. = Without the investment, the factory would have closed. = Chorís tin epéndysi, to ergostásio tha eíche kleísei.
    lesson: past-conditionals
  apotelesma:
    noun: αποτέλεσμα = result = apotélesma
    gender: n
    article: το
    forms: { plural: αποτελέσματα }
    example: <Είμαστε|we are|verb> <ικανοποιημένοι|satisfied|complement> <με το αποτέλεσμα|with the result|detail>. = We are satisfied with the result. = Eímaste ikanopoiiménoi me to apotélesma.
    lesson: passive-participles
