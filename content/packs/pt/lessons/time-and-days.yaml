title: Clock times and days of the week
note: |
  Ask the time with *Que horas são?* The answer counts hours, so it is plural, except for one o'clock, noon and midnight.

  | Time | It is | At |
  |---|---|---|
  | 1:00 | *é uma hora* | *à uma* |
  | 2:00 | *são duas horas* | *às duas* |
  | 8:30 | *são oito e meia* | *às oito e meia* |
  | noon | *é meio-dia* | *ao meio-dia* |

  *Hora* is feminine, which is why you say *uma* and *duas*. Add minutes with *e*: *três e dez*. "At what time?" is *A que horas?*

  The weekend days are *sábado* and *domingo*, both masculine. Monday to Friday are numbered and feminine: *segunda-feira, terça-feira, quarta-feira, quinta-feira, sexta-feira*. In speech, *-feira* is often dropped. "On" is *no* or *na*: *no sábado*, *na sexta*. **Unlike English**, days have no capital letter.

  **Watch out:** the count starts on Sunday, so *segunda*, "second", is Monday and not Tuesday.
vocabulary:
  - a hora = the hour
  - e meia = half past
  - o meio-dia = noon
  - a aula = the class
  - começar = to start
  - fechar = to close
  - o sábado = Saturday
  - o domingo = Sunday
  - a segunda-feira = Monday
  - a sexta-feira = Friday
examples:
  - <São|they are|verb> <duas e meia|two and half|complement>. = It is half past two.
  - <A aula|the class|subject> <é|is|verb> <na segunda|on the Monday|time> <às nove|at the nine|time>. = The class is on Monday at nine.
exercises:
  sao-tres:
    choice: ___ três horas. = It is three o'clock.
    answer: São
    wrong: É | Estão
    why: Clock time takes *ser*, and three hours are plural.
  as-oito:
    choice: A loja abre ___ oito. = The shop opens at eight.
    answer: às
    wrong: as | nas
    why: The word for "at" is *a* merged with *as*, and the grave accent shows the merger.
  tuesday:
    choice: Which day is Tuesday?
    answer: terça-feira
    wrong: segunda-feira | quinta-feira
    why: Counting from Sunday, Tuesday is the third day.
  no-domingo:
    choice: A festa é ___ domingo. = The party is on Sunday.
    answer: no
    wrong: na | às
    why: The day *domingo* is masculine, so "on" is *no*.
  e-meio-dia:
    gap: Agora ___ meio-dia. = It is noon now.
    answer: é
    why: Noon is singular, so it takes *é* and not *são*.
  e-meia:
    gap: São sete e ___. = It is half past seven.
    answer: meia | trinta
    why: The half is half an *hora*, so it has the feminine form *meia*.
  na-sexta:
    gap: Vou viajar na ___. = I am going to travel on Friday.
    answer: sexta-feira | sexta
    why: Friday is the sixth day, counting from Sunday.
  class-starts:
    order: The class starts at noon.
    answer: A aula começa ao meio-dia. | Ao meio-dia começa a aula. | Ao meio-dia a aula começa.
    wrong: às
    why: The noun *meio-dia* is masculine singular, so "at" is *ao*.
  bank-closes:
    order: The bank closes at four o'clock.
    answer: O banco fecha às quatro horas. | Às quatro horas o banco fecha. | O banco fecha às quatro. | Às quatro o banco fecha.
    wrong: são
    why: To say when something happens, use *às*; *são* only tells the time.
  what-time:
    translate: What time is it?
    answer: (Que/Quantas) horas são (/agora)? | São que horas? | Que hora é?
    why: The question is in the plural, literally "what hours are they?"
  two-oclock:
    translate: It is two o'clock. (in words)
    answer: São duas (horas).
    why: Hours are feminine, so "two" is *duas*, with plural *são*.
  today-monday:
    translate: Today is Monday.
    answer: Hoje é (segunda-feira/segunda). | É (segunda-feira/segunda) hoje.
    why: Naming the day takes *ser* with no article.
