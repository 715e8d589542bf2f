level: A1
words:
  geld:
    noun: Geld = money
    gender: n
    article: das
    example: <Hast|have|verb> <du|you|subject> <genug Geld|enough money|object>? = Do you have enough money?
    lesson: haben-and-accusative
  geschaeft:
    noun: Geschäft = shop, business
    gender: n
    article: das
    forms: { plural: Geschäfte }
    example: <Die Geschäfte|the shops|subject> <öffnen|open|verb> <um zehn|at ten|time>. = The shops open at ten.
    lesson: numbers-and-time
  tasche:
    noun: Tasche = bag, pocket
    gender: f
    article: die
    forms: { plural: Taschen }
    example: <Ist|is|verb> <das|that|subject> <Ihre Tasche|your bag|complement>? = Is that your bag?
    lesson: possessives
  schuh:
    noun: Schuh = shoe
    gender: m
    article: der
    forms: { plural: Schuhe }
    example: <Die Schuhe|the shoes|subject> <sind|are|verb> <zu klein|too small|complement>. = The shoes are too small.
    lesson: plurals
  hose:
    noun: Hose = trousers
    gender: f
    article: die
    forms: { plural: Hosen }
    note: One pair of trousers is singular in German.
    example: <Was|what|question> <kostet|costs|verb> <die Hose|the trousers|subject>? = How much are the trousers?
    lesson: questions
  musik:
    noun: Musik = music
    gender: f
    article: die
    example: <Mach|make|verb> <bitte|please|expression> <die Musik|the music|object> <aus|off|verb>! = Please turn the music off!
    lesson: imperative
  urlaub:
    noun: Urlaub = holiday, leave
    gender: m
    article: der
    forms: { plural: Urlaube }
    note: School holidays are *Ferien*, and a public holiday is a *Feiertag*.
    example: <Wir|we|subject> <wollen|want|verb> <in Italien|in Italy|place> <Urlaub|holiday|object> <machen|to make|verb>. = We want to go on holiday to Italy.
    lesson: modal-verbs
  wetter:
    noun: Wetter = weather
    gender: n
    article: das
    example: <Wie|how|question> <ist|is|verb> <das Wetter|the weather|subject> <in Wien|in Vienna|place>? = What's the weather like in Vienna?
    lesson: questions
  sonne:
    noun: Sonne = sun
    gender: f
    article: die
    forms: { plural: Sonnen }
    example: <Endlich|at last|time> <scheint|shines|verb> <die Sonne|the sun|subject>! = At last the sun is shining!
    lesson: verb-second
  kaufen:
    verb: kaufen = to buy
    forms: { he/she: kauft, perfect: hat gekauft }
    example: <Wo|where|question> <hast|have|verb> <du|you|subject> <die Jacke|the jacket|object> <gekauft|bought|verb>? = Where did you buy the jacket?
    lesson: perfect-with-haben
  einkaufen:
    verb: einkaufen = to do the shopping
    forms: { he/she: kauft ein, perfect: hat eingekauft }
    example: <Wer|who|question> <kauft|buys|verb> <heute|today|time> <ein|in|verb>? = Who is doing the shopping today?
    lesson: separable-verbs
  bezahlen:
    verb: bezahlen = to pay, to pay for
    forms: { he/she: bezahlt, perfect: hat bezahlt }
    example: <Muss|must|verb> <ich|I|subject> <bar|in cash|detail> <bezahlen|pay|verb>? = Do I have to pay cash?
    lesson: modal-verbs
  kosten:
    verb: kosten = to cost
    forms: { it: kostet, perfect: hat gekostet }
    example: <Das Ticket|the ticket|subject> <kostet|costs|verb> <zweiundzwanzig Euro|two and twenty euros|object>. = The ticket costs twenty-two euros.
    lesson: numbers-and-time
  brauchen:
    verb: brauchen = to need
    forms: { he/she: braucht, perfect: hat gebraucht }
    example: <Brauchst|need|verb> <du|you|subject> <einen Stift|a pen|object>? = Do you need a pen?
    lesson: haben-and-accusative
  bekommen:
    verb: bekommen = to get, to receive
    forms: { he/she: bekommt, perfect: hat bekommen }
    note: It never means "become", which is *werden*.
    example: <Wer|who|question> <bekommt|gets|verb> <den Salat|the salad|object>? = Who is having the salad?
    lesson: haben-and-accusative
  spielen:
    verb: spielen = to play
    forms: { he/she: spielt, perfect: hat gespielt }
    example: <Spielst|play|verb> <du|you|subject> <gern|gladly|detail> <Karten|cards|object>? = Do you like playing cards?
    lesson: likes-and-wishes
  sehen:
    verb: sehen = to see
    forms: { he/she: sieht, perfect: hat gesehen }
    example: <Er|he|subject> <sieht|sees|verb> <uns|us|object> <nicht|not|negation>. = He can't see us.
    lesson: accusative-pronouns
  hoeren:
    verb: hören = to hear, to listen to
    forms: { he/she: hört, perfect: hat gehört }
    example: <Morgens|in the mornings|time> <höre|listen to|verb> <ich|I|subject> <Radio|radio|object>. = In the mornings I listen to the radio.
    lesson: verb-second
  schwimmen:
    verb: schwimmen = to swim
    forms: { he/she: schwimmt, perfect: ist geschwommen }
    example: <Kann|can|verb> <dein Sohn|your son|subject> <schon|already|time> <schwimmen|swim|verb>? = Can your son swim yet?
    lesson: modal-verbs
  teuer:
    adjective: teuer = expensive
    forms: { comparative: teurer, superlative: am teuersten }
    example: <München|Munich|subject> <ist|is|verb> <schön|beautiful|complement>, <aber|but|connector> <teuer|expensive|complement>. = Munich is beautiful but expensive.
    lesson: joining-sentences
  gut:
    adjective: gut = good, well
    forms: { comparative: besser, superlative: am besten }
    example: <Die Idee|the idea|subject> <ist|is|verb> <gut|good|complement>. = The idea is good.
    lesson: noun-gender
  schlecht:
    adjective: schlecht = bad, badly
    forms: { comparative: schlechter, superlative: am schlechtesten }
    example: <Der Film|the film|subject> <ist|is|verb> <nicht|not|negation> <schlecht|bad|complement>. = The film isn't bad.
    lesson: nicht-and-kein
  kalt:
    adjective: kalt = cold
    forms: { comparative: kälter, superlative: am kältesten }
    note: To say that you feel cold, use *mir ist kalt*.
    example: <Draußen|outside|place> <ist|is|verb> <es|it|subject> <kalt|cold|complement>. = It's cold outside.
    lesson: verb-second
