level: A2
words:
  reise:
    noun: Reise = journey, trip
    gender: f
    article: die
    forms: { plural: Reisen }
    example: <Hattet|had|verb> <ihr|you all|subject> <eine gute Reise|a good journey|object>? = Did you have a good trip?
    lesson: war-hatte-konnte
  koffer:
    noun: Koffer = suitcase
    gender: m
    article: der
    forms: { plural: Koffer }
    example: <Der grüne Koffer|the green suitcase|subject> <gehört|belongs|verb> <mir|to me|recipient>. = The green suitcase is mine.
    lesson: adjectives-after-der
  gleis:
    noun: Gleis = track, platform
    gender: n
    article: das
    forms: { plural: Gleise }
    example: <Wissen|know|verb> <Sie|you|subject>, <wo|where|question> <Gleis neun|track nine|subject> <ist|is|verb>? = Do you know where platform nine is?
    lesson: indirect-questions
  verspaetung:
    noun: Verspätung = delay
    gender: f
    article: die
    forms: { plural: Verspätungen }
    example: <Unser Flug|our flight|subject> <hatte|had|verb> <zwei Stunden Verspätung|two hours' delay|object>. = Our flight was two hours late.
    lesson: war-hatte-konnte
  haltestelle:
    noun: Haltestelle = stop (bus or tram)
    gender: f
    article: die
    forms: { plural: Haltestellen }
    example: <Ich|I|subject> <stehe|stand|verb> <schon|already|time> <an der Haltestelle|at the stop|place>. = I'm already at the stop.
    lesson: two-way-prepositions
  ausweis:
    noun: Ausweis = identity card
    gender: m
    article: der
    forms: { plural: Ausweise }
    example: <Zeigen|show|verb> <Sie|you|subject> <mir|to me|recipient> <bitte|please|expression> <Ihren Ausweis|your ID|object>. = Please show me your ID.
    lesson: dative-objects
  bruecke:
    noun: Brücke = bridge
    gender: f
    article: die
    forms: { plural: Brücken }
    example: <Gehen|go|verb> <Sie|you|subject> <über die Brücke|over the bridge|place>! = Go over the bridge!
    lesson: two-way-prepositions
  berg:
    noun: Berg = mountain
    gender: m
    article: der
    forms: { plural: Berge }
    example: <Die Zugspitze|the Zugspitze|subject> <ist|is|verb> <der höchste Berg|the highest mountain|complement> <in Deutschland|in Germany|place>. = The Zugspitze is the highest mountain in Germany.
    lesson: comparison
  see:
    noun: See = lake
    gender: m
    article: der
    forms: { plural: Seen }
    note: The gender changes the meaning, since *die See* is the sea.
    example: <Wir|we|subject> <sind|are|verb> <um den See|around the lake|place> <gelaufen|walked|verb>. = We walked around the lake.
    lesson: accusative-prepositions
  meer:
    noun: Meer = sea
    gender: n
    article: das
    forms: { plural: Meere }
    example: <Im Juli|in July|time> <fahren|travel|verb> <wir|we|subject> <ans Meer|to the sea|place>. = In July we're going to the seaside.
    lesson: two-way-prepositions
  wald:
    noun: Wald = forest, wood
    gender: m
    article: der
    forms: { plural: Wälder }
    example: <Der Weg|the path|subject> <führt|leads|verb> <durch einen Wald|through a forest|place>. = The path leads through a forest.
    lesson: accusative-prepositions
  weg:
    noun: Weg = way, path
    gender: m
    article: der
    forms: { plural: Wege }
    example: <Könnten|could|verb> <Sie|you|subject> <uns|to us|recipient> <den Weg|the way|object> <zeigen|show|verb>? = Could you show us the way?
    lesson: polite-requests
  umsteigen:
    verb: umsteigen = to change (trains or buses)
    forms: { he/she: steigt um, perfect: ist umgestiegen }
    example: <Wir|we|subject> <sind|are|verb> <in Kassel|in Kassel|place> <umgestiegen|changed|verb>. = We changed trains in Kassel.
    lesson: participles-with-prefixes
  abholen:
    verb: abholen = to pick up, to collect
    forms: { he/she: holt ab, perfect: hat abgeholt }
    example: <Würdest|would|verb> <du|you|subject> <mich|me|object> <vom Flughafen|from the airport|place> <abholen|pick up|verb>? = Would you pick me up from the airport?
    lesson: polite-requests
  verpassen:
    verb: verpassen = to miss (a train or event)
    forms: { he/she: verpasst, perfect: hat verpasst }
    note: Missing someone you love is *vermissen*.
    example: <Ich|I|subject> <habe|have|verb> <den letzten Bus|the last bus|object> <verpasst|missed|verb>. = I missed the last bus.
    lesson: participles-with-prefixes
  uebernachten:
    verb: übernachten = to stay the night
    forms: { he/she: übernachtet, perfect: hat übernachtet }
    example: <Wenn|if|connector> <es|it|subject> <spät|late|complement> <wird|gets|verb>, <kannst|can|verb> <du|you|subject> <hier|here|place> <übernachten|stay the night|verb>. = If it gets late, you can stay the night here.
    lesson: wenn-and-als
  dauern:
    verb: dauern = to last, to take (time)
    forms: { it: dauert, perfect: hat gedauert }
    example: <Weißt|know|verb> <du|you|subject>, <wie lange|how long|question> <die Fahrt|the ride|subject> <dauert|lasts|verb>? = Do you know how long the journey takes?
    lesson: indirect-questions
  puenktlich:
    adjective: pünktlich = punctual, on time
    forms: { comparative: pünktlicher }
    example: <Ich|I|subject> <hoffe|hope|verb>, <dass|that|connector> <der Zug|the train|subject> <pünktlich|on time|complement> <ist|is|verb>. = I hope the train is on time.
    lesson: weil-and-dass
  guenstig:
    adjective: günstig = inexpensive, favourable
    forms: { comparative: günstiger, superlative: am günstigsten }
    note: It suggests good value, while *billig* can suggest poor quality.
    example: <Im Winter|in the winter|time> <sind|are|verb> <die Flüge|the flights|subject> <günstiger|cheaper|complement>. = Flights are cheaper in winter.
    lesson: comparison
  ruhig:
    adjective: ruhig = quiet, calm
    forms: { comparative: ruhiger, superlative: am ruhigsten }
    example: <Wir|we|subject> <möchten|would like|verb> <ein ruhiges Zimmer|a quiet room|object>. = We'd like a quiet room.
    lesson: adjectives-after-ein
  gefaehrlich:
    adjective: gefährlich = dangerous
    forms: { comparative: gefährlicher, superlative: am gefährlichsten }
    example: <Das|that|subject> <ist|is|verb> <eine gefährliche Kreuzung|a dangerous junction|complement>. = That's a dangerous junction.
    lesson: adjectives-after-ein
  unterwegs:
    adverb: unterwegs = on the way, out and about
    example: <Ich|I|subject> <war|was|verb> <den ganzen Tag|the whole day|time> <unterwegs|out and about|place>. = I was out all day.
    lesson: war-hatte-konnte
  ohne:
    preposition: ohne = without
    example: <Fahrt|travel|verb> <bitte|please|expression> <nicht|not|negation> <ohne mich|without me|detail>! = Please don't leave without me!
    lesson: accusative-prepositions
