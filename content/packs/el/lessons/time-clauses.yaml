title: When, before and until
note: |
  To place one event by another, use *όταν*, "when", *μόλις*, "as soon as", *αφού*, "after", *πριν*, "before", or *μέχρι να*, "until".

  For a single **future** event, these words take the simple form that you use after *θα*, normally without *θα* itself.

  | Time | Greek | English |
  |---|---|---|
  | future | *όταν φτάσω* | when I arrive |
  | habit | *όταν φτάνω* | whenever I arrive |
  | past | *όταν έφτασα* | when I arrived |

  The main clause keeps its own *θα*: *Θα σου τηλεφωνήσω όταν φτάσω*.

  *Πριν* and *μέχρι να* take the simple form even in a story about the past: *Έφαγα πριν φύγω*, "I ate before I left". You will also hear *πριν να*.

  **Watch out:** English uses the present in "when I arrive tomorrow". The Greek present there would describe a habit. And *πότε* is only for asking "when?".
tip: Greeks have a wish for nearly every beginning. Say *καλό ταξίδι* before someone travels, *καλή εβδομάδα* on a Monday and *καλό μήνα* on the first of the month.
vocabulary:
  - μόλις = as soon as = mólis
  - αφού = after = afoú
  - πριν = before = prin
  - μέχρι να = until = méchri na
  - δουλειά = work, job = douleiá
examples:
  - <Θα φάμε|we will eat|verb> <όταν|when|connector> <έρθει|comes|verb> <ο Νίκος|the Nikos|subject>. = We will eat when Nikos comes. = Tha fáme ótan érthei o Níkos.
  - <Έκλεισα|I closed|verb> <τα παράθυρα|the windows|object> <πριν|before|connector> <φύγω|I leave|verb>. = I closed the windows before I left. = Ékleisa ta paráthyra prin fýgo.
exercises:
  i-will-write-you-when:
    choice: Θα σου γράψω όταν ___. = I will write to you when I arrive. = Tha sou grápso ótan ___.
    answer: φτάσω
    wrong: φτάνω | έφτασα
    why: One future arrival takes the simple form.
  i-had-coffee-before-i:
    choice: Ήπια έναν καφέ πριν ___ στη δουλειά. = I had a coffee before I went to work. = Ípia énan kafé prin ___ sti douleiá.
    answer: πάω
    wrong: πήγα | πήγαινα
    why: The word *πριν* takes the simple form even in the past.
  when-i-cook-i-always:
    choice: Όταν ___, ακούω πάντα μουσική. = When I cook, I always listen to music. = Ótan ___, akoúo pánta mousikí.
    answer: μαγειρεύω
    wrong: μαγειρέψω | μαγείρεψα
    why: This is a habit, so *όταν* takes the present.
  when-i-was-child-i:
    choice: ___ ήμουν παιδί, έμενα στην Κρήτη. = When I was a child, I lived in Crete. = ___ ímoun paidí, émena stin Kríti.
    answer: Όταν
    wrong: Πότε | Ποτέ
    why: The linking "when" is *όταν*. *Πότε* asks a question.
  i-will-wait-until-you:
    gap: Θα περιμένω μέχρι ___ έρθεις. = I will wait until you come. = Tha periméno méchri ___ értheis.
    answer: να
    wrong: θα | όταν
    why: Before a future event, "until" is *μέχρι να*.
  as-soon-as-lesson-finishes:
    gap: Μόλις ___ το μάθημα, θα φύγουμε. = As soon as the lesson finishes, we will leave. = Mólis ___ to máthima, tha fýgoume.
    answer: τελειώσει
    wrong: τελειώνει | τελείωσε
    why: The end is still to come, so *μόλις* takes the simple form.
  after-we-ate-we-went:
    gap: Αφού ___, πήγαμε στη θάλασσα. = After we ate, we went to the sea. = Afoú ___, pígame sti thálassa.
    answer: φάγαμε | είχαμε φάει
    wrong: φάμε | τρώμε
    why: Unlike *πριν*, *αφού* takes a past tense for a past event.
  phone-me-before-you-leave:
    order: Phone me before you leave.
    answer: Τηλεφώνησέ μου πριν φύγεις. | Πριν φύγεις τηλεφώνησέ μου.
    wrong: θα
    why: After *πριν* comes the simple form, with no *θα*. The command gains a second stress mark before *μου*, as in *το όνομά μου*.
  i-will-pay-as-soon:
    order: I will pay as soon as I can.
    answer: Θα πληρώσω μόλις μπορέσω. | Μόλις μπορέσω θα πληρώσω.
    wrong: μπόρεσα
    why: The future event after *μόλις* takes *μπορέσω*, the simple form of *μπορώ*.
  i-read-before-i-sleep:
    translate: I read before I sleep.
    answer: (/Εγώ) διαβάζω (πριν/προτού) (/να) κοιμηθώ. | (Πριν/Προτού) (/να) κοιμηθώ (/εγώ) διαβάζω. | Πριν (να) κοιμηθώ, διαβάζω.
    wrong: κοιμάμαι
    why: Even for a habit, *πριν* takes the simple form.
  we-will-leave-when-taxi:
    translate: We will leave when the taxi comes.
    answer: (/Εμείς) θα (φύγουμε/φύγουμε,) (όταν/μόλις/όταν θα) (έρθει/έλθει/φτάσει) το ταξί. | (Όταν/Μόλις/Όταν θα) (έρθει/έλθει/φτάσει) το ταξί, (/εμείς) θα φύγουμε. | (Εμείς) θα φύγουμε (όταν/μόλις) το ταξί (έρθει/έλθει/φτάσει). | (Όταν/Μόλις) το ταξί (έρθει/έλθει/φτάσει), θα φύγουμε.
    wrong: έρχεται | πότε
    why: The taxi comes once, in the future, so use *έρθει*.
  wait-until-i-finish:
    translate: Wait until I finish. (polite)
    answer: Περιμένετε (μέχρι/ώσπου/) να τελειώσω.
    wrong: τελειώνω
    why: The phrase *μέχρι να* takes the simple form.
