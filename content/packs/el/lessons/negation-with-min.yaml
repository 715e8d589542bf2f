title: 'Two words for not: δεν and μην'
note: |
  Greek has two ways to negate a verb. *Δεν* denies a fact, in the present, past or future. *Μην* is for what should not happen, and it is the only negative that can follow *να*.

  | Use | Greek | English |
  |---|---|---|
  | fact | *Δεν θα πας.* | You won't go. |
  | after *να* | *Προτιμώ να μην πας.* | I prefer you not to go. |
  | command | *Μην πας!* | Don't go! |

  For a negative command, put *μην* before the "you" form. The simple stem warns against one action: *Μην αργήσεις*, "Don't be late". The present stem means "stop doing it" or "never do it": *Μη μιλάς*.

  Like *την*, the word keeps its *-ν* before a vowel and before *κ, π, τ, ξ, ψ, μπ, ντ, γκ*. Elsewhere it is *μη*.

  **Watch out:** English has only "not", so learners say *να δεν*. That pair never occurs.
tip: If a Greek friend says *μην πληρώσεις, κερνάω εγώ*, "don't pay, it's my treat", accept and treat them next time. On a birthday or name day, the person celebrating treats the others.
vocabulary:
  - μην = not, don't = min
  - μη = not, don't (short form) = mi
  - προτιμάω = I prefer = protimáo
  - προσπαθώ = I try = prospathó
  - ελπίζω = I hope = elpízo
  - αργώ = I am late = argó
  - ανησυχώ = I worry = anisychó
examples:
  - <Προτιμώ|I prefer|verb> <να|that|particle> <μην|not|negation> <οδηγήσω|I drive|verb> <απόψε|tonight|time>. = I prefer not to drive tonight. = Protimó na min odigíso apópse.
  - <Μην|do not|negation> <ανησυχείς|you worry|verb>! = Don't worry! = Min anisycheís!
exercises:
  i-try-not-eat-sugar:
    choice: Προσπαθώ να ___ τρώω ζάχαρη. = I try not to eat sugar. = Prospathó na ___ tróo záchari.
    answer: μην
    wrong: δεν | όχι
    why: After *να*, the negative is always *μην*.
  i-wont-come-tomorrow:
    choice: ___ θα έρθω αύριο. = I won't come tomorrow. = ___ tha értho ávrio.
    answer: Δεν
    wrong: Μη | Όχι
    why: A statement about the future is negated with *δεν*.
  dont-open-door:
    choice: ___ ανοίξεις την πόρτα! = Don't open the door! = ___ anoíxeis tin pórta!
    answer: Μην
    wrong: Δεν | Όχι
    why: A negative command begins with *μην*.
  i-dont-want-leave:
    choice: ___ θέλω να φύγω. = I don't want to leave. = ___ thélo na fýgo.
    answer: Δεν
    wrong: Μη | Όχι
    why: The negative belongs to *θέλω*, which is outside the *να* clause.
  i-hope-train-wont-be:
    gap: Ελπίζω να ___ αργήσει το τρένο. = I hope the train won't be late. = Elpízo na ___ argísei to tréno.
    answer: μην
    wrong: δεν | όχι
    why: The verb follows *να*, and *μην* keeps its *-ν* before a vowel.
  dont-close-window:
    gap: Μην ___ το παράθυρο! = Don't close the window! (to a friend, this once) = Min ___ to paráthyro!
    answer: κλείσεις
    wrong: κλείσω | κλείσει
    why: A warning against one action uses the simple stem in the "you" form.
  anna-cant-come:
    gap: Η Άννα ___ μπορεί να έρθει. = Anna can't come. = I Ánna ___ boreí na érthei.
    answer: δεν
    wrong: μην | όχι
    why: This states a fact, so *μπορεί* takes *δεν*.
  i-prefer-not-go:
    order: I prefer not to go.
    answer: Προτιμώ να μην πάω.
    wrong: δεν
    why: The negative *μην* stands between *να* and the verb.
  dont-wait-for-me:
    order: Don't wait for me! (polite)
    answer: Μη με περιμένετε!
    wrong: δεν
    why: The pronoun goes between *μη* and the verb.
  dont-leave:
    translate: Don't leave! (to a friend)
    answer: (/Να) (μη/μην) (φύγεις/φεύγεις)!
    wrong: δεν
    why: Commands take *μην*, shortened to *μη* before *φ*.
  dont-worry:
    translate: Don't worry! (polite)
    answer: (/Να) μην (ανησυχείτε/ανησυχήσετε/αγχώνεστε)!
    wrong: δεν | ανησυχείς
    why: The present stem tells someone to stop worrying.
  i-try-not-drink-coffee:
    translate: I try not to drink coffee. (as a habit)
    answer: (/Εγώ) προσπαθώ να μην πίνω καφέ.
    wrong: δεν | πιω
    why: After *να* comes *μην*, and a habit takes the present stem.
