title: The subjunctive after “il faut que”
note: |
  Most tenses you know so far present facts. The subjunctive presents an action as needed, wanted or uncertain. Its commonest trigger is *il faut que*, "it is necessary that", the everyday way to say that someone has to do something.

  Take the *ils* form of the present, remove *-ent*, and add the endings. The *nous* and *vous* forms look like the imparfait.

  | Person | Finir | Prendre |
  |---|---|---|
  | *que je, qu'il* | *finisse* | *prenne* |
  | *que tu* | *finisses* | *prennes* |
  | *que nous* | *finissions* | *prenions* |
  | *que vous* | *finissiez* | *preniez* |
  | *qu'ils* | *finissent* | *prennent* |

  With regular *-er* verbs, only *nous* and *vous* differ from the ordinary present.

  Similar triggers are *il vaut mieux que*, "it is better that", and *il est important que*. For a rule that applies to everyone, use an infinitive: *Il faut réserver*.

  **Watch out:** *il ne faut pas que* means "must not", never "don't have to".
vocabulary:
  - il faut que = it is necessary that
  - il vaut mieux que = it is better that
  - il est important que = it is important that
  - maintenant = now
  - ils écrivent = they write
  - un médicament = a medicine
examples:
  - <Il faut|it is necessary|verb> <que|that|connector> <je|I|subject> <parte|leave|verb>. = I have to leave.
  - <Il vaut mieux|it is worth better|verb> <que|that|connector> <vous|you|subject> <preniez|take|verb> <un taxi|a taxi|object>. = You had better take a taxi.
exercises:
  you-finish:
    choice: Il faut que tu ___ ton travail. = You have to finish your work.
    answer: finisses
    wrong: finis | finir
    why: The stem of *ils finissent* takes *-es* for *tu*.
  you-wait:
    choice: Il faut que vous ___ ici. = You have to wait here.
    answer: attendiez
    wrong: attendez | attendrez
    why: The subjunctive with *vous* ends in *-iez*.
  she-comes:
    choice: Il est important qu'elle ___. = It is important that she comes.
    answer: vienne
    wrong: vient | viendra
    why: The stem comes from *ils viennent*, with its double *n*.
  general-rule:
    choice: Il faut ___ une table. = It is necessary to book a table.
    answer: réserver
    wrong: réserve | que réserver
    why: No particular person is named, so *il faut* takes the infinitive.
  we-talk:
    gap: Il faut que nous ___. = We have to talk. (parler)
    answer: parlions
    why: An *i* separates the subjunctive from the ordinary *parlons*.
  he-takes:
    gap: Il faut qu'il ___ ce médicament. = He has to take this medicine.
    answer: prenne
    why: Remove *-ent* from *ils prennent* and add *-e*.
  you-sleep:
    gap: Il vaut mieux que tu ___. = You had better sleep.
    answer: dormes
    why: The *m* of *ils dorment* appears in every subjunctive form.
  must-not-go-out:
    order: You must not go out.
    answer: Il ne faut pas que tu sortes. | Il faut que tu ne sortes pas.
    wrong: sors
    why: The negative goes around *faut*, and the subjunctive still follows.
  write-to-her:
    order: I have to write to her.
    answer: Il faut que je lui écrive.
    wrong: écris
    why: The stem *écriv-* comes from *ils écrivent*.
  leave-now:
    translate: I have to leave now. (use il faut que)
    answer: Il faut que je (parte/m'en aille) maintenant. | Maintenant, il faut que je parte. | Il faut que j'y aille maintenant.
    why: The subjunctive restores the *t* that *je pars* lacks.
  you-answer:
    translate: You have to answer. (use il faut que and tu)
    answer: Il faut que tu répondes.
    why: The ending *-es* makes the *d* of the stem heard.
  she-sell-car:
    translate: She has to sell her car. (use il faut que)
    answer: Il faut qu'elle vende sa voiture.
    why: The person moves after *que*, and *vend* becomes *vende*.
