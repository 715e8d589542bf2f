title: Irregular preterites like “tuve” and “hice”
note: |
  A group of very common verbs uses a new stem in the preterite. They all share the endings *-e, -iste, -o, -imos, -ieron*: *tuve, tuviste, tuvo, tuvimos, tuvieron*.

  | Verb | Stem | Yo |
  |---|---|---|
  | *tener* | *tuv-* | *tuve* |
  | *estar* | *estuv-* | *estuve* |
  | *poder* | *pud-* | *pude* |
  | *poner* | *pus-* | *puse* |
  | *hacer* | *hic-* | *hice* |
  | *venir* | *vin-* | *vine* |
  | *decir* | *dij-* | *dije* |
  | *traer* | *traj-* | *traje* |

  Two details affect spelling. *Hacer* writes *hizo* with a *z* to keep its sound. Stems that end in *j* take *-eron* instead of *-ieron*: *dijeron, trajeron*.

  The preterite of *hay* is *hubo*, for one event or several: *Hubo un accidente*.

  **Watch out:** unlike regular preterites, the "I" and "he or she" forms are stressed on the stem, so they have no accent. Say *tuve* and *tuvo*, never *tuvé* or *tuvó*.
vocabulary:
  - el fin de semana = the weekend
  - la reunión = the meeting
  - el mes = the month
  - la cena = the dinner
  - el hospital = the hospital
examples:
  - ¿<Qué|what|question> <hiciste|did you do|verb> <el fin de semana|the weekend|time>? = What did you do at the weekend?
  - <No|not|negation> <pude ir|I could go|verb> <porque|because|connector> <tuve|I had|verb> <una reunión|a meeting|object>. = I couldn't go because I had a meeting.
exercises:
  tuve:
    choice: Ayer yo ___ un examen. = Yesterday I had an exam.
    answer: tuve
    wrong: tení | tuvo
    why: The stem of *tener* is *tuv-*, and "I" takes unstressed *-e*.
  hizo:
    choice: Mi padre ___ la cena. = My father made dinner.
    answer: hizo
    wrong: hico | hació
    why: The stem *hic-* is spelled with *z* before *-o*.
  dijeron:
    choice: Ellos no ___ nada. = They didn't say anything.
    answer: dijeron
    wrong: dijieron | decieron
    why: After the *j* of *dij-*, the ending is *-eron*.
  estuvimos:
    choice: ___ un mes en Colombia. = We were in Colombia for a month.
    answer: Estuvimos
    wrong: Estamos | Estuvieron
    why: A finished stay takes the stem *estuv-* with *-imos*.
  pusiste:
    gap: ¿Dónde ___ las llaves? = Where did you put the keys? (poner, to a friend)
    answer: pusiste
    why: The stem of *poner* is *pus-*, and *tú* adds *-iste*.
  trajo:
    gap: Ana ___ un pastel. = Ana brought a cake. (traer)
    answer: trajo
    why: The stem *traj-* takes *-o* with no accent.
  hubo:
    gap: Anoche ___ un accidente. = Last night there was an accident.
    answer: hubo
    why: For an event that took place, *hay* becomes *hubo*.
  nobody-came:
    order: Nobody came to the meeting.
    answer: Nadie vino a la reunión.
    wrong: vine
    why: The word *nadie* takes the "he or she" form, *vino*.
  had-problem:
    order: We had a problem with the car.
    answer: Tuvimos un problema con el carro.
    wrong: Tenimos
    why: The irregular stem *tuv-* is used for every person, including "we".
  couldnt-sleep:
    translate: I couldn't sleep last night.
    answer: (/Yo) no (pude/podía) (dormir/dormirme) anoche. | Anoche (yo) no (pude/podía) (dormir/dormirme).
    why: The stem of *poder* is *pud-*, followed here by an infinitive.
  what-did:
    translate: What did you do yesterday? (to a friend)
    answer: ¿Qué hiciste (/tú) ayer? | ¿Tú qué hiciste ayer? | ¿Ayer qué hiciste?
    why: The single word *hiciste* means "did you do".
  told-truth:
    translate: I told the truth.
    answer: (/Yo) (dije/conté) la verdad.
    why: The stem of *decir* is *dij-*, and *dije* has no accent.
