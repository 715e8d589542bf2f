title: Masculine and feminine nouns
note: |
  Every Spanish noun is masculine or feminine, even a book or a table. The words for "the" and "a" change to match.

  | Gender | The | A |
  |---|---|---|
  | Masculine | *el libro* | *un libro* |
  | Feminine | *la casa* | *una casa* |

  The ending is your best clue. Nouns in *-o* are usually masculine. Nouns in *-a*, *-ción* and *-dad* are usually feminine. For people, the gender follows the person: *el amigo, la amiga*; *el estudiante, la estudiante*.

  **Unlike English**, you cannot say "the" until you know the noun's gender, so learn each noun together with its article.

  Whatever the gender, there is no word for "it" as a subject. "It is a book" is simply *Es un libro*.

  **Watch out:** a few very common words break the pattern. *El día*, *el mapa* and *el problema* are masculine. *La mano* and *la foto* are feminine.
vocabulary:
  - el libro = the book
  - la casa = the house
  - el gato = the cat
  - la mesa = the table
  - la ciudad = the city
  - la canción = the song
  - el problema = the problem
  - el mapa = the map
  - la foto = the photo
  - la amiga = the friend (female)
  - el museo = the museum
examples:
  - <Es|it is|verb> <un gato|a cat|complement>. = It is a cat.
  - <Lima|Lima|subject> <es|is|verb> <una ciudad|a city|complement>. = Lima is a city.
  - <El mapa|the map|subject> <es|is|verb> <de México|of Mexico|complement>. = The map is of Mexico.
exercises:
  el-libro:
    choice: ___ libro = the book
    answer: el
    wrong: la | una
    why: Like most nouns in *-o*, *libro* is masculine, so "the" is *el*.
  una-casa:
    choice: Es ___ casa. = It is a house.
    answer: una
    wrong: un | el
    why: The noun *casa* is feminine, so "a" is *una*.
  el-problema:
    choice: ___ problema = the problem
    answer: el
    wrong: la | una
    why: Although it ends in *-a*, *problema* is masculine.
  una-foto:
    choice: Es ___ foto de Ana. = It is a photo of Ana.
    answer: una
    wrong: un | el
    why: The word *foto* is short for *fotografía* and stays feminine.
  la-cancion:
    gap: ___ canción es de Cuba. = The song is from Cuba.
    answer: La
    why: Nouns in *-ción* are feminine, so "the" is *la*.
  un-museo:
    gap: Es ___ museo. = It is a museum.
    answer: un
    why: The noun *museo* is masculine, so "a" is *un*.
  la-amiga:
    gap: Ana es ___ amiga de Luis. = Ana is the friend of Luis.
    answer: la
    why: A female friend is *amiga*, which takes *la*.
  bogota-city:
    order: Bogotá is a city.
    answer: Bogotá es una ciudad.
    wrong: un
    why: Nouns in *-dad* are feminine, so *ciudad* takes *una*.
  map-of-chile:
    order: It is a map of Chile.
    answer: Es un mapa de Chile.
    wrong: una
    why: The noun *mapa* is one of the masculine words that end in *-a*.
  the-cat:
    translate: the cat (male)
    answer: el gato
    why: A male cat is *gato*, and masculine nouns take *el*.
  a-table:
    translate: It is a table.
    answer: Es una mesa.
    why: The verb *es* covers "it is", and feminine *mesa* takes *una*.
  book-from-mexico:
    translate: The book is from Mexico.
    answer: El libro es de México.
    why: Masculine *libro* takes *el*, and origin is *es de*.
