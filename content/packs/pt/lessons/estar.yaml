title: How and where you are with “estar”
note: |
  Portuguese has a second verb for "to be". Use *estar* for how someone is at the moment and for where a person or a movable thing is.

  | Person | Estar |
  |---|---|
  | *eu* | *estou* |
  | *você, ele, ela* | *está* |
  | *nós* | *estamos* |
  | *vocês, eles, elas* | *estão* |

  An adjective after *estar* agrees with the subject as usual: *Ela está cansada*. For a location, add *em*, "in" or "at": *Estamos em Salvador*, *Estou em casa*.

  **Unlike English**, many physical feelings are things that you are "with". *Estou com fome* is literally "I am with hunger". The same pattern gives *com sede* (thirsty), *com sono* (sleepy), *com frio* (cold) and *com calor* (hot). These words are nouns, so they are the same for everyone.

  **Watch out:** these feelings never take *ser*. And keep the *com*: *estou frio* says that you are cold to the touch.
tip: In relaxed speech Brazilians drop the first syllable of *estar*. You will hear *tô* for *estou* and *tá* for *está*, and *tá bom* is the everyday "OK".
vocabulary:
  - cansado = tired
  - bem = well, fine
  - aqui = here
  - em = in, at
  - em casa = at home
  - com fome = hungry
  - com sede = thirsty
  - com sono = sleepy
  - com frio = feeling cold
examples:
  - <Eu|I|subject> <estou|am|verb> <com fome|with hunger|complement>. = I am hungry.
  - <Nós|we|subject> <estamos|are|verb> <em Salvador|in Salvador|place>. = We are in Salvador.
  - <Ela|she|subject> <está|is|verb> <cansada|tired|complement>. = She is tired.
exercises:
  estou-bem:
    choice: Eu ___ bem. = I am fine.
    answer: estou
    wrong: está | sou
    why: How you are takes *estar*, and its *eu* form is *estou*.
  com-sede:
    choice: Ele ___ com sede. = He is thirsty.
    answer: está
    wrong: é | estão
    why: Feelings with *com* always take *estar*.
  com-frio:
    choice: Ana está ___. = Ana feels cold.
    answer: com frio
    wrong: com fria | em frio
    why: Here *frio* is a noun after *com*, so it does not agree with Ana.
  elas-cansadas:
    choice: Elas estão ___. = They are tired.
    answer: cansadas
    wrong: cansada | com cansadas
    why: This is an adjective, so it agrees with *elas* and needs no *com*.
  estamos-aqui:
    gap: Nós ___ aqui. = We are here.
    answer: estamos
    why: Where people are takes *estar*, and *nós* has the ending *-mos*.
  voces-sono:
    gap: Vocês ___ com sono? = Are you all sleepy?
    answer: estão | estão todos | todos estão | estão todas | todas estão
    why: Sleepiness takes *estar com*, and plural *vocês* needs *estão*.
  em-manaus:
    gap: Pedro está ___ Manaus. = Pedro is in Manaus.
    answer: em
    why: A location after *estar* is introduced by *em*.
  not-hungry:
    order: We are not hungry.
    answer: Nós não estamos com fome. | Não estamos com fome.
    wrong: somos
    why: Hunger is *estar com fome*, and *não* goes before the verb.
  books-here:
    order: The books are here.
    answer: Os livros estão aqui. | Aqui estão os livros.
    wrong: está
    why: The position of movable things takes *estar*, plural to match *livros*.
  i-thirsty:
    translate: I am thirsty.
    answer: (Eu) (estou com/tô com/tenho) sede.
    why: In Portuguese you are "with thirst".
  she-home:
    translate: Is she at home?
    answer: (Ela) (está/tá) em casa?
    why: A person's location takes *estar*, and *em casa* has no article.
  i-very-tired:
    translate: I am very tired.
    answer: (Eu) (estou/tô) (muito/bem) (cansado/cansada).
    why: Tiredness is a state, so use *estou*. A man says *cansado* and a woman *cansada*.
