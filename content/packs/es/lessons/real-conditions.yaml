title: Real conditions with “si”
note: |
  When a condition may well come true, use *si*, "if", with the **present** tense. The other half of the sentence says what follows, and it has several options.

  | Result | Example |
  |---|---|
  | present, for a rule or an offer | *Si tomo café, no duermo.* |
  | future or *ir a*, for a prediction | *Si llueve, no saldremos.* |
  | a command | *Si tienes tiempo, llámame.* |

  Either half can come first. When the *si* clause opens the sentence, a comma follows it. On its own, *si no* means "if not" or "otherwise". Remember that *si* has no accent; *sí* means "yes".

  *Si* also means "whether", and in that sense it can be followed by the future: *No sé si vendrá*.

  **Watch out:** even when the condition lies in the future, do not put it in the future tense. It is *si vienes mañana*, never *si vendrás mañana*.
vocabulary:
  - si = if, whether
  - quedarse = to stay
  - apurarse = to hurry
  - avisar = to let someone know
  - practicar = to practise
  - mejorar = to improve
  - el paraguas = the umbrella
  - mojarse = to get wet
examples:
  - <Si|if|connector> <llueve|it rains|verb>, <nos quedaremos|we will stay|verb> <en casa|at home|place>. = If it rains, we will stay at home.
  - <Avísame|notify me|verb> <si|if|connector> <necesitas|you need|verb> <algo|something|object>. = Let me know if you need anything.
exercises:
  sunny-tomorrow:
    choice: Si mañana ___ sol, iremos a la playa. = If it is sunny tomorrow, we will go to the beach.
    answer: hace
    wrong: hará | hizo
    why: The condition stays in the present even though it is about tomorrow.
  will-improve:
    choice: Si practicas todos los días, ___. = If you practise every day, you will improve.
    answer: mejorarás
    wrong: mejorabas | mejoraste
    why: The result is a prediction, so it takes the future.
  if-tired:
    choice: ___ estás cansada, descansa. = If you are tired, rest.
    answer: Si
    wrong: Sí | Se
    why: The word for "if" has no accent.
  command-result:
    choice: Si ves a Ana, ___ este libro. = If you see Ana, give her this book.
    answer: dale
    wrong: darle | le dar
    why: The result is an instruction, so use a command with the pronoun attached.
  hurry:
    gap: Si no te ___, perderás el tren. = If you don't hurry, you will miss the train. (apurarse)
    answer: apuras
    why: After *si*, a possible action goes in the present.
  have-time:
    gap: Visitaremos el museo si ___ tiempo. = We will visit the museum if we have time. (tener)
    answer: tenemos
    why: The *si* clause takes the present wherever it stands in the sentence.
  whether:
    gap: No sé ___ Luis vendrá. = I don't know whether Luis will come.
    answer: si
    why: Here *si* means "whether", so a future can follow it.
  get-wet:
    order: If you go out now, you will get wet.
    answer: Si sales ahora te mojarás. | Te mojarás si sales ahora. | Si ahora sales te mojarás.
    wrong: saldrás
    why: The condition is in the present and only the result is in the future.
  coffee-sleep:
    order: I don't sleep if I drink coffee.
    answer: No duermo si tomo café. | Si tomo café no duermo.
    wrong: tomaré
    why: Something that is always true takes the present in both halves.
  call-if-can:
    translate: Call me if you can. (to a friend)
    answer: (Llámame/Háblame/Márcame) si puedes. | Si puedes, (llámame/háblame/márcame).
    why: A command pairs with *si* and the present.
  rains-not-go:
    translate: If it rains, I won't go.
    answer: Si llueve, (/yo) no (iré/voy a ir/voy). | (/Yo) no (iré/voy a ir/voy) si llueve.
    why: The rain is the condition, so *llueve* stays in the present.
  hungry-eat:
    translate: If you are hungry, eat something. (to a friend)
    answer: Si (/tú) tienes hambre, come algo. | Come algo si tienes hambre.
    why: The condition uses present *tienes*, and the advice is the command *come*.
