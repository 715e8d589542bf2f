title: Counting what there is with “hay”
note: |
  *Hay*, pronounced like English "eye", means both "there is" and "there are". It never changes: *Hay un banco*, *Hay dos bancos*. For "there isn't any", say *no hay* with no article: *No hay leche*.

  | Numbers | Spanish |
  |---|---|
  | 1 to 5 | *uno, dos, tres, cuatro, cinco* |
  | 6 to 10 | *seis, siete, ocho, nueve, diez* |
  | 11 to 15 | *once, doce, trece, catorce, quince* |
  | 16 to 19 | *dieciséis, diecisiete, dieciocho, diecinueve* |
  | 20, 21, 30, 31 | *veinte, veintiuno, treinta, treinta y uno* |

  Before a noun, *uno* becomes *un* or *una*. The other small numbers are the same for both genders.

  **Watch out:** *hay* says that something exists. To say where a particular thing is, use *estar*. Compare *Hay un banco aquí*, "There is a bank here", with *El banco está aquí*, "The bank is here".
vocabulary:
  - hay = there is, there are
  - el banco = the bank
  - la leche = the milk
  - el pan = the bread
  - la silla = the chair
  - la cocina = the kitchen
  - la clase = the class
  - dos = two
  - tres = three
  - cuatro = four
  - quince = fifteen
examples:
  - <Hay|there are|verb> <cuatro sillas|four chairs|object> <en la cocina|in the kitchen|place>. = There are four chairs in the kitchen.
  - <No|not|negation> <hay|there is|verb> <leche|milk|object>. = There is no milk.
exercises:
  hay-parque:
    choice: ___ un parque cerca. = There is a park nearby.
    answer: Hay
    wrong: Es | Están
    why: You are saying that a park exists nearby, so the verb is *hay*.
  hay-plural:
    choice: ___ tres hoteles en la ciudad. = There are three hotels in the city.
    answer: Hay
    wrong: Hayn | Está
    why: The word *hay* has no plural; it serves for one hotel or for three.
  banco-esta:
    choice: El banco ___ aquí. = The bank is here.
    answer: está
    wrong: hay | están
    why: With *el* you mean a particular bank, so its location takes *estar*.
  one-bathroom:
    choice: Hay ___ baño. = There is one bathroom.
    answer: un
    wrong: uno | una
    why: Before a masculine noun, *uno* shortens to *un*.
  fifteen:
    gap: Hay ___ estudiantes en la clase. = There are fifteen students in the class.
    answer: quince
    why: Fifteen is *quince*, the last of the numbers that end in *-ce*.
  any-bread:
    gap: ¿___ pan? = Is there any bread?
    answer: Hay
    why: A question uses the same *hay*, and "any" needs no word.
  four-tables:
    gap: Hay ___ mesas. = There are four tables.
    answer: cuatro
    why: The number *cuatro* keeps its *-o* even before a feminine noun.
  cat-kitchen:
    order: There is a cat in the kitchen.
    answer: Hay un gato en la cocina. | En la cocina hay un gato.
    wrong: está
    why: The cat is new information, introduced with *un*, so use *hay*.
  no-class:
    order: There is no class today.
    answer: Hoy no hay clase. | No hay clase hoy.
    wrong: es
    why: Put *no* before *hay* and use no article.
  two-chairs:
    translate: There are two chairs.
    answer: Hay (dos/2) sillas.
    why: The noun becomes plural, but *hay* stays the same.
  no-milk:
    translate: There is no milk.
    answer: No hay leche.
    why: After *no hay*, the noun stands alone.
  bank-near:
    translate: Is there a bank nearby?
    answer: ¿Hay (un/algún) banco (cerca/cerca de aquí/por aquí/aquí cerca/cercano)?
    why: You are asking whether any bank exists nearby, so use *hay*.
