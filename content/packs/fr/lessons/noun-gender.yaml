title: Masculine and feminine nouns
note: |
  Every French noun is masculine or feminine, whether it names a person or a thing. The article shows which.

  | Gender | a | the |
  |---|---|---|
  | Masculine | *un livre* | *le livre* |
  | Feminine | *une maison* | *la maison* |

  The ending is often a clue. Nouns in *-age*, *-ment* and *-eau* are usually masculine: *le fromage*, *le gâteau*. Nouns in *-tion*, *-ette* and *-ure* are usually feminine: *la question*, *la baguette*, *la voiture*.

  To say what something is, start with *c'est*, "it is" or "this is": *C'est un livre*.

  **Unlike English**, French has no special pronoun for things. Once you have named a thing, it is *il* if the noun is masculine and *elle* if it is feminine: *La voiture ? Elle est ici.*

  **Watch out:** a final *e* does not always mean feminine, as *le livre* and *le musée* show. Learn each noun together with its article.
vocabulary:
  - un livre = a book
  - une maison = a house
  - un fromage = a cheese
  - un gâteau = a cake
  - une question = a question
  - une baguette = a baguette
  - une voiture = a car
  - un musée = a museum
  - un village = a village
  - la gare = the station
  - c'est = it is, this is
examples:
  - <C'|this|subject><est|is|verb> <une maison|a house|complement>. = This is a house.
  - <Le musée|the museum|subject> <est|is|verb> <à Paris|in Paris|place>. = The museum is in Paris.
exercises:
  a-house:
    choice: C'est ___ maison. = It's a house.
    answer: une
    wrong: un | le
    why: The noun *maison* is feminine, so "a" is *une*.
  the-cheese:
    choice: ___ fromage est ici. = The cheese is here.
    answer: Le
    wrong: La | Une
    why: Like most nouns in *-age*, *fromage* is masculine.
  a-museum:
    choice: C'est ___ musée. = It's a museum.
    answer: un
    wrong: une | la
    why: Despite its final *e*, *musée* is masculine.
  car-pronoun:
    choice: La voiture ? ___ est là. = The car? It is there.
    answer: Elle
    wrong: Il | Elles
    why: One feminine thing, *la voiture*, is replaced by *elle*.
  a-question:
    gap: C'est ___ question. = It's a question.
    answer: une
    why: The ending *-tion* points to a feminine noun.
  the-cake:
    gap: Où est ___ gâteau ? = Where is the cake?
    answer: le
    why: Nouns in *-eau* are usually masculine, so "the" is *le*.
  the-station:
    gap: Où est ___ gare ? = Where is the station?
    answer: la
    why: The noun *gare* is feminine, so "the" is *la*.
  baguette-here:
    order: The baguette is here.
    answer: La baguette est ici.
    wrong: le
    why: The ending *-ette* marks *baguette* as feminine.
  museum-in-lyon:
    order: The museum is in Lyon.
    answer: Le musée est à Lyon.
    wrong: la
    why: Masculine *musée* takes *le*, and the town follows *à*.
  a-village:
    translate: It's a village.
    answer: C'est un village.
    why: Introduce a thing with *c'est*. The *-age* of *village* calls for *un*.
  book-here:
    translate: The book is here.
    answer: Le livre est (ici/là).
    why: The word for a book is masculine even though it ends in *e*.
  a-car:
    translate: It's a car.
    answer: C'est une (voiture/auto).
    why: Nouns in *-ure*, such as *voiture*, are usually feminine.
