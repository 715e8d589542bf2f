title: Would, could and should
note: |
  The conditional means "would". It softens requests, gives advice and expresses wishes. It uses exactly the same stem as the future, including the irregular ones, so *andrò* gives *andrei* and *farò* gives *farei*.

  | Person | Parlare | Essere |
  |---|---|---|
  | *io* | *parlerei* | *sarei* |
  | *tu* | *parleresti* | *saresti* |
  | *lui, lei, Lei* | *parlerebbe* | *sarebbe* |
  | *noi* | *parleremmo* | *saremmo* |
  | *voi* | *parlereste* | *sareste* |
  | *loro* | *parlerebbero* | *sarebbero* |

  English has separate words for "could" and "should". Italian simply puts *potere* and *dovere* in the conditional: *potrei, dovrei*. You already know *vorrei*, from *volere*. For something you dream of doing, say *mi piacerebbe*.

  **Watch out:** one letter separates *parleremo*, "we will speak", from *parleremmo*, "we would speak", so hold the double m. And when "would" describes a past habit, as in "we would go every summer", use the *imperfetto* instead.
vocabulary:
  - al posto tuo = in your place
  - volentieri = gladly
  - possibile = possible
  - cambiare = to change
  - accettare = to accept
  - vivere = to live
  - di più = more
  - ma = but
examples:
  - <Potresti chiudere|could you close|verb> <la finestra|the window|object>? = Could you close the window?
  - <Al posto tuo|in your place|detail> <cambierei|I would change|verb> <lavoro|job|object>. = In your place I would change jobs.
exercises:
  would-accept:
    choice: Al posto tuo, io ___. = In your place, I would accept.
    answer: accetterei
    wrong: accetterò | accetterebbe
    why: Advice takes the conditional, with *-ei* for *io*.
  we-would-come:
    choice: ___ volentieri, ma dobbiamo lavorare. = We would gladly come, but we have to work.
    answer: Verremmo
    wrong: Verremo | Veniremmo
    why: The stem is *verr-*, and the double m marks the conditional.
  should-sleep:
    choice: ___ dormire di più. = You should sleep more.
    answer: Dovresti
    wrong: Dovrai | Potresti
    why: English "should" is the conditional of *dovere*.
  past-habit:
    choice: Da bambini ___ al mare ogni estate. = As children we would go to the seaside every summer.
    answer: andavamo
    wrong: andremmo | andremo
    why: This "would" means "used to", so it is the *imperfetto*.
  would-be-possible:
    gap: ___ possibile cambiare camera? = Would it be possible to change rooms?
    answer: Sarebbe
    why: The verb *essere* uses its future stem *sar-* with *-ebbe*.
  they-would-prefer:
    gap: I miei genitori ___ partire domani. = My parents would prefer to leave tomorrow. (preferire)
    answer: preferirebbero
    why: The "they" ending is *-ebbero*, and there is no *-isc-* in this tense.
  what-would-you-do:
    gap: Tu che cosa ___? = What would you do? (fare)
    answer: faresti
    why: Add the *tu* ending *-esti* to the stem *far-*.
  like-to-live:
    order: I would like to live in Italy.
    answer: Mi piacerebbe vivere in Italia. | Vivere in Italia mi piacerebbe.
    wrong: piacerei
    why: The subject is the infinitive *vivere*, so *piacere* is in the third person.
  never-sell:
    order: Anna would never sell the house.
    answer: Anna non venderebbe mai la casa.
    wrong: venderà
    why: The words *non* and *mai* surround the one-word conditional.
  could-help:
    translate: Could you help me? (polite, to one person)
    answer: (/Lei) (potrebbe aiutarmi/mi potrebbe aiutare/può aiutarmi/mi può aiutare)?
    why: The *Lei* form *potrebbe* makes the request softer than *può*.
  should-study:
    translate: I should study.
    answer: (/Io) dovrei studiare.
    why: The conditional turns *devo*, "I must", into "I should".
  would-like-table:
    translate: We would like a table.
    answer: (/Noi) vorremmo un tavolo. | Ci piacerebbe (/avere) un tavolo.
    why: The plural of *vorrei* is *vorremmo*, with a double m.
