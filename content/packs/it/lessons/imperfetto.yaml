title: How things were with the “imperfetto”
note: |
  The *imperfetto* describes how things were and what people used to do, without saying when it started or stopped. Use it for past habits, age, weather, looks and feelings.

  Remove *-re* from the infinitive and add the same endings to all three families: *parlavo, prendevo, dormivo*.

  | Person | Parlare | Essere |
  |---|---|---|
  | *io* | *parlavo* | *ero* |
  | *tu* | *parlavi* | *eri* |
  | *lui, lei, Lei* | *parlava* | *era* |
  | *noi* | *parlavamo* | *eravamo* |
  | *voi* | *parlavate* | *eravate* |
  | *loro* | *parlavano* | *erano* |

  Apart from *essere*, few verbs are irregular. *Fare*, *dire* and *bere* use the stems that you know from the gerund: *facevo, dicevo, bevevo*. "There was" is *c'era*, and "there were" is *c'erano*.

  **Watch out:** English has several ways to say this, such as "I used to play", "I would play" and "I was playing". Italian needs no extra word for any of them: all three are *giocavo*.
tip: Italian fairy tales open in this tense. "Once upon a time" is *C'era una volta*, the first words of Collodi's Pinocchio.
vocabulary:
  - giocare = to play (a game)
  - da bambino = as a child
  - sempre = always
  - spesso = often
  - ogni = every
  - estate = summer (feminine)
  - nonno = grandfather
  - nonna = grandmother
examples:
  - <Da bambino|as a child|time> <giocavo|I used to play|verb> <a calcio|at football|detail>. = As a child I used to play football.
  - <La casa|the house|subject> <era|was|verb> <piccola|small|complement>. = The house was small.
exercises:
  used-to-live:
    choice: Da bambino io ___ a Milano. = As a child I lived in Milan.
    answer: abitavo
    wrong: abitava | abito
    why: A lasting past situation takes the *imperfetto*, with *-vo* for *io*.
  grandmother-kind:
    choice: Mia nonna ___ molto gentile. = My grandmother was very kind.
    answer: era
    wrong: ero | esseva
    why: The verb *essere* is irregular, and one other person takes *era*.
  was-cold:
    choice: ___ freddo. = The weather was cold.
    answer: Faceva
    wrong: Fava | Aveva
    why: Weather uses *fare*, whose stem here is *face-*.
  there-were:
    choice: ___ molte persone. = There were a lot of people.
    answer: C'erano
    wrong: C'era | Ci sono
    why: The plural *persone* in the past needs *c'erano*.
  every-summer:
    gap: Ogni estate noi ___ al mare. = Every summer we used to go to the seaside. (andare)
    answer: andavamo
    why: A repeated habit takes the *imperfetto*, where *andare* is regular.
  you-read:
    gap: Tu ___ molto. = You used to read a lot. (leggere)
    answer: leggevi
    why: Keep the e of *leggere* and add *-vi* for *tu*.
  children-slept:
    gap: I bambini ___ sempre qui. = The children always used to sleep here. (dormire)
    answer: dormivano
    why: Keep the i of *dormire* and add *-vano* for "they".
  grandfather-worked:
    order: My grandfather used to work in a bank.
    answer: Mio nonno lavorava in banca.
    wrong: era
    why: The one word *lavorava* carries the meaning of "used to".
  sara-was-ten:
    order: Sara was ten years old.
    answer: Sara aveva dieci anni.
    wrong: era
    why: Age still uses *avere* in the past.
  had-dog:
    translate: I used to have a dog.
    answer: (/Io) avevo un cane. | (Una volta/Prima) avevo un cane.
    why: The verb *avere* is regular in the *imperfetto*.
  we-tired:
    translate: We were tired.
    answer: (/Noi) eravamo (stanchi/stanche).
    why: A past state takes the *imperfetto*, here the irregular *eravamo*.
  they-spoke:
    translate: They used to speak Italian.
    answer: (/Loro) parlavano (italiano/l'italiano/in italiano).
    why: The ending *-vano* shows both "they" and "used to".
