title: Places and feelings with “estar”
note: |
  Spanish has a second verb for "to be". Use *estar* to say **where** someone or something is, and **how** they are.

  | Person | Estar |
  |---|---|
  | *yo* | *estoy* |
  | *tú* | *estás* |
  | *él, ella, usted* | *está* |
  | *nosotros, nosotras* | *estamos* |
  | *ellos, ellas, ustedes* | *están* |

  For places, *estar* often pairs with *en*, which covers English "in", "on" and "at": *Estoy en casa*, "I am at home". Other useful partners are *aquí*, "here", *cerca*, "near", and *lejos*, "far".

  For feelings and conditions, add an adjective and make it agree: *Luis está cansado*, *Ana está cansada*. The word *bien*, "well" or "fine", never changes.

  Negatives and questions work just as they do with *ser*: *No estoy en casa*, "I am not at home"; *¿Estás bien?*, "Are you all right?"

  **Watch out:** three forms carry an accent, and it matters. *Está* means "is", while *esta* means "this".
tip: When people greet you with *¿Cómo estás?*, the expected reply is short and returns the question. *Bien, gracias, ¿y tú?* works everywhere.
vocabulary:
  - en = in, on, at
  - en casa = at home
  - aquí = here
  - cerca = near
  - lejos = far
  - bien = well, fine
  - cansado = tired
  - enfermo = ill
  - contento = glad, happy
  - el baño = the bathroom
  - el parque = the park
examples:
  - <El gato|the cat|subject> <está|is|verb> <en la mesa|on the table|place>. = The cat is on the table.
  - <Estamos|we are|verb> <muy cansados|very tired|complement>. = We are very tired.
exercises:
  estoy-casa:
    choice: Yo ___ en casa. = I am at home.
    answer: estoy
    wrong: está | estás
    why: The *yo* form of *estar* ends in *-oy*, like *soy*.
  bano-aqui:
    choice: El baño ___ aquí. = The bathroom is here.
    answer: está
    wrong: esta | están
    why: One bathroom takes *está*. Without the accent the word means "this".
  ana-cansada:
    choice: Ana está ___. = Ana is tired.
    answer: cansada
    wrong: cansado | cansadas
    why: An adjective after *estar* agrees with the subject, here one woman.
  en-hotel:
    choice: Estamos ___ el hotel. = We are at the hotel.
    answer: en
    wrong: a | de
    why: Being "at" a place is *en*, the same word as "in".
  estas-bien:
    gap: ¿Tú ___ bien? = Are you all right?
    answer: estás
    why: Asking how a friend is takes *estás*, with an accent on the ending.
  museos-lejos:
    gap: Los museos ___ lejos. = The museums are far away.
    answer: están
    why: This is a location, and plural *museos* takes *están*.
  estamos-contentos:
    gap: Luis y yo ___ contentos. = Luis and I are happy.
    answer: estamos
    why: Luis and *yo* make "we", and a feeling takes *estar*.
  friends-park:
    order: The friends are in the park.
    answer: Los amigos están en el parque.
    wrong: está
    why: A plural subject takes *están*, followed by *en* and the place.
  not-ill:
    order: The teacher is not ill.
    answer: La maestra no está enferma.
    wrong: enfermo
    why: The negative goes before *está*, and *enferma* matches *la maestra*.
  i-fine:
    translate: I am fine.
    answer: (/Yo) estoy bien.
    why: How you are takes *estar*, and *bien* is the same for everyone.
  we-in-mexico:
    translate: We are in Mexico.
    answer: (/Nosotros/Nosotras) estamos en México.
    why: Where you are takes *estar en*; "we" gives *estamos*.
  hotel-near:
    translate: The hotel is near.
    answer: El hotel (está/queda) cerca.
    why: The word *cerca* tells where the hotel is, so the verb is *está*.
