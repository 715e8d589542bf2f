title: 'In, to and from: σε and από'
note: |
  One small word, *σε* (se), covers "in", "at", "on" and "to". Its partner *από* (apó) means "from". Both are followed by the accusative, the object form.

  Before "the", *σε* joins the article to make one word. *Από* stays separate.

  | Gender | In, at, to | From |
  |---|---|---|
  | masculine | *στον σταθμό* (ston stathmó) | *από τον σταθμό* (apó ton stathmó) |
  | feminine | *στην Αθήνα* (stin Athína) | *από την Αθήνα* (apó tin Athína) |
  | neuter | *στο σπίτι* (sto spíti) | *από το σπίτι* (apó to spíti) |

  The feminine shortens to *στη* (sti) wherever *την* (tin) would shorten: *στη θάλασσα* (sti thálassa), "at the sea". There is no joining before "a": *σε μια ταβέρνα* (se mia tavérna), "in a taverna".

  **Unlike English**, the verb tells you whether someone is in a place or moving to it.

  **Watch out:** place names keep their article. Greek says "I am from the England", *Είμαι από την Αγγλία* (Eímai apó tin Anglía).
vocabulary:
  - σε = in, at, on, to = se
  - από = from = apó
  - στον = in the, to the (masculine) = ston
  - στην = in the, to the (feminine) = stin
  - στη = in the, to the (feminine, short form) = sti
  - στο = in the, to the (neuter) = sto
  - σταθμό = station (object) = stathmó
  - Αγγλία = England = Anglía
  - Καναδά = Canada (object) = Kanadá
  - τραπέζι = table = trapézi
  - ξενοδοχείο = hotel = xenodocheío
  - Κρήτη = Crete = Kríti
examples:
  - <Μένω|I live|verb> <στην Αθήνα|in the Athens|place>. = I live in Athens. = Méno stin Athína.
  - <Ο Κώστας|the Kostas|subject> <είναι|is|verb> <από την Κρήτη|from the Crete|place>. = Kostas is from Crete. = O Kóstas eínai apó tin Kríti.
exercises:
  we-live-in-greece:
    choice: Μένουμε ___ Ελλάδα. = We live in Greece. = Ménoume ___ Elláda.
    answer: στην
    wrong: στο | στον
    why: Greece is feminine, and *σε* (se) plus *την* (tin) gives *στην* (stin).
  key-on-table:
    choice: Το κλειδί είναι ___ τραπέζι. = The key is on the table. = To kleidí eínai ___ trapézi.
    answer: στο
    wrong: στον | στην
    why: The noun *τραπέζι* (trapézi) is neuter, so *σε* (se) joins *το* (to).
  i-at-station:
    choice: Είμαι ___ σταθμό. = I am at the station. = Eímai ___ stathmó.
    answer: στον
    wrong: στην | στη
    why: The station, *ο σταθμός* (o stathmós), is masculine and takes *στον* (ston).
  i-from-england:
    choice: Είμαι από ___ Αγγλία. = I am from England. = Eímai apó ___ Anglía.
    answer: την
    wrong: η | στην
    why: After *από* (apó), the article is in the accusative.
  anna-works-in-london:
    gap: Η Άννα δουλεύει ___ Λονδίνο. = Anna works in London. = I Ánna doulévei ___ Londíno.
    answer: στο
    wrong: σε | στην
    why: London is neuter and keeps its article, so use *στο* (sto).
  he-from-canada:
    gap: Είναι ___ τον Καναδά. = He is from Canada. = Eínai ___ ton Kanadá.
    answer: από | απ'
    wrong: σε | στον
    why: Origin is shown by *από* (apó), which stays a separate word.
  i-work-in-taverna:
    gap: Δουλεύω ___ μια ταβέρνα. = I work in a taverna. = Doulévo ___ mia tavérna.
    answer: σε
    wrong: στη | στην
    why: Before "a", *σε* (se) does not change.
  my-bag-at-hotel:
    order: My bag is at the hotel.
    answer: Η τσάντα μου είναι στο ξενοδοχείο. | Είναι στο ξενοδοχείο η τσάντα μου. | Στο ξενοδοχείο είναι η τσάντα μου.
    wrong: σε
    why: The word *στο* (sto) holds both "at" and "the".
  eleni-from-athens:
    order: Eleni is from Athens.
    answer: Η Ελένη είναι από την Αθήνα. | Είναι από την Αθήνα η Ελένη. | Από την Αθήνα είναι η Ελένη.
    wrong: στην
    why: The subject takes *η* (i), while the place after *από* (apó) takes *την* (tin).
  i-live-in-crete:
    translate: I live in Crete.
    answer: (/Εγώ) (μένω/ζω) στην Κρήτη. | Στην Κρήτη (μένω/ζω).
    wrong: σε | στο
    why: Crete is feminine, and *στην* (stin) keeps its last letter before *κ* (k).
  we-from-london:
    translate: We are from London.
    answer: (/Εμείς) είμαστε (από/απ') το Λονδίνο. | (Από/Απ') το Λονδίνο είμαστε.
    wrong: στο | την
    why: The city keeps its neuter article after *από* (apó).
  child-in-house:
    translate: The child is in the house.
    answer: Το παιδί είναι (/μέσα) στο σπίτι. | Είναι (/μέσα) στο σπίτι το παιδί. | Στο σπίτι είναι το παιδί.
    wrong: σε | στη
    why: Before neuter *σπίτι* (spíti), "in the" is the single word *στο* (sto).
