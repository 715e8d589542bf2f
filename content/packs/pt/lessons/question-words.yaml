title: Question words
note: |
  Start with the question word and keep the order of a statement: *Onde você mora?* With *ser* and *estar*, a noun subject usually goes last: *Onde está a chave?*

  | Portuguese | English |
  |---|---|
  | *o que* | what |
  | *qual, quais* | which, what |
  | *quem* | who |
  | *onde* | where |
  | *quando* | when |
  | *como* | how |
  | *por que* | why |
  | *quanto* | how much |
  | *quantos, quantas* | how many |

  "Why" is two words, *por que*; the answer "because" is one, *porque*.

  **Unlike English**, a preposition cannot be left at the end. It goes before the question word: *De onde você é?*, *Com quem você mora?*

  **Watch out:** "What is...?" is *Qual é...?* when you want a piece of information, such as a name or an address. *O que é...?* asks for a definition: *O que é farofa?*
vocabulary:
  - o endereço = the address
  - custar = to cost
  - com = with
  - porque = because
  - a festa = the party
examples:
  - <Onde|where|question> <você|you|subject> <mora|live|verb>? = Where do you live?
  - <Qual|which|question> <é|is|verb> <o seu nome|your name|subject>? = What is your name?
  - <Quantos anos|how many years|question> <você|you|subject> <tem|have|verb>? = How old are you?
exercises:
  qual-endereco:
    choice: ___ é o seu endereço? = What is your address?
    answer: Qual
    wrong: O que | Quem
    why: You want a piece of information, not a definition, so ask with *qual*.
  quantas-malas:
    choice: ___ malas você tem? = How many suitcases do you have?
    answer: Quantas
    wrong: Quantos | Quando
    why: The word for "how many" agrees with feminine plural *malas*.
  por-que:
    choice: ___ você estuda português? = Why do you study Portuguese?
    answer: Por que
    wrong: Porque | O que
    why: The question is written as two words; *porque* is "because".
  de-onde:
    choice: ___ eles são? = Where are they from?
    answer: De onde
    wrong: Onde | Onde de
    why: The *de* of *ser de* moves in front of the question word.
  quem:
    gap: ___ é a sua professora? = Who is your teacher?
    answer: Quem
    why: To ask about a person, use *quem*.
  quando:
    gap: ___ é a festa? = When is the party?
    answer: Quando
    why: Time is *quando*, with a *d*; *quanto* would ask for an amount.
  como:
    gap: ___ está a sua mãe? = How is your mother?
    answer: Como
    why: With *estar*, the word *como* asks how someone is doing.
  with-whom:
    order: Who does she work with?
    answer: Com quem ela trabalha? | Ela trabalha com quem?
    wrong: qual
    why: The preposition *com* must stand directly before *quem*.
  what-sell:
    order: What do they sell?
    answer: O que eles vendem? | O que vendem eles? | O que vendem?
    wrong: qual
    why: An open "what" is *o que*, followed by the subject and the verb.
  where-work:
    translate: Where do you work? (você)
    answer: Onde (/é que) (você) trabalha? | Você trabalha onde? | Onde que você trabalha?
    why: After *onde*, the subject and verb keep their usual order.
  book-cost:
    translate: How much does the book cost?
    answer: Quanto (/é que) (custa/é) o livro? | Quanto (/é que) o livro custa? | O livro custa quanto?
    why: For a price, use unchanging *quanto* with *custar*.
  how-old-he:
    translate: How old is he?
    answer: (Quantos anos/Que idade) (ele) tem? | Ele tem quantos anos? | Qual (é) a idade dele? | (Quantos anos/Que idade) tem ele?
    why: Age uses *ter*, so you ask how many years he has.
