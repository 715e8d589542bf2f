title: Reading the “passé simple”
note: |
  Novels, fairy tales and history books tell their events in the passé simple. It does the job of the passé composé in one word, while the imparfait still paints the background. You will meet it mostly in the third person.

  | Verb | Il, elle | Ils, elles |
  |---|---|---|
  | *parler, aller* | *parla, alla* | *parlèrent, allèrent* |
  | *finir, répondre* | *finit, répondit* | *finirent, répondirent* |
  | *prendre, voir* | *prit, vit* | *prirent, virent* |
  | *pouvoir, vivre* | *put, vécut* | *purent, vécurent* |
  | *être* | *fut* | *furent* |
  | *avoir* | *eut* | *eurent* |
  | *faire* | *fit* | *firent* |
  | *venir* | *vint* | *vinrent* |

  Many irregular forms resemble the past participle: *pris* and *prit*, *eu* and *eut*. Biographies add two that do not: *naquit*, "was born", and *mourut*, "died".

  **Unlike English** "he spoke", this tense is not used in conversation, where it would sound theatrical.

  **Watch out:** do not confuse *fut*, "was", with *fit*, "did", or *parla*, "spoke", with the future *parlera*.
tip: French fairy tales open with *Il était une fois* and traditionally close in the passé simple, with *Ils vécurent heureux et eurent beaucoup d'enfants*.
vocabulary:
  - le roi = the king
  - la reine = the queen
  - la forêt = the forest
  - un loup = a wolf
  - un soldat = a soldier
  - il naquit = he was born
  - il mourut = he died
examples:
  - <La reine|the queen|subject> <ouvrit|opened|verb> <la porte|the door|object> <et|and|connector> <entra|entered|verb>. = The queen opened the door and went in.
  - <Victor Hugo|Victor Hugo|subject> <naquit|was born|verb> <à Besançon|in Besançon|place> <en 1802|in 1802|time>. = Victor Hugo was born in Besançon in 1802.
exercises:
  meaning-of-fit:
    choice: Which everyday form matches "il fit"?
    answer: il a fait
    wrong: il a été | il a fini
    why: The form *fit* belongs to *faire*, while *être* gives *fut*.
  king-arrived:
    choice: Le roi ___ le lendemain. = The king arrived the next day.
    answer: arriva
    wrong: arrivera | arrivit
    why: Verbs in *-er* add *-a* to the stem, not to the infinitive.
  they-were-afraid:
    choice: Soudain, ils ___ peur. = Suddenly they were afraid.
    answer: eurent
    wrong: furent | firent
    why: The phrase is *avoir peur*, and *avoir* gives *eurent*.
  background:
    choice: Elle ___ quand le loup entra. = She was sleeping when the wolf came in.
    answer: dormait
    wrong: dormit | dormira
    why: The background stays in the imparfait, even in a literary story.
  soldiers-entered:
    gap: Les soldats ___ dans la ville. = The soldiers entered the town. (entrer, passé simple)
    answer: entrèrent
    why: The plural ending for *-er* verbs is *-èrent*.
  was-success:
    gap: Ce ___ un grand succès. = It was a great success. (passé simple)
    answer: fut
    why: The passé simple of *être* is *fut*, with no accent.
  took-letter:
    gap: Elle ___ la lettre et sortit. = She took the letter and went out. (prendre, passé simple)
    answer: prit
    why: The form echoes the participle *pris*, but ends in *-t*.
  saw-wolf:
    order: He saw a wolf in the forest.
    answer: Il vit un loup dans la forêt. | Dans la forêt, il vit un loup.
    wrong: vint
    why: Here *vit* is the past of *voir*, while *vint* means "came".
  nobody-came:
    order: Nobody came that day.
    answer: Personne ne vint ce jour-là. | Ce jour-là, personne ne vint.
    wrong: vient
    why: Only an *e* separates the present *vient* from the past *vint*.
  closed-door:
    translate: She closed the door. (passé simple)
    answer: Elle (ferma/referma) la porte.
    why: A single event with an *-er* verb ends in *-a*.
  they-left:
    translate: They left. (partir, passé simple)
    answer: (Ils/Elles) partirent.
    why: Verbs in *-ir* take *-irent*, with no helper.
  king-answered:
    translate: The king answered. (passé simple)
    answer: Le roi répondit.
    why: Regular verbs in *-re* share the *-it* ending of *finir*.
