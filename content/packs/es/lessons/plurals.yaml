title: Making nouns plural
note: |
  To make a noun plural, look at its last letter.

  | Ends in | Change | Example |
  |---|---|---|
  | a vowel | add *-s* | *gato, gatos* |
  | a consonant | add *-es* | *ciudad, ciudades* |
  | *-z* | change to *-ces* | *lápiz, lápices* |

  **Unlike English**, the article becomes plural too. *El* becomes *los* and *la* becomes *las*. *Un* and *una* become *unos* and *unas*, which mean "some". A noun keeps its gender in the plural: *el mapa, los mapas*.

  For a mixed group of people, use the masculine plural. *Los amigos* can be all men, or men and women; *las amigas* are all women.

  Nouns in *-ción* lose their written accent in the plural: *la canción, las canciones*. A later lesson explains why.

  **Watch out:** the verb must be plural as well. "It is a book" is *Es un libro*, but "They are books" is *Son libros*.
vocabulary:
  - el lápiz = the pencil
  - la luz = the light
  - el hotel = the hotel
  - la flor = the flower
  - la mujer = the woman
  - el doctor = the doctor
  - el animal = the animal
examples:
  - <Las flores|the flowers|subject> <son|are|verb> <de Colombia|from Colombia|place>. = The flowers are from Colombia.
  - <Son|they are|verb> <unos amigos de Ana|some friends of Ana|complement>. = They are some friends of Ana's.
exercises:
  los-libros:
    choice: ___ libros = the books
    answer: los
    wrong: el | las
    why: The noun *libros* is masculine and plural, so *el* becomes *los*.
  hoteles:
    choice: los ___ = the hotels
    answer: hoteles
    wrong: hotels | hotel
    why: The word *hotel* ends in a consonant, so it adds *-es*.
  luces:
    choice: las ___ = the lights
    answer: luces
    wrong: luzes | luzs
    why: The final *z* of *luz* turns into *c* before *-es*.
  unas-fotos:
    choice: Son ___ fotos de Perú. = They are some photos of Peru.
    answer: unas
    wrong: unos | una
    why: The noun *foto* is feminine in the plural too, so "some" is *unas*.
  ciudades:
    gap: Lima y Quito son ___. = Lima and Quito are cities.
    answer: ciudades
    why: The word *ciudad* ends in a consonant and adds *-es*.
  los-mapas:
    gap: ___ mapas son de Chile. = The maps are of Chile.
    answer: Los
    why: It is *el mapa* in the singular, so the plural takes *los*.
  lapices:
    gap: Son unos ___. = They are some pencils.
    answer: lápices
    why: Nouns in *-z*, like *lápiz*, end in *-ces* in the plural.
  women-dentists:
    order: The women are dentists.
    answer: Las mujeres son dentistas.
    wrong: Los | es
    why: The article, both nouns and the verb are all plural, and *mujeres* is feminine.
  cats-animals:
    order: The cats are animals.
    answer: Los gatos son animales.
    wrong: El | animal
    why: After a vowel, *gato* adds *-s*; after a consonant, *animal* adds *-es*.
  the-houses:
    translate: the houses
    answer: las casas
    why: Both words of *la casa* take an *-s*.
  some-flowers:
    translate: some flowers
    answer: (unas/algunas) flores
    why: The noun *flor* is feminine and ends in a consonant, giving *unas flores*.
  doctors-from-cuba:
    translate: The doctors are from Cuba. (men and women)
    answer: Los (doctores/médicos) son (de Cuba/cubanos).
    why: A mixed group takes the masculine plural, and the verb is *son*.
