title: "The pluperfect: what had happened"
note: |
  When you are already talking about the past and need to step further back, use the pluperfect. It matches English "had done". Put the helper in the imparfait and add the past participle.

  | Passé composé | Pluperfect | English |
  |---|---|---|
  | *j'ai fini* | *j'avais fini* | I had finished |
  | *elle est partie* | *elle était partie* | she had left |
  | *ils se sont levés* | *ils s'étaient levés* | they had got up |

  The choice of *avoir* or *être*, the agreement and the word order are all as in the passé composé.

  The tense changes the order of events. In *Quand je suis arrivé, le train est parti*, you watched it leave. In *Quand je suis arrivé, le train était parti*, the platform was already empty.

  **Watch out:** "had been doing" with *depuis* was still going on at the time, so it takes the imparfait: *J'attendais depuis une heure*.
vocabulary:
  - prévenir = to warn, to let know
  - le portefeuille = the wallet
  - la veille = the day before
  - la neige = snow
  - commander = to order
examples:
  - <Le train|the train|subject> <était|was|verb> <déjà|already|time> <parti|left|verb>. = The train had already left.
  - <Elle|she|subject> <avait réservé|had booked|verb> <une table|a table|object> <la veille|the day before|time>. = She had booked a table the day before.
exercises:
  had-forgotten:
    choice: Je n'ai pas pu payer parce que ___ mon portefeuille. = I couldn't pay because I had forgotten my wallet.
    answer: j'avais oublié
    wrong: j'étais oublié | j'oubliais
    why: The forgetting came before the paying, and *oublier* takes *avoir*.
  had-gone-out:
    choice: Quand j'ai appelé, elle ___ déjà sortie. = When I called, she had already gone out.
    answer: était
    wrong: avait | a
    why: The verb *sortir* keeps *être* as its helper, now in the imparfait.
  had-got-lost:
    choice: Ils étaient en retard parce qu'ils ___ perdus. = They were late because they had got lost.
    answer: s'étaient
    wrong: s'avaient | s'était
    why: A reflexive verb takes *être*, here in the plural.
  had-been-waiting:
    choice: Nous ___ depuis une heure quand le bus est arrivé. = We had been waiting for an hour when the bus arrived.
    answer: attendions
    wrong: avions été attendant | avons attendu
    why: The wait was still going on, so *depuis* takes the imparfait.
  we-had-ordered:
    gap: Nous ___ commandé du poisson. = We had ordered fish.
    answer: avions
    why: The helper "had" is the imparfait of *avoir*.
  you-had-promised:
    gap: Tu ___ de venir. = You had promised to come. (promettre)
    answer: avais promis
    why: Combine *avais* with the participle, which follows *mis*.
  they-had-arrived:
    gap: Elles ___ la veille. = They had arrived the day before. (arriver)
    answer: étaient arrivées
    why: The helper is *être*, so the participle agrees with *elles*.
  never-seen-snow:
    order: He had never seen snow.
    answer: Il n'avait jamais vu la neige. | Jamais il n'avait vu la neige.
    wrong: était
    why: The negative surrounds the helper *avait*.
  nobody-warned:
    order: Nobody had warned Paul.
    answer: Personne n'avait prévenu Paul.
    wrong: pas
    why: Unlike *venir*, *prévenir* takes an object and the helper *avoir*.
  already-eaten:
    translate: I had already eaten.
    answer: J'avais déjà mangé.
    why: The adverb *déjà* sits between *avais* and the participle.
  she-had-left:
    translate: She had left.
    answer: Elle était partie. | Elle était sortie. | Elle s'en était allée.
    why: English "had" becomes *était* with *partir*, and the participle agrees.
  film-had-started:
    translate: The film had started.
    answer: Le film avait (commencé/débuté).
    why: The start lies before another past moment, so use *avait* and the participle.
