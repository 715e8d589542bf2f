title: Reporting what someone said
note: |
  To pass on someone's words, use *decir que*. After present *dice*, the tense stays as it was. After past *dijo*, it normally moves one step back, much as in English.

  | Their words | Your report |
  |---|---|
  | *Estoy cansada.* | *Dijo que estaba cansada.* |
  | *Perdí el tren.* | *Dijo que había perdido el tren.* |
  | *Llamaré.* | *Dijo que llamaría.* |
  | *Voy a salir.* | *Dijo que iba a salir.* |

  Pronouns and time words shift to your point of view, so *mañana* may become *al día siguiente*, "the next day".

  Report a yes-no question with *preguntar si*: *Me preguntó si tenía hambre*. Other questions keep their question word, accent included, but lose the question marks: *Me preguntó dónde vivía*.

  **Watch out:** English can drop "that", as in "She said she was tired". Spanish cannot. A reported statement always needs its *que*.
vocabulary:
  - contar = to tell (o to ue)
  - al día siguiente = the next day
  - el paquete = the parcel
  - listo = ready
  - el recepcionista = the receptionist
  - la habitación = the room
examples:
  - <Ana|Ana|subject> <dijo|said|verb> <que|that|connector> <llegaría|she would arrive|verb> <tarde|late|time>. = Ana said she would be late.
  - <Me|to me|recipient> <preguntaron|they asked|verb> <si|whether|connector> <hablaba|I spoke|verb> <inglés|English|object>. = They asked me if I spoke English.
exercises:
  was-ill:
    choice: Luis dijo que ___ enfermo. = Luis said that he was ill.
    answer: estaba
    wrong: estoy | estaría
    why: His *estoy* moves back to the imperfect and into the third person.
  would-arrive:
    choice: Me dijeron que el paquete ___ al día siguiente. = They told me the parcel would arrive the next day.
    answer: llegaría
    wrong: ha llegado | llegue
    why: Their future *llegará* is reported as a conditional.
  asked-if:
    choice: Ana me preguntó ___ quería café. = Ana asked me if I wanted coffee.
    answer: si
    wrong: que | sí
    why: A yes-no question is reported with *si*, without an accent.
  needs-que:
    choice: She said she was hungry.
    answer: Dijo que tenía hambre.
    wrong: Dijo tenía hambre. | Dijo qué tenía hambre.
    why: A reported statement needs *que*, with no accent.
  had-sold:
    gap: Nos contaron que ___ vendido la casa. = They told us that they had sold the house.
    answer: habían
    why: Their *vendimos* moves back to the pluperfect.
  where-worked:
    gap: Le pregunté ___ trabajaba. = I asked him where he worked.
    answer: dónde | en dónde
    why: A question word keeps its accent in a reported question.
  were-going:
    gap: Dijiste que ___ a cocinar. = You said you were going to cook.
    answer: ibas
    why: The plan *voy a cocinar* is reported with the imperfect of *ir*.
  no-rooms:
    order: The receptionist said there were no rooms.
    answer: El recepcionista dijo que no había habitaciones. | Dijo el recepcionista que no había habitaciones.
    wrong: si
    why: His *no hay* becomes *no había*, introduced by *que*.
  asked-ready:
    order: They asked us if we were ready.
    answer: Nos preguntaron si estábamos listos.
    wrong: pidieron
    why: Asking a question is *preguntar*; *pedir* is asking for something.
  would-call:
    translate: He said that he would call.
    answer: (Él) dijo que (/él) (llamaría/iba a llamar).
    why: A promise made in the past is reported with the conditional.
  didnt-have-time:
    translate: I said that I didn't have time.
    answer: (/Yo) dije que (/yo) no tenía tiempo.
    why: Your *no tengo* moves back to *no tenía*.
  asked-where-lived:
    translate: She asked me where I lived.
    answer: (Ella) me preguntó (dónde/en dónde/que dónde) vivía (/yo).
    why: Keep *dónde* with its accent and put the verb in the imperfect.
