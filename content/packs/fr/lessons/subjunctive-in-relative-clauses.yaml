title: The subjunctive after “qui” and “que”
note: |
  A description with *qui*, *que*, *où* or *dont* is normally in the indicative. It moves into the subjunctive when the thing described may not exist.

  | Situation | Example |
  |---|---|
  | It exists | *J'ai un collègue qui sait le russe.* |
  | It is only sought | *Je cherche quelqu'un qui sache le russe.* |
  | It does not exist | *Je ne connais personne qui sache le russe.* |

  The article is a clue. *Je cherche la maison qui a un jardin* is about a particular house, while *une maison qui ait un jardin* is a wish list.

  Careful French also uses the subjunctive after a superlative and after *le seul*, *le premier* and *le dernier*, where it adds a sense of "as far as I know": *C'est le meilleur film que j'aie vu*.

  **Unlike English**, which relies on words such as "any" and "ever", French shows this shade of meaning in the verb itself.

  **Watch out:** a plain, checkable fact keeps the indicative: *C'est le dernier train qui part ce soir*.
vocabulary:
  - le seul, la seule = the only one
  - le dernier = the last
  - un logement = a place to live
  - un emploi = a job
  - convenir = to suit
  - permettre = to allow
  - une solution = a solution
  - le russe = Russian
examples:
  - <Nous|we|subject> <cherchons|look for|verb> <une solution|a solution|object> <qui|which|connector> <convienne|may suit|verb> <à tout le monde|to everybody|recipient>. = We are looking for a solution that suits everybody.
  - <C'|it|subject><est|is|verb> <le meilleur film|the best film|complement> <que|that|connector> <j'|I|subject><aie vu|have seen|verb>. = It's the best film I have seen.
exercises:
  nobody-who-can:
    choice: Je ne connais personne qui ___ t'aider. = I don't know anybody who can help you.
    answer: puisse
    wrong: peux | puisses
    why: No such person exists for you, so the verb is subjunctive, in the third person.
  real-neighbour:
    choice: J'ai une voisine qui ___ le russe. = I have a neighbour who knows Russian.
    answer: sait
    wrong: sache | savent
    why: The neighbour is real, so the description is in the indicative.
  most-beautiful-seen:
    choice: C'est le plus beau village que nous ___ visité. = It's the most beautiful village we have visited.
    answer: ayons
    wrong: soyons | ayez
    why: A superlative judgement takes the past subjunctive, with *avoir* for *visiter*.
  may-not-exist:
    choice: Which phrase suggests that such a flat may not exist?
    answer: un logement qui soit calme
    wrong: le logement qui est calme | ce logement qui était calme
    why: The subjunctive *soit* makes quietness a requirement instead of a fact.
  job-that-allows:
    gap: Elle cherche un emploi qui lui ___ de voyager. = She is looking for a job that allows her to travel. (permettre, subjunctive)
    answer: permette
    why: The job is only hoped for, and the stem comes from *ils permettent*.
  nothing-that-is:
    gap: Il n'y a rien qui ___ plus important. = There is nothing that is more important.
    answer: soit
    why: After *rien*, the thing described does not exist.
  found-hotel:
    gap: J'ai trouvé un hôtel qui ___ une piscine. = I have found a hotel that has a pool. (avoir)
    answer: a
    why: The hotel has been found, so it takes the indicative.
  only-one-understands:
    order: You are the only one who understands me.
    answer: Tu es le seul qui me comprenne.
    wrong: que
    why: After *le seul*, careful French uses the subjunctive.
  nothing-i-can-do:
    order: There is nothing that I can do.
    answer: Il n'y a rien que je puisse faire.
    wrong: pas
    why: The negative *rien* puts *pouvoir* in the subjunctive.
  someone-who-can-drive:
    translate: I am looking for someone who knows how to drive. (use the subjunctive)
    answer: Je (cherche/recherche) (quelqu'un/une personne) qui sache conduire.
    why: You have nobody particular in mind, so *sait* becomes *sache*.
  best-book-read:
    translate: It's the best book I have read. (use the subjunctive)
    answer: C'est le meilleur livre que j'aie (lu/jamais lu).
    why: The superlative is followed by the past subjunctive *aie lu*.
  only-restaurant-know:
    translate: It's the only restaurant that I know. (use the subjunctive)
    answer: C'est (le seul/l'unique) restaurant que je connaisse.
    why: The phrase *le seul* works like a superlative.
