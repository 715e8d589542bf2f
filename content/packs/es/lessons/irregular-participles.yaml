title: "Irregular participles: “hecho” and “visto”"
note: |
  Just as English says "done" and "seen", a few common Spanish verbs have participles that do not end in *-ado* or *-ido*. They end in *-to* or *-cho*.

  | Verb | Participle | English |
  |---|---|---|
  | *hacer* | *hecho* | done, made |
  | *decir* | *dicho* | said |
  | *ver* | *visto* | seen |
  | *escribir* | *escrito* | written |
  | *poner* | *puesto* | put |
  | *volver* | *vuelto* | returned |
  | *abrir* | *abierto* | opened |
  | *romper* | *roto* | broken |
  | *morir* | *muerto* | died |

  Verbs built on these follow suit: *devolver*, "to give back", has *devuelto*, and *describir* has *descrito*.

  When the stem ends in *a*, *e* or *o*, the regular ending takes an accent: *traído, leído, oído*.

  Use them just like regular participles. They follow *haber* directly and always end in *-o*: *Ana ha vuelto*, *Las hemos visto*.

  **Watch out:** an irregular preterite does not mean an irregular participle. *Tener*, *estar*, *poder* and *ser* are all regular here: *tenido, estado, podido, sido*.
vocabulary:
  - romper = to break
  - devolver = to give back
  - el mar = the sea
  - la nieve = the snow
  - el vaso = the glass
  - la novela = the novel
examples:
  - <Nunca|never|negation> <he visto|I have seen|verb> <la nieve|the snow|object>. = I have never seen snow.
  - <Ana|Ana|subject> <ha escrito|has written|verb> <dos novelas|two novels|object>. = Ana has written two novels.
exercises:
  hecho:
    choice: Todavía no he ___ la tarea. = I haven't done the homework yet.
    answer: hecho
    wrong: hacido | echo
    why: The participle of *hacer* is *hecho*, keeping its silent *h*.
  vuelto:
    choice: Luis no ha ___. = Luis hasn't come back.
    answer: vuelto
    wrong: volvido | volvió
    why: The verb *volver* has the irregular participle *vuelto*.
  roto:
    choice: Los niños han ___ tres vasos. = The children have broken three glasses.
    answer: roto
    wrong: rompido | rotos
    why: The participle is *roto*, and it does not agree after *haber*.
  tenido:
    choice: Nunca hemos ___ problemas. = We have never had problems.
    answer: tenido
    wrong: tuvido | tuvo
    why: Despite *tuve*, the participle of *tener* is regular.
  abierto:
    gap: El banco todavía no ha ___. = The bank hasn't opened yet. (abrir)
    answer: abierto
    why: The verb *abrir* is regular everywhere except in *abierto*.
  puesto:
    gap: ¿Dónde has ___ mi pasaporte? = Where have you put my passport? (poner)
    answer: puesto
    why: The participle of *poner* changes its vowel and ends in *-to*.
  leido:
    gap: He ___ esa novela dos veces. = I have read that novel twice. (leer)
    answer: leído
    why: After the vowel of *le-*, the ending needs an accent.
  told-nothing:
    order: They haven't told me anything.
    answer: No me han dicho nada.
    wrong: decido
    why: The participle of *decir* is *dicho*.
  not-returned:
    order: Ana hasn't given back the book.
    answer: Ana no ha devuelto el libro.
    wrong: devolvido
    why: The verb *devolver* follows *volver*.
  seen-film:
    translate: Have you seen this film? (to a friend, with haber)
    answer: ¿(/Tú) (/ya) has visto esta película?
    why: The participle of *ver* is *visto*.
  written-book:
    translate: I have written a book. (use haber)
    answer: (/Yo) he escrito un libro.
    why: The participle of *escribir* is *escrito*.
  what-done:
    translate: What have they done? (use haber)
    answer: ¿Qué han hecho? | ¿Qué han hecho (ellos/ellas)?
    why: The words *han hecho* stay together after the question word.
