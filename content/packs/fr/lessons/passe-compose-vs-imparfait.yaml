title: “Passé composé” or “imparfait”?
note: |
  A story needs both past tenses. The passé composé moves it forward, and the imparfait fills in the background.

  | Passé composé | Imparfait |
  |---|---|
  | What happened? | What was going on? |
  | a completed event | a scene, state or feeling |
  | a counted number of times | a habit |
  | *soudain, un jour* | *d'habitude, chaque jour* |

  Often one action is under way when another interrupts it: *Je dormais quand le téléphone a sonné*. The sleeping is background, and the ringing is the event.

  Age, clock time and the weather usually set the scene: *J'avais dix ans*, *Il pleuvait*.

  Length does not decide. Twenty years are an event if you present them as a finished whole: *Elle a travaillé ici de 1990 à 2010*.

  **Watch out:** the English simple past hides the difference. If you could say "was doing" or "used to do", choose the imparfait. If you could add "and then", choose the passé composé.
vocabulary:
  - soudain = suddenly
  - d'habitude = usually
  - sonner = to ring
  - il pleut = it is raining
  - il pleuvait = it was raining
  - une fois = once, one time
  - pendant que = while
examples:
  - <Je|I|subject> <dormais|was sleeping|verb> <quand|when|connector> <le téléphone|the phone|subject> <a sonné|rang|verb>. = I was sleeping when the phone rang.
  - <Il|it|subject> <pleuvait|was raining|verb>, <alors|so|connector> <nous|we|subject> <avons pris|took|verb> <un taxi|a taxi|object>. = It was raining, so we took a taxi.
exercises:
  when-little:
    choice: Quand ___ petit, j'habitais à Nice. = When I was little, I lived in Nice.
    answer: j'étais
    wrong: j'ai été | je suis
    why: Being little is a background state with no marked end.
  suddenly-opened:
    choice: Soudain, quelqu'un ___ la porte. = Suddenly, someone opened the door.
    answer: a ouvert
    wrong: ouvrait | est ouvert
    why: The word *soudain* announces an event that moves the story on.
  were-eating:
    choice: Nous ___ quand Paul est arrivé. = We were eating when Paul arrived.
    answer: mangions
    wrong: avons mangé | mangeons
    why: The meal was already under way, so it takes the imparfait.
  three-times:
    choice: Hier, elle ___ trois fois. = Yesterday she called three times.
    answer: a appelé
    wrong: appelait | est appelée
    why: A counted number of calls is a set of completed events, not a habit.
  was-twenty:
    gap: Il ___ vingt ans quand il a déménagé. = He was twenty when he moved house.
    answer: avait
    why: His age is the background to the move, and age takes *avoir*.
  one-day-lost:
    gap: Un jour, tu ___ ton passeport. = One day, you lost your passport. (perdre)
    answer: as perdu
    why: The phrase *un jour* introduces a single event.
  usually-took:
    gap: D'habitude, elle ___ le métro. = She usually took the underground. (prendre)
    answer: prenait
    why: The phrase *d'habitude* shows that "took" means "used to take".
  working-when-called:
    order: I was working when you called.
    answer: Je travaillais quand tu as appelé. | Quand tu as appelé, je travaillais.
    wrong: travaillé
    why: The work in progress is imparfait, and the call that interrupts it is passé composé.
  left-because-ill:
    order: He left because he was ill.
    answer: Il est parti parce qu'il était malade.
    wrong: partait
    why: Leaving is the event, and being ill is the state behind it.
  sleeping-when-arrived:
    translate: She was sleeping when he arrived.
    answer: Elle dormait (quand il/lorsqu'il) est arrivé. | (Quand il/Lorsqu'il) est arrivé, elle dormait.
    why: Her sleep sets the scene, and his arrival happens within it.
  ate-because-hungry:
    translate: I ate because I was hungry.
    answer: J'ai mangé (parce que/car) j'avais faim.
    why: Eating is a completed action, while hunger is how you felt.
  raining-yesterday:
    translate: It was raining yesterday.
    answer: Il pleuvait hier. | Hier, il pleuvait.
    why: Rain seen in progress takes the imparfait, even with *hier*.
