title: The simple past
note: |
  For a completed event, take the simple stem that you use after *θα* and add the past endings. The stress moves to the third syllable from the end.

  | Person | Bought | Wrote |
  |---|---|---|
  | *εγώ* | *αγόρασα* | *έγραψα* |
  | *εσύ* | *αγόρασες* | *έγραψες* |
  | *αυτός, αυτή* | *αγόρασε* | *έγραψε* |
  | *εμείς* | *αγοράσαμε* | *γράψαμε* |
  | *εσείς* | *αγοράσατε* | *γράψατε* |
  | *αυτοί, αυτές* | *αγόρασαν* | *έγραψαν* |

  If a form would have only two syllables, Greek adds *έ-* at the front to carry the stress. Verbs in *-άω* follow the same rule with their own stem: *θα μιλήσω* gives *μίλησα*.

  **Unlike English**, questions and negatives need no "did": *Δεν πλήρωσα*, "I didn't pay". This tense also covers fresh news, where English uses "have": *Φτάσαμε* can mean "We arrived" or "We have arrived".

  **Watch out:** the extra *έ-* disappears in the "we" and plural "you" forms, which are long enough without it.
vocabulary:
  - χτες = yesterday = chtes
  - φτάνω = I arrive = ftáno
  - χάνω = I lose, I miss = cháno
  - πλοίο = ship, ferry = ploío
  - τελειώνω = I finish = teleióno
  - μάθημα = lesson = máthima
examples:
  - <Χτες|yesterday|time> <αγόρασα|I bought|verb> <ένα βιβλίο|a book|object>. = Yesterday I bought a book. = Chtes agórasa éna vivlío.
  - <Το πλοίο|the ship|subject> <έφτασε|arrived|verb> <νωρίς|early|time>. = The ferry arrived early. = To ploío éftase norís.
exercises:
  yesterday-i-spoke-with-nikos:
    choice: Χτες ___ με τον Νίκο. = Yesterday I spoke with Nikos. = Chtes ___ me ton Níko.
    answer: μίλησα
    wrong: μιλήσω | μίλησε
    why: The past "I" ending is *-α*, with the stress three syllables from the end.
  anna-lost-her-keys:
    choice: Η Άννα ___ τα κλειδιά της. = Anna lost her keys. = I Ánna ___ ta kleidiá tis.
    answer: έχασε
    wrong: χάσει | έχασα
    why: The stem is short, so *έ-* is added to carry the stress.
  we-arrived-at-ten:
    choice: ___ στις δέκα. = We arrived at ten. = ___ stis déka.
    answer: Φτάσαμε
    wrong: Έφτασαν | Φτάσουμε
    why: The ending *-αμε* makes three syllables, so no *έ-* is needed.
  did-you-pay-bill:
    choice: ___ τον λογαριασμό; = Did you pay the bill? (to a friend) = ___ ton logariasmó?
    answer: Πλήρωσες
    wrong: Πληρώσεις | Πλήρωσε
    why: The friendly past ending is *-ες*.
  lesson-finished-at-six:
    gap: Το μάθημα ___ στις έξι. = The lesson finished at six. (τελειώνω) = To máthima ___ stis éxi.
    answer: τελείωσε | τέλειωσε
    wrong: τελειώσει | τελειώνει
    why: The *ν* becomes *σ*, and "it" takes the past ending *-ε*.
  my-friends-bought-house:
    gap: Οι φίλοι μου ___ ένα σπίτι. = My friends bought a house. (αγοράζω) = Oi fíloi mou ___ éna spíti.
    answer: αγόρασαν | αγοράσανε
    wrong: αγοράσουν | αγόρασε
    why: The past ending for "they" is *-αν*.
  i-wrote-you-message:
    gap: Σου ___ ένα μήνυμα. = I wrote you a message. = Sou ___ éna mínyma.
    answer: έγραψα
    wrong: γράψω | έγραψε
    why: The short stem of *γράψω* needs *έ-* in front.
  we-missed-bus:
    order: We missed the bus.
    answer: Χάσαμε το λεωφορείο. | Το λεωφορείο χάσαμε.
    wrong: χάσουμε
    why: The past "we" form ends in *-αμε*.
  kostas-didnt-phone:
    order: Kostas didn't phone.
    answer: Ο Κώστας δεν τηλεφώνησε. | Δεν τηλεφώνησε ο Κώστας.
    wrong: τηλεφωνήσει
    why: Put *δεν* before the past form, with no word for "did".
  i-opened-window:
    translate: I opened the window.
    answer: (/Εγώ) άνοιξα το παράθυρο.
    wrong: ανοίξω
    why: The stem of *ανοίξω* takes *-α*, and the stress moves back.
  we-cooked-fish-yesterday:
    translate: We cooked fish yesterday.
    answer: (/Εμείς) (μαγειρέψαμε/φτιάξαμε) (ψάρι/ψάρια) (χτες/χθες/εχθές/εχτές). | (Χτες/Χθες/Εχθές/Εχτές) (/εμείς) (μαγειρέψαμε/φτιάξαμε) (ψάρι/ψάρια).
    wrong: μαγειρέψουμε
    why: Verbs in *-εύω* have a simple stem in *-εψ-*, here with *-αμε*.
  she-closed-door:
    translate: She closed the door.
    answer: (/Αυτή/Εκείνη) έκλεισε την πόρτα.
    wrong: κλείσει
    why: The form needs *έ-* to have three syllables.
