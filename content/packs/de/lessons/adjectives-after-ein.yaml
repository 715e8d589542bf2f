title: Adjective endings after “ein”
note: |
  The word *ein* does not show whether a noun is masculine or neuter, so the adjective does that job. It borrows the *-r* of *der* or the *-s* of *das*.

  | Gender | Subject | Direct object |
  |---|---|---|
  | masculine | *ein guter Wein* | *einen guten Wein* |
  | feminine | *eine gute Idee* | *eine gute Idee* |
  | neuter | *ein gutes Buch* | *ein gutes Buch* |

  The same endings follow *kein* and the possessives. After any of these words, the dative and the plural take *-en*: *mit einem guten Freund, meine neuen Schuhe*.

  With no article at all, the adjective takes the ending that "the" would have had: *frischer Fisch, kaltes Wasser, rote Äpfel, mit kaltem Wasser*. That explains *Guten Morgen* and *Gute Nacht*: they are the objects of an unspoken "I wish you".

  **Watch out:** English "a good wine" tempts you to leave the adjective bare. In *ein guter Wein*, the *-er* is just an ending and does not mean "better".
tip: Before a meal, wish everyone *Guten Appetit*. When you clink glasses, say *Prost* or *Zum Wohl* and look each person in the eye.
vocabulary:
  - der Wein = wine
  - die Idee = idea
  - der Freund = friend
  - das Brot = bread
  - der Tag = day
  - frisch = fresh
examples:
  - <Das|that|subject> <ist|is|verb> <ein guter Wein|a good wine|complement>. = That is a good wine.
  - <Wir|we|subject> <suchen|look for|verb> <ein kleines Haus|a small house|object> <mit einem großen Garten|with a big garden|detail>. = We are looking for a small house with a big garden.
exercises:
  good-wine:
    choice: Das ist ein ___ Wein. = That is a good wine.
    answer: guter
    wrong: gut | gute | guten
    why: The word *ein* hides the gender, so the adjective takes the *-r* of *der Wein*.
  new-phone:
    choice: Anna hat ein ___ Handy. = Anna has a new mobile phone.
    answer: neues
    wrong: neue | neuen
    why: After *ein*, the adjective takes the *-s* of *das Handy*.
  small-town:
    choice: Wir wohnen in einer ___ Stadt. = We live in a small town.
    answer: kleinen
    wrong: kleine | kleiner
    why: The article *einer* already marks the dative, so the adjective takes *-en*.
  fresh-bread:
    choice: Ich esse gern ___ Brot. = I like eating fresh bread.
    answer: frisches
    wrong: frische | frischen
    why: With no article, the adjective shows that *Brot* is neuter.
  nice-day:
    gap: Wir hatten einen ___ Tag. = We had a lovely day. (schön)
    answer: schönen
    why: After masculine accusative *einen*, the adjective also ends in *-en*.
  my-old-shoes:
    gap: Wo sind meine ___ Schuhe? = Where are my old shoes?
    answer: alten
    why: A plural after a possessive takes *-en*.
  little-brother:
    gap: Mein ___ Bruder heißt Max. = My little brother is called Max. (klein)
    answer: kleiner
    why: Like *ein*, *mein* shows no gender, so the adjective adds masculine *-er*.
  need-new-coat:
    order: I need a new coat.
    answer: Ich brauche einen neuen Mantel. | Einen neuen Mantel brauche ich.
    wrong: neuer | ein
    why: The coat is a masculine object, so both words end in *-en*.
  red-apples:
    order: We are buying red apples.
    answer: Wir kaufen rote Äpfel. | Rote Äpfel kaufen wir.
    wrong: roten
    why: With no article, the plural adjective takes the *-e* of *die*.
  good-idea:
    translate: That is a good idea.
    answer: Das ist eine gute Idee.
    why: Before feminine *Idee*, both the article and the adjective end in *-e*.
  old-car:
    translate: He has an old car.
    answer: Er hat (ein altes Auto/einen alten Wagen).
    why: Neuter *Auto* after *ein* needs the ending *-es*.
  good-friend:
    translate: Paul is a good friend.
    answer: Paul ist ein guter Freund.
    why: After *ist* the noun stays nominative, so masculine *Freund* takes *guter*.
