title: Imagining with “wäre”, “hätte” and “würde”
note: |
  The *Konjunktiv II* forms that make requests polite also describe what is not real: *Wenn ich Zeit hätte, würde ich mitkommen*, "If I had time, I would come along".

  Most verbs use *würde* with an infinitive. A few common ones have a form of their own, made from the simple past plus an umlaut, and ending in *-e*.

  | Real past | Unreal present |
  |---|---|
  | *war* | *wäre* |
  | *hatte* | *hätte* |
  | *konnte* | *könnte* |
  | *musste* | *müsste* |
  | *wusste* | *wüsste* |
  | *es gab* | *es gäbe* |

  **Unlike English**, German uses these forms in both halves of the sentence, and *würde* is fine after *wenn*: *Wenn du hier wohnen würdest, könnten wir uns oft sehen*.

  They also express wishes and advice: *Wenn ich nur mehr Zeit hätte!* and *An deiner Stelle würde ich warten*, "If I were you, I would wait".

  **Watch out:** English "if I had" looks like a past tense. Don't copy it with *hatte*, which describes something that really happened.
vocabulary:
  - reich = rich
  - reisen = to travel
  - nur = only
  - an deiner Stelle = in your position
  - die Antwort = answer
  - das Meer = sea
examples:
  - <Wenn|if|connector> <ich|I|subject> <Zeit|time|object> <hätte|would have|verb>, <würde|would|verb> <ich|I|subject> <mitkommen|come along|verb>. = If I had time, I would come along.
  - <An deiner Stelle|in your position|detail> <würde|would|verb> <ich|I|subject> <warten|wait|verb>. = If I were you, I would wait.
exercises:
  if-had-money:
    choice: Wenn ich mehr Geld ___, würde ich reisen. = If I had more money, I would travel.
    answer: hätte
    wrong: hatte | wäre
    why: The money is imagined rather than past, so the form has an umlaut.
  if-were-rich:
    choice: Wenn wir reich ___, hätten wir ein Haus am Meer. = If we were rich, we would have a house by the sea.
    answer: wären
    wrong: waren | sind
    why: We are not rich, so the condition needs the unreal form of *sein*.
  would-buy:
    choice: Wenn das Auto billiger wäre, ___ es kaufen. = If the car were cheaper, I would buy it.
    answer: würde ich
    wrong: ich würde | wurde ich
    why: The main verb follows the comma, and it needs its umlaut to mean "would".
  if-knew:
    choice: Wenn ich die Antwort ___, würde ich sie dir sagen. = If I knew the answer, I would tell you.
    answer: wüsste
    wrong: wusste | weiß
    why: An umlaut turns the real past *wusste* into the unreal *wüsste*.
  not-have-to-work:
    gap: Ich würde mitkommen, wenn ich nicht arbeiten ___. = I would come along if I didn't have to work.
    answer: müsste
    why: Modals use their own unreal form rather than *würde*.
  what-would-you-do:
    gap: Was ___ du an meiner Stelle machen? = What would you do in my position?
    answer: würdest
    why: An ordinary verb such as *machen* uses *würde*, with *-st* for *du*.
  if-there-were:
    gap: Es wäre schön, wenn es hier einen Park ___. = It would be nice if there were a park here. (geben)
    answer: gäbe | geben würde
    why: The unreal form of *es gibt* is built from *gab*, with an umlaut and *-e*.
  if-could-help:
    order: If Paul could, he would help us. (begin with "if")
    answer: Wenn Paul könnte, würde er uns helfen. | Wenn er könnte, würde Paul uns helfen. | Wenn er könnte, würde uns Paul helfen.
    wrong: konnte
    why: Both halves are unreal, and their conjugated verbs meet at the comma.
  in-your-position:
    order: In your position I would take the train.
    answer: An deiner Stelle würde ich den Zug nehmen. | Ich würde an deiner Stelle den Zug nehmen. | Ich an deiner Stelle würde den Zug nehmen.
    why: The phrase *an deiner Stelle* is one element, so *würde* follows it.
  if-time-would-come:
    translate: If I had time, I would come.
    answer: Wenn ich Zeit hätte, (würde ich kommen/käme ich/dann würde ich kommen). | Ich (würde kommen/käme), wenn ich Zeit hätte. | Hätte ich Zeit, (würde ich kommen/käme ich).
    why: The verb *haben* has its own form *hätte*, while *kommen* can use *würde*.
  nice-if-here:
    translate: It would be nice if you were here. (to one friend)
    answer: Es wäre (schön/nett/toll), wenn du (hier/da) (wärst/wärest). | Wenn du hier (wärst/wärest), wäre es schön.
    why: Both "would be" and "were" are unreal, so both are forms of *wäre*.
  would-buy-house:
    translate: We would buy a house.
    answer: Wir würden ein Haus kaufen. | Wir würden uns ein Haus kaufen.
    why: Regular *kaufen* uses *würden*, with the infinitive at the end.
