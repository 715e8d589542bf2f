title: The past perfect with “nachdem” and “bevor”
note: |
  To step further back from a story in the past, English says "had done". German builds the same tense by taking the perfect and putting its helping verb into the simple past.

  | Perfect | Past perfect |
  |---|---|
  | *ich habe gegessen* | *ich hatte gegessen* |
  | *wir haben bezahlt* | *wir hatten bezahlt* |
  | *er ist gegangen* | *er war gegangen* |
  | *sie sind angekommen* | *sie waren angekommen* |

  It is most common after *nachdem*, "after". The earlier event is in the past perfect and the later one in the ordinary past: *Nachdem wir gegessen hatten, gingen wir spazieren*. With *bevor*, "before", both clauses can have the same tense. Both words send the verb to the end.

  **Unlike English** "after" and "before", these words only introduce clauses. In front of a noun, use *nach* and *vor*: *nach dem Essen*.

  **Watch out:** English always uses "had", but verbs that take *sein* need *war*: *Der Zug war schon abgefahren*.
vocabulary:
  - nachdem = after (with a clause)
  - bevor = before (with a clause)
  - noch nie = never before
  - das Essen = meal, food
  - beginnen, begonnen = to begin, begun
  - anrufen, rief an = to phone, phoned
  - frühstücken = to have breakfast
examples:
  - <Nachdem|after|connector> <wir|we|subject> <gegessen hatten|had eaten|verb>, <gingen|went|verb> <wir|we|subject> <ins Kino|to the cinema|place>. = After we had eaten, we went to the cinema.
  - <Der Zug|the train|subject> <war|was|verb> <schon|already|time> <abgefahren|departed|verb>. = The train had already left.
exercises:
  film-had-begun:
    choice: Als wir kamen, ___ der Film schon begonnen. = When we came, the film had already begun.
    answer: hatte
    wrong: war | hätte
    why: The verb *beginnen* takes *haben*, so the earlier event has *hatte*.
  had-fallen-asleep:
    choice: Die Kinder ___ schon eingeschlafen. = The children had already fallen asleep.
    answer: waren
    wrong: hatten | haben
    why: The verb *einschlafen* takes *sein*, so English "had" becomes *waren*.
  after-clause:
    choice: ___ er bezahlt hatte, ging er. = After he had paid, he left.
    answer: Nachdem
    wrong: Nach | Bevor
    why: A whole clause follows, so "after" is the conjunction *nachdem*.
  before-noun:
    choice: ___ dem Essen hatten wir Tennis gespielt. = Before the meal we had played tennis.
    answer: Vor
    wrong: Bevor | Nachdem
    why: Only a noun follows, so "before" is the preposition *vor*.
  had-not-breakfasted:
    gap: Ich hatte Hunger, weil ich nicht gefrühstückt ___. = I was hungry because I hadn't had breakfast.
    answer: hatte
    why: The missed breakfast came before the hunger, and *frühstücken* takes *haben*.
  had-arrived:
    gap: Nachdem Anna angekommen ___, rief sie uns an. = After Anna had arrived, she called us.
    answer: war
    why: Arriving takes *sein*, whose past form closes the clause.
  before-he-went:
    gap: Er trank einen Tee, ___ er ins Bett ging. = He drank a tea before he went to bed.
    answer: bevor | ehe
    why: Here "before" introduces a clause with its own subject and verb.
  had-lost-key:
    order: She had lost her key.
    answer: Sie hatte ihren Schlüssel verloren. | Ihren Schlüssel hatte sie verloren.
    wrong: war
    why: A verb with a direct object uses *hatte*, and the participle goes last.
  after-cooked:
    order: After Paul had cooked, we came. (begin with "after")
    answer: Nachdem Paul gekocht hatte, kamen wir.
    wrong: Nach
    why: The helping verb ends the first clause, and the main verb follows the comma.
  had-already-gone:
    translate: He had already gone.
    answer: Er war (schon/bereits) (gegangen/weggegangen/gefahren/weggefahren). | Er war (schon/bereits) (weg/fort).
    why: The perfect is *ist gegangen*, so the past perfect is *war gegangen*.
  had-forgotten-book:
    translate: I had forgotten the book.
    answer: Ich hatte das Buch vergessen. | Das Buch hatte ich vergessen.
    why: Change *habe* to *hatte* and leave the participle as it is.
  had-reserved:
    translate: We had reserved a table.
    answer: Wir hatten einen Tisch (reserviert/bestellt/gebucht).
    why: The verb *reservieren* takes *haben*, which becomes *hatten* with *wir*.
