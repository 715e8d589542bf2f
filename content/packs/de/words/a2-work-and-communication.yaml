level: A2
words:
  kollege:
    noun: Kollege = colleague
    gender: m
    article: der
    forms: { plural: Kollegen, feminine: Kollegin }
    note: It adds *-n* in every case but the nominative singular, as in *mit dem Kollegen*.
    example: <Der neue Kollege|the new colleague|subject> <kommt|comes|verb> <aus Graz|from Graz|place>. = The new colleague comes from Graz.
    lesson: adjectives-after-der
  chef:
    noun: Chef = boss
    gender: m
    article: der
    forms: { plural: Chefs, feminine: Chefin }
    note: A chef in a kitchen is a *Koch*.
    example: <Hast|have|verb> <du|you|subject> <dem Chef|to the boss|recipient> <schon|already|time> <geantwortet|answered|verb>? = Have you replied to the boss yet?
    lesson: dative-verbs
  buero:
    noun: Büro = office
    gender: n
    article: das
    forms: { plural: Büros }
    example: <Morgen|tomorrow|time> <gehe|go|verb> <ich|I|subject> <ins Büro|into the office|place>. = Tomorrow I'm going to the office.
    lesson: two-way-prepositions
  firma:
    noun: Firma = company, firm
    gender: f
    article: die
    forms: { plural: Firmen }
    example: <Sie|she|subject> <arbeitet|works|verb> <bei einer kleinen Firma|at a small company|place>. = She works for a small company.
    lesson: adjectives-after-ein
  feierabend:
    noun: Feierabend = end of the working day
    gender: m
    article: der
    forms: { plural: Feierabende }
    example: <Ich|I|subject> <würde|would|verb> <gern|gladly|detail> <früher|earlier|time> <Feierabend|end of work|object> <machen|make|verb>. = I'd like to finish work earlier.
    lesson: polite-requests
  pruefung:
    noun: Prüfung = exam
    gender: f
    article: die
    forms: { plural: Prüfungen }
    example: <Ich|I|subject> <habe|have|verb> <die Prüfung|the exam|object> <bestanden|passed|verb>! = I passed the exam!
    lesson: participles-with-prefixes
  fehler:
    noun: Fehler = mistake
    gender: m
    article: der
    forms: { plural: Fehler }
    example: <Das|that|subject> <war|was|verb> <ein dummer Fehler|a stupid mistake|complement>. = That was a stupid mistake.
    lesson: adjectives-after-ein
  nachricht:
    noun: Nachricht = message, piece of news
    gender: f
    article: die
    forms: { plural: Nachrichten }
    example: <Schick|send|verb> <ihr|to her|recipient> <eine Nachricht|a message|object>! = Send her a message!
    lesson: dative-objects
  wissen:
    verb: wissen = to know (a fact)
    forms: { he/she: weiß, past: wusste, perfect: hat gewusst }
    example: <Ich|I|subject> <weiß|know|verb> <nicht|not|negation>, <wie|how|question> <er|he|subject> <heißt|is called|verb>. = I don't know what his name is.
    lesson: indirect-questions
  glauben:
    verb: glauben = to believe, to think
    forms: { he/she: glaubt, perfect: hat geglaubt }
    example: <Ich|I|subject> <glaube|believe|verb> <dir|to you|recipient>. = I believe you.
    lesson: dative-verbs
  erklaeren:
    verb: erklären = to explain
    forms: { he/she: erklärt, perfect: hat erklärt }
    example: <Ich|I|subject> <erkläre|explain|verb> <es|it|object> <dir|to you|recipient> <später|later|time>. = I'll explain it to you later.
    lesson: dative-objects
  erzaehlen:
    verb: erzählen = to tell, to recount
    forms: { he/she: erzählt, perfect: hat erzählt }
    example: <Erzähl|tell|verb> <mir|to me|recipient>, <was|what|question> <passiert ist|has happened|verb>! = Tell me what happened!
    lesson: indirect-questions
  vergessen:
    verb: vergessen = to forget
    forms: { he/she: vergisst, perfect: hat vergessen }
    example: <Ich|I|subject> <habe|have|verb> <mein Passwort|my password|object> <vergessen|forgotten|verb>. = I've forgotten my password.
    lesson: participles-with-prefixes
  verdienen:
    verb: verdienen = to earn, to deserve
    forms: { he/she: verdient, perfect: hat verdient }
    example: <Sie|she|subject> <verdient|earns|verb> <mehr|more|object> <als ihr Bruder|than her brother|detail>. = She earns more than her brother.
    lesson: comparison
  treffen:
    verb: treffen = to meet
    forms: { he/she: trifft, perfect: hat getroffen }
    note: Meeting someone for the first time is *kennenlernen*.
    example: <Das Team|the team|subject> <trifft|meets|verb> <sich|itself|object> <jeden Montag|every Monday|time>. = The team meets every Monday.
    lesson: reflexive-verbs
  unterschreiben:
    verb: unterschreiben = to sign
    forms: { he/she: unterschreibt, perfect: hat unterschrieben }
    example: <Würden|would|verb> <Sie|you|subject> <bitte|please|expression> <hier|here|place> <unterschreiben|sign|verb>? = Would you sign here, please?
    lesson: polite-requests
  schwierig:
    adjective: schwierig = difficult
    forms: { comparative: schwieriger, superlative: am schwierigsten }
    example: <Der Anfang|the beginning|subject> <ist|is|verb> <am schwierigsten|most difficult|complement>. = The beginning is the hardest part.
    lesson: comparison
  langweilig:
    adjective: langweilig = boring
    forms: { comparative: langweiliger, superlative: am langweiligsten }
    note: To say that you are bored, use *mir ist langweilig*. With *ich bin* you call yourself boring.
    example: <Den Kindern|to the children|recipient> <ist|is|verb> <langweilig|boring|complement>. = The children are bored.
    lesson: dative-verbs
  moeglich:
    adjective: möglich = possible
    example: <Wäre|would be|verb> <ein Termin am Freitag|an appointment on Friday|subject> <möglich|possible|complement>? = Would an appointment on Friday be possible?
    lesson: polite-requests
  fertig:
    adjective: fertig = finished, ready
    example: <Ruf|call|verb> <an|up|verb>, <wenn|when|connector> <du|you|subject> <fertig|finished|complement> <bist|are|verb>! = Call when you've finished!
    lesson: wenn-and-als
  eigentlich:
    adverb: eigentlich = actually, really
    example: <Eigentlich|actually|detail> <wollte|wanted|verb> <ich|I|subject> <heute|today|time> <lernen|to study|verb>. = I actually meant to study today.
    lesson: war-hatte-konnte
  weil:
    conjunction: weil = because
    example: <Ich|I|subject> <schreibe|write|verb> <Ihnen|to you|recipient>, <weil|because|connector> <ich|I|subject> <eine Frage|a question|object> <habe|have|verb>. = I'm writing to you because I have a question.
    lesson: weil-and-dass
  ob:
    conjunction: ob = whether, if
    example: <Frag|ask|verb> <sie|her|object>, <ob|whether|connector> <sie|she|subject> <Hilfe|help|object> <braucht|needs|verb>! = Ask her if she needs help!
    lesson: indirect-questions
