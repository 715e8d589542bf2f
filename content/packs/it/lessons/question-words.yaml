title: Who, what, where and why
note: |
  An open question starts with the question word. The verb follows it, and the subject usually goes to the end: *Dove abita Marco?*

  | Italian | English |
  |---|---|
  | *chi* | who |
  | *che cosa, cosa, che* | what |
  | *dove* | where |
  | *quando* | when |
  | *come* | how |
  | *perché* | why, because |
  | *quale, quali* | which |
  | *quanto* | how much |

  The three ways to say "what" mean the same. Before a noun, *quanto* agrees like an adjective: *quanti anni, quante persone*. Before *è*, *dove* and *come* shorten to *dov'è* and *com'è*, while *quale* becomes *qual è*, with no apostrophe.

  **Watch out:** English can leave a preposition at the end, as in "Who do you work with?" Italian never does. The preposition goes in front of the question word: *Con chi lavori?* In the same way, "Where are you from?" is *Di dove sei?*
vocabulary:
  - chi = who
  - che cosa = what
  - dove = where
  - quando = when
  - come = how
  - perché = why, because
  - quale = which
  - quanto = how much
  - costare = to cost
  - arrivare = to arrive
examples:
  - <Dove|where|question> <abita|lives|verb> <Marco|Marco|subject>? = Where does Marco live?
  - <Quanti anni|how many years|question> <hai|do you have|verb>? = How old are you?
exercises:
  who-is:
    choice: ___ è quella ragazza? = Who is that girl?
    answer: Chi
    wrong: Che | Come
    why: The word *chi* asks about a person, while *che* asks about a thing.
  how-many-people:
    choice: ___ persone ci sono? = How many people are there?
    answer: Quante
    wrong: Quanti | Quanto
    why: Before feminine plural *persone*, *quanto* becomes *quante*.
  when-arrive:
    choice: ___ arriva il treno? = When does the train arrive?
    answer: Quando
    wrong: Quanto | Quale
    why: With a d, *quando* asks about time; with a t, *quanto* asks about amount.
  with-whom:
    choice: Who do you live with?
    answer: Con chi abiti?
    wrong: Chi abiti con? | Chi con abiti?
    why: The preposition *con* must stand before *chi*.
  how-are-you:
    gap: ___ stai? = How are you?
    answer: Come
    why: To ask how someone is, use *come* with *stare*.
  why-study:
    gap: ___ studi l'italiano? = Why are you studying Italian?
    answer: Perché | Come mai
    why: The word *perché* asks for a reason and also starts the answer.
  what-do:
    gap: ___ fai domani? = What are you doing tomorrow?
    answer: Che cosa | Cosa | Che
    why: To ask "what", use *che cosa* or either half of it.
  where-sister-works:
    order: Where does your sister work?
    answer: Dove lavora tua sorella? | Tua sorella dove lavora?
    wrong: chi
    why: The verb follows *dove* directly, so the subject cannot come between them.
  which-wine:
    order: Which wine do you prefer?
    answer: Quale vino preferisci?
    wrong: quali
    why: Singular *quale* goes right before its noun.
  how-much:
    translate: How much does it cost?
    answer: Quanto (costa/viene)?
    why: With no noun after it, *quanto* does not change.
  where-station:
    translate: Where is the station?
    answer: (Dov'è/Dove è/Dove si trova) la stazione? | La stazione dov'è?
    why: The words *dove* and *è* join as *dov'è*.
  where-from:
    translate: Where are you from? (to a friend)
    answer: (/Tu) di dove sei? | Di dove sei tu? | (/Tu) da dove vieni?
    why: The preposition *di* moves to the front of the question.
