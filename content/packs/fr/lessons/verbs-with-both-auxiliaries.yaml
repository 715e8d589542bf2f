title: Verbs that take both “avoir” and “être”
note: |
  Several verbs from the *être* group can also take a direct object. When they do, they switch to *avoir*, and the meaning shifts from moving yourself to moving something else.

  | With être | With avoir | Meaning with avoir |
  |---|---|---|
  | *Elle est sortie.* | *Elle a sorti le chien.* | take out |
  | *Elle est montée.* | *Elle a monté les valises.* | take up |
  | *Elle est descendue.* | *Elle a descendu la poubelle.* | take down |
  | *Elle est rentrée.* | *Elle a rentré le linge.* | bring in |
  | *Elle est retournée à Nice.* | *Elle a retourné la crêpe.* | turn over |
  | *Elle est passée.* | *Elle a passé un mois ici.* | spend |

  With *avoir*, the participle no longer agrees with the subject. It agrees only with an object placed before it: *Je les ai montées*.

  **Watch out:** the grammar decides, not the meaning. Stairs do not move, but they are a direct object, so it is *J'ai monté l'escalier*.
tip: A student who says *J'ai passé le bac* has only sat the school-leaving exam. Passing it is *J'ai eu le bac*, which takes an average of 10 out of 20.
vocabulary:
  - la poubelle = the bin
  - le linge = the laundry
  - une crêpe = a pancake
  - un examen = an exam
  - un étage = a floor, a storey
  - les bagages = luggage
examples:
  - <Il|he|subject> <a sorti|has taken out|verb> <la poubelle|the bin|object>. = He took the bin out.
  - <Elle|she|subject> <est passée|is passed|verb> <chez moi|at my home|place> <hier|yesterday|time>. = She dropped by my place yesterday.
exercises:
  took-dog-out:
    choice: Elle ___ le chien. = She took the dog out.
    answer: a sorti
    wrong: est sortie | a sortie
    why: The dog is a direct object, so use *avoir*, with no agreement with *elle*.
  went-up:
    choice: Nous ___ montés au troisième étage. = We went up to the third floor.
    answer: sommes
    wrong: avons | avions
    why: The phrase with *au* is a destination and not an object, so the helper is *être*.
  spent-week:
    choice: Ils ___ une semaine en Corse. = They spent a week in Corsica.
    answer: ont passé
    wrong: sont passé | ont passés
    why: The time spent is the direct object of *passer*.
  down-stairs:
    choice: Elle ___ descendu l'escalier. = She went down the stairs.
    answer: a
    wrong: est | s'est
    why: The noun *l'escalier* follows with no preposition, so the verb takes *avoir*.
  brought-in-laundry:
    gap: Tu ___ rentré le linge ? = Did you bring the laundry in?
    answer: as
    why: It is the laundry that comes in, so *rentrer* takes *avoir*.
  went-back:
    gap: Léa ___ au Japon. = Léa went back to Japan. (retourner)
    answer: est retournée
    why: She moved herself, so use *être* and make the participle agree.
  suitcases-taken-up:
    gap: Vos valises ? Je les ai ___ dans votre chambre. = Your suitcases? I took them up to your room. (monter)
    answer: montées
    why: The object *les* precedes the verb and stands for feminine plural *valises*.
  flipped-pancake:
    order: My mother turned the pancake over.
    answer: Ma mère a retourné la crêpe.
    wrong: est | retournée
    why: With an object, *retourner* means "to turn over" and takes *avoir*.
  got-off-train:
    order: They got off the train.
    answer: Ils sont descendus du train.
    wrong: ont
    why: The train follows *de*, so there is no direct object.
  took-bin-out:
    translate: I took the bin out.
    answer: J'ai sorti (la poubelle/les poubelles).
    why: The bin is the object, so *sortir* switches to *avoir*.
  sat-exam:
    translate: She sat an exam.
    answer: Elle a passé un examen.
    why: Sitting an exam is *passer* with a direct object.
  he-went-down:
    translate: He came down at eight o'clock.
    answer: Il est descendu à (huit/8/vingt) heures.
    why: Nothing is being carried, so *descendre* keeps *être*.
