title: The passive with “essere”, “venire”, “andare”
note: |
  The passive puts the focus on the thing that something is done to. As in English, it uses "to be" with a participle. The participle agrees with the subject, and "by" is *da*: *La mostra è stata organizzata dal comune*.

  Italian has two more helping verbs for it.

  | Helping verb | Meaning | Example |
  |---|---|---|
  | *essere* | is done, or is in that state | *La porta è chiusa.* |
  | *venire* | gets done | *La porta viene chiusa alle otto.* |
  | *andare* | must be done | *La porta va chiusa.* |

  *Venire* makes clear that you mean an action, so it is common for procedures. *Andare* is typical of rules and instructions. In these meanings both are limited to one-word tenses, such as the present, *imperfetto* and future.

  **Watch out:** in the *passato prossimo*, "was built" takes three words, *è stato costruito*, and both participles agree. *Era costruito* would only describe a state.
tip: A paper ticket for a regional train *va convalidato*. Stamp it in a machine at the station before you board, or you risk a fine even though you have paid.
vocabulary:
  - costruire = to build
  - organizzare = to organise
  - rubare = to steal
  - cancellare = to cancel
  - servire = to serve
  - compilare = to fill in
  - pubblicare = to publish
  - modulo = form
  - volo = flight
  - chiesa = church
  - risultato = result
  - comune = town council (masculine)
examples:
  - <La mostra|the exhibition|subject> <è stata organizzata|has been organised|verb> <dal comune|by the council|detail>. = The exhibition was organised by the council.
  - <Il modulo|the form|subject> <va firmato|must be signed|verb> <qui|here|place>. = The form must be signed here.
exercises:
  written-by:
    choice: Il libro è stato scritto ___ un medico. = The book was written by a doctor.
    answer: da
    wrong: di | per
    why: The person who does the action is introduced by *da*.
  church-built:
    choice: La chiesa ___ nel 1400. = The church was built in 1400.
    answer: è stata costruita
    wrong: ha stato costruita | è stato costruito
    why: The passive uses *essere*, and both participles agree with *chiesa*.
  must-be-filled:
    choice: Questi moduli ___ compilati oggi. = These forms must be filled in today.
    answer: vanno
    wrong: vengono | devono
    why: With a participle, *andare* means "must be", while *devono* would need *essere*.
  were-invited:
    choice: Non ___ invitati alla festa. = We haven't been invited to the party.
    answer: siamo stati
    wrong: siamo venuti | abbiamo stati
    why: In a compound tense, the passive is formed with *essere* and never *venire*.
  breakfast-served:
    gap: La colazione ___ servita alle otto. = Breakfast is served at eight. (venire)
    answer: viene
    why: A regular procedure takes the present of *venire*.
  results-published:
    gap: I risultati saranno ___ domani. = The results will be published tomorrow. (pubblicare)
    answer: pubblicati
    why: The participle agrees with the masculine plural subject.
  paid-by-parents:
    gap: La festa è stata pagata ___ miei genitori. = The party was paid for by my parents.
    answer: dai
    why: The *da* of the passive merges with the article of *i miei genitori*.
  bicycle-stolen:
    order: My bicycle has been stolen.
    answer: La mia bicicletta è stata rubata. | È stata rubata la mia bicicletta.
    wrong: ha
    why: English "has been" is *è stata*, feminine for the bicycle.
  wine-served-cold:
    order: This wine must be served cold.
    answer: Questo vino va servito freddo.
    wrong: deve
    why: The verb *va* with a participle gives an instruction.
  flight-cancelled:
    translate: The flight has been cancelled.
    answer: Il volo è stato (cancellato/annullato). | È stato (cancellato/annullato) il volo.
    why: A finished passive event takes *è stato* and the participle.
  house-will-be-sold:
    translate: The house will be sold.
    answer: La casa (sarà/verrà) venduta.
    why: The future is a one-word tense, so both *essere* and *venire* work.
  bill-must-be-paid:
    translate: The bill must be paid. (use andare)
    answer: Il conto va pagato. | La (bolletta/fattura) va pagata. | Va pagato il conto.
    why: The one word *va* carries the meaning of "must be".
