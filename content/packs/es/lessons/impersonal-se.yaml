title: Signs and rules with “se”
note: |
  When it does not matter who does something, English says "you", "people" or "is done". Spanish puts *se* before a third-person verb. You will see it on signs and in recipes, and hear it in questions such as *¿Cómo se dice?*

  | What follows | Verb | Example |
  |---|---|---|
  | one thing | singular | *Se vende casa.* |
  | several things | plural | *Se venden libros.* |
  | no thing at all | singular | *Aquí se vive bien.* |
  | an infinitive alone | singular | *No se puede fumar.* |

  The thing is the grammatical subject, which is why the verb agrees with it. Think of *Se venden libros* as "Books are sold". It usually comes after the verb.

  The pattern works in every tense: *La iglesia se construyó en 1700*, "The church was built in 1700". It is far more common in speech than a passive with *ser*.

  **Watch out:** *no* goes before *se*, never between *se* and the verb.
tip: Looking for somewhere to live? Signs say *Se renta* in Mexico, *Se arrienda* in Colombia and Chile, and *Se alquila* in Argentina, Peru and Spain.
vocabulary:
  - rentar = to rent
  - permitir = to allow
  - construir = to build
  - estacionar = to park
  - la tarjeta = the card
  - la iglesia = the church
  - el maíz = the maize, the corn
  - la palabra = the word
  - la tortilla = the tortilla
examples:
  - <Aquí|here|place> <no|not|negation> <se aceptan|are accepted|verb> <tarjetas|cards|subject>. = Cards are not accepted here.
  - ¿<Cómo|how|question> <se llega|does one arrive|verb> <al centro|to the centre|place>? = How do you get to the centre?
exercises:
  rooms-rent:
    choice: Se ___ habitaciones. = Rooms for rent.
    answer: rentan
    wrong: rento | rentar
    why: The verb agrees with plural *habitaciones*.
  eat-well:
    choice: En Oaxaca se ___ muy bien. = You eat very well in Oaxaca.
    answer: come
    wrong: comes | comen
    why: No thing is mentioned, so the verb is third-person singular.
  no-parking:
    choice: You can't park here. (a general rule)
    answer: No se puede estacionar aquí.
    wrong: Se no puede estacionar aquí. | No se puedes estacionar aquí.
    why: The order is *no*, *se*, then a third-person verb.
  church-built:
    choice: La iglesia se ___ en 1750. = The church was built in 1750.
    answer: construyó
    wrong: construido | construyeron
    why: One church and a finished event call for the singular preterite.
  tortillas-made:
    gap: Las tortillas se ___ con maíz. = Tortillas are made with corn. (hacer)
    answer: hacen
    why: The tortillas are the subject, so the verb is plural.
  how-spell:
    gap: ¿Cómo ___ escribe tu nombre? = How do you spell your name?
    answer: se
    why: The question is how anyone writes it, so use *se*.
  dogs-not-allowed:
    gap: No se ___ perros. = Dogs are not allowed. (permitir)
    answer: permiten
    why: The verb matches plural *perros*, although they come after it.
  where-tickets:
    order: Where are the tickets sold?
    answer: ¿Dónde se venden los boletos? | ¿Los boletos dónde se venden?
    wrong: son
    why: The words *se venden* cover "are sold", with no form of *ser*.
  word-not-used:
    order: That word is not used in Mexico.
    answer: Esa palabra no se usa en México. | En México no se usa esa palabra. | No se usa esa palabra en México. | En México esa palabra no se usa.
    wrong: usan
    why: One word takes singular *se usa*, with *no* in front.
  spanish-spoken:
    translate: Spanish is spoken here.
    answer: (Aquí/Acá) se habla español. | Se habla español (aquí/acá).
    why: The speakers are not named, so use *se habla*.
  how-say-this:
    translate: How do you say this? (people in general)
    answer: ¿Cómo se dice esto? | ¿Esto cómo se dice?
    why: This "you" means anyone, so it becomes *se* with *dice*.
  cards-accepted:
    translate: Cards are accepted. (use se)
    answer: Se aceptan tarjetas.
    why: Plural *tarjetas* makes the verb plural.
