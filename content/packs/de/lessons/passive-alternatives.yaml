title: Alternatives to the passive
note: |
  A passive with a modal, such as *Das Problem kann gelöst werden*, is correct but heavy. German has four lighter ways of saying that the problem can be solved.

  | Pattern | Example |
  |---|---|
  | *man* | *Man kann das Problem lösen.* |
  | *sich lassen* + infinitive | *Das Problem lässt sich lösen.* |
  | *sein* + *zu* + infinitive | *Das Problem ist zu lösen.* |
  | adjective in *-bar* | *Das Problem ist lösbar.* |

  The pronoun *man*, "one" or "people", is the everyday choice. It takes the *er* form, and the thing remains an accusative object. In the other three patterns the thing is the subject. The suffix *-bar* matches English "-able".

  In official language, *sein* with *zu* usually means "must" rather than "can": *Die Rechnung ist sofort zu bezahlen*. With *leicht*, *schwer* or *kaum*, it means "can".

  **Watch out:** English says "is to be paid", with a participle. After *sich lassen* and *sein zu*, German uses the plain active infinitive.
vocabulary:
  - man = one, people
  - sich lassen = can be (done)
  - lösen = to solve
  - ändern = to change
  - ausfüllen = to fill in
  - vermeiden = to avoid
  - das Formular = form
  - der Fehler = mistake
  - solche = such
  - kaum = hardly
  - leicht = easy, easily
  - sofort = at once
examples:
  - <Das Fenster|the window|subject> <lässt|lets|verb> <sich|itself|object> <nicht|not|negation> <öffnen|open|verb>. = The window can't be opened.
  - <Die Rechnung|the bill|subject> <ist|is|verb> <sofort|at once|time> <zu bezahlen|to pay|verb>. = The bill must be paid at once.
exercises:
  can-be-repaired:
    choice: Das Handy lässt sich ___. = The phone can be repaired.
    answer: reparieren
    wrong: repariert | zu reparieren
    why: After *sich lassen* comes a bare active infinitive.
  form-to-fill:
    choice: Das Formular ist bis Montag ___. = The form is to be filled in by Monday.
    answer: auszufüllen
    wrong: zu ausfüllen | ausgefüllt werden
    why: An official "must" is *ist* with *zu*, which goes inside the separable verb.
  man-accusative:
    choice: Man kann ___ Plan ändern. = The plan can be changed.
    answer: den
    wrong: der | dem
    why: The subject is *man*, so the plan remains an accusative object.
  mistakes-avoided:
    choice: Solche Fehler ___ sich vermeiden. = Such mistakes can be avoided.
    answer: lassen
    wrong: lässt | sind
    why: The mistakes are the subject, so *lassen* is plural.
  drinkable:
    gap: Das Wasser ist nicht ___. = The water is not drinkable. (one word, from trinken)
    answer: trinkbar
    why: Add *-bar* to the verb stem to say that something can be done.
  hardly-understood:
    gap: Der Sprecher war kaum ___ verstehen. = The spokesman could hardly be understood.
    answer: zu
    why: With *kaum*, *sein* and *zu* express what is barely possible.
  how-written:
    gap: Wie schreibt ___ das? = How is that spelled?
    answer: man | sich
    why: The active verb needs a general subject, and *man* stands for anyone.
  cannot-be-changed:
    order: That can't be changed.
    answer: Das lässt sich nicht ändern. | Ändern lässt sich das nicht.
    wrong: geändert
    why: The pair *lässt sich* means "can be", and the infinitive stays active.
  easy-to-find:
    order: The hotel is easy to find.
    answer: Das Hotel ist leicht zu finden. | Leicht zu finden ist das Hotel.
    wrong: gefunden
    why: With *leicht*, the pattern *ist zu finden* means that it can be found.
  problem-solved:
    translate: The problem can be solved. (use sich lassen)
    answer: Das Problem lässt sich lösen.
    why: The form *lässt sich* replaces both *kann* and *werden*.
  german-spoken:
    translate: German is spoken here. (use man)
    answer: Hier spricht man Deutsch. | Man spricht hier Deutsch. | Man spricht Deutsch hier.
    why: With *man*, the sentence is active and the verb takes the *er* form.
  jacket-washable:
    translate: The jacket is washable.
    answer: Die Jacke ist waschbar. | Die Jacke lässt sich waschen. | Die Jacke kann man waschen. | Man kann die Jacke waschen. | Die Jacke kann gewaschen werden.
    why: The stem *wasch-* plus *-bar* matches English "washable".
