title: Joining sentences with “que” and “donde”
note: |
  A relative clause adds information about a noun, as in "the book that I bought". Where English chooses between "who", "which" and "that", Spanish nearly always uses *que*, for people and things alike.

  | Word | Use | Example |
  |---|---|---|
  | *que* | people and things | *la mujer que vive aquí* |
  | *donde* | places | *el pueblo donde nací* |
  | *quien, quienes* | people, after a preposition | *el amigo con quien viajo* |

  These words have no accent, because they are not asking anything. A preposition must come before *quien*; it cannot be left at the end as in "the friend I travel with".

  Do not use *quien* straight after a noun just because English says "who". "The man who called" is *el hombre que llamó*.

  **Watch out:** English often drops the linking word: "the film we saw". Spanish never does. It has to be *la película que vimos*.
vocabulary:
  - el hombre = the man
  - la persona = the person
  - el barrio = the neighbourhood
  - el compañero = the colleague, the classmate
  - crecer = to grow up
  - el vestido = the dress
examples:
  - <La película que vimos|the film that we saw|subject> <era|was|verb> <muy larga|very long|complement>. = The film we saw was very long.
  - <Este|this|subject> <es|is|verb> <el barrio|the neighbourhood|complement> <donde|where|connector> <crecí|I grew up|verb>. = This is the neighbourhood where I grew up.
exercises:
  man-who:
    choice: El hombre ___ llamó es mi jefe. = The man who called is my boss.
    answer: que
    wrong: quien | qué
    why: Directly after a noun, "who" is *que*.
  house-where:
    choice: Esa es la casa ___ nací. = That is the house where I was born.
    answer: donde
    wrong: dónde | quien
    why: The clause describes a place and asks nothing, so *donde* has no accent.
  with-whom:
    choice: Ana es la amiga con ___ viajé. = Ana is the friend I travelled with.
    answer: quien
    wrong: quienes | donde
    why: After a preposition, one person is *quien*.
  dress-bought:
    choice: the dress I bought
    answer: el vestido que compré
    wrong: el vestido compré | el vestido cual compré
    why: The linking word *que* cannot be left out.
  bus-that:
    gap: Necesito el autobús ___ va al centro. = I need the bus that goes to the centre.
    answer: que
    why: The same *que* serves for things and for people.
  colleagues:
    gap: Son los compañeros con ___ trabajo. = They are the colleagues I work with.
    answer: quienes | los que | los cuales | que
    why: After *con*, several people take plural *quienes*.
  restaurant-where:
    gap: Volvimos al restaurante ___ cenamos ayer. = We went back to the restaurant where we had dinner yesterday.
    answer: donde | en donde | en el que | en que | en el cual
    why: The restaurant is the place of the action, so link with *donde*.
  book-lent:
    order: I lost the book you lent me.
    answer: Perdí el libro que me prestaste.
    wrong: quien
    why: Spanish needs *que* even though English has no linking word here.
  person-spoke:
    order: She is the person I spoke with.
    answer: Es la persona con quien hablé.
    wrong: quién
    why: The preposition *con* moves in front of unaccented *quien*.
  friend-lives:
    translate: I have a friend who lives in Chile.
    answer: (/Yo) tengo (un amigo/una amiga) que vive en Chile.
    why: With no preposition, "who" is *que*.
  city-where:
    translate: It is the city where I work.
    answer: Es la ciudad (donde/en donde/en la que/en que/en la cual) (/yo) trabajo.
    why: A place is linked to what happens there with *donde*.
  like-photos:
    translate: I like the photos you took. (to a friend)
    answer: Me gustan las fotos que (/tú) (tomaste/sacaste/hiciste).
    why: Add the *que* that English leaves out.
