title: Verbs that change with “se”
note: |
  A reflexive pronoun does not always mean "oneself". With many verbs it shifts the meaning, often towards the moment when something changes.

  | Plain verb | With the pronoun |
  |---|---|
  | *ir*, to go somewhere | *irse*, to leave |
  | *dormir*, to sleep | *dormirse*, to fall asleep |
  | *llevar*, to carry | *llevarse*, to take away |
  | *quedar*, to be left, to arrange | *quedarse*, to stay |
  | *parecer*, to seem | *parecerse a*, to look like |
  | *perder*, to lose | *perderse*, to get lost, to miss out on |
  | *negar*, to deny | *negarse a*, to refuse |

  With verbs of eating, drinking, reading and knowing, the pronoun adds the idea of **the whole thing**, like "up" in "eat up": *Se comió toda la pizza*; *Me sé la canción*. It is optional, but very natural in speech.

  **Watch out:** that "whole thing" pronoun needs a definite amount. You can say *Me tomé un café* or *Me tomé el café*, but with a bare noun it must be *Tomé café*.
vocabulary:
  - dormirse = to fall asleep
  - llevarse = to take away
  - quedar = to be left
  - parecer = to seem
  - parecerse a = to look like
  - negar = to deny
  - negarse a = to refuse
  - la galleta = the biscuit
  - el sofá = the sofa
examples:
  - <Me dormí|I fell asleep|verb> <en el sofá|on the sofa|place>. = I fell asleep on the sofa.
  - ¿<Quién|who|question> <se comió|ate up|verb> <todas las galletas|all the biscuits|object>? = Who ate all the biscuits?
exercises:
  looks-like:
    choice: Ana ___ a su madre. = Ana looks like her mother.
    answer: se parece
    wrong: parece | le parece
    why: Resemblance is *parecerse a*; plain *parecer* means "seem".
  two-left:
    choice: Solo ___ dos boletos. = There are only two tickets left.
    answer: quedan
    wrong: se quedan | quedamos
    why: Being left over is plain *quedar*; *quedarse* is staying somewhere.
  refused:
    choice: Luis ___ a firmar. = Luis refused to sign.
    answer: se negó
    wrong: negó | lo negó
    why: Refusing is *negarse a*; without the pronoun the verb means "deny".
  bare-noun:
    choice: Nunca ___ carne. = I never eat meat.
    answer: como
    wrong: me como | se come
    why: There is no definite amount of meat, so the pronoun cannot be used.
  took-umbrella:
    gap: Alguien ___ llevó mi paraguas. = Someone walked off with my umbrella.
    answer: se
    why: The pronoun turns "carry" into "take away".
  dont-miss:
    gap: No ___ pierdas el concierto. = Don't miss the concert.
    answer: te
    why: Missing out on an experience is *perderse*, and *pierdas* shows *tú*.
  fell-asleep:
    gap: Los niños se ___ en el carro. = The children fell asleep in the car. (dormirse)
    answer: durmieron
    why: With *se*, the preterite marks the moment when sleep began.
  drank-up:
    order: I drank up all the milk.
    answer: Me tomé toda la leche.
    wrong: Se
    why: The pronoun matches the subject and stresses that none was left.
  seems-tired:
    order: Your brother seems tired.
    answer: Tu hermano parece cansado. | Parece cansado tu hermano.
    wrong: se
    why: Giving an impression is plain *parecer*.
  leaving-now:
    translate: I have to leave. (use irse)
    answer: (/Yo) (tengo que irme/me tengo que ir/debo irme/me debo ir).
    why: With no destination, leaving needs the pronoun, here *me*.
  look-like-father:
    translate: You look like your father. (to a friend)
    answer: (/Tú) te pareces a tu (padre/papá).
    why: Use *parecerse* with *te*, and *a* before the other person.
  she-fell-asleep:
    translate: She fell asleep.
    answer: (Ella) se (durmió/quedó dormida).
    why: Without *se*, *durmió* would only mean that she slept.
