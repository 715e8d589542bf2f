title: As if, with “como si”
note: |
  *Como si*, "as if" or "as though", compares what really happens with something imaginary. Because the comparison is unreal, it always takes one of the two **past** subjunctives.

  | The imagined thing is | Tense | Example |
  |---|---|---|
  | at the same time | imperfect subjunctive | *Habla como si fuera el jefe.* |
  | earlier | pluperfect subjunctive | *Habla como si lo hubiera visto.* |

  The tense of the main verb makes no difference. *Me mira como si me conociera* and *Me miró como si me conociera* both use *conociera*, because the knowing would be at the same time as the looking.

  On its own, the phrase makes an indignant comment: *¡Como si fuera tan fácil!*, "As if it were that easy!" The shortened *como si nada* means "as if nothing had happened".

  **Watch out:** English allows a present tense, as in "He acts as if he knows". Spanish does not: neither *como si sabe* nor *como si sepa* is possible. Say *como si supiera*.
vocabulary:
  - como si = as if
  - tratar = to treat
  - gastar = to spend (money)
  - actuar = to act
  - el fantasma = the ghost
  - el millonario = the millionaire
  - recordar = to remember (o to ue)
  - el maratón = the marathon
examples:
  - <Me|me|object> <tratan|they treat|verb> <como si|as if|connector> <fuera|I were|verb> <de la familia|of the family|complement>. = They treat me as if I were one of the family.
  - <Siguió comiendo|he went on eating|verb> <como si|as if|connector> <nada|nothing|subject> <hubiera pasado|had happened|verb>. = He went on eating as if nothing had happened.
exercises:
  millionaire:
    choice: Luis gasta como si ___ millonario. = Luis spends as if he were a millionaire.
    answer: fuera
    wrong: sea | es
    why: Even after a present verb, *como si* takes a past subjunctive.
  ghost:
    choice: Me miró como si ___ un fantasma. = She looked at me as if she had seen a ghost.
    answer: hubiera visto
    wrong: había visto | haya visto
    why: The imagined sight came before the look, so use the pluperfect subjunctive.
  knows-everything:
    choice: Hablas como si lo ___ todo. = You talk as if you know everything.
    answer: supieras
    wrong: sabes | sepas
    why: English can use a present here, but Spanish needs the imperfect subjunctive.
  no-tomorrow:
    choice: Bailan como si no ___ mañana. = They dance as if there were no tomorrow.
    answer: hubiera
    wrong: habría | haya
    why: After *como si*, *hay* becomes *hubiera*.
  were-children:
    gap: Nos habla como si ___ cinco años. = He talks to us as if we were five years old. (tener)
    answer: tuviéramos | tuviésemos
    why: The imagined age is at the same time as the talking.
  marathon:
    gap: Me siento como si ___ corrido un maratón. = I feel as if I had run a marathon.
    answer: hubiera | hubiese
    why: The imagined run would have come before the feeling.
  as-if-nothing:
    gap: Llegó dos horas tarde y entró como si ___. = He arrived two hours late and walked in as if nothing had happened. (one word)
    answer: nada
    why: The set phrase *como si nada* leaves the verb unsaid.
  yesterday:
    order: I remember it as if it were yesterday.
    answer: Lo recuerdo como si fuera ayer.
    wrong: era
    why: It was not yesterday, so the comparison takes *fuera*.
  not-know-me:
    order: She acts as if she didn't know me.
    answer: Actúa como si no me conociera.
    wrong: conoce
    why: She does know you, so the pretence is in the imperfect subjunctive.
  talks-boss:
    translate: He talks as if he were the boss.
    answer: (Él) habla como si (/él) (fuera/fuese) el jefe.
    why: The phrase *como si* takes the imperfect subjunctive of *ser*.
  as-if-easy:
    translate: As if it were easy!
    answer: ¡Como si (fuera/fuese) (/tan) fácil! | ¡Ni que fuera fácil!
    why: The exclamation needs no main verb, but still takes *fuera*.
  sing-as-if:
    translate: They sing as if they had won.
    answer: (Ellos/Ellas/) cantan como si (hubieran/hubiesen) ganado.
    why: The imagined win is earlier than the singing, so use *hubieran ganado*.
