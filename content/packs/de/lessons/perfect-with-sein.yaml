title: The past with “sein”
note: |
  Most verbs form the perfect with *haben*, but a small, busy group uses *sein*. These verbs describe **moving from one place to another** or **changing state**, and they have no direct object.

  | Infinitive | Perfect |
  |---|---|
  | *gehen* | *ich bin gegangen* |
  | *kommen* | *ich bin gekommen* |
  | *fahren* | *ich bin gefahren* |
  | *fliegen* | *ich bin geflogen* |
  | *aufstehen* | *ich bin aufgestanden* |
  | *werden* (to become) | *ich bin geworden* |

  Two verbs join them although nothing moves: *bleiben* gives *ich bin geblieben*, and *sein* itself gives *ich bin gewesen*.

  The word order is the same as with *haben*: *Wir sind nach Berlin gefahren*. Older English did this too, as in "the time is come".

  **Watch out:** "I have gone" tempts you to use *habe*, but it must be *Ich bin gegangen*. Being active is not enough, though. *Spielen* and *arbeiten* take you nowhere, so they keep *haben*.
vocabulary:
  - fliegen = to fly
  - werden = to become
  - nach Hause = home (going there)
  - spät = late
  - gegangen = gone
  - geflogen = flown
  - geblieben = stayed
examples:
  - <Wir|we|subject> <sind|are|verb> <nach Berlin|to Berlin|place> <gefahren|travelled|verb>. = We went to Berlin.
  - <Gestern|yesterday|time> <ist|is|verb> <Anna|Anna|subject> <zu Hause|at home|place> <geblieben|stayed|verb>. = Yesterday Anna stayed at home.
exercises:
  went-to-work:
    choice: Ich ___ zur Arbeit gegangen. = I went to work.
    answer: bin
    wrong: habe | ist
    why: The verb *gehen* moves you to another place, so it takes *sein*.
  played-tennis:
    choice: Paul ___ Tennis gespielt. = Paul played tennis.
    answer: hat
    wrong: ist | sind
    why: Playing is an activity with no destination, so it keeps *haben*.
  stayed:
    choice: Wir ___ in Hamburg geblieben. = We stayed in Hamburg.
    answer: sind
    wrong: haben | seid
    why: The verb *bleiben* is an exception that takes *sein* without any movement.
  flew:
    choice: Anna ist nach London ___. = Anna flew to London.
    answer: geflogen
    wrong: gefliegt | gefliegen
    why: Like English "flown", the participle of *fliegen* has an *o*.
  got-up:
    gap: Wann ___ du aufgestanden? = When did you get up?
    answer: bist
    why: Getting up changes your position, so use the *du* form of *sein*.
  came-late:
    gap: Der Bus ist spät ___. = The bus came late. (kommen)
    answer: gekommen
    why: The participle of *kommen* keeps its vowel and ends in *-en*.
  became-ill:
    gap: Mein Sohn ___ krank geworden. = My son has become ill.
    answer: ist
    why: Becoming ill is a change of state, which takes *sein*.
  went-by-train:
    order: We went by train.
    answer: Wir sind mit dem Zug gefahren. | Mit dem Zug sind wir gefahren.
    wrong: haben
    why: Travelling takes *sein*, and the participle closes the sentence.
  parents-came:
    order: My parents came yesterday.
    answer: Meine Eltern sind gestern gekommen. | Gestern sind meine Eltern gekommen.
    wrong: haben
    why: The verb *kommen* is movement, so the plural subject takes *sind*.
  gone-home:
    translate: He has gone home.
    answer: Er ist (nach Hause/nachhause) (gegangen/gefahren). | Er ist heimgegangen.
    why: English "has gone" is *ist gegangen*, and the way home is *nach Hause*.
  flew-berlin:
    translate: I flew to Berlin. (use the perfect)
    answer: Ich bin nach Berlin geflogen.
    why: Flying to a place takes *sein*, with the destination before the participle.
  got-up-early:
    translate: We got up early. (use the perfect)
    answer: Wir sind früh aufgestanden.
    why: The verb *aufstehen* takes *sein*, and its participle is one word.
