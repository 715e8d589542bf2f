title: Times and days
note: |
  To ask the time, say *¿Qué hora es?* Answer with *ser* and a feminine article. One o'clock is singular; every other hour is plural.

  | Time | Spanish |
  |---|---|
  | 1:00 | *Es la una.* |
  | 2:00 | *Son las dos.* |
  | 2:10 | *Son las dos y diez.* |
  | 2:15 | *Son las dos y cuarto.* |
  | 2:30 | *Son las dos y media.* |

  To say **at** what time something happens, use *a*: *¿A qué hora es la clase? A las dos.*

  The days are *lunes, martes, miércoles, jueves, viernes, sábado* and *domingo*. They are masculine and have no capital letter.

  **Watch out:** Spanish does not use *en* for "on Monday". Say *el lunes* for one Monday and *los lunes* for every Monday. After *hoy es*, use no article: *Hoy es lunes*.
vocabulary:
  - la hora = the hour, the time
  - y media = half past
  - y cuarto = quarter past
  - lunes = Monday
  - viernes = Friday
  - sábado = Saturday
  - domingo = Sunday
  - la fiesta = the party
  - llegar = to arrive
  - el tren = the train
examples:
  - <Son|they are|verb> <las ocho y media|the eight and half|complement>. = It is half past eight.
  - <La fiesta|the party|subject> <es|is|verb> <el sábado|the Saturday|time> <a las nueve|at the nine|time>. = The party is on Saturday at nine.
exercises:
  son-tres:
    choice: ___ las tres. = It is three o'clock.
    answer: Son
    wrong: Es | Están
    why: Clock time uses *ser*, and three hours are plural.
  la-una:
    choice: Es ___. = It is one o'clock.
    answer: la una
    wrong: el uno | las una
    why: One o'clock is singular and feminine, because it stands for *hora*.
  el-viernes:
    choice: Ana llega ___ viernes. = Ana arrives on Friday.
    answer: el
    wrong: a | la
    why: For "on" with one particular day, Spanish uses the masculine article *el*.
  a-las-diez:
    choice: El museo abre ___ diez. = The museum opens at ten.
    answer: a las
    wrong: son las | en las
    why: The time at which something happens takes *a*.
  media:
    gap: Son las seis y ___. = It is half past six.
    answer: media | treinta
    why: Half past is *y media*, feminine to match *hora*.
  los-domingos:
    gap: No trabajo ___ domingos. = I don't work on Sundays.
    answer: los
    why: Something that holds every week takes the plural article *los*.
  cuarto:
    gap: Es la una y ___. = It is a quarter past one.
    answer: cuarto | quince
    why: A quarter is *cuarto*; do not confuse it with *cuatro*, "four".
  train-time:
    order: What time does the train arrive?
    answer: ¿A qué hora llega el tren? | ¿El tren a qué hora llega?
    wrong: es
    why: You are asking "at what hour", so the question begins with *a*.
  eat-at-two:
    order: We eat at half past two.
    answer: Comemos a las dos y media. | A las dos y media comemos.
    wrong: son
    why: Use *a las* for the hour and add *y media* after it.
  what-time:
    translate: What time is it?
    answer: ¿Qué hora es? | ¿Qué horas son?
    why: Time on the clock is *hora*, and the verb is *ser*.
  five-oclock:
    translate: It is five o'clock.
    answer: Son las (cinco/5). | Son las cinco en punto.
    why: Hours after one take *son las*, and "o'clock" needs no word.
  today-monday:
    translate: Today is Monday.
    answer: Hoy es lunes. | Es lunes hoy.
    why: When you name today's day, the article is left out.
