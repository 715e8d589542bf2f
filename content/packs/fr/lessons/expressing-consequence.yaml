title: "So much that: expressing results"
note: |
  To say that something is intense enough to have a result, use an intensifier and then *que*. The intensifier depends on the kind of word.

  | With | Pattern | Example |
  |---|---|---|
  | An adjective or adverb | *si, tellement* | *Il est si fatigué qu'il dort debout.* |
  | A verb | *tant, tellement* | *Il parle tellement qu'il m'épuise.* |
  | A noun | *tant de, tellement de* | *J'ai tant de travail que je reste.* |

  *Tellement* fits everywhere and is the usual choice in conversation. "Such a" is *un tel* or *une telle*, with the article first: *un tel bruit*.

  For a plain result with no idea of degree, use *si bien que*, "so that", or *c'est pourquoi*, "that is why".

  **Watch out:** English "so that" can introduce an aim or a result. An aim takes *pour que* and the subjunctive. A result really happened, so every pattern in this lesson takes the indicative.
vocabulary:
  - tellement = so, so much
  - tant de = so much, so many
  - un tel, une telle = such a
  - si bien que = with the result that
  - c'est pourquoi = that is why
  - du monde = people, a crowd
  - le succès = success
  - la route = the road
  - neiger = to snow
examples:
  - <Il|he|subject> <parle|speaks|verb> <si vite|so fast|detail> <que|that|connector> <je|I|subject> <ne|not|negation> <comprends|understand|verb> <rien|nothing|negation>. = He speaks so fast that I don't understand anything.
  - <Il|it|subject> <a neigé|has snowed|verb>, <si bien que|so that|connector> <la route|the road|subject> <est|is|verb> <fermée|closed|complement>. = It has snowed, so the road is closed.
exercises:
  so-tired:
    choice: Elle était ___ fatiguée qu'elle s'est endormie. = She was so tired that she fell asleep.
    answer: si
    wrong: tant de | très
    why: An adjective takes *si*. The word *très* cannot lead to *que*.
  so-many-people:
    choice: Il y avait ___ monde que nous sommes partis. = There were so many people that we left.
    answer: tellement de
    wrong: si beaucoup de | tellement
    why: A noun needs *tellement de*, and *beaucoup* never follows *si*.
  real-result:
    choice: Il a raté le bus, si bien qu'il ___ en retard. = He missed the bus, so he is late.
    answer: est
    wrong: soit | être
    why: The lateness is a real result, so it takes the indicative.
  such-success:
    choice: Le livre a eu ___ succès qu'on en a fait un film. = The book was such a success that it was made into a film.
    answer: un tel
    wrong: tel un | un si
    why: French puts the article before *tel*, the reverse of English.
  so-much-work:
    gap: J'ai tant ___ travail que je ne sors plus. = I have so much work that I no longer go out.
    answer: de
    why: Like other quantities, *tant* takes *de* before a noun.
  laughed-so-much:
    gap: Nous avons ___ ri que nous avons pleuré. = We laughed so much that we cried.
    answer: tellement | tant
    why: A verb is intensified by *tellement* or *tant*, never by *si*.
  that-is-why:
    gap: Elle est malade, c'est ___ elle n'est pas venue. = She is ill, which is why she didn't come.
    answer: pourquoi
    why: The phrase *c'est pourquoi* introduces the result of what was just said.
  so-heavy:
    order: The suitcase is so heavy that it is staying here.
    answer: La valise est si lourde qu'elle reste ici.
    wrong: tant
    why: The adjective sits between *si* and *que*.
  so-much-noise:
    order: They make so much noise that I sleep badly.
    answer: Ils font tellement de bruit que je dors mal.
    wrong: dorme
    why: The noun follows *tellement de*, and the result is in the indicative.
  so-cold:
    translate: It is so cold that I am staying here. (the weather)
    answer: Il fait (si/tellement) froid que je reste (ici/là).
    why: The degree of cold leads to a real result, in the indicative.
  so-many-books:
    translate: She has so many books!
    answer: Elle a (tellement/tant) de livres !
    why: English "so many" is a single quantity word followed by *de*.
  works-so-much:
    translate: He works so much that he is ill.
    answer: Il travaille (tellement/tant) qu'il (est/en est) malade.
    why: The intensifier follows the verb, and *que* brings in the result.
