title: Can, must and want to
note: |
  Modal verbs say that you can, must, want to or may do something. The modal is conjugated, and the other verb goes to the **end** as an infinitive: *Ich muss heute arbeiten*.

  | Wir, sie, Sie | Ich, er, sie, es | Du |
  |---|---|---|
  | *können* (can) | *kann* | *kannst* |
  | *müssen* (must) | *muss* | *musst* |
  | *wollen* (want to) | *will* | *willst* |
  | *dürfen* (may) | *darf* | *darfst* |

  The singular changes its vowel, and the *ich* and *er* forms have no ending. The *ihr* form is regular: *ihr könnt*. A separable verb stays in one piece at the end: *Ich muss früh aufstehen*.

  **Unlike English** "want to" and "have to", no word for "to" is used. And *ich will* means "I want", not "I will".

  **Watch out:** *du musst nicht* means "you don't have to". To say "you mustn't", use *du darfst nicht*.
vocabulary:
  - können = can, to be able to
  - müssen = must, to have to
  - wollen = to want to
  - dürfen = may, to be allowed to
  - schwimmen = to swim
  - parken = to park
  - bezahlen = to pay
examples:
  - <Ich|I|subject> <muss|must|verb> <heute|today|time> <arbeiten|work|verb>. = I have to work today.
  - <Willst|want|verb> <du|you|subject> <mitkommen|to come along|verb>? = Do you want to come along?
  - <Hier|here|place> <dürfen|may|verb> <Sie|you|subject> <nicht|not|negation> <parken|park|verb>. = You mustn't park here.
exercises:
  he-can:
    choice: Er ___ gut kochen. = He can cook well.
    answer: kann
    wrong: kannt | könnt
    why: Like English "he can", the *er* form of a modal has no ending.
  infinitive-last:
    choice: I want to buy a car.
    answer: Ich will ein Auto kaufen.
    wrong: Ich will kaufen ein Auto. | Ich will ein Auto kaufe.
    why: The second verb is an infinitive and comes after the object.
  must-not:
    choice: Du ___ hier nicht schwimmen. = You are not allowed to swim here.
    answer: darfst
    wrong: musst | willst
    why: A ban uses *dürfen* with *nicht*. With *musst* it would mean that you don't have to.
  separable-infinitive:
    choice: Wir müssen früh ___. = We have to get up early.
    answer: aufstehen
    wrong: stehen auf | aufsteht
    why: After a modal, a separable verb stays whole.
  du-kannst:
    gap: ___ du mich hören? = Can you hear me?
    answer: Kannst
    why: The singular stem of *können* is *kann-*, and *du* adds *-st*.
  anna-will:
    gap: Anna ___ Englisch lernen. = Anna wants to learn English. (wollen)
    answer: will
    why: In the singular, *wollen* changes to *will*, with no *-t* for "she".
  not-have-to:
    gap: Sie ___ nicht bezahlen. = You don't have to pay. (polite)
    answer: müssen | brauchen
    why: With *nicht*, *müssen* says that there is no obligation.
  phone-mother:
    order: I have to phone my mother.
    answer: Ich muss meine Mutter anrufen. | Meine Mutter muss ich anrufen.
    wrong: rufe
    why: The modal is second and the whole infinitive *anrufen* is last.
  may-park:
    order: May I park here?
    answer: Darf ich hier parken?
    wrong: parke
    why: The modal opens the question and the infinitive closes it.
  cannot-swim:
    translate: I can't swim.
    answer: Ich kann nicht schwimmen.
    why: The word *nicht* stands before the final infinitive.
  we-work-today:
    translate: We have to work today.
    answer: Wir müssen heute arbeiten. | Heute müssen wir arbeiten.
    why: The infinitive *arbeiten* is last, so the time cannot follow it.
  he-wants-sleep:
    translate: He wants to sleep.
    answer: Er (will/möchte) schlafen.
    why: The infinitive follows *will* with no word for "to".
