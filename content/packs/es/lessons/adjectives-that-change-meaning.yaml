title: Bored or boring? “Ser” and “estar” again
note: |
  With most adjectives, *ser* gives a characteristic and *estar* a state. With a few, the gap is so wide that English uses two different words.

  | Adjective | With ser | With estar |
  |---|---|---|
  | *aburrido* | boring | bored |
  | *listo* | clever | ready |
  | *rico* | rich | tasting good |
  | *seguro* | safe | sure |
  | *verde* | green | unripe |
  | *orgulloso* | proud by nature | proud of something |

  The logic is the one that you already know. A boring person has that quality; a bored person is in that state.

  You can use the same contrast with ordinary adjectives. *Estar* gives your impression of how someone looks or how something tastes right now, often hinting at a change: *¡Qué alto estás!* is what you say to a child who has grown.

  **Watch out:** there is one case where "where" takes *ser*. An **event** takes place somewhere with *ser*: *La fiesta es en mi casa*. People and things still use *estar*.
tip: Take care with *bueno*. A person who *es bueno* is kind, but saying that someone *está bueno* or *está buena* is a blunt remark about their body. For "I'm good", say *Estoy bien*.
vocabulary:
  - aburrido = boring, bored
  - listo = clever, ready
  - seguro = safe, sure
  - orgulloso = proud
  - el plátano = the banana
  - elegante = elegant, smart
  - el teatro = the theatre
examples:
  - <Estoy|I am|verb> <aburrido|bored|complement> <porque|because|connector> <el libro|the book|subject> <es|is|verb> <aburrido|boring|complement>. = I'm bored because the book is boring.
  - <El concierto|the concert|subject> <es|is|verb> <en el parque|in the park|place>. = The concert is in the park.
exercises:
  children-bored:
    choice: Los niños ___ aburridos. = The children are bored.
    answer: están
    wrong: son | tienen
    why: Boredom is a state; *son aburridos* would call the children boring.
  daughter-clever:
    choice: Tu hija ___ muy lista. = Your daughter is very clever.
    answer: es
    wrong: está | tiene
    why: Cleverness is a characteristic, so *lista* takes *ser*.
  bananas-unripe:
    choice: Estos plátanos todavía ___ verdes. = These bananas are still unripe.
    answer: están
    wrong: son | hay
    why: Being unripe is a stage that the fruit is passing through.
  wedding-where:
    choice: La boda ___ en la playa. = The wedding is on the beach.
    answer: es
    wrong: está | hay
    why: A wedding is an event, and events take place with *ser*.
  sure:
    gap: ¿Tú ___ segura? = Are you sure?
    answer: estás
    why: Being sure of something is a state of mind.
  look-smart:
    gap: ¡Qué elegante ___ usted hoy! = How smart you look today! (ser or estar)
    answer: está
    why: You are giving an impression of how someone looks right now.
  family-rich:
    gap: Su familia ___ muy rica. = Her family is very rich.
    answer: es
    why: With *ser*, *rico* describes people who have money.
  proud-of-you:
    order: We are very proud of you.
    answer: Estamos muy orgullosos de ti.
    wrong: Somos
    why: Pride in someone is a feeling, so it takes *estar*.
  concert-theatre:
    order: The concert is in the theatre.
    answer: El concierto es en el teatro.
    wrong: está
    why: Here "is" means "takes place", which is *ser*.
  we-ready:
    translate: We are ready.
    answer: (/Nosotros) estamos (listos/preparados). | (/Nosotras) estamos (listas/preparadas). | Ya estamos (listos/listas).
    why: With *estar*, *listo* means "ready".
  he-boring:
    translate: He is boring.
    answer: (Él) es aburrido.
    why: Being boring is a quality of his, so use *ser*.
  city-safe:
    translate: This city is safe.
    answer: Esta ciudad es segura.
    why: Safety is a characteristic of the city, so *segura* takes *ser*.
