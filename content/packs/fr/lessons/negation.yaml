title: Saying no with “ne” and “pas”
note: |
  To make a sentence negative, put two words around the verb: *ne* before it and *pas* after it.

  | Positive | Negative |
  |---|---|
  | *Je parle anglais.* | *Je ne parle pas anglais.* |
  | *Il est ici.* | *Il n'est pas ici.* |
  | *J'ai faim.* | *Je n'ai pas faim.* |
  | *C'est facile.* | *Ce n'est pas facile.* |

  Before a vowel or a silent *h*, *ne* shortens to *n'*. Notice that *j'* and *c'* go back to *je* and *ce*, because they no longer stand next to a vowel.

  **Unlike English**, French needs no helper such as "do". "I don't work" and "I am not working" are both *Je ne travaille pas*.

  **Watch out:** *pas* comes straight after the verb, not at the end of the sentence, and it is the half that you cannot lose. In quick speech you will hear people skip *ne*, but write both words.
vocabulary:
  - ne … pas = not
  - facile = easy
  - loin = far
  - le sport = sport
  - fumer = to smoke
  - aujourd'hui = today
  - allemand = German
examples:
  - <Je|I|subject> <ne|not|negation> <parle|speak|verb> <pas|not|negation> <allemand|German|object>. = I don't speak German.
  - <Elle|she|subject> <n'|not|negation><habite|lives|verb> <pas|not|negation> <ici|here|place>. = She doesn't live here.
exercises:
  not-smoke:
    choice: Je ___. = I don't smoke.
    answer: ne fume pas
    wrong: ne pas fume | pas fume
    why: The verb *fume* sits between *ne* and *pas*.
  not-like-sport:
    choice: Il ___ pas le sport. = He doesn't like sport.
    answer: n'aime
    wrong: ne aime | non aime
    why: Before the vowel of *aime*, *ne* shortens to *n'*.
  not-far:
    choice: ___ loin. = It isn't far.
    answer: Ce n'est pas
    wrong: C'est ne pas | Ne c'est pas
    why: The *n'* slips between *ce* and *est*, so *ce* is written in full.
  not-working:
    choice: Nous ___ aujourd'hui. = We are not working today.
    answer: ne travaillons pas
    wrong: ne sommes pas travaillons | travaillons ne pas
    why: There is only one verb to surround, since "are working" is just *travaillons*.
  second-half:
    gap: Tu ne danses ___. = You aren't dancing.
    answer: pas
    why: On its own *ne* is incomplete. It needs *pas* after the verb.
  first-half:
    gap: Vous ___ parlez pas anglais. = You don't speak English.
    answer: ne
    why: The verb *parlez* begins with a consonant, so *ne* keeps its *e*.
  not-cold:
    gap: Je ___ pas froid. = I am not cold.
    answer: n'ai
    why: Feeling cold takes *avoir*, and *ne* shortens before *ai*.
  not-in-paris:
    order: They are not in Paris.
    answer: Ils ne sont pas à Paris.
    why: The word *pas* follows *sont* directly, ahead of the place.
  not-listening:
    order: She isn't listening to the radio.
    answer: Elle n'écoute pas la radio.
    wrong: ne | est
    why: The *n'* is already attached to *écoute*, and *pas* comes before the object.
  not-hungry:
    translate: I am not hungry.
    answer: Je n'ai pas faim.
    why: The negative surrounds *ai*, leaving *faim* outside.
  he-not-here:
    translate: He is not here.
    answer: Il n'est pas (ici/là).
    why: The verb *est* starts with a vowel, so write *n'est pas*.
  not-speak-french:
    translate: She doesn't speak French.
    answer: Elle ne parle pas (français/le français).
    why: No word stands for "does". Just put *ne* and *pas* around *parle*.
