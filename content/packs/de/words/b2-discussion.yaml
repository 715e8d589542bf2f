level: B2
words:
  zusammenhang:
    noun: Zusammenhang = connection, context
    gender: m
    article: der
    forms: { plural: Zusammenhänge }
    example: <Ein Zusammenhang|a connection|subject> <lässt|lets|verb> <sich|itself|object> <nicht|not|negation> <beweisen|prove|verb>. = A connection cannot be proved.
    lesson: passive-alternatives
  eindruck:
    noun: Eindruck = impression
    gender: m
    article: der
    forms: { plural: Eindrücke }
    example: <Sie|she|subject> <hat|has|verb> <einen bleibenden Eindruck|a lasting impression|object> <hinterlassen|left|verb>. = She left a lasting impression.
    lesson: participle-adjectives
  zweifel:
    noun: Zweifel = doubt
    gender: m
    article: der
    forms: { plural: Zweifel }
    example: <Die Richterin|the judge|subject> <sagte|said|verb>, <sie|she|subject> <habe|has reportedly|verb> <Zweifel|doubts|object>. = The judge said she had doubts.
    lesson: reported-speech
  vorurteil:
    noun: Vorurteil = prejudice
    gender: n
    article: das
    forms: { plural: Vorurteile }
    example: <Das|that|subject> <ist|is|verb> <doch|surely|particle> <nur ein Vorurteil|only a prejudice|complement>! = Come on, that's just a prejudice!
    lesson: modal-particles
  missverstaendnis:
    noun: Missverständnis = misunderstanding
    gender: n
    article: das
    forms: { plural: Missverständnisse }
    example: <Das|that|subject> <war|was|verb> <wohl|I suppose|particle> <ein Missverständnis|a misunderstanding|complement>. = That must have been a misunderstanding.
    lesson: modal-particles
  ruecksicht:
    noun: Rücksicht = consideration (for others)
    gender: f
    article: die
    note: You "take" it in German, as in *Rücksicht auf andere nehmen*.
    example: <Ihr|you all|subject> <hättet|would have|verb> <mehr Rücksicht|more consideration|object> <nehmen können|been able to take|verb>. = You could have been more considerate.
    lesson: past-conditions
  behaupten:
    verb: behaupten = to claim
    forms: { past: behauptete, perfect: hat behauptet }
    example: <Er|he|subject> <behauptet|claims|verb>, <die Ampel|the traffic light|subject> <sei|is reportedly|verb> <grün|green|complement> <gewesen|been|verb>. = He claims the light was green.
    lesson: reported-speech
  ueberzeugen:
    verb: überzeugen = to convince
    forms: { past: überzeugte, perfect: hat überzeugt }
    example: <Meine Chefin|my boss|subject> <ist|is|verb> <schwer|with difficulty|detail> <zu überzeugen|to convince|verb>. = My boss is hard to convince.
    lesson: passive-alternatives
  widersprechen:
    verb: widersprechen = to contradict, to object
    forms: { he/she: widerspricht, past: widersprach, perfect: hat widersprochen }
    note: The prefix is *wider*, "against", rather than *wieder*, "again". The person is dative.
    example: <Ich|I|subject> <hätte|would have|verb> <ihm|to him|recipient> <widersprechen sollen|been supposed to contradict|verb>. = I should have contradicted him.
    lesson: past-conditions
  zugeben:
    verb: zugeben = to admit
    forms: { he/she: gibt zu, past: gab zu, perfect: hat zugegeben }
    example: <Gib|give|verb> <es|it|object> <doch|go on|particle> <einfach|simply|detail> <zu|to|verb>! = Go on, just admit it!
    lesson: modal-particles
  uebertreiben:
    verb: übertreiben = to exaggerate
    forms: { past: übertrieb, perfect: hat übertrieben }
    example: <Er|he|subject> <übertreibt|exaggerates|verb> <halt|just|particle> <gern|gladly|detail>. = He just likes to exaggerate.
    lesson: modal-particles
  bereuen:
    verb: bereuen = to regret
    forms: { past: bereute, perfect: hat bereut }
    example: <Das|that|object> <hättest|would have|verb> <du|you|subject> <später|later|time> <bereut|regretted|verb>. = You would have regretted that later.
    lesson: past-conditions
  betonen:
    verb: betonen = to emphasise
    forms: { past: betonte, perfect: hat betont }
    example: <Der Trainer|the coach|subject> <betonte|emphasised|verb>, <jedes Spiel|every match|subject> <sei|is reportedly|verb> <wichtig|important|complement>. = The coach stressed that every match was important.
    lesson: reported-speech
  umstritten:
    adjective: umstritten = controversial
    example: <Die geplante Autobahn|the planned motorway|subject> <ist|is|verb> <umstritten|controversial|complement>. = The planned motorway is controversial.
    lesson: participle-adjectives
  sachlich:
    adjective: sachlich = objective, matter-of-fact
    forms: { comparative: sachlicher }
    example: <Die Kritik|the criticism|subject> <war|was|verb> <weder|neither|connector> <fair|fair|complement> <noch|nor|connector> <sachlich|objective|complement>. = The criticism was neither fair nor objective.
    lesson: two-part-connectors
  eindeutig:
    adjective: eindeutig = clear, unambiguous
    forms: { comparative: eindeutiger }
    example: <Die Frage|the question|subject> <lässt|lets|verb> <sich|itself|object> <nicht|not|negation> <eindeutig|clearly|detail> <beantworten|answer|verb>. = The question has no clear answer.
    lesson: passive-alternatives
  konsequent:
    adjective: konsequent = consistent, resolute
    forms: { comparative: konsequenter }
    note: English "consequently" is *folglich*.
    example: <Je konsequenter|the more consistently|connector> <du|you|subject> <übst|practise|verb>, <desto leichter|the easier|connector> <wird|becomes|verb> <es|it|subject>. = The more consistently you practise, the easier it gets.
    lesson: two-part-connectors
  allerdings:
    adverb: allerdings = however, mind you
    example: <Allerdings|however|connector> <hätte|would have|verb> <ich|I|subject> <mehr|more|object> <erwartet|expected|verb>. = Mind you, I would have expected more.
    lesson: past-conditions
  ohnehin:
    adverb: ohnehin = anyway, in any case
    example: <Wir|we|subject> <wären|would be|verb> <ohnehin|anyway|detail> <zu spät|too late|time> <gekommen|come|verb>. = We would have been late anyway.
    lesson: past-conditions
  angeblich:
    adverb: angeblich = allegedly, supposedly
    example: <Das gestohlene Bild|the stolen picture|subject> <ist|is|verb> <angeblich|allegedly|detail> <eine Fälschung|a forgery|complement>. = The stolen painting is said to be a forgery.
    lesson: participle-adjectives
  zwar:
    adverb: zwar = admittedly
    example: <Ich|I|subject> <verstehe|understand|verb> <dich|you|object> <zwar|admittedly|connector>, <aber|but|connector> <ich|I|subject> <sehe|see|verb> <es|it|object> <anders|differently|detail>. = I do understand you, but I see it differently.
    lesson: two-part-connectors
