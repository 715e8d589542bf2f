level: A1
words:
  ciudad:
    noun: ciudad = city
    gender: f
    article: la
    forms: { plural: ciudades }
    example: <Mérida|Mérida|subject> <es|is|verb> <una ciudad tranquila|a city calm|complement>. = Mérida is a quiet city.
    lesson: noun-gender
  calle:
    noun: calle = street
    gender: f
    article: la
    forms: { plural: calles }
    example: ¿<En qué calle|in what street|question> <vives|do you live|verb>? = What street do you live on?
    lesson: question-words
  tienda:
    noun: tienda = shop
    gender: f
    article: la
    forms: { plural: tiendas }
    example: <Esa tienda|that shop|subject> <abre|opens|verb> <a las nueve|at the nine|time>. = That shop opens at nine.
    lesson: demonstratives
  mercado:
    noun: mercado = market
    gender: m
    article: el
    forms: { plural: mercados }
    example: <Voy|I go|verb> <al mercado|to the market|place> <con mi vecina|with my neighbour|detail>. = I'm going to the market with my neighbour.
    lesson: ir-and-near-future
  banco:
    noun: banco = bank
    gender: m
    article: el
    forms: { plural: bancos }
    example: ¿<Hay|is there|verb> <un banco|a bank|object> <por aquí|around here|place>? = Is there a bank around here?
    lesson: hay-and-numbers
  parque:
    noun: parque = park
    gender: m
    article: el
    forms: { plural: parques }
    example: <Los niños|the children|subject> <juegan|play|verb> <en el parque|in the park|place>. = The children play in the park.
    lesson: stem-changing-verbs
  restaurante:
    noun: restaurante = restaurant
    gender: m
    article: el
    forms: { plural: restaurantes }
    example: <Es|it is|verb> <nuestro restaurante favorito|our restaurant favourite|complement>. = It's our favourite restaurant.
    lesson: possessives
  hotel:
    noun: hotel = hotel
    gender: m
    article: el
    forms: { plural: hoteles }
    example: <Los hoteles del centro|the hotels of the centre|subject> <son|are|verb> <caros|expensive|complement>. = The hotels in the centre are expensive.
    lesson: plurals
  museo:
    noun: museo = museum
    gender: m
    article: el
    forms: { plural: museos }
    example: <A mis hijos|to my children|recipient> <les|to them|recipient> <gustan|are pleasing|verb> <los museos|the museums|subject>. = My children like museums.
    lesson: gustar
  hospital:
    noun: hospital = hospital
    gender: m
    article: el
    forms: { plural: hospitales }
    example: <El hospital|the hospital|subject> <está|is|verb> <en la avenida Juárez|on the avenue Juárez|place>. = The hospital is on Juárez Avenue.
    lesson: estar
  farmacia:
    noun: farmacia = pharmacy
    gender: f
    article: la
    forms: { plural: farmacias }
    example: <Busco|I look for|verb> <una farmacia abierta|a pharmacy open|object>. = I'm looking for a pharmacy that's open.
    lesson: present-ar
  estacion:
    noun: estación = station, season
    gender: f
    article: la
    forms: { plural: estaciones }
    example: <Estamos|we are|verb> <en la estación del metro|in the station of the metro|place>. = We're at the metro station.
    lesson: estar
  autobus:
    noun: autobús = bus
    gender: m
    article: el
    forms: { plural: autobuses }
    note: In Mexico, a city bus is usually called *el camión*.
    example: ¿<Este autobús|this bus|subject> <va|goes|verb> <al centro|to the centre|place>? = Does this bus go to the centre?
    lesson: ir-and-near-future
  carro:
    noun: carro = car
    gender: m
    article: el
    forms: { plural: carros }
    note: You will also hear *coche* and *auto*. In Spain, *carro* is a cart.
    example: <El carro de Luis|the car of Luis|subject> <es|is|verb> <gris|grey|complement>. = Luis's car is grey.
    lesson: possessives
  tren:
    noun: tren = train
    gender: m
    article: el
    forms: { plural: trenes }
    example: <El tren|the train|subject> <llega|arrives|verb> <a la una y cuarto|at the one and quarter|time>. = The train arrives at a quarter past one.
    lesson: telling-time
  boleto:
    noun: boleto = ticket
    gender: m
    article: el
    forms: { plural: boletos }
    note: In Mexico, *billete* is a banknote, not a travel ticket as it is in Spain.
    example: ¿<Cuántos boletos|how many tickets|question> <necesitas|do you need|verb>? = How many tickets do you need?
    lesson: question-words
  playa:
    noun: playa = beach
    gender: f
    article: la
    forms: { plural: playas }
    example: <En julio|in July|time> <vamos|we go|verb> <a la playa|to the beach|place>. = We're going to the beach in July.
    lesson: ir-and-near-future
  pais:
    noun: país = country
    gender: m
    article: el
    forms: { plural: países }
    example: ¿<De qué país|from what country|question> <eres|are you|verb>? = What country are you from?
    lesson: written-accents
  cine:
    noun: cine = cinema
    gender: m
    article: el
    forms: { plural: cines }
    example: <En mi pueblo|in my village|place> <no|not|negation> <hay|there is|verb> <cine|cinema|object>. = There's no cinema in my village.
    lesson: hay-and-numbers
  cerca:
    adverb: cerca = near, nearby
    note: Add *de* before a place, as in *cerca de mi casa*.
    example: <Mi oficina|my office|subject> <está|is|verb> <cerca de aquí|near of here|place>. = My office is near here.
    lesson: estar
  lejos:
    adverb: lejos = far
    example: ¿<Está|is|verb> <lejos|far|place> <la catedral|the cathedral|subject>? = Is the cathedral far?
    lesson: estar
  derecha:
    noun: derecha = right (side)
    gender: f
    article: la
    forms: { plural: derechas }
    note: With a final o, *derecho* means "straight ahead".
    example: <El elevador|the lift|subject> <está|is|verb> <a la derecha|to the right|place>. = The lift is on the right.
    lesson: estar
  izquierda:
    noun: izquierda = left (side)
    gender: f
    article: la
    forms: { plural: izquierdas }
    example: <Es|it is|verb> <la segunda puerta|the second door|complement> <a la izquierda|to the left|place>. = It's the second door on the left.
    lesson: adjective-agreement
  alli:
    adverb: allí = there
    example: <Allí|there|place> <venden|they sell|verb> <tamales|tamales|object>. = They sell tamales there.
    lesson: present-er-ir
  entre:
    preposition: entre = between, among
    example: <El café|the café|subject> <está|is|verb> <entre el banco y la iglesia|between the bank and the church|place>. = The café is between the bank and the church.
    lesson: estar
