title: Reporting what people said
note: |
  When you report someone's words after a past verb such as *ha detto*, and the moment they spoke of is over, the tenses step back. Unlike English "that", *che* cannot be left out.

  | Their words | Reported | Change |
  |---|---|---|
  | *Lavoro.* | *Ha detto che lavorava.* | present to *imperfetto* |
  | *Ho lavorato.* | *Ha detto che aveva lavorato.* | past to *trapassato* |
  | *Lavorerò.* | *Ha detto che avrebbe lavorato.* | future to past conditional |
  | *Lavora!* | *Mi ha detto di lavorare.* | command to *di* and infinitive |

  A yes-or-no question is reported with *se*. Careful style uses the subjunctive, and speech often the indicative: *Mi ha chiesto se fossi stanco*, or *se ero stanco*.

  Words of time and place shift too: *domani* becomes *il giorno dopo*, *ieri* becomes *il giorno prima* and *qui* becomes *lì*.

  **Watch out:** for "he said he would come", Italian needs "would have come": *Ha detto che sarebbe venuto*. This does not imply that he failed to.
vocabulary:
  - il giorno dopo = the next day
  - il giorno prima = the day before
  - raccontare = to tell, to recount
  - occupato = busy
  - riunione = meeting (feminine)
  - richiamare = to call back
  - chiesto = asked (from chiedere)
examples:
  - <Anna|Anna|subject> <ha detto|said|verb> <che|that|connector> <sarebbe partita|she would have left|verb> <il giorno dopo|the day after|time>. = Anna said she would leave the next day.
  - <Mi|to me|recipient> <hanno chiesto|they asked|verb> <di aspettare|to wait|object>. = They asked me to wait.
exercises:
  would-call-back:
    choice: Un mese fa ha detto che ___ il giorno dopo. = A month ago he said he would call back the next day.
    answer: avrebbe richiamato
    wrong: richiamerebbe | richiamerà
    why: A future seen from the past takes the past conditional.
  told-to-rest:
    choice: Il medico mi ha detto ___ a letto. = The doctor told me to stay in bed.
    answer: di restare
    wrong: a restare | che restare
    why: A reported command is *di* with the infinitive.
  asked-whether:
    choice: Mi ha chiesto ___ avessi fame. = She asked me whether I was hungry.
    answer: se
    wrong: che | di
    why: A yes-or-no question is reported with *se*.
  day-before:
    choice: Ha detto che era arrivato ___. = He said he had arrived the day before.
    answer: il giorno prima
    wrong: il giorno dopo | il giorno fa
    why: His word *ieri* becomes *il giorno prima* in a later report.
  was-busy:
    gap: Sara ha detto che quel giorno ___ occupata. = Sara said she was busy that day. (her words were "sono occupata")
    answer: era
    why: Her present *sono* steps back to the *imperfetto* and changes person.
  had-lost:
    gap: Mi hanno raccontato che ___ perso il treno. = They told me they had missed the train.
    answer: avevano
    why: Their *abbiamo perso* steps back to the *trapassato*.
  would-return:
    gap: Luca ha promesso che ___ tornato presto. = Luca promised he would come back soon.
    answer: sarebbe
    why: His *tornerò* becomes the past conditional, and *tornare* takes *essere*.
  told-not-to-smoke:
    order: He told us not to smoke.
    answer: Ci ha detto di non fumare.
    wrong: che
    why: In a reported command, *non* goes between *di* and the infinitive.
  asked-where:
    order: Anna asked me where I lived.
    answer: Anna mi ha chiesto dove abitavo.
    wrong: se
    why: The question keeps its own word *dove*, and the present becomes the *imperfetto*.
  marco-would-pay:
    translate: Marco said that he would pay.
    answer: Marco (ha detto/disse/aveva detto) che avrebbe (pagato/pagato lui). | Marco (ha detto/disse) che lui avrebbe pagato.
    why: After a past verb, English "would pay" becomes *avrebbe pagato*.
  told-him-wait:
    translate: I told him to wait.
    answer: (/Io) gli (ho detto/dissi) di (aspettare/attendere). | (/Io) (ho detto/dissi) a lui di (aspettare/attendere).
    why: The listener is the indirect *gli*, and the command becomes *di aspettare*.
  anna-was-hungry:
    translate: Anna said that she was hungry.
    answer: Anna (ha detto/disse) (che aveva fame/di avere fame/di aver fame/che era affamata). | Anna (ha detto/disse) che lei (aveva fame/era affamata). | Anna (ha detto/disse) di essere affamata.
    why: Her *ho fame* steps back to *aveva fame*.
