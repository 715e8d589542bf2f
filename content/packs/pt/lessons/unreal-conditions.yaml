title: If things were different
note: |
  To imagine something that is untrue or unlikely, put the past subjunctive after *se* and the conditional in the other half: *Se eu tivesse dinheiro, viajaria*. Either half can come first.

  Compare it with an open condition, which may well come true.

  | Kind | After se | Result |
  |---|---|---|
  | open | *se eu puder* (if I can) | *eu vou* (I will go) |
  | unreal | *se eu pudesse* (if I could) | *eu iria* (I would go) |

  Keep the pairs together: *-r* goes with a future, and *-sse* goes with *-ria*. The everyday way to give advice is *se eu fosse você*, "if I were you".

  In conversation, the result often appears in the imperfect instead: *Se eu pudesse, eu ia*. In writing, prefer the conditional.

  **Watch out:** English uses its ordinary past in "if I had". Portuguese does not use *tinha* or *tive* for this; an imagined situation needs *tivesse*.
vocabulary:
  - ganhar na loteria = to win the lottery
  - rico = rich
  - o emprego = the job
  - escolher = to choose
  - o mundo = the world
examples:
  - <Se|if|connector> <eu|I|subject> <tivesse|had|verb> <dinheiro|money|object>, <viajaria|I would travel|verb> <pelo mundo|through the world|place>. = If I had money, I would travel the world.
  - <Se|if|connector> <eu|I|subject> <fosse|were|verb> <você|you|complement>, <aceitaria|I would accept|verb> <o emprego|the job|object>. = If I were you, I would take the job.
exercises:
  if-had-car:
    choice: Se eu ___ um carro, iria à praia. = If I had a car, I would go to the beach.
    answer: tivesse
    wrong: tive | tiver
    why: The car is imaginary, and the result *iria* pairs with the form in *-sse*.
  would-sleep:
    choice: Se você bebesse menos café, ___ melhor. = If you drank less coffee, you would sleep better.
    answer: dormiria
    wrong: dormisse | dormiu
    why: The result takes the conditional; the subjunctive stays in the *se* half.
  open-condition:
    choice: Se ela ___, vou ficar feliz. = If she calls, I will be happy.
    answer: ligar
    wrong: ligasse | ligaria
    why: The result is a plain future, so this is an open condition.
  what-implied:
    choice: What does "Se eu morasse no Rio, nadaria todo dia" tell you about the speaker?
    answer: The speaker does not live in Rio.
    wrong: The speaker used to swim in Rio. | The speaker lives in Rio now.
    why: The pair *morasse* and *nadaria* describes something contrary to fact.
  could-choose:
    gap: Se você ___ escolher, onde moraria? = If you could choose, where would you live? (poder)
    answer: pudesse
    why: After *se*, an imagined "could" is *pudesse* and not *poderia*.
  were-rich:
    gap: Se nós ___ ricos, não trabalharíamos. = If we were rich, we would not work. (ser)
    answer: fôssemos
    why: An unreal state takes the past subjunctive, with an accent in the *nós* form.
  would-be-easier:
    gap: Tudo ___ mais fácil se eles ajudassem. = Everything would be easier if they helped. (ser)
    answer: seria | era | ia ser | iria ser
    why: The result is in the conditional even when it comes first.
  lottery:
    order: What would you do if you won the lottery?
    answer: O que você faria se ganhasse na loteria? | Se ganhasse na loteria, o que você faria? | Se você ganhasse na loteria, o que faria? | O que faria se você ganhasse na loteria?
    wrong: ganhou
    why: The unlikely win takes *ganhasse*, and the result takes *faria*.
  would-come:
    order: She would come if she had time.
    answer: Ela viria se tivesse tempo. | Se tivesse tempo, ela viria. | Se ela tivesse tempo, viria.
    wrong: teria
    why: The conditional stays out of the *se* half, which needs *tivesse*.
  if-could-help:
    translate: If I could, I would help.
    answer: Se (eu) pudesse, (/eu) (ajudaria/ajudava/ia ajudar/iria ajudar). | (Eu) (ajudaria/ajudava/ia ajudar/iria ajudar)(/,) se (eu) pudesse.
    why: You cannot help, so pair *pudesse* with the conditional.
  if-i-were-you:
    translate: If I were you, I would wait.
    answer: Se (eu) fosse você, (/eu) (esperaria/esperava/ia esperar/aguardaria). | (Eu) (esperaria/esperava/ia esperar/aguardaria)(/,) se (eu) fosse você. | (No/Em) seu lugar, (eu) (esperaria/esperava/aguardaria).
    why: Advice starts from the unreal *se eu fosse você*.
  if-spoke:
    translate: He would understand if he spoke Portuguese.
    answer: Ele (entenderia/compreenderia/entendia/ia entender)(/,) se (/ele) falasse português. | (Entenderia/Compreenderia) se falasse português. | Se (ele) falasse português, (ele) (entenderia/compreenderia/entendia/ia entender).
    why: English "spoke" is not a real past here, so it becomes *falasse*.
