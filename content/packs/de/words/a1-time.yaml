level: A1
words:
  zeit:
    noun: Zeit = time
    gender: f
    article: die
    forms: { plural: Zeiten }
    example: <Habt|have|verb> <ihr|you all|subject> <am Dienstag|on Tuesday|time> <Zeit|time|object>? = Are you free on Tuesday?
    lesson: numbers-and-time
  tag:
    noun: Tag = day
    gender: m
    article: der
    forms: { plural: Tage }
    example: <Wir|we|subject> <bleiben|stay|verb> <vier Tage|four days|time>. = We're staying for four days.
    lesson: plurals
  woche:
    noun: Woche = week
    gender: f
    article: die
    forms: { plural: Wochen }
    example: <Ich|I|subject> <bin|am|verb> <seit einer Woche|since a week|time> <hier|here|place>. = I've been here for a week.
    lesson: dative-prepositions
  monat:
    noun: Monat = month
    gender: m
    article: der
    forms: { plural: Monate }
    example: <Der Kurs|the course|subject> <dauert|lasts|verb> <drei Monate|three months|time>. = The course lasts three months.
    lesson: plurals
  jahr:
    noun: Jahr = year
    gender: n
    article: das
    forms: { plural: Jahre }
    example: <Sie|she|subject> <ist|is|verb> <fünfundzwanzig Jahre alt|five and twenty years old|complement>. = She is twenty-five years old.
    lesson: numbers-and-time
  stunde:
    noun: Stunde = hour
    gender: f
    article: die
    forms: { plural: Stunden }
    example: <Wir|we|subject> <haben|have|verb> <eine Stunde|an hour|time> <gewartet|waited|verb>. = We waited for an hour.
    lesson: perfect-with-haben
  uhr:
    noun: Uhr = clock, watch, o'clock
    gender: f
    article: die
    forms: { plural: Uhren }
    note: It does not mean "hour". Two o'clock is *zwei Uhr*, but two hours are *zwei Stunden*.
    example: <Es|it|subject> <ist|is|verb> <schon|already|time> <zwölf Uhr|twelve o'clock|complement>. = It's already twelve o'clock.
    lesson: numbers-and-time
  abend:
    noun: Abend = evening
    gender: m
    article: der
    forms: { plural: Abende }
    example: <Am Abend|in the evening|time> <sehe|see|verb> <ich|I|subject> <fern|far|verb>. = In the evening I watch TV.
    lesson: separable-verbs
  nacht:
    noun: Nacht = night
    gender: f
    article: die
    forms: { plural: Nächte }
    note: Say *Gute Nacht* at bedtime or when parting late, never as a hello. For evening plans, "tonight" is *heute Abend*.
    example: <Die Nächte|the nights|subject> <sind|are|verb> <hier|here|place> <kalt|cold|complement>. = The nights are cold here.
    lesson: plurals
  wochenende:
    noun: Wochenende = weekend
    gender: n
    article: das
    forms: { plural: Wochenenden }
    example: <Was|what|question> <habt|have|verb> <ihr|you all|subject> <am Wochenende|at the weekend|time> <gemacht|done|verb>? = What did you do at the weekend?
    lesson: perfect-with-haben
  termin:
    noun: Termin = appointment
    gender: m
    article: der
    forms: { plural: Termine }
    example: <Haben|have|verb> <Sie|you|subject> <einen Termin|an appointment|object>? = Do you have an appointment?
    lesson: haben-and-accusative
  sommer:
    noun: Sommer = summer
    gender: m
    article: der
    forms: { plural: Sommer }
    example: <Im Sommer|in the summer|time> <essen|eat|verb> <wir|we|subject> <draußen|outside|place>. = In summer we eat outside.
    lesson: verb-second
  heute:
    adverb: heute = today
    example: <Heute|today|time> <habe|have|verb> <ich|I|subject> <frei|free|complement>. = I have the day off today.
    lesson: verb-second
  morgen:
    adverb: morgen = tomorrow
    note: The noun *der Morgen* is "morning". For "tomorrow morning", say *morgen früh*.
    example: <Morgen|tomorrow|time> <beginnt|begins|verb> <mein Kurs|my course|subject>. = My course starts tomorrow.
    lesson: verb-second
  gestern:
    adverb: gestern = yesterday
    example: <Der Brief|the letter|subject> <ist|is|verb> <gestern|yesterday|time> <gekommen|come|verb>. = The letter came yesterday.
    lesson: perfect-with-sein
  jetzt:
    adverb: jetzt = now
    example: <Ich|I|subject> <muss|must|verb> <jetzt|now|time> <gehen|go|verb>. = I have to go now.
    lesson: modal-verbs
  immer:
    adverb: immer = always
    example: <Er|he|subject> <nimmt|takes|verb> <immer|always|time> <die Treppe|the stairs|object>. = He always takes the stairs.
    lesson: stem-changing-verbs
  oft:
    adverb: oft = often
    example: <Sie|she|subject> <besucht|visits|verb> <uns|us|object> <oft|often|time>. = She often visits us.
    lesson: accusative-pronouns
  nie:
    adverb: nie = never
    example: <Du|you|subject> <rufst|call|verb> <nie|never|negation> <an|up|verb>! = You never call!
    lesson: separable-verbs
  schon:
    adverb: schon = already
    example: <Die Gäste|the guests|subject> <sind|are|verb> <schon|already|time> <gegangen|gone|verb>. = The guests have already left.
    lesson: perfect-with-sein
  frueh:
    adjective: früh = early
    forms: { comparative: früher, superlative: am frühesten }
    example: <Sechs Uhr|six o'clock|subject> <ist|is|verb> <zu früh|too early|complement>. = Six o'clock is too early.
    lesson: numbers-and-time
  spaet:
    adjective: spät = late
    forms: { comparative: später, superlative: am spätesten }
    example: <Wie spät|how late|question> <ist|is|verb> <es|it|subject>? = What time is it?
    lesson: numbers-and-time
  anfangen:
    verb: anfangen = to start
    forms: { he/she: fängt an, perfect: hat angefangen }
    example: <Das Spiel|the game|subject> <fängt|starts|verb> <gleich|in a moment|time> <an|up|verb>. = The game is about to start.
    lesson: separable-verbs
