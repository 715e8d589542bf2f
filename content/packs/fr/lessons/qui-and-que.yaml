title: Joining sentences with “qui” and “que”
note: |
  *Qui* and *que* attach a description to a noun, like English "who", "which" and "that". Both can refer to people or things. The choice depends on their job in the description.

  | Word | Job | Example |
  |---|---|---|
  | *qui* | subject: it does the action | *le bus qui va à la gare* |
  | *que* | object: someone else does the action | *le bus que je prends* |

  As a quick test, look at what follows. If the verb has no subject yet, use *qui*. If it already has one, use *que*. An object pronoun is not a subject, so it is *l'ami qui m'aide*.

  *Que* shortens to *qu'* before a vowel, but *qui* never shortens: *le film qu'il regarde*, *le train qui arrive*.

  **Unlike English**, French cannot leave the link out. "The book I want" must be *le livre que je veux*.

  **Watch out:** here *qui* does not simply mean "who", nor *que* "that".
vocabulary:
  - qui = who, which (subject)
  - que = whom, which (object)
  - quelqu'un = someone
  - un plat = a dish
  - porter = to wear, to carry
  - les gens = people
examples:
  - <J'|I|subject><ai|have|verb> <une amie|a friend|object> <qui|who|connector> <habite|lives|verb> <à Nice|in Nice|place>. = I have a friend who lives in Nice.
  - <C'|it|subject><est|is|verb> <le plat|the dish|complement> <que|that|connector> <je|I|subject> <préfère|prefer|verb>. = It's the dish I like best.
exercises:
  bus-that-goes:
    choice: C'est le bus ___ va à l'aéroport. = It's the bus that goes to the airport.
    answer: qui
    wrong: que | quoi
    why: The verb *va* needs a subject, so use *qui* even for a thing.
  woman-i-know:
    choice: C'est une femme ___ je connais bien. = She is a woman who I know well.
    answer: que
    wrong: qui | quelle
    why: The subject is *je*, so the woman is the object and takes *que*.
  train-arriving:
    choice: Voici le train ___ de Lyon. = Here is the train that is arriving from Lyon.
    answer: qui arrive
    wrong: qu'arrive | que arrive
    why: The train is the subject, and *qui* never loses its vowel.
  neighbour-helps:
    choice: J'ai un voisin ___ m'aide souvent. = I have a neighbour who often helps me.
    answer: qui
    wrong: que | qu'il
    why: The *m'* is an object, so *aide* still needs *qui* as its subject.
  book-looked-for:
    gap: Voici le livre ___ tu cherches. = Here is the book you are looking for.
    answer: que
    why: English drops the link, but French needs *que* before the subject *tu*.
  shop-that-sells:
    gap: Je connais un magasin ___ vend des vélos. = I know a shop that sells bicycles.
    answer: qui
    why: The shop does the selling, so it is the subject.
  dress-she-wears:
    gap: J'aime la robe ___ porte. = I like the dress that she is wearing.
    answer: qu'elle
    why: The dress is the object, and *que* shortens before *elle*.
  someone-who-speaks:
    order: I know someone who speaks German.
    answer: Je connais quelqu'un qui parle allemand.
    wrong: que
    why: The verb *parle* follows directly, so the link is *qui*.
  people-we-invite:
    order: The people we are inviting are kind.
    answer: Les gens que nous invitons sont gentils.
    wrong: qui
    why: The description with *que* comes right after *les gens*, before the main verb.
  brother-in-paris:
    translate: I have a brother who lives in Paris.
    answer: J'ai un frère qui (habite à/vit à/habite) Paris.
    why: The brother is the subject of *habite*, which calls for *qui*.
  song-i-like:
    translate: It's a song I like.
    answer: C'est une chanson (que j'aime/que j'aime bien/qui me plaît). | C'est une chanson qui me plait.
    why: The missing English "that" must appear as *que*.
  film-he-watches:
    translate: It's the film that he is watching.
    answer: C'est le film qu'il regarde. | C'est le film qu'il est en train de regarder.
    why: The subject is *il*, so the link is *que*, shortened to *qu'*.
