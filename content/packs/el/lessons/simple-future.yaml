title: The simple future with θα
note: |
  Nearly every Greek verb has a second stem, the **simple stem**, for a single, complete action. To say that something will happen, use *θα* with that stem and the endings of *μένω*. These are the usual changes.

  | Change | Present | Future |
  |---|---|---|
  | *ζ, ν* to *σ* | *αγοράζω* | *θα αγοράσω* |
  | *φ, β* to *ψ* | *γράφω* | *θα γράψω* |
  | *εύ* to *έψ* | *δουλεύω* | *θα δουλέψω* |
  | *γ, χ* to *ξ* | *ανοίγω* | *θα ανοίξω* |
  | *-άω, -ώ* to *-ήσω* | *μιλάω* | *θα μιλήσω* |

  Some common verbs are irregular: *θα δω* (see), *θα πω* (say), *θα πιω* (drink), *θα φάω* (eat), *θα πάρω* (take), *θα φύγω* (leave), *θα μείνω* (stay) and *θα έρθω* (come). The first three stress their endings: *θα δεις, θα δει, θα δούμε*. *Θα φάω* goes like *πάω*. The verbs *είμαι, έχω, κάνω, ξέρω, περιμένω* and *πάω* just add *θα*.

  **Watch out:** English says "will not", but Greek puts the negative first: *δεν θα φύγω*. Object pronouns go after *θα*.
vocabulary:
  - θα = will = tha
  - αγοράζω = I buy = agorázo
  - πληρώνω = I pay = pliróno
  - ανοίγω = I open = anoígo
  - παίρνω = I take = paírno
  - απόψε = tonight = apópse
  - εισιτήριο = ticket = eisitírio
examples:
  - <Αύριο|tomorrow|time> <θα αγοράσω|I will buy|verb> <τα εισιτήρια|the tickets|object>. = Tomorrow I will buy the tickets. = Ávrio tha agoráso ta eisitíria.
  - <Ο Νίκος|the Nikos|subject> <δεν|not|negation> <θα έρθει|will come|verb> <απόψε|tonight|time>. = Nikos won't come tonight. = O Níkos den tha érthei apópse.
exercises:
  i-will-pay-bill-now:
    choice: Θα ___ τον λογαριασμό τώρα. = I will pay the bill now. (just this once) = Tha ___ ton logariasmó tóra.
    answer: πληρώσω
    wrong: πληρώνω | πληρώσει
    why: One complete payment needs the simple stem, with *σ* for *ν*.
  i-will-write-you-message:
    choice: Θα σου ___ ένα μήνυμα απόψε. = I will write you a message tonight. = Tha sou ___ éna mínyma apópse.
    answer: γράψω
    wrong: γράφω | γράψεις
    why: For one finished message, the *φ* of *γράφω* becomes *ψ*.
  taverna-will-open-at-seven:
    choice: Η ταβέρνα θα ___ στις εφτά απόψε. = The taverna will open at seven tonight. = I tavérna tha ___ stis eftá apópse.
    answer: ανοίξει
    wrong: ανοίγει | ανοίξω
    why: It opens once tonight, so *γ* becomes *ξ*.
  tomorrow-we-will-go-sea:
    choice: Αύριο ___ πάμε στη θάλασσα. = Tomorrow we will go to the sea. = Ávrio ___ páme sti thálassa.
    answer: θα
    wrong: δεν | σε
    why: The particle *θα* marks the future, and *πάμε* needs no change.
  i-will-speak-with-doctor:
    gap: Θα ___ με τον γιατρό αύριο. = I will speak with the doctor tomorrow. (μιλάω) = Tha ___ me ton giatró ávrio.
    answer: μιλήσω
    wrong: μιλάω | μιλήσει
    why: Most verbs in *-άω* form the simple future in *-ήσω*.
  what-will-we-eat-tonight:
    gap: Τι θα ___ απόψε; = What will we eat tonight? = Ti tha ___ apópse?
    answer: φάμε
    wrong: τρώμε | φάνε
    why: The simple form of *τρώω* is *φάω*, which takes the short endings of *πάω*.
  when-will-maria-come:
    gap: Πότε θα ___ η Μαρία; = When will Maria come? = Póte tha ___ i María?
    answer: έρθει | έλθει
    wrong: έρχεται | έρθω
    why: The verb *έρχομαι* has the irregular future *θα έρθω*, here with *-ει*.
  we-wont-leave-today:
    order: We won't leave today.
    answer: Δεν θα φύγουμε σήμερα. | Σήμερα δεν θα φύγουμε.
    wrong: όχι
    why: The order is *δεν*, *θα*, verb.
  i-will-see-you-tomorrow:
    order: I will see you tomorrow.
    answer: Θα σε δω αύριο. | Αύριο θα σε δω.
    wrong: βλέπω
    why: The pronoun goes between *θα* and the irregular *δω*.
  i-will-buy-bread:
    translate: I will buy bread.
    answer: (/Εγώ) θα (αγοράσω/πάρω) ψωμί. | Ψωμί θα (αγοράσω/πάρω).
    wrong: αγοράζω
    why: For one purchase, *αγοράζω* becomes *αγοράσω*.
  we-will-take-bus:
    translate: We will take the bus.
    answer: (/Εμείς) θα πάρουμε το λεωφορείο. | Το λεωφορείο θα πάρουμε.
    wrong: παίρνουμε
    why: The simple future of *παίρνω* is *θα πάρω*.
  i-wont-drink-wine:
    translate: I won't drink wine. (on this occasion)
    answer: (/Εγώ) (δεν/δε) θα πιω κρασί. | Κρασί (/εγώ) (δεν/δε) θα πιω.
    wrong: πίνω
    why: The irregular *πιω* counts as one syllable and has no stress mark.
