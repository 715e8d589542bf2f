title: What would have happened
note: |
  To imagine a different past, put *tivesse* plus a participle after *se*, and *teria* plus a participle in the result: *Se eu tivesse saído cedo, não teria perdido o voo*.

  | Person | If ... had | Would have |
  |---|---|---|
  | *eu, você, ele, ela* | *tivesse ido* | *teria visto* |
  | *nós* | *tivéssemos ido* | *teríamos visto* |
  | *vocês, eles, elas* | *tivessem ido* | *teriam visto* |

  If the result belongs to the present, use the simple conditional: *Se eu tivesse dormido, não estaria cansado agora*. In speech, *tinha* often stands in for *teria*.

  Regrets and reproaches use the infinitive *ter*: *Você deveria ter ligado* (you should have called), *Eu poderia ter ajudado* (I could have helped). Conversation often uses the imperfect instead: *devia ter* and *podia ter*.

  **Watch out:** English "had gone" is both a fact and a supposition. Portuguese separates the fact *tinha ido* from the supposition *se tivesse ido*.
vocabulary:
  - acontecer = to happen
  - o ingresso = the ticket (for an event)
  - a prova = the exam
  - o time = the team
  - o conselho = the piece of advice
examples:
  - <Se|if|connector> <eu|I|subject> <tivesse saído|had left|verb> <cedo|early|time>, <não|not|negation> <teria perdido|would have missed|verb> <o voo|the flight|object>. = If I had left early, I would not have missed the flight.
  - <Você|you|subject> <deveria ter ligado|should have called|verb> <antes|before|time>. = You should have called earlier.
exercises:
  had-studied:
    choice: Se ela ___ estudado, teria passado na prova. = If she had studied, she would have passed the exam.
    answer: tivesse
    wrong: teria | tiver
    why: She did not study, and an unreal past after *se* takes *tivesse*.
  would-have-bought:
    choice: Se você tivesse avisado, eu ___ comprado os ingressos. = If you had told me, I would have bought the tickets.
    answer: teria
    wrong: tenha | tive
    why: The result that never happened is *teria* plus the participle.
  present-result:
    choice: Se eu tivesse almoçado, não ___ com fome agora. = If I had had lunch, I would not be hungry now.
    answer: estaria
    wrong: estivesse | estive
    why: The word *agora* puts the result in the present, so the simple conditional fits.
  could-have:
    choice: O time poderia ___ perdido. = The team could have lost.
    answer: ter
    wrong: teria | tivesse
    why: After *poderia*, the helper stays in the infinitive.
  we-had-booked:
    gap: Se nós ___ reservado, teríamos uma mesa. = If we had booked, we would have a table.
    answer: tivéssemos | houvéssemos
    why: The booking was never made, so *ter* takes the past subjunctive for *nós*.
  they-would-have:
    gap: Eles ___ vindo se não tivesse chovido. = They would have come if it had not rained.
    answer: teriam | tinham | haveriam
    why: This half is the result, so *ter* is in the conditional plural.
  had-said:
    gap: Se você tivesse ___ a verdade, eu teria entendido. = If you had told the truth, I would have understood. (dizer)
    answer: dito
    why: After *tivesse* comes the participle, which is irregular for *dizer*.
  nothing-happened:
    order: Nothing would have happened if he had waited.
    answer: Nada teria acontecido se ele tivesse esperado. | Se ele tivesse esperado, nada teria acontecido.
    wrong: tiver
    why: The condition takes *tivesse* and the result takes *teria*.
  should-have-listened:
    order: She should have listened to my advice.
    answer: Ela deveria ter ouvido meu conselho.
    wrong: tido
    why: A reproach is *deveria*, then *ter*, then the participle.
  would-have-helped:
    translate: I would have helped.
    answer: (Eu) (teria/tinha) ajudado.
    why: The single word *teria* covers "would have".
  should-have-stayed:
    translate: We should have stayed at home.
    answer: (Nós) (deveríamos/devíamos) ter ficado em casa. | A gente (deveria/devia) ter ficado em casa.
    why: Only *dever* changes for the person; *ter ficado* stays fixed.
  if-had-called:
    translate: If she had called, I would have gone.
    answer: Se ela tivesse (/me) (ligado/telefonado/chamado), eu (teria/tinha) ido. | (Eu) (teria/tinha) ido(/,) se ela tivesse (/me) (ligado/telefonado/chamado).
    why: Neither thing happened, so both halves use *ter* with a participle.
