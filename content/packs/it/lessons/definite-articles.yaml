title: "The definite article: “il”, “lo” and “la”"
note: |
  English has one word for "the". Italian chooses it by the noun's gender and by the sound that comes next, just as it does for "a".

  | Article | Used before | Example |
  |---|---|---|
  | *il* | most masculine nouns | *il treno* |
  | *lo* | masculine, starting with s + consonant, z, gn or ps | *lo studente, lo zaino* |
  | *la* | feminine, starting with a consonant | *la casa* |
  | *l'* | either gender, starting with a vowel | *l'amico, l'acqua* |

  A noun that takes *uno* always takes *lo*.

  Italian has nothing like the English 's. Say "the book of Anna": *il libro di Anna*.

  The article also appears where English has none, such as before a language or a thing in general: *l'italiano* is "Italian", and *la musica* is "music".

  **Watch out:** s followed by a vowel is an ordinary consonant, so it is *il sale* but *lo studente*. And *lo* is never feminine: *la stazione*.
vocabulary:
  - acqua = water
  - sale = salt (masculine)
  - zucchero = sugar
  - zio = uncle
  - chiave = key (feminine)
  - albergo = hotel
  - macchina = car
  - lì = there
examples:
  - <Lo zaino|the backpack|subject> <è|is|verb> <qui|here|place>. = The backpack is here.
  - <È|it is|verb> <la casa di Anna|the house of Anna|complement>. = It is Anna's house.
exercises:
  the-train:
    choice: ___ treno è qui. = The train is here.
    answer: Il
    wrong: Lo | La
    why: Masculine *treno* starts with an ordinary consonant.
  the-student:
    choice: ___ studente è di Roma. = The student is from Rome.
    answer: Lo
    wrong: Il | L'
    why: A masculine noun starting with s plus a consonant takes *lo*.
  the-station:
    choice: ___ stazione è lì. = The station is there.
    answer: La
    wrong: Lo | Il
    why: The noun *stazione* is feminine, so its first letters do not call for *lo*.
  the-water:
    choice: ___ è qui. = The water is here.
    answer: L'acqua
    wrong: La acqua | Il acqua
    why: Before a vowel, the article shortens to *l'*.
  the-sugar:
    gap: ___ zucchero è lì. = The sugar is there.
    answer: Lo
    why: Masculine *zucchero* starts with z.
  the-salt:
    gap: ___ sale è qui. = The salt is here.
    answer: Il
    why: In *sale* a vowel follows the s, so the usual *il* applies.
  the-key:
    gap: È ___ chiave di Luca. = It is Luca's key.
    answer: la
    why: The noun *chiave* is one of the feminine nouns in *-e*.
  annas-uncle:
    order: He is Anna's uncle.
    answer: È lo zio di Anna.
    wrong: il
    why: The z of *zio* calls for *lo*, and Anna follows with *di*.
  marcos-car:
    order: Marco's car is here.
    answer: La macchina di Marco è qui. | È qui la macchina di Marco.
    wrong: il
    why: Italian says "the car of Marco", and *macchina* is feminine.
  the-hotel:
    translate: The hotel is here.
    answer: (L'albergo/L'hotel) è (qui/qua).
    why: The first vowel of *albergo* calls for *l'*.
  lucas-book:
    translate: It is Luca's book.
    answer: È il libro di Luca.
    why: The thing comes first with its article, then *di* and the owner.
  the-backpack:
    translate: The backpack is there.
    answer: Lo zaino è (lì/là).
    why: Since it is *uno zaino*, it is also *lo zaino*.
