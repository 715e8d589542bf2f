title: Real conditions with “si”
note: |
  *Si* means "if". When the condition may really come true, it is in the present tense. The result can be a fact, a prediction or an instruction.

  | Condition | Result | Tense of the result |
  |---|---|---|
  | *Si j'ai le temps,* | *je marche.* | present |
  | *Si j'ai le temps,* | *je viendrai.* | future |
  | *Si tu as le temps,* | *appelle-moi.* | imperative |

  Either half can come first. If the condition is about something already done, it can be in the passé composé: *Si tu as fini, tu peux partir*. The related word *sinon* means "otherwise".

  *Si* shortens only before *il* and *ils*: *s'il pleut*, but *si elle vient* and *si on part*.

  **Watch out:** the future never follows *si* in a condition, even though it does follow *quand*. Compare *Si tu viens, on sortira* with *Quand tu viendras, on sortira*.
vocabulary:
  - si = if
  - sinon = otherwise
  - rater = to miss (a train)
  - libre = free
  - continuer = to continue
examples:
  - <S'|if|connector><il|it|subject> <pleut|rains|verb>, <nous|we|subject> <resterons|will stay|verb> <à la maison|at the house|place>. = If it rains, we will stay at home.
  - <Appelle|call|verb>-<moi|me|object> <si|if|connector> <tu|you|subject> <as|have|verb> <un problème|a problem|object>. = Call me if you have a problem.
exercises:
  if-you-come:
    choice: Si tu ___ demain, on ira à la plage. = If you come tomorrow, we will go to the beach.
    answer: viens
    wrong: viendras | venais
    why: The condition stays in the present, even though it is about tomorrow.
  will-miss-train:
    choice: Si nous partons trop tard, nous ___ le train. = If we leave too late, we will miss the train.
    answer: raterons
    wrong: rations | rateront
    why: The predicted result takes the future, with *-ons* for *nous*.
  if-she-wants:
    choice: ___ veut, elle peut rester. = If she wants, she can stay.
    answer: Si elle
    wrong: S'elle | Se elle
    why: The word *si* does not shorten before *elle*.
  when-not-if:
    choice: ___ vous serez prêts, nous partirons. = When you are ready, we will leave.
    answer: Quand
    wrong: Si | Sinon
    why: The future *serez* can follow *quand*, but not a conditional *si*.
  if-fine:
    gap: ___ fait beau, on mangera dans le jardin. = If the weather is nice, we will eat in the garden.
    answer: S'il
    why: Before *il*, *si* loses its vowel.
  if-free:
    gap: Si vous ___ libre samedi, venez dîner. = If you are free on Saturday, come for dinner.
    answer: êtes
    why: A present condition can lead to an invitation in the imperative.
  otherwise:
    gap: Dépêche-toi, ___ tu seras en retard. = Hurry up, otherwise you will be late.
    answer: sinon | autrement | ou | ou bien | sans quoi
    why: The single word *sinon* stands for "if you don't".
  if-cold:
    order: If you are cold, close the window.
    answer: Si tu as froid, ferme la fenêtre. | Ferme la fenêtre si tu as froid.
    wrong: auras
    why: The condition is in the present and the result is a command.
  if-finished:
    order: You can leave if you have finished.
    answer: Vous pouvez partir si vous avez fini. | Si vous avez fini, vous pouvez partir.
    wrong: aurez
    why: A condition about a completed action takes the passé composé.
  come-if-can:
    translate: I will come if I can.
    answer: Je (viendrai/vais venir) si je (peux/le peux). | Si je peux, je (viendrai/vais venir).
    why: Only the result is in the future, and *peux* stays present.
  if-rains-bus:
    translate: If it rains, I will take the bus.
    answer: S'il pleut, je (prendrai/vais prendre/prends) le bus. | Je (prendrai/vais prendre/prends) le bus s'il pleut.
    why: The condition *s'il pleut* is present, with *si* shortened.
  if-hungry-eat:
    translate: If you are hungry, eat. (to a friend)
    answer: Si tu as faim, mange. | Mange si tu as faim.
    why: The advice is a *tu* command, so *mange* has no *-s*.
