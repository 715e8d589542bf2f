title: “Para que” and “sin que”
note: |
  You already use *para* with an infinitive to give a purpose: *Trabajo para vivir*. When the purpose is for **someone else** to do something, use *para que*, "so that", and the subjunctive. *Sin*, "without", works in the same way.

  | Same person | Different people |
  |---|---|
  | *Hablo para practicar.* | *Hablo para que practiques.* |
  | *Salgo sin hacer ruido.* | *Salgo sin que me oigan.* |

  There is no choice of mood to make here. A purpose has not happened yet, and what follows *sin que* does not happen at all, so both **always** take the subjunctive. English often adds "can", as in "so that you can see it", but Spanish does not need *poder*: *para que lo veas*.

  To ask about a purpose, say *¿Para qué?*, "What for?"

  **Watch out:** do not confuse *para que* with *porque*. *Porque* gives a cause, which is a fact, so it takes the indicative.
vocabulary:
  - para que = so that
  - sin que = without (someone doing)
  - el aire = the air
  - apagar = to turn off
  - notar = to notice
  - la receta = the recipe
  - el suéter = the sweater
examples:
  - <Te|to you|recipient> <mando|I send|verb> <la receta|the recipe|object> <para que|so that|connector> <la|it|object> <pruebes|you try|verb>. = I'm sending you the recipe so you can try it.
  - <El gato|the cat|subject> <sale|goes out|verb> <sin que|without that|connector> <lo|him|object> <veamos|we see|verb>. = The cat goes out without us seeing him.
exercises:
  air-in:
    choice: Abre la ventana para que ___ aire. = Open the window so that some air comes in.
    answer: entre
    wrong: entra | entrar
    why: The phrase *para que* is always followed by the subjunctive.
  save-travel:
    choice: Ahorramos ___ viajar. = We save in order to travel.
    answer: para
    wrong: para que | porque
    why: The same people save and travel, so use *para* with the infinitive.
  because-cold:
    choice: Lleva un suéter ___ hace frío. = Take a sweater because it is cold.
    answer: porque
    wrong: para que | sin que
    why: The cold is a cause and a fact, as the indicative *hace* shows.
  without-noticing:
    choice: Luis siempre se va sin que nadie lo ___. = Luis always leaves without anyone noticing.
    answer: note
    wrong: nota | notando
    why: The noticing never happens, so *sin que* takes the subjunctive.
  baby-sleep:
    gap: Apago la luz para que el bebé ___. = I turn off the light so that the baby sleeps. (dormir)
    answer: duerma | se duerma | pueda dormir
    why: Your purpose is for someone else to sleep.
  so-you-know:
    gap: Te lo digo para que lo ___. = I'm telling you so that you know. (saber)
    answer: sepas
    why: After *para que*, *saber* takes its irregular subjunctive.
  without-paying:
    gap: Se fueron sin ___. = They left without paying. (pagar)
    answer: pagar
    why: The same people left and failed to pay, so *sin* takes the infinitive.
  slowly-understand:
    order: I speak slowly so that they understand me.
    answer: Hablo despacio para que me entiendan. | Para que me entiendan hablo despacio.
    wrong: entienden
    why: Their understanding is your goal, so it is subjunctive.
  helps-without-asking:
    order: Ana helps without my asking her to.
    answer: Ana ayuda sin que se lo pida. | Sin que se lo pida Ana ayuda.
    wrong: pido
    why: The subject changes from Ana to "I", so use *sin que* and *pida*.
  work-children-study:
    translate: I work so that my children can study.
    answer: (/Yo) trabajo para que mis (hijos/hijas/niños) (estudien/puedan estudiar). | (/Yo) trabajo para que (estudien/puedan estudiar) mis hijos.
    why: The children are a new subject, so use *para que* and the subjunctive.
  call-so-come:
    translate: Call Luis so that he comes. (to a friend)
    answer: (Llama/Llámale/Háblale) a Luis para que (/él) venga.
    why: His coming is the aim of the call, so *viene* becomes *venga*.
  left-without-eating:
    translate: I left without eating.
    answer: (/Yo) (salí/me fui) sin comer.
    why: There is only one subject, so *sin* takes an infinitive, not a gerund.
