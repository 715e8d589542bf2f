title: Gender with “un”, “uno” and “una”
note: |
  Every Italian noun is masculine or feminine, even when it names a thing. Most nouns in *-o* are masculine and most in *-a* are feminine. Nouns in *-e* can be either, so learn them with their article; those in *-zione* are feminine.

  The word for "a" depends on the gender and on the next sound.

  | Article | Used before | Example |
  |---|---|---|
  | *un* | most masculine nouns | *un libro, un amico* |
  | *uno* | masculine, starting with s + consonant, z, gn or ps | *uno studente, uno zaino* |
  | *una* | feminine, starting with a consonant | *una casa* |
  | *un'* | feminine, starting with a vowel | *un'amica* |

  Gender is a fact about the word rather than the object: nothing makes a book male or a house female. For people, the ending usually follows the person, so a male friend is *un amico*.

  **Watch out:** only the feminine takes an apostrophe. And a few nouns in *-ma* are masculine: *un problema*.
vocabulary:
  - libro = book
  - casa = house, home
  - studente = student (male)
  - zaino = backpack
  - amico = friend (male)
  - amica = friend (female)
  - stazione = station
  - problema = problem
  - gelato = ice cream
  - pizza = pizza
  - treno = train
  - isola = island
examples:
  - <È|it is|verb> <una casa|a house|complement>. = It is a house.
  - <Marco|Marco|subject> <è|is|verb> <uno studente|a student|complement>. = Marco is a student.
exercises:
  a-book:
    choice: È ___ libro. = It is a book.
    answer: un
    wrong: una | uno
    why: The noun *libro* is masculine and starts with an ordinary consonant.
  a-house:
    choice: È ___ casa. = It is a house.
    answer: una
    wrong: un | uno
    why: Like most nouns in *-a*, *casa* is feminine.
  a-backpack:
    choice: È ___ zaino. = It is a backpack.
    answer: uno
    wrong: un | una
    why: A masculine noun that starts with z takes *uno*.
  a-female-friend:
    choice: Anna è ___. = Anna is a friend.
    answer: un'amica
    wrong: uno amica | una amico
    why: Feminine *una* shortens to *un'* before the vowel of *amica*.
  a-station:
    gap: È ___ stazione. = It is a station.
    answer: una
    why: Nouns in *-zione* are feminine, and *uno* is only for masculine nouns.
  a-problem:
    gap: È ___ problema. = It is a problem.
    answer: un
    why: Despite its final *-a*, *problema* is masculine.
  a-student:
    gap: Luca è ___ studente. = Luca is a student.
    answer: uno
    why: Masculine *studente* starts with s plus a consonant.
  friend-from-rome:
    order: Marco is a friend from Rome.
    answer: Marco è un amico di Roma.
    wrong: uno
    why: A masculine noun with a first vowel takes plain *un*.
  pizza-and-gelato:
    order: A pizza and an ice cream.
    answer: Una pizza e un gelato.
    wrong: uno
    why: Feminine *pizza* takes *una*, and masculine *gelato* takes *un*.
  a-train:
    translate: It is a train.
    answer: È un treno.
    why: The verb *è* covers "it is", and *treno* is masculine.
  an-island:
    translate: Capri is an island.
    answer: Capri è un'isola.
    why: Feminine *isola* starts with a vowel, so it takes *un'*.
  book-and-backpack:
    translate: A book and a backpack.
    answer: Un libro e uno zaino.
    why: Both are masculine, but the z of *zaino* calls for *uno*.
