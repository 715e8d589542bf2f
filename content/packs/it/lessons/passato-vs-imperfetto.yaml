title: “Passato prossimo” or “imperfetto”?
note: |
  A story needs both past tenses. The *passato prossimo* tells what happened and moves the story on. The *imperfetto* paints the background: what was already going on, and what things were like.

  | Use | Tense | Example |
  |---|---|---|
  | one event | *passato prossimo* | *È arrivato Luca.* |
  | a measured period | *passato prossimo* | *Ho dormito per otto ore.* |
  | an action in progress | *imperfetto* | *Dormivo.* |
  | a description or habit | *imperfetto* | *Faceva caldo.* |

  The two often meet in one sentence, when an event interrupts something: *Mentre dormivo, è arrivato Luca*. In the past, *mentre* (while) is normally followed by the *imperfetto*.

  **Watch out:** the English simple past can be either tense, so ask what the verb does in the story. Length does not decide it. Even twenty years take the *passato prossimo* if you present them as a finished whole: *Ha lavorato qui per vent'anni*.
vocabulary:
  - mentre = while
  - all'improvviso = suddenly
  - telefonare = to phone
  - incontrare = to meet
  - suonare = to ring, to play (music)
  - volta = time, occasion
  - malato = ill
  - poi = then, afterwards
examples:
  - <Mentre|while|connector> <dormivo|I was sleeping|verb>, <è arrivato|arrived|verb> <Luca|Luca|subject>. = While I was sleeping, Luca arrived.
  - <Siamo restati|we stayed|verb> <a casa|at home|place> <perché|because|connector> <pioveva|it was raining|verb>. = We stayed at home because it was raining.
exercises:
  while-cooking:
    choice: Mentre ___, ha telefonato Anna. = While I was cooking, Anna phoned.
    answer: cucinavo
    wrong: ho cucinato | cucino
    why: The cooking was in progress when the call came.
  phone-rang:
    choice: All'improvviso il telefono ___. = Suddenly the phone rang.
    answer: ha suonato
    wrong: suonava | sta suonando
    why: A sudden event moves the story on, so it takes the *passato prossimo*.
  three-times:
    choice: L'anno scorso ___ a Roma tre volte. = Last year I went to Rome three times.
    answer: sono andato
    wrong: andavo | ho andato
    why: Counted trips are finished events rather than a habit.
  nine-to-five:
    choice: Ieri ___ dalle nove alle cinque e poi sono uscito. = Yesterday I worked from nine to five and then went out.
    answer: ho lavorato
    wrong: lavoravo | sono lavorato
    why: The work has a stated start and end, and the next event follows it.
  was-ill:
    gap: Luca non è venuto perché ___ malato. = Luca didn't come because he was ill at the time. (essere)
    answer: era
    why: His illness is the background that explains the event.
  met-sara:
    gap: Mentre andavo a casa, ___ Sara. = While I was going home, I met Sara. (incontrare)
    answer: ho incontrato
    why: The meeting is the event that interrupts the walk.
  was-twenty:
    gap: Quando ___ vent'anni, ho comprato una macchina. = When I was twenty, I bought a car. (avere)
    answer: avevo
    why: Age sets the scene, so it takes the *imperfetto*.
  raining-when:
    order: It was raining when we arrived.
    answer: Pioveva quando siamo arrivati. | Quando siamo arrivati pioveva.
    wrong: abbiamo
    why: The rain is the background, and the arrival is the event.
  opened-window:
    order: I opened the window because it was hot.
    answer: Ho aperto la finestra perché faceva caldo.
    wrong: fatto
    why: Opening is one action, while the heat was already there.
  ate-because:
    translate: I ate because I was hungry.
    answer: (/Io) ho mangiato perché (avevo fame/ero affamato/ero affamata).
    why: Eating is the event, and hunger is the state behind it.
  slept-ten-hours:
    translate: I slept for ten hours.
    answer: (/Io) ho dormito (per) (dieci/10) ore.
    why: A measured, finished period takes the *passato prossimo*.
  two-in-progress:
    translate: Anna was reading while Marco was cooking.
    answer: Anna (leggeva/stava leggendo) mentre Marco (cucinava/stava cucinando). | Mentre Marco (cucinava/stava cucinando), Anna (leggeva/stava leggendo).
    why: Two actions in progress side by side both take the *imperfetto*.
