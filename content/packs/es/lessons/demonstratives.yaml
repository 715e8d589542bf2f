title: This, that, these and those
note: |
  The words for "this" and "that" go before the noun and agree with it.

  | English | Masculine | Feminine |
  |---|---|---|
  | this | *este* | *esta* |
  | these | *estos* | *estas* |
  | that | *ese* | *esa* |
  | those | *esos* | *esas* |

  A rhyme helps: "this and these have the t's". For something far from both speakers there is a third set, *aquel, aquella, aquellos, aquellas*: "that one over there".

  **Unlike English**, you add no word for "one". If you are choosing a shirt, *una camisa*, "I want this one" is *Quiero esta*.

  The same words point to times as well as things: *este año* is "this year" and *este sábado* is "this Saturday".

  **Watch out:** the masculine singular ends in *-e*, not *-o*. *Esto* and *eso* do exist, but they never go before a noun. They point to an idea or to a thing you cannot name: *¿Qué es esto?*
vocabulary:
  - la camisa = the shirt
  - el zapato = the shoe
  - el sombrero = the hat
  - la manzana = the apple
  - la calle = the street
  - la montaña = the mountain
  - barato = cheap
examples:
  - <Esta camisa|this shirt|subject> <es|is|verb> <barata|cheap|complement>. = This shirt is cheap.
  - ¿<Cuánto|how much|question> <cuestan|cost|verb> <esos zapatos|those shoes|subject>? = How much are those shoes?
exercises:
  este-libro:
    choice: ___ libro es nuevo. = This book is new.
    answer: Este
    wrong: Esto | Esta
    why: Before a masculine noun "this" is *este*; *esto* never takes a noun.
  esas-manzanas:
    choice: Quiero ___ manzanas. = I want those apples.
    answer: esas
    wrong: estas | esos
    why: The word for "those" has no *t*, and *manzanas* is feminine plural.
  estos-zapatos:
    choice: ___ zapatos son caros. = These shoes are expensive.
    answer: Estos
    wrong: Estes | Esos
    why: The plural of *este* is *estos*, with an *o*.
  aquella:
    choice: Vamos a ___ montaña. = We are going to that mountain over there.
    answer: aquella
    wrong: aquel | esta
    why: The mountain is far from everyone, and *montaña* is feminine.
  esta-calle:
    gap: Vivo en ___ calle. = I live on this street.
    answer: esta
    why: The noun *calle* is feminine, and *esta* meaning "this" has no accent.
  ese-sombrero:
    gap: ___ sombrero es bonito. = That hat is pretty.
    answer: Ese | Aquel
    why: Masculine singular "that" is *ese*, ending in *-e*.
  estas-flores:
    gap: ___ flores son de Colombia. = These flowers are from Colombia.
    answer: Estas
    why: The flowers are near, and *flores* is feminine plural.
  this-soup:
    order: This soup is cold.
    answer: Esta sopa está fría.
    wrong: Este
    why: Without an accent *esta* means "this"; with one, *está* is the verb.
  those-children:
    order: Those children are my brothers.
    answer: Esos niños son mis hermanos.
    wrong: Eso
    why: Masculine plural *niños* takes *esos*.
  what-this:
    translate: What is this?
    answer: ¿Qué es esto? | ¿Esto qué es?
    why: You do not know the thing's name or gender, so use *esto*.
  want-shirt:
    translate: I want that shirt.
    answer: (/Yo) quiero (esa/aquella) camisa.
    why: Feminine *camisa* takes *esa*.
  hotel-cheap:
    translate: This hotel is cheap.
    answer: Este hotel (es/está) (barato/económico).
    why: The noun *hotel* is masculine, so both *este* and *barato* are too.
