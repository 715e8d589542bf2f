title: Adjectives that go before the noun
note: |
  Most adjectives follow the noun, but a few common ones usually come first. Some of those lose their ending before a **masculine singular** noun.

  | Full form | Masculine singular | Feminine |
  |---|---|---|
  | *bueno*, good | *un buen día* | *una buena idea* |
  | *malo*, bad | *un mal día* | *una mala idea* |
  | *primero*, first | *el primer piso* | *la primera vez* |
  | *tercero*, third | *el tercer piso* | *la tercera vez* |

  The full form returns in the plural, *buenos amigos*, and whenever no noun follows: *El libro es bueno*.

  *Grande* shortens to *gran* before a singular noun of either gender, and its meaning shifts. *Una gran ciudad* is a great city, while *una ciudad grande* is simply a big one.

  **Watch out:** *otro*, "another", also goes before the noun, but it never takes *un* or *una*. "Another coffee" is *otro café*.
vocabulary:
  - bueno = good
  - malo = bad
  - primero = first
  - tercero = third
  - otro = another, other
  - la idea = the idea
  - el piso = the floor, the storey
  - la vez = the time, the occasion
  - el momento = the moment
examples:
  - <Vivo|I live|verb> <en el tercer piso|on the third floor|place>. = I live on the third floor.
  - <Elena|Elena|subject> <es|is|verb> <una gran maestra|a great teacher|complement>. = Elena is a great teacher.
exercises:
  buen-restaurante:
    choice: Es un ___ restaurante. = It is a good restaurant.
    answer: buen
    wrong: bueno | bien
    why: Before a masculine singular noun, *bueno* drops its *-o*.
  primera-vez:
    choice: Es mi ___ vez aquí. = It is my first time here.
    answer: primera
    wrong: primer | primero
    why: The noun *vez* is feminine, so the adjective keeps its full ending.
  gran-idea:
    choice: Es una ___ idea. = It is a great idea.
    answer: gran
    wrong: granda | grandes
    why: Before any singular noun, *grande* becomes *gran* and means "great".
  hotel-malo:
    choice: Este hotel es muy ___. = This hotel is very bad.
    answer: malo
    wrong: mal | mala
    why: No noun follows, so the full masculine form is used.
  tercer-dia:
    gap: Es el ___ día de clases. = It is the third day of classes.
    answer: tercer
    why: The noun *día* is masculine, so *tercero* shortens.
  buenos-amigos:
    gap: Luis y Diego son ___ amigos. = Luis and Diego are good friends.
    answer: buenos
    why: There is no shortening in the plural.
  otra-pregunta:
    gap: Tengo ___ pregunta. = I have another question.
    answer: otra
    why: The word *otra* means "another" on its own, without *una*.
  bad-moment:
    order: It is a bad moment.
    answer: Es un mal momento.
    wrong: mala
    why: The short form *mal* can only stand before the noun.
  first-train:
    order: The first train leaves at five.
    answer: El primer tren sale a las cinco. | A las cinco sale el primer tren.
    wrong: primera
    why: Before masculine *tren*, *primero* becomes *primer*.
  another-coffee:
    translate: I want another coffee.
    answer: (/Yo) quiero (otro café/un café más).
    why: No *un* goes before *otro*.
  good-idea:
    translate: It is a good idea.
    answer: Es (una) buena idea. | Es una idea buena.
    why: Feminine *buena* is never shortened.
  great-book:
    translate: It is a great book. (use a form of grande)
    answer: Es un gran libro.
    why: Before the noun, *gran* praises the book; after it, *grande* would describe its size.
