title: Whatever, whoever and however much
note: |
  Portuguese has no ending like "-ever". The subjunctive does the job, in three patterns.

  **An open choice** takes the future subjunctive after *o que*, *quem*, *onde*, *como* or *quanto*. *Faça o que quiser* is "do whatever you want". Compare *ele faz o que quer*, which reports a known habit.

  **"No matter what"** uses the same verb twice, first in the present subjunctive and then in the future subjunctive.

  | Portuguese | English |
  |---|---|
  | *aconteça o que acontecer* | whatever happens |
  | *seja quem for* | whoever it is |
  | *esteja onde estiver* | wherever you are |
  | *custe o que custar* | whatever it costs |
  | *digam o que disserem* | whatever they say |

  **"However much"** is *por mais que* with the present subjunctive, or the *-sse* form for the past: *Por mais que eu tente, não consigo*. An adjective usually goes in the middle: *por mais difícil que seja*.

  **Watch out:** in the doubled pattern the order of the tenses is fixed, and both verbs have the same subject.
vocabulary:
  - por mais que = however much
  - tentar = to try
  - conseguir = to manage
  - desistir = to give up
  - sentar = to sit
  - o resultado = the result
  - primeiro = first
examples:
  - <Aconteça o que acontecer|happen what may happen|detail>, <não|not|negation> <vou desistir|I am going to give up|verb>. = Whatever happens, I will not give up.
  - <Por mais que|however much|connector> <eu|I|subject> <tente|try|verb>, <não|not|negation> <consigo dormir|I manage to sleep|verb>. = However hard I try, I cannot sleep.
exercises:
  seja-quem-for:
    choice: Seja quem ___, não abra a porta. = Whoever it is, do not open the door.
    answer: for
    wrong: ser | é
    why: The second verb of the pair is the future subjunctive of *ser*.
  custe:
    choice: Vou terminar, ___ o que custar. = I will finish, whatever it costs.
    answer: custe
    wrong: custa | custar
    why: The first verb of the pair is in the present subjunctive.
  por-mais-que:
    choice: Por mais que ele ___, nunca tem dinheiro. = However much he works, he never has any money.
    answer: trabalhe
    wrong: trabalha | trabalhar
    why: In a present context, *por mais que* takes the present subjunctive.
  wherever-want:
    choice: Podem sentar onde ___. = You can all sit wherever you like.
    answer: quiserem
    wrong: quererem | quiseram
    why: The choice is still open, so *onde* takes the future subjunctive.
  whatever-say:
    gap: Digam o que ___, eu acredito em você. = Whatever they say, I believe in you.
    answer: disserem | quiserem
    why: Repeat *dizer* in the future subjunctive, built on *disseram*.
  whatever-can:
    gap: Vou fazer o que eu ___. = I will do whatever I can. (poder, subjunctive)
    answer: puder
    why: What will be possible is not yet known, so use the future subjunctive.
  however-tried:
    gap: Por mais que ela ___, não conseguia entender. = However hard she tried, she could not understand. (tentar)
    answer: tentasse
    why: The context is past, so *por mais que* takes the form in *-sse*.
  whoever-first:
    order: Whoever arrives first buys the tickets.
    answer: Quem chegar primeiro compra os ingressos. | Compra os ingressos quem chegar primeiro. | Quem primeiro chegar compra os ingressos.
    wrong: chegou
    why: An unknown future person is *quem* plus the future subjunctive.
  however-difficult:
    order: However difficult it is, do not give up.
    answer: Por mais difícil que seja, não desista. | Não desista, por mais difícil que seja. | Por mais que seja difícil, não desista. | Não desista, por mais que seja difícil.
    wrong: é
    why: The adjective sits between *por mais* and *que*, followed by the subjunctive.
  eat-whatever:
    translate: Eat whatever you want. (você)
    answer: (Coma/Come/Pode comer) (/tudo) o que (/você) quiser. | (Coma/Come/Pode comer) tudo que (/você) quiser.
    why: The choice is left open, so *o que* takes *quiser*.
  whatever-happens:
    translate: Whatever happens, I will stay.
    answer: (Aconteça o que acontecer/Haja o que houver/O que quer que aconteça/Não importa o que aconteça/Não importa o que acontecer), (eu) (vou ficar/fico/ficarei). | (Eu) (vou ficar/fico/ficarei), (aconteça o que acontecer/haja o que houver/o que quer que aconteça/não importa o que aconteça/não importa o que acontecer).
    why: Use *acontecer* twice, first in the present subjunctive and then in the future subjunctive.
  invite-whoever:
    translate: You can invite whoever you want. (você)
    answer: (Você) pode (convidar/chamar) quem (/você) quiser.
    why: The guests are not yet chosen, so *quem* takes the future subjunctive.
