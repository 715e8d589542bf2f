title: Preterite or imperfect?
note: |
  A story needs both past tenses. The **imperfect** paints the background: what was going on and what things were like. The **preterite** gives the events that move the story forward.

  | Imperfect | Preterite |
  |---|---|
  | in progress: *Dormía.* | interruption: *Sonó el teléfono.* |
  | habit: *Iba los lunes.* | one occasion: *Fui el lunes.* |
  | time, age, setting: *Eran las dos.* | next event: *Salí.* |

  The two often meet in one sentence: *Dormía cuando sonó el teléfono*, "I was sleeping when the phone rang". If English can say "was doing" or "used to do", choose the imperfect. If the verb answers "What happened next?", choose the preterite.

  **Watch out:** the choice is not about how long something lasted. A long period takes the preterite when you give its limits and see it as a whole: *Viví allí veinte años*. So does an action repeated a stated number of times: *Llamé tres veces*.
vocabulary:
  - sonar = to ring
  - mientras = while
  - de repente = suddenly
  - entrar = to come in
  - allí = there
  - porque = because
examples:
  - <Cocinaba|I was cooking|verb> <cuando|when|connector> <llegó|arrived|verb> <Ana|Ana|subject>. = I was cooking when Ana arrived.
  - <Hacía|it made|verb> <frío|cold|object> <y|and|connector> <cerré|I closed|verb> <la ventana|the window|object>. = It was cold and I closed the window.
exercises:
  was-sleeping:
    choice: Yo ___ cuando sonó el teléfono. = I was sleeping when the phone rang.
    answer: dormía
    wrong: dormí | durmió
    why: The sleeping was already in progress, so it is background.
  eran-tres:
    choice: ___ las tres cuando llegué. = It was three o'clock when I arrived.
    answer: Eran
    wrong: Fueron | Estaban
    why: Clock time sets the scene and takes the imperfect of *ser*.
  suddenly:
    choice: De repente, ___ un perro. = Suddenly a dog came in.
    answer: entró
    wrong: entraba | entré
    why: This is a new event that moves the story on.
  three-times:
    choice: Ayer te ___ tres veces. = I called you three times yesterday.
    answer: llamé
    wrong: llamaba | llamó
    why: A counted number of calls is a finished whole, not a habit.
  age:
    gap: Ana ___ diez años cuando llegó a México. = Ana was ten when she arrived in Mexico. (tener)
    answer: tenía
    why: Her age is the background to her arrival.
  saw-accident:
    gap: Mientras caminaba, ___ un accidente. = While I was walking, I saw an accident. (ver)
    answer: vi
    why: Seeing the accident is the event that cuts into the walk.
  worked-period:
    gap: Mi padre ___ allí de 1990 a 2010. = My father worked there from 1990 to 2010. (trabajar)
    answer: trabajó
    why: The period is long but has clear limits, so it takes the preterite.
  raining-left:
    order: It was raining when we left.
    answer: Llovía cuando salimos. | Cuando salimos llovía.
    wrong: Llovió
    why: The rain is the setting, and leaving is the event.
  was-ill:
    order: Luis didn't come because he was ill.
    answer: Luis no vino porque estaba enfermo. | No vino Luis porque estaba enfermo.
    wrong: era
    why: Not coming is what happened; being ill is the state behind it.
  went-cinema:
    translate: Yesterday I went to the cinema.
    answer: Ayer (/yo) fui al cine. | (/Yo) fui (al cine ayer/ayer al cine).
    why: One finished outing takes the preterite *fui*.
  reading-called:
    translate: I was reading when Ana called.
    answer: (/Yo) (leía/estaba leyendo) cuando (llamó Ana/Ana llamó/me llamó Ana/Ana me llamó). | Cuando (llamó Ana/Ana llamó), (yo) (leía/estaba leyendo).
    why: The reading in progress is imperfect, and the call is preterite.
  ate-hungry:
    translate: I ate because I was hungry.
    answer: (/Yo) comí porque tenía hambre.
    why: Eating is the event, and hunger is the state that explains it.
