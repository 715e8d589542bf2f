title: Going places and making plans with “ir”
note: |
  *Ir*, "to go", looks nothing like its infinitive.

  | Person | Ir |
  |---|---|
  | *eu* | *vou* |
  | *você, ele, ela, a gente* | *vai* |
  | *nós* | *vamos* |
  | *vocês, eles, elas* | *vão* |

  For the destination use *para* or *a*: *Vou para a praia*. The preposition *a* merges with the article into *ao* and *à*: *Vou ao cinema*, *Vou à praia*. Going home is *ir para casa*. Transport takes *de*, as in *de carro* and *de ônibus*, but "on foot" is *a pé*.

  Put an infinitive after *ir* and you have the future that Brazilians use every day. *Vou viajar* means both "I am going to travel" and "I will travel". *Vamos* plus an infinitive also means "let's": *Vamos comer!*

  **Watch out:** no word for "to" comes between *ir* and the infinitive. And for "I am going to go", plain *vou* is enough.
tip: In speech, *para* shrinks to *pra* and *para o* to *pro*. You will also hear *vou no cinema* all over Brazil, though formal writing keeps *ao*.
vocabulary:
  - ir = to go
  - para = to, for
  - amanhã = tomorrow
  - o cinema = the cinema
  - a escola = the school
  - o ônibus = the bus
  - a pé = on foot
examples:
  - <Eu|I|subject> <vou|go|verb> <para a escola|to the school|place> <de ônibus|by bus|detail>. = I go to school by bus.
  - <Nós|we|subject> <vamos viajar|are going to travel|verb> <amanhã|tomorrow|time>. = We are going to travel tomorrow.
exercises:
  eu-vou:
    choice: Eu ___ para a praia. = I am going to the beach.
    answer: vou
    wrong: vai | vão
    why: With *eu*, the verb *ir* becomes *vou*.
  vai-estudar:
    choice: Ela vai ___ amanhã. = She is going to study tomorrow.
    answer: estudar
    wrong: a estudar | estuda
    why: The infinitive follows *vai* directly, with no word for "to".
  ao-cinema:
    choice: Nós vamos ___ cinema. = We are going to the cinema.
    answer: ao
    wrong: à | a o
    why: The noun *cinema* is masculine, and *a* plus *o* merges into *ao*.
  de-carro:
    choice: Você vai ___ carro? = Are you going by car?
    answer: de
    wrong: por | a
    why: A means of transport is introduced by *de*.
  eles-vao:
    gap: Meus pais ___ comprar uma casa. = My parents are going to buy a house.
    answer: vão | irão
    why: The parents are "they", so the future starts with *vão*.
  gente-vai:
    gap: A gente ___ a pé. = We are going on foot. (ir)
    answer: vai | está indo | tá indo
    why: The subject *a gente* takes the singular form.
  lets-dance:
    gap: ___ dançar! = Let's dance!
    answer: Vamos | Bora
    why: Before an infinitive, *vamos* makes a suggestion.
  not-going-pay:
    order: He is not going to pay the bill.
    answer: Ele não vai pagar a conta.
    wrong: paga
    why: The *não* goes before *vai*, and the infinitive comes straight after it.
  they-to-party:
    order: They are going to the party.
    answer: Elas vão à festa. | Vão à festa.
    wrong: ao
    why: Before feminine *festa*, the preposition and the article merge into *à*.
  work-tomorrow:
    translate: I am going to work tomorrow. (use trabalhar)
    answer: (Eu) (vou trabalhar/trabalho) amanhã. | Amanhã(/,) (eu) (vou trabalhar/trabalho). | (Eu) (trabalharei/irei trabalhar) amanhã. | Amanhã(/,) (eu) (trabalharei/irei trabalhar).
    why: A plan is *vou* plus the infinitive.
  going-home:
    translate: She is going home.
    answer: (Ela) (vai/está indo/tá indo) (para/pra) casa.
    why: One's own home is *para casa*, with no article.
  what-eat:
    translate: What are you going to eat? (você)
    answer: O que (/é que) (você) vai comer? | Você vai comer o quê? | O que que você vai comer?
    why: After *o que*, keep the statement order *você vai comer*.
