title: “Mit”, “zu” and the dative
note: |
  The prepositions *aus* (out of, from), *bei* (at someone's place), *mit* (with), *nach* (after), *seit* (since), *von* (from) and *zu* (to) are always followed by a third case, the **dative**.

  | Gender | The | A |
  |---|---|---|
  | masculine | *mit dem Bus* | *mit einem Bus* |
  | feminine | *mit der Katze* | *mit einer Katze* |
  | neuter | *mit dem Auto* | *mit einem Auto* |
  | plural | *mit den Kindern* | *mit Kindern* |

  Possessives take the same endings: *meinem, meiner, meinen*. A plural noun adds *-n* unless it already ends in *-n* or *-s*.

  Four pairs usually merge: *zu dem* becomes *zum*, *zu der* becomes *zur*, *bei dem* becomes *beim* and *von dem* becomes *vom*.

  **Unlike English**, "to" is *zu* for people and buildings but *nach* for towns and most countries. "By bus" is "with the bus".

  **Watch out:** in the dative, *der* is feminine. Masculine *der Bus* must become *mit dem Bus*.
tip: German stations have no ticket barriers, but inspectors check on board and charge at least 60 euros if you have no valid ticket. In some cities a paper ticket must also be stamped before you travel.
vocabulary:
  - mit = with, by (transport)
  - zu = to (a person or building)
  - nach = to (a town or country), after
  - bei = at the home of
  - von = from, of
  - der Bahnhof = railway station
  - die Schule = school
  - die Arbeit = work
  - das Fahrrad = bicycle
examples:
  - <Ich|I|subject> <fahre|ride|verb> <mit dem Fahrrad|with the bicycle|detail> <zur Arbeit|to the work|place>. = I cycle to work.
  - <Anna|Anna|subject> <wohnt|lives|verb> <bei ihren Eltern|at her parents'|place>. = Anna lives with her parents.
exercises:
  by-bus:
    choice: Ich fahre mit ___ Bus. = I go by bus.
    answer: dem
    wrong: der | den
    why: After *mit*, masculine *der* becomes dative *dem*.
  after-work:
    choice: Nach ___ Arbeit kaufe ich ein. = After work I do the shopping.
    answer: der
    wrong: die | dem
    why: The preposition *nach* takes the dative, where feminine *die* becomes *der*.
  to-berlin:
    choice: Wir fahren ___ Berlin. = We are going to Berlin.
    answer: nach
    wrong: zu | zum
    why: Travel to a town uses *nach*.
  with-children:
    choice: Er spielt mit ___. = He is playing with the children.
    answer: den Kindern
    wrong: die Kinder | den Kinder
    why: In the dative plural the article is *den* and the noun adds *-n*.
  to-school:
    gap: Die Kinder gehen ___ Schule. = The children go to school. (zu and the article in one word)
    answer: zur
    why: Feminine *Schule* gives *zu der*, which merges into *zur*.
  from-father:
    gap: Das Buch ist von ___ Vater. = The book is from my father.
    answer: meinem
    why: After *von*, a masculine possessive ends in *-em*, like *dem*.
  at-sisters:
    gap: Paul wohnt bei ___ Schwester. = Paul lives at his sister's.
    answer: seiner
    why: After *bei*, feminine *Schwester* needs the dative ending *-er*.
  to-station:
    order: How do I get to the station?
    answer: Wie komme ich zum Bahnhof?
    wrong: zur | nach
    why: A building takes *zu*, and masculine *zu dem* merges into *zum*.
  with-dog:
    order: She is playing with a dog.
    answer: Sie spielt mit einem Hund.
    wrong: einen | ein
    why: The preposition *mit* decides the case, so the article is dative *einem*.
  by-train:
    translate: We are going by train.
    answer: Wir fahren mit (dem Zug/der Bahn). | Wir fahren (Zug/Bahn). | Wir nehmen den Zug. | Wir reisen mit (dem Zug/der Bahn). | Wir nehmen die Bahn.
    why: German travels "with the train", and masculine *Zug* takes *dem*.
  with-mother:
    translate: I am speaking with my mother.
    answer: Ich (spreche/rede) mit meiner Mutter. | Ich (spreche/rede) gerade mit meiner Mutter.
    why: After *mit*, *meine Mutter* becomes *meiner Mutter*.
  by-car:
    translate: He is coming by car.
    answer: Er kommt mit dem (Auto/Wagen).
    why: Neuter *das Auto* becomes *dem Auto* after *mit*.
