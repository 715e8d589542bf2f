level: B1
words:
  logement:
    noun: logement = accommodation, housing
    gender: m
    article: le
    forms: { plural: logements }
    example: <J'|I|subject><ai trouvé|found|verb> <un logement|a home|object> <grâce à une collègue|thanks to a colleague|detail>. = I found somewhere to live thanks to a colleague.
    lesson: expressing-cause
  loyer:
    noun: loyer = rent
    gender: m
    article: le
    forms: { plural: loyers }
    example: <Ton loyer|your rent|subject> <est|is|verb> <moins élevé|less high|complement> <que le mien|than mine|detail>. = Your rent is lower than mine.
    lesson: possessive-pronouns
  proprietaire:
    noun: propriétaire = owner, landlord
    gender: m
    article: le
    forms: { plural: propriétaires, feminine: propriétaire }
    example: <Le propriétaire|the landlord|subject> <dit|says|verb> <qu'|that|connector><il|he|subject> <passera|will come by|verb> <samedi|Saturday|time>. = The landlord says that he will come by on Saturday.
    lesson: reported-speech
  meuble:
    noun: meuble = piece of furniture
    gender: m
    article: le
    forms: { plural: meubles }
    example: <Ces meubles|these pieces of furniture|subject> <sont|are|verb> <ceux de ma grand-mère|those of my grandmother|complement>. = This furniture is my grandmother's.
    lesson: demonstrative-pronouns
  chauffage:
    noun: chauffage = heating
    gender: m
    article: le
    forms: { plural: chauffages }
    example: <Comme|as|connector> <le chauffage|the heating|subject> <ne|not|negation> <marchait|was working|verb> <pas|not|negation>, <j'|I|subject><ai gardé|kept|verb> <mon manteau|my coat|object>. = As the heating wasn't working, I kept my coat on.
    lesson: expressing-cause
  panne:
    noun: panne = breakdown
    gender: f
    article: la
    forms: { plural: pannes }
    example: <Nous|we|subject> <sommes tombés|fell|verb> <en panne|in breakdown|complement> <en rentrant de vacances|while returning from holidays|time>. = We broke down on the way back from our holiday.
    lesson: gerund
  embouteillage:
    noun: embouteillage = traffic jam
    gender: m
    article: l'
    forms: { plural: embouteillages }
    example: <Si|if|connector> <tu|you|subject> <pars|leave|verb> <maintenant|now|time>, <tu|you|subject> <éviteras|will avoid|verb> <les embouteillages|the traffic jams|object>. = If you leave now, you'll avoid the traffic jams.
    lesson: si-with-present
  circulation:
    noun: circulation = traffic
    gender: f
    article: la
    forms: { plural: circulations }
    example: <Il y aurait|there would be|verb> <moins de circulation|less of traffic|object> <si|if|connector> <le bus|the bus|subject> <était|was|verb> <gratuit|free|complement>. = There would be less traffic if the bus were free.
    lesson: si-with-imparfait
  essence:
    noun: essence = petrol
    gender: f
    article: l'
    note: The word *pétrole* means crude oil.
    example: <Il faut|it is necessary|verb> <que|that|connector> <je|I|subject> <mette|put|verb> <de l'essence|some petrol|object>. = I need to put some petrol in.
    lesson: subjunctive-forms
  permis:
    noun: permis = licence, permit
    gender: m
    article: le
    forms: { plural: permis }
    example: <Elle|she|subject> <a acheté|bought|verb> <une moto|a motorbike|object> <après avoir eu son permis|after having got her licence|time>. = She bought a motorbike after getting her licence.
    lesson: avant-de-and-apres
  greve:
    noun: grève = strike
    gender: f
    article: la
    forms: { plural: grèves }
    example: <Mon train|my train|subject> <est supprimé|is cancelled|verb> <à cause de la grève|because of the strike|detail>. = My train is cancelled because of the strike.
    lesson: expressing-cause
  mairie:
    noun: mairie = town hall
    gender: f
    article: la
    forms: { plural: mairies }
    example: <Il faut|it is necessary|verb> <que|that|connector> <j'|I|subject><aille|go|verb> <à la mairie|to the town hall|place> <pour mon passeport|for my passport|detail>. = I have to go to the town hall about my passport.
    lesson: irregular-subjunctive
  banlieue:
    noun: banlieue = suburbs
    gender: f
    article: la
    forms: { plural: banlieues }
    example: <J'|I|subject><aime bien|like|verb> <la banlieue|the suburbs|object>, <j'|I|subject><y|there|place> <ai grandi|have grown up|verb>. = I like the suburbs, I grew up there.
    lesson: pronoun-y
  endroit:
    noun: endroit = place, spot
    gender: m
    article: l'
    forms: { plural: endroits }
    example: <Je|I|subject> <connais|know|verb> <un endroit|a place|object> <où|where|connector> <on|one|subject> <mange|eats|verb> <très bien|very well|detail>. = I know a place where the food is very good.
    lesson: relative-ou
  colis:
    noun: colis = parcel
    gender: m
    article: le
    forms: { plural: colis }
    example: <Votre colis|your parcel|subject> <sera livré|will be delivered|verb> <demain|tomorrow|time>. = Your parcel will be delivered tomorrow.
    lesson: passive-voice
  outil:
    noun: outil = tool
    gender: m
    article: l'
    forms: { plural: outils }
    note: The final l is silent.
    example: <Prends|take|verb> <les outils|the tools|object> <dont|of which|connector> <tu|you|subject> <as besoin|have need|verb>. = Take the tools you need.
    lesson: relative-dont
  paysage:
    noun: paysage = landscape, scenery
    gender: m
    article: le
    forms: { plural: paysages }
    example: <Les paysages d'Auvergne|the landscapes of Auvergne|subject> <vont|are going|verb> <te|to you|recipient> <plaire|to please|verb>. = You're going to like the scenery in the Auvergne.
    lesson: manquer-and-plaire
  foret:
    noun: forêt = forest
    gender: f
    article: la
    forms: { plural: forêts }
    example: <J'|I|subject><adore|adore|verb> <cette forêt|this forest|object>, <j'|I|subject><y|there|place> <vais|go|verb> <tous les dimanches|all the Sundays|time>. = I love this forest, I go there every Sunday.
    lesson: pronoun-y
  orage:
    noun: orage = thunderstorm
    gender: m
    article: l'
    forms: { plural: orages }
    example: <J'|I|subject><ai peur|have fear|verb> <qu'|that|connector><il y ait|there is|verb> <un orage|a thunderstorm|object> <ce soir|this evening|time>. = I'm afraid there will be a thunderstorm tonight.
    lesson: subjunctive-emotions
  dechet:
    noun: déchet = waste, piece of rubbish
    gender: m
    article: le
    forms: { plural: déchets }
    example: <Les déchets|the waste|subject> <sont ramassés|are collected|verb> <le mardi|the Tuesday|time>. = The rubbish is collected on Tuesdays.
    lesson: passive-voice
  spectacle:
    noun: spectacle = show, performance
    gender: m
    article: le
    forms: { plural: spectacles }
    example: <Le spectacle|the show|subject> <avait commencé|had begun|verb> <quand|when|connector> <nous|we|subject> <sommes arrivés|arrived|verb>. = The show had begun when we arrived.
    lesson: pluperfect
  exposition:
    noun: exposition = exhibition
    gender: f
    article: l'
    forms: { plural: expositions }
    example: <C'|it|subject><est|is|verb> <l'exposition|the exhibition|complement> <que|that|connector> <nous|we|subject> <avons vue|have seen|verb> <à Lille|in Lille|place>. = It's the exhibition we saw in Lille.
    lesson: participle-agreement
  demenager:
    verb: déménager = to move house
    forms: { I: déménage, we: déménageons, past participle: déménagé }
    example: <Si|if|connector> <je|I|subject> <pouvais|could|verb>, <je|I|subject> <déménagerais|would move|verb> <au bord de la mer|to the edge of the sea|place>. = If I could, I'd move to the seaside.
    lesson: si-with-imparfait
  reparer:
    verb: réparer = to repair
    forms: { I: répare, we: réparons, past participle: réparé }
    example: <Ma montre|my watch|subject> <est|is|verb> <cassée|broken|complement>. <Vous|you|subject> <pouvez|can|verb> <me|for me|recipient> <la|it|object> <réparer|repair|verb> ? = My watch is broken. Can you repair it for me?
    lesson: double-pronouns
  se-garer:
    verb: se garer = to park
    forms: { I: me gare, we: nous garons, past participle: garé }
    example: <Gare|park|verb>-<toi|yourself|object> <devant la maison|in front of the house|place>. = Park in front of the house.
    lesson: imperative-with-pronouns
  jeter:
    verb: jeter = to throw, to throw away
    forms: { I: jette, we: jetons, past participle: jeté }
    example: <Ces cartons|these boxes|subject> <peuvent servir|can be of use|verb>, <ne|not|negation> <les|them|object> <jette|throw away|verb> <pas|not|negation>. = These boxes could be useful, don't throw them away.
    lesson: imperative-with-pronouns
  construire:
    verb: construire = to build
    forms: { I: construis, we: construisons, past participle: construit }
    example: <Ce pont|this bridge|subject> <a été construit|was built|verb> <par les Romains|by the Romans|detail>. = This bridge was built by the Romans.
    lesson: passive-voice
  voler:
    verb: voler = to steal, to fly
    forms: { I: vole, we: volons, past participle: volé }
    example: <Je|I|subject> <n'|not|negation><ai|have|verb> <plus|no longer|negation> <mon vélo|my bike|object>, <on|someone|subject> <me|from me|recipient> <l'|it|object><a volé|has stolen|verb>. = I don't have my bike any more, it was stolen.
    lesson: double-pronouns
