level: A2
words:
  ieri:
    adverb: ieri = yesterday
    example: <Ieri|yesterday|time> <ho visto|I saw|verb> <tuo fratello|your brother|object>. = I saw your brother yesterday.
    lesson: past-with-avere
  gia:
    adverb: già = already
    example: <Ne|of them|particle> <ho|I have|verb> <già|already|time> <uno|one|object>, <grazie|thanks|expression>. = I already have one, thanks.
    lesson: ci-and-ne
  ancora:
    adverb: ancora = still, yet, again
    example: <Non|not|negation> <lo|it|object> <so|I know|verb> <ancora|yet|time>. = I don't know yet.
    lesson: negative-words
  mai:
    adverb: mai = never, ever
    example: <Qui|here|place> <non|not|negation> <nevica|it snows|verb> <mai|never|negation>. = It never snows here.
    lesson: negative-words
  subito:
    adverb: subito = right away
    example: <Vieni|come|verb> <subito|at once|time> <qui|here|place>! = Come here right now!
    lesson: imperative
  poi:
    adverb: poi = then, afterwards
    example: <Abbiamo cenato|we had dinner|verb> <e poi|and then|connector> <siamo usciti|we went out|verb>. = We had dinner and then went out.
    lesson: past-with-essere
  forse:
    adverb: forse = perhaps
    example: <Forse|perhaps|detail> <verrà|will come|verb> <anche Giulia|also Giulia|subject>. = Perhaps Giulia will come too.
    lesson: future-tense
  abbastanza:
    adverb: abbastanza = enough, fairly
    example: <Non|not|negation> <ho dormito|I slept|verb> <abbastanza|enough|detail>. = I didn't get enough sleep.
    lesson: past-with-avere
  quasi:
    adverb: quasi = almost
    example: <Aspetto|I wait|verb> <da quasi un'ora|since almost an hour|time>. = I've been waiting for almost an hour.
    lesson: da-with-present
  di-solito:
    expression: di solito = usually
    example: <Di solito|usually|time> <mi|myself|object> <riposo|I rest|verb> <dopo pranzo|after lunch|time>. = I usually rest after lunch.
    lesson: reflexive-verbs
  niente:
    pronoun: niente = nothing
    example: <Non|not|negation> <è successo|happened|verb> <niente|nothing|subject>. = Nothing happened.
    lesson: negative-words
  nessuno:
    pronoun: nessuno = nobody
    example: <Nessuno|nobody|subject> <lo|it|object> <sa|knows|verb>. = Nobody knows.
    lesson: negative-words
  qualcosa:
    pronoun: qualcosa = something
    note: An adjective after it needs *di*.
    example: <Bevi|drink|verb> <qualcosa di caldo|something of hot|object>. = Drink something hot.
    lesson: imperative
  mentre:
    conjunction: mentre = while
    example: <Hai chiamato|you called|verb> <mentre|while|connector> <guidavo|I was driving|verb>. = You called while I was driving.
    lesson: passato-vs-imperfetto
  tra:
    preposition: tra = between, in (a time from now)
    note: The form *fra* means exactly the same.
    example: <Saremo|we will be|verb> <lì|there|place> <tra dieci minuti|in ten minutes|time>. = We'll be there in ten minutes.
    lesson: future-tense
