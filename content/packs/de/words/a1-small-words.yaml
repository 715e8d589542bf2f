level: A1
words:
  bitte:
    expression: bitte = please, you're welcome
    note: It also means "here you are" when you hand something over.
    example: <Bitte|please|expression> <kommen|come|verb> <Sie|you|subject> <herein|in|verb>! = Please come in!
    lesson: imperative
  danke:
    expression: danke = thank you
    example: <Danke|thanks|expression>, <ich|I|subject> <bin|am|verb> <satt|full|complement>. = Thanks, I'm full.
    lesson: sein-and-pronouns
  entschuldigung:
    expression: Entschuldigung = excuse me, sorry
    example: <Entschuldigung|excuse me|expression>, <wo|where|question> <ist|is|verb> <die Toilette|the toilet|subject>? = Excuse me, where is the toilet?
    lesson: questions
  tschuess:
    expression: tschüss = bye
    example: <Tschüss|bye|expression>, <fahr|drive|verb> <vorsichtig|carefully|detail>! = Bye, drive carefully!
    lesson: imperative
  doch:
    particle: doch = yes (contradicting a negative)
    example: <Hast|have|verb> <du|you|subject> <keinen Durst|no thirst|object>? <Doch|yes I do|expression>! = Aren't you thirsty? Yes, I am!
    lesson: nicht-and-kein
  auch:
    adverb: auch = also, too
    example: <Wir|we|subject> <sind|are|verb> <auch|also|detail> <aus Köln|from Cologne|place>. = We're from Cologne too.
    lesson: sein-and-pronouns
  sehr:
    adverb: sehr = very, very much
    example: <Ich|I|subject> <mag|like|verb> <deine Eltern|your parents|object> <sehr|very much|detail>. = I like your parents very much.
    lesson: likes-and-wishes
  nur:
    adverb: nur = only
    example: <Ich|I|subject> <habe|have|verb> <nur|only|detail> <einen Koffer|one suitcase|object>. = I only have one suitcase.
    lesson: haben-and-accusative
  noch:
    adverb: noch = still, yet
    note: With *ein* it means "one more", as in *noch ein Bier*.
    example: <Ich|I|subject> <bin|am|verb> <noch|yet|time> <nicht|not|negation> <fertig|ready|complement>. = I'm not ready yet.
    lesson: nicht-and-kein
  gern:
    adverb: gern = gladly, with pleasure
    forms: { comparative: lieber, superlative: am liebsten }
    example: <Wir|we|subject> <wandern|hike|verb> <gern|gladly|detail>. = We like hiking.
    lesson: likes-and-wishes
  vielleicht:
    adverb: vielleicht = perhaps, maybe
    example: <Vielleicht|perhaps|detail> <kommt|comes|verb> <Nina|Nina|subject> <später|later|time>. = Maybe Nina will come later.
    lesson: verb-second
  leider:
    adverb: leider = unfortunately
    example: <Ich|I|subject> <kann|can|verb> <leider|unfortunately|detail> <nicht|not|negation> <bleiben|stay|verb>. = I'm afraid I can't stay.
    lesson: modal-verbs
  zusammen:
    adverb: zusammen = together
    example: <Zahlen|pay|verb> <Sie|you|subject> <zusammen|together|detail> <oder|or|connector> <getrennt|separately|detail>? = Are you paying together or separately?
    lesson: joining-sentences
  hier:
    adverb: hier = here
    example: <Hier|here|place> <steigen|climb|verb> <wir|we|subject> <aus|out|verb>. = This is where we get off.
    lesson: separable-verbs
  warum:
    adverb: warum = why
    example: <Warum|why|question> <lachst|laugh|verb> <du|you|subject>? = Why are you laughing?
    lesson: questions
  aber:
    conjunction: aber = but
    example: <Es|it|subject> <regnet|rains|verb>, <aber|but|connector> <es|it|subject> <ist|is|verb> <warm|warm|complement>. = It's raining, but it's warm.
    lesson: joining-sentences
  oder:
    conjunction: oder = or
    note: At the end of a statement it works like "right?", as in *Du kommst, oder?*
    example: <Möchtest|would like|verb> <du|you|subject> <Reis|rice|object> <oder|or|connector> <Nudeln|pasta|object>? = Would you like rice or pasta?
    lesson: joining-sentences
  mit:
    preposition: mit = with
    example: <Ich|I|subject> <telefoniere|talk on the phone|verb> <mit meinem Chef|with my boss|detail>. = I'm on the phone to my boss.
    lesson: dative-prepositions
  seit:
    preposition: seit = since, for (up to now)
    note: Use the present tense with it when something is still going on.
    example: <Ich|I|subject> <lerne|learn|verb> <seit einem Jahr|since a year|time> <Deutsch|German|object>. = I've been learning German for a year.
    lesson: dative-prepositions
  etwas:
    pronoun: etwas = something, a little
    example: <Möchten|would like|verb> <Sie|you|subject> <etwas|something|object> <essen|to eat|verb>? = Would you like something to eat?
    lesson: likes-and-wishes
  nichts:
    pronoun: nichts = nothing
    example: <Ich|I|subject> <habe|have|verb> <nichts|nothing|object> <gehört|heard|verb>. = I didn't hear anything.
    lesson: perfect-with-haben
  zwei:
    numeral: zwei = two
    note: On the phone people often say *zwo*, so that it is not mistaken for *drei*.
    example: <Es|it|subject> <ist|is|verb> <Viertel vor zwei|quarter before two|complement>. = It's a quarter to two.
    lesson: numbers-and-time
  hundert:
    numeral: hundert = a hundred
    example: <Gehen|go|verb> <Sie|you|subject> <hundert Meter|a hundred metres|detail> <geradeaus|straight on|place>! = Go straight on for a hundred metres!
    lesson: imperative
