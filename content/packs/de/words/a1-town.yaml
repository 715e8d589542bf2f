level: A1
words:
  stadt:
    noun: Stadt = town, city
    gender: f
    article: die
    forms: { plural: Städte }
    example: <Kennen|know|verb> <Sie|you|subject> <die Stadt|the city|object> <gut|well|detail>? = Do you know the city well?
    lesson: questions
  strasse:
    noun: Straße = street, road
    gender: f
    article: die
    forms: { plural: Straßen }
    example: <Die Straße|the street|subject> <ist|is|verb> <sehr laut|very loud|complement>. = The street is very noisy.
    lesson: noun-gender
  land:
    noun: Land = country, countryside
    gender: n
    article: das
    forms: { plural: Länder }
    example: <Ich|I|subject> <mag|like|verb> <das Land und die Leute|the country and the people|object>. = I like the country and the people.
    lesson: likes-and-wishes
  bahnhof:
    noun: Bahnhof = railway station
    gender: m
    article: der
    forms: { plural: Bahnhöfe }
    example: <Wir|we|subject> <kommen|come|verb> <gerade|just now|time> <vom Bahnhof|from the station|place>. = We've just come from the station.
    lesson: dative-prepositions
  zug:
    noun: Zug = train
    gender: m
    article: der
    forms: { plural: Züge }
    example: <Der Zug|the train|subject> <fährt|goes|verb> <gleich|in a moment|time> <ab|off|verb>. = The train is about to leave.
    lesson: separable-verbs
  bus:
    noun: Bus = bus
    gender: m
    article: der
    forms: { plural: Busse }
    example: <Da|there|place> <kommt|comes|verb> <unser Bus|our bus|subject>! = Here comes our bus!
    lesson: verb-second
  auto:
    noun: Auto = car
    gender: n
    article: das
    forms: { plural: Autos }
    example: <Wir|we|subject> <brauchen|need|verb> <kein|no|negation> <Auto|car|object>. = We don't need a car.
    lesson: nicht-and-kein
  fahrrad:
    noun: Fahrrad = bicycle
    gender: n
    article: das
    forms: { plural: Fahrräder }
    example: <Bist|are|verb> <du|you|subject> <mit dem Fahrrad|with the bicycle|detail> <gekommen|come|verb>? = Did you come by bike?
    lesson: perfect-with-sein
  fahrkarte:
    noun: Fahrkarte = ticket (for travel)
    gender: f
    article: die
    forms: { plural: Fahrkarten }
    example: <Wo|where|question> <kann|can|verb> <ich|I|subject> <eine Fahrkarte|a ticket|object> <kaufen|buy|verb>? = Where can I buy a ticket?
    lesson: modal-verbs
  flughafen:
    noun: Flughafen = airport
    gender: m
    article: der
    forms: { plural: Flughäfen }
    example: <Fährt|goes|verb> <der Bus|the bus|subject> <zum Flughafen|to the airport|place>? = Does the bus go to the airport?
    lesson: dative-prepositions
  platz:
    noun: Platz = seat, space, square
    gender: m
    article: der
    forms: { plural: Plätze }
    example: <Entschuldigung|excuse me|expression>, <das|that|subject> <ist|is|verb> <mein Platz|my seat|complement>. = Excuse me, that's my seat.
    lesson: possessives
  gehen:
    verb: gehen = to go, to walk
    forms: { he/she: geht, perfect: ist gegangen }
    note: For going somewhere by car, train or bicycle, use *fahren*.
    example: <Wir|we|subject> <sind|are|verb> <zu Fuß|on foot|detail> <gegangen|gone|verb>. = We walked.
    lesson: perfect-with-sein
  fahren:
    verb: fahren = to go by vehicle, to drive
    forms: { he/she: fährt, perfect: ist gefahren }
    example: <Fährst|travel|verb> <du|you|subject> <nach München|to Munich|place>? = Are you going to Munich?
    lesson: stem-changing-verbs
  kommen:
    verb: kommen = to come
    forms: { he/she: kommt, perfect: ist gekommen }
    example: <Das Taxi|the taxi|subject> <kommt|comes|verb> <gleich|in a moment|time>. = The taxi will be here in a moment.
    lesson: present-tense
  fliegen:
    verb: fliegen = to fly
    forms: { he/she: fliegt, perfect: ist geflogen }
    example: <Im August|in August|time> <fliegen|fly|verb> <wir|we|subject> <nach Spanien|to Spain|place>. = In August we're flying to Spain.
    lesson: verb-second
  ankommen:
    verb: ankommen = to arrive
    forms: { he/she: kommt an, perfect: ist angekommen }
    example: <Wir|we|subject> <kommen|come|verb> <um elf Uhr|at eleven o'clock|time> <an|at|verb>. = We arrive at eleven o'clock.
    lesson: separable-verbs
  nehmen:
    verb: nehmen = to take
    forms: { he/she: nimmt, perfect: hat genommen }
    example: <Nehmen|take|verb> <Sie|you|subject> <die U-Bahn|the underground|object>! = Take the underground!
    lesson: imperative
  warten:
    verb: warten = to wait
    forms: { he/she: wartet, perfect: hat gewartet }
    example: <Lukas|Lukas|subject> <wartet|waits|verb> <draußen|outside|place>. = Lukas is waiting outside.
    lesson: present-tense
  links:
    adverb: links = on the left
    example: <Links|on the left|place> <sehen|see|verb> <Sie|you|subject> <das Rathaus|the town hall|object>. = On the left you can see the town hall.
    lesson: verb-second
  rechts:
    adverb: rechts = on the right
    example: <Der Eingang|the entrance|subject> <ist|is|verb> <rechts|on the right|place>. = The entrance is on the right.
    lesson: noun-gender
  geradeaus:
    adverb: geradeaus = straight on
    example: <Fahr|drive|verb> <immer|always|time> <geradeaus|straight on|place>! = Keep driving straight on!
    lesson: imperative
  schnell:
    adjective: schnell = fast, quick
    forms: { comparative: schneller, superlative: am schnellsten }
    note: German adjectives double as adverbs, so it also means "quickly".
    example: <Kommt|come|verb> <schnell|quickly|detail>! = Come quickly!
    lesson: imperative
  weit:
    adjective: weit = far
    forms: { comparative: weiter, superlative: am weitesten }
    example: <Es|it|subject> <ist|is|verb> <nicht|not|negation> <weit|far|complement>. = It isn't far.
    lesson: nicht-and-kein
