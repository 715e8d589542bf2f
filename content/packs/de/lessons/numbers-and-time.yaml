title: Numbers and telling the time
note: |
  The numbers up to twelve are *eins, zwei, drei, vier, fünf, sechs, sieben, acht, neun, zehn, elf, zwölf*. The teens end in *-zehn*, as in *dreizehn*, and two are shortened: *sechzehn* and *siebzehn*. Above *zwanzig*, 20, the units come first: 21 is *einundzwanzig*, "one and twenty".

  | Time | German |
  |---|---|
  | 1:00 | *Es ist ein Uhr.* |
  | 8:00 | *Es ist acht Uhr.* |
  | 8:15 | *Es ist Viertel nach acht.* |
  | 8:30 | *Es ist halb neun.* |
  | 8:45 | *Es ist Viertel vor neun.* |

  To say when something happens, use *um* with clock times, *am* with days, and *im* with months and seasons: *um drei Uhr, am Montag, im Mai*.

  **Unlike English**, the plain present tense is enough for the future: *Ich komme am Freitag*.

  **Watch out:** *halb* looks ahead to the next hour. *Halb neun* is halfway to nine, so it means 8:30, an hour earlier than British "half nine".
tip: A dinner invitation for *acht Uhr* means eight, not half an hour later. For an appointment in Germany, arrive a few minutes early, and send a message if you will be more than five or ten minutes late.
vocabulary:
  - die Uhr = clock, o'clock
  - halb = half
  - das Viertel = quarter
  - nach = past, after
  - vor = to, before
  - der Montag = Monday
  - der Freitag = Friday
  - der Sonntag = Sunday
  - der Mai = May
  - der Film = film
  - beginnen = to begin
examples:
  - <Der Film|the film|subject> <beginnt|begins|verb> <um halb neun|at half to nine|time>. = The film begins at half past eight.
  - <Wir|we|subject> <kommen|come|verb> <am Freitag|on Friday|time>. = We are coming on Friday.
exercises:
  at-nine:
    choice: Der Bus kommt ___ neun Uhr. = The bus comes at nine o'clock.
    answer: um
    wrong: am | im
    why: A clock time takes *um*.
  half-past-six:
    choice: Es ist ___. = It is half past six.
    answer: halb sieben
    wrong: halb sechs | halb nach sechs
    why: At half past six you are halfway to seven.
  twenty-three:
    choice: Das Hotel hat ___ Zimmer. = The hotel has twenty-three rooms.
    answer: dreiundzwanzig
    wrong: zwanzigdrei | zwanzigunddrei
    why: The units come first, so 23 is "three and twenty".
  in-may:
    choice: Meine Eltern kommen ___ Mai. = My parents are coming in May.
    answer: im
    wrong: am | um
    why: Months take *im*.
  on-sunday:
    gap: Wir spielen ___ Sonntag Tennis. = We are playing tennis on Sunday.
    answer: am
    why: A day of the week takes *am*.
  quarter-to:
    gap: Es ist Viertel ___ zehn. = It is a quarter to ten.
    answer: vor
    why: The time is a quarter before ten, and "before" is *vor*.
  half-past-three:
    gap: Es ist halb ___. = It is half past three.
    answer: vier | 4
    why: After *halb* comes the hour that has not been reached yet.
  film-at-eight:
    order: The film begins at eight o'clock.
    answer: Der Film beginnt um acht Uhr. | Um acht Uhr beginnt der Film.
    wrong: am
    why: The pattern for a clock time is *um*, the number, then *Uhr*.
  quarter-past:
    order: It is a quarter past five.
    answer: Es ist Viertel nach fünf. | Viertel nach fünf ist es.
    wrong: vor
    why: Time past the hour uses *nach*, "after".
  ten-oclock:
    translate: It is ten o'clock.
    answer: Es ist (zehn/10) (Uhr).
    why: Clock times start with *es ist*, and *Uhr* stays singular.
  work-monday:
    translate: I am working on Monday.
    answer: Ich arbeite (am) Montag. | (Am) Montag arbeite ich.
    why: The present tense covers the plan, and the day takes *am*.
  he-at-two:
    translate: He is coming at two o'clock.
    answer: Er kommt um (zwei/2) (Uhr). | Um (zwei/2) (Uhr) kommt er. | Er kommt um (vierzehn/14) Uhr.
    why: English "at" before a clock time is *um*.
