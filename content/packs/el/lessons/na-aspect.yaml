title: Choosing the stem after να
note: |
  The choice that you make after *θα* also applies after *να*. Use the simple stem for one complete action, and the present stem for a habit, a skill or an activity in general.

  | Once | In general |
  |---|---|
  | *Θέλω να χορέψω.* I want to dance now. | *Μου αρέσει να χορεύω.* I like dancing. |
  | *Πρέπει να φάω.* I must have a meal. | *Πρέπει να τρώω καλά.* I must eat well. |

  Requests and plans usually concern one occasion, so the simple stem is the commoner one after *θέλω, μπορώ* and *πρέπει*. On its own, a question with *να* makes an offer: *Να ανοίξω;* means "Shall I open it?".

  **Watch out:** English has one infinitive for both meanings. After *αρχίζω*, "begin", *μαθαίνω*, "learn", and *μου αρέσει*, Greek uses the present stem, since these are about the activity itself.
vocabulary:
  - χορεύω = I dance = chorévo
  - μαγειρεύω = I cook = mageirévo
  - αρχίζω = I begin = archízo
  - μαθαίνω = I learn = mathaíno
  - κλείνω = I close = kleíno
  - παράθυρο = window = paráthyro
  - κάρτα = card = kárta
  - κάτι = something = káti
examples:
  - <Μπορώ|I can|verb> <να|that|particle> <πληρώσω|I pay (once)|verb> <με κάρτα|with card|detail>; = Can I pay by card? = Boró na pliróso me kárta?
  - <Μαθαίνω|I learn|verb> <να|that|particle> <οδηγώ|I drive (in general)|verb>. = I am learning to drive. = Mathaíno na odigó.
exercises:
  i-like-cooking:
    choice: Μου αρέσει να ___. = I like cooking. = Mou arései na ___.
    answer: μαγειρεύω
    wrong: μαγειρέψω | μαγειρέψει
    why: Liking is about the activity in general, so use the present stem.
  i-want-buy-ticket:
    choice: Θέλω να ___ ένα εισιτήριο. = I want to buy a ticket. = Thélo na ___ éna eisitírio.
    answer: αγοράσω
    wrong: αγοράζω | αγοράζει
    why: One purchase takes the simple stem.
  you-must-drink-water-every:
    choice: Πρέπει να ___ νερό κάθε πρωί. = You must drink water every morning. = Prépei na ___ neró káthe proí.
    answer: πίνεις
    wrong: πιεις | πιω
    why: The phrase *κάθε πρωί* describes a habit.
  shall-i-close-window:
    choice: Να ___ το παράθυρο; = Shall I close the window? (just this once) = Na ___ to paráthyro?
    answer: κλείσω
    wrong: κλείνω | κλείνεις
    why: You offer to do it once, so *κλείνω* becomes *κλείσω*.
  child-beginning-speak:
    gap: Το παιδί αρχίζει να ___. = The child is beginning to speak. (μιλάω) = To paidí archízei na ___.
    answer: (μιλάει/μιλά)
    wrong: μιλήσει | μιλάω
    why: The verb *αρχίζω* is always followed by the present stem.
  can-i-see-room:
    gap: Μπορώ να ___ το δωμάτιο; = Can I see the room? = Boró na ___ to domátio?
    answer: δω
    wrong: βλέπω | δει
    why: You want one look, so use the simple form *δω*.
  we-learning-dance:
    gap: Μαθαίνουμε να ___. = We are learning to dance. = Mathaínoume na ___.
    answer: χορεύουμε
    wrong: χορέψουμε | χορεύω
    why: A skill takes the present stem, here in the "we" form.
  can-you-open-door:
    order: Can you open the door? (to a friend, this once)
    answer: Μπορείς να ανοίξεις την πόρτα;
    wrong: ανοίγεις
    why: A request for one action takes *ανοίξεις*.
  she-likes-writing:
    order: She likes writing.
    answer: Της αρέσει να γράφει.
    wrong: γράψει
    why: After *αρέσει*, the verb keeps its present stem.
  i-want-eat-something:
    translate: I want to eat something.
    answer: (/Εγώ) θέλω να φάω κάτι. | (Εγώ) θέλω κάτι να φάω.
    wrong: τρώω
    why: One snack is a complete event, so use *φάω*.
  we-must-leave-tomorrow:
    translate: We must leave tomorrow.
    answer: (/Εμείς) πρέπει να φύγουμε αύριο. | Αύριο (/εμείς) πρέπει να φύγουμε. | Πρέπει αύριο να φύγουμε.
    wrong: φεύγουμε
    why: A single departure takes the simple stem.
  i-like-dancing:
    translate: I like dancing. (use να)
    answer: (/Εμένα) (μου/μ') αρέσει να χορεύω.
    wrong: χορέψω
    why: General liking calls for the present stem *χορεύω*.
