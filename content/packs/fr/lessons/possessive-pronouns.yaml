title: "Mine and yours: “le mien”, “le tien”"
note: |
  "Mine", "yours" and "theirs" are two words in French: an article and a possessive. Both agree with the thing that is owned.

  | English | Singular | Plural |
  |---|---|---|
  | mine | *le mien, la mienne* | *les miens, les miennes* |
  | yours (*tu*) | *le tien, la tienne* | *les tiens, les tiennes* |
  | his, hers | *le sien, la sienne* | *les siens, les siennes* |
  | ours | *le nôtre, la nôtre* | *les nôtres* |
  | yours (*vous*) | *le vôtre, la vôtre* | *les vôtres* |
  | theirs | *le leur, la leur* | *les leurs* |

  The article contracts as usual: *à côté du mien*. Note the circumflex, which *notre* and *votre* lack before a noun.

  Simply to say who owns something, you can also use *être à* with a stressed pronoun: *Ce sac est à moi*.

  **Watch out:** as with *son* and *sa*, the owner's gender is irrelevant. *La sienne* is "his" or "hers", said of a feminine thing.
tip: When clinking glasses, say *À la tienne* to a friend or *À la vôtre* to a group. The unspoken noun is *santé*, health, and you are expected to look each person in the eye.
vocabulary:
  - le mien = mine
  - le tien = yours (a friend's)
  - le sien = his, hers
  - le nôtre = ours
  - le vôtre = yours (polite or plural)
  - le leur = theirs
  - un parapluie = an umbrella
  - un verre = a glass
  - une place = a seat
examples:
  - <Ta valise|your suitcase|subject> <est|is|verb> <plus lourde|heavier|complement> <que la mienne|than the mine|detail>. = Your suitcase is heavier than mine.
  - <Prenez|take|verb> <le nôtre|the ours|object>. = Take ours.
exercises:
  take-mine:
    choice: Tu n'as pas de parapluie ? Prends ___. = Don't you have an umbrella? Take mine.
    answer: le mien
    wrong: la mienne | mon
    why: The pronoun replaces masculine *parapluie*.
  his-car:
    choice: Cette voiture est à Paul ? Oui, c'est ___. = Is this car Paul's? Yes, it's his.
    answer: la sienne
    wrong: le sien | la leur
    why: The form agrees with feminine *voiture*, not with Paul.
  our-table:
    choice: Cette table est ___. = This table is ours.
    answer: la nôtre
    wrong: la notre | notre
    why: The pronoun needs both an article and a circumflex.
  next-to-yours:
    choice: Mon bureau est à côté ___. = My office is next to yours.
    answer: du tien
    wrong: de le tien | de tien
    why: The article of *le tien* merges with *de*.
  my-keys:
    gap: Ces clés ? Ce sont les ___. = These keys? They are mine.
    answer: miennes
    why: The noun *clés* is feminine plural.
  their-children:
    gap: Nos enfants jouent avec les ___. = Our children play with theirs.
    answer: leurs
    why: There are several children, so *le leur* becomes *les leurs*.
  her-glass:
    gap: C'est le verre de Léa ? Oui, c'est le ___. = Is it Léa's glass? Yes, it's hers.
    answer: sien
    why: Masculine *verre* gives *le sien*, even with a female owner.
  garden-bigger:
    order: Their garden is bigger than ours.
    answer: Leur jardin est plus grand que le nôtre.
    wrong: notre
    why: With no noun after it, "ours" is *le nôtre*.
  seat-is-mine:
    order: This seat is mine.
    answer: Cette place est à moi.
    wrong: mien
    why: The pattern *être à* takes a stressed pronoun.
  lost-mine:
    translate: I have lost mine. (mon billet)
    answer: J'ai perdu le mien.
    why: One masculine ticket becomes *le mien*.
  here-is-yours:
    translate: Here is yours. (votre clé)
    answer: (Voici/Voilà) la vôtre.
    why: Only the article shows that *clé* is feminine.
  prefer-yours:
    translate: I prefer yours. (tes chaussures)
    answer: Je préfère les tiennes.
    why: Feminine plural shoes belonging to *tu* are *les tiennes*.
