title: Making adjectives agree
note: |
  An adjective copies the gender and number of the noun it describes.

  | Type | Singular | Plural |
  |---|---|---|
  | *-o*, masculine | *rojo* | *rojos* |
  | *-o*, feminine | *roja* | *rojas* |
  | *-e*, both genders | *grande* | *grandes* |
  | consonant, both genders | *azul* | *azules* |

  Nationalities that end in a consonant are an exception. They add *-a* in the feminine: *español, española*. They are written without a capital letter.

  **Unlike English**, the adjective usually comes after the noun. "A red house" is *una casa roja*. To say "very", put *muy* before the adjective; *muy* never changes.

  Dictionaries list the masculine singular form. Start from that, change it for gender first, and then add the plural ending: *blanco, blanca, blancas*.

  **Watch out:** the adjective matches the noun's gender, not its last letter, so it is *un mapa nuevo*. It agrees after *ser* too: *Las casas son nuevas*. A mixed group takes the masculine plural.
vocabulary:
  - rojo = red
  - blanco = white
  - negro = black
  - azul = blue
  - grande = big
  - pequeño = small
  - nuevo = new
  - alto = tall
  - bonito = pretty
  - mexicano = Mexican
  - español = Spanish
  - muy = very
examples:
  - <Es|it is|verb> <una casa blanca|a house white|complement>. = It is a white house.
  - <Los hoteles|the hotels|subject> <son|are|verb> <muy grandes|very big|complement>. = The hotels are very big.
exercises:
  mesa-roja:
    choice: La mesa es ___. = The table is red.
    answer: roja
    wrong: rojo | rojas
    why: The noun *mesa* is feminine and singular, so *rojo* becomes *roja*.
  libros-nuevos:
    choice: Los libros son ___. = The books are new.
    answer: nuevos
    wrong: nuevo | nuevas
    why: The adjective agrees with masculine plural *libros*, even after the verb.
  problema-pequeno:
    choice: Es un problema ___. = It is a small problem.
    answer: pequeño
    wrong: pequeña | pequeños
    why: The noun *problema* is masculine despite its *-a*.
  black-cat:
    choice: a black cat
    answer: un gato negro
    wrong: un gato negra | una gato negro
    why: Both the article and the colour match masculine *gato*.
  flores-azules:
    gap: Las flores son ___. = The flowers are blue.
    answer: azules
    why: The adjective *azul* has no feminine form, but adds *-es* in the plural.
  espanola:
    gap: Carmen es ___. = Carmen is Spanish.
    answer: española
    why: A nationality that ends in a consonant adds *-a* for a woman.
  altos:
    gap: Ana y Luis son ___. = Ana and Luis are tall.
    answer: altos
    why: A woman and a man together take the masculine plural.
  pretty-city:
    order: It is a very pretty city.
    answer: Es una ciudad muy bonita. | Es una muy bonita ciudad.
    wrong: bonito
    why: The phrase *muy bonita* normally follows *ciudad* and matches its feminine gender.
  mexican-songs:
    order: They are Mexican songs.
    answer: Son canciones mexicanas.
    wrong: mexicanos
    why: A nationality follows the noun, and *canciones* is feminine plural.
  house-big:
    translate: The house is big.
    answer: La casa es grande.
    why: Adjectives in *-e* are the same for both genders.
  white-cats:
    translate: the white cats
    answer: los gatos blancos | las gatas blancas
    why: The colour comes after the noun, and all three words are plural.
  she-mexican:
    translate: She is Mexican.
    answer: (Ella) es mexicana.
    why: For a woman, *mexicano* ends in *-a*. It needs no capital letter.
