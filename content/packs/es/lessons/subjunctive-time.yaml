title: “Cuando” with the subjunctive
note: |
  After a time word such as *cuando*, the mood depends on whether the event is part of your experience or **still to come**.

  | Time | Mood | Example |
  |---|---|---|
  | habit | indicative | *Cuando llego, ceno.* |
  | past | indicative | *Cuando llegué, cené.* |
  | future | subjunctive | *Cuando llegue, cenaré.* |

  The same rule applies to *en cuanto* (as soon as), *hasta que* (until) and *después de que* (after). A future or a command in the other half of the sentence is your cue: *Avísame en cuanto sepas algo*.

  *Antes de que*, "before", always takes the subjunctive, because its event is always still to come at that point. If the subject does not change, use *antes de* or *después de* with an infinitive: *Llámame antes de salir*.

  **Watch out:** do not put the future tense after *cuando* in these clauses; *cuando llegaré* is wrong. A question with accented *cuándo* is different: *¿Cuándo llegarás?*
tip: In Mexico, friends and family almost always part with *Avísame cuando llegues*, "Let me know when you get there". They mean it, so send the message.
vocabulary:
  - en cuanto = as soon as
  - hasta que = until
  - antes de que = before
  - después de = after
  - jubilarse = to retire
  - regresar = to return
  - el aeropuerto = the airport
examples:
  - <Te|you|object> <llamaré|I will call|verb> <cuando|when|connector> <llegue|I arrive|verb> <al hotel|to the hotel|place>. = I'll call you when I get to the hotel.
  - <Vámonos|let us leave|verb> <antes de que|before|connector> <llueva|it rains|verb>. = Let's go before it rains.
exercises:
  when-have-money:
    choice: Cuando ___ dinero, compraré una casa. = When I have money, I will buy a house.
    answer: tenga
    wrong: tengo | tendré
    why: Having the money is still to come, so *cuando* takes the subjunctive.
  habit:
    choice: Siempre leo cuando ___ en tren. = I always read when I travel by train.
    answer: viajo
    wrong: viaje | viajaré
    why: This is a habit that you already have, so use the indicative.
  before-close:
    choice: Ve a la tienda antes de que ___. = Go to the shop before they close.
    answer: cierren
    wrong: cierran | cerrar
    why: The phrase *antes de que* always takes the subjunctive.
  past-as-soon:
    choice: Me llamó en cuanto ___ al aeropuerto. = She called me as soon as she got to the airport.
    answer: llegó
    wrong: llegue | llegará
    why: The arrival has already happened, so it is a fact in the indicative.
  until-return:
    gap: Espera aquí hasta que yo ___. = Wait here until I come back. (regresar)
    answer: regrese
    why: The command shows that your return lies in the future.
  when-retire:
    gap: Mis padres viajarán cuando se ___. = My parents will travel when they retire. (jubilarse)
    answer: jubilen
    why: They have not retired yet, so use the subjunctive.
  after-eating:
    gap: Voy a descansar después de ___. = I am going to rest after eating. (comer)
    answer: comer
    why: With one subject and no *que*, the verb is an infinitive.
  as-soon-know:
    order: Let me know as soon as you know something.
    answer: Avísame en cuanto sepas algo. | En cuanto sepas algo avísame.
    wrong: sabes
    why: The friend does not know yet, so *en cuanto* takes *sepas*.
  leave-when-ready:
    order: We will leave when you are ready.
    answer: Saldremos cuando estés lista. | Cuando estés lista saldremos.
    wrong: estarás
    why: The main verb is future, but the verb after *cuando* is subjunctive.
  call-when-arrive:
    translate: Call me when you arrive. (to a friend)
    answer: (Llámame/Háblame/Márcame) (cuando llegues/cuando tú llegues/al llegar). | Cuando llegues, (llámame/háblame/márcame).
    why: The arrival is still to come, so use *llegues*.
  come-when-can:
    translate: Come when you can. (to a friend)
    answer: Ven cuando (/tú) puedas. | Cuando puedas, ven.
    why: A command points to the future, so *puedes* becomes *puedas*.
  eat-when-ana:
    translate: We will eat when Ana arrives.
    answer: (Comeremos/Vamos a comer/Comemos/Nosotros comeremos/Nosotras comeremos) cuando (llegue Ana/Ana llegue). | Cuando (llegue Ana/Ana llegue), (comeremos/vamos a comer/comemos).
    why: English uses the present for this future arrival; Spanish uses the subjunctive.
