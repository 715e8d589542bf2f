title: Wanting someone to do something
note: |
  English says "I want you to come". Spanish cannot use an infinitive there. It says "I want that you come", with the second verb in the subjunctive: *Quiero que vengas*.

  | Who acts | Pattern | Example |
  |---|---|---|
  | the same person | infinitive | *Quiero ir.* |
  | someone else | *que* and subjunctive | *Quiero que vayas.* |

  The same pattern follows every verb that tries to influence someone: *preferir*, *necesitar*, *pedir* (ask), *recomendar*, *aconsejar* (advise) and *sugerir* (suggest). The last four usually name the other person with an indirect pronoun as well: *Te pido que me escuches*.

  *Decir* can go either way. With the indicative it passes on information: *Dice que vienes*, "He says you are coming". With the subjunctive it passes on an order: *Dice que vengas*, "He says you should come".

  **Watch out:** *quiero que vienes* and *te quiero venir* are both wrong. The coming is only a wish, so it must be *vengas*.
vocabulary:
  - aconsejar = to advise
  - sugerir = to suggest (e to ie)
  - bajar = to lower, to go down
  - el volumen = the volume
  - acompañar = to go with
  - el plato = the plate, the dish
examples:
  - <Mis padres|my parents|subject> <quieren|want|verb> <que|that|connector> <los|them|object> <visite|I visit|verb>. = My parents want me to visit them.
  - <Te|to you|recipient> <recomiendo|I recommend|verb> <que|that|connector> <pruebes|you try|verb> <el mole|the mole|object>. = I recommend that you try the mole.
exercises:
  want-come:
    choice: Quiero que ___ a mi fiesta. = I want you to come to my party.
    answer: vengas
    wrong: vienes | venir
    why: You want someone else to act, so *que* is followed by the subjunctive.
  same-subject:
    choice: Ana quiere ___ en Chile. = Ana wants to study in Chile.
    answer: estudiar
    wrong: que estudia | estudie
    why: Ana both wants and studies, so the infinitive is enough.
  ask-lower:
    choice: Les pido que ___ el volumen. = I am asking you all to turn the volume down.
    answer: bajen
    wrong: bajan | bajar
    why: A request with *pedir que* takes the subjunctive.
  says-wash:
    choice: Mamá dice que ___ los platos. = Mum says you are to wash the dishes.
    answer: laves
    wrong: lavas | lavar
    why: Here *decir* passes on an order; *lavas* would only report a fact.
  need-accompany:
    gap: Necesito que tú me ___ al hospital. = I need you to go with me to the hospital. (acompañar)
    answer: acompañes
    why: The subject changes from "I" to "you", so use the subjunctive.
  advises-exercise:
    gap: La doctora me aconseja que ___ ejercicio. = The doctor advises me to exercise. (hacer)
    answer: haga
    why: Advice takes the subjunctive, and the *yo* form is *haga*.
  suggest-leave:
    gap: Sugiero que ___ temprano. = I suggest that we leave early. (salir)
    answer: salgamos
    why: A suggestion takes the subjunctive, built on *salgo*.
  what-want-do:
    order: What do you want me to do?
    answer: ¿Qué quieres que haga?
    wrong: hacer
    why: English "me to do" becomes the clause *que haga*.
  prefer-drive:
    order: I prefer Luis to drive.
    answer: Prefiero que maneje Luis. | Prefiero que Luis maneje.
    wrong: maneja
    why: A preference about someone else's action takes the subjunctive.
  want-help:
    translate: I want you to help me. (to a friend)
    answer: (/Yo) quiero que (/tú) me ayudes.
    why: Start a new clause with *que*, and put *me* before *ayudes*.
  not-want-go:
    translate: She doesn't want us to go.
    answer: (Ella) no quiere que (/nosotros/nosotras) (/nos) vayamos.
    why: English "us" becomes the subject of *vayamos*.
  need-them-wait:
    translate: We need them to wait.
    answer: (/Nosotros/Nosotras) necesitamos que (/ellos/ellas) (/se) esperen.
    why: Other people are to do the waiting, so use *que* and *esperen*.
