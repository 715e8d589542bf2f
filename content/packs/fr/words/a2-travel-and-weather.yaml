level: A2
words:
  voyage:
    noun: voyage = trip, journey
    gender: m
    article: le
    forms: { plural: voyages }
    example: <Vous|you|subject> <avez fait|have made|verb> <bon voyage|good journey|object> ? = Did you have a good trip?
    lesson: irregular-participles
  valise:
    noun: valise = suitcase
    gender: f
    article: la
    forms: { plural: valises }
    example: <Je|I|subject> <fais|make|verb> <ma valise|my suitcase|object> <ce soir|this evening|time>. = I'm packing tonight.
    lesson: faire
  aeroport:
    noun: aéroport = airport
    gender: m
    article: l'
    forms: { plural: aéroports }
    example: <Nous|we|subject> <serons|will be|verb> <à l'aéroport|at the airport|place> <à six heures|at six hours|time>. = We'll be at the airport at six.
    lesson: simple-future
  quai:
    noun: quai = platform, quay
    gender: m
    article: le
    forms: { plural: quais }
    example: <Je|I|subject> <t'|you|object><attends|wait for|verb> <sur le quai|on the platform|place>. = I'll wait for you on the platform.
    lesson: direct-object-pronouns
  arret:
    noun: arrêt = stop
    gender: m
    article: l'
    forms: { plural: arrêts }
    example: <Je|I|subject> <descends|get off|verb> <au prochain arrêt|at the next stop|place>. = I'm getting off at the next stop.
    lesson: re-verbs
  retard:
    noun: retard = delay
    gender: m
    article: le
    forms: { plural: retards }
    note: To be late for something is *être en retard*.
    example: <Notre vol|our flight|subject> <a eu|has had|verb> <deux heures de retard|two hours of delay|object>. = Our flight was two hours late.
    lesson: irregular-participles
  chemin:
    noun: chemin = way, path
    gender: m
    article: le
    forms: { plural: chemins }
    example: <Tu|you|subject> <connais|know|verb> <le chemin|the way|object> ? = Do you know the way?
    lesson: savoir-vs-connaitre
  pont:
    noun: pont = bridge
    gender: m
    article: le
    forms: { plural: ponts }
    example: <Le Pont-Neuf|the Pont-Neuf|subject> <est|is|verb> <le plus vieux pont|the most old bridge|complement> <de Paris|of Paris|place>. = The Pont-Neuf is the oldest bridge in Paris.
    lesson: superlatives
  quartier:
    noun: quartier = neighbourhood, district
    gender: m
    article: le
    forms: { plural: quartiers }
    example: <C'|it|subject><est|is|verb> <un quartier|a neighbourhood|complement> <que|that|connector> <j'|I|subject><aime|like|verb> <beaucoup|a lot|detail>. = It's a neighbourhood I really like.
    lesson: qui-and-que
  carte:
    noun: carte = map, card, menu
    gender: f
    article: la
    forms: { plural: cartes }
    example: <Pouvez|can|verb>-<vous|you|subject> <me|to me|recipient> <montrer|show|verb> <la gare|the station|object> <sur la carte|on the map|place> ? = Can you show me the station on the map?
    lesson: inversion-questions
  sortie:
    noun: sortie = exit, outing
    gender: f
    article: la
    forms: { plural: sorties }
    example: <La sortie|the exit|subject> <est|is|verb> <au bout du couloir|at the end of the corridor|place>. = The exit is at the end of the corridor.
    lesson: prepositions-of-place
  montagne:
    noun: montagne = mountain
    gender: f
    article: la
    forms: { plural: montagnes }
    example: <Nous|we|subject> <sommes allés|are gone|verb> <à la montagne|to the mountain|place> <en février|in February|time>. = We went to the mountains in February.
    lesson: passe-compose-etre
  campagne:
    noun: campagne = countryside, campaign
    gender: f
    article: la
    forms: { plural: campagnes }
    example: <La vie|the life|subject> <est|is|verb> <moins chère|less expensive|complement> <à la campagne|in the countryside|place>. = Life is cheaper in the country.
    lesson: comparatives
  soleil:
    noun: soleil = sun
    gender: m
    article: le
    forms: { plural: soleils }
    example: <Le soleil|the sun|subject> <se couche|lays itself down|verb> <tard|late|time> <en juin|in June|time>. = The sun sets late in June.
    lesson: reflexive-verbs
  pluie:
    noun: pluie = rain
    gender: f
    article: la
    forms: { plural: pluies }
    note: French says "under the rain", *sous la pluie*.
    example: <Nous|we|subject> <avons marché|have walked|verb> <sous la pluie|under the rain|place>. = We walked in the rain.
    lesson: passe-compose-avoir
  neige:
    noun: neige = snow
    gender: f
    article: la
    forms: { plural: neiges }
    example: <Les enfants|the children|subject> <jouaient|were playing|verb> <dans la neige|in the snow|place>. = The children were playing in the snow.
    lesson: imparfait
  vent:
    noun: vent = wind
    gender: m
    article: le
    forms: { plural: vents }
    example: <Il y aura|there will be|verb> <du vent|some wind|object> <sur la côte|on the coast|place>. = It will be windy on the coast.
    lesson: simple-future
  ete:
    noun: été = summer
    gender: m
    article: l'
    forms: { plural: étés }
    example: <Cet été|this summer|time>, <nous|we|subject> <irons|will go|verb> <en Corse|to Corsica|place>. = This summer we'll go to Corsica.
    lesson: simple-future
  hiver:
    noun: hiver = winter
    gender: m
    article: l'
    forms: { plural: hivers }
    example: <Il|it|subject> <fait|makes|verb> <très froid|very cold|complement> <ici|here|place> <en hiver|in winter|time>. = It's very cold here in winter.
    lesson: faire
  printemps:
    noun: printemps = spring
    gender: m
    article: le
    forms: { plural: printemps }
    note: Say *au printemps*, although the other three seasons take *en*.
    example: <Je|I|subject> <reviendrai|will come back|verb> <au printemps|in the spring|time>. = I'll come back in the spring.
    lesson: simple-future
  pleuvoir:
    verb: pleuvoir = to rain
    forms: { present: il pleut, imperfect: il pleuvait, past participle: plu }
    example: <Il|it|subject> <pleut|rains|verb> <depuis ce matin|since this morning|time>. = It has been raining since this morning.
    lesson: depuis-pendant-il-y-a
  partir:
    verb: partir = to leave, to go away
    forms: { I: pars, we: partons, past participle: parti }
    example: <Elle|she|subject> <est partie|is left|verb> <en vacances|on holidays|detail>. = She has gone on holiday.
    lesson: passe-compose-etre
  sortir:
    verb: sortir = to go out
    forms: { I: sors, we: sortons, past participle: sorti }
    example: <Ils|they|subject> <sont sortis|are gone out|verb> <avec des amis|with some friends|detail>. = They went out with friends.
    lesson: passe-compose-etre
  rester:
    verb: rester = to stay
    forms: { I: reste, we: restons, past participle: resté }
    note: It does not mean "to rest", which is *se reposer*.
    example: <Ma sœur|my sister|subject> <est restée|is stayed|verb> <à l'hôtel|at the hotel|place>. = My sister stayed at the hotel.
    lesson: passe-compose-etre
  rentrer:
    verb: rentrer = to go home, to come back
    forms: { I: rentre, we: rentrons, past participle: rentré }
    example: <Nous|we|subject> <sommes rentrés|are gone home|verb> <en taxi|by taxi|detail>. = We went home by taxi.
    lesson: passe-compose-etre
  conduire:
    verb: conduire = to drive
    forms: { I: conduis, we: conduisons, past participle: conduit }
    example: <Je|I|subject> <ne|not|negation> <conduis|drive|verb> <jamais|never|negation> <la nuit|the night|time>. = I never drive at night.
    lesson: negative-words
  traverser:
    verb: traverser = to cross
    forms: { I: traverse, we: traversons, past participle: traversé }
    example: <Traversez|cross|verb> <la place|the square|object> <et|and|connector> <continuez|continue|verb> <tout droit|straight on|place>. = Cross the square and keep going straight on.
    lesson: imperative
  reserver:
    verb: réserver = to book
    forms: { I: réserve, we: réservons, past participle: réservé }
    example: <J'|I|subject><ai réservé|have booked|verb> <une table|a table|object> <en terrasse|on terrace|place>. = I've booked a table outside.
    lesson: passe-compose-avoir
  visiter:
    verb: visiter = to visit (a place)
    forms: { I: visite, we: visitons, past participle: visité }
    note: For visiting a person, use *rendre visite à* or *aller voir*.
    example: <Nous|we|subject> <avons visité|have visited|verb> <Strasbourg|Strasbourg|object> <il y a deux ans|two years ago|time>. = We visited Strasbourg two years ago.
    lesson: depuis-pendant-il-y-a
  louer:
    verb: louer = to rent, to hire
    forms: { I: loue, we: louons, past participle: loué }
    example: <Nous|we|subject> <louerons|will hire|verb> <des vélos|some bikes|object> <sur place|on the spot|place>. = We'll hire bikes when we get there.
    lesson: simple-future
