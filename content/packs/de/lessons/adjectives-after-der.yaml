title: Adjective endings after “der”, “die”, “das”
note: |
  An adjective after *sein* never changes: *Der Mantel ist neu*. But **unlike English**, an adjective in front of its noun needs an ending: *der neue Mantel*.

  After "the", the article already shows the gender and case, so the adjective has only two endings, *-e* and *-en*.

  | Gender | Subject | Direct object |
  |---|---|---|
  | masculine | *der neue Mantel* | *den neuen Mantel* |
  | feminine | *die neue Jacke* | *die neue Jacke* |
  | neuter | *das neue Hemd* | *das neue Hemd* |
  | plural | *die neuen Schuhe* | *die neuen Schuhe* |

  In the dative it is always *-en*: *mit dem neuen Mantel, in der neuen Jacke*.

  In short, use *-e* while a singular noun has the article that you learned it with. Once the article changes, or the noun is plural, use *-en*. The same endings follow *dieser* (this) and *jeder* (every).

  **Watch out:** *die* can be feminine or plural, and the endings differ: *die rote Blume*, but *die roten Blumen*.
vocabulary:
  - der Mantel = coat
  - die Jacke = jacket
  - das Hemd = shirt
  - rot = red
  - blau = blue
  - schwarz = black
  - weiß = white
  - der nächste = the next
examples:
  - <Die rote Jacke|the red jacket|subject> <gefällt|pleases|verb> <mir|to me|recipient>. = I like the red jacket.
  - <Wir|we|subject> <nehmen|take|verb> <den nächsten Zug|the next train|object>. = We'll take the next train.
exercises:
  black-coat:
    choice: Der ___ Mantel ist teuer. = The black coat is expensive.
    answer: schwarze
    wrong: schwarz | schwarzer | schwarzen
    why: The article *der* already marks a masculine subject, so the adjective takes only *-e*.
  big-table:
    choice: Wir kaufen den ___ Tisch. = We are buying the big table.
    answer: großen
    wrong: große | großer
    why: The article has changed to *den*, so the adjective ends in *-en*.
  new-shoes:
    choice: Die ___ Schuhe sind schön. = The new shoes are lovely.
    answer: neuen
    wrong: neue | neu
    why: This *die* is plural, which is always followed by *-en*.
  after-sein:
    choice: Die Jacke ist ___. = The jacket is blue.
    answer: blau
    wrong: blaue | blauen
    why: The adjective does not stand before a noun, so it has no ending.
  white-shirt:
    gap: Ich nehme das ___ Hemd. = I'll take the white shirt.
    answer: weiße | weisse
    why: Neuter *das* is unchanged as an object, so the ending stays *-e*.
  small-flat:
    gap: Sie wohnt in der ___ Wohnung. = She lives in the small flat.
    answer: kleinen
    why: Here *der* is the feminine dative, and the dative always takes *-en*.
  next-bus:
    gap: Wann kommt der ___ Bus? = When does the next bus come?
    answer: nächste
    why: The bus is the subject and has its basic article, so the ending is *-e*.
  old-bicycle:
    order: He is coming on the old bicycle.
    answer: Er kommt mit dem alten Fahrrad. | Mit dem alten Fahrrad kommt er.
    wrong: alte
    why: After dative *dem* the adjective ends in *-en*.
  red-flowers:
    order: The red flowers are for you.
    answer: Die roten Blumen sind für dich. | Für dich sind die roten Blumen.
    wrong: rote
    why: The noun *Blumen* is plural, so *die* is followed by *roten*.
  small-dog:
    translate: The small dog is sleeping.
    answer: Der kleine Hund schläft. | Der kleine Hund schläft gerade.
    why: A masculine subject with *der* takes the ending *-e*.
  blue-jacket:
    translate: I am buying the blue jacket.
    answer: Ich kaufe die blaue Jacke. | Ich kaufe mir die blaue Jacke. | Die blaue Jacke kaufe ich. | Ich kaufe gerade die blaue Jacke.
    why: A feminine object looks just like a feminine subject, with *die* and *-e*.
  look-for-coat:
    translate: He is looking for the black coat.
    answer: Er sucht (den/nach dem) schwarzen Mantel. | Er sucht gerade (den/nach dem) schwarzen Mantel.
    why: For a masculine object, both the article and the adjective end in *-en*.
