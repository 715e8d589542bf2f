title: Whatever, whoever, wherever
note: |
  English adds "-ever" to leave a choice open. Spanish usually just puts the verb in the **subjunctive**. *Pide lo que quieres* refers to the thing that you want; *Pide lo que quieras* means "Order whatever you want".

  | Spanish | English |
  |---|---|
  | *lo que quieras* | whatever you want |
  | *cuando quieras* | whenever you want |
  | *donde quieras* | wherever you want |
  | *como quieras* | however you want |
  | *quien quiera* | whoever wants |

  With *sea*, these make handy short answers: *lo que sea*, "anything at all"; *donde sea*, "anywhere". Before a noun, "any" in this sense is *cualquier*: *cualquier día*. Standing alone, it is *cualquiera*.

  For "no matter what", say the same subjunctive twice, with the linking word in between: *pase lo que pase*, "whatever happens"; *vayas donde vayas*, "wherever you go"; *sea quien sea*, "whoever it is".

  **Watch out:** none of these linking words has an accent, because none of them asks a question.
tip: Ask a Mexican host what they would prefer and you may hear *Como gustes* or *Como quieras*. It is courtesy, not indifference, so offer a suggestion of your own.
vocabulary:
  - cualquier = any
  - cualquiera = anyone, any one
  - lo que sea = anything at all
  - apoyar = to support
  - decidir = to decide
  - el premio = the prize
examples:
  - <Puedes sentarte|you can sit|verb> <donde quieras|where you may want|place>. = You can sit wherever you like.
  - <Pase lo que pase|happen what may happen|detail>, <te|you|object> <voy a apoyar|I am going to support|verb>. = Whatever happens, I'll support you.
exercises:
  whatever-decide:
    choice: Aceptaré lo que tú ___. = I will accept whatever you decide, when the time comes.
    answer: decidas
    wrong: decidiste | decidir
    why: The decision is still open, so *lo que* takes the subjunctive.
  any-day:
    choice: Puedes venir ___ día. = You can come any day.
    answer: cualquier
    wrong: cualquiera | ningún
    why: Before a noun, the form is *cualquier*.
  whatever-say:
    choice: Digan lo que ___, no voy a cambiar. = Whatever they say, I am not going to change.
    answer: digan
    wrong: dicen | dirán
    why: The pattern repeats the same subjunctive on both sides of *lo que*.
  whoever-wins:
    choice: ___ gane recibirá un premio. = Whoever wins will receive a prize.
    answer: Quien
    wrong: Quién | Cualquier
    why: With a subjunctive, unaccented *quien* means "whoever".
  wherever-go:
    gap: Vayas donde ___, encontrarás amigos. = Wherever you go, you will find friends.
    answer: vayas
    why: For "no matter where", the verb is repeated after *donde*.
  anything:
    gap: Tengo tanta hambre que como lo que ___. = I'm so hungry I'll eat anything at all. (ser)
    answer: sea
    why: The set phrase *lo que sea* leaves the choice completely open.
  whatever-cost:
    gap: Lo compraré, ___ lo que cueste. = I will buy it, whatever it costs.
    answer: cueste
    why: The first verb matches the second, the subjunctive of *costar*.
  do-whatever-can:
    order: We will do whatever we can.
    answer: Haremos lo que podamos.
    wrong: qué
    why: You do not yet know what will be possible, so use *lo que* with *podamos*.
  anyone-learn:
    order: Anyone can learn to dance.
    answer: Cualquiera puede aprender a bailar.
    wrong: Cualquier
    why: With no noun after it, the full form *cualquiera* is used.
  come-whenever:
    translate: Come whenever you want. (to a friend)
    answer: Ven (cuando/siempre que) (/tú) (quieras/gustes).
    why: The subjunctive after *cuando* supplies the "-ever".
  order-whatever:
    translate: Order whatever you want. (to a friend)
    answer: (Pide/Ordena) lo que (/tú) (quieras/gustes).
    why: The choice is open, so *quieres* becomes *quieras*.
  whatever-happens:
    translate: Whatever happens, call me. (to a friend)
    answer: (Pase lo que pase/Suceda lo que suceda), llámame. | Llámame, pase lo que pase.
    why: Say the subjunctive of *pasar* twice, around *lo que*.
