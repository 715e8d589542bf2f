title: Irregular subjunctives
note: |
  Seven very common verbs do not build their subjunctive from the *ils* form. Learn two forms of each and the rest follow.

  | Verb | Que je | Que nous |
  |---|---|---|
  | *être* | *sois* | *soyons* |
  | *avoir* | *aie* | *ayons* |
  | *aller* | *aille* | *allions* |
  | *vouloir* | *veuille* | *voulions* |
  | *faire* | *fasse* | *fassions* |
  | *pouvoir* | *puisse* | *puissions* |
  | *savoir* | *sache* | *sachions* |

  The *tu*, *il* and *ils* forms use the stem of *je*, and *vous* uses the stem of *nous*: *que tu ailles*, *qu'ils aillent*, *que vous alliez*.

  Only *être* and *avoir* have unusual endings too: *que tu sois*, *qu'il soit*, *qu'ils soient*; *que tu aies*, *qu'il ait*, *qu'ils aient*. So *il y a* becomes *qu'il y ait*.

  **Watch out:** *que j'aie*, from *avoir*, sounds much like *j'ai*, while *que j'aille*, from *aller*, rhymes with English "eye". And there is no *i* after the *y* in *soyez* and *ayez*.
vocabulary:
  - à l'heure = on time
  - la vérité = the truth
  - faire attention = to be careful
  - un visa = a visa
examples:
  - <Il faut|it is necessary|verb> <que|that|connector> <j'|I|subject><aille|go|verb> <à la banque|to the bank|place>. = I have to go to the bank.
  - <Il faut|it is necessary|verb> <que|that|connector> <vous|you|subject> <soyez|be|verb> <à l'heure|at the hour|complement>. = You have to be on time.
exercises:
  i-go:
    choice: Il faut que ___ à la poste. = I have to go to the post office.
    answer: j'aille
    wrong: je vais | j'aie
    why: After *il faut que*, *aller* becomes *aille*. The form *aie* belongs to *avoir*.
  you-careful:
    choice: Il faut que tu ___ attention. = You have to be careful.
    answer: fasses
    wrong: fais | faises
    why: The subjunctive stem of *faire* is *fass-*.
  you-ready:
    choice: Il faut que vous ___ prêts à midi. = You have to be ready at noon.
    answer: soyez
    wrong: êtes | soyiez
    why: The *vous* form of *être* is *soyez*, with no extra *i*.
  she-has-visa:
    choice: Il faut qu'elle ___ un visa. = She has to have a visa.
    answer: ait
    wrong: a | aie
    why: With *elle*, the subjunctive of *avoir* ends in *-t*.
  he-knows:
    gap: Il vaut mieux qu'il ___ la vérité. = It is better that he knows the truth. (savoir)
    answer: sache
    why: The verb *savoir* has the stem *sach-* throughout.
  everyone-can:
    gap: Il est important que tout le monde ___ venir. = It is important that everybody can come.
    answer: puisse
    why: The subject is singular, and *pouvoir* has the stem *puiss-*.
  we-go:
    gap: Il faut que nous ___ au marché. = We have to go to the market.
    answer: allions
    why: With *nous*, *aller* returns to the stem *all-*.
  must-be-bread:
    order: There has to be some bread.
    answer: Il faut qu'il y ait du pain.
    wrong: a
    why: The *a* of *il y a* becomes the subjunctive *ait*.
  children-in-bed:
    order: The children have to be in bed.
    answer: Il faut que les enfants soient au lit.
    wrong: sont
    why: The plural subjunctive of *être* is *soient*.
  do-shopping:
    translate: I have to do the shopping. (use il faut que)
    answer: Il faut que je fasse (les/des/mes) courses.
    why: The ordinary *je fais* becomes *je fasse*.
  be-on-time:
    translate: He has to be on time. (use il faut que)
    answer: Il faut qu'il (soit/arrive) à l'heure. | Il faut qu'il soit ponctuel.
    why: With *il*, the subjunctive of *être* is *soit*.
  go-to-doctor:
    translate: You have to go to the doctor's. (use il faut que and tu)
    answer: Il faut que tu ailles (chez/voir) le (médecin/docteur).
    why: The stem *aill-* takes the regular ending *-es*.
