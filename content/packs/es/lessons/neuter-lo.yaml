title: “Lo que” and “lo importante”
note: |
  Besides *el* and *la*, Spanish has a neuter article, *lo*. It never goes with a noun. Instead it turns an adjective or a clause into an idea, where English says "the ... thing" or "what".

  | Pattern | Example | English |
  |---|---|---|
  | *lo* and adjective | *lo bueno* | the good thing |
  | *lo* and superlative | *lo más difícil* | the hardest part |
  | *lo que* and verb | *lo que necesito* | what I need |
  | *lo de* and noun | *lo de ayer* | that business yesterday |

  In this pattern the adjective is always masculine singular. *Lo mejor* and *lo peor* are "the best thing" and "the worst thing". "Everything that" is *todo lo que*.

  These phrases often introduce a point, followed by *es* and an infinitive or by *es que* and a clause: *Lo malo es que está lejos*.

  **Watch out:** when "what" means "the thing that", it is *lo que*, not *qué*. "What I want is time" is *Lo que quiero es tiempo*.
tip: In conversation, explanations and excuses very often open with *Lo que pasa es que...*, "The thing is...". It gives you a moment to think and softens a refusal.
vocabulary:
  - importante = important
  - raro = strange
  - todo = all, everything
  - el precio = the price
  - la comida = the food
  - las vacaciones = the holidays
  - mismo = same
examples:
  - <Lo mejor del viaje|the best of the trip|subject> <fue|was|verb> <la comida|the food|complement>. = The best thing about the trip was the food.
  - <No|not|negation> <encuentro|I find|verb> <lo que busco|that which I look for|object>. = I can't find what I'm looking for.
exercises:
  important-thing:
    choice: ___ importante es practicar. = The important thing is to practise.
    answer: Lo
    wrong: El | La
    why: There is no noun, only an idea, so the article is neuter *lo*.
  what-need:
    choice: ___ necesito es dormir. = What I need is to sleep.
    answer: Lo que
    wrong: Qué | Que
    why: Here "what" means "the thing that".
  bad-thing:
    choice: Lo ___ de esta casa es el ruido. = The bad thing about this house is the noise.
    answer: malo
    wrong: mala | mal
    why: After *lo* the adjective is masculine singular; it does not describe *casa*.
  everything:
    choice: Gracias por todo ___ hiciste. = Thanks for everything you did.
    answer: lo que
    wrong: que | qué
    why: The word *todo* links to a clause with *lo que*.
  worst-thing:
    gap: Lo ___ fue el precio. = The worst thing was the price.
    answer: peor
    why: With *lo*, the comparative *peor* means "the worst thing".
  that-business:
    gap: Tenemos que hablar de lo ___ ayer. = We have to talk about that business yesterday.
    answer: de
    why: The phrase *lo de* points to a matter that you both know about.
  same-thing:
    gap: Siempre pides ___ mismo. = You always order the same thing.
    answer: lo
    why: Neuter *lo* turns *mismo* into "the same thing".
  good-near:
    order: The good thing is that it is near.
    answer: Lo bueno es que está cerca.
    wrong: El
    why: The phrase *lo bueno* is the subject, and *es que* introduces the point.
  hardest-part:
    order: The hardest part is getting started.
    answer: Lo más difícil es empezar. | Empezar es lo más difícil.
    wrong: empezando
    why: The phrase *lo más difícil* needs no word for "part", and the activity is an infinitive.
  what-i-want:
    translate: That is what I want.
    answer: (Eso) es lo que (/yo) quiero.
    why: This "what" is not a question, so use *lo que*.
  best-beach:
    translate: The best thing is the beach.
    answer: Lo mejor es la playa. | La playa es lo mejor.
    why: The words *lo mejor* cover "the best thing".
  like-what-wrote:
    translate: I like what you wrote. (to a friend)
    answer: (/A mí) me gusta lo que (/tú) escribiste.
    why: A clause with *lo que* counts as singular, so the verb is *gusta*.
