title: What will have happened
note: |
  The future perfect looks back from a point in the future. It is the future of *haber* with a past participle.

  | Person | Haber | Example |
  |---|---|---|
  | *yo* | *habré* | *habré terminado* |
  | *tú* | *habrás* | *habrás salido* |
  | *él, ella, usted* | *habrá* | *habrá vuelto* |
  | *nosotros, nosotras* | *habremos* | *habremos comido* |
  | *ellos, ellas, ustedes* | *habrán* | *habrán llegado* |

  The deadline is usually given with *para*, "by": *Para el viernes habré terminado*. "By the time" is *para cuando*, followed by the subjunctive: *Para cuando llegues, ya habremos cenado*. *Dentro de* means "in" or "from now".

  In conversation, its more frequent job is **guessing about the past**, just as the simple future guesses about the present. *Habrá perdido el autobús* means "He must have missed the bus", and *¿Qué habrá pasado?* means "I wonder what happened".

  **Watch out:** *ya*, *no* and pronouns go before *haber*, not between it and the participle: *Ya se habrán ido*.
vocabulary:
  - para cuando = by the time
  - para entonces = by then
  - dentro de = in, within (a time from now)
  - graduarse = to graduate
  - el informe = the report
  - la deuda = the debt
  - equivocarse = to make a mistake
examples:
  - <Para el viernes|by the Friday|time> <habré terminado|I will have finished|verb> <el informe|the report|object>. = By Friday I will have finished the report.
  - ¿<Dónde|where|question> <habré dejado|will I have left|verb> <las llaves|the keys|object>? = Where can I have left my keys?
exercises:
  paid-debt:
    choice: Dentro de un año ___ pagado la deuda. = In a year we will have paid off the debt.
    answer: habremos
    wrong: habíamos | tendremos que
    why: You are looking back from next year, so *haber* is in the future.
  by-may:
    choice: ___ mayo, Ana se habrá graduado. = By May, Ana will have graduated.
    answer: Para
    wrong: Desde | Hace
    why: A deadline is introduced by *para*.
  must-have-missed:
    choice: Luis no ha llegado. ___ el tren. = Luis hasn't arrived. He must have missed the train.
    answer: Habrá perdido
    wrong: Perderá | Había perdido
    why: A guess about what has happened takes the future perfect.
  by-the-time:
    choice: Para cuando ___, ya habremos cenado. = By the time you arrive, we will have had dinner.
    answer: llegues
    wrong: llegarás | llegaste
    why: The arrival is still to come, so *cuando* takes the subjunctive.
  returned-by-then:
    gap: Para entonces mis padres ya habrán ___. = By then my parents will have come back. (volver)
    answer: vuelto
    why: The participle of *volver* is irregular and does not agree.
  must-mistake:
    gap: Me ___ equivocado de número. = I must have got the wrong number. (haber, one word)
    answer: habré
    why: A guess about your own past action uses *habré*.
  you-forgotten:
    gap: Mañana ya lo ___ olvidado. = By tomorrow you will have forgotten it. (to a friend)
    answer: habrás
    why: The *tú* form of *haber* in the future is *habrás*.
  who-opened:
    order: I wonder who opened the door.
    answer: ¿Quién habrá abierto la puerta?
    wrong: abrirá
    why: In a question, the future perfect wonders about the past.
  guests-left:
    order: The guests will have left.
    answer: Los invitados se habrán ido. | Se habrán ido los invitados.
    wrong: idos
    why: The pronoun *se* comes before *habrán*, and the participle stays *ido*.
  finished-monday:
    translate: I will have finished by Monday.
    answer: (/Yo) (/ya) habré (terminado/acabado) para el lunes. | Para el lunes, (/yo) (/ya) habré (terminado/acabado).
    why: Use *habré* with the participle, and *para* for "by".
  wonder-happened:
    translate: I wonder what happened. (ask with the future perfect)
    answer: ¿Qué habrá (pasado/ocurrido/sucedido)? | Me pregunto qué habrá (pasado/ocurrido/sucedido).
    why: The tense itself supplies "I wonder".
  sold-house:
    translate: They will have sold the house.
    answer: (Ellos/Ellas/) (/ya) habrán vendido la casa.
    why: The word *habrán* covers "they will have".
