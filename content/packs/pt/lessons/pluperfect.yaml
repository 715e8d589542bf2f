title: What had already happened
note: |
  To step back from one past moment to an earlier one, use the imperfect of *ter* plus the past participle. It matches English "had done" closely.

  | Person | Form |
  |---|---|
  | *eu, você, ele, ela* | *tinha saído* |
  | *nós* | *tínhamos saído* |
  | *vocês, eles, elas* | *tinham saído* |

  The tense changes the order of events. In *Quando cheguei, ela saiu*, she left after I arrived. In *Quando cheguei, ela já tinha saído*, she was gone before I got there.

  **Unlike English**, *já*, *nunca* and *não* normally stand before both verbs and not between them: *Eu nunca tinha visto o mar*.

  Formal writing often has *havia* in place of *tinha*, and novels use a one-word form, such as *saíra* or *falara*. You only need to recognise those.

  **Watch out:** the helper is *tinha*, never the preterite *tive*, and the participle does not agree with anything.
vocabulary:
  - terminar = to finish
  - deixar = to leave (something somewhere)
  - reservar = to book
  - o avião = the plane
  - a neve = the snow
  - a carteira = the wallet
examples:
  - <Quando|when|connector> <cheguei|I arrived|verb>, <ela|she|subject> <já|already|time> <tinha saído|had left|verb>. = When I arrived, she had already left.
  - <Nós|we|subject> <nunca|never|negation> <tínhamos visto|had seen|verb> <neve|snow|object>. = We had never seen snow.
exercises:
  film-started:
    choice: Quando entramos, o filme já ___ começado. = When we went in, the film had already started.
    answer: tinha
    wrong: teve | tem
    why: The helper for "had done" is the imperfect of *ter*.
  left-wallet:
    choice: Ela tinha ___ a carteira em casa. = She had left her wallet at home.
    answer: deixado
    wrong: deixada | deixou
    why: After *tinha* the participle ends in *-o*, even with a feminine subject and object.
  which-first:
    choice: In "Quando Ana ligou, Pedro tinha jantado", what happened first?
    answer: Pedro had dinner.
    wrong: Ana phoned. | Both happened at once.
    why: The form *tinha jantado* places the dinner before the call.
  had-opened:
    choice: Alguém tinha ___ a minha mala. = Someone had opened my suitcase.
    answer: aberto
    wrong: abrido | aberta
    why: The participle of *abrir* is irregular and does not agree with *mala*.
  we-had-booked:
    gap: Nós ___ reservado uma mesa. = We had booked a table.
    answer: tínhamos | havíamos
    why: The *nós* form of the helper has an accent on its first syllable.
  had-done:
    gap: Eu nunca tinha ___ isso. = I had never done that. (fazer)
    answer: feito
    why: The verb *fazer* has the irregular participle *feito*.
  they-had-slept:
    gap: Eles estavam cansados porque não ___ dormido. = They were tired because they had not slept.
    answer: tinham | haviam
    why: The sleepless night came before the tiredness, and *eles* needs the plural.
  never-flown:
    order: He had never travelled by plane.
    answer: Ele nunca tinha viajado de avião.
    wrong: teve
    why: The word *nunca* goes before both *tinha* and the participle.
  meeting-finished:
    order: The meeting had already finished.
    answer: A reunião já tinha terminado. | Já tinha terminado a reunião. | A reunião tinha já terminado. | A reunião tinha terminado já.
    wrong: terminada
    why: The word *já* normally precedes *tinha*, and the participle stays in *-o*.
  had-eaten:
    translate: I had already eaten.
    answer: (Eu) já (tinha/havia) comido. | (Eu) (tinha/havia) (comido já/já comido).
    why: Put *já* first, then *tinha* and the participle in *-ido*.
  had-sold:
    translate: They had sold the house.
    answer: (Eles/Elas/) (tinham/haviam) vendido a casa.
    why: Only the helper is plural; *vendido* does not change.
  had-not-seen:
    translate: She had not seen the message.
    answer: (Ela) não (tinha/havia) visto a mensagem. | (Ela) não (tinha/havia) visto o recado.
    why: The *não* precedes the helper, and *ver* has the participle *visto*.
