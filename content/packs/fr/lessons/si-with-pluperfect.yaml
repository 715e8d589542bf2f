title: If things had been different
note: |
  To imagine a different past, put the condition in the pluperfect. The result is in the past conditional if it too is past, or in the ordinary conditional if it concerns the present.

  | Condition | Result | Time of the result |
  |---|---|---|
  | *Si j'avais su,* | *je serais venu.* | then |
  | *Si j'avais dormi,* | *je serais en forme.* | now |

  This completes the set of three patterns: present with future, imparfait with conditional, and pluperfect with past conditional.

  A lasting state can also explain a past result. The condition is then in the imparfait: *Si j'étais riche, j'aurais acheté cette maison*.

  Each verb chooses its own helper, so the two halves often differ: *Si tu étais venu, tu aurais vu Léa*.

  **Watch out:** English "I'd" can stand for "I had" or "I would", and some speakers say "if I would have". In French, *aurais* and *serais* never go in the condition.
tip: The line *Si j'aurais su, j'aurais pas venu*, from a small boy in the 1962 film *La Guerre des boutons*, is still quoted as a joke. Correctly, it would be *Si j'avais su, je ne serais pas venu*.
vocabulary:
  - en forme = on form, fit
  - étudier = to study
  - le réveil = the alarm clock
  - plus tôt = earlier
examples:
  - <Si|if|connector> <j'|I|subject><avais su|had known|verb>, <je|I|subject> <serais venu|would have come|verb>. = If I had known, I would have come.
  - <Si|if|connector> <tu|you|subject> <avais dormi|had slept|verb>, <tu|you|subject> <serais|would be|verb> <en forme|in form|complement>. = If you had slept, you would be on form.
exercises:
  had-studied:
    choice: Si tu ___ étudié, tu aurais réussi. = If you had studied, you would have passed.
    answer: avais
    wrong: aurais | as
    why: The condition takes the pluperfect, never the conditional.
  would-have-caught:
    choice: Si nous étions partis plus tôt, nous ___ le train. = If we had left earlier, we would have caught the train.
    answer: aurions eu
    wrong: avions eu | aurons eu
    why: The missed result is in the past, so use the past conditional.
  had-come:
    choice: Si elle ___ venue, elle t'aurait vu. = If she had come, she would have seen you.
    answer: était
    wrong: avait | serait
    why: The pluperfect of *venir* is built with *était*.
  result-now:
    choice: Si j'avais mangé, je ___ faim maintenant. = If I had eaten, I wouldn't be hungry now.
    answer: n'aurais pas
    wrong: n'avais pas | n'aurai pas
    why: The result concerns now, so it is in the ordinary conditional.
  alarm-rung:
    gap: Si le réveil ___, je me serais levé. = If the alarm had gone off, I would have got up. (sonner)
    answer: avait sonné
    why: The alarm did not ring, so the condition is in the pluperfect.
  would-have-gone:
    gap: S'il avait fait beau, ils ___ allés à la plage. = If the weather had been nice, they would have gone to the beach.
    answer: seraient
    why: The result uses the conditional of *être*, the helper of *aller*.
  had-asked:
    gap: Je vous aurais aidé si vous me l'___ demandé. = I would have helped you if you had asked me.
    answer: aviez
    why: The half with *si* takes the pluperfect even when it comes second.
  stayed-if-could:
    order: She would have stayed if she had been able to.
    answer: Elle serait restée si elle avait pu. | Si elle avait pu, elle serait restée.
    wrong: aurait
    why: The verb *rester* takes *serait*, while the condition takes *avait pu*.
  nothing-happened:
    order: If you had listened, nothing would have happened.
    answer: Si tu avais écouté, rien ne serait arrivé. | Rien ne serait arrivé si tu avais écouté.
    wrong: aurais
    why: In the sense of "to happen", *arriver* still takes *être*.
  known-waited:
    translate: If I had known, I would have waited.
    answer: Si (j'avais/je l'avais) su, j'aurais attendu. | J'aurais attendu si (j'avais/je l'avais) su.
    why: The pluperfect *avais su* pairs with the past conditional.
  played-won:
    translate: If he had played, he would have won.
    answer: S'il avait joué, il aurait gagné. | Il aurait gagné s'il avait joué.
    why: Neither thing happened, and *si* shortens before *il*.
  come-if-could:
    translate: I would have come if I had been able to.
    answer: Je serais (venu/venue) si (j'avais/je l'avais) pu. | Si (j'avais/je l'avais) pu, je serais (venu/venue).
    why: Each half has its own helper, *être* for *venir* and *avoir* for *pouvoir*.
