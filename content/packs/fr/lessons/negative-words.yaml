title: Never, nothing, nobody, no longer
note: |
  Replace *pas* with another word and you get a different negative. *Ne* stays before the verb.

  | Negative | Meaning | Example |
  |---|---|---|
  | *ne … jamais* | never | *Je ne fume jamais.* |
  | *ne … plus* | no longer, no more | *Il ne travaille plus.* |
  | *ne … rien* | nothing | *Elle ne mange rien.* |
  | *ne … personne* | nobody | *Je n'attends personne.* |
  | *ne … pas encore* | not yet | *Il ne dort pas encore.* |

  After *jamais* and *plus*, articles such as *du* and *une* become *de*, as they do after *pas*: *Il n'y a plus de pain*.

  *Rien* and *personne* can also be the subject. They then come first, and *ne* is still needed: *Personne ne répond*.

  English has two ways to say each of these, such as "I hear nothing" and "I don't hear anything". French has one: *Je n'entends rien*.

  **Watch out:** *jamais*, *plus*, *rien* and *personne* replace *pas*. Do not use both.
vocabulary:
  - ne … jamais = never
  - ne … plus = no longer
  - ne … rien = nothing
  - ne … personne = nobody
  - pas encore = not yet
  - prêt = ready
  - changer = to change
  - l'avion = the plane (masculine)
examples:
  - <Je|I|subject> <ne|not|negation> <prends|take|verb> <jamais|never|negation> <l'avion|the plane|object>. = I never fly.
  - <Personne|nobody|subject> <ne|not|negation> <répond|answers|verb>. = Nobody is answering.
exercises:
  no-longer-lives:
    choice: Elle n'habite ___ ici. = She no longer lives here.
    answer: plus
    wrong: jamais | pas plus
    why: Something that has stopped takes *plus*, in place of *pas*.
  buying-nothing:
    choice: Je n'achète ___. = I am not buying anything.
    answer: rien
    wrong: pas rien | personne
    why: The single word *rien* covers "not anything".
  never-meat:
    choice: Il ne mange jamais ___ viande. = He never eats meat.
    answer: de
    wrong: du | des
    why: Like *pas*, *jamais* reduces the partitive to *de*.
  nobody-understands:
    choice: ___ comprend. = Nobody understands.
    answer: Personne ne
    wrong: Ne personne | Personne pas
    why: As the subject, *personne* comes first and *ne* follows it.
  nobody-there:
    gap: Il n'y a ___ dans la rue. = There is nobody in the street.
    answer: personne
    why: With *ne*, and without an article, *personne* means "nobody".
  not-ready-yet:
    gap: Le dîner n'est pas ___ prêt. = Dinner isn't ready yet.
    answer: encore
    why: This negative keeps *pas* and adds *encore* straight after it.
  nothing-changes:
    gap: ___ ne change. = Nothing changes.
    answer: Rien
    why: Here *rien* is the subject, so it opens the sentence.
  no-more-milk:
    order: There is no more milk.
    answer: Il n'y a plus de lait.
    wrong: pas | du
    why: The word *plus* replaces *pas* and is followed by *de*.
  never-late:
    order: She is never late.
    answer: Elle n'est jamais en retard.
    wrong: pas
    why: The word *jamais* takes the position of *pas*, right after the verb.
  understand-nothing:
    translate: I don't understand anything.
    answer: Je (ne/n'y) comprends rien.
    why: Use *ne* and *rien* around the verb, with no *pas*.
  never-dances:
    translate: He never dances.
    answer: Il ne danse jamais.
    why: English puts "never" before the verb, but *jamais* follows it.
  no-longer-smoke:
    translate: I no longer smoke.
    answer: Je ne fume plus.
    why: A habit that has ended takes *ne* and *plus*.
