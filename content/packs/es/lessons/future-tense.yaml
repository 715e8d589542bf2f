title: The future tense
note: |
  Spanish has no separate word for "will". Instead, you add an ending to the **whole infinitive**. The endings are the same for *-ar*, *-er* and *-ir* verbs.

  | Person | Hablar | Vivir |
  |---|---|---|
  | *yo* | *hablaré* | *viviré* |
  | *tú* | *hablarás* | *vivirás* |
  | *él, ella, usted* | *hablará* | *vivirá* |
  | *nosotros, nosotras* | *hablaremos* | *viviremos* |
  | *ellos, ellas, ustedes* | *hablarán* | *vivirán* |

  Every ending but *-emos* has an accent. There are no stem changes, and even *ser*, *estar* and *ir* are regular: *seré, estaré, iré*.

  This tense suits predictions, promises and formal announcements: *Mañana lloverá en el norte*. For everyday plans, Latin Americans more often say *voy a* with an infinitive, or just use the present.

  **Watch out:** English "will" sometimes makes a request, as in "Will you help me?" That is not about the future, so Spanish uses the present: *¿Me ayudas?*
vocabulary:
  - próximo = next
  - algún día = some day
  - pronto = soon
  - olvidar = to forget
  - ganar = to win, to earn
  - cambiar = to change
  - el vuelo = the flight
  - el equipo = the team
  - el partido = the match
  - el norte = the north
examples:
  - <Algún día|some day|time> <viviremos|we will live|verb> <cerca del mar|near the sea|place>. = One day we will live near the sea.
  - <Nunca|never|negation> <olvidaré|I will forget|verb> <este viaje|this trip|object>. = I will never forget this trip.
exercises:
  llamare:
    choice: Te ___ la próxima semana. = I will call you next week.
    answer: llamaré
    wrong: llamé | llamará
    why: The ending *-é* goes on the whole infinitive; *llamé* is the past.
  llegara:
    choice: El vuelo ___ a las diez. = The flight will arrive at ten.
    answer: llegará
    wrong: llegarás | llegarán
    why: One flight takes the ending *-á*.
  volveran:
    choice: Mis hijos ___ pronto. = My children will come back soon.
    answer: volverán
    wrong: vuelverán | volvieron
    why: The future is built on the infinitive, so there is no stem change.
  iremos:
    choice: Algún día ___ a Argentina. = One day we will go to Argentina.
    answer: iremos
    wrong: íbamos | irán
    why: The verb *ir* is regular here and simply adds *-emos*.
  llovera:
    gap: Mañana ___ en el norte. = Tomorrow it will rain in the north. (llover, future tense)
    answer: lloverá
    why: A forecast uses the future, in the singular form that weather verbs take.
  seras:
    gap: Tú ___ una gran doctora. = You will be a great doctor. (ser, future tense)
    answer: serás
    why: The verb *ser* is regular in the future and adds *-ás* for *tú*.
  gustaran:
    gap: Te ___ mis amigos. = You will like my friends. (gustar, future tense)
    answer: gustarán
    why: The friends are the subject of *gustar*, so the ending is plural.
  team-win:
    order: Our team will win the match.
    answer: Nuestro equipo ganará el partido.
    wrong: ganarán
    why: The noun *equipo* is singular, so the verb is too.
  nothing-change:
    order: Nothing will change between us.
    answer: Nada cambiará entre nosotros. | Entre nosotros nada cambiará.
    wrong: cambió
    why: The subject *nada* is singular and, coming first, needs no *no*.
  will-pay:
    translate: I will pay tomorrow. (future tense)
    answer: (/Yo) pagaré mañana. | Mañana (yo) pagaré.
    why: Add *-é* to *pagar*; no spelling change is needed.
  be-home:
    translate: We will be at home. (future tense)
    answer: (/Nosotros/Nosotras) estaremos en (casa/la casa).
    why: Location takes *estar*, and *-emos* is the one ending with no accent.
  where-live:
    translate: Where will they live? (future tense)
    answer: ¿(Dónde/En dónde) vivirán? | ¿(Dónde/En dónde) vivirán (ellos/ellas)?
    why: The infinitive *vivir* takes *-án* for "they".
