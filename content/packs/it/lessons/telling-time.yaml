title: Times and days
note: |
  To ask the time, say *Che ore sono?* The answer counts the hours, *le ore*, so it is feminine and plural: *Sono le tre*. Only one o'clock, noon and midnight are singular.

  | Time | It is | At |
  |---|---|---|
  | three o'clock | *sono le tre* | *alle tre* |
  | one o'clock | *è l'una* | *all'una* |
  | noon | *è mezzogiorno* | *a mezzogiorno* |
  | midnight | *è mezzanotte* | *a mezzanotte* |

  **Unlike English**, the hour comes first. Add minutes with *e* and take them away with *meno*: *le due e un quarto, le due e mezza, le tre meno dieci*. "At what time?" is *A che ora?*

  The days, from Monday, are *lunedì, martedì, mercoledì, giovedì, venerdì, sabato* and *domenica*, the only feminine one.

  **Watch out:** there is no word for "on". *Sabato* means this Saturday, and *il sabato* means every Saturday.
tip: Timetables and opening hours use the 24-hour clock, and people say it aloud too. A train *alle diciotto* leaves at six in the evening.
vocabulary:
  - ora = hour
  - mezzogiorno = noon
  - mezzanotte = midnight
  - e mezza = half past
  - e un quarto = quarter past
  - meno = less, to (the hour)
  - lunedì = Monday
  - sabato = Saturday
  - domenica = Sunday
  - aprire = to open
  - pranzare = to have lunch
examples:
  - <Sono|they are|verb> <le otto e mezza|the eight and half|complement>. = It's half past eight.
  - <Il sabato|the Saturday|time> <pranziamo|we have lunch|verb> <all'una|at the one|time>. = On Saturdays we have lunch at one.
exercises:
  four-oclock:
    choice: ___ le quattro. = It's four o'clock.
    answer: Sono
    wrong: È | Ci sono
    why: Four hours are plural, so the verb is *sono*.
  one-oclock:
    choice: It's one o'clock.
    answer: È l'una.
    wrong: Sono le uno. | È l'uno.
    why: One hour is singular and feminine.
  opens-at-nine:
    choice: Il museo apre ___ nove. = The museum opens at nine.
    answer: alle
    wrong: a | ai
    why: The time is *le nove*, and *a* plus *le* gives *alle*.
  on-sundays:
    choice: ___ non lavoro. = I don't work on Sundays.
    answer: La domenica
    wrong: Su domenica | In domenica
    why: The article turns a day into a weekly habit.
  at-noon:
    gap: Pranziamo ___ mezzogiorno. = We have lunch at noon.
    answer: a
    why: The word *mezzogiorno* has no article, so *a* stands alone.
  ten-to-seven:
    gap: Sono le sette ___ dieci. = It's ten to seven.
    answer: meno
    why: Italian says "seven minus ten".
  quarter-past:
    gap: Sono le sei e un ___. = It's a quarter past six.
    answer: quarto
    why: A quarter of an hour is *un quarto*, not to be confused with *quattro*.
  what-time-train:
    order: At what time does the train leave?
    answer: A che ora parte il treno? | Il treno a che ora parte? | Il treno parte a che ora?
    wrong: alle
    why: The question phrase *a che ora* is followed directly by the verb.
  half-past-ten:
    order: It's half past ten.
    answer: Sono le dieci e mezza.
    wrong: meno
    why: The hour comes first, then *e mezza*.
  five-oclock:
    translate: It is five o'clock.
    answer: Sono le (cinque/5/diciassette). | Sono le (cinque/5) in punto. | Sono le 17.
    why: Use *sono le* and the number, with no word for "o'clock".
  arrive-at-eight:
    translate: I arrive at eight.
    answer: (/Io) arrivo alle (otto/8/venti).
    why: A clock time takes *alle*, even before a vowel.
  leave-monday:
    translate: We leave on Monday.
    answer: (/Noi) partiamo lunedì. | Lunedì (noi) partiamo.
    why: One particular Monday needs no preposition or article.
