title: How things used to be
note: |
  Spanish has a second past tense, the imperfect. It describes what things were like and what people used to do, without saying when that began or ended.

  | Person | Hablar | Vivir |
  |---|---|---|
  | *yo* | *hablaba* | *vivía* |
  | *tú* | *hablabas* | *vivías* |
  | *él, ella, usted* | *hablaba* | *vivía* |
  | *nosotros, nosotras* | *hablábamos* | *vivíamos* |
  | *ellos, ellas, ustedes* | *hablaban* | *vivían* |

  Verbs in *-er* take the same endings as *vivir*: *comía, tenía*. There are no stem changes, and only three verbs are irregular:

  - *ser*: *era, eras, era, éramos, eran*
  - *ir*: *iba, ibas, iba, íbamos, iban*
  - *ver*: *veía, veías, veía, veíamos, veían*

  *Hay* becomes *había*. Since "I" and "he or she" look the same, add the pronoun if there is any doubt.

  **Watch out:** "used to" is inside the ending, so do not translate it with *usar*. *Jugaba* alone means "I used to play".
tip: Ask Mexicans what they used to play as children and many will say *lotería*, a kind of bingo with pictures such as *el gallo* and *la sirena*, marked with dried beans.
vocabulary:
  - antes = before, in the past
  - de niño = as a child
  - cuando = when
  - todos los días = every day
  - el pueblo = the village, the small town
  - el jardín = the garden
  - los abuelos = the grandparents
  - la televisión = the television
examples:
  - <De niña|as a girl|time> <vivía|I used to live|verb> <en un pueblo|in a village|place>. = As a child I lived in a village.
  - <La casa|the house|subject> <era|was|verb> <grande|big|complement> <y|and|connector> <tenía|had|verb> <un jardín|a garden|object>. = The house was big and had a garden.
exercises:
  jugaba:
    choice: De niño, yo ___ en la calle. = As a child, I used to play in the street.
    answer: jugaba
    wrong: juegaba | jugía
    why: An *-ar* verb takes *-aba*, with no stem change.
  tenian:
    choice: Mis abuelos ___ una tienda. = My grandparents used to have a shop.
    answer: tenían
    wrong: tenaban | tienían
    why: The verb *tener* is regular here and takes *-ían*.
  ibamos:
    choice: Antes ___ a la playa en verano. = We used to go to the beach in summer.
    answer: íbamos
    wrong: vamos | iban
    why: The imperfect of *ir* is irregular, and "we" is *íbamos*.
  era:
    choice: Mi maestra ___ muy amable. = My teacher used to be very kind.
    answer: era
    wrong: sería | eras
    why: A past description with *ser* uses irregular *era*.
  trabajabas:
    gap: ¿Dónde ___ tú antes? = Where did you use to work? (trabajar)
    answer: trabajabas
    why: The *tú* ending for *-ar* verbs is *-abas*.
  habia:
    gap: Antes ___ un cine aquí. = There used to be a cinema here.
    answer: había
    why: For how things used to be, *hay* becomes *había*.
  cenabamos:
    gap: Nosotros siempre ___ a las ocho. = We always used to have dinner at eight. (cenar)
    answer: cenábamos
    why: The "we" form is the only *-aba* form with an accent.
  watched-tv:
    order: My brother used to watch a lot of television.
    answer: Mi hermano veía mucha televisión.
    wrong: usaba
    why: The form *veía* already means "used to watch".
  didnt-like:
    order: I didn't use to like fish.
    answer: No me gustaba el pescado. | El pescado no me gustaba.
    wrong: gustaban
    why: The verb still agrees with the thing liked, singular *el pescado*.
  lived-mexico:
    translate: I used to live in Mexico.
    answer: (/Yo) (/antes) vivía en México. | Antes yo vivía en México. | (/Yo) solía vivir en México. | Antes (/yo) solía vivir en México. | (/Yo) vivía en México antes.
    why: The ending *-ía* expresses "used to".
  were-friends:
    translate: We used to be friends.
    answer: (/Antes) (/nosotros) (éramos/solíamos ser) amigos. | (/Antes) (/nosotras) (éramos/solíamos ser) amigas.
    why: The "we" form of *ser* is *éramos*, with an accent.
  sang-every-day:
    translate: She used to sing every day.
    answer: (Ella) (cantaba/solía cantar) (todos los días/cada día/a diario). | Todos los días (ella) cantaba.
    why: A past habit with an *-ar* verb takes *-aba*.
