title: Saying whose it is
note: |
  Possessives go before the noun and agree with **the thing owned**, not with the owner.

  | English | One thing | Several things |
  |---|---|---|
  | my | *mi* | *mis* |
  | your (a friend's) | *tu* | *tus* |
  | his, her, their, your (polite or plural) | *su* | *sus* |
  | our | *nuestro, nuestra* | *nuestros, nuestras* |

  Only *nuestro* changes for gender: *nuestro perro*, *nuestra casa*.

  **Unlike English**, Spanish has no apostrophe-s. Turn the phrase around and use *de*: "Ana's car" is *el carro de Ana*. When *de* meets *el*, they merge into *del*: *el carro del doctor*.

  Because *su* has so many meanings, people switch to *de* whenever the owner might be unclear: *la casa de ella*, "her house"; *la casa de ustedes*, "your house".

  **Watch out:** *sus* does not mean "their". It means that several things are owned. "Their house" is *su casa*, and "her keys" is *sus llaves*.
vocabulary:
  - el carro = the car
  - la llave = the key
  - la madre = the mother
  - el padre = the father
  - los padres = the parents
  - el hijo = the son
  - la hija = the daughter
  - la familia = the family
examples:
  - <Mis padres|my parents|subject> <están|are|verb> <en su casa|in their house|place>. = My parents are at their house.
  - <Es|it is|verb> <el carro de Ana|the car of Ana|complement>. = It is Ana's car.
exercises:
  mis-llaves:
    choice: ___ llaves están aquí. = My keys are here.
    answer: Mis
    wrong: Mi | Tus
    why: There are several keys, so *mi* becomes *mis*.
  their-house:
    choice: ___ casa es grande. = Their house is big.
    answer: Su
    wrong: Sus | Tu
    why: There is one house, so it is *su*, however many people own it.
  our-daughter:
    choice: ___ hija tiene tres años. = Our daughter is three.
    answer: Nuestra
    wrong: Nuestro | Nuestros
    why: The word for "our" matches *hija*, which is feminine and singular.
  del-maestro:
    choice: Es el libro ___ maestro. = It is the teacher's book.
    answer: del
    wrong: de el | de la
    why: The words *de* and *el* merge into *del*.
  tu-madre:
    gap: ¿___ madre es doctora? = Is your mother a doctor? (to a friend)
    answer: Tu
    why: A friend's one mother takes *tu*, written without an accent.
  her-sons:
    gap: ___ hijos son altos. = Her sons are tall.
    answer: Sus
    why: One owner but several sons, so the form is plural *sus*.
  de-luis:
    gap: El padre ___ Luis es dentista. = Luis's father is a dentist.
    answer: de
    why: Spanish says "the father of Luis".
  anas-dog:
    order: Ana's dog is black.
    answer: El perro de Ana es negro.
    wrong: su
    why: The thing owned comes first, then *de* and the owner.
  our-friends:
    order: Our friends are in Lima.
    answer: Nuestros amigos están en Lima.
    wrong: Nuestro
    why: Masculine plural *amigos* needs *nuestros*.
  my-family:
    translate: My family is small.
    answer: Mi familia es (pequeña/chica).
    why: The noun *familia* is singular, so it takes *mi* and *es*.
  your-keys:
    translate: I have your keys. (to a friend)
    answer: (/Yo) tengo tus llaves.
    why: A friend's things take *tu*, which becomes *tus* before plural *llaves*.
  our-car:
    translate: It is our car.
    answer: Es nuestro (carro/coche/auto).
    why: One masculine *carro* takes *nuestro*.
