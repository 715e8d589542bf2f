title: Although, before and provided that
note: |
  Some linking words always take the subjunctive, whatever the main verb is. They introduce a concession, a purpose, a condition or something that has not happened yet.

  | Conjunction | Meaning |
  |---|---|
  | *benché, sebbene* | although |
  | *affinché* | so that |
  | *purché, a patto che* | provided that |
  | *prima che* | before |
  | *senza che* | without |
  | *a meno che non* | unless |

  The *non* in *a meno che non* does not make the verb negative. When both verbs share a subject, *prima che* becomes *prima di* and *senza che* becomes *senza*, each with an infinitive: *Ti chiamo prima di partire*.

  *Perché* changes its meaning with the verb form. With the indicative it means "because", and with the subjunctive it usually means "so that".

  **Watch out:** *anche se*, the everyday way to say "even though", takes the indicative. So do *dopo che* and *mentre*. Compare *anche se piove* with *benché piova*.
tip: Before an exam or interview, wish someone *in bocca al lupo*, "into the wolf's mouth". The traditional reply is *crepi*, a subjunctive meaning "may it die".
vocabulary:
  - benché = although
  - sebbene = although
  - affinché = so that
  - purché = provided that
  - prima che = before
  - senza = without
  - a meno che non = unless
  - anche se = even though
  - salutare = to greet, to say goodbye
  - tutti = everyone
examples:
  - <Usciamo|we go out|verb> <benché|although|connector> <piova|it rains|verb>. = We're going out although it's raining.
  - <Compra|buy|verb> <il pane|the bread|object> <prima che|before|connector> <il negozio|the shop|subject> <chiuda|closes|verb>. = Buy the bread before the shop closes.
exercises:
  although-tired:
    choice: Anna lavora benché ___ stanca. = Anna is working although she is tired.
    answer: sia
    wrong: è | essere
    why: The conjunction *benché* takes the subjunctive even for a plain fact.
  even-though-cold:
    choice: Vado al mare anche se ___ freddo. = I'm going to the seaside even though it's cold.
    answer: fa
    wrong: faccia | fare
    why: Unlike *benché*, *anche se* takes the indicative.
  before-i-leave:
    choice: Ti chiamo prima ___. = I'll call you before I leave.
    answer: di partire
    wrong: che partire | partire
    why: The same person calls and leaves, so use *prima di* and the infinitive.
  unless-rains:
    choice: Andiamo a piedi, ___ non piova. = We'll walk, unless it rains.
    answer: a meno che
    wrong: affinché | prima che
    why: The whole phrase *a meno che non* means "unless".
  provided-luca-pays:
    gap: Vengo, purché ___ Luca. = I will come, provided that Luca pays. (pagare)
    answer: paghi
    why: A condition with *purché* takes the subjunctive, with an h to keep the g hard.
  so-that-understand:
    gap: Lo ripeto affinché tutti ___. = I'll repeat it so that everyone understands. (capire)
    answer: capiscano
    why: A purpose takes the subjunctive, and *tutti* is plural.
  without-anna-seeing:
    gap: Entra senza che Anna ti ___. = Go in without Anna seeing you. (vedere)
    answer: veda
    why: Anna is a new subject, so *senza che* takes the subjunctive.
  before-too-late:
    order: Call him before it is too late.
    answer: Chiamalo prima che sia troppo tardi. | Prima che sia troppo tardi chiamalo.
    wrong: è
    why: What follows *prima che* has not happened yet, so it is subjunctive.
  without-goodbye:
    order: Luca left without saying goodbye.
    answer: Luca è partito senza salutare.
    wrong: che
    why: Luca is the subject of both verbs, so *senza* takes the infinitive.
  although-expensive:
    translate: I'm buying it although it is expensive. (il vino, use benché)
    answer: (/Io) lo compro, benché sia (caro/costoso). | Benché sia (caro/costoso), (/io) lo compro. | (/Io) lo sto comprando, benché sia (caro/costoso). | (/Io) lo (acquisto/prendo), benché sia (caro/costoso).
    why: After *benché*, *è* becomes *sia*.
  before-it-rains:
    translate: Let's go home before it rains.
    answer: (Andiamo/Torniamo) a casa prima che (piova/cominci a piovere/inizi a piovere). | Prima che piova, (andiamo/torniamo) a casa.
    why: The subject changes, so use *prima che* with the subjunctive *piova*.
  read-before-sleep:
    translate: I read before I sleep.
    answer: (/Io) leggo prima di (dormire/addormentarmi/andare a dormire). | Prima di (dormire/addormentarmi), (/io) leggo.
    why: One person does both things, so *prima di* takes the infinitive.
