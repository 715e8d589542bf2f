title: The “passato remoto” in stories
note: |
  Novels, fairy tales and history books tell events in the *passato remoto*, a one-word past for things felt to be cut off from the present. It replaces the *passato prossimo*, while the *imperfetto* still gives the background. You will mostly meet the third person.

  | Verb | He, she | They |
  |---|---|---|
  | *parlare* | *parlò* | *parlarono* |
  | *credere* | *credette* | *credettero* |
  | *partire* | *partì* | *partirono* |
  | *essere* | *fu* | *furono* |
  | *avere* | *ebbe* | *ebbero* |
  | *fare* | *fece* | *fecero* |

  In full, a regular *-are* verb goes *parlai, parlasti, parlò, parlammo, parlaste, parlarono*.

  Many common verbs have a special stem and add *-ro* for "they", like *fece*: *disse* (*dire*), *vide* (*vedere*), *prese* (*prendere*), *scrisse* (*scrivere*), *venne* (*venire*), *visse* (*vivere*) and *nacque* (*nascere*).

  **Watch out:** the accent changes both the person and the tense. *Parlo* is "I speak", while *parlò*, stressed at the end, is "he spoke" or "she spoke".
tip: In northern Italy this tense is almost only written. In Tuscany and much of the south, you will also hear it in ordinary conversation.
vocabulary:
  - re = king (masculine)
  - soldato = soldier
  - guerra = war
  - romanzo = novel
  - capitale = capital city (feminine)
  - morire = to die
  - diventare = to become
  - fondare = to found
examples:
  - <Dante|Dante|subject> <nacque|was born|verb> <a Firenze|at Florence|place> <nel 1265|in the 1265|time>. = Dante was born in Florence in 1265.
  - <Mentre|while|connector> <il re|the king|subject> <dormiva|was sleeping|verb>, <entrò|entered|verb> <un soldato|a soldier|subject>. = While the king was sleeping, a soldier came in.
exercises:
  rome-became:
    choice: Roma ___ la capitale d'Italia nel 1871. = Rome became the capital of Italy in 1871.
    answer: diventò
    wrong: divento | diventerò
    why: An *-are* verb ends in an accented *-ò* in the third person singular.
  greeks-founded:
    choice: I Greci ___ Napoli. = The Greeks founded Naples.
    answer: fondarono
    wrong: fonderanno | fondò
    why: The "they" ending of an *-are* verb is *-arono*.
  which-verb:
    choice: Manzoni ___ un grande romanzo. = Manzoni wrote a great novel.
    answer: scrisse
    wrong: scrivò | scrivette
    why: The verb *scrivere* has the special stem *scriss-*.
  background-rain:
    choice: Quando il re arrivò, ___ da ore. = When the king arrived, it had been raining for hours.
    answer: pioveva
    wrong: piovve | piove
    why: The rain is the background, which stays in the *imperfetto*.
  leonardo-died:
    gap: Leonardo ___ in Francia nel 1519. = Leonardo died in France in 1519. (morire, passato remoto)
    answer: morì
    why: The verb *morire* is regular here and ends in an accented *-ì*.
  was-difficult:
    gap: ___ un anno difficile. = It was a difficult year. (essere, passato remoto)
    answer: Fu
    why: The year is summed up as a finished whole with *fu*, which has no accent.
  lived-happily:
    gap: E ___ felici e contenti. = And they lived happily ever after. (vivere, passato remoto)
    answer: vissero
    why: Add *-ro* to the singular *visse*.
  soldiers-left:
    order: The soldiers left for the war.
    answer: I soldati partirono per la guerra.
    wrong: partì
    why: A plural subject gives an *-ire* verb the ending *-irono*.
  took-and-left:
    order: She took the letter and went out.
    answer: Prese la lettera e uscì.
    wrong: presero
    why: Two events in a row both take the *passato remoto*.
  said-nothing:
    translate: The king said nothing. (use the passato remoto)
    answer: Il re non disse (niente/nulla).
    why: The verb *dire* gives *disse*, with the usual double negative.
  had-three-children:
    translate: They had three sons. (use the passato remoto)
    answer: (/Loro) ebbero (tre/3) (figli/figli maschi).
    why: The verb *avere* gives *ebbe*, and "they" adds *-ro*.
  anna-opened:
    translate: Anna opened the door. (use the passato remoto)
    answer: Anna aprì la porta.
    why: Despite its irregular participle, *aprire* is regular in this tense.
