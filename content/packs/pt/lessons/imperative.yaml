title: Instructions and requests
note: |
  To tell someone what to do, start from the *eu* form of the present, drop the *-o* and switch the vowel: *-ar* verbs take *-e*, while *-er* and *-ir* verbs take *-a*. Add *-m* for more than one person.

  | Eu form | To você | To vocês |
  |---|---|---|
  | *falo* | *fale* | *falem* |
  | *abro* | *abra* | *abram* |
  | *faço* | *faça* | *façam* |
  | *venho* | *venha* | *venham* |

  *Ir* gives *vá* (plural *vão*) and *ser* gives *seja*. Spelling protects the sound in *fique* and *pague*. For "don't", just add *não*: *Não fale*.

  These are the forms of signs, recipes and polite instructions. In casual speech, much of Brazil uses the plain *ele* form instead: *Fala devagar*, *Vem aqui*. Both are normal, and *por favor* softens either.

  **Watch out:** the vowel switch feels backwards at first. *Ele come* is a statement, while *coma* is an instruction.
tip: A door marked *puxe* sounds like "push" but means "pull". The one that you push says *empurre*.
vocabulary:
  - virar = to turn
  - à direita = to the right
  - à esquerda = to the left
  - devagar = slowly
  - a porta = the door
  - esquecer = to forget
  - o barulho = the noise
examples:
  - <Vire|turn|verb> <à direita|to the right|place> <na farmácia|at the pharmacy|place>. = Turn right at the pharmacy.
  - <Não|not|negation> <esqueça|forget|verb> <a chave|the key|object>. = Don't forget the key.
exercises:
  fale:
    choice: ___ mais devagar, por favor. = Speak more slowly, please.
    answer: Fale
    wrong: Falo | Falou
    why: An *-ar* verb switches to *-e* in an instruction.
  beba:
    choice: ___ mais água. = Drink more water.
    answer: Beba
    wrong: Bebo | Bebi
    why: An *-er* verb switches to *-a* in an instruction.
  facam:
    choice: Crianças, não ___ barulho! = Children, don't make a noise!
    answer: façam
    wrong: fazam | faça
    why: Build on *faço*, and add *-m* because you are speaking to several people.
  va:
    choice: ___ de metrô. = Go by metro.
    answer: Vá
    wrong: Vou | Ia
    why: The verb *ir* has the irregular command *vá*.
  venha:
    gap: ___ comigo, por favor. = Come with me, please. (vir, to one person)
    answer: Venha | Vem
    why: The command keeps the *nh* of *venho*. Casual speech also uses *vem*.
  entrem:
    gap: ___, por favor. = Come in, please. (entrar, to several people)
    answer: Entrem
    why: An *-ar* verb takes *-e*, plus *-m* for a group.
  fique:
    gap: Não ___ triste. = Don't be sad. (ficar, to one person)
    answer: fique | fica
    why: Before the ending *-e*, the *c* of *ficar* is written *qu*.
  not-open-window:
    order: Don't open the window.
    answer: Não abra a janela.
    wrong: abro
    why: A negative command is just *não* before the command form.
  dont-worry:
    order: Don't worry about that.
    answer: Não se preocupe com isso.
    wrong: preocupo
    why: The reflexive *se* stays between *não* and the command.
  close-door:
    translate: Close the door. (to one person)
    answer: (Feche/Fecha) a porta. | (Feche/Fecha) a porta, por favor. | Por favor, (feche/fecha) a porta.
    why: The verb *fechar* switches to *feche*, or stays *fecha* in casual speech.
  turn-left:
    translate: Turn left. (to one person)
    answer: (Vire/Vira/Dobre/Dobra) (à/para a/pra) esquerda. | (Vire/Vira) à esquerda, por favor. | Por favor, (vire/vira) à esquerda.
    why: Directions use the command form, and *virar* takes *-e*.
  wait-here:
    translate: Wait here. (to several people)
    answer: (Esperem/Aguardem) aqui. | (Esperem/Aguardem) aqui, por favor. | Por favor, (esperem/aguardem) aqui.
    why: For *vocês*, the command *espere* adds *-m*.
