title: Verbs with an irregular “yo” form
note: |
  In the present, several everyday verbs are irregular only when you talk about yourself. The other persons follow the usual pattern: *hago*, but *haces, hace, hacemos, hacen*.

  | Verb | Yo | Tú |
  |---|---|---|
  | *hacer*, to do, to make | *hago* | *haces* |
  | *poner*, to put | *pongo* | *pones* |
  | *salir*, to go out | *salgo* | *sales* |
  | *traer*, to bring | *traigo* | *traes* |
  | *dar*, to give | *doy* | *das* |

  Two more have a *yo* form in *-go* and a stem change as well, just like *tener*. *Venir*, "to come", gives *vengo, vienes, viene, venimos, vienen*. *Decir*, "to say", gives *digo, dices, dice, decimos, dicen*.

  These forms repay the effort, because polite commands and the subjunctive are later built on them.

  **Watch out:** the *g* belongs to *yo* alone. Do not carry it into the other persons: "he goes out" is *sale*. To say what place you are leaving, use *salir de*.
vocabulary:
  - hacer = to do, to make
  - poner = to put
  - salir = to go out, to leave
  - traer = to bring
  - dar = to give
  - venir = to come
  - decir = to say, to tell
  - la tarea = the homework
  - la verdad = the truth
  - la oficina = the office
  - el pastel = the cake
  - la cama = the bed
examples:
  - <Salgo|I leave|verb> <de casa|from home|place> <a las siete|at the seven|time>. = I leave home at seven.
  - <Yo|I|subject> <traigo|bring|verb> <el pan|the bread|object> <y|and|connector> <tú|you|subject> <haces|make|verb> <la sopa|the soup|object>. = I'll bring the bread and you make the soup.
exercises:
  hago:
    choice: Yo ___ la tarea en casa. = I do my homework at home.
    answer: hago
    wrong: haco | hace
    why: The *c* of *hacer* turns into *g* in the *yo* form.
  sale:
    choice: El tren ___ a las ocho. = The train leaves at eight.
    answer: sale
    wrong: salge | salgo
    why: Only *yo* has the *g*; the train takes regular *sale*.
  doy:
    choice: Yo ___ clases de inglés. = I give English classes.
    answer: doy
    wrong: do | dago
    why: The verb *dar* ends in *-oy* for "I", like *soy* and *voy*.
  vienes:
    choice: ¿Tú ___ a la fiesta? = Are you coming to the party?
    answer: vienes
    wrong: venes | vengo
    why: With *tú*, *venir* changes *e* to *ie*, just as *tener* does.
  pongo:
    gap: Siempre ___ mis llaves aquí. = I always put my keys here. (poner)
    answer: pongo
    why: The verb *poner* adds a *g* before the *yo* ending.
  traigo:
    gap: Yo ___ el pastel. = I'm bringing the cake. (traer)
    answer: traigo | voy a traer
    why: The *yo* form of *traer* adds *-igo* to the stem *tra-*.
  dicen:
    gap: ¿Qué ___ tus padres? = What do your parents say? (decir)
    answer: dicen
    why: The stem of *decir* changes *e* to *i*, and only *yo* has the *g*.
  leave-office:
    order: I leave the office at six.
    answer: Salgo de la oficina a las seis. | A las seis salgo de la oficina. | Salgo a las seis de la oficina.
    wrong: Salo
    why: The *yo* form is *salgo*, and the place you leave takes *de*.
  make-cake:
    order: We are making a chocolate cake.
    answer: Hacemos un pastel de chocolate.
    wrong: Hago
    why: The "we" form of *hacer* is regular.
  tell-truth:
    translate: I always tell the truth.
    answer: (/Yo) siempre digo la verdad. | (/Yo) digo (siempre la verdad/la verdad siempre).
    why: For "I", *decir* changes both its vowel and its consonant, giving *digo*.
  come-tomorrow:
    translate: I am coming tomorrow. (use venir)
    answer: (/Yo) (vengo/voy a venir) mañana. | Mañana (/yo) (vengo/voy a venir).
    why: The *yo* form of *venir* has a *g* and no stem change.
  make-bed:
    translate: I make the bed.
    answer: (/Yo) (hago/tiendo) la cama.
    why: The verb *hacer* covers "make" as well as "do", and "I" is *hago*.
