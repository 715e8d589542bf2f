title: Irregular future stems
note: |
  About a dozen verbs shorten or reshape their infinitive before the future endings. The endings themselves never change: *tendré, tendrás, tendrá, tendremos, tendrán*.

  | Change | Verbs | Stems |
  |---|---|---|
  | the vowel becomes *d* | *tener, poner, venir, salir* | *tendr-, pondr-, vendr-, saldr-* |
  | the vowel drops | *poder, saber, querer, haber* | *podr-, sabr-, querr-, habr-* |
  | a short stem | *hacer, decir* | *har-, dir-* |

  Every future stem, regular or not, ends in *r*. That sound just before the stressed ending is what tells your ear that someone is talking about the future.

  Verbs built on these follow them, so *mantener* gives *mantendré*. The future of *hay* is *habrá*, which stays singular: *Habrá muchos invitados*.

  **Watch out:** *querer* ends up with a double *r*. *Queremos* means "we want", while *querremos*, with a rolled *r*, means "we will want".
tip: At midnight on New Year's Eve, many Mexicans eat twelve grapes, one for each chime, and make a wish or a resolution with each. Those hoping to travel carry a suitcase round the block.
vocabulary:
  - el resultado = the result
  - el invitado = the guest
  - el jefe = the boss
  - el barco = the boat
  - el ejercicio = the exercise
  - la lista = the list
examples:
  - <Este año|this year|time> <haré|I will do|verb> <más ejercicio|more exercise|object>. = This year I will get more exercise.
  - <El barco|the boat|subject> <saldrá|will leave|verb> <a las nueve|at the nine|time>. = The boat will leave at nine.
exercises:
  tendre:
    choice: Mañana ___ más tiempo. = Tomorrow I will have more time.
    answer: tendré
    wrong: teneré | tuve
    why: The last vowel of *tener* is replaced by *d*.
  dira:
    choice: ¿Qué ___ tu jefe? = What will your boss say?
    answer: dirá
    wrong: decirá | dará
    why: The verb *decir* shrinks to *dir-*; *dará* is from *dar*.
  podremos:
    choice: No ___ ir a la boda. = We won't be able to go to the wedding.
    answer: podremos
    wrong: poderemos | pondremos
    why: The verb *poder* drops its *e*; with an *n* the form belongs to *poner*.
  habra:
    choice: ___ cien invitados. = There will be a hundred guests.
    answer: Habrá
    wrong: Haberá | Hará
    why: The future of *hay* is *habrá*, singular even before a plural.
  sabremos:
    gap: El lunes ___ los resultados. = On Monday we will know the results. (saber, future tense)
    answer: sabremos
    why: The verb *saber* loses its *e*, leaving *sabr-*.
  vendran:
    gap: Mis padres ___ en mayo. = My parents will come in May. (venir, future tense)
    answer: vendrán
    why: The stem of *venir* is *vendr-*, and "they" adds *-án*.
  pondre:
    gap: Yo ___ tu nombre en la lista. = I will put your name on the list. (poner, future tense)
    answer: pondré
    why: Like *tener*, *poner* swaps its vowel for a *d*.
  will-want:
    order: The children will want to eat something.
    answer: Los niños querrán comer algo.
    wrong: querían
    why: Dropping the vowel of *querer* brings two *r*'s together; *querían* is the past.
  have-to-wait:
    order: You will have to wait an hour.
    answer: Tendrás que esperar una hora.
    wrong: esperarás
    why: Only *tener* goes into the future; the verb after *que* is an infinitive.
  do-it:
    translate: I will do it tomorrow. (future tense)
    answer: (/Yo) (lo/la) haré mañana. | Mañana (lo/la) haré.
    why: The future stem of *hacer* is *har-*, and the pronoun comes first.
  leave-early:
    translate: We will leave early. (salir, future tense)
    answer: (/Nosotros/Nosotras) saldremos temprano.
    why: The stem of *salir* is *saldr-*.
  say-nothing:
    translate: I won't say anything. (future tense)
    answer: (/Yo) no diré nada.
    why: Use the short stem *dir-* inside the double negative.
