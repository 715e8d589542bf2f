level: B1
words:
  disponibile:
    adjective: disponibile = available, helpful
    forms: { plural: disponibili }
    example: <Sarebbe|would you be|verb> <disponibile|available|complement> <martedì|Tuesday|time>? = Would you be available on Tuesday?
    lesson: conditional
  sensibile:
    adjective: sensibile = sensitive
    forms: { plural: sensibili }
    note: Sensible is *ragionevole* or *sensato*.
    example: <Penso|I think|verb> <che|that|connector> <sia|he is|verb> <un ragazzo sensibile|a boy sensitive|complement>. = I think he's a sensitive boy.
    lesson: present-subjunctive
  educato:
    adjective: educato = polite, well-mannered
    forms: { feminine: educata, masculine plural: educati, feminine plural: educate }
    note: Educated is *istruito* or *colto*.
    example: <Sarebbe|it would be|verb> <più educato|more polite|complement> <telefonare|to phone|subject>. = It would be more polite to phone.
    lesson: conditional
  orgoglioso:
    adjective: orgoglioso = proud
    forms: { feminine: orgogliosa, masculine plural: orgogliosi, feminine plural: orgogliose }
    example: <Tua nonna|your grandmother|subject> <sarebbe|would be|verb> <orgogliosa di te|proud of you|complement>. = Your grandmother would be proud of you.
    lesson: conditional
  deluso:
    adjective: deluso = disappointed
    forms: { feminine: delusa, masculine plural: delusi, feminine plural: deluse }
    example: <Temo|I fear|verb> <che|that|connector> <siano|they are|verb> <delusi|disappointed|complement>. = I'm afraid they're disappointed.
    lesson: present-subjunctive
  utile:
    adjective: utile = useful
    forms: { plural: utili }
    example: <Spero|I hope|verb> <di essere utile|to be useful|object>. = I hope I can be of use.
    lesson: subjunctive-vs-infinitive
  pericoloso:
    adjective: pericoloso = dangerous
    forms: { feminine: pericolosa, masculine plural: pericolosi, feminine plural: pericolose }
    example: <Vada|go|verb> <piano|slowly|detail>, <la strada|the road|subject> <è|is|verb> <pericolosa|dangerous|complement>. = Go slowly, the road is dangerous.
    lesson: formal-imperative
  gratuito:
    adjective: gratuito = free of charge
    forms: { feminine: gratuita, masculine plural: gratuiti, feminine plural: gratuite }
    example: <Credo|I believe|verb> <che|that|connector> <l'ingresso|the entry|subject> <sia|is|verb> <gratuito|free|complement>. = I think admission is free.
    lesson: present-subjunctive
  sicuro:
    adjective: sicuro = sure, safe
    forms: { feminine: sicura, masculine plural: sicuri, feminine plural: sicure }
    example: <Sei|are you|verb> <sicura|sure|complement> <di voler venire|to want to come|detail>? = Are you sure you want to come?
    lesson: subjunctive-vs-infinitive
  strano:
    adjective: strano = strange
    forms: { feminine: strana, masculine plural: strani, feminine plural: strane }
    example: <È|it is|verb> <strano|strange|complement> <che|that|connector> <non|not|negation> <risponda|she answers|verb>. = It's strange that she isn't answering.
    lesson: present-subjunctive
  purtroppo:
    adverb: purtroppo = unfortunately
    example: <Purtroppo|unfortunately|detail> <non|not|negation> <si accettano|are accepted|verb> <prenotazioni|bookings|subject>. = Unfortunately bookings aren't accepted.
    lesson: impersonal-si
  invece:
    adverb: invece = instead, on the other hand
    example: <Io|I|subject> <invece|instead|connector> <resterei|would stay|verb> <a casa|at home|place>. = I, on the other hand, would stay at home.
    lesson: conditional
  comunque:
    adverb: comunque = anyway
    example: <Comunque|anyway|connector> <te|to you|recipient> <lo|it|object> <confermo|I confirm|verb> <domani|tomorrow|time>. = Anyway, I'll confirm it with you tomorrow.
    lesson: combined-pronouns
  ormai:
    adverb: ormai = by now, by then
    example: <Ormai|by then|time> <avevamo deciso|we had decided|verb>. = By then we had made up our minds.
    lesson: trapassato-prossimo
  volentieri:
    adverb: volentieri = gladly
    example: <Berrei|I would drink|verb> <volentieri|gladly|detail> <un tè|a tea|object>. = I'd love a cup of tea.
    lesson: conditional
  soprattutto:
    adverb: soprattutto = above all, mainly
    example: <Qui|here|place> <si mangia|one eats|verb> <soprattutto|above all|detail> <pesce|fish|object>. = People mainly eat fish here.
    lesson: impersonal-si
  almeno:
    adverb: almeno = at least
    example: <Ne|of them|particle> <ho visti|I have seen|verb> <almeno tre|at least three|object>. = I've seen at least three of them.
    lesson: participle-agreement
  quindi:
    conjunction: quindi = so, therefore
    example: <Avevo perso|I had lost|verb> <le chiavi|the keys|object>, <quindi|so|connector> <ho suonato|I rang|verb>. = I had lost my keys, so I rang the bell.
    lesson: trapassato-prossimo
  sebbene:
    conjunction: sebbene = although
    example: <Sebbene|although|connector> <abbia|she has|verb> <ottant'anni|eighty years|object>, <viaggia|she travels|verb> <ancora|still|time>. = Although she is eighty, she still travels.
    lesson: subjunctive-conjunctions
  entro:
    preposition: entro = by, within
    example: <Ci|to us|recipient> <risponda|answer|verb> <entro venerdì|by Friday|time>. = Please reply to us by Friday.
    lesson: formal-imperative
