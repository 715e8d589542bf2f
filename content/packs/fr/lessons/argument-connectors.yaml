title: Building an argument
note: |
  French essays, reports and debates signpost every step. These connectors show how a sentence relates to the one before.

  | Job | Connectors |
  |---|---|
  | Ordering | *d'abord, ensuite, enfin* |
  | Two sides | *d'une part, d'autre part* |
  | Adding | *de plus, par ailleurs* |
  | Backing up | *en effet* |
  | Correcting | *en fait* |
  | Contrasting | *cependant, en revanche, alors que* |
  | Conceding | *certes …, mais* |
  | Concluding | *donc, par conséquent* |

  Most open the sentence and are followed by a comma. *Alors que*, "whereas", joins two clauses and takes the indicative. The little word *or* brings in a new fact that changes the picture, like English "and yet" or "now".

  *En effet* confirms or explains what you have just said, while *en fait* contradicts it.

  **Watch out:** several connectors are false friends. *Actuellement* means "currently", and *éventuellement* means "possibly". For "actually" say *en fait*, and for "eventually" say *finalement*.
tip: French pupils learn to plan an essay as *thèse, antithèse, synthèse*, the case for, the case against and a resolution. Arguing the other side at dinner is often a sign of interest, not hostility.
vocabulary:
  - d'abord = first
  - ensuite = next
  - de plus = moreover
  - en effet = indeed
  - en fait = actually
  - cependant = however
  - en revanche = on the other hand
  - alors que = whereas
  - certes = admittedly
  - par conséquent = consequently
  - actuellement = currently
  - finalement = eventually
  - le loyer = the rent
  - augmenter = to rise
  - efficace = effective
  - en plein centre = right in the centre
examples:
  - <Certes|admittedly|connector>, <c'|it|subject><est|is|verb> <cher|expensive|complement>, <mais|but|connector> <c'|it|subject><est|is|verb> <efficace|effective|complement>. = Admittedly it's expensive, but it's effective.
  - <Les loyers|the rents|subject> <augmentent|rise|verb>. <Par conséquent|consequently|connector>, <les familles|the families|subject> <partent|leave|verb>. = Rents are rising. Consequently, families are leaving.
exercises:
  actually-belgian:
    choice: Je le croyais français. ___, il est belge. = I thought he was French. Actually, he is Belgian.
    answer: En fait
    wrong: Actuellement | En effet
    why: The second sentence corrects the first, which is the job of *en fait*.
  small-but-quiet:
    choice: Le logement est petit. ___, il est très calme. = The flat is small. On the other hand, it is very quiet.
    answer: En revanche
    wrong: Par conséquent | En effet
    why: An advantage is being set against a drawback.
  eventually-accepted:
    choice: Elle a ___ accepté. = She eventually accepted.
    answer: finalement
    wrong: éventuellement | actuellement
    why: What happens in the end is *finalement*, since *éventuellement* means "possibly".
  indeed:
    choice: Le train est pratique. ___, il arrive en plein centre. = The train is convenient. Indeed, it arrives right in the centre.
    answer: En effet
    wrong: Cependant | Or
    why: The second sentence supports the first with evidence.
  other-hand:
    gap: D'une part, c'est loin ; d'___ part, c'est cher. = For one thing it's far, and for another it's expensive.
    answer: autre
    why: The opener *d'une part* is usually answered by *d'autre part*.
  consequently:
    gap: Les prix augmentent. Par ___, nous achetons moins. = Prices are rising. Consequently, we buy less.
    answer: conséquent
    why: The fixed phrase uses *conséquent*, not the noun *conséquence*.
  currently:
    gap: Le musée est ___ fermé. = The museum is currently closed. (one word)
    answer: actuellement | présentement
    why: This false friend refers to the present moment.
  whereas:
    order: He likes the town, whereas I like the countryside.
    answer: Il aime la ville, alors que j'aime la campagne. | Alors que j'aime la campagne, il aime la ville.
    wrong: donc
    why: Two facts are contrasted in one sentence with *alors que*.
  admittedly-slow:
    order: Admittedly it's slow, but it's effective.
    answer: Certes, c'est lent, mais c'est efficace. | C'est certes lent, mais c'est efficace. | C'est lent, certes, mais c'est efficace.
    wrong: donc
    why: The word *certes* grants a point, and *mais* brings the stronger one.
  however-difficult:
    translate: However, it's difficult.
    answer: (Cependant/Pourtant/Toutefois/Néanmoins), c'est (difficile/dur). | C'est (cependant/pourtant/toutefois/néanmoins) difficile. | (Par contre/En revanche), c'est (difficile/dur). | Mais c'est (difficile/dur).
    why: A reservation is introduced by *cependant* or one of its synonyms.
  actually-right:
    translate: Actually, she is right.
    answer: (En fait/En réalité), elle a raison. | Elle a raison, en fait.
    why: English "actually" is *en fait*, never *actuellement*.
  moreover-expensive:
    translate: Moreover, the rent is expensive.
    answer: (De plus/En outre/En plus/Par ailleurs/D'ailleurs), le loyer est (cher/élevé).
    why: A further argument on the same side opens with *de plus*.
