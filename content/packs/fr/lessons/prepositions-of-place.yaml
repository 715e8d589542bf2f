title: Saying where things are
note: |
  French prepositions of place come in two kinds. Simple ones go straight before the noun. The others are phrases that end in *de*.

  | Simple | With de |
  |---|---|
  | *dans* (in, inside) | *à côté de* (next to) |
  | *sur* (on) | *en face de* (opposite) |
  | *sous* (under) | *près de* (near) |
  | *devant* (in front of) | *loin de* (far from) |
  | *derrière* (behind) | *à gauche de* (to the left of) |
  | *entre* (between) | *à droite de* (to the right of) |

  That final *de* contracts as usual: *à côté du lit*, *en face des magasins*.

  French does not always picture a place as English does. You are *dans le train* and *dans le bus*, because you are inside them, but *sur la photo*.

  **Watch out:** *en face de* looks like "in front of" but means facing, often across a street. "In front of" is *devant*, which takes no *de*.
tip: In a French building, street level is *le rez-de-chaussée*, marked RC or 0 in the lift. *Le premier étage* is one flight up.
vocabulary:
  - sur = on
  - sous = under
  - devant = in front of
  - derrière = behind
  - entre = between
  - à côté de = next to
  - en face de = opposite
  - loin de = far from
  - à gauche de = to the left of
  - à droite de = to the right of
  - le lit = the bed
  - la poste = the post office
  - la pharmacie = the pharmacy
examples:
  - <Le chat|the cat|subject> <dort|sleeps|verb> <sous la table|under the table|place>. = The cat is sleeping under the table.
  - <La poste|the post office|subject> <est|is|verb> <à côté du cinéma|at side of the cinema|place>. = The post office is next to the cinema.
exercises:
  under-bed:
    choice: Tes chaussures sont ___ le lit. = Your shoes are under the bed.
    answer: sous
    wrong: sur | dans
    why: Under is *sous*, with an "oo" sound. The similar *sur* means "on".
  in-front-of-station:
    choice: J'attends ___ la gare. = I am waiting in front of the station.
    answer: devant
    wrong: devant de | avant
    why: Although English has "of", *devant* goes straight before the noun.
  next-to-park:
    choice: Il habite à côté ___ parc. = He lives next to the park.
    answer: du
    wrong: au | de le
    why: The phrase ends in *de*, which merges with *le*.
  on-train:
    choice: Nous sommes ___ le train. = We are on the train.
    answer: dans
    wrong: sous | à
    why: Passengers are inside the train, so French uses *dans*.
  behind-house:
    gap: Le jardin est ___ la maison. = The garden is behind the house.
    answer: derrière
    why: This is a simple preposition, so no *de* follows it.
  between:
    gap: La pharmacie est ___ la banque et la poste. = The pharmacy is between the bank and the post office.
    answer: entre
    why: Two landmarks joined by *et* follow *entre*.
  opposite-museum:
    gap: Le café est en ___ du musée. = The café is opposite the museum.
    answer: face
    why: The two buildings face each other, which is *en face de*.
  left-of-door:
    order: The toilets are to the left of the door.
    answer: Les toilettes sont à gauche de la porte.
    wrong: droite
    why: The phrase *à gauche de* has no article before *gauche*.
  far-from-shops:
    order: We live far from the shops.
    answer: Nous habitons loin des magasins.
    wrong: de | les
    why: The *de* of *loin de* merges with *les* into *des*.
  keys-on-table:
    translate: The keys are on the table.
    answer: Les (clés/clefs) sont sur la table.
    why: Something resting on a surface is *sur* it.
  passport-in-bag:
    translate: My passport is in my bag.
    answer: Mon passeport est dans mon sac.
    why: Being inside a container takes *dans*.
  hotel-next-to-station:
    translate: The hotel is next to the station.
    answer: L'hôtel (est/se trouve) à côté de la gare.
    why: English "next to" ends in *de* in French, and *la* does not contract.
