title: Saying who you are with “ser”
note: |
  To say who someone is, what they do or where they are from, Portuguese uses *ser*, "to be". In Brazil four forms cover everyone.

  | Person | Ser | English |
  |---|---|---|
  | *eu* | *sou* | I am |
  | *você, ele, ela* | *é* | you are, he is, she is |
  | *nós* | *somos* | we are |
  | *vocês, eles, elas* | *são* | you all are, they are |

  *Elas* is a group of women; *eles* is a group of men or a mixed one. You can leave out *eu* and *nós*, because the verb shows them, though Brazilians often keep them in.

  For where someone is from, add *de*: *Sou de Salvador*.

  **Unlike English**, there is normally no "a" before a job: *Ela é dentista*.

  **Watch out:** *você* means "you" but takes the same form as "he" and "she". And the accent matters: *é* means "is", while *e* means "and". To type *é*, *ê*, *ó* or *ã* on a phone, hold down the plain letter.
tip: Brazilians say *você* to almost everyone. For an older person, use *o senhor* (to a man) or *a senhora* (to a woman), with the same verb form. In several regions, such as the far south, you will also hear *tu*.
vocabulary:
  - estudante = student
  - estudantes = students
  - dentista = dentist
  - amigos = friends
  - de = from, of
  - e = and
examples:
  - <Eu|I|subject> <sou|am|verb> <estudante|student|complement>. = I am a student.
  - <Nós|we|subject> <somos|are|verb> <de Salvador|from Salvador|place>. = We are from Salvador.
  - <Ana e Pedro|Ana and Pedro|subject> <são|are|verb> <amigos|friends|complement>. = Ana and Pedro are friends.
exercises:
  eu-sou:
    choice: Eu ___ Ana. = I am Ana.
    answer: sou
    wrong: é | são
    why: With *eu*, the verb *ser* has a form of its own, *sou*.
  ela-e:
    choice: Ela ___ dentista. = She is a dentist.
    answer: é
    wrong: e | sou
    why: One other person takes *é*. Without its accent, *e* means "and".
  voce-e:
    choice: Você ___ de Brasília. = You are from Brasília.
    answer: é
    wrong: são | sou
    why: Although *você* means "you", it shares its verb form with *ele* and *ela*.
  who-is-somos:
    choice: ___ somos amigos. = We are friends.
    answer: Nós
    wrong: Eles | Vocês
    why: The ending *-mos* always points to *nós*.
  eles-sao:
    gap: Eles ___ de Manaus. = They are from Manaus.
    answer: são
    why: A group that you are not part of takes *são*.
  pedro-e-eu:
    gap: Pedro e eu ___ estudantes. = Pedro and I are students.
    answer: somos
    why: Someone plus *eu* makes "we", so the verb is *somos*.
  you-all:
    gap: ___ são amigos. = You are friends. (to two people of your own age)
    answer: Vocês
    why: For more than one "you", add *-s* to *você*.
  she-from-curitiba:
    order: She is from Curitiba.
    answer: Ela é de Curitiba.
    wrong: sou
    why: The subject comes first, then *é*, then *de* and the place.
  both-students:
    order: Ana and Pedro are students.
    answer: Ana e Pedro são estudantes. | Pedro e Ana são estudantes.
    wrong: é
    why: Two people joined by *e* make a plural subject, so the verb is *são*.
  i-dentist:
    translate: I am a dentist.
    answer: (Eu) sou dentista. | (Eu) sou (um/uma) dentista.
    why: The form *sou* already means "I am", and a job normally has no word for "a" before it.
  we-from-sao-paulo:
    translate: We are from São Paulo.
    answer: (Nós somos/Somos/A gente é) de São Paulo.
    why: Origin is *ser de*, and *nós* takes *somos*.
  he-student:
    translate: He is a student.
    answer: (Ele) é (estudante/aluno). | (Ele) é um (estudante/aluno).
    why: With *ele* the verb is *é*, and the occupation normally follows with no article.
