title: Masculine and feminine nouns
note: |
  Every Portuguese noun is masculine or feminine, even a book or a city. The words for "the" and "a" change to match.

  | Gender | The | A |
  |---|---|---|
  | masculine | *o livro* | *um livro* |
  | feminine | *a casa* | *uma casa* |

  The ending is usually a good guide. Nouns in *-o* are mostly masculine. Nouns in *-a*, *-dade*, *-ção* and *-agem* are mostly feminine: *a cidade*, *a estação*, *a viagem*. For other endings, learn the article with the word.

  Many words for people come in pairs: *o amigo*, *a amiga*; *o professor*, *a professora*. Those in *-ista* change only the article: *o dentista*, *a dentista*.

  "It is" needs no word for "it": *É um livro*.

  **Watch out:** Portuguese *a* means "the", not "a". A few common nouns also break the pattern: *o dia*, *o mapa* and *o problema* are masculine, and *a foto* is feminine.
vocabulary:
  - o livro = the book
  - o carro = the car
  - a casa = the house
  - a cidade = the city
  - a estação = the station
  - a viagem = the trip
  - o problema = the problem
  - o mapa = the map
  - a foto = the photo
  - o professor, a professora = the teacher
examples:
  - <É|it is|verb> <um livro|a book|complement>. = It is a book.
  - <A professora|the teacher|subject> <é|is|verb> <de Belém|from Belém|place>. = The teacher is from Belém.
exercises:
  o-carro:
    choice: ___ carro = the car
    answer: o
    wrong: a | um
    why: Like most nouns in *-o*, *carro* is masculine, and masculine "the" is *o*.
  uma-casa:
    choice: É ___ casa. = It is a house.
    answer: uma
    wrong: um | a
    why: Feminine *casa* takes *uma*. The Portuguese word *a* would mean "the".
  um-problema:
    choice: É ___ problema. = It is a problem.
    answer: um
    wrong: uma | a
    why: Despite its final *-a*, *problema* is masculine.
  which-feminine:
    choice: Which of these nouns is feminine?
    answer: foto
    wrong: mapa | livro
    why: The word *foto* is short for *fotografia* and keeps its gender, while *mapa* is masculine.
  a-estacao:
    gap: É ___ estação. = It is the station.
    answer: a
    why: Nouns in *-ção* are nearly always feminine.
  uma-viagem:
    gap: É ___ viagem. = It is a trip.
    answer: uma
    why: The ending *-agem* marks a feminine noun, so "a" is *uma*.
  o-dentista:
    gap: Pedro é ___ dentista. = Pedro is the dentist.
    answer: o
    why: A noun in *-ista* has one form for both genders, and the article shows that Pedro is a man.
  natal-city:
    order: Natal is a city.
    answer: Natal é uma cidade.
    wrong: um
    why: Nouns in *-dade* are feminine, so *cidade* takes *uma*.
  teacher-from-santos:
    order: The teacher is from Santos. (a man)
    answer: O professor é de Santos.
    wrong: a
    why: A male teacher is *o professor*; a woman would be *a professora*.
  a-map:
    translate: It is a map.
    answer: É um mapa. | (Isso/Isto) é um mapa.
    why: The noun *mapa* is one of the masculine words in *-a*.
  the-photo:
    translate: It is the photo.
    answer: É a foto. | É a fotografia.
    why: No word for "it" is needed, and *foto* is feminine.
  she-the-teacher:
    translate: She is the teacher.
    answer: Ela é a professora. | A professora é ela. | É a professora.
    why: For a woman, both the article and the noun become feminine.
