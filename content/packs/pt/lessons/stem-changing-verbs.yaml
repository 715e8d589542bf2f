title: Verbs that change in the “eu” form
note: |
  Many common verbs are regular in the present except when you talk about yourself. In *-ir* verbs, an *e* in the stem often turns into *i*, and an *o* into *u*. Other verbs change a consonant.

  | Verb | Eu | Você, ele, ela |
  |---|---|---|
  | *preferir* | *prefiro* | *prefere* |
  | *sentir* | *sinto* | *sente* |
  | *dormir* | *durmo* | *dorme* |
  | *pedir* | *peço* | *pede* |
  | *ouvir* | *ouço* | *ouve* |
  | *perder* | *perco* | *perde* |

  Three short verbs change a little more, so learn all four forms:

  - *ver* (to see): *vejo, vê, vemos, veem*
  - *vir* (to come): *venho, vem, vimos, vêm*
  - *sair* (to go out): *saio, sai, saímos, saem*

  The effort pays twice, because commands are later built from the *eu* form.

  **Watch out:** do not spread the change to other persons. It is *eu durmo* but *ela dorme* and *nós dormimos*.
vocabulary:
  - preferir = to prefer
  - sentir = to feel
  - pedir = to ask for, to order
  - ouvir = to hear, to listen to
  - perder = to lose, to miss
  - ver = to see
  - vir = to come
  - sair = to go out, to leave
  - sempre = always
  - o chá = the tea
  - o mar = the sea
examples:
  - <Eu|I|subject> <prefiro|prefer|verb> <chá|tea|object> <e|and|connector> <ele|he|subject> <prefere|prefers|verb> <café|coffee|object>. = I prefer tea and he prefers coffee.
  - <Eu|I|subject> <saio|go out|verb> <de casa|from home|place> <às sete|at seven|time>. = I leave home at seven.
exercises:
  durmo:
    choice: Eu ___ oito horas. = I sleep for eight hours.
    answer: durmo
    wrong: dormo | dorme
    why: The *o* of *dormir* becomes *u* in the *eu* form.
  ela-prefere:
    choice: Ela ___ ir a pé. = She prefers to walk.
    answer: prefere
    wrong: prefire | prefiro
    why: Only *eu* changes the stem, so *ela* keeps the *e*.
  peco:
    choice: Eu sempre ___ suco. = I always order juice.
    answer: peço
    wrong: pedo | pido
    why: In the *eu* form of *pedir*, the *d* becomes *ç*.
  eles-vem:
    choice: Eles ___ de ônibus. = They come by bus.
    answer: vêm
    wrong: veem | vem
    why: The plural of *vem* is *vêm*; *veem* belongs to *ver*.
  perco:
    gap: Eu sempre ___ as chaves. = I always lose my keys. (perder)
    answer: perco
    why: The *d* of *perder* turns into *c* with *eu*.
  venho:
    gap: Eu ___ aqui todo dia. = I come here every day. (vir)
    answer: venho
    why: The *eu* form of *vir* has *nh*, just like *tenho*.
  sinto:
    gap: Eu não ___ frio. = I do not feel the cold. (sentir)
    answer: sinto
    why: The *e* of *sentir* becomes *i* in the *eu* form.
  daughter-leaves:
    order: My daughter goes out with her friends.
    answer: Minha filha sai com as amigas.
    wrong: saio
    why: The daughter takes *sai*; the form *saio* is only for *eu*.
  i-listen:
    order: I listen to Brazilian music.
    answer: Eu ouço música brasileira. | Ouço música brasileira.
    wrong: ouve
    why: With *eu*, *ouvir* becomes *ouço*, and it needs no word for "to".
  prefer-coffee:
    translate: I prefer coffee.
    answer: (Eu) prefiro (/o) café.
    why: The second *e* of *preferir* becomes *i* when the subject is *eu*.
  see-sea:
    translate: I see the sea.
    answer: (Eu) (vejo/estou vendo) o mar.
    why: The verb *ver* adds a *j* in the *eu* form.
  he-sleeps:
    translate: He sleeps well.
    answer: (Ele) dorme bem.
    why: With *ele*, the verb *dormir* is regular and keeps its *o*.
