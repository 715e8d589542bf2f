title: “Venir” and what has just happened
note: |
  The verb *venir* means "to come". Its stem changes in the singular and with *ils*.

  | Singular | Plural |
  |---|---|
  | *je viens* | *nous venons* |
  | *tu viens* | *vous venez* |
  | *il, elle, on vient* | *ils, elles viennent* |

  With *de* and a place, it says where you come from: *Je viens de Lyon*. With *de* and an infinitive, it says what you have just done: *Je viens de manger*, "I have just eaten". Think of it as the mirror of *je vais manger*: you are coming from the action instead of going to it.

  *De* shortens before a vowel: *Il vient d'arriver*. An object or reflexive pronoun goes before the infinitive: *Je viens de le voir*. This *le* is a pronoun, so it does not merge into *du*.

  **Watch out:** English uses a past form here, but *venir* stays in the present. And keep the *de*: *Je viens manger* means "I am coming to eat".
vocabulary:
  - venir = to come
  - venir de = to have just
  - rentrer = to come home
  - déménager = to move house
  - le bébé = the baby
examples:
  - <Le train|the train|subject> <vient de|comes from|verb> <partir|to leave|verb>. = The train has just left.
  - <Nous|we|subject> <venons d'acheter|come from buying|verb> <une maison|a house|object>. = We have just bought a house.
exercises:
  just-finished:
    choice: Je ___ finir. = I have just finished.
    answer: viens de
    wrong: viens | vais
    why: Without *de*, the sentence would say that you are coming to finish.
  they-just-moved:
    choice: Ils ___ de déménager. = They have just moved house.
    answer: viennent
    wrong: venent | vient
    why: With *ils*, the stem is *vienn-*, with a double *n*.
  just-gone-out:
    choice: Elle vient de ___. = She has just gone out.
    answer: sortir
    wrong: sort | sortie
    why: After *vient de*, the verb stays in the infinitive.
  just-seen-him:
    choice: Paul ? Je viens ___ voir. = Paul? I have just seen him.
    answer: de le
    wrong: du | le de
    why: The pronoun *le* goes before the infinitive and never merges with *de*.
  we-just-came-home:
    gap: Nous ___ de rentrer. = We have just come home.
    answer: venons
    why: The *nous* form keeps the *ven-* of the infinitive.
  just-called:
    gap: Ta mère vient ___. = Your mother has just called. (appeler)
    answer: d'appeler
    why: The infinitive starts with a vowel, so *de* shortens.
  film-just-started:
    gap: Le film ___ de commencer. = The film has just started.
    answer: vient | vient (tout) juste
    why: The event is past, but *venir* is in the present.
  baby-just-woke:
    order: The baby has just woken up.
    answer: Le bébé vient de se réveiller.
    wrong: a
    why: The reflexive pronoun stays with its infinitive, after *de*.
  just-spoke-to-her:
    order: I have just spoken to her.
    answer: Je viens de lui parler.
    wrong: la
    why: The pronoun *lui* goes between *de* and *parler*.
  just-eaten:
    translate: I have just eaten.
    answer: Je viens (de/juste de/tout juste de) manger.
    why: The phrase *viens de* does the work of "have just".
  she-just-arrived:
    translate: She has just arrived.
    answer: Elle vient (d'arriver/juste d'arriver/tout juste d'arriver).
    why: Use the present *vient*, and shorten *de* before *arriver*.
  bus-just-left:
    translate: The bus has just left.
    answer: (Le bus/L'autobus) vient (de/juste de/tout juste de) partir.
    why: English "left" becomes the infinitive *partir*.
