title: "The future perfect: will have done"
note: |
  The future perfect looks back from a point in the future. Put *avoir* or *être* in the future and add the past participle.

  | Verb | Future perfect | English |
  |---|---|---|
  | *finir* | *j'aurai fini* | I will have finished |
  | *partir* | *elle sera partie* | she will have left |
  | *se lever* | *ils se seront levés* | they will have got up |

  It often comes with a deadline, introduced by *avant* or *d'ici*, "by": *J'aurai fini d'ici vendredi*.

  Its commonest use is after *quand*, *dès que* and *une fois que*, for the earlier of two future actions: *Je sortirai quand j'aurai fini*.

  It can also offer a guess about the past: *Il n'est pas là, il aura oublié*, "he must have forgotten".

  **Watch out:** English says "when I have finished", with no "will". If the finishing still lies ahead, standard French needs the future perfect, not the passé composé.
vocabulary:
  - d'ici = by (a time)
  - dès que = as soon as
  - une fois que = once
  - terminer = to finish
  - le rapport = the report
  - les travaux = building work
  - atterrir = to land
examples:
  - <J'|I|subject><aurai terminé|will have finished|verb> <le rapport|the report|object> <d'ici vendredi|from here to Friday|time>. = I will have finished the report by Friday.
  - <Appelle|call|verb>-<moi|me|object> <dès que|as soon as|connector> <tu|you|subject> <auras atterri|will have landed|verb>. = Call me as soon as you have landed.
exercises:
  when-you-have-finished:
    choice: Tu pourras sortir quand tu ___. = You will be able to go out when you have finished.
    answer: auras fini
    wrong: avais fini | seras fini
    why: The finishing is still to come, and *finir* takes *avoir*.
  will-have-left:
    choice: À midi, elle ___ déjà partie. = At noon she will already have left.
    answer: sera
    wrong: aura | serait
    why: The verb *partir* takes *être*, here in the future.
  by-monday:
    choice: Nous aurons tout préparé ___ lundi. = We will have prepared everything by Monday.
    answer: d'ici
    wrong: par | depuis
    why: A deadline counted from now is *d'ici*, never *par*.
  once-rested:
    choice: Une fois que vous vous ___ reposés, nous visiterons la ville. = Once you have rested, we will visit the town.
    answer: serez
    wrong: aurez | étiez
    why: A reflexive verb takes *être*, and the rest lies in the future.
  they-will-have-finished:
    gap: Ils ___ terminé les travaux avant l'été. = They will have finished the work before the summer.
    answer: auront
    why: The helper is the future of *avoir* for *ils*.
  as-soon-as-received:
    gap: Nous répondrons dès que nous ___ votre lettre. = We will reply as soon as we have received your letter. (recevoir)
    answer: aurons reçu
    why: Receiving comes before replying, and both are in the future.
  must-have-missed:
    gap: Paul est en retard, il ___ raté son train. = Paul is late, he will have missed his train.
    answer: aura
    why: The future perfect offers a likely explanation for the delay.
  understand-when-read:
    order: You will understand when you have read the report.
    answer: Tu comprendras quand tu auras lu le rapport. | Quand tu auras lu le rapport, tu comprendras.
    wrong: as
    why: The earlier action takes the future perfect, and the later one the future.
  not-finished-tomorrow:
    order: We won't have finished before tomorrow.
    answer: Nous n'aurons pas fini avant demain.
    wrong: serons
    why: The negative surrounds the helper *aurons*.
  will-have-forgotten:
    translate: He will have forgotten.
    answer: Il aura oublié.
    why: The one word *aura* covers "will have".
  train-will-have-left:
    translate: The train will have left.
    answer: Le train sera parti.
    why: English "have" becomes a form of *être* with *partir*.
  leave-when-eaten:
    translate: I will leave when I have eaten.
    answer: Je partirai (quand/lorsque/une fois que/dès que) j'aurai mangé. | (Quand/Lorsque) j'aurai mangé, je partirai. | Je partirai après avoir mangé.
    why: You have not eaten yet, so "I have eaten" is *j'aurai mangé*.
