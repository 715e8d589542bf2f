title: Opinion, doubt and possibility
note: |
  If you present something as true or likely, the verb after *que* is in an ordinary tense, called the indicative. If you cast doubt on it or call it merely possible, the verb is in the subjunctive.

  | Indicative | Subjunctive |
  |---|---|
  | *je pense que* | *je ne pense pas que* |
  | *je crois que* | *je ne crois pas que* |
  | *je suis sûr que* | *je ne suis pas sûr que* |
  | *il est clair que* | *je doute que* |
  | *il est probable que* | *il est possible que* |

  So the same verb switches sides when it turns negative: *Je pense qu'il est là*, but *Je ne pense pas qu'il soit là*. A formal question can do the same: *Pensez-vous qu'il soit là ?* You will also hear the indicative after these negatives, but careful French prefers the subjunctive.

  **Watch out:** "I think" may feel uncertain in English, but a positive *je pense que* never takes the subjunctive. Nor does *peut-être que*, "maybe": *Peut-être qu'il viendra*.
vocabulary:
  - croire = to believe (je crois)
  - douter = to doubt
  - sûr = sure
  - clair = clear
  - peut-être = maybe
  - avoir raison = to be right
examples:
  - <Je|I|subject> <crois|believe|verb> <qu'|that|connector><elle|she|subject> <a|has|verb> <raison|reason|object>. = I think she is right.
  - <Je|I|subject> <doute|doubt|verb> <qu'|that|connector><il|he|subject> <vienne|come|verb>. = I doubt he will come.
exercises:
  think-he-is:
    choice: Je pense qu'il ___ chez lui. = I think he is at home.
    answer: est
    wrong: soit | être
    why: A positive opinion is presented as true, so it takes the indicative.
  doubt-she-knows:
    choice: Je doute qu'elle ___ la réponse. = I doubt she knows the answer.
    answer: sache
    wrong: sait | savait
    why: The verb *douter* puts what follows in the subjunctive.
  possible-we-go:
    choice: Il est possible que nous ___ en Italie. = It is possible that we will go to Italy.
    answer: allions
    wrong: allons | irons
    why: A mere possibility takes the subjunctive, even for the future.
  maybe:
    choice: Peut-être qu'il ___ demain. = Maybe he will come tomorrow.
    answer: viendra
    wrong: vienne | venir
    why: Despite its meaning, *peut-être que* takes the indicative.
  not-believe-true:
    gap: Je ne crois pas que ce ___ vrai. = I don't believe that it is true.
    answer: soit
    why: The negative withdraws your belief, so *c'est* becomes *ce soit*.
  sure-you-can:
    gap: Je suis sûr que tu ___ le faire. = I am sure you can do it.
    answer: peux | pourras
    why: Certainty takes the indicative.
  not-sure-understands:
    gap: Je ne suis pas sûre qu'il ___. = I am not sure that he understands. (comprendre, subjunctive)
    answer: comprenne
    why: Being unsure triggers the subjunctive, built on *ils comprennent*.
  not-think-right:
    order: I don't think you are right.
    answer: Je ne pense pas que tu aies raison.
    wrong: es
    why: After *je ne pense pas que*, *avoir raison* is in the subjunctive.
  clear-afraid:
    order: It is clear that they are afraid.
    answer: Il est clair qu'ils ont peur.
    wrong: aient
    why: Something clear is a fact, so *ont* stays in the indicative.
  think-possible:
    translate: I think it's possible.
    answer: Je (pense/crois) que c'est possible.
    why: The opinion is positive, so keep *c'est*, and do not drop *que*.
  not-think-ill:
    translate: I don't think he is ill. (use the subjunctive)
    answer: Je ne (pense/crois) pas qu'il soit malade.
    why: A negative opinion turns *est* into *soit*.
  doubt-she-comes:
    translate: I doubt that she will come.
    answer: Je doute qu'elle vienne.
    why: Doubt takes the subjunctive, which also covers the future.
