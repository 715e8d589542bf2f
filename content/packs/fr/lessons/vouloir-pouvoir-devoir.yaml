title: Want, can and must
note: |
  Three irregular verbs let you say what you want to do, can do and must do: *vouloir*, *pouvoir* and *devoir*.

  | Person | Vouloir, pouvoir | Devoir |
  |---|---|---|
  | *je, tu* | *veux, peux* | *dois* |
  | *il, elle, on* | *veut, peut* | *doit* |
  | *nous* | *voulons, pouvons* | *devons* |
  | *vous* | *voulez, pouvez* | *devez* |
  | *ils, elles* | *veulent, peuvent* | *doivent* |

  The verb that follows stays in its dictionary form, the infinitive: *Je veux manger*, *Nous devons travailler*. **Unlike English** "want to" and "have to", nothing comes between the two verbs.

  In the negative, *ne* and *pas* surround the first verb only: *Je ne peux pas rester*. Note that *Tu ne dois pas* normally means "you must not".

  **Watch out:** *je veux* sounds like a demand in a shop or café. Ask with *je voudrais*, "I would like": *Je voudrais un thé*.
tip: Ask for *un café* in France and you get a small black espresso. For a longer one say *un allongé*, and for one with hot milk, *un crème*.
vocabulary:
  - vouloir = to want
  - pouvoir = to be able to
  - devoir = to have to
  - je voudrais = I would like
  - rester = to stay
  - payer = to pay
  - entrer = to come in
  - réserver = to book
  - une table = a table
  - par carte = by card
examples:
  - <Je|I|subject> <voudrais|would like|verb> <un thé|a tea|object>. = I would like a tea.
  - <Nous|we|subject> <devons travailler|must work|verb> <aujourd'hui|today|time>. = We have to work today.
  - <Il|he|subject> <ne|not|negation> <peut|can|verb> <pas|not|negation> <rester|stay|verb>. = He can't stay.
exercises:
  she-wants:
    choice: Elle ___ danser. = She wants to dance.
    answer: veut
    wrong: veux | veulent
    why: The *elle* form ends in *-t*, though it sounds like *veux*.
  can-come-in:
    choice: Vous pouvez ___. = You can come in.
    answer: entrer
    wrong: entrez | à entrer
    why: Only the first verb is conjugated. The second is a bare infinitive.
  they-must:
    choice: Ils ___ payer. = They have to pay.
    answer: doivent
    wrong: devent | doit
    why: With *ils*, *devoir* uses the stem *doiv-*.
  polite-order:
    choice: Je ___ un café, s'il vous plaît. = I would like a coffee, please.
    answer: voudrais
    wrong: voulez | dois
    why: The polite way to order is *je voudrais*.
  you-can-stay:
    gap: Tu ___ rester ici. = You can stay here.
    answer: peux
    why: With *tu*, *pouvoir* ends in *-x* instead of the usual *-s*.
  we-must-book:
    gap: Nous ___ réserver. = We have to book. (devoir)
    answer: devons
    why: The *nous* form keeps the *dev-* of the infinitive.
  children-want:
    gap: Les enfants ___ du chocolat. = The children want some chocolate.
    answer: veulent
    why: A plural subject takes *veulent*, which a noun can follow directly.
  cannot-stay:
    order: We can't stay.
    answer: Nous ne pouvons pas rester.
    wrong: restons
    why: The negative surrounds *pouvons*, and the infinitive follows *pas*.
  book-table:
    order: I would like to book a table.
    answer: Je voudrais réserver une table.
    wrong: à
    why: The infinitive *réserver* already includes the English "to".
  must-work:
    translate: I have to work.
    answer: Je dois travailler. | Il faut que je travaille.
    why: Obligation is *devoir*, not *avoir*, followed by the infinitive.
  pay-by-card:
    translate: Can I pay by card?
    answer: (Est-ce que je peux/Je peux/Puis-je) (payer/régler) par (carte/carte bancaire/carte bleue) ?
    why: Turn *je peux payer* into a question with *est-ce que* or your voice.
  not-want-eat:
    translate: He doesn't want to eat.
    answer: Il ne veut pas manger. | Il n'a pas envie de manger.
    why: Only *veut* goes between *ne* and *pas*.
