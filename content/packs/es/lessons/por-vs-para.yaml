title: “Por” or “para”?
note: |
  Both words can translate "for". *Para* looks **ahead** to a goal. *Por* looks **back** to a cause, or at the route, the means or the exchange.

  | Meaning | Word | Example |
  |---|---|---|
  | purpose | *para* | *Estudio para aprender.* |
  | receiver | *para* | *Es para ti.* |
  | deadline | *para* | *Es para el lunes.* |
  | destination | *para* | *Salgo para Lima.* |
  | cause | *por* | *No salí por la lluvia.* |
  | exchange | *por* | *Pagué cien pesos por esto.* |
  | route, means | *por* | *por el parque, por teléfono* |

  Whenever English "to" means "in order to", use *para* with the infinitive. If you could say "because of", "through" or "in return for", use *por*.

  Many set phrases use *por*: *por favor* (please), *por eso* (that is why) and *por ejemplo* (for example).

  **Watch out:** thanks are given in return for something, so it is always *gracias por*, never *gracias para*.
vocabulary:
  - por = because of, through, in exchange for
  - para = for, in order to
  - gracias = thank you
  - la ayuda = the help
  - la lluvia = the rain
  - el tráfico = the traffic
  - ahorrar = to save (money)
  - el centro = the centre
  - cien pesos = a hundred pesos
examples:
  - <Ahorro|I save|verb> <para comprar una casa|in order to buy a house|detail>. = I am saving to buy a house.
  - <Llegamos|we arrived|verb> <tarde|late|time> <por el tráfico|because of the traffic|detail>. = We arrived late because of the traffic.
exercises:
  thanks-help:
    choice: Gracias ___ tu ayuda. = Thanks for your help.
    answer: por
    wrong: para | de
    why: The help is the cause of your thanks.
  flowers-mother:
    choice: Estas flores son ___ mi madre. = These flowers are for my mother.
    answer: para
    wrong: por | a
    why: Your mother will receive the flowers, so use *para*.
  paid-for:
    choice: Pagué cien pesos ___ el sombrero. = I paid a hundred pesos for the hat.
    answer: por
    wrong: para | a
    why: Money was exchanged for the hat.
  to-travel:
    choice: Necesitas un pasaporte ___ viajar. = You need a passport to travel.
    answer: para
    wrong: por | a
    why: Here "to" means "in order to".
  deadline:
    gap: La tarea es ___ el viernes. = The homework is for Friday.
    answer: para
    why: A deadline is a point that you are heading for.
  by-phone:
    gap: Hablamos ___ teléfono. = We talk by phone.
    answer: por
    why: The phone is the means through which you talk.
  because-rain:
    gap: No fuimos a la playa ___ la lluvia. = We didn't go to the beach because of the rain. (por or para)
    answer: por
    why: The rain is the cause.
  walk-through:
    order: We walked through the centre.
    answer: Caminamos por el centro.
    wrong: para
    why: A route takes *por*; *para* would make the centre your destination.
  work-to-live:
    order: I work in order to live.
    answer: Trabajo para vivir.
    wrong: por
    why: Living is the purpose of the work.
  thanks-present:
    translate: Thank you for the present.
    answer: (/Muchas) gracias por el regalo.
    why: The present is the cause of your thanks, so it follows *por*.
  coffee-for-ana:
    translate: The coffee is for Ana.
    answer: El café es para Ana.
    why: Ana is the receiver of the coffee.
  study-to-learn:
    translate: I read to learn.
    answer: (/Yo) leo para aprender.
    why: A purpose is *para* plus the infinitive.
