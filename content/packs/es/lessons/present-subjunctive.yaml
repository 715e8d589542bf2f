title: Forming the present subjunctive
note: |
  The tenses you have learned so far, called the indicative, state facts. The **subjunctive** is for things that are wished for, doubted or reacted to. A good first use is after *ojalá*, "I hope", and *espero que*: *Ojalá llegue pronto*.

  Form it like a polite command. Take the *yo* form of the present, drop the *-o* and add endings with the opposite vowel.

  | Person | Hablar | Comer |
  |---|---|---|
  | *yo* | *hable* | *coma* |
  | *tú* | *hables* | *comas* |
  | *él, ella, usted* | *hable* | *coma* |
  | *nosotros, nosotras* | *hablemos* | *comamos* |
  | *ellos, ellas, ustedes* | *hablen* | *coman* |

  Verbs in *-ir* take the same endings as *comer*. An irregular *yo* form carries through every person: *tenga, tengas, tengamos*; *haga*; *venga*; *conozca*. Familiar stem changes stay where the stem is stressed: *pueda*, *quiera*, but *podamos*, *queramos*. Spelling protects the sound in *llegue*, *busque* and *empiece*.

  **Watch out:** the *yo* form does not end in *-o*. It is the same as the form for *él* and *ella*.
tip: The word *ojalá* comes from an Arabic phrase meaning "if God wills", a legacy of the centuries when Arabic was spoken in Spain. On its own, *¡Ojalá!* means "I hope so!"
vocabulary:
  - ojalá = I hope, hopefully
  - esperar = to hope
  - la suerte = the luck
  - tardar = to take (time)
examples:
  - <Ojalá|I hope|expression> <no|not|negation> <llueva|it rains|verb> <mañana|tomorrow|time>. = I hope it doesn't rain tomorrow.
  - <Espero|I hope|verb> <que|that|connector> <tengas|you have|verb> <un buen viaje|a good trip|object>. = I hope you have a good trip.
exercises:
  gane:
    choice: Ojalá ___ nuestro equipo. = I hope our team wins.
    answer: gane
    wrong: gana | ganar
    why: After *ojalá*, an *-ar* verb switches its vowel to *e*.
  escribas:
    choice: Espero que me ___. = I hope you write to me.
    answer: escribas
    wrong: escribes | escribir
    why: An *-ir* verb switches to *a*, giving *-as* for *tú*.
  vengan:
    choice: Ojalá ___ tus primos. = I hope your cousins come.
    answer: vengan
    wrong: vienen | vienan
    why: The subjunctive is built on the *yo* form *vengo*.
  yo-pueda:
    choice: Ojalá yo ___ ir. = I hope I can go.
    answer: pueda
    wrong: puedo | poda
    why: Keep the *ue* of *puedo*, but change the ending to *-a*.
  tarde:
    gap: Espero que el autobús no ___ mucho. = I hope the bus doesn't take long. (tardar)
    answer: tarde | se tarde
    why: A hope takes the subjunctive, so *tarda* becomes *tarde*.
  tengamos:
    gap: Ojalá ___ suerte. = I hope we are lucky. (tener)
    answer: tengamos
    why: The *g* of *tengo* appears in every person, including "we".
  lleguen:
    gap: Espero que las maletas ___ hoy. = I hope the suitcases arrive today. (llegar)
    answer: lleguen
    why: A *u* keeps the *g* hard before the ending *-en*.
  like-present:
    order: I hope you like the present.
    answer: Espero que te guste el regalo. | Espero que el regalo te guste.
    wrong: gusta
    why: The present is the subject, and *gusta* switches to *guste* after *espero que*.
  good-weather:
    order: I hope the weather is good.
    answer: Ojalá haga buen tiempo.
    wrong: hace
    why: The *hace* of weather becomes *haga*, from *hago*.
  ana-calls:
    translate: I hope Ana calls.
    answer: (Ojalá/Ojalá que/Espero que) (Ana llame/llame Ana).
    why: The call is only hoped for, so *llama* becomes *llame*.
  they-understand:
    translate: I hope they understand.
    answer: (Ojalá/Ojalá que/Espero que) (/ellos/ellas) (/lo) (entiendan/comprendan).
    why: Start from *entiendo* and add *-an*.
  you-have-time:
    translate: I hope you have time. (to a friend)
    answer: (Espero que/Ojalá/Ojalá que) (/tú) tengas tiempo.
    why: The *yo* form *tengo* gives *tengas*.
