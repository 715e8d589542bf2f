title: Only, neither and not a single
note: |
  Three more patterns begin with *ne* and take the place of *pas*.

  | Pattern | Meaning | Example |
  |---|---|---|
  | *ne … que* | only | *Je n'ai que dix euros.* |
  | *ne … ni … ni* | neither, nor | *Il n'aime ni le thé ni le café.* |
  | *ne … aucun, aucune* | not a single | *Je n'ai aucune idée.* |

  *Ne … que* means the same as *seulement*. Put *que* right before the thing that you are limiting, even if that is far from the verb: *Je n'ai dormi que trois heures*.

  After *ni*, the articles *un*, *du* and *des* disappear, while *le*, *la* and *les* stay: *Je n'ai ni frère ni sœur*.

  *Aucun* takes a singular noun and agrees in gender. It can also open the sentence: *Aucun bus ne passe ici*.

  **Watch out:** *ne … que* is not really a negative, so articles do not shrink to *de*: *Il ne mange que du pain*.
vocabulary:
  - ne … que = only
  - seulement = only
  - ni … ni = neither … nor
  - aucun, aucune = not a single
  - les légumes = vegetables
  - une erreur = a mistake
  - une réponse = an answer
  - passer = to pass, to come by
examples:
  - <Je|I|subject> <n'|not|negation><ai|have|verb> <que|but|negation> <dix euros|ten euros|object>. = I only have ten euros.
  - <Elle|she|subject> <ne|not|negation> <mange|eats|verb> <ni viande ni poisson|neither meat nor fish|object>. = She eats neither meat nor fish.
exercises:
  only-french:
    choice: Il ne parle ___ français. = He only speaks French.
    answer: que
    wrong: pas que | ni
    why: The word *que* replaces *pas*. Together they would mean "not only".
  only-vegetables:
    choice: Elle ne mange que ___ légumes. = She only eats vegetables.
    answer: des
    wrong: de | du
    why: She does eat vegetables, so *des* stays as it is.
  no-mistake:
    choice: Tu n'as fait ___ erreur. = You didn't make a single mistake.
    answer: aucune
    wrong: aucun | pas aucune
    why: The noun *erreur* is feminine, and *aucune* needs no *pas*.
  no-dog-or-cat:
    choice: Nous n'avons ___. = We have neither a dog nor a cat.
    answer: ni chien ni chat
    wrong: pas ni chien ni chat | ni chien ou chat
    why: Each noun gets its own *ni*, and there is no *pas*.
  no-shop-open:
    gap: ___ magasin n'est ouvert. = Not a single shop is open. (one word)
    answer: Aucun
    why: The masculine *aucun* opens the sentence, and *ne* still follows.
  only-one-sister:
    gap: Je n'ai ___ sœur. = I only have one sister.
    answer: qu'une | qu'une seule
    why: The *que* of "only" shortens before *une*.
  neither-hot-nor-cold:
    gap: Il ne fait ni chaud ___ froid. = It is neither hot nor cold.
    answer: ni
    why: French repeats the same word for "neither" and "nor".
  only-slept:
    order: I only slept for four hours.
    answer: Je n'ai dormi que quatre heures.
    wrong: pas
    why: The word *que* waits until just before the amount being limited.
  no-answer:
    order: We didn't receive any answer.
    answer: Nous n'avons reçu aucune réponse.
    wrong: pas
    why: The word *aucune* stays with its noun, after the participle.
  no-idea:
    translate: I have no idea.
    answer: Je (n'ai/n'en ai) aucune idée. | Aucune idée. | Je (n'ai/n'en ai) pas la moindre idée.
    why: The emphatic "no" before feminine *idée* is *aucune*.
  only-five:
    translate: He is only five. (use ne and que)
    answer: Il n'a que (cinq/5) ans.
    why: Age takes *avoir*, and *que* comes before the number.
  neither-tea-nor-coffee:
    translate: I like neither tea nor coffee.
    answer: Je n'aime (ni/pas) le thé ni le café.
    why: The definite articles after *aimer* stay after *ni*.
