title: What you have done
note: |
  The present perfect is a form of *haber* plus a past participle. For the participle, replace *-ar* with *-ado*, and *-er* or *-ir* with *-ido*.

  | Person | Haber | Example |
  |---|---|---|
  | *yo* | *he* | *he viajado* |
  | *tú* | *has* | *has comido* |
  | *él, ella, usted* | *ha* | *ha vivido* |
  | *nosotros, nosotras* | *hemos* | *hemos estado* |
  | *ellos, ellas, ustedes* | *han* | *han ido* |

  Use it for experiences up to now, with *alguna vez* (ever) and *nunca*, and for things that have not happened yet, with *todavía no*. For something just completed, Latin America prefers the preterite, *Ya comí*, where most of Spain says *Ya he comido*.

  After *haber* the participle always ends in *-o*, whoever the subject is.

  **Watch out:** this "have" is *haber*, not *tener*. Keep the two words together, with *no*, *nunca* and any pronouns in front: *Nunca lo he probado*.
tip: In Oaxaca you will soon be asked *¿Has probado los chapulines?* They are grasshoppers, toasted with lime, garlic and chilli and sold by the scoop in markets.
vocabulary:
  - haber = to have (done something)
  - alguna vez = ever
  - todavía no = not yet
  - probar = to try, to taste
  - el mole = mole (a rich chilli sauce)
  - el avión = the plane
  - últimamente = lately
examples:
  - ¿<Has estado|have you been|verb> <alguna vez|some time|time> <en Perú|in Peru|place>? = Have you ever been to Peru?
  - <Todavía|still|time> <no|not|negation> <hemos comido|we have eaten|verb>. = We haven't eaten yet.
exercises:
  he-viajado:
    choice: Yo ___ viajado mucho. = I have travelled a lot.
    answer: he
    wrong: tengo | ha
    why: The helping verb is *haber*, and its *yo* form is *he*.
  vivido:
    choice: Ana ha ___ en tres países. = Ana has lived in three countries.
    answer: vivido
    wrong: vivida | vivado
    why: An *-ir* verb takes *-ido*, which does not agree after *haber*.
  han-llegado:
    choice: Mis padres todavía no ___ llegado. = My parents haven't arrived yet.
    answer: han
    wrong: hemos | son
    why: The "they" form of *haber* is *han*.
  never-tried:
    choice: I have never tried it.
    answer: Nunca lo he probado.
    wrong: He nunca lo probado. | Nunca he lo probado.
    why: Both *nunca* and *lo* go before *he probado*, which stays together.
  has-probado:
    gap: ¿Tú ___ probado el mole? = Have you tried mole?
    answer: has
    why: A friend's experience is asked about with *has*.
  trabajado:
    gap: Últimamente hemos ___ mucho. = We have worked a lot lately. (trabajar)
    answer: trabajado
    why: The participle of an *-ar* verb ends in *-ado*, even for "we".
  ido:
    gap: Nunca he ___ a Cuba. = I have never been to Cuba. (ir)
    answer: ido
    why: The participle of *ir* is just the ending, *ido*.
  not-called:
    order: Luis hasn't called me.
    answer: Luis no me ha llamado. | No me ha llamado Luis.
    wrong: tiene
    why: The negative and the pronoun come before *ha llamado*.
  never-plane:
    order: We have never travelled by plane.
    answer: Nunca hemos viajado en avión.
    wrong: viajados
    why: Unlike "never" in English, *nunca* stands before the helping verb.
  learned-lot:
    translate: I have learned a lot. (use haber)
    answer: (/Yo) he aprendido mucho.
    why: Combine *he* with the *-ido* form of *aprender*.
  been-mexico:
    translate: Have you been in Mexico? (to a friend)
    answer: ¿(/Tú) has estado (/alguna vez) en México? | ¿(/Tú) has ido a México? | ¿Alguna vez has estado en México?
    why: Being in a place is *estar*, whose participle is *estado*.
  not-finished:
    translate: We haven't finished yet.
    answer: (Todavía/Aún) no (hemos terminado/hemos acabado/terminamos). | (/Nosotros/Nosotras) no hemos (terminado/acabado) (todavía/aún). | (Nosotros/Nosotras) (todavía/aún) no hemos terminado.
    why: Something still pending takes *todavía no* with the present perfect.
