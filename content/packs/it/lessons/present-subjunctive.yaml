title: The present subjunctive
note: |
  The ordinary verb forms, called the indicative, state facts. After *che*, Italian switches to the subjunctive for what you think, hope, want or fear: *Penso che Luca sia a casa*.

  You already know the singular, because it is the polite command: *parli, prenda, finisca, vada, venga, faccia, sia, abbia*.

  | Person | Parlare | Prendere |
  |---|---|---|
  | *io, tu, lui, lei* | *parli* | *prenda* |
  | *noi* | *parliamo* | *prendiamo* |
  | *voi* | *parliate* | *prendiate* |
  | *loro* | *parlino* | *prendano* |

  Verbs in *-ire* take the same endings as *prendere*. For "they", always add *-no* to the singular: *siano, vengano*. The modal verbs give *possa, voglia* and *debba*. Since the three singular forms are alike, the pronoun *tu* is often kept.

  **Watch out:** *che* alone does not call for the subjunctive. Verbs that report a fact, like *so che* and *dice che*, keep the indicative, and so does *secondo me*, "in my opinion".
tip: Italians notice this form. A public figure who gets *il congiuntivo* wrong can expect to be teased in the press, and the Fantozzi film comedies made a running joke of it.
vocabulary:
  - credere = to believe
  - sperare = to hope
  - temere = to fear
  - secondo me = in my opinion
  - avere ragione = to be right
  - in ritardo = late, delayed
  - importante = important
examples:
  - <Penso|I think|verb> <che|that|connector> <Luca|Luca|subject> <sia|is|verb> <a casa|at home|place>. = I think Luca is at home.
  - <Spero|I hope|verb> <che|that|connector> <tu|you|subject> <possa venire|can come|verb>. = I hope you can come.
exercises:
  fear-late:
    choice: Temo che il treno ___ in ritardo. = I'm afraid the train is late.
    answer: sia
    wrong: è | siano
    why: A fear takes the subjunctive, singular for one train.
  know-works:
    choice: So che Anna ___ in banca. = I know that Anna works in a bank.
    answer: lavora
    wrong: lavori | lavorare
    why: The phrase *so che* states a fact, so the verb stays in the indicative.
  hope-arrive:
    choice: Spero che i ragazzi ___ presto. = I hope the boys arrive soon.
    answer: arrivino
    wrong: arrivano | arrivi
    why: In the subjunctive, an *-are* verb ends in *-ino* for "they".
  in-my-opinion:
    choice: Secondo me Marco ___ ragione. = In my opinion Marco is right.
    answer: ha
    wrong: abbia | sia
    why: There is no *che* clause after *secondo me*, so the verb is indicative.
  believe-thirty:
    gap: Credo che Sara ___ trent'anni. = I believe Sara is thirty. (avere)
    answer: abbia
    why: A belief takes the subjunctive, and *avere* gives *abbia*.
  important-understand:
    gap: È importante che tu ___. = It's important that you understand. (capire)
    answer: capisca
    why: A judgement takes the subjunctive, built on *capisco*.
  hope-you-all-well:
    gap: Spero che voi ___ bene. = I hope you are all well. (stare)
    answer: stiate | stiate (tutti/tutte)
    why: The *voi* subjunctive always ends in *-iate*.
  want-you-come:
    order: I want you to come with us.
    answer: Voglio che tu venga con noi. | Voglio che venga tu con noi.
    wrong: vieni
    why: Italian says "I want that you come", with the subjunctive.
  dont-think-cold:
    order: I don't think it's cold.
    answer: Non penso che faccia freddo. | Penso che non faccia freddo. | Non penso faccia freddo.
    wrong: fa
    why: After an opinion, *fa freddo* becomes *faccia freddo*.
  think-true:
    translate: I think that it is true.
    answer: (/Io) (penso/credo) (che) sia vero.
    why: An opinion after *penso che* turns *è* into *sia*.
  hope-anna-comes:
    translate: I hope that Anna comes.
    answer: (/Io) spero (che) (Anna venga/venga Anna). | (/Io) spero che Anna verrà. | (/Io) spero (che) (Anna arrivi/arrivi Anna).
    why: A hope takes the subjunctive, built on *vengo*.
  think-they-speak:
    translate: I think that they speak Italian.
    answer: (/Io) (penso/credo) (che) (/loro) parlino (italiano/l'italiano).
    why: Add *-no* to the singular subjunctive *parli*.
