title: The personal “a”
note: |
  When the object of a verb is a particular person, Spanish puts *a* in front of it. This *a* has no English translation. It simply shows who receives the action.

  | A thing | A person |
  |---|---|
  | *Busco mi libro.* | *Busco a mi hijo.* |
  | *Visito el museo.* | *Visito al doctor.* |
  | *¿Qué ves?* | *¿A quién ves?* |

  As always, *a* and *el* merge into *al*. Pets you care about usually get the *a* too: *Busco a mi perro*.

  Leave it out after *hay* and, normally, after *tener*: *Tengo dos hermanos*.

  The verb *ver*, "to see", is often used this way. Its forms are *veo, ves, ve, vemos, ven*.

  **Watch out:** *buscar*, *esperar* and *escuchar* already include the English "for" or "to". "I am waiting for the bus" is just *Espero el autobús*.
vocabulary:
  - ver = to see
  - buscar = to look for
  - esperar = to wait for
  - escuchar = to listen to
  - visitar = to visit
  - llamar = to call
  - invitar = to invite
  - ayudar = to help
  - la abuela = the grandmother
examples:
  - <Visito|I visit|verb> <a mi abuela|my grandmother|object> <los domingos|the Sundays|time>. = I visit my grandmother on Sundays.
  - ¿<A quién|whom|question> <esperas|do you wait for|verb>? = Who are you waiting for?
exercises:
  see-ana:
    choice: I see Ana.
    answer: Veo a Ana.
    wrong: Veo Ana. | Veo al Ana.
    why: Ana is a particular person and the object of *ver*, so she needs *a*.
  look-keys:
    choice: Busco ___. = I am looking for my keys.
    answer: mis llaves
    wrong: a mis llaves | para mis llaves
    why: Keys are things, so there is no *a*, and *buscar* already includes "for".
  al-maestro:
    choice: Escuchamos ___ maestro. = We listen to the teacher.
    answer: al
    wrong: el | a el
    why: The teacher is a person, and *a* merges with *el*.
  children-park:
    choice: Hay ___ en el parque. = There are three children in the park.
    answer: tres niños
    wrong: a tres niños | al tres niños
    why: The personal *a* is never used after *hay*.
  invite-luis:
    gap: Voy a invitar ___ Luis. = I am going to invite Luis.
    answer: a
    why: The first *a* belongs to *voy a*; Luis needs his own as a person.
  who-call:
    gap: ¿___ quién llamas? = Who are you calling?
    answer: A
    why: The person called is the object, so *a* comes before *quién*.
  wait-doctor:
    gap: Esperan ___ doctor. = They are waiting for the doctor.
    answer: al
    why: The personal *a* and the article *el* make *al*.
  helps-mother:
    order: Luis helps his mother.
    answer: Luis ayuda a su madre.
    wrong: al
    why: The *a* shows that his mother is the one who gets the help.
  visit-museum:
    order: We visit the museum.
    answer: Visitamos el museo.
    wrong: al | a
    why: A museum is not a person, so it follows the verb directly.
  visit-parents:
    translate: I visit my parents.
    answer: (/Yo) visito a mis (padres/papás).
    why: Your parents are particular people, so they take *a*.
  wait-bus:
    translate: I am waiting for the bus.
    answer: (/Yo) (espero/estoy esperando) el (autobús/camión/bus).
    why: A bus is a thing, and *esperar* needs no word for "for".
  look-ana:
    translate: We are looking for Ana.
    answer: (/Nosotros/Nosotras) (buscamos/estamos buscando) a Ana.
    why: The *a* is there because Ana is a person, not as a translation of "for".
