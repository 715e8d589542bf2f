title: Polite commands with “usted”
note: |
  For a polite command, take the *yo* form of the present, drop the *-o* and add the "opposite" vowel: *-e* for *-ar* verbs and *-a* for the others. For a group, friends or strangers, add *-n*.

  | Yo form | Usted | Ustedes |
  |---|---|---|
  | *hablo* | *hable* | *hablen* |
  | *como* | *coma* | *coman* |
  | *cierro* | *cierre* | *cierren* |
  | *vengo* | *venga* | *vengan* |

  Starting from *yo* brings along any irregularity: *haga, diga, ponga, siga*. Spelling keeps the sound, so *pagar* gives *pague* and *buscar* gives *busque*. Three to memorise are *vaya* (go), *sea* (be) and *dé* (give).

  For "don't", simply add *no*: *No fume aquí*.

  **Watch out:** pronouns join the end of a positive command but stand before a negative one. Compare *Siéntese*, "Sit down", with *No se preocupe*, "Don't worry".
tip: Doors in Mexico are marked with polite commands. *Empuje* means "push" and *jale* means "pull".
vocabulary:
  - firmar = to sign
  - preocuparse = to worry
  - derecho = straight ahead
  - la esquina = the corner
  - hasta = until, as far as
  - tocar = to touch
  - señora = madam
examples:
  - <Siga|continue|verb> <derecho|straight|detail> <hasta la esquina|as far as the corner|place>. = Go straight on to the corner.
  - <No|not|negation> <se preocupe|worry yourself|verb>, <señora|madam|expression>. = Don't worry, madam.
exercises:
  firme:
    choice: Señor, ___ aquí, por favor. = Sir, sign here, please. (usted)
    answer: firme
    wrong: firma | firmo
    why: An *-ar* verb switches to *-e* for a polite command.
  venga:
    choice: ___ usted mañana. = Come tomorrow.
    answer: Venga
    wrong: Vena | Ven
    why: The command is built on *vengo*, so it keeps the *g*.
  abran:
    choice: Niños, ___ sus libros. = Children, open your books.
    answer: abran
    wrong: abren | abra
    why: An *-ir* verb switches to *-a*, and a group adds *-n*.
  dont-worry:
    choice: Don't worry. (polite)
    answer: No se preocupe.
    wrong: No preocúpese. | No se preocupa.
    why: In a negative command, *se* stands before the verb, which ends in *-e*.
  vaya:
    gap: ___ al hospital, señora. = Go to the hospital, madam. (ir)
    answer: Vaya | Váyase
    why: The polite command of *ir* is irregular.
  pague:
    gap: ___ en efectivo, por favor. = Pay in cash, please. (pagar, usted)
    answer: Pague
    why: A *u* keeps the *g* hard before *-e*.
  toquen:
    gap: No ___ las fotos. = Don't touch the photos. (tocar, ustedes)
    answer: toquen
    why: The *c* is written *qu* before the ending *-en*.
  bring-bill:
    order: Bring us the bill, please.
    answer: Tráiganos la cuenta por favor. | Por favor tráiganos la cuenta.
    wrong: Traiga
    why: The command comes from *traigo*, with *nos* attached to its end.
  dont-close:
    order: Don't close the door. (polite)
    answer: No cierre la puerta.
    wrong: cierra
    why: The verb keeps the *ie* of *cierro* and ends in *-e*.
  speak-slowly:
    translate: Speak more slowly. (polite, to one person)
    answer: Hable (/usted) más (despacio/lento/lentamente).
    why: The verb *hablar* switches its vowel to *-e*.
  sit-down:
    translate: Sit down. (polite, to one person)
    answer: Siéntese (/usted). | Tome asiento.
    why: The pronoun *se* joins *siente*, which then needs an accent.
  wait-here:
    translate: Wait here. (to a group)
    answer: (Esperen/Espérense/Esperad) (aquí/acá).
    why: For *ustedes*, add *-n* to the polite command *espere*.
