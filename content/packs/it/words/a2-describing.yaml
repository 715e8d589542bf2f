level: A2
words:
  veloce:
    adjective: veloce = fast
    forms: { plural: veloci }
    example: <Qual|which|question> <è|is|verb> <la strada più veloce|the road most fast|subject>? = Which is the quickest way?
    lesson: comparatives
  lento:
    adjective: lento = slow
    forms: { feminine: lenta, masculine plural: lenti, feminine plural: lente }
    example: <Il servizio|the service|subject> <era|was|verb> <un po' lento|a bit slow|complement>. = The service was a bit slow.
    lesson: imperfetto
  pieno:
    adjective: pieno = full
    forms: { feminine: piena, masculine plural: pieni, feminine plural: piene }
    example: <La piazza|the square|subject> <era|was|verb> <piena di gente|full of people|complement>. = The square was full of people.
    lesson: imperfetto
  vuoto:
    adjective: vuoto = empty
    forms: { feminine: vuota, masculine plural: vuoti, feminine plural: vuote }
    example: <Quella casa|that house|subject> <è|is|verb> <vuota|empty|complement> <da anni|since years|time>. = That house has been empty for years.
    lesson: da-with-present
  pulito:
    adjective: pulito = clean
    forms: { feminine: pulita, masculine plural: puliti, feminine plural: pulite }
    example: <Vi|to you|recipient> <porto|I bring|verb> <degli asciugamani puliti|some towels clean|object>. = I'll bring you some clean towels.
    lesson: indirect-object-pronouns
  sporco:
    adjective: sporco = dirty
    forms: { feminine: sporca, masculine plural: sporchi, feminine plural: sporche }
    example: <Non|not|negation> <entrare|to enter|verb> <con le scarpe sporche|with the shoes dirty|detail>! = Don't come in with dirty shoes!
    lesson: imperative
  comodo:
    adjective: comodo = comfortable, convenient
    forms: { feminine: comoda, masculine plural: comodi, feminine plural: comode }
    example: <Il divano|the sofa|subject> <è|is|verb> <più comodo|more comfortable|complement> <del letto|than the bed|detail>. = The sofa is more comfortable than the bed.
    lesson: comparatives
  pesante:
    adjective: pesante = heavy
    forms: { plural: pesanti }
    example: <La tua borsa|your bag|subject> <è|is|verb> <più pesante|more heavy|complement> <della mia|than mine|detail>. = Your bag is heavier than mine.
    lesson: comparatives
  largo:
    adjective: largo = wide, loose
    forms: { feminine: larga, masculine plural: larghi, feminine plural: larghe }
    note: It does not mean "large", which is *grande*.
    example: <I pantaloni|the trousers|subject> <erano|were|verb> <troppo larghi|too wide|complement>. = The trousers were too loose.
    lesson: imperfetto
  noioso:
    adjective: noioso = boring
    forms: { feminine: noiosa, masculine plural: noiosi, feminine plural: noiose }
    note: Noisy is *rumoroso*.
    example: <Mi sono addormentato|I fell asleep|verb> <perché|because|connector> <il film|the film|subject> <era|was|verb> <noioso|boring|complement>. = I fell asleep because the film was boring.
    lesson: passato-vs-imperfetto
  bravo:
    adjective: bravo = good at something
    forms: { feminine: brava, masculine plural: bravi, feminine plural: brave }
    example: <Sei|you are|verb> <più brava|more skilled|complement> <di me|than me|detail>. = You're better at it than I am.
    lesson: comparatives
  prossimo:
    adjective: prossimo = next
    forms: { feminine: prossima, masculine plural: prossimi, feminine plural: prossime }
    example: <La prossima volta|the next time|time> <pagherò|will pay|verb> <io|I|subject>. = Next time I'll pay.
    lesson: future-tense
  scorso:
    adjective: scorso = last, past
    forms: { feminine: scorsa, masculine plural: scorsi, feminine plural: scorse }
    note: The last in a series is *ultimo*.
    example: <Si sono sposati|they got married|verb> <l'estate scorsa|the summer last|time>. = They got married last summer.
    lesson: past-with-essere
  migliore:
    adjective: migliore = better, best
    forms: { plural: migliori }
    example: <Chiara|Chiara|subject> <è|is|verb> <la mia migliore amica|my best friend|complement>. = Chiara is my best friend.
    lesson: comparatives
  stesso:
    adjective: stesso = same
    forms: { feminine: stessa, masculine plural: stessi, feminine plural: stesse }
    example: <Andavamo|we used to go|verb> <nella stessa scuola|in the same school|place>. = We went to the same school.
    lesson: imperfetto
