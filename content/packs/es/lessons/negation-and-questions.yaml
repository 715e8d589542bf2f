title: Saying no and asking yes-no questions
note: |
  To make a sentence negative, put *no* directly before the verb. To ask a yes-no question, keep the same words and raise your voice at the end.

  | Type | Spanish | English |
  |---|---|---|
  | Statement | *Es nuevo.* | It is new. |
  | Negative | *No es nuevo.* | It is not new. |
  | Question | *¿Es nuevo?* | Is it new? |

  A written question opens with an upside-down mark, *¿*. The subject can stand before or after the verb: *¿Usted es Ana?* or *¿Es usted Ana?* To check something, add *¿verdad?*, "right?", at the end.

  **Unlike English**, the negative never follows the verb. "I am not" is *no soy*.

  **Watch out:** *no* means both "no" and "not", so a negative answer often has it twice: *No, no soy Luis*. "Yes" is *sí*, with an accent.
tip: A bare *no* can sound abrupt in Mexico. To turn down a street seller, people often just say *gracias* with a small shake of the head or a raised hand.
vocabulary:
  - sí = yes
  - no = no, not
  - ¿verdad? = right?
  - el maestro = the teacher
  - fácil = easy
  - difícil = difficult
  - caro = expensive
  - pero = but
examples:
  - <No|not|negation> <soy|I am|verb> <de Chile|from Chile|place>. = I am not from Chile.
  - ¿<Es|are|verb> <usted|you|subject> <la maestra|the teacher|complement>? = Are you the teacher?
exercises:
  not-dentist:
    choice: I am not a dentist.
    answer: No soy dentista.
    wrong: Soy no dentista. | No, soy dentista.
    why: The word *no* goes right before *soy*. With a comma it would mean "No, I am a dentist".
  ask-friend:
    choice: Are you a student? (to a friend)
    answer: ¿Eres estudiante?
    wrong: ¿Es tú estudiante? | ¿Soy estudiante?
    why: A question uses the same verb form as a statement, and a friend takes *eres*.
  yes-answer:
    choice: ¿Eres de Perú? Sí, ___ de Lima. = Are you from Peru? Yes, I am from Lima.
    answer: soy
    wrong: eres | es
    why: The question is about "you", but you answer about yourself with *soy*.
  not-expensive:
    choice: El hotel ___ caro. = The hotel is not expensive.
    answer: no es
    wrong: es no | no son
    why: The negative comes before the verb, and one hotel takes *es*.
  double-no:
    gap: No, ___ somos maestros. = No, we are not teachers.
    answer: no
    why: The first *no* answers the question; the second makes *somos* negative.
  si-easy:
    gap: ___, es muy fácil. = Yes, it is very easy.
    answer: Sí
    why: The word for "yes" is *sí*, written with an accent.
  son-ustedes:
    gap: ¿___ ustedes de Cuba? = Are you all from Cuba?
    answer: Son
    why: The verb may come first in a question, but it still agrees with *ustedes*.
  book-not-difficult:
    order: The book is not difficult.
    answer: El libro no es difícil. | No es difícil el libro.
    wrong: son
    why: Nothing comes between *no* and the verb *es*.
  pretty-but:
    order: It is pretty but it is not new.
    answer: Es bonito pero no es nuevo.
    why: Only the second verb is negative, so *no* stands before the second *es*.
  not-problem:
    translate: It is not a problem.
    answer: No es (un) problema.
    why: There is no word for "it" here, so the sentence begins with *no*.
  is-it-easy:
    translate: Is it easy?
    answer: ¿Es fácil?
    why: The statement *es fácil* becomes a question with no extra word.
  not-from-mexico:
    translate: We are not from Mexico.
    answer: (/Nosotros/Nosotras) no somos de México.
    why: Put *no* before *somos*, and after the pronoun if you use one.
