title: 'The imperfect: used to and was doing'
note: |
  The imperfect describes past habits and things that were in progress. It has the same endings and stress rule as the simple past, but uses the **present stem**.

  | Present | Imperfect | English |
  |---|---|---|
  | *δουλεύω* | *δούλευα* | I used to work |
  | *μένω* | *έμενα* | I used to live |
  | *μιλάω* | *μιλούσα* | I was speaking |
  | *τρώω* | *έτρωγα* | I was eating |
  | *πάω* | *πήγαινα* | I used to go |

  Verbs in *-άω* and *-ώ* take *-ούσα*, always stressed on *ού*. In speech, those in *-άω* also have a form in *-αγα*: *μίλαγα*. Three common forms are irregular: *είχα*, "I had", *ήθελα*, "I wanted", and *ήξερα*, "I knew".

  "To be" has just one past: *ήμουν, ήσουν, ήταν, ήμασταν, ήσασταν, ήταν*. Other verbs in *-μαι* are similar: *κοιμόμουν, κοιμόσουν, κοιμόταν*.

  **Watch out:** "I was working" is one word in Greek. Never add *ήμουν* to it.
vocabulary:
  - ήμουν = I was = ímoun
  - ήταν = was, they were = ítan
  - είχα = I had = eícha
  - ήθελα = I wanted = íthela
  - ήξερα = I knew = íxera
  - παλιά = in the old days = paliá
  - τότε = then = tóte
  - χωριό = village = chorió
  - παίζω = I play = paízo
  - γιαγιά = grandmother = giagiá
  - σκύλος = dog = skýlos
examples:
  - <Παλιά|formerly|time> <έμενα|I used to live|verb> <σε ένα χωριό|in a village|place>. = I used to live in a village. = Paliá émena se éna chorió.
  - <Η γιαγιά μου|the grandmother my|subject> <μιλούσε|used to speak|verb> <ελληνικά|Greek|object>. = My grandmother used to speak Greek. = I giagiá mou miloúse elliniká.
exercises:
  i-used-work-in-hotel:
    choice: Παλιά ___ σε ξενοδοχείο. = I used to work in a hotel. = Paliá ___ se xenodocheío.
    answer: δούλευα
    wrong: δουλεύω | δουλέψω
    why: The imperfect adds the past ending *-α* to the present stem.
  where-were-you-yesterday:
    choice: Πού ___ χτες; = Where were you yesterday? (to a friend) = Poú ___ chtes?
    answer: ήσουν
    wrong: ήμουν | είσαι
    why: The past of *είσαι* is *ήσουν*.
  kostas-was-talking-on-phone:
    choice: Ο Κώστας ___ στο τηλέφωνο. = Kostas was talking on the phone. = O Kóstas ___ sto tiléfono.
    answer: μιλούσε
    wrong: μίλησε | μιλάει
    why: Verbs in *-άω* show a past action in progress with *-ούσ-*.
  every-summer-we-used-go:
    choice: Κάθε καλοκαίρι ___ στο χωριό. = Every summer we used to go to the village. = Káthe kalokaíri ___ sto chorió.
    answer: πηγαίναμε
    wrong: πήγαμε | πάμε
    why: The imperfect of "go" is built on the long form *πηγαίνω*.
  children-were-playing-all-day:
    gap: Τα παιδιά ___ όλη μέρα. = The children were playing all day. = Ta paidiá ___ óli méra.
    answer: έπαιζαν | παίζανε
    wrong: παίζουν | έπαιζε
    why: The present stem of *παίζω* takes *έ-* and the ending *-αν*.
  we-didnt-have-car-then:
    gap: Τότε δεν ___ αυτοκίνητο. = We didn't have a car then. = Tóte den ___ aftokínito.
    answer: είχαμε
    wrong: έχουμε | είχαν
    why: The past of *έχω* is *είχα*, here in the "we" form.
  my-father-used-drive-taxi:
    gap: Ο πατέρας μου ___ ταξί. = My father used to drive a taxi. = O patéras mou ___ taxí.
    answer: οδηγούσε | οδήγαγε
    wrong: οδήγησε | οδηγεί
    why: Verbs in *-ώ* form the imperfect with *-ούσ-*.
  my-grandmother-used-cook-every:
    order: My grandmother used to cook every day.
    answer: Η γιαγιά μου μαγείρευε κάθε μέρα. | Κάθε μέρα η γιαγιά μου μαγείρευε. | Κάθε μέρα μαγείρευε η γιαγιά μου. | Η γιαγιά μου κάθε μέρα μαγείρευε.
    wrong: μαγείρεψε
    why: A daily habit keeps the present stem, *μαγείρευε*.
  child-wanted-dog:
    order: The child wanted a dog.
    answer: Το παιδί ήθελε έναν σκύλο. | Ήθελε έναν σκύλο το παιδί. | Το παιδί ήθελε σκύλο.
    wrong: ήταν
    why: The verb *θέλω* adds *ή-* in the imperfect, not *έ-*.
  sea-was-cold:
    translate: The sea was cold.
    answer: Η θάλασσα (ήταν/ήτανε) κρύα. | (Ήταν/Ήτανε) κρύα η θάλασσα.
    wrong: ήμουν
    why: The past of *είναι* is *ήταν*.
  we-used-live-in-london:
    translate: We used to live in London.
    answer: (/Εμείς/Παλιά) (μέναμε/ζούσαμε) στο Λονδίνο. | (Εμείς) (παλιά/κάποτε) (μέναμε/ζούσαμε) στο Λονδίνο. | (Εμείς) (μέναμε/ζούσαμε) (παλιά στο Λονδίνο/στο Λονδίνο παλιά).
    wrong: μείναμε
    why: The imperfect *μέναμε* keeps the present stem. *Μείναμε* would be "we stayed".
  i-was-reading-book:
    translate: I was reading a book.
    answer: (/Εγώ) διάβαζα (ένα) βιβλίο.
    wrong: ήμουν | διάβασα
    why: The *ζ* of the present stem shows that the reading was in progress.
