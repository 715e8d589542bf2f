title: The personal infinitive
note: |
  **Unlike English**, and unlike most other languages, Portuguese can give an infinitive its own subject and ending. Every verb is regular.

  | Person | Ending | Fazer |
  |---|---|---|
  | *eu, você, ele, ela* | none | *fazer* |
  | *nós* | *-mos* | *fazermos* |
  | *vocês, eles, elas* | *-em* | *fazerem* |

  Use it after prepositions such as *para*, *sem*, *até*, *antes de*, *depois de* and *apesar de*, and after phrases like *é melhor*. The ending is required when the infinitive has its own stated plural subject: *Trouxe um bolo para vocês provarem*.

  It is the lighter, more conversational alternative to *que* plus a subjunctive. *É melhor que vocês saiam* and *É melhor vocês saírem* mean the same.

  Regular verbs look identical to the future subjunctive, but irregular ones do not: *para eles fazerem*, but *quando eles fizerem*.

  **Watch out:** the infinitive's subject is a subject pronoun. "For me to read" is *para eu ler* in standard Portuguese, although you will hear *para mim ler*.
vocabulary:
  - antes de = before
  - depois de = after
  - apesar de = despite
  - até = until
  - provar = to taste, to try
  - ler = to read
  - assinar = to sign
  - o contrato = the contract
examples:
  - <Fiz|I made|verb> <um bolo|a cake|object> <para vocês provarem|for you all to taste|detail>. = I made a cake for you to try.
  - <É|it is|verb> <melhor|better|complement> <irmos de metrô|for us to go by metro|subject>. = We had better go by metro.
exercises:
  for-them-sign:
    choice: Mandei o contrato para eles ___. = I sent the contract for them to sign.
    answer: assinarem
    wrong: assinar | assinem
    why: The infinitive has its own plural subject, *eles*, so it takes *-em*.
  para-eu:
    choice: Ela comprou um livro para ___ ler. = She bought a book for me to read. (standard Portuguese)
    answer: eu
    wrong: mim | meu
    why: The pronoun is the subject of *ler*, so it is *eu*.
  despite-having:
    choice: Apesar de ___ carro, eles vão a pé. = Despite having a car, they walk.
    answer: terem
    wrong: tiverem | tendo
    why: A preposition takes the infinitive, which keeps the plain stem of *ter*.
  que-contrast:
    choice: É importante que vocês ___ isso. = It is important that you do this.
    answer: façam
    wrong: fazerem | fizerem
    why: With *que* you need the subjunctive; *fazerem* works only without it.
  time-for-us:
    gap: Está na hora de nós ___. = It is time for us to go. (ir)
    answer: irmos
    why: Even *ir* simply adds *-mos* to its infinitive.
  until-arrive:
    gap: Vou esperar até as crianças ___. = I will wait until the children arrive. (chegar)
    answer: chegarem
    why: After *até*, the infinitive agrees with its own subject, *as crianças*.
  to-be-ready:
    gap: É bom vocês ___ prontos às oito. = You had better be ready at eight. (estar)
    answer: estarem
    why: There is no *que*, so use the infinitive with *-em* for *vocês*.
  without-parents:
    order: She travelled without her parents knowing.
    answer: Ela viajou sem os pais saberem. | Sem os pais saberem, ela viajou.
    wrong: sabendo
    why: English uses "-ing" after "without", but *sem* takes the personal infinitive.
  asked-us-wait:
    order: He asked us to wait here.
    answer: Ele pediu para esperarmos aqui.
    wrong: esperamos
    why: The ending *-mos* on the infinitive shows who is to wait.
  better-you-stay:
    translate: It is better for you to stay. (vocês, without que)
    answer: É melhor (/para/pra) vocês ficarem. | É melhor ficarem.
    why: After *é melhor*, the subject and its infinitive follow directly.
  important-we-do:
    translate: It is important for us to do this. (nós, without que)
    answer: É importante (nós/para nós/) fazermos (isso/isto). | É importante (para/pra) nós fazer (isso/isto). | Para nós, é importante (fazer/fazermos) (isso/isto).
    why: The ending goes on the unchanged infinitive, giving *fazermos* and not *fizermos*.
  for-them-eat:
    translate: I bought bread for them to eat. (without que)
    answer: (Eu) comprei (pão/pães) (para/pra) (eles/elas/) comerem.
    why: The eaters differ from the buyer, so *comer* gets its own subject and ending.
