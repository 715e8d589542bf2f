level: A1
words:
  et:
    conjunction: et = and
    note: The t is always silent, even before a vowel.
    example: <J'|I|subject><ai|have|verb> <un frère|a brother|object> <et|and|connector> <une sœur|a sister|object>. = I have a brother and a sister.
    lesson: avoir
  ou-or:
    conjunction: ou = or
    example: <Tu|you|subject> <veux|want|verb> <du riz|some rice|object> <ou|or|connector> <des pâtes|some pasta|object> ? = Do you want rice or pasta?
    lesson: partitive-articles
  mais:
    conjunction: mais = but
    example: <La chambre|the room|subject> <est|is|verb> <petite|small|complement> <mais|but|connector> <jolie|pretty|complement>. = The room is small but pretty.
    lesson: adjective-agreement
  parce-que:
    conjunction: parce que = because
    example: <Je|I|subject> <rentre|go home|verb> <parce que|because|connector> <j'|I|subject><ai|have|verb> <froid|cold|object>. = I'm going home because I'm cold.
    lesson: avoir
  avec:
    preposition: avec = with
    example: <Elle|she|subject> <danse|dances|verb> <avec son père|with her father|detail>. = She's dancing with her father.
    lesson: possessive-adjectives
  sans:
    preposition: sans = without
    example: <Je|I|subject> <voudrais|would like|verb> <une pizza|a pizza|object> <sans olives|without olives|detail>. = I'd like a pizza without olives.
    lesson: vouloir-pouvoir-devoir
  pour:
    preposition: pour = for, in order to
    example: <C'|it|subject><est|is|verb> <le train|the train|complement> <pour Lyon|for Lyon|place> ? = Is this the train for Lyon?
    lesson: yes-no-questions
  dans:
    preposition: dans = in, inside
    example: <Ton passeport|your passport|subject> <est|is|verb> <dans mon sac|in my bag|place>. = Your passport is in my bag.
    lesson: possessive-adjectives
  sur:
    preposition: sur = on
    example: <Les clés|the keys|subject> <sont|are|verb> <sur le bureau|on the desk|place>. = The keys are on the desk.
    lesson: plurals
  sous:
    preposition: sous = under
    example: <Le chat|the cat|subject> <est|is|verb> <sous la voiture|under the car|place>. = The cat is under the car.
    lesson: noun-gender
  chez:
    preposition: chez = at or to the home of
    note: Also used for a person's shop or practice, as in *chez le dentiste*.
    example: <Nous|we|subject> <allons dîner|are going to dine|verb> <chez Marie|at Marie's|place>. = We're going to have dinner at Marie's.
    lesson: near-future
  ici:
    adverb: ici = here
    example: <Je|I|subject> <ne|not|negation> <suis|am|verb> <pas|not|negation> <d'ici|from here|place>. = I'm not from here.
    lesson: negation
  la:
    adverb: là = there, here
    example: <Est-ce que|is it that|question> <Sophie|Sophie|subject> <est|is|verb> <là|there|place> ? = Is Sophie there?
    lesson: yes-no-questions
  tres:
    adverb: très = very
    example: <Le quartier|the neighbourhood|subject> <est|is|verb> <très animé|very lively|complement>. = The neighbourhood is very lively.
    lesson: written-accents
  beaucoup:
    adverb: beaucoup = a lot, much, many
    note: Before a noun use *beaucoup de*. Never put *très* in front of it.
    example: <Mes parents|my parents|subject> <voyagent|travel|verb> <beaucoup|a lot|detail>. = My parents travel a lot.
    lesson: er-verbs
  un-peu:
    adverb: un peu = a little
    example: <Je|I|subject> <parle|speak|verb> <un peu|a little|detail> <français|French|object>. = I speak a little French.
    lesson: er-verbs
  trop:
    adverb: trop = too, too much
    example: <La musique|the music|subject> <est|is|verb> <trop forte|too strong|complement>. = The music is too loud.
    lesson: adjective-agreement
  bien:
    adverb: bien = well
    example: <Tu|you|subject> <chantes|sing|verb> <bien|well|detail> ! = You sing well!
    lesson: er-verbs
  aussi:
    adverb: aussi = also, too
    example: <Nous|we|subject> <avons|have|verb> <aussi|also|detail> <du jus d'orange|some juice of orange|object>. = We also have orange juice.
    lesson: partitive-articles
  ensemble:
    adverb: ensemble = together
    example: <Nous|we|subject> <travaillons|work|verb> <ensemble|together|detail>. = We work together.
    lesson: er-verbs
  loin:
    adverb: loin = far
    example: <Ils|they|subject> <habitent|live|verb> <loin du centre|far from the centre|place>. = They live a long way from the centre.
    lesson: aller-and-contractions
  pres-de:
    preposition: près de = near
    example: <Notre hôtel|our hotel|subject> <est|is|verb> <près du port|near of the harbour|place>. = Our hotel is near the harbour.
    lesson: aller-and-contractions
  vite:
    adverb: vite = quickly, fast
    example: <Le taxi|the taxi|subject> <va|goes|verb> <trop vite|too fast|detail>. = The taxi is going too fast.
    lesson: aller-and-contractions
