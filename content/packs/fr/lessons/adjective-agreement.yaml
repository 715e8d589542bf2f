title: Making adjectives agree
note: |
  A French adjective matches its noun in gender and number. Add *-e* for the feminine and *-s* for the plural.

  | Gender | Singular | Plural |
  |---|---|---|
  | Masculine | *petit* | *petits* |
  | Feminine | *petite* | *petites* |

  The added *-e* wakes up a silent consonant: you hear the final *t* in *petite* but not in *petit*.

  An adjective that already ends in an unaccented *-e*, such as *rouge*, is the same for both genders. Some endings change more.

  | Masculine | Feminine | English |
  |---|---|---|
  | *heureux* | *heureuse* | happy |
  | *sportif* | *sportive* | sporty |
  | *italien* | *italienne* | Italian |
  | *cher* | *chère* | expensive |
  | *blanc* | *blanche* | white |

  A mixed group takes the masculine plural, and a masculine form in *-s* or *-x* adds nothing: *Ils sont heureux*.

  **Watch out:** English adjectives never change, so it is easy to forget agreement when *être* separates the adjective from its noun. It still applies: *La maison est grande*.
vocabulary:
  - petit = small
  - grand = big, tall
  - rouge = red
  - vert = green
  - blanc = white
  - heureux = happy
  - sportif = sporty
  - italien = Italian
  - cher = expensive
  - fermé = closed
  - la porte = the door
examples:
  - <La maison|the house|subject> <est|is|verb> <grande|big|complement>. = The house is big.
  - <Les magasins|the shops|subject> <sont|are|verb> <fermés|closed|complement>. = The shops are closed.
exercises:
  small-car:
    choice: La voiture est ___. = The car is small.
    answer: petite
    wrong: petit | petites
    why: One feminine noun, *la voiture*, adds *-e* to the adjective.
  happy-marie:
    choice: Marie est ___. = Marie is happy.
    answer: heureuse
    wrong: heureux | heureuses
    why: The ending *-eux* becomes *-euse* for a woman.
  tall-pair:
    choice: Léa et Paul sont ___. = Léa and Paul are tall.
    answer: grands
    wrong: grandes | grand
    why: A mixed group takes the masculine plural.
  white-door:
    choice: La porte est ___. = The door is white.
    answer: blanche
    wrong: blanc | blance
    why: The noun *porte* is feminine, and *blanc* has the irregular feminine *blanche*.
  italian-woman:
    gap: Elle est ___. = She is Italian.
    answer: italienne
    why: Adjectives in *-ien* double the *n* before the feminine *-e*.
  green-doors:
    gap: Les portes sont ___. = The doors are green.
    answer: vertes
    why: A feminine plural noun adds both *-e* and *-s* to *vert*.
  red-house:
    gap: La maison est ___. = The house is red.
    answer: rouge
    why: Since *rouge* already ends in *-e*, the feminine adds nothing.
  station-closed:
    order: The station is closed.
    answer: La gare est fermée.
    wrong: fermé
    why: An accented *é* still needs the extra *-e* for feminine *gare*.
  very-sporty:
    order: They are very sporty.
    answer: Elles sont très sportives.
    wrong: sportifs
    why: With *elles*, *-if* changes to *-ive* and takes an *-s*.
  she-french:
    translate: She is French.
    answer: Elle est française.
    why: The feminine *-e* makes the *s* of *français* sound as "z".
  tickets-expensive:
    translate: The tickets are expensive.
    answer: Les (billets/tickets) (sont chers/coûtent cher). | Les places sont chères.
    why: Masculine plural *billets* adds only *-s* to *cher*.
  houses-small:
    translate: The houses are small.
    answer: Les maisons sont petites.
    why: The adjective agrees with feminine plural *maisons* across the verb.
