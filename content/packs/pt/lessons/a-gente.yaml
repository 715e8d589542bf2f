title: “A gente”, the everyday we
note: |
  In conversation, Brazilians say *a gente* for "we" more often than *nós*. It literally means "the people", and because that is a singular noun, it takes the **same verb form as *ele* and *ela***.

  | With nós | With a gente | English |
  |---|---|---|
  | *nós somos* | *a gente é* | we are |
  | *nós estamos* | *a gente está* | we are |
  | *nós temos* | *a gente tem* | we have |
  | *nós falamos* | *a gente fala* | we speak |

  Both are correct. *Nós* is preferred in formal writing, while *a gente* suits almost any conversation. After a preposition it means "us": *Ela mora com a gente*.

  Without the article, *gente* is simply "people", and it is still singular: *Muita gente mora aqui*.

  **Watch out:** do not mix the two patterns by giving *a gente* a verb in *-mos*. And write it as two words, since *agente* is an agent.
vocabulary:
  - a gente = we, us
  - com a gente = with us
  - muita gente = many people
  - almoçar = to have lunch
  - jantar = to have dinner
  - cedo = early
  - o tempo = the time
examples:
  - <A gente|we|subject> <almoça|has lunch|verb> <cedo|early|time>. = We have lunch early.
  - <Ela|she|subject> <mora|lives|verb> <com a gente|with us|detail>. = She lives with us.
exercises:
  gente-mora:
    choice: A gente ___ em Santos. = We live in Santos.
    answer: mora
    wrong: moramos | moram
    why: Although it means "we", *a gente* takes the singular *ele* form.
  nos-jantamos:
    choice: ___ jantamos em casa. = We have dinner at home.
    answer: Nós
    wrong: A gente | Eles
    why: A verb in *-mos* goes only with *nós*.
  same-meaning:
    choice: Which sentence means the same as "Nós temos um carro"?
    answer: A gente tem um carro.
    wrong: A gente temos um carro. | A gente têm um carro.
    why: Swapping *nós* for *a gente* also changes the verb to singular *tem*.
  muita-gente:
    choice: Muita gente ___ de futebol. = Many people like football.
    answer: gosta
    wrong: gostam | gostamos
    why: The noun *gente* is singular even when it means many people.
  gente-e:
    gap: A gente ___ de Fortaleza. = We are from Fortaleza.
    answer: é
    why: Origin takes *ser*, in the singular after *a gente*.
  gente-esta:
    gap: A gente ___ com sede. = We are thirsty.
    answer: está | tá
    why: Thirst takes *estar com*, in the same form as for *ela*.
  gente-come:
    gap: A gente não ___ carne. = We do not eat meat. (comer)
    answer: come
    why: After *a gente*, an *-er* verb ends in *-e*.
  lunch-with-us:
    order: Pedro has lunch with us.
    answer: Pedro almoça com a gente.
    wrong: almoçamos
    why: After *com*, *a gente* means "us", and the verb agrees with Pedro.
  no-time:
    order: We do not have time.
    answer: A gente não tem tempo.
    wrong: temos
    why: The subject *a gente* needs *tem*, with *não* before it.
  we-speak:
    translate: We speak English. (use a gente)
    answer: A gente fala inglês.
    why: Use the same form as in *ele fala*.
  we-like-dancing:
    translate: We like dancing. (use a gente)
    answer: A gente gosta de dançar.
    why: The verb is singular *gosta*, and it still needs *de*.
  we-at-hotel:
    translate: We are at the hotel. (use a gente)
    answer: A gente (está/tá) no hotel.
    why: Location takes *estar*, and *a gente* takes *está*.
