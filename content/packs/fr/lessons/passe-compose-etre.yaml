title: The “passé composé” with “être”
note: |
  A small group of verbs forms the passé composé with *être* instead of *avoir*. Most are about arriving or leaving, and they pair up well.

  | Verbs | Participles |
  |---|---|
  | *aller, venir* | *allé, venu* |
  | *arriver, partir* | *arrivé, parti* |
  | *entrer, sortir* | *entré, sorti* |
  | *monter, descendre* | *monté, descendu* |
  | *naître, mourir* | *né, mort* |
  | *rester, tomber* | *resté, tombé* |

  Add *rentrer*, *retourner*, *revenir* and *devenir*.

  With *être*, the participle agrees with the subject like an adjective: *il est allé*, *elle est allée*, *ils sont allés*, *elles sont allées*. A woman writes *je suis allée*.

  The meaning is still past: *Je suis parti* is "I left" or "I have left". "I was born" is *Je suis né* or *Je suis née*.

  **Watch out:** English "I have gone" tempts you to use *avoir*, but *aller* always takes *être*. Movement alone is not the test, though: *marcher*, *voyager* and *danser* take *avoir*.
vocabulary:
  - monter = to go up
  - tomber = to fall
  - naître = to be born
  - mourir = to die
  - revenir = to come back
  - devenir = to become
  - marcher = to walk
  - la fête = the party
examples:
  - <Elle|she|subject> <est allée|is gone|verb> <au marché|to the market|place>. = She went to the market.
  - <Mes amis|my friends|subject> <sont arrivés|are arrived|verb> <hier|yesterday|time>. = My friends arrived yesterday.
exercises:
  i-went:
    choice: ___ allé au cinéma. = I went to the cinema.
    answer: Je suis
    wrong: J'ai | Je vais
    why: The verb *aller* always takes *être* as its helper.
  marie-left:
    choice: Marie est ___ à midi. = Marie left at noon.
    answer: partie
    wrong: parti | partis
    why: After *être*, the participle agrees with Marie and adds *-e*.
  we-walked:
    choice: Nous ___ marché deux heures. = We walked for two hours.
    answer: avons
    wrong: sommes | ont
    why: Although it is a movement, *marcher* is not in the *être* group.
  sisters-came:
    choice: Mes sœurs sont ___ à la fête. = My sisters came to the party.
    answer: venues
    wrong: venu | venus
    why: The subject is feminine plural, so *venu* adds *-es*.
  they-stayed:
    gap: Ils ___ restés à la maison. = They stayed at home.
    answer: sont
    why: The verb *rester* takes *être* even though nobody moves.
  she-born:
    gap: Elle est ___ en mai. = She was born in May.
    answer: née
    why: The participle of *naître* is *né*, with an *-e* for *elle*.
  both-went-out:
    gap: Paul et Léa sont ___ hier soir. = Paul and Léa went out last night. (sortir)
    answer: sortis
    why: A mixed pair takes the masculine plural ending.
  not-come:
    order: He didn't come.
    answer: Il n'est pas venu.
    wrong: n'a
    why: The verb *venir* takes *être*, and the negative surrounds *est*.
  daughter-fell:
    order: My daughter fell in the garden.
    answer: Ma fille est tombée dans le jardin.
    wrong: a | tombé
    why: The verb *tomber* takes *être*, so the participle agrees with *ma fille*.
  went-to-paris:
    translate: I went to Paris.
    answer: Je suis (allé/allée) à Paris.
    why: Use *suis* with *allé*, adding *-e* if you are a woman.
  she-arrived:
    translate: She arrived yesterday.
    answer: Elle est arrivée hier. | Hier, elle est arrivée.
    why: The helper is *est*, so *arrivé* takes a feminine *-e*.
  train-left:
    translate: The train has left.
    answer: Le train est parti.
    why: English "has" becomes *est*, because *partir* is in the *être* group.
