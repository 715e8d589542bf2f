title: Going places and making plans with “ir”
note: |
  *Ir*, "to go", looks nothing like its own forms, so learn them by heart.

  | Person | Ir |
  |---|---|
  | *yo* | *voy* |
  | *tú* | *vas* |
  | *él, ella, usted* | *va* |
  | *nosotros, nosotras* | *vamos* |
  | *ellos, ellas, ustedes* | *van* |

  Put *a*, "to", before the destination: *Voy a la playa*. When *a* meets *el*, they merge into *al*: *Voy al mercado*. To ask where someone is going, use *adónde*. Transport takes *en*: *Vamos en tren*.

  As in English, "going to" also talks about the future. Use *ir a* and an infinitive: *Voy a estudiar mañana*, "I am going to study tomorrow". This is the most common way to talk about plans.

  **Watch out:** *voy* already means "I am going", so add no word for "am". And never drop the *a* before the infinitive.
vocabulary:
  - ir = to go
  - adónde = where to
  - la playa = the beach
  - el mercado = the market
  - la escuela = the school
  - el cine = the cinema
  - el autobús = the bus
  - viajar = to travel
  - mañana = tomorrow
examples:
  - <Vamos|we go|verb> <al mercado|to the market|place> <en autobús|in bus|detail>. = We go to the market by bus.
  - <Mañana|tomorrow|time> <voy a cocinar|I am going to cook|verb>. = Tomorrow I am going to cook.
exercises:
  voy-playa:
    choice: Yo ___ a la playa. = I am going to the beach.
    answer: voy
    wrong: va | estoy voy
    why: The single word *voy* means both "I go" and "I am going".
  al-cine:
    choice: Vamos ___ cine. = We are going to the cinema.
    answer: al
    wrong: a el | en el
    why: A destination takes *a*, which merges with *el* into *al*.
  va-a-viajar:
    choice: Ana ___ mañana. = Ana is going to travel tomorrow.
    answer: va a viajar
    wrong: va viajar | va a viaja
    why: A plan needs all three pieces, a form of *ir*, then *a*, then the infinitive.
  adonde:
    choice: ¿___ vas? = Where are you going?
    answer: Adónde
    wrong: De dónde | Cuándo
    why: With a verb of movement you ask "to where", *adónde*.
  van-escuela:
    gap: Los niños ___ a la escuela. = The children go to school.
    answer: van
    why: The children are "they", so *ir* becomes *van*.
  vas-comer:
    gap: ¿Tú ___ a comer aquí? = Are you going to eat here?
    answer: vas
    why: Only *ir* changes for the person, and *tú* takes *vas*.
  en-tren:
    gap: Voy a Cusco ___ tren. = I am going to Cusco by train.
    answer: en | por
    why: A means of transport normally takes *en*.
  buy-fruit:
    order: We are going to buy fruit.
    answer: Vamos a comprar fruta.
    wrong: compramos
    why: After *vamos a*, the next verb stays in the infinitive.
  mother-bank:
    order: My mother is going to the bank.
    answer: Mi madre va al banco.
    wrong: el | está
    why: The word *al* already contains "the".
  going-market:
    translate: I am going to the market.
    answer: (/Yo) voy al mercado.
    why: The noun *mercado* is masculine, so "to the" is *al*.
  going-study:
    translate: I am going to study tomorrow.
    answer: (/Yo) voy a estudiar mañana. | Mañana (yo) voy a estudiar.
    why: A plan is *voy a* with the infinitive *estudiar*.
  not-going-work:
    translate: They are not going to work. (they won't do any work)
    answer: (Ellos/Ellas/) no van a trabajar.
    why: The negative goes before *van*, the verb that shows the person.
