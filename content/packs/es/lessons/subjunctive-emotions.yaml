title: Reacting with the subjunctive
note: |
  When you say how you **feel** about something, that something goes in the subjunctive, even if it is perfectly true. You are not announcing the fact; you are reacting to it.

  | Reaction | Example |
  |---|---|
  | gladness | *Me alegra que estés aquí.* |
  | regret | *Siento que no puedas venir.* |
  | annoyance | *Me molesta que fumen.* |
  | surprise | *Nos sorprende que lo sepa.* |
  | fear | *Tengo miedo de que se caiga.* |

  Many of these verbs work like *gustar*. The whole *que* clause is their subject, so they stay singular. Exclamations such as *Qué lástima que*, "What a pity that", and *Qué raro que*, "How odd that", follow the same rule.

  If the feeling and the action belong to the same person, use an infinitive: *Me alegra estar aquí*, "I am glad to be here".

  **Watch out:** *siento que* means "I am sorry that" only with the subjunctive. With the indicative it means "I have the feeling that".
vocabulary:
  - alegrar = to make glad
  - sorprender = to surprise
  - preocupar = to worry (someone)
  - sentir = to be sorry, to feel
  - qué lástima = what a pity
  - gritar = to shout
  - solo = alone
  - perderse = to get lost
examples:
  - <Me|me|recipient> <alegra|it gladdens|verb> <que estés aquí|that you are here|subject>. = I'm glad you're here.
  - <Qué lástima|what a pity|expression> <que|that|connector> <no|not|negation> <puedan venir|they can come|verb>. = What a pity they can't come.
exercises:
  glad-like:
    choice: Me alegra que te ___ la sopa. = I'm glad you like the soup.
    answer: guste
    wrong: gusta | gustes
    why: You are reacting to a fact, so use the subjunctive, agreeing with *la sopa*.
  bothers-shout:
    choice: Me ___ que los vecinos griten. = It bothers me that the neighbours shout.
    answer: molesta
    wrong: molestan | moleste
    why: The feeling itself is stated as a fact, and its subject is the whole clause.
  glad-to-see:
    choice: Me alegra ___. = I'm glad to see you.
    answer: verte
    wrong: que te veo | viéndote
    why: The same person is glad and does the seeing, so use the infinitive.
  odd-not-answer:
    choice: Qué raro que Ana no ___. = How odd that Ana isn't answering.
    answer: conteste
    wrong: contestar | contestes
    why: Surprise is a reaction, and Ana takes the ending *-e*.
  sorry-ill:
    gap: Siento mucho que tu madre ___ enferma. = I'm very sorry your mother is ill. (estar)
    answer: esté
    why: Regret takes the subjunctive even though she really is ill.
  worries-alone:
    gap: Nos preocupa que el abuelo ___ solo. = It worries us that Grandpa lives alone. (vivir)
    answer: viva
    why: Worry is a feeling about the situation, so *vive* becomes *viva*.
  afraid-lost:
    gap: Tengo miedo de que los niños se ___. = I'm afraid the children will get lost. (perderse)
    answer: pierdan | vayan a perder
    why: Fear takes the present subjunctive, which also covers the future.
  surprised-know:
    order: It surprises me that you don't know it.
    answer: Me sorprende que no lo sepas.
    wrong: sabes
    why: After *me sorprende que*, *sabes* becomes *sepas*.
  love-cook:
    order: I love it that you cook for me.
    answer: Me encanta que cocines para mí.
    wrong: cocinas
    why: Delight at someone else's action takes the subjunctive.
  glad-here:
    translate: I'm glad you are here. (to a friend)
    answer: (Me alegra/Me alegro de/Me da gusto/Qué bueno/Estoy feliz de/Estoy contento de/Estoy contenta de) que (/tú) estés (aquí/acá).
    why: Gladness is a reaction, so *estás* becomes *estés*.
  sorry-cant-come:
    translate: I'm sorry you can't come. (to a friend)
    answer: (Siento/Lamento/Siento mucho/Qué lástima/Qué pena) que (/tú) no puedas venir.
    why: The subjunctive *puedas* is what makes *siento* mean "I'm sorry".
  dont-like-smoke:
    translate: I don't like them smoking.
    answer: (/A mí) no me gusta que (/ellos/ellas) fumen.
    why: English "them smoking" becomes *que* with a subjunctive.
