title: Would have, could have, should have
note: |
  To say what **would have** happened, but did not, use the conditional of *haber* with a past participle: *habría, habrías, habría, habríamos, habrían*. *Yo habría ido, pero estaba enferma* is "I would have gone, but I was ill".

  For "could have" and "should have", put *poder* or *deber* in the conditional and follow it with the infinitive *haber*.

  | English | Spanish |
  |---|---|
  | I would have called | *habría llamado* |
  | I could have called | *podría haber llamado* |
  | I should have called | *debería haber llamado* |
  | I would have liked to call | *me habría gustado llamar* |

  The participle never agrees. Pronouns go before the conjugated verb, or join the end of *haber* when it is an infinitive: *Deberías haberme avisado*.

  In Latin America you will often hear *hubiera* in place of *habría*, as in *Me hubiera gustado ir*. Both are correct.

  **Watch out:** one letter separates *habría ido*, "I would have gone", from *había ido*, "I had gone".
vocabulary:
  - evitar = to avoid
  - el error = the mistake
  - imaginar = to imagine
  - lograr = to achieve, to manage
  - recoger = to pick up
examples:
  - <Sin tu ayuda|without your help|detail> <no|not|negation> <lo|it|object> <habría logrado|I would have achieved|verb>. = I wouldn't have managed it without your help.
  - <Deberíamos haber salido|we should have left|verb> <más temprano|more early|time>. = We should have left earlier.
exercises:
  would-have-gone:
    choice: Yo ___ ido, pero tenía que trabajar. = I would have gone, but I had to work.
    answer: habría
    wrong: había | habré
    why: The trip never happened, so use the conditional of *haber*.
  should-have:
    choice: Deberías ___ reservado. = You should have booked.
    answer: haber
    wrong: has | a ver
    why: After *deberías* comes the infinitive *haber*, which only sounds like *a ver*.
  ana-said:
    choice: Ana nunca habría ___ eso. = Ana would never have said that.
    answer: dicho
    wrong: dicha | decido
    why: The participle is irregular and does not agree with Ana.
  would-have-liked:
    choice: Nos ___ gustado verte. = We would have liked to see you.
    answer: habría
    wrong: habríamos | habrían
    why: The subject of *gustar* is *verte*, so *haber* is singular.
  picked-up:
    gap: Mis padres te ___ recogido en el aeropuerto. = My parents would have picked you up at the airport.
    answer: habrían | hubieran | hubiesen
    why: The helping verb agrees with the parents.
  could-avoid:
    gap: Podríamos haber ___ el error. = We could have avoided the mistake. (evitar)
    answer: evitado
    why: The phrase *podríamos haber* is completed by a participle.
  what-done:
    gap: ¿Qué habrías ___ tú en mi lugar? = What would you have done in my place? (hacer)
    answer: hecho
    why: The conditional perfect uses the irregular participle *hecho*.
  should-told-me:
    order: You should have let me know earlier.
    answer: Deberías haberme avisado antes.
    wrong: avisar
    why: The pronoun joins *haber*, and the participle follows.
  nobody-imagined:
    order: Nobody would have imagined it.
    answer: Nadie lo habría imaginado.
    wrong: había
    why: The pronoun goes before *habría*, whose *r* marks "would".
  would-have-paid:
    translate: I would have paid.
    answer: (/Yo) (habría/hubiera/hubiese) pagado.
    why: The single word *habría* covers "would have".
  should-have-studied:
    translate: I should have studied.
    answer: (/Yo) (debería/debí/debía/tendría que) haber estudiado. | (/Yo) (debí estudiar/hubiera estudiado/habría debido estudiar).
    why: Put *deber* in the conditional and add *haber estudiado*.
  could-have-won:
    translate: We could have won.
    answer: (/Nosotros/Nosotras) (podríamos/pudimos/podíamos) haber ganado. | (/Nosotros/Nosotras) (habríamos/hubiéramos) podido ganar.
    why: A missed possibility is *podríamos haber* with the participle.
