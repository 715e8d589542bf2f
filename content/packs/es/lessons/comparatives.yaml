title: Comparing two things
note: |
  Spanish has no ending like English "-er". Put *más* or *menos* before the adjective and *que*, "than", after it. The adjective agrees with the first thing compared.

  | Pattern | Example | English |
  |---|---|---|
  | *más ... que* | *más alta que* | taller than |
  | *menos ... que* | *menos caro que* | less expensive than |
  | *tan ... como* | *tan fácil como* | as easy as |
  | *tanto ... como* | *tantos libros como* | as many books as |

  Use *tan* with adjectives and adverbs. Use *tanto* with nouns, and make it agree.

  Four comparatives are single words that need no *más*: *mejor* (better), *peor* (worse), *mayor* (older) and *menor* (younger). They add *-es* in the plural.

  **Watch out:** "than me" and "than you" use the subject pronouns, *que yo* and *que tú*. Before a number, "than" is *de*: *más de veinte pesos*.
vocabulary:
  - más = more
  - menos = less
  - tan = as, so
  - tanto = as much
  - mejor = better
  - peor = worse
  - mayor = older
  - menor = younger
  - la película = the film
  - el metro = the metro
examples:
  - <El metro|the metro|subject> <es|is|verb> <más rápido|more fast|complement> <que el autobús|than the bus|detail>. = The metro is faster than the bus.
  - <Soy|I am|verb> <tan alta|as tall|complement> <como mi madre|as my mother|detail>. = I am as tall as my mother.
exercises:
  bigger-than:
    choice: México es más grande ___ Cuba. = Mexico is bigger than Cuba.
    answer: que
    wrong: como | de
    why: After *más* and an adjective, "than" is *que*.
  better-book:
    choice: El libro es ___ que la película. = The book is better than the film.
    answer: mejor
    wrong: más mejor | más bien
    why: The word *mejor* already means "better", so it takes no *más*.
  as-expensive:
    choice: El té es ___ caro como el café. = The tea is as expensive as the coffee.
    answer: tan
    wrong: tanto | más
    why: Equality with an adjective uses *tan* and *como*.
  more-than-number:
    choice: Hay más ___ treinta estudiantes. = There are more than thirty students.
    answer: de
    wrong: que | como
    why: Before a number, "more than" is *más de*.
  as-many:
    gap: No tengo ___ amigas como tú. = I don't have as many friends as you.
    answer: tantas
    why: Before a noun use *tanto*, here matching feminine plural *amigas*.
  than-me:
    gap: Luis cocina mejor que ___. = Luis cooks better than me.
    answer: yo
    why: A comparison ends with the subject pronoun, as in "than I do".
  less:
    gap: Ana trabaja ___ que su hermano. = Ana works less than her brother.
    answer: menos
    why: With a verb, *menos que* follows it directly.
  older-sister:
    order: My sister is older than me.
    answer: Mi hermana es mayor que yo.
    wrong: me
    why: For people "older" is *mayor*, and *que* is followed by *yo*.
  dance-as-well:
    order: You dance as well as Ana.
    answer: Bailas tan bien como Ana.
    wrong: que
    why: The adverb *bien* sits between *tan* and *como*.
  train-cheaper:
    translate: The train is cheaper.
    answer: El tren es más (barato/económico). | El tren (es menos caro/cuesta menos).
    why: English "-er" becomes *más* before the adjective.
  taller-you:
    translate: I am taller than you. (to a friend)
    answer: (/Yo) soy más (alto/alta) que tú.
    why: Use *más alto* or *más alta*, then *que* and the subject pronoun.
  shoes-better:
    translate: These shoes are better.
    answer: Estos zapatos (son mejores/están mejor).
    why: The comparative *mejor* adds *-es* to match plural *zapatos*.
