title: I wish and if only
note: |
  English switches from "I hope" to "I wish" when something is out of reach. Spanish keeps *ojalá* and lets the tense of the subjunctive show both the time and the odds.

  | Example | English | Outlook |
  |---|---|---|
  | *Ojalá venga.* | I hope she comes. | still possible |
  | *Ojalá haya venido.* | I hope she has come. | past, not yet known |
  | *Ojalá viniera.* | I wish she would come. | unlikely or untrue now |
  | *Ojalá hubiera venido.* | I wish she had come. | past, too late |

  The last two use the same tenses as unreal conditions with *si*. You may add *que* after *ojalá* with no change of meaning.

  Unlike *querer* and *esperar*, *ojalá* never takes an infinitive, even when the wish is about yourself: *Ojalá pudiera ir*, "I wish I could go".

  **Watch out:** the "would" and "could" of English wishes are not conditionals in Spanish. "I wish it would stop raining" is *Ojalá dejara de llover*, never *ojalá dejaría*.
vocabulary:
  - durar = to last
  - la guitarra = the guitar
  - la cámara = the camera
  - callarse = to be quiet
  - hacer caso = to take notice, to listen
examples:
  - <Ojalá|if only|expression> <las vacaciones|the holidays|subject> <duraran|lasted|verb> <más|more|detail>. = I wish the holidays lasted longer.
  - <Ojalá|if only|expression> <te|to you|recipient> <hubiera hecho caso|I had paid heed|verb>. = I wish I had listened to you.
exercises:
  knew-guitar:
    choice: Ojalá ___ tocar la guitarra. = I wish I knew how to play the guitar.
    answer: supiera
    wrong: sabía | sabría
    why: You do not know how, so the wish takes the imperfect subjunctive.
  brought-camera:
    choice: Ojalá ___ la cámara, pero la dejé en casa. = I wish I had brought the camera, but I left it at home.
    answer: hubiera traído
    wrong: haya traído | traiga
    why: You know that it is too late, so use the pluperfect subjunctive.
  still-possible:
    choice: Your friend took an exam this morning and has no result yet. What do you say?
    answer: Ojalá hayas aprobado.
    wrong: Ojalá hubieras aprobado. | Ojalá aprobaste.
    why: The outcome is unknown; *hubieras aprobado* would imply that your friend failed.
  be-quiet:
    choice: Ojalá los vecinos se ___. = I wish the neighbours would be quiet.
    answer: callaran
    wrong: callarían | callarán
    why: The "would" of a wish is the imperfect subjunctive, not the conditional.
  lived-closer:
    gap: Ojalá nosotros ___ más cerca. = I wish we lived closer. (vivir)
    answer: viviéramos | viviésemos
    why: The wish goes against the present facts.
  not-sold:
    gap: Ojalá mis padres no ___ vendido la casa. = I wish my parents hadn't sold the house.
    answer: hubieran | hubiesen
    why: They did sell it, so this is a regret about the past.
  sunny-tomorrow:
    gap: Ojalá ___ sol mañana. = I hope it is sunny tomorrow. (hacer)
    answer: haga
    why: Tomorrow's weather is still open, so use the present subjunctive.
  met-earlier:
    order: I wish I had met you earlier.
    answer: Ojalá te hubiera conocido antes.
    wrong: habría
    why: A regret takes *hubiera*, with the pronoun in front.
  not-have-work:
    order: I wish I didn't have to work.
    answer: Ojalá no tuviera que trabajar.
    wrong: tenía
    why: You do have to work, so the wish uses *tuviera*.
  were-here:
    translate: I wish you were here. (to a friend, with ojalá)
    answer: Ojalá (/que) (/tú) (estuvieras/estuvieses) (aquí/acá).
    why: The friend is not here now, so *estar* is in the imperfect subjunctive.
  could-go:
    translate: I wish I could go. (use ojalá)
    answer: Ojalá (/que) (/yo) (pudiera/pudiese) ir.
    why: In a wish, "could" is *pudiera*, not *podría*.
  studied-more:
    translate: I wish I had studied more. (use ojalá)
    answer: Ojalá (/que) (/yo) (hubiera/hubiese) estudiado más.
    why: The chance has passed, so use *hubiera* with the participle.
