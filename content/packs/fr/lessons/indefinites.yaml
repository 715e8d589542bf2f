title: Any at all, whoever and whatever
note: |
  For "any" in the sense of "it doesn't matter which", use *n'importe* with a question word. For "-ever" at the head of a clause, use *que* and the subjunctive.

  | Free choice | Whatever the case |
  |---|---|
  | *n'importe qui* (anyone) | *qui que tu sois* (whoever you are) |
  | *n'importe quoi* (anything) | *quoi que tu fasses* (whatever you do) |
  | *n'importe où* (anywhere) | *où que tu ailles* (wherever you go) |
  | *n'importe quel jour* (any day) | *quel que soit le jour* (whatever the day) |

  *N'importe quand* is "at any time". In both columns, *quel* agrees with its noun: *n'importe quelle heure*, *quelles que soient vos raisons*.

  Written as one word, *quoique* means "although". "Whatever" is two words.

  **Watch out:** after a negative, English "anyone" and "anything" are *personne* and *rien*. *Je ne mange rien* means that you eat nothing. *Je ne mange pas n'importe quoi* means that you are choosy.
tip: On its own, *N'importe quoi !* is a very common way to say "Nonsense!" It is fine among friends, but too blunt for a meeting.
vocabulary:
  - n'importe qui = anyone at all
  - n'importe quoi = anything at all
  - n'importe où = anywhere
  - n'importe quand = at any time
  - quoi que = whatever
  - où que = wherever
  - quel que soit = whatever … is
  - une décision = a decision
examples:
  - <Tu|you|subject> <peux|can|verb> <m'|me|object><appeler|call|verb> <n'importe quand|no matter when|time>. = You can call me at any time.
  - <Quoi qu'il arrive|whatever it happens|detail>, <je|I|subject> <serai|will be|verb> <là|there|place>. = Whatever happens, I will be there.
exercises:
  anyone-can:
    choice: ___ peut apprendre à cuisiner. = Anyone can learn to cook.
    answer: N'importe qui
    wrong: Personne | Qui que
    why: It does not matter who, so use *n'importe qui*.
  any-pharmacy:
    choice: Vous le trouverez dans n'importe ___ pharmacie. = You will find it in any pharmacy.
    answer: quelle
    wrong: quel | quoi
    why: Before a noun the word is *quel*, agreeing with feminine *pharmacie*.
  whatever-you-say:
    choice: ___ tu dises, il partira. = Whatever you say, he will leave.
    answer: Quoi que
    wrong: Quoique | Quel que
    why: The meaning "whatever" is written as two words. As one word it means "although".
  not-see-anyone:
    choice: Je n'ai vu ___. = I didn't see anyone.
    answer: personne
    wrong: n'importe qui | qui que
    why: This "anyone" means nobody, so it is *personne*.
  wherever-you-go:
    gap: Où que vous ___, je penserai à vous. = Wherever you go, I will think of you.
    answer: alliez
    why: The phrase *où que* takes the subjunctive of *aller*.
  whatever-decision:
    gap: ___ que soit ta décision, je t'aiderai. = Whatever your decision is, I will help you.
    answer: Quelle
    why: The word agrees with feminine *décision*, although the noun comes later.
  sleep-anywhere:
    gap: Il peut dormir n'importe ___. = He can sleep anywhere.
    answer: où
    why: Free choice of place is *n'importe* plus the question word for "where".
  whatever-price:
    order: I'll take it, whatever the price.
    answer: Je le prends, quel que soit le prix. | Quel que soit le prix, je le prends.
    wrong: quoi
    why: Before *être* and a noun, "whatever" is *quel que*.
  not-just-anyone:
    order: Don't talk to just anyone.
    answer: Ne parle pas à n'importe qui.
    wrong: personne
    why: With *pas*, *n'importe qui* means "not just anyone".
  eats-anything:
    translate: My dog eats anything.
    answer: Mon chien mange (n'importe quoi/de tout/tout).
    why: The sentence is positive and the choice is free, so use *n'importe quoi*.
  come-any-time:
    translate: Come at any time. (polite)
    answer: Venez (n'importe quand/à n'importe quel moment/à n'importe quelle heure/quand vous voulez/à tout moment).
    why: It does not matter when, which is *n'importe quand*.
  whatever-i-do:
    translate: Whatever I do, he refuses.
    answer: Quoi que je fasse, il refuse. | Il refuse, quoi que je fasse. | Peu importe ce que je fais, il refuse.
    why: The clause opens with *quoi que* and takes the subjunctive *fasse*.
