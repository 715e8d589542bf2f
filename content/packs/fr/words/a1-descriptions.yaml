level: A1
words:
  grand:
    adjective: grand = big, tall
    forms: { feminine: grande }
    example: <Ta fille|your daughter|subject> <est|is|verb> <grande|tall|complement> <pour son âge|for her age|detail>. = Your daughter is tall for her age.
    lesson: adjective-agreement
  petit:
    adjective: petit = small, short
    forms: { feminine: petite }
    example: <Nous|we|subject> <habitons|live|verb> <dans un petit village|in a small village|place>. = We live in a small village.
    lesson: adjective-position
  bon:
    adjective: bon = good
    forms: { feminine: bonne }
    example: <C'|it|subject><est|is|verb> <une bonne idée|a good idea|complement>. = That's a good idea.
    lesson: adjective-position
  mauvais:
    adjective: mauvais = bad, wrong
    forms: { feminine: mauvaise }
    example: <Nous|we|subject> <sommes|are|verb> <dans le mauvais train|in the wrong train|place> ! = We're on the wrong train!
    lesson: adjective-position
  beau:
    adjective: beau = beautiful, handsome
    forms: { feminine: belle, masculine plural: beaux }
    note: It becomes *bel* before a masculine singular noun that starts with a vowel sound.
    example: <Ils|they|subject> <ont|have|verb> <un bel appartement|a beautiful flat|object>. = They have a beautiful flat.
    lesson: adjective-position
  joli:
    adjective: joli = pretty
    forms: { feminine: jolie }
    example: <Tu|you|subject> <as|have|verb> <une jolie veste|a pretty jacket|object>. = You've got a pretty jacket.
    lesson: adjective-position
  nouveau:
    adjective: nouveau = new
    forms: { feminine: nouvelle, masculine plural: nouveaux }
    note: Before a vowel sound the masculine singular is *nouvel*, as in *un nouvel ami*.
    example: <C'|this|subject><est|is|verb> <notre nouvelle voisine|our new neighbour|complement>. = This is our new neighbour.
    lesson: adjective-position
  vieux:
    adjective: vieux = old
    forms: { feminine: vieille, masculine plural: vieux }
    note: Before a vowel sound the masculine singular is *vieil*, as in *un vieil homme*.
    example: <Nous|we|subject> <visitons|visit|verb> <la vieille ville|the old town|object>. = We're visiting the old town.
    lesson: adjective-position
  jeune:
    adjective: jeune = young
    forms: { feminine: jeune }
    example: <Ses parents|her parents|subject> <sont|are|verb> <jeunes|young|complement>. = Her parents are young.
    lesson: adjective-agreement
  chaud:
    adjective: chaud = hot, warm
    forms: { feminine: chaude }
    note: To say that you feel hot, use *j'ai chaud*.
    example: <Attention|attention|expression>, <l'assiette|the plate|subject> <est|is|verb> <chaude|hot|complement>. = Careful, the plate is hot.
    lesson: adjective-agreement
  froid:
    adjective: froid = cold
    forms: { feminine: froide }
    example: <Tes mains|your hands|subject> <sont|are|verb> <froides|cold|complement>. = Your hands are cold.
    lesson: adjective-agreement
  cher:
    adjective: cher = expensive, dear
    forms: { feminine: chère }
    example: <Les cerises|the cherries|subject> <sont|are|verb> <chères|expensive|complement> <ici|here|place>. = Cherries are expensive here.
    lesson: adjective-agreement
  facile:
    adjective: facile = easy
    forms: { feminine: facile }
    example: <C'|it|subject><est|is|verb> <une recette facile|a recipe easy|complement>. = It's an easy recipe.
    lesson: adjective-position
  difficile:
    adjective: difficile = difficult
    forms: { feminine: difficile }
    example: <Ce|it|subject> <n'|not|negation><est|is|verb> <pas|not|negation> <très difficile|very difficult|complement>. = It's not very difficult.
    lesson: negation
  content:
    adjective: content = glad, pleased
    forms: { feminine: contente }
    example: <Elle|she|subject> <est|is|verb> <contente|pleased|complement> <de son cadeau|of her present|detail>. = She's pleased with her present.
    lesson: adjective-agreement
  triste:
    adjective: triste = sad
    forms: { feminine: triste }
    example: <Pourquoi|why|question> <est-ce que|is it that|question> <tu|you|subject> <es|are|verb> <triste|sad|complement> ? = Why are you sad?
    lesson: question-words
  fatigue:
    adjective: fatigué = tired
    forms: { feminine: fatiguée }
    example: <Les filles|the girls|subject> <sont|are|verb> <fatiguées|tired|complement>. = The girls are tired.
    lesson: adjective-agreement
  malade:
    adjective: malade = ill
    forms: { feminine: malade }
    example: <Mon fils|my son|subject> <est|is|verb> <malade|ill|complement> <aujourd'hui|today|time>. = My son is ill today.
    lesson: possessive-adjectives
  gentil:
    adjective: gentil = kind, nice
    forms: { feminine: gentille }
    note: The final l is silent. For "gentle", use *doux*.
    example: <Ta mère|your mother|subject> <est|is|verb> <très gentille|very kind|complement>. = Your mother is very kind.
    lesson: adjective-agreement
  francais:
    adjective: français = French
    forms: { feminine: française }
    note: Adjectives of nationality take no capital letter.
    example: <Ma femme|my wife|subject> <est|is|verb> <française|French|complement>. = My wife is French.
    lesson: adjective-agreement
  anglais:
    adjective: anglais = English
    forms: { feminine: anglaise }
    example: <J'|I|subject><ai|have|verb> <une amie anglaise|a friend English|object>. = I have an English friend.
    lesson: adjective-position
  blanc:
    adjective: blanc = white
    forms: { feminine: blanche }
    example: <C'|it|subject><est|is|verb> <la maison blanche|the house white|complement>, <à gauche|on left|place>. = It's the white house on the left.
    lesson: adjective-agreement
  noir:
    adjective: noir = black
    forms: { feminine: noire }
    example: <Il|he|subject> <a|has|verb> <les cheveux noirs|the hairs black|object>. = He has black hair.
    lesson: adjective-agreement
  rouge:
    adjective: rouge = red
    forms: { feminine: rouge }
    example: <Le feu|the traffic light|subject> <est|is|verb> <rouge|red|complement> ! = The light is red!
    lesson: adjective-agreement
  bleu:
    adjective: bleu = blue
    forms: { feminine: bleue }
    example: <Elle|she|subject> <a|has|verb> <les yeux bleus|the eyes blue|object>. = She has blue eyes.
    lesson: adjective-agreement
  vert:
    adjective: vert = green
    forms: { feminine: verte }
    example: <Vous|you|subject> <avez|have|verb> <du thé vert|some tea green|object> ? = Do you have any green tea?
    lesson: partitive-articles
  jaune:
    adjective: jaune = yellow
    forms: { feminine: jaune }
    example: <En France|in France|place>, <les boîtes aux lettres|the postboxes|subject> <sont|are|verb> <jaunes|yellow|complement>. = In France, postboxes are yellow.
    lesson: adjective-agreement
  ouvert:
    adjective: ouvert = open
    forms: { feminine: ouverte }
    example: <Est-ce que|is it that|question> <la piscine|the pool|subject> <est|is|verb> <ouverte|open|complement> ? = Is the pool open?
    lesson: yes-no-questions
  pret:
    adjective: prêt = ready
    forms: { feminine: prête }
    example: <Vous|you|subject> <êtes|are|verb> <prêts|ready|complement>, <les enfants|the children|expression> ? = Are you ready, children?
    lesson: adjective-agreement
