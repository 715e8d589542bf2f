title: Making nouns plural
note: |
  Most nouns add *-s*, as in English. **Unlike English**, the article turns plural too: *o* and *a* become *os* and *as*, while *um* and *uma* become *uns* and *umas*, "some". The last letters of the singular tell you which ending the noun itself needs.

  | Ending | Change | Example |
  |---|---|---|
  | vowel | add *-s* | *casa, casas* |
  | *-r*, *-z* | add *-es* | *mulher, mulheres* |
  | *-m* | becomes *-ns* | *homem, homens* |
  | *-al* | becomes *-ais* | *animal, animais* |
  | stressed *-el* | becomes *-éis* | *hotel, hotéis* |
  | *-ão* | usually *-ões* | *estação, estações* |

  A mixed group takes the masculine plural, so *os amigos* can include women, while *as amigas* are all women.

  **Watch out:** a few everyday words in *-ão* go their own way. Learn *o pão, os pães* and *o irmão, os irmãos*. And a plural subject needs a plural verb: *Os professores são de Natal*.
vocabulary:
  - a mulher = the woman
  - o homem = the man
  - o animal = the animal
  - o hotel = the hotel
  - o hospital = the hospital
  - o pão = the bread, the bread roll
  - o irmão = the brother
  - o limão = the lime
  - a flor = the flower
examples:
  - <As mulheres|the women|subject> <são|are|verb> <professoras|teachers|complement>. = The women are teachers.
  - <Os homens|the men|subject> <são|are|verb> <irmãos|brothers|complement>. = The men are brothers.
exercises:
  as-cidades:
    choice: ___ cidades = the cities
    answer: as
    wrong: a | os
    why: The noun is feminine and plural, so the article must be both.
  hoteis:
    choice: os ___ = the hotels
    answer: hotéis
    wrong: hotels | hoteles
    why: A stressed *-el* turns into *-éis*.
  paes:
    choice: os ___ = the bread rolls
    answer: pães
    wrong: pãos | pões
    why: The noun *pão* is one of the few that change *-ão* to *-ães*.
  viagens:
    choice: as ___ = the trips
    answer: viagens
    wrong: viagems | viagemes
    why: A final *-m* becomes *-n* before the plural *-s*.
  flores:
    gap: São ___. = They are flowers. (flor)
    answer: flores
    why: A noun in *-r* adds *-es*.
  limoes:
    gap: São ___. = They are limes. (limão)
    answer: limões
    why: Like most nouns in *-ão*, *limão* changes to *-ões*.
  hospitais:
    gap: os ___ de São Paulo = the hospitals of São Paulo
    answer: hospitais
    why: The ending *-al* loses its *l* and becomes *-ais*.
  men-dentists:
    order: The men are dentists.
    answer: Os homens são dentistas.
    wrong: o | é
    why: The article, both nouns and the verb all show the plural.
  they-the-teachers:
    order: They are the teachers. (all women)
    answer: Elas são as professoras. | As professoras são elas.
    wrong: os
    why: A group of women takes the feminine plural *as*.
  the-animals:
    translate: the animals
    answer: os (animais/bichos)
    why: Masculine *o* becomes *os*, and *-al* becomes *-ais*.
  we-brothers:
    translate: We are brothers.
    answer: (Nós) somos irmãos. | A gente é (irmão/irmãos).
    why: Unlike most nouns in *-ão*, *irmão* simply adds *-s*.
  women-from-salvador:
    translate: The women are from Salvador.
    answer: As mulheres são de Salvador.
    why: The noun *mulher* ends in *-r* and adds *-es*; the article and verb follow it into the plural.
