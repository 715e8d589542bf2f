title: “Lequel” after prepositions
note: |
  **Unlike English**, French cannot leave a preposition at the end of a clause, as in "the company I work for". The preposition goes first, followed by a form of *lequel* that agrees with the noun: *l'entreprise pour laquelle je travaille*.

  The first half of *lequel* is the article, so it merges with *à* and *de*.

  | Plain | With à | With de |
  |---|---|---|
  | *lequel* | *auquel* | *duquel* |
  | *laquelle* | *à laquelle* | *de laquelle* |
  | *lesquels* | *auxquels* | *desquels* |
  | *lesquelles* | *auxquelles* | *desquelles* |

  For people, *qui* is more usual: *l'ami avec qui je voyage*.

  On its own, *lequel* asks "which one?": *Laquelle préfères-tu ?*

  **Watch out:** a simple *de* still gives *dont*. Keep *duquel* for longer prepositions that end in *de*, such as *près de* and *à côté de*: *le parc près duquel j'habite*. And "the reason why" is *la raison pour laquelle*.
vocabulary:
  - lequel, laquelle = which, which one
  - une entreprise = a company
  - la raison = the reason
  - un outil = a tool
  - une boîte = a box
  - un sujet = a subject
  - compter sur = to count on
  - j'écris = I write
examples:
  - <C'|it|subject><est|is|verb> <l'entreprise|the company|complement> <pour laquelle|for which|connector> <je|I|subject> <travaille|work|verb>. = It's the company I work for.
  - <Voici|here is|expression> <le projet|the project|object> <auquel|to which|connector> <je|I|subject> <pense|think|verb>. = This is the project I have in mind.
exercises:
  box-in-which:
    choice: Voici la boîte dans ___ je garde mes photos. = This is the box I keep my photos in.
    answer: laquelle
    wrong: lequel | que
    why: After the preposition *dans*, the link agrees with feminine *boîte*.
  subject-interested:
    choice: C'est un sujet ___ je m'intéresse. = It's a subject I am interested in.
    answer: auquel
    wrong: à lequel | dont
    why: The verb is *s'intéresser à*, and *à* merges with *lequel*.
  park-near:
    choice: C'est le parc près ___ nous habitons. = It's the park we live near.
    answer: duquel
    wrong: dont | de lequel
    why: The word *dont* cannot follow a longer preposition such as *près de*.
  reason-why:
    choice: C'est la raison ___ je suis parti. = That's the reason why I left.
    answer: pour laquelle
    wrong: pour que | pour lequel
    why: French says "the reason for which", and *raison* is feminine.
  tools-with:
    gap: Voici les outils avec ___ il travaille. = These are the tools he works with.
    answer: lesquels
    why: The noun *outils* is masculine plural.
  questions-answered:
    gap: Ce sont des questions ___ je ne peux pas répondre. = They are questions that I can't answer.
    answer: auxquelles
    why: The *à* of *répondre à* merges with feminine plural *lesquelles*.
  which-one:
    gap: Il y a deux chambres. ___ voulez-vous ? = There are two rooms. Which one do you want?
    answer: Laquelle
    why: As a question word, it takes the gender of *chambre*.
  friend-count-on:
    order: He is a friend I can count on.
    answer: C'est un ami sur qui je peux compter.
    wrong: que
    why: The preposition moves to the front, and a person can take *qui*.
  meeting-took-part:
    order: It's the meeting I took part in.
    answer: C'est la réunion à laquelle j'ai participé.
    wrong: auquel
    why: The feminine singular *laquelle* does not merge with *à*.
  pen-write-with:
    translate: It's the pen I write with.
    answer: C'est le stylo avec lequel j'écris.
    why: The preposition *avec* comes before masculine *lequel*.
  project-working-on:
    translate: It's the project I am working on.
    answer: C'est le projet (sur lequel/auquel) je travaille.
    why: English leaves "on" at the end, but *sur* must lead the clause.
  which-prefer:
    translate: Which one do you prefer? (un livre, to a friend)
    answer: Lequel (préfères-tu/est-ce que tu préfères/tu préfères) ? | Tu préfères lequel ?
    why: One masculine thing out of several is *lequel*.
