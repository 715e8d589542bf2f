title: Belief and doubt
note: |
  When you present something as true, even just as your opinion, use the indicative. When you doubt it or deny it, use the subjunctive.

  | Indicative | Subjunctive |
  |---|---|
  | *Creo que viene.* | *No creo que venga.* |
  | *Estoy seguro de que lo sabe.* | *Dudo que lo sepa.* |
  | *Es verdad que es caro.* | *No es verdad que sea caro.* |

  So the same verb can take either mood. Making *creer* or *pensar* negative withdraws your support from the statement, and the mood flips. What counts is where the *no* stands: *Creo que no viene* is still a belief, so it keeps the indicative.

  *Es posible que* and *puede que*, "it may be that", always take the subjunctive. *Quizás* and *tal vez*, "perhaps", allow either mood, while *a lo mejor* takes the indicative.

  **Watch out:** "I think" may sound unsure in English, but *creo que* counts as an assertion. Do not use the subjunctive after it.
tip: Many Mexicans avoid refusing an invitation outright. *No creo que pueda* is a clear no, and even *Déjame ver, yo te aviso*, "Let me see, I'll let you know", often is one.
vocabulary:
  - creer = to believe, to think
  - dudar = to doubt
  - seguro = sure
  - posible = possible
  - puede que = it may be that
  - tener razón = to be right
  - peligroso = dangerous
  - suficiente = enough
examples:
  - <Creo|I believe|verb> <que|that|connector> <tienes|you have|verb> <razón|reason|object>. = I think you're right.
  - <No|not|negation> <creo|I believe|verb> <que|that|connector> <sea|it is|verb> <peligroso|dangerous|complement>. = I don't think it's dangerous.
exercises:
  think-home:
    choice: Creo que Ana ___ en casa. = I think Ana is at home.
    answer: está
    wrong: esté | sea
    why: The phrase *creo que* presents the idea as true, so use the indicative.
  dont-think-has:
    choice: No creo que Luis ___ carro. = I don't think Luis has a car.
    answer: tenga
    wrong: tiene | tener
    why: Negative *no creo* casts doubt, so the verb is subjunctive.
  doubt-enough:
    choice: Dudo que ___ suficiente comida. = I doubt there is enough food.
    answer: haya
    wrong: hay | habrá
    why: The verb *dudar* takes the subjunctive, so *hay* becomes *haya*.
  sure-know:
    choice: Estoy segura de que ellos lo ___. = I am sure they know it.
    answer: saben
    wrong: sepan | saber
    why: Certainty takes the indicative.
  possible-late:
    gap: Es posible que nosotros ___ tarde. = We may arrive late. (llegar)
    answer: lleguemos
    why: A mere possibility always takes the subjunctive.
  think-not-working:
    gap: Creo que el teléfono no ___. = I think the phone doesn't work. (funcionar)
    answer: funciona
    why: The *no* belongs to the second verb, so you are still stating a belief.
  not-true:
    gap: No es verdad que yo ___ mucho. = It isn't true that I earn a lot. (ganar)
    answer: gane
    why: You are denying the statement, so it goes in the subjunctive.
  may-rain:
    order: It may rain this afternoon.
    answer: Puede que llueva esta tarde. | Esta tarde puede que llueva. | Puede que esta tarde llueva.
    wrong: llueve
    why: The phrase *puede que* is always followed by the subjunctive.
  doubt-want:
    order: I doubt that they want to come.
    answer: Dudo que quieran venir.
    wrong: quieren
    why: Doubt turns *quieren* into *quieran*, and *venir* stays an infinitive.
  dont-think-difficult:
    translate: I don't think it is difficult. (begin with no)
    answer: No (creo/pienso/me parece) que (sea/esté) difícil.
    why: After *no creo que*, *es* becomes *sea*.
  think-right:
    translate: I think she is right.
    answer: (/Yo) (creo/pienso) que (/ella) tiene (/la) razón. | Me parece que (/ella) tiene razón.
    why: An opinion that you hold takes the indicative *tiene*.
  possible-come:
    translate: It is possible that they will come.
    answer: (Es posible/Puede/Puede ser) que (/ellos/ellas) vengan.
    why: The present subjunctive *vengan* covers English "will come".
