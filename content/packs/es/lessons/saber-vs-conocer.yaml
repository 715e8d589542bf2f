title: “Saber” or “conocer”?
note: |
  English "know" covers two ideas that Spanish keeps apart. *Saber* is having information or a skill. *Conocer* is being familiar with a person, a place or a work.

  | You know | Verb | Example |
  |---|---|---|
  | a fact | *saber* | *Sé dónde vive.* |
  | how to do something | *saber* | *Sé nadar.* |
  | a person | *conocer* | *Conozco a Ana.* |
  | a place | *conocer* | *Conozco Lima.* |

  In the present, both verbs are irregular only in the *yo* form: *sé, sabes, sabe* and *conozco, conoces, conoce*. A person after *conocer* needs the personal *a*.

  *Conocer* also means to meet someone, or to visit a place, for the first time: *Quiero conocer a tu familia*.

  **Watch out:** "know how to" is just *saber* plus an infinitive, with no word for "how". Use it for learned skills where English says "can". *No puedo nadar* suggests that something is stopping you.
tip: When people ask *¿Conoces Oaxaca?*, they mean "Have you been there?" If you have only read about the place, the answer is no.
vocabulary:
  - saber = to know (a fact), to know how
  - conocer = to know (a person or place), to meet
  - nadar = to swim
  - manejar = to drive
  - el restaurante = the restaurant
  - el vecino = the neighbour
  - que = that
examples:
  - <No|not|negation> <sé|I know|verb> <dónde está el hotel|where the hotel is|object>. = I don't know where the hotel is.
  - ¿<Conoces|do you know|verb> <a mi hermana|my sister|object>? = Do you know my sister?
exercises:
  know-luis:
    choice: Yo ___ a Luis. = I know Luis.
    answer: conozco
    wrong: sé | conoco
    why: Knowing a person is *conocer*, whose *yo* form has *zc*.
  what-time:
    choice: ¿___ qué hora es? = Do you know what time it is?
    answer: Sabes
    wrong: Conoces | Sé
    why: The time is a piece of information, so use *saber*.
  can-drive:
    choice: Mi hija ___ manejar. = My daughter knows how to drive.
    answer: sabe
    wrong: conoce | sabe a
    why: A learned skill is *saber* followed directly by the infinitive.
  know-city:
    choice: Ellos ___ bien la ciudad. = They know the city well.
    answer: conocen
    wrong: saben | conozcen
    why: Being familiar with a place is *conocer*; only *yo* has the *z*.
  know-that:
    gap: Yo ___ que estás cansado. = I know that you are tired.
    answer: sé
    why: A fact introduced by *que* takes *saber*, and *sé* has an accent.
  meet-parents:
    gap: Quiero ___ a tus padres. = I want to meet your parents. (for the first time)
    answer: conocer
    why: Meeting someone for the first time is *conocer*.
  who-he-is:
    gap: No ___ quién es. = We don't know who he is.
    answer: sabemos
    why: Who he is counts as information, even though it is about a person.
  know-neighbours:
    order: We don't know our neighbours.
    answer: No conocemos a nuestros vecinos.
    wrong: sabemos
    why: People take *conocer* and the personal *a*.
  knows-where:
    order: Ana knows where I live.
    answer: Ana sabe dónde vivo.
    wrong: conoce
    why: A clause that begins with a question word gives information, so use *saber*.
  dont-know:
    translate: I don't know.
    answer: (/Yo) no (/lo) sé.
    why: Lacking the answer to a question is *no sé*, from *saber*.
  can-swim:
    translate: Do you know how to swim? (to a friend)
    answer: ¿(/Tú) sabes nadar?
    why: The verb *saber* already includes "how to".
  know-restaurant:
    translate: I know that restaurant.
    answer: (/Yo) conozco (ese/aquel) restaurante.
    why: A place takes *conocer*, with no personal *a*.
