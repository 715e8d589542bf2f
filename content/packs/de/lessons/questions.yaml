title: Asking questions
note: |
  To ask a yes-or-no question, put the verb first. *Du wohnst hier* becomes *Wohnst du hier?*

  To ask for information, begin with a question word. The verb comes straight after it, and then the subject: *Wo wohnst du?*

  | Word | Meaning | Example |
  |---|---|---|
  | *wer* | who | *Wer ist das?* |
  | *was* | what | *Was machst du?* |
  | *wo* | where | *Wo ist Anna?* |
  | *woher* | where from | *Woher kommen Sie?* |
  | *wohin* | where to | *Wohin gehst du?* |
  | *wann* | when | *Wann kommt er?* |
  | *wie* | how | *Wie ist der Tee?* |
  | *warum* | why | *Warum lernst du Deutsch?* |

  **Unlike English**, German needs no "do" in questions. It asks "Drink you coffee?": *Trinkst du Kaffee?* It also asks for a name with "how": *Wie heißt du?*

  **Watch out:** *wer* looks like "where" but means "who", and *wo* looks like "who" but means "where".
tip: Germans tend to take *Wie geht's?*, "How are you?", as a real question and may answer it in detail. Greet a cashier with *Hallo* or *Guten Tag*, and keep the question for people you know.
vocabulary:
  - wer = who
  - was = what
  - wo = where
  - woher = where from
  - wohin = where to
  - wann = when
  - wie = how
  - warum = why
  - machen = to do, to make
  - gehen = to go, to walk
examples:
  - <Trinkst|drink|verb> <du|you|subject> <Kaffee|coffee|object>? = Do you drink coffee?
  - <Woher|from where|question> <kommen|come|verb> <Sie|you|subject>? = Where are you from?
  - <Wie|how|question> <heißt|are called|verb> <du|you|subject>? = What is your name?
exercises:
  who-is-that:
    choice: ___ ist das? = Who is that?
    answer: Wer
    wrong: Wo | Wie
    why: A person is asked for with *wer*, even though *wo* looks more like "who".
  polite-name:
    choice: ___ heißen Sie? = What is your name?
    answer: Wie
    wrong: Was | Wer
    why: German asks how you are called, so the word is *wie*.
  where-to:
    choice: ___ geht Paul? = Where is Paul going?
    answer: Wohin
    wrong: Woher | Wer
    why: Paul is heading to a place, and "where to" is *wohin*.
  do-you-work:
    choice: Do you work here?
    answer: Arbeitest du hier?
    wrong: Machst du arbeiten hier? | Bist du arbeiten hier?
    why: The main verb itself moves to the front. Nothing translates "do".
  where-book:
    gap: ___ ist das Buch? = Where is the book?
    answer: Wo
    why: The book is not moving, so plain *wo* asks for its location.
  when-coming:
    gap: ___ kommt Anna? = When is Anna coming?
    answer: Wann
    why: A question about time begins with *wann*.
  where-from:
    gap: ___ kommst du? = Where do you come from?
    answer: Woher | Von wo
    why: The *-her* in *woher* does the job of English "from".
  what-doing:
    order: What are you doing here?
    answer: Was machst du hier?
    wrong: bist
    why: The question word comes first, then the verb, then the subject.
  why-german:
    order: Why are you learning German? (polite)
    answer: Warum lernen Sie Deutsch?
    wrong: sind
    why: The verb *lernen* follows *warum* directly, with no extra "are".
  where-live:
    translate: Where do you live? (to one friend)
    answer: Wo (wohnst/lebst) du?
    why: After *wo* comes the verb with its *du* ending, then *du*.
  does-he-drink:
    translate: Does he drink tea?
    answer: Trinkt er Tee?
    why: A yes-or-no question starts with the verb, and "does" disappears.
  are-you-tired:
    translate: Are you tired? (polite)
    answer: Sind Sie müde?
    why: Swap *Sie sind* round to make it a question.
