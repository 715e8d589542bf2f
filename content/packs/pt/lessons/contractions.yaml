title: Contractions with “em” and “de”
note: |
  When *em* (in, on, at) or *de* (of, from) meets a word for "the", the two merge. **Unlike English** contractions such as "don't", these are compulsory, even in formal writing.

  | Article | With em | With de |
  |---|---|---|
  | *o* | *no* | *do* |
  | *a* | *na* | *da* |
  | *os* | *nos* | *dos* |
  | *as* | *nas* | *das* |

  So "at the beach" is *na praia*, and "the car key" is *a chave do carro*, "the key of the car".

  Most countries have an article, which merges in the same way: *no Brasil*, *da Inglaterra*, *nos Estados Unidos*. Most cities have none: *em São Paulo*, *de Salvador*. Two exceptions to know are *o Rio de Janeiro*, a city with an article, and *Portugal*, a country without one.

  **Watch out:** *no* means "in the". It never means "no" or "not", which are both *não*.
vocabulary:
  - a chave = the key
  - a mesa = the table
  - o quarto = the room, the bedroom
  - o Brasil = Brazil
  - a Inglaterra = England
  - os Estados Unidos = the United States
  - o Rio = Rio de Janeiro
examples:
  - <A chave do carro|the key of the car|subject> <está|is|verb> <na mesa|on the table|place>. = The car key is on the table.
  - <Eles|they|subject> <são|are|verb> <dos Estados Unidos|from the United States|place>. = They are from the United States.
exercises:
  no-hotel:
    choice: Estou ___ hotel. = I am at the hotel.
    answer: no
    wrong: em o | na
    why: The noun is masculine, and *em* plus *o* must merge into *no*.
  da-inglaterra:
    choice: Ela é ___ Inglaterra. = She is from England.
    answer: da
    wrong: de a | do
    why: The country is *a Inglaterra*, and *de* plus *a* gives *da*.
  em-sao-paulo:
    choice: Eles estão ___ São Paulo. = They are in the city of São Paulo.
    answer: em
    wrong: na | nos
    why: Like most cities, São Paulo has no article, so *em* stays alone.
  do-rio:
    choice: Pedro é ___ Rio. = Pedro is from Rio.
    answer: do
    wrong: de | no
    why: Rio is one of the few cities with an article, so *de* becomes *do*.
  nos-estados-unidos:
    gap: Ana está ___ Estados Unidos. = Ana is in the United States.
    answer: nos
    why: The name is masculine plural, and *em* plus *os* gives *nos*.
  das-praias:
    gap: As fotos ___ praias são bonitas. = The photos of the beaches are beautiful.
    answer: das
    why: Before feminine plural *praias*, *de* merges with *as*.
  na-estacao:
    gap: Vocês estão ___ estação? = Are you at the station?
    answer: na
    why: The noun *estação* is feminine, so "at the" is *na*.
  room-key:
    order: The room key is here.
    answer: A chave do quarto está aqui. | Aqui está a chave do quarto. | Está aqui a chave do quarto.
    wrong: da
    why: Portuguese says "the key of the room", and *do* matches masculine *quarto*.
  map-in-car:
    order: The map is in the car.
    answer: O mapa está no carro.
    wrong: em | na
    why: One word, *no*, covers both "in" and "the".
  we-in-brazil:
    translate: We are in Brazil.
    answer: (Nós estamos/Estamos/A gente está/A gente tá) no Brasil.
    why: The country is *o Brasil*, so "in Brazil" is *no Brasil*.
  he-from-brazil:
    translate: He is from Brazil.
    answer: (Ele) é do Brasil. | (Ele) vem do Brasil.
    why: Origin is *ser de*, and *de* merges with the article of *o Brasil*.
  i-at-beach:
    translate: I am at the beach.
    answer: (Eu) (estou/tô) na praia.
    why: Location takes *estar*, and *em* plus *a praia* gives *na praia*.
