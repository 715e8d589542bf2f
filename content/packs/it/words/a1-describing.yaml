level: A1
words:
  grande:
    adjective: grande = big, great
    forms: { plural: grandi }
    example: <Queste scarpe|these shoes|subject> <sono|are|verb> <troppo grandi|too big|complement>. = These shoes are too big.
    lesson: quantities
  piccolo:
    adjective: piccolo = small
    forms: { feminine: piccola, masculine plural: piccoli, feminine plural: piccole }
    example: <La cucina|the kitchen|subject> <è|is|verb> <piccola|small|complement>. = The kitchen is small.
    lesson: adjective-agreement
  bello:
    adjective: bello = beautiful, nice
    forms: { feminine: bella, masculine plural: belli, feminine plural: belle }
    note: Before a noun it changes like *quello*, as in *un bel libro* and *bei fiori*.
    example: <È|it is|verb> <una bella giornata|a beautiful day|complement>. = It's a lovely day.
    lesson: adjective-agreement
  brutto:
    adjective: brutto = ugly, bad
    forms: { feminine: brutta, masculine plural: brutti, feminine plural: brutte }
    example: <Non|not|negation> <è|it is|verb> <una brutta idea|a bad idea|complement>. = It's not a bad idea.
    lesson: negation-and-questions
  buono:
    adjective: buono = good, tasty
    forms: { feminine: buona, masculine plural: buoni, feminine plural: buone }
    example: <Questi biscotti|these biscuits|subject> <sono|are|verb> <buoni|good|complement>. = These biscuits are good.
    lesson: demonstratives
  nuovo:
    adjective: nuovo = new
    forms: { feminine: nuova, masculine plural: nuovi, feminine plural: nuove }
    example: <Ho|I have|verb> <una bicicletta nuova|a bicycle new|object>. = I have a new bike.
    lesson: avere
  vecchio:
    adjective: vecchio = old
    forms: { feminine: vecchia, masculine plural: vecchi, feminine plural: vecchie }
    example: <La mia macchina|the my car|subject> <è|is|verb> <vecchia|old|complement>. = My car is old.
    lesson: possessives
  giovane:
    adjective: giovane = young
    forms: { plural: giovani }
    example: <I tuoi genitori|the your parents|subject> <sono|are|verb> <giovani|young|complement>. = Your parents are young.
    lesson: possessives
  caldo:
    adjective: caldo = hot, warm
    forms: { feminine: calda, masculine plural: caldi, feminine plural: calde }
    note: It sounds like "cold" but means the opposite. A tap marked C is the hot one.
    example: <Non|not|negation> <c'è|there is|verb> <acqua calda|water hot|subject>. = There's no hot water.
    lesson: there-is-and-numbers
  freddo:
    adjective: freddo = cold
    forms: { feminine: fredda, masculine plural: freddi, feminine plural: fredde }
    example: <La zuppa|the soup|subject> <è|is|verb> <fredda|cold|complement>. = The soup is cold.
    lesson: adjective-agreement
  caro:
    adjective: caro = expensive, dear
    forms: { feminine: cara, masculine plural: cari, feminine plural: care }
    example: <Milano|Milan|subject> <è|is|verb> <una città cara|a city expensive|complement>. = Milan is an expensive city.
    lesson: adjective-agreement
  facile:
    adjective: facile = easy
    forms: { plural: facili }
    example: <Questa ricetta|this recipe|subject> <è|is|verb> <facile|easy|complement>. = This recipe is easy.
    lesson: demonstratives
  difficile:
    adjective: difficile = difficult
    forms: { plural: difficili }
    example: <Sono|they are|verb> <domande difficili|questions difficult|complement>. = They are difficult questions.
    lesson: adjective-agreement
  stanco:
    adjective: stanco = tired
    forms: { feminine: stanca, masculine plural: stanchi, feminine plural: stanche }
    example: <Siete|are you|verb> <stanchi|tired|complement>? = Are you tired?
    lesson: negation-and-questions
  felice:
    adjective: felice = happy
    forms: { plural: felici }
    example: <Siamo|we are|verb> <molto felici|very happy|complement> <qui|here|place>. = We're very happy here.
    lesson: adjective-agreement
  simpatico:
    adjective: simpatico = likeable, nice
    forms: { feminine: simpatica, masculine plural: simpatici, feminine plural: simpatiche }
    note: It does not mean "sympathetic", which is *comprensivo*.
    example: <La tua amica|the your friend|subject> <è|is|verb> <simpatica|likeable|complement>. = Your friend is nice.
    lesson: possessives
  rosso:
    adjective: rosso = red
    forms: { feminine: rossa, masculine plural: rossi, feminine plural: rosse }
    example: <Il semaforo|the traffic light|subject> <è|is|verb> <rosso|red|complement>. = The traffic light is red.
    lesson: adjective-agreement
  bianco:
    adjective: bianco = white
    forms: { feminine: bianca, masculine plural: bianchi, feminine plural: bianche }
    example: <Cerco|I seek|verb> <una camicia bianca|a shirt white|object>. = I'm looking for a white shirt.
    lesson: present-are
  nero:
    adjective: nero = black
    forms: { feminine: nera, masculine plural: neri, feminine plural: nere }
    example: <Anna|Anna|subject> <ha|has|verb> <i capelli neri|the hair black|object>. = Anna has black hair.
    lesson: avere
  verde:
    adjective: verde = green
    forms: { plural: verdi }
    example: <Mi|to me|recipient> <piacciono|are pleasing|verb> <le olive verdi|the olives green|subject>. = I like green olives.
    lesson: piacere
  alto:
    adjective: alto = tall, high
    forms: { feminine: alta, masculine plural: alti, feminine plural: alte }
    example: <Quella torre|that tower|subject> <è|is|verb> <molto alta|very tall|complement>. = That tower is very tall.
    lesson: demonstratives
  lungo:
    adjective: lungo = long
    forms: { feminine: lunga, masculine plural: lunghi, feminine plural: lunghe }
    example: <È|it is|verb> <una storia lunga|a story long|complement>. = It's a long story.
    lesson: adjective-agreement
  chiuso:
    adjective: chiuso = closed
    forms: { feminine: chiusa, masculine plural: chiusi, feminine plural: chiuse }
    example: <Il lunedì|the Monday|time> <il museo|the museum|subject> <è|is|verb> <chiuso|closed|complement>. = The museum is closed on Mondays.
    lesson: telling-time
  libero:
    adjective: libero = free, available
    forms: { feminine: libera, masculine plural: liberi, feminine plural: libere }
    note: Free of charge is *gratis* or *gratuito*.
    example: <Siete|are you|verb> <liberi|free|complement> <domenica|Sunday|time>? = Are you free on Sunday?
    lesson: telling-time
  pronto:
    adjective: pronto = ready
    forms: { feminine: pronta, masculine plural: pronti, feminine plural: pronte }
    example: <La camera|the room|subject> <non|not|negation> <è|is|verb> <pronta|ready|complement>. = The room isn't ready.
    lesson: negation-and-questions
  italiano:
    adjective: italiano = Italian
    forms: { feminine: italiana, masculine plural: italiani, feminine plural: italiane }
    example: <Ascolto|I listen to|verb> <musica italiana|music Italian|object>. = I listen to Italian music.
    lesson: present-are
