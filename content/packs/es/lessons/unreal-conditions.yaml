title: If I had, I would
note: |
  To imagine something that is not true now, or is unlikely to happen, use *si* with the **imperfect subjunctive**, and put the result in the **conditional**.

  | Kind | Condition | Result |
  |---|---|---|
  | real | *Si tengo tiempo,* | *iré.* |
  | unreal | *Si tuviera tiempo,* | *iría.* |

  The first speaker may well have time. The second is telling you that they do not. English marks the difference with a past tense, "if I had", but an ordinary Spanish past such as *tenía* or *tuve* will not do. English still shows its own subjunctive in "if I were you", which is *si yo fuera tú*.

  The halves can come in either order. On its own, *¿Y si...?* makes a tentative suggestion: *¿Y si fuéramos en tren?*, "What if we went by train?"

  **Watch out:** the conditional belongs in the result, never in the condition. Do not say *si tendría*. The present subjunctive, *si tenga*, is wrong there too.
vocabulary:
  - la lotería = the lottery
  - elegir = to choose
  - el campo = the countryside
  - la oferta = the offer
  - más seguido = more often
  - el idioma = the language
examples:
  - <Si|if|connector> <tuviera|I had|verb> <más tiempo|more time|object>, <aprendería|I would learn|verb> <otro idioma|another language|object>. = If I had more time, I would learn another language.
  - ¿<Dónde|where|question> <vivirías|would you live|verb> <si|if|connector> <pudieras elegir|you could choose|verb>? = Where would you live if you could choose?
exercises:
  had-car:
    choice: Si ___ carro, te llevaría. = If I had a car, I would take you.
    answer: tuviera
    wrong: tendría | tenga
    why: You have no car, so the condition takes the imperfect subjunctive.
  would-visit:
    choice: Si vivieras más cerca, te ___ más seguido. = If you lived closer, I would visit you more often.
    answer: visitaría
    wrong: visitaré | visite
    why: The result of an unreal condition is in the conditional.
  were-you:
    choice: Si yo ___ tú, aceptaría la oferta. = If I were you, I would accept the offer.
    answer: fuera
    wrong: sea | sería
    why: You cannot be someone else, so *ser* takes its imperfect subjunctive.
  real-contrast:
    choice: Si ___ temprano, te llamaré. = If I finish early, I will call you.
    answer: termino
    wrong: terminaría | termine
    why: The future *llamaré* shows a real possibility, so *si* takes the present.
  knew-answer:
    gap: Te lo diría si lo ___. = I would tell you if I knew. (saber)
    answer: supiera | supiese
    why: You do not know, so use the subjunctive built on *supieron*.
  would-have-dog:
    gap: Si viviéramos en el campo, ___ un perro. = If we lived in the countryside, we would have a dog. (tener)
    answer: tendríamos
    why: This half is the result, so it takes the conditional.
  less-traffic:
    gap: Si ___ menos tráfico, iría en bicicleta. = If there were less traffic, I would go by bike. (haber)
    answer: hubiera | hubiese
    why: In an unreal condition, *hay* becomes *hubiera*.
  won-lottery:
    order: What would you do if you won the lottery?
    answer: ¿Qué harías si ganaras la lotería? | Si ganaras la lotería, ¿qué harías?
    wrong: ganarías
    why: The conditional asks about the result, and the subjunctive follows *si*.
  slept-more:
    order: You would feel better if you slept more.
    answer: Te sentirías mejor si durmieras más. | Si durmieras más te sentirías mejor.
    wrong: dormías
    why: English "slept" is not a real past here, so it becomes *durmieras*.
  could-go:
    translate: If I could, I would go.
    answer: Si (/yo) (pudiera/pudiese), (/yo) iría. | (/Yo) iría si (/yo) (pudiera/pudiese).
    why: After *si*, "could" is *pudiera*, not *podría*.
  had-money-travel:
    translate: If we had money, we would travel.
    answer: Si (/nosotros/nosotras) (tuviéramos/tuviésemos) dinero, viajaríamos. | (/Nosotros/Nosotras) viajaríamos si (tuviéramos/tuviésemos) dinero.
    why: The condition is subjunctive and the result conditional, both with an accent.
  buy-if-cheaper:
    translate: I would buy it if it were cheaper. (el reloj)
    answer: (/Yo) lo compraría si (fuera/fuese/estuviera/estuviese) más barato. | Si (fuera/fuese/estuviera/estuviese) más barato, (/yo) lo compraría.
    why: The watch is not cheaper, so *es* becomes *fuera*.
