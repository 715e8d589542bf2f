title: Participles as adjectives
note: |
  Both German participles can stand before a noun, where they take normal adjective endings.

  | Participle | Meaning | Example |
  |---|---|---|
  | present: infinitive + *d* | active, still going on | *kochendes Wasser* (boiling water) |
  | past | finished, usually passive | *ein gekochtes Ei* (a boiled egg) |

  Written German goes further and packs a whole relative clause in front of the noun. *Das Paket, das gestern geliefert wurde* becomes *das gestern gelieferte Paket*. The participle stands directly before the noun, with its details ahead of it.

  **Unlike English**, which says "the parcel delivered yesterday", this can separate an article from its noun by many words: *die seit einer Stunde auf den Zug wartenden Leute*. To read such a phrase, find the noun that belongs to the article, then work backwards from the participle.

  **Watch out:** the present participle never forms a tense. "The sleeping child" is *das schlafende Kind*, but "the child is sleeping" is still *Das Kind schläft*.
vocabulary:
  - steigen = to rise
  - lachen = to laugh
  - bestellen = to order
  - schließen, geschlossen = to close, closed
  - gebraucht = used, second-hand
  - der Preis = price
  - das Ei = egg
  - die Ware = goods
examples:
  - <Die steigenden Preise|the rising prices|subject> <sind|are|verb> <ein Problem|a problem|complement>. = The rising prices are a problem.
  - <Das gestern gelieferte Paket|the yesterday delivered parcel|subject> <ist|is|verb> <für dich|for you|complement>. = The parcel delivered yesterday is for you.
exercises:
  playing-children:
    choice: Ich höre die ___ Kinder. = I can hear the children who are playing.
    answer: spielenden
    wrong: gespielten | spielende
    why: The children are doing it now, so use the present participle, with plural *-en* after *die*.
  stolen-bicycle:
    choice: Die Polizei hat das ___ Fahrrad gefunden. = The police have found the stolen bicycle.
    answer: gestohlene
    wrong: stehlende | gestohlen
    why: The stealing was done to the bicycle, so use the past participle, with *-e* after *das*.
  boiled-egg:
    choice: Ich hätte gern ein ___ Ei. = I would like a boiled egg.
    answer: gekochtes
    wrong: kochendes | gekochte
    why: The boiling is finished, and neuter *Ei* after *ein* needs *-es*.
  no-progressive:
    choice: The prices are rising.
    answer: Die Preise steigen.
    wrong: Die Preise sind steigen. | Die Preise steigend.
    why: An action in progress is the plain present tense, with no participle.
  laughing-man:
    gap: Auf dem Foto ist ein ___ Mann. = There is a laughing man in the photo.
    answer: lachender
    why: Add *d* to *lachen*, then the masculine *-er* that follows *ein*.
  ordered-goods:
    gap: Die am Montag ___ Ware ist angekommen. = The goods ordered on Monday have arrived. (bestellen)
    answer: bestellte
    why: The participle agrees with feminine singular *die Ware*, despite the words in between.
  closed-door:
    gap: Wir standen vor einer ___ Tür. = We stood in front of a closed door. (schließen)
    answer: geschlossenen
    why: The participle *geschlossen* already ends in *-en* and still adds the dative *-en*.
  built-house:
    order: We are buying the house built in 1920.
    answer: Wir kaufen das 1920 gebaute Haus. | Das 1920 gebaute Haus kaufen wir.
    wrong: bauende
    why: The year and the participle both stand between the article and the noun.
  recommended-restaurant:
    order: Where is the restaurant recommended by Anna?
    answer: Wo ist das von Anna empfohlene Restaurant?
    wrong: empfohlen
    why: The detail *von Anna* comes first, then the participle with its ending, then the noun.
  sleeping-cat:
    translate: I see a sleeping cat.
    answer: Ich sehe eine schlafende Katze.
    why: The present participle *schlafend* takes the feminine ending *-e*.
  reserved-table:
    translate: Where is the reserved table?
    answer: Wo (ist/steht) der reservierte Tisch?
    why: The past participle *reserviert* takes *-e* after *der*.
  used-car:
    translate: He is buying a used car.
    answer: Er kauft (ein gebrauchtes Auto/einen gebrauchten Wagen/einen Gebrauchtwagen). | Er kauft sich (ein gebrauchtes Auto/einen Gebrauchtwagen). | Er kauft gerade (ein gebrauchtes Auto/einen gebrauchten Wagen/einen Gebrauchtwagen).
    why: The participle *gebraucht* takes *-es* between *ein* and a neuter noun.
