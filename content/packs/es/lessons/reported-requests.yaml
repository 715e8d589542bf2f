title: Reporting orders and requests
note: |
  English reports a command with an infinitive: "She told me to wait". Spanish uses *que* and the subjunctive. The tense follows the reporting verb.

  | Their words | Reported now | Reported later |
  |---|---|---|
  | *Espera.* | *Dice que espere.* | *Dijo que esperara.* |
  | *No salgan.* | *Pide que no salgamos.* | *Pidió que no saliéramos.* |

  With verbs such as *decir*, *insistir en* and *advertir*, the mood carries the meaning. *Me dijo que venía* reports information: "She told me she was coming". *Me dijo que viniera* reports an order: "She told me to come".

  Remember to shift the point of view. Pronouns that were attached to the command move in front of the verb and change person, so *Llámame* becomes *Me pidió que la llamara*.

  **Watch out:** English "ask" is two verbs in Spanish. Asking someone **to do** something is *pedir que* with the subjunctive. Asking a **question** is *preguntar*, with the indicative.
tip: When Spanish speakers have to repeat an order, they drop "I said" and keep the rest. A parent's second call to the table is *¡Que vengas!*
vocabulary:
  - advertir = to warn (e to ie)
  - insistir en = to insist on
  - rogar = to beg (o to ue)
  - prohibir = to forbid
  - el guía = the guide
  - el policía = the police officer
  - mover = to move (o to ue)
examples:
  - <El guía|the guide|subject> <nos|to us|recipient> <pidió|asked|verb> <que no tocáramos nada|that we not touch anything|object>. = The guide asked us not to touch anything.
  - <Dile|tell him|verb> <a Luis|to Luis|recipient> <que me llame|that he call me|object>. = Tell Luis to call me.
exercises:
  told-rest:
    choice: La doctora me dijo que ___. = The doctor told me to rest.
    answer: descansara
    wrong: descansaba | descansar
    why: An order reported in the past takes the imperfect subjunctive.
  information:
    choice: Ana me dijo que ___ en un banco. = Ana told me that she worked in a bank.
    answer: trabajaba
    wrong: trabajara | trabaje
    why: This is information; the subjunctive would turn it into an order.
  asked-move:
    choice: El policía me ___ que moviera el carro. = The police officer asked me to move the car.
    answer: pidió
    wrong: preguntó | contó
    why: Asking someone to act is *pedir*.
  tell-them:
    choice: Diles que ___. = Tell them to come in.
    answer: entren
    wrong: entraran | entrar
    why: The order is being passed on now, so it takes the present subjunctive.
  insisted-stay:
    gap: Insistieron en que nos ___ a cenar. = They insisted that we stay for dinner that night. (quedarse)
    answer: quedáramos | quedásemos
    why: Their *quédense* is reported in the past and from our point of view.
  warned-not-swim:
    gap: Aquel día les advertí que no ___ allí. = That day I warned them not to swim there. (nadar)
    answer: nadaran | nadasen
    why: A warning not to do something is a reported negative command.
  asked-whether:
    gap: El mesero nos preguntó si ___ postre. = The waiter asked us if we wanted dessert. (querer)
    answer: queríamos
    why: A reported question keeps the indicative.
  begged-not-tell:
    order: She begged me not to say anything.
    answer: Me rogó que no dijera nada.
    wrong: dije
    why: English "not to say" becomes the clause *que no dijera*.
  asked-bring:
    order: I asked him to bring the bill.
    answer: Le pedí que trajera la cuenta.
    wrong: pregunté
    why: A request uses *pedir*, and *trajera* comes from *trajeron*.
  told-wait:
    translate: He told me to wait.
    answer: (Él) me dijo que (/me) (esperara/esperase).
    why: His command *espera* is reported as *que esperara*.
  asked-leave:
    translate: They asked us to leave. (use salir)
    answer: (Ellos/Ellas/) nos pidieron (que saliéramos/que saliésemos/salir).
    why: Use *pedir*, with "us" both as *nos* and as the subject of *saliéramos*.
  tell-her-come:
    translate: Tell her to come. (to a friend)
    answer: Dile (/a ella) que venga.
    why: After a command, the reported order is in the present subjunctive.
