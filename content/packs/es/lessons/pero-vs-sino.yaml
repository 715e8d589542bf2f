title: “Pero” or “sino”?
note: |
  Spanish has two words for "but". *Pero* **adds** a contrasting fact, and both parts stay true. *Sino* **corrects**: it follows a negative and replaces the wrong item with the right one. If you can say "but rather" or "instead", you need *sino*.

  | Word | Use | Example |
  |---|---|---|
  | *pero* | adds a contrast | *No es grande, pero es cómodo.* |
  | *sino* | replaces a word or phrase | *No es azul, sino verde.* |
  | *sino que* | replaces a whole clause | *No llamó, sino que vino.* |

  Use *sino que* whenever the correction has its own conjugated verb. An infinitive takes plain *sino*: *No quiero salir, sino dormir*.

  "Not only ... but also" is *no solo ... sino también*. To start a new sentence with a contrast, use *sin embargo*, "however".

  **Watch out:** a negative first half does not always call for *sino*. Ask whether the second half takes the place of the first. And *si no*, in two words, means "if not".
vocabulary:
  - sino = but rather
  - no solo = not only
  - sin embargo = however
  - cómodo = comfortable
  - verde = green
  - el martes = Tuesday
  - el jueves = Thursday
  - francés = French
  - feliz = happy
examples:
  - <La reunión|the meeting|subject> <no|not|negation> <es|is|verb> <el martes|the Tuesday|time>, <sino|but rather|connector> <el jueves|the Thursday|time>. = The meeting isn't on Tuesday but on Thursday.
  - <No|not|negation> <tengo|I have|verb> <carro|car|object>, <pero|but|connector> <vivo|I live|verb> <cerca|near|place>. = I don't have a car, but I live nearby.
exercises:
  not-sister:
    choice: Ana no es mi hermana, ___ mi prima. = Ana is not my sister but my cousin.
    answer: sino
    wrong: pero | si no
    why: The word *prima* replaces *hermana*, so this is a correction.
  not-cheap:
    choice: El hotel no es barato, ___ me gusta. = The hotel isn't cheap, but I like it.
    answer: pero
    wrong: sino | sino que
    why: Liking it is an extra fact; it does not replace "cheap".
  gave-away:
    choice: No vendió el carro, ___ lo regaló. = He didn't sell the car; instead, he gave it away.
    answer: sino que
    wrong: si no | pero que
    why: The correction has its own conjugated verb, *regaló*.
  otherwise:
    choice: Apúrate; ___, llegaremos tarde. = Hurry up; if not, we'll be late.
    answer: si no
    wrong: sino | sino que
    why: This is a condition, "if not", written as two words.
  not-only:
    gap: No solo canta, ___ también baila. = She not only sings but also dances. (two words)
    answer: sino que
    why: The phrase *no solo* is answered by *sino*, with *que* before a conjugated verb.
  tired-happy:
    gap: Estoy cansada, ___ feliz. = I am tired but happy.
    answer: pero | aunque
    why: Nothing is denied here, so *sino* is impossible.
  however:
    gap: Estudió mucho. Sin ___, el examen fue difícil. = He studied hard. However, the exam was difficult.
    answer: embargo
    why: A contrast that opens a new sentence uses *sin embargo*.
  not-french:
    order: He is not French but Spanish.
    answer: No es francés sino español.
    wrong: pero
    why: One nationality replaces the other.
  dont-speak-understand:
    order: I don't speak much but I understand.
    answer: No hablo mucho pero entiendo.
    wrong: sino
    why: Both statements are true together, so they are joined with *pero*.
  not-tea-coffee:
    translate: I don't want tea but coffee.
    answer: (/Yo) no quiero té, sino café.
    why: Coffee takes the place of tea, so use *sino*.
  small-comfortable:
    translate: The bed is small but comfortable.
    answer: La cama es (pequeña/chica), pero (/es) cómoda.
    why: The second quality is added to the first.
  not-today:
    translate: It is not today but tomorrow.
    answer: No es hoy, sino mañana.
    why: The day is being corrected, and no new verb follows, so plain *sino* is enough.
