title: Asking with question words
note: |
  Begin with the question word, then the verb, then the subject if you need one: *¿Dónde vive Ana?* Every question word has a written accent.

  | Spanish | English |
  |---|---|
  | *qué* | what |
  | *quién, quiénes* | who |
  | *dónde* | where |
  | *cuándo* | when |
  | *cómo* | how |
  | *por qué* | why |
  | *cuál, cuáles* | which |
  | *cuánto, cuánta* | how much |
  | *cuántos, cuántas* | how many |

  *Cuánto* agrees with its noun: *¿Cuántas sillas hay?* The answer to *por qué* begins with *porque*, "because".

  **Unlike English**, a preposition cannot be left at the end. "Where are you from?" is *¿De dónde eres?*

  The same goes for *con*, "with". "Who do you work with?" is *¿Con quién trabajas?*, literally "With whom do you work?" There is never a word for "do".

  **Watch out:** *¿Qué es...?* asks for a definition. To ask for someone's name, number or address, use *cuál*: *¿Cuál es tu número?*
vocabulary:
  - qué = what
  - quién = who
  - dónde = where
  - cuándo = when
  - cómo = how
  - por qué = why
  - cuál = which
  - cuántos = how many
  - el número = the number
  - la dirección = the address
examples:
  - ¿<Dónde|where|question> <trabaja|works|verb> <tu hermano|your brother|subject>? = Where does your brother work?
  - ¿<Con quién|with whom|question> <vives|do you live|verb>? = Who do you live with?
exercises:
  where-bathroom:
    choice: ¿___ está el baño? = Where is the bathroom?
    answer: Dónde
    wrong: Cuándo | Quién
    why: A question about a place begins with *dónde*.
  which-address:
    choice: ¿___ es tu dirección? = What is your address?
    answer: Cuál
    wrong: Qué | Quién
    why: You want one address out of many, not a definition, so use *cuál*.
  how-many-sisters:
    choice: ¿___ hermanas tienes? = How many sisters do you have?
    answer: Cuántas
    wrong: Cuántos | Cuánta
    why: The question word agrees with feminine plural *hermanas*.
  why-study:
    choice: ¿___ estudias español? = Why are you studying Spanish?
    answer: Por qué
    wrong: Porque | Qué
    why: The question "why" is two words with an accent; *porque* means "because".
  who-she:
    gap: ¿___ es ella? = Who is she?
    answer: Quién
    why: Asking about one person takes *quién*, with an accent.
  when-open:
    gap: ¿___ abre el banco? = When does the bank open?
    answer: Cuándo | A qué hora
    why: A question about time begins with *cuándo*.
  how-mother:
    gap: ¿___ está tu madre? = How is your mother?
    answer: Cómo | Qué tal
    why: With *estar*, *cómo* asks how someone is doing.
  where-from:
    order: Where is your teacher from?
    answer: ¿De dónde es tu maestro? | ¿Tu maestro de dónde es?
    wrong: está
    why: The preposition *de* moves to the front with *dónde*.
  what-children-eat:
    order: What do the children eat?
    answer: ¿Qué comen los niños? | ¿Los niños qué comen?
    wrong: Cuál
    why: The verb comes straight after *qué*, and the subject follows it.
  where-live:
    translate: Where do you live? (to a friend)
    answer: ¿(Dónde/En dónde) vives? | ¿(Dónde/En dónde) vives tú? | ¿Tú dónde vives?
    why: Put *dónde* before the *tú* form; there is no word for "do".
  how-old:
    translate: How old are you? (to a friend)
    answer: ¿(Cuántos años/Qué edad) tienes? | ¿(Cuántos años/Qué edad) tienes tú? | ¿Tú cuántos años tienes?
    why: Age uses *tener*, so you ask "how many years do you have?"
  what-need:
    translate: What do we need?
    answer: ¿Qué necesitamos? | ¿Qué necesitamos (nosotros/nosotras)?
    why: Asking for a thing takes *qué*, followed directly by the verb.
