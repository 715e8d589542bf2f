title: Want, can and do
note: |
  Three irregular verbs get you through most shops and cafés: *querer* (to want), *poder* (can, may) and *fazer* (to do, to make). Each has only one or two surprises.

  | Verb | Eu | Você, ele, ela |
  |---|---|---|
  | *querer* | *quero* | *quer* |
  | *poder* | *posso* | *pode* |
  | *fazer* | *faço* | *faz* |

  The plural forms are regular: *queremos, querem*; *podemos, podem*; *fazemos, fazem*.

  *Querer* and *poder* are followed directly by an infinitive. **Unlike English** "want to", nothing stands between the two verbs: *Quero pagar*. Use *Posso...?* to ask permission and *Você pode...?* to ask a favour. The answer repeats the verb: *Posso entrar? Pode!*

  *Fazer* covers both "do" and "make": *fazer um bolo* is to make a cake, and *O que você faz?* asks about someone's job.

  **Watch out:** *quer* and *faz* have no final *-e*, and only the first of two verbs changes for the person.
tip: The word for "thank you" agrees with the speaker, so a man says *obrigado* and a woman *obrigada*. Said alone in reply to an offer, it often means "no, thanks"; to accept, say *quero, sim*.
vocabulary:
  - querer = to want
  - poder = can, to be allowed to
  - fazer = to do, to make
  - pagar = to pay
  - entrar = to come in
  - ajudar = to help
  - o suco = the juice
  - o bolo = the cake
  - por favor = please
examples:
  - <Eu|I|subject> <quero|want|verb> <um suco|a juice|object>, <por favor|please|expression>. = I would like a juice, please.
  - <Posso pagar|can I pay|verb> <agora|now|time>? = Can I pay now?
  - <O que|what|question> <você|you|subject> <faz|do|verb>? = What do you do?
exercises:
  voce-quer:
    choice: Você ___ um café? = Do you want a coffee?
    answer: quer
    wrong: quero | querem
    why: The *você* form of *querer* has no ending at all.
  posso-entrar:
    choice: Eu ___ entrar? = May I come in?
    answer: posso
    wrong: podo | pode
    why: The verb *poder* has the irregular *eu* form *posso*.
  eu-faco:
    choice: Eu ___ pão em casa. = I make bread at home.
    answer: faço
    wrong: fazo | faz
    why: In the *eu* form of *fazer*, the *z* becomes *ç*.
  want-to-pay:
    choice: Eles querem ___. = They want to pay.
    answer: pagar
    wrong: pagam | de pagar
    why: The second verb stays in the infinitive, with nothing before it.
  mae-faz:
    gap: Minha mãe ___ um bolo muito bom. = My mother makes a very good cake. (fazer)
    answer: faz
    why: The *ela* form of *fazer* drops the final *-e*.
  podemos:
    gap: Nós ___ ajudar. = We can help. (poder)
    answer: podemos
    why: The *nós* form of *poder* is regular.
  voces-querem:
    gap: Vocês ___ jantar agora? = Do you all want to have dinner now?
    answer: querem | todos querem | todas querem
    why: With *vocês*, the verb *querer* takes the regular *-em*.
  cannot-travel:
    order: She cannot travel.
    answer: Ela não pode viajar.
    wrong: viaja
    why: The *não* goes before *pode*, and *viajar* stays in the infinitive.
  what-want-do:
    order: What do you want to do?
    answer: O que você quer fazer? | O que quer fazer?
    wrong: faz
    why: Only *quer* changes for the person; *fazer* follows unchanged.
  i-want-eat:
    translate: I want to eat.
    answer: (Eu) quero comer.
    why: The infinitive *comer* already includes the English "to".
  can-you-help:
    translate: Can you help? (você)
    answer: (Você) (pode/consegue/poderia) (/me) ajudar?
    why: A request is *você pode* plus the infinitive.
  he-makes-coffee:
    translate: He makes the coffee.
    answer: (Ele) (faz/prepara/passa) o café.
    why: Making is *fazer*, whose *ele* form is *faz*.
