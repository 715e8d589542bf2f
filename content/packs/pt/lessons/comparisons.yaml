title: Comparing things
note: |
  Portuguese has no ending like English "-er". Put *mais* (more) or *menos* (less) before the adjective, and *que* or *do que* for "than": *O metrô é mais rápido que o ônibus*. "As ... as" is *tão ... quanto*: *Ela é tão alta quanto o pai*.

  Four adjectives have a comparative of their own, the same for both genders.

  | Adjective | Comparative | English |
  |---|---|---|
  | *bom* | *melhor* | better |
  | *ruim* | *pior* | worse |
  | *grande* | *maior* | bigger |
  | *pequeno* | *menor* | smaller |

  Their plurals add *-es*: *melhores*, *maiores*.

  For "the most", add the article: *a praia mais bonita*. The four special forms usually come before the noun: *o melhor hotel*. **Unlike English**, the group is introduced by *de*: *a maior cidade do Brasil*, "the biggest city in Brazil".

  **Watch out:** "bigger" is *maior*, not *mais grande*, and *melhor* takes no extra *mais*.
vocabulary:
  - mais = more
  - menos = less
  - tão = as, so
  - ruim = bad
  - rápido = fast
  - velho = old
  - o metrô = the metro
  - o trânsito = the traffic
examples:
  - <O metrô|the metro|subject> <é|is|verb> <mais rápido|more fast|complement> <que o ônibus|than the bus|detail>. = The metro is faster than the bus.
  - <São Paulo|São Paulo|subject> <é|is|verb> <a maior cidade do Brasil|the biggest city of Brazil|complement>. = São Paulo is the biggest city in Brazil.
exercises:
  maior:
    choice: O Brasil é ___ que Portugal. = Brazil is bigger than Portugal.
    answer: maior
    wrong: mais grande | mais maior
    why: The adjective *grande* has its own comparative, which needs no *mais*.
  tao-quanto:
    choice: Pedro é ___ alto quanto o irmão. = Pedro is as tall as his brother.
    answer: tão
    wrong: mais | muito
    why: Equality is the pair *tão* and *quanto*.
  melhores:
    choice: Essas fotos são ___. = These photos are better.
    answer: melhores
    wrong: melhoras | mais melhores
    why: The comparative *melhor* has no feminine and adds *-es* in the plural.
  than:
    choice: Ela é mais velha ___ eu. = She is older than me.
    answer: do que
    wrong: de | quanto
    why: After *mais* and an adjective, "than" is *que* or *do que*.
  pior:
    gap: O trânsito está ___ hoje. = The traffic is worse today.
    answer: pior
    why: The comparative of *ruim* is a single word.
  menor:
    gap: Meu quarto é ___ que o seu. = My room is smaller than yours.
    answer: menor | mais pequeno
    why: In Brazil the comparative of *pequeno* is *menor*.
  menos:
    gap: Hoje ela está ___ cansada. = Today she is less tired.
    answer: menos
    why: The word *menos* never changes, even before a feminine adjective.
  best-restaurant:
    order: It is the best restaurant in the city.
    answer: É o melhor restaurante da cidade.
    wrong: mais
    why: The form *melhor* goes before the noun, and the group takes *de*.
  cheapest-room:
    order: She wants the cheapest room.
    answer: Ela quer o quarto mais barato.
    wrong: tão
    why: The article stays before the noun, and *mais barato* follows it.
  sister-taller:
    translate: My sister is taller than me.
    answer: (Minha/A minha) irmã é mais alta (do) que eu.
    why: The adjective still agrees with *irmã*, and "than me" is *que eu*.
  hotel-better:
    translate: This hotel is better.
    answer: (Esse/Este) hotel (/aqui) é melhor.
    why: The comparative of *bom* is *melhor*, with no *mais*.
  car-more-expensive:
    translate: The car is more expensive than the house.
    answer: O carro (é/está) mais caro (do) que a casa.
    why: A regular adjective sits between *mais* and *que* and agrees with the subject.
