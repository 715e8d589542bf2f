title: Days, months and dates
note: |
  The days are *lundi, mardi, mercredi, jeudi, vendredi, samedi* and *dimanche*, starting from Monday.

  The months are *janvier, février, mars, avril, mai, juin, juillet, août, septembre, octobre, novembre* and *décembre*. **Unlike English**, neither days nor months take a capital.

  | French | English |
  |---|---|
  | *lundi* | on Monday (once) |
  | *le lundi* | on Mondays |
  | *en mai* | in May |
  | *le trois mai* | on the third of May |
  | *le premier mai* | on the first of May |

  A date is *le*, the ordinary number and the month, with nothing for "of". Only the first of the month uses *premier*.

  Three seasons take *en*, as years do: *en été*, *en automne*, *en hiver*. Spring is the exception: *au printemps*.

  **Watch out:** never translate the "on" of a day or date. "I arrive on Friday" is simply *J'arrive vendredi*. Adding *le* would turn it into every Friday.
tip: When a public holiday falls on a Thursday or a Tuesday, many people take the day between it and the weekend off too. This is called *faire le pont*, making the bridge.
vocabulary:
  - lundi = Monday
  - mardi = Tuesday
  - mercredi = Wednesday
  - jeudi = Thursday
  - vendredi = Friday
  - samedi = Saturday
  - dimanche = Sunday
  - premier = first
  - un anniversaire = a birthday
  - le printemps = spring
  - l'été = summer
  - l'hiver = winter
examples:
  - <Je|I|subject> <fais|do|verb> <du sport|some sport|object> <le samedi|the Saturday|time>. = I do sport on Saturdays.
  - <Nous|we|subject> <partons|leave|verb> <le quatorze juillet|the fourteen July|time>. = We leave on the fourteenth of July.
exercises:
  closed-on-tuesdays:
    choice: Le musée est fermé ___. = The museum is closed on Tuesdays.
    answer: le mardi
    wrong: en mardi | sur mardi
    why: Something that happens every week takes *le* before the day.
  in-august:
    choice: Ils partent ___ août. = They are leaving in August.
    answer: en
    wrong: à | au
    why: A month follows *en*, with no article.
  first-of-june:
    choice: J'arrive le ___ juin. = I arrive on the first of June.
    answer: premier
    wrong: un | premier de
    why: The first of the month is *premier*, and nothing stands for "of".
  in-spring:
    choice: Le jardin est beau ___ printemps. = The garden is beautiful in spring.
    answer: au
    wrong: en | à
    why: Spring is the one season that takes *au*.
  thursday:
    gap: Le concert est ___. = The concert is on Thursday.
    answer: jeudi | ce jeudi
    why: One particular Thursday needs neither a preposition nor an article.
  second-of-march:
    gap: Mon anniversaire est le ___ mars. = My birthday is on the second of March.
    answer: deux | 2
    why: After the first of the month, dates use ordinary numbers.
  in-winter:
    gap: Il fait froid ___ hiver. = It is cold in winter.
    answer: en
    why: The seasons that begin with a vowel sound take *en*.
  tenth-of-april:
    order: She begins on the tenth of April.
    answer: Elle commence le dix avril. | Le dix avril, elle commence.
    wrong: de | sur
    why: A date is just *le*, the number and the month.
  not-on-sundays:
    order: We don't work on Sundays.
    answer: Nous ne travaillons pas le dimanche. | Le dimanche, nous ne travaillons pas.
    wrong: en
    why: The singular *le dimanche* expresses the weekly habit.
  leaving-monday:
    translate: I am leaving on Monday.
    answer: Je pars (lundi/ce lundi). | Lundi, je pars. | Je m'en vais lundi. | Je (vais partir/partirai) lundi.
    why: This is a single Monday, so *lundi* stands alone.
  works-saturdays:
    translate: He works on Saturdays.
    answer: Il travaille (le samedi/les samedis/tous les samedis). | Le samedi, il travaille.
    why: The article in *le samedi* makes it every Saturday.
  arrives-in-may:
    translate: She arrives in May.
    answer: Elle arrive (en/au mois de) mai.
    why: Months take *en* and a small letter.
