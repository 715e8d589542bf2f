title: Preterite or imperfect?
note: |
  A story needs both past tenses. The preterite (*perfeito*) reports **events** and moves the story on. The imperfect (*imperfeito*) paints the **background**: time, age, weather, feelings and whatever was already going on.

  | Preterite | Imperfect |
  |---|---|
  | *Ontem fui à praia.* (once) | *Eu ia à praia todo dia.* (habit) |
  | *Choveu.* (it rained) | *Estava chovendo.* (it was raining) |
  | *A festa foi boa.* (verdict) | *A casa era grande.* (description) |

  The two often meet in one sentence, where an event interrupts the scene: *Eu estava dormindo quando você ligou*. For "was doing", speech prefers *estava* plus the gerund to the plain imperfect *dormia*.

  English "was" and "had" can be either tense, so ask yourself whether the verb answers "what happened?" or "what were things like?"

  **Watch out:** length does not decide. A single period with stated limits is a finished whole and takes the preterite, however long: *Morei dez anos no Rio*.
vocabulary:
  - ligar = to phone
  - tocar = to ring
  - o telefone = the telephone
  - de repente = suddenly
  - enquanto = while
  - fechado = closed
  - lá = there
examples:
  - <Eu|I|subject> <estava dormindo|was sleeping|verb> <quando|when|connector> <você|you|subject> <ligou|phoned|verb>. = I was sleeping when you phoned.
  - <Eram|they were|verb> <três horas|three hours|complement> <quando|when|connector> <eu|I|subject> <cheguei|arrived|verb>. = It was three o'clock when I arrived.
exercises:
  phone-rang:
    choice: Eu estava jantando quando o telefone ___. = I was having dinner when the phone rang.
    answer: tocou
    wrong: tocava | toca
    why: The ring is the event that interrupts dinner, so it takes the preterite.
  age-background:
    choice: Ela ___ dez anos quando veio para o Brasil. = She was ten when she came to Brazil.
    answer: tinha
    wrong: teve | era
    why: Age is background, so *ter* goes in the imperfect.
  clock-background:
    choice: ___ oito horas quando o filme começou. = It was eight o'clock when the film started.
    answer: Eram
    wrong: Foram | Estavam
    why: Clock time sets the scene and takes the imperfect of *ser*.
  closed-period:
    choice: Ontem eu ___ das oito às cinco. = Yesterday I worked from eight to five.
    answer: trabalhei
    wrong: trabalhava | trabalho
    why: One day's work with a stated start and end is a finished whole; *trabalhava* would describe a routine.
  suddenly:
    gap: De repente, alguém ___ a janela. = Suddenly someone opened the window. (abrir)
    answer: abriu
    why: The phrase *de repente* announces an event.
  was-closed:
    gap: Quando cheguei, a loja ___ fechada. = When I arrived, the shop was closed. (estar)
    answer: estava | tava
    why: The shop was already in that state when you arrived, so this is background.
  met-yesterday:
    gap: Ontem eu ___ os pais dela. = Yesterday I met her parents. (conhecer)
    answer: conheci
    why: A first meeting is an event; *conhecia* would mean that you already knew them.
  raining-when-left:
    order: It was raining when she left.
    answer: Estava chovendo quando ela saiu. | Quando ela saiu, estava chovendo.
    wrong: esteve
    why: The rain is the scene and her leaving is the event.
  ate-because:
    order: He ate because he was hungry.
    answer: Ele comeu porque estava com fome.
    wrong: esteve
    why: Eating is what happened, and hunger is the state behind it.
  was-working:
    translate: I was working when he arrived.
    answer: (Eu) (estava trabalhando/tava trabalhando/trabalhava) quando ele chegou. | Quando ele chegou, eu (estava trabalhando/tava trabalhando/trabalhava).
    why: The work was in progress, so it is imperfect, and the arrival is preterite.
  rained-yesterday:
    translate: It rained yesterday.
    answer: Choveu ontem. | Ontem(/,) choveu.
    why: Here the rain is itself the event being reported, so it takes the preterite.
  did-not-go:
    translate: She did not go because she was ill.
    answer: Ela não foi(/,) (porque/pois) (/ela) (estava/tava) doente. | Não foi(/,) (porque/pois) (estava/tava) doente.
    why: Not going is what happened, while the illness is the background reason.
