title: Saying no and asking questions
note: |
  To make a sentence negative, put *non* directly before the verb. To ask a yes-or-no question, keep the words as they are and let your voice rise. In writing, only the question mark changes.

  | Kind | Italian | English |
  |---|---|---|
  | statement | *Marco è qui.* | Marco is here. |
  | negative | *Marco non è qui.* | Marco is not here. |
  | question | *Marco è qui?* | Is Marco here? |

  In a question the subject may also go to the very end: *È qui Marco?* To check something that you already believe, add *vero?* It covers every English tag, such as "isn't it?" and "aren't you?".

  **Unlike English**, Italian has no helping verb like "do" or "does", so these two patterns will work unchanged with every verb that you learn.

  **Watch out:** *no* is the answer "no", and *non* is "not". You often need both: *No, non sono di Roma*.
vocabulary:
  - sì = yes
  - no = no
  - non = not
  - vero = true
  - pronto = ready
  - aperto = open
  - libero = free, not taken
  - museo = museum
  - tavolo = table
  - inglese = English
examples:
  - <Il museo|the museum|subject> <non|not|negation> <è|is|verb> <aperto|open|complement>. = The museum is not open.
  - <Sei|you are|verb> <inglese|English|complement>, <vero|true|question>? = You're English, aren't you?
exercises:
  not-from-rome:
    choice: ___ sono di Roma. = I am not from Rome.
    answer: Non
    wrong: No | Sì
    why: The word that negates a verb is *non*.
  anna-not-here:
    choice: Anna ___ qui. = Anna is not here.
    answer: non è
    wrong: è non | no è
    why: Unlike English "not", *non* comes before the verb.
  is-table-free:
    choice: Is the table free?
    answer: Il tavolo è libero?
    wrong: Il tavolo è libera? | Il tavolo sei libero?
    why: The question has the same words as the statement *il tavolo è libero*.
  tag-question:
    choice: Siete amici, ___? = You're friends, aren't you?
    answer: vero
    wrong: non siete | non
    why: Italian does not repeat the verb in a tag; *vero* does the job.
  answer-no:
    gap: ___, non è aperto. = No, it is not open.
    answer: "No"
    why: The answer word is *no*, while *non* belongs to the verb.
  not-ready:
    gap: Noi ___ siamo pronti. = We are not ready.
    answer: non
    why: The negation stands between the subject and the verb.
  are-you-ready:
    gap: Sara, ___ pronta? = Sara, are you ready? (to a friend)
    answer: sei
    why: A question uses the ordinary *tu* form with no extra word.
  house-not-big:
    order: The house is not big.
    answer: La casa non è grande.
    wrong: "no"
    why: Put *non* directly before *è*.
  not-a-problem:
    order: It is not a problem.
    answer: Non è un problema.
    wrong: una
    why: With no subject word, *non* opens the sentence.
  not-english:
    translate: I am not English.
    answer: (/Io) non sono inglese.
    why: The negation comes before *sono*, and *inglese* serves both genders.
  museum-open:
    translate: Is the museum open?
    answer: Il museo è aperto? | È aperto il museo?
    why: The subject goes first or last, not between *è* and the adjective.
  from-milan:
    translate: Are you from Milan? (to a friend)
    answer: (/Tu) sei di Milano? | Sei di Milano tu? | (/Tu) vieni da Milano?
    why: Only the question mark separates this from the statement.
