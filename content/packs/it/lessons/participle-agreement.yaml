title: When the past participle agrees
note: |
  You have met several reasons for a past participle to change its ending. They form one system, which works in every compound tense. Look at the helping verb first, and then at any pronoun before it.

  | Situation | Agrees with | Example |
  |---|---|---|
  | *avere* alone | nothing | *Anna ha comprato le mele.* |
  | *avere* with *lo, la, li, le* | the pronoun | *Le ha comprate.* |
  | *avere* with *ne* and a number | the things counted | *Ne ha comprate tre.* |
  | *essere* | the subject | *Anna è uscita.* |

  With *piacere*, the subject is the thing liked: *Mi sono piaciute le foto*.

  A few verbs, such as *finire*, *cominciare* and *cambiare*, take *avere* when they have an object and *essere* when something simply ends, starts or changes: *Ho finito la lezione*, but *La lezione è finita*.

  **Watch out:** *le* meaning "to her" causes no agreement, and nor does *ne* meaning "about it": *Ne abbiamo parlato*.
vocabulary:
  - cominciare = to begin
  - lezione = lesson (feminine)
  - lasciare = to leave (something)
  - valigia = suitcase
  - occhiali = glasses (masculine plural)
  - mostra = exhibition
  - bottiglia = bottle
  - lettera = letter
examples:
  - <Ne|of them|particle> <ho comprate|I have bought|verb> <tre|three|object>. = I bought three of them.
  - <La lezione|the lesson|subject> <è cominciata|is begun|verb> <alle nove|at the nine|time>. = The lesson began at nine.
exercises:
  object-after:
    choice: Sara ha ___ le valigie in macchina. = Sara left the suitcases in the car.
    answer: lasciato
    wrong: lasciata | lasciati
    why: No pronoun comes before *ha*, so the participle stays in *-o*.
  counted-bottles:
    choice: Quante bottiglie? Ne ho ___ due. = How many bottles? I took two.
    answer: prese
    wrong: presi | presa
    why: With *ne* and a number, the participle agrees with *bottiglie*.
  party-ended:
    choice: La festa ___ a mezzanotte. = The party ended at midnight.
    answer: è finita
    wrong: ha finito | è finito
    why: The party simply ends, so *finire* takes *essere* and agrees.
  talked-about-it:
    choice: Della mostra? Ne abbiamo ___ ieri. = The exhibition? We talked about it yesterday.
    answer: parlato
    wrong: parlata | parlati
    why: This *ne* means "about it" and counts nothing, so there is no agreement.
  found-glasses:
    gap: Gli occhiali? Li ho ___ sul tavolo. = The glasses? I found them on the table. (trovare)
    answer: trovati
    why: The participle agrees with the masculine plural *li*.
  liked-photos:
    gap: A Marco sono ___ le tue foto. = Marco liked your photos. (piacere)
    answer: piaciute
    why: The subject is feminine plural *le tue foto*, not Marco.
  phoned-her:
    gap: Mia madre? Le ho ___ stamattina. = My mother? I phoned her this morning. (telefonare)
    answer: telefonato
    why: The pronoun is the indirect *le*, which causes no agreement.
  read-two:
    order: I have read two of them. (i libri)
    answer: Ne ho letti due.
    wrong: lette
    why: The things counted are masculine *libri*.
  city-changed:
    order: The city has changed a lot.
    answer: La città è cambiata molto. | La città è molto cambiata. | È cambiata molto la città.
    wrong: ha
    why: The city itself changes, so *cambiare* takes *essere* and the participle agrees.
  liked-exhibition:
    translate: I liked the exhibition.
    answer: (Mi/A me) è piaciuta la mostra. | La mostra mi è piaciuta. | (Mi/A me) è piaciuta l'esposizione. | L'esposizione mi è piaciuta.
    why: The participle agrees with its subject, *la mostra*.
  wrote-them:
    translate: I wrote them. (le lettere)
    answer: (/Io) le ho scritte. | Le ho scritte io.
    why: The direct pronoun *le* gives the participle its *-e*.
  anna-finished:
    translate: Anna has finished the letter.
    answer: Anna ha (finito/terminato) la lettera.
    why: With an object after it, *finire* takes *avere* and does not agree.
