title: “Obwohl”, “trotzdem” and “deshalb”
note: |
  German can link the same two ideas with a conjunction or with an adverb. The meaning is similar, but the word order is not.

  | Word | Meaning | Verb position |
  |---|---|---|
  | *weil* | because | last |
  | *deshalb* | so, that's why | straight after it |
  | *obwohl* | although | last |
  | *trotzdem* | nevertheless | straight after it |

  The conjunctions introduce the reason or the obstacle: *Ich bleibe hier, weil es regnet* and *Ich gehe spazieren, obwohl es regnet*.

  The adverbs introduce the result. Use *deshalb* for an expected one and *trotzdem* for a surprising one: *Es regnet, deshalb bleibe ich hier* and *Es regnet, trotzdem gehe ich spazieren*. *Deswegen*, *darum* and *daher* work just like *deshalb*.

  **Watch out:** English puts the subject next, as in "so I stay". But when *deshalb* and *trotzdem* open a main clause, they fill its first position, unlike *aber* and *denn*. The verb has to follow them, with the subject behind it.
vocabulary:
  - obwohl = although
  - trotzdem = nevertheless
  - deshalb = so, that's why
  - spazieren gehen = to go for a walk
  - kaputt = broken
  - glücklich = happy
  - wenig = little, not much
  - verpassen = to miss (a train)
examples:
  - <Er|he|subject> <arbeitet|works|verb>, <obwohl|although|connector> <er|he|subject> <krank|ill|complement> <ist|is|verb>. = He is working although he is ill.
  - <Er|he|subject> <ist|is|verb> <krank|ill|complement>, <trotzdem|nevertheless|connector> <arbeitet|works|verb> <er|he|subject>. = He is ill, but he is working all the same.
exercises:
  swim-although:
    choice: Wir schwimmen, ___ das Wasser kalt ist. = We are swimming although the water is cold.
    answer: obwohl
    wrong: deshalb | aber
    why: The clause names an obstacle and has its verb last, so it needs *obwohl*.
  order-after-deshalb:
    choice: Mein Auto ist kaputt, deshalb ___. = My car is broken, so I am taking the bus.
    answer: nehme ich den Bus
    wrong: ich nehme den Bus | ich den Bus nehme
    why: The adverb *deshalb* is the first element, so the verb follows it.
  buy-anyway:
    choice: Die Jacke ist teuer, ___ kaufe ich sie. = The jacket is expensive, but I am buying it anyway.
    answer: trotzdem
    wrong: obwohl | deshalb
    why: Buying it is a surprising result, and the verb comes next.
  order-after-obwohl:
    choice: Sie ist glücklich, obwohl ___. = She is happy although she has little money.
    answer: sie wenig Geld hat
    wrong: sie hat wenig Geld | hat sie wenig Geld
    why: Like *weil*, *obwohl* sends the verb to the end.
  missed-train:
    gap: Ich habe den Zug verpasst, ___ komme ich später. = I missed the train, so I am coming later.
    answer: deshalb | deswegen | darum | daher | also
    why: Coming later is the expected result of missing the train.
  although-slept:
    gap: ___ ich lange geschlafen habe, bin ich müde. = Although I slept for a long time, I am tired.
    answer: Obwohl | Obgleich | Obschon | Auch wenn
    why: The opening clause ends in its verb, so it needs the conjunction.
  walk-anyway:
    gap: Es regnet, trotzdem ___ spazieren. = It is raining, but we are going for a walk anyway. (two words)
    answer: gehen wir
    why: After *trotzdem*, the verb comes before the subject.
  tired-so-stays:
    order: Anna is tired, so she is staying here.
    answer: Anna ist müde, deshalb bleibt sie hier. | Anna ist müde, sie bleibt deshalb hier.
    wrong: obwohl
    why: The result starts with *deshalb*, followed by the verb and then the subject.
  helps-although:
    order: Paul is helping although he has no time.
    answer: Paul hilft, obwohl er keine Zeit hat. | Obwohl er keine Zeit hat, hilft Paul. | Obwohl Paul keine Zeit hat, hilft er.
    wrong: deshalb
    why: The obstacle follows *obwohl*, with *hat* at the end.
  coming-although-ill:
    translate: I am coming although I am ill.
    answer: Ich komme, obwohl ich krank bin. | Obwohl ich krank bin, komme ich.
    why: After *obwohl*, *ich bin krank* becomes *ich krank bin*.
  late-so-going:
    translate: It is late, so we are going. (use deshalb)
    answer: Es ist spät, deshalb (gehen/fahren) wir. | Es ist spät, und deshalb (gehen/fahren) wir. | Es ist spät, wir (gehen/fahren) deshalb. | Es ist spät. Deshalb (gehen/fahren) wir. | Es ist spät; deshalb (gehen/fahren) wir.
    why: Unlike English "so", *deshalb* turns *wir gehen* into *gehen wir*.
  nevertheless-working:
    translate: I am tired, nevertheless I am working. (use trotzdem)
    answer: Ich bin müde, trotzdem arbeite ich. | Ich bin müde, (aber/und) trotzdem arbeite ich. | Ich bin müde, (aber) ich arbeite trotzdem. | Ich bin müde. Trotzdem arbeite ich. | Ich bin müde; trotzdem arbeite ich. | Ich bin müde. Ich arbeite trotzdem.
    why: With *trotzdem* in first position, *arbeite* comes second.
