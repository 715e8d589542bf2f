title: The future tense
note: |
  Italian has no word for "will". Drop the last *-e* of the infinitive and add the future endings. Verbs in *-are* also change their a to e, except *fare*, *dare* and *stare*.

  | Person | Parlare | Partire |
  |---|---|---|
  | *io* | *parlerò* | *partirò* |
  | *tu* | *parlerai* | *partirai* |
  | *lui, lei, Lei* | *parlerà* | *partirà* |
  | *noi* | *parleremo* | *partiremo* |
  | *voi* | *parlerete* | *partirete* |
  | *loro* | *parleranno* | *partiranno* |

  The endings never vary, but some stems do: *sarò* (*essere*), *avrò* (*avere*), *andrò* (*andare*), *farò* (*fare*), *potrò* (*potere*), *dovrò* (*dovere*), *vedrò* (*vedere*) and *verrò* (*venire*). Verbs in *-care* and *-gare* add an h (*pagherò*), and most in *-ciare* and *-giare* lose their i (*mangerò*).

  Use the future for predictions, promises and distant plans. For a fixed plan, the present is enough. The future also makes a guess about now: *Sarà a casa* means "he is probably at home".

  **Watch out:** after *quando* and *se*, English switches to the present, but Italian can keep the future in both halves: *Quando arriverò, ti chiamerò*.
vocabulary:
  - prossimo = next
  - tra = in (a time from now), between
  - se = if
  - forse = perhaps
  - un giorno = one day
examples:
  - <L'anno prossimo|the year next|time> <andremo|we will go|verb> <in Italia|in Italy|place>. = Next year we'll go to Italy.
  - <Ti|you|object> <chiamerò|I will call|verb> <tra due giorni|in two days|time>. = I'll call you in two days.
exercises:
  will-buy:
    choice: Un giorno io ___ una casa. = One day I will buy a house.
    answer: comprerò
    wrong: comprarò | comprerà
    why: The a of *-are* becomes e, and *io* takes *-ò*.
  will-be-ready:
    choice: La camera ___ pronta tra un'ora. = The room will be ready in an hour.
    answer: sarà
    wrong: esserà | sarò
    why: The future stem of *essere* is *sar-*.
  will-come:
    choice: I miei amici ___ sabato. = My friends will come on Saturday.
    answer: verranno
    wrong: veniranno | vedranno
    why: The future stem of *venire* is *verr-*.
  guess-age:
    choice: Marco ___ trent'anni. = Marco is probably thirty.
    answer: avrà
    wrong: sarà | averà
    why: The future makes a guess, and age needs *avere*, with the stem *avr-*.
  we-will-leave:
    gap: Noi ___ il mese prossimo. = We will leave next month. (partire, future)
    answer: partiremo
    why: An *-ire* verb keeps its i, and *noi* takes *-emo*.
  you-will-do:
    gap: E tu che cosa ___? = And what will you do? (fare, future)
    answer: farai
    why: The verb *fare* keeps its a in the stem *far-*.
  will-pay:
    gap: Luca ___ il conto. = Luca will pay the bill. (pagare, future)
    answer: pagherà
    why: The h keeps the g hard before the e of the future.
  if-time:
    order: I will come if I have time.
    answer: Verrò se avrò tempo. | Se avrò tempo verrò.
    wrong: sarò
    why: Both actions lie ahead, so both verbs can be in the future.
  wont-be-able:
    order: Anna won't be able to come.
    answer: Anna non potrà venire.
    wrong: verrà
    why: Only *potere* takes the future ending, and the infinitive follows.
  will-rain:
    translate: It will rain tomorrow. (use the future)
    answer: Domani pioverà. | Pioverà domani.
    why: A forecast takes the future, with an accent on the last vowel.
  will-go-rome:
    translate: I will go to Rome. (use the future)
    answer: (/Io) andrò a Roma.
    why: The verb *andare* shortens to the stem *andr-*.
  will-arrive:
    translate: They will arrive at nine. (use the future)
    answer: (/Loro) arriveranno alle (nove/9).
    why: The stem is *arriver-*, and the "they" ending has a double n.
