title: “Haben” and the accusative
note: |
  The verb *haben*, "to have", drops its *b* in two forms: *ich habe, du hast, er hat, wir haben, ihr habt, sie haben*.

  The thing that you have, buy or need is the direct object, and German marks it with the **accusative** case. The subject's form, which you already know, is called the nominative.

  | Gender | Subject | Direct object |
  |---|---|---|
  | masculine | *der, ein Hund* | *den, einen Hund* |
  | feminine | *die, eine Katze* | *die, eine Katze* |
  | neuter | *das, ein Auto* | *das, ein Auto* |
  | plural | *die Kinder* | *die Kinder* |

  Only the masculine changes. English does the same with "he" and "him", and German extends it to the articles: *Der Hund ist hier*, but *Ich suche den Hund*.

  **Watch out:** *sein* has no object, because both sides name the same thing. Say *Das ist ein Hund*, but *Ich habe einen Hund*.
vocabulary:
  - haben = to have
  - kaufen = to buy
  - brauchen = to need
  - suchen = to look for
  - der Hund = dog
  - die Katze = cat
  - der Bruder = brother
  - die Schwester = sister
  - der Schlüssel = key
examples:
  - <Ich|I|subject> <habe|have|verb> <einen Bruder|a brother|object>. = I have a brother.
  - <Der Hund|the dog|subject> <sucht|looks for|verb> <die Katze|the cat|object>. = The dog is looking for the cat.
  - <Hast|have|verb> <du|you|subject> <den Schlüssel|the key|object>? = Do you have the key?
exercises:
  einen-hund:
    choice: Ich habe ___ Hund. = I have a dog.
    answer: einen
    wrong: ein | eine
    why: Masculine *Hund* is the object of *haben*, so *ein* becomes *einen*.
  ein-auto:
    choice: Wir kaufen ___ Auto. = We are buying a car.
    answer: ein
    wrong: einen | eine
    why: The car is the object, but neuter articles do not change.
  after-sein:
    choice: Das ist ___ Schlüssel. = That is the key.
    answer: der
    wrong: den | das
    why: The verb *sein* takes no object, so masculine *der* stays as it is.
  anna-hat:
    choice: Anna ___ eine Katze. = Anna has a cat.
    answer: hat
    wrong: habt | hast
    why: The "she" form of *haben* drops the *b*.
  du-hast:
    gap: ___ du Kinder? = Do you have children?
    answer: Hast
    why: With *du*, *haben* loses its *b* before *-st*.
  den-tisch:
    gap: Er kauft ___ Tisch. = He is buying the table.
    answer: den
    why: The table is what he buys, and masculine *der* becomes *den*.
  eine-schwester:
    gap: Paul hat ___ Schwester. = Paul has a sister.
    answer: eine
    why: Feminine *eine* is the same for subject and object.
  looking-for-key:
    order: I am looking for the key.
    answer: Ich suche den Schlüssel. | Den Schlüssel suche ich.
    wrong: der
    why: The verb *suchen* includes "for" and takes a direct object, so use *den*.
  child-has-apple:
    order: The child has an apple.
    answer: Das Kind hat einen Apfel.
    wrong: ein
    why: Masculine *Apfel* is the thing that the child has, so it needs *einen*.
  need-chair:
    translate: I need a chair.
    answer: Ich (brauche/benötige) einen Stuhl.
    why: Masculine *Stuhl* is the object of *brauchen*.
  we-have-cat:
    translate: We have a cat.
    answer: Wir haben eine Katze.
    why: Feminine *Katze* keeps *eine* in the accusative.
  have-brother:
    translate: Do you have a brother? (to one friend)
    answer: Hast du einen Bruder?
    why: The brother is still the object in a question, so he takes *einen*.
