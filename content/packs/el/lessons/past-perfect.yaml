title: 'The past perfect: είχα γράψει'
note: |
  To show that one past event came before another, use the past of *έχω* with the same fixed form as in the present perfect.

  | Singular | Plural |
  |---|---|
  | *είχα φύγει*, I had left | *είχαμε φύγει*, we had left |
  | *είχες φύγει*, you had left | *είχατε φύγει*, you had left |
  | *είχε φύγει*, he or she had left | *είχαν φύγει*, they had left |

  The tense changes the story. *Όταν έφτασα, το πλοίο έφυγε* means that I arrived and then the ferry left. *Όταν έφτασα, το πλοίο είχε φύγει* means that I missed it.

  Greek often adds *ξανα-*, "again", to the verb where English says "before": *Δεν είχα ξαναπάει*, "I had never been before".

  **Watch out:** spoken English often skips "had" when the order is obvious. In Greek, two simple pasts joined by *όταν* are heard as one event following the other.
vocabulary:
  - ξεχνάω = I forget = xechnáo
  - ξεχάσει = forgotten (after έχω) = xechásei
  - διαβατήριο = passport = diavatírio
  - ξαναπάω = I go again = xanapáo
  - μαγαζί = shop = magazí
  - κλείνω τραπέζι = I book a table = kleíno trapézi
examples:
  - <Όταν|when|connector> <έφτασα|I arrived|verb>, <το πλοίο|the ship|subject> <είχε φύγει|had left|verb>. = When I arrived, the ferry had left. = Ótan éftasa, to ploío eíche fýgei.
  - <Είχαμε κλείσει|we had booked|verb> <τραπέζι|table|object> <από το πρωί|from the morning|time>. = We had booked a table back in the morning. = Eíchame kleísei trapézi apó to proí.
exercises:
  when-we-arrived-film-had:
    choice: Όταν φτάσαμε, η ταινία ___ αρχίσει. = When we arrived, the film had begun. = Ótan ftásame, i tainía ___ archísei.
    answer: είχε
    wrong: έχει | ήταν
    why: The film began before another past event, so the helper is *είχε*.
  i-wasnt-hungry-because-i:
    choice: Δεν πεινούσα, γιατί είχα ___. = I wasn't hungry, because I had eaten. = Den peinoúsa, giatí eícha ___.
    answer: φάει
    wrong: φάω | έφαγα
    why: The helper *είχα* takes the fixed form *φάει*.
  which-sentence-says-anna-was:
    choice: Which sentence says that Anna was gone before I came?
    answer: Όταν ήρθα, η Άννα είχε φύγει.
    wrong: Όταν ήρθα, η Άννα έφυγε. | Όταν ήρθα, η Άννα έφευγε.
    why: Only *είχε φύγει* puts her departure before my arrival.
  shops-had-already-closed:
    choice: Τα μαγαζιά ___ ήδη κλείσει. = The shops had already closed. = Ta magaziá ___ ídi kleísei.
    answer: είχαν
    wrong: είχε | έχουν
    why: The subject is plural and the viewpoint is past.
  nikos-had-forgotten-his-passport:
    gap: Ο Νίκος είχε ___ το διαβατήριό του. = Nikos had forgotten his passport. = O Níkos eíche ___ to diavatírió tou.
    answer: ξεχάσει
    wrong: ξέχασε | ξεχνάει
    why: The fixed form of *ξεχνάω* is *ξεχάσει*, with *α* in its stem.
  had-you-been-greece-before:
    gap: Εσύ ___ ξαναπάει στην Ελλάδα; = Had you been to Greece before? = Esý ___ xanapáei stin Elláda?
    answer: είχες
    wrong: έχεις | ήσουν
    why: The friendly past of the helper is *είχες*.
  at-ten-children-had-already:
    gap: Στις δέκα τα παιδιά είχαν ήδη ___. = At ten the children had already fallen asleep. (κοιμάμαι) = Stis déka ta paidiá eíchan ídi ___.
    answer: κοιμηθεί
    wrong: κοιμηθούν | κοιμήθηκαν
    why: Verbs in *-μαι* have a fixed form in stressed *-εί*.
  he-had-not-told-me:
    order: He had not told me the truth.
    answer: Δεν μου είχε πει την αλήθεια.
    wrong: είπε
    why: Both *δεν* and *μου* come before *είχε πει*.
  we-had-already-bought-tickets:
    order: We had already bought the tickets.
    answer: Είχαμε ήδη αγοράσει τα εισιτήρια. | Είχαμε αγοράσει ήδη τα εισιτήρια. | Είχαμε αγοράσει τα εισιτήρια ήδη. | Ήδη είχαμε αγοράσει τα εισιτήρια.
    wrong: έχουμε
    why: The word *ήδη* can stand between the helper and the fixed form.
  i-had-seen-film:
    translate: I had seen the film.
    answer: (/Εγώ) (/την) είχα δει την ταινία. | Την ταινία την είχα δει.
    wrong: είδα | έχω
    why: Use *είχα* with the fixed form *δει*.
  they-had-not-paid:
    translate: They had not paid.
    answer: (/Αυτοί/Αυτές/Εκείνοι/Εκείνες) δεν (είχαν/είχανε) πληρώσει.
    wrong: πλήρωσαν
    why: The negative precedes the helper *είχαν*.
  lesson-had-finished:
    translate: The lesson had finished.
    answer: Το μάθημα είχε τελειώσει. | Είχε τελειώσει το μάθημα.
    wrong: έχει
    why: The past helper *είχε* gives "had".
