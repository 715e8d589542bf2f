title: Adverbs in “-ment” and where they go
note: |
  The French equivalent of "-ly" is *-ment*. It is usually added to the feminine adjective.

  | Adjective | Rule | Adverb |
  |---|---|---|
  | *lent, lente* | use the feminine | *lentement* |
  | *vrai, poli* | use the masculine if it ends in a vowel | *vraiment, poliment* |
  | *courant* | *-ant* becomes *-amment* | *couramment* |
  | *récent* | *-ent* becomes *-emment* | *récemment* |

  The last two endings sound the same, and *lent* is an exception to the last rule. A few adverbs are irregular: *bon* gives *bien*, *mauvais* gives *mal*, and *gentil* gives *gentiment*. None of these adverbs agrees with anything.

  An adverb normally comes straight after the conjugated verb: *Il parle lentement*. In the passé composé, short ones go before the participle: *J'ai mal dormi*.

  **Watch out:** English puts adverbs between subject and verb, as in "I rarely go out". French does not: *Je sors rarement*.
vocabulary:
  - lent = slow
  - vrai = true
  - poli = polite
  - couramment = fluently
  - récent = recent
  - sérieux = serious
  - doux, douce = soft, gentle
  - rare = rare
  - patient = patient
  - mal = badly
examples:
  - <Elle|she|subject> <parle|speaks|verb> <couramment|fluently|detail> <l'italien|the Italian|object>. = She speaks Italian fluently.
  - <J'|I|subject><ai|have|verb> <mal|badly|detail> <dormi|slept|verb>. = I slept badly.
exercises:
  seriously:
    choice: Il travaille ___. = He works seriously.
    answer: sérieusement
    wrong: sérieuxment | sérieuse
    why: Start from the feminine *sérieuse* and add *-ment*.
  recently:
    choice: Nous avons déménagé ___. = We moved house recently.
    answer: récemment
    wrong: récentement | récamment
    why: The *-ent* of *récent* becomes *-emment*, keeping its *e*.
  politely:
    choice: Elle répond ___. = She answers politely.
    answer: poliment
    wrong: poliement | polie
    why: The masculine *poli* ends in a vowel, so no *e* is added.
  rarely-watch:
    choice: ___ des films. = I rarely watch films.
    answer: Je regarde rarement
    wrong: Je rarement regarde | Je regarde rare
    why: The adverb cannot separate *je* from its verb.
  gently:
    gap: Ferme la porte ___. = Close the door gently. (doux)
    answer: doucement
    why: The adverb is built on the irregular feminine *douce*.
  patiently:
    gap: Ils attendent ___. = They are waiting patiently.
    answer: patiemment | avec patience
    why: The ending *-ent* is replaced by *-emment*.
  sings-badly:
    gap: Il chante ___. = He sings badly.
    answer: mal
    why: The adverb that matches *mauvais* is the irregular *mal*.
  understood-well:
    order: You have understood the question well.
    answer: Vous avez bien compris la question.
    wrong: bon
    why: The short adverb *bien* goes between the helper and the participle.
  always-takes:
    order: My father always takes the train.
    answer: Mon père prend toujours le train.
    why: The adverb follows the verb directly, ahead of the object.
  speak-slowly:
    translate: Speak slowly. (polite)
    answer: Parlez (lentement/doucement). | Parlez (lentement/doucement), s'il vous (plaît/plait).
    why: The adjective *lent* forms its adverb from the feminine *lente*.
  really-difficult:
    translate: It's really difficult.
    answer: C'est (vraiment/réellement/très) (difficile/dur).
    why: The masculine *vrai* ends in a vowel and takes *-ment* directly.
  learns-easily:
    translate: She learns easily.
    answer: Elle apprend facilement.
    why: The adjective *facile* already ends in *-e*, so just add *-ment*.
