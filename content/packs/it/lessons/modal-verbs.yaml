title: Want, can and must
note: |
  The verbs *volere* (to want), *potere* (can) and *dovere* (must) are followed directly by an infinitive, with no word for "to": *Voglio partire*. Only the first verb changes. The rows run from *io* to *loro*.

  | Volere | Potere | Dovere |
  |---|---|---|
  | *voglio* | *posso* | *devo* |
  | *vuoi* | *puoi* | *devi* |
  | *vuole* | *può* | *deve* |
  | *vogliamo* | *possiamo* | *dobbiamo* |
  | *volete* | *potete* | *dovete* |
  | *vogliono* | *possono* | *devono* |

  In a shop or restaurant, *voglio* sounds blunt. Say *vorrei*, "I would like", with a noun or an infinitive.

  **Watch out:** English "can" has two meanings. *Potere* says that something is possible or allowed. For a skill that you have learned, use *sapere*, "to know": *so, sai, sa, sappiamo, sapete, sanno*. *Non so nuotare* means that you never learned to swim, while *non posso nuotare* means that something prevents you.
vocabulary:
  - volere = to want
  - potere = can, to be able to
  - dovere = must, to have to
  - sapere = to know, to know how to
  - vorrei = I would like
  - nuotare = to swim
  - ripetere = to repeat
  - carta = card, paper
  - finestra = window
examples:
  - <Posso pagare|can I pay|verb> <con la carta|with the card|detail>? = Can I pay by card?
  - <Domani|tomorrow|time> <dobbiamo lavorare|we must work|verb>. = We have to work tomorrow.
exercises:
  want-to-sleep:
    choice: Voglio ___. = I want to sleep.
    answer: dormire
    wrong: dormo | a dormire
    why: The infinitive follows *voglio* with no preposition.
  polite-repeat:
    choice: ___ ripetere, per favore? = Can you repeat that, please? (polite, to one person)
    answer: Può
    wrong: Puoi | Posso
    why: Polite *Lei* takes *può*, while *puoi* is for a friend.
  never-learned:
    choice: Luca non ___ nuotare. = Luca can't swim. (he never learned)
    answer: sa
    wrong: può | deve
    why: A learned skill takes *sapere*.
  they-want:
    choice: I ragazzi ___ un gelato. = The boys want an ice cream.
    answer: vogliono
    wrong: volono | vuole
    why: The *loro* form is built on *voglio*.
  we-must:
    gap: Noi ___ partire alle sei. = We have to leave at six. (dovere)
    answer: dobbiamo
    why: The *noi* form of *dovere* has a double b, like *abbiamo*.
  you-want:
    gap: Tu ___ venire al cinema? = Do you want to come to the cinema? (volere)
    answer: vuoi
    why: The *tu* form *vuoi* is the usual way to invite a friend.
  they-cannot:
    gap: Loro non ___ venire. = They can't come. (potere)
    answer: possono
    why: The *loro* form is built on *posso*.
  open-window:
    order: Can I open the window?
    answer: Posso aprire la finestra?
    wrong: apro
    why: Ask permission with *posso* and an infinitive.
  go-to-bank:
    order: Anna has to go to the bank.
    answer: Anna deve andare in banca.
    wrong: va
    why: Only *deve* shows the person, so *andare* stays in the infinitive.
  would-like-coffee:
    translate: I would like a coffee.
    answer: (/Io) vorrei un caffè.
    why: The form *vorrei* makes the request polite.
  must-study:
    translate: I have to study.
    answer: (/Io) devo studiare. | (/Io) ho da studiare.
    why: English "have to" is normally *dovere*, followed directly by the infinitive.
  can-pay:
    translate: Can we pay?
    answer: (/Noi) possiamo pagare?
    why: Use the *noi* form *possiamo* and then the infinitive.
