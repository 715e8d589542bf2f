title: Polite requests and advice
note: |
  English softens "can" to "could" and "will" to "would". German does the same with a set of forms called *Konjunktiv II*. You already know one of them, *möchte*.

  | Form | Meaning | Example |
  |---|---|---|
  | *könnte* | could | *Könnten Sie mir helfen?* |
  | *würde* | would | *Würdest du bitte warten?* |
  | *hätte* | would have | *Ich hätte gern einen Tee.* |
  | *wäre* | would be | *Das wäre nett.* |
  | *sollte* | should | *Du solltest schlafen.* |

  They all take the endings of *möchte*: *ich könnte, du könntest, er könnte, wir könnten, ihr könntet, sie könnten*. After *könnte*, *würde* and *sollte*, the infinitive goes to the end.

  Besides *ich möchte*, there are two common ways to say "I would like". Use *ich hätte gern* with a thing, and *ich würde gern* with an action: *Ich würde gern mitkommen*.

  **Watch out:** English "could" is both past and polite, but German separates the two with an umlaut. *Konnten Sie?* asks "Were you able to?", while *Könnten Sie?* makes a request.
tip: To tip in a restaurant, tell the server the total that you want to pay as you hand over the money, rounding up by five to ten per cent. Leaving coins on the table is less usual.
vocabulary:
  - die Rechnung = bill
  - das Fenster = window
  - öffnen = to open
  - wiederholen = to repeat
  - der Arzt = doctor
  - möglich = possible
examples:
  - <Könnten|could|verb> <Sie|you|subject> <das|that|object> <bitte|please|expression> <wiederholen|repeat|verb>? = Could you repeat that, please?
  - <Du|you|subject> <solltest|should|verb> <zum Arzt|to the doctor|place> <gehen|go|verb>. = You should go to the doctor.
exercises:
  open-window:
    choice: ___ Sie bitte das Fenster öffnen? = Could you open the window, please?
    answer: Könnten
    wrong: Konnten | Könntest
    why: A request needs the umlaut, and *Sie* needs the ending *-en*.
  like-the-bill:
    choice: Ich ___ gern die Rechnung. = I would like the bill.
    answer: hätte
    wrong: hatte | wäre
    why: Asking for a thing is *hätte gern*, literally "would gladly have".
  would-be-lovely:
    choice: Das ___ schön. = That would be lovely.
    answer: wäre
    wrong: war | würde
    why: The single word *wäre* means "would be".
  like-to-dance:
    choice: Wir ___ gern tanzen. = We would like to dance.
    answer: würden
    wrong: hätten | wären
    why: A wish to do something uses *würden gern* with an infinitive.
  should-sleep:
    gap: Du ___ mehr schlafen. = You should sleep more.
    answer: solltest | müsstest
    why: Advice uses *sollte*, with *-st* for *du* and no umlaut.
  would-have-time:
    gap: ___ du morgen Zeit? = Would you have time tomorrow?
    answer: Hättest
    why: The single word *hättest* means "would have" for *du*.
  we-could-go:
    gap: Wir ___ ins Kino gehen. = We could go to the cinema. (a suggestion)
    answer: könnten
    why: A suggestion is not about the past, so the form has an umlaut.
  would-you-help:
    order: Would you help me?
    answer: Würdest du mir helfen?
    wrong: hilfst
    why: Only *würdest* is conjugated, and *helfen* goes last as an infinitive.
  should-reserve:
    order: We should reserve a table.
    answer: Wir sollten einen Tisch reservieren. | Einen Tisch sollten wir reservieren.
    why: Like any modal, *sollten* puts the object before the final infinitive.
  like-a-tea:
    translate: I would like a tea. (use hätte)
    answer: Ich hätte (gern/gerne) einen Tee.
    why: The wish needs *gern* as well as *hätte*, and the tea is accusative.
  could-you-wait:
    translate: Could you wait here? (polite)
    answer: Könnten Sie hier warten? | Könnten Sie (bitte hier/hier bitte) warten? | (Könnten/Würden) Sie hier warten, bitte? | Würden Sie (hier/bitte hier/hier bitte) warten?
    why: The softened modal opens the request and the infinitive ends it.
  would-be-possible:
    translate: Would that be possible?
    answer: Wäre (das/es) möglich? | Ginge das? | Würde das (möglich sein/gehen)?
    why: The form *wäre* covers both "would" and "be".
