title: The subjunctive in the past
note: |
  The triggers that you know still need a subjunctive when they move into the past or the conditional, and the second verb moves with them. *Quero que você venha* becomes *Eu queria que você viesse*.

  Take the *eles* form of the preterite and replace *-ram* with *-sse*. There are no exceptions.

  | Preterite | Eu, você, ele | Nós |
  |---|---|---|
  | *falaram* | *falasse* | *falássemos* |
  | *comeram* | *comesse* | *comêssemos* |
  | *abriram* | *abrisse* | *abríssemos* |
  | *tiveram* | *tivesse* | *tivéssemos* |
  | *foram* | *fosse* | *fôssemos* |

  For *vocês* and *eles*, add *-m*: *falassem*.

  *Eu queria que* and *eu gostaria que* also express a wish about the present, like English "I wish": *Queria que você estivesse aqui*. *Como se*, "as if", always takes a past subjunctive.

  **Watch out:** English "to come" stays the same after "want" and "wanted", so it gives you no warning. Check the tense of the first verb before you choose the second.
vocabulary:
  - como se = as if
  - ter medo = to be afraid
  - o chefe, a chefe = the boss
  - voltar = to come back
  - fácil = easy
examples:
  - <Ela|she|subject> <pediu|asked|verb> <que|that|connector> <eu|I|subject> <falasse|spoke|verb> <devagar|slowly|detail>. = She asked me to speak slowly.
  - <Queria|I wanted|verb> <que|that|connector> <você|you|subject> <estivesse|were|verb> <aqui|here|place>. = I wish you were here.
exercises:
  wanted-study:
    choice: Meu pai queria que eu ___ mais. = My father wanted me to study more.
    answer: estudasse
    wrong: estude | estudava
    why: The trigger *queria que* is past, so the subjunctive is past too.
  asked-make:
    choice: Ela pediu que eu ___ o café. = She asked me to make the coffee.
    answer: fizesse
    wrong: fazesse | fiz
    why: The form is built on the preterite *fizeram*, not on the infinitive.
  as-if:
    choice: Ele fala como se ___ o chefe. = He talks as if he were the boss.
    answer: fosse
    wrong: seja | era
    why: The phrase *como se* takes the past subjunctive even after a present verb.
  present-trigger:
    choice: Quero que vocês ___ amanhã. = I want you to come back tomorrow.
    answer: voltem
    wrong: voltassem | voltam
    why: Here *quero* is in the present, so the present subjunctive follows.
  not-expect:
    gap: Eu não esperava que eles ___. = I did not expect them to come. (vir)
    answer: viessem
    why: Replace the *-ram* of *vieram* with *-ssem*.
  afraid-miss:
    gap: Ela tinha medo de que nós ___ o voo. = She was afraid that we would miss the flight. (perder)
    answer: perdêssemos
    why: A past fear takes this tense, and regular *-er* verbs have *ê* in the *nós* form.
  wish-had:
    gap: Eu gostaria que a casa ___ mais um quarto. = I wish the house had one more bedroom. (ter)
    answer: tivesse
    why: A conditional trigger takes the past subjunctive, built on *tiveram*.
  asked-wait:
    order: The doctor asked me to wait.
    answer: O médico pediu que eu esperasse.
    wrong: esperava
    why: A past request is *pediu que* plus the form in *-sse*.
  nobody-expected:
    order: Nobody expected him to be able to come.
    answer: Ninguém esperava que ele pudesse vir.
    wrong: possa
    why: Past *esperava* pulls *poder* into the past subjunctive.
  wanted-her-stay:
    translate: I wanted her to stay.
    answer: (Eu) (queria/quis) que ela ficasse.
    why: English "her to stay" becomes *que ela ficasse* after a past wish.
  wish-easy:
    translate: I wish it were easy. (use queria)
    answer: (Eu) queria que (/isso) fosse fácil.
    why: A wish against the facts is *queria que* plus the past subjunctive of *ser*.
  wanted-me-go:
    translate: He wanted me to go.
    answer: (Ele) (queria/quis) que eu fosse (/embora).
    why: The verb *ir* shares *fosse* with *ser*, since both have the preterite *foram*.
