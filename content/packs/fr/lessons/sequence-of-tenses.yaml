title: Reporting in the past
note: |
  When the reporting verb is in the past, as in *il a dit que* or *je pensais que*, the original words move one step back in time.

  | Original | Reported | New tense |
  |---|---|---|
  | *Je pars.* | *Il a dit qu'il partait.* | imparfait |
  | *J'ai fini.* | *Il a dit qu'il avait fini.* | pluperfect |
  | *Je viendrai.* | *Il a dit qu'il viendrait.* | conditional |
  | *Je vais sortir.* | *Il a dit qu'il allait sortir.* | imparfait of *aller* |

  The imparfait, the conditional and the subjunctive stay as they are. English makes much the same shifts, with "will" becoming "would".

  Time words move too, once the day in question has passed: *aujourd'hui* becomes *ce jour-là*, *hier* becomes *la veille*, and *demain* becomes *le lendemain*.

  **Watch out:** the ban on the conditional after *si* applies only to conditions. When *si* means "whether", it is correct: *Elle a demandé si je viendrais*.
vocabulary:
  - le lendemain = the next day
  - ce jour-là = that day
  - annoncer = to announce
  - avouer = to admit
  - mentir = to lie
  - rappeler = to call back
examples:
  - <Elle|she|subject> <a dit|said|verb> <qu'|that|connector><elle|she|subject> <rappellerait|would call back|verb> <le lendemain|the next day|time>. = She said she would call back the next day.
  - <Je|I|subject> <croyais|believed|verb> <que|that|connector> <tu|you|subject> <avais fini|had finished|verb>. = I thought you had finished.
exercises:
  promised-would-write:
    choice: Il a promis qu'il m'___. = He promised that he would write to me.
    answer: écrirait
    wrong: écrivait | écrive
    why: His words were in the future, which shifts to the conditional.
  admitted-lied:
    choice: Elle a avoué qu'elle ___. = She admitted that she had lied.
    answer: avait menti
    wrong: mentirait | aura menti
    why: The lie came before the admission, so it takes the pluperfect.
  was-going-to:
    choice: Ils ont annoncé qu'ils ___ déménager. = They announced that they were going to move house.
    answer: allaient
    wrong: sont allés | aillent
    why: In a past report, *vont* before an infinitive becomes *allaient*.
  next-day:
    choice: Il a dit qu'il partirait ___. = He said he would leave the next day.
    answer: le lendemain
    wrong: la veille | le demain
    why: Seen from the past, *demain* becomes *le lendemain*.
  thought-you-were:
    gap: Je pensais que vous ___ en vacances. = I thought you were on holiday.
    answer: étiez
    why: A thought that was in the present shifts to the imparfait.
  whether-we-would:
    gap: Elle a demandé si nous ___ à la fête. = She asked whether we would come to the party. (venir)
    answer: viendrions | allions venir
    why: This *si* means "whether", so the conditional can follow it.
  day-before:
    gap: Il a expliqué qu'il était arrivé la ___. = He explained that he had arrived the day before.
    answer: veille
    why: His word *hier* is reported as *la veille*.
  asked-what-done:
    order: He asked me what I had done.
    answer: Il m'a demandé ce que j'avais fait.
    wrong: qu'est-ce
    why: The question takes *ce que*, and its passé composé becomes the pluperfect.
  not-know-lived:
    order: I didn't know that you lived here.
    answer: Je ne savais pas que tu habitais ici.
    wrong: habiteras
    why: After a past verb, a situation current at the time is in the imparfait.
  said-would-come:
    translate: She said that she would come.
    answer: Elle (a dit/disait) qu'elle (viendrait/allait venir).
    why: Her *je viendrai* becomes the conditional *viendrait*.
  said-was-ill:
    translate: He said that he was ill.
    answer: Il a dit (qu'il était/être) malade.
    why: His present *je suis* moves back to the imparfait.
  asked-if-finished:
    translate: She asked if I had finished.
    answer: Elle (a/m'a) demandé si j'avais (fini/terminé).
    why: A yes or no question takes *si*, and *tu as fini* shifts to the pluperfect.
