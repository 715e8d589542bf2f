title: “Ser” or “estar”?
note: |
  English has one verb "to be", so each time you must choose. Use *ser* to say what something **is**: its identity, origin or character. Use *estar* to say what **state** it is in, or where it happens to be.

  | Ser | Estar |
  |---|---|
  | *Ela é médica.* (job) | *Ela está doente.* (health) |
  | *Sou de Natal.* (origin) | *Estou em Natal.* (position) |
  | *Manaus é quente.* (climate) | *O café está quente.* (right now) |

  With many adjectives both verbs work, and the meaning changes. *Ele é calmo* describes a calm person; *ele está calmo* says that he is calm at the moment. *A comida é boa* recommends a restaurant; *a comida está boa* praises what is on your plate.

  **Watch out:** "permanent or temporary" is only a rough guide. You may be a student for a single term, but it is still *sou estudante*. And buildings, which cannot move, usually take *ser* for location, or *ficar*, which comes later: *O hotel é no centro*.
vocabulary:
  - doente = ill
  - quente = hot
  - frio = cold
  - calmo = calm
  - ocupado = busy
  - alto = tall
  - hoje = today
  - agora = now
  - o café = the coffee
  - a comida = the food
examples:
  - <Ela|she|subject> <é|is|verb> <médica|doctor|complement> <e|and|connector> <está|is|verb> <no hospital|at the hospital|place>. = She is a doctor and she is at the hospital.
  - <O café|the coffee|subject> <está|is|verb> <quente|hot|complement>. = The coffee is hot.
exercises:
  pedro-ill:
    choice: Pedro ___ doente hoje. = Pedro is ill today.
    answer: está
    wrong: é | estou
    why: Being ill today is a state, not what Pedro is like.
  we-teachers:
    choice: Nós ___ professores. = We are teachers.
    answer: somos
    wrong: estamos | são
    why: A job identifies you, so it takes *ser*.
  i-hungry:
    choice: Eu ___ com fome. = I am hungry.
    answer: estou
    wrong: sou | é
    why: Hunger comes and goes, and *com fome* never follows *ser*.
  calm-person:
    choice: Which sentence says that Ana is a calm person by nature?
    answer: Ana é calma.
    wrong: Ana está calma. | Ana está calmo.
    why: Character takes *ser*; *está calma* would describe only her present mood.
  they-from-belem:
    gap: Elas ___ de Belém. = They are from Belém.
    answer: são
    why: Origin is part of who someone is, so the verb is *ser*.
  they-in-belem:
    gap: Agora elas ___ em Belém. = Now they are in Belém.
    answer: estão
    why: Where people are now takes *estar*.
  he-tall:
    gap: Ele ___ um homem alto. = He is a tall man.
    answer: é
    why: A noun that says what someone is, here *um homem*, follows *ser*.
  food-cold:
    order: The food is cold. (it has cooled down)
    answer: A comida está fria.
    wrong: é
    why: The food has changed state, so the verb is *estar*.
  brazil-big:
    order: Brazil is very big.
    answer: O Brasil é muito grande.
    wrong: está
    why: Size is a characteristic of the country, so it takes *ser*.
  busy-today:
    translate: I am busy today.
    answer: (Eu) (estou/tô) (ocupado/ocupada) hoje. | Hoje(/,) (eu) (estou/tô) (ocupado/ocupada). | Eu hoje (estou/tô) (ocupado/ocupada).
    why: Being busy is today's situation, so use *estou*.
  she-brazilian:
    translate: She is Brazilian.
    answer: (Ela) é brasileira.
    why: Nationality takes *ser*, and the adjective agrees with *ela*.
  keys-on-table:
    translate: The keys are on the table.
    answer: As chaves estão (na/sobre a/em cima da) mesa.
    why: Keys can be moved, so their position takes *estar*.
