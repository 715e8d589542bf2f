title: Plural nouns with “les” and “des”
note: |
  Most nouns add *-s* in the plural, as in English. In the plural, both genders share the same articles.

  | Singular | Plural | English |
  |---|---|---|
  | *le livre* | *les livres* | the books |
  | *la maison* | *les maisons* | the houses |
  | *un livre* | *des livres* | books, some books |
  | *une maison* | *des maisons* | houses, some houses |

  Nouns in *-eau* and most in *-eu* add *-x*: *des gâteaux*, *des jeux*. Most nouns in *-al* change to *-aux*: *un journal*, *des journaux*. Nouns already ending in *-s*, *-x* or *-z* do not change: *les prix*.

  The phrase *il y a* means both "there is" and "there are": *Il y a des taxis*.

  **Unlike English**, the plural *-s* is silent. *Livre* and *livres* sound the same, so listen to the article: *le* is "luh" and *les* is "lay".

  **Watch out:** English can drop "some", but French keeps *des*. "There are shops" is *Il y a des magasins*.
vocabulary:
  - il y a = there is, there are
  - un magasin = a shop
  - un journal = a newspaper
  - un jeu = a game
  - un prix = a price
  - un château = a castle
  - un taxi = a taxi
  - une clé = a key
  - un bus = a bus
  - voici = here is, here are
examples:
  - <Les clés|the keys|subject> <sont|are|verb> <ici|here|place>. = The keys are here.
  - <Il y a|there are|verb> <des gâteaux|some cakes|object>. = There are cakes.
exercises:
  the-cars:
    choice: ___ voitures sont là. = The cars are there.
    answer: Les
    wrong: La | Le
    why: Before any plural noun, "the" is *les*.
  some-taxis:
    choice: Il y a ___ taxis. = There are taxis.
    answer: des
    wrong: un | de
    why: The plural of *un* is *des*, and French cannot leave it out.
  castles:
    choice: Il y a des ___. = There are castles.
    answer: châteaux
    wrong: châteaus | château
    why: A noun in *-eau* makes its plural with *-x*.
  newspapers:
    choice: Voici les ___. = Here are the newspapers.
    answer: journaux
    wrong: journals | journeaux
    why: The *-al* of *journal* becomes *-aux*, with no *e*.
  games:
    gap: Voici des ___. = Here are some games.
    answer: jeux
    why: Like most nouns in *-eu*, *jeu* adds *-x*.
  prices:
    gap: Voici les ___. = Here are the prices.
    answer: prix | tarifs
    why: The singular *prix* already ends in *-x*, so only the article changes.
  keys-are:
    gap: Les clés ___ là. = The keys are there.
    answer: sont
    why: A plural noun takes the same verb form as *ils* and *elles*.
  there-are-buses:
    order: There are buses.
    answer: Il y a des bus.
    wrong: sont | un
    why: The phrase *il y a* never changes for a plural, and neither does *bus*.
  museums-in-paris:
    order: The museums are in Paris.
    answer: Les musées sont à Paris.
    wrong: est | le
    why: The article, the noun and the verb all show the plural.
  books-here:
    translate: The books are here.
    answer: Les livres sont (ici/là).
    why: The silent *-s* of *livres* must still be written.
  there-are-shops:
    translate: There are shops.
    answer: Il y a des (magasins/boutiques/commerces).
    why: Where English has no article before "shops", French needs *des*.
  here-are-cakes:
    translate: Here are the cakes.
    answer: (Voici/Voilà) les gâteaux.
    why: The word *voici* stays the same, while *le gâteau* becomes *les gâteaux*.
