title: “Prendre”, “mettre” and their families
note: |
  Two everyday verbs in *-re* go their own way: *prendre*, "to take", and *mettre*, "to put" or "to put on".

  | Person | Prendre | Mettre |
  |---|---|---|
  | *je, tu* | *prends* | *mets* |
  | *il, elle, on* | *prend* | *met* |
  | *nous* | *prenons* | *mettons* |
  | *vous* | *prenez* | *mettez* |
  | *ils, elles* | *prennent* | *mettent* |

  *Prendre* loses its *d* in the plural and doubles its *n* with *ils*. *Mettre* has one *t* in the singular and two in the plural.

  Verbs built on them work the same way, so you also know *apprendre* "to learn", *comprendre* "to understand" and *promettre* "to promise".

  Use *prendre* for transport, photos and showers, much as in English: *Je prends le métro*.

  **Watch out:** when English "has" food or drink, French takes it. "I'll have a coffee" is *Je prends un café*. *J'ai un café* only says that you have already got one.
tip: In a French restaurant, *le menu* is usually a fixed-price meal, and the full list of dishes is *la carte*. So *Je prends le menu* orders two or three courses.
vocabulary:
  - prendre = to take
  - mettre = to put, to put on
  - apprendre = to learn
  - comprendre = to understand
  - le métro = the underground
  - un manteau = a coat
  - une photo = a photo
  - le petit déjeuner = breakfast
  - les chaussures = shoes (feminine)
  - dans = in
examples:
  - <Nous|we|subject> <prenons|take|verb> <le métro|the underground|object>. = We take the underground.
  - <Elle|she|subject> <met|puts|verb> <son manteau|her coat|object>. = She is putting on her coat.
exercises:
  you-take-train:
    choice: Vous ___ le train ? = Are you taking the train?
    answer: prenez
    wrong: prendez | prennez
    why: The plural drops the *d*, and *vous* has a single *n*.
  they-learn:
    choice: Ils ___ le français. = They are learning French.
    answer: apprennent
    wrong: apprendent | apprenent
    why: Like *prendre*, *apprendre* doubles its *n* with *ils*.
  he-puts-on:
    choice: Il ___ ses chaussures. = He is putting on his shoes.
    answer: met
    wrong: mets | mette
    why: The *il* form of *mettre* has one *t* and no ending.
  have-breakfast:
    choice: Elle ___ son petit déjeuner au café. = She eats her breakfast at the café.
    answer: prend
    wrong: a | met
    why: Having a meal is *prendre*, not *avoir*.
  we-understand:
    gap: Nous ___ la question. = We understand the question.
    answer: comprenons
    why: The verb *comprendre* copies *prenons*, without a *d*.
  you-put-sugar:
    gap: Vous ___ du sucre dans votre thé ? = Do you put sugar in your tea? (mettre)
    answer: mettez
    why: Plural forms of *mettre* keep both letters *t*.
  you-take-photo:
    gap: Tu ___ une photo ? = Are you taking a photo? (prendre)
    answer: prends
    why: The singular is regular, with the *d* and an *-s* for *tu*.
  have-soup:
    order: I'm going to have the soup.
    answer: Je vais prendre la soupe.
    wrong: avoir
    why: To order a dish, use *prendre*, here in the infinitive after *vais*.
  children-coats:
    order: The children are putting on their coats.
    answer: Les enfants mettent leurs manteaux.
    wrong: met
    why: The plural *mettent* needs no extra word for "on".
  not-understand:
    translate: I don't understand.
    answer: Je ne comprends pas.
    why: The *je* form ends in *-ds*, like *je prends*.
  they-take-bus:
    translate: They take the bus.
    answer: (Ils/Elles) prennent (le bus/l'autobus).
    why: The form for "they" is *prennent*, with a double *n*.
  put-on-coat:
    translate: I am putting on my coat.
    answer: (Je mets/J'enfile) mon manteau.
    why: With *je*, *mettre* drops a *t* and adds *-s*.
