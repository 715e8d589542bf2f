title: Nothing, nobody and never
note: |
  Each negative word has a positive partner.

  | Positive | Negative |
  |---|---|
  | *algo*, something | *nada*, nothing |
  | *alguien*, someone | *nadie*, nobody |
  | *siempre*, always | *nunca*, never |
  | *también*, also | *tampoco*, neither |
  | *algún, alguna*, some | *ningún, ninguna*, not any |

  **Unlike English**, Spanish requires a double negative. If the negative word comes after the verb, *no* must come before it: *No veo nada*, "I don't see anything". If the negative word comes first, leave *no* out: *Nadie sabe*, *Nunca como carne*. Negatives can pile up without cancelling each other: *Nunca dice nada*.

  As objects, *alguien* and *nadie* take the personal *a*: *No conozco a nadie*. *Ningún* and *ninguna* go with a singular noun. "Neither ... nor" is *ni ... ni*.

  **Watch out:** to agree with a negative statement, say *Yo tampoco*, "Me neither", and not *yo también no*.
vocabulary:
  - algo = something
  - nada = nothing
  - alguien = someone
  - nadie = nobody
  - nunca = never
  - tampoco = neither, not either
  - ningún = no, not any
  - ni = nor
  - fumar = to smoke
examples:
  - <No|not|negation> <hay|there is|verb> <nadie|nobody|object> <en casa|at home|place>. = There is nobody at home.
  - <Luis|Luis|subject> <nunca|never|negation> <llega|arrives|verb> <tarde|late|time>. = Luis is never late.
exercises:
  need-nothing:
    choice: No necesito ___. = I don't need anything.
    answer: nada
    wrong: nadie | ningún
    why: After *no*, "anything" is the negative word for things, *nada*.
  nobody-lives:
    choice: Nobody lives here.
    answer: Nadie vive aquí.
    wrong: Nadie no vive aquí. | Vive nadie aquí.
    why: Before the verb, *nadie* takes no *no*. After the verb it would need one, as in *No vive nadie aquí*.
  me-neither:
    choice: Ana no fuma y yo ___. = Ana doesn't smoke and neither do I.
    answer: tampoco
    wrong: también | nada
    why: Adding one negative to another takes *tampoco*.
  no-problem:
    choice: No hay ___ problema. = There is no problem at all.
    answer: ningún
    wrong: ninguna | ninguno
    why: The noun *problema* is masculine, and the form before such a noun is *ningún*.
  someone:
    gap: ¿___ habla inglés? = Does anyone speak English?
    answer: Alguien
    why: In a question with no negative, "anyone" is *alguien*.
  never-cook:
    gap: Mi hermano no cocina ___. = My brother never cooks.
    answer: nunca | jamás
    why: With *no* before the verb, *nunca* can follow it.
  nor:
    gap: No tomo café ___ té. = I drink neither coffee nor tea.
    answer: ni
    why: Items in a negative list are joined with *ni*.
  know-nobody:
    order: We don't know anybody.
    answer: No conocemos a nadie.
    wrong: alguien
    why: The sentence is negative, so use *nadie*, with the personal *a*.
  never-buys:
    order: Ana never buys anything.
    answer: Ana nunca compra nada.
    wrong: algo
    why: The word *nunca* makes the sentence negative, so "anything" is *nada*.
  understand-nothing:
    translate: I don't understand anything.
    answer: (/Yo) no (entiendo/comprendo) nada.
    why: Both negatives are needed, one on each side of the verb.
  never-meat:
    translate: I never eat meat.
    answer: (/Yo) (nunca/jamás) como carne. | (/Yo) no como (carne nunca/nunca carne).
    why: When *nunca* comes first, there is no *no*.
  want-something:
    translate: Do you want something? (to a friend)
    answer: ¿(/Tú) quieres algo?
    why: Nothing is negated here, so use positive *algo*.
