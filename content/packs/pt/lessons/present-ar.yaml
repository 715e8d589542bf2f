title: The present tense of “-ar” verbs
note: |
  A dictionary lists verbs in the infinitive, and most infinitives end in *-ar*: *falar* (to speak), *morar* (to live somewhere), *trabalhar* (to work). To use one, take off *-ar* and add the ending for the person.

  | Person | Ending | Falar |
  |---|---|---|
  | *eu* | *-o* | *falo* |
  | *você, ele, ela* | *-a* | *fala* |
  | *nós* | *-amos* | *falamos* |
  | *vocês, eles, elas* | *-am* | *falam* |

  This tense is for habits and things that are generally true: *Eu trabalho em casa*, *Ela mora no Rio*. Names of languages have no capital and need no article after *falar* or *estudar*.

  **Unlike English**, questions and negatives have no helper verb. "Do you speak English?" is just *Você fala inglês?*, and the natural "yes" is *Falo*.

  **Watch out:** the endings *-o* and *-a* show the person here, not the gender. A woman says *eu falo*, and of a man you say *ele fala*.
vocabulary:
  - falar = to speak
  - morar = to live (somewhere)
  - trabalhar = to work
  - estudar = to study
  - comprar = to buy
  - cozinhar = to cook
  - português = Portuguese
  - todo dia = every day
examples:
  - <Eu|I|subject> <moro|live|verb> <em Curitiba|in Curitiba|place>. = I live in Curitiba.
  - <Vocês|you all|subject> <falam|speak|verb> <inglês|English|object>? = Do you speak English?
exercises:
  eu-trabalho:
    choice: Eu ___ no hospital. = I work at the hospital. (a woman is speaking)
    answer: trabalho
    wrong: trabalha | trabalhar
    why: The *eu* form ends in *-o* for women and men alike.
  voce-fala:
    choice: Você ___ português? = Do you speak Portuguese?
    answer: fala
    wrong: falo | falam
    why: The pronoun *você* takes *-a*, as *ele* and *ela* do.
  pais-moram:
    choice: Meus pais ___ em Natal. = My parents live in Natal.
    answer: moram
    wrong: mora | moramos
    why: The parents are "they", so the ending is *-am*.
  yes-cook:
    choice: Você cozinha? ___, sim. = Do you cook? Yes, I do.
    answer: Cozinho
    wrong: Cozinha | Sou
    why: To say yes, repeat the question's verb in the *eu* form.
  estudamos:
    gap: Nós ___ todo dia. = We study every day. (estudar)
    answer: estudamos
    why: For *nós*, replace *-ar* with *-amos*.
  ele-compra:
    gap: Ele ___ pão aqui. = He buys bread here. (comprar)
    answer: compra
    why: One other person takes *-a*, whatever their gender.
  voces-trabalham:
    gap: Vocês ___ hoje? = Do you all work today? (trabalhar)
    answer: trabalham
    why: Plural *vocês* shares the ending *-am* with *eles*.
  mother-no-english:
    order: My mother does not speak English.
    answer: Minha mãe não fala inglês.
    wrong: falo
    why: There is no word for "does"; *não* before *fala* is enough.
  father-cooks:
    order: My father cooks very well.
    answer: Meu pai cozinha muito bem.
    wrong: cozinho
    why: The father is "he", so the verb ends in *-a*, and *muito bem* follows it.
  i-study:
    translate: I study Portuguese.
    answer: (Eu) estudo português.
    why: Take *-ar* off *estudar* and add *-o* for "I".
  we-live:
    translate: We live in Brazil.
    answer: (Nós) (moramos/vivemos) no Brasil. | A gente (mora/vive) no Brasil.
    why: Having your home somewhere is *morar*, and *nós* takes *-amos*.
  does-she-work:
    translate: Does she work here?
    answer: (Ela) trabalha aqui?
    why: The question is the statement *ela trabalha aqui* with a question mark.
