title: Reporting what people said
note: |
  After a past verb such as *disse* or *perguntou*, the speaker's words usually move one step back in time.

  | Original words | Reported | New tense |
  |---|---|---|
  | *Estou bem.* | *disse que estava bem* | imperfect |
  | *Já comi.* | *disse que já tinha comido* | pluperfect |
  | *Vou ligar.* | *disse que ia ligar* | *ia* plus infinitive |
  | *Ligarei.* | *disse que ligaria* | conditional |
  | *Espere!* | *pediu que eu esperasse* | past subjunctive |
  | *se eu puder* | *se pudesse* | past subjunctive |

  A yes-or-no question is reported with *se*: *Ela perguntou se eu tinha tempo*. Other questions keep their question word. Words of time and place shift as well: *amanhã* becomes *no dia seguinte*, *ontem* becomes *no dia anterior* and *aqui* becomes *lá*.

  **Unlike English** "that", *que* can never be left out.

  **Watch out:** "ask" is two verbs. *Perguntar* asks for information, while *pedir* asks someone to do or give something.
vocabulary:
  - perguntar = to ask (a question)
  - responder = to answer
  - contar = to tell
  - prometer = to promise
  - no dia seguinte = the next day
  - no dia anterior = the day before
examples:
  - <Ele|he|subject> <disse|said|verb> <que|that|connector> <ia ligar|was going to call|verb> <no dia seguinte|on the following day|time>. = He said he would call the next day.
  - <Ela|she|subject> <perguntou|asked|verb> <se|whether|connector> <eu|I|subject> <tinha visto|had seen|verb> <o jogo|the match|object>. = She asked whether I had seen the match.
exercises:
  asked-whether:
    choice: Ele ___ se eu falava inglês. = He asked whether I spoke English.
    answer: perguntou
    wrong: pediu | prometeu
    why: He wanted information, so the verb is *perguntar*.
  report-command:
    choice: Ela pediu que eu ___ a porta. = She asked me to close the door.
    answer: fechasse
    wrong: fechava | fecharia
    why: The command *feche* is reported with the past subjunctive.
  report-promise:
    choice: Eles prometeram que ___ no dia seguinte. = They promised that they would come back the next day.
    answer: voltariam
    wrong: voltassem | tinham voltado
    why: A future seen from the past becomes the conditional.
  original-words:
    choice: You hear "Ana disse que tinha perdido o voo". What were Ana's own words?
    answer: Perdi o voo.
    wrong: Vou perder o voo. | Perderia o voo.
    why: A reported pluperfect goes back to an original preterite.
  report-se:
    gap: Perguntei ___ o museu estava aberto. = I asked whether the museum was open.
    answer: se
    why: A yes-or-no question is introduced by *se* when it is reported.
  report-ia:
    gap: Você disse que ___ pagar a conta. = You said you were going to pay the bill. (ir)
    answer: ia | iria
    why: The original *vou pagar* steps back to the imperfect of *ir*.
  report-condition:
    gap: Ele respondeu que viria se ___. = He answered that he would come if he could. (poder)
    answer: pudesse
    why: The original *se eu puder* steps back to the past subjunctive.
  where-lived:
    order: She asked where I lived.
    answer: Ela perguntou onde eu morava.
    wrong: pediu
    why: The question word stays, and present *mora* becomes the imperfect.
  told-had-sold:
    order: Pedro told me he had sold the car.
    answer: Pedro me contou que tinha vendido o carro.
    wrong: tivesse
    why: A reported fact needs *que* and the indicative *tinha vendido*.
  said-was-tired:
    translate: She said she was tired.
    answer: (Ela) (disse/falou) que (/ela) (estava/tava) cansada.
    why: Her *estou* becomes *estava*, and *que* must be there.
  asked-if-wanted:
    translate: He asked if I wanted coffee.
    answer: (Ele) (/me) perguntou se eu queria (/um) café.
    why: A question takes *perguntar se*, and *quer* moves to the imperfect.
  asked-me-wait:
    translate: She asked me to wait.
    answer: (Ela) (/me) pediu (que/para que) (eu) (esperasse/aguardasse). | (Ela) (/me) pediu (para/pra) (eu) (esperar/aguardar).
    why: A request takes *pedir*, with *que* and the past subjunctive or, in speech, *para* and an infinitive.
