title: Unless, provided that and in case
note: |
  *Si* is not the only way to set a condition, but it is the odd one out in taking the present indicative. The phrases below **always take the subjunctive** when they state a condition.

  | Phrase | English |
  |---|---|
  | *a menos que, a no ser que* | unless |
  | *con tal de que* | provided that |
  | *siempre y cuando, siempre que* | as long as |
  | *a condición de que* | on condition that |
  | *en caso de que* | in the event that |

  Compare *Iré si me invitan* with *Iré siempre y cuando me inviten*. After a past or conditional main verb, use the imperfect subjunctive: *Aceptó a condición de que le pagaran*.

  With the indicative, *siempre que* has a different meaning, "whenever": *Siempre que viene, trae flores*.

  **Watch out:** for a precaution that you take beforehand, "just in case", everyday Spanish uses *por si*. It contains *si*, so it never takes the present subjunctive: *Lleva un paraguas por si llueve*.
tip: A playful way to say "just in case" is *por si las moscas*, literally "in case of the flies". It is understood across the Spanish-speaking world.
vocabulary:
  - a menos que = unless
  - con tal de que = provided that
  - siempre y cuando = as long as
  - en caso de que = in the event that
  - por si = just in case
  - cuidar = to look after
  - urgente = urgent
  - la emergencia = the emergency
  - los dulces = the sweets
examples:
  - <Comeremos|we will eat|verb> <afuera|outside|place> <a menos que|unless|connector> <llueva|it rains|verb>. = We'll eat outside unless it rains.
  - <Te|to you|recipient> <presto|I lend|verb> <el carro|the car|object> <siempre y cuando|as long as|connector> <lo|it|object> <cuides|you look after|verb>. = I'll lend you the car as long as you look after it.
exercises:
  unless-urgent:
    choice: No me llames a menos que ___ urgente. = Don't call me unless it is urgent.
    answer: sea
    wrong: es | será
    why: The phrase *a menos que* always takes the subjunctive.
  just-in-case:
    choice: Lleva un suéter por si ___ frío. = Take a sweater in case it is cold.
    answer: hace
    wrong: haga | hará
    why: Like plain *si*, *por si* takes the present indicative.
  which-link:
    choice: Puedes salir ___ vuelvas temprano. = You can go out provided that you come back early.
    answer: con tal de que
    wrong: si | a menos que
    why: The meaning is "provided that", and *si* could not be followed by *vuelvas*.
  whenever:
    choice: Siempre que ___ a Puebla, compro dulces. = Whenever I go to Puebla, I buy sweets.
    answer: voy
    wrong: vaya | fuera
    why: Here *siempre que* describes a habit, so it takes the indicative.
  emergency:
    gap: En caso de que ___ una emergencia, llame a este número. = In the event that there is an emergency, call this number. (haber)
    answer: haya | hubiera | hubiese
    why: After *en caso de que*, *hay* must be subjunctive.
  on-condition:
    gap: Ana aceptó a condición de que nosotros la ___. = Ana agreed on condition that we helped her. (ayudar)
    answer: ayudáramos | ayudásemos
    why: The main verb is past, so the condition is in the imperfect subjunctive.
  as-long-as:
    gap: Pueden quedarse siempre y cuando no ___ ruido. = You can all stay as long as you don't make any noise. (hacer)
    answer: hagan
    why: The phrase *siempre y cuando* sets a requirement and takes the subjunctive.
  unless-taxi:
    order: We won't get there unless we take a taxi.
    answer: No llegaremos a menos que tomemos un taxi. | A menos que tomemos un taxi no llegaremos.
    wrong: tomamos
    why: The exception is only a possibility, so use *tomemos*.
  cook-provided:
    order: I'll cook provided that you wash the dishes.
    answer: Cocino con tal de que laves los platos. | Con tal de que laves los platos cocino. | Cocino con tal que laves los platos.
    wrong: lavas
    why: The phrase *con tal de que* is followed by the subjunctive.
  not-go-unless:
    translate: I won't go unless you come. (to a friend)
    answer: (/Yo) no (iré/voy/voy a ir) (a menos que/a menos de que/a no ser que/salvo que) (/tú) vengas. | (A menos que/A menos de que/A no ser que) (/tú) vengas, no (iré/voy/voy a ir).
    why: After "unless", *vienes* becomes *vengas*.
  as-long-cheap:
    translate: I will go as long as it is cheap.
    answer: (/Yo) (iré/voy/voy a ir) (siempre y cuando/siempre que/con tal de que/con tal que/a condición de que/mientras) sea barato. | (Siempre y cuando/Siempre que/Con tal de que/Mientras) sea barato, (iré/voy/voy a ir).
    why: A requirement takes the subjunctive, so *es* becomes *sea*.
  unless-rains:
    translate: We will walk unless it rains.
    answer: (/Nosotros/Nosotras) (caminaremos/vamos a caminar/iremos a pie/iremos caminando) (a menos que/a menos de que/a no ser que/salvo que) llueva. | (A menos que/A menos de que/A no ser que) llueva, (caminaremos/vamos a caminar/iremos a pie/iremos caminando).
    why: The exception takes the subjunctive *llueva*, with no extra *no*.
