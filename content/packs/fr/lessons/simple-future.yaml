title: The future tense
note: |
  **Unlike English**, French has no word for "will". It adds an ending to the infinitive. Verbs in *-re* drop their final *e* first: *je prendrai*.

  | Singular | Plural |
  |---|---|
  | *je parlerai* | *nous parlerons* |
  | *tu parleras* | *vous parlerez* |
  | *il, elle, on parlera* | *ils, elles parleront* |

  The endings echo the present of *avoir* and are the same for every verb. Some common verbs have an irregular stem.

  | Verbs | Stems |
  |---|---|
  | *être, avoir* | *ser-, aur-* |
  | *aller, faire* | *ir-, fer-* |
  | *venir, voir* | *viendr-, verr-* |
  | *pouvoir, vouloir* | *pourr-, voudr-* |
  | *devoir, savoir* | *devr-, saur-* |

  Use this tense for predictions, promises and more distant plans. For something already on its way, conversation prefers *aller* with an infinitive.

  **Watch out:** after *quand*, English uses the present for a future event, but French uses the future: *Je t'appellerai quand j'arriverai*, "I'll call you when I arrive".
vocabulary:
  - bientôt = soon
  - l'année prochaine = next year
  - plus tard = later
  - content = pleased
  - les vacances = the holidays
examples:
  - <Demain|tomorrow|time>, <il|it|subject> <fera|will make|verb> <beau|fine|complement>. = Tomorrow the weather will be fine.
  - <Je|I|subject> <t'|you|object><appellerai|will call|verb> <quand|when|connector> <j'|I|subject><arriverai|will arrive|verb>. = I'll call you when I arrive.
exercises:
  we-will-finish:
    choice: Nous ___ plus tard. = We will finish later.
    answer: finirons
    wrong: finiront | finisserons
    why: Add *-ons* to the whole infinitive *finir*.
  she-will-be:
    choice: Elle ___ contente. = She will be pleased.
    answer: sera
    wrong: saura | aura
    why: The future stem of *être* is *ser-*, while *saur-* belongs to *savoir*.
  they-will-go:
    choice: Ils ___ au Japon l'année prochaine. = They will go to Japan next year.
    answer: iront
    wrong: alleront | irons
    why: The verb *aller* has the stem *ir-*, and *ils* takes *-ont*.
  when-you-have:
    choice: Tu comprendras quand tu ___ des enfants. = You will understand when you have children.
    answer: auras
    wrong: as | avais
    why: The children are in the future, so the verb after *quand* is too.
  i-will-take:
    gap: Je ___ le train. = I will take the train. (prendre, one word)
    answer: prendrai
    why: Drop the final *e* of *prendre* before adding *-ai*.
  you-will-be-able:
    gap: Vous ___ bientôt sortir. = You will soon be able to go out. (pouvoir)
    answer: pourrez
    why: The future stem of *pouvoir* has a double *r*.
  we-will-see:
    gap: On ___ demain. = We will see tomorrow. (voir, one word)
    answer: verra
    why: The stem of *voir* is *verr-*, and *on* takes *-a*.
  will-not-forget:
    order: I will never forget these holidays.
    answer: Je n'oublierai jamais ces vacances. | Jamais je n'oublierai ces vacances.
    wrong: vais
    why: The future is one word, and the negative surrounds it.
  there-will-be:
    order: There will be a lot of people.
    answer: Il y aura beaucoup de gens.
    wrong: sera
    why: The verb in *il y a* is *avoir*, so its future is *aura*.
  he-will-come:
    translate: He will come tomorrow. (future tense)
    answer: Il viendra demain. | Demain, il viendra.
    why: The verb *venir* has the irregular stem *viendr-*.
  will-be-in-paris:
    translate: I will be in Paris. (future tense)
    answer: Je serai à Paris.
    why: The stem *ser-* takes *-ai* for *je*, with no final *s*.
  will-work-together:
    translate: We will work together. (future tense)
    answer: (Nous travaillerons/On travaillera) ensemble.
    why: A regular verb keeps its whole infinitive before the ending.
