title: Verbs like “finir” and “partir”
note: |
  Most verbs in *-ir* belong to one of two families. The larger one follows *finir*, "to finish", and adds *-iss-* in the plural. The smaller one follows *partir*, "to leave", and drops the stem's last consonant in the singular.

  | Person | Finir | Partir |
  |---|---|---|
  | *je, tu* | *finis* | *pars* |
  | *il, elle, on* | *finit* | *part* |
  | *nous* | *finissons* | *partons* |
  | *vous* | *finissez* | *partez* |
  | *ils, elles* | *finissent* | *partent* |

  Like *finir* are *choisir* "to choose", *réussir* "to succeed" and *grandir* "to grow". Like *partir* are *sortir* "to go out" and *dormir* "to sleep": *je sors*, *il dort*, *nous dormons*.

  Here you can hear the plural: *il part* ends in "r", and *ils partent* in "t".

  **Watch out:** the infinitive does not reveal the family, so learn each verb with its *nous* form. A few, such as *ouvrir*, "to open", even take *-er* endings: *j'ouvre*.
vocabulary:
  - finir = to finish
  - choisir = to choose
  - grandir = to grow
  - partir = to leave
  - sortir = to go out
  - dormir = to sleep
  - ouvrir = to open
  - tard = late
  - tôt = early
  - vite = fast
  - bien = well
  - un dessert = a dessert
  - la fenêtre = the window
examples:
  - <Nous|we|subject> <finissons|finish|verb> <tard|late|time>. = We finish late.
  - <Je|I|subject> <pars|leave|verb> <demain|tomorrow|time>. = I am leaving tomorrow.
exercises:
  we-choose:
    choice: Nous ___ un dessert. = We are choosing a dessert.
    answer: choisissons
    wrong: choisons | choisissez
    why: Like *finir*, *choisir* adds *-iss-* before a plural ending.
  i-sleep:
    choice: Je ___ bien. = I sleep well.
    answer: dors
    wrong: dorme | dort
    why: In the singular, *dormir* drops its *m*, and *je* adds *-s*.
  they-leave:
    choice: Ils ___ ce soir. = They are leaving this evening.
    answer: partent
    wrong: partissent | part
    why: The family of *partir* has no *-iss-*. The plural just restores the *t*.
  she-opens:
    choice: Elle ___ la fenêtre. = She is opening the window.
    answer: ouvre
    wrong: ouvres | ouvris
    why: Although it ends in *-ir*, *ouvrir* takes the endings of *parler*.
  children-grow:
    gap: Les enfants ___ vite. = Children grow fast. (grandir)
    answer: grandissent
    why: This verb follows *finir*, so the plural is in *-issent*.
  you-go-out:
    gap: Tu ___ ce soir ? = Are you going out this evening? (sortir)
    answer: sors
    why: The stem *sort-* loses its *t* before the *-s* of *tu*.
  film-finishes:
    gap: Le film ___ tard. = The film finishes late. (finir)
    answer: finit
    why: A singular noun takes *-it*, with no *-iss-*.
  cat-sleeping:
    order: The cat isn't sleeping.
    answer: Le chat ne dort pas.
    wrong: dors
    why: The *il* form of *dormir* ends in *-t*.
  you-finish-early:
    order: You finish very early.
    answer: Vous finissez très tôt.
    wrong: finis
    why: With *vous*, *finir* needs *-iss-* and then *-ez*.
  train-leaving:
    translate: The train is leaving.
    answer: Le train (part/s'en va). | Le train est en train de partir.
    why: One train takes the singular *part*, whose *t* is silent.
  choose-fish:
    translate: I choose the fish.
    answer: Je choisis le poisson.
    why: Verbs like *finir* end in *-is* with *je*.
  we-sleep-well:
    translate: We sleep well.
    answer: (Nous dormons/On dort) bien.
    why: The *m* of *dormir* returns in the plural *dormons*.
