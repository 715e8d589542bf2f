title: “Der”, “die” and “das”
note: |
  Every German noun is masculine, feminine or neuter, and its article shows which. All nouns begin with a capital letter.

  | Gender | The | A |
  |---|---|---|
  | masculine | *der Tisch* | *ein Tisch* |
  | feminine | *die Lampe* | *eine Lampe* |
  | neuter | *das Buch* | *ein Buch* |

  Meaning is a poor guide, so learn each noun with its article. Endings help. Nouns with the suffix *-ung*, *-heit* or *-keit* are feminine, as are most in *-e* and words for women in *-in*, such as *die Lehrerin*. Nouns with the suffix *-chen* are neuter, even *das Mädchen*, "the girl".

  **Unlike English**, the word for "it" follows the gender: a table is *er*, a lamp is *sie* and a book is *es*.

  **Watch out:** in *Das ist ...*, "this is" or "that is", *das* never changes: *Das ist eine Lampe*. And someone's job normally takes no article: *Anna ist Lehrerin*.
vocabulary:
  - der Tisch = table
  - der Kaffee = coffee
  - die Lampe = lamp
  - die Wohnung = flat, apartment
  - die Lehrerin = teacher (woman)
  - das Buch = book
  - das Mädchen = girl
  - groß = big
  - klein = small
  - neu = new
  - gut = good
examples:
  - <Der Tisch|the table|subject> <ist|is|verb> <groß|big|complement>. = The table is big.
  - <Das|that|subject> <ist|is|verb> <eine Lampe|a lamp|complement>. <Sie|she|subject> <ist|is|verb> <neu|new|complement>. = That is a lamp. It is new.
exercises:
  der-tisch:
    choice: ___ Tisch ist neu. = The table is new.
    answer: Der
    wrong: Das | Die
    why: A table is a thing, but the noun *Tisch* is masculine.
  die-wohnung:
    choice: ___ Wohnung ist klein. = The flat is small.
    answer: Die
    wrong: Der | Das
    why: The suffix *-ung* makes a noun feminine.
  das-maedchen:
    choice: ___ Mädchen ist müde. = The girl is tired.
    answer: Das
    wrong: Die | Der
    why: The suffix *-chen* makes a noun neuter, whoever it refers to.
  coffee-pronoun:
    choice: Hier ist der Kaffee. ___ ist gut. = Here is the coffee. It is good.
    answer: Er
    wrong: Es | Sie
    why: The pronoun follows the gender, and *der Kaffee* is masculine.
  eine-lampe:
    gap: Hier ist ___ Lampe. = Here is a lamp.
    answer: eine
    why: Like most nouns in *-e*, *Lampe* is feminine, so "a" is *eine*.
  das-buch:
    gap: ___ Buch ist gut. = The book is good.
    answer: Das
    why: The noun *Buch* is neuter. No ending shows it, so learn it with the article.
  ein-tisch:
    gap: Das ist ___ Tisch. = That is a table.
    answer: ein
    why: Masculine *Tisch* takes *ein* with no ending.
  flat-big:
    order: The flat is big.
    answer: Die Wohnung ist groß.
    wrong: Der | Das
    why: Feminine *Wohnung* takes *die*. The adjective after *ist* does not change.
  that-book:
    order: That is a book.
    answer: Das ist ein Buch.
    wrong: eine
    why: Neuter nouns such as *Buch* share *ein* with masculine ones.
  lamp-new:
    translate: The lamp is new.
    answer: Die Lampe ist neu.
    why: The final *-e* of *Lampe* points to a feminine noun.
  table-small:
    translate: The table is small.
    answer: Der Tisch ist klein.
    why: Masculine *Tisch* takes *der*, although English thinks of it as "it".
  anna-teacher:
    translate: Anna is a teacher.
    answer: Anna ist Lehrerin. | Anna ist eine Lehrerin.
    why: A woman's job title ends in *-in*, and it normally has no article.
