title: “De” after negatives and quantities
note: |
  When you say that there is none of something, *un*, *une*, *des*, *du*, *de la* and *de l'* all shrink to *de*, or *d'* before a vowel.

  | Positive | Negative |
  |---|---|
  | *J'ai une voiture.* | *Je n'ai pas de voiture.* |
  | *Je mange du pain.* | *Je ne mange pas de pain.* |
  | *Il y a de l'eau.* | *Il n'y a pas d'eau.* |

  Think of *pas de* as "not any", a quantity of zero. Other quantities work the same way: *beaucoup de* "a lot of", *un peu de* "a little", *trop de* "too much", *un kilo de*, *une bouteille de*. This *de* ignores gender and number.

  **Watch out:** two things do not change. *Le*, *la* and *les* stay: *Je n'aime pas le café*. And after *être* every article stays, since you are saying what something is, not how much there is: *Ce n'est pas du thé*.
vocabulary:
  - beaucoup de = a lot of
  - un peu de = a little
  - trop de = too much, too many
  - un kilo = a kilo
  - une bouteille = a bottle
  - le sucre = sugar
  - le vin = wine
  - une pomme = an apple
examples:
  - <Je|I|subject> <n'|not|negation><ai|have|verb> <pas|not|negation> <de pain|any bread|object>. = I don't have any bread.
  - <Elle|she|subject> <a|has|verb> <beaucoup d'amis|a lot of friends|object>. = She has a lot of friends.
exercises:
  no-milk:
    choice: Nous n'avons pas ___ lait. = We don't have any milk.
    answer: de
    wrong: du | des
    why: After *pas*, the *du* of *du lait* shrinks to *de*.
  many-books:
    choice: Il a beaucoup ___ livres. = He has a lot of books.
    answer: de
    wrong: des | les
    why: The quantity *beaucoup* takes plain *de*, even before a plural.
  dislike-wine:
    choice: Je n'aime pas ___ vin. = I don't like wine.
    answer: le
    wrong: de | du
    why: The definite article after *aimer* is untouched by the negative.
  not-a-restaurant:
    choice: Ce n'est pas ___ restaurant. = It isn't a restaurant.
    answer: un
    wrong: de | du
    why: After *être* the article stays, because this is about what the place is.
  no-children:
    gap: Ils n'ont pas ___. = They don't have any children.
    answer: d'enfants | d'enfant
    why: The article *des* becomes *de*, which shortens before *enfants*.
  little-sugar:
    gap: Un peu ___ sucre, s'il vous plaît. = A little sugar, please.
    answer: de
    why: English has no "of" here, but *un peu* needs *de* before a noun.
  bottle-of-water:
    gap: Une bouteille ___, s'il vous plaît. = A bottle of water, please.
    answer: d'eau
    why: A bottle is a quantity, so *de l'eau* loses its article.
  no-bread:
    order: There isn't any bread.
    answer: Il n'y a pas de pain.
    wrong: du
    why: The negative of *il y a du* is *il n'y a pas de*.
  kilo-of-apples:
    order: Here is a kilo of apples.
    answer: Voici un kilo de pommes.
    wrong: des
    why: A weight is followed by *de* alone.
  no-car:
    translate: I don't have a car.
    answer: Je n'ai pas de voiture.
    why: Having no car is a quantity of zero, so *une* becomes *de*.
  no-meat:
    translate: She doesn't eat meat.
    answer: Elle ne mange pas de viande.
    why: The negative reduces *de la viande* to *de viande*.
  many-shops:
    translate: There are a lot of shops.
    answer: Il y a (beaucoup/plein) de (magasins/boutiques/commerces). | Il y a de nombreux (magasins/commerces). | Il y a de nombreuses boutiques.
    why: The noun is plural, but the link after *beaucoup* is still *de*.
