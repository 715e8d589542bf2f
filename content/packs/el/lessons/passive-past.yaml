title: The past of verbs in -μαι
note: |
  Verbs in *-μαι* form their simple past with *-ηκα*, followed by the usual past endings: *σηκώθηκα, σηκώθηκες, σηκώθηκε, σηκωθήκαμε, σηκωθήκατε, σηκώθηκαν*. The consonants before it depend on the stem.

  | Present | Past | English |
  |---|---|---|
  | *σηκώνομαι* | *σηκώθηκα* | I got up |
  | *κοιμάμαι* | *κοιμήθηκα* | I slept |
  | *χρειάζομαι* | *χρειάστηκα* | I needed |
  | *παντρεύομαι* | *παντρεύτηκα* | I got married |
  | *σκέφτομαι* | *σκέφτηκα* | I thought |

  The same ending gives ordinary verbs a true passive. *Έχτισαν το σπίτι* is "They built the house", and *Το σπίτι χτίστηκε* is "The house was built". The doer, if named, follows *από*. In the plural, the passive can also mean "each other": *γνωριστήκαμε*, "we met".

  **Watch out:** English needs "was" or "got", but Greek uses one word. "I was born" is *γεννήθηκα*, with no *ήμουν*. A few verbs in *-μαι* do not use this ending at all, such as *έρχομαι*, whose past is *ήρθα*.
vocabulary:
  - γεννιέμαι = I am born = genniémai
  - παντρεύομαι = I get married = pantrévomai
  - σκέφτομαι = I think = skéftomai
  - χτίζω = I build = chtízo
  - γνωρίζω = I meet, I know = gnorízo
  - κουράζομαι = I get tired = kourázomai
  - χάνομαι = I get lost = chánomai
  - εκκλησία = church = ekklisía
examples:
  - <Γεννήθηκα|I was born|verb> <στη Θεσσαλονίκη|in the Thessaloniki|place>. = I was born in Thessaloniki. = Genníthika sti Thessaloníki.
  - <Η εκκλησία|the church|subject> <χτίστηκε|was built|verb> <το 1900|the 1900|time>. = The church was built in 1900. = I ekklisía chtístike to 1900.
exercises:
  today-i-got-up-at:
    choice: Σήμερα ___ στις έξι. = Today I got up at six. = Símera ___ stis éxi.
    answer: σηκώθηκα
    wrong: σήκωσα | σηκώθηκε
    why: Getting yourself up takes *-θηκα*. The active *σήκωσα* means "I lifted".
  school-was-built-last-year:
    choice: Το σχολείο ___ πέρυσι. = The school was built last year. = To scholeío ___ pérysi.
    answer: χτίστηκε
    wrong: έχτισε | χτίζεται
    why: The school did not do the building, so the verb is passive.
  where-did-you-two-meet:
    choice: Πού ___; = Where did you two meet each other? = Poú ___?
    answer: γνωριστήκατε
    wrong: γνωρίσατε | γνωρίστηκαν
    why: The plural passive form carries the meaning "each other".
  we-got-lost-in-old:
    choice: ___ στην παλιά πόλη. = We got lost in the old town. = ___ stin paliá póli.
    answer: Χαθήκαμε
    wrong: Χάσαμε | Χάθηκαν
    why: The active *χάσαμε* means that we lost something else.
  nikos-and-anna-got-married:
    gap: Ο Νίκος και η Άννα ___ το καλοκαίρι. = Nikos and Anna got married in the summer. = O Níkos kai i Ánna ___ to kalokaíri.
    answer: παντρεύτηκαν | παντρευτήκανε
    wrong: παντρεύτηκε | πάντρεψαν
    why: Verbs in *-εύομαι* take *-εύτηκα*, here in the "they" form.
  suddenly-i-remembered-her-name:
    gap: Ξαφνικά ___ το όνομά της. = Suddenly I remembered her name. = Xafniká ___ to ónomá tis.
    answer: θυμήθηκα
    wrong: θυμάμαι | θυμήθηκε
    why: Like *κοιμάμαι*, the verb *θυμάμαι* takes *-ήθηκα*.
  grandma-got-very-tired:
    gap: Η γιαγιά ___ πολύ. = Grandma got very tired. (κουράζομαι) = I giagiá ___ polý.
    answer: κουράστηκε
    wrong: κούρασε | κουράστηκα
    why: A stem in *ζ* normally gives *-στηκα*.
  book-was-written-by-doctor:
    order: The book was written by a doctor.
    answer: Το βιβλίο γράφτηκε από έναν γιατρό. | Το βιβλίο γράφτηκε από γιατρό.
    wrong: ήταν
    why: The passive is the one word *γράφτηκε*, and *από* names the doer.
  we-didnt-need-help:
    order: We didn't need help.
    answer: Δεν χρειαστήκαμε βοήθεια. | Βοήθεια δεν χρειαστήκαμε.
    wrong: χρειάστηκαν
    why: In the "we" form, the stress moves to *-ήκαμε*.
  did-you-sleep-well:
    translate: Did you sleep well? (to a friend)
    answer: (/Εσύ) κοιμήθηκες καλά; | Καλά κοιμήθηκες;
    wrong: κοιμήθηκε
    why: The past *κοιμήθηκα* takes the friendly ending *-ες*.
  she-was-born-in-athens:
    translate: She was born in Athens.
    answer: (/Αυτή/Εκείνη) γεννήθηκε στην Αθήνα. | Στην Αθήνα γεννήθηκε.
    wrong: ήταν
    why: The form *γεννήθηκε* already includes "was".
  we-got-up-early:
    translate: We got up early.
    answer: (/Εμείς) (σηκωθήκαμε/ξυπνήσαμε) νωρίς. | Νωρίς (σηκωθήκαμε/ξυπνήσαμε).
    wrong: σηκώσαμε
    why: The "we" form of *σηκώθηκα* is *σηκωθήκαμε*.
