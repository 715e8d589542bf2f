title: Joining clauses with “che” and “cui”
note: |
  A relative pronoun adds information about a noun. English chooses between "who" and "which" by whether the noun is a person. Italian asks a different question: is there a preposition?

  | Pronoun | Use | Example |
  |---|---|---|
  | *che* | no preposition | *l'amica che abita qui* |
  | *cui* | after a preposition | *l'amica con cui lavoro* |
  | article and *cui* | whose | *l'amica il cui padre è medico* |
  | *quello che* | what, the thing that | *quello che dici* |
  | *chi* | anyone who | *chi arriva tardi* |

  *Che* and *cui* never change. For "whose", the article agrees with the thing owned. With places, *dove* can replace *in cui*, and "the reason why" is *il motivo per cui*.

  **Watch out:** English often drops the pronoun and leaves the preposition at the end, as in "the friend I work with". Italian allows neither. The pronoun is always there, with its preposition in front.
vocabulary:
  - che = who, which, that
  - cui = whom, which (after a preposition)
  - quello che = what, the thing that
  - collega = colleague
  - motivo = reason
  - paese = village, country (masculine)
  - donna = woman
  - canzone = song (feminine)
examples:
  - <Questo|this|subject> <è|is|verb> <il libro|the book|complement> <che|that|connector> <cercavo|I was seeking|verb>. = This is the book I was looking for.
  - <È|she is|verb> <la collega|the colleague|complement> <con cui|with whom|connector> <viaggio|I travel|verb>. = She's the colleague I travel with.
exercises:
  woman-who:
    choice: La donna ___ parla è mia madre. = The woman who is speaking is my mother.
    answer: che
    wrong: chi | cui
    why: After a noun and with no preposition, "who" is *che*.
  friend-with-whom:
    choice: È l'amico con ___ abito. = He's the friend I live with.
    answer: cui
    wrong: che | chi
    why: After the preposition *con*, the pronoun is *cui*.
  what-you-say:
    choice: Mi piace ___ dici. = I like what you say.
    answer: quello che
    wrong: cui | quale
    why: This "what" means "the thing that", which is *quello che*.
  whose-sister:
    choice: Ho un collega ___ sorella vive a Roma. = I have a colleague whose sister lives in Rome.
    answer: la cui
    wrong: il cui | di chi
    why: The article agrees with *sorella*, not with the colleague.
  film-told-about:
    gap: È il film ___ cui ti ho parlato. = It's the film I told you about.
    answer: di
    why: The verb is *parlare di*, and its preposition goes before *cui*.
  reason-why:
    gap: Questo è il motivo ___ cui sono qui. = This is the reason why I'm here.
    answer: per
    why: Italian says "the reason for which".
  anyone-who:
    gap: ___ arriva tardi non può entrare. = Anyone who arrives late can't come in. (three letters)
    answer: Chi
    why: With no noun before it, *chi* means "anyone who".
  village-born:
    order: It is the village in which I was born.
    answer: È il paese in cui sono nato.
    wrong: che
    why: The preposition *in* needs *cui* after it.
  song-i-like:
    order: It's a song I like.
    answer: È una canzone che mi piace.
    wrong: cui
    why: English drops "that" here, but Italian must keep *che*.
  book-i-bought:
    translate: It is the book I bought.
    answer: È il libro che (/io) ho (comprato/acquistato/preso).
    why: The book is the direct object, so the link is *che*.
  brother-who-lives:
    translate: I have a brother who lives in Milan.
    answer: (/Io) ho un fratello che (abita/vive/sta) a Milano.
    why: The brother is the subject of the second verb, so use *che*.
  girl-study-with:
    translate: She is the girl I study with.
    answer: (/Lei) è la ragazza con (cui/la quale) (/io) studio.
    why: The preposition moves from the end to stand before *cui*.
