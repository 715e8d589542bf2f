level: A1
words:
  haus:
    noun: Haus = house
    gender: n
    article: das
    forms: { plural: Häuser }
    note: Being at home is *zu Hause*, and going home is *nach Hause*.
    example: <Das Haus|the house|subject> <hat|has|verb> <einen Keller|a cellar|object>. = The house has a cellar.
    lesson: haben-and-accusative
  wohnung:
    noun: Wohnung = flat, apartment
    gender: f
    article: die
    forms: { plural: Wohnungen }
    example: <Wir|we|subject> <haben|have|verb> <eine Wohnung|a flat|object> <gefunden|found|verb>! = We've found a flat!
    lesson: perfect-with-haben
  zimmer:
    noun: Zimmer = room
    gender: n
    article: das
    forms: { plural: Zimmer }
    example: <Zwei Zimmer|two rooms|subject> <sind|are|verb> <noch frei|still free|complement>. = Two rooms are still available.
    lesson: plurals
  kueche:
    noun: Küche = kitchen
    gender: f
    article: die
    forms: { plural: Küchen }
    example: <Ich|I|subject> <hole|fetch|verb> <Gläser|glasses|object> <aus der Küche|from the kitchen|place>. = I'll get some glasses from the kitchen.
    lesson: dative-prepositions
  bad:
    noun: Bad = bathroom, bath
    gender: n
    article: das
    forms: { plural: Bäder }
    note: In a restaurant or other public place, ask for *die Toilette* instead.
    example: <Das Bad|the bathroom|subject> <ist|is|verb> <oben|upstairs|place>. = The bathroom is upstairs.
    lesson: noun-gender
  tisch:
    noun: Tisch = table
    gender: m
    article: der
    forms: { plural: Tische }
    example: <Haben|have|verb> <Sie|you|subject> <einen Tisch für zwei|a table for two|object>? = Do you have a table for two?
    lesson: haben-and-accusative
  stuhl:
    noun: Stuhl = chair
    gender: m
    article: der
    forms: { plural: Stühle }
    example: <Darf|may|verb> <ich|I|subject> <den Stuhl|the chair|object> <nehmen|take|verb>? = May I take the chair?
    lesson: modal-verbs
  bett:
    noun: Bett = bed
    gender: n
    article: das
    forms: { plural: Betten }
    example: <Die Betten|the beds|subject> <sind|are|verb> <bequem|comfortable|complement>. = The beds are comfortable.
    lesson: plurals
  tuer:
    noun: Tür = door
    gender: f
    article: die
    forms: { plural: Türen }
    example: <Mach|make|verb> <bitte|please|expression> <die Tür|the door|object> <zu|shut|verb>! = Please shut the door!
    lesson: imperative
  fenster:
    noun: Fenster = window
    gender: n
    article: das
    forms: { plural: Fenster }
    example: <Ich|I|subject> <mache|make|verb> <das Fenster|the window|object> <auf|open|verb>. = I'll open the window.
    lesson: separable-verbs
  schluessel:
    noun: Schlüssel = key
    gender: m
    article: der
    forms: { plural: Schlüssel }
    example: <Hast|have|verb> <du|you|subject> <meinen Schlüssel|my key|object>? = Do you have my key?
    lesson: possessives
  garten:
    noun: Garten = garden
    gender: m
    article: der
    forms: { plural: Gärten }
    example: <Die Tomaten|the tomatoes|subject> <sind|are|verb> <aus unserem Garten|from our garden|place>. = The tomatoes are from our garden.
    lesson: dative-prepositions
  handy:
    noun: Handy = mobile phone
    gender: n
    article: das
    forms: { plural: Handys }
    note: It looks English but never means "useful", which is *praktisch*.
    example: <Mein Handy|my phone|subject> <ist|is|verb> <kaputt|broken|complement>. = My phone is broken.
    lesson: possessives
  wohnen:
    verb: wohnen = to live, to reside
    forms: { he/she: wohnt, perfect: hat gewohnt }
    example: <Er|he|subject> <wohnt|lives|verb> <allein|alone|detail>. = He lives alone.
    lesson: present-tense
  schlafen:
    verb: schlafen = to sleep
    forms: { he/she: schläft, perfect: hat geschlafen }
    example: <Ich|I|subject> <habe|have|verb> <zehn Stunden|ten hours|time> <geschlafen|slept|verb>. = I slept for ten hours.
    lesson: perfect-with-haben
  aufstehen:
    verb: aufstehen = to get up
    forms: { he/she: steht auf, perfect: ist aufgestanden }
    example: <Am Samstag|on Saturday|time> <stehen|stand|verb> <wir|we|subject> <spät|late|time> <auf|up|verb>. = On Saturday we get up late.
    lesson: separable-verbs
  bleiben:
    verb: bleiben = to stay
    forms: { he/she: bleibt, perfect: ist geblieben }
    note: Its perfect uses *sein*, even though nothing moves.
    example: <Wie lange|how long|question> <seid|are|verb> <ihr|you all|subject> <geblieben|stayed|verb>? = How long did you stay?
    lesson: perfect-with-sein
  suchen:
    verb: suchen = to look for
    forms: { he/she: sucht, perfect: hat gesucht }
    example: <Opa|grandpa|subject> <sucht|looks for|verb> <seine Brille|his glasses|object>. = Grandpa is looking for his glasses.
    lesson: possessives
  finden:
    verb: finden = to find
    forms: { he/she: findet, perfect: hat gefunden }
    example: <Ich|I|subject> <finde|find|verb> <die Adresse|the address|object> <nicht|not|negation>. = I can't find the address.
    lesson: nicht-and-kein
  gross:
    adjective: groß = big, tall
    forms: { comparative: größer, superlative: am größten }
    example: <Wie groß|how big|question> <ist|is|verb> <das Zimmer|the room|subject>? = How big is the room?
    lesson: questions
  klein:
    adjective: klein = small, little
    forms: { comparative: kleiner, superlative: am kleinsten }
    example: <Unser Balkon|our balcony|subject> <ist|is|verb> <sehr klein|very small|complement>. = Our balcony is very small.
    lesson: possessives
  neu:
    adjective: neu = new
    forms: { comparative: neuer, superlative: am neuesten }
    example: <Ich|I|subject> <bin|am|verb> <neu|new|complement> <hier|here|place>. = I'm new here.
    lesson: sein-and-pronouns
  schoen:
    adjective: schön = beautiful, lovely
    forms: { comparative: schöner, superlative: am schönsten }
    note: The dots matter, because *schon* means "already".
    example: <Das Bild|the picture|subject> <ist|is|verb> <schön|beautiful|complement>. = The picture is beautiful.
    lesson: noun-gender
