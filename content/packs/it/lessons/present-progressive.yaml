title: Right now with “stare” and the gerund
note: |
  To stress that something is going on at this very moment, use the present of *stare* with the gerund: *Sto mangiando*, "I am eating". Only *stare* changes with the person. The gerund always ends in *-o*.

  | Infinitive | Ending | Gerund |
  |---|---|---|
  | *parlare* | *-ando* | *parlando* |
  | *leggere* | *-endo* | *leggendo* |
  | *dormire* | *-endo* | *dormendo* |

  Three common verbs use a longer stem: *fare* gives *facendo*, *dire* gives *dicendo* and *bere* gives *bevendo*. A reflexive pronoun usually goes before *stare*: *Mi sto divertendo*.

  For something that is about to happen, use *stare per* and the infinitive: *Il treno sta per partire*.

  **Watch out:** English also uses its -ing form for plans, as in "I am leaving tomorrow". Italian does not. A plan takes the plain present, *parto domani*, and the helping verb is never *essere*.
tip: Italians answer the phone with *Pronto?*, literally "ready". If it is a bad moment, *sto lavorando* is excuse enough.
vocabulary:
  - dire = to say, to tell
  - bere = to drink
  - guardare = to watch, to look at
  - piovere = to rain
  - uscire = to go out
  - bambino = child
  - film = film (masculine)
  - adesso = now
examples:
  - <I bambini|the children|subject> <stanno dormendo|are sleeping|verb>. = The children are sleeping.
  - <Che cosa|what|question> <stai leggendo|are you reading|verb>? = What are you reading?
exercises:
  i-working:
    choice: Adesso ___ lavorando. = I'm working now.
    answer: sto
    wrong: sono | ho
    why: The gerund goes with *stare*, never with *essere*.
  anna-reading:
    choice: Anna sta ___. = Anna is reading.
    answer: leggendo
    wrong: leggando | leggere
    why: An *-ere* verb forms its gerund in *-endo*.
  plan-saturday:
    choice: ___ sabato alle otto. = We are leaving on Saturday at eight.
    answer: Partiamo
    wrong: Stiamo partendo | Siamo partendo
    why: This is a plan rather than an action in progress, so it takes the plain present.
  about-to-go-out:
    choice: Sto ___ uscire. = I'm about to go out.
    answer: per
    wrong: a | di
    why: The phrase *stare per* means "to be about to".
  what-doing:
    gap: Che cosa stai ___? = What are you doing? (fare)
    answer: facendo
    why: The gerund of *fare* uses the stem *fac-*.
  they-arriving:
    gap: I miei amici ___ arrivando. = My friends are on their way.
    answer: stanno
    why: The plural subject changes *stare* and leaves the gerund alone.
  drinking-coffee:
    gap: Marco sta ___ un caffè. = Marco is drinking a coffee. (bere)
    answer: bevendo
    why: The gerund of *bere* uses the stem *bev-*.
  watching-film:
    order: We are watching a film.
    answer: Stiamo guardando un film.
    wrong: siamo
    why: The helping verb is *stiamo*, one letter away from *siamo*.
  not-having-fun:
    order: I am not having fun.
    answer: Non mi sto divertendo.
    wrong: sono
    why: The order is *non*, the pronoun, *stare* and the gerund.
  raining:
    translate: It is raining. (use stare)
    answer: Sta piovendo.
    why: Weather has no subject word, and *piovere* takes *-endo*.
  i-cooking:
    translate: I am cooking. (use stare)
    answer: (/Io) sto cucinando.
    why: The *-are* verb *cucinare* takes *-ando*.
  cat-sleeping:
    translate: The cat is sleeping. (use stare)
    answer: (Il gatto/La gatta) sta dormendo.
    why: An *-ire* verb takes *-endo*, just like an *-ere* verb.
