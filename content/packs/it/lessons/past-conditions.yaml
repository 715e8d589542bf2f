title: What would have happened
note: |
  To imagine a different past, keep the pattern of imagined conditions and make both verbs compound: *Se avessi saputo, sarei venuto*, "if I had known, I would have come".

  After *se*, put the helping verb in the imperfect subjunctive. In the result, put it in the conditional. Each verb chooses *avere* or *essere* as usual, with the usual agreement.

  | Verb | If I had | I would have |
  |---|---|---|
  | *parlare* | *se avessi parlato* | *avrei parlato* |
  | *partire* | *se fossi partito, partita* | *sarei partito, partita* |

  If the result is in the present, use the simple conditional: *Se avessi dormito, adesso starei meglio*.

  For regrets, *avrei dovuto* means "I should have" and *avrei potuto* means "I could have". Unlike in English, an infinitive follows: *Avrei dovuto studiare*.

  **Watch out:** in casual speech you will hear the *imperfetto* in both halves, as in *se lo sapevo, venivo*. Avoid it in writing and in formal situations.
vocabulary:
  - in tempo = in time
  - avvisare = to let someone know
  - ombrello = umbrella
  - bagnarsi = to get wet
  - partita = match, game
  - consiglio = piece of advice
  - aiuto = help
examples:
  - <Se|if|connector> <mi|me|object> <avessi avvisato|you had informed|verb>, <sarei venuto|I would have come|verb>. = If you had let me know, I would have come.
  - <Avrei dovuto seguire|I should have followed|verb> <il tuo consiglio|your advice|object>. = I should have followed your advice.
exercises:
  if-had-studied:
    choice: Se ___ studiato, avrei superato l'esame. = If I had studied, I would have passed the exam.
    answer: avessi
    wrong: avrei | fossi
    why: After *se* the helping verb is subjunctive, and *studiare* takes *avere*.
  anna-would-have:
    choice: In treno Anna ___ in tempo. = By train Anna would have arrived in time.
    answer: sarebbe arrivata
    wrong: avrebbe arrivato | fosse arrivata
    why: The result is conditional, and *arrivare* takes *essere* with agreement.
  present-result:
    choice: Se avessi pranzato, adesso non ___ fame. = If I had had lunch, I wouldn't be hungry now.
    answer: avrei
    wrong: avessi | avessi avuto
    why: The result is about now, so it takes the simple conditional.
  should-have-booked:
    choice: We should have booked.
    answer: Avremmo dovuto prenotare.
    wrong: Avremmo dovuto prenotato. | Dovremmo prenotato.
    why: The past is shown on *dovere*, and the main verb stays in the infinitive.
  if-we-had-left:
    gap: Se ___ partiti prima, non avremmo perso il treno. = If we had left earlier, we wouldn't have missed the train.
    answer: fossimo
    why: The verb *partire* takes *essere*, in the imperfect subjunctive after *se*.
  would-have-won:
    gap: Se avessero giocato meglio, ___ vinto la partita. = If they had played better, they would have won the match.
    answer: avrebbero
    why: The result needs the conditional of *avere* for "they".
  wouldnt-get-wet:
    gap: Con un ombrello non ti ___ bagnato. = With an umbrella you wouldn't have got wet.
    answer: saresti
    why: A reflexive verb takes *essere*, here in the conditional for *tu*.
  what-would-have-done:
    order: What would you have done without my help?
    answer: Che cosa avresti fatto senza il mio aiuto? | Senza il mio aiuto che cosa avresti fatto? | (Cosa/Che) avresti fatto senza il mio aiuto? | Senza il mio aiuto (cosa/che) avresti fatto?
    wrong: saresti
    why: The phrase with *senza* stands in for the condition, and *fare* takes *avere*.
  if-sara-had-come:
    order: If Sara had come, she would have had fun.
    answer: Se Sara fosse venuta si sarebbe divertita. | Sara si sarebbe divertita se fosse venuta. | Se fosse venuta Sara si sarebbe divertita.
    wrong: avrebbe
    why: Both verbs take *essere*, and both participles agree with Sara.
  would-have-paid:
    translate: I would have paid.
    answer: (/Io) avrei pagato. | Avrei pagato io.
    why: Put the *ho* of *ho pagato* into the conditional.
  could-have-phoned:
    translate: You could have phoned. (to a friend)
    answer: (/Tu) (avresti potuto/potevi) (telefonare/chiamare).
    why: The phrase *avresti potuto* is followed by an infinitive.
  had-understood:
    translate: If I had understood, I would have waited.
    answer: Se (/io) avessi capito, avrei (aspettato/atteso). | (/Io) avrei (aspettato/atteso), se avessi capito. | Se (/io) (l'avessi/lo avessi) capito, avrei (aspettato/atteso).
    why: The condition takes *avessi* and the result takes *avrei*, each with a participle.
