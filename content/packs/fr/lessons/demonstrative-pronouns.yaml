title: "The one: “celui” and its forms"
note: |
  English says "this one" or "the one that" to avoid repeating a noun. French uses *celui*, which takes the gender of the noun that it replaces.

  | Gender | Singular | Plural |
  |---|---|---|
  | Masculine | *celui* | *ceux* |
  | Feminine | *celle* | *celles* |

  It does not stand alone. It is normally completed in one of three ways.

  | Followed by | Example | English |
  |---|---|---|
  | *-ci* or *-là* | *celui-ci, celui-là* | this one, that one |
  | *de* | *celle de Paul* | Paul's |
  | *qui* or *que* | *ceux que j'aime* | the ones I like |

  With no noun to refer back to, *ceux qui* means "people who". For an idea or an unnamed thing, which has no gender, use *ça* or its formal version *cela*.

  **Watch out:** do not use *celui* with a simple adjective. "The red one" is just the article and the adjective: *le rouge*, *la rouge*.
vocabulary:
  - celui, celle = the one
  - ceux, celles = the ones
  - une tarte = a tart
  - une valise = a suitcase
  - les gants = gloves (masculine)
  - les lunettes = glasses (feminine)
  - bleu = blue
  - lourd = heavy
examples:
  - <Je|I|subject> <préfère|prefer|verb> <celle-ci|this one|object>. = I prefer this one.
  - <C'|it|subject><est|is|verb> <celui de mon frère|the one of my brother|complement>. = It's my brother's.
exercises:
  which-tart:
    choice: Quelle tarte voulez-vous ? ___. = Which tart would you like? This one.
    answer: Celle-ci
    wrong: Celui-ci | Cette-ci
    why: The pronoun replaces feminine *tarte*, and *-ci* points to the near one.
  maries-gloves:
    choice: Ces gants ? Ce sont ___ de Marie. = These gloves? They are Marie's.
    answer: ceux
    wrong: celles | ces
    why: The noun *gants* is masculine plural.
  noon-train:
    choice: Quel train ? ___ qui part à midi. = Which train? The one that leaves at noon.
    answer: Celui
    wrong: Celui-ci | Ce
    why: The clause with *qui* already completes *celui*, so no *-ci* is added.
  blue-one:
    choice: Quelle chemise ? Je prends ___. = Which shirt? I'll take the blue one.
    answer: la bleue
    wrong: celui bleu | la bleue une
    why: With just an adjective, the article is enough and "one" is not translated.
  glasses-chosen:
    gap: Ces lunettes sont ___ que j'ai choisies. = These glasses are the ones I chose.
    answer: celles
    why: The noun *lunettes* is feminine plural.
  parents-car:
    gap: Ce n'est pas ma voiture, c'est ___ de mes parents. = It isn't my car, it's my parents'.
    answer: celle
    why: The pronoun agrees with *voiture*, not with the owners.
  that-one:
    gap: Tu veux ce livre-ci ou ___ ? = Do you want this book or that one?
    answer: celui-là
    why: The second, farther book takes *-là* on masculine *celui*.
  those-who-want:
    order: Those who want to leave can go out.
    answer: Ceux qui veulent partir peuvent sortir.
    wrong: ces
    why: With no earlier noun, *ceux qui* refers to people in general.
  heavier-than-pauls:
    order: My suitcase is heavier than Paul's.
    answer: Ma valise est plus lourde que celle de Paul.
    wrong: celui
    why: French says "the one of Paul", matching feminine *valise*.
  this-one-cheaper:
    translate: This one is cheaper. (un sac)
    answer: (Celui-ci/Celui-là) (est moins cher/coûte moins cher/est meilleur marché).
    why: A masculine thing close to you is *celui-ci*.
  my-sisters:
    translate: It's my sister's. (la chambre)
    answer: C'est celle de ma sœur. | Elle est à ma sœur.
    why: The unspoken noun *chambre* must be represented by *celle*.
  one-i-prefer:
    translate: It's the one that I prefer. (le film)
    answer: C'est celui que je préfère.
    why: Masculine *celui* is completed by a clause with *que*.
