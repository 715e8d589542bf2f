title: Precise links with ο οποίος
note: |
  Everyday Greek links clauses with *που*. Careful speech and writing also use *ο οποίος, η οποία, το οποίο*, which shows exactly which noun is meant. Both of its words decline.

  It takes its **gender and number** from the noun it describes, but its **case** from its job in its own clause.

  | Job | Greek | English |
  |---|---|---|
  | subject | *ο φίλος ο οποίος ήρθε* | the friend who came |
  | object | *ο φίλος τον οποίο είδα* | the friend whom I saw |
  | after a preposition | *η πόλη στην οποία μένω* | the city in which I live |
  | owner | *η κυρία της οποίας ο γιος ήρθε* | the lady whose son came |

  The plural is *οι οποίοι, οι οποίες, τα οποία*, with the genitive *των οποίων*.

  **Watch out:** English can leave a preposition at the end, as in "the company I work for". Greek puts it first, and *που* cannot follow it: *η εταιρεία για την οποία δουλεύω*.
vocabulary:
  - ο οποίος = who, which = o opoíos
  - εταιρεία = company = etaireía
  - συνάδελφος = colleague = synádelfos
  - λόγος = reason = lógos
  - θέμα = topic, matter = théma
  - συγγραφέας = author = syngraféas
  - γιος = son = gios
examples:
  - <Αυτή|this|subject> <είναι|is|verb> <η εταιρεία|the company|complement> <στην οποία|in the which|connector> <δουλεύω|I work|verb>. = This is the company where I work. = Aftí eínai i etaireía stin opoía doulévo.
  - <Ο συνάδελφος|the colleague|subject> <με τον οποίο|with the whom|connector> <μίλησα|I spoke|verb> <έφυγε|left|verb>. = The colleague I spoke with has left. = O synádelfos me ton opoío mílisa éfyge.
exercises:
  town-in-which-i-was:
    choice: Η πόλη στην ___ γεννήθηκα είναι μικρή. = The town in which I was born is small. = I póli stin ___ genníthika eínai mikrí.
    answer: οποία
    wrong: οποίο | που
    why: The pronoun is feminine like *πόλη*, and *που* cannot follow a preposition.
  i-spoke-with-doctor-who:
    choice: Μίλησα με τον γιατρό, ___ ήταν πολύ καλός. = I spoke with the doctor, who was very good. = Mílisa me ton giatró, ___ ítan polý kalós.
    answer: ο οποίος
    wrong: τον οποίο | του οποίου
    why: In its own clause the pronoun is the subject of *ήταν*.
  friends-with-whom-i-travelled:
    choice: Οι φίλοι με ___ ταξίδεψα μένουν εδώ. = The friends with whom I travelled live here. = Oi fíloi me ___ taxídepsa ménoun edó.
    answer: τους οποίους
    wrong: οι οποίοι | των οποίων
    why: The preposition *με* takes the accusative plural.
  she-lady-whose-son-works:
    choice: Είναι η κυρία ___ ο γιος δουλεύει εδώ. = She is the lady whose son works here. = Eínai i kyría ___ o gios doulévei edó.
    answer: της οποίας
    wrong: του οποίου | την οποία
    why: For "whose", use the genitive in the gender of the owner.
  reason-why-i-left:
    gap: Αυτός είναι ο λόγος για τον ___ έφυγα. = That is the reason why I left. = Aftós eínai o lógos gia ton ___ éfyga.
    answer: οποίο | οποίον
    wrong: οποίος | οποίου
    why: After *για*, the masculine pronoun is in the accusative.
  matters-we-spoke-about-old:
    gap: Τα θέματα για ___ οποία μιλήσαμε είναι παλιά. = The matters we spoke about are old. = Ta thémata gia ___ opoía milísame eínai paliá.
    answer: τα
    wrong: την | το
    why: The noun *θέματα* is neuter plural, so the form is *τα οποία*.
  he-author-whose-books-i:
    gap: Είναι ο συγγραφέας του ___ τα βιβλία διαβάζω. = He is the author whose books I read. = Eínai o syngraféas tou ___ ta vivlía diavázo.
    answer: οποίου
    wrong: οποίων | οποίο
    why: The pronoun agrees with the one author, not with his books.
  house-in-which-we-used:
    order: the house in which we used to live
    answer: το σπίτι στο οποίο μέναμε
    wrong: οποία
    why: The preposition *σε* joins the article to give *στο οποίο*.
  i-know-woman-you-talking:
    order: I know the woman you are talking about.
    answer: Ξέρω τη γυναίκα για την οποία μιλάς.
    wrong: οποίο
    why: The preposition *για* moves to the front of the clause.
  village-from-which-i-left:
    translate: the village from which I left
    answer: το χωριό (από/απ') (το οποίο/όπου) έφυγα
    wrong: που | οποία
    why: Neuter *χωριό* takes *το οποίο* after *από*.
  friend-with-whom-i-work:
    translate: the friend with whom I work (a man)
    answer: ο φίλος με τον (οποίο/οποίον) (δουλεύω/εργάζομαι/συνεργάζομαι) | ο φίλος που (δουλεύω/εργάζομαι/συνεργάζομαι) μαζί του
    wrong: οποίος
    why: The friend is in the subject form, but the pronoun is accusative after *με*.
  taverna-in-which-we-ate:
    translate: the taverna in which we ate (use οποίος)
    answer: η ταβέρνα στην οποία φάγαμε
    wrong: στο | οποίο
    why: Feminine *ταβέρνα* gives *στην οποία*.
