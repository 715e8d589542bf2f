title: Having, age and hunger with “tener”
note: |
  *Tener* means "to have": *Tengo un perro*, "I have a dog".

  | Person | Tener |
  |---|---|
  | *yo* | *tengo* |
  | *tú* | *tienes* |
  | *él, ella, usted* | *tiene* |
  | *nosotros, nosotras* | *tenemos* |
  | *ellos, ellas, ustedes* | *tienen* |

  **Unlike English**, Spanish also "has" its age. *Tengo veinte años* is literally "I have twenty years". Many sensations work the same way: *tener hambre* (hungry), *tener sed* (thirsty), *tener frío* (cold), *tener calor* (hot), *tener sueño* (sleepy) and *tener miedo* (afraid).

  These words are nouns, like "hunger" and "thirst", so they do not agree with the person. A woman also says *Tengo frío*.

  When you ask whether someone has any of something, or say that you have none, leave out the article: *¿Tienes hermanos?*, *No tengo perro*.

  **Watch out:** do not translate "I am twenty" with *ser*. *Soy veinte años* is one of the most common beginner's mistakes.
tip: In Mexico, turning fifteen is a milestone for many girls. The party, *los quince años*, can be as big as a wedding, with a Mass, a ball gown and a rehearsed waltz.
vocabulary:
  - tener = to have
  - el año = the year
  - el perro = the dog
  - el hermano = the brother
  - la hermana = the sister
  - el niño = the child, the boy
  - hambre = hunger
  - sed = thirst
  - sueño = sleepiness
  - miedo = fear
  - veinte = twenty
examples:
  - <Tengo|I have|verb> <treinta años|thirty years|object>. = I am thirty years old.
  - <Los niños|the children|subject> <tienen|have|verb> <hambre|hunger|object>. = The children are hungry.
exercises:
  twenty:
    choice: Yo ___ veinte años. = I am twenty years old.
    answer: tengo
    wrong: soy | estoy
    why: In Spanish you have your years, so age takes *tener*.
  ana-dog:
    choice: Ana ___ un perro. = Ana has a dog.
    answer: tiene
    wrong: tene | tienes
    why: For one other person the form is *tiene*, with *ie*.
  we-thirsty:
    choice: Nosotros ___ sed. = We are thirsty.
    answer: tenemos
    wrong: tienemos | estamos
    why: Thirst is something you have, and the "we" form keeps a plain *e*.
  she-cold:
    choice: Ella tiene ___. = She is cold.
    answer: frío
    wrong: fría | fríos
    why: Here *frío* is a noun, "coldness", so it does not agree with *ella*.
  siblings:
    gap: ¿Tú ___ hermanos? = Do you have brothers or sisters?
    answer: tienes
    why: The *tú* form is *tienes*, and the question needs no word for "do".
  ten-years:
    gap: El niño tiene diez ___. = The boy is ten years old.
    answer: años
    why: An age is counted in *años*, with *ñ*; there is no word for "old".
  afraid:
    gap: Los gatos ___ miedo. = The cats are afraid.
    answer: tienen
    why: Fear goes with *tener*, and plural *gatos* takes *tienen*.
  not-sleepy:
    order: I am not sleepy.
    answer: No tengo sueño.
    wrong: estoy
    why: Literally you say "I do not have sleepiness".
  house-bathrooms:
    order: The house has two bathrooms.
    answer: La casa tiene dos baños.
    wrong: tienen
    why: The verb agrees with the one house, not with the two bathrooms.
  i-hungry:
    translate: I am hungry.
    answer: (/Yo) tengo hambre. | (/Yo) estoy (hambriento/hambrienta).
    why: The word *hambre* means "hunger", so you have it.
  she-fifteen:
    translate: She is fifteen years old.
    answer: (Ella) tiene (quince/15) años (/de edad).
    why: Age is *tener*, the number and *años*.
  we-sister:
    translate: We have a sister.
    answer: (/Nosotros/Nosotras) tenemos una hermana.
    why: The "we" form is *tenemos*, and *hermana* takes *una*.
