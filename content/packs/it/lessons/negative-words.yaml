title: Never, nothing and nobody
note: |
  In Italian a double negative is correct. *Non* stays before the verb, and a second word after the verb says what kind of negative it is.

  | Pair | Meaning | Example |
  |---|---|---|
  | *non … mai* | never | *Non fumo mai.* |
  | *non … niente* | nothing | *Non vedo niente.* |
  | *non … nessuno* | nobody | *Non conosco nessuno.* |
  | *non … più* | no longer | *Non abito più qui.* |
  | *non … ancora* | not yet | *Non è ancora pronto.* |
  | *non … né … né* | neither, nor | *Non mangio né carne né pesce.* |

  *Nulla* means the same as *niente*. In the *passato prossimo*, the words *mai*, *più* and *ancora* usually go before the participle, while *niente* and *nessuno* follow it: *Non ho mai visto Roma*, but *Non ho visto nessuno*.

  **Watch out:** when the negative word comes before the verb, drop *non*: *Nessuno parla*. In a question without *non*, *mai* means "ever".
vocabulary:
  - mai = never, ever
  - niente = nothing
  - nessuno = nobody
  - ancora = still, yet
  - né = neither, nor
  - qualcosa = something
  - qualcuno = someone
  - fumare = to smoke
  - carne = meat (feminine)
  - pesce = fish (masculine)
examples:
  - <Non|not|negation> <conosco|I know|verb> <nessuno|nobody|object>. = I don't know anyone.
  - <Luca|Luca|subject> <non|not|negation> <fuma|smokes|verb> <più|more|negation>. = Luca doesn't smoke any more.
exercises:
  see-nothing:
    choice: Non vedo ___. = I can't see anything.
    answer: niente
    wrong: qualcosa | nessuno
    why: After *non*, English "anything" is the negative *niente*.
  never-smoke:
    choice: I never smoke.
    answer: Non fumo mai.
    wrong: Fumo mai. | Non mai fumo.
    why: The two negative words stand on either side of the verb.
  nobody-answers:
    choice: ___ risponde. = Nobody answers.
    answer: Nessuno
    wrong: Non nessuno | Nessuno non
    why: When *nessuno* comes before the verb, there is no *non*.
  not-yet:
    choice: Il treno non è ___ arrivato. = The train hasn't arrived yet.
    answer: ancora
    wrong: più | mai
    why: The pair *non … ancora* says that you are still expecting it.
  no-longer:
    gap: Anna non lavora ___ qui. = Anna no longer works here.
    answer: più
    why: The pair *non … più* says that something has stopped.
  neither-nor:
    gap: Non mangio né carne ___ pesce. = I eat neither meat nor fish.
    answer: né
    why: The same accented *né* goes before each item.
  ever-been:
    gap: Sei ___ stato in Italia? = Have you ever been to Italy?
    answer: mai
    why: In a question without *non*, *mai* means "ever".
  never-seen:
    order: I have never seen this film.
    answer: Non ho mai visto questo film. | Non ho visto mai questo film.
    wrong: niente
    why: The word *mai* usually sits between *ho* and the participle.
  bought-nothing:
    order: We didn't buy anything.
    answer: Non abbiamo comprato niente.
    wrong: qualcosa
    why: The object *niente* follows the participle.
  nobody-there:
    translate: There is nobody.
    answer: Non c'è nessuno.
    why: Because *nessuno* follows the verb, *non* is needed too.
  understand-nothing:
    translate: I don't understand anything.
    answer: (/Io) non (capisco/ci capisco) (niente/nulla).
    why: Italian says "I don't understand nothing".
  never-cooks:
    translate: Marco never cooks.
    answer: Marco non cucina mai.
    why: Put *non* before the verb and *mai* after it.
