title: The “passato prossimo” with “avere”
note: |
  The everyday past tense is the *passato prossimo*. For most verbs it is the present of *avere* plus the past participle. *Ho mangiato* means both "I ate" and "I have eaten".

  | Infinitive | Ending | Participle |
  |---|---|---|
  | *mangiare* | *-ato* | *mangiato* |
  | *vendere* | *-uto* | *venduto* |
  | *dormire* | *-ito* | *dormito* |

  Only *avere* changes with the subject: *Anna ha dormito, i bambini hanno dormito*. *Non* goes before both words, while *già* (already) usually sits between them. For "ago", put *fa* after the time: *due giorni fa*.

  **Watch out:** many of the commonest participles are irregular, above all those of *-ere* verbs.

  | Infinitive | Participle |
  |---|---|
  | *fare, dire* | *fatto, detto* |
  | *leggere, scrivere* | *letto, scritto* |
  | *prendere, perdere* | *preso, perso* |
  | *vedere, bere* | *visto, bevuto* |
  | *aprire, chiudere* | *aperto, chiuso* |

  English can say just "I ate", but this tense always needs both words.
vocabulary:
  - vendere = to sell
  - perdere = to lose, to miss
  - chiudere = to close
  - già = already
  - fa = ago
  - ieri sera = yesterday evening
  - biglietto = ticket
examples:
  - <Ieri|yesterday|time> <ho comprato|I have bought|verb> <i biglietti|the tickets|object>. = Yesterday I bought the tickets.
  - <Abbiamo visto|we have seen|verb> <Anna|Anna|object> <due giorni fa|two days ago|time>. = We saw Anna two days ago.
exercises:
  i-worked:
    choice: Ieri ___ lavorato. = Yesterday I worked.
    answer: ho
    wrong: sono | ha
    why: The verb *lavorare* forms its past with *avere*, here in the *io* form.
  anna-slept:
    choice: Anna ha ___ bene. = Anna slept well.
    answer: dormito
    wrong: dormita | dormuto
    why: An *-ire* verb takes *-ito*, and after *avere* it does not agree with the subject.
  took-train:
    choice: Abbiamo ___ il treno. = We took the train.
    answer: preso
    wrong: prenduto | prendiamo
    why: The participle of *prendere* is the irregular *preso*.
  year-ago:
    choice: Ho comprato la casa ___. = I bought the house a year ago.
    answer: un anno fa
    wrong: fa un anno | per un anno
    why: Like "ago", *fa* follows the length of time.
  sold-car:
    gap: Hanno ___ la macchina. = They sold the car. (vendere)
    answer: venduto
    why: A regular *-ere* verb takes *-uto*.
  what-did-you-do:
    gap: Che cosa hai ___ ieri sera? = What did you do last night? (fare)
    answer: fatto
    why: The participle of *fare* is *fatto*, with a double t.
  luca-wrote:
    gap: Luca ___ un messaggio. = Luca wrote a message. (scrivere)
    answer: ha scritto
    why: The past needs both *ha* and the irregular participle *scritto*.
  not-read:
    order: I haven't read this book.
    answer: Non ho letto questo libro.
    wrong: sono
    why: The negation comes before the helping verb.
  already-paid:
    order: We have already paid.
    answer: Abbiamo già pagato. | Abbiamo pagato già.
    wrong: siamo
    why: The word *già* usually sits between the helping verb and the participle.
  ate-pizza:
    translate: I ate a pizza.
    answer: (/Io) ho mangiato una pizza.
    why: The single English word "ate" becomes *ho mangiato*.
  didnt-understand:
    translate: I didn't understand.
    answer: (/Io) non ho capito. | (/Io) non capivo.
    why: The participle of *capire* is regular, with no *-isc-*.
  saw-film:
    translate: We saw a film.
    answer: (/Noi) abbiamo (visto/guardato) un film.
    why: The usual participle of *vedere* is *visto*.
