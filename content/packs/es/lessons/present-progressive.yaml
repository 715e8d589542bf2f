title: What is happening right now
note: |
  To stress that something is in progress, use *estar* with the gerund, the Spanish "-ing" form. Only *estar* changes; the gerund always ends in *-o*.

  | Verb | Ending | Example |
  |---|---|---|
  | *hablar* | *-ando* | *Estoy hablando.* |
  | *comer* | *-iendo* | *Estás comiendo.* |
  | *escribir* | *-iendo* | *Están escribiendo.* |

  After a vowel, *-iendo* is spelled *-yendo*: *leer* gives *leyendo*. Stem-changing *-ir* verbs narrow their vowel: *dormir, durmiendo*; *pedir, pidiendo*; *decir, diciendo*.

  A reflexive pronoun goes before *estar* or joins the end of the gerund, which then needs an accent: *Me estoy bañando* or *Estoy bañándome*.

  **Watch out:** English uses "-ing" for plans, but Spanish keeps this form for things already under way. "I am leaving tomorrow" is *Salgo mañana* or *Voy a salir mañana*. And after *gustar*, use the infinitive: *Me gusta leer*.
tip: In Mexico, *ahorita* looks as if it should mean "right now", and sometimes it does. It can also mean "in a while" or, as in *ahorita no, gracias*, a polite "no".
vocabulary:
  - ahora = now
  - el bebé = the baby
  - el periódico = the newspaper
  - el mensaje = the message
  - descansar = to rest
  - correr = to run
examples:
  - <El bebé|the baby|subject> <está durmiendo|is sleeping|verb>. = The baby is sleeping.
  - <Ahora|now|time> <estoy escribiendo|I am writing|verb> <un mensaje|a message|object>. = I'm writing a message now.
exercises:
  estoy-cocinando:
    choice: Ahora ___ cocinando. = I am cooking now.
    answer: estoy
    wrong: soy | tengo
    why: An action in progress is built with *estar*, never *ser*.
  corriendo:
    choice: Los perros están ___. = The dogs are running.
    answer: corriendo
    wrong: corrando | corriendos
    why: An *-er* verb takes *-iendo*, and the gerund has no plural.
  leyendo:
    choice: Ana está ___ el periódico. = Ana is reading the newspaper.
    answer: leyendo
    wrong: leiendo | leyenda
    why: Between two vowels the *i* is written *y*, and the ending stays *-o*.
  like-swimming:
    choice: Me gusta ___. = I like swimming.
    answer: nadar
    wrong: nadando | estoy nadando
    why: Here "swimming" names an activity, so Spanish uses the infinitive.
  descansando:
    gap: Estamos ___ en la playa. = We are resting on the beach. (descansar)
    answer: descansando
    why: An *-ar* verb replaces its ending with *-ando*.
  durmiendo:
    gap: Mi abuela está ___. = My grandmother is sleeping. (dormir, as a gerund)
    answer: durmiendo
    why: The *o* of *dormir* narrows to *u* in the gerund.
  diciendo:
    gap: ¿Qué estás ___? = What are you saying? (decir)
    answer: diciendo
    why: The *e* of *decir* narrows to *i* in the gerund.
  showering:
    order: Luis is having a shower.
    answer: Luis se está bañando. | Se está bañando Luis.
    wrong: es
    why: A separate pronoun goes before *está*, never between the two verbs.
  not-listening:
    order: The children are not listening.
    answer: Los niños no están escuchando. | No están escuchando los niños.
    wrong: son
    why: The negative comes before *están*, and the gerund follows.
  eating:
    translate: I am eating. (use estar)
    answer: (/Yo) estoy comiendo.
    why: Combine *estoy* with the *-iendo* form of *comer*.
  what-doing:
    translate: What are you doing? (to a friend, with estar)
    answer: ¿Qué estás haciendo? | ¿Qué estás haciendo tú? | ¿Tú qué estás haciendo?
    why: The gerund of *hacer* is regular, *haciendo*.
  waiting-ana:
    translate: We are waiting for Ana. (use estar)
    answer: (/Nosotros/Nosotras) estamos esperando a Ana.
    why: Use *estamos* with *esperando*, and keep the personal *a*.
