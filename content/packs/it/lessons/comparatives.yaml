title: More, less and the most
note: |
  Italian has no ending like the English -er. Put *più* (more) or *meno* (less) before the adjective, which agrees as usual. Add the article for "the most".

  | Meaning | Pattern | Example |
  |---|---|---|
  | taller than | *più … di* | *più alta di Luca* |
  | less tall than | *meno … di* | *meno alta di Luca* |
  | as tall as | *come* or *quanto* | *alta come Luca* |
  | the tallest in | article, *più … di* | *la più alta della classe* |

  "Than" is *di* when two people or things are compared on one quality, and it merges with an article. Use *che* between two infinitives, two adjectives or two phrases with a preposition: *più a Roma che a Milano*.

  **Watch out:** "better" has two translations. *Migliore* is the adjective and describes a noun. *Meglio* is the adverb and describes how you do something: *Anna cucina meglio*.
vocabulary:
  - più = more
  - alto = tall, high
  - giovane = young
  - veloce = fast
  - facile = easy
  - migliore = better (adjective)
  - meglio = better (adverb)
  - autobus = bus (masculine)
  - classe = class (feminine)
examples:
  - <Anna|Anna|subject> <è|is|verb> <più alta|more tall|complement> <di Luca|than Luca|detail>. = Anna is taller than Luca.
  - <È|it is|verb> <l'albergo più caro|the hotel most expensive|complement> <della città|of the city|detail>. = It's the most expensive hotel in the city.
exercises:
  younger-than:
    choice: Sara è più giovane ___ Marco. = Sara is younger than Marco.
    answer: di
    wrong: da | come
    why: Two people are compared on one quality, so "than" is *di*.
  two-infinitives:
    choice: È più facile leggere ___ parlare. = It's easier to read than to speak.
    answer: che
    wrong: come | da
    why: Between two infinitives, "than" is *che*.
  speaks-better:
    choice: Anna parla ___ di Luca. = Anna speaks better than Luca.
    answer: meglio
    wrong: migliore | più buono
    why: The word describes how she speaks, so it is the adverb *meglio*.
  faster-than-car:
    choice: Il treno è più veloce ___ macchina. = The train is faster than the car.
    answer: della
    wrong: di la | dalla
    why: The *di* of a comparison merges with the article.
  less-expensive:
    gap: Questo vino è ___ caro. = This wine is less expensive.
    answer: meno
    why: The word *meno* goes before the adjective, just like *più*.
  as-tall-as:
    gap: Luca è alto ___ suo padre. = Luca is as tall as his father.
    answer: come | quanto
    why: Equality needs only one word, after the adjective.
  best-pizza:
    gap: È la pizza ___ di Napoli. = It's the best pizza in Naples.
    answer: migliore | più buona
    why: The word describes the noun *pizza*, so it is the adjective.
  tallest-in-class:
    order: Anna is the tallest in the class.
    answer: Anna è la più alta della classe. | La più alta della classe è Anna.
    wrong: che
    why: After a superlative, English "in" becomes *di*.
  bus-less-fast:
    order: The bus is less fast than the train.
    answer: L'autobus è meno veloce del treno.
    wrong: di
    why: The word for "than" merges with the *il* of *il treno*.
  rome-bigger:
    translate: Rome is bigger than Florence.
    answer: Roma è più grande di Firenze.
    why: Italian says "more big", followed by *di*.
  feel-better:
    translate: I feel better.
    answer: (/Io) (mi sento/sto) meglio.
    why: The comparative of *bene* is *meglio*.
  easier-book:
    translate: This book is easier.
    answer: Questo libro è più (facile/semplice).
    why: Even a short adjective forms its comparative with *più*.
