level: A1
words:
  arbeit:
    noun: Arbeit = work
    gender: f
    article: die
    forms: { plural: Arbeiten }
    example: <Wann|when|question> <kommst|come|verb> <du|you|subject> <von der Arbeit|from the work|place>? = When do you get back from work?
    lesson: dative-prepositions
  beruf:
    noun: Beruf = profession, job
    gender: m
    article: der
    forms: { plural: Berufe }
    example: <Was|what|question> <sind|are|verb> <Sie|you|subject> <von Beruf|by profession|detail>? = What do you do for a living?
    lesson: questions
  schule:
    noun: Schule = school
    gender: f
    article: die
    forms: { plural: Schulen }
    example: <Nach der Schule|after the school|time> <spielt|plays|verb> <Mia|Mia|subject> <Fußball|football|object>. = After school Mia plays football.
    lesson: dative-prepositions
  lehrer:
    noun: Lehrer = teacher
    gender: m
    article: der
    forms: { plural: Lehrer, feminine: Lehrerin }
    example: <Er|he|subject> <ist|is|verb> <Lehrer|teacher|complement> <in Kiel|in Kiel|place>. = He is a teacher in Kiel.
    lesson: noun-gender
  arzt:
    noun: Arzt = doctor
    gender: m
    article: der
    forms: { plural: Ärzte, feminine: Ärztin }
    example: <Ich|I|subject> <bin|am|verb> <gerade|right now|time> <beim Arzt|at the doctor's|place>. = I'm at the doctor's right now.
    lesson: dative-prepositions
  buch:
    noun: Buch = book
    gender: n
    article: das
    forms: { plural: Bücher }
    example: <Sind|are|verb> <das|that|subject> <deine Bücher|your books|complement>? = Are those your books?
    lesson: possessives
  wort:
    noun: Wort = word
    gender: n
    article: das
    forms: { plural: Wörter }
    note: Separate words are *Wörter*. The words of a speech or saying are *Worte*.
    example: <Was|what|question> <bedeutet|means|verb> <das Wort|the word|subject>? = What does the word mean?
    lesson: questions
  sprache:
    noun: Sprache = language
    gender: f
    article: die
    forms: { plural: Sprachen }
    example: <Sie|she|subject> <spricht|speaks|verb> <drei Sprachen|three languages|object>. = She speaks three languages.
    lesson: stem-changing-verbs
  frage:
    noun: Frage = question
    gender: f
    article: die
    forms: { plural: Fragen }
    note: To ask a question is *eine Frage stellen*.
    example: <Ich|I|subject> <habe|have|verb> <eine Frage|a question|object>. = I have a question.
    lesson: haben-and-accusative
  antwort:
    noun: Antwort = answer
    gender: f
    article: die
    forms: { plural: Antworten }
    note: Feminine, even though *das Wort* is neuter.
    example: <Die Antwort|the answer|subject> <ist|is|verb> <richtig|correct|complement>. = The answer is correct.
    lesson: noun-gender
  pause:
    noun: Pause = break
    gender: f
    article: die
    forms: { plural: Pausen }
    example: <Können|can|verb> <wir|we|subject> <eine Pause|a break|object> <machen|make|verb>? = Can we take a break?
    lesson: modal-verbs
  arbeiten:
    verb: arbeiten = to work
    forms: { he/she: arbeitet, perfect: hat gearbeitet }
    example: <Du|you|subject> <arbeitest|work|verb> <zu viel|too much|detail>. = You work too much.
    lesson: present-tense
  lernen:
    verb: lernen = to learn, to study
    forms: { he/she: lernt, perfect: hat gelernt }
    note: Studying for a test is *lernen*. Keep *studieren* for doing a university degree.
    example: <Wir|we|subject> <lernen|learn|verb> <zusammen|together|detail> <Spanisch|Spanish|object>. = We're learning Spanish together.
    lesson: present-tense
  lesen:
    verb: lesen = to read
    forms: { he/she: liest, perfect: hat gelesen }
    example: <Hast|have|verb> <du|you|subject> <meine E-Mail|my email|object> <gelesen|read|verb>? = Have you read my email?
    lesson: perfect-with-haben
  schreiben:
    verb: schreiben = to write
    forms: { he/she: schreibt, perfect: hat geschrieben }
    example: <Oma|grandma|subject> <schreibt|writes|verb> <gern|gladly|detail> <Briefe|letters|object>. = Grandma likes writing letters.
    lesson: likes-and-wishes
  sprechen:
    verb: sprechen = to speak
    forms: { he/she: spricht, perfect: hat gesprochen }
    example: <Du|you|subject> <sprichst|speak|verb> <sehr schnell|very fast|detail>. = You speak very fast.
    lesson: stem-changing-verbs
  verstehen:
    verb: verstehen = to understand
    forms: { he/she: versteht, perfect: hat verstanden }
    example: <Ich|I|subject> <verstehe|understand|verb> <dich|you|object> <gut|well|detail>. = I understand you well.
    lesson: accusative-pronouns
  sagen:
    verb: sagen = to say, to tell
    forms: { he/she: sagt, perfect: hat gesagt }
    example: <Was|what|question> <hat|has|verb> <sie|she|subject> <gesagt|said|verb>? = What did she say?
    lesson: perfect-with-haben
  machen:
    verb: machen = to do, to make
    forms: { he/she: macht, perfect: hat gemacht }
    example: <Ich|I|subject> <mache|make|verb> <ein Foto|a photo|object>. = I'm taking a photo.
    lesson: present-tense
  anrufen:
    verb: anrufen = to phone
    forms: { he/she: ruft an, perfect: hat angerufen }
    example: <Wir|we|subject> <rufen|call|verb> <Sie|you|object> <später|later|time> <an|up|verb>. = We'll call you later.
    lesson: separable-verbs
  einfach:
    adjective: einfach = easy, simple
    forms: { comparative: einfacher, superlative: am einfachsten }
    example: <Das|that|subject> <ist|is|verb> <nicht|not|negation> <so einfach|so simple|complement>. = It's not that simple.
    lesson: nicht-and-kein
  wichtig:
    adjective: wichtig = important
    forms: { comparative: wichtiger, superlative: am wichtigsten }
    example: <Ich|I|subject> <lerne|study|verb> <viel|a lot|detail>, <denn|because|connector> <der Test|the test|subject> <ist|is|verb> <wichtig|important|complement>. = I'm studying a lot because the test is important.
    lesson: joining-sentences
  langsam:
    adjective: langsam = slow
    forms: { comparative: langsamer, superlative: am langsamsten }
    example: <Mein Computer|my computer|subject> <ist|is|verb> <so langsam|so slow|complement>! = My computer is so slow!
    lesson: possessives
