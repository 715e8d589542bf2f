title: Plans with “aller” and an infinitive
note: |
  To say what is going to happen, use the present of *aller* and an infinitive. It works like English "going to", and in conversation it is the usual way to talk about plans.

  | Now | Later |
  |---|---|
  | *Je mange.* | *Je vais manger.* |
  | *Nous sommes en retard.* | *Nous allons être en retard.* |
  | *Il y a un concert.* | *Il va y avoir un concert.* |

  Only *aller* changes with the person, and only *aller* goes inside a negative: *Je ne vais pas travailler*.

  Time phrases go at the start or the end of the sentence: *ce soir* "this evening", *demain* "tomorrow", *la semaine prochaine* "next week".

  There is nothing odd about using *aller* twice: *Je vais aller à Nice*.

  **Watch out:** English has three words in "am going to", but French has only *vais*. Add no *suis* before it and no *à* after it.
vocabulary:
  - demain = tomorrow
  - ce soir = this evening
  - la semaine prochaine = next week
  - en retard = late
  - un concert = a concert
  - préparer = to prepare
  - le dîner = dinner
  - le train = the train
  - gagner = to win
examples:
  - <Je|I|subject> <vais préparer|am going to prepare|verb> <le dîner|the dinner|object>. = I am going to make dinner.
  - <Demain|tomorrow|time>, <nous|we|subject> <allons visiter|are going to visit|verb> <le château|the castle|object>. = Tomorrow we are going to visit the castle.
exercises:
  going-to-watch:
    choice: Je ___ regarder un film. = I am going to watch a film.
    answer: vais
    wrong: suis | vais à
    why: The one word *vais* covers "am going to".
  going-to-like:
    choice: Vous allez ___ la ville. = You are going to like the town.
    answer: aimer
    wrong: aimez | à aimer
    why: The person is already shown by *allez*, so *aimer* stays in the infinitive.
  not-going-to-stay:
    choice: Elle ___. = She isn't going to stay.
    answer: ne va pas rester
    wrong: ne va rester pas | va ne rester pas
    why: The negative surrounds *va* and leaves the infinitive outside.
  going-to-be-cold:
    choice: Tu vas ___ froid. = You are going to feel cold.
    answer: avoir
    wrong: être | as
    why: The phrase is *avoir froid*, and after *vas* it stays in the infinitive.
  they-win:
    gap: Ils ___ gagner. = They are going to win.
    answer: vont
    why: With *ils*, the form of *aller* is *vont*.
  be-late:
    gap: Nous allons ___ en retard. = We are going to be late.
    answer: être | arriver
    why: After *allons*, *sommes* goes back to its infinitive *être*.
  train-arrive:
    gap: Le train ___ arriver. = The train is going to arrive.
    answer: va
    why: One train counts as *il*, which takes *va*.
  not-going-to-pay:
    order: We are not going to pay.
    answer: Nous n'allons pas payer.
    wrong: sommes
    why: The word *pas* comes between *allons* and the infinitive.
  going-to-be-concert:
    order: There is going to be a concert.
    answer: Il va y avoir un concert.
    wrong: être
    why: The verb in *il y a* is *avoir*, and *y* stays just before it.
  work-tomorrow:
    translate: I am going to work tomorrow.
    answer: Je vais travailler demain. | Demain, je vais travailler. | Je vais au travail demain.
    why: A plan is *je vais* plus the infinitive, with *demain* at either end.
  we-eat:
    translate: We are going to eat.
    answer: (Nous allons/On va) manger.
    why: The infinitive *manger* follows *aller* with no preposition.
  she-book-table:
    translate: She is going to book a table.
    answer: Elle va réserver une table.
    why: Only *va* agrees with *elle*, and *réserver* does not change.
