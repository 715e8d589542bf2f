title: Although and even if
note: |
  *Aunque* introduces an obstacle that does not change the outcome. The mood tells your listener how to take that obstacle.

  | Mood | Example | English |
  |---|---|---|
  | indicative | *Aunque llueve, iré.* | Although it is raining, I'll go. |
  | present subjunctive | *Aunque llueva, iré.* | Even if it rains, I'll go. |
  | imperfect subjunctive | *Aunque lloviera, iría.* | Even if it rained, I'd go. |

  The indicative **informs** you of a fact. The subjunctive says that it makes no difference whether the thing is true. For that reason it can also brush aside a fact that you both know: *Aunque seas mi hermano, no te lo presto*, "You may be my brother, but I'm not lending it to you".

  *A pesar de que*, "despite the fact that", works in the same way; before a noun or an infinitive it is just *a pesar de*. *Por más que* and *por mucho que* mean "however much".

  **Watch out:** "even if" is *aunque* alone. Do not add *si* to it.
vocabulary:
  - aunque = although, even if
  - a pesar de = in spite of
  - por más que = however much
  - convencer = to convince
  - insistir = to insist
  - valer la pena = to be worth it
  - el doble = double
examples:
  - <Aunque|although|connector> <estaba|I was|verb> <cansada|tired|complement>, <fui|I went|verb> <a la fiesta|to the party|place>. = Although I was tired, I went to the party.
  - <Terminaré|I will finish|verb> <hoy|today|time> <aunque|even if|connector> <no|not|negation> <duerma|I sleep|verb>. = I'll finish today even if I get no sleep.
exercises:
  even-if-cold:
    choice: Mañana nadaré aunque ___ frío. = Tomorrow I will swim even if it is cold.
    answer: haga
    wrong: hizo | haría
    why: The cold is only a possibility, so *aunque* takes the subjunctive.
  although-studied:
    choice: Aunque ___ mucho, no aprobé. = Although I studied hard, I didn't pass.
    answer: estudié
    wrong: estudie | estudiaría
    why: You are telling the listener a fact, so use the indicative.
  paid-double:
    choice: No trabajaría allí aunque me ___ el doble. = I wouldn't work there even if they paid me double.
    answer: pagaran
    wrong: pagaron | pagarían
    why: An unreal obstacle pairs the imperfect subjunctive with a conditional.
  despite-rain:
    choice: Salimos ___ la lluvia. = We went out in spite of the rain.
    answer: a pesar de
    wrong: aunque | a pesar de que
    why: Only a noun follows, so there is no *que*.
  however-insist:
    gap: Por más que tú ___, no me convencerás. = However much you may insist, you won't convince me. (insistir)
    answer: insistas
    why: Any amount of future insisting is dismissed, so use the subjunctive.
  although-born:
    gap: Aunque Ana ___ en Chile, creció en México. = Although Ana was born in Chile, she grew up in Mexico. (nacer, stating a fact)
    answer: nació
    why: Her birthplace is new information, so it is in the indicative.
  despite-being:
    gap: A pesar de ___ enfermo, Luis fue a trabajar. = Despite being ill, Luis went to work. (estar)
    answer: estar
    why: The preposition *de* is followed by an infinitive.
  worth-it:
    order: It is worth it even if it is expensive.
    answer: Vale la pena aunque sea caro. | Aunque sea caro vale la pena.
    wrong: si
    why: With the subjunctive, *aunque* means "even if" without any *si*.
  even-if-knew:
    order: I wouldn't tell you even if I knew it.
    answer: No te lo diría aunque lo supiera. | Aunque lo supiera no te lo diría. | No te diría aunque lo supiera. | Aunque lo supiera no te diría.
    wrong: sabía
    why: You do not know it, so the obstacle is unreal and takes *supiera*.
  go-even-rains:
    translate: I will go even if it rains. (use aunque)
    answer: (/Yo) (iré/voy a ir/voy) aunque llueva. | Aunque llueva, (/yo) (iré/voy a ir/voy).
    why: The rain may or may not come, so use *llueva*.
  although-small:
    translate: Although it is small, I like it. (stating a fact about el hotel)
    answer: (Aunque/A pesar de que) es (pequeño/chico), me gusta. | Me gusta, (aunque/a pesar de que) es (pequeño/chico).
    why: You are reporting its size as a fact, so *es* stays indicative.
  even-if-not-want:
    translate: You have to eat even if you don't want to. (to a friend, with aunque)
    answer: (/Tú) (tienes que/debes) comer aunque no quieras. | Aunque no quieras, (tienes que/debes) comer.
    why: Whether the friend wants to makes no difference, so use *quieras*.
