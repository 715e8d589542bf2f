title: Where and where to with “in”, “an”, “auf”
note: |
  Nine prepositions take either case: *in, an* (at, on the side of), *auf* (on top of), *über* (above), *unter* (under), *vor* (in front of), *hinter* (behind), *neben* (next to) and *zwischen* (between).

  Use the **dative** for a location, answering *wo?* Use the **accusative** for a destination, answering *wohin?*

  | Wo? (dative) | Wohin? (accusative) |
  |---|---|
  | *Ich bin in der Küche.* | *Ich gehe in die Küche.* |
  | *Es liegt auf dem Tisch.* | *Ich lege es auf den Tisch.* |
  | *Wir sind im Kino.* | *Wir gehen ins Kino.* |

  The short forms are *im* for *in dem*, *ins* for *in das*, *am* for *an dem* and *ans* for *an das*.

  English makes the same contrast with "in" and "into". Verbs help too: *legen* and *stellen* put things somewhere, while *liegen* and *stehen* say where they are.

  **Watch out:** movement alone is not enough. Children running around *im Park* stay in one location, so it is dative.
vocabulary:
  - auf = on, onto
  - an = at, on (a wall)
  - unter = under
  - neben = next to
  - vor = in front of
  - liegen = to lie
  - legen = to lay, to put down flat
  - stehen = to stand
  - stellen = to put upright
  - die Küche = kitchen
  - das Kino = cinema
  - das Bett = bed
  - der Garten = garden
examples:
  - <Das Handy|the phone|subject> <liegt|lies|verb> <auf dem Tisch|on the table|place>. = The phone is on the table.
  - <Ich|I|subject> <lege|lay|verb> <das Handy|the phone|object> <auf den Tisch|onto the table|place>. = I put the phone on the table.
exercises:
  cat-under-bed:
    choice: Die Katze schläft unter ___ Bett. = The cat is sleeping under the bed.
    answer: dem
    wrong: das | den
    why: The sentence says where the cat is, so neuter *Bett* is dative.
  key-onto-table:
    choice: Ich lege den Schlüssel auf ___ Tisch. = I put the key on the table.
    answer: den
    wrong: dem | der
    why: The table is the key's destination, which needs the accusative.
  to-cinema:
    choice: Wir gehen heute ___ Kino. = We are going to the cinema today.
    answer: ins
    wrong: im | am
    why: The cinema is where you are heading, so use *ins*, short for *in das*.
  dancing-kitchen:
    choice: Wir sind zu Hause und tanzen in ___ Küche. = We are at home, dancing in the kitchen.
    answer: der
    wrong: die | dem
    why: The dancing stays inside the kitchen, so it is a location in the dative.
  in-front-of-house:
    gap: Das Auto steht vor ___ Haus. = The car is in front of the house.
    answer: dem
    why: The verb *stehen* describes a position, which takes the dative.
  lamp-next-to-bed:
    gap: Stell die Lampe neben ___ Bett! = Put the lamp next to the bed!
    answer: das
    why: With *stellen* the lamp moves to a new spot, so *Bett* is accusative.
  book-lies:
    gap: Das Buch ___ auf dem Stuhl. = The book is on the chair. (liegen or legen)
    answer: liegt
    why: The dative *dem Stuhl* shows a location, which goes with *liegen*.
  children-into-garden:
    order: The children are going into the garden.
    answer: Die Kinder gehen in den Garten. | In den Garten gehen die Kinder.
    wrong: dem
    why: English "into" is *in* with the accusative.
  wait-at-station:
    order: I am waiting at the station.
    answer: Ich warte am Bahnhof. | Am Bahnhof warte ich.
    wrong: ans
    why: Waiting happens in one location, so use *am*, short for *an dem*.
  he-in-kitchen:
    translate: He is in the kitchen.
    answer: Er ist in der Küche.
    why: For a location, feminine *die Küche* becomes dative *der Küche*.
  into-kitchen:
    translate: I am going into the kitchen.
    answer: Ich gehe in die Küche. | Ich gehe gerade in die Küche.
    why: The kitchen is your destination, so it has accusative *die*.
  play-in-park:
    translate: We are playing in the park.
    answer: Wir spielen (im/in dem) Park. | Im Park spielen wir. | Wir spielen gerade im Park.
    why: You stay within the park while you play, so it is dative.
