level: A1
words:
  jour:
    noun: jour = day
    gender: m
    article: le
    forms: { plural: jours }
    example: <Nous|we|subject> <restons|stay|verb> <trois jours|three days|time> <à Nantes|in Nantes|place>. = We're staying in Nantes for three days.
    lesson: numbers
  semaine:
    noun: semaine = week
    gender: f
    article: la
    forms: { plural: semaines }
    example: <Je|I|subject> <vais passer|am going to spend|verb> <une semaine|a week|object> <au Portugal|in the Portugal|place>. = I'm going to spend a week in Portugal.
    lesson: countries-and-cities
  mois:
    noun: mois = month
    gender: m
    article: le
    forms: { plural: mois }
    example: <Le cours|the course|subject> <dure|lasts|verb> <deux mois|two months|time>. = The course lasts two months.
    lesson: numbers
  an:
    noun: an = year
    gender: m
    article: l'
    forms: { plural: ans }
    note: When you give an age, *ans* cannot be left out.
    example: <Ma sœur|my sister|subject> <a|has|verb> <trente ans|thirty years|object>. = My sister is thirty.
    lesson: avoir
  matin:
    noun: matin = morning
    gender: m
    article: le
    forms: { plural: matins }
    note: For "in the morning", say *le matin*, with no preposition.
    example: <Je|I|subject> <ne|not|negation> <travaille|work|verb> <pas|not|negation> <le matin|the morning|time>. = I don't work in the morning.
    lesson: negation
  soir:
    noun: soir = evening
    gender: m
    article: le
    forms: { plural: soirs }
    example: <Tu|you|subject> <es|are|verb> <libre|free|complement> <demain soir|tomorrow evening|time> ? = Are you free tomorrow evening?
    lesson: yes-no-questions
  nuit:
    noun: nuit = night
    gender: f
    article: la
    forms: { plural: nuits }
    example: <Je|I|subject> <voudrais|would like|verb> <une chambre|a room|object> <pour une nuit|for one night|time>. = I'd like a room for one night.
    lesson: vouloir-pouvoir-devoir
  heure:
    noun: heure = hour, time (on the clock)
    gender: f
    article: l'
    forms: { plural: heures }
    example: <Vous|you|subject> <fermez|close|verb> <à quelle heure|at what hour|question> ? = What time do you close?
    lesson: question-words
  temps:
    noun: temps = time, weather
    gender: m
    article: le
    forms: { plural: temps }
    note: The time on the clock is *l'heure*.
    example: <Désolé|sorry|expression>, <je|I|subject> <n'|not|negation><ai|have|verb> <pas|not|negation> <le temps|the time|object>. = Sorry, I don't have time.
    lesson: negation
  minute:
    noun: minute = minute
    gender: f
    article: la
    forms: { plural: minutes }
    example: <J'|I|subject><arrive|arrive|verb> <dans cinq minutes|in five minutes|time>. = I'll be there in five minutes.
    lesson: elision
  lundi:
    noun: lundi = Monday
    gender: m
    article: le
    forms: { plural: lundis }
    note: Days take no capital letter and no word for "on".
    example: <Elle|she|subject> <va commencer|is going to start|verb> <lundi|Monday|time>. = She's going to start on Monday.
    lesson: near-future
  samedi:
    noun: samedi = Saturday
    gender: m
    article: le
    forms: { plural: samedis }
    example: <Vous|you|subject> <travaillez|work|verb> <samedi|Saturday|time> ? = Are you working on Saturday?
    lesson: yes-no-questions
  dimanche:
    noun: dimanche = Sunday
    gender: m
    article: le
    forms: { plural: dimanches }
    note: With the article, *le dimanche* means "on Sundays".
    example: <La boulangerie|the bakery|subject> <est|is|verb> <ouverte|open|complement> <le dimanche|the Sunday|time>. = The bakery is open on Sundays.
    lesson: adjective-agreement
  aujourd-hui:
    adverb: aujourd'hui = today
    example: <Aujourd'hui|today|time>, <je|I|subject> <suis|am|verb> <à la maison|at the house|place>. = I'm at home today.
    lesson: etre-and-pronouns
  demain:
    adverb: demain = tomorrow
    example: <Demain|tomorrow|time>, <nous|we|subject> <allons visiter|are going to visit|verb> <le château|the castle|object>. = Tomorrow we're going to visit the castle.
    lesson: near-future
  maintenant:
    adverb: maintenant = now
    example: <Ils|they|subject> <habitent|live|verb> <en Suisse|in Switzerland|place> <maintenant|now|time>. = They live in Switzerland now.
    lesson: countries-and-cities
  toujours:
    adverb: toujours = always, still
    example: <Tu|you|subject> <es|are|verb> <toujours|always|time> <en retard|late|complement> ! = You're always late!
    lesson: etre-and-pronouns
  souvent:
    adverb: souvent = often
    note: It never stands between the subject and the verb, as "often" does.
    example: <Je|I|subject> <vais|go|verb> <souvent|often|time> <au parc|to the park|place>. = I often go to the park.
    lesson: aller-and-contractions
  deux:
    numeral: deux = two
    example: <Ils|they|subject> <ont|have|verb> <deux filles|two daughters|object>. = They have two daughters.
    lesson: numbers
  trois:
    numeral: trois = three
    example: <Elle|she|subject> <parle|speaks|verb> <trois langues|three languages|object>. = She speaks three languages.
    lesson: numbers
  quatre:
    numeral: quatre = four
    example: <Nous|we|subject> <sommes|are|verb> <quatre|four|complement>. = There are four of us.
    lesson: numbers
  cinq:
    numeral: cinq = five
    example: <Cinq croissants|five croissants|object>, <s'il vous plaît|please|expression>. = Five croissants, please.
    lesson: numbers
  dix:
    numeral: dix = ten
    note: The x sounds like s when the word stands alone, like z in *dix ans*, and is silent in *dix minutes*.
    example: <La gare|the station|subject> <est|is|verb> <à dix minutes|at ten minutes|place>. = The station is ten minutes away.
    lesson: numbers
  vingt:
    numeral: vingt = twenty
    example: <Le menu|the set menu|subject> <coûte|costs|verb> <vingt euros|twenty euros|object>. = The set menu costs twenty euros.
    lesson: numbers
  cent:
    numeral: cent = a hundred
    note: Say *cent* alone for "a hundred", without *un*.
    example: <Le métro|the metro|subject> <est|is|verb> <à cent mètres|at hundred metres|place>. = The metro is a hundred metres away.
    lesson: numbers
  mille:
    numeral: mille = a thousand
    note: It never takes a plural s.
    example: <Il y a|there are|verb> <deux mille habitants|two thousand inhabitants|object> <dans mon village|in my village|place>. = There are two thousand people in my village.
    lesson: numbers
  midi:
    noun: midi = noon, lunchtime
    gender: m
    article: le
    forms: { plural: midis }
    example: <Nous|we|subject> <déjeunons|have lunch|verb> <à midi|at noon|time>. = We have lunch at noon.
    lesson: er-verbs
  vendredi:
    noun: vendredi = Friday
    gender: m
    article: le
    forms: { plural: vendredis }
    example: <Ils|they|subject> <vont|go|verb> <à Londres|to London|place> <vendredi|Friday|time>. = They're going to London on Friday.
    lesson: countries-and-cities
