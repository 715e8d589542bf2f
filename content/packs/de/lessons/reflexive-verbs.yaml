title: Reflexive verbs
note: |
  A reflexive verb has a pronoun that points back to its subject, like "myself". German uses one with many verbs where English has none: *sich freuen* (be pleased), *sich beeilen* (hurry), *sich fühlen* (feel) and *sich setzen* (sit down).

  | Person | Sich freuen |
  |---|---|
  | *ich* | *freue mich* |
  | *du* | *freust dich* |
  | *er, sie, es* | *freut sich* |
  | *wir* | *freuen uns* |
  | *ihr* | *freut euch* |
  | *sie, Sie* | *freuen sich* |

  Only *sich* is new. The pronoun follows the conjugated verb, or a subject pronoun that stands behind the verb: *Heute fühle ich mich gut*. In the plural it can mean "each other": *Wir treffen uns*.

  If the sentence has another direct object, *mich* and *dich* become dative *mir* and *dir*. Compare *Ich wasche mich* with *Ich wasche mir die Hände*. Body parts then take "the" rather than "my".

  **Watch out:** *Er wäscht ihn* means that he washes someone else.
tip: In a beer garden it is normal to share a long table with strangers. Ask *Ist hier noch frei?* before you sit down, and avoid a table marked *Stammtisch*, which is kept for regulars.
vocabulary:
  - sich freuen = to be pleased
  - sich beeilen = to hurry
  - sich fühlen = to feel
  - sich setzen = to sit down
  - sich treffen = to meet up
  - sich waschen = to wash
  - putzen = to clean, to brush
  - die Hand, die Hände = hand, hands
  - der Zahn, die Zähne = tooth, teeth
examples:
  - <Wir|we|subject> <treffen|meet|verb> <uns|each other|object> <am Bahnhof|at the station|place>. = We are meeting at the station.
  - <Ich|I|subject> <wasche|wash|verb> <mir|for myself|recipient> <die Hände|the hands|object>. = I am washing my hands.
exercises:
  i-am-pleased:
    choice: Ich freue ___. = I am pleased.
    answer: mich
    wrong: sich | mir
    why: The pronoun matches *ich*, and with no other object it is accusative.
  paul-hurries:
    choice: Paul beeilt ___. = Paul is hurrying.
    answer: sich
    wrong: ihn | ihm
    why: The pronoun points back to Paul himself, so it is *sich*.
  brush-teeth:
    choice: Ich putze ___ die Zähne. = I am brushing my teeth.
    answer: mir
    wrong: mich | sich
    why: The teeth are the direct object, so the reflexive pronoun is dative.
  polite-sit:
    choice: Bitte setzen Sie ___! = Please sit down!
    answer: sich
    wrong: Ihnen | euch
    why: Polite *Sie* shares the reflexive *sich* with "they".
  how-feel:
    gap: Wie fühlst du ___? = How do you feel?
    answer: dich
    why: The verb *sich fühlen* needs a pronoun, and *du* takes *dich*.
  where-meet:
    gap: Wo trefft ihr ___? = Where are you meeting?
    answer: euch
    why: With *ihr* the pronoun is *euch*, here meaning "each other".
  wash-hands:
    gap: Wasch ___ die Hände! = Wash your hands!
    answer: dir
    why: The hands take the accusative role, which turns *dich* into *dir*.
  must-hurry:
    order: We have to hurry.
    answer: Wir müssen uns beeilen.
    wrong: sich
    why: The pronoun agrees with *wir* and follows the modal.
  anna-sits:
    order: Anna sits down on the chair.
    answer: Anna setzt sich auf den Stuhl. | Auf den Stuhl setzt sich Anna. | Auf den Stuhl setzt Anna sich.
    wrong: ihr
    why: The pronoun *sich* follows the verb, and the chair is a destination.
  feel-good:
    translate: I feel good. (use sich fühlen)
    answer: Ich fühle mich (gut/wohl).
    why: English has no "myself" here, but German needs *mich*.
  meet-tomorrow:
    translate: We are meeting tomorrow.
    answer: Wir (treffen/sehen) uns morgen. | Morgen (treffen/sehen) wir uns.
    why: German says that we meet each other, so *uns* cannot be left out.
  hurry-up:
    translate: Hurry up! (to one friend, with sich beeilen)
    answer: (Beeil/Beeile) dich!
    why: The command drops *du* but keeps the reflexive *dich*.
