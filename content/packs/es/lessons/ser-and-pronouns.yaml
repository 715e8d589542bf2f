title: Saying who you are with “ser”
note: |
  To say who or what someone is, or where they are from, Spanish uses the verb *ser*, "to be". It has a different form for each person.

  | Person | Ser | English |
  |---|---|---|
  | *yo* | *soy* | I am |
  | *tú* | *eres* | you are (a friend) |
  | *él, ella, usted* | *es* | he is, she is, you are (polite) |
  | *nosotros, nosotras* | *somos* | we are |
  | *ellos, ellas, ustedes* | *son* | they are, you all are |

  **Unlike English**, Spanish usually leaves the pronoun out, because the verb already shows the person. *Soy Ana* is a whole sentence. Add *yo* only for contrast or emphasis.

  To say where someone is from, use *ser de*: *Soy de Perú*.

  *Nosotras* and *ellas* are for groups of women only. Accents are part of the spelling: to type the *ú* of *tú*, hold down the u on your keyboard.

  **Watch out:** when you simply say what someone does, leave out "a". "I am a student" is *Soy estudiante*. And although *usted* means "you", it takes the same form as "he" and "she".
tip: In Mexico, say *usted* to shop staff, officials and older people until they invite you to use *tú*. People of your own age at a party will expect *tú* at once.
vocabulary:
  - estudiante = student
  - estudiantes = students
  - dentista = dentist
  - amigos = friends
  - de = from, of
  - y = and
  - México = Mexico
examples:
  - <Yo|I|subject> <soy|am|verb> <estudiante|student|complement>. = I am a student.
  - <Somos|we are|verb> <de México|from Mexico|place>. = We are from Mexico.
  - <Ana y Luis|Ana and Luis|subject> <son|are|verb> <amigos|friends|complement>. = Ana and Luis are friends.
exercises:
  yo-soy:
    choice: Yo ___ Ana. = I am Ana.
    answer: soy
    wrong: es | eres
    why: With *yo*, the form of *ser* is *soy*.
  ella-es:
    choice: Ella ___ dentista. = She is a dentist.
    answer: es
    wrong: eres | son
    why: One other person, such as *ella*, takes *es*.
  usted-es:
    choice: Usted ___ de Chile. = You are from Chile. (polite)
    answer: es
    wrong: eres | soy
    why: Polite *usted* means "you" but shares its verb form with *él* and *ella*.
  who-is-somos:
    choice: ___ somos amigos. = We are friends.
    answer: Nosotros
    wrong: Ellos | Ustedes
    why: The ending *-mos* always points to "we", *nosotros*.
  tu-eres:
    gap: Tú ___ estudiante. = You are a student.
    answer: eres
    why: Friendly *tú* has a form of its own, *eres*.
  ellos-son:
    gap: Ellos ___ de Colombia. = They are from Colombia.
    answer: son
    why: A group that you are not part of takes *son*.
  luis-y-yo:
    gap: Luis y yo ___ amigos. = Luis and I are friends.
    answer: somos
    why: Someone plus *yo* makes "we", so the verb is *somos*.
  she-from-mexico:
    order: She is from Mexico.
    answer: Ella es de México.
    wrong: soy
    why: The subject comes first, then *es*, then *de* and the place.
  they-students:
    order: Ana and Luis are students.
    answer: Ana y Luis son estudiantes. | Luis y Ana son estudiantes.
    wrong: es
    why: Two people make a plural subject, so the verb is *son*.
  i-student:
    translate: I am a student.
    answer: (Yo) soy (estudiante/alumno/alumna).
    why: The form *soy* already means "I am", and no word for "a" comes before an occupation.
  we-from-cuba:
    translate: We are from Cuba.
    answer: (Nosotros/Nosotras/) somos de Cuba.
    why: Origin is *ser de*, and "we" takes *somos*.
  you-dentist:
    translate: You are a dentist. (to a friend)
    answer: (Tú) eres dentista.
    why: A friend is *tú*, which takes *eres*. The job needs no article.
