title: “Ser” or “estar”?
note: |
  English has one verb "to be"; Spanish makes you choose. *Ser* says **what** someone or something is. *Estar* says **how** or **where** it is.

  | Meaning | Verb | Example |
  |---|---|---|
  | Identity, job | *ser* | *Es doctora.* |
  | Origin | *ser* | *Es de Perú.* |
  | Character, looks | *ser* | *Es amable.* |
  | Feeling | *estar* | *Está triste.* |
  | Condition | *estar* | *Está sucio.* |
  | Location | *estar* | *Está en Lima.* |

  Some adjectives work with both. *Luis es nervioso* says that he is a nervous person; *Luis está nervioso* says that he feels nervous now.

  **Watch out:** "permanent or temporary" is a poor guide. A city never moves, but its location takes *estar*. Being a student does not last, but it is what you are, so it takes *ser*. And "I am tired" is *estoy cansado*, not *soy cansado*.
vocabulary:
  - amable = kind
  - inteligente = intelligent
  - triste = sad
  - nervioso = nervous
  - ocupado = busy
  - sucio = dirty
  - frío = cold
  - la sopa = the soup
  - hoy = today
examples:
  - <Soy|I am|verb> <de Chile|from Chile|place>, <pero|but|connector> <estoy|I am|verb> <en México|in Mexico|place>. = I am from Chile, but I am in Mexico.
  - <La sopa|the soup|subject> <está|is|verb> <fría|cold|complement>. = The soup is cold.
  - <Ana|Ana|subject> <es|is|verb> <muy amable|very kind|complement>. = Ana is very kind.
exercises:
  ella-cansada:
    choice: Ella ___ cansada. = She is tired.
    answer: está
    wrong: es | estás
    why: Being tired is a state, so it takes *estar*; *cansada* agrees with *ella*.
  soy-estudiante:
    choice: Yo ___ estudiante. = I am a student.
    answer: soy
    wrong: estoy | está
    why: An occupation says what you are, so it takes *ser* even if it will not last.
  lima-peru:
    choice: Lima ___ en Perú. = Lima is in Peru.
    answer: está
    wrong: es | son
    why: The location of a place takes *estar*, however permanent it is.
  somos-colombia:
    choice: Nosotros ___ de Colombia. = We are from Colombia.
    answer: somos
    wrong: estamos | están
    why: Origin is part of who you are, so it takes *ser de*.
  mesa-sucia:
    gap: La mesa ___ sucia. = The table is dirty.
    answer: está
    why: Dirty is the condition that the table is in, so the verb is *estar*.
  gatos-inteligentes:
    gap: Los gatos ___ animales inteligentes. = Cats are intelligent animals.
    answer: son
    why: A noun such as *animales* says what they are, which needs *ser*.
  hoy-triste:
    gap: Hoy yo ___ triste. = Today I am sad.
    answer: estoy
    why: Today's mood is how you are, so it takes *estar*.
  doctor-busy:
    order: The doctor is very busy.
    answer: La doctora está muy ocupada.
    wrong: es
    why: Being busy is her present state, so choose *está*.
  big-city:
    order: Puebla is a big city.
    answer: Puebla es una ciudad grande.
    wrong: está
    why: The sentence says what Puebla is, not where, so choose *es*.
  i-tired:
    translate: I am tired.
    answer: (/Yo) estoy (cansado/cansada).
    why: Tiredness is a state, so use *estoy*, with the adjective in your own gender.
  he-kind:
    translate: He is kind. (that is his character)
    answer: (Él) es (amable/bondadoso).
    why: Character says what someone is like, so it takes *ser*.
  they-home:
    translate: They are at home.
    answer: (Ellos/Ellas/) están en (casa/la casa/su casa).
    why: Where people are takes *estar*, here plural *están*.
