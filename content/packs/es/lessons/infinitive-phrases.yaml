title: Just did, did again, stopped doing
note: |
  Where English uses an adverb such as "just", "again" or "usually", Spanish often uses a verb followed by an infinitive. Learn each one with its linking word.

  | Phrase | Meaning | Example |
  |---|---|---|
  | *acabar de* | to have just | *Acabo de llegar.* |
  | *volver a* | to do again | *Volvió a llamar.* |
  | *dejar de* | to stop | *Dejé de fumar.* |
  | *empezar a* | to start | *Empezó a llover.* |
  | *estar a punto de* | to be about to | *Está a punto de salir.* |
  | *soler* | to do usually | *Suelo cenar tarde.* |

  Only the first verb changes for person and tense. The second stays in the infinitive, even where English has "-ing", as in "stop smoking". *Soler* changes *o* to *ue* and has no linking word; its imperfect, *solía*, means "used to".

  **Watch out:** "I have just arrived" uses the **present** of *acabar*. For "I had just arrived", use the imperfect: *Acababa de llegar*.
vocabulary:
  - acabar de = to have just
  - volver a = to do again
  - dejar de = to stop doing
  - estar a punto de = to be about to
  - soler = to do usually (o to ue)
  - intentar = to try
  - el azúcar = the sugar
examples:
  - <El autobús|the bus|subject> <acaba de salir|finishes leaving|verb>. = The bus has just left.
  - <Mi padre|my father|subject> <dejó de fumar|left off smoking|verb> <hace un año|a year ago|time>. = My father stopped smoking a year ago.
exercises:
  just-eaten:
    choice: No, gracias. ___ de comer. = No, thanks. I have just eaten.
    answer: Acabo
    wrong: Acabaré | Dejo
    why: Something that has just happened takes the present of *acabar de*.
  stopped-raining:
    choice: Ya dejó de ___. = It has stopped raining.
    answer: llover
    wrong: lloviendo | llueve
    why: After *de*, Spanish uses the infinitive where English has "-ing".
  try-again:
    choice: Mañana volveré ___ intentarlo. = Tomorrow I will try again.
    answer: a
    wrong: de | que
    why: Doing something again is *volver a*.
  usually:
    choice: Mis vecinos ___ levantarse temprano. = My neighbours usually get up early.
    answer: suelen
    wrong: solen | suelen a
    why: The verb *soler* changes *o* to *ue* and takes the infinitive directly.
  had-just:
    gap: Yo ___ de acostarme cuando llamaste. = I had just gone to bed when you called. (acabar)
    answer: acababa
    why: For "had just", *acabar* goes into the imperfect.
  about-to:
    gap: El concierto está a punto ___ empezar. = The concert is about to start.
    answer: de
    why: The full phrase is *estar a punto de*.
  started-cry:
    gap: El bebé empezó ___ llorar. = The baby started crying.
    answer: a
    why: Verbs of beginning link to an infinitive with *a*.
  never-saw-again:
    order: I never saw her again.
    answer: Nunca volví a verla.
    wrong: de
    why: The phrase *volví a* supplies the "again".
  stop-sugar:
    order: I want to stop eating sugar.
    answer: Quiero dejar de comer azúcar.
    wrong: comiendo
    why: Both *dejar* and *comer* are infinitives, linked by *de*.
  just-arrived:
    translate: We have just arrived. (use acabar)
    answer: (/Nosotros/Nosotras) acabamos de llegar.
    why: The phrase *acabamos de* replaces both "have" and "just".
  stopped-smoking:
    translate: I stopped smoking.
    answer: (/Yo) (dejé/paré/he dejado) de fumar.
    why: Stopping is an event, so *dejar* is preterite, followed by *de*.
  usually-home:
    translate: I usually eat at home. (use soler)
    answer: (/Yo) suelo comer en (casa/mi casa/la casa).
    why: The form *suelo* shows the person, and *comer* follows directly.
