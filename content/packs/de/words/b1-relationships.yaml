level: B1
words:
  beziehung:
    noun: Beziehung = relationship
    gender: f
    article: die
    forms: { plural: Beziehungen }
    example: <Am Anfang|at the start|time> <unserer Beziehung|of our relationship|detail> <wohnte|lived|verb> <sie|she|subject> <in Wien|in Vienna|place>. = At the start of our relationship she lived in Vienna.
    lesson: genitive
  gefuehl:
    noun: Gefühl = feeling
    gender: n
    article: das
    forms: { plural: Gefühle }
    example: <Er|he|subject> <spricht|speaks|verb> <selten|rarely|time> <über seine Gefühle|about his feelings|object>. = He rarely talks about his feelings.
    lesson: verbs-with-prepositions
  streit:
    noun: Streit = argument, quarrel
    gender: m
    article: der
    forms: { plural: Streite }
    note: A German *Argument* is only a point that you make, never a quarrel.
    example: <Zu Hause|at home|place> <gab|gave|verb> <es|it|subject> <oft|often|time> <Streit|quarrel|object>. = There were often arguments at home.
    lesson: simple-past
  meinung:
    noun: Meinung = opinion
    gender: f
    article: die
    forms: { plural: Meinungen }
    note: The meaning of a word is its *Bedeutung*.
    example: <Sie|she|subject> <wird|will|verb> <ihre Meinung|her opinion|object> <nicht|not|negation> <ändern|change|verb>. = She won't change her mind.
    lesson: future-with-werden
  entscheidung:
    noun: Entscheidung = decision
    gender: f
    article: die
    forms: { plural: Entscheidungen }
    example: <Das|that|subject> <ist|is|verb> <eine Entscheidung|a decision|complement>, <die|which|object> <wir|we|subject> <gemeinsam|jointly|detail> <treffen|make|verb>. = That's a decision we'll make together.
    lesson: relative-clauses
  vorschlag:
    noun: Vorschlag = suggestion
    gender: m
    article: der
    forms: { plural: Vorschläge }
    example: <Was|what|question> <hältst|hold|verb> <du|you|subject> <von meinem Vorschlag|of my suggestion|object>? = What do you think of my suggestion?
    lesson: verbs-with-prepositions
  geduld:
    noun: Geduld = patience
    gender: f
    article: die
    example: <Wenn|if|connector> <ich|I|subject> <nur|only|particle> <mehr Geduld|more patience|object> <hätte|would have|verb>! = If only I had more patience!
    lesson: unreal-conditions
  erinnern:
    verb: erinnern = to remind
    forms: { past: erinnerte, perfect: hat erinnert }
    note: With a reflexive pronoun it means "to remember".
    example: <Du|you|subject> <erinnerst|remind|verb> <mich|me|object> <an meinen Bruder|of my brother|detail>. = You remind me of my brother.
    lesson: verbs-with-prepositions
  kuemmern:
    verb: kümmern = to take care (of)
    forms: { he/she: kümmert sich, perfect: hat sich gekümmert }
    note: The full pattern is *sich kümmern um* with the accusative.
    example: <Wer|who|question> <kümmert sich|takes care|verb> <um die Katze|of the cat|object>? = Who is looking after the cat?
    lesson: verbs-with-prepositions
  versprechen:
    verb: versprechen = to promise
    forms: { he/she: verspricht, past: versprach, perfect: hat versprochen }
    example: <Du|you|subject> <hast|have|verb> <versprochen|promised|verb>, <mich|me|object> <abzuholen|to pick up|verb>. = You promised to pick me up.
    lesson: zu-infinitives
  vertrauen:
    verb: vertrauen = to trust
    forms: { past: vertraute, perfect: hat vertraut }
    example: <Sie|she|subject> <ist|is|verb> <ein Mensch|a person|complement>, <dem|to whom|recipient> <ich|I|subject> <vertraue|trust|verb>. = She is a person I trust.
    lesson: relative-clauses
  vermissen:
    verb: vermissen = to miss (someone)
    forms: { past: vermisste, perfect: hat vermisst }
    example: <Wir|we|subject> <werden|will|verb> <euch|you all|object> <vermissen|miss|verb>. = We will miss you.
    lesson: future-with-werden
  gewoehnen:
    verb: gewöhnen = to accustom, to get used (to)
    forms: { he/she: gewöhnt sich, perfect: hat sich gewöhnt }
    example: <Ich|I|subject> <habe|have|verb> <mich|myself|object> <daran|to it|detail> <gewöhnt|accustomed|verb>. = I've got used to it.
    lesson: verbs-with-prepositions
  stolz:
    adjective: stolz = proud
    forms: { comparative: stolzer }
    example: <Dein Opa|your grandpa|subject> <wäre|would be|verb> <stolz|proud|complement> <auf dich|of you|detail>. = Your grandpa would be proud of you.
    lesson: unreal-conditions
  ehrlich:
    adjective: ehrlich = honest
    forms: { comparative: ehrlicher }
    example: <Sie|she|subject> <gab|gave|verb> <mir|to me|recipient> <eine ehrliche Antwort|an honest answer|object>. = She gave me an honest answer.
    lesson: simple-past
  enttaeuscht:
    adjective: enttäuscht = disappointed
    example: <Er|he|subject> <war|was|verb> <enttäuscht|disappointed|complement>, <weil|because|connector> <niemand|nobody|subject> <gekommen war|had come|verb>. = He was disappointed because nobody had come.
    lesson: past-perfect
  peinlich:
    adjective: peinlich = embarrassing
    forms: { comparative: peinlicher }
    example: <Es|it|subject> <ist|is|verb> <mir|to me|recipient> <peinlich|embarrassing|complement>, <noch einmal|once more|time> <zu fragen|to ask|verb>. = I'm embarrassed to ask again.
    lesson: zu-infinitives
  sympathisch:
    adjective: sympathisch = likeable
    forms: { comparative: sympathischer }
    note: English "sympathetic" is *mitfühlend*.
    example: <Er|he|subject> <redet|talks|verb> <viel|a lot|detail>, <trotzdem|nevertheless|connector> <finde|find|verb> <ich|I|subject> <ihn|him|object> <sympathisch|likeable|complement>. = He talks a lot, but I like him all the same.
    lesson: obwohl-and-trotzdem
  obwohl:
    conjunction: obwohl = although
    example: <Wir|we|subject> <sind|are|verb> <Freunde|friends|complement>, <obwohl|although|connector> <wir|we|subject> <oft|often|time> <streiten|argue|verb>. = We are friends although we often argue.
    lesson: obwohl-and-trotzdem
  damals:
    adverb: damals = back then
    example: <Damals|back then|time> <kannten|knew|verb> <wir|we|subject> <uns|each other|object> <noch nicht|not yet|negation>. = We didn't know each other back then.
    lesson: simple-past
