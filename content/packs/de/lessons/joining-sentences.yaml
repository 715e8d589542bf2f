title: Joining sentences with “und”, “aber”, “denn”
note: |
  Five small words join two sentences without changing the word order of either.

  | Word | Meaning | Example |
  |---|---|---|
  | *und* | and | *Ich koche und du liest.* |
  | *oder* | or | *Kommst du oder bleibst du?* |
  | *aber* | but | *Er ist müde, aber er arbeitet.* |
  | *denn* | because | *Ich esse, denn ich habe Hunger.* |
  | *sondern* | but instead | *Das ist kein Tee, sondern Kaffee.* |

  These words stand between the sentences and do not count as the first element. After them you start counting afresh, with the verb second: *aber ich arbeite heute*, or *aber heute arbeite ich*. When *aber*, *denn* or *sondern* joins two parts, write a comma before it.

  **Unlike English**, German has two words for "but". Use *sondern* when a negative is followed by its correction, and *aber* when both halves are true side by side.

  **Watch out:** *denn* gives a reason, while *dann* means "then". When *dann* comes first, the verb follows it directly.
vocabulary:
  - oder = or
  - aber = but
  - denn = because
  - sondern = but instead
  - bleiben = to stay
  - krank = ill
  - schön = beautiful, lovely
  - Hunger haben = to be hungry
examples:
  - <Ich|I|subject> <bleibe|stay|verb> <zu Hause|at home|place>, <denn|because|connector> <ich|I|subject> <bin|am|verb> <krank|ill|complement>. = I am staying at home because I am ill.
  - <Wir|we|subject> <kommen|come|verb> <nicht|not|negation> <heute|today|time>, <sondern|but instead|connector> <morgen|tomorrow|time>. = We are coming not today but tomorrow.
exercises:
  small-but-lovely:
    choice: Die Wohnung ist klein, ___ sie ist schön. = The flat is small, but it is lovely.
    answer: aber
    wrong: sondern | denn
    why: Both things are true and nothing is corrected, so use *aber*.
  not-bonn:
    choice: Er wohnt nicht in Bonn, ___ in Berlin. = He lives not in Bonn but in Berlin.
    answer: sondern
    wrong: aber | oder
    why: Berlin replaces the denied Bonn, which calls for *sondern*.
  order-after-denn:
    choice: Anna schläft, denn ___. = Anna is sleeping because she is tired.
    answer: sie ist müde
    wrong: ist sie müde | sie müde ist
    why: The word *denn* takes up no position, so subject and verb keep their usual order.
  time-after-aber:
    choice: Heute arbeite ich, aber morgen ___ Zeit. = Today I am working, but tomorrow I have time.
    answer: habe ich
    wrong: ich habe | ich haben
    why: After *aber*, *morgen* is the first element, so the verb comes next.
  tea-or-coffee:
    gap: Möchten Sie Tee ___ Kaffee? = Would you like tea or coffee?
    answer: oder
    why: A choice between two things is joined by *oder*.
  because-hungry:
    gap: Wir kochen, ___ wir haben Hunger. = We are cooking because we are hungry.
    answer: denn
    why: A reason with normal word order is introduced by *denn*.
  no-dog-but-cat:
    gap: Ich habe keinen Hund, ___ eine Katze. = I don't have a dog but a cat instead.
    answer: sondern
    why: The word *kein* is a negative too, and the cat is its correction.
  ill-but-working:
    order: Paul is ill, but he is working.
    answer: Paul ist krank, aber er arbeitet. | Paul ist krank, er arbeitet aber.
    wrong: sondern
    why: There is no negative to correct, and *aber* leaves the order alone.
  not-coming-no-time:
    order: Anna is not coming because she has no time.
    answer: Anna kommt nicht, denn sie hat keine Zeit.
    wrong: dann
    why: The reason follows *denn* as a normal sentence, with *hat* second.
  good-but-expensive:
    translate: The car is good but expensive.
    answer: (Das Auto/Der Wagen) ist gut, aber teuer. | Das Auto ist gut, aber es ist teuer.
    why: The car is both things at once, so "but" is *aber*.
  staying-tired:
    translate: I am staying here because I am tired. (use denn)
    answer: Ich bleibe hier, denn ich bin müde.
    why: After *denn* comes an unchanged sentence, *ich bin müde*.
  cook-and-read:
    translate: I am cooking and he is reading.
    answer: Ich koche und er liest. | Ich koche, und er liest.
    why: Each half keeps its own subject and verb order around *und*.
