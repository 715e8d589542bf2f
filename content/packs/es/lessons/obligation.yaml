title: Have to, must and should
note: |
  Spanish has three everyday ways to say that something is necessary. Each is followed by an infinitive.

  | Pattern | Use | Example |
  |---|---|---|
  | *tener que* | a particular person has to | *Tengo que trabajar.* |
  | *hay que* | anyone has to | *Hay que reservar.* |
  | *deber* | duty or firm advice | *Debes descansar.* |

  *Tener* and *deber* change for the person. *Hay que* has no subject, so it is the same for everyone, which makes it a tactful way to say what needs doing without saying who should do it.

  In the past, *tuve que* means that you had to do something and did it: *Tuve que esperar*.

  **Watch out:** *tener* needs its *que*, and *deber* takes none. The negatives differ, as they do in English. *No tienes que venir* is normally "you don't have to come", while *No debes venir* is "you must not come".
vocabulary:
  - tener que = to have to
  - hay que = one has to
  - deber = must, should
  - reservar = to book
  - limpiar = to clean
  - en efectivo = in cash
  - el taxi = the taxi
examples:
  - <Mañana|tomorrow|time> <tengo que levantarme|I have to get up|verb> <temprano|early|time>. = Tomorrow I have to get up early.
  - <Aquí|here|place> <hay que pagar|one has to pay|verb> <en efectivo|in cash|detail>. = You have to pay in cash here.
exercises:
  tengo-que:
    choice: ___ estudiar hoy. = I have to study today.
    answer: Tengo que
    wrong: Tengo | Tengo a
    why: The verb *tener* means "have to" only with *que*.
  hay-que:
    choice: En verano ___ reservar. = In summer it is necessary to book.
    answer: hay que
    wrong: hay | es que
    why: The rule applies to anyone, so use *hay que*.
  debes:
    choice: ___ dormir más. = You should sleep more.
    answer: Debes
    wrong: Debes que | Debes a
    why: An infinitive follows *deber* directly.
  not-have-to:
    choice: You don't have to pay. (it isn't necessary)
    answer: No tienes que pagar.
    wrong: No puedes pagar. | Tienes que no pagar.
    why: Putting *no* before *tienes que* removes the obligation.
  tienen-que:
    gap: Los niños ___ que acostarse. = The children have to go to bed.
    answer: tienen
    why: The obligation belongs to the children, so *tener* agrees with them.
  limpiar:
    gap: Hay que ___ la cocina. = The kitchen needs cleaning. (limpiar)
    answer: limpiar
    why: The verb after *hay que* stays in the infinitive.
  tuve-que:
    gap: Ayer ___ que tomar un taxi. = Yesterday I had to take a taxi, and I did.
    answer: tuve
    why: An obligation that you carried out takes the preterite.
  must-not-smoke:
    order: You must not smoke here.
    answer: No debes fumar aquí. | Aquí no debes fumar.
    wrong: que
    why: A prohibition is *no debes*, with no *que*.
  what-do:
    order: What do I have to do?
    answer: ¿Qué tengo que hacer?
    wrong: hago
    why: Only *tengo* shows the person; *hacer* stays in the infinitive.
  have-to-work:
    translate: I have to work.
    answer: (/Yo) (tengo que/debo) trabajar.
    why: Your own obligation is *tengo que* with the infinitive.
  have-to-talk:
    translate: We have to talk.
    answer: (/Nosotros/Nosotras) (tenemos que/debemos) (hablar/platicar).
    why: Change *tener* to *tenemos* and keep *que*.
  one-must-wait:
    translate: One has to wait.
    answer: (Hay que/Uno tiene que/Se tiene que/Uno debe/Se debe) esperar.
    why: With no particular person in mind, use *hay que*.
