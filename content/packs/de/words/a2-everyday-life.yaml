level: A2
words:
  geschenk:
    noun: Geschenk = present, gift
    gender: n
    article: das
    forms: { plural: Geschenke }
    note: Don't use *das Gift*, which means "poison".
    example: <Ich|I|subject> <suche|look for|verb> <ein Geschenk|a present|object> <für meinen Onkel|for my uncle|detail>. = I'm looking for a present for my uncle.
    lesson: accusative-prepositions
  nachbar:
    noun: Nachbar = neighbour
    gender: m
    article: der
    forms: { plural: Nachbarn, feminine: Nachbarin }
    note: It adds *-n* in every case but the nominative singular, as in *mit dem Nachbarn*.
    example: <Unser Nachbar|our neighbour|subject> <leiht|lends|verb> <uns|to us|recipient> <seine Leiter|his ladder|object>. = Our neighbour is lending us his ladder.
    lesson: dative-objects
  miete:
    noun: Miete = rent
    gender: f
    article: die
    forms: { plural: Mieten }
    example: <Die Miete|the rent|subject> <ist|is|verb> <höher|higher|complement> <als früher|than before|detail>. = The rent is higher than it used to be.
    lesson: comparison
  schrank:
    noun: Schrank = cupboard, wardrobe
    gender: m
    article: der
    forms: { plural: Schränke }
    example: <Die Handtücher|the towels|subject> <liegen|lie|verb> <im Schrank|in the cupboard|place>. = The towels are in the cupboard.
    lesson: two-way-prepositions
  muell:
    noun: Müll = rubbish, trash
    gender: m
    article: der
    example: <Könntest|could|verb> <du|you|subject> <den Müll|the rubbish|object> <nach unten|downstairs|place> <bringen|bring|verb>? = Could you take the rubbish down?
    lesson: polite-requests
  rechnung:
    noun: Rechnung = bill, invoice
    gender: f
    article: die
    forms: { plural: Rechnungen }
    example: <Ich|I|subject> <glaube|believe|verb>, <dass|that|connector> <die Rechnung|the bill|subject> <falsch|wrong|complement> <ist|is|verb>. = I think the bill is wrong.
    lesson: weil-and-dass
  kleid:
    noun: Kleid = dress
    gender: n
    article: das
    forms: { plural: Kleider }
    example: <Das gelbe Kleid|the yellow dress|subject> <steht|suits|verb> <dir|to you|recipient> <gut|well|detail>. = The yellow dress suits you.
    lesson: adjectives-after-der
  groesse:
    noun: Größe = size
    gender: f
    article: die
    forms: { plural: Größen }
    example: <Ist|is|verb> <das|that|subject> <die richtige Größe|the right size|complement>? = Is that the right size?
    lesson: adjectives-after-der
  hochzeit:
    noun: Hochzeit = wedding
    gender: f
    article: die
    forms: { plural: Hochzeiten }
    example: <Am Samstag|on Saturday|time> <waren|were|verb> <wir|we|subject> <auf einer Hochzeit|at a wedding|place>. = On Saturday we were at a wedding.
    lesson: war-hatte-konnte
  einladen:
    verb: einladen = to invite
    forms: { he/she: lädt ein, perfect: hat eingeladen }
    note: In a café or restaurant, *Ich lade dich ein* means that you are paying.
    example: <Wen|whom|question> <hast|have|verb> <du|you|subject> <zur Party|to the party|place> <eingeladen|invited|verb>? = Who have you invited to the party?
    lesson: participles-with-prefixes
  feiern:
    verb: feiern = to celebrate
    forms: { he/she: feiert, perfect: hat gefeiert }
    example: <Wenn|if|connector> <es|it|subject> <warm|warm|complement> <ist|is|verb>, <feiern|celebrate|verb> <wir|we|subject> <im Garten|in the garden|place>. = If it's warm, we'll celebrate in the garden.
    lesson: wenn-and-als
  gefallen:
    verb: gefallen = to please, to appeal to
    forms: { he/she: gefällt, perfect: hat gefallen }
    example: <Wie|how|question> <gefällt|pleases|verb> <Ihnen|to you|recipient> <Berlin|Berlin|subject>? = How do you like Berlin?
    lesson: dative-verbs
  gehoeren:
    verb: gehören = to belong to
    forms: { it: gehört, perfect: hat gehört }
    example: <Wem|to whom|question> <gehört|belongs|verb> <der Schirm|the umbrella|subject>? = Whose is the umbrella?
    lesson: dative-verbs
  leihen:
    verb: leihen = to lend, to borrow
    forms: { he/she: leiht, perfect: hat geliehen }
    note: The dative shows the direction. *Ich leihe dir* is lending, and *ich leihe mir* is borrowing.
    example: <Leihst|lend|verb> <du|you|subject> <mir|to me|recipient> <zehn Euro|ten euros|object>? = Will you lend me ten euros?
    lesson: dative-objects
  anziehen:
    verb: anziehen = to put on, to dress
    forms: { he/she: zieht an, perfect: hat angezogen }
    example: <Zieht|pull|verb> <euch|yourselves|object> <warm|warmly|detail> <an|on|verb>! = Dress warmly!
    lesson: reflexive-verbs
  umziehen:
    verb: umziehen = to move house
    forms: { he/she: zieht um, perfect: ist umgezogen }
    note: The reflexive *sich umziehen* means to change your clothes.
    example: <Wir|we|subject> <sind|are|verb> <im März|in March|time> <umgezogen|moved|verb>. = We moved in March.
    lesson: participles-with-prefixes
  aufraeumen:
    verb: aufräumen = to tidy up
    forms: { he/she: räumt auf, perfect: hat aufgeräumt }
    example: <Wir|we|subject> <sollten|should|verb> <die Küche|the kitchen|object> <aufräumen|tidy up|verb>. = We should tidy the kitchen.
    lesson: polite-requests
  stellen:
    verb: stellen = to put (upright)
    forms: { he/she: stellt, perfect: hat gestellt }
    example: <Stell|put|verb> <die Milch|the milk|object> <in den Kühlschrank|into the fridge|place>! = Put the milk in the fridge!
    lesson: two-way-prepositions
  bestellen:
    verb: bestellen = to order
    forms: { he/she: bestellt, perfect: hat bestellt }
    example: <Habt|have|verb> <ihr|you all|subject> <schon|already|time> <bestellt|ordered|verb>? = Have you ordered yet?
    lesson: participles-with-prefixes
  gemuetlich:
    adjective: gemütlich = cosy, relaxed
    forms: { comparative: gemütlicher, superlative: am gemütlichsten }
    example: <Ich|I|subject> <kenne|know|verb> <ein gemütliches Café|a cosy café|object>. = I know a cosy café.
    lesson: adjectives-after-ein
  sauber:
    adjective: sauber = clean
    forms: { comparative: sauberer, superlative: am saubersten }
    example: <Wo|where|question> <sind|are|verb> <die sauberen Teller|the clean plates|subject>? = Where are the clean plates?
    lesson: adjectives-after-der
  bequem:
    adjective: bequem = comfortable, convenient
    forms: { comparative: bequemer, superlative: am bequemsten }
    example: <Das Sofa|the sofa|subject> <ist|is|verb> <bequemer|more comfortable|complement> <als mein Bett|than my bed|detail>. = The sofa is more comfortable than my bed.
    lesson: comparison
  zwischen:
    preposition: zwischen = between
    example: <Du|you|subject> <sitzt|sit|verb> <zwischen mir und Jana|between me and Jana|place>. = You're sitting between me and Jana.
    lesson: two-way-prepositions
