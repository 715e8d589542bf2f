title: “C'est” or “il est”?
note: |
  "He is", "she is" and "it is" can each be *c'est* or *il est*, *elle est*. What follows the verb decides.

  | What follows | Use | Example |
  |---|---|---|
  | A noun with *un, le, mon*… | *c'est* | *C'est mon voisin.* |
  | A name | *c'est* | *C'est Julie.* |
  | An adjective or place, for someone or something already named | *il est, elle est* | *Il est gentil.* |
  | A job with no article | *il est, elle est* | *Elle est avocate.* |

  So *c'est* identifies, and *il est* describes: *C'est ma sœur. Elle est grande.* The plural of *c'est* is *ce sont*.

  *C'est* also comments on a whole situation or on something in general. The adjective is then always masculine: *La Bretagne, c'est beau !*

  **Watch out:** English "he" and "she" pull you towards *il* and *elle*. Once a job has an adjective such as *bon*, it needs an article, and so *c'est*: *C'est un bon médecin*.
vocabulary:
  - un voisin, une voisine = a neighbour
  - gentil, gentille = kind
  - un avocat, une avocate = a lawyer
  - un professeur = a teacher
  - un collègue = a colleague
  - difficile = difficult
  - la montagne = the mountains
  - intéressant = interesting
examples:
  - <C'|this|subject><est|is|verb> <ma voisine|my neighbour|complement>. <Elle|she|subject> <est|is|verb> <avocate|lawyer|complement>. = She is my neighbour. She is a lawyer.
  - <Ce|these|subject> <sont|are|verb> <mes collègues|my colleagues|complement>. = They are my colleagues.
exercises:
  who-is-he:
    choice: Qui est cet homme ? ___ un collègue. = Who is that man? He is a colleague.
    answer: C'est
    wrong: Il est | Ce sont
    why: You are identifying one person with *un* and a noun, which takes *c'est*.
  she-lawyer:
    choice: Ma sœur ? ___ avocate. = My sister? She is a lawyer.
    answer: Elle est
    wrong: C'est | Il est
    why: A job with no article follows *elle est*.
  mountains-beautiful:
    choice: La montagne, c'est ___ ! = The mountains are beautiful!
    answer: beau
    wrong: belle | belles
    why: After *c'est*, the adjective stays masculine singular.
  bag-location:
    choice: Ton sac ? ___ sur la table. = Your bag? It is on the table.
    answer: Il est
    wrong: Ce sont | Elle est
    why: You are placing a masculine thing that has been named, so use *il est*.
  my-parents:
    gap: ___ sont mes parents. = These are my parents.
    answer: Ce
    why: Identifying several people takes *ce sont*, and *ce* has no *-s*.
  soup-good:
    gap: Cette soupe ? ___ est très bonne. = This soup? It is very good.
    answer: Elle
    why: The feminine *bonne* describes this particular soup, so the subject is *elle*.
  its-julie:
    gap: Bonjour, ___ Julie. = Hello, it's Julie.
    answer: c'est
    why: A name is introduced by *c'est*.
  good-teacher:
    order: He is a good teacher.
    answer: C'est un bon professeur.
    wrong: il
    why: With an article and an adjective, the job follows *c'est*.
  they-kind:
    order: They are very kind.
    answer: Ils sont très gentils.
    wrong: ce
    why: An adjective describing particular people follows *ils sont*.
  my-brother:
    translate: Who is he? He is my brother. (translate the answer only)
    answer: C'est mon frère.
    why: A noun with *mon* identifies him, so "he is" becomes *c'est*.
  thats-difficult:
    translate: That's difficult.
    answer: C'est (difficile/dur). | (Ça, c'est/Cela est) (difficile/dur).
    why: A comment on a whole situation uses *c'est*.
  he-dentist:
    translate: He is a dentist.
    answer: (Il est/C'est un) dentiste.
    why: Use *il est* with the bare job, or *c'est* with the article.
