level: A1
words:
  bonjour:
    expression: bonjour = hello, good morning
    note: Say it first in any shop. Starting with your request sounds rude.
    example: <Bonjour|hello|expression>, <je|I|subject> <suis|am|verb> <Claire Martin|Claire Martin|complement>. = Hello, I'm Claire Martin.
    lesson: etre-and-pronouns
  bonsoir:
    expression: bonsoir = good evening
    example: <Bonsoir|good evening|expression>, <nous|we|subject> <avons|have|verb> <une réservation|a reservation|object>. = Good evening, we have a reservation.
    lesson: avoir
  salut:
    expression: salut = hi, bye (informal)
    example: <Salut|hi|expression>, <tu|you|subject> <vas|go|verb> <bien|well|detail> ? = Hi, how are you?
    lesson: yes-no-questions
  au-revoir:
    expression: au revoir = goodbye
    example: <Au revoir|goodbye|expression>, <madame|madam|expression>, <et|and|connector> <à bientôt|until soon|expression> ! = Goodbye, and see you soon!
    lesson: written-accents
  merci:
    expression: merci = thank you
    example: <Merci|thanks|expression> <pour votre aide|for your help|detail>. = Thank you for your help.
    lesson: possessive-adjectives
  s-il-vous-plait:
    expression: s'il vous plaît = please
    note: With someone you call *tu*, say *s'il te plaît*.
    example: <Une baguette|a baguette|object>, <s'il vous plaît|if it pleases you|expression>. = A baguette, please.
    lesson: noun-gender
  pardon:
    expression: pardon = sorry, excuse me
    example: <Pardon|excuse me|expression>, <où|where|question> <sont|are|verb> <les toilettes|the toilets|subject> ? = Excuse me, where is the toilet?
    lesson: question-words
  d-accord:
    expression: d'accord = all right, agreed
    example: <D'accord|all right|expression>, <j'|I|subject><arrive|arrive|verb> ! = All right, I'm coming!
    lesson: elision
  oui:
    adverb: oui = yes
    note: To contradict a negative question, answer *si* instead.
    example: <Oui|yes|expression>, <c'|it|subject><est|is|verb> <ici|here|place>. = Yes, it's here.
    lesson: elision
  non:
    adverb: non = no
    example: <Non|no|expression>, <je|I|subject> <ne|not|negation> <fume|smoke|verb> <pas|not|negation>. = No, I don't smoke.
    lesson: negation
  ou-where:
    adverb: où = where
    note: Without the accent, *ou* means "or".
    example: <Où|where|question> <est-ce que|is it that|question> <vous|you|subject> <travaillez|work|verb> ? = Where do you work?
    lesson: question-words
  quand:
    adverb: quand = when
    example: <C'|it|subject><est|is|verb> <quand|when|question>, <ton anniversaire|your birthday|subject> ? = When is your birthday?
    lesson: question-words
  comment:
    adverb: comment = how
    example: <Comment|how|question> <vont|go|verb> <tes parents|your parents|subject> ? = How are your parents?
    lesson: question-words
  pourquoi:
    adverb: pourquoi = why
    example: <Pourquoi|why|question> <est-ce qu'|is it that|question><il|he|subject> <pleure|cries|verb> ? = Why is he crying?
    lesson: question-words
  combien:
    adverb: combien = how much, how many
    note: Add *de* before a noun.
    example: <Vous|you|subject> <avez|have|verb> <combien de valises|how many of suitcases|question> ? = How many suitcases do you have?
    lesson: question-words
  qui:
    pronoun: qui = who
    example: <Qui|who|question> <a|has|verb> <les billets|the tickets|object> ? = Who has the tickets?
    lesson: question-words
