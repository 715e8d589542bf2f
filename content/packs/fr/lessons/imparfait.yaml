title: "The “imparfait”: how things used to be"
note: |
  The imparfait describes how things were and what people used to do. Take the *nous* form of the present, remove *-ons*, and add these endings.

  | Person | Ending | From nous faisons |
  |---|---|---|
  | *je, tu* | *-ais* | *faisais* |
  | *il, elle, on* | *-ait* | *faisait* |
  | *nous* | *-ions* | *faisions* |
  | *vous* | *-iez* | *faisiez* |
  | *ils, elles* | *-aient* | *faisaient* |

  So *nous finissons* gives *je finissais*, and *nous mangeons* gives *je mangeais*. The endings *-ais*, *-ait* and *-aient* all sound alike.

  Only *être* has an irregular stem, *ét-*: *j'étais*, *nous étions*.

  Three phrases come up in nearly every memory: *c'était* "it was", *il y avait* "there was", and *il faisait* for the weather.

  **Unlike English**, French needs no helper here. *Je jouais* means "I used to play" and "I was playing".

  **Watch out:** "would" for an old habit, as in "every summer we would swim", is also the imparfait.
tip: A taste or smell that brings back childhood is called *une madeleine de Proust*, after the little cake that sets off the narrator's memories in Marcel Proust's novel.
vocabulary:
  - jouer = to play
  - avant = before, in the past
  - à l'époque = at the time
  - la campagne = the countryside
  - la grand-mère = grandmother
  - chaque = each, every
  - toujours = always
examples:
  - <Avant|before|time>, <nous|we|subject> <habitions|used to live|verb> <à la campagne|in the countryside|place>. = We used to live in the country.
  - <Il|it|subject> <faisait|was making|verb> <froid|cold|complement> <et|and|connector> <j'|I|subject><avais|had|verb> <faim|hunger|object>. = It was cold and I was hungry.
exercises:
  used-to-play:
    choice: Avant, je ___ dans ce parc. = I used to play in this park.
    answer: jouais
    wrong: jouait | joue
    why: An old habit takes the imparfait, and *je* ends in *-ais*.
  used-to-finish:
    choice: À l'époque, il ___ à cinq heures. = At the time, he used to finish at five.
    answer: finissait
    wrong: finait | finissais
    why: The stem comes from *nous finissons*, so it keeps *-iss-*.
  we-would-go:
    choice: Chaque été, nous ___ en Espagne. = Every summer we would go to Spain.
    answer: allions
    wrong: allons | allaient
    why: This "would" is a past habit. The *i* separates *allions* from the present.
  they-were:
    choice: Mes voisins ___ très gentils. = My neighbours were very kind.
    answer: étaient
    wrong: était | sontaient
    why: The stem of *être* is *ét-*, and a plural subject takes *-aient*.
  there-was:
    gap: Il y ___ un cinéma ici. = There used to be a cinema here.
    answer: avait
    why: The *a* of *il y a* goes into the imparfait on the stem *av-*.
  grandmother-made:
    gap: Ma grand-mère ___ de la confiture. = My grandmother used to make jam. (faire)
    answer: faisait
    why: The stem *fais-* comes from *nous faisons*.
  you-took:
    gap: Vous ___ toujours le bus. = You always used to take the bus. (prendre)
    answer: preniez
    why: The form *nous prenons* gives *pren-*, and *vous* adds *-iez*.
  not-like-fish:
    order: She didn't use to like fish.
    answer: Elle n'aimait pas le poisson.
    wrong: aimé
    why: The imparfait is one word, so the negative simply surrounds it.
  children-sleeping:
    order: The children were sleeping in the car.
    answer: Les enfants dormaient dans la voiture.
    wrong: étaient
    why: The form *dormaient* already means "were sleeping".
  it-was-easy:
    translate: It was easy. (imparfait)
    answer: C'était facile.
    why: A past description turns *c'est* into *c'était*.
  used-to-have-dog:
    translate: We used to have a dog.
    answer: (Nous avions/On avait) un chien. | Avant, (nous avions/on avait) un chien. | (Nous avions/On avait) un chien avant.
    why: The imparfait of *avoir* carries the meaning "used to" by itself.
  used-to-live:
    translate: I used to live in Lyon.
    answer: (J'habitais à/Je vivais à/J'habitais) Lyon. | Avant, (j'habitais à/je vivais à/j'habitais) Lyon. | Autrefois, (j'habitais à/je vivais à/j'habitais) Lyon. | (J'habitais à/Je vivais à/J'habitais) Lyon (avant/autrefois).
    why: Add *-ais* to the stem *habit-* for a situation that lasted.
