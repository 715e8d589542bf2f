title: What would have happened
note: |
  To imagine a different past, take the perfect and put its helping verb into *Konjunktiv II*: *habe* becomes *hätte* and *bin* becomes *wäre*.

  | Real | Unreal |
  |---|---|
  | *Ich habe es gewusst.* | *Ich hätte es gewusst.* |
  | *Ich bin gekommen.* | *Ich wäre gekommen.* |
  | *Ich konnte helfen.* | *Ich hätte helfen können.* |

  **Unlike English**, which pairs "had known" with "would have come", German uses the same form in both halves: *Wenn ich das gewusst hätte, wäre ich gekommen*. You can drop *wenn* and start with the verb: *Hätte ich das gewusst, ...* With *fast*, the form describes a near miss: *Ich hätte fast den Zug verpasst*.

  For "should have" and "could have", use *hätte* and end with two infinitives, the modal last: *Du hättest fragen sollen*. This pattern takes *hätte* even with verbs of movement.

  **Watch out:** don't build "would have" word by word with *würde*. *Hätte* and *wäre* already contain the "would".
tip: When someone dwells on what might have been, Germans tease them with the rhyme *Hätte, hätte, Fahrradkette*, literally "would have, would have, bicycle chain".
vocabulary:
  - fast = almost
  - wissen, gewusst = to know, known
  - die Hilfe = help
  - der Stau = traffic jam
  - rechtzeitig = in time
  - früher = earlier
examples:
  - <Wenn|if|connector> <ich|I|subject> <das|that|object> <gewusst hätte|would have known|verb>, <wäre|would be|verb> <ich|I|subject> <gekommen|come|verb>. = If I had known that, I would have come.
  - <Du|you|subject> <hättest|would have|verb> <mich|me|object> <fragen sollen|been supposed to ask|verb>. = You should have asked me.
exercises:
  would-have-arrived:
    choice: Ohne den Stau ___ wir rechtzeitig angekommen. = Without the traffic jam we would have arrived in time.
    answer: wären
    wrong: hätten | würden
    why: The verb *ankommen* takes *sein*, so "would have" is *wären*.
  if-had-asked:
    choice: Wenn du mich gefragt ___, hätte ich dir geholfen. = If you had asked me, I would have helped you.
    answer: hättest
    wrong: hattest | wärst
    why: You did not ask, so the condition is unreal too and needs the umlaut.
  should-have-called:
    choice: Er hätte uns ___. = He should have called us.
    answer: anrufen sollen
    wrong: angerufen sollen | sollen anrufen
    why: The sentence ends in two infinitives, with the modal last.
  could-have-come:
    choice: Sie ___ früher kommen können. = She could have come earlier.
    answer: hätte
    wrong: wäre | würde
    why: The modal decides the helping verb, so it is *hätte* even with *kommen*.
  almost-forgot:
    gap: Das ___ ich fast vergessen! = I almost forgot that! (but I remembered; use Konjunktiv II)
    answer: hätte
    why: The forgetting did not quite happen, so German treats it as unreal.
  would-have-stayed:
    gap: Ich ___ gern länger geblieben. = I would have liked to stay longer.
    answer: wäre
    why: The perfect is *bin geblieben*, so the unreal form uses *wäre*.
  without-wenn:
    gap: ___ wir das gewusst, hätten wir gewartet. = Had we known that, we would have waited.
    answer: Hätten
    why: Without *wenn*, the unreal helping verb opens the condition.
  what-would-have-done:
    order: What would you have done?
    answer: Was hättest du gemacht?
    wrong: würdest | hattest
    why: The form *hättest* covers "would have", so only the participle follows.
  should-have-reserved:
    order: We should have reserved a table.
    answer: Wir hätten einen Tisch reservieren sollen. | Einen Tisch hätten wir reservieren sollen.
    wrong: reserviert
    why: Where English has the participle "reserved", German has an infinitive before *sollen*.
  would-have-helped:
    translate: I would have helped you. (to one friend)
    answer: Ich hätte dir geholfen. | Dir hätte ich geholfen.
    why: Turn *habe geholfen* into *hätte geholfen*. The object stays dative.
  would-not-have-happened:
    translate: That would not have happened.
    answer: Das wäre nicht (passiert/geschehen).
    why: The verb *passieren* takes *sein*, which becomes *wäre*.
  could-have-waited:
    translate: He could have waited. (but he didn't)
    answer: Er hätte warten können.
    why: A missed possibility is *hätte* with the infinitive and then *können*.
