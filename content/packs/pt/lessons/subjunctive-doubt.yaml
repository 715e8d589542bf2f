title: The subjunctive for doubt
note: |
  The ordinary verb forms, called the indicative, present something as true. The subjunctive holds it at arm's length. So what you believe takes the indicative, and what you doubt, deny or find merely possible takes the subjunctive.

  | Indicative | Subjunctive |
  |---|---|
  | *Acho que ele vem.* | *Não acho que ele venha.* |
  | *Sei que é caro.* | *Duvido que seja caro.* |
  | *É verdade que ela sabe.* | *É possível que ela saiba.* |
  | *Com certeza eu vou.* | *Talvez eu vá.* |

  *Talvez*, "perhaps", needs no *que* and takes the subjunctive when it comes before the verb. Together with *pode ser que*, it is the usual way to say "might". The present subjunctive covers the future too: *Talvez chova amanhã*.

  **Watch out:** *acho que* counts as belief, however unsure you feel. That holds when the second verb is negative, too: *Acho que ele não vem* is a very common way to say "I don't think he's coming".
vocabulary:
  - achar = to think, to find
  - duvidar = to doubt
  - acreditar = to believe
  - talvez = perhaps
  - pode ser que = it may be that
  - possível = possible
  - ter certeza = to be sure
  - difícil = difficult
examples:
  - <Talvez|perhaps|detail> <eu|I|subject> <vá|may go|verb> <à festa|to the party|place>. = I might go to the party.
  - <Duvido|I doubt|verb> <que|that|connector> <ele|he|subject> <saiba|knows|verb> <a resposta|the answer|object>. = I doubt he knows the answer.
exercises:
  talvez-esteja:
    choice: Talvez ela ___ em casa. = Perhaps she is at home.
    answer: esteja
    wrong: está | estar
    why: A verb that follows *talvez* takes the subjunctive.
  sure-indicative:
    choice: Tenho certeza de que ele ___ inglês. = I am sure he speaks English.
    answer: fala
    wrong: fale | falar
    why: Certainty presents a fact, so the verb stays in the indicative.
  doubt-arrive:
    choice: Duvido que eles ___ cedo. = I doubt they will arrive early.
    answer: cheguem
    wrong: chegam | chegar
    why: Doubt takes the present subjunctive, even about the future.
  which-trigger:
    choice: ___ que a loja abra hoje. = The shop might open today.
    answer: Pode ser
    wrong: Eu sei | É verdade
    why: Only an expression of possibility fits the subjunctive *abra*.
  possible-have:
    gap: É possível que você ___ um problema. = It is possible that you have a problem. (ter)
    answer: tenha
    why: A mere possibility takes the subjunctive, built on *tenho*.
  not-believe:
    gap: Não acredito que ___ tão difícil. = I do not believe it is so difficult. (ser, subjunctive)
    answer: seja
    why: Withholding belief puts *ser* into the subjunctive.
  know-that:
    gap: Sei que vocês ___ ajudar. = I know that you want to help. (querer)
    answer: querem
    why: A *que* alone does not trigger the subjunctive, and *sei* states a fact.
  might-not-can:
    order: Perhaps he cannot come.
    answer: Talvez ele não possa vir. | Ele talvez não possa vir.
    wrong: pode
    why: After *talvez*, the verb *poder* becomes *possa*, from *posso*.
  think-expensive:
    order: I think this hotel is expensive.
    answer: Acho que esse hotel é caro. | Acho esse hotel caro. | Acho caro esse hotel.
    wrong: sejam
    why: An opinion with *acho que* takes the indicative.
  maybe-rain:
    translate: Perhaps it will rain. (start with talvez)
    answer: Talvez (chova/vá chover).
    why: The present subjunctive after *talvez* covers the future.
  doubt-she-knows:
    translate: I doubt that she knows.
    answer: (Eu) duvido (/de) que ela saiba (/disso).
    why: The verb *duvidar* triggers the irregular subjunctive *saiba*.
  think-he-lives:
    translate: I think he lives here. (use achar)
    answer: (Eu) acho que ele (mora/vive) aqui.
    why: Positive *acho que* counts as belief, so *mora* is indicative.
