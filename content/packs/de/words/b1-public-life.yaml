level: B1
words:
  umwelt:
    noun: Umwelt = environment
    gender: f
    article: die
    example: <Was|what|question> <tust|do|verb> <du|you|subject>, <um|in order|connector> <die Umwelt|the environment|object> <zu schützen|to protect|verb>? = What do you do to protect the environment?
    lesson: zu-infinitives
  zukunft:
    noun: Zukunft = future
    gender: f
    article: die
    example: <Wie|how|question> <werden|will|verb> <wir|we|subject> <in Zukunft|in future|time> <leben|live|verb>? = How will we live in the future?
    lesson: future-with-werden
  gesetz:
    noun: Gesetz = law
    gender: n
    article: das
    forms: { plural: Gesetze }
    example: <Das Gesetz|the law|subject> <ist|is|verb> <geändert worden|been changed|verb>. = The law has been changed.
    lesson: passive
  regierung:
    noun: Regierung = government
    gender: f
    article: die
    forms: { plural: Regierungen }
    example: <Viele|many|subject> <kritisieren|criticise|verb> <die Pläne|the plans|object> <der Regierung|of the government|detail>. = Many people criticise the government's plans.
    lesson: genitive
  wahl:
    noun: Wahl = choice, election
    gender: f
    article: die
    forms: { plural: Wahlen }
    example: <Wo|where|question> <würdest|would|verb> <du|you|subject> <wohnen|live|verb>, <wenn|if|connector> <du|you|subject> <die Wahl|the choice|object> <hättest|would have|verb>? = Where would you live if you had the choice?
    lesson: unreal-conditions
  verkehr:
    noun: Verkehr = traffic
    gender: m
    article: der
    example: <Trotz des Verkehrs|despite the traffic|detail> <waren|were|verb> <wir|we|subject> <pünktlich|on time|complement>. = Despite the traffic we were on time.
    lesson: genitive
  unfall:
    noun: Unfall = accident
    gender: m
    article: der
    forms: { plural: Unfälle }
    example: <Niemand|nobody|subject> <hatte|had|verb> <den Unfall|the accident|object> <gesehen|seen|verb>. = Nobody had seen the accident.
    lesson: past-perfect
  grund:
    noun: Grund = reason
    gender: m
    article: der
    forms: { plural: Gründe }
    example: <Du|you|subject> <hast|have|verb> <keinen Grund|no reason|object>, <nervös|nervous|complement> <zu sein|to be|verb>. = You have no reason to be nervous.
    lesson: zu-infinitives
  unterschied:
    noun: Unterschied = difference
    gender: m
    article: der
    forms: { plural: Unterschiede }
    example: <Das|that|subject> <ist|is|verb> <ein Unterschied|a difference|complement>, <den|which|object> <ich|I|subject> <nicht|not|negation> <höre|hear|verb>. = That's a difference I can't hear.
    lesson: relative-clauses
  vorteil:
    noun: Vorteil = advantage
    gender: m
    article: der
    forms: { plural: Vorteile }
    example: <Der größte Vorteil|the biggest advantage|subject> <der Wohnung|of the flat|detail> <ist|is|verb> <die Lage|the location|complement>. = The flat's biggest advantage is its location.
    lesson: genitive
  stattfinden:
    verb: stattfinden = to take place
    forms: { it: findet statt, past: fand statt, perfect: hat stattgefunden }
    example: <Das Konzert|the concert|subject> <fand|found|verb> <im Park|in the park|place> <statt|place|verb>. = The concert took place in the park.
    lesson: simple-past
  verbieten:
    verb: verbieten = to forbid, to ban
    forms: { past: verbot, perfect: hat verboten }
    example: <Die Ärztin|the doctor|subject> <hat|has|verb> <mir|to me|recipient> <verboten|forbidden|verb>, <Sport|sport|object> <zu machen|to do|verb>. = The doctor has forbidden me to do sport.
    lesson: zu-infinitives
  beschweren:
    verb: beschweren = to complain
    forms: { he/she: beschwert sich, perfect: hat sich beschwert }
    note: It needs a reflexive pronoun. Without one it means "to weigh down".
    example: <Die Nachbarn|the neighbours|subject> <beschweren sich|complain|verb> <über den Lärm|about the noise|object>. = The neighbours are complaining about the noise.
    lesson: verbs-with-prepositions
  entwickeln:
    verb: entwickeln = to develop
    forms: { past: entwickelte, perfect: hat entwickelt }
    example: <Das Spiel|the game|subject> <wurde|was|verb> <von Studenten|by students|detail> <entwickelt|developed|verb>. = The game was developed by students.
    lesson: passive
  steigen:
    verb: steigen = to rise, to climb
    forms: { past: stieg, perfect: ist gestiegen }
    example: <Die Mieten|the rents|subject> <stiegen|rose|verb> <jedes Jahr|every year|time>. = Rents rose every year.
    lesson: simple-past
  oeffentlich:
    adjective: öffentlich = public
    example: <Hier|here|place> <wird|is|verb> <ein öffentlicher Spielplatz|a public playground|subject> <gebaut|built|verb>. = A public playground is being built here.
    lesson: passive
  aktuell:
    adjective: aktuell = current, up to date
    forms: { comparative: aktueller }
    note: English "actual" is *tatsächlich*.
    example: <Der Fahrplan|the timetable|subject>, <der|which|subject> <hier|here|place> <hängt|hangs|verb>, <ist|is|verb> <nicht|not|negation> <aktuell|current|complement>. = The timetable posted here is out of date.
    lesson: relative-clauses
  wahrscheinlich:
    adverb: wahrscheinlich = probably
    example: <Der Streik|the strike|subject> <wird|will|verb> <wahrscheinlich|probably|detail> <zwei Tage|two days|time> <dauern|last|verb>. = The strike will probably last two days.
    lesson: future-with-werden
  trotzdem:
    adverb: trotzdem = nevertheless, anyway
    example: <Die Karten|the tickets|subject> <waren|were|verb> <teuer|expensive|complement>, <trotzdem|nevertheless|connector> <war|was|verb> <der Saal|the hall|subject> <voll|full|complement>. = The tickets were expensive, but the hall was full anyway.
    lesson: obwohl-and-trotzdem
  wegen:
    preposition: wegen = because of
    example: <Die Straße|the road|subject> <ist|is|verb> <wegen eines Festes|because of a festival|detail> <gesperrt|closed off|complement>. = The road is closed because of a festival.
    lesson: genitive
