level: A2
words:
  taxidi:
    noun: ταξίδι = journey, trip = taxídi
    gender: n
    article: το
    forms: { plural: ταξίδια }
    example: <Πώς|how|question> <ήταν|was|verb> <το ταξίδι|the journey|subject>; = How was the trip? = Pós ítan to taxídi?
    lesson: imperfect
  diakopes:
    noun: διακοπές = holidays = diakopés
    gender: f
    article: οι
    note: The singular *διακοπή* is an interruption, such as a power cut.
    example: <Πήγαμε|we went|verb> <διακοπές|holidays|detail> <στη Νάξο|to the Naxos|place>. = We went to Naxos on holiday. = Pígame diakopés sti Náxo.
    lesson: irregular-past
  ploio:
    noun: πλοίο = ship, ferry = ploío
    gender: n
    article: το
    forms: { plural: πλοία }
    example: <Το πλοίο|the ship|subject> <θα φτάσει|will arrive|verb> <το μεσημέρι|the midday|time>. = The ferry will arrive at midday. = To ploío tha ftásei to mesiméri.
    lesson: simple-future
  limani:
    noun: λιμάνι = port, harbour = limáni
    gender: n
    article: το
    forms: { plural: λιμάνια }
    example: <Σας|you|object> <περιμένω|I wait for|verb> <στο λιμάνι|at the port|place>. = I'm waiting for you at the port. = Sas periméno sto limáni.
    lesson: object-pronouns
  aerodromio:
    noun: αεροδρόμιο = airport = aerodrómio
    gender: n
    article: το
    forms: { plural: αεροδρόμια }
    example: <Μην|do not|negation> <έρθεις|you come|verb> <στο αεροδρόμιο|to the airport|place>. = Don't come to the airport. = Min értheis sto aerodrómio.
    lesson: negation-with-min
  ptisi:
    noun: πτήση = flight = ptísi
    gender: f
    article: η
    forms: { plural: πτήσεις }
    example: <Χάσαμε|we missed|verb> <την πτήση μας|the flight our|object>. = We missed our flight. = Chásame tin ptísi mas.
    lesson: simple-past
  valitsa:
    noun: βαλίτσα = suitcase = valítsa
    gender: f
    article: η
    forms: { plural: βαλίτσες }
    example: <Δώσε|give|verb> <μου|to me|recipient> <τη βαλίτσα σου|the suitcase your|object>. = Give me your suitcase. = Dóse mou ti valítsa sou.
    lesson: imperative
  diavatirio:
    noun: διαβατήριο = passport = diavatírio
    gender: n
    article: το
    forms: { plural: διαβατήρια }
    example: <Μπορώ|I can|verb> <να δω|that I see|verb> <το διαβατήριό σας|the passport your|object>; = May I see your passport? = Boró na do to diavatírió sas?
    lesson: na-aspect
  chartis:
    noun: χάρτης = map = chártis
    gender: m
    article: ο
    forms: { plural: χάρτες }
    example: <Έχετε|you have|verb> <έναν χάρτη του νησιού|a map of the island|object>; = Do you have a map of the island? = Échete énan chárti tou nisioú?
    lesson: genitive
  stasi:
    noun: στάση = stop = stási
    gender: f
    article: η
    forms: { plural: στάσεις }
    example: <Πού|where|question> <είναι|is|verb> <η στάση του λεωφορείου|the stop of the bus|subject>; = Where is the bus stop? = Poú eínai i stási tou leoforeíou?
    lesson: genitive
  odos:
    noun: οδός = street (in addresses) = odós
    gender: f
    article: η
    forms: { plural: οδοί }
    note: Feminine despite its ending, as are *είσοδος* and *έξοδος*.
    example: <Στρίψτε|turn|verb> <στην οδό Ερμού|into the street of Hermes|place>. = Turn into Ermou Street. = Strípste stin odó Ermoú.
    lesson: imperative
  vouno:
    noun: βουνό = mountain = vounó
    gender: n
    article: το
    forms: { plural: βουνά }
    example: <Ο Όλυμπος|the Olympus|subject> <είναι|is|verb> <το πιο ψηλό βουνό της Ελλάδας|the most high mountain of the Greece|complement>. = Olympus is the highest mountain in Greece. = O Ólympos eínai to pio psiló vounó tis Elládas.
    lesson: comparatives
  kairos:
    noun: καιρός = weather, time = kairós
    gender: m
    article: ο
    forms: { plural: καιροί }
    example: <Ο καιρός|the weather|subject> <είναι|is|verb> <καλύτερος|better|complement> <σήμερα|today|time>. = The weather is better today. = O kairós eínai kalýteros símera.
    lesson: comparatives
  ilios:
    noun: ήλιος = sun = ílios
    gender: m
    article: ο
    forms: { plural: ήλιοι }
    example: <Μην|do not|negation> <κάθεσαι|you sit|verb> <στον ήλιο|in the sun|place>. = Don't sit in the sun. = Min káthesai ston ílio.
    lesson: negation-with-min
  vrochi:
    noun: βροχή = rain = vrochí
    gender: f
    article: η
    forms: { plural: βροχές }
    example: <Σταμάτησε|stopped|verb> <η βροχή|the rain|subject>. = The rain has stopped. = Stamátise i vrochí.
    lesson: simple-past
  aeras:
    noun: αέρας = air, wind = aéras
    gender: m
    article: ο
    forms: { plural: αέρηδες }
    example: <Χτες|yesterday|time> <είχε|it had|verb> <πολύ αέρα|much wind|object>. = It was very windy yesterday. = Chtes eíche polý aéra.
    lesson: imperfect
  ekklisia:
    noun: εκκλησία = church = ekklisía
    gender: f
    article: η
    forms: { plural: εκκλησίες }
    example: <Είδαμε|we saw|verb> <μια παλιά εκκλησία|an old church|object>. = We saw an old church. = Eídame mia paliá ekklisía.
    lesson: irregular-past
  mouseio:
    noun: μουσείο = museum = mouseío
    gender: n
    article: το
    forms: { plural: μουσεία }
    example: <Η είσοδος του μουσείου|the entrance of the museum|subject> <είναι|is|verb> <εκεί|there|place>. = The museum entrance is over there. = I eísodos tou mouseíou eínai ekeí.
    lesson: genitive
  volta:
    noun: βόλτα = stroll, ride = vólta
    gender: f
    article: η
    forms: { plural: βόλτες }
    example: <Θα πηγαίνουμε|we will go|verb> <βόλτα|stroll|detail> <κάθε βράδυ|every evening|time>. = We'll go for a walk every evening. = Tha pigaínoume vólta káthe vrády.
    lesson: future-aspect
  chora:
    noun: χώρα = country = chóra
    gender: f
    article: η
    forms: { plural: χώρες }
    note: On many islands, *η Χώρα* is also the name of the main town.
    example: <Από ποια χώρα|from which country|question> <έρχεστε|you come|verb>; = Which country do you come from? = Apó poia chóra ércheste?
    lesson: verbs-in-mai
