title: Daily routines with reflexive verbs
note: |
  Many things that you do to yourself need a reflexive pronoun. Dictionaries show these verbs with *-se* on the end: *levantarse*, "to get up", is literally "to lift oneself".

  | Person | Levantarse |
  |---|---|
  | *yo* | *me levanto* |
  | *tú* | *te levantas* |
  | *él, ella, usted* | *se levanta* |
  | *nosotros, nosotras* | *nos levantamos* |
  | *ellos, ellas, ustedes* | *se levantan* |

  The pronoun goes right before the verb, after any *no*. With an infinitive it can also join the end, but it still matches the person: *Voy a levantarme* or *Me voy a levantar*.

  Drop the pronoun when the action goes to someone or something else. Compare *Me lavo*, "I wash", with *Lavo el carro*, "I wash the car".

  **Watch out:** the pronoun already shows whose body it is, so parts of the body take the article, not a possessive. "I wash my hands" is *Me lavo las manos*.
vocabulary:
  - levantarse = to get up
  - despertarse = to wake up (e to ie)
  - acostarse = to go to bed (o to ue)
  - bañarse = to have a shower or bath
  - lavarse = to wash oneself
  - llamarse = to be called
  - vestirse = to get dressed (e to i)
  - la mano = the hand
  - temprano = early
  - tarde = late
examples:
  - <Me|myself|object> <levanto|I lift|verb> <a las seis|at the six|time>. = I get up at six.
  - <Los niños|the children|subject> <se|for themselves|recipient> <lavan|wash|verb> <las manos|the hands|object>. = The children wash their hands.
exercises:
  me-bano:
    choice: Yo ___ baño a las siete. = I shower at seven.
    answer: me
    wrong: se | mi
    why: The pronoun matches the subject, so *yo* takes *me*.
  se-llama:
    choice: Mi hermana ___ Elena. = My sister is called Elena.
    answer: se llama
    wrong: llama | es llama
    why: Literally she "calls herself" Elena, so the verb needs *se*.
  nos-acostamos:
    choice: Nosotros ___ tarde. = We go to bed late.
    answer: nos acostamos
    wrong: se acostamos | nos acuestamos
    why: The "we" form takes *nos* and has no stem change.
  washes-car:
    choice: Luis ___ el carro. = Luis washes the car.
    answer: lava
    wrong: lavarse | se lavo
    why: The action goes to the car, not to Luis, so plain *lava* is enough.
  te-despiertas:
    gap: ¿A qué hora ___ despiertas? = What time do you wake up?
    answer: te
    why: The ending *-as* shows *tú*, whose pronoun is *te*.
  las-manos:
    gap: Me lavo ___ manos. = I wash my hands.
    answer: las
    why: The pronoun *me* shows whose hands they are, so use the article.
  se-visten:
    gap: Los niños se ___ en el baño. = The children get dressed in the bathroom. (vestirse)
    answer: visten
    why: The verb *vestirse* changes *e* to *i* and takes *-en* for "they".
  going-to-bed:
    order: I am going to go to bed early.
    answer: Voy a acostarme temprano.
    wrong: acostarse
    why: Even on an infinitive, the pronoun changes to match "I".
  father-not-late:
    order: My father does not get up late.
    answer: Mi padre no se levanta tarde.
    why: The order is *no*, then the pronoun, then the verb.
  get-up-early:
    translate: I get up early.
    answer: (/Yo) me levanto temprano.
    why: The *-se* of *levantarse* becomes *me* and moves in front.
  your-name:
    translate: What is your name? (to a friend, with llamarse)
    answer: ¿Cómo te llamas? | ¿Cómo te llamas tú? | ¿Tú cómo te llamas?
    why: Spanish asks "how do you call yourself?"
  wake-six:
    translate: We wake up at six.
    answer: (/Nosotros/Nosotras) (nos) despertamos a las (seis/6). | A las seis nos despertamos.
    why: With "we", use *nos* and keep the plain *e* in the stem.
