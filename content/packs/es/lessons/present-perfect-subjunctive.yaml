title: The present perfect subjunctive
note: |
  To hope, doubt or react **now** about something that has **already happened**, use the present subjunctive of *haber* with a past participle. The forms are *haya, hayas, haya, hayamos* and *hayan*.

  | Time of the event | Example | English |
  |---|---|---|
  | now or later | *Espero que llegue.* | I hope she arrives. |
  | earlier | *Espero que haya llegado.* | I hope she has arrived. |

  The triggers are the ones that you know: wishes, feelings, doubts and judgements. This one tense stands in for both *ha llegado* and *llegó*, so English may use a simple past: *Me alegra que hayas venido*, "I'm glad you came".

  After *cuando* or *hasta que*, it stresses that a future action must be complete first: *Avísame cuando hayas terminado*, "Let me know when you have finished".

  **Watch out:** without a trigger, keep the indicative. It is *Creo que ha salido*, but *No creo que haya salido*.
tip: Hosts often see you off with *Qué bueno que hayas venido*, "I'm so glad you came". Expect goodbyes to take a while, as it is polite to take leave of each person in turn.
vocabulary:
  - disfrutar = to enjoy
  - la visita = the visit
  - el correo = the email, the post
  - cancelar = to cancel
  - conseguir = to get, to obtain
  - lamentar = to regret
examples:
  - <Espero|I hope|verb> <que|that|connector> <hayan disfrutado|you all have enjoyed|verb> <la visita|the visit|object>. = I hope you enjoyed the visit.
  - <No|not|negation> <creo|I believe|verb> <que|that|connector> <Ana|Ana|subject> <haya leído|has read|verb> <mi correo|my email|object>. = I don't think Ana has read my email.
exercises:
  got-job:
    choice: Me alegra que ___ conseguido el trabajo. = I'm glad you got the job.
    answer: hayas
    wrong: has | habías
    why: You are reacting now to a past event, so *has* becomes *hayas*.
  think-left:
    choice: Creo que Luis ya ___ salido. = I think Luis has already left.
    answer: ha
    wrong: haya | hayas
    why: Positive *creo que* is no trigger, so the indicative stays.
  slept-well:
    choice: Espero que ___ bien anoche. = I hope you slept well last night.
    answer: hayas dormido
    wrong: duermas | has dormido
    why: The night is over, so the hope looks back with *hayas dormido*.
  cancelled:
    choice: Es raro que ___ cancelado el vuelo. = It's odd that they have cancelled the flight.
    answer: hayan
    wrong: han | hallan
    why: A judgement takes the subjunctive, and *hayan* is spelled with *y*.
  we-mistaken:
    gap: Es posible que nos ___ equivocado. = We may have made a mistake.
    answer: hayamos
    why: A possibility about what we have done takes *hayamos*.
  doubt-done:
    gap: Dudo que los niños hayan ___ la tarea. = I doubt the children have done their homework. (hacer)
    answer: hecho
    why: The participle is the same irregular *hecho* as in every perfect tense.
  until-read:
    gap: No firmes hasta que lo ___ leído. = Don't sign until you have read it.
    answer: hayas
    why: The reading must be complete at a future point, so it is subjunctive.
  sorry-wait:
    order: I'm sorry that you had to wait. (polite)
    answer: Lamento que haya tenido que esperar.
    wrong: ha
    why: Regret about a finished wait takes *haya tenido*.
  nothing-happened:
    order: I hope nothing has happened.
    answer: Ojalá no haya pasado nada. | Ojalá nada haya pasado.
    wrong: ha
    why: You do not yet know the outcome, so *ojalá* takes *haya pasado*.
  hope-arrived:
    translate: I hope they have arrived.
    answer: (Espero que/Ojalá/Ojalá que) (/ellos/ellas) (/ya) hayan llegado.
    why: The statement *han llegado* becomes *hayan llegado* in a hope.
  dont-think-seen:
    translate: I don't think she has seen it. (el mensaje)
    answer: (/Yo) no (creo/pienso) que (/ella) lo haya visto.
    why: Doubt triggers *haya*, and the pronoun goes in front of it.
  glad-came:
    translate: I'm glad you have come. (to a friend)
    answer: (Me alegra/Me alegro de/Me da gusto/Qué bueno/Estoy feliz de/Estoy contento de/Estoy contenta de) que (/tú) hayas venido.
    why: A present feeling about a past arrival takes *hayas venido*.
