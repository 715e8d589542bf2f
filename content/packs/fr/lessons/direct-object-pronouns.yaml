title: Direct object pronouns
note: |
  A direct object follows its verb with no preposition, as in *Je regarde le film*. A pronoun saves you from repeating it.

  | Singular | Plural |
  |---|---|
  | *me* (me) | *nous* (us) |
  | *te* (you) | *vous* (you) |
  | *le* (him, it), *la* (her, it) | *les* (them) |

  **Unlike English**, the pronoun goes before the verb: *Je le regarde*, *Je te vois*. For a thing, choose *le* or *la* by the noun's gender.

  Before a vowel sound, *me*, *te*, *le* and *la* shorten: *Je t'aime*, *Il l'attend*.

  In the negative, the pronoun stays next to the verb, after *ne*: *Je ne la connais pas*. With two verbs, it goes before the infinitive that it belongs to: *Je vais les inviter*.

  **Watch out:** *attendre*, *chercher*, *écouter* and *regarder* take direct objects, although their English versions have a preposition. "I am looking for them" is *Je les cherche*.
vocabulary:
  - voir = to see
  - je vois, il voit = I see, he sees
  - inviter = to invite
  - aider = to help
  - trouver = to find
examples:
  - <Je|I|subject> <te|you|object> <vois|see|verb>. = I can see you.
  - <Nous|we|subject> <allons|are going|verb> <les|them|object> <inviter|to invite|verb>. = We are going to invite them.
exercises:
  take-dress:
    choice: Cette robe ? Je ___ prends. = This dress? I'll take it.
    answer: la
    wrong: le | elle
    why: The pronoun replaces feminine *robe*, so "it" is *la*.
  see-you:
    choice: Which sentence means "I see you"?
    answer: Je te vois.
    wrong: Je vois te. | Je vois tu.
    why: The object pronoun *te* goes before the verb.
  looking-for-them:
    choice: Mes clés ? Je ___ cherche. = My keys? I am looking for them.
    answer: les
    wrong: leur | des
    why: The verb *chercher* takes a direct object, and the plural pronoun is *les*.
  going-to-sell:
    choice: Mon vélo ? Je ___. = My bicycle? I am going to sell it.
    answer: vais le vendre
    wrong: le vais vendre | vais vendre le
    why: The pronoun is the object of *vendre*, so it stands just before that infinitive.
  invite-us:
    gap: Ils ___ invitent souvent. = They often invite us.
    answer: nous
    why: Placed between the subject and the verb, *nous* means "us".
  know-him:
    gap: Paul ? Je ___ connais bien. = Paul? I know him well.
    answer: le
    why: One man as a direct object is *le*.
  waiting-for-her:
    gap: Marie ? Nous ___. = Marie? We are waiting for her. (attendre)
    answer: l'attendons
    why: The verb takes a direct object, and *la* shortens before its vowel.
  cannot-find-them:
    order: I can't find them.
    answer: Je ne les trouve pas.
    wrong: ils
    why: The pronoun sits between *ne* and the verb.
  can-help-you:
    order: We can help you.
    answer: Nous pouvons vous aider.
    wrong: aidez
    why: The object *vous* belongs to *aider* and goes just before it.
  love-you:
    translate: I love you. (to your partner)
    answer: Je t'aime.
    why: The pronoun *te* comes before the verb and shortens to *t'*.
  she-knows-me:
    translate: She knows me.
    answer: Elle me (connaît/connait).
    why: The object *me* moves in front, and the verb still agrees with *elle*.
  not-know-her:
    translate: I don't know her.
    answer: Je ne la connais pas.
    why: The negative surrounds *la connais* as one block.
