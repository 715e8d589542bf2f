title: Participles in -μένος
note: |
  The participle in *-μένος* describes the state that an action leaves behind. It agrees with its noun like any adjective. You can usually predict it from the passive past.

  | Passive past | Participle | English |
  |---|---|---|
  | *πληρώθηκα* | *πληρωμένος* | paid |
  | *κουράστηκα* | *κουρασμένος* | tired |
  | *γράφτηκα* | *γραμμένος* | written |
  | *φτιάχτηκα* | *φτιαγμένος* | made |
  | *παντρεύτηκα* | *παντρεμένος* | married |

  So *θ* drops out, *στ* becomes *σ*, *φτ* becomes *μ* and *χτ* becomes *γ*. The stress falls on *-μέ-*. A participle can follow *είμαι* or stand before a noun, as in *ένα σπασμένο ποτήρι*, "a broken glass".

  **Watch out:** English "the door was locked" can be an event or a state. Greek makes you choose. *Η πόρτα κλειδώθηκε στις δέκα* reports the event. *Η πόρτα ήταν κλειδωμένη* describes how you found it. Nor is this the form for the ordinary perfect, which stays *έχω κλειδώσει*.
tip: Greek menus must say when an ingredient was frozen. Look for the participle *κατεψυγμένο*, often shortened to *κατ.* or shown by an asterisk beside the squid or fish.
vocabulary:
  - κλειδώνω = I lock = kleidóno
  - φτιάχνω = I make = ftiáchno
  - σπασμένος = broken = spasménos
  - κουρασμένος = tired = kourasménos
  - παντρεμένος = married = pantreménos
  - γραμμένος = written = gramménos
  - μέσα σε = within = mésa se
  - στα ελληνικά = in Greek = sta elliniká
  - ξύλο = wood = xýlo
  - γράμμα = letter = grámma
examples:
  - <Η πόρτα|the door|subject> <ήταν|was|verb> <κλειδωμένη|locked|complement>. = The door was locked. = I pórta ítan kleidoméni.
  - <Το τραπέζι|the table|subject> <είναι|is|verb> <φτιαγμένο|made|complement> <από ξύλο|from wood|detail>. = The table is made of wood. = To trapézi eínai ftiagméno apó xýlo.
exercises:
  eleni-very-tired:
    choice: Η Ελένη είναι πολύ ___. = Eleni is very tired. = I Eléni eínai polý ___.
    answer: κουρασμένη
    wrong: κουρασμένος | κουράστηκε
    why: The participle describes her state and is feminine.
  bill-already-paid:
    choice: Ο λογαριασμός είναι ήδη ___. = The bill is already paid. = O logariasmós eínai ídi ___.
    answer: πληρωμένος
    wrong: πληρώσει | πληρώνοντας
    why: A resulting state after *είναι* takes *-μένος*.
  house-was-built-within-year:
    choice: Το σπίτι ___ μέσα σε έναν χρόνο. = The house was built within a year. = To spíti ___ mésa se énan chróno.
    answer: χτίστηκε
    wrong: χτισμένο | έχτισε
    why: This reports the event of building, so use the passive past.
  have-you-locked-car:
    choice: Έχεις ___ το αυτοκίνητο; = Have you locked the car? = Écheis ___ to aftokínito?
    answer: κλειδώσει
    wrong: κλειδωμένος | κλειδώνοντας
    why: The ordinary perfect takes the fixed form in *-ει*.
  letter-written-in-greek:
    gap: Το γράμμα είναι ___ στα ελληνικά. = The letter is written in Greek. = To grámma eínai ___ sta elliniká.
    answer: γραμμένο
    wrong: γραμμένη | γράψει
    why: The *φ* of *γράφω* becomes *μ*, and *γράμμα* is neuter.
  my-sisters-married:
    gap: Οι αδερφές μου είναι ___. = My sisters are married. = Oi aderfés mou eínai ___.
    answer: παντρεμένες
    wrong: παντρεμένοι | παντρεύτηκαν
    why: The participle is feminine plural, like *αδερφές*.
  i-found-lost-keys:
    gap: Βρήκα τα ___ κλειδιά. = I found the lost keys. (χάθηκα) = Vríka ta ___ kleidiá.
    answer: χαμένα
    wrong: χαμένο | χάθηκαν
    why: The *θ* of *χάθηκα* drops out, and the ending is neuter plural.
  we-found-window-broken:
    order: We found the window broken.
    answer: Βρήκαμε το παράθυρο σπασμένο. | Βρήκαμε σπασμένο το παράθυρο.
    wrong: σπασμένη
    why: The participle gives the state of neuter *παράθυρο*.
  soup-made-with-fish:
    order: The soup is made with fish.
    answer: Η σούπα είναι φτιαγμένη με ψάρι. | Είναι φτιαγμένη με ψάρι η σούπα.
    wrong: φτιαγμένο
    why: The participle agrees with the soup, not with the fish.
  we-are-tired:
    translate: We are tired. (use a participle)
    answer: (/Εμείς) είμαστε (κουρασμένοι/κουρασμένες).
    wrong: κουρασμένος
    why: A plural subject needs a plural participle.
  room-locked:
    translate: The room is locked.
    answer: Το δωμάτιο είναι κλειδωμένο. | Είναι κλειδωμένο το δωμάτιο.
    wrong: κλειδώθηκε
    why: This is a state, so use *είναι* and the neuter participle.
  tickets-paid:
    translate: The tickets are paid. (use a participle)
    answer: Τα εισιτήρια είναι πληρωμένα. | Είναι πληρωμένα τα εισιτήρια.
    wrong: πληρωμένο | πληρώσει
    why: Neuter plural *εισιτήρια* takes *πληρωμένα*.
