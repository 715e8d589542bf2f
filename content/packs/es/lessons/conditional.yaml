title: Saying what you would do
note: |
  The conditional is the Spanish "would". Add the endings *-ía, -ías, -ía, -íamos, -ían* to the infinitive. Verbs with an irregular future stem use the same stem here: *tendría, podría, saldría, haría, diría*.

  | Use | Example | English |
  |---|---|---|
  | imagining | *Viviría en la costa.* | I would live on the coast. |
  | a wish | *Me gustaría ir.* | I would like to go. |
  | a polite request | *¿Podría ayudarme?* | Could you help me? |
  | gentle advice | *Deberías descansar.* | You should rest. |

  Notice that "could" and "should" are simply the conditionals of *poder* and *deber*. Another handy way to give advice is *Yo en tu lugar*, "In your place I", followed by a conditional.

  **Watch out:** English also uses "would" for past habits, as in "Every summer we would go to the beach". That meaning takes the imperfect, *íbamos*, not the conditional *iríamos*.
vocabulary:
  - la costa = the coast
  - en tu lugar = in your place
  - el extranjero = abroad
  - aceptar = to accept
  - el abogado = the lawyer
  - repetir = to repeat
examples:
  - <Me|to me|recipient> <gustaría|would be pleasing|verb> <trabajar en el extranjero|to work abroad|subject>. = I would like to work abroad.
  - <Yo|I|subject> <en tu lugar|in your place|detail> <hablaría|would speak|verb> <con ella|with her|detail>. = In your place, I would talk to her.
exercises:
  viviria:
    choice: Con más dinero, yo ___ en la costa. = With more money, I would live on the coast.
    answer: viviría
    wrong: vivía | viviré
    why: The ending goes on the whole infinitive; *vivía* is "I used to live".
  podria:
    choice: ¿___ usted repetir la pregunta? = Could you repeat the question?
    answer: Podría
    wrong: Podería | Pudo
    why: A polite request uses the conditional, built on the stem *podr-*.
  past-habit:
    choice: De niños, ___ al río todos los días. = As children, we would go to the river every day.
    answer: íbamos
    wrong: iríamos | iremos
    why: This "would" means "used to", so it is the imperfect.
  harias:
    choice: ¿Qué ___ tú en mi lugar? = What would you do in my place?
    answer: harías
    wrong: hacerías | hacías
    why: The verb *hacer* uses its future stem *har-*.
  deberias:
    gap: Tú ___ hablar con un abogado. = You should talk to a lawyer. (deber, conditional)
    answer: deberías
    why: The conditional softens "you must" to "you should".
  tendriamos:
    gap: Sin carro, ___ que caminar. = Without a car, we would have to walk. (tener)
    answer: tendríamos
    why: The stem *tendr-* takes *-íamos* for "we".
  aceptarian:
    gap: Mis padres nunca ___ el dinero. = My parents would never accept the money. (aceptar, conditional)
    answer: aceptarían
    why: An imagined reaction by "them" adds *-ían* to the infinitive.
  would-love:
    order: We would love to meet your family.
    answer: Nos encantaría conocer a tu familia.
    wrong: encantaríamos
    why: The activity is the subject of *encantar*, so the verb is singular.
  never-say:
    order: Ana would never say that.
    answer: Ana nunca diría eso. | Nunca diría eso Ana.
    wrong: deciría
    why: The conditional of *decir* uses the short stem *dir-*.
  like-travel:
    translate: I would like to travel.
    answer: (Me gustaría/A mí me gustaría/Quisiera/Querría) viajar.
    why: A wish is *me gustaría* followed by an infinitive.
  would-be-perfect:
    translate: It would be perfect.
    answer: (Sería/Estaría) (perfecto/perfecta). | Eso (sería/estaría) perfecto.
    why: The verb *ser* is regular, and the accent separates *sería* from *seria*, "serious".
  could-help:
    translate: Could you help me? (to a friend, in the conditional)
    answer: ¿(/Tú) (podrías ayudarme/me podrías ayudar)? | ¿Me ayudarías?
    why: The form *podrías* makes the request gentler than *puedes*.
