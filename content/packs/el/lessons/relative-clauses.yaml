title: 'Who, which and that: που'
note: |
  One unchanging word, *που*, links a description to a noun. It covers "who", "which" and "that", for people and things of any gender or number.

  | Greek | English |
  |---|---|
  | *η γυναίκα που μένει εδώ* | the woman who lives here |
  | *τα βιβλία που αγόρασα* | the books that I bought |
  | *το χωριό που γεννήθηκα* | the village where I was born |
  | *τη μέρα που ήρθες* | the day when you came |

  When there is no noun, "what" is *αυτό που*: *Αυτό που λες είναι σωστό*. For "whatever", use *ό,τι*, written with a comma inside it, and for "whoever", use *όποιος*.

  Do not confuse *που* with the question words *πού*, "where?", and *ποιος*, "who?".

  **Watch out:** English can drop the link, as in "the film I saw". Greek never can: *η ταινία που είδα*.
vocabulary:
  - που = who, which, that = pou
  - αυτό που = what, the thing that = aftó pou
  - όποιος = whoever = ópoios
  - κοπέλα = young woman = kopéla
  - φαγητό = food = fagitó
  - δίπλα = next door, beside = dípla
examples:
  - <Η ταινία|the film|subject> <που|that|connector> <είδαμε|we saw|verb> <ήταν|was|verb> <ωραία|lovely|complement>. = The film we saw was lovely. = I tainía pou eídame ítan oraía.
  - <Έχω|I have|verb> <έναν φίλο|a friend|object> <που|who|connector> <μένει|lives|verb> <στην Κύπρο|in the Cyprus|place>. = I have a friend who lives in Cyprus. = Écho énan fílo pou ménei stin Kýpro.
exercises:
  young-woman-who-lives-next:
    choice: Η κοπέλα ___ μένει δίπλα είναι γιατρός. = The young woman who lives next door is a doctor. = I kopéla ___ ménei dípla eínai giatrós.
    answer: που
    wrong: ποια | πού
    why: The link is unstressed *που*. The other two ask questions.
  i-found-keys-you-lost:
    choice: Βρήκα τα κλειδιά ___ έχασες. = I found the keys you lost. = Vríka ta kleidiá ___ échases.
    answer: που
    wrong: τι | ποια
    why: English omits "that" here, but Greek needs *που*.
  what-i-want-coffee:
    choice: ___ που θέλω είναι ένας καφές. = What I want is a coffee. = ___ pou thélo eínai énas kafés.
    answer: Αυτό
    wrong: Τι | Ποιο
    why: When "what" means "the thing that", it is *αυτό που*.
  whoever-wants-can-come:
    choice: ___ θέλει μπορεί να έρθει. = Whoever wants to can come. = ___ thélei boreí na érthei.
    answer: Όποιος
    wrong: Ποιος | Που
    why: With no noun before it, "whoever" is *όποιος*.
  you-remember-day-we-met:
    gap: Θυμάσαι τη μέρα ___ γνωριστήκαμε; = Do you remember the day we met? = Thymásai ti méra ___ gnoristíkame?
    answer: που | όπου | κατά την οποία
    wrong: πότε | πού
    why: After a noun of time, *που* does the work of "when".
  friends-who-live-in-athens:
    gap: Οι φίλοι που ___ στην Αθήνα θα έρθουν αύριο. = The friends who live in Athens will come tomorrow. (μένω) = Oi fíloi pou ___ stin Athína tha érthoun ávrio.
    answer: (μένουν/μένουνε)
    wrong: μένει | μένουμε
    why: The word *που* does not change, but the verb agrees with *οι φίλοι*.
  not-what-i-said:
    gap: Δεν είναι αυτό ___ είπα. = That is not what I said. = Den eínai aftó ___ eípa.
    answer: που | το οποίο
    wrong: τι | πώς
    why: The phrase *αυτό που* means "the thing that".
  food-you-cooked-was-lovely:
    order: The food you cooked was lovely.
    answer: Το φαγητό που μαγείρεψες ήταν ωραίο. | Ήταν ωραίο το φαγητό που μαγείρεψες. | Ωραίο ήταν το φαγητό που μαγείρεψες.
    wrong: τι
    why: The clause with *που* follows its noun directly.
  i-know-taverna-has-fish:
    order: I know a taverna that has fish.
    answer: Ξέρω μια ταβέρνα που έχει ψάρι. | Ξέρω ταβέρνα που έχει ψάρι.
    wrong: ποια
    why: The same *που* serves for things as for people.
  book-i-reading:
    translate: the book I am reading
    answer: το βιβλίο (που/το οποίο) διαβάζω
    wrong: πού
    why: Greek must include *που*, although English leaves it out.
  i-have-sister-who-speaks:
    translate: I have a sister who speaks Greek.
    answer: (/Εγώ) έχω (μια/μία) (αδερφή/αδελφή) (που/η οποία) (μιλάει/μιλά) ελληνικά.
    wrong: ποια
    why: The "who" that describes a noun is *που*.
  house-we-bought:
    translate: the house we bought
    answer: το σπίτι (που/το οποίο) (αγοράσαμε/πήραμε)
    wrong: τι
    why: Link the noun to its description with *που*.
