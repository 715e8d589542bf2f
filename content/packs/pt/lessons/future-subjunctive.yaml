title: Future subjunctive after “se” and “quando”
note: |
  English uses the present in "when I **have** time, I'll call". Portuguese has a special tense for this, heard in the most casual speech. Use it after *se* (if), *quando*, *assim que* and *enquanto* when they point to the future.

  Take the *eles* form of the preterite and remove *-am*.

  | Verb | Preterite | Eu, você, ele |
  |---|---|---|
  | *chegar* | *chegaram* | *chegar* |
  | *ter* | *tiveram* | *tiver* |
  | *estar* | *estiveram* | *estiver* |
  | *ser, ir* | *foram* | *for* |
  | *fazer* | *fizeram* | *fizer* |
  | *poder* | *puderam* | *puder* |
  | *querer* | *quiseram* | *quiser* |
  | *vir* | *vieram* | *vier* |

  Add *-mos* for *nós* and *-em* for *eles*: *tivermos*, *tiverem*. The other half of the sentence is a future, a present or a command. Habits keep the ordinary present: *Quando tenho tempo, eu cozinho*.

  **Watch out:** regular verbs look just like the infinitive, but irregular ones do not. Say *quando eu tiver*, never *quando eu ter*.
tip: Many Brazilians, religious or not, follow any plan with *se Deus quiser*, "God willing". Say *até amanhã* and you may well hear it in reply.
vocabulary:
  - assim que = as soon as
  - o dinheiro = the money
  - avisar = to let someone know
  - fazer sol = to be sunny
  - pronto = ready
examples:
  - <Quando|when|connector> <eu|I|subject> <tiver|have|verb> <tempo|time|object>, <vou visitar|I am going to visit|verb> <você|you|object>. = When I have time, I will visit you.
  - <Se|if|connector> <fizer sol|it makes sun|verb>, <a gente|we|subject> <vai|goes|verb> <à praia|to the beach|place>. = If it is sunny, we will go to the beach.
exercises:
  quando-tiver:
    choice: Quando eu ___ dinheiro, vou comprar uma casa. = When I have money, I will buy a house.
    answer: tiver
    wrong: ter | tenho
    why: This *quando* points to the future, and the form comes from *tiveram*.
  se-puder:
    choice: Se eu ___, vou à festa amanhã. = If I can, I will go to the party tomorrow.
    answer: puder
    wrong: poder | possa
    why: A future condition takes the form built on *puderam*; *se* never takes the present subjunctive.
  quando-for:
    choice: Quando você ___ ao Rio, visite o Pão de Açúcar. = When you go to Rio, visit Sugarloaf Mountain.
    answer: for
    wrong: ir | vá
    why: The trip lies ahead, and *foram* without *-am* leaves *for*.
  habit:
    choice: Eu sempre fico nervoso quando ___ de avião. = I always get nervous when I travel by plane.
    answer: viajo
    wrong: viajar | viaje
    why: This is a habit and not a future event, so it keeps the ordinary present.
  chegarem:
    gap: Avisem assim que vocês ___. = Let us know as soon as you arrive. (chegar)
    answer: chegarem
    why: After *assim que* about the future, *vocês* adds *-em*.
  estiver:
    gap: Vamos sair quando ela ___ pronta. = We will leave when she is ready. (estar)
    answer: estiver
    why: She is not ready yet, so use the form built on *estiveram*.
  vier:
    gap: Se ele ___ amanhã, vou fazer um bolo. = If he comes tomorrow, I will make a cake. (vir)
    answer: vier
    why: The preterite of *vir* is *vieram*, which gives *vier*.
  if-you-want:
    order: We can go out if you want.
    answer: Podemos sair se você quiser. | Se você quiser, podemos sair. | Podemos sair se quiser. | Se quiser, podemos sair.
    wrong: querer
    why: An open condition with *querer* uses the stem of *quiseram*.
  call-when-can:
    order: Call when you can.
    answer: Ligue quando puder. | Quando puder, ligue.
    wrong: poder
    why: A command looks ahead, so *quando* takes the future subjunctive.
  if-rains:
    translate: If it rains, I will stay at home.
    answer: Se chover, (eu) (vou ficar/fico/ficarei) em casa. | (Eu) (vou ficar/fico/ficarei) em casa(/,) se chover.
    why: The verb *chover* is regular, so its future subjunctive looks like the infinitive.
  if-have-time:
    translate: I will go if I have time.
    answer: (Eu) (vou/irei/vou ir)(/,) se (/eu) tiver tempo. | Se (eu) tiver tempo, (eu) (vou/irei/vou ir).
    why: English "have" refers to the future here, so it becomes *tiver*.
  when-we-arrive:
    translate: We will eat when we arrive. (use nós)
    answer: (Nós) (vamos comer/comeremos/comemos) quando (/nós) chegarmos. | Quando (nós) chegarmos, (nós) (vamos comer/comeremos/comemos).
    why: The arrival is still to come, and *nós* adds *-mos* to *chegar*.
