title: “Muy”, “mucho” and other amounts
note: |
  *Muy* means "very" and *mucho* means "a lot". Which you need depends on the word that it goes with.

  | Goes with | Word | Example |
  |---|---|---|
  | an adjective or adverb | *muy* | *muy caros, muy bien* |
  | a verb | *mucho* | *Trabajan mucho.* |
  | a noun | *mucho, mucha, muchos, muchas* | *muchas casas* |

  Only the form before a noun agrees. *Poco*, "little" or "few", and *demasiado*, "too much", follow the same rule: *pocos amigos, demasiada sal*. Before an adjective they do not change: *Son demasiado caras*, "They are too expensive".

  *Muy* cannot stand alone. To answer *¿Estás cansada?* with "Yes, very", say *Sí, mucho*.

  **Watch out:** "very hungry" is *mucha hambre*, because *hambre* is a feminine noun. The same goes for *mucha sed* and *mucho sueño*. And "very much" is not *muy mucho*; say *mucho* or *muchísimo*.
vocabulary:
  - poco = little, few
  - demasiado = too, too much
  - la gente = the people
  - el dinero = the money
  - la sal = the salt
  - el trabajo = the work, the job
  - rápido = fast
  - la pregunta = the question
examples:
  - <Hay|there is|verb> <mucha gente|much people|object> <en el mercado|in the market|place>. = There are a lot of people at the market.
  - <Trabajo|I work|verb> <mucho|a lot|detail> <y|and|connector> <estoy|I am|verb> <muy cansada|very tired|complement>. = I work a lot and I'm very tired.
exercises:
  muy-rapido:
    choice: Hablas ___ rápido. = You speak very fast.
    answer: muy
    wrong: mucho | mucha
    why: Before an adverb such as *rápido*, "very" is *muy*.
  muchas-preguntas:
    choice: Tengo ___ preguntas. = I have a lot of questions.
    answer: muchas
    wrong: mucho | muy
    why: Before a noun, *mucho* agrees, and *preguntas* is feminine plural.
  mucha-sed:
    choice: Tenemos ___ sed. = We are very thirsty.
    answer: mucha
    wrong: muy | mucho
    why: The word *sed* is a feminine noun, so you have "much thirst".
  viajan-mucho:
    choice: Mis hermanas viajan ___. = My sisters travel a lot.
    answer: mucho
    wrong: muchas | muy
    why: Here *mucho* describes the verb, so it does not agree with the sisters.
  demasiada-sal:
    gap: La sopa tiene ___ sal. = The soup has too much salt. (demasiado)
    answer: demasiada
    why: It stands before feminine *sal*, so it agrees.
  pocos-hoteles:
    gap: Hay ___ hoteles aquí. = There are few hotels here.
    answer: pocos
    why: The word *poco* matches masculine plural *hoteles*.
  yes-very:
    gap: ¿Es difícil? Sí, ___. = Is it difficult? Yes, very.
    answer: mucho | muchísimo | bastante | muy difícil
    why: The word *muy* cannot stand alone, so *mucho* takes its place.
  too-expensive:
    order: These shirts are too expensive.
    answer: Estas camisas son demasiado caras.
    wrong: demasiadas
    why: Before an adjective, *demasiado* never changes.
  not-much-money:
    order: We don't have much money.
    answer: No tenemos mucho dinero.
    wrong: muy
    why: The noun *dinero* is masculine singular and takes *mucho*.
  very-hungry:
    translate: I am very hungry.
    answer: (/Yo) tengo (mucha/muchísima) hambre. | (/Yo) estoy muy (hambriento/hambrienta).
    why: Hunger is a feminine noun in Spanish, so it takes *mucha*.
  very-kind:
    translate: She is very kind.
    answer: (Ella) es muy amable.
    why: The adjective *amable* takes *muy*.
  lot-people:
    translate: There are a lot of people.
    answer: Hay (mucha gente/muchas personas).
    why: The noun *gente* is feminine singular, and no word for "of" follows *mucha*.
