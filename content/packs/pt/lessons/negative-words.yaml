title: Nothing, nobody and never
note: |
  Each indefinite word has a negative partner.

  | Positive | Negative | English |
  |---|---|---|
  | *alguma coisa, algo* | *nada* | something, nothing |
  | *alguém* | *ninguém* | someone, nobody |
  | *algum, alguma* | *nenhum, nenhuma* | some, not any |
  | *sempre* | *nunca* | always, never |
  | *também* | *também não* | too, not either |

  **Unlike English**, Portuguese requires a double negative. The rule is that something negative must come before the verb. If the negative word follows the verb, add *não*: *Não quero nada*. If it already stands in front, that is enough: *Ninguém sabe*, *Eu nunca bebo*.

  *Nenhum* agrees with its noun and is normally singular: *Não tenho nenhuma foto*, "I don't have any photos". To join two negatives, use *nem*, "nor": *Não como carne nem peixe*.

  **Watch out:** English "anything" and "anyone" have two translations. In a plain question use *alguma coisa* and *alguém*; after *não*, use *nada* and *ninguém*.
tip: A flat "no" can feel abrupt in Brazil, so invitations are often declined gently. If you hear *vamos ver* (we'll see), do not count on a yes.
vocabulary:
  - nada = nothing
  - ninguém = nobody
  - alguém = someone
  - alguma coisa = something
  - nenhum, nenhuma = not any
  - nunca = never
  - nem = nor
  - também = also
  - o peixe = the fish
examples:
  - <Eu|I|subject> <não|not|negation> <conheço|know|verb> <ninguém|nobody|object> <aqui|here|place>. = I do not know anyone here.
  - <Ela|she|subject> <nunca|never|negation> <bebe|drinks|verb> <café|coffee|object>. = She never drinks coffee.
exercises:
  nada:
    choice: Não vejo ___. = I cannot see anything.
    answer: nada
    wrong: alguém | ninguém
    why: After *não*, "anything" is the negative word *nada*.
  alguem:
    choice: ___ fala inglês? = Does anyone speak English?
    answer: Alguém
    wrong: Algo | Nada
    why: In a plain question, "anyone" is the positive *alguém*.
  nenhuma:
    choice: Não tem ___ farmácia aqui. = There is no pharmacy here at all.
    answer: nenhuma
    wrong: nenhum | nada
    why: Before a noun use *nenhum*, here feminine to match *farmácia*.
  me-neither:
    choice: A friend says "Não gosto de peixe". How do you say "Me neither"?
    answer: Eu também não.
    wrong: Eu não também. | Me também não.
    why: To agree with a negative, put *também* before *não*.
  ninguem-mora:
    gap: ___ mora nessa casa. = Nobody lives in this house.
    answer: Ninguém
    why: Standing before the verb, *ninguém* needs no *não*.
  nem:
    gap: Ele não bebe café ___ chá. = He drinks neither coffee nor tea.
    answer: nem | e nem
    why: A second negative item is joined with *nem*.
  nao-sabe-nada:
    gap: Ela ___ sabe nada. = She knows nothing.
    answer: não
    why: Because *nada* follows the verb, another negative must come before it.
  never-eat-fish:
    order: My parents never eat fish.
    answer: Meus pais nunca comem peixe.
    wrong: nada
    why: With no *não* in the sentence, *nunca* must stand before the verb.
  want-something:
    order: Do you want anything?
    answer: Você quer alguma coisa? | Quer alguma coisa?
    wrong: algum
    why: A plain question uses the positive phrase, and *alguma* agrees with *coisa*.
  want-nothing:
    translate: I do not want anything.
    answer: (Eu) não quero nada.
    why: Both *não* before the verb and *nada* after it are needed.
  nobody-understands:
    translate: Nobody understands.
    answer: Ninguém (entende/compreende/está entendendo).
    why: The subject *ninguém* is singular and is negative enough by itself.
  never-cooks:
    translate: He never cooks.
    answer: (Ele) nunca cozinha. | (Ele) não cozinha nunca. | (Ele) jamais cozinha.
    why: Put *nunca* before the verb, or after it together with *não*.
