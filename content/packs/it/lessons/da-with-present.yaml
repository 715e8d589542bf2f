title: How long with “da” and the present
note: |
  English says "I have lived here for two years". Italian sees that you still live here, so it uses the present tense with *da*: *Abito qui da due anni*, literally "I live here since two years".

  The same *da* covers both "for" and "since".

  | Italian | English |
  |---|---|
  | *da tre mesi* | for three months |
  | *da lunedì* | since Monday |
  | *dalle otto* | since eight o'clock |
  | *dal 2020* | since 2020 |
  | *da poco* | for a short time so far |

  Clock times and years have an article, which merges with *da*. To ask how long something has been going on, say *Da quanto tempo?* A negative tells how long it has not happened: *Non vedo Luca da un mese*.

  **Watch out:** *per* also means "for", but it measures a whole period from start to end. *Sono qui per una settimana* gives the length of your stay, while *sono qui da una settimana* says that you arrived a week ago.
vocabulary:
  - mese = month (masculine)
  - settimana = week
  - giorno = day
  - minuto = minute
  - conoscere = to know (a person or place)
  - restare = to stay
  - sposato = married
  - ieri = yesterday
examples:
  - <Abito|I live|verb> <qui|here|place> <da due anni|since two years|time>. = I have lived here for two years.
  - <Da quanto tempo|since how much time|question> <studi|do you study|verb> <l'italiano|the Italian|object>? = How long have you been studying Italian?
exercises:
  working-for:
    choice: Lavoro qui ___ tre mesi. = I have been working here for three months.
    answer: da
    wrong: per | di
    why: The work began in the past and still goes on, so "for" is *da*.
  staying-for:
    choice: Restiamo a Roma ___ una settimana. = We're going to stay in Rome for a week.
    answer: per
    wrong: da | dalla
    why: The week is the whole planned stay, so it takes *per*.
  since-year:
    choice: Sono sposati ___ 2015. = They have been married since 2015.
    answer: dal
    wrong: da | nel
    why: A year takes *il*, which merges with *da*.
  been-here:
    choice: I have been here for two days.
    answer: Sono qui da due giorni.
    wrong: Sono qui per due giorni. | Ho qui da due giorni.
    why: You are still here, so use the present *sono* with *da*.
  known-marco:
    gap: Io ___ Marco da dieci anni. = I have known Marco for ten years. (conoscere)
    answer: conosco
    why: You still know him, so the verb is in the present.
  since-nine:
    gap: Il negozio è aperto ___ nove. = The shop has been open since nine.
    answer: dalle
    why: The time is *le nove*, and *da* plus *le* gives *dalle*.
  been-friends:
    gap: Noi ___ amici da molti anni. = We have been friends for many years.
    answer: siamo
    why: The friendship continues, so "have been" is simply *siamo*.
  how-long-live:
    order: How long have you lived here?
    answer: Da quanto tempo abiti qui? | Abiti qui da quanto tempo? | Da quanto abiti qui?
    wrong: per
    why: The question opens with *da*, and the verb stays in the present.
  not-seen-anna:
    order: I haven't seen Anna for a month.
    answer: Non vedo Anna da un mese. | Da un mese non vedo Anna.
    wrong: ho
    why: The gap is still going on, so the negative verb is in the present.
  studying-year:
    translate: I have been studying Italian for a year.
    answer: (/Io) (studio/sto studiando) (l'italiano/italiano) da un anno. | (Da un anno/È un anno che/È da un anno che) studio (l'italiano/italiano).
    why: Three English verbs become the one present form *studio*.
  waiting-twenty:
    translate: We have been waiting for twenty minutes.
    answer: (/Noi) (aspettiamo/stiamo aspettando) da (venti/20) minuti. | (Sono/È da) venti minuti che aspettiamo.
    why: The wait is not over, so use the present with *da*.
  since-yesterday:
    translate: Luca has been here since yesterday.
    answer: Luca è (qui/qua) da ieri. | Da ieri Luca è (qui/qua).
    why: With a starting point, *da* means "since".
