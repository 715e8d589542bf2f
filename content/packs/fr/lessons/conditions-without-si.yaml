title: Provided, unless and in case
note: |
  *Si* is not the only way to set a condition. These alternatives are more precise, and each has its own verb form.

  | Pattern | Followed by | Meaning |
  |---|---|---|
  | *à condition que* | subjunctive | provided that |
  | *pourvu que* | subjunctive | as long as |
  | *à moins que* | subjunctive | unless |
  | *sauf si* | indicative | unless |
  | *au cas où* | conditional | in case |
  | *en cas de* | noun | in the event of |

  When both verbs have the same subject, *à condition de* and *à moins de* take an infinitive: *Tu peux sortir à condition de rentrer tôt*.

  In careful French, *à moins que* adds a lone *ne*, which is not a negative: *à moins qu'il ne pleuve*.

  On its own, *pourvu que* expresses an anxious hope: *Pourvu qu'il vienne !*

  **Watch out:** *au cas où* takes exactly the form that *si* forbids. "In case it rains" is *au cas où il pleuvrait*.
vocabulary:
  - à condition que = provided that
  - pourvu que = as long as, let's hope
  - à moins que = unless
  - sauf si = unless
  - au cas où = in case
  - en cas de = in the event of
  - une urgence = an emergency
  - le numéro = the number
  - à pied = on foot
examples:
  - <Je|I|subject> <viendrai|will come|verb> <à condition que|on condition that|connector> <tu|you|subject> <sois|are|verb> <là|there|place>. = I will come provided that you are there.
  - <Prends|take|verb> <un parapluie|an umbrella|object> <au cas où|in the case where|connector> <il|it|subject> <pleuvrait|would rain|verb>. = Take an umbrella in case it rains.
exercises:
  provided-careful:
    choice: Je te prête ma voiture à condition que tu ___ attention. = I'll lend you my car provided that you are careful.
    answer: fasses
    wrong: fais | feras
    why: The conjunction *à condition que* takes the subjunctive.
  in-case-need:
    choice: Voici mon numéro au cas où vous ___ besoin de moi. = Here is my number in case you need me.
    answer: auriez
    wrong: ayez | aurez
    why: The phrase *au cas où* is followed by the conditional.
  unless-ill:
    choice: Il viendra, sauf s'il ___ malade. = He will come unless he is ill.
    answer: est
    wrong: soit | serait
    why: The phrase *sauf si* follows the rules of *si* and takes the present.
  unless-you-want:
    choice: On ira à pied, ___ tu ne veuilles prendre le bus. = We'll walk, unless you want to take the bus.
    answer: à moins que
    wrong: pourvu que | sauf si
    why: The meaning "unless" with a subjunctive and a lone *ne* points to *à moins que*.
  emergency:
    gap: En ___ d'urgence, appelez ce numéro. = In an emergency, call this number.
    answer: cas
    why: Before a bare noun, the phrase is *en cas de*.
  provided-book:
    gap: Vous aurez une place à condition ___ réserver. = You will get a seat provided you book.
    answer: de
    why: The subject is the same, so *de* and an infinitive follow.
  lets-hope:
    gap: Pourvu qu'elle ___ à l'heure ! = Let's hope she is on time! (être)
    answer: soit
    why: A hope with *pourvu que* is always in the subjunctive.
  in-case-cold:
    order: Take a jumper in case it is cold.
    answer: Prends un pull au cas où il ferait froid. | Au cas où il ferait froid, prends un pull.
    wrong: fasse
    why: A precaution takes *au cas où* and the conditional *ferait*.
  accept-provided:
    order: I accept provided that he comes.
    answer: J'accepte à condition qu'il vienne. | À condition qu'il vienne, j'accepte.
    wrong: vient
    why: The condition concerns another person, so it takes *que* and the subjunctive.
  unless-rains:
    translate: I will come unless it rains.
    answer: Je (viendrai/vais venir), (sauf s'il pleut/à moins qu'il ne pleuve/à moins qu'il pleuve). | (Sauf s'il pleut/À moins qu'il ne pleuve/À moins qu'il pleuve), je viendrai.
    why: Use *sauf si* with the indicative or *à moins que* with the subjunctive.
  in-case-calls:
    translate: I am staying in case she calls.
    answer: Je reste, au cas où elle (appellerait/téléphonerait).
    why: English has the present, but *au cas où* needs the conditional.
  hope-understands:
    translate: Let's hope he understands! (use pourvu que)
    answer: Pourvu qu'il comprenne !
    why: No main verb is needed, just *pourvu que* and the subjunctive.
