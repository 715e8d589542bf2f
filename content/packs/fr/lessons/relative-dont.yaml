title: "“Dont”: of which and whose"
note: |
  *Dont* links a description to a noun when the link contains *de*. It works for both people and things.

  | Starting point | With dont |
  |---|---|
  | *Je parle de ce film.* | *le film dont je parle* |
  | *J'ai besoin de ce livre.* | *le livre dont j'ai besoin* |
  | *Il est fier de ce projet.* | *le projet dont il est fier* |
  | *Le fils de cette femme est médecin.* | *la femme dont le fils est médecin* |

  To choose between *que* and *dont*, rebuild the plain sentence. If it needs *de*, use *dont*. English is no guide, since "need" and "remember" have no preposition while *avoir besoin de* and *se souvenir de* do.

  With a number, *dont* means "including": *trois enfants, dont deux filles*.

  **Watch out:** when *dont* means "whose", the next noun takes *le*, *la* or *les*, not a possessive, and the word order stays normal: *un ami dont je connais la sœur*.
vocabulary:
  - dont = of which, of whom, whose
  - se souvenir de = to remember
  - fier de = proud of
  - rêver de = to dream of
  - se servir de = to use
  - un ordinateur = a computer
  - une chose = a thing
  - le mari = the husband
examples:
  - <Voici|here is|expression> <le livre|the book|object> <dont|of which|connector> <j'|I|subject><ai besoin|have need|verb>. = Here is the book I need.
  - <J'|I|subject><ai|have|verb> <une amie|a friend|object> <dont|of whom|connector> <le mari|the husband|subject> <est|is|verb> <italien|Italian|complement>. = I have a friend whose husband is Italian.
exercises:
  film-told-about:
    choice: C'est le film ___ je t'ai parlé. = It's the film I told you about.
    answer: dont
    wrong: que | de que
    why: The plain sentence has *parler de*, so the link is *dont*.
  computer-bought:
    choice: Voici l'ordinateur ___ j'ai acheté. = Here is the computer I bought.
    answer: que
    wrong: dont | qui
    why: The verb *acheter* takes a direct object, with no *de*.
  whose-daughter:
    choice: C'est le voisin dont ___ fille est avocate. = He's the neighbour whose daughter is a lawyer.
    answer: la
    wrong: sa | de la
    why: The word *dont* already shows whose daughter she is.
  trip-remember:
    choice: C'est un voyage ___ je me souviens bien. = It's a trip that I remember well.
    answer: dont
    wrong: que | où
    why: The French verb is *se souvenir de*, although English has no "of".
  proud-of:
    gap: C'est un projet ___ nous sommes fiers. = It's a project we are proud of.
    answer: dont
    why: The adjective *fier* takes *de*, which *dont* absorbs.
  including:
    gap: Il y avait dix personnes, ___ trois enfants. = There were ten people, including three children. (one word)
    answer: dont
    why: Before a part of a total, *dont* means "of whom".
  song-listening:
    gap: C'est la chanson ___ tu écoutais hier. = It's the song you were listening to yesterday.
    answer: que
    why: English has a preposition, but *écouter* has none, so *dont* would be wrong.
  house-dream:
    order: Here is the house she dreams of.
    answer: Voici la maison dont elle rêve.
    wrong: de
    why: Nothing is left at the end, because *dont* contains the *de*.
  whose-brother:
    order: It's a friend whose brother I know.
    answer: C'est un ami dont je connais le frère.
    wrong: son
    why: After *dont* the order is subject, verb, object.
  document-need:
    translate: It's the document I need. (use avoir besoin)
    answer: C'est le document dont j'ai besoin.
    why: The *de* of *avoir besoin de* turns the link into *dont*.
  dog-afraid-of:
    translate: It's the dog he is afraid of.
    answer: C'est le chien dont il a peur.
    why: The phrase is *avoir peur de*, so use *dont*.
  whose-father:
    translate: I have a friend whose father is a doctor.
    answer: J'ai (un ami/une amie/un copain/une copine) dont le père est (médecin/docteur).
    why: English "whose father" becomes *dont le père*.
