level: A2
words:
  se-reveiller:
    verb: se réveiller = to wake up
    forms: { I: me réveille, we: nous réveillons, past participle: réveillé }
    example: <Je|I|subject> <me réveille|wake myself|verb> <toujours|always|time> <avant mon mari|before my husband|time>. = I always wake up before my husband.
    lesson: reflexive-verbs
  se-lever:
    verb: se lever = to get up
    forms: { I: me lève, we: nous levons, past participle: levé }
    example: <Tu|you|subject> <te lèves|raise yourself|verb> <à quelle heure|at what hour|question> <demain|tomorrow|time> ? = What time are you getting up tomorrow?
    lesson: reflexive-verbs
  se-coucher:
    verb: se coucher = to go to bed
    forms: { I: me couche, we: nous couchons, past participle: couché }
    example: <Nous|we|subject> <nous sommes couchés|laid ourselves down|verb> <à minuit|at midnight|time>. = We went to bed at midnight.
    lesson: reflexive-past
  s-habiller:
    verb: s'habiller = to get dressed
    forms: { I: m'habille, we: nous habillons, past participle: habillé }
    example: <Ma fille|my daughter|subject> <s'habille|dresses herself|verb> <toute seule|all alone|detail>. = My daughter gets dressed by herself.
    lesson: reflexive-verbs
  se-reposer:
    verb: se reposer = to rest
    forms: { I: me repose, we: nous reposons, past participle: reposé }
    example: <Le dimanche|the Sunday|time>, <nous|we|subject> <nous reposons|rest ourselves|verb>. = On Sundays we rest.
    lesson: reflexive-verbs
  se-depecher:
    verb: se dépêcher = to hurry
    forms: { I: me dépêche, we: nous dépêchons, past participle: dépêché }
    example: <Elle|she|subject> <s'est dépêchée|hurried herself|verb> <pour attraper le bus|to catch the bus|detail>. = She hurried to catch the bus.
    lesson: reflexive-past
  laver:
    verb: laver = to wash
    forms: { I: lave, we: lavons, past participle: lavé }
    example: <Lave|wash|verb> <ce pull|this jumper|object> <à la main|by the hand|detail>. = Wash this jumper by hand.
    lesson: imperative
  ranger:
    verb: ranger = to tidy, to put away
    forms: { I: range, we: rangeons, past participle: rangé }
    example: <Range|tidy|verb> <ta chambre|your room|object>, <s'il te plaît|please|expression>. = Tidy your room, please.
    lesson: imperative
  nettoyer:
    verb: nettoyer = to clean
    forms: { I: nettoie, we: nettoyons, past participle: nettoyé }
    example: <Il|he|subject> <nettoie|cleans|verb> <le four|the oven|object>. = He's cleaning the oven.
    lesson: stem-changing-verbs
  mettre:
    verb: mettre = to put, to put on
    forms: { I: mets, we: mettons, past participle: mis }
    example: <Où|where|question> <est-ce que|is it that|question> <tu|you|subject> <as mis|have put|verb> <mon chargeur|my charger|object> ? = Where did you put my charger?
    lesson: irregular-participles
  ouvrir:
    verb: ouvrir = to open
    forms: { I: ouvre, we: ouvrons, past participle: ouvert }
    note: In the present it takes the endings of an *-er* verb.
    example: <Qui|who|question> <a ouvert|has opened|verb> <la fenêtre|the window|object> ? = Who opened the window?
    lesson: irregular-participles
  allumer:
    verb: allumer = to switch on, to light
    forms: { I: allume, we: allumons, past participle: allumé }
    example: <J'|I|subject><ai allumé|have switched on|verb> <le chauffage|the heating|object>. = I've put the heating on.
    lesson: passe-compose-avoir
  eteindre:
    verb: éteindre = to switch off, to put out
    forms: { I: éteins, we: éteignons, past participle: éteint }
    example: <Éteignez|switch off|verb> <vos téléphones|your phones|object>, <s'il vous plaît|please|expression>. = Please switch off your phones.
    lesson: imperative
  douche:
    noun: douche = shower
    gender: f
    article: la
    forms: { plural: douches }
    example: <Je|I|subject> <prends|take|verb> <une douche|a shower|object> <après le sport|after the sport|time>. = I have a shower after exercising.
    lesson: prendre-and-mettre
  vaisselle:
    noun: vaisselle = dishes, washing-up
    gender: f
    article: la
    example: <Qui|who|question> <fait|does|verb> <la vaisselle|the dishes|object> <ce soir|this evening|time> ? = Who's doing the washing-up tonight?
    lesson: faire
  menage:
    noun: ménage = housework, household
    gender: m
    article: le
    forms: { plural: ménages }
    example: <Nous|we|subject> <faisons|do|verb> <le ménage|the housework|object> <le samedi matin|the Saturday morning|time>. = We do the housework on Saturday mornings.
    lesson: faire
  poubelle:
    noun: poubelle = bin
    gender: f
    article: la
    forms: { plural: poubelles }
    example: <La poubelle|the bin|subject> <est|is|verb> <sous l'évier|under the sink|place>. = The bin is under the sink.
    lesson: prepositions-of-place
  etage:
    noun: étage = floor, storey
    gender: m
    article: l'
    forms: { plural: étages }
    note: The ground floor, *le rez-de-chaussée*, does not count as an *étage*.
    example: <Ils|they|subject> <habitaient|used to live|verb> <au troisième étage|on the third floor|place>. = They used to live on the third floor.
    lesson: imparfait
  escalier:
    noun: escalier = stairs, staircase
    gender: m
    article: l'
    forms: { plural: escaliers }
    example: <Prenez|take|verb> <l'escalier|the staircase|object> <à droite|on right|place>. = Take the stairs on the right.
    lesson: imperative
  ascenseur:
    noun: ascenseur = lift, elevator
    gender: m
    article: l'
    forms: { plural: ascenseurs }
    example: <Cet ascenseur|this lift|subject> <est|is|verb> <très lent|very slow|complement>. = This lift is very slow.
    lesson: demonstrative-adjectives
  canape:
    noun: canapé = sofa
    gender: m
    article: le
    forms: { plural: canapés }
    example: <Il|he|subject> <s'est endormi|fell asleep|verb> <sur le canapé|on the sofa|place>. = He fell asleep on the sofa.
    lesson: reflexive-past
  lumiere:
    noun: lumière = light
    gender: f
    article: la
    forms: { plural: lumières }
    example: <Il y a|there is|verb> <plus de lumière|more of light|object> <dans le salon|in the living room|place>. = There's more light in the living room.
    lesson: comparatives
  bruit:
    noun: bruit = noise
    gender: m
    article: le
    forms: { plural: bruits }
    example: <Les voisins|the neighbours|subject> <font|make|verb> <trop de bruit|too much of noise|object>. = The neighbours make too much noise.
    lesson: faire
  serviette:
    noun: serviette = towel, napkin
    gender: f
    article: la
    forms: { plural: serviettes }
    example: <Avez|have|verb>-<vous|you|subject> <une autre serviette|another towel|object> ? = Do you have another towel?
    lesson: inversion-questions
  piece:
    noun: pièce = room, coin, play
    gender: f
    article: la
    forms: { plural: pièces }
    example: <C'|it|subject><est|is|verb> <la plus grande pièce|the most big room|complement> <de la maison|of the house|place>. = It's the biggest room in the house.
    lesson: superlatives
  propre:
    adjective: propre = clean, own
    forms: { feminine: propre }
    note: After the noun it means "clean". Before it, as in *ma propre chambre*, it means "own".
    example: <Je|I|subject> <n'|not|negation><ai|have|verb> <plus|no more|negation> <de chaussettes propres|any socks clean|object>. = I have no clean socks left.
    lesson: negative-words
  sale:
    adjective: sale = dirty
    forms: { feminine: sale }
    example: <Ce verre|this glass|subject> <est|is|verb> <sale|dirty|complement>. = This glass is dirty.
    lesson: demonstrative-adjectives
  vide:
    adjective: vide = empty
    forms: { feminine: vide }
    example: <Le frigo|the fridge|subject> <était|was|verb> <vide|empty|complement>, <alors|so|connector> <j'|I|subject><ai commandé|ordered|verb> <une pizza|a pizza|object>. = The fridge was empty, so I ordered a pizza.
    lesson: passe-compose-vs-imparfait
  plein:
    adjective: plein = full
    forms: { feminine: pleine }
    note: After a meal, say *je n'ai plus faim* rather than *je suis plein*.
    example: <La salle|the hall|subject> <était|was|verb> <pleine|full|complement>. = The hall was full.
    lesson: imparfait
  casser:
    verb: casser = to break
    forms: { I: casse, we: cassons, past participle: cassé }
    example: <Je|I|subject> <viens de|come from|verb> <casser|to break|verb> <une tasse|a cup|object>. = I've just broken a cup.
    lesson: recent-past
