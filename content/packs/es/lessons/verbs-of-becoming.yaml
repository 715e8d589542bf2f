title: Five ways to say become
note: |
  Spanish has no single verb for "become" or "get". The choice depends on the kind of change.

  | Verb | Kind of change | Example |
  |---|---|---|
  | *ponerse* | a passing mood or look | *Se puso rojo.* |
  | *volverse* | a new character, unplanned | *Se volvió desconfiado.* |
  | *hacerse* | gradual, or by effort or choice | *Se hizo abogada.* |
  | *quedarse* | the state you are left in | *Se quedó sordo.* |
  | *convertirse en* | a transformation | *Se convirtió en un museo.* |

  As a guide, *ponerse* and *quedarse* go with adjectives that take *estar*, while *volverse* and *hacerse* go with those that take *ser*. *Ponerse* is not used with a noun in this sense, and *convertirse en* always needs one. For the peak of a long career there is also *llegar a ser*: *Llegó a ser presidenta*.

  **Watch out:** many English phrases with "get" are a single reflexive verb in Spanish, such as *enojarse* (get angry), *cansarse* (get tired) and *aburrirse* (get bored). Prefer those where they exist.
vocabulary:
  - ponerse = to become (for a while)
  - volverse = to become (in character)
  - hacerse = to become (gradually or by effort)
  - convertirse en = to turn into
  - egoísta = selfish
  - sordo = deaf
  - pálido = pale
  - vegetariano = vegetarian
  - loco = mad
  - la fábrica = the factory
examples:
  - <Me pongo|I put myself|verb> <nervioso|nervous|complement> <antes de los exámenes|before the exams|time>. = I get nervous before exams.
  - <La fábrica|the factory|subject> <se convirtió|converted itself|verb> <en un museo|into a museum|complement>. = The factory became a museum.
exercises:
  turned-pale:
    choice: Ana se ___ pálida cuando oyó la noticia. = Ana turned pale when she heard the news.
    answer: puso
    wrong: hizo | convirtió
    why: A sudden, passing change in looks takes *ponerse*.
  became-lawyer:
    choice: Después de años de estudio, se ___ abogada. = After years of study, she became a lawyer.
    answer: hizo
    wrong: puso | quedó
    why: A profession reached by effort takes *hacerse*.
  village-city:
    choice: El pueblo se ___ en una gran ciudad. = The village became a great city.
    answer: convirtió
    wrong: hizo | puso
    why: A transformation followed by *en* and a noun is *convertirse*.
  selfish:
    choice: Con el dinero, Luis se ha ___ una persona egoísta. = With the money, Luis has become a selfish person.
    answer: vuelto
    wrong: puesto | convertido
    why: An unplanned change of character is *volverse*; *convertirse* would need *en*.
  left-jobless:
    gap: Cuando cerró la fábrica, mi padre se ___ sin trabajo. = When the factory closed, my father was left without a job.
    answer: quedó
    why: The state that a loss leaves you in takes *quedarse*.
  getting-late:
    gap: Vámonos, se está ___ tarde. = Let's go, it's getting late.
    answer: haciendo
    why: Time passes gradually, so the set phrase is *hacerse tarde*.
  rose-to-be:
    gap: Empezó como mesero y llegó a ___ gerente. = He started as a waiter and went on to become manager.
    answer: ser
    why: The end of a long climb is *llegar a ser*.
  went-deaf:
    order: My dog is going deaf.
    answer: Mi perro se está quedando sordo. | Se está quedando sordo mi perro.
    wrong: convirtiendo
    why: Losing a faculty takes *quedarse*.
  vegetarian:
    order: My sister became a vegetarian.
    answer: Mi hermana se hizo vegetariana.
    wrong: puso
    why: A way of life that you choose takes *hacerse*.
  got-nervous:
    translate: I got nervous.
    answer: (/Yo) me puse (nervioso/nerviosa).
    why: Nerves are a passing state, so use the preterite of *ponerse*.
  became-friends:
    translate: We became friends.
    answer: (/Nosotros) nos (hicimos/volvimos) amigos. | (/Nosotras) nos (hicimos/volvimos) amigas. | (Nos convertimos en/Llegamos a ser) (amigos/amigas).
    why: Friendship grows gradually, so the usual verb is *hacerse*.
  dont-get-sad:
    translate: Don't get sad. (to a friend)
    answer: No te pongas triste. | No te entristezcas.
    why: A mood takes *ponerse*, here as a negative command.
