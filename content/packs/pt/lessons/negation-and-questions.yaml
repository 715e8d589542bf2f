title: Saying no, asking and answering
note: |
  To make a sentence negative, put *não* straight before the verb: *Eu não sou médico*. The same word means both "no" and "not", so an answer often has it twice: *Não, não sou*.

  A yes-or-no question has exactly the words of the statement. Only your voice and the question mark change: *Você é brasileira?* **Unlike English**, nothing swaps places and there is no word for "do".

  To answer "yes", Brazilians usually repeat the verb instead of saying *sim*.

  | Question | Yes | No |
  |---|---|---|
  | *Você é turista?* | *Sou.* | *Não, não sou.* |
  | *O hotel é caro?* | *É.* | *Não, não é.* |
  | *Vocês são amigos?* | *Somos.* | *Não, não somos.* |

  For emphasis, add *sim* afterwards: *Sou, sim*.

  **Watch out:** change the verb to fit the person who answers. A question with *você é* gets the answer *sou*.
vocabulary:
  - não = no, not
  - sim = yes
  - o médico, a médica = the doctor
  - o turista, a turista = the tourist
  - caro = expensive
  - barato = cheap
  - casado = married
examples:
  - <Eu|I|subject> <não|not|negation> <sou|am|verb> <médico|doctor|complement>. = I am not a doctor.
  - <Você|you|subject> <é|are|verb> <brasileira|Brazilian|complement>? = Are you Brazilian?
  - <Sou|I am|verb>, <sim|yes|expression>. = Yes, I am.
exercises:
  not-married:
    choice: How do you say "He is not married"?
    answer: Ele não é casado.
    wrong: Ele é não casado. | Ele no é casado.
    why: The negative word is *não*, and it stands before the verb.
  answer-sou:
    choice: Você é estudante? ___. = Are you a student? Yes, I am.
    answer: Sou
    wrong: É | São
    why: You answer about yourself, so you repeat the verb in its *eu* form.
  answer-e:
    choice: O livro é barato? ___, sim. = Is the book cheap? Yes, it is.
    answer: É
    wrong: Sou | São
    why: The answer is still about the book, so the verb stays *é*.
  ask-group:
    choice: How do you ask two people whether they are tourists?
    answer: Vocês são turistas?
    wrong: Você são turistas? | Vocês somos turistas?
    why: Two listeners are *vocês*, with *são*, in the same order as a statement.
  nao-somos:
    gap: Nós ___ somos irmãos. = We are not brothers.
    answer: não
    why: A single *não* before *somos* makes the sentence negative.
  answer-somos:
    gap: Vocês são de Natal? ___, sim. = Are you from Natal? Yes, we are.
    answer: Somos | Nós somos
    why: A question to *vocês* is answered with the *nós* form.
  double-nao:
    gap: Não, ela ___ é médica. = No, she is not a doctor.
    answer: não
    why: The first *não* answers "no", and the verb needs a second one for "not".
  house-not-new:
    order: The house is not new.
    answer: A casa não é nova.
    wrong: sim
    why: English puts "not" after "is", but *não* goes before *é*.
  hotels-expensive:
    order: Are the hotels very expensive?
    answer: Os hotéis são muito caros? | São muito caros os hotéis?
    wrong: é
    why: The question keeps the order of the statement.
  not-from-brasilia:
    translate: I am not from Brasília.
    answer: (Eu) não sou de Brasília.
    why: Put *não* straight before *sou*, with or without *eu*.
  is-she-married:
    translate: Is she married?
    answer: (Ela) é casada? | Ela está casada?
    why: Nothing swaps places in a question, and *casada* agrees with *ela*.
  car-not-cheap:
    translate: The car is not cheap.
    answer: O carro não é barato. | O carro não está barato.
    why: The word *não* sits between the subject and the verb.
