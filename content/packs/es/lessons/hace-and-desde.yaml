title: Ago, for and since
note: |
  *Hace* plus a length of time measures back from now. The tense of the other verb decides what it means.

  | Pattern | Example | English |
  |---|---|---|
  | preterite and *hace* | *Llegué hace un mes.* | I arrived a month ago. |
  | present and *desde hace* | *Vivo aquí desde hace un mes.* | I have lived here for a month. |
  | present and *desde* | *Vivo aquí desde mayo.* | I have lived here since May. |

  Use *desde* with a starting point and *desde hace* with a length of time. You can also put the time first and link it with *que*: *Hace un mes que vivo aquí*.

  To ask "how long?", say *¿Desde cuándo vives aquí?* or *¿Hace cuánto que vives aquí?*

  **Watch out:** English says "I have lived", but Spanish normally uses the **present** in these patterns, because you still live there. And unlike "ago", *hace* comes before the time.
vocabulary:
  - hace = ago
  - desde = since, from
  - desde hace = for (a time up to now)
  - el minuto = the minute
  - enero = January
  - mayo = May
  - mudarse = to move house
examples:
  - <Nos mudamos|we moved|verb> <hace dos años|it makes two years|time>. = We moved two years ago.
  - <Estudio|I study|verb> <español|Spanish|object> <desde hace seis meses|since it makes six months|time>. = I have been studying Spanish for six months.
exercises:
  ten-minutes-ago:
    choice: El tren salió ___ diez minutos. = The train left ten minutes ago.
    answer: hace
    wrong: desde | antes
    why: With a preterite, *hace* before a length of time means "ago".
  since-january:
    choice: Trabajo aquí ___ enero. = I have worked here since January.
    answer: desde
    wrong: desde hace | hace
    why: January is a starting point, so *desde* stands alone.
  for-three-days:
    choice: Estoy enferma ___ tres días. = I have been ill for three days.
    answer: desde hace
    wrong: desde | para
    why: Three days is a length of time that reaches the present.
  still-lives:
    choice: Ana ___ en Lima desde mayo. = Ana has been living in Lima since May.
    answer: vive
    wrong: vivió | vivía
    why: She still lives there, so Spanish uses the present.
  hace-que:
    gap: Hace una hora ___ espero el autobús. = I have been waiting for the bus for an hour.
    answer: que
    why: When *hace* and the time come first, *que* links them to the verb.
  known-luis:
    gap: ___ a Luis desde hace años. = I have known Luis for years. (conocer)
    answer: Conozco
    why: You still know him, so use the present.
  bought-ago:
    gap: Yo ___ este carro hace un año. = I bought this car a year ago. (comprar)
    answer: compré
    why: The purchase is a finished event, so "ago" goes with the preterite.
  since-when:
    order: Since when have you had a dog?
    answer: ¿Desde cuándo tienes perro?
    wrong: tuviste
    why: The friend still has the dog, so *desde cuándo* takes the present.
  not-smoked:
    order: I haven't smoked for two months.
    answer: Hace dos meses que no fumo.
    wrong: para
    why: The time comes after *hace*, and the present shows that it is still true.
  arrived-week:
    translate: I arrived a week ago.
    answer: (/Yo) llegué hace una semana. | Hace una semana (/que) llegué.
    why: Use the preterite, with *hace* in front of the time.
  here-since-monday:
    translate: We have been here since Monday.
    answer: (/Nosotros/Nosotras) (estamos/hemos estado/llevamos) aquí desde el lunes. | Desde el lunes estamos aquí.
    why: You are still here, so use *estamos*, and the day keeps its article.
  lived-two-years:
    translate: I have lived here for two years. (use hace)
    answer: (/Yo) vivo aquí (desde) hace (dos/2) años. | Hace (dos/2) años (que) vivo aquí. | Desde hace (dos/2) años vivo aquí. | (/Yo) he vivido aquí desde hace (dos/2) años.
    why: A situation that continues takes the present with *desde hace*.
