title: It is important that...
note: |
  Phrases made of *es* and an adjective let you judge a situation without saying "I". What follows depends on what kind of statement you are making.

  | Kind | Followed by | Example |
  |---|---|---|
  | a judgement about anyone | infinitive | *Es importante descansar.* |
  | a judgement about someone | *que* and subjunctive | *Es importante que descanses.* |
  | a statement of certainty | *que* and indicative | *Es obvio que descansas.* |

  Most such phrases are judgements: *es necesario*, *es mejor*, *es normal*, *es raro*, *es una lástima*. So are *hace falta*, "it is necessary", and *más vale*, "had better". They are a tactful way to give advice, since they sound less personal than a command.

  Those that vouch for a fact keep the indicative, such as *es verdad*, *es cierto*, *es obvio* and *está claro*.

  **Watch out:** English says "It is important **for you to** rest". The natural Spanish is not a word-for-word copy with *para ti*, but a clause: *que descanses*.
vocabulary:
  - necesario = necessary
  - obvio = obvious
  - cierto = true
  - está claro = it is clear
  - hace falta = it is necessary
  - más vale = had better
  - justo = fair
  - a tiempo = on time
  - el agua = the water
examples:
  - <Es|it is|verb> <mejor|better|complement> <que tomes un taxi|that you take a taxi|subject>. = It's better for you to take a taxi.
  - <Es|it is|verb> <obvio|obvious|complement> <que están cansados|that they are tired|subject>. = It's obvious that they are tired.
exercises:
  important-drink:
    choice: Es importante que tú ___ agua. = It is important for you to drink water.
    answer: bebas
    wrong: bebes | beber
    why: A judgement about a particular person takes *que* and the subjunctive.
  necessary-book:
    choice: Es necesario ___ una mesa. = It is necessary to book a table.
    answer: reservar
    wrong: reserve | que reservar
    why: Nobody in particular is named, so use the bare infinitive.
  true-lives:
    choice: Es cierto que Ana ___ en Lima. = It is true that Ana lives in Lima.
    answer: vive
    wrong: viva | vivir
    why: The phrase *es cierto* vouches for a fact, so it keeps the indicative.
  normal-nervous:
    choice: Es normal que ustedes ___ nerviosos. = It is normal for you to be nervous.
    answer: estén
    wrong: están | estar
    why: Calling something normal is a judgement, even when it is true.
  had-better:
    gap: Más vale que nos ___ ya. = We had better leave now. (irse)
    answer: vayamos
    why: The phrase *más vale que* gives advice and takes the subjunctive.
  clear-needs:
    gap: Está claro que Luis ___ ayuda. = It is clear that Luis needs help. (necesitar)
    answer: necesita
    why: The phrase *está claro* expresses certainty.
  not-fair:
    gap: No es justo que tú ___ todo. = It isn't fair for you to pay for everything. (pagar)
    answer: pagues
    why: Fairness is a judgement, and *pagar* adds a *u* before *-es*.
  no-need-bring:
    order: There's no need for you to bring anything.
    answer: No hace falta que traigas nada.
    wrong: traes
    why: The phrase *hace falta que* takes the subjunctive, built on *traigo*.
  important-on-time:
    order: It is important to arrive on time.
    answer: Es importante llegar a tiempo. | Llegar a tiempo es importante.
    wrong: que
    why: A rule for everyone takes the infinitive, with no *que*.
  better-wait:
    translate: It is better that we wait.
    answer: (Es mejor/Más vale/Será mejor) que (/nosotros/nosotras) esperemos.
    why: The advice is about "us", so use the subjunctive *esperemos*.
  important-study:
    translate: It is important that you study. (to a friend)
    answer: Es importante que (/tú) estudies.
    why: After *es importante que*, *estudias* becomes *estudies*.
  obvious-knows:
    translate: It is obvious that he is hungry.
    answer: (Es obvio/Es evidente/Está claro) que (/él) tiene hambre.
    why: What is obvious is a fact, so *tiene* stays indicative.
