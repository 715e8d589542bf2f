title: Feelings and the subjunctive
note: |
  When you react to something instead of just reporting it, the verb after *que* is in the subjunctive. This holds even when the thing is perfectly true: *Je suis content que tu sois là*.

  | Feeling | Triggers |
  |---|---|
  | Pleasure | *être content que, être ravi que* |
  | Regret | *être désolé que, regretter que, c'est dommage que* |
  | Surprise | *être surpris que, c'est bizarre que* |
  | Fear | *avoir peur que* |

  There is no future subjunctive, so the same form covers the future: *J'ai peur qu'il pleuve*, "I'm afraid it will rain".

  If the person who feels and the person who acts are the same, use *de* and an infinitive: *Je suis content d'être là*. Notice this *de*, which verbs of wanting do not have.

  **Watch out:** English uses an ordinary tense after "I'm glad" and often drops "that", so nothing reminds you. Let the feeling itself be your signal.
vocabulary:
  - ravi = delighted
  - regretter = to regret, to be sorry
  - c'est dommage = it's a pity
  - surpris = surprised
  - triste = sad
  - bizarre = odd
  - qu'il pleuve = that it rains (subjunctive)
examples:
  - <Je|I|subject> <suis|am|verb> <ravie|delighted|complement> <que|that|connector> <tu|you|subject> <sois|be|verb> <là|there|place>. = I am delighted that you are here.
  - <Il|he|subject> <est|is|verb> <triste|sad|complement> <de partir|to leave|detail>. = He is sad to be leaving.
exercises:
  pity-cannot-come:
    choice: C'est dommage que tu ne ___ pas venir. = It's a pity you can't come.
    answer: puisses
    wrong: peux | pourras
    why: The phrase *c'est dommage que* expresses regret and takes the subjunctive.
  afraid-will-be-late:
    choice: J'ai peur qu'il ___ en retard. = I am afraid he will be late.
    answer: soit
    wrong: sera | est
    why: Fear takes the subjunctive, even about the future.
  glad-to-see:
    choice: Je suis content ___ te voir. = I am glad to see you.
    answer: de
    wrong: que | à
    why: You are both glad and the one seeing, so use *de* and the infinitive.
  fact-not-feeling:
    choice: Je sais qu'elle ___ malade. = I know that she is ill.
    answer: est
    wrong: soit | être
    why: The verb *savoir* reports a fact without a reaction, so there is no subjunctive.
  surprised-you-know:
    gap: Elle est surprise que vous ___ son frère. = She is surprised that you know her brother.
    answer: connaissiez
    why: Surprise triggers the subjunctive, which ends in *-iez* with *vous*.
  sorry-paul-leaves:
    gap: Nous regrettons que Paul ___. = We are sorry that Paul is leaving. (partir)
    answer: parte
    why: His leaving is a fact, but *regretter* is a reaction to it.
  odd-not-answer:
    gap: C'est bizarre qu'elle ne ___ pas. = It's odd that she isn't answering. (répondre)
    answer: réponde
    why: Calling something odd is a judgement, so *répond* adds *-e*.
  afraid-of-falling:
    order: She is afraid of falling.
    answer: Elle a peur de tomber.
    wrong: que
    why: There is only one person involved, so the infinitive follows *de*.
  delighted-weather:
    order: We are delighted that the weather is nice.
    answer: Nous sommes ravis qu'il fasse beau.
    wrong: fait
    why: After *ravis que*, *il fait beau* goes into the subjunctive.
  glad-you-here:
    translate: He is glad that you are here. (to a friend)
    answer: Il est (content/heureux/ravi) que tu sois (là/ici).
    why: His pleasure is about someone else, so use *que tu sois*.
  afraid-rain:
    translate: I am afraid it will rain.
    answer: (J'ai peur/Je crains) qu'il (pleuve/ne pleuve).
    why: English "will" disappears, because the subjunctive covers the future.
  sad-to-leave:
    translate: She is sad to leave.
    answer: Elle est triste de (partir/s'en aller).
    why: The same person feels and leaves, so use *de partir*.
