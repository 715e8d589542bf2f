title: This and that with “questo” and “quello”
note: |
  For something near you, use *questo*, "this". It has the four usual endings: *questo, questa, questi, queste*.

  For something further away, use *quello*, "that". Before a noun, its ending copies the definite article that the noun would take.

  | Article | That, those | Example |
  |---|---|---|
  | *il* | *quel* | *quel treno* |
  | *lo* | *quello* | *quello zaino* |
  | *la* | *quella* | *quella casa* |
  | *l'* | *quell'* | *quell'albergo* |
  | *i* | *quei* | *quei libri* |
  | *gli* | *quegli* | *quegli studenti* |
  | *le* | *quelle* | *quelle scarpe* |

  Both words can stand alone, and Italian needs nothing for the "one" of "this one". Alone, *quello* has four plain forms: *quello, quella, quelli, quelle*.

  The demonstrative replaces the article, so the two never appear together. Before a vowel, singular *questo* and *questa* are often shortened: *quest'anno* means "this year".

  **Watch out:** *quelli* never comes before a noun. And when you introduce someone, "this" agrees with that person: *Questa è mia sorella*.
vocabulary:
  - questo = this
  - quello = that
  - scarpa = shoe
  - giacca = jacket
  - negozio = shop
  - ristorante = restaurant (masculine)
  - vino = wine
  - caro = expensive
  - chiuso = closed
examples:
  - <Questa|this|subject> <è|is|verb> <mia sorella|my sister|complement>. = This is my sister.
  - <Quel negozio|that shop|subject> <è|is|verb> <chiuso|closed|complement>. = That shop is closed.
exercises:
  this-jacket:
    choice: ___ giacca è cara. = This jacket is expensive.
    answer: Questa
    wrong: Questo | Quella
    why: The jacket is near and *giacca* is feminine.
  that-train:
    choice: ___ treno è nuovo. = That train is new.
    answer: Quel
    wrong: Quello | Quei
    why: It is *il treno*, so "that" is *quel*.
  those-students:
    choice: ___ studenti sono inglesi. = Those students are English.
    answer: Quegli
    wrong: Quei | Quelli
    why: It is *gli studenti*, so "those" is *quegli*.
  that-hotel:
    choice: ___ è caro. = That hotel is expensive.
    answer: Quell'albergo
    wrong: Quel albergo | Quella albergo
    why: It is *l'albergo*, so "that" also ends in an apostrophe.
  these-shoes:
    gap: ___ scarpe sono belle. = These shoes are beautiful.
    answer: Queste
    why: Feminine plural *scarpe* gives *questo* the ending *-e*.
  that-backpack:
    gap: ___ zaino è piccolo. = That backpack is small.
    answer: Quello
    why: The ending copies the article of *lo zaino*.
  those-boys:
    gap: ___ ragazzi sono di Roma. = Those boys are from Rome.
    answer: Quei
    why: The ending copies the article of *i ragazzi*.
  this-my-mother:
    order: This is my mother.
    answer: Questa è mia madre. | Mia madre è questa.
    wrong: questo
    why: In an introduction, "this" agrees with the person.
  that-house:
    order: That house is very big.
    answer: Quella casa è molto grande.
    wrong: quel
    why: It is *la casa*, so "that" is *quella*.
  this-wine:
    translate: This wine is good.
    answer: Questo vino è buono. | È buono questo vino.
    why: Masculine *vino* takes *questo*, with no article.
  that-restaurant:
    translate: That restaurant is closed.
    answer: Quel ristorante è chiuso.
    why: It is *il ristorante*, so *quello* shortens to *quel*.
  these-books:
    translate: These books are new.
    answer: Questi libri sono nuovi.
    why: Both *questi* and *nuovi* agree with *libri*.
