title: Telling a friend not to
note: |
  To tell a friend **not** to do something, use *no* with the *tú* form of the present subjunctive. It looks quite different from the positive command.

  | Do | Don't |
  |---|---|
  | *habla* | *no hables* |
  | *come* | *no comas* |
  | *haz* | *no hagas* |
  | *di* | *no digas* |
  | *ve* | *no vayas* |
  | *sé* | *no seas* |

  The eight short commands such as *haz*, *pon* and *ven* exist only in the positive. In the negative, every verb simply follows its subjunctive. *Nunca* works in the same way as *no*: *Nunca digas eso*.

  Polite and plural commands already use the subjunctive, so for them nothing changes but the *no*: *hable, no hable*.

  **Watch out:** pronouns move. They are attached to a positive command, but they stand as separate words between *no* and a negative one. Compare *Dímelo* with *No me lo digas*, and *Siéntate* with *No te sientes*.
vocabulary:
  - enojarse = to get angry
  - tirar = to throw, to throw away
  - la basura = the rubbish
  - el suelo = the floor, the ground
  - mentir = to lie (e to ie)
  - impaciente = impatient
examples:
  - <No|not|negation> <olvides|forget|verb> <tu pasaporte|your passport|object>. = Don't forget your passport.
  - <No|not|negation> <se|to her|recipient> <lo|it|object> <digas|tell|verb> <a Ana|to Ana|recipient>. = Don't tell Ana.
exercises:
  dont-run:
    choice: No ___ en la calle. = Don't run in the street. (to a child)
    answer: corras
    wrong: corre | corres
    why: A negative command uses the subjunctive, so an *-er* verb ends in *-as*.
  dont-put:
    choice: No ___ la mochila en el suelo. = Don't put the backpack on the floor.
    answer: pongas
    wrong: pon | pones
    why: The short form *pon* is only positive; the negative comes from *pongo*.
  dont-get-angry:
    choice: Don't get angry. (to a friend)
    answer: No te enojes.
    wrong: No enójate. | No enójeste.
    why: The pronoun stands between *no* and the subjunctive.
  dont-be:
    choice: No ___ impaciente. = Don't be impatient.
    answer: seas
    wrong: sé | eres
    why: The negative command of *ser* is its subjunctive, *seas*.
  dont-throw:
    gap: No ___ basura aquí. = Don't drop litter here. (tirar, to a friend)
    answer: tires
    why: An *-ar* verb ends in *-es* in a negative command.
  dont-touch:
    gap: No ___ eso. = Don't touch that. (tocar, to a friend)
    answer: toques
    why: The *c* of *tocar* is written *qu* before *-es*.
  dont-leave:
    gap: No te ___ todavía. = Don't leave yet. (irse)
    answer: vayas
    why: The verb *ir* uses its irregular subjunctive, with *te* in front.
  dont-give-him:
    order: Don't give it to him.
    answer: No se lo des.
    wrong: da
    why: Both pronouns go before the subjunctive *des*.
  never-lie:
    order: Never lie to me.
    answer: Nunca me mientas.
    wrong: mientes
    why: The word *nunca* makes the command negative, so it needs the subjunctive.
  dont-worry:
    translate: Don't worry. (to a friend)
    answer: No te (preocupes/apures).
    why: Put *te* before the verb and switch the ending to *-es*.
  dont-do-it:
    translate: Don't do it. (to a friend)
    answer: No (lo/la) hagas.
    why: Positive *hazlo* comes apart into *lo* and the subjunctive *hagas*.
  dont-open:
    translate: Don't open the door. (to a friend)
    answer: No abras la puerta.
    why: An *-ir* verb takes *-as* after *no*.
