title: The passive with “werden”
note: |
  The passive says what is done without having to say who does it. German forms it with *werden* and a past participle at the end.

  | Tense | Example | English |
  |---|---|---|
  | present | *Es wird repariert.* | It is being repaired. |
  | simple past | *Es wurde repariert.* | It was repaired. |
  | perfect | *Es ist repariert worden.* | It has been repaired. |
  | with a modal | *Es muss repariert werden.* | It must be repaired. |

  The object of the active sentence becomes the subject, so *den Tisch* turns into *der Tisch*. To name the doer, use *von* with the dative: *von meinem Vater*. In the perfect, the helping verb is *sein* and *geworden* shortens to *worden*.

  The last word tells you which job *werden* is doing: *Er wird fragen* is future, while *Er wird gefragt* is passive.

  **Watch out:** English uses "be", but German *sein* describes only the finished state. *Die Tür ist geschlossen* means that it is shut, and *Die Tür wird geschlossen* that someone is shutting it.
tip: Most drink bottles and cans in Germany carry a deposit, the *Pfand*. It is 25 cents on single-use ones, and it is paid back when you feed them into the machine at a supermarket.
vocabulary:
  - reparieren = to repair
  - bauen = to build
  - liefern = to deliver
  - verkaufen = to sell
  - stehlen, gestohlen = to steal, stolen
  - schreiben, geschrieben = to write, written
  - das Paket = parcel
  - gerade = right now
examples:
  - <Das Paket|the parcel|subject> <wird|is|verb> <morgen|tomorrow|time> <geliefert|delivered|verb>. = The parcel is being delivered tomorrow.
  - <Das Haus|the house|subject> <wurde|was|verb> <von meinem Vater|by my father|detail> <gebaut|built|verb>. = The house was built by my father.
exercises:
  being-repaired:
    choice: Mein Auto ___ gerade repariert. = My car is being repaired right now.
    answer: wird
    wrong: ist | hat
    why: The work is in progress, so the passive needs *werden*.
  was-built:
    choice: Die Schule ___ 1960 gebaut. = The school was built in 1960.
    answer: wurde
    wrong: würde | hat
    why: A past event uses *wurde*. With an umlaut it would mean "would".
  by-a-doctor:
    choice: Das Buch wurde ___ einer Ärztin geschrieben. = The book was written by a doctor.
    answer: von
    wrong: bei | mit
    why: The doer follows *von*. The look-alike *bei* means "at someone's place".
  has-been-stolen:
    choice: Mein Fahrrad ist gestohlen ___. = My bicycle has been stolen.
    answer: worden
    wrong: geworden | werden
    why: After another participle, *geworden* loses its *ge-*.
  must-be-paid:
    gap: Die Rechnung muss heute bezahlt ___. = The bill must be paid today.
    answer: werden
    why: After a modal, the passive ends in the infinitive *werden*.
  are-delivered:
    gap: Die Pakete werden am Montag ___. = The parcels are being delivered on Monday. (liefern)
    answer: geliefert
    why: The passive needs the participle. An infinitive would make it an active future.
  we-were-asked:
    gap: Wir ___ nicht gefragt. = We were not asked.
    answer: wurden
    why: The past passive with *wir* uses *wurden*.
  room-cleaned:
    order: When is the room being cleaned?
    answer: Wann wird das Zimmer geputzt?
    wrong: putzen
    why: The verb *wird* follows the question word, and the participle goes last.
  cannot-be-opened:
    order: The window cannot be opened.
    answer: Das Fenster kann nicht geöffnet werden.
    wrong: worden
    why: The modal is second, and the participle comes just before the final *werden*.
  house-being-sold:
    translate: The house is being sold.
    answer: Das Haus wird verkauft. | Das Haus wird gerade verkauft.
    why: The single word *wird* covers "is being".
  i-was-invited:
    translate: I was invited by Anna.
    answer: Ich wurde von Anna eingeladen. | Ich bin von Anna eingeladen worden.
    why: The past passive is *wurde*, and *von Anna* comes before the participle.
  table-must-be-repaired:
    translate: The table must be repaired.
    answer: Der Tisch muss repariert werden.
    why: The table is now the subject, so it takes *der*, and *werden* comes last.
