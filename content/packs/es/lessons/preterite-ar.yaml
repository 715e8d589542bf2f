title: The preterite of “-ar” verbs
note: |
  The preterite tells what happened: an action that you see as finished. It often comes with *ayer* (yesterday), *anoche* (last night) or *el año pasado* (last year).

  | Person | Ending | Hablar |
  |---|---|---|
  | *yo* | *-é* | *hablé* |
  | *tú* | *-aste* | *hablaste* |
  | *él, ella, usted* | *-ó* | *habló* |
  | *nosotros, nosotras* | *-amos* | *hablamos* |
  | *ellos, ellas, ustedes* | *-aron* | *hablaron* |

  The "we" form is the same as in the present, so context shows the time. Verbs in *-ar* have no stem change here: *cierro*, but *cerré*. Questions and negatives need no word for "did".

  Three spellings change in the *yo* form only: *buscar* gives *busqué*, *llegar* gives *llegué* and *empezar* gives *empecé*.

  **Watch out:** the accent changes both the person and the time. *Hablo* is "I speak", while *habló*, stressed at the end, is "he spoke" or "she spoke".
vocabulary:
  - ayer = yesterday
  - anoche = last night
  - pasado = last, past
  - la semana = the week
  - cenar = to have dinner
  - empezar = to begin
  - terminar = to finish
  - la tienda = the shop
examples:
  - <Ayer|yesterday|time> <compré|I bought|verb> <los boletos|the tickets|object>. = Yesterday I bought the tickets.
  - ¿<A qué hora|at what hour|question> <llegaron|arrived|verb> <tus padres|your parents|subject>? = What time did your parents arrive?
exercises:
  trabaje:
    choice: Ayer yo ___ diez horas. = Yesterday I worked ten hours.
    answer: trabajé
    wrong: trabajó | trabajo
    why: In the preterite, "I" takes *-é*.
  llamo:
    choice: Ana ___ anoche. = Ana called last night.
    answer: llamó
    wrong: llamo | llamé
    why: The accented *-ó* marks "she" in the past; *llamo* would be "I call".
  llegue:
    choice: Yo ___ tarde. = I arrived late.
    answer: llegué
    wrong: llegé | llegó
    why: A *u* keeps the hard *g* of *llegar* before *-é*.
  cerro:
    choice: La tienda ___ a las ocho. = The shop closed at eight.
    answer: cerró
    wrong: cierró | cierra
    why: An *-ar* verb has no stem change in the preterite.
  terminaste:
    gap: ¿Tú ___ la tarea? = Did you finish the homework? (terminar)
    answer: terminaste
    why: The *tú* ending is *-aste*, with no final *s*.
  bailaron:
    gap: Mis amigos ___ mucho en la fiesta. = My friends danced a lot at the party. (bailar)
    answer: bailaron
    why: A finished action by "them" ends in *-aron*.
  busque:
    gap: Yo ___ las llaves en el carro. = I looked for the keys in the car. (buscar)
    answer: busqué
    why: The *c* is written *qu* before *-é* to keep its sound.
  travelled-peru:
    order: We travelled to Peru last year.
    answer: Viajamos a Perú el año pasado. | El año pasado viajamos a Perú. | Viajamos el año pasado a Perú.
    wrong: Viajaron
    why: The form *viajamos* is also the present, so *el año pasado* shows the time.
  not-pay:
    order: Luis didn't pay the bill.
    answer: Luis no pagó la cuenta.
    wrong: pagué
    why: Put *no* before *pagó*; there is no word for "did".
  bought-bread:
    translate: I bought bread.
    answer: (/Yo) compré pan.
    why: The stem *compr-* takes *-é* for a finished action of your own.
  talk-ana:
    translate: Did you speak with Ana? (to a friend)
    answer: ¿(/Tú) (hablaste/platicaste) con Ana?
    why: The ending *-aste* carries both "did" and "you".
  arrived-yesterday:
    translate: They arrived yesterday.
    answer: (Ellos/Ellas/) llegaron ayer. | Ayer llegaron (/ellos/ellas).
    why: Before *-aron*, *llegar* needs no spelling change.
