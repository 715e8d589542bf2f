title: 'While doing: the form in -οντας'
note: |
  To say how or when someone does something, Greek can add a second action with an unchanging form built on the present stem.

  | Verb | Form | English |
  |---|---|---|
  | *τρέχω* | *τρέχοντας* | running |
  | *φεύγω* | *φεύγοντας* | on leaving |
  | *μιλάω* | *μιλώντας* | by speaking |
  | *ακούω* | *ακούγοντας* | while listening |

  Write *-ώντας* when the ending is stressed and *-οντας* when it is not. Like *ακούω*, the verbs *λέω* and *τρώω* add *γ*.

  Its subject is the subject of the main verb. The negative is *μη* or *μην*, and pronouns follow it: *βλέποντάς τον*. For an earlier action, use *έχοντας* with the fixed form: *έχοντας τελειώσει*, "having finished".

  **Watch out:** this is far narrower than English "-ing". It is never a noun and never follows *είμαι*. When someone else does the second action, use *να*: *Τον είδα να τρέχει*, "I saw him running".
vocabulary:
  - τρέχω = I run = trécho
  - περπατάω = I walk = perpatáo
  - γελάω = I laugh = geláo
  - τραγουδάω = I sing = tragoudáo
  - έμαθα = I learned = ématha
  - βγαίνω = I go out = vgaíno
  - τίποτα = nothing = típota
examples:
  - <Έμαθα|I learned|verb> <ελληνικά|Greek|object> <βλέποντας ταινίες|watching films|detail>. = I learned Greek by watching films. = Ématha elliniká vlépontas tainíes.
  - <Φεύγοντας|leaving|time>, <κλείσε|close|verb> <την πόρτα|the door|object>. = Close the door as you leave. = Févgontas, kleíse tin pórta.
exercises:
  child-came-running:
    choice: Το παιδί ήρθε ___. = The child came running. = To paidí írthe ___.
    answer: τρέχοντας
    wrong: τρεχώντας | τρέξει
    why: The verb *τρέχω* is stressed on its stem, so the ending is *-οντας*.
  i-like-walking:
    choice: Μου αρέσει ___. = I like walking. = Mou arései ___.
    answer: να περπατάω
    wrong: περπατώντας | περπατάω
    why: An activity that you like needs *να*, since the form in *-ώντας* is never a noun.
  not-knowing-what-say-i:
    choice: ___ ξέροντας τι να πω, δεν είπα τίποτα. = Not knowing what to say, I said nothing. = ___ xérontas ti na po, den eípa típota.
    answer: Μην
    wrong: Δεν | Όχι
    why: This form is negated with *μην*.
  i-heard-anna-singing:
    choice: Άκουσα την Άννα ___. = I heard Anna singing. (Anna sang) = Ákousa tin Ánna ___.
    answer: να τραγουδάει
    wrong: τραγουδώντας | να τραγουδάω
    why: The singer is not the subject of *άκουσα*, so use *να*.
  you-learn-by-asking:
    gap: Μαθαίνεις ___. = You learn by asking. (ρωτάω) = Mathaíneis ___.
    answer: ρωτώντας
    wrong: ρωτάς | ρωτήσει
    why: Verbs in *-άω* take the stressed ending *-ώντας*.
  i-cook-while-listening-music:
    gap: Μαγειρεύω ___ μουσική. = I cook while listening to music. (one word) = Mageirévo ___ mousikí.
    answer: ακούγοντας
    wrong: ακούω | ακούσει
    why: The verb *ακούω* adds *γ* before *-οντας*.
  having-finished-work-she-went:
    gap: ___ τελειώσει τη δουλειά, πήγε στο σπίτι. = Having finished the work, she went home. = ___ teleiósei ti douleiá, píge sto spíti.
    answer: Έχοντας
    wrong: Είχε | Έχει
    why: An earlier action takes *έχοντας* with the fixed form.
  coming-out-metro-i-saw:
    order: Coming out of the metro, I saw Nikos.
    answer: Βγαίνοντας από το μετρό, είδα τον Νίκο. | Είδα τον Νίκο βγαίνοντας από το μετρό.
    wrong: ήμουν
    why: The subject of *βγαίνοντας* is the same "I" as that of *είδα*.
  he-left-without-word-closing:
    order: He left without speaking, closing the door.
    answer: Έφυγε χωρίς να μιλήσει, κλείνοντας την πόρτα. | Κλείνοντας την πόρτα, έφυγε χωρίς να μιλήσει. | Έφυγε κλείνοντας την πόρτα, χωρίς να μιλήσει. | Χωρίς να μιλήσει, έφυγε κλείνοντας την πόρτα.
    wrong: μιλώντας
    why: The accompanying action is *κλείνοντας*, but a verb after *χωρίς* takes *να*.
  she-left-laughing:
    translate: She left laughing.
    answer: (/Αυτή/Εκείνη) έφυγε γελώντας. | Γελώντας έφυγε.
    wrong: γελάει
    why: The verb *γελάω* gives *γελώντας*, which describes how she left.
  i-learn-by-reading:
    translate: I learn by reading.
    answer: (/Εγώ) μαθαίνω διαβάζοντας. | Διαβάζοντας (/εγώ) μαθαίνω. | (Εγώ) μαθαίνω με το διάβασμα.
    wrong: από | διαβάζω
    why: The form *διαβάζοντας* includes the meaning of "by".
  we-were-walking-singing:
    translate: We were walking, singing.
    answer: (/Εμείς) (περπατούσαμε/περπατάγαμε) τραγουδώντας. | Τραγουδώντας (/εμείς) (περπατούσαμε/περπατάγαμε). | (Εμείς) (περπατούσαμε/περπατάγαμε), τραγουδώντας. | (Εμείς) (περπατούσαμε/περπατάγαμε) και (τραγουδούσαμε/τραγουδάγαμε).
    wrong: ήμασταν
    why: The main action is an imperfect, and only the accompanying one takes *-ώντας*.
