title: Saying let's
note: |
  To suggest doing something together, use the *nosotros* form of the present subjunctive on its own: *Hablemos*, "Let's talk"; *No esperemos más*, "Let's not wait any longer".

  | Verb | Let's | Let's not |
  |---|---|---|
  | *comer* | *comamos* | *no comamos* |
  | *hacerlo* | *hagámoslo* | *no lo hagamos* |
  | *sentarse* | *sentémonos* | *no nos sentemos* |
  | *ir* | *vamos* | *no vayamos* |
  | *irse* | *vámonos* | *no nos vayamos* |

  As with other commands, pronouns join the end of the positive form, which then needs an accent, and go before the negative one. When you attach *nos*, the verb loses its final *s*: *sentemos* plus *nos* makes *sentémonos*.

  In everyday speech, *vamos a* with an infinitive is just as common for the positive: *Vamos a comer*, "Let's eat".

  **Watch out:** that shortcut does not work in the negative. *No vamos a comer* normally means "We are not going to eat". For "let's not", use the subjunctive.
tip: In Mexico, an enthusiastic yes to a suggestion is *¡Órale!* or *¡Sale!* Both are informal and mean something like "OK, let's do it".
vocabulary:
  - discutir = to argue
  - brindar = to drink a toast
  - compartir = to share
  - el postre = the dessert
  - la pausa = the break
  - afuera = outside
  - los novios = the bride and groom
examples:
  - <Pidamos|let us order|verb> <un postre|a dessert|object> <para compartir|for sharing|detail>. = Let's order a dessert to share.
  - <No|not|negation> <hablemos|let us speak|verb> <de trabajo|of work|detail>. = Let's not talk about work.
exercises:
  toast:
    choice: ¡___ por los novios! = Let's drink to the bride and groom!
    answer: Brindemos
    wrong: Brindaron | Brinden
    why: For "let's", an *-ar* verb takes the subjunctive ending *-emos*.
  not-argue:
    choice: No ___ ahora. = Let's not argue now.
    answer: discutamos
    wrong: discutimos | discutemos
    why: An *-ir* verb switches to *-amos*.
  sit-outside:
    choice: ___ afuera. = Let's sit outside.
    answer: Sentémonos
    wrong: Sentémosnos | Nos sentar
    why: The verb drops its final *s* before the attached *nos*.
  not-go:
    choice: No ___ a ese restaurante. = Let's not go to that restaurant.
    answer: vayamos
    wrong: vámonos | íbamos
    why: Although "let's go" is *vamos*, the negative needs the subjunctive.
  take-break:
    gap: ___ una pausa. = Let's take a break. (hacer, one word)
    answer: Hagamos
    why: The form is built on *hago*, with the ending *-amos*.
  begin:
    gap: ___ con la primera pregunta. = Let's begin with the first question. (empezar, one word)
    answer: Empecemos
    why: The *z* becomes *c* before *e*, and the "we" form has no stem change.
  not-stay:
    gap: No ___ quedemos aquí. = Let's not stay here.
    answer: nos
    why: In the negative, the reflexive pronoun goes before the verb.
  not-tell-her:
    order: Let's not tell her anything.
    answer: No le digamos nada.
    wrong: decimos
    why: The pronoun comes before the subjunctive *digamos*.
  lets-see-film:
    order: Let's watch a film.
    answer: Vamos a ver una película.
    wrong: vemos
    why: In the positive, *vamos a* with an infinitive can mean "let's".
  speak-spanish:
    translate: Let's speak Spanish.
    answer: (Hablemos/Vamos a hablar) (/en) español.
    why: The subjunctive *hablemos* turns "we speak" into a suggestion.
  do-it:
    translate: Let's do it.
    answer: Hagámoslo. | Vamos a hacerlo.
    why: Attach *lo* to *hagamos* and mark the stress with an accent.
  not-wait:
    translate: Let's not wait.
    answer: No (/nos) esperemos. | No hay que esperar.
    why: For "let's not", put *no* before the subjunctive *esperemos*.
