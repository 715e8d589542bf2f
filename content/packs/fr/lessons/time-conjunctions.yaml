title: Before, until and as long as
note: |
  Conjunctions of time split into two groups. Those that mean "before" or "until" take the subjunctive. The rest take the indicative, even for a future event.

  | Subjunctive | Indicative |
  |---|---|
  | *avant que* (before) | *après que* (after) |
  | *jusqu'à ce que* (until) | *dès que* (as soon as) |
  | *en attendant que* (while waiting for) | *tant que* (as long as) |

  *Pendant que* and *depuis que* also take the indicative. You will often hear a subjunctive after *après que*, but careful writing avoids it.

  In formal French, *avant que* may be followed by a lone *ne*: *avant qu'il ne parte*. Without *pas*, it has no negative meaning.

  "To wait until" is simply *attendre que*, with the subjunctive: *Attends que je revienne*.

  **Watch out:** "not until" is rarely *jusqu'à ce que*. French prefers "not before" or "as long as not": *Je ne partirai pas tant qu'il n'aura pas répondu*.
vocabulary:
  - avant que = before
  - jusqu'à ce que = until
  - en attendant que = while waiting for
  - tant que = as long as
  - depuis que = since (time)
  - s'endormir = to fall asleep
examples:
  - <Rentrons|let us go home|verb> <avant qu'|before|connector><il|it|subject> <pleuve|rains|verb>. = Let's go home before it rains.
  - <Je|I|subject> <resterai|will stay|verb> <jusqu'à ce que|until|connector> <tu|you|subject> <reviennes|come back|verb>. = I will stay until you come back.
exercises:
  before-too-late:
    choice: Partons avant qu'il ___ trop tard. = Let's leave before it is too late.
    answer: soit
    wrong: est | sera
    why: The conjunction *avant que* looks ahead and takes the subjunctive.
  until-falls-asleep:
    choice: Je chante ___ le bébé s'endorme. = I sing until the baby falls asleep.
    answer: jusqu'à ce que
    wrong: jusqu'à | tant que
    why: Before a clause, *jusqu'à* must be extended with *ce que*.
  as-soon-as-can:
    choice: Je viendrai dès que je ___. = I will come as soon as I can.
    answer: pourrai
    wrong: puisse | pouvais
    why: The conjunction *dès que* takes the indicative, here the future.
  lone-ne:
    choice: What does "avant qu'elle ne parte" mean?
    answer: before she leaves
    wrong: before she decides not to leave | unless she leaves
    why: A lone *ne* after *avant que* is a mark of style, not a negative.
  wait-until-finish:
    gap: Attends que je ___ mon café. = Wait until I finish my coffee. (finir)
    answer: finisse
    why: The phrase *attendre que* means "wait until" and takes the subjunctive.
  since-she-lives:
    gap: Elle va mieux depuis qu'elle ___ du sport. = She has been better since she has been doing sport. (faire)
    answer: fait
    why: The sport is a present fact, so *depuis que* takes the indicative.
  as-long-as:
    gap: ___ qu'il pleuvra, nous resterons ici. = As long as it rains, we will stay here.
    answer: Tant | Aussi longtemps
    why: One situation lasts as long as the other, which is *tant que*.
  while-waiting:
    order: Let's have a coffee while waiting for her to come.
    answer: Prenons un café en attendant qu'elle vienne. | En attendant qu'elle vienne, prenons un café.
    wrong: vient
    why: Her arrival is still awaited, so the verb is subjunctive.
  repeat-until:
    order: Repeat until he understands.
    answer: Répète jusqu'à ce qu'il comprenne.
    wrong: comprend
    why: The end point has not been reached, so it takes the subjunctive.
  before-he-leaves:
    translate: Call Paul before he leaves. (to a friend)
    answer: (Appelle/Téléphone à) Paul avant qu'il (parte/ne parte/s'en aille/ne s'en aille).
    why: A second person is leaving, so use *avant que* and the subjunctive.
  waiting-for-her-answer:
    translate: I am waiting for her to answer.
    answer: J'attends qu'elle (réponde/me réponde). | J'attends sa réponse.
    why: English "for her to" becomes *qu'elle* with the subjunctive.
  while-he-sleeps:
    translate: I work while he sleeps.
    answer: Je travaille (pendant/tandis) qu'il dort. | Pendant qu'il dort, je travaille.
    why: His sleeping is a fact, so *pendant que* takes the indicative.
