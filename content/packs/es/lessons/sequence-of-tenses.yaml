title: Choosing the subjunctive tense
note: |
  You now know four subjunctive tenses. Two questions pick the right one. Is the **main verb** in the present or the past? And does the second event happen **before** it or not?

  | Main verb | Same time or later | Earlier |
  |---|---|---|
  | present, future, command | *Dudo que venga.* | *Dudo que haya venido.* |
  | preterite, imperfect, conditional | *Dudaba que viniera.* | *Dudaba que hubiera venido.* |

  The conditional belongs with the past tenses, even when you are talking about now. That is why polite wishes sound like this: *Me gustaría que vinieras*, "I would like you to come"; *Sería mejor que esperáramos*.

  A present main verb can also comment on a past state or habit, and then it takes the imperfect subjunctive: *No creo que fuera feliz de niño*.

  **Watch out:** English often uses an infinitive that shows no tense at all. "I want you to go" and "I wanted you to go" end alike, but Spanish needs *vayas* in one and *fueras* in the other.
vocabulary:
  - temer = to fear
  - agradecer = to be grateful for
  - enviar = to send
  - el documento = the document
  - robar = to steal
  - puntual = punctual
  - exigir = to demand
examples:
  - <Me|to me|recipient> <gustaría|would be pleasing|verb> <que conocieras a mi familia|that you met my family|subject>. = I would like you to meet my family.
  - <Temíamos|we feared|verb> <que|that|connector> <el vuelo|the flight|subject> <ya|already|time> <hubiera salido|had left|verb>. = We were afraid the flight had already left.
exercises:
  would-prefer:
    choice: Preferiría que tú ___ el documento. = I would prefer you to send the document.
    answer: enviaras
    wrong: enviarías | envías
    why: A conditional main verb is followed by the imperfect subjunctive.
  will-ask:
    choice: Les pediré que ___ puntuales. = I will ask them to be punctual.
    answer: sean
    wrong: fueran | serán
    why: A future main verb is followed by the present subjunctive.
  feared-stolen:
    choice: Ana temía que le ___ la cartera. = Ana was afraid that her wallet had been stolen.
    answer: hubieran robado
    wrong: roben | han robado
    why: The main verb is past and the theft would be earlier still.
  glad-found:
    choice: Me alegra que ya ___ departamento. = I'm glad you have already found an apartment.
    answer: hayas encontrado
    wrong: habías encontrado | encontrarás
    why: The feeling is present and the finding came before it.
  demanded-arrive:
    gap: Mi primer jefe exigía que nosotros ___ a las siete. = My first boss used to demand that we arrive at seven. (llegar)
    answer: llegáramos | llegásemos
    why: The demand was in the past, so the subjunctive is past too.
  grateful-if:
    gap: Le agradecería que me ___ mañana. = I would be grateful if you called me tomorrow. (llamar, usted)
    answer: llamara | llamase
    why: The conditional *agradecería* takes the imperfect subjunctive, even about tomorrow.
  surprised-nobody:
    gap: Me sorprendió que nadie ___ visto nada. = It surprised me that nobody had seen anything.
    answer: hubiera | hubiese
    why: The seeing came before a past reaction, so use the pluperfect subjunctive.
  better-stay:
    order: It would be better for you to stay.
    answer: Sería mejor que te quedaras.
    wrong: quedarías
    why: Only the main verb is conditional; the second is imperfect subjunctive.
  lent-so-could:
    order: I lent him money so that he could travel.
    answer: Le presté dinero para que pudiera viajar. | Para que pudiera viajar le presté dinero.
    wrong: podía
    why: A purpose in the past takes *para que* with the imperfect subjunctive.
  want-read:
    translate: I want you to read it. (to a friend, el libro)
    answer: (/Yo) quiero que (/tú) lo leas.
    why: Present *quiero* takes the present subjunctive.
  wanted-read:
    translate: I wanted you to read it. (to a friend, el libro)
    answer: (/Yo) (quería/quise) que (/tú) lo (leyeras/leyeses).
    why: Past *quería* moves *leas* back to *leyeras*.
  like-them-come:
    translate: I would like them to come.
    answer: (Me gustaría/Quisiera/Querría) que (/ellos/ellas) (vinieran/viniesen).
    why: The conditional counts as a past tense, so use *vinieran*.
