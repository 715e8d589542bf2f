title: Saying no with “nicht” and “kein”
note: |
  German has two main negative words. Use *kein*, "no" or "not a", before a noun that would otherwise have *ein* or no article. It takes the endings of *ein* and also has a plural.

  | Gender | Subject | Direct object |
  |---|---|---|
  | masculine | *kein Hund* | *keinen Hund* |
  | feminine | *keine Zeit* | *keine Zeit* |
  | neuter | *kein Geld* | *kein Geld* |
  | plural | *keine Kinder* | *keine Kinder* |

  Use *nicht*, "not", for everything else. It stands before an adjective or a place: *Ich bin nicht müde*, *Er wohnt nicht hier*. To deny the whole action, it follows the verb and any object with "the": *Ich kaufe das Buch nicht*.

  **Unlike English**, there is no "don't" or "doesn't". "I don't work" is *Ich arbeite nicht*.

  **Watch out:** "I don't have a car" is *Ich habe kein Auto*. Wherever you are tempted to say *nicht ein*, you almost always need *kein*.
tip: German has a special "yes" for contradicting a negative. If someone asks *Kommst du nicht?* and you are coming, answer *Doch!* A plain *ja* would leave them unsure.
vocabulary:
  - nicht = not
  - kein = no, not a
  - die Zeit = time
  - das Geld = money
  - das Problem = problem
  - die Frage = question
  - verstehen = to understand
  - teuer = expensive
examples:
  - <Ich|I|subject> <habe|have|verb> <kein|no|negation> <Auto|car|object>. = I don't have a car.
  - <Der Kaffee|the coffee|subject> <ist|is|verb> <nicht|not|negation> <teuer|expensive|complement>. = The coffee is not expensive.
  - <Wir|we|subject> <kaufen|buy|verb> <den Tisch|the table|object> <nicht|not|negation>. = We are not buying the table.
exercises:
  not-big:
    choice: Die Wohnung ist ___ groß. = The flat is not big.
    answer: nicht
    wrong: kein | keine
    why: An adjective on its own is negated with *nicht*.
  no-time:
    choice: Wir haben ___ Zeit. = We have no time.
    answer: keine
    wrong: kein | keinen | nein
    why: A noun with no article takes *kein*, and feminine *Zeit* adds *-e*.
  no-dog:
    choice: Er hat ___ Hund. = He doesn't have a dog.
    answer: keinen
    wrong: kein | nicht ein
    why: The positive would be *einen Hund*, so the negative is *keinen Hund*.
  not-working:
    choice: I am not working.
    answer: Ich arbeite nicht.
    wrong: Ich nicht arbeite. | Ich bin nicht arbeite.
    why: The word *nicht* follows the verb, and no helping verb is needed.
  no-problem:
    gap: Das ist ___ Problem. = That is not a problem.
    answer: kein
    why: Neuter *ein Problem* turns into *kein Problem*.
  no-children:
    gap: Sie haben ___ Kinder. = They have no children.
    answer: keine
    why: Before a plural, *kein* ends in *-e*, like *die*.
  not-in-berlin:
    gap: Anna wohnt ___ in Berlin. = Anna doesn't live in Berlin.
    answer: nicht
    why: A place is negated by putting *nicht* in front of it.
  not-understand:
    order: I don't understand the question.
    answer: Ich verstehe die Frage nicht. | Die Frage verstehe ich nicht.
    wrong: keine
    why: The object has "the", so the negative is *nicht*, placed after it.
  no-coffee:
    order: Paul doesn't drink coffee.
    answer: Paul trinkt keinen Kaffee.
    wrong: kein
    why: Here *Kaffee* has no article and is a masculine object, so it takes *keinen*.
  no-money:
    translate: I have no money.
    answer: Ich (habe/hab) kein Geld.
    why: Neuter *Geld* takes *kein* with no ending.
  book-not-expensive:
    translate: The book is not expensive.
    answer: Das Buch ist nicht teuer.
    why: Put *nicht* directly before the adjective that it denies.
  he-not-coming:
    translate: He is not coming.
    answer: Er kommt nicht.
    why: The form *kommt* covers "is coming", and *nicht* follows it.
