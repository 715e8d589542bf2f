title: Counting with “c'è” and “ci sono”
note: |
  To say that something exists or is present, use *c'è* ("there is") for one thing and *ci sono* ("there are") for several. The negatives are *non c'è* and *non ci sono*.

  | Numbers | Italian |
  |---|---|
  | 1 to 5 | *uno, due, tre, quattro, cinque* |
  | 6 to 10 | *sei, sette, otto, nove, dieci* |
  | 11 to 15 | *undici, dodici, tredici, quattordici, quindici* |
  | 16 to 20 | *sedici, diciassette, diciotto, diciannove, venti* |
  | 30, 40, 50, 100 | *trenta, quaranta, cinquanta, cento* |

  Larger numbers are written as one word: *ventidue, trentacinque*. The tens lose their last vowel before *uno* and *otto*: *ventuno, trentotto*. Before a noun, *uno* behaves like the article: *un letto, una camera*.

  **Watch out:** casual English allows "there's two rooms", but Italian needs the plural, *ci sono due camere*. To say where a known thing is, use plain *è*.
tip: Italy's unlucky number is 17 rather than 13, and the day that superstitious people dread is *venerdì 17*, Friday the 17th.
vocabulary:
  - c'è = there is
  - ci sono = there are
  - camera = bedroom, hotel room
  - letto = bed
  - bagno = bathroom
  - sedia = chair
  - persona = person
  - farmacia = pharmacy
  - qui vicino = near here
examples:
  - <C'è|there is|verb> <una farmacia|a pharmacy|subject> <qui vicino|near here|place>. = There is a pharmacy near here.
  - <Ci sono|there are|verb> <tre camere|three bedrooms|subject>. = There are three bedrooms.
exercises:
  one-bathroom:
    choice: ___ un bagno. = There is a bathroom.
    answer: C'è
    wrong: Ci sono | Sono
    why: One bathroom takes the singular *c'è*.
  two-beds:
    choice: ___ due letti. = There are two beds.
    answer: Ci sono
    wrong: C'è | È
    why: Two beds are plural, so the verb is too.
  twelve-students:
    choice: Ci sono ___ studenti. = There are twelve students.
    answer: dodici
    wrong: venti | undici
    why: In *dodici* you can hear *due* and *dieci*.
  sixteen-years:
    choice: Sara ha ___ anni. = Sara is sixteen.
    answer: sedici
    wrong: diciassette | tredici
    why: Sixteen, *sedici*, is the last number that ends in *-dici*.
  four-chairs:
    gap: Ci sono ___ sedie. = There are four chairs. (in letters)
    answer: quattro
    why: The number *quattro* keeps its ending before a feminine noun.
  twenty-people:
    gap: Ci ___ venti persone. = There are twenty people.
    answer: sono
    why: The plural *persone* needs *ci sono*.
  free-table:
    gap: ___ un tavolo libero? = Is there a free table?
    answer: C'è
    why: The question uses *c'è* unchanged for one table.
  no-trains:
    order: There are no trains.
    answer: Non ci sono treni.
    wrong: c'è
    why: The negation goes before the whole of *ci sono*.
  eight-rooms:
    order: There are eight free rooms.
    answer: Ci sono otto camere libere.
    wrong: c'è
    why: The number comes before the noun and the adjective after it.
  a-problem:
    translate: There is a problem.
    answer: C'è un problema.
    why: One problem takes *c'è*, and *problema* is masculine.
  five-books:
    translate: There are five books.
    answer: Ci sono (cinque/5) libri.
    why: Several books need *ci sono* and the plural *libri*.
  museum-nearby:
    translate: Is there a museum near here?
    answer: C'è un museo (qui/qua) vicino? | (Qui/Qua) vicino c'è un museo? | C'è un museo (vicino a qui/vicino/nelle vicinanze)?
    why: To ask whether one thing exists, use *c'è* as a question.
