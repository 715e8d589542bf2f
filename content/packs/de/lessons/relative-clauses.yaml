title: Relative clauses
note: |
  A relative clause describes a noun: *der Mann, der hier wohnt*. It is set off by commas and its verb goes last. The pronoun for "who", "which" or "that" looks like the article, except in the dative plural and in the words for "whose", *dessen* and *deren*.

  | Noun | Subject, direct object | Dative |
  |---|---|---|
  | masculine | *der, den* | *dem* |
  | feminine | *die, die* | *der* |
  | neuter | *das, das* | *dem* |
  | plural | *die, die* | *denen* |

  Choose it in two steps. Its **gender and number** come from the noun that it describes. Its **case** comes from its job inside the relative clause: *der Mann, den ich kenne*, but *der Mann, dem ich helfe*.

  A preposition stands in front of the pronoun and decides its case: *die Stadt, in der ich wohne*. It cannot be left at the end as it can in English.

  **Watch out:** English often drops the pronoun, as in "the film I saw". German never does: *der Film, den ich gesehen habe*.
tip: The phrases *mein Freund* and *meine Freundin* often mean a boyfriend or girlfriend. To make clear that someone is just a friend, say *ein Freund von mir* or *eine Freundin von mir*.
vocabulary:
  - der Mann = man
  - die Frau = woman
  - die Leute = people
  - der Kollege, die Kollegen = colleague, colleagues
  - das Restaurant = restaurant
  - helfen, geholfen = to help, helped
  - empfehlen, empfohlen = to recommend, recommended
examples:
  - <Das|that|subject> <ist|is|verb> <der Film|the film|complement>, <den|which|object> <ich|I|subject> <gesehen habe|have seen|verb>. = That is the film I saw.
  - <Die Stadt|the city|subject>, <in der|in which|place> <ich|I|subject> <wohne|live|verb>, <ist|is|verb> <klein|small|complement>. = The town I live in is small.
exercises:
  man-who-lives:
    choice: Ich kenne den Mann, ___ hier wohnt. = I know the man who lives here.
    answer: der
    wrong: den | wer
    why: Inside the relative clause the man is the subject of *wohnt*, so the pronoun is *der*.
  wine-you-bought:
    choice: Der Wein, ___ du gekauft hast, ist gut. = The wine you bought is good.
    answer: den
    wrong: der | das
    why: Masculine *Wein* is the object of *gekauft hast*.
  colleagues-with:
    choice: Die Kollegen, mit ___ ich arbeite, sind nett. = The colleagues I work with are nice.
    answer: denen
    wrong: den | die
    why: After *mit* comes the dative, whose plural relative pronoun is *denen*.
  woman-i-helped:
    choice: Das ist die Frau, ___ ich geholfen habe. = That is the woman I helped.
    answer: der
    wrong: die | dem
    why: The verb *helfen* takes the dative, and the feminine dative is *der*.
  restaurant-recommended:
    gap: Wo ist das Restaurant, ___ Anna empfohlen hat? = Where is the restaurant that Anna recommended?
    answer: das | welches
    why: The pronoun refers to neuter *Restaurant*, so it is *das* with one s.
  house-in-which:
    gap: Das Haus, in ___ wir wohnen, ist alt. = The house we live in is old.
    answer: dem | welchem
    why: A location after *in* is dative, and *Haus* is neuter.
  people-who:
    gap: Ich mag Leute, ___ pünktlich sind. = I like people who are punctual.
    answer: die | welche
    why: Plural *Leute* is the subject of the relative clause.
  bus-to-station:
    order: That is the bus that goes to the station.
    answer: Das ist der Bus, der zum Bahnhof fährt.
    wrong: den
    why: The bus is the subject of the relative clause, and *fährt* goes last.
  letter-waiting:
    order: Here is the letter I am waiting for.
    answer: Hier ist der Brief, auf den ich warte. | Der Brief, auf den ich warte, ist hier.
    wrong: dem
    why: The preposition of *warten auf* moves in front of the accusative pronoun.
  book-reading:
    translate: That is the book I am reading.
    answer: Das ist das Buch, (das/welches) ich lese. | Das ist das Buch, (das/welches) ich gerade lese.
    why: English drops "that", but German needs the neuter pronoun *das*.
  sister-in-berlin:
    translate: I have a sister who lives in Berlin.
    answer: Ich habe eine Schwester, (die/welche) in Berlin (wohnt/lebt).
    why: The feminine subject pronoun is *die*, and the verb follows the place.
  key-i-need:
    translate: That is the key I need.
    answer: Das ist der Schlüssel, (den/welchen) ich (brauche/benötige).
    why: The key is the object of *brauche*, so masculine *der* becomes *den*.
