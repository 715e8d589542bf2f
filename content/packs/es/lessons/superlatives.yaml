title: The biggest and the best
note: |
  To single out "the most" or "the least", put the article in front of a comparative. The noun goes between the article and *más*: *la ciudad más grande*, "the biggest city". If the noun is obvious, leave it out: *la más grande*, "the biggest one".

  | Spanish | English |
  |---|---|
  | *el hotel más caro* | the most expensive hotel |
  | *las menos caras* | the least expensive ones |
  | *el mejor café* | the best coffee |
  | *la peor película* | the worst film |

  *Mejor* and *peor* normally come before the noun.

  To say "extremely" without comparing, add *-ísimo*, which replaces any final vowel and agrees as usual: *caro, carísimo*; *fácil, facilísimo*. A *c* becomes *qu* to keep its sound: *rico, riquísimo*.

  **Watch out:** English says "the biggest **in** the world", but Spanish names the group with *de*: *el más grande del mundo*.
tip: Cooks expect enthusiasm. At a Mexican table *está bien* sounds lukewarm; *está riquísimo* is the compliment your host is hoping for.
vocabulary:
  - el mundo = the world
  - el país = the country
  - el edificio = the building
  - el río = the river
  - largo = long
  - famoso = famous
  - rico = tasty
  - el día = the day
examples:
  - <Es|it is|verb> <el edificio más alto|the building most tall|complement> <de la ciudad|of the city|detail>. = It is the tallest building in the city.
  - <Estos tacos|these tacos|subject> <están|are|verb> <riquísimos|extremely tasty|complement>. = These tacos are absolutely delicious.
exercises:
  longest-river:
    choice: Es el río más largo ___ país. = It is the longest river in the country.
    answer: del
    wrong: que el | al
    why: The group after a superlative takes *de*, which merges with *el*.
  youngest:
    choice: Ana es ___ joven de la clase. = Ana is the youngest in the class.
    answer: la más
    wrong: el más | la muy
    why: The superlative is the article plus *más*, and Ana takes *la*.
  best-tacos:
    choice: Aquí venden los ___ tacos. = They sell the best tacos here.
    answer: mejores
    wrong: mejor | más mejores
    why: The word *mejor* needs no *más*, but it must be plural to match *tacos*.
  riquisima:
    choice: La sopa está ___. = The soup is extremely tasty.
    answer: riquísima
    wrong: ricísima | riquísimo
    why: The *c* becomes *qu*, and the ending matches feminine *sopa*.
  worst-day:
    gap: El lunes es el ___ día. = Monday is the worst day.
    answer: peor
    why: With the article, *peor* means "worst" and stands before the noun.
  least-expensive:
    gap: Quiero la camisa ___ cara. = I want the least expensive shirt.
    answer: menos
    why: The article is already before *camisa*, so only *menos* is needed.
  carisimos:
    gap: Esos zapatos son ___. = Those shoes are extremely expensive. (caro, in one word)
    answer: carísimos
    why: Drop the *-o* of *caro* and add *-ísimos* to match *zapatos*.
  famous-beach:
    order: It is the most famous beach in Mexico.
    answer: Es la playa más famosa de México.
    wrong: que
    why: The noun comes between *la* and *más*, and "in" is *de*.
  best-coffee:
    order: It is the best coffee in the world.
    answer: Es el mejor café del mundo.
    wrong: más
    why: The word *mejor* goes before the noun, with no *más*.
  cheapest-hotel:
    translate: It is the cheapest hotel.
    answer: Es el hotel más (barato/económico).
    why: Spanish says "the hotel most cheap".
  best-friend:
    translate: She is my best friend.
    answer: (Ella) es mi mejor amiga.
    why: The possessive replaces the article, and *mejor* has no feminine form.
  tallest-family:
    translate: Luis is the tallest in the family.
    answer: Luis es el más alto (de/en) (la/su) familia.
    why: With no noun, *el más alto* stands alone, and the group normally takes *de*.
